import { eq } from 'drizzle-orm';

import { changedFields } from '@/domain/documents/changed-fields';
import { type Document, type DocumentHeader, isReadOnly } from '@/domain/documents/document';

import { isAmong, upsertRows } from '../db/bulk';
import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { touchProject } from '../directory/projects';
import { documents, items, lines } from '../schema';
import { checkExtraEdit } from './extras';
import { isNumberTaken } from './numbers';
import { getHeader } from './read';

/** Writes what differs between the document as it was last saved and as it is now. */
export async function saveDocument(tx: Transaction, saved: Document, edited: Document) {
  const stored = await getHeader(tx.db, saved.header.id);
  if (isReadOnly(stored)) throw new StoreError('estimateAccepted');

  const changes = editedFields(saved.header, edited.header);
  if (changes.number && (await isNumberTaken(tx.db, changes.number))) {
    throw new StoreError('numberTaken');
  }
  await updateHeader(tx, stored, changes);
  if (edited.lines !== saved.lines) await saveLines(tx, saved, edited);
  await checkExtraEdit(tx.db, saved, edited);
}

export async function updateHeader(
  tx: Transaction,
  { id, projectId }: DocumentHeader,
  changes: Partial<DocumentHeader>,
) {
  await tx.db
    .update(documents)
    .set({ ...changes, updatedAt: tx.now })
    .where(eq(documents.id, id));
  await touchProject(tx, projectId);
}

/** An edit cannot reach the status or the signature: those have writes, and rules, of their own. */
function editedFields(saved: DocumentHeader, edited: DocumentHeader): Partial<DocumentHeader> {
  const { status: _status, signature: _signature, ...fields } = changedFields(saved, edited);
  return fields;
}

async function saveLines({ db, now }: Transaction, saved: Document, edited: Document) {
  const documentId = saved.header.id;
  const changed = edited.lines.flatMap((line, position) =>
    line === saved.lines[position] ? [] : [{ ...line, documentId, position }],
  );
  const displacedIds = new Set(
    saved.lines.filter((line, position) => line !== edited.lines[position]).map(({ id }) => id),
  );
  const pickedItemIds = changed.flatMap(({ id, sourceItemId }) =>
    sourceItemId && !displacedIds.has(id) ? [sourceItemId] : [],
  );
  const changedIds = new Set(changed.map(({ id }) => id));
  const removedIds = [...displacedIds].filter((id) => !changedIds.has(id));

  if (removedIds.length > 0) await db.delete(lines).where(isAmong(lines.id, removedIds));
  await upsertRows(db, lines, changed);
  if (pickedItemIds.length > 0) {
    await db.update(items).set({ lastUsedAt: now }).where(isAmong(items.id, pickedItemIds));
  }
}
