import { isNotNull } from 'drizzle-orm';

import { documentNumber, orderPrefix } from '@/domain/documents/numbering';
import { calendarDateOf, type Instant } from '@/domain/numbers/calendar-date';

import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { documents, settings } from '../schema';

export type UsedNumbers = Awaited<ReturnType<typeof getUsedNumbers>>;

export async function getUsedNumbers(db: Database) {
  const { nextEstimateNumber, nextOrderNumber } = settings;
  const { number } = documents;
  const numbered = await db.select({ number }).from(documents).where(isNotNull(number));
  return {
    counters: await db.select({ nextEstimateNumber, nextOrderNumber }).from(settings).get(),
    numbers: numbered.map((row) => row.number ?? ''),
  };
}

/** Moves the counters of restored data past every number that this device has given out. */
export async function skipUsedNumbers(db: Database, used: UsedNumbers, now: Instant) {
  const restored = await getSettings(db);
  // A number that the restored data holds is skipped anyway. One that is about to vanish is not.
  const kept = new Set((await getUsedNumbers(db)).numbers);
  const vanishing = used.numbers.filter((number) => !kept.has(number));

  function next(counter: 'nextEstimateNumber' | 'nextOrderNumber', prefix: string) {
    return vanishing.reduce(
      (lowest, number) => {
        const count = Number(number.split('-').at(-1));
        const isInSeries = number === documentNumber(prefix, calendarDateOf(now), count);
        return isInSeries && count >= lowest ? count + 1 : lowest;
      },
      Math.max(restored[counter], used.counters?.[counter] ?? 0),
    );
  }
  await db.update(settings).set({
    nextEstimateNumber: next('nextEstimateNumber', restored.numberPrefix),
    nextOrderNumber: next('nextOrderNumber', orderPrefix(restored.numberPrefix)),
  });
}
