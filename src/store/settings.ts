import type { Settings } from '@/domain/settings';

import { found } from './errors';
import { settings } from './schema';
import type { Database, Transaction } from './store';

export type DeviceDefaults = Pick<Settings, 'language' | 'currency'>;

export async function ensureSettings({ db }: Transaction, defaults: DeviceDefaults) {
  await db
    .insert(settings)
    .values({ id: 1, ...defaults })
    .onConflictDoNothing();
}

export async function getSettings(db: Database): Promise<Settings> {
  const { id: _id, ...stored } = found(await db.select().from(settings).get());
  return stored;
}

export async function updateSettings({ db }: Transaction, changes: Partial<Settings>) {
  if (Object.keys(changes).length > 0) await db.update(settings).set(changes);
}
