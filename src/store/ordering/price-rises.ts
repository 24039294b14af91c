import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { addTo } from '@/domain/ordering/groups';
import {
  type ComparedLine,
  marginLost,
  type PriceChange,
  priceChanges,
} from '@/domain/ordering/price-changes';

import { isAmong, readRows } from '../db/bulk';
import type { Database } from '../db/store';
import { getDocument } from '../documents/read';
import { clients, documents, items, lines, projects, recipes } from '../schema';
import { getPriceSources } from './sources';

export async function getPriceChanges(db: Database, id: string): Promise<PriceChange[]> {
  const { header, lines: all } = await getDocument(db, id);
  return priceChanges(all, header.kind, await getPriceSources(db, all));
}

/** The draft and sent estimates whose lines, or their recipes, are behind this list's prices. */
export async function listAffectedEstimates(db: Database, pricelistId: string) {
  const candidates = await getLinesFromList(db, pricelistId);
  const byEstimate = new Map<string, PriceChange<ComparedLine>[]>();
  for (const change of priceChanges(
    candidates,
    'estimate',
    await getPriceSources(db, candidates),
  )) {
    // A cost that a line never had is news of a recipe, not of a price.
    const hasMoved = change.price || change.isCostUnknown || change.cost?.from !== null;
    if (hasMoved) addTo(byEstimate, change.line.documentId, change);
  }

  const { id, title, number, status, currency } = documents;
  const estimates = await db
    .select({ id, title, number, status, currency, clientName: clients.name })
    .from(documents)
    .innerJoin(projects, eq(projects.id, documents.projectId))
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(isAmong(id, [...byEstimate.keys()]))
    .orderBy(desc(documents.updatedAt));
  return estimates.map((estimate) => {
    const changes = byEstimate.get(estimate.id) ?? [];
    return {
      ...estimate,
      lineCount: changes.length,
      marginLost: marginLost(changes),
      hasUnknownCost: changes.some(({ isCostUnknown }) => isCostUnknown),
    };
  });
}

async function getLinesFromList(db: Database, pricelistId: string) {
  const using = await db.select({ id: recipes.id }).from(recipes).where(sql`EXISTS (
      SELECT 1 FROM json_each(${recipes.ingredients}) WHERE value ->> 'pricelistId' = ${pricelistId})`);
  const recipeIds = using.map(({ id }) => id);
  const itemIds = db.select({ id: items.id }).from(items).where(eq(items.pricelistId, pricelistId));

  const { id, documentId, isHeading, creditedLineId, option, quantity, unit } = lines;
  const { unitPrice, cost, sourceItemId, sourcePrice, sourceCost } = lines;
  return readRows(
    db,
    db
      .select({
        ...{ id, documentId, isHeading, creditedLineId, option, quantity, unit },
        ...{ unitPrice, cost, sourceItemId, sourcePrice, sourceCost },
      })
      .from(documents)
      .innerJoin(lines, eq(documentId, documents.id))
      .where(
        and(
          eq(documents.kind, 'estimate'),
          inArray(documents.status, ['draft', 'sent']),
          or(
            inArray(sourceItemId, itemIds),
            isAmong(sourceItemId, recipeIds),
            isAmong(id, recipeIds),
          ),
        ),
      ),
  );
}
