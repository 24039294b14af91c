import { and, eq } from 'drizzle-orm';

import { type Document, type DocumentHeader } from '@/domain/documents/document';
import { isExtraWork, isForSupplier, KINDS } from '@/domain/documents/kinds';
import { isGoods } from '@/domain/documents/line';
import { type Choice, NO_CHOICES, type OrderChoices } from '@/domain/ordering/choices';
import { listKind, ordersToMake, withNeeds } from '@/domain/ordering/lists';
import { isTooLarge, type OrderPlan, planOrder, supplierKey } from '@/domain/ordering/plan';

import { StoreError } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { createDocument } from '../documents/create';
import { getHeader, getLines, headerColumns, isKindThat } from '../documents/read';
import { saveDocument } from '../documents/save';
import { summariseDocuments } from '../documents/summaries';
import { documents, orderChoices } from '../schema';
import { getPriceSources } from './sources';

export interface OrderReview {
  /** The estimate that the lists belong to: for extra work, the one that it adds to. */
  estimate: DocumentHeader;
  /** How many pieces of extra work are counted with it. */
  extraCount: number;
  lists: Document[];
  choices: OrderChoices;
  plan: OrderPlan;
}

/** An estimate and its extra work are one job, so that what one left over serves the other. */
export async function getOrderReview(db: Database, id: string): Promise<OrderReview> {
  const estimate = await getMainEstimate(db, id);
  const children = await db
    .select(headerColumns)
    .from(documents)
    .where(eq(documents.parentId, estimate.id))
    .orderBy(documents.createdAt, documents.supplier);
  const extras = children.filter(
    (child) => isExtraWork(child) && (child.status === 'accepted' || child.id === id),
  );
  const lists = await withLines(db, children.filter(isForSupplier));
  const lines = (await withLines(db, [estimate, ...extras])).flatMap((work) => work.lines);

  const choices = await getChoices(db, estimate.id);
  const chosen = [...choices.added, ...choices.swaps.map(({ to }) => to)];
  const sources = await getPriceSources(
    db,
    lines,
    chosen.map(({ itemId }) => itemId),
  );
  const listed = lists.flatMap((list) => list.lines.filter(isGoods));
  const plan = planOrder({ ...sources, lines, choices, listed });
  return { estimate, extraCount: extras.length, lists, choices, plan };
}

export function listOrderLists(db: Database, estimateId: string) {
  return summariseDocuments(db, and(eq(documents.parentId, estimateId), isKindThat(isForSupplier)));
}

export async function chooseForOrder({ db }: Transaction, estimateId: string, choice: Choice) {
  const { id } = await getMainEstimate(db, estimateId);
  const choices = choice(await getChoices(db, id));
  await db
    .insert(orderChoices)
    .values({ id, choices })
    .onConflictDoUpdate({ target: orderChoices.id, set: { choices } });
}

/**
 * Puts what is not yet on a list on one list per supplier, and gives their ids. It plans again in
 * its own transaction, so a second tap finds nothing left. A list that is still a draft is added to.
 */
export async function makeOrderLists(tx: Transaction, estimateId: string): Promise<string[]> {
  const { estimate, lists, plan } = await getOrderReview(tx.db, estimateId);
  const ids: string[] = [];
  for (const { supplier, supplierEmail, needs } of ordersToMake(plan)) {
    if (needs.some(isTooLarge)) throw new StoreError('invalidField');
    const kind = listKind(needs);
    const draft = lists.findLast(
      ({ header }) =>
        header.status === 'draft' &&
        (header.kind === kind || KINDS[header.kind].hasTotals) &&
        supplierKey(header.supplier) === supplierKey(supplier),
    );
    const lines = withNeeds(draft?.lines ?? [], needs, tx.newId);
    if (draft) {
      await saveDocument(tx, draft, { ...draft, lines });
      ids.push(draft.header.id);
    } else {
      const { projectId, id: parentId } = estimate;
      const title = supplier || estimate.title;
      const fields = { projectId, parentId, kind, title, supplier, supplierEmail };
      ids.push(await createDocument(tx, fields, lines));
    }
  }
  return ids;
}

export function withLines(db: Database, headers: readonly DocumentHeader[]): Promise<Document[]> {
  return Promise.all(
    headers.map(async (header) => ({ header, lines: await getLines(db, header.id) })),
  );
}

async function getMainEstimate(db: Database, id: string): Promise<DocumentHeader> {
  const header = await getHeader(db, id);
  return header.parentId === null ? header : getHeader(db, header.parentId);
}

async function getChoices(db: Database, id: string): Promise<OrderChoices> {
  const row = await db.select().from(orderChoices).where(eq(orderChoices.id, id)).get();
  return row?.choices ?? NO_CHOICES;
}
