import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, type SQLiteDatabase } from 'expo-sqlite';

/** A phone runs the app only once, so the database is always free. */
export async function claimDatabase(_onOpenElsewhere: () => void): Promise<void> {}

export function openWhenFree<Database>(open: () => Promise<Database>): Promise<Database> {
  return open();
}

export { deserializeDatabaseAsync as openImage } from 'expo-sqlite';

export function readFileOf(databaseName: string): Promise<Uint8Array> {
  return new File(`file://${defaultDatabaseDirectory}`, databaseName).bytes();
}

export const prepare = (database: SQLiteDatabase, sql: string) => database.prepareAsync(sql);
