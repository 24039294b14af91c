import { addProject, openConnection, openTestStore } from '@test/sqlite';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { planReimport } from '@/domain/catalogue/reimport';
import { lineFromItem } from '@/domain/documents/item-lines';
import { newLine } from '@/domain/documents/line';

import { createDocument } from '../documents/create';
import { getDocument } from '../documents/read';
import { itemGrams } from '../schema';
import { addItem, deleteItem, getItemInList, updateItem } from './items';
import { knownUnits } from './known-units';
import { createPricelist, deletePricelist, reimportPricelist, updatePricelist } from './lists';
import { raisePrices, restorePrices, setDiscounts } from './prices';
import { getImportHistory, getPricelist, listCategories, listItems, listPricelists } from './read';
import { searchItems } from './search-items';

const SOURCE = { sourceFileName: 'rates.csv', importChoices: '{}' };
const LIST = { name: 'Rates', kind: 'service', ...SOURCE };
const item = (code, description, unitPrice, fields = {}) => ({
  ...BLANK_ITEM,
  code,
  description,
  unitPrice,
  ...fields,
});
const many = (count) => Array.from({ length: count }, (_, n) => item(`C${n}`, `Item ${n}`, 10_000));

async function reimport(store, id, rows, onProgress) {
  const { items } = await store.read(getImportHistory, id);
  await store.write(reimportPricelist, id, SOURCE, await planReimport(items, rows), onProgress);
}

async function search(store, query) {
  const rows = await store.read(searchItems, { kind: 'service', query }, { offset: 0, limit: 9 });
  return rows.map(({ code }) => code);
}

test('a re-import keeps ids and added items, updates the search and leaves documents alone', async () => {
  const store = await openTestStore();
  const id = await store.write(createPricelist, LIST, [
    item('1', 'Sand', 100),
    item('2', 'Lime', 200),
  ]);
  const ownId = await store.write(addItem, id, item('', 'Call-out', 900));
  const [sand, lime] = await store.read(listItems, id);
  const estimate = { projectId: await addProject(store), kind: 'estimate', title: 'Wall' };
  const documentId = await store.write(createDocument, estimate, [
    lineFromItem('a', sand),
    lineFromItem('b', lime),
  ]);
  const before = await store.read(getDocument, documentId);

  await reimport(store, id, [item('3', 'Clay', 300), item('1', 'Sharp sand', 110)]);
  expect(await store.read(listItems, id)).toMatchObject([
    { id: sand.id, description: 'Sharp sand', unitPrice: 110 },
    { id: ownId },
    { code: '3' },
  ]);
  expect([await search(store, 'sharp sand'), await search(store, 'lime')]).toEqual([['1'], []]);
  await store.write(deletePricelist, id);
  expect(await store.read(getDocument, documentId)).toEqual(before);
});

test('a re-import writes only the items that changed', async () => {
  const connection = openConnection();
  const store = await openTestStore({ connection });
  const id = await store.write(createPricelist, LIST, many(500));
  await connection.exec(`
    CREATE TEMP TABLE written (code);
    CREATE TEMP TRIGGER added AFTER INSERT ON items BEGIN INSERT INTO written VALUES (new.code); END;
    CREATE TEMP TRIGGER changed AFTER UPDATE ON items BEGIN INSERT INTO written VALUES (new.code); END`);

  await reimport(
    store,
    id,
    many(500)
      .with(7, item('C7', 'Item 7', 20_000))
      .reverse(),
  );
  expect(await connection.query('SELECT code FROM written')).toEqual([['C7']]);
});

test('a cancelled import or re-import leaves nothing behind', async () => {
  const store = await openTestStore();
  const cancelLate = (fraction) => {
    if (fraction > 0.5) throw new Error('Cancelled');
  };
  await expect(store.write(createPricelist, LIST, many(2_500), cancelLate)).rejects.toThrow();
  expect(await store.read(listPricelists)).toEqual([]);

  const id = await store.write(createPricelist, LIST, [item('1', 'Sand', 100)]);
  const before = await store.read(getImportHistory, id);
  await expect(reimport(store, id, many(2_500), cancelLate)).rejects.toThrow();
  expect(await store.read(getImportHistory, id)).toEqual(before);
});

