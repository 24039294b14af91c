import {
  type Column,
  getTableColumns,
  type InferInsertModel,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { storable } from './connection';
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
  const given = Object.entries<Column>(getTableColumns(table)).filter(([key]) => key in first);
  const nameOf = ([key]: [string, Column]) => `"${toSnakeCase(key)}"`;
  const updates = given
    .filter(([key]) => key !== 'id')
    .map(nameOf)
    .map((name) => `${name}=excluded.${name}`);
  // Each cell costs time, so a column that holds only its default is left to SQLite, in `excluded` too.
  const columns = given.filter(([key, column]) =>
    rows.some((row: Record<string, unknown>) => !isDefault(row[key], column)),
  );
  const names = columns.map(nameOf);
  const values = sql.raw(names.map((_, index) => `value ->> ${index}`).join());
  const encode = (row: Record<string, unknown>) =>
    columns.map(([key, column]) =>
      row[key] === null ? null : column.mapToDriverValue(storable(row[key])),
    );

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT).map(encode));
    // Unless the rows are materialised, SQLite parses each again for every cell.
    // Without a WHERE, SQLite would read ON CONFLICT as the start of a join.
    await db.run(sql`
      INSERT INTO ${table} (${sql.raw(names.join())})
      WITH packed(value) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(${json}))
      SELECT ${values} FROM packed WHERE true
      ON CONFLICT (id) DO UPDATE SET ${sql.raw(updates.join())}`);
  }
}

function isDefault(value: unknown, column: Column): boolean {
  const preset = column.default ?? null;
  return (
    value === preset || [value, preset].every((list) => Array.isArray(list) && list.length === 0)
  );
}

/** A drizzle select of plain columns. */
interface Select<Row> extends SQLWrapper {
  _: { selectedFields: Record<string, Column>; result: Row[] };
}

/** The rows of a long select, which travel as JSON: drivers and drizzle both charge for each cell. */
export async function readRows<Row>(db: Database, select: Select<Row>): Promise<Row[]> {
  const [json] = await db.get<[string]>(sql`SELECT ${packRows(select)}`);
  return unpackRows(select, json);
}

/** The same as a column of another select. */
export function nestedRows<Row>(select: Select<Row>): SQL<Row[]> {
  return packRows(select).mapWith((json: string) => unpackRows(select, json));
}

function packRows(select: Select<unknown>): SQL {
  const names = sql.raw(
    Object.keys(select._.selectedFields)
      .map((_, at) => `c${at}`)
      .join(),
  );
  return sql`(
    WITH selected(${names}) AS ${select}
    SELECT json_group_array(json_array(${names})) FROM selected)`;
}

function unpackRows<Row>(select: Select<Row>, json: string): Row[] {
  const fields = select._.selectedFields;
  const [keys, columns] = [Object.keys(fields), Object.values(fields)];
  return (JSON.parse(json) as unknown[][]).map((cells) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, at) => {
      row[key] = cells[at] === null ? null : columns[at]?.mapFromDriverValue(cells[at]);
    });
    return row as Row;
  });
}

/** `IN` for any number of values, as a single parameter. */
export function isAmong(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
