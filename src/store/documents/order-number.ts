import { orderPrefix } from '@/domain/numbering';

import { getSettings } from '../settings';
import type { Transaction } from '../store';
import { takeNumber } from './numbers';
import { getHeader } from './read';
import { updateHeader } from './save';

/** A list takes its number when it first goes to a supplier, and keeps it. */
export async function numberOrder(tx: Transaction, id: string) {
  const header = await getHeader(tx.db, id);
  if (header.number !== null) return;
  const prefix = orderPrefix((await getSettings(tx.db)).numberPrefix);
  await updateHeader(tx, header, { number: await takeNumber(tx, 'nextOrderNumber', prefix) });
}
