// The tiling job in a real store: 18.4 m² of wall and 4.2 m² of floor, from two suppliers.
import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { lineFromItem } from '@/domain/documents/item-lines';
import { createDocument } from '@/store/documents/create';
import { getDocument } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { changeStatus } from '@/store/documents/status';
import { chooseForOrder, makeOrderLists } from '@/store/ordering/order';
import { saveRecipe } from '@/store/ordering/recipes';
import { getOrderReview } from '@/store/ordering/review';
import { costPickedLines } from '@/store/ordering/sources';
import { createPricelist } from '@/store/pricelists/lists';
import { listItems } from '@/store/pricelists/read';

import { ADHESIVE, floorRecipe, TILE, wallRecipe } from './ordering';
import { addProject, openConnection, openTestStore } from './sqlite';

export async function openTilingJob({ now = Date.now } = {}) {
  const connection = openConnection();
  const store = await openTestStore({ connection, now });
  const projectId = await addProject(store);

  async function addList(fields, items) {
    const filled = items.map((item) => ({ ...BLANK_ITEM, ...item }));
    return store.read(listItems, await store.write(createPricelist, fields, filled));
  }
  const createEstimate = (lines, fields) =>
    store.write(
      createDocument,
      { projectId, kind: 'estimate', title: 'Bathroom', ...fields },
      lines,
    );
  const linesOf = async (documentId) => (await store.read(getDocument, documentId)).lines;

  const supplier = { supplier: 'Supplier A', supplierEmail: 'a@example.com' };
  const [tile, grey] = await addList({ name: 'Tiles', kind: 'material', ...supplier }, [
    TILE,
    { ...TILE, description: 'Grey', unitPrice: 240_000, packSize: 1_000 },
  ]);
  const [adhesive] = await addList({ name: 'Supplier B', kind: 'material' }, [ADHESIVE]);
  const [wall, floor] = await addList({ name: 'Rates', kind: 'service' }, [
    { description: 'Wall tiling', unit: 'm2', unitPrice: 600_000 },
    { description: 'Floor tiling', unit: 'm2', unitPrice: 550_000 },
  ]);
  await store.write(saveRecipe, wallRecipe(wall.id, tile, adhesive));
  await store.write(saveRecipe, floorRecipe(floor.id, adhesive));
  const picked = [
    { ...lineFromItem('wall', wall), quantity: 18_400 },
    { ...lineFromItem('floor', floor), quantity: 4_200 },
  ];
  const id = await createEstimate(await store.read(costPickedLines, picked));

  return {
    ...{ connection, store, projectId, id, tile, grey, adhesive, wall, floor },
    ...{ addList, createEstimate, linesOf },
    order: (from = id) => store.write(makeOrderLists, from),
    review: (from = id) => store.read(getOrderReview, from),
    choose: (choice) => store.write(chooseForOrder, id, choice),
    async edit(documentId, change) {
      const saved = await store.read(getDocument, documentId);
      await store.write(saveDocument, saved, change(saved));
    },
    async move(documentId, ...statuses) {
      for (const status of statuses) await store.write(changeStatus, documentId, status);
    },
    /** Each line of an order as its description, quantity and price. */
    held: async (orderId) =>
      (await linesOf(orderId)).map((line) => [line.description, line.quantity, line.unitPrice]),
  };
}
