// In the browser each statement is a trip to a worker, so a search makes few: usually three.
import { and, desc, eq, inArray, isNotNull, not, or, type SQL, sql } from 'drizzle-orm';

import type { Item } from '@/domain/catalogue/pricelist';
import { aroundDecimalMarks, searchWords } from '@/domain/directory/search-text';

import { isAmong, readRows } from '../db/bulk';
import { matchesSearch, type Page } from '../db/search';
import type { Database } from '../db/store';
import { items } from '../schema';
import { candidates, entriesToRead, listsToSearch, type ListToSearch } from './gram-index';
import { isInCategory, ITEM_COLUMNS, type ListScope } from './read';

const RECENT_ITEMS = 20;
/** Lists are searched together while their index entries add up to no more than this. */
const ENTRIES_AT_ONCE = 5_000;
const LISTS_AT_ONCE = 20;

export interface ItemFilter extends ListScope {
  category?: string;
  query: string;
  /** Leaves recently used items in their places. */
  inListOrder?: boolean;
}

/** Matches list by list, each in its own order. Without a query, recently used items lead. */
export async function searchItems(db: Database, filter: ItemFilter, page: Page): Promise<Item[]> {
  const words = searchWords(filter.query).flatMap(aroundDecimalMarks);
  const lists = await listsToSearch(db, filter, words);
  const inCategory = await isInCategory(db, filter, filter.category);
  const showsRecent = words.length === 0 && !filter.inListOrder;
  const recent = showsRecent ? await recentItems(db, idsOf(lists), inCategory) : [];
  const isWanted = and(
    inCategory,
    matchesSearch(items.search, filter.query),
    recent.length > 0 ? not(isAmong(items.id, idsOf(recent))) : undefined,
  );

  const results = recent.slice(page.offset, page.offset + page.limit);
  let offset = Math.max(0, page.offset - recent.length);
  for (const batch of inBatches(lists)) {
    if (results.length === page.limit) break;
    const found = (await candidates(db, batch)).filter(({ positions }) => positions?.length !== 0);
    if (found.length === 0) continue;

    const matches = and(or(...found.map(isCandidate)), isWanted);
    // One list is read in the order of its index, which lets SQLite stop at the end of the page.
    const byList =
      found.length > 1
        ? [sql`instr(${JSON.stringify(idsOf(found))}, json_quote(${items.pricelistId}))`]
        : [];
    const rows = await readRows(
      db,
      db
        .select(ITEM_COLUMNS)
        .from(items)
        .where(matches)
        .orderBy(...byList, items.position)
        .limit(page.limit - results.length)
        .offset(offset),
    );
    results.push(...rows);
    offset = rows.length > 0 || offset === 0 ? 0 : offset - (await db.$count(items, matches));
  }
  return results;
}

/** A list without clues is read from its start until the page is full, so it goes alone. */
function inBatches(lists: readonly ListToSearch[]): ListToSearch[][] {
  const batches: ListToSearch[][] = [];
  let entries = Infinity;
  for (const list of lists) {
    const [batch, size] = [batches.at(-1), entriesToRead(list) || Infinity];
    const fits = batch && batch.length < LISTS_AT_ONCE && entries + size <= ENTRIES_AT_ONCE;
    if (fits) batch.push(list);
    else batches.push([list]);
    entries = fits ? entries + size : size;
  }
  return batches;
}

function isCandidate({ id, positions }: { id: string; positions: number[] | undefined }) {
  return and(
    eq(items.pricelistId, id),
    positions &&
      sql`${items.position} IN (SELECT value FROM json_each(${JSON.stringify(positions)}))`,
  );
}

function recentItems(db: Database, listIds: string[], inCategory: SQL | undefined) {
  return readRows(
    db,
    db
      .select(ITEM_COLUMNS)
      .from(items)
      .where(and(inArray(items.pricelistId, listIds), isNotNull(items.lastUsedAt), inCategory))
      .orderBy(desc(items.lastUsedAt), sql`rowid DESC`)
      .limit(RECENT_ITEMS),
  );
}

function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
