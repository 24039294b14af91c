// Items are added, reworded and removed only here, which keeps a list's index and summary true.
import { eq, max, sql } from 'drizzle-orm';

import { categorySpeller } from '@/domain/catalogue/categories';
import type {
  ItemChange,
  ItemChanges,
  ItemFields,
  ItemRecord,
  StoredItem,
} from '@/domain/catalogue/pricelist';
import { searchText } from '@/domain/directory/search-text';
import type { Pace } from '@/pacing/pace';

import { isAmong, upsertRows } from '../db/bulk';
import type { Database, Transaction } from '../db/store';
import { keepSoldMaterials } from '../ordering/deleted-items';
import { items, pricelists } from '../schema';
import { GramCollector, rebuildIndex } from './gram-index';
import { type PriceColumns, priceColumnsIn } from './prices';
import { listCategories } from './read';

const ROWS_PER_STEP = 1_000;
/** A write that leaves more items than this in the search index under old words rebuilds it. */
const MOST_STALE_ITEMS = 100;

/** New items go to the end of the list. Gives their ids. */
export async function writeItems(
  tx: Transaction,
  pricelistId: string,
  changes: Partial<ItemChanges>,
  pace?: Pace,
): Promise<string[]> {
  const left = { staleItems: 0, needsSummary: false };
  const newIds = await writeSlice(tx, pricelistId, changes, left, pace);
  await finishWriting(tx.db, pricelistId, left);
  await pace?.(1);
  return newIds;
}

/** What slices leave to be done once at the end, since it goes through the whole list. */
export interface LeftToDo {
  staleItems: number;
  needsSummary: boolean;
}

export async function finishWriting(
  db: Database,
  pricelistId: string,
  left: LeftToDo,
  pace?: Pace,
) {
  if (left.staleItems > MOST_STALE_ITEMS) await rebuildIndex(db, pricelistId, pace);
  if (left.needsSummary) await summarise(db, pricelistId);
}

/** Part of a write that is too large to hold at once. `finishWriting` must follow the last. */
export async function writeSlice(
  { db, newId }: Transaction,
  pricelistId: string,
  { added = [], changed = [], removed = [] }: Partial<ItemChanges>,
  left: LeftToDo,
  pace?: Pace,
): Promise<string[]> {
  const first = await nextPosition(db, pricelistId);
  // Ids that share a start sit together in their index, where random ones would touch every page.
  const batchId = newId();
  const newIds = added.map((_, index) => `${batchId}-${index}`);
  const writes = [
    ...changed
      .map(({ before, after }) => ({ place: before, before, after }))
      .sort((a, b) => a.place.position - b.place.position),
    ...added.map((after, index) => {
      const place = { id: newIds[index] as string, position: first + index };
      return { place, before: null, after };
    }),
  ];

  const removedIds = removed.map(({ id }) => id);
  if (removedIds.length > 0) {
    const isRemoved = isAmong(items.id, removedIds);
    await keepSoldMaterials(db, isRemoved);
    await db.delete(items).where(isRemoved);
  }
  const pricesOf = await priceColumnsIn(db, pricelistId);
  const spell = categorySpeller(await listCategories(db, { pricelistId }));
  const grams = new GramCollector();
  left.staleItems += removed.length;
  for (let start = 0; start < writes.length; start += ROWS_PER_STEP) {
    await pace?.(start / writes.length);
    const rows = writes.slice(start, start + ROWS_PER_STEP).map(({ place, before, after }) => {
      const row = toRow(pricelistId, place, after, pricesOf(after));
      // A user who respells an item's own category means it.
      if (!before || spell(before.category) !== spell(row.category))
        row.category = spell(row.category);
      const isReworded = before !== null && textOf(before) !== row.search;
      if (isReworded) left.staleItems++;
      if (!before || isReworded) grams.add(row.position, row.search);
      return row;
    });
    await upsertRows(db, items, rows);
  }
  if (left.staleItems <= MOST_STALE_ITEMS) await grams.save(db, pricelistId);
  left.needsSummary ||= added.length + removed.length > 0 || changed.some(changesSummary);
  return newIds;
}

function textOf(item: ItemFields): string {
  const { code, parentText, description, category, barcode, makerCode } = item;
  return searchText(code, parentText, description, category, barcode, makerCode);
}

function toRow(
  pricelistId: string,
  place: Pick<StoredItem, 'id' | 'position'>,
  item: ItemRecord,
  prices: PriceColumns,
) {
  return {
    id: place.id,
    pricelistId,
    position: place.position,
    search: textOf(item),
    code: item.code,
    description: item.description,
    parentText: item.parentText,
    longText: item.longText,
    unit: item.unit,
    category: item.category,
    packSize: item.packSize,
    listPrice: item.listPrice,
    isNet: item.isNet,
    discountGroup: item.discountGroup,
    taxRate: item.taxRate,
    cost: item.cost,
    labour: item.labour,
    material: item.material,
    barcode: item.barcode,
    makerCode: item.makerCode,
    isImported: item.isImported,
    importedPrice: item.importedPrice,
    importedFields: item.importedFields,
    ...prices,
  };
}

async function nextPosition(db: Database, pricelistId: string): Promise<number> {
  const [row] = await db
    .select({ last: max(items.position) })
    .from(items)
    .where(eq(items.pricelistId, pricelistId));
  return (row?.last ?? -1) + 1;
}

/** Most changes are of prices, and those need no pass over the whole list. */
function changesSummary({ before, after }: ItemChange): boolean {
  return (['parentText', 'description', 'category', 'unit'] as const).some(
    (key) => before[key] !== after[key],
  );
}

async function summarise(db: Database, pricelistId: string) {
  const ofList = sql`FROM items WHERE pricelist_id = ${pricelistId}`;
  // Without OR FAIL, SQLite keeps every page that this changes in memory, to be able to undo it alone.
  await db.run(sql`
    UPDATE OR FAIL items SET repeats_description = NOT repeats_description
    WHERE pricelist_id = ${pricelistId} AND repeats_description <>
      (parent_text || description IN
        (SELECT parent_text || description AS whole ${ofList} GROUP BY whole HAVING count(*) > 1))`);
  await db
    .update(pricelists)
    .set({
      itemCount: sql`(SELECT count(*) ${ofList})`,
      categories: sql`(SELECT json_group_array(DISTINCT category) ${ofList} AND category <> '')`,
      units: sql`(SELECT json_group_array(DISTINCT unit) ${ofList})`,
    })
    .where(eq(pricelists.id, pricelistId));
}
