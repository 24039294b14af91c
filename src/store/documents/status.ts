import { and, eq } from 'drizzle-orm';

import { canBeSigned, nextStatuses, type Signature } from '@/domain/documents/document';
import { fingerprintOf } from '@/domain/documents/fingerprint';
import { type DocumentStatus, isForSupplier } from '@/domain/documents/kinds';
import type { Printable } from '@/domain/documents/printable';
import { hasDeliveries } from '@/domain/ordering/orders';

import { noteSignature } from '../backup/state';
import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { followReview } from '../ordering/follow';
import { projects } from '../schema';
import { getDocumentContext } from './context';
import { discardEmptyExtras } from './empty-extras';
import { checkExtraWork } from './extras';
import { deleteCopy, keepCopy } from './history';
import { noteNumberSent } from './numbers';
import { getDocument, getHeader } from './read';
import { updateHeader } from './save';

/** The move alone. Screens use `recordStatus`, which keeps what the client saw too. */
export async function changeStatus(
  tx: Transaction,
  id: string,
  status: DocumentStatus,
  signature?: Signature,
) {
  const header = await getHeader(tx.db, id);
  const isAllowed = signature
    ? status === 'accepted' && canBeSigned(header)
    : nextStatuses(header).includes(status);
  if (!isAllowed) throw new StoreError('statusChange');
  const reopensOrder = status === 'draft' && isForSupplier(header);
  if (reopensOrder && hasDeliveries(await getDocument(tx.db, id)))
    throw new StoreError('partDelivered');

  // A draft can change, and a signature must never stand under figures that were not signed.
  await updateHeader(tx, header, { status, signature: signature ?? null });
  if (status === 'draft') await discardEmptyExtras(tx, id);
  else await noteNumberSent(tx.db, header);
  if (signature) await noteSignature(tx);
  await checkExtraWork(tx.db, header);
  if (reopensOrder && header.parentId !== null) await followReview(tx, header.parentId);
  if (status === 'accepted') await activateProject(tx, header.projectId);
}

/** Changes the status and, if to sent or accepted, keeps the printable. A signed one signs the estimate. */
export async function recordStatus(
  tx: Transaction,
  id: string,
  status: DocumentStatus,
  printable: Printable,
) {
  const isAcceptance = status === 'accepted';
  if (isAcceptance) {
    const stored = fingerprintOf(await getDocument(tx.db, id), await getDocumentContext(tx.db, id));
    if (printable.fingerprint !== stored) throw new StoreError('statusChange');
  }
  await changeStatus(tx, id, status, (isAcceptance && printable.signing?.signature) || undefined);
  if (isAcceptance || status === 'sent')
    await keepCopy(tx, { documentId: id, event: status, printable });
}

export interface Sending {
  documentId: string;
  copyId: string;
  wasDraft: boolean;
}

/** A draft becomes sent. Any other status stays: sharing never moves one backwards. */
export async function recordSending(
  tx: Transaction,
  documentId: string,
  printable: Printable,
): Promise<Sending> {
  const header = await getHeader(tx.db, documentId);
  const wasDraft = header.status === 'draft';
  if (wasDraft) await changeStatus(tx, documentId, 'sent');
  else await noteNumberSent(tx.db, header);
  const copyId = await keepCopy(tx, { documentId, event: 'sent', printable });
  return { documentId, copyId, wasDraft };
}

/** The supplier has not seen the office's copy, so the order stays as it is. */
export async function recordOfficeCopy(
  tx: Transaction,
  documentId: string,
  printable: Printable,
): Promise<Sending> {
  const copyId = await keepCopy(tx, { documentId, event: 'office', printable });
  return { documentId, copyId, wasDraft: false };
}

export async function undoSending(tx: Transaction, { documentId, copyId, wasDraft }: Sending) {
  if (wasDraft) {
    if ((await getHeader(tx.db, documentId)).status !== 'sent')
      throw new StoreError('statusChange');
    await changeStatus(tx, documentId, 'draft');
  }
  await deleteCopy(tx, copyId);
}

async function activateProject({ db }: Transaction, id: string) {
  await db
    .update(projects)
    .set({ status: 'active' })
    .where(and(eq(projects.id, id), eq(projects.status, 'prospect')));
}
