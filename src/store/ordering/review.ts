import { and, desc, eq, exists, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { DocumentHeader } from '@/domain/documents/document';
import { isForSupplier, pricesWholeJob } from '@/domain/documents/kinds';
import type { OrderChoices } from '@/domain/ordering/choices';
import { compareSuppliers, type Comparison } from '@/domain/ordering/comparison';
import { type Difference, differencesOf } from '@/domain/ordering/differences';
import { listedOn, type Order } from '@/domain/ordering/orders';
import { allNeeds, type OrderPlan, planOrder } from '@/domain/ordering/plan';

import type { Database } from '../db/store';
import { isKindThat } from '../documents/read';
import { summariseDocuments } from '../documents/summaries';
import { listPricelists } from '../pricelists/read';
import { documents } from '../schema';
import { followed } from './follow';
import { getChoices, getJobOrders, getOrders, type JobOrders } from './job-orders';
import { getEquivalents } from './same-thing';

export interface OrderReview {
  /** The estimate that the orders belong to: for extra work, the one that it adds to. */
  estimate: DocumentHeader;
  /** How many pieces of extra work are counted with it. */
  extraCount: number;
  lists: Order[];
  choices: OrderChoices;
  /** What no order holds yet, and what no order that has gone out holds. */
  plan: OrderPlan;
  openPlan: OrderPlan;
  /** How many orders "Make orders" would add to those that there are. */
  newOrderCount: number;
  /** An unsent order differs from the review: it is from before they followed, or lacks extra work. */
  isBehind: boolean;
  differences: Difference[];
  areRecipesOutdated: boolean;
  comparison: Comparison | null;
  /** Another estimate of the project that has orders for some of these materials, while this has none. */
  otherVersion: Pick<DocumentHeader, 'id' | 'number' | 'title'> | null;
}

export async function getOrderReview(db: Database, id: string): Promise<OrderReview> {
  const job = await getJobOrders(db, id);
  const { estimate, input, openPlan, orders } = job;
  return {
    ...standingOf(job),
    estimate,
    extraCount: job.extras.length,
    lists: orders,
    choices: input.choices,
    openPlan,
    areRecipesOutdated: job.areRecipesOutdated,
    comparison: await getComparison(db, job),
    otherVersion: orders.length === 0 ? await findOtherVersion(db, job) : null,
  };
}

/** How one order stands against the review of its estimate. */
export async function getOrderStanding(db: Database, estimateId: string, orderId: string) {
  const { behind, differences } = standingOf(await getJobOrders(db, estimateId));
  return {
    isBehind: behind.includes(orderId),
    differences: differences.filter((difference) => difference.orderId === orderId),
  };
}

function standingOf(job: JobOrders) {
  const { input, listed, orders, openPlan } = job;
  const plan = orders.length === 0 ? openPlan : planOrder({ ...input, listed });
  const { orders: pairs, withoutOrder } = followed(job, () => '');
  const behind = pairs.flatMap(([before, after]) =>
    before.lines === after.lines ? [] : before.header.id,
  );
  return {
    plan,
    behind,
    isBehind: behind.length > 0,
    newOrderCount: withoutOrder.length,
    differences: differencesOf(orders, plan, input.choices),
  };
}

export function listOrderLists(db: Database, estimateId: string) {
  return summariseDocuments(db, and(eq(documents.parentId, estimateId), isKindThat(isForSupplier)));
}

async function getComparison(db: Database, { input, openPlan, unsent }: JobOrders) {
  const items = allNeeds(openPlan).flatMap(({ item, toOrder }) => (toOrder > 0 && item) || []);
  const equivalents = await getEquivalents(db, items);
  if (equivalents.size === 0) return null;
  return compareSuppliers(input, openPlan, {
    equivalents,
    unsent,
    lists: await listPricelists(db),
  });
}

async function findOtherVersion(db: Database, { estimate, openPlan }: JobOrders) {
  const children = alias(documents, 'children');
  const { id, number, title } = documents;
  const others = await db
    .select({ id, number, title })
    .from(documents)
    .where(
      and(
        eq(documents.projectId, estimate.projectId),
        isKindThat(pricesWholeJob),
        ne(id, estimate.id),
        exists(db.select({ id: children.id }).from(children).where(eq(children.parentId, id))),
      ),
    )
    .orderBy(desc(documents.createdAt));
  const needed = new Set(
    allNeeds(openPlan).flatMap(({ material, toOrder }) => (toOrder > 0 ? material.itemId : [])),
  );
  for (const other of others) {
    const ordered = listedOn(await getOrders(db, other.id)).map(({ material }) => material);
    const swapped = (await getChoices(db, other.id)).swaps.map(({ from }) => from);
    const isShared = [...ordered, ...swapped].some(({ itemId }) => needed.has(itemId));
    if (ordered.length > 0 && isShared) return other;
  }
  return null;
}
