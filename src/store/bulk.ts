import { type Column, getTableColumns, type InferInsertModel, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './store';

const ROWS_PER_STATEMENT = 2_000;

/**
 * Inserts rows, or updates those whose id exists. Every row must have the keys of the first.
 * They travel as JSON, which on Hermes is some sixty times quicker than drizzle's query building.
 */
export async function upsertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries<Column>(getTableColumns(table)).filter(([key]) => key in first);
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const values = sql.raw(names.map((_, index) => `value ->> ${index}`).join());
  const updates = names.filter((name) => name !== '"id"').map((name) => `${name}=excluded.${name}`);
  const encode = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])));

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT).map(encode));
    // Without a WHERE, SQLite would read ON CONFLICT as the start of a join.
    await db.run(sql`
      INSERT INTO ${table} (${sql.raw(names.join())})
      SELECT ${values} FROM json_each(${json}) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${sql.raw(updates.join())}`);
  }
}

/** `IN` for any number of values, as a single parameter. */
export function isAmong(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
