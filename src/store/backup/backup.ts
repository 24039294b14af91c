import type { Instant } from '@/domain/numbers/calendar-date';
import type { Pace } from '@/pacing/pace';

import type { Installation } from '../db/installation';
import { databaseOn, type Store } from '../db/store';
import { type Contents, getContents } from './contents';
import { asDamage, type InspectedFile, inspectFile } from './inspect';
import { checkSize, seal } from './sealed-file';
import { soundImage } from './soundness';
import { noteExport } from './state';

export interface Backup extends InspectedFile {
  contents: Contents;
}

/** Everything in one file. */
export async function makeBackup(app: Installation, store: Store, pace?: Pace) {
  const { image, madeAt } = await soundImage(app, store, pace);
  checkSize('backup', image.length);
  return { bytes: await seal(app, 'backup', image, madeAt), madeAt };
}

/** This is no change to the business, so it calls for no new snapshot. */
export function markExported(store: Store, madeAt: Instant): Promise<void> {
  return store.maintain((live) =>
    noteExport(databaseOn(live), madeAt, { from: madeAt, to: store.environment.now() }),
  );
}

/** Hands `handle` a backup that has passed every check, or throws a `FileRefusal`. */
export function openBackup<T>(
  app: Installation,
  bytes: Uint8Array,
  handle: (backup: Backup) => Promise<T>,
  pace?: Pace,
): Promise<T> {
  const describe = async (file: InspectedFile) =>
    handle({ ...file, contents: await asDamage(getContents(databaseOn(file.connection))) });
  return inspectFile(app, 'backup', bytes, describe, pace);
}
