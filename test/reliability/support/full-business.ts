import { SMALL_BILL } from '@test/bill-entries';
import { eq } from 'drizzle-orm';

import { linesOfBill } from '@/domain/bills/lines';
import { addLines, changeHeader } from '@/domain/documents/edits';
import { lineFromItem } from '@/domain/documents/item-lines';
import { fieldsOf, lineOf } from '@/domain/documents/line';
import { addByHand } from '@/domain/ordering/choices';
import { materialOf } from '@/domain/ordering/material';
import { keepBillFile } from '@/store/bills/files';
import { createClient } from '@/store/directory/clients';
import { setLogo } from '@/store/directory/logo';
import { createProject, updateProject } from '@/store/directory/projects';
import { saveRoom } from '@/store/directory/rooms';
import { updateSettings } from '@/store/directory/settings';
import { createDocument } from '@/store/documents/create';
import { deleteDocument } from '@/store/documents/delete';
import { getDocument } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { recordSending, recordStatus } from '@/store/documents/status';
import { chooseForOrder, makeOrderLists } from '@/store/ordering/order';
import { saveRecipe } from '@/store/ordering/recipes';
import { linkItems } from '@/store/ordering/same-thing';
import { updateItem } from '@/store/pricelists/items';
import { createPricelist } from '@/store/pricelists/lists';
import { setDiscounts } from '@/store/pricelists/prices';
import { items } from '@/store/schema';

import { printableOf, signJobWithExtra } from './document-operations';
import { growBusiness } from './operations';
import { randomFrom } from './random';
import * as any from './records';

/** A small business with a value in every column: a little by chance, and the rest on purpose. */
export async function fullBusiness(device) {
  await growBusiness(device, { seed: 7, rounds: 2 });
  return fillEveryColumn(device);
}

async function fillEveryColumn(device) {
  const { store } = device;
  // Of the values that a record's field may have, the last is never the blank one.
  const r = { ...randomFrom(7), flag: () => true, pick: (options) => options.at(-1) };
  await store.write(updateSettings, any.anySettings(r));
  await store.write(setLogo, any.anyLogo(r));
  const clientId = await store.write(createClient, any.anyClient(r));
  const projectId = await store.write(createProject, any.anyProject(r, clientId));
  await store.write(updateProject, projectId, any.anyProject(r, clientId));
  const room = { ...any.anyRoom(r), length: 4_000, width: 3_000 };
  for (const height of [2_500, null]) await store.write(saveRoom, projectId, { ...room, height });

  const [work] = await importItems(device, r, 'service');
  const [material, other] = await importItems(device, r, 'material');
  await store.write(updateItem, other.id, any.anyItem(r, 1));
  await store.write(setDiscounts, material.pricelistId, [{ on: 'list', name: '', rate: 10_000 }]);
  await store.write(saveRecipe, any.anyRecipe(r, work, material));
  const ratio = { quantity: 2_000, replaces: 1_000 };
  await store.write(linkItems, materialOf(material), materialOf(other), ratio);

  await signAndOrder(device, r, projectId, work, material);
  await store.write(signJobWithExtra, projectId, material);

  const create = (fields) => store.write(createDocument, { projectId, title: r.text(), ...fields });
  await keepBill(device, r, projectId);
  const droppedId = await create({ kind: 'estimate' });
  await create({ kind: 'material', parentId: droppedId });
  await store.write(deleteDocument, droppedId);
  return growBusiness(device, { rounds: 1, names: ['add the samples'] });
}

async function keepBill({ store, newId }, r, projectId) {
  const file = { id: newId(), bytes: Buffer.from(r.text()) };
  const bill = {
    fileId: file.id,
    fileName: 'Hall.x83',
    format: 'gaeb-xml',
    choices: '{}',
    isLocked: true,
  };
  const priceOrigin = { kind: 'item', name: r.text(), date: r.date(), price: r.price() };
  const lines = linesOfBill(SMALL_BILL, newId).map((line) =>
    lineOf({ ...fieldsOf(line), priceOrigin }),
  );
  await store.write(keepBillFile, file);
  await store.write(createDocument, { projectId, kind: 'estimate', title: 'Hall', bill }, lines);
}

async function importItems({ store }, r, kind) {
  const rows = [0, 1, 2].map((index) => ({
    ...any.anyItem(r, index),
    description: 'Adhesive',
    parentText: '',
    isNet: index === 1,
  }));
  const id = await store.write(createPricelist, any.anyPricelist(r, kind), rows);
  return store.read((db) => db.select().from(items).where(eq(items.pricelistId, id)));
}

async function signAndOrder({ store, newId }, r, projectId, work, material) {
  async function edit(id, change) {
    const saved = await store.read(getDocument, id);
    await store.write(saveDocument, saved, change(saved));
  }
  const line = (kind, fields) => any.anyLine(r, newId(), kind, { kind, unit: 'm2', ...fields });

  const own = line('work', { depth: 1, option: null });
  const lines = [lineFromItem(newId(), work), line('work'), line('section'), own];
  const id = await store.write(
    createDocument,
    { projectId, kind: 'estimate', title: 'Bath' },
    lines,
  );
  await edit(id, changeHeader(any.anyEstimateTerms(r)));
  await store.write(saveRecipe, any.anyRecipe(r, own, material), id);
  await store.write(recordSending, id, await printableOf(store, id));
  const signed = await printableOf(store, id, { signature: any.anySignature(r) });
  await store.write(recordStatus, id, 'accepted', signed);

  await store.write(chooseForOrder, id, addByHand(materialOf(material), 5_000));
  const [orderId] = await store.write(makeOrderLists, id);
  await edit(orderId, changeHeader(any.anyListTerms(r)));
  await edit(orderId, addLines([line('order')]));
  await store.write(recordSending, orderId, await printableOf(store, orderId));
}
