import { and, eq } from 'drizzle-orm';

import { isExtraWork } from '@/domain/documents/kinds';

import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { touchProject } from '../directory/projects';
import { documents } from '../schema';
import { checkExtraWork } from './extras';
import { getHeader, isKindThat } from './read';

export async function deleteDocument(tx: Transaction, id: string) {
  const header = await getHeader(tx.db, id);
  const amendsIt = and(eq(documents.parentId, id), isKindThat(isExtraWork));
  if ((await tx.db.$count(documents, amendsIt)) > 0) throw new StoreError('hasExtraWork');

  await tx.db.delete(documents).where(eq(documents.id, id));
  await checkExtraWork(tx.db, header);
  await touchProject(tx, header.projectId);
}
