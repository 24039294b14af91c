import { eq } from 'drizzle-orm';

import { StoreError } from '../db/errors';
import type { Transaction } from '../db/store';
import { documents } from '../schema';
import { createDocument } from './create';
import { listEmptyExtras } from './empty-extras';
import { getHeader } from './read';

/** A draft in the accepted estimate's currency, tax and terms. Extras of extras join the first. */
export async function createExtraWork(tx: Transaction, acceptedId: string, title: string) {
  const accepted = await getHeader(tx.db, acceptedId);
  if (accepted.status !== 'accepted') throw new StoreError('parentNotAccepted');
  const parentId = accepted.parentId ?? accepted.id;
  const [leftEmpty] = await listEmptyExtras(tx.db, eq(documents.parentId, parentId));
  if (leftEmpty) return leftEmpty.id;

  const { projectId, currency, decimals, chargesTax, taxName, noTaxNote, vatRate, taxParts } =
    accepted;
  return createDocument(tx, {
    ...{ projectId, currency, decimals, chargesTax, taxName, noTaxNote, vatRate, taxParts, title },
    terms: accepted.terms,
    taxesMaterialsOnly: accepted.taxesMaterialsOnly,
    sellsAtList: accepted.sellsAtList,
    kind: 'extra',
    parentId,
    depositRate: accepted.depositRate,
  });
}
