import type { Instant } from '@/domain/calendar-date';

import { type Connection, queryColumn, withConnection } from '../connection';
import type { Installation } from '../installation';
import { hasBrokenReferences, migrate, schemaVersion } from '../migrate';
import { FileRefusal } from './refusal';
import { type FileKind, unseal } from './sealed-file';

/** Told how far the work is, from 0 to 1. It cancels the work by throwing. */
export type OnProgress = (done: number) => void;

export interface InspectedFile {
  /** In memory, apart from the live data, and upgraded to this version's schema. */
  connection: Connection;
  madeAt: Instant;
}

/** Checks a file's type, seal, version, schema, integrity and references, then hands it to `handle`. */
export async function inspectFile<T>(
  app: Installation,
  { kind, bytes }: { kind: FileKind; bytes: Uint8Array },
  handle: (file: InspectedFile) => Promise<T>,
  onProgress: OnProgress = () => undefined,
): Promise<T> {
  const { image, madeAt } = await unseal(app, kind, bytes);
  return withConnection(app.openScratch(image), async (connection) => {
    await asDamage(checkSchema(app, connection));
    // Table by table, so that there is progress to show and a moment to cancel.
    const tables = await asDamage(tableNames(connection));
    const checks = [...tables.map((table) => `integrity_check("${table}")`), 'quick_check'];
    for (const [index, check] of checks.entries()) {
      onProgress((index + 1) / (checks.length + 1));
      if (!(await asDamage(passes(connection, check)))) throw new FileRefusal('damaged');
    }
    if (await asDamage(hasBrokenReferences(connection))) throw new FileRefusal('damaged');
    await migrate(connection, app.migrations);
    onProgress(1);
    return handle({ connection, madeAt });
  });
}

export async function tableNames(connection: Connection): Promise<string[]> {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'";
  return (await queryColumn(connection, sql)).map(String);
}

/** Runs one of SQLite's checks of itself. */
export async function passes(connection: Connection, check: string): Promise<boolean> {
  const [verdict] = await queryColumn(connection, `PRAGMA ${check}`);
  return verdict === 'ok';
}

/** Exactly what its version of the app creates, so a file can bring no trigger or view of its own. */
async function checkSchema(app: Installation, connection: Connection) {
  const version = await schemaVersion(connection);
  if (version > app.migrations.length) throw new FileRefusal('newer');
  if (version < 1) throw new FileRefusal('damaged');
  const expected = await withConnection(app.openScratch(), async (fresh) => {
    await migrate(fresh, app.migrations.slice(0, version));
    return schemaOf(fresh);
  });
  if ((await schemaOf(connection)) !== expected) throw new FileRefusal('damaged');
}

async function schemaOf(connection: Connection): Promise<string> {
  const sql = "SELECT sql FROM sqlite_schema WHERE name NOT GLOB 'sqlite_stat*' ORDER BY name";
  // Git may check the migrations out with either line ending.
  return (await queryColumn(connection, sql)).join(';').replaceAll('\r', '');
}

/** Whatever SQLite cannot read in a file is the file's fault. */
export function asDamage<T>(reading: Promise<T>): Promise<T> {
  return reading.catch((error: unknown) => {
    throw error instanceof FileRefusal ? error : new FileRefusal('damaged', error);
  });
}
