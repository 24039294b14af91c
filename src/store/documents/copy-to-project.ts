import type { Transaction } from '../db/store';
import { getNames, titleOfCopy } from '../directory/titles';
import { duplicateDocument } from './create';
import { getHeader } from './read';
import { updateHeader } from './save';

export async function copyToProject(
  tx: Transaction,
  id: string,
  projectId: string,
  currency?: string,
) {
  const { db } = tx;
  const original = await getHeader(db, id);
  const copyId = await duplicateDocument(tx, id, projectId, currency);
  if (original.projectId === projectId) return copyId;
  const [from, to] = [await getNames(db, original.projectId), await getNames(db, projectId)];
  const title = titleOfCopy(original.title, from, to);
  await updateHeader(tx, await getHeader(db, copyId), { title });
  return copyId;
}
