import { eq } from 'drizzle-orm';

import { documentNumber } from '@/domain/documents/numbering';
import { calendarDateOf } from '@/domain/numbers/calendar-date';

import type { Database, Transaction } from '../db/store';
import { getSettings, updateSettings } from '../directory/settings';
import { documents } from '../schema';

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
