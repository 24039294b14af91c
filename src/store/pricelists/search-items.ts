import { and, desc, eq, isNotNull, not, sql } from 'drizzle-orm';

import type { Item, Pricelist } from '@/domain/catalogue/pricelist';
import { searchWords } from '@/domain/directory/search-text';

import { isAmong } from '../db/bulk';
import { matchesSearch, type Page } from '../db/search';
import type { Database } from '../db/store';
import { items } from '../schema';
import { candidates, findClues } from './gram-index';
import { ITEM_COLUMNS, listPricelists, type ListScope } from './read';

const RECENT_ITEMS = 20;

export interface ItemFilter extends ListScope {
  category?: string;
  query: string;
  /** Leaves recently used items in their places. */
  inListOrder?: boolean;
}

/** Matches list by list, each in its own order. Without a query, recently used items lead. */
export async function searchItems(db: Database, filter: ItemFilter, page: Page): Promise<Item[]> {
  const lists = await listPricelists(db, filter);
  const words = searchWords(filter.query);
  const showsRecent = words.length === 0 && !filter.inListOrder;
  const recent = showsRecent ? await recentItems(db, lists, filter) : [];
  const cluesByList = words.length > 0 ? await findClues(db, lists, words) : null;

  const results = recent.slice(page.offset, page.offset + page.limit);
  let offset = Math.max(0, page.offset - recent.length);
  for (const { id } of lists) {
    if (results.length === page.limit) break;
    const clues = cluesByList ? cluesByList.get(id) : [];
    const isCandidate = clues ? await candidates(db, id, clues) : null;
    if (isCandidate === null) continue;

    const matches = and(
      eq(items.pricelistId, id),
      isCandidate,
      isInCategory(filter),
      matchesSearch(items.search, filter.query),
      not(isAmong(items.id, idsOf(recent))),
    );
    const rows = await db
      .select(ITEM_COLUMNS)
      .from(items)
      .where(matches)
      .orderBy(items.position)
      .limit(page.limit - results.length)
      .offset(offset);
    results.push(...rows);
    offset = rows.length > 0 || offset === 0 ? 0 : offset - (await db.$count(items, matches));
  }
  return results;
}

function recentItems(db: Database, lists: readonly Pricelist[], filter: ItemFilter) {
  const isInLists = isAmong(items.pricelistId, idsOf(lists));
  return db
    .select(ITEM_COLUMNS)
    .from(items)
    .where(and(isInLists, isNotNull(items.lastUsedAt), isInCategory(filter)))
    .orderBy(desc(items.lastUsedAt), sql`rowid DESC`)
    .limit(RECENT_ITEMS);
}

function isInCategory({ category }: ItemFilter) {
  return category === undefined ? undefined : eq(items.category, category);
}

function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
