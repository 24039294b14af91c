import { addProject, openConnection, openTestStore } from '@test/sqlite';

import { addLines, changeLine, moveToSection, removeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { changeSettings } from '@/store/directory/change-settings';
import { createDocument } from '@/store/documents/create';
import { getDocument } from '@/store/documents/read';
import { changeStatus } from '@/store/documents/status';

import { OpenDocument } from './open-document';

let connection, store, id, open;

beforeEach(async () => {
  connection = openConnection();
  store = await openTestStore({ connection });
  const fields = { projectId: await addProject(store), kind: 'estimate', title: 'Job' };
  id = await store.write(createDocument, fields, [newLine('a', { unitPrice: 400_000 })]);
  open = new OpenDocument(store, await store.read(getDocument, id));
  open.subscribe(() => {});
});

const typeQuantity = (quantity) => open.type('a/quantity', changeLine('a', { quantity }));

async function storedQuantities() {
  await open.save();
  return (await store.read(getDocument, id)).lines.map((line) => line.quantity);
}

test('each keystroke is priced and saved, and one undo takes back the whole entry', async () => {
  typeQuantity(2_000);
  expect(await storedQuantities()).toEqual([2_000]);
  typeQuantity(25_000);
  expect(open.getState().pricing.total).toBe(1000_00n);

  open.undo();
  expect(await storedQuantities()).toEqual([1_000]);
  open.redo();
  expect(await storedQuantities()).toEqual([25_000]);
});

test('while a field is invalid, the stored value is the one from before it was touched', async () => {
  typeQuantity(12_345);
  await open.save();
  open.type('a/quantity', '12.3456');
  expect(await storedQuantities()).toEqual([1_000]);
  await expect(open.settle()).rejects.toThrow('invalidField');

  open.edit(removeLine('a'));
  expect((await open.settle()).lines).toEqual([]);
});

test('an edit that the disk has no room for stays on screen until a retry saves it', async () => {
  await connection.exec('VACUUM; PRAGMA max_page_count = 1');
  open.edit(addLines([newLine('b', { description: 'x'.repeat(20_000) })]));
  await expect(open.settle()).rejects.toThrow('storageFull');
  expect(open.getState().document.lines).toHaveLength(2);
  expect(await storedQuantities()).toHaveLength(1);

  await connection.exec('PRAGMA max_page_count = 100000');
  expect(await storedQuantities()).toHaveLength(2);
  expect(open.getState().saveError).toBeNull();
});

test('a change made elsewhere shows up without losing an edit made meanwhile', async () => {
  const sending = store.write(changeStatus, id, 'sent');
  typeQuantity(3_000);
  await sending;
  await open.refresh();

  const { header, lines } = open.getState().document;
  expect([header.status, lines[0].quantity]).toEqual(['sent', 3_000]);
  expect(await store.read(getDocument, id)).toEqual({ header, lines });
});

test('undo takes back an invalid entry, and not the edit before it too', async () => {
  typeQuantity(2_000);
  open.endTyping();
  open.type('a/quantity', '2..');
  open.undo();
  expect(open.getState().invalidText).toEqual({});
  expect(await storedQuantities()).toEqual([2_000]);
});

test('edits can still be undone after sending, which stays as it is', async () => {
  typeQuantity(2_000);
  await open.save();
  await store.write(changeStatus, id, 'sent');
  await open.refresh();
  open.undo();
  expect(await storedQuantities()).toEqual([1_000]);
  expect(open.getState().document.header.status).toBe('sent');
});

test('an invalid entry holds nothing up once its field is gone', async () => {
  open.type(`${id}/vatRate`, '200');
  open.type('a/unitPrice', '1.2345');
  open.edit(changeLine('a', { unit: 'pct' }));
  expect(Object.values(open.getState().invalidText)).toEqual(['200']);

  await store.write(changeSettings, { chargesTax: false });
  await open.refresh();
  expect((await open.settle()).header.chargesTax).toBe(false);
});

test('a line that is moved into a ticked section is ticked, and one that is gone is not', () => {
  open.edit(addLines([newLine('A', { kind: 'section' })]));
  open.startSelecting('A');
  open.edit(moveToSection(new Set('a'), 'A'));
  expect([...open.getState().view.selected]).toEqual(['A', 'a']);
  open.edit(removeLine('a'));
  expect([...open.getState().view.selected]).toEqual(['A']);
});
