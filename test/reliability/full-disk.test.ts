import { listSnapshots } from '@/store/backup/snapshots';
import { MIGRATIONS } from '@/store/db/migrate';
import { readJob } from '@/store/jobs/job';
import { saveJob } from '@/store/jobs/receive';

import { newDevice, removeDevices } from './support/device';
import { dump, dumpFile, expectSame, report, survey } from './support/dump';
import { backupOf, restoreFrom } from './support/files';
import { growBusiness, OPERATIONS, perform, plan } from './support/operations';
import { randomFrom } from './support/random';
import { REBUILD_PROJECTS } from './support/upgrades';

afterAll(removeDevices);

const exec = ({ store }, sql) => store.borrow((live) => live.exec(sql));

/** Lets SQLite itself run out of pages, after `room` more than it has. */
async function limitPages(device, room) {
  await exec(device, 'PRAGMA max_page_count = 1000000');
  // Small pages, packed tight, so that even a small write needs a new one. A failure leaves them so.
  if (room === 0) await exec(device, 'PRAGMA page_size = 512; VACUUM');
  const [[pages]] = await device.store.borrow((live) => live.query('PRAGMA page_count'));
  await exec(device, `PRAGMA max_page_count = ${pages + room}`);
}

/** Fails a statement that writes, after `room` of them, as a journal with no room would. */
function limitStatements(device, room) {
  return device.store.borrow(async (live) => {
    const real = (live.real ??= { ...live });
    let left = room;
    for (const method of ['exec', 'query']) {
      live[method] = async (sql, params) => {
        if (!/^\s*(select|pragma|rollback)/i.test(sql) && left-- === 0) {
          // SQLite may or may not have rolled back by itself.
          if (room % 2 === 1) await real.exec('ROLLBACK');
          throw new Error('Error code 13: database or disk is full');
        }
        return real[method](sql, params);
      };
    }
  });
}

/** Retries the step with ever more room. Gives how often it failed, or null if a rule refused it. */
async function advanceFailure(device, step, limit) {
  const before = await dump(device);
  for (let failures = 0, room = 0; ; failures++, room += 1 + (room >> 3)) {
    await limit(device, room);
    const { refusal } = await perform(device, step);
    if (refusal !== 'storageFull') {
      await limit(device, 100_000);
      return refusal ? null : failures;
    }
    expectSame(await dump(device), before);
  }
}

test.each([
  ['statement', limitStatements],
  ['page', limitPages],
])('every kind of write fails whole at each %s, and works when retried', async (unit, limit) => {
  const device = await growBusiness(await newDevice().launch(), { rounds: 4 });
  const r = randomFrom(3);
  const waiting = new Set(Object.keys(OPERATIONS));
  let failures = 0;
  for (let round = 0; round < 60 && waiting.size > 0; round++) {
    for (const name of waiting) {
      const step = await plan(name, device, r, await survey(device));
      const count = step ? await advanceFailure(device, step, limit) : null;
      if (count !== null) waiting.delete(name);
      failures += count;
    }
    // A rule refuses some writes by chance, and another try is far quicker than more records.
    if (waiting.size > 0 && round % 10 === 9)
      await growBusiness(device, { seed: 10 + round, rounds: 1 });
  }
  expect([...waiting]).toEqual([]);

  const sender = await growBusiness(await newDevice({ name: 'b' }).launch());
  const job = await sender.store.read(readJob, (await dump(sender)).documents[0].project_id);
  failures += await advanceFailure(device, { run: [saveJob, job] }, limit);
  expect(failures).toBeGreaterThan(80);
  report(failures, `full disks, ${unit} by ${unit}`);
});

test.each([
  ['the safety snapshot', (device) => jest.spyOn(device.snapshots, 'write')],
  ['the swap', (device) => device.store.borrow(async (live) => jest.spyOn(live, 'copyFrom'))],
])('a restore with no room for %s changes nothing', async (_step, spyOn) => {
  const device = await growBusiness(await newDevice().launch());
  const before = await dump(device);
  const empty = await backupOf(await newDevice().launch());

  (await spyOn(device)).mockRejectedValueOnce(new Error('ENOSPC: no space left on device'));
  await expect(restoreFrom(device, empty)).rejects.toMatchObject({ code: 'storageFull' });
  expect(await dump(device)).toEqual(before);
  expect(await listSnapshots(device)).toEqual([]);

  await restoreFrom(device, empty);
  expect((await dump(device)).clients).toEqual([]);
});

test('an upgrade with no room changes nothing, and works once there is', async () => {
  const old = await growBusiness(await newDevice().launch());
  await limitPages(old, 0);
  await old.store.close();
  const before = await dumpFile(old);
  const device = newDevice({ folder: old.folder, migrations: [...MIGRATIONS, REBUILD_PROJECTS] });
  const { openDatabase } = device;

  let room = 0;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    const [[pages]] = await connection.query('PRAGMA page_count');
    await connection.exec(`PRAGMA max_page_count = ${pages + room}`);
    return connection;
  };
  for (; !device.store; room++) {
    await device.launch().catch(({ code }) => expect(code).toBe('storageFull'));
    expectSame(await dumpFile(old), before);
  }
  expect(room).toBeGreaterThan(1);
});
