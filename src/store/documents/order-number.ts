import { KINDS } from '@/domain/documents/kinds';

import type { Transaction } from '../db/store';
import { forgetNumberSent, giveNumberBack, noteNumberSent, takeNumber } from './numbers';
import { getHeader } from './read';
import { updateHeader } from './save';

export interface TakenNumber {
  id: string;
  number: string;
}

/** Gives a document the next number of its series, in place of any that it has. */
export async function numberDocument(tx: Transaction, id: string): Promise<string> {
  const header = await getHeader(tx.db, id);
  const number = await takeNumber(tx, KINDS[header.kind].series);
  await updateHeader(tx, header, { number });
  return number;
}

/** A list takes its number when it first goes to a supplier. Null if it has one already. */
export async function numberOrder(tx: Transaction, id: string): Promise<TakenNumber | null> {
  if ((await getHeader(tx.db, id)).number !== null) return null;
  const taken = { id, number: await numberDocument(tx, id) };
  await noteNumberSent(tx.db, taken);
  return taken;
}

/** Only for a number that never left the app, or two orders could go out with it. */
export async function returnOrderNumber(tx: Transaction, { id, number }: TakenNumber) {
  await updateHeader(tx, await getHeader(tx.db, id), { number: null });
  await forgetNumberSent(tx.db, number);
  await giveNumberBack(tx, 'orders', number);
}
