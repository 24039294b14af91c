import type { Settings } from '@/domain/directory/settings';

import { found } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { settings } from '../schema';

export type DeviceDefaults = Pick<Settings, 'language' | 'currency'>;

/** Writes only at the first launch, so that the app still opens on a full disk. */
export async function ensureSettings(db: Database, defaults: DeviceDefaults) {
  if ((await db.$count(settings)) === 0) await db.insert(settings).values({ id: 1, ...defaults });
}

export async function getSettings(db: Database): Promise<Settings> {
  const { id: _id, ...stored } = found(await db.select().from(settings).get());
  return stored;
}

export async function updateSettings({ db }: Transaction, changes: Partial<Settings>) {
  if (Object.keys(changes).length > 0) await db.update(settings).set(changes);
}

/** For client view: nothing that the user pays or earns is shown until they ask for it again. */
export function hideCosts(tx: Transaction) {
  return updateSettings(tx, { showMargin: false, costsHidden: true });
}
