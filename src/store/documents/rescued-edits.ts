import { and, eq, lte } from 'drizzle-orm';

import type { Document } from '@/domain/documents/document';
import type { Instant } from '@/domain/numbers/calendar-date';

import { listSnapshots } from '../backup/snapshots';
import { asStoreError } from '../db/errors';
import type { Installation } from '../db/installation';
import type { Store, Transaction } from '../db/store';
import { documents } from '../schema';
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

/** Rejects on a full disk, when the text is worth keeping for a later launch. */
export async function saveRescuedEdits(app: Installation, store: Store, text: string) {
  const { at, edited }: RescuedEdits = JSON.parse(text, (_key, value) =>
    value?.bigint ? BigInt(value.bigint) : value,
  );
  // A restore or a job file since then has put other data in the place of what was edited.
  const isReplaced = (await listSnapshots(app)).some(
    ({ reason, madeAt }) =>
      at < madeAt && madeAt <= app.now() && !['daily', 'upgrade'].includes(reason),
  );
  if (isReplaced) return;
  for (const document of edited) {
    await store.write(saveIfUntouched, document, at).catch((error: unknown) => {
      // An edit that a rule refuses would be refused at every launch, and hold up the others.
      if (asStoreError(error).code === 'storageFull') throw error;
    });
  }
}

async function saveIfUntouched(tx: Transaction, document: Document, since: Instant) {
  const { id } = document.header;
  const isUntouched = and(eq(documents.id, id), lte(documents.updatedAt, since));
  if ((await tx.db.$count(documents, isUntouched)) > 0) {
    await saveDocument(tx, await getDocument(tx.db, id), document);
  }
}
