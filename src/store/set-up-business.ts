import type { Settings } from '@/domain/settings';

import { getHeader } from './documents/read';
import { updateHeader } from './documents/save';
import { getSettings, updateSettings } from './settings';
import type { Transaction } from './store';

/** The draft that led here was made before there was a tax setting, so it takes the new one. */
export async function setUpBusiness(tx: Transaction, changes: Partial<Settings>, draftId?: string) {
  await updateSettings(tx, changes);
  const header = draftId === undefined ? null : await getHeader(tx.db, draftId);
  const isAboutTax = 'chargesTax' in changes || 'vatRate' in changes;
  if (!isAboutTax || header?.kind !== 'estimate' || header.status !== 'draft') return;

  const { chargesTax, taxName, noTaxNote, vatRate } = await getSettings(tx.db);
  await updateHeader(tx, header, { chargesTax, taxName, noTaxNote, vatRate: vatRate ?? 0 });
}
