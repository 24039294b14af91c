import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';

import type { Instant } from '@/domain/numbers/calendar-date';

import type { Database } from '../db/store';
import { backupState, clients, documents, pricelists } from '../schema';

const WEEK_MS = 7 * 86_400_000;

/** Part of every write. It is plain SQL so that it can travel with the transaction's BEGIN. */
export function noteChangeSql(now: Instant): string {
  return `
    INSERT INTO backup_state (id, changed_at, unexported_since) VALUES (1, ${now}, ${now})
    ON CONFLICT (id) DO UPDATE
    SET changed_at = ${now}, unexported_since = coalesce(unexported_since, ${now})`;
}

/** A backup of that moment exists outside the device. Changes after `holdsUpTo` are not in it. */
export async function noteExport(db: Database, exportedAt: Instant, holdsUpTo = exportedAt) {
  const unexportedSince = sql`iif(${backupState.changedAt} > ${holdsUpTo}, ${exportedAt}, NULL)`;
  await db.update(backupState).set({ exportedAt, unexportedSince });
}

/** Null until something has been written. */
export async function getBackupState(db: Database) {
  return (await db.select().from(backupState).get()) ?? null;
}

/** What a lost phone would take with it, if that is enough to suggest a backup. */
export async function getBackupReminder(db: Database, now: Instant) {
  const { exportedAt = null, unexportedSince = null } = (await getBackupState(db)) ?? {};
  if (unexportedSince === null) return null;
  if (await hasSignatureAfter(db, exportedAt ?? 0)) return 'signature';
  return now - unexportedSince >= WEEK_MS && (await hasOwnRecords(db)) ? 'week' : null;
}

async function hasSignatureAfter(db: Database, moment: Instant): Promise<boolean> {
  const isSignedSince = and(
    eq(documents.kind, 'estimate'),
    eq(documents.status, 'accepted'),
    gt(documents.updatedAt, moment),
    isNotNull(documents.signature),
  );
  const signed = await db
    .select({ id: documents.id })
    .from(documents)
    .where(isSignedSince)
    .limit(1);
  return signed.length > 0;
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
