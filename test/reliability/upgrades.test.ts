import { readFileSync, writeFileSync } from 'node:fs';

import { newLine } from '@/domain/documents/line';
import { openBackup } from '@/store/backup/backup';
import { recover } from '@/store/backup/restore';
import { listSnapshots } from '@/store/backup/snapshots';
import { MIGRATIONS } from '@/store/db/migrate';
import { getSettings, updateSettings } from '@/store/directory/settings';
import { createDocument } from '@/store/documents/create';
import { makeJobFile } from '@/store/jobs/job-file';

import { addProject } from '../sqlite';
import { newDevice, removeDevices } from './support/device';
import { dump, dumpFile, report } from './support/dump';
import { backupOf, receiveJob, restoreFrom } from './support/files';
import { readFixture } from './support/fixtures';
import { growBusiness } from './support/operations';
import { REBUILD_PROJECTS } from './support/upgrades';

afterAll(removeDevices);

const NEXT_VERSION = [...MIGRATIONS, REBUILD_PROJECTS];
const schemaOf = ({ store }) =>
  store.borrow((live) => live.query('SELECT name, sql FROM sqlite_schema ORDER BY name'));

/** The few values that an upgrade moves or renames. All others must stay as and where they were. */
function inTodaysPlaces(stored) {
  const tables = stored.order_records ? stored : withOfficeCopies(stored);
  if (tables.printables) return tables;
  return {
    ...tables,
    documents: tables.documents.map((row) =>
      row.kind === 'estimate' && row.parent_id ? { ...row, kind: 'extra' } : row,
    ),
    lines: tables.lines.map(({ is_heading, ...row }) => ({
      ...row,
      kind: is_heading ? 'section' : expect.not.stringMatching('section'),
    })),
    printables: tables.sent_copies.map(({ id, printable }) => ({ id, printable })),
    sent_copies: tables.sent_copies.map(({ edition, printable, ...row }) => ({
      ...row,
      fingerprint: edition,
      printable_id: row.id,
    })),
  };
}

/** The fixtures' lists were all shared in full, which is the office's copy. */
function withOfficeCopies(tables) {
  const lists = tables.documents.filter(({ kind }) => ['material', 'product'].includes(kind));
  const isOfList = (copy) => lists.some(({ id }) => id === copy.document_id);
  const copies = tables.sent_copies.map((copy) =>
    isOfList(copy) ? { ...copy, event: 'office' } : copy,
  );
  return { ...tables, sent_copies: copies };
}

// After adding a migration, `npm run db:fixture` makes its fixture.
test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of version %i upgrades to the schema of a fresh install, with every row',
  async (version) => {
    const device = newDevice();
    writeFileSync(device.file, readFixture(version));
    const before = await dumpFile(device);
    expect(Object.keys(before).filter((table) => before[table].length === 0)).toEqual([]);

    await device.launch();
    const fresh = await newDevice().launch();
    expect(await schemaOf(device)).toEqual(await schemaOf(fresh));
    expect(await dump(device)).toMatchObject(inTodaysPlaces(before));
    await restoreFrom(fresh, readFixture(version));
    expect(await dump(fresh)).toMatchObject(inTodaysPlaces(before));
  },
);

test('rebuilding a parent table keeps its children, after a snapshot', async () => {
  const old = await newDevice().launch();
  const estimate = { projectId: await addProject(old.store), kind: 'estimate', title: 'Hall' };
  for (const ids of [
    ['1', '2'],
    ['3', '4', '5'],
  ]) {
    await old.store.write(
      createDocument,
      estimate,
      ids.map((id) => newLine(id)),
    );
  }
  const before = await dump(old);
  await old.store.close();

  const device = await newDevice({ folder: old.folder, migrations: NEXT_VERSION }).launch();
  const after = await dump(device);
  expect([after.projects.length, after.documents.length, after.lines.length]).toEqual([1, 2, 5]);
  expect(after).toEqual(before);
  expect(await schemaOf(device)).toEqual(
    await schemaOf(await newDevice({ migrations: NEXT_VERSION }).launch()),
  );

  const [snapshot, ...others] = await listSnapshots(device);
  expect([snapshot.reason, others]).toEqual(['upgrade', []]);
  const rolledBack = await newDevice().launch();
  await restoreFrom(rolledBack, await device.snapshots.read(snapshot.name));
  expect(await dump(rolledBack)).toEqual(before);
});

