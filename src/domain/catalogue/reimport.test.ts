import fc from 'fast-check';

import { asImported, asTyped, BLANK_ITEM } from './pricelist';
import { planReimport } from './reimport';

const row = (code, description, unitPrice, fields = {}) => ({
  ...BLANK_ITEM,
  code,
  description,
  unitPrice,
  ...fields,
});
const store = (records) =>
  records.map((item, position) => ({ ...item, id: `${position}`, position }));
const imported = (...rows) => store(rows.map(asImported));
const names = (items) => items.map((item) => (item.before ?? item).description);

test('items match by code, and the plan says what is new, gone, dearer and cheaper', async () => {
  const stored = imported(
    row('1', 'Sand', 10),
    row('2', 'Lime', 20),
    row('3', 'Clay', 30),
    row('4', 'Grit', 40),
  );
  const plan = await planReimport(stored, [
    row('5', 'Slate', 50),
    row('2', 'Lime', 19),
    row('1', 'Sharp sand', 11),
    row('4', 'Grit', 40),
  ]);
  expect(names(plan.added)).toEqual(['Slate']);
  expect(names(plan.removed)).toEqual(['Clay']);
  expect(names(plan.dearer)).toEqual(['Sand']);
  expect(names(plan.cheaper)).toEqual(['Lime']);
  expect(plan.changed).toHaveLength(2);
});

test('where codes are missing or repeated, description and unit decide', async () => {
  const stored = imported(
    row('', 'Sand', 10),
    row('', 'Sand', 90, { unit: 'm3' }),
    row('X', 'Lime', 20),
    row('X', 'Clay', 30),
  );
  const plan = await planReimport(stored, [
    row('X', 'Clay', 31),
    row('', 'SAND', 91, { unit: 'm3' }),
    row('S1', 'Sand', 11),
  ]);
  expect(plan.changed.map(({ before, after }) => [before.unitPrice, after.unitPrice])).toEqual([
    [30, 31],
    [90, 91],
    [10, 11],
  ]);
  expect(names(plan.removed)).toEqual(['Lime']);
});

test('two codes of their own are two items, whatever the description', async () => {
  const plan = await planReimport(imported(row('1', 'Door', 10)), [row('2', 'Door', 99)]);
  expect([plan.added.length, plan.removed.length, plan.changed.length]).toEqual([1, 1, 0]);
});

test('namesakes in different categories keep their identity when one goes', async () => {
  const [wall, floor] = [
    row('', 'Tiling', 10, { category: 'Wall' }),
    row('', 'Tiling', 20, { category: 'Floor' }),
  ];
  const plan = await planReimport(imported(wall, floor), [{ ...floor, unitPrice: 22 }]);
  expect(plan.removed[0].category).toBe('Wall');
  expect(plan.dearer[0].before.category).toBe('Floor');
});

test('an item added in the app stays, even when the file uses its code', async () => {
  const plan = await planReimport(store([asTyped(row('7', 'Call-out', 50))]), [
    row('7', 'Nails', 2),
  ]);
  expect([names(plan.added), plan.removed, plan.changed]).toEqual([['Nails'], [], []]);
});

test('an edited price is named, and overwritten unless it is kept', async () => {
  const [sand] = imported(row('1', 'Sand', 10));
  const stored = [{ ...sand, unitPrice: 15 }];
  const rows = [row('1', 'Sand', 12)];
  const plan = await planReimport(stored, rows);
  expect(names(plan.edited)).toEqual(['Sand']);
  expect(plan.changed[0].after.unitPrice).toBe(12);

  const keeping = await planReimport(stored, rows, { keepsEditedPrices: true });
  expect(keeping.changed[0].after).toMatchObject({ unitPrice: 15, importedPrice: 12 });
  expect(keeping.cheaper).toEqual([]);
});

test('a blank cell erases no cost, category or pack size, but a new unit does not inherit them', async () => {
  const stored = imported(row('1', 'Sand', 10, { cost: 7, category: 'Bulk', packSize: 25_000 }));
  expect((await planReimport(stored, [row('1', 'Sand', 10)])).changed).toEqual([]);

  const plan = await planReimport(stored, [row('1', 'Sand', 900, { unit: 'm3' })]);
  expect(plan.revised[0].after).toMatchObject({ cost: null, packSize: null, category: 'Bulk' });
  expect(plan.dearer).toEqual([]);
});

test('after a re-import the list holds the file, and the same file again changes nothing', async () => {
  const anyRow = fc
    .tuple(
      fc.constantFrom('', '1', '2', '3'),
      fc.constantFrom('a', 'b', 'c'),
      fc.nat(2),
      fc.constantFrom('u', 'm2'),
    )
    .map(([code, description, price, unit]) => row(code, description, price, { unit }));
  const summary = (items) =>
    items.map((item) => [item.code, item.description, item.unit, item.unitPrice].join()).sort();
  const property = fc.asyncProperty(fc.array(anyRow), fc.array(anyRow), async (first, second) => {
    const stored = imported(...first);
    const { added, changed, removed } = await planReimport(stored, second);
    const kept = stored
      .filter((item) => !removed.includes(item))
      .map((item) => changed.find(({ before }) => before === item)?.after ?? item);
    const result = store([...kept, ...added]);
    expect(summary(result)).toEqual(summary(second));
    expect(await planReimport(result, second)).toMatchObject({
      added: [],
      changed: [],
      removed: [],
    });
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});
