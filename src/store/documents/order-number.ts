import { orderPrefix } from '@/domain/documents/numbering';

import type { Transaction } from '../db/store';
import { getSettings, updateSettings } from '../directory/settings';
import { takeNumber } from './numbers';
import { getHeader } from './read';
import { updateHeader } from './save';

export interface TakenNumber {
  id: string;
  counterBefore: number;
  counterAfter: number;
}

/** A list takes its number when it first goes to a supplier. Null if it has one already. */
export async function numberOrder(tx: Transaction, id: string): Promise<TakenNumber | null> {
  const header = await getHeader(tx.db, id);
  if (header.number !== null) return null;
  const { numberPrefix, nextOrderNumber: counterBefore } = await getSettings(tx.db);
  const number = await takeNumber(tx, 'nextOrderNumber', orderPrefix(numberPrefix));
  await updateHeader(tx, header, { number });
  return { id, counterBefore, counterAfter: (await getSettings(tx.db)).nextOrderNumber };
}

/** Only for a number that never left the app, or two orders could go out with it. */
export async function returnOrderNumber(tx: Transaction, taken: TakenNumber) {
  await updateHeader(tx, await getHeader(tx.db, taken.id), { number: null });
  if ((await getSettings(tx.db)).nextOrderNumber === taken.counterAfter) {
    await updateSettings(tx, { nextOrderNumber: taken.counterBefore });
  }
}
