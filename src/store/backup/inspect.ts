import type { Instant } from '@/domain/numbers/calendar-date';
import type { Pace } from '@/pacing/pace';

import { type Connection, withConnection } from '../db/connection';
import type { Installation } from '../db/installation';
import { migrate, schemaVersion } from '../db/migrate';
import { FileRefusal } from './refusal';
import { type FileKind, unseal } from './sealed-file';
import { isSound } from './soundness';

export interface InspectedFile {
  /** In memory, apart from the live data, and upgraded to this version's schema. */
  connection: Connection;
  madeAt: Instant;
}

/** Checks a file's kind, seal, version and soundness, then hands it to `handle`. Uses up `bytes`. */
export function inspectFile<T>(
  app: Installation,
  kind: FileKind,
  bytes: Uint8Array,
  handle: (file: InspectedFile) => Promise<T>,
  pace?: Pace,
): Promise<T> {
  // An async function may keep the bytes in memory for as long as `handle` works.
  return load(app, kind, bytes).then(({ opening, madeAt }) =>
    withConnection(opening, async (connection) => {
      const version = await asDamage(schemaVersion(connection));
      if (version > app.migrations.length) throw new FileRefusal('newer');
      if (!(await isSound(app, { borrow: (check) => asDamage(check(connection)) }, pace))) {
        throw new FileRefusal('damaged');
      }
      await migrate(connection, app.migrations);
      return handle({ connection, madeAt });
    }),
  );
}

async function load(app: Installation, kind: FileKind, bytes: Uint8Array) {
  const madeAt = await unseal(app, kind, bytes);
  return { madeAt, opening: asDamage(app.openScratch(bytes)) };
}

/** Whatever SQLite cannot read in a file is the file's fault. */
export function asDamage<T>(reading: Promise<T>): Promise<T> {
  return reading.catch((error: unknown) => {
    throw error instanceof FileRefusal ? error : new FileRefusal('damaged', error);
  });
}
