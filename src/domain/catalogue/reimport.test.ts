import fc from 'fast-check';

import { corrected } from './corrections';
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

/** A stored item of this row after the user has changed these fields in the form. */
const edited = (original, fields) =>
  store([corrected(asImported(original), { ...original, ...fields })]);
const resultOf = (plan, stored) => store([plan.changed[0]?.after ?? stored[0]]);

describe('corrections', () => {
  const tile = row('1', 'TILE WHT', 10, { category: 'Misc', cost: 5, packSize: 1_000 });
  const mine = {
    description: 'White tile',
    unit: 'm2',
    category: 'Tiles',
    cost: 6,
    packSize: 1_440,
  };

  test('stay through one file after another, beside its new price, and are named each time', async () => {
    let stored = edited(tile, mine);
    for (const unitPrice of [11, 12]) {
      const plan = await planReimport(stored, [{ ...tile, unitPrice }]);
      expect(plan.corrected[0].after).toMatchObject({ ...tile, unitPrice });
      expect(plan.dearer[0].after).toMatchObject({ ...mine, unitPrice });
      stored = resultOf(plan, stored);
    }
  });

  test('are given up on request, and then no longer named', async () => {
    const stored = edited(tile, mine);
    const result = resultOf(
      await planReimport(stored, [tile], { keepsCorrections: false }),
      stored,
    );
    expect(result[0]).toMatchObject(tile);
    expect(await planReimport(result, [tile])).toMatchObject({ corrected: [], changed: [] });
  });

  test('leave the other fields to the supplier', async () => {
    const plan = await planReimport(edited(tile, { cost: 6 }), [{ ...tile, description: 'Tile' }]);
    expect(plan.revised[0].after).toMatchObject({ description: 'Tile', cost: 6 });
  });

  test('of what the file leaves blank are no dispute, and always stay', async () => {
    const stored = edited(tile, { barcode: '5012', taxRate: 5_000, labour: 3 });
    const plan = await planReimport(stored, [tile], { keepsCorrections: false });
    expect(plan).toMatchObject({ corrected: [], changed: [] });
  });

  test('never leave a unit beside a price for another unit', async () => {
    const outcome = async (fields, next, options) => {
      const stored = edited(tile, fields);
      const plan = await planReimport(stored, [{ ...tile, ...next }], options);
      const [{ unit, unitPrice, cost }] = resultOf(plan, stored);
      return [unit, unitPrice, cost];
    };
    const converted = { unit: 'm2', unitPrice: 7, cost: 4 };
    expect(await outcome(converted, { unitPrice: 11 })).toEqual(['u', 11, 5]);
    expect(await outcome(converted, { unitPrice: 11 }, { keepsEditedPrices: true })).toEqual([
      'm2',
      7,
      4,
    ]);
    expect(
      await outcome({ unit: 'm2', cost: 4 }, { unit: 'box', unitPrice: 90, cost: null }),
    ).toEqual(['box', 90, null]);
  });

  test("breaks that the file no longer gives go, even after the user's price was kept once", async () => {
    const first = { ...tile, fullPrice: 20, breaks: [{ from: 9_000, price: 8 }] };
    const stored = edited(first, { unitPrice: 9 });
    const keeping = await planReimport(stored, [tile], { keepsEditedPrices: true });
    const plan = await planReimport(resultOf(keeping, stored), [tile]);
    expect(plan.changed[0].after).toMatchObject({ unitPrice: 10, fullPrice: null, breaks: [] });
  });

  test('of an item added in the app hold when a file first lists it', async () => {
    const stored = store([asTyped(row('', 'Sand', 10, { cost: 7 }))]);
    const plan = await planReimport(stored, [row('S1', 'Sand', 10, { cost: 9 })]);
    expect(plan.changed[0].after).toMatchObject({ code: 'S1', cost: 7, isImported: false });
  });
});

describe('without a code', () => {
  const misspelt = row('', 'Plasterbaord 12.5 mm', 10);
  const fixed = row('', 'Plasterboard, 12.5 mm', 10);

  test.each([misspelt, fixed])(
    'an item that the user reworded matches $description',
    async (next) => {
      const plan = await planReimport(edited(misspelt, fixed), [{ ...next, unitPrice: 11 }]);
      expect(plan).toMatchObject({ added: [], removed: [] });
      expect(plan.dearer[0].after.description).toBe(fixed.description);
    },
  );

  test.each([
    ['Plasterbaord 12.5 mm', 'Plasterboard 12.5 mm', true],
    ['Wall tilling', 'Wall tiling', true],
    ['Grey cemant', 'Grey cement', true],
    ['Plasterboard 12.5 mm', 'Plasterboard 15.5 mm', false],
    ['Valve type A', 'Valve type B', false],
    ['Gloves XL', 'Gloves XS', false],
    ['Wall tiling', 'Hall tiling', false],
  ])('"%s" and "%s" are one item: %s', async (was, is, isSame) => {
    const plan = await planReimport(imported(row('', was, 10)), [row('', is, 10)]);
    expect(plan.removed).toHaveLength(isSame ? 0 : 1);
  });

  test('a sub-item keeps to its parent, and one stored without a parent gains it', async () => {
    const under = (parentText) => row('', 'in rock', 10, { parentText });
    const moved = await planReimport(imported(under('Trenches')), [under('Pits')]);
    expect([moved.added.length, moved.removed.length]).toEqual([1, 1]);
    const gained = await planReimport(imported(under('')), [under('Pits')]);
    expect(gained.revised[0].after.parentText).toBe('Pits');
  });
});

test('another spelling of a category changes nothing', async () => {
  const stored = imported(row('1', 'Tile', 10, { category: 'Tiles' }));
  expect(
    (await planReimport(stored, [row('1', 'Tile', 10, { category: 'TILES' })])).changed,
  ).toEqual([]);
});

test('the plan tells when most of the imported items would go', async () => {
  const rows = ['1', '2', '3', '4'].map((code) => row(code, `Item ${code}`, 10));
  expect((await planReimport(imported(...rows), rows.slice(0, 2))).removesMost).toBe(false);
  expect((await planReimport(imported(...rows), rows.slice(0, 1))).removesMost).toBe(true);
});
