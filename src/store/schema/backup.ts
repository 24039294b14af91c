import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** A single row, which tells when a snapshot or a backup is due. */
export const backupState = sqliteTable('backup_state', {
  id: integer().primaryKey(),
  changedAt: integer().notNull(),
  exportedAt: integer(),
  /** When the first change was made that no exported backup holds. */
  unexportedSince: integer(),
  /** When the last signature was given, if no exported backup holds it. */
  unexportedSignatureAt: integer(),
});