test('the count, the categories and repeated descriptions follow each change of an item', async () => {
  const store = await openTestStore();
  const id = await store.write(createPricelist, LIST, [
    item('1', 'Tiling', 100, { category: 'Wall' }),
  ]);
  const state = async () => [
    (await store.read(getPricelist, id)).itemCount,
    await store.read(listCategories, { kind: 'service' }),
    (await store.read(listItems, id)).map((each) => each.repeatsDescription),
  ];
  const added = await store.write(addItem, id, item('2', 'Tiling', 200, { category: 'Floor' }));
  expect(await state()).toEqual([2, ['Floor', 'Wall'], [true, true]]);

  await store.write(updateItem, added, item('2', 'Screed', 200, { category: 'Base' }));
  expect(await state()).toEqual([2, ['Base', 'Wall'], [false, false]]);
  expect([await search(store, 'tiling'), await search(store, 'scr')]).toEqual([['1'], ['2']]);

  await store.write(deleteItem, added);
  expect(await state()).toEqual([1, ['Wall'], [false]]);
});

test('a rise reaches one category, spares percent items and can be taken back', async () => {
  const store = await openTestStore();
  const id = await store.write(createPricelist, LIST, [
    item('1', 'Tiling', 103_500, { category: 'A' }),
    item('2', 'Screw', 345, { category: 'A' }),
    item('3', 'Overheads', 100_000, { category: 'A', unit: 'pct' }),
    item('4', 'Paint', 100_000, { category: 'B' }),
  ]);
  const prices = async () => (await store.read(listItems, id)).map(({ unitPrice }) => unitPrice);
  const before = await store.write(raisePrices, { pricelistId: id, category: 'A' }, 10_000);
  expect(await prices()).toEqual([113_900, 380, 100_000, 100_000]);
  await store.write(restorePrices, id, before);
  expect(await prices()).toEqual([103_500, 345, 100_000, 100_000]);
});

test("a unit is known while one of the user's own items or lines uses it", async () => {
  const store = await openTestStore();
  const addLine = async (unit) => {
    const estimate = {
      projectId: await addProject(store),
      kind: 'estimate',
      title: 'Wall',
    };
    await store.write(createDocument, estimate, [newLine(unit, { unit })]);
  };
  expect(await store.read(knownUnits)).toEqual([]);

  const id = await store.write(createPricelist, LIST, [
    item('1', 'Steel', 1, { unit: 'kg' }),
    item('2', 'Door', 1),
  ]);
  await addLine('SF');
  expect(await store.read(knownUnits)).toEqual(['SF', 'kg']);
  await store.write(deletePricelist, id);
  expect(await store.read(knownUnits)).toEqual(['SF']);
});

test('a re-import that rewords a list leaves none of its old words in the search index', async () => {
  const store = await openTestStore();
  const id = await store.write(createPricelist, LIST, many(1_200));
  await reimport(
    store,
    id,
    many(1_200).map((row, n) => ({ ...row, description: `Panel ${n}` })),
  );
  const grams = await store.read((db) => db.select().from(itemGrams));
  expect(grams.filter(({ gram }) => gram === 'ite')).toEqual([]);
  expect(await search(store, 'panel 1199')).toEqual(['C1199']);
});

test('a new item takes the spelling that its category already has', async () => {
  const store = await openTestStore();
  const id = await store.write(createPricelist, LIST, [
    item('1', 'Wall', 100, { category: 'Tiles' }),
  ]);
  await store.write(addItem, id, item('2', 'Floor', 100, { category: 'tiles' }));
  expect((await store.read(listItems, id)).map(({ category }) => category)).toEqual([
    'Tiles',
    'Tiles',
  ]);
});

