import { type Settings, taxOf } from '@/domain/directory/settings';
import { pricesWholeJob } from '@/domain/documents/kinds';

import type { Transaction } from '../db/store';
import { getHeader } from '../documents/read';
import { updateHeader } from '../documents/save';
import { getSettings, updateSettings } from './settings';

/** The draft that led here was made before there was a tax setting, so it takes the new one. */
export async function setUpBusiness(tx: Transaction, changes: Partial<Settings>, draftId?: string) {
  const before = await getSettings(tx.db);
  await updateSettings(tx, changes);
  const draft = draftId === undefined ? null : await getHeader(tx.db, draftId);
  // Extra work is taxed as its estimate was.
  if (draft?.status !== 'draft' || !pricesWholeJob(draft)) return;

  const tax = taxOf({ ...before, ...changes });
  const hasOwnRate = draft.vatRate !== 0 && draft.vatRate !== before.vatRate;

  await updateHeader(tx, draft, hasOwnRate ? { ...tax, vatRate: draft.vatRate } : tax);
}
