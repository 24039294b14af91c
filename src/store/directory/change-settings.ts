import { and, desc, eq, inArray, not, sql } from 'drizzle-orm';

import type { Settings } from '@/domain/directory/settings';
import { followSettings } from '@/domain/documents/defaults';
import { isExtraWork } from '@/domain/documents/kinds';

import type { Database, Transaction } from '../db/store';
import { headerColumns, isKindThat } from '../documents/read';
import { documents, projects, sentCopies } from '../schema';
import { getSettings, updateSettings } from './settings';

/** Extra work is left out, since it has the currency, tax and terms of its accepted estimate. */
function listDrafts(db: Database) {
  return db
    .select({
      header: headerColumns,
      isOpen: inArray(projects.status, ['prospect', 'active']).mapWith(Boolean),
      wasSent: sql`EXISTS ${db
        .select({ id: sentCopies.id })
        .from(sentCopies)
        .where(eq(sentCopies.documentId, documents.id))}`.mapWith(Boolean),
    })
    .from(documents)
    .innerJoin(projects, eq(projects.id, documents.projectId))
    .where(and(eq(documents.status, 'draft'), not(isKindThat(isExtraWork))))
    .orderBy(desc(documents.updatedAt));
}

/** For each draft, what it takes unasked and what it takes if the user agrees. */
async function planChange(db: Database, changes: Partial<Settings>) {
  const before = await getSettings(db);
  const change = { before, after: { ...before, ...changes } };
  return (await listDrafts(db)).map(({ header, isOpen, wasSent }) => {
    const { blanks, all } = followSettings(header, change);
    // Someone holds a copy of a draft that was reopened, so it never changes without a question.
    const unasked = wasSent ? {} : blanks;
    return { header, unasked, agreed: isOpen ? all : unasked };
  });
}

/** The drafts that this change would leave behind, unless the user has them updated. */
export async function listDraftsBehind(db: Database, changes: Partial<Settings>) {
  return (await planChange(db, changes))
    .filter(({ unasked, agreed }) => Object.keys(agreed).length > Object.keys(unasked).length)
    .map(({ header: { id, number, title } }) => ({ id, number, title }));
}

/** Changes Settings, and the drafts with it. Gives the ids of those that changed. */
export async function changeSettings(
  tx: Transaction,
  changes: Partial<Settings>,
  updatesDrafts = false,
): Promise<string[]> {
  const changedIds = [];
  for (const { header, unasked, agreed } of await planChange(tx.db, changes)) {
    const fields = updatesDrafts ? agreed : unasked;
    if (Object.keys(fields).length === 0) continue;
    // The projects are not touched, or Home would list them all as just worked on.
    await tx.db
      .update(documents)
      .set({ ...fields, updatedAt: tx.now })
      .where(eq(documents.id, header.id));
    changedIds.push(header.id);
  }
  await updateSettings(tx, changes);
  return changedIds;
}

/** For drafts that were in "Recently deleted" when the deposit or the terms were first set. */
export async function fillMissedBlanks({ db }: Transaction, ids: readonly string[]) {
  const after = await getSettings(db);
  for (const { header, wasSent } of await listDrafts(db)) {
    if (wasSent || !ids.includes(header.id)) continue;
    const before = {
      ...after,
      ...(!header.hasOwnDeposit && { depositRate: 0 }),
      ...(!header.hasOwnTerms && { terms: '' }),
    };
    const { blanks } = followSettings(header, { before, after });
    if (Object.keys(blanks).length > 0)
      await db.update(documents).set(blanks).where(eq(documents.id, header.id));
  }
}
