import { floorRecipe, ingredient, recipe, workLine } from '@test/ordering';
import { openTilingJob } from '@test/ordering-store';

import { addLines, changeHeader, changeLine, removeLine } from '@/domain/documents/edits';
import { lineFromItem } from '@/domain/documents/item-lines';
import { newLine } from '@/domain/documents/line';
import { leaveOut, swapMaterial } from '@/domain/ordering/choices';
import { materialKey, materialOf } from '@/domain/ordering/material';
import { allNeeds } from '@/domain/ordering/plan';
import { ONE_FOR_ONE } from '@/domain/ordering/same-thing';
import { creditLines } from '@/domain/pricing/credits';

import { MIGRATIONS } from '../db/migrate';
import { duplicateDocument } from '../documents/create';
import { deleteDocument } from '../documents/delete';
import { getCreditBasis } from '../documents/extras';
import { getHeader } from '../documents/read';
import { readJob } from '../jobs/job';
import { saveJob } from '../jobs/receive';
import { deleteItem, updateItem } from '../pricelists/items';
import { deletePricelist } from '../pricelists/lists';
import { dateOrder, takeOverOrders } from './order';
import { getProjectOrders } from './project-orders';
import { countByTodaysRecipes, saveRecipe, saveRecipeFor } from './recipes';

let job, store, id, tile, grey, adhesive, edit, move, held, choose, review, tiles, adhesives;
let today;

const TILES = ['Tile', 21_600, 219_000];
const setWall = (quantity) => edit(id, changeLine('wall', { quantity }));
const swap = (from, to) =>
  choose(swapMaterial({ from: materialOf(from), to: materialOf(to), ...ONE_FOR_ONE }));
const leave = (item, isLeftOut = true) =>
  choose(leaveOut(materialKey(materialOf(item)), isLeftOut));
const changeFirstLine = async (orderId, fields) =>
  edit(orderId, changeLine((await job.linesOf(orderId))[0].id, fields));
const toOrder = async (from) => allNeeds((await review(from)).plan).map((need) => need.toOrder);

beforeEach(async () => {
  today = new Date(2027, 2, 6, 9).getTime();
  job = await openTilingJob({ now: () => today });
  ({ store, id, tile, grey, adhesive, edit, move, held, choose, review } = job);
  [tiles, adhesives] = await job.order();
});

