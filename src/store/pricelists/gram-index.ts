// A trigram index, because the browser's SQLite has no full-text search. It only narrows a search
// down to candidates, so a stale entry costs only a wasted look, and stays until a rebuild.
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Pace } from '@/pacing/pace';

import { upsertRows } from '../db/bulk';
import type { Database } from '../db/store';
import { itemGrams, items } from '../schema';
import { isInScope, LIST_ORDER, type ListScope } from './read';

const GRAM_LENGTH = 3;
const ITEMS_PER_STEP = 1_000;
/** The entries of a whole trade catalogue would not fit in a phone's memory. */
const STEPS_PER_SAVE = 10;
const LAST_CHARACTER = sql.raw('char(1114111)');

/** One from each letter on, so the last two are short and any short word starts some gram. */
function gramsOf(word: string): string[] {
  const letters = Array.from(word);
  return letters.map((_, at) => letters.slice(at, at + GRAM_LENGTH).join(''));
}

/** Collects the index entries of items, which must be added in rising position. */
export class GramCollector {
  private readonly byGram = new Map<string, { last: number; gaps: number[] }>();
  private readonly byWord = new Map<string, { last: number; gaps: number[] }[]>();

  add(position: number, foldedText: string): void {
    for (const word of foldedText.split(/\s+/)) {
      for (const entry of this.entriesOf(word)) {
        if (entry.last === position && entry.gaps.length > 0) continue;
        entry.gaps.push(position - entry.last);
        entry.last = position;
      }
    }
  }

  save(db: Database, pricelistId: string): Promise<void> {
    const rows = [...this.byGram].map(([gram, { gaps }]) => ({
      pricelistId,
      gram,
      itemCount: gaps.length,
      gaps,
    }));
    return upsertRows(db, itemGrams, rows);
  }

  private entriesOf(word: string) {
    const known = this.byWord.get(word);
    if (known) return known;
    const entries = gramsOf(word).map((gram) => {
      const entry = this.byGram.get(gram) ?? { last: 0, gaps: [] };
      this.byGram.set(gram, entry);
      return entry;
    });
    this.byWord.set(word, entries);
    return entries;
  }
}

/** Indexes a list afresh, which drops the entries of its removed and reworded items. */
export async function rebuildIndex(db: Database, pricelistId: string, pace?: Pace) {
  await db.delete(itemGrams).where(eq(itemGrams.pricelistId, pricelistId));
  let grams = new GramCollector();
  for (let last: number | undefined = -1, step = 1; last !== undefined; step++) {
    const page: { position: number; search: string }[] = await db
      .select({ position: items.position, search: items.search })
      .from(items)
      .where(and(eq(items.pricelistId, pricelistId), gt(items.position, last)))
      .orderBy(items.position)
      .limit(ITEMS_PER_STEP);
    for (const { position, search } of page) grams.add(position, search);
    last = page[page.length - 1]?.position;
    if (step % STEPS_PER_SAVE === 0) {
      await grams.save(db, pricelistId);
      grams = new GramCollector();
    }
    await pace?.();
  }
  await grams.save(db, pricelistId);
}

/** A clue that more than one item in this many holds is slower to follow than reading the list. */
const ITEMS_PER_HOLDER = 8;

/**
 * A select of the first `limit` items of each list that meet a condition, where all of those hold
 * these words. It gives their `item_row`, and their `place` in the order of lists and items.
 *
 * Each list follows its clue: the rarest start of a gram that every match must hold.
 */
export function firstMatches(
  scope: ListScope,
  words: readonly string[],
  condition: SQL | undefined,
  limit: number,
): SQL {
  const starts = JSON.stringify([...new Set(words.flatMap(startsOf))]);
  const firstAmong = (source: SQL) => sql`(
    SELECT json_group_array(item_row) FROM (
      SELECT items.rowid AS item_row FROM ${source}
      WHERE ${and(sql`items.pricelist_id = clue.list_id`, condition)}
      ORDER BY items.position LIMIT ${limit}))`;
  const candidates = sql`(
    SELECT DISTINCT sum(gap.value) OVER (PARTITION BY item_grams.id ORDER BY gap.key) AS position
    FROM item_grams, json_each(item_grams.gaps) AS gap
    WHERE ${startsWith(sql`clue.list_id`, sql`clue.start`)}
  ) AS candidate CROSS JOIN items ON items.position = candidate.position`;

  // Beside min(), SQLite takes the other columns from the row that has the least.
  return sql`
    SELECT hit.value AS item_row, clue.rank * ${limit} + hit.key AS place
    FROM (
      SELECT pricelists.id AS list_id, pricelists.item_count, start.value AS start,
        row_number() OVER (ORDER BY ${sql.join(LIST_ORDER, sql`,`)}) AS rank,
        min((SELECT total(item_grams.item_count) FROM item_grams
          WHERE ${startsWith(sql`pricelists.id`, sql`start.value`)})) AS holders
      FROM pricelists LEFT JOIN json_each(${starts}) AS start
      WHERE ${isInScope(scope) ?? sql`true`} GROUP BY pricelists.id
    ) AS clue
    CROSS JOIN json_each(CASE
      WHEN clue.start IS NOT NULL AND clue.holders * ${ITEMS_PER_HOLDER} <= clue.item_count
      THEN ${firstAmong(candidates)} ELSE ${firstAmong(sql`items`)}
    END) AS hit`;
}

function startsOf(word: string): string[] {
  const grams = gramsOf(word);
  return grams.slice(0, Math.max(1, grams.length - GRAM_LENGTH + 1));
}

function startsWith(pricelistId: SQL, start: SQL): SQL {
  return sql`item_grams.pricelist_id = ${pricelistId}
    AND item_grams.gram BETWEEN ${start} AND ${start} || ${LAST_CHARACTER}`;
}
