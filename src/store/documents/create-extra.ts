import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { createDocument } from './create';
import { getHeader } from './read';

/** A draft in the accepted estimate's currency, tax and terms. Extras of extras join the first. */
export async function createExtraWork(tx: Transaction, acceptedId: string, title: string) {
  const accepted = await getHeader(tx.db, acceptedId);
  if (accepted.status !== 'accepted') throw new StoreError('parentNotAccepted');
  const { projectId, currency, chargesTax, taxName, noTaxNote, vatRate, terms } = accepted;
  return createDocument(tx, {
    ...{ projectId, currency, chargesTax, taxName, noTaxNote, vatRate, terms, title },
    kind: 'estimate',
    parentId: accepted.parentId ?? accepted.id,
    depositRate: accepted.depositRate,
  });
}
