import { and, asc, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import { distinctCategories, spellingsOf } from '@/domain/catalogue/categories';
import type { Item, Pricelist, PricelistKind, StoredItem } from '@/domain/catalogue/pricelist';

import { readRows } from '../db/bulk';
import { found } from '../db/errors';
import type { Database } from '../db/store';
import { items, pricelists } from '../schema';

const PRICELIST_COLUMNS = {
  id: pricelists.id,
  name: pricelists.name,
  kind: pricelists.kind,
  supplier: pricelists.supplier,
  supplierEmail: pricelists.supplierEmail,
  deliveryCharge: pricelists.deliveryCharge,
  freeDeliveryFrom: pricelists.freeDeliveryFrom,
  sourceFileName: pricelists.sourceFileName,
  importedAt: pricelists.importedAt,
  itemCount: pricelists.itemCount,
  isSample: pricelists.isSample,
};

/** What to select for a domain `Item`. */
export const ITEM_COLUMNS = {
  id: items.id,
  pricelistId: items.pricelistId,
  code: items.code,
  description: items.description,
  repeatsDescription: items.repeatsDescription,
  unit: items.unit,
  unitPrice: items.unitPrice,
  cost: items.cost,
  category: items.category,
  packSize: items.packSize,
  parentText: items.parentText,
  longText: items.longText,
  fullPrice: items.fullPrice,
  breaks: items.breaks,
  listPrice: items.listPrice,
  isNet: items.isNet,
  discountGroup: items.discountGroup,
  taxRate: items.taxRate,
  labour: items.labour,
  material: items.material,
  barcode: items.barcode,
  makerCode: items.makerCode,
};

/** The lists of one or more kinds, or just one of them. */
export interface ListScope {
  kind?: PricelistKind | readonly PricelistKind[];
  pricelistId?: string;
}

export function isInScope({ kind, pricelistId }: ListScope) {
  return and(
    kind ? sql`${pricelists.kind} IN ${[kind].flat()}` : undefined,
    pricelistId ? eq(pricelists.id, pricelistId) : undefined,
  );
}

/** By name, with the samples after the user's own. */
export const LIST_ORDER = [
  pricelists.isSample,
  sql`${pricelists.name} COLLATE NOCASE`,
  pricelists.id,
];

export function listPricelists(db: Database, scope?: ListScope): Promise<Pricelist[]> {
  return db
    .select(PRICELIST_COLUMNS)
    .from(pricelists)
    .where(scope && isInScope(scope))
    .orderBy(...LIST_ORDER);
}

export async function getPricelist(db: Database, id: string): Promise<Pricelist> {
  return found(
    await db.select(PRICELIST_COLUMNS).from(pricelists).where(eq(pricelists.id, id)).get(),
  );
}

export async function hasItems(db: Database, kind: ListScope['kind']): Promise<boolean> {
  return (await db.$count(pricelists, and(isInScope({ kind }), gt(pricelists.itemCount, 0)))) > 0;
}

/** The lists with their categories, each as its items spell it. */
export function listWithCategories(db: Database, scope: ListScope) {
  const { id, name, itemCount, categories } = pricelists;
  return db
    .select({ id, name, itemCount, categories })
    .from(pricelists)
    .where(isInScope(scope))
    .orderBy(...LIST_ORDER);
}

/** In alphabetical order. */
export async function listCategories(db: Database, scope: ListScope): Promise<string[]> {
  const lists = await listWithCategories(db, scope);
  return distinctCategories(lists.flatMap(({ categories }) => categories));
}

/** The condition for an item to be in this category, however its list spells it. */
export async function isInCategory(db: Database, scope: ListScope, category: string | undefined) {
  if (category === undefined) return undefined;
  const names = (await listWithCategories(db, scope)).flatMap(({ categories }) => categories);
  return inArray(items.category, [...new Set(spellingsOf(category, names))]);
}

export async function getItem(db: Database, id: string): Promise<Item> {
  return found(await db.select(ITEM_COLUMNS).from(items).where(eq(items.id, id)).get());
}

/** A whole list, in its order. */
export function listItems(db: Database, pricelistId: string): Promise<Item[]> {
  return readRows(
    db,
    db
      .select(ITEM_COLUMNS)
      .from(items)
      .where(eq(items.pricelistId, pricelistId))
      .orderBy(asc(items.position)),
  );
}

/** Items as a file or the form gave them, which is before "My discount". */
export async function storedItems(db: Database, which: SQL | undefined): Promise<StoredItem[]> {
  const { pricelistId: _list, repeatsDescription: _repeats, ...fields } = ITEM_COLUMNS;
  const { position, isImported, importedPrice, importedFields, quoted } = items;
  const rows = await readRows(
    db,
    db
      .select({ ...fields, position, isImported, importedPrice, importedFields, quoted })
      .from(items)
      .where(which)
      .orderBy(position),
  );
  return rows.map((row) => Object.assign(row, row.quoted));
}

/** What a re-import starts from. */
export async function getImportHistory(db: Database, id: string) {
  const [list] = await db.select().from(pricelists).where(eq(pricelists.id, id));
  const { name, kind, importChoices } = found(list);
  return { id, name, kind, importChoices, items: await storedItems(db, eq(items.pricelistId, id)) };
}

export type ImportHistory = Awaited<ReturnType<typeof getImportHistory>>;
