// An unsent order follows its review. The store calls this at the end of every write, in the same
// transaction, so no write has to know that it touched an order and none can forget.
import { sql } from 'drizzle-orm';

import { isForSupplier, kindsThat } from '@/domain/documents/kinds';
import { recipesToKeep } from '@/domain/ordering/kept-recipes';
import { assignNeeds, withNeeds } from '@/domain/ordering/lists';
import type { UnsentOrder } from '@/domain/ordering/orders';

import { upsertRows } from '../db/bulk';
import type { Transaction } from '../db/store';
import { saveDocument } from '../documents/save';
import { orderRecords } from '../schema';
import { getJobOrders, type JobOrders } from './job-orders';

const changed = (table: string) =>
  `(SELECT row_key FROM changed_rows WHERE table_name = '${table}')`;
const isUnsent = (name: string) =>
  `${name}.kind IN ('${kindsThat(isForSupplier).join("', '")}') AND ${name}.status = 'draft'`;

/**
 * The jobs with an unsent order that the write may have changed the review of. An edit of such an
 * order is not among the causes: it is the user's own difference, and their screen holds the order.
 */
const STALE_JOBS = sql.raw(`
  SELECT DISTINCT unsent.parent_id FROM documents unsent
  WHERE ${isUnsent('unsent')} AND unsent.parent_id IS NOT NULL AND (
    unsent.parent_id IN (
      SELECT coalesce(parent_id, id) FROM documents edited
      WHERE id IN ${changed('documents')} AND NOT (${isUnsent('edited')}))
    OR unsent.parent_id IN ${changed('order_choices')}
    OR unsent.parent_id IN (SELECT parent_id FROM documents WHERE id IN ${changed('order_records')})
    OR EXISTS ${changed('recipes')}
    -- A document of its project was deleted.
    OR (unsent.project_id IN ${changed('projects')} AND EXISTS (
      SELECT 1 FROM ${changed('documents')} WHERE row_key NOT IN (SELECT id FROM documents)))
    OR unsent.id IN (SELECT document_id FROM lines WHERE source_item_id IN ${changed('items')})
    OR (EXISTS ${changed('pricelists')} AND EXISTS (
      SELECT 1 FROM lines JOIN items ON items.id = lines.source_item_id
      WHERE lines.document_id = unsent.id AND items.pricelist_id IN ${changed('pricelists')})))`);

export async function followReviews(tx: Transaction) {
  for (const [estimateId] of await tx.db.values<[string]>(STALE_JOBS)) {
    await followReview(tx, estimateId);
  }
}

export async function followReview(tx: Transaction, estimateId: string) {
  const job = await getJobOrders(tx.db, estimateId);
  for (const [before, after] of followed(job, tx.newId).orders) await saveOrder(tx, before, after);
}

/** Each unsent order as it is and as it should be, and the suppliers that would need a new one. */
export function followed(job: JobOrders, newId: () => string, topsUp = false) {
  const { choices, lines, recipes } = job.input;
  const { needsOf, withoutOrder } = assignNeeds(job.openPlan, job.unsent);
  const basis = {
    keptRecipes: recipesToKeep(lines, recipes),
    extraIds: job.extras.map(({ id }) => id),
  };
  const orders = [...needsOf].map(([before, needs]) => {
    const after = withNeeds(before, needs, { choices, newId, topsUp });
    return [before, { ...after, record: { ...after.record, ...basis } }] as const;
  });
  return { orders, withoutOrder, basis };
}

export async function saveOrder(tx: Transaction, before: UnsentOrder, after: UnsentOrder) {
  if (after.lines !== before.lines) await saveDocument(tx, before, after);
  if (JSON.stringify(after.record) !== JSON.stringify(before.record)) {
    await upsertRows(tx.db, orderRecords, [{ id: after.header.id, ...after.record }]);
  }
}
