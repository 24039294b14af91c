import { and, eq, lte } from 'drizzle-orm';

import type { Document } from '@/domain/documents/document';
import type { Room } from '@/domain/measuring/draft-room';
import type { Instant } from '@/domain/numbers/calendar-date';

import { listSnapshots } from '../backup/snapshots';
import { asStoreError } from '../db/errors';
import type { Installation } from '../db/installation';
import { MIGRATIONS } from '../db/migrate';
import type { Database, Store, Transaction } from '../db/store';
import { saveRoom } from '../directory/rooms';
import { documents } from '../schema';
import { getDocument } from './read';
import { saveDocument } from './save';

// Edits whose save was still under way when the app was closed, as text to keep until it opens.

interface RescuedEdits {
  at: Instant;
  edited: Document[];
  rooms: Room[];
}

export function rescueEdits(edits: RescuedEdits): string {
  return JSON.stringify({ ...edits, version: MIGRATIONS.length }, (_key, value: unknown) =>
    typeof value === 'bigint' ? { bigint: String(value) } : value,
  );
}

/** Returns the documents whose edits still apply, but for which the storage has no room. */
export async function saveRescuedEdits(app: Installation, store: Store, text: string) {
  const { at, edited, rooms, version }: RescuedEdits & { version?: number } = JSON.parse(
    text,
    (_key, value) => (value?.bigint ? BigInt(value.bigint) : value),
  );
  // A restore or a job file since then has put other data in the place of what was edited.
  const isReplaced = (await listSnapshots(app)).some(
    ({ reason, madeAt }) =>
      at < madeAt && madeAt <= app.now() && !['daily', 'upgrade'].includes(reason),
  );
  // Records in the shape of another version would be misread, which is worse than losing a keystroke.
  if (isReplaced || version !== MIGRATIONS.length) return [];

  for (const room of rooms) {
    // Its project may have gone since, and the app must open on a full disk too.
    await store.write(saveRoom, room.projectId, room, room.id).catch(() => undefined);
  }
  const unsaved: Document[] = [];
  for (const document of edited) {
    if (!(await store.read(isUntouched, document.header.id, at))) continue;
    await store.write(saveOverStored, document).catch((error: unknown) => {
      // An edit that a rule refuses would be refused at every launch, so it is dropped.
      if (asStoreError(error).code === 'storageFull') unsaved.push(document);
    });
  }
  return unsaved;
}

async function isUntouched(db: Database, id: string, since: Instant): Promise<boolean> {
  return (
    (await db.$count(documents, and(eq(documents.id, id), lte(documents.updatedAt, since)))) > 0
  );
}

async function saveOverStored(tx: Transaction, document: Document) {
  await saveDocument(tx, await getDocument(tx.db, document.header.id), document);
}
