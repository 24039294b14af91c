import { addProject, openConnection, openTestStore } from '@test/sqlite';
import fc from 'fast-check';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { isFoundBy } from '@/domain/directory/search-text';
import { lineFromItem } from '@/domain/documents/item-lines';

import { createDocument } from '../documents/create';
import { getDocument } from '../documents/read';
import { saveDocument } from '../documents/save';
import { createPricelist, deletePricelist } from './lists';
import { hasItems, listCategories, listItems } from './read';
import { searchItems } from './search-items';

const item = (description, fields = {}) => ({ ...BLANK_ITEM, description, ...fields });
const ALL = { offset: 0, limit: 1_000 };

async function found(store, filter, page = ALL) {
  const rows = await store.read(searchItems, { kind: 'service', query: '', ...filter }, page);
  return rows.map(({ description }) => description);
}

async function storeWithLists() {
  const store = await openTestStore();
  const tiling = await store.write(createPricelist, { name: 'A', kind: 'service' }, [
    item('Alicatado de baño', { code: 'AL-01', category: 'Revêtements' }),
    item('Wall tiling, 30 × 60', { code: '0045', category: 'Tiling' }),
    item('Floor tiling', { category: 'Tiling' }),
  ]);
  await store.write(createPricelist, { name: 'B', kind: 'service' }, [item('100% wall paint')]);
  await store.write(createPricelist, { name: 'C', kind: 'material' }, [item('Wall tile')]);
  return { store, tiling };
}

test.each([
  ['BANO alic', ['Alicatado de baño']],
  ['tiling wall', ['Wall tiling, 30 × 60']],
  ['wall', ['Wall tiling, 30 × 60', '100% wall paint']],
  ['045', ['Wall tiling, 30 × 60']],
  ['revetement', ['Alicatado de baño']],
  ['%', ['100% wall paint']],
  ['_', []],
  ['floor paint', []],
])('searching for %s', async (query, expected) => {
  const { store } = await storeWithLists();
  expect(await found(store, { query })).toEqual(expected);
});

test('a search keeps to its list and category', async () => {
  const { store, tiling } = await storeWithLists();
  expect(await found(store, { pricelistId: tiling, query: 'wall' })).toHaveLength(1);
  expect(await found(store, { category: 'Tiling' })).toHaveLength(2);
  expect(await store.read(listCategories, { kind: 'service' })).toEqual(['Revêtements', 'Tiling']);
  expect(await store.read(hasItems, 'product')).toBe(false);

  await store.write(deletePricelist, tiling);
  expect(await found(store, { query: 'wall' })).toEqual(['100% wall paint']);
});

test('an item that was used comes first, and only once', async () => {
  const { store, tiling } = await storeWithLists();
  const projectId = await addProject(store);
  const id = await store.write(createDocument, { projectId, kind: 'estimate', title: 'Bath' });
  const saved = await store.read(getDocument, id);
  const floor = (await store.read(listItems, tiling))[2];
  await store.write(saveDocument, saved, { ...saved, lines: [lineFromItem('line', floor)] });

  const expected = ['Floor tiling', 'Alicatado de baño', 'Wall tiling, 30 × 60', '100% wall paint'];
  expect(await found(store, {})).toEqual(expected);
  expect(await found(store, {}, { offset: 2, limit: 2 })).toEqual(expected.slice(2));
  expect((await found(store, { inListOrder: true }))[0]).toBe('Alicatado de baño');
});

test('page by page, the index finds exactly what reading every item would', async () => {
  const text = (maxLength) => fc.string({ unit: fc.constantFrom(...'abÁ11.,"😀 '), maxLength });
  const lists = fc.array(fc.array(text(10), { maxLength: 12, size: 'max' }), { maxLength: 3 });
  const property = fc.asyncProperty(lists, fc.array(text(4)), async (texts, queries) => {
    const store = await openTestStore();
    for (const [index, descriptions] of texts.entries()) {
      // Among items that no query finds, some words are rare enough for the index to be used.
      const items = [...descriptions, ...Array(30).fill('z')].map((description) =>
        item(description),
      );
      await store.write(createPricelist, { name: `${index}`, kind: 'service' }, items);
    }
    for (const query of queries.filter((each) => each.trim())) {
      const expected = texts.flat().filter((each) => isFoundBy(each, query));
      for (let offset = 0; offset <= expected.length; offset += 5) {
        const page = await found(store, { query }, { offset, limit: 5 });
        expect(page).toEqual(expected.slice(offset, offset + 5));
      }
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

test.each(['12.5', '12,5', '2.5 mm', '12,5MM'])(
  '%s is found with either decimal mark',
  async (query) => {
    const store = await openTestStore();
    const sizes = ['Board 12,5mm', 'Board 12.5mm', 'Board 12 x 5mm', 'Board 125mm'];
    await store.write(
      createPricelist,
      { name: 'A', kind: 'service' },
      sizes.map((each) => item(each)),
    );
    expect(await found(store, { query })).toEqual(sizes.slice(0, 2));
  },
);

test("an item is found by its parent's text, its barcode and its maker's code", async () => {
  const store = await openTestStore();
  await store.write(createPricelist, { name: 'A', kind: 'service' }, [
    item('in rock', {
      parentText: 'Excavate trenches',
      barcode: '5012345678900',
      makerCode: 'ZX-9',
    }),
    item('Level the ground'),
  ]);
  for (const query of ['trench rock', '5012345678900', 'zx-9']) {
    expect(await found(store, { query })).toEqual(['in rock']);
  }
});

test('two spellings of a category are one, within a stored list and across lists', async () => {
  const { store, tiling } = await storeWithLists();
  await store.write(createPricelist, { name: 'D', kind: 'service' }, [
    item('Grouting', { category: 'TILING' }),
  ]);
  await store.borrow((live) =>
    live.exec(`UPDATE items SET category = 'tiling' WHERE description = 'Floor tiling';
      UPDATE pricelists SET categories = '["Tiling","tiling"]' WHERE id = '${tiling}'`),
  );
  expect(await store.read(listCategories, { kind: 'service' })).toEqual(['Tiling']);
  expect(await found(store, { category: 'Tiling' })).toHaveLength(3);
});

test('a search through several lists takes one statement', async () => {
  const connection = openConnection();
  const store = await openTestStore({ connection });
  for (const name of ['A', 'B', 'C', 'D']) {
    await store.write(createPricelist, { name, kind: 'service' }, [
      item('Pine'),
      item(`Oak ${name}`),
    ]);
  }
  const query = jest.spyOn(connection, 'query');
  expect(await found(store, { query: 'oak' })).toEqual(['Oak A', 'Oak B', 'Oak C', 'Oak D']);
  expect(query).toHaveBeenCalledTimes(1);
});

test('without a query, pages run on from one list into the next', async () => {
  const { store } = await storeWithLists();
  const pages = [0, 2, 4].map((offset) => found(store, {}, { offset, limit: 2 }));
  expect((await Promise.all(pages)).flat()).toEqual(await found(store, {}));
});
