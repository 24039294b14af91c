import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Connection, SqlValue } from '@/store/connection';

export async function openDatabase(): Promise<Connection> {
  return connectionTo(await openDatabaseAsync('estimates.db'));
}

function connectionTo(database: SQLiteDatabase): Connection {
  return {
    exec: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
          ...params,
        ]);
        return await result.getAllAsync();
      } finally {
        // Finalizing a statement that failed throws again, and would hide the first cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
