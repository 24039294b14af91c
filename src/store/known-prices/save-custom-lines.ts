import { and, eq, inArray } from 'drizzle-orm';

import { asTyped } from '@/domain/catalogue/pricelist';
import { itemFromLine } from '@/domain/documents/item-lines';
import { unlistedLines } from '@/domain/known-prices/custom-lines';
import { textKey, wordingOf, workKey } from '@/domain/known-prices/known-price';

import { isAmong, readRows } from '../db/bulk';
import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { getProjectWithClient } from '../directory/projects';
import { getDocument } from '../documents/read';
import { createPricelist, deletePricelist } from '../pricelists/lists';
import { getPricelist, LIST_ORDER, storedItems } from '../pricelists/read';
import { writeItems } from '../pricelists/write-items';
import { items, pricelists } from '../schema';

/** The lists of services that were made in the app, which no file can overwrite. */
export function ownLists(db: Database) {
  const { id, kind, sourceFileName, isSample } = pricelists;
  return db
    .select({ id })
    .from(pricelists)
    .where(and(eq(kind, 'service'), eq(sourceFileName, ''), eq(isSample, false)))
    .orderBy(...LIST_ORDER);
}

/** The `workKey` of each of their items. */
async function listOwnWork(db: Database): Promise<string[]> {
  const { parentText, description, unit } = items;
  const rows = await readRows(
    db,
    db
      .select({ parentText, description, unit })
      .from(items)
      .where(inArray(items.pricelistId, ownLists(db))),
  );
  return rows.map((row) => workKey({ text: textKey(row), unit: row.unit }));
}

/** What decides which of a project's custom lines can become items. */
export async function readSavingBasis(db: Database, projectId: string) {
  const { client, project } = await getProjectWithClient(db, projectId);
  return { listed: await listOwnWork(db), job: { client, siteAddress: project.siteAddress } };
}

/** Makes an item of each custom line that is not one yet. An item that exists keeps its price. */
export async function saveCustomLines(tx: Transaction, documentId: string, newListName: string) {
  const { header, lines: all } = await getDocument(tx.db, documentId);
  const { listed, job } = await readSavingBasis(tx.db, header.projectId);
  const lines = unlistedLines(all, listed, job);
  if (lines.length === 0) return null;
  const [own] = await ownLists(tx.db);
  const listId = own?.id ?? (await createPricelist(tx, { name: newListName, kind: 'service' }));
  const added = lines.map((line) => asTyped({ ...itemFromLine(line), ...wordingOf(line) }));
  const itemIds = await writeItems(tx, listId, { added });
  return {
    list: await getPricelist(tx.db, listId),
    isNewList: !own,
    saved: lines.map((line, at) => ({ line, itemId: found(itemIds[at]) })),
  };
}

export type SavedLines = NonNullable<Awaited<ReturnType<typeof saveCustomLines>>>;

export async function unsaveCustomLines(tx: Transaction, { list, isNewList, saved }: SavedLines) {
  const itemIds = saved.map(({ itemId }) => itemId);
  await writeItems(tx, list.id, { removed: await storedItems(tx.db, isAmong(items.id, itemIds)) });
  const { itemCount } = await getPricelist(tx.db, list.id);
  if (isNewList && itemCount === 0) await deletePricelist(tx, list.id);
}
