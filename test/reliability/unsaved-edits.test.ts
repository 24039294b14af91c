import { OpenDocument } from '@/data/document/open-document';
import { changeLine } from '@/domain/documents/edits';
import { newLine } from '@/domain/documents/line';
import { createDocument } from '@/store/documents/create';
import { getDocument } from '@/store/documents/read';
import { rescueEdits, saveRescuedEdits } from '@/store/documents/rescued-edits';
import { saveDocument } from '@/store/documents/save';

import { addProject } from '../sqlite';
import { newDevice, removeDevices } from './support/device';
import { backupOf, restoreFrom } from './support/files';

afterAll(removeDevices);

const setQuantity = (quantity) => changeLine('tiling', { quantity });

/** An estimate for 1 of tiling, and the note of an edit to 2 that a reload cut off. */
async function withCutOffEdit() {
  const device = await newDevice().launch();
  const { store } = device;
  const fields = { projectId: await addProject(store), kind: 'estimate', title: 'Hall' };
  const id = await store.write(createDocument, fields, [newLine('tiling', { quantity: 1_000 })]);
  const other = await store.read(getDocument, await store.write(createDocument, fields));
  const saved = await store.read(getDocument, id);
  const refused = { ...other, header: { ...other.header, number: saved.header.number } };
  const note = rescueEdits({
    at: device.now(),
    edited: [refused, setQuantity(2_000)(saved)],
    rooms: [],
  });
  const quantity = async () => (await store.read(getDocument, id)).lines[0].quantity;
  return { device, store, saved, quantity, rescue: () => saveRescuedEdits(device, store, note) };
}

test('an edit that a reload cut off is saved, even beside one that is refused', async () => {
  const { rescue, quantity } = await withCutOffEdit();
  await rescue();
  expect(await quantity()).toBe(2_000);
});

test('on a full disk it waits for a later launch', async () => {
  const { store, rescue, quantity } = await withCutOffEdit();
  const live = await store.borrow(async (connection) => connection);
  const exec = jest.spyOn(live, 'exec').mockRejectedValue(new Error('database or disk is full'));
  expect((await rescue()).at(-1).lines).toMatchObject([{ quantity: 2_000 }]);
  exec.mockRestore();
  expect(await rescue()).toEqual([]);
  expect(await quantity()).toBe(2_000);
});

test('it never overwrites a later edit', async () => {
  const { store, saved, rescue, quantity } = await withCutOffEdit();
  await store.write(saveDocument, saved, setQuantity(3_000)(saved));
  await rescue();
  expect(await quantity()).toBe(3_000);
});

test('it is not applied to data that has been restored since', async () => {
  const { device, rescue, quantity } = await withCutOffEdit();
  await restoreFrom(device, await backupOf(device));
  await rescue();
  expect(await quantity()).toBe(1_000);
});

test('a document that is open during a restore cannot undo its way back over it', async () => {
  const { device, store, saved, quantity } = await withCutOffEdit();
  const backup = await backupOf(device);
  const open = new OpenDocument(store, saved);
  const changes = jest.fn();
  open.subscribe(changes);
  for (const typed of [5_000, 6_000]) open.edit(setQuantity(typed));
  await open.settle();

  const redrawn = new Promise((resolve) => changes.mockImplementation(resolve));
  await restoreFrom(device, backup);
  await redrawn;
  open.undo();
  expect((await open.settle()).lines[0].quantity).toBe(1_000);
  expect(await quantity()).toBe(1_000);
});
