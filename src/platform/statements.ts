import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import { prepare } from './database-file';

const STATEMENTS_KEPT = 100;

/** A pragma can do its work as it is prepared, and then does nothing when it is run again. */
const isReusable = (sql: string) => !/pragma/i.test(sql);

/** Keeps the latest prepared statements: preparing and finalizing each cost a trip to SQLite's thread. */
export class Statements {
  /** Those that are not running, the longest unused first. */
  private readonly idle = new Map<string, SQLiteStatement>();

  constructor(private readonly database: SQLiteDatabase) {}

  /** `work` must read to the last row, which is what ends the statement's hold on the database. */
  async use<Result>(sql: string, work: (statement: SQLiteStatement) => Promise<Result>) {
    const statement = this.take(sql) ?? (await prepare(this.database, sql));
    const result = await work(statement).catch(async (error: unknown) => {
      // Finalizing a statement that failed throws again, and would hide the first cause.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    });
    if (isReusable(sql) && !this.idle.has(sql)) this.idle.set(sql, statement);
    else await statement.finalizeAsync();
    await this.release(STATEMENTS_KEPT);
    return result;
  }

  /** Finalizes all but the latest few. */
  async release(kept = 0): Promise<void> {
    for (const sql of this.idle.keys()) {
      if (this.idle.size <= kept) return;
      await this.take(sql)?.finalizeAsync();
    }
  }

  private take(sql: string): SQLiteStatement | undefined {
    const statement = this.idle.get(sql);
    this.idle.delete(sql);
    return statement;
  }
}
