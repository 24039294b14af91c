import type { Instant } from '@/domain/numbers/calendar-date';

import { type Connection, withConnection } from '../db/connection';
import { asStoreError } from '../db/errors';
import type { Installation } from '../db/installation';
import { databaseOn, noteChangeSql, type Store } from '../db/store';
import type { Backup } from './backup';
import {
  isBeforeRestore,
  keepSnapshot,
  listSnapshots,
  pruneSnapshots,
  type Snapshot,
  withSafetySnapshot,
} from './snapshots';
import { getBackupState, noteExport } from './state';
import { carryNumbersOver } from './used-numbers';

/** A picked file shows that its data exists outside the device. One of the device's snapshots does not. */
export type Source = 'file' | 'snapshot';

/** Replaces the live data in one step. Restoring the snapshot that it returns undoes that. */
export function restore(
  app: Installation,
  store: Store,
  backup: Backup,
  source: Source,
): Promise<Snapshot> {
  return store.maintain(async (live) => {
    const reason = (await isFreshlyRestored(app, live)) ? 'retry' : 'restore';
    const snapshot = await keepSnapshot(app, reason, await live.serialize());
    return withSafetySnapshot(app, snapshot, () =>
      swap(app, live, backup, source, snapshot.madeAt),
    );
  });
}

/** Trying one backup after another must not push out the snapshot of the work from before the first. */
async function isFreshlyRestored(app: Installation, live: Connection): Promise<boolean> {
  const state = await getBackupState(databaseOn(live)).catch(() => null);
  const snapshots = await listSnapshots(app);
  return snapshots.some(
    (snapshot) => isBeforeRestore(snapshot) && snapshot.madeAt === state?.changedAt,
  );
}

/** Restores over a database that does not open, once its bytes are safe among the snapshots. */
export async function recover(app: Installation, backup: Backup, source: Source): Promise<void> {
  const remains = await keepSnapshot(app, 'unreadable', await app.readDatabaseFile());
  const swapIn = () =>
    withConnection(app.openDatabase(), (live) => swap(app, live, backup, source, remains.madeAt));
  try {
    await swapIn();
  } catch (error) {
    if (asStoreError(error).code !== 'damaged') {
      // The file is as it was, and a snapshot for each attempt would push out those that matter.
      await app.snapshots.remove(remains.name);
      throw error;
    }
    // SQLite will not write to a file whose header it cannot read.
    await app.deleteDatabaseFile();
    await swapIn();
  }
  await pruneSnapshots(app, remains);
}

async function swap(
  app: Installation,
  live: Connection,
  backup: Backup,
  source: Source,
  now: Instant,
) {
  const db = databaseOn(backup.connection);
  await carryNumbersOver(app, databaseOn(live), db, now);
  await backup.connection.exec(noteChangeSql(now));
  if (source === 'file') await noteExport(db, backup.madeAt, { from: now, to: now });
  await live.copyFrom(backup.connection);
}
