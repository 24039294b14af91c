import { and, desc, eq, notExists, type SQL } from 'drizzle-orm';

import { isExtraWork } from '@/domain/documents/kinds';

import type { Database, Transaction } from '../db/store';
import { documents, lines, sentCopies } from '../schema';
import { giveNumberBack, takeNumber } from './numbers';
import { getHeader, isKindThat } from './read';

// "Add extra work" is easily tapped and left. So extra work counts only once it has a line: until then
// it has no number, and does not keep its estimate from being reopened or deleted.

/** Drafts of extra work that have no line and were never sent, the newest first. */
export function listEmptyExtras(db: Database, where: SQL | undefined) {
  const hasNo = (table: typeof lines | typeof sentCopies) =>
    notExists(db.select({ id: table.id }).from(table).where(eq(table.documentId, documents.id)));
  const isDraftExtra = and(isKindThat(isExtraWork), eq(documents.status, 'draft'));
  return db
    .select({ id: documents.id, number: documents.number })
    .from(documents)
    .where(and(where, isDraftExtra, hasNo(lines), hasNo(sentCopies)))
    .orderBy(desc(documents.createdAt));
}

async function discard(tx: Transaction, where: SQL | undefined) {
  for (const { id, number } of await listEmptyExtras(tx.db, where)) {
    await tx.db.delete(documents).where(eq(documents.id, id));
    await giveNumberBack(tx, 'estimates', number);
  }
}

export function discardEmptyExtras(tx: Transaction, estimateId: string) {
  return discard(tx, eq(documents.parentId, estimateId));
}

/** For extra work that is left. If so much as its title was typed, it stays. */
export function discardIfUntouched(tx: Transaction, id: string) {
  return discard(tx, and(eq(documents.id, id), eq(documents.updatedAt, documents.createdAt)));
}

/** For extra work that has gained its first line or lost its last. Says whether its number changed. */
export async function renumberExtra(tx: Transaction, id: string): Promise<boolean> {
  const isIt = eq(documents.id, id);
  const { number: held } = await getHeader(tx.db, id);
  const isEmpty = (await listEmptyExtras(tx.db, isIt)).length > 0;
  const isDue = isEmpty ? await giveNumberBack(tx, 'estimates', held) : held === null;
  if (isDue) {
    const number = isEmpty ? null : await takeNumber(tx, 'estimates');
    await tx.db.update(documents).set({ number }).where(isIt);
  }
  return isDue;
}
