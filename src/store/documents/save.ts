import { eq } from 'drizzle-orm';

import { changedFields } from '@/domain/documents/changed-fields';
import { type Document, type DocumentHeader, isReadOnly } from '@/domain/documents/document';
import { isExtraWork } from '@/domain/documents/kinds';

import { found, StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { touchProject } from '../directory/projects';
import { documents } from '../schema';
import { renumberExtra } from './empty-extras';
import { checkExtraEdit } from './extras';
import { isNumberTaken } from './numbers';
import { saveLines } from './save-lines';

/**
 * Writes what differs between the document as it was last saved and as it is now. Says whether that
 * gave it a number or took one away, which its editor then has to read.
 */
export async function saveDocument(tx: Transaction, saved: Document, edited: Document) {
  const changes = editedFields(saved.header, edited.header);
  if (changes.number && (await isNumberTaken(tx.db, changes.number, saved.header.id))) {
    throw new StoreError('numberTaken');
  }
  // Asking afterwards saves each keystroke a read, and a refusal takes the whole write back.
  const stored = await updateHeader(tx, saved.header, changes);
  if (isReadOnly(stored)) throw new StoreError('estimateAccepted');
  if (edited.lines !== saved.lines) await saveLines(tx, saved.header.id, saved.lines, edited.lines);
  await checkExtraEdit(tx.db, saved, edited);
  const wasOrIsEmpty = (saved.lines.length === 0) !== (edited.lines.length === 0);
  return wasOrIsEmpty && isExtraWork(saved.header) && renumberExtra(tx, saved.header.id);
}

export async function updateHeader(
  tx: Transaction,
  { id }: DocumentHeader,
  changes: Partial<DocumentHeader>,
) {
  const [row] = await tx.db
    .update(documents)
    .set({ ...changes, updatedAt: tx.now })
    .where(eq(documents.id, id))
    .returning({ projectId: documents.projectId, status: documents.status });
  const { projectId, status } = found(row);
  await touchProject(tx, projectId);
  return { status };
}

/** An edit cannot reach the status or the signature: those have writes, and rules, of their own. */
function editedFields(saved: DocumentHeader, edited: DocumentHeader): Partial<DocumentHeader> {
  const { status: _status, signature: _signature, ...fields } = changedFields(saved, edited);
  return fields;
}
