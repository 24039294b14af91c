// A job's work and orders as they are stored, and the plans that follow from them.
import { eq, getTableColumns } from 'drizzle-orm';

import type { Document, DocumentHeader } from '@/domain/documents/document';
import { isExtraWork, isForSupplier } from '@/domain/documents/kinds';
import { NO_CHOICES, type OrderChoices } from '@/domain/ordering/choices';
import type { OrderInput } from '@/domain/ordering/demands';
import { recipesOfJob } from '@/domain/ordering/kept-recipes';
import { followsReview, listedOn, type Order, settledOn } from '@/domain/ordering/orders';
import { planOrder } from '@/domain/ordering/plan';

import { isAmong, readRows } from '../db/bulk';
import type { Database } from '../db/store';
import { getHeader, getLines, headerColumns } from '../documents/read';
import { documents, orderChoices, orderRecords } from '../schema';
import { getPriceSources } from './sources';

export type JobOrders = Awaited<ReturnType<typeof getJobOrders>>;

/**
 * An estimate and its extra work are one job, so that what one left over serves the other. Extra work
 * counts once it is accepted or has been ordered for, and when `id` is its own.
 */
export async function getJobOrders(db: Database, id: string) {
  const estimate = await getMainEstimate(db, id);
  const children = await getChildren(db, estimate.id);
  const orders = await withRecords(db, children.filter(isForSupplier));
  const orderedFor = new Set(orders.flatMap(({ record }) => record?.extraIds ?? []));
  const extras = children.filter(
    (child) =>
      isExtraWork(child) &&
      (child.status === 'accepted' ||
        child.id === id ||
        (child.status !== 'rejected' && orderedFor.has(child.id))),
  );
  const lines = (await withLines(db, [estimate, ...extras])).flatMap((work) => work.lines);

  const choices = await getChoices(db, estimate.id);
  const listed = listedOn(orders);
  const named = [
    ...choices.added,
    ...choices.swaps.map(({ to }) => to),
    ...listed.map(({ material }) => material),
    ...orders
      .flatMap(({ record }) => record?.keptRecipes ?? [])
      .flatMap(({ recipe }) => recipe?.ingredients ?? []),
  ];
  const sources = await getPriceSources(
    db,
    lines,
    named.map(({ itemId }) => itemId),
  );
  const { recipes, areOutdated } = recipesOfJob(sources.recipes, sources.catalogue, orders);
  const input: OrderInput = { ...sources, recipes, lines, choices, listed: settledOn(orders) };
  return {
    estimate,
    extras,
    orders,
    unsent: orders.filter(followsReview),
    listed,
    areRecipesOutdated: areOutdated,
    input,
    /** What is still open: the need less what has gone out. The unsent orders are made to hold this. */
    openPlan: planOrder(input),
  };
}

export async function getOrders(db: Database, estimateId: string): Promise<Order[]> {
  return withRecords(db, (await getChildren(db, estimateId)).filter(isForSupplier));
}

function getChildren(db: Database, estimateId: string) {
  return db
    .select(headerColumns)
    .from(documents)
    .where(eq(documents.parentId, estimateId))
    .orderBy(documents.createdAt, documents.supplier);
}

async function withRecords(db: Database, headers: readonly DocumentHeader[]): Promise<Order[]> {
  if (headers.length === 0) return [];
  const ids = headers.map(({ id }) => id);
  const rows = await readRows(
    db,
    db
      .select(getTableColumns(orderRecords))
      .from(orderRecords)
      .where(isAmong(orderRecords.id, ids)),
  );
  const records = new Map(rows.map(({ id, ...record }) => [id, record]));
  const lists = await withLines(db, headers);
  return lists.map((list) => ({ ...list, record: records.get(list.header.id) ?? null }));
}

export function withLines(db: Database, headers: readonly DocumentHeader[]): Promise<Document[]> {
  return Promise.all(
    headers.map(async (header) => ({ header, lines: await getLines(db, header.id) })),
  );
}

export async function getMainEstimate(db: Database, id: string): Promise<DocumentHeader> {
  const header = await getHeader(db, id);
  return header.parentId === null ? header : getHeader(db, header.parentId);
}

export async function getChoices(db: Database, id: string): Promise<OrderChoices> {
  const row = await db.select().from(orderChoices).where(eq(orderChoices.id, id)).get();
  return row?.choices ?? NO_CHOICES;
}
