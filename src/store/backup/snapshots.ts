import type { Instant } from '@/domain/numbers/calendar-date';

import type { Installation } from '../db/installation';
import { seal } from './sealed-file';

/** How many copies are kept for each reason, so that one kind never pushes out another. */
const KEPT = { daily: 3, upgrade: 1, restore: 2, retry: 1, job: 2, unreadable: 2 };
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

/** Drops the oldest copies of its kind. One dated after the new one is from a clock that was wrong. */
export async function pruneCopies(app: Installation, newest: Copy): Promise<void> {
  const isMisdated = ({ madeAt }: Copy) => Number(madeAt > newest.madeAt);
  const others = (await listCopies(app))
    .filter(({ name, reason }) => reason === newest.reason && name !== newest.name)
    .sort((a, b) => isMisdated(a) - isMisdated(b) || b.madeAt - a.madeAt);
  for (const { name } of others.slice(KEPT[newest.reason] - 1)) await app.copies.remove(name);
}

/** Makes a change that replaces data, of which this copy has been kept. */
export async function withSafetyCopy(
  app: Installation,
  copy: Copy,
  change: () => Promise<unknown>,
): Promise<Copy> {
  try {
    await change();
  } catch (error) {
    await app.copies.remove(copy.name);
    throw error;
  }
  // The change is made, and must not be reported as failed for the sake of a copy too many.
  await pruneCopies(app, copy).catch(() => undefined);
  return copy;
}

export const isBeforeRestore = ({ reason }: Copy) => reason === 'restore' || reason === 'retry';
