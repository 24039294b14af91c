import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteOpenOptions,
} from 'expo-sqlite';

/** Longer than the page before a reload takes to let go, so that it is not taken for another tab. */
const HANDOVER_MS = 1_000;
const RETRY_MS = 50;
const RETRIES = 100;

/** expo-sqlite keeps each database in a file of this folder, behind a header that names it. */
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;
const POOL_FILES = 6;

let claim: Promise<void> | undefined;

/** Waits until no other tab has the database, and keeps it for as long as this page lives. */
export async function claimDatabase(onOpenElsewhere: () => void): Promise<void> {
  claim ??= new Promise((resolve, reject) => {
    const hold = () => new Promise<never>(() => resolve());
    navigator.locks.request('estimates-database', hold).catch(reject);
  });
  const timer = setTimeout(async () => {
    const { pending = [] } = await navigator.locks.query();
    if (pending.length > 0) onOpenElsewhere();
  }, HANDOVER_MS);
  await claim.finally(() => clearTimeout(timer));
  // Otherwise the browser may clear the data when it runs short of room.
  void navigator.storage.persist();
  await completePool();
}

/**
 * expo-sqlite fills its pool only when it is empty. If the page closed during that, too few files would
 * be left for a database and its journal, at every later launch.
 */
async function completePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL, { create: true });
  let count = 0;
  for await (const { kind } of pool.values()) if (kind === 'file') count++;
  for (; count > 0 && count < POOL_FILES; count++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

/** A page that has just closed gives up its lock a moment before its worker gives up the files. */
export async function openWhenFree<Database>(open: () => Promise<Database>): Promise<Database> {
  for (let attempt = 0; attempt < RETRIES; attempt++) {
    const database = await open().catch(() => null);
    if (database) return database;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
  return open();
}

/**
 * expo-sqlite tells SQLite a wrong size for the bytes, so a database that grew in place, as one does
 * in an upgrade, would overwrite other memory. They are only read, into a database that can grow.
 */
export async function openImage(image: Uint8Array, options: SQLiteOpenOptions) {
  const sourceDatabase = await deserializeDatabaseAsync(image, options);
  const destDatabase = await openDatabaseAsync(':memory:', options);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    return destDatabase;
  } catch (error) {
    await destDatabase.closeAsync();
    throw error;
  } finally {
    await sourceDatabase.closeAsync();
  }
}

export async function readFileOf(databaseName: string): Promise<Uint8Array> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.startsWith(`/${databaseName}\0`)) {
      return new Uint8Array(await file.slice(POOL_HEADER_BYTES).arrayBuffer());
    }
  }
  throw new Error(`${databaseName} is not in this browser`);
}

/**
 * expo-sqlite asks its worker for the columns' names after each query, which is one trip in three.
 * Rows are read as arrays here, so the names are never used.
 */
export async function prepare(database: SQLiteDatabase, sql: string) {
  const statement = await database.prepareAsync(sql);
  Object.assign(statement['nativeStatement'], { getColumnNamesAsync: async () => [] });
  return statement;
}
