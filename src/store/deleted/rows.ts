// Tables and columns are taken from SQLite itself, so that one that is added later is kept too.
import { or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/store';
import type { Rows } from '../schema';

const { identifier } = sql;
const commas = (parts: SQL[]) => sql.join(parts, sql`, `);

/** One row, and nothing that belongs to it. */
export async function readRow(db: Database, table: string, id: string): Promise<Rows> {
  return { [table]: await select(db, table, sql`id = ${id}`) };
}

/** One row, and every row that SQLite would delete with it. */
export async function readWhole(db: Database, table: string, id: string): Promise<Rows> {
  const cascades = await db.values<[string, string, string]>(sql`
    SELECT fk."table", child.name, fk."from"
    FROM sqlite_schema child, pragma_foreign_key_list(child.name) fk
    WHERE child.type = 'table' AND fk.on_delete = 'CASCADE'`);

  const conditions = new Map<string, SQL>();
  function follow(parent: string, where: SQL) {
    const known = conditions.get(parent);
    // A table that is reached again moves to the end, behind everything that it refers to.
    conditions.delete(parent);
    conditions.set(parent, or(known, where) ?? where);
    for (const [, child, column] of cascades.filter(([referred]) => referred === parent)) {
      const parents = sql`SELECT id FROM ${identifier(parent)} WHERE ${where}`;
      follow(child, sql`${identifier(column)} IN (${parents})`);
    }
  }
  follow(table, sql`id = ${id}`);

  const rows: Rows = {};
  for (const [name, where] of conditions) rows[name] = await select(db, name, where);
  return rows;
}

async function select(db: Database, table: string, where: SQL): Promise<Rows[string]> {
  const columns = await db.values<[string]>(sql`SELECT name FROM pragma_table_info(${table})`);
  const pairs = commas(columns.map(([name]) => sql`${name}, ${identifier(name)}`));
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(json_object(${pairs}) ORDER BY rowid)
    FROM ${identifier(table)} WHERE ${where}`);
  return JSON.parse(json) as Rows[string];
}

/** Leaves a row that is already there as it is. */
export async function insertRows(db: Database, rows: Rows) {
  for (const [table, all] of Object.entries(rows)) {
    const columns = Object.keys(all[0] ?? {});
    if (columns.length === 0) continue;
    await db.run(sql`
      INSERT INTO ${identifier(table)} (${commas(columns.map((name) => sql`${identifier(name)}`))})
      SELECT ${commas(columns.map((name) => sql`value ->> ${name}`))}
      FROM json_each(${JSON.stringify(all)}) WHERE true ON CONFLICT (id) DO NOTHING`);
  }
}

/** The table and the id of the row that the others belong to. */
export function rootOf(rows: Rows): { table: string; id: string } {
  const [table = '', [first] = []] = Object.entries(rows)[0] ?? [];
  return { table, id: String(first?.id) };
}

export async function hasRow(db: Database, table: string, id: string): Promise<boolean> {
  return (await db.values(sql`SELECT 1 FROM ${identifier(table)} WHERE id = ${id}`)).length > 0;
}

/** The texts in one column of some rows, each once. */
export function valuesOf(parts: readonly Rows[], table: string, column: string): string[] {
  const values = parts.flatMap((rows) => rows[table] ?? []).map((row) => row[column]);
  return [...new Set(values.filter((value) => typeof value === 'string'))];
}