describe('my discount', () => {
  const onList = (rate) => ({ on: 'list', name: '', rate });
  const BLOCK = item('1', 'Block', 21_000, {
    category: 'Walls',
    breaks: [{ from: 72_000, price: 18_000 }],
  });

  async function merchant(rows, discounts) {
    const store = await openTestStore();
    const id = await store.write(createPricelist, { ...LIST, kind: 'material' }, rows);
    await store.write(setDiscounts, id, discounts);
    const read = () => store.read(listItems, id);
    return {
      store,
      id,
      read,
      prices: async () => (await read()).map(({ unitPrice }) => unitPrice),
    };
  }

  test("is the group's, or else the category's, or else the list's", async () => {
    const { prices } = await merchant(
      [
        item('1', 'Pipe', 100_000, { category: 'Plumbing', discountGroup: 'P1' }),
        item('2', 'Tap', 100_000, { category: 'Plumbing' }),
        item('3', 'Sand', 100_000),
        item('4', 'Copper', 100_000, { discountGroup: 'CU' }),
        item('5', 'Handling', 100_000, { unit: 'pct' }),
        item('6', 'On request', null),
      ],
      [
        onList(10_000),
        { on: 'category', name: 'plumbing', rate: 20_000 },
        { on: 'group', name: 'P1', rate: 45_000 },
        { on: 'group', name: 'CU', rate: 0 },
      ],
    );
    expect(await prices()).toEqual([55_000, 80_000, 90_000, 100_000, 100_000, null]);
  });

  test("never comes on top of the file's", async () => {
    const { prices } = await merchant(
      [
        item('1', 'Better in the file', 55_000, { fullPrice: 100_000 }),
        item('2', 'Worse in the file', 90_000, { fullPrice: 100_000, listPrice: 120_000 }),
        item('3', 'Net', 90_000, { isNet: true }),
      ],
      [onList(30_000)],
    );
    expect(await prices()).toEqual([55_000, 70_000, 90_000]);
  });

  test('reaches breaks, keeps the list price, and leaves no trace when it is changed or taken away', async () => {
    const { store, id, read } = await merchant([BLOCK], [onList(33_330)]);
    await store.write(setDiscounts, id, [onList(20_000)]);
    expect(await read()).toMatchObject([
      { unitPrice: 16_800, fullPrice: 21_000, breaks: [{ from: 72_000, price: 14_400 }] },
    ]);
    await store.write(setDiscounts, id, []);
    expect(await read()).toMatchObject([BLOCK]);
  });

  test('holds through a re-import, an edit and a rise, and is no edited price', async () => {
    const { store, id, read, prices } = await merchant([BLOCK], [onList(20_000)]);
    const history = await store.read(getImportHistory, id);
    expect(await planReimport(history.items, [BLOCK])).toMatchObject({ changed: [], edited: [] });
    await reimport(store, id, [{ ...BLOCK, unitPrice: 25_000 }, item('2', 'Sand', 50_000)]);
    expect(await prices()).toEqual([20_000, 40_000]);

    const { item: inForm } = await store.read(getItemInList, id, (await read())[0].id);
    await store.write(updateItem, inForm.id, { ...inForm, description: 'Dense block' });
    const before = await store.write(raisePrices, { pricelistId: id }, 10_000);
    expect(await prices()).toEqual([22_000, 44_000]);
    await store.write(restorePrices, id, before);
    expect(await prices()).toEqual([20_000, 40_000]);
  });

  test('rests while the list is one of services', async () => {
    const { store, id, prices } = await merchant([BLOCK], [onList(20_000)]);
    await store.write(updatePricelist, id, { kind: 'service' });
    expect(await prices()).toEqual([21_000]);
    await store.write(updatePricelist, id, { kind: 'product' });
    expect(await prices()).toEqual([16_800]);
  });
});
