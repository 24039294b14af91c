import { randomUUID } from 'node:crypto';

import { billOf, position } from '@test/bill-entries';
import { openPastWork, work } from '@test/known-prices';

import { linesOfBill } from '@/domain/bills/lines';
import { givePrice, originOf, progressOf } from '@/domain/known-prices/positions';

import { LANGUAGES, placesIn } from '../../../bench/likeness/reworded';
import { readPriceBook } from './known-prices';
import { priceWhatIsKnown } from './price-known';

const EUROS = { currency: 'EUR' };
const noPace = () => {};
const item = (description, price, more) => ({ description, unitPrice: price * 10_000, ...more });
const billLines = (...positions) =>
  linesOfBill(
    billOf(positions.map(([text, more], at) => position(`1.${at + 1}`, text, more))),
    randomUUID,
  );
const pricesOf = (lines) => lines.map(({ unitPrice }) => unitPrice && unitPrice / 10_000);
const priced = (store, ...positions) =>
  priceWhatIsKnown(store, billLines(...positions), EUROS, noPace);

test('the same text or code in the same unit is priced and marked, and a likeness is not', async () => {
  const { store, list, estimate } = await openPastWork();
  const [tiling] = await list([
    item('Wall tiling, 12.5 mm', 40, { code: 'WT-1', cost: 250_000 }),
    item('in rock', 31, { parentText: 'Excavate trenches:' }),
  ]);
  await estimate([work('Façade render', 48)], { date: '2026-05-01', number: 'E-7' });
  const lines = await priced(
    store,
    ['WALL TILING 12,5 mm.'],
    ['Glazed tiles', { code: 'wt-1' }],
    ['in rock', { parentText: 'Excavate trenches' }],
    ['Facade render'],
    ['Wall tiling, 12.5 mm', { price: 10_000 }],
    ['Wall tiling, 12.5 mm', { unit: 'ml' }],
    ['Wall tiling, 125 mm'],
    ['in rock', { parentText: 'Excavate basement' }],
    ['in rock'],
  );
  expect(pricesOf(lines)).toEqual([40, 40, 31, 48, 1, null, null, null, null]);
  expect(lines[1]).toMatchObject({
    description: 'Glazed tiles',
    sourceItemId: tiling.id,
    cost: 250_000,
  });
  expect(originOf(lines[0])).toMatchObject({ kind: 'item', name: 'Rates' });
  expect(originOf(lines[3])).toMatchObject({ kind: 'line', name: 'E-7', date: '2026-05-01' });
  expect(progressOf(lines)).toEqual({ priced: 5, count: 9 });
});

test('a number that counts is no code, and nor is one that the bill gives to different work', async () => {
  const { store, list } = await openPastWork();
  await list([
    item('Paint walls', 8, { code: '3' }),
    item('Paint ceilings', 9, { code: '1.2' }),
    item('Cement plaster, 12 mm', 20, { code: '13.4.1' }),
    item('Brickwork', 90, { code: 'F10' }),
  ]);
  const lines = await priced(
    store,
    ['Paint walls twice', { code: '3' }],
    ['Roofing', { code: '1.2' }],
    ['12 mm cement plaster of mix 1:4', { code: '13.4.1' }],
    ['Half brick wall', { code: 'F10' }],
    ['One brick wall', { code: 'F10' }],
  );
  expect(pricesOf(lines)).toEqual([null, null, 20, null, null]);
});

test('a cost, another currency or another long text never gives a price', async () => {
  const { store, list, estimate } = await openPastWork();
  await list([item('Plasterboard', 3)], { kind: 'material' });
  await list([item('Skim', 14)]);
  await estimate(billLines(['Extra over', { longText: 'for curves', price: 50_000 }]));
  const extra = (longText) => ['Extra over', { longText }];
  const lines = await priced(store, ['Plasterboard'], extra('for height'), extra('For curves.'));
  expect(pricesOf(lines)).toEqual([null, null, 5]);
  expect((await readPriceBook(store, EUROS, noPace)).likeliest(lines[0])).toEqual([]);
  const inFrancs = await priceWhatIsKnown(store, billLines(['Skim']), { currency: 'CHF' }, noPace);
  expect(pricesOf(inFrancs)).toEqual([null]);
});

test('two prices for the same work are both suggested, and the one that was given is known next time', async () => {
  const { store, list, estimate } = await openPastWork();
  await list([item('Paint', 8, { category: 'Walls' }), item('Paint', 9, { category: 'Ceilings' })]);
  const [line] = await priced(store, ['Paint']);
  expect(line.unitPrice).toBeNull();
  const book = await readPriceBook(store, EUROS, noPace);
  expect(book.likeliest(line).map(({ category }) => category)).toEqual(['Walls', 'Ceilings']);
  expect(book.likeliest({ ...line, unit: 'ml' })).toEqual([]);

  await estimate([{ ...line, unitPrice: 90_000 }]);
  expect(pricesOf(await priced(store, ['Paint']))).toEqual([9]);
});

test('an item’s price of today comes before a past line’s, and that before a sample’s', async () => {
  const { store, list, estimate } = await openPastWork();
  await list([item('Skim', 1), item('Paint', 1), item('Tile', 1)], { isSample: true });
  await list([item('Skim', 15)]);
  await estimate([work('Skim', 14), work('Paint', 8)]);
  expect(pricesOf(await priced(store, ['Skim'], ['Paint'], ['Tile']))).toEqual([15, 8, 1]);
});

test('a price fills its twins, which follow a correction until they are given their own', () => {
  const lines = billLines(
    ['Skim'],
    ['skim.'],
    ['Skim'],
    ['Skim', { price: 200_000 }],
    ['Skim', { unit: 'ml' }],
    ['Skim', { longText: 'to vaults' }],
  );
  let document = { header: { kind: 'estimate' }, lines };
  function give(at, price) {
    document = givePrice(lines[at].id, { unitPrice: price && price * 10_000 })(document);
    return pricesOf(document.lines);
  }
  expect(give(0, 14)).toEqual([14, 14, 14, 20, null, null]);
  expect(originOf(document.lines[1])).toMatchObject({ kind: 'twin', name: '1.1' });
  expect(give(2, 18)).toEqual([14, 14, 18, 20, null, null]);
  expect(give(0, 15)).toEqual([15, 15, 18, 20, null, null]);
  expect(give(0, null)).toEqual([null, null, 18, 20, null, null]);
});

test('prices far from the same work or from all that is like it are pointed out', async () => {
  const { store, list, estimate } = await openPastWork();
  await list([item('Wall tiling, ceramic', 40), item('Hang door', 85), item('Lay screed', 20)]);
  for (const price of [14, 15, 140]) await estimate([work('Skim', price)]);
  const book = await readPriceBook(store, EUROS, noPace);
  const lines = [
    work('Wall tiling, ceramic', 44),
    work('Wall tiling, ceramic', 4),
    work('Ceramic tiles to walls', 70),
    work('Ceramic tiles to walls', 400),
    work('Skim', 140),
    work('Thatch', 9_000),
  ];
  const unusual = await book.unusualAmong(lines, noPace);
  expect(unusual.map(({ price, usual }) => [price / 10_000, usual / 10_000])).toEqual([
    [4, 40],
    [400, 40],
    [140, 15],
  ]);
});

test.each(LANGUAGES)('in %s, nine in ten reworded descriptions suggest their item', (language) => {
  const places = placesIn(language, 'tuning');
  expect(places.filter(({ place }) => place >= 0).length / places.length).toBeGreaterThanOrEqual(
    0.9,
  );
});
