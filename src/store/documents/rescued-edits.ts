import { and, eq, lte, ne } from 'drizzle-orm';

import type { Instant } from '@/domain/calendar-date';
import type { Document } from '@/domain/document';

import { documents } from '../schema';
import type { Transaction } from '../store';
import { getDocument } from './read';
import { saveDocument } from './save';

// Edits whose save was still under way when the app was closed, as text to keep until it opens.

interface RescuedEdits {
  at: Instant;
  edited: Document[];
}

export function rescueEdits(edits: RescuedEdits): string {
  return JSON.stringify(edits, (_key, value: unknown) =>
    typeof value === 'bigint' ? { bigint: String(value) } : value,
  );
}

export async function saveRescuedEdits(tx: Transaction, text: string) {
  const { at, edited }: RescuedEdits = JSON.parse(text, (_key, value) =>
    value?.bigint ? BigInt(value.bigint) : value,
  );
  for (const document of edited) {
    const { id } = document.header;
    const isUntouchedSince = and(
      eq(documents.id, id),
      lte(documents.updatedAt, at),
      ne(documents.status, 'accepted'),
    );
    if ((await tx.db.$count(documents, isUntouchedSince)) > 0) {
      await saveDocument(tx, await getDocument(tx.db, id), document);
    }
  }
}
