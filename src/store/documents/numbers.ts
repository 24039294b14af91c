import { and, type Column, eq, ne, sql } from 'drizzle-orm';

import {
  COUNTER_OF,
  documentNumber,
  isDueToRestart,
  type Numbering,
  numberStem,
  type Series,
  yearOf,
} from '@/domain/documents/numbering';
import { type CalendarDate, calendarDateOf } from '@/domain/numbers/calendar-date';

import type { Database, Transaction } from '../db/store';
import { getSettings, updateSettings } from '../directory/settings';
import { deletions, documents, sentNumbers } from '../schema';

// A number belongs to the document that has it and, once it has been sent, to that document for good.
// Numbers that differ only in their letters' case are the same number.

interface Numbered {
  id: string;
  number: string | null;
}

/** A document in "Recently deleted" keeps its number, in case it is brought back. */
const DELETED_NUMBERS = sql`SELECT value AS number FROM ${deletions}, json_each(numbers)`;

/** SQLite's own LIKE and NOCASE know the case of ASCII letters only. */
function inAnyCase(text: string): string {
  const letters = [...text].map((letter) => {
    const cases = [letter.toLowerCase(), letter.toUpperCase()].filter((c) => [...c].length === 1);
    const spellings = [...new Set([letter, ...cases])].join('');
    return spellings !== letter || '*?['.includes(letter) ? `[${spellings}]` : letter;
  });
  return letters.join('');
}

export const isNumber = (column: Column, number: string) =>
  sql`${column} GLOB ${inAnyCase(number)}`;

export async function wasSentByAnother(db: Database, { id, number }: Numbered): Promise<boolean> {
  if (number === null) return false;
  const others = and(isNumber(sentNumbers.id, number), ne(sentNumbers.documentId, id));
  return (await db.$count(sentNumbers, others)) > 0;
}

/** Whether the number is closed to the document with this id. */
export async function isNumberTaken(db: Database, number: string, id: string): Promise<boolean> {
  const others = and(isNumber(documents.number, number), ne(documents.id, id));
  const deleted = await db.values(
    sql`SELECT 1 FROM (${DELETED_NUMBERS}) WHERE number GLOB ${inAnyCase(number)}`,
  );
  return (
    deleted.length + (await db.$count(documents, others)) > 0 ||
    wasSentByAnother(db, { id, number })
  );
}

export async function noteNumberSent(db: Database, { id, number }: Numbered) {
  if (number === null) return;
  await db.insert(sentNumbers).values({ id: number, documentId: id }).onConflictDoNothing();
}

/** The counts from `lowest` up that are not free after this stem, in ascending order. */
async function takenCounts(db: Database, stem: string, lowest: number): Promise<number[]> {
  const rows = await db.values<[number]>(sql`
    SELECT DISTINCT cast(substr(number, ${[...stem].length + 1}) AS integer) AS count
    FROM (SELECT number FROM ${documents} UNION ALL SELECT id FROM ${sentNumbers}
      UNION ALL ${DELETED_NUMBERS})
    WHERE number GLOB ${`${inAnyCase(stem)}*`} AND count >= ${lowest}
    ORDER BY count`);
  return rows.map(([count]) => count);
}

/** The number that the series would give next under this numbering. */
export async function peekNumber(
  db: Database,
  series: Series,
  numbering: Numbering,
  today: CalendarDate,
) {
  const stem = numberStem(series, numbering.numberPrefix, today);
  const restarts = isDueToRestart(numbering, today);
  let count = restarts ? 1 : numbering[COUNTER_OF[series]];
  // A year can come round twice when a wrong clock is put right, and then goes on where it stopped.
  for (const taken of await takenCounts(db, stem, count)) {
    if (restarts || taken === count) count = taken + 1;
  }
  return { count, number: documentNumber(stem, count) };
}

/** Both counters as they stand today: started again if that is due, and past the numbers in use. */
export async function getCounters(db: Database, numbering: Numbering, today: CalendarDate) {
  return {
    nextEstimateNumber: (await peekNumber(db, 'estimates', numbering, today)).count,
    nextOrderNumber: (await peekNumber(db, 'orders', numbering, today)).count,
    counterYear: yearOf(today),
  };
}

export async function takeNumber(tx: Transaction, series: Series): Promise<string> {
  const today = calendarDateOf(tx.now);
  const settings = await getSettings(tx.db);
  const { count, number } = await peekNumber(tx.db, series, settings, today);
  await updateSettings(tx, {
    ...(isDueToRestart(settings, today) && (await getCounters(tx.db, settings, today))),
    [COUNTER_OF[series]]: count + 1,
    counterYear: yearOf(today),
  });
  return number;
}

/** Steps the counter back if this is the last number that it gave, and says whether it was. */
export async function giveNumberBack(tx: Transaction, series: Series, number: string | null) {
  const settings = await getSettings(tx.db);
  const last = settings[COUNTER_OF[series]] - 1;
  const stem = numberStem(series, settings.numberPrefix, calendarDateOf(tx.now));
  const isLast = last > 0 && number === documentNumber(stem, last);
  if (isLast) await updateSettings(tx, { [COUNTER_OF[series]]: last });
  return isLast;
}

/** Only for a number that never left the app after all. */
export async function forgetNumberSent(db: Database, number: string) {
  await db.delete(sentNumbers).where(eq(sentNumbers.id, number));
}
