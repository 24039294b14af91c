import fc from 'fast-check';

import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import { newLine } from '@/domain/documents/line';
import { priceDocument } from '@/domain/pricing/pricing';
import { makeBackup } from '@/store/backup/backup';
import { listSnapshots } from '@/store/backup/snapshots';
import { forgetExpiredDeletions } from '@/store/deleted/deletions';
import { deleteProject } from '@/store/directory/projects';
import { getSettings, updateSettings } from '@/store/directory/settings';
import { createDocument } from '@/store/documents/create';
import { getDocument, getHeader } from '@/store/documents/read';
import { createPricelist, deletePricelist } from '@/store/pricelists/lists';
import { listItems } from '@/store/pricelists/read';

import { sized } from '../size';
import { addProject } from '../sqlite';
import { DAY, newDevice, removeDevices } from './support/device';
import { dump, expectSame, report, unusedColumns } from './support/dump';
import { backupOf, restoreFrom } from './support/files';
import { fullBusiness } from './support/full-business';
import { growBusiness } from './support/operations';

afterAll(removeDevices);

const newEstimate = async ({ store }, projectId, lines) =>
  store.write(createDocument, { projectId, kind: 'estimate', title: 'Hall' }, lines);
const nextNumber = async (device) =>
  (await device.store.read(getHeader, await newEstimate(device, await addProject(device.store))))
    .number;

test('the generated business has a value of its own in every column of every table', async () => {
  const device = await fullBusiness(await newDevice().launch());
  // A new column needs a value in support/records.ts, and a new table a write in full-business.ts.
  expect(await unusedColumns(device)).toEqual([]);

  const fresh = await newDevice({ name: 'b' }).launch();
  await restoreFrom(fresh, await backupOf(device));
  expectSame(await dump(fresh), await dump(device));
});

test('any business comes back identical', async () => {
  const anyWords = fc.array(fc.string({ unit: 'grapheme', maxLength: 30 }), { minLength: 1 });
  const property = fc.asyncProperty(fc.nat(), anyWords, async (seed, words) => {
    const device = await growBusiness(await newDevice().launch(), { seed, words, rounds: 2 });
    const fresh = await newDevice({ name: 'b' }).launch();
    await restoreFrom(fresh, await backupOf(device));
    expectSame(await dump(fresh), await dump(device));
  });
  const numRuns = sized(6, 15);
  await fc.assert(property, { seed: 2027, numRuns });
  report(numRuns, 'round trips of generated businesses');
});

test('lines of a deleted pricelist, codes, the currency and the counter all come back', async () => {
  const device = await newDevice().launch();
  const { store } = device;
  const codes = ['0045', '045', '45', '3.10', '3.1', '12E3'];
  const rows = codes.map((code) => ({ ...BLANK_ITEM, code, description: 'Tile' }));
  const kept = await store.write(createPricelist, { name: 'Kept', kind: 'product' }, rows);
  const gone = await store.write(createPricelist, { name: 'Gone', kind: 'service' }, rows);
  const [{ id: sourceItemId }] = await store.read(listItems, gone);
  await store.write(updateSettings, { currency: 'CHF', nextEstimateNumber: 57 });
  const line = newLine('line', { unit: 'm2', quantity: 6_000, unitPrice: 210_000, sourceItemId });
  const id = await newEstimate(device, await addProject(store), [line]);
  await store.write(deletePricelist, gone);

  const fresh = await newDevice({ name: 'b' }).launch();
  await restoreFrom(fresh, await backupOf(device));
  const { header, lines } = await fresh.store.read(getDocument, id);
  expect(priceDocument(lines, header).subtotal).toBe(126_00n);
  expect(await fresh.store.read(getSettings)).toMatchObject({
    currency: 'CHF',
    nextEstimateNumber: 58,
  });
  expect((await fresh.store.read(listItems, kept)).map(({ code }) => code)).toEqual(codes);
});

test('a restore can be undone from its safety snapshot', async () => {
  const other = await growBusiness(await newDevice({ name: 'b' }).launch(), { rounds: 1 });
  const device = await growBusiness(await newDevice().launch(), { seed: 2, rounds: 4 });
  await other.store.write(updateSettings, { nextEstimateNumber: 80, nextOrderNumber: 20 });
  await device.store.write(updateSettings, { nextEstimateNumber: 50, nextOrderNumber: 40 });
  const before = await dump(device);

  const snapshot = await restoreFrom(device, await backupOf(other));
  expect((await dump(device)).clients).toEqual((await dump(other)).clients);
  expect(await listSnapshots(device)).toEqual([snapshot]);
  await restoreFrom(device, await device.snapshots.read(snapshot.name), 'snapshot');
  // What the other business had sent is still remembered, and each counter goes on from the higher.
  expect(await dump(device)).toEqual({
    ...before,
    settings: [{ ...before.settings[0], next_estimate_number: 80, next_order_number: 40 }],
    sent_numbers: expect.arrayContaining(before.sent_numbers),
  });
});

test('a restore never winds a counter back to a number that was used here', async () => {
  const device = await newDevice().launch();
  const early = await backupOf(device);
  expect([await nextNumber(device), await nextNumber(device)]).toEqual([
    'E-2027-0001',
    'E-2027-0002',
  ]);
  await device.store.write(updateSettings, { nextOrderNumber: 9 });
  await restoreFrom(device, early);
  expect(await nextNumber(device)).toBe('E-2027-0003');
  expect((await device.store.read(getSettings)).nextOrderNumber).toBe(9);

  // The user set the counter back themselves, and the estimate that held it up is about to go.
  await device.store.write(updateSettings, { nextEstimateNumber: 1 });
  await restoreFrom(device, early);
  expect(await nextNumber(device)).toBe('E-2027-0004');
});

test('references are enforced after a restore as before it', async () => {
  const device = await growBusiness(await newDevice().launch());
  await restoreFrom(device, await backupOf(device));
  for (const { id } of (await dump(device)).projects) await device.store.write(deleteProject, id);
  expect(await dump(device)).toMatchObject({ documents: [], lines: [], rooms: [] });
});

test('a backup holds nothing of a record that was deleted a month ago', async () => {
  const device = await newDevice().launch();
  const notes = 'The key is under the mat. '.repeat(500);
  await device.store.write(deleteProject, await addProject(device.store, { notes }));
  device.time += 31 * DAY;
  await forgetExpiredDeletions(device.store);
  expect(Buffer.from(await backupOf(device)).includes('under the mat')).toBe(false);
});

test('a backup reports its progress, and stops when told to', async () => {
  const device = await newDevice().launch();
  const steps = [];
  await makeBackup(device, device.store, (done) => steps.push(done));
  expect(steps).toEqual([...steps].sort());
  expect([steps.length > 5, steps.at(-1)]).toEqual([true, 1]);

  const cancel = () => {
    throw new Error('Cancelled');
  };
  await expect(makeBackup(device, device.store, cancel)).rejects.toThrow('Cancelled');
});
