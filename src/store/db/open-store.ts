import { keepSnapshot, pruneSnapshots } from '../backup/snapshots';
import { noteSentNumbersAside } from '../backup/used-numbers';
import { type DeviceDefaults, ensureSettings } from '../directory/settings';
import { followReviews } from '../ordering/follow';
import type { Connection } from './connection';
import { asStoreError } from './errors';
import type { Installation } from './installation';
import { migrate, MIGRATIONS } from './migrate';
import { databaseOn, type Environment, Store } from './store';

/**
 * In a browser each page read or written is a slow call to the file system. So pages are large (a
 * new database takes that up), and the cache holds a whole pricelist: 32 MB, used only as needed.
 */
const FEWER_FILE_CALLS = `
  PRAGMA page_size = 16384;
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY`;
/** A backup is the database's pages, in which a deleted record would otherwise linger. */
const ERASE_DELETED = 'PRAGMA secure_delete = ON';

export async function openStore(
  connection: Connection,
  environment: Environment,
  defaults: DeviceDefaults,
  migrations: readonly string[] = MIGRATIONS,
  beforeUpgrade?: () => Promise<void>,
): Promise<Store> {
  await connection.exec(`${FEWER_FILE_CALLS}; ${ERASE_DELETED}`);
  await migrate(connection, migrations, beforeUpgrade);
  await ensureSettings(databaseOn(connection), defaults);
  return new Store(connection, environment, followReviews);
}

/** Opens the device's database. One that cannot be opened is left exactly as it was found. */
export async function launchStore(app: Installation, defaults: DeviceDefaults): Promise<Store> {
  let connection: Connection | undefined;
  try {
    const live = (connection = await app.openDatabase());
    let upgrades = false;
    const store = await openStore(live, app, defaults, app.migrations, async () => {
      upgrades = true;
      await pruneSnapshots(app, await keepSnapshot(app, 'upgrade', await live.serialize()));
    });
    // On a full disk the note stays as it was, and catches up with the next number that is sent.
    const noteNumbers = () => void store.read(noteSentNumbersAside, app).catch(() => undefined);
    store.onCommit((_write, changes) => changes.hasTable('sent_numbers') && noteNumbers());
    if (upgrades) noteNumbers();
    return store;
  } catch (error) {
    await connection?.close();
    throw asStoreError(error);
  }
}
