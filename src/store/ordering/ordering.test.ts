import { floorRecipe, ingredient, recipe, workLine } from '@test/ordering';
import { openTilingJob } from '@test/ordering-store';

import { addLines, changeHeader, changeLine } from '@/domain/documents/edits';
import { lineFromItem } from '@/domain/documents/item-lines';
import { swapMaterial } from '@/domain/ordering/choices';
import { deliverAll } from '@/domain/ordering/deliveries';
import { materialOf } from '@/domain/ordering/material';
import { updatePrices } from '@/domain/ordering/price-changes';

import { undoDeletion } from '../deleted/bring-back';
import { listDeletions } from '../deleted/deletions';
import { updateSettings } from '../directory/settings';
import { duplicateDocument } from '../documents/create';
import { deleteDocument } from '../documents/delete';
import { getDocument } from '../documents/read';
import { deleteItem, updateItem } from '../pricelists/items';
import { deletePricelist } from '../pricelists/lists';
import { chooseForOrder } from './order';
import { getPriceChanges, listAffectedEstimates } from './price-rises';
import { getProjectOrders } from './project-orders';
import { getLineRecipe, getRecipeSummary, saveRecipe, saveRecipeFor } from './recipes';
import { getOrderReview } from './review';

let connection, store, projectId, tile, adhesive, wall, floor, id;
let addList, createEstimate, edit, move, order, linesOf;

const quantities = (ids) =>
  Promise.all(ids.map(async (list) => (await linesOf(list)).map(({ quantity }) => quantity)));

beforeEach(async () => {
  const job = await openTilingJob();
  ({ connection, store, projectId, tile, adhesive, wall, floor, id } = job);
  ({ addList, createEstimate, edit, move, order, linesOf } = job);
});

describe('ordering', () => {
  test('makes one list per supplier, once', async () => {
    const [first, second] = await Promise.all([order(), order()]);
    expect(second).toEqual([]);
    expect(await Promise.all(first.map((list) => store.read(getDocument, list)))).toMatchObject([
      {
        header: {
          kind: 'material',
          parentId: id,
          supplier: 'Supplier A',
          supplierEmail: 'a@example.com',
        },
        lines: [{ quantity: 21_600, packSize: 1_440, unitPrice: 219_000 }],
      },
      { header: { supplier: 'Supplier B' }, lines: [{ quantity: 100_000, packSize: 20_000 }] },
    ]);
  });

  test('adds to a list that is a draft, and never to one that went out', async () => {
    const [tiles, adhesives] = await order();
    await move(adhesives, 'ordered');
    await edit(id, changeLine('wall', { quantity: 22_000 }));
    expect(await quantities([tiles, ...(await order()), adhesives])).toEqual([
      [24_480],
      [20_000],
      [100_000],
    ]);
  });

  test.each([
    ['item', () => store.write(deleteItem, tile.id)],
    ['list', () => store.write(deletePricelist, tile.pricelistId)],
  ])('flags and still orders a material sold directly whose %s was deleted', async (_, remove) => {
    const sale = await createEstimate([{ ...lineFromItem('sold', tile), quantity: 3_000 }]);
    await remove();
    expect((await store.read(getOrderReview, sale)).plan).toMatchObject({
      withoutRecipe: [],
      suppliers: [
        { needs: [{ problem: 'gone', material: { description: 'Tile' }, toOrder: 3_000 }] },
      ],
    });
  });

  test('does the same when the estimate was in Recently deleted meanwhile', async () => {
    const sale = await createEstimate([{ ...lineFromItem('sold', tile), quantity: 3_000 }]);
    await store.write(deleteDocument, sale);
    await store.write(deletePricelist, tile.pricelistId);
    await store.write(undoDeletion, (await store.read(listDeletions))[0].id);
    expect((await store.read(getOrderReview, sale)).plan.suppliers).toMatchObject([
      { needs: [{ problem: 'gone', toOrder: 3_000 }] },
    ]);
  });

  test('a deleted list frees its quantities', async () => {
    const [tiles] = await order();
    await store.write(deleteDocument, tiles);
    expect(await quantities(await order())).toEqual([[21_600]]);
  });

  test('remembers a swap', async () => {
    const [bag] = await addList({ name: 'Supplier C', kind: 'product' }, [
      { description: 'Adhesive, 25 kg', unit: 'bag' },
    ]);
    const swap = {
      from: materialOf(adhesive),
      to: materialOf(bag),
      quantity: 1_000,
      replaces: 25_000,
    };
    await store.write(chooseForOrder, id, swapMaterial(swap));
    const [, bags] = await order();
    expect(await store.read(getDocument, bags)).toMatchObject({
      header: { kind: 'product', supplier: 'Supplier C' },
      lines: [{ unit: 'bag', quantity: 4_000 }],
    });
    expect(await order()).toEqual([]);
  });

  test('counts extra work with its estimate once it is accepted, or when asked from it', async () => {
    await move(id, 'sent', 'accepted');
    for (const list of await order()) await move(list, 'ordered');
    const extra = await createEstimate([workLine('niche', wall.id, 1_000)], {
      kind: 'extra',
      parentId: id,
    });
    expect(await order()).toEqual([]);

    const [more] = await order(extra);
    expect(await store.read(getDocument, more)).toMatchObject({
      header: { parentId: id },
      lines: [{ description: 'Adhesive', quantity: 20_000 }],
    });
    await move(extra, 'sent', 'accepted');
    expect(await order()).toEqual([]);
    expect((await store.read(getOrderReview, id)).plan.suppliers[1].needs[0].needed).toBe(103_530);
  });
});

