// A number that was ever sent never returns.
import { readFileSync, writeFileSync } from 'node:fs';

import { changeHeader } from '@/domain/documents/edits';
import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { openBackup } from '@/store/backup/backup';
import { recover } from '@/store/backup/restore';
import { getSettings, updateSettings } from '@/store/directory/settings';
import { createDocument } from '@/store/documents/create';
import { isNumberTaken, peekNumber, wasSentByAnother } from '@/store/documents/numbers';
import { numberOrder, returnOrderNumber } from '@/store/documents/order-number';
import { getDocument, getHeader } from '@/store/documents/read';
import { saveDocument } from '@/store/documents/save';
import { changeStatus } from '@/store/documents/status';
import { makeJobFile } from '@/store/jobs/job-file';

import { addProject } from '../sqlite';
import { newDevice, removeDevices } from './support/device';
import { dump } from './support/dump';
import { backupOf, receiveJob, restoreFrom } from './support/files';
import { readFixture } from './support/fixtures';

afterAll(removeDevices);

let device;
beforeEach(async () => {
  device = await newDevice().launch();
});

const set = (changes) => device.store.write(updateSettings, changes);
const setClock = (year) => (device.time = Date.UTC(year, 5, 1, 12));

async function start(kind = 'estimate', { store } = device) {
  const fields = { projectId: await addProject(store), kind, title: 'Hall' };
  return store.read(getHeader, await store.write(createDocument, fields));
}
const nextNumber = async () => (await start()).number;
const nextOrder = async () => device.store.write(numberOrder, (await start('material')).id);

async function send(header, { store } = device) {
  await store.write(changeStatus, header.id, 'sent');
  return header;
}

async function renumber({ id }, number) {
  const saved = await device.store.read(getDocument, id);
  await device.store.write(saveDocument, saved, changeHeader({ number })(saved));
  return { id, number };
}

/** As when a deleted document's time to be brought back is over. */
const erase = ({ id }) =>
  device.store.borrow((live) => live.query('DELETE FROM documents WHERE id = ?', [id]));

test('not when it was typed ahead of the counter, and its estimate is gone', async () => {
  await erase(await send(await renumber(await start(), 'e-2027-0002')));
  expect(await nextNumber()).toBe('E-2027-0003');
  await expect(renumber(await start(), 'E-2027-0002')).rejects.toThrow('numberTaken');
});

test('not when the counter is set back, though a number that never left does', async () => {
  await erase(await send(await start()));
  await erase(await start());
  await set({ nextEstimateNumber: 1 });
  const settings = await device.store.read(getSettings);
  const shown = await device.store.read(peekNumber, 'estimates', settings, '2027-03-01');
  expect([shown.number, await nextNumber()]).toEqual(['E-2027-0002', 'E-2027-0002']);
});

test('not when its estimate is reopened and renumbered, though that one may take it back', async () => {
  const first = await send(await start());
  await device.store.write(changeStatus, first.id, 'draft');
  await renumber(first, 'A-1');
  await set({ nextEstimateNumber: 1 });
  expect(await nextNumber()).toBe('E-2027-0002');
  expect(await device.store.read(isNumberTaken, first.number, first.id)).toBe(false);
});

test.each([
  ['E', 'e'],
  ['Äö', 'äÖ'],
  ['СМ', 'См'],
  ['[a]*', '[A]*'],
])('not when the prefix %s becomes %s', async (before, after) => {
  await set({ numberPrefix: before });
  await start();
  await set({ numberPrefix: after, nextEstimateNumber: 1 });
  expect(await nextNumber()).toBe(`${after}-2027-0002`);
});

test("nor an order's, unless the share was cancelled", async () => {
  await device.store.write(returnOrderNumber, await nextOrder());
  const sent = await nextOrder();
  expect(sent.number).toBe('PO-E-2027-0001');
  await erase(sent);
  await set({ nextOrderNumber: 1 });
  expect((await nextOrder()).number).toBe('PO-E-2027-0002');
});

test('not after a restore, even of a draft that had it first', async () => {
  const draft = await start();
  const early = await backupOf(device);
  await erase(draft);
  await send(await renumber(await start(), draft.number));
  await erase(await send(await renumber(await start(), 'Q-7')));

  await restoreFrom(device, early);
  expect(await device.store.read(wasSentByAnother, draft)).toBe(true);
  await expect(renumber(draft, 'q-7')).rejects.toThrow('numberTaken');
  expect(await nextNumber()).toBe('E-2027-0004');
});

test('not after a restore over data that cannot be read', async () => {
  const early = await backupOf(device);
  for (let sent = 0; sent < 3; sent++) await send(await start());
  await nextOrder();
  await device.store.close();
  writeFileSync(device.file, readFileSync(device.file).fill(0x5a));
  await expect(device.launch()).rejects.toThrow('damaged');

  await openBackup(device, early, (backup) => recover(device, backup, 'file'));
  await device.launch();
  expect([await nextNumber(), (await nextOrder()).number]).toEqual([
    'E-2027-0004',
    'PO-E-2027-0002',
  ]);
});

test('not in a job file, and what was sent from the other device counts here too', async () => {
  await erase(await send(await start()));
  const other = await newDevice({ name: 'b' }).launch();
  const jobOf = async () => {
    const sent = await send(await start('estimate', other), other);
    return [sent, await makeJobFile(other, other.store, sent.projectId, { withCosts: false })];
  };
  const [[, first], [second, secondJob]] = [await jobOf(), await jobOf()];

  expect((await receiveJob(device, first)).clashes).toMatchObject([{ newNumber: 'E-2027-0001/2' }]);
  expect((await receiveJob(device, first)).age).toBe('same');
  await receiveJob(device, secondJob);
  await erase(second);
  expect(await nextNumber()).toBe('E-2027-0003');
});

test('what the first release sent is known after an upgrade', async () => {
  await restoreFrom(device, readFixture(1));
  const { documents, printables, sent_numbers } = await dump(device);
  const sent = [
    ...documents.filter(({ status }) => status !== 'draft'),
    ...printables.map(({ printable }) => JSON.parse(printable)),
  ].flatMap(({ number }) => number || []);
  expect(sent).not.toEqual([]);
  expect(sent_numbers.map(({ id }) => id)).toEqual(expect.arrayContaining(sent));
});

describe('a new year', () => {
  beforeEach(async () => {
    setClock(2026);
    await set({ nextEstimateNumber: 212, nextOrderNumber: 40 });
    expect(await nextNumber()).toBe('E-2026-0212');
    setClock(2027);
  });

  test('goes on with the count, unless the user has chosen to start again', async () => {
    const settings = await device.store.read(getSettings);
    const today = calendarDateOf(device.time);
    expect((await device.store.read(peekNumber, 'estimates', settings, today)).count).toBe(213);

    await set({ restartsYearly: true });
    expect([await nextNumber(), await nextNumber(), (await nextOrder()).number]).toEqual([
      'E-2027-0001',
      'E-2027-0002',
      'PO-E-2027-0001',
    ]);
  });

  test("goes on where it was after a wrong clock, and after last year's backup", async () => {
    await set({ restartsYearly: true });
    const lastYears = await backupOf(device);
    await erase(await start());
    await start();
    setClock(2031);
    await start();
    setClock(2027);
    expect(await nextNumber()).toBe('E-2027-0003');
    await restoreFrom(device, lastYears);
    expect(await nextNumber()).toBe('E-2027-0004');
  });
});
