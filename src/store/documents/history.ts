import { and, desc, eq, notExists, sql } from 'drizzle-orm';

import {
  fingerprintOf,
  isVersion1Fingerprint,
  version1Fingerprint,
} from '@/domain/documents/fingerprint';
import { lineOf } from '@/domain/documents/line';
import type { Printable } from '@/domain/documents/printable';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { isCurrentLogo, logoColumns } from '../directory/logo';
import { documents, logos, printables, sentCopies } from '../schema';
import { getAcceptedLogo } from './accepted';
import { getDocumentContext } from './context';
import { getHeader, getLineRows } from './read';

const { id, event, createdAt, fingerprint, total, signer } = sentCopies;
const { printable } = printables;

export type CopySummary = Awaited<ReturnType<typeof listCopies>>[number];

/** The newest first, by the order in which they were kept, since a clock can be wrong. */
export function listCopies(db: Database, documentId: string) {
  return db
    .select({ id, event, createdAt, fingerprint, total, signer })
    .from(sentCopies)
    .where(eq(sentCopies.documentId, documentId))
    .orderBy(desc(sql`rowid`));
}

/** The copy that the reader has, to tell later edits by. Null if there is none. */
export async function getLastCopy(db: Database, documentId: string) {
  const [last] = (await listCopies(db, documentId)).filter((copy) => copy.event !== 'office');
  if (!last) return null;
  const context = await getDocumentContext(db, documentId);
  if (!isVersion1Fingerprint(last.fingerprint)) return { ...last, context };

  const [header, rows] = [await getHeader(db, documentId), await getLineRows(db, documentId)];
  const isCurrent = last.fingerprint === version1Fingerprint(header, rows);
  const current = isCurrent && fingerprintOf({ header, lines: rows.map(lineOf) }, context);
  return { ...last, context, fingerprint: current || last.fingerprint };
}

export async function getCopy(db: Database, copyId: string) {
  return found(
    await db
      .select({ event, createdAt, printable, logo: logoColumns, kind: documents.kind })
      .from(sentCopies)
      .innerJoin(documents, eq(documents.id, sentCopies.documentId))
      .innerJoin(printables, eq(printables.id, sentCopies.printableId))
      .leftJoin(logos, eq(logos.id, sentCopies.logoId))
      .where(eq(id, copyId))
      .get(),
  );
}

export async function keepCopy(
  { db, now, newId }: Transaction,
  copy: { documentId: string; event: CopySummary['event']; printable: Printable },
): Promise<string> {
  const copyId = newId();
  const accepted = await getAcceptedLogo(db, copy.documentId);
  const current = await db.select({ logoId: logos.id }).from(logos).where(isCurrentLogo).get();
  await db.insert(sentCopies).values({
    id: copyId,
    documentId: copy.documentId,
    event: copy.event,
    printableId: await storePrintable(db, { ...copy, id: copyId }),
    logoId: (copy.event === 'sent' && accepted ? accepted : current)?.logoId,
    createdAt: now,
    fingerprint: copy.printable.fingerprint,
    total: copy.printable.totals.find(({ kind }) => kind === 'total')?.amount.text ?? '',
    signer: copy.printable.signing?.signature?.name ?? '',
  });
  return copyId;
}

async function storePrintable(db: Database, row: typeof printables.$inferInsert): Promise<string> {
  const isSame = and(eq(printables.documentId, row.documentId), eq(printable, row.printable));
  const known = await db.select({ id: printables.id }).from(printables).where(isSame).get();
  if (!known) await db.insert(printables).values(row);
  return (known ?? row).id;
}

export async function deleteCopy({ db }: Transaction, copyId: string) {
  const { printableId } = sentCopies;
  const [deleted] = await db.delete(sentCopies).where(eq(id, copyId)).returning({ printableId });
  if (!deleted) return;
  const others = db.select({ id }).from(sentCopies).where(eq(printableId, printables.id));
  await db.delete(printables).where(and(eq(printables.id, deleted.printableId), notExists(others)));
}
