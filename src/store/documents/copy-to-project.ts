import type { Transaction } from '../db/store';
import { getProject } from '../directory/projects';
import { duplicateDocument } from './create';
import { getHeader } from './read';
import { updateHeader } from './save';

/** A title that only named the first project, often by its street, must not reach another client. */
export async function copyToProject(tx: Transaction, id: string, projectId: string) {
  const original = await getHeader(tx.db, id);
  const from = await getProject(tx.db, original.projectId);
  const to = await getProject(tx.db, projectId);
  const copyId = await duplicateDocument(tx, id, projectId);
  if (original.title === from.name) {
    await updateHeader(tx, await getHeader(tx.db, copyId), { title: to.name });
  }
  return copyId;
}
