// A device whose database and snapshots are real files in a folder, with a clock and ids that repeat.
import { createHash, randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MIGRATIONS } from '@/store/db/migrate';
import { launchStore } from '@/store/db/open-store';

import { openConnection } from '../../sqlite';

export const START = Date.UTC(2027, 2, 1, 12);
export const DAY = 86_400_000;

const root = join(tmpdir(), `estimates-reliability-${randomUUID()}`);
export const removeDevices = () => fs.rmSync(root, { recursive: true, force: true });

/** `isDurable` has SQLite wait for the disk as it does on a phone, which only a crash can tell. */
export function newDevice({
  name = 'a',
  folder = join(root, randomUUID()),
  migrations = MIGRATIONS,
  isDurable = false,
} = {}) {
  const file = join(folder, 'estimates.db');
  const snapshot = (snapshotName = '') => join(folder, 'copies', snapshotName);
  fs.mkdirSync(snapshot(), { recursive: true });
  let ids = 0;

  async function open(path) {
    const connection = openConnection(path);
    // This fails on a damaged file, which is for the app to find out.
    if (!isDurable) await connection.exec('PRAGMA synchronous = OFF').catch(() => undefined);
    return connection;
  }

  const device = {
    folder,
    file,
    migrations,
    time: START,
    now: () => (device.time += 1_000),
    newId: () => `${name}${++ids}`,
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    openDatabase: () => open(file),
    readDatabaseFile: async () => new Uint8Array(fs.readFileSync(file)),
    deleteDatabaseFile: async () => fs.rmSync(file),
    async openScratch(image = new Uint8Array()) {
      const path = join(folder, randomUUID());
      fs.writeFileSync(path, image);
      const connection = await open(path);
      return { ...connection, close: () => connection.close().then(() => fs.rmSync(path)) };
    },
    snapshots: {
      list: async () => fs.readdirSync(snapshot()),
      read: async (snapshotName) => new Uint8Array(fs.readFileSync(snapshot(snapshotName))),
      remove: async (snapshotName) => fs.rmSync(snapshot(snapshotName)),
      async write(snapshotName, bytes) {
        fs.writeFileSync(snapshot('partial'), bytes);
        fs.renameSync(snapshot('partial'), snapshot(snapshotName));
      },
    },
    /** Opens the app, and is then its `store`'s device. */
    async launch() {
      device.store = await launchStore(device, { language: 'en', currency: 'EUR' });
      return device;
    },
  };
  return device;
}