describe('recipes', () => {
  test.each([{ quantity: 0 }, { covers: 0 }, { contents: { quantity: 0, unit: 'kg' } }])(
    'are refused with %j',
    async (amounts) => {
      const broken = recipe(wall.id, [ingredient(tile, 1_000, amounts)]);
      await expect(store.write(saveRecipe, broken)).rejects.toThrow('invalidField');
    },
  );

  test('keep and flag a material that has gone', async () => {
    await store.write(deleteItem, adhesive.id);
    expect(await store.read(getRecipeSummary, wall.id)).toEqual({
      materials: ['Tile', 'Adhesive'],
      needsAttention: true,
    });
  });

  test('outlive their list only while a line follows them', async () => {
    await edit(id, changeLine('floor', { sourceItemId: null }));
    await store.write(deletePricelist, wall.pricelistId);
    expect(await connection.query('SELECT id FROM recipes')).toEqual([[wall.id]]);
    expect(await quantities(await order())).toEqual([[21_600], [80_000]]);
  });

  test("a custom line's own gives it a cost, and goes with a duplicate", async () => {
    await edit(id, addLines([workLine('custom', null, 2_000)]));
    const { recipe: blank, documentId } = await store.read(getLineRecipe, 'custom');
    const written = { ...blank, ingredients: [ingredient(tile, 1_000)] };
    await store.write(saveRecipeFor, id, written, documentId);
    expect((await linesOf(id)).at(-1).cost).toBe(219_000);

    const copy = await store.write(duplicateDocument, id);
    await store.write(deleteDocument, id);
    expect(await quantities(await order(copy))).toEqual([[23_040], [100_000]]);
  });

  test('one changed from an estimate corrects the costs it gave, and no typed one', async () => {
    await edit(id, addLines([{ ...lineFromItem('typed', floor), cost: 77_700 }]));
    await store.write(
      saveRecipeFor,
      id,
      { ...floorRecipe(floor.id, adhesive), labourCost: 200_000 },
      null,
    );
    expect((await linesOf(id)).slice(1).map(({ cost }) => cost)).toEqual([244_600, 77_700]);
  });

  test('one written from an accepted estimate leaves its lines as they are', async () => {
    await edit(id, changeLine('floor', { cost: null }));
    await move(id, 'sent', 'accepted');
    const before = await linesOf(id);
    await store.write(saveRecipeFor, id, floorRecipe(floor.id, tile), null);
    expect(await linesOf(id)).toEqual(before);
  });
});

test('a project shows what is outstanding or late, and its cost against what was accepted', async () => {
  await edit(id, changeHeader({ vatRate: 20_000 }));
  await move(id, 'sent', 'accepted');
  await move(
    await createEstimate([lineFromItem('a', wall)], { kind: 'extra', parentId: id }),
    'sent',
    'accepted',
  );
  await createEstimate([lineFromItem('b', wall)], { kind: 'extra', parentId: id });
  const [tiles, adhesives] = await order();
  const on = (day) => store.read(getProjectOrders, projectId, day);
  expect(await on('2027-03-01')).toBeNull();

  for (const list of [tiles, adhesives]) await move(list, 'ordered');
  await edit(tiles, changeHeader({ neededBy: '2027-03-01' }));
  await edit(adhesives, deliverAll);
  expect(await on('2027-03-01')).toMatchObject({
    awaited: [{ header: { id: tiles }, outstanding: 1, isLate: false }],
    costs: [{ ordered: 575_04n, acceptedNet: 1395_00n, acceptedTotal: 1662_00n }],
  });

  await store.write(updateSettings, { chargesTax: false, purchaseTaxRate: 10_000 });
  expect(await on('2027-03-02')).toMatchObject({
    awaited: [{ isLate: true }],
    costs: [{ ordered: 632_54n }],
  });
});

describe('price rises', () => {
  const affected = (item) => store.read(listAffectedEstimates, item.pricelistId);

  test('reach draft and sent estimates, and change none', async () => {
    const [sent, accepted] = [
      await store.write(duplicateDocument, id),
      await store.write(duplicateDocument, id),
    ];
    await move(sent, 'sent');
    await move(accepted, 'sent', 'accepted');
    expect(await affected(adhesive)).toEqual([]);

    const before = await linesOf(id);
    await store.write(updateItem, adhesive.id, { ...adhesive, unitPrice: 9_500 });
    const estimates = await affected(adhesive);
    expect(estimates.map((estimate) => estimate.id).sort()).toEqual([id, sent].sort());
    expect(estimates[0]).toMatchObject({ lineCount: 2, marginLost: 9_96n });
    expect(await linesOf(id)).toEqual(before);
  });

  test('are laid at the door of the list that they came from', async () => {
    const blamed = async () =>
      Promise.all(
        [tile, adhesive, wall].map(async (item) => (await affected(item))[0]?.marginLost),
      );
    await store.write(updateItem, adhesive.id, { ...adhesive, unitPrice: 9_500 });
    expect(await blamed()).toEqual([undefined, 9_96n, undefined]);
    await store.write(updateItem, tile.id, { ...tile, unitPrice: 239_000 });
    expect(await blamed()).toEqual([40_48n, 9_96n, undefined]);

    await edit(id, updatePrices(await store.read(getPriceChanges, id), false));
    await store.write(updateItem, wall.id, { ...wall, unitPrice: 640_000 });
    await store.write(saveRecipe, recipe(floor.id, [ingredient(adhesive, 9_000)]));
    expect(await blamed()).toEqual([undefined, undefined, 0n]);
  });

  test('name an estimate whose material has gone', async () => {
    await store.write(deleteItem, tile.id);
    expect(await affected(tile)).toMatchObject([{ lineCount: 1, hasUnknownCost: true }]);
    expect(await affected(adhesive)).toEqual([]);
  });
});
