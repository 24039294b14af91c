import { addProject, openTestStore } from '@test/sqlite';
import fc from 'fast-check';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { searchText, searchWords } from '@/domain/directory/search-text';
import { lineFromItem } from '@/domain/documents/line';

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
  const text = (maxLength) => fc.string({ unit: fc.constantFrom(...'abÁ1"😀 '), maxLength });
  const lists = fc.array(fc.array(text(10), { maxLength: 12, size: 'max' }), { maxLength: 3 });
  const property = fc.asyncProperty(lists, fc.array(text(4)), async (texts, queries) => {
    const store = await openTestStore();
    for (const [index, descriptions] of texts.entries()) {
      const items = descriptions.map((description) => item(description));
      await store.write(createPricelist, { name: `${index}`, kind: 'service' }, items);
    }
    for (const query of queries) {
      const expected = texts
        .flat()
        .filter((each) => searchWords(query).every((word) => searchText(each).includes(word)));
      for (let offset = 0; offset <= expected.length; offset += 5) {
        const page = await found(store, { query }, { offset, limit: 5 });
        expect(page).toEqual(expected.slice(offset, offset + 5));
      }
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});
