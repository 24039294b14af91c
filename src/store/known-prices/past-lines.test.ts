import { openPastWork, work } from '@test/known-prices';

import { changeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { findPastLines, suggestionsOf } from '@/domain/known-prices/suggestions';

import { deleteDocument } from '../documents/delete';
import { getDocument } from '../documents/read';
import { saveDocument } from '../documents/save';
import { listItems, listPricelists } from '../pricelists/read';
import { pastLinesIn } from './past-lines';
import { saveCustomLines, unsaveCustomLines } from './save-custom-lines';

const latestIn = (store, pricing = { currency: 'EUR' }) =>
  pastLinesIn(store).latest(pricing, () => {});
const suggested = async (store, query, pricing) =>
  findPastLines(await latestIn(store, pricing), query).map(({ description, price, source }) => [
    description,
    price / 10_000,
    source.date,
  ]);

test('a past line has its last price, and the one before once that estimate is deleted', async () => {
  const { store, estimate } = await openPastWork();
  const later = await estimate([work('Façade render', 48)], { date: '2026-05-01' });
  await estimate([work('facade  render.', 45)], { date: '2026-02-01' });
  expect(await suggested(store, 'rend faca')).toEqual([['Façade render', 48, '2026-05-01']]);

  const saved = await store.read(getDocument, later);
  await store.write(
    saveDocument,
    saved,
    changeLine(saved.lines[0].id, { unitPrice: 500_000 })(saved),
  );
  expect(await suggested(store, 'render')).toEqual([['Façade render', 50, '2026-05-01']]);

  await store.write(deleteDocument, later);
  expect(await suggested(store, 'render')).toEqual([['facade  render.', 45, '2026-02-01']]);
});

test('orders, credits, unpriced lines, other currencies and the open estimate are not past lines', async () => {
  const { store, estimate } = await openPastWork();
  await estimate([work('Tile order', 9, { kind: 'order' })], { kind: 'material' });
  await estimate([work('Tile credit', 9, { kind: 'credit' }), work('Tile unpriced', null)]);
  await estimate([work('Tile in francs', 9)], { currency: 'CHF' });
  const id = await estimate([work('Tile here', 9)]);
  expect(await suggested(store, 'tile', { id, currency: 'EUR' })).toEqual([]);
  expect((await suggested(store, 'tile', { id, currency: 'CHF' })).flat()).toContain(
    'Tile in francs',
  );
});

test('every line of an estimate longer than one read is known', async () => {
  const { store, estimate } = await openPastWork();
  await estimate(Array.from({ length: 1_050 }, (_, at) => work(`Work ${at}`, 5)));
  expect(await latestIn(store)).toHaveLength(1_050);
});

test('an item is suggested once at its usual price, and beside its last price where that differs', async () => {
  const { store, estimate, list } = await openPastWork();
  const items = await list([
    { description: 'Wall tiling', unitPrice: 400_000 },
    { description: 'Floor tiling', unitPrice: 500_000 },
  ]);
  await estimate([work('Floor tiling', 45), work('Wall tiling', 40)], { date: '2026-02-01' });
  const shown = suggestionsOf(findPastLines(await latestIn(store), 'tiling'), items);
  expect(shown.map(({ item, price, lastUse }) => [!!item, price, lastUse?.date])).toEqual([
    [true, 400_000, '2026-02-01'],
    [true, 500_000, undefined],
    [false, 450_000, '2026-02-01'],
  ]);
});

test('custom lines become items once, and an item that exists keeps its price', async () => {
  const { store, estimate } = await openPastWork();
  const saveLines = async (lines) => store.write(saveCustomLines, await estimate(lines), 'Mine');
  const first = await saveLines([
    work('Skim', 14, { cost: 90_000 }),
    work('Skim', 14),
    work('Skim', 6, { unit: 'ml' }),
    work('Picked', 5, { sourceItemId: 'item' }),
    work('Taps', 200, { isAllowance: true }),
    newLine('heading', { kind: 'section', description: 'Hall' }),
  ]);
  expect(await saveLines([work('skim', 16)])).toBeNull();
  const second = await saveLines([work('skim', 16), work('Paint', 8)]);
  const items = await store.read(listItems, first.list.id);
  expect(items.map((item) => [item.description, item.unit, item.unitPrice, item.cost])).toEqual([
    ['Skim', 'm2', 140_000, 90_000],
    ['Skim', 'ml', 60_000, null],
    ['Paint', 'm2', 80_000, null],
  ]);

  await store.write(unsaveCustomLines, second);
  expect(await store.read(listItems, first.list.id)).toHaveLength(2);
  await store.write(unsaveCustomLines, first);
  expect(await store.read(listPricelists)).toEqual([]);
});
