import { readFileSync, writeFileSync } from 'node:fs';

import { markExported } from '@/store/backup/backup';
import { makeDailySnapshot, scheduleDailySnapshots } from '@/store/backup/daily-snapshot';
import { beforeLastRestore, listSnapshots } from '@/store/backup/snapshots';
import { getBackupReminder } from '@/store/backup/state';
import { createDocument } from '@/store/documents/create';
import { changeStatus } from '@/store/documents/status';

import { addProject } from '../sqlite';
import { DAY, newDevice, removeDevices } from './support/device';
import { dump } from './support/dump';
import { backupOf, restoreFrom, withPageDestroyed } from './support/files';
import { growBusiness } from './support/operations';
import { randomFrom } from './support/random';
import { anySignature } from './support/records';

afterAll(removeDevices);
afterEach(() => jest.useRealTimers());

async function snapshotsAfterCheck(device) {
  await makeDailySnapshot(device, device.store);
  return listSnapshots(device);
}

test('a snapshot is made once on each day with a change, and the last three are kept', async () => {
  const device = await newDevice().launch();
  expect(await snapshotsAfterCheck(device)).toHaveLength(0);
  await addProject(device.store);
  expect(await snapshotsAfterCheck(device)).toHaveLength(1);
  await addProject(device.store);
  expect(await snapshotsAfterCheck(device)).toHaveLength(1);
  device.time += DAY;
  expect(await snapshotsAfterCheck(device)).toHaveLength(2);
  device.time += DAY;
  expect(await snapshotsAfterCheck(device)).toHaveLength(2);

  for (let day = 0; day < 3; day++) {
    device.time += DAY;
    await addProject(device.store);
    await snapshotsAfterCheck(device);
  }
  const counts = [];
  for (const { name } of await listSnapshots(device)) {
    const fresh = await newDevice().launch();
    await restoreFrom(fresh, await device.snapshots.read(name), 'snapshot');
    counts.push((await dump(fresh)).projects.length);
  }
  expect(counts).toEqual([5, 4, 3]);
});

test('snapshots go on after the clock has been put right', async () => {
  const device = await newDevice().launch();
  for (const days of [400, 1, 1, -402]) {
    device.time += days * DAY;
    await addProject(device.store);
    await snapshotsAfterCheck(device);
  }
  expect(device.time - (await listSnapshots(device)).at(-1).madeAt).toBeLessThan(DAY);

  for (let day = 0; day < 2; day++) {
    device.time += DAY;
    await addProject(device.store);
    await snapshotsAfterCheck(device);
  }
  const ages = (await listSnapshots(device)).map(({ madeAt }) => (device.time - madeAt) / DAY);
  expect(ages.map(Math.round)).toEqual([0, 1, 2]);
});

test('trying one backup after another never pushes out the work from before the first', async () => {
  const device = await newDevice().launch();
  const early = await backupOf(device);
  await addProject(device.store);
  const work = await dump(device);

  const first = await restoreFrom(device, early);
  for (let tries = 0; tries < 4; tries++) await restoreFrom(device, early, 'snapshot');
  expect(await listSnapshots(device)).toMatchObject([{ reason: 'retry' }, first]);
  await restoreFrom(device, await device.snapshots.read(first.name), 'snapshot');
  expect(await dump(device)).toEqual(work);

  await addProject(device.store);
  expect((await restoreFrom(device, early)).reason).toBe('restore');
});

test('data that a restore would refuse gets no snapshot, though its pages are whole', async () => {
  const device = await newDevice().launch();
  await addProject(device.store);
  await device.store.borrow((live) => live.exec('PRAGMA foreign_keys = OFF; DELETE FROM clients'));
  await expect(snapshotsAfterCheck(device)).rejects.toMatchObject({ code: 'damaged' });
  await expect(backupOf(device)).rejects.toMatchObject({ code: 'damaged' });
});

