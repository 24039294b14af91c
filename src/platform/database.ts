import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { Connection, SqlValue } from '@/store/db/connection';

import { openImage, openWhenFree, readFileOf } from './database-file';
import { Statements } from './statements';

const NAME = 'estimates.db';

export async function openDatabase(): Promise<Connection> {
  return new ExpoConnection(await openWhenFree(() => openDatabaseAsync(NAME)));
}

export async function openScratch(image?: Uint8Array): Promise<Connection> {
  const options = { useNewConnection: true };
  return new ExpoConnection(
    await (image ? openImage(image, options) : openDatabaseAsync(':memory:', options)),
  );
}

export const readDatabaseFile = () => readFileOf(NAME);
export const deleteDatabaseFile = () => deleteDatabaseAsync(NAME);

class ExpoConnection implements Connection {
  private readonly statements: Statements;

  constructor(private readonly database: SQLiteDatabase) {
    this.statements = new Statements(database);
  }

  exec(sql: string) {
    return this.database.execAsync(sql);
  }

  query(sql: string, params: readonly SqlValue[] = []) {
    return this.statements.use(sql, async (statement) => {
      const rows = await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params]);
      return rows.getAllAsync();
    });
  }

  serialize() {
    return this.database.serializeAsync();
  }

  copyFrom(source: this) {
    return backupDatabaseAsync({ sourceDatabase: source.database, destDatabase: this.database });
  }

  async close() {
    await this.statements.release();
    await this.database.closeAsync();
  }
}
