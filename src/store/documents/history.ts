import { desc, eq, sql } from 'drizzle-orm';

import type { Printable } from '@/domain/documents/printable';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { isCurrentLogo, logoColumns } from '../directory/logo';
import { documents, logos, sentCopies } from '../schema';

const { id, event, createdAt, edition, total, signer, printable } = sentCopies;

export type CopySummary = Awaited<ReturnType<typeof listCopies>>[number];

/** The newest first. */
export function listCopies(db: Database, documentId: string) {
  return db
    .select({ id, event, createdAt, edition, total, signer })
    .from(sentCopies)
    .where(eq(sentCopies.documentId, documentId))
    .orderBy(desc(createdAt), desc(sql`rowid`));
}

export async function getCopy(db: Database, copyId: string) {
  return found(
    await db
      .select({ event, createdAt, printable, logo: logoColumns, kind: documents.kind })
      .from(sentCopies)
      .innerJoin(documents, eq(documents.id, sentCopies.documentId))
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
  const logo = await db.select({ id: logos.id }).from(logos).where(isCurrentLogo).get();
  await db.insert(sentCopies).values({
    ...copy,
    id: copyId,
    logoId: logo?.id,
    createdAt: now,
    edition: copy.printable.edition,
    total: copy.printable.totals.find(({ kind }) => kind === 'total')?.amount.text ?? '',
    signer: copy.printable.signing?.signature?.name ?? '',
  });
  return copyId;
}

export async function deleteCopy({ db }: Transaction, copyId: string) {
  await db.delete(sentCopies).where(eq(id, copyId));
}
