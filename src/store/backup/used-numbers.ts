import {
  COUNTER_OF,
  isDueToRestart,
  numberStem,
  type Series,
  yearOf,
} from '@/domain/documents/numbering';
import { calendarDateOf, type Instant } from '@/domain/numbers/calendar-date';

import { upsertRows } from '../db/bulk';
import type { Installation } from '../db/installation';
import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { getCounters } from '../documents/numbers';
import { documents, sentNumbers, settings } from '../schema';

// A restore replaces the data, but cannot take back what has been sent. So the sent numbers are carried
// into the restored data, and a note of them is kept beside the snapshots for when the data cannot be read.

type SentNumber = typeof sentNumbers.$inferSelect;

/** A note is named after its length, which only grows, so it never has to be written over. */
const NOTE = 'numbers-';

async function readNotes(app: Installation) {
  const names = (await app.snapshots.list()).filter((name) => name.startsWith(NOTE));
  const noted: SentNumber[][] = [];
  for (const name of names) {
    const reading = app.snapshots
      .read(name)
      .then((bytes) => JSON.parse(new TextDecoder().decode(bytes)));
    noted.push(await orNone(reading));
  }
  return { names, noted: noted.flat() };
}

export async function noteSentNumbersAside(db: Database, app: Installation) {
  const { names, noted } = await readNotes(app);
  const all = distinct([...noted, ...(await db.select().from(sentNumbers))]);
  const name = NOTE + all.length;
  if (all.length === 0 || names.includes(name)) return;
  await app.snapshots.write(name, new TextEncoder().encode(JSON.stringify(all)));
  for (const older of names) await app.snapshots.remove(older);
}

/** Has restored data remember what this device has sent, and count on from what it has given out. */
export async function carryNumbersOver(
  app: Installation,
  live: Database,
  restored: Database,
  now: Instant,
) {
  const today = calendarDateOf(now);
  const used = await getUsedNumbers(live, (await readNotes(app)).noted);
  const own = await getUsedNumbers(restored);
  const ownSent = new Set(own.sent.map(({ id }) => id));
  const missing = used.sent.filter(({ id }) => !ownSent.has(id));
  await upsertRows(restored, sentNumbers, missing);

  const stored = await getSettings(restored);
  const restarts = isDueToRestart(stored, today);
  const counters = restarts ? await getCounters(restored, stored, today) : stored;
  const areLiveCountersStale = isDueToRestart({ ...stored, counterYear: used.year }, today);
  // A number that the restored data holds is skipped anyway. One that is about to vanish is not.
  const kept = new Set(own.numbers);
  const vanishing = used.numbers.filter((number) => !kept.has(number));

  function next(series: Series): number {
    const stem = numberStem(series, stored.numberPrefix, today).toUpperCase();
    const liveCounter = areLiveCountersStale ? 0 : (used.counters?.[COUNTER_OF[series]] ?? 0);
    return vanishing
      .filter((number) => number.toUpperCase().startsWith(stem))
      .map((number) => Number(/^\d{4,6}$/.exec(number.slice(stem.length))) + 1)
      .reduce((a, b) => Math.max(a, b), Math.max(counters[COUNTER_OF[series]], liveCounter));
  }
  await restored.update(settings).set({
    nextEstimateNumber: next('estimates'),
    nextOrderNumber: next('orders'),
    ...(restarts && { counterYear: yearOf(today) }),
  });
}

/** Data that is damaged, or of another version, may be able to answer only some of these questions. */
async function getUsedNumbers(db: Database, noted: SentNumber[] = []) {
  const { nextEstimateNumber, nextOrderNumber, counterYear } = settings;
  const { id, number, status } = documents;
  const held = await orNone(db.select({ id, number, status }).from(documents));
  const sent = distinct([
    ...held.flatMap((row) =>
      row.number !== null && row.status !== 'draft' ? { id: row.number, documentId: row.id } : [],
    ),
    ...noted,
    ...(await orNone(db.select().from(sentNumbers))),
  ]);
  const [counters] = await orNone(
    db.select({ nextEstimateNumber, nextOrderNumber }).from(settings),
  );
  const [dated] = await orNone(db.select({ counterYear }).from(settings));
  const numbers = [...held.flatMap((row) => row.number ?? []), ...sent.map((row) => row.id)];
  return { sent, numbers, counters, year: dated?.counterYear ?? null };
}

const orNone = <Row>(reading: Promise<Row[]>) => reading.catch((): Row[] => []);

/** Where a number is listed twice, the later row stands. */
const distinct = (rows: SentNumber[]) => [...new Map(rows.map((row) => [row.id, row])).values()];
