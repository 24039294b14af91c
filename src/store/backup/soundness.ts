import type { Pace } from '@/pacing/pace';

import { type Connection, queryColumn, withConnection } from '../db/connection';
import { StoreError } from '../db/errors';
import type { Installation } from '../db/installation';
import { hasBrokenReferences, migrate, schemaVersion } from '../db/migrate';
import type { Store } from '../db/store';

/**
 * Checks a database's schema, pages and references. It goes table by table, so that there is
 * progress to show, and a moment to cancel or to save an edit.
 */
export async function isSound(
  app: Installation,
  database: Pick<Store, 'borrow'>,
  pace?: Pace,
): Promise<boolean> {
  const tables = await database.borrow(tableNames);
  const checks = [
    (connection: Connection) => hasOwnSchema(app, connection),
    ...tables.map((table) => passes(`integrity_check("${table}")`)),
    passes('quick_check'),
    async (connection: Connection) => !(await hasBrokenReferences(connection)),
  ];
  for (const [index, check] of checks.entries()) {
    if (!(await database.borrow(check))) return false;
    await pace?.((index + 1) / checks.length);
  }
  return true;
}

/** The live database's bytes, once it has passed the checks that a restore will make of them. */
export async function soundImage(app: Installation, store: Store, pace?: Pace) {
  if (!(await isSound(app, store, pace))) throw new StoreError('damaged');
  return store.borrow(async (live) => ({ madeAt: app.now(), image: await live.serialize() }));
}

async function tableNames(connection: Connection): Promise<string[]> {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'";
  return (await queryColumn(connection, sql)).map(String);
}

const passes = (check: string) => async (connection: Connection) =>
  (await queryColumn(connection, `PRAGMA ${check}`))[0] === 'ok';

/** Exactly what its version of the app creates, so a file can bring no trigger or view of its own. */
async function hasOwnSchema(app: Installation, connection: Connection): Promise<boolean> {
  const version = await schemaVersion(connection);
  const expected = await withConnection(app.openScratch(), async (fresh) => {
    await migrate(fresh, app.migrations.slice(0, version));
    return schemaOf(fresh);
  });
  return version > 0 && (await schemaOf(connection)) === expected;
}

async function schemaOf(connection: Connection): Promise<string> {
  const sql = "SELECT sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_stat*' ORDER BY name";
  // Git may check the migrations out with either line ending.
  return (await queryColumn(connection, sql)).join(';').replaceAll('\r', '');
}
