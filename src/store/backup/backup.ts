import type { Instant } from '@/domain/calendar-date';

import { StoreError } from '../errors';
import type { Installation } from '../installation';
import { databaseOn, type Store } from '../store';
import { type Contents, getContents } from './contents';
import { asDamage, type InspectedFile, inspectFile, type OnProgress } from './inspect';
import { FileRefusal } from './refusal';
import { seal } from './sealed-file';

export interface Backup extends InspectedFile {
  contents: Contents;
}

/** Everything in one file, which has passed the checks that a restore will make. */
export async function makeBackup(
  app: Installation,
  store: Store,
  onProgress?: OnProgress,
): Promise<{ bytes: Uint8Array; madeAt: Instant }> {
  const madeAt = app.now();
  const bytes = await seal(app, 'backup', await store.borrow((live) => live.serialize()), madeAt);
  await openBackup(app, bytes, async () => undefined, onProgress).catch((error: unknown) => {
    const isDamage = error instanceof FileRefusal && error.code === 'damaged';
    throw isDamage ? new StoreError('damaged', error) : error;
  });
  return { bytes, madeAt };
}

/** Hands `handle` a backup that has passed every check, or throws a `FileRefusal`. */
export function openBackup<T>(
  app: Installation,
  bytes: Uint8Array,
  handle: (backup: Backup) => Promise<T>,
  onProgress?: OnProgress,
): Promise<T> {
  const describe = async (file: InspectedFile) =>
    handle({ ...file, contents: await asDamage(getContents(databaseOn(file.connection))) });
  return inspectFile(app, { kind: 'backup', bytes }, describe, onProgress);
}
