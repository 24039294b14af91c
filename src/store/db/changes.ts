import type { Connection } from './connection';

/** A commit that changes more rows of a table than this says only that the table changed. */
const MOST_ROWS_NAMED = 500;

/** What one commit changed. */
export class Changes {
  /** After work on the database as a whole, such as a restore. */
  static readonly EVERYTHING = new Changes(null);

  /** The keys of the changed rows by their table's name, or null where they are too many. */
  constructor(private readonly rows: ReadonlyMap<string, readonly unknown[] | null> | null) {}

  hasTable(table: string): boolean {
    return this.rows?.has(table) ?? true;
  }

  /** The primary keys of the table's added, changed and deleted rows, or null if any may be. */
  keysOf(table: string): readonly unknown[] | null {
    return this.hasTable(table) ? (this.rows?.get(table) ?? null) : [];
  }

  /** Whether the row with this primary key may have been added, changed or deleted. */
  hasRow(table: string, key: string | number): boolean {
    return this.keysOf(table)?.includes(key) ?? true;
  }

  /** Whether any of these statements names a table that changed, and so may now give other rows. */
  affect(statements: readonly string[]): boolean {
    if (!this.rows) return true;
    if (this.rows.size === 0) return false;
    const changedTable = new RegExp(`\\b(${[...this.rows.keys()].join('|')})\\b`);
    return statements.some((statement) => changedTable.test(statement));
  }
}

/**
 * Has SQLite itself note each row that changes, so that none is missed: not one that a delete takes
 * with it, nor one of a table that is added later. The notes and their triggers are temporary, so
 * they are no part of the file or of a backup. They are in memory, so they stop once they are too many.
 */
export async function startNotingChanges(connection: Connection): Promise<void> {
  const tables = await connection.query(`
    SELECT name, coalesce((SELECT name FROM pragma_table_info(t.name) WHERE pk = 1), 'rowid')
    FROM sqlite_schema t WHERE type = 'table' AND name NOT LIKE 'sqlite%'`);
  const triggers = tables.flatMap(([table, key]) => {
    const notes = `FROM changed_rows WHERE table_name = '${table}'`;
    return Object.entries({ INSERT: 'new', UPDATE: 'new', DELETE: 'old' }).map(
      ([event, row]) => `
        CREATE TEMP TRIGGER IF NOT EXISTS "${table} ${event}" AFTER ${event} ON main."${table}"
        WHEN NOT EXISTS (SELECT 1 ${notes} AND place = ${MOST_ROWS_NAMED})
        BEGIN INSERT INTO changed_rows VALUES
          ('${table}', coalesce((SELECT max(place) ${notes}) + 1, 0), ${row}."${key}"); END;`,
    );
  });
  await connection.exec(`
    CREATE TEMP TABLE IF NOT EXISTS changed_rows
      (table_name, place, row_key, PRIMARY KEY (table_name, place)) WITHOUT ROWID;
    ${triggers.join('')}`);
}

export const FORGET_CHANGES = 'DELETE FROM changed_rows';

export async function notedChanges(connection: Connection): Promise<Changes> {
  const tables = await connection.query(`
    SELECT table_name, iif(count(*) > ${MOST_ROWS_NAMED}, 'null', json_group_array(row_key))
    FROM changed_rows GROUP BY table_name`);
  return new Changes(new Map(tables.map(([name, keys]) => [`${name}`, JSON.parse(`${keys}`)])));
}
