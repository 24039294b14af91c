import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { datanorm4, priceBase, WHOLESALER } from '@test/catalogues';
import { priceText } from '@test/importing';
import { openConnection, openTestStore } from '@test/sqlite';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { fileOfBytes, itemsOf, openCatalogue } from '@/import/formats/catalogue';
import { createPace } from '@/pacing/pace';
import { writeScratch } from '@/platform/scratch.web';

import { deleteRecipe, getItemRecipe, saveRecipe } from '../ordering/recipes';
import * as schema from '../schema';
import { addItem, updateItem } from './items';
import { deletePricelist } from './lists';
import { setDiscounts } from './prices';
import { getPricelist, listItems, listPricelists } from './read';
import { searchItems } from './search-items';
import { compareCatalogue, getTradeTarget } from './trade-compare';
import { importCatalogue } from './trade-import';

/** Imports as the screen does, into the list with this id or a new one. */
async function importFiles(store, files, id, { pace = createPace(), ...given } = {}) {
  const last = id ? JSON.parse((await store.read(getTradeTarget, id)).importChoices).trade : {};
  const sources = Object.entries(files).map(([name, bytes]) => fileOfBytes(name, bytes));
  const catalogue = await openCatalogue(sources, createPace(), {
    writeScratch,
    remembered: last.tables,
  });
  const items = itemsOf(catalogue, given, { currency: 'EUR', ownUnits: [] });
  const options = { keepsMissing: catalogue.isUpdate, ...given };
  const comparison = id && (await store.read(compareCatalogue, id, items, options, createPace()));
  const job = {
    ...options,
    list: id ?? { name: 'Muster', kind: catalogue.kind },
    sourceFileName: sources[0].name,
    remembered: { tables: catalogue.tables },
    recipes: last.recipes,
    materialsName: 'Materials',
  };
  return { id: await store.write(importCatalogue, items, job, pace), ...comparison };
}

const prices = async (store, id) =>
  (await store.read(listItems, id)).map(
    (it) => `${it.code} ${it.description} ${priceText(it.unitPrice)}`,
  );

async function withWholesaler() {
  const store = await openTestStore();
  const { id } = await importFiles(store, WHOLESALER);
  return { store, id, items: await store.read(listItems, id) };
}

const articles = (count, text = 'Rohr') => ({
  'DATANORM.001': datanorm4(
    Array.from(
      { length: count },
      (_, at) => `A;N;C${at};00;${text} ${at};;1;0;m;100;;G${at % 3};;`,
    ).join('\n'),
  ),
});

test('next year’s catalogue keeps corrections, discounts, group names and the user’s own items', async () => {
  const { store, id, items } = await withWholesaler();
  await store.write(updateItem, items[0].id, { ...items[0], description: 'Mein Dübel' });
  await store.write(setDiscounts, id, [{ on: 'group', name: 'R1', rate: 10_000 }]);
  await store.write(addItem, id, {
    ...BLANK_ITEM,
    code: 'X',
    description: 'Eigenes',
    unitPrice: 10_000,
  });

  const next = datanorm4(`
    A;N;1004;00;Bogen;;1;0;Stk;200;R2;02;;
    A;N;1002;00;Kupferrohr;15 mm;1;0;m;900;R2;02;;
    A;N;1001;00;Dübel;8 mm;1;2;Stk;500;R1;01;;`);
  const { counts } = await importFiles(store, { 'DATANORM.001': next }, id);
  expect(counts).toMatchObject({ dearer: 1, cheaper: 1, added: 1, removed: 1, corrected: 1 });
  expect(await prices(store, id)).toEqual([
    '1001 Mein Dübel 4.50',
    '1002 Kupferrohr 15 mm 5.40',
    'X Eigenes 1.00',
    '1004 Bogen 1.20',
  ]);
  const after = await store.read(listItems, id);
  expect([after[1].id, after[3].category]).toEqual([items[1].id, 'Sanitär']);
});

