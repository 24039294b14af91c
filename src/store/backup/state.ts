import { and, type Column, eq, gt, lte, sql } from 'drizzle-orm';

import type { Instant } from '@/domain/numbers/calendar-date';

import type { Database, Transaction } from '../db/store';
import { backupState, clients, pricelists } from '../schema';

const WEEK_MS = 7 * 86_400_000;

/** A backup of that moment exists outside the device. It lacks what was changed during `missed`. */
export async function noteExport(
  db: Database,
  exportedAt: Instant,
  missed: { from: Instant; to: Instant },
) {
  // A change that is dated later still was made while the clock was wrong, and so before the backup.
  const wasMissed = (moment: Column) => and(gt(moment, missed.from), lte(moment, missed.to));
  const { changedAt, unexportedSignatureAt: signedAt } = backupState;
  await db.update(backupState).set({
    exportedAt,
    unexportedSince: sql`iif(${wasMissed(changedAt)}, ${exportedAt}, NULL)`,
    unexportedSignatureAt: sql`iif(${wasMissed(signedAt)}, ${signedAt}, NULL)`,
  });
}

export async function noteSignature({ db, now }: Transaction) {
  await db.update(backupState).set({ unexportedSignatureAt: now });
}

/** Null until something has been written. */
export async function getBackupState(db: Database) {
  return (await db.select().from(backupState).get()) ?? null;
}

/** What a lost phone would take with it, if that is enough to suggest a backup. */
export async function getBackupReminder(db: Database, now: Instant) {
  const state = await getBackupState(db);
  if (!state || state.unexportedSince === null) return null;
  if (state.unexportedSignatureAt !== null) return 'signature';
  // Work that is dated in the future was done while the clock was wrong, and may be of any age.
  const isOld = Math.abs(now - state.unexportedSince) >= WEEK_MS;
  return isOld && (await hasOwnRecords(db)) ? 'week' : null;
}

async function hasOwnRecords(db: Database): Promise<boolean> {
  for (const table of [clients, pricelists]) {
    const own = await db
      .select({ id: table.id })
      .from(table)
      .where(eq(table.isSample, false))
      .limit(1);
    if (own.length > 0) return true;
  }
  return false;
}
