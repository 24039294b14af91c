import { and, eq } from 'drizzle-orm';

import { type DocumentStatus, nextStatuses } from '@/domain/document';

import { StoreError } from '../errors';
import { projects } from '../schema';
import type { Transaction } from '../store';
import { getHeader } from './read';
import { updateHeader } from './save';

export async function changeStatus(tx: Transaction, id: string, status: DocumentStatus) {
  const header = await getHeader(tx.db, id);
  if (!nextStatuses(header).includes(status)) throw new StoreError('statusChange');

  // A draft can change, and a signature must never stand under figures that were not signed.
  await updateHeader(tx, header, status === 'draft' ? { status, signature: null } : { status });
  if (status === 'accepted') await activateProject(tx, header.projectId);
}

async function activateProject({ db }: Transaction, id: string) {
  await db
    .update(projects)
    .set({ status: 'active' })
    .where(and(eq(projects.id, id), eq(projects.status, 'prospect')));
}
