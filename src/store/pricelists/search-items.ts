// In the browser each statement is a trip to a worker, so a typed search is one statement.
import { and, desc, inArray, isNotNull, not, type SQL, sql } from 'drizzle-orm';

import type { Item } from '@/domain/catalogue/pricelist';
import { aroundDecimalMarks, searchWords } from '@/domain/directory/search-text';

import { isAmong, readRows } from '../db/bulk';
import { matchesSearch, type Page } from '../db/search';
import type { Database } from '../db/store';
import { items, pricelists } from '../schema';
import { firstMatches } from './gram-index';
import { isInCategory, isInScope, ITEM_COLUMNS, type ListScope } from './read';

const RECENT_ITEMS = 20;

export interface ItemFilter extends ListScope {
  category?: string;
  query: string;
  /** Leaves recently used items in their places. */
  inListOrder?: boolean;
}

/** Matches list by list, each in its own order. Without a query, recently used items lead. */
export async function searchItems(db: Database, filter: ItemFilter, page: Page): Promise<Item[]> {
  const words = searchWords(filter.query).flatMap(aroundDecimalMarks);
  const inCategory = await isInCategory(db, filter, filter.category);
  const showsRecent = words.length === 0 && !filter.inListOrder;
  const recent = showsRecent ? await recentItems(db, filter, inCategory) : [];
  const isWanted = and(
    inCategory,
    matchesSearch(items.search, filter.query),
    showsRecent
      ? not(
          isAmong(
            items.id,
            recent.map(({ id }) => id),
          ),
        )
      : undefined,
  );

  const leading = recent.slice(page.offset, page.offset + page.limit);
  const [offset, limit] = [Math.max(0, page.offset - recent.length), page.limit - leading.length];
  const matches = sql`(
    ${firstMatches(filter, words, isWanted, offset + limit)}
    ORDER BY place LIMIT ${limit} OFFSET ${offset}) AS found`;
  const others = await readRows(
    db,
    db
      .select(ITEM_COLUMNS)
      .from(items)
      .innerJoin(matches, sql`items.rowid = found.item_row`)
      .orderBy(sql`found.place`),
  );
  return [...leading, ...others];
}

function recentItems(db: Database, scope: ListScope, inCategory: SQL | undefined) {
  const lists = db.select({ id: pricelists.id }).from(pricelists).where(isInScope(scope));
  return readRows(
    db,
    db
      .select(ITEM_COLUMNS)
      .from(items)
      .where(and(inArray(items.pricelistId, lists), isNotNull(items.lastUsedAt), inCategory))
      .orderBy(desc(items.lastUsedAt), sql`rowid DESC`)
      .limit(RECENT_ITEMS),
  );
}
