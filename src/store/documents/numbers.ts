import { eq } from 'drizzle-orm';

import { calendarDateOf } from '@/domain/calendar-date';
import { documentNumber } from '@/domain/numbering';

import { documents } from '../schema';
import { getSettings, updateSettings } from '../settings';
import type { Database, Transaction } from '../store';

export async function isNumberTaken(db: Database, number: string): Promise<boolean> {
  return (await db.$count(documents, eq(documents.number, number))) > 0;
}

/** The next number that is not in use. The counter only rises, so a deleted one never returns. */
export async function takeNumber(
  tx: Transaction,
  counterName: 'nextEstimateNumber' | 'nextOrderNumber',
  prefix: string,
): Promise<string> {
  const today = calendarDateOf(tx.now);
  let counter = (await getSettings(tx.db))[counterName];
  while (await isNumberTaken(tx.db, documentNumber(prefix, today, counter))) counter++;
  await updateSettings(tx, { [counterName]: counter + 1 });
  return documentNumber(prefix, today, counter);
}
