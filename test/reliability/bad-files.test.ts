import { readFileSync } from 'node:fs';

import { FileRefusal } from '@/store/backup/refusal';
import { checkSize, seal } from '@/store/backup/sealed-file';
import { listSnapshots } from '@/store/backup/snapshots';
import { MIGRATIONS } from '@/store/db/migrate';
import { makeJobFile } from '@/store/jobs/job-file';

import { newDevice, removeDevices } from './support/device';
import { dump, report } from './support/dump';
import { backupOf, receiveJob, resealed, restoreFrom, withPageDestroyed } from './support/files';
import { deviceWithBusiness } from './support/fixtures';
import { growBusiness } from './support/operations';
import { randomFrom } from './support/random';

const OPEN = { backup: restoreFrom, job: receiveJob };
const KINDS = Object.keys(OPEN);
const files = {};
let sender, device, liveBytes;
let refused = 0;

beforeAll(async () => {
  sender = await deviceWithBusiness();
  const { documents, sent_copies } = await dump(sender);
  const signed = sent_copies.find(({ signer, logo_id }) => signer && logo_id);
  const { project_id } = documents.find(({ id }) => id === signed.document_id);
  files.backup = await backupOf(sender);
  files.job = await makeJobFile(sender, sender.store, project_id, { withCosts: true });
  device = await growBusiness(await newDevice({ name: 'b' }).launch());
  liveBytes = readFileSync(device.file);
});

afterAll(() => {
  report(refused, 'bad files, each refused with its cause');
  removeDevices();
});

async function expectRefusal(kind, bytes, ...causes) {
  const error = await OPEN[kind](device, bytes).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(FileRefusal);
  expect(causes).toContain(error.code);
  expect(readFileSync(device.file).equals(liveBytes)).toBe(true);
  expect(await listSnapshots(device)).toEqual([]);
  refused++;
}

describe.each(KINDS)('a %s', (kind) => {
  const r = randomFrom(1);
  const forged = (sql) => resealed(sender, kind, files[kind], sql);

  test('that is cut off or runs on is refused', async () => {
    const { length } = files[kind];
    const ends = [length >> 1, length - 1, 4_096, 85, 72];
    for (const end of [...ends, ...r.some(35, 35, () => r.int(72, length - 1))]) {
      await expectRefusal(kind, files[kind].subarray(0, end), 'damaged');
    }
    await expectRefusal(kind, Uint8Array.from([...files[kind], 0]), 'damaged');
  });

  test('with one bit changed anywhere is refused', async () => {
    const { length } = files[kind];
    // The version, the kind, the time and the checksum, and then anywhere at all.
    const places = [0, 63, 70, 75, 85, length - 1, ...r.some(55, 55, () => r.int(0, length - 1))];
    for (const at of places) {
      const bytes = files[kind].slice();
      bytes[at] ^= 1 << r.int(0, 7);
      await expectRefusal(kind, bytes, 'damaged', 'foreign');
    }
  });

  test('that was damaged before it was sealed is refused', async () => {
    for (const page of r.some(10, 10, () => r.int(1, 20))) {
      const broken = withPageDestroyed(files[kind], page);
      await expectRefusal(kind, await seal(sender, kind, broken, sender.now()), 'damaged');
    }
  });

  test('is not mistaken for anything else', async () => {
    const foreign = [
      new Uint8Array(),
      Buffer.from('code;description;unit;price\n'.repeat(9)),
      readFileSync('test/pricelists/chapters.xlsx'),
      readFileSync('assets/icon.png'),
      readFileSync(device.file),
    ];
    for (const bytes of foreign) await expectRefusal(kind, bytes, 'foreign');
    if (kind === 'backup') await expectRefusal(kind, files.job, 'isJob');
    else await expectRefusal(kind, files.backup, 'isBackup');
  });

  test('from a newer version is refused', async () => {
    await expectRefusal(
      kind,
      await forged(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
      'newer',
    );
  });

  test('past the limit is refused, unread if its size is known', async () => {
    const limit = { backup: 500e6, job: 50e6 }[kind];
    expect(() => checkSize(kind, limit)).not.toThrow();
    expect(() => checkSize(kind, limit + 1)).toThrow('tooLarge');
    const bytes = new Uint8Array(limit + 1);
    bytes.set(files[kind]);
    await expectRefusal(kind, bytes, 'tooLarge');
  });

  test.each([
    'PRAGMA user_version = 0',
    'DELETE FROM clients',
    'DELETE FROM documents',
    'DROP TABLE rooms',
    'DROP INDEX documents_by_number',
    'ALTER TABLE lines DROP COLUMN note',
    'CREATE TRIGGER t AFTER INSERT ON lines BEGIN DELETE FROM clients; END',
    kind === 'backup' ? 'DELETE FROM settings' : 'DELETE FROM projects',
  ])('is refused after %s', async (sql) => expectRefusal(kind, await forged(sql), 'damaged'));
});

test.each([
  "UPDATE lines SET quantity = 'many'",
  'UPDATE lines SET quantity = -1',
  'UPDATE lines SET unit_price = 1.5',
  'UPDATE lines SET unit_price = 1e15',
  'UPDATE lines SET pack_size = 0',
  "UPDATE lines SET option = 'maybe'",
  "UPDATE lines SET measurements = '{'",
  "UPDATE lines SET measurements = '[{}]'",
  "UPDATE lines SET description = x'00'",
  "UPDATE documents SET kind = 'invoice'",
  "UPDATE documents SET kind = 'estimate', status = 'ordered'",
  "UPDATE documents SET currency = 'euro'",
  "UPDATE documents SET date = '2027-02-30'",
  "UPDATE documents SET date = ''",
  'UPDATE documents SET vat_rate = 100001',
  "UPDATE documents SET discount_amount = '12.5'",
  "UPDATE documents SET discount_amount = '-1'",
  'UPDATE documents SET parent_id = id',
  `UPDATE documents SET signature = json_set(signature, '$.path', '"/><script>')`,
  "UPDATE printables SET printable = '{}'",
  "UPDATE printables SET printable = json_set(printable, '$.totals[0].amount.value', '=A1')",
  `UPDATE logos SET base64 = '" onerror="'`,
  'UPDATE projects SET updated_at = 9e15',
])('a job is refused after %s', async (sql) =>
  expectRefusal('job', await resealed(sender, 'job', files.job, sql), 'damaged'),
);

test('a job cannot overwrite a line of another', async () => {
  const [{ id }] = (await dump(device)).lines;
  const sql = `UPDATE lines SET id = '${id}' WHERE rowid = 1`;
  await expectRefusal('job', await resealed(sender, 'job', files.job, sql), 'damaged');
});

test.each(KINDS)('the %s that all these were made from is taken', async (kind) => {
  const fresh = await newDevice({ name: 'c' }).launch();
  await OPEN[kind](fresh, await resealed(sender, kind, files[kind], 'SELECT 1'));
  expect((await dump(fresh)).lines).not.toHaveLength(0);
});