test('a price file alone changes prices and nothing else, and does so only once', async () => {
  const { store, id, items } = await withWholesaler();
  const file = {
    'DATPREIS.001': datanorm4('P;A;1001;1;480;;;;;;;1002;1;1100;;;;;;;77;1;5;;;;;;;'),
  };
  const first = await importFiles(store, file, id);
  expect(first).toMatchObject({
    counts: { dearer: 2, removed: 0, added: 0 },
    unmatched: { codes: 1 },
  });
  expect(await store.read(listItems, id)).toEqual([
    { ...items[0], unitPrice: 48_000 },
    { ...items[1], unitPrice: 66_000, fullPrice: 110_000, listPrice: 110_000 },
    items[2],
  ]);
  expect(Object.values((await importFiles(store, file, id)).counts)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('an edited price is overwritten or kept, as the user says', async () => {
  const { store, id, items } = await withWholesaler();
  await store.write(updateItem, items[0].id, { ...items[0], unitPrice: 40_000 });
  const file = { 'DATPREIS.001': datanorm4('P;A;1001;1;480;;;;;;;') };
  expect((await importFiles(store, file, id, { keepsEditedPrices: true })).counts.edited).toBe(1);
  expect((await prices(store, id))[0]).toBe('1001 Dübel 8 mm 4.00');
  await importFiles(store, file, id);
  expect((await prices(store, id))[0]).toBe('1001 Dübel 8 mm 4.80');
});

test('a discount file alone reaches list prices, but no net price or special discount', async () => {
  const { store, id } = await withWholesaler();
  await importFiles(store, { p: datanorm4('P;A;1001;1;450;1;2000;;;;;') }, id);
  await importFiles(store, { r: datanorm4('R;;R1;1;1000;;\nR;;R2;1;5000;;') }, id);
  expect(await prices(store, id)).toEqual([
    '1001 Dübel 8 mm 3.60',
    '1002 Kupferrohr 15 mm 5.00',
    '1003 Kugelhahn 1/2" 6.12',
  ]);
});

test('a file of changes alters, deletes and adds, and leaves the rest', async () => {
  const { store, id } = await withWholesaler();
  const changes = datanorm4(
    'A;A;1001;00;;;1;;;470;;;;\nA;L;1002;;;;;;;;;;;\nA;N;1004;00;Bogen;;1;0;Stk;200;;02;;',
  );
  await importFiles(store, { changes }, id);
  expect(await prices(store, id)).toEqual([
    '1001 Dübel 8 mm 4.70',
    '1003 Kugelhahn 1/2" 6.12',
    '1004 Bogen 2.00',
  ]);
  expect((await store.read(listItems, id))[0].unit).toBe('100 Stk');
});

test('a catalogue of several slices is counted and searched whole, also after it is reworded', async () => {
  const store = await openTestStore();
  const { id } = await importFiles(store, articles(13_000));
  const find = async (query) =>
    (await store.read(searchItems, { kind: 'material', query }, { offset: 0, limit: 9 })).map(
      ({ code }) => code,
    );
  expect([await find('rohr 12999'), await find('c4001')]).toEqual([['C12999'], ['C4001']]);

  const twin = await importFiles(store, articles(13_000));
  await store.write(deletePricelist, twin.id);
  expect(await store.read((db) => db.$count(schema.items))).toBe(13_000);

  const { removesMost } = await importFiles(store, articles(13_000, 'Schlauch'), id, {
    groups: ['G0'],
  });
  expect([removesMost, (await store.read(getPricelist, id)).itemCount]).toEqual([true, 4_334]);
  expect([await find('schlauch 12999'), await find('rohr')]).toEqual([['C12999'], []]);
});

test('Cancel or a full disk halfway leaves the lists as they were', async () => {
  const connection = openConnection();
  const store = await openTestStore({ connection });
  const { id } = await importFiles(store, WHOLESALER);
  const before = [await store.read(listPricelists), await prices(store, id)];
  const pace = (done = 0) => {
    if (done > 0.93) throw new Error('Cancelled');
  };
  await expect(importFiles(store, articles(9_000), undefined, { pace })).rejects.toMatchObject({
    cause: { message: 'Cancelled' },
  });
  const [[pages]] = await connection.query('PRAGMA page_count');
  await connection.query(`PRAGMA max_page_count = ${pages + 80}`);
  await expect(importFiles(store, articles(9_000), id)).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect([await store.read(listPricelists), await prices(store, id)]).toEqual(before);
});

test('the files that a kill halfway leaves behind open without the list', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'catalogue-'));
  const [live, killed] = ['live', 'killed'].map((name) => join(folder, name));
  const connection = openConnection(live);
  const store = await openTestStore({ connection });
  // With so small a cache, the first slices are in the file before the commit.
  await connection.exec('PRAGMA cache_size = 10');
  const pace = (done = 0) => {
    if (done < 0.9 || existsSync(killed)) return;
    for (const end of ['', '-journal']) cpSync(live + end, killed + end);
  };
  await importFiles(store, articles(9_000), undefined, { pace });
  const reopened = await openTestStore({ connection: openConnection(killed) });
  expect([
    await reopened.read(listPricelists),
    await reopened.read((db) => db.$count(schema.items)),
  ]).toEqual([[], 0]);
  await Promise.all([store.close(), reopened.close()]);
  rmSync(folder, { recursive: true });
});

describe('a price base', () => {
  async function withBase() {
    const store = await openTestStore();
    const { id } = await importFiles(store, { 'base.bc3': priceBase() });
    const [wall] = await store.read(listItems, id);
    const materials = (await store.read(listPricelists)).find((list) => list.id !== id);
    const recipe = async () => store.read(getItemRecipe, wall.id);
    const again = () => importFiles(store, { 'base.bc3': priceBase({ brick: '0.30' }) }, id);
    return { store, wall, materials, recipe, again };
  }

  test('gives recipes, and a list of their materials that the next one updates', async () => {
    const { store, materials, recipe, again } = await withBase();
    const [brick, cement] = await store.read(listItems, materials.id);
    expect(materials.kind).toBe('material');
    expect((await recipe()).recipe).toMatchObject({
      labourCost: 145_100,
      ingredients: [
        { itemId: brick.id, quantity: 50_000, covers: 1_000 },
        { itemId: cement.id, quantity: 125, covers: 10_000, unit: 't' },
      ],
    });
    await again();
    expect(await store.read(listPricelists)).toHaveLength(2);
    expect(await prices(store, materials.id)).toEqual(['LAD Ladrillo 0.30', 'CEM Cemento 120.00']);
    expect((await recipe()).recipe).toMatchObject({
      labourCost: 146_100,
      ingredients: [{ itemId: brick.id }, {}],
    });
  });

  test('leaves a recipe that the user has changed or deleted', async () => {
    const { store, wall, recipe, again } = await withBase();
    await store.write(saveRecipe, { ...(await recipe()).recipe, labourCost: 90_000 });
    await again();
    expect((await recipe()).recipe.labourCost).toBe(90_000);
    await store.write(deleteRecipe, wall.id);
    await again();
    expect((await recipe()).isWritten).toBe(false);
  });
});
