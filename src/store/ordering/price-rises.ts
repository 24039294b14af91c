import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';

import { hasSupplier } from '@/domain/catalogue/pricelist';
import type { Document } from '@/domain/documents/document';
import { isForClient } from '@/domain/documents/kinds';
import { lineOf } from '@/domain/documents/line';
import { causedBy } from '@/domain/ordering/price-causes';
import { marginLost, type PriceChange, priceChanges } from '@/domain/ordering/price-changes';

import { isAmong, readRows } from '../db/bulk';
import type { Database } from '../db/store';
import { getDocument, isKindThat, nestedLines } from '../documents/read';
import { clients, documents, items, lines, projects, recipes } from '../schema';
import { getPriceSources } from './sources';

export async function getPriceChanges(db: Database, id: string): Promise<PriceChange[]> {
  const { header, lines: all } = await getDocument(db, id);
  return priceChanges(all, header, await getPriceSources(db, all));
}

/** What the discounted materials on an estimate come to once it sells them at list price, or no longer does. */
export async function getListPriceChanges(
  db: Database,
  { header, lines: all }: Document,
  sellsAtList: boolean,
) {
  const sources = await getPriceSources(db, all);
  return priceChanges(all, { ...header, sellsAtList }, sources).filter(({ line }) => {
    const item = sources.catalogue.get(line.sourceItemId ?? '');
    return item && hasSupplier(item.kind) && item.fullPrice !== null;
  });
}

/** The draft and sent estimates whose lines, or their recipes, are behind this list's prices. */
export async function listAffectedEstimates(db: Database, pricelistId: string) {
  const fromList = await getEstimatesUsing(db, pricelistId);
  const { id, kind, title, number, status, currency, decimals } = documents;
  const candidates = await db
    .select({
      id,
      kind,
      title,
      number,
      status,
      currency,
      decimals,
      sellsAtList: documents.sellsAtList,
      clientName: clients.name,
      rows: nestedLines(db),
    })
    .from(documents)
    .innerJoin(projects, eq(projects.id, documents.projectId))
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(
      isAmong(
        id,
        fromList.map(({ documentId }) => documentId),
      ),
    )
    .orderBy(desc(documents.updatedAt));
  const allLines = candidates.map(({ rows }) => rows.map(lineOf));
  const sources = await getPriceSources(db, allLines.flat());

  return candidates.flatMap(({ rows: _rows, ...estimate }, at) => {
    const changes = priceChanges(allLines[at] ?? [], estimate, sources).flatMap(
      (change) => causedBy(pricelistId, change, sources) ?? [],
    );
    if (changes.length === 0) return [];
    return {
      ...estimate,
      lineCount: changes.length,
      marginLost: marginLost(changes, estimate.decimals),
      hasUnknownCost: changes.some(({ isCostUnknown }) => isCostUnknown),
    };
  });
}

async function getEstimatesUsing(db: Database, pricelistId: string) {
  const using = await db.select({ id: recipes.id }).from(recipes).where(sql`EXISTS (
      SELECT 1 FROM json_each(${recipes.ingredients}) WHERE value ->> 'pricelistId' = ${pricelistId})`);
  const recipeIds = using.map(({ id }) => id);
  const itemIds = db.select({ id: items.id }).from(items).where(eq(items.pricelistId, pricelistId));

  const { id, documentId, sourceItemId } = lines;
  return readRows(
    db,
    db
      .selectDistinct({ documentId })
      .from(documents)
      .innerJoin(lines, eq(documentId, documents.id))
      .where(
        and(
          isKindThat(isForClient),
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
