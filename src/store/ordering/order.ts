// What the user does in a review.
import { and, eq } from 'drizzle-orm';

import { calendarDateOf } from '@/domain/numbers/calendar-date';
import { type Choice, inheritChoices } from '@/domain/ordering/choices';
import { listKind, ordersToMake, withNeeds } from '@/domain/ordering/lists';
import type { UnsentOrder } from '@/domain/ordering/orders';
import { isTooLarge } from '@/domain/ordering/plan';

import { upsertRows } from '../db/bulk';
import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { createDocument } from '../documents/create';
import { getHeader } from '../documents/read';
import { updateHeader } from '../documents/save';
import { documents, orderChoices, orderRecords, sentCopies } from '../schema';
import { followed, saveOrder } from './follow';
import { getChoices, getJobOrders, getMainEstimate, getOrders } from './job-orders';

export async function chooseForOrder({ db }: Transaction, estimateId: string, choice: Choice) {
  const { id } = await getMainEstimate(db, estimateId);
  await upsertRows(db, orderChoices, [{ id, choices: choice(await getChoices(db, id)) }]);
}

/**
 * Puts all that is open on one unsent order per supplier, and gives the ids of those that it made or
 * changed. It plans again in its own transaction, so a second tap finds nothing left.
 */
export async function makeOrderLists(tx: Transaction, estimateId: string): Promise<string[]> {
  const job = await getJobOrders(tx.db, estimateId);
  if (ordersToMake(job.openPlan).some(({ needs }) => needs.some(isTooLarge))) {
    throw new StoreError('invalidField');
  }
  const { orders, withoutOrder, basis } = followed(job, tx.newId, true);
  const ids: string[] = [];
  for (const [before, after] of orders) {
    await saveOrder(tx, before, after);
    if (await isLeftEmpty(tx, after)) {
      await tx.db.delete(documents).where(eq(documents.id, after.header.id));
    } else if (after.lines !== before.lines) ids.push(after.header.id);
  }

  const { projectId, id: parentId, title } = job.estimate;
  for (const { supplier, supplierEmail, needs } of withoutOrder) {
    const blank = { lines: [], record: { ...basis, placed: [] } };
    const { lines, record } = withNeeds(blank, needs, { ...job.input, newId: tx.newId });
    const fields = { projectId, parentId, kind: listKind(needs), supplier, supplierEmail };
    const id = await createDocument(tx, { ...fields, title: supplier || title }, lines);
    await upsertRows(tx.db, orderRecords, [{ id, ...record }]);
    ids.push(id);
  }
  return ids;
}

/** Following never deletes an order, since its lines may be back with the next Undo. Making orders tidies up. */
async function isLeftEmpty({ db }: Transaction, { header, lines }: UnsentOrder) {
  if (lines.length > 0 || header.number !== null) return false;
  return (await db.$count(sentCopies, eq(sentCopies.documentId, header.id))) === 0;
}

/** For a new version of a job: the orders of the other version count for this one from now on. */
export async function takeOverOrders(tx: Transaction, estimateId: string, fromId: string) {
  const { id } = await getMainEstimate(tx.db, estimateId);
  for (const { header } of await getOrders(tx.db, fromId)) {
    await updateHeader(tx, header, { parentId: id });
  }
  await chooseForOrder(tx, id, inheritChoices(await getChoices(tx.db, fromId)));
}

/** An order bears the day on which it first goes to its supplier, not the day on which it was made. */
export async function dateOrder(tx: Transaction, id: string) {
  const header = await getHeader(tx.db, id);
  const today = calendarDateOf(tx.now);
  const wasSent = and(eq(sentCopies.documentId, id), eq(sentCopies.event, 'sent'));
  if (header.date >= today || (await tx.db.$count(sentCopies, wasSent)) > 0) return;
  await updateHeader(tx, header, { date: today });
}