test('an older backup and an older job go through the same migrations', async () => {
  const old = await growBusiness(await newDevice().launch());
  const migrations = [...NEXT_VERSION, "UPDATE projects SET notes = 'upgraded'"];
  const [restored, receiver] = [newDevice({ migrations }), newDevice({ migrations })];
  const { projects, lines } = await dump(old);

  await restoreFrom(await restored.launch(), await backupOf(old));
  expect(await dump(restored)).toMatchObject({
    lines,
    projects: projects.map(() => ({ notes: 'upgraded' })),
  });
  const job = await makeJobFile(old, old.store, projects[0].id, { withCosts: false });
  await receiveJob(await receiver.launch(), job);
  expect((await dump(receiver)).projects).toMatchObject([{ notes: 'upgraded' }]);
});

const overwrite = (from, to) => (bytes) => bytes.fill(0x5a, from, to);

const UNOPENABLE = [
  ['is newer', 'newerVersion', { written: NEXT_VERSION }],
  ['fails to migrate', 'upgradeFailed', { opened: [...MIGRATIONS, 'DELETE FROM lines; SELECT x'] }],
  [
    'would be left with orphans',
    'upgradeFailed',
    { opened: [...MIGRATIONS, 'DELETE FROM clients'] },
  ],
  ['has lost its header', 'damaged', { damage: overwrite(0, 100) }],
  ['has lost its schema', 'damaged', { damage: overwrite(100, 4_096) }],
  ['is cut in half', 'damaged', { damage: (bytes) => bytes.subarray(0, bytes.length / 2) }],
  ['is cut to nothing much', 'damaged', { damage: (bytes) => bytes.subarray(0, 40) }],
];

test.each(UNOPENABLE)(
  'a database that %s is left as it is, and kept aside by a restore',
  async (_fault, code, { written, opened, damage = (bytes) => bytes }) => {
    const old = await growBusiness(await newDevice({ migrations: written }).launch(), {
      rounds: 1,
    });
    await old.store.write(updateSettings, { nextEstimateNumber: 58 });
    await old.store.close();
    const bytes = damage(readFileSync(old.file));
    writeFileSync(old.file, bytes);

    const device = newDevice({ folder: old.folder, migrations: opened });
    await expect(device.launch()).rejects.toMatchObject({ code });
    expect(readFileSync(old.file).equals(bytes)).toBe(true);

    const other = await growBusiness(await newDevice({ name: 'b' }).launch(), { rounds: 1 });
    const mended = newDevice({ folder: old.folder });
    await openBackup(mended, await backupOf(other), (backup) => recover(mended, backup, 'file'));
    expect((await dump(await mended.launch())).lines).toEqual((await dump(other)).lines);
    if (code !== 'damaged')
      expect((await mended.store.read(getSettings)).nextEstimateNumber).toBe(58);

    const { name } = (await listSnapshots(mended)).find(({ reason }) => reason === 'unreadable');
    const kept = Buffer.from(await mended.snapshots.read(name));
    expect(kept.subarray(100, bytes.length).equals(bytes.subarray(100))).toBe(true);
  },
);

test('restoring over a damaged database on a full disk, however often, keeps its remains', async () => {
  const backup = await backupOf(await growBusiness(await newDevice().launch(), { rounds: 1 }));
  const device = newDevice();
  const remains = Buffer.alloc(4_096, 'Only here');
  writeFileSync(device.file, remains);
  const attempt = () =>
    openBackup(device, backup.slice(), (opened) => recover(device, opened, 'file'));

  const { openDatabase } = device;
  device.openDatabase = async () => {
    const connection = await openDatabase();
    const isEmpty = readFileSync(device.file).length === 0;
    return isEmpty
      ? { ...connection, copyFrom: () => Promise.reject(new Error('ENOSPC')) }
      : connection;
  };
  for (let tries = 0; tries < 3; tries++) await expect(attempt()).rejects.toThrow('ENOSPC');
  device.openDatabase = openDatabase;
  await attempt();

  const oldest = await device.snapshots.read((await listSnapshots(device)).at(-1).name);
  expect(remains.subarray(100).equals(oldest.subarray(100))).toBe(true);
});

afterAll(() => report(UNOPENABLE.length, 'databases that would not open'));