describe('an unsent order follows', () => {
  afterEach(async () => expect((await review()).isBehind).toBe(false));

  test('a swap, and a swap back', async () => {
    await swap(tile, grey);
    expect(await held(tiles)).toEqual([['Grey', 21_000, 240_000]]);
    await swap(grey, tile);
    expect(await held(tiles)).toEqual([TILES]);
  });

  test('a swap to a supplier without an order, which is made only when asked for', async () => {
    const [other] = await job.addList({ name: 'Supplier C', kind: 'material' }, [tile]);
    await swap(tile, other);
    expect(await held(tiles)).toEqual([]);
    expect(await review()).toMatchObject({ newOrderCount: 1, lists: { length: 2 } });
    await job.order();
    const suppliers = (await review()).lists.map(({ header }) => header.supplier);
    expect(suppliers).toEqual(['Supplier B', 'Supplier C']);
  });

  test('"Leave out", and a change of mind that keeps the agreed price', async () => {
    await changeFirstLine(tiles, { unitPrice: 200_000 });
    await leave(tile);
    expect(await held(tiles)).toEqual([]);
    await leave(tile, false);
    expect(await held(tiles)).toEqual([['Tile', 21_600, 200_000]]);
  });

  test('a quantity, down and up, even once it is readdressed', async () => {
    await edit(tiles, changeHeader({ supplier: 'A, north branch' }));
    await setWall(10_000);
    expect(await held(tiles)).toEqual([['Tile', 11_520, 219_000]]);
    expect(await held(adhesives)).toEqual([['Adhesive', 80_000, 8_500]]);
    await setWall(22_000);
    expect(await held(tiles)).toEqual([['Tile', 24_480, 219_000]]);
  });

  test('a credit once it is accepted, and no longer once it is deleted', async () => {
    await move(id, 'sent', 'accepted');
    const basis = await store.read(getCreditBasis, id);
    const credits = creditLines(basis, new Map([['wall', 8_400]]), () => 'credit');
    const extra = await job.createEstimate(credits, { kind: 'extra', parentId: id });
    expect(await held(tiles)).toEqual([TILES]);
    await move(extra, 'sent', 'accepted');
    expect(await held(tiles)).toEqual([['Tile', 11_520, 219_000]]);
    await move(extra, 'draft');
    await store.write(deleteDocument, extra);
    expect(await held(tiles)).toEqual([TILES]);
  });

  test('extra work that it was made for, until that is rejected', async () => {
    await move(id, 'sent', 'accepted');
    const niche = [workLine('niche', job.wall.id, 2_000)];
    const extra = await job.createEstimate(niche, { kind: 'extra', parentId: id });
    await job.order(extra);
    await move(extra, 'sent');
    expect(await held(tiles)).toEqual([['Tile', 23_040, 219_000]]);
    await move(extra, 'rejected');
    expect(await held(tiles)).toEqual([TILES]);
  });

  test('a recipe', async () => {
    await store.write(saveRecipe, recipe(job.wall.id, [ingredient(grey, 1_000)]));
    expect(await held(tiles)).toEqual([['Grey', 19_000, 240_000]]);
    expect(await held(adhesives)).toEqual([['Adhesive', 40_000, 8_500]]);
  });

  test('a price and a pack size', async () => {
    await store.write(updateItem, tile.id, { ...tile, unitPrice: 239_000, packSize: 1_500 });
    expect(await held(tiles)).toEqual([['Tile', 21_000, 239_000]]);
  });

  test('the price that its quantity earns, unless one was typed', async () => {
    const breaks = [{ from: 24_000, price: 199_000 }];
    await store.write(updateItem, tile.id, { ...tile, breaks });
    await setWall(22_000);
    expect(await held(tiles)).toEqual([['Tile', 24_480, 199_000]]);
    await setWall(18_400);
    expect(await held(tiles)).toEqual([TILES]);
    await changeFirstLine(tiles, { unitPrice: 210_000 });
    await setWall(22_000);
    expect(await held(tiles)).toEqual([['Tile', 24_480, 210_000]]);
  });

  test('again once it is reopened', async () => {
    await move(tiles, 'sent');
    await setWall(10_000);
    await move(tiles, 'draft');
    expect(await held(tiles)).toEqual([['Tile', 11_520, 219_000]]);
  });

  test('and keeps what was added by hand, unflagged', async () => {
    const custom = newLine('custom', { kind: 'order', description: 'Spacers' });
    await edit(tiles, addLines([lineFromItem('spare', grey, 'order'), custom]));
    await changeFirstLine(tiles, { quantity: 23_040 });
    await setWall(10_000);
    const byHand = [
      ['Grey', 1_000, 240_000],
      ['Spacers', 1_000, null],
    ];
    expect(await held(tiles)).toEqual([['Tile', 12_960, 219_000], ...byHand]);
    for (const need of allNeeds((await review()).plan)) {
      expect(need).toMatchObject({ problem: null, toOrder: 0 });
    }
    await leave(tile);
    expect(await held(tiles)).toEqual(byHand);
  });

  test('and keeps what was taken off by hand, until orders are made again', async () => {
    await changeFirstLine(tiles, { quantity: 18_720 });
    await edit(adhesives, removeLine((await job.linesOf(adhesives))[0].id));
    for (const typed of [1_000, 18_000, 18_400]) await setWall(typed);
    expect([await held(tiles), await held(adhesives)]).toEqual([[['Tile', 18_720, 219_000]], []]);
    expect(await toOrder()).toEqual([2_880, 100_000]);
    await job.order();
    expect(await held(tiles)).toEqual([TILES]);
  });

  test('and keeps the packs and price of what has left its pricelist', async () => {
    await store.write(deleteItem, tile.id);
    await store.write(deletePricelist, adhesive.pricelistId);
    expect(await held(tiles)).toEqual([TILES]);
    await setWall(10_000);
    expect(await held(tiles)).toEqual([['Tile', 11_520, 219_000]]);
  });
});

test('a job sent to a device without its pricelists keeps its orders, and they follow there', async () => {
  const colleague = await openTilingJob();
  await colleague.connection.exec('DELETE FROM documents');
  await colleague.store.write(saveJob, await store.read(readJob, job.projectId));
  expect(await colleague.held(tiles)).toEqual([TILES]);
  await colleague.edit(id, changeLine('wall', { quantity: 10_000 }));
  expect(await colleague.held(tiles)).toEqual([['Tile', 11_520, 219_000]]);
});

test("the first release's orders are told apart from what was added to them, and catch up", async () => {
  await edit(adhesives, addLines([lineFromItem('spare', grey, 'order')]));
  // That release left an order as it was when its estimate changed.
  await job.connection.exec('DELETE FROM order_records');
  await setWall(10_000);
  const steps = MIGRATIONS.flatMap((sql) => sql.split('--> statement-breakpoint'));
  await job.connection.exec(steps.find((sql) => sql.includes('INSERT INTO `order_records`')));

  expect(await review()).toMatchObject({ isBehind: true, areRecipesOutdated: false });
  await job.order();
  expect(await held(tiles)).toEqual([['Tile', 11_520, 219_000]]);
  expect(await held(adhesives)).toEqual([
    ['Adhesive', 80_000, 8_500],
    ['Grey', 1_000, 240_000],
  ]);
});

