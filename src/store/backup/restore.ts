import { type Connection, withConnection } from '../connection';
import { asStoreError } from '../errors';
import type { Installation } from '../installation';
import { databaseOn, type Store } from '../store';
import type { Backup } from './backup';
import { type Copy, keepCopy, pruneCopies, withSafetyCopy } from './copies';
import { getUsedNumbers, skipUsedNumbers } from './counters';
import { noteChange, noteExport } from './state';

/** A picked file shows that its data exists outside the device. One of the device's copies does not. */
export type Source = 'file' | 'copy';

/** Replaces the live data in one step. Restoring the copy that it returns undoes that. */
export function restore(
  app: Installation,
  store: Store,
  backup: Backup,
  source: Source,
): Promise<Copy> {
  return store.maintain(async (live) =>
    withSafetyCopy(app, 'restore', await live.serialize(), () => swap(app, live, backup, source)),
  );
}

/** Restores over a database that does not open, once its bytes are safe among the copies. */
export async function recover(app: Installation, backup: Backup, source: Source): Promise<void> {
  const remains = await keepCopy(app, 'unreadable', await app.readDatabaseFile());
  const swapIn = () =>
    withConnection(app.openDatabase(), (live) => swap(app, live, backup, source));
  try {
    await swapIn();
  } catch (error) {
    // SQLite will not write to a file whose header it cannot read.
    if (asStoreError(error).code !== 'damaged') throw error;
    await app.deleteDatabaseFile();
    await swapIn();
  }
  await pruneCopies(app, remains);
}

async function swap(app: Installation, live: Connection, backup: Backup, source: Source) {
  const restored = { db: databaseOn(backup.connection), now: app.now() };
  // Damaged data may be unable to say what it has used, and is when a restore is needed most.
  const used = await getUsedNumbers(databaseOn(live)).catch(() => null);
  if (used) await skipUsedNumbers(restored.db, used, restored.now);
  await noteChange(restored);
  if (source === 'file') await noteExport(restored, backup.madeAt);
  await live.copyFrom(backup.connection);
}
