import { and, eq, ne, or, sql } from 'drizzle-orm';

import { isForSupplier } from '@/domain/documents/kinds';

import type { Database } from '../db/store';
import { isKindThat } from '../documents/read';
import { documents } from '../schema';
import type { Deletable } from './deletions';

/** A reopened estimate still has its signature in its history. */
const signer = sql<string | null>`coalesce(
  documents.signature ->> 'name',
  (SELECT signer FROM sent_copies WHERE document_id = documents.id AND signer != ''
   ORDER BY rowid DESC))`;

/** The documents in a deletion that bind someone: those that were signed, accepted or ordered. */
export function listStakes(db: Database, table: Deletable, id: string) {
  const { kind, number, title, supplier, status } = documents;
  const isOrder = and(isKindThat(isForSupplier), ne(status, 'draft'));
  return db
    .select({ kind, number, title, supplier, signer })
    .from(documents)
    .where(
      and(
        eq(table === 'projects' ? documents.projectId : documents.id, id),
        or(eq(status, 'accepted'), sql`${signer} IS NOT NULL`, isOrder),
      ),
    )
    .orderBy(documents.createdAt);
}