test("typing in another estimate reads none of a job's orders", async () => {
  const other = await job.createEstimate([workLine('a', null, 1_000)]);
  const query = jest.spyOn(job.connection, 'query');
  await edit(other, addLines([lineFromItem('b', job.wall)]));
  await edit(other, changeLine('a', { quantity: 2_000 }));
  expect(query.mock.calls.filter(([sql]) => sql.includes('"order_records"'))).toEqual([]);
});

describe('a sent order', () => {
  beforeEach(async () => {
    for (const order of [tiles, adhesives]) await move(order, 'sent');
  });

  test.each([
    [() => swap(tile, grey), { kind: 'swapped', replacement: { description: 'Grey' } }],
    [() => leave(tile), { kind: 'unwanted' }],
    [() => setWall(16_000), { kind: 'fewer', by: 2_880 }],
    [() => setWall(22_000), { kind: 'more', by: 2_880 }],
  ])('stays as it is, and the review says what differs (%#)', async (change, difference) => {
    expect((await review()).differences).toEqual([]);
    await change();
    expect(await held(tiles)).toEqual([TILES]);
    const own = (await review()).differences.filter(({ orderId }) => orderId === tiles);
    expect(own).toMatchObject([{ ordered: 21_600, ...difference }]);
  });

  test('is outstanding, late and a cost without being marked ordered', async () => {
    await edit(tiles, changeHeader({ neededBy: '2027-03-01' }));
    expect(await store.read(getProjectOrders, job.projectId, '2027-03-06')).toMatchObject({
      awaited: [{ header: { id: tiles }, isLate: true }, { isLate: false }],
      costs: [{ ordered: 558_04n }],
    });
  });

  test('keeps its job on the recipes that it was made by, unless they are changed from there', async () => {
    const thicker = recipe(job.floor.id, [ingredient(adhesive, 9_000)]);
    await store.write(saveRecipeFor, await store.write(duplicateDocument, id), thicker, null);
    expect(await toOrder()).toEqual([0, 0]);
    expect(await review()).toMatchObject({ areRecipesOutdated: true, differences: [] });

    await store.write(countByTodaysRecipes, id);
    expect(await toOrder()).toEqual([0, 20_000]);
    await store.write(saveRecipeFor, id, floorRecipe(job.floor.id, adhesive), null);
    expect(await toOrder()).toEqual([0, 0]);
    expect((await review()).areRecipesOutdated).toBe(false);
  });

  test('cannot be reopened once part of it has arrived', async () => {
    await changeFirstLine(tiles, { delivered: 1_440 });
    await expect(move(tiles, 'draft')).rejects.toThrow('partDelivered');
    await setWall(22_000);
    expect(await job.order()).not.toContain(tiles);
  });

  test('counts for a duplicate of its estimate that is the same job', async () => {
    await swap(tile, grey);
    const copy = await store.write(duplicateDocument, id);
    expect((await review(copy)).otherVersion).toMatchObject({ id });
    await store.write(takeOverOrders, copy, id);
    expect(await job.order(copy)).toEqual([]);
    expect((await review()).otherVersion).toMatchObject({ id: copy });
  });
});

test('an order is dated the day that it first goes out', async () => {
  today = new Date(2027, 2, 20, 9).getTime();
  await store.write(dateOrder, tiles);
  expect((await store.read(getHeader, tiles)).date).toBe('2027-03-20');
});

test('a line picked by hand comes in whole packs, at the price that they earn', async () => {
  const breaks = [{ from: 5_000, price: 199_000 }];
  const list = await job.createEstimate([lineFromItem('a', { ...tile, breaks }, 'order')], {
    kind: 'material',
  });
  expect(await held(list)).toEqual([['Tile', 1_440, 219_000]]);
  await edit(list, changeLine('a', { quantity: 4_500 }));
  expect(await held(list)).toEqual([['Tile', 5_760, 199_000]]);
  await edit(list, changeLine('a', { quantity: 2_000 }));
  expect(await held(list)).toEqual([['Tile', 2_880, 219_000]]);
  await edit(list, changeLine('a', { unitPrice: 199_000 }));
  for (const quantity of [9_000, 1_000]) await edit(list, changeLine('a', { quantity }));
  expect(await held(list)).toEqual([['Tile', 1_440, 199_000]]);
});