test('work done between making a backup and saving it still counts as not exported', async () => {
  const device = await newDevice().launch();
  const madeAt = device.now();
  await addProject(device.store);
  await markExported(device.store, madeAt);
  expect(await device.store.read(getBackupReminder, madeAt + 7 * DAY)).toBe('week');
});

test('the snapshot waits until the user has stopped', async () => {
  jest.useFakeTimers();
  const device = await newDevice().launch();
  const list = jest.spyOn(device.snapshots, 'list');
  const written = new Promise(
    (resolve) => (device.snapshots.write = async (name) => resolve(name)),
  );
  const stop = scheduleDailySnapshots(device, device.store, jest.fn());
  for (let edits = 0; edits < 5; edits++) {
    await addProject(device.store);
    await jest.advanceTimersByTimeAsync(15_000);
  }
  expect(list).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await written).toMatch(/^daily-/);
  stop();
});

test('damaged data gets neither a snapshot nor a backup, and a snapshot restores over it', async () => {
  const first = await growBusiness(await newDevice().launch());
  const [snapshot] = await snapshotsAfterCheck(first);
  const sound = await dump(first);
  await addProject(first.store);
  const sql = "SELECT rootpage FROM sqlite_schema WHERE name = 'lines'";
  const [[page]] = await first.store.borrow((live) => live.query(sql));
  await first.store.close();
  writeFileSync(first.file, withPageDestroyed(readFileSync(first.file), page));

  const device = await newDevice({ folder: first.folder }).launch();
  device.time = first.time + DAY;
  await expect(snapshotsAfterCheck(device)).rejects.toMatchObject({ code: 'damaged' });
  await expect(backupOf(device)).rejects.toMatchObject({ code: 'damaged' });
  expect(await listSnapshots(device)).toEqual([snapshot]);
  await restoreFrom(device, await device.snapshots.read(snapshot.name), 'snapshot');
  expect(await dump(device)).toEqual(sound);
});

test("a backup is suggested for a signature or a week's work, until one is exported", async () => {
  const device = await newDevice().launch();
  const { store } = device;
  const reminderAfter = (days) => store.read(getBackupReminder, (device.time += days * DAY));
  expect(await reminderAfter(30)).toBeNull();
  const projectId = await addProject(store);
  expect(await reminderAfter(6)).toBeNull();
  const id = await store.write(createDocument, { projectId, kind: 'estimate', title: 'Hall' });
  expect(await reminderAfter(1)).toBe('week');
  await markExported(store, device.now());
  expect(await reminderAfter(30)).toBeNull();

  await store.write(changeStatus, id, 'accepted', anySignature(randomFrom(1)));
  expect(await reminderAfter(0)).toBe('signature');
  const backup = await backupOf(device);
  await restoreFrom(device, backup, 'snapshot');
  expect(await reminderAfter(0)).toBe('signature');
  await restoreFrom(device, backup, 'file');
  await addProject(store);
  expect(await reminderAfter(0)).toBeNull();
});

test('a clock that was once set forward silences neither reminder, nor misleads Undo', async () => {
  const device = await newDevice().launch();
  const { store } = device;
  const reminder = () => store.read(getBackupReminder, device.now());
  async function sign() {
    const fields = { projectId: await addProject(store), kind: 'estimate', title: 'Hall' };
    const id = await store.write(createDocument, fields);
    await store.write(changeStatus, id, 'accepted', anySignature(randomFrom(1)));
  }
  device.time += 400 * DAY;
  await restoreFrom(device, await backupOf(device));
  await addProject(store);
  device.time -= 390 * DAY;
  expect(await reminder()).toBe('week');
  await sign();
  expect(await reminder()).toBe('signature');

  device.time += 400 * DAY;
  await sign();
  device.time -= 400 * DAY;
  await markExported(store, device.now());
  await addProject(store);
  expect(await reminder()).toBeNull();

  const last = await restoreFrom(device, await backupOf(device));
  expect(beforeLastRestore(await listSnapshots(device), device.now())).toEqual(last);
});
