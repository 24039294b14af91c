import { openTilingJob } from '@test/ordering-store';

import { changeHeader } from '@/domain/documents/edits';
import { swapMaterial, undoSwaps } from '@/domain/ordering/choices';
import { materialOf } from '@/domain/ordering/material';
import { planTotal } from '@/domain/ordering/plan';

import { updateItem } from '../pricelists/items';
import { updatePricelist } from '../pricelists/lists';
import { setDiscounts } from '../pricelists/prices';
import { linkItems, listSuggestions } from './same-thing';

let job, store, tile, adhesive;

const BAG = { description: 'Tile adhesive', unit: 'bag', unitPrice: 150_000 };
const comparison = async () => (await job.review()).comparison;
const addRival = (items, fields) =>
  job.addList({ name: 'Supplier C', kind: 'material', ...fields }, items);
const suggested = async (item) =>
  (await store.read(listSuggestions, item.id)).map(({ description }) => description);

beforeEach(async () => {
  job = await openTilingJob();
  ({ store } = job);
  tile = { ...job.tile, barcode: '0012345678905' };
  adhesive = { ...job.adhesive, makerCode: 'FX-20' };
  for (const item of [tile, adhesive]) await store.write(updateItem, item.id, item);
});

test('nothing is compared without a second supplier of the same thing', async () => {
  await addRival([{ ...tile, barcode: '4006381333931' }]);
  expect(await comparison()).toBeNull();
});

test('the cheapest basket counts packs, discounts, breaks and delivery, and saves what it says', async () => {
  const [rival] = await addRival(
    [
      { ...tile, barcode: '12345678905', unitPrice: 300_000, packSize: 1_000 },
      {
        ...adhesive,
        makerCode: 'fx-20',
        unitPrice: 20_000,
        packSize: 25_000,
        breaks: [{ from: 100_000, price: 15_000 }],
      },
    ],
    { deliveryCharge: 400_000, freeDeliveryFrom: 5_000_000 },
  );
  await store.write(setDiscounts, rival.pricelistId, [{ on: 'list', name: '', rate: 30_000 }]);
  const [tiles] = await job.order();

  // C: 21 m² at 21.00 and 100 kg at 1.05. Its adhesive is dearer than B's, but makes its delivery free.
  const { current, suppliers, cheapest } = await comparison();
  expect(current.total).toBe(558_04n);
  expect(suppliers[0]).toMatchObject({ supplier: 'Supplier C', sellsAll: true, total: 546_00n });
  expect(cheapest).toMatchObject({ total: 546_00n, delivery: 0n, saving: 12_04n });
  expect(await job.held(tiles)).toEqual([['Tile', 21_600, 219_000]]);

  await job.choose(swapMaterial(...cheapest.swaps));
  expect(planTotal((await job.review()).plan)).toBe(546_00n);
  expect(await comparison()).toMatchObject({ current: { total: 546_00n }, cheapest: null });
  await job.choose(undoSwaps(cheapest.swaps));
  expect(await job.held(tiles)).toEqual([['Tile', 21_600, 219_000]]);
});

test('an order that is collected pays no delivery, and one that has gone out is not compared', async () => {
  await addRival([{ ...tile, unitPrice: 225_000 }]);
  await store.write(updatePricelist, tile.pricelistId, { deliveryCharge: 250_000 });
  const [tiles] = await job.order();
  expect((await comparison()).cheapest.saving).toBe(12_04n);
  await job.edit(tiles, changeHeader({ willCollect: true }));
  expect((await comparison()).cheapest).toBeNull();
  await job.move(tiles, 'sent');
  expect(await comparison()).toBeNull();
});

test('across units even the same code waits for a ratio, which then serves both ways', async () => {
  const [bag] = await addRival([{ ...BAG, description: 'Fixol', makerCode: 'FX-20' }]);
  expect(await comparison()).toBeNull();
  expect(await suggested(adhesive)).toEqual(['Fixol']);

  const ratio = { quantity: 25_000, replaces: 1_000 };
  await store.write(linkItems, materialOf(bag), materialOf(adhesive), ratio);
  expect(await suggested(adhesive)).toEqual([]);
  const { offers, cheapest } = await comparison();
  expect(Object.values(offers)).toMatchObject([
    [
      { quantity: 100_000, amount: 85_00 },
      { quantity: 4_000, amount: 60_00 },
    ],
  ]);
  expect(cheapest.saving).toBe(25_00n);
});

test('a like description is only suggested, and what the user denies is neither', async () => {
  const [bag, twin] = await addRival([BAG, { ...tile, unitPrice: 1 }, { description: 'Sand' }]);
  expect(await suggested(adhesive)).toEqual(['Tile adhesive']);
  await store.write(linkItems, materialOf(adhesive), materialOf(bag), null);
  await store.write(linkItems, materialOf(tile), materialOf(twin), null);
  expect([await suggested(adhesive), await comparison()]).toEqual([[], null]);
});

test('one thing that two recipes take from two suppliers is bought as one', async () => {
  const [twin] = await addRival([{ ...adhesive, unitPrice: 8_600 }]);
  await job.choose((choices) => ({ ...choices, added: [{ ...materialOf(twin), quantity: 500 }] }));
  expect((await comparison()).cheapest).toMatchObject({ total: 558_04n, saving: 17_20n });
});

test('finding the same thing goes through no catalogue', async () => {
  const [bag] = await addRival([BAG]);
  await store.write(linkItems, materialOf(adhesive), materialOf(bag), {
    quantity: 1,
    replaces: 25,
  });
  const query = jest.spyOn(job.connection, 'query');
  await comparison();
  const steps = [];
  for (const [sql, params] of [...query.mock.calls]) {
    const plan = await job.connection.query(`EXPLAIN QUERY PLAN ${sql}`, params);
    steps.push(...plan.map((step) => step.at(-1)).filter((step) => /\bitems\b/.test(step)));
  }
  expect([...new Set(steps.map((step) => step.match(/\(.*\)/)?.[0] ?? step))].sort()).toEqual([
    '(<expr>=?)',
    '(barcode=?)',
    '(id=?)',
  ]);
});
