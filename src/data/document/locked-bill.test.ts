import { SMALL_BILL } from '@test/bill-entries';
import { addProject, openTestStore } from '@test/sqlite';

import { linesOfBill } from '@/domain/bills/lines';
import { lockBill } from '@/domain/bills/lock';
import { changeLine, removeLine } from '@/domain/documents/edits';
import { createDocument } from '@/store/documents/create';
import { getDocument } from '@/store/documents/read';

import { OpenDocument } from './open-document';

test("no tap and no keystroke changes the client's part of a bill until it is unlocked", async () => {
  const store = await openTestStore();
  const lines = linesOfBill(SMALL_BILL, store.environment.newId);
  const fields = { projectId: await addProject(store), kind: 'estimate', title: 'Hall' };
  const id = await store.write(createDocument, { ...fields, bill: { isLocked: true } }, lines);
  const open = new OpenDocument(store, await store.read(getDocument, id));
  const rock = lines[1].id;
  const typeQuantity = () => open.type(`${rock}/quantity`, changeLine(rock, { quantity: 4_000 }));
  async function storedLines() {
    await open.settle();
    return (await store.read(getDocument, id)).lines;
  }

  typeQuantity();
  expect(() => open.edit(removeLine(rock))).toThrow('billLocked');
  expect([open.getState().lockedKeystrokes, await storedLines()]).toEqual([1, lines]);

  open.edit(lockBill(false));
  typeQuantity();
  expect((await storedLines())[1].quantity).toBe(4_000);
});
