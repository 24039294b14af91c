import { isForClient } from '@/domain/documents/kinds';

import type { Database, Transaction } from '../db/store';
import { getNames, titleOfCopy } from '../directory/titles';
import { createDocument, duplicateDocument } from './create';
import { getHeader } from './read';
import { updateHeader } from './save';

/** Whether a copy in this project would be read by another client than the original's. */
export async function reachesAnotherClient(db: Database, id: string, projectId: string) {
  const original = await getHeader(db, id);
  const [from, to] = [await getNames(db, original.projectId), await getNames(db, projectId)];
  return isForClient(original) && from.clientId !== to.clientId;
}

/** Another client gets an empty estimate, whose lines are to come as they do from a template. */
export async function copyToProject(
  tx: Transaction,
  id: string,
  projectId: string,
  currency?: string,
) {
  const { db } = tx;
  const original = await getHeader(db, id);
  if (original.projectId === projectId) return duplicateDocument(tx, id, projectId, currency);
  const [from, to] = [await getNames(db, original.projectId), await getNames(db, projectId)];
  const title = titleOfCopy(original.title, from, to);
  if (await reachesAnotherClient(db, id, projectId)) {
    return createDocument(tx, { projectId, kind: 'estimate', title });
  }
  const copyId = await duplicateDocument(tx, id, projectId, currency);
  await updateHeader(tx, await getHeader(db, copyId), { title });
  return copyId;
}
