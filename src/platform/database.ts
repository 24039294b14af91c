import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { Connection, SqlValue } from '@/store/connection';

import { openWhenFree, readFileOf } from './database-file';

const NAME = 'estimates.db';

export async function openDatabase(): Promise<Connection> {
  return new ExpoConnection(await openWhenFree(() => openDatabaseAsync(NAME)));
}

export async function openScratch(image?: Uint8Array): Promise<Connection> {
  const options = { useNewConnection: true };
  return new ExpoConnection(
    await (image
      ? deserializeDatabaseAsync(image, options)
      : openDatabaseAsync(':memory:', options)),
  );
}

export const readDatabaseFile = () => readFileOf(NAME);
export const deleteDatabaseFile = () => deleteDatabaseAsync(NAME);

class ExpoConnection implements Connection {
  constructor(private readonly database: SQLiteDatabase) {}

  exec(sql: string) {
    return this.database.execAsync(sql);
  }

  async query(sql: string, params: readonly SqlValue[] = []) {
    const statement = await this.database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
        ...params,
      ]);
      return await result.getAllAsync();
    } finally {
      // Finalizing a statement that failed throws again, and would hide the first cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  serialize() {
    return this.database.serializeAsync();
  }

  copyFrom(source: this) {
    return backupDatabaseAsync({ sourceDatabase: source.database, destDatabase: this.database });
  }

  close() {
    return this.database.closeAsync();
  }
}
