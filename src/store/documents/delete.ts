import { and, eq } from 'drizzle-orm';

import { isExtraWork } from '@/domain/documents/kinds';

import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { moveToDeleted } from '../deleted/deletions';
import { touchProject } from '../directory/projects';
import { documents } from '../schema';
import { discardEmptyExtras } from './empty-extras';
import { checkExtraWork } from './extras';
import { getHeader, isKindThat } from './read';

export async function deleteDocument(tx: Transaction, id: string) {
  const header = await getHeader(tx.db, id);
  await discardEmptyExtras(tx, id);
  const amendsIt = and(eq(documents.parentId, id), isKindThat(isExtraWork));
  if ((await tx.db.$count(documents, amendsIt)) > 0) throw new StoreError('hasExtraWork');

  await moveToDeleted(tx, 'documents', id);
  await checkExtraWork(tx.db, header);
  await touchProject(tx, header.projectId);
}
