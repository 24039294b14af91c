import type { Instant } from '@/domain/calendar-date';

import type { Installation } from '../installation';
import { seal } from './sealed-file';

/** How many copies are kept for each reason, so that one kind never pushes out another. */
const KEPT = { daily: 3, upgrade: 1, restore: 2, job: 1, unreadable: 2 };
export type CopyReason = keyof typeof KEPT;

/** A backup that the app keeps on the device. */
export interface Copy {
  name: string;
  reason: CopyReason;
  madeAt: Instant;
}

/** Newest first. */
export async function listCopies(app: Installation): Promise<Copy[]> {
  const copies = (await app.copies.list()).flatMap((name) => {
    const [, reason = '', madeAt] = /^([a-z]+)-(\d+)-/.exec(name) ?? [];
    return reason in KEPT ? [{ name, reason: reason as CopyReason, madeAt: Number(madeAt) }] : [];
  });
  return copies.sort((a, b) => b.madeAt - a.madeAt);
}

export async function keepCopy(
  app: Installation,
  reason: CopyReason,
  image: Uint8Array,
  madeAt = app.now(),
): Promise<Copy> {
  const name = `${reason}-${madeAt}-${app.newId()}`;
  await app.copies.write(name, await seal(app, 'backup', image, madeAt));
  return { name, reason, madeAt };
}

/** Drops the oldest copies of its kind, but never the new one, whatever the clock says. */
export async function pruneCopies(app: Installation, newest: Copy): Promise<void> {
  const others = (await listCopies(app)).filter(
    ({ name, reason }) => reason === newest.reason && name !== newest.name,
  );
  for (const { name } of others.slice(KEPT[newest.reason] - 1)) await app.copies.remove(name);
}

/** Keeps a copy of the data as it is, for a change that is about to replace some of it. */
export async function withSafetyCopy(
  app: Installation,
  reason: CopyReason,
  image: Uint8Array,
  change: () => Promise<unknown>,
): Promise<Copy> {
  const copy = await keepCopy(app, reason, image);
  try {
    await change();
  } catch (error) {
    await app.copies.remove(copy.name);
    throw error;
  }
  await pruneCopies(app, copy);
  return copy;
}
