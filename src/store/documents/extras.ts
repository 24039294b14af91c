import { and, eq, isNotNull, ne, or } from 'drizzle-orm';

import { type Document, type DocumentHeader } from '@/domain/documents/document';
import { isExtraWork, isForClient } from '@/domain/documents/kinds';
import { isCredit, lineOf } from '@/domain/documents/line';
import { type CreditBasis, creditsFit } from '@/domain/pricing/creditable';

import { StoreError } from '../db/errors';
import type { Database } from '../db/store';
import { documents, lines } from '../schema';
import { getDocument, getHeader, isKindThat, lineColumns } from './read';

/** A rejected extra is over: it credits nothing, and holds nothing in place. */
const liveExtrasOf = (estimateId: string) =>
  and(
    eq(documents.parentId, estimateId),
    isKindThat(isExtraWork),
    ne(documents.status, 'rejected'),
  );

/** What an estimate's extras may take back and have taken, leaving out the one named. */
export async function getCreditBasis(
  db: Database,
  estimateId: string,
  exceptId = '',
): Promise<CreditBasis> {
  const family = or(eq(documents.id, estimateId), liveExtrasOf(estimateId));
  const acceptedIds = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(family, eq(documents.status, 'accepted'), ne(documents.id, exceptId)))
    .orderBy(documents.createdAt);
  const accepted = [];
  for (const { id } of acceptedIds) accepted.push(await getDocument(db, id));
  const credits = await listCredits(db, estimateId, exceptId);
  const pendingIds = new Set(credits.map(({ documentId }) => documentId));
  for (const { id } of acceptedIds) pendingIds.delete(id);
  const pending = [...pendingIds].map((id) =>
    credits.filter(({ documentId }) => documentId === id).map(lineOf),
  );
  return { accepted, credited: credits.map(lineOf), pending };
}

function listCredits(db: Database, estimateId: string, exceptId = '') {
  return db
    .select({ ...lineColumns, documentId: lines.documentId })
    .from(documents)
    .innerJoin(lines, eq(lines.documentId, documents.id))
    .where(
      and(liveExtrasOf(estimateId), ne(documents.id, exceptId), isNotNull(lines.creditedLineId)),
    );
}

/** Runs after a write that could break a rule of extra work, and undoes it by throwing. */
export async function checkExtraWork(db: Database, written: DocumentHeader) {
  if (!isForClient(written)) return;
  const estimateId = written.parentId ?? written.id;
  if ((await db.$count(documents, liveExtrasOf(estimateId))) === 0) return;
  const estimate = await getHeader(db, estimateId);
  if (estimate.status !== 'accepted') {
    throw new StoreError(isExtraWork(written) ? 'parentNotAccepted' : 'extrasBuildOnIt');
  }
  // Rejected extra work stays behind when its estimate is reopened and given another currency.
  const inOtherCurrency = and(liveExtrasOf(estimateId), ne(documents.currency, estimate.currency));
  if ((await db.$count(documents, inOtherCurrency)) > 0) throw new StoreError('statusChange');
  if ((await listCredits(db, estimateId)).length === 0) return;
  if (!creditsFit(await getCreditBasis(db, estimateId))) throw new StoreError('creditTooLarge');
}

/** The same for an edit, which reads the accepted work again only if a credit has changed. */
export async function checkExtraEdit(db: Database, saved: Document, edited: Document) {
  const { header } = edited;
  if (!isExtraWork(header)) return;
  if (header.discountRate > 0 || header.discountAmount) throw new StoreError('invalidField');
  const before = new Set(saved.lines);
  if (edited.lines.some((line) => isCredit(line) && !before.has(line)))
    await checkExtraWork(db, header);
}
