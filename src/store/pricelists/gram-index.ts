// A trigram index, because the browser's SQLite has no full-text search. It only narrows a search
// down to candidates, so a stale entry costs only a wasted look, and stays until a rebuild.
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Pace } from '@/pacing/pace';

import { upsertRows } from '../db/bulk';
import type { Database } from '../db/store';
import { itemGrams, items, pricelists } from '../schema';
import { isInScope, LIST_ORDER, type ListScope } from './read';

const GRAM_LENGTH = 3;
/** Beyond the rarest few grams of a query, another one rules out little. */
const GRAMS_USED = 4;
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

/** The start of a gram that every match holds, and about how many items of a list hold it. */
interface Clue {
  start: string;
  itemCount: number;
}

/** A list that may hold all the words, with the clues that narrow it down the most. */
export interface ListToSearch {
  id: string;
  clues: readonly Clue[];
}

/** The lists in scope that may hold all the words, in their order. It takes one statement. */
export async function listsToSearch(
  db: Database,
  scope: ListScope,
  words: readonly string[],
): Promise<ListToSearch[]> {
  const starts = [...new Set(words.flatMap(startsOf))];
  const rows = await db.values<[string, number, string]>(sql`
    SELECT ${pricelists.id}, ${pricelists.itemCount}, (
      SELECT json_group_array(json_object('start', start.value, 'itemCount', (
        SELECT total(${itemGrams.itemCount}) FROM ${itemGrams}
        WHERE ${startsWith(sql`${pricelists.id}`, sql`start.value`)}
      ))) FROM json_each(${JSON.stringify(starts)}) AS start
    )
    FROM ${pricelists} WHERE ${isInScope(scope) ?? sql`true`} ORDER BY ${sql.join(LIST_ORDER, sql`,`)}`);

  return rows.flatMap(([id, listSize, json]) => {
    const clues = (JSON.parse(json) as Clue[]).sort((a, b) => a.itemCount - b.itemCount);
    const isRuledOut = listSize === 0 || clues[0]?.itemCount === 0;
    return isRuledOut ? [] : [{ id, clues: spread(clues, words, listSize) }];
  });
}

/** How many index entries `candidates` would read for this list. */
export function entriesToRead({ clues }: ListToSearch): number {
  return clues.reduce((sum, { itemCount }) => sum + itemCount, 0);
}

/** For each list, the positions of the items that hold all its clues, or undefined if it has no clues. */
export async function candidates(db: Database, lists: readonly ListToSearch[]) {
  const wanted = lists.flatMap(({ id, clues }) => clues.map(({ start }) => [id, start]));
  const rows =
    wanted.length === 0
      ? []
      : await db.values<[string, string, string]>(sql`
          SELECT clue.value ->> 0, clue.value ->> 1, ${itemGrams.gaps}
          FROM json_each(${JSON.stringify(wanted)}) AS clue
          CROSS JOIN ${itemGrams} ON ${startsWith(sql`(clue.value ->> 0)`, sql`(clue.value ->> 1)`)}`);

  return lists.map(({ id, clues }) => {
    let remaining: Set<number> | undefined;
    for (const clue of clues) {
      const holding = new Set<number>();
      for (const [, , gaps] of rows.filter(
        ([list, start]) => list === id && start === clue.start,
      )) {
        let position = 0;
        for (const gap of JSON.parse(gaps) as number[]) {
          position += gap;
          if (remaining?.has(position) ?? true) holding.add(position);
        }
      }
      remaining = holding;
    }
    return { id, positions: remaining && [...remaining] };
  });
}

function startsOf(word: string): string[] {
  const grams = gramsOf(word);
  return grams.slice(0, Math.max(1, grams.length - GRAM_LENGTH + 1));
}

/** The rarest clue of each word, then the rarest others. One that most items hold is no help. */
function spread(rarestFirst: readonly Clue[], words: readonly string[], listSize: number): Clue[] {
  const telling = rarestFirst.filter(({ itemCount }) => itemCount < listSize);
  const ofWords = words.flatMap((word) => telling.find(({ start }) => word.includes(start)) ?? []);
  return [...new Set([...ofWords, ...telling])].slice(0, Math.max(GRAMS_USED, ofWords.length));
}

function startsWith(pricelistId: SQL, start: SQL) {
  return and(
    sql`${itemGrams.pricelistId} = ${pricelistId}`,
    sql`${itemGrams.gram} BETWEEN ${start} AND ${start} || ${LAST_CHARACTER}`,
  );
}
