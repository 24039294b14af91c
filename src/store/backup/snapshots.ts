import type { Instant } from '@/domain/numbers/calendar-date';

import type { Installation } from '../db/installation';
import { seal } from './sealed-file';

/** How many snapshots are kept for each reason, so that one kind never pushes out another. */
const KEPT = { daily: 3, upgrade: 1, restore: 2, retry: 1, job: 2, unreadable: 2 };
export type SnapshotReason = keyof typeof KEPT;

/** A backup that the app keeps on the device. */
export interface Snapshot {
  name: string;
  reason: SnapshotReason;
  madeAt: Instant;
}

/** Newest first. */
export async function listSnapshots(app: Installation): Promise<Snapshot[]> {
  const snapshots = (await app.snapshots.list()).flatMap((name) => {
    const [, reason = '', madeAt] = /^([a-z]+)-(\d+)-/.exec(name) ?? [];
    return reason in KEPT
      ? [{ name, reason: reason as SnapshotReason, madeAt: Number(madeAt) }]
      : [];
  });
  return snapshots.sort((a, b) => b.madeAt - a.madeAt);
}

export async function keepSnapshot(
  app: Installation,
  reason: SnapshotReason,
  image: Uint8Array,
  madeAt = app.now(),
): Promise<Snapshot> {
  const name = `${reason}-${madeAt}-${app.newId()}`;
  await app.snapshots.write(name, await seal(app, 'backup', image, madeAt));
  return { name, reason, madeAt };
}

/** Drops the oldest snapshots of its kind. One dated after the new one is from a clock that was wrong. */
export async function pruneSnapshots(app: Installation, newest: Snapshot): Promise<void> {
  const isMisdated = ({ madeAt }: Snapshot) => Number(madeAt > newest.madeAt);
  const others = (await listSnapshots(app))
    .filter(({ name, reason }) => reason === newest.reason && name !== newest.name)
    .sort((a, b) => isMisdated(a) - isMisdated(b) || b.madeAt - a.madeAt);
  for (const { name } of others.slice(KEPT[newest.reason] - 1)) await app.snapshots.remove(name);
}

/** Makes a change that replaces data, of which this snapshot has been kept. */
export async function withSafetySnapshot(
  app: Installation,
  snapshot: Snapshot,
  change: () => Promise<unknown>,
): Promise<Snapshot> {
  try {
    await change();
  } catch (error) {
    await app.snapshots.remove(snapshot.name);
    throw error;
  }
  // The change is made, and must not be reported as failed for the sake of a snapshot too many.
  await pruneSnapshots(app, snapshot).catch(() => undefined);
  return snapshot;
}

export const isBeforeRestore = ({ reason }: Snapshot) => reason === 'restore' || reason === 'retry';

/** One that is dated in the future was taken while the clock was wrong, and so before the others. */
export function beforeLastRestore(snapshots: readonly Snapshot[], now: Instant) {
  const candidates = snapshots.filter(isBeforeRestore);
  return candidates.find(({ madeAt }) => madeAt <= now) ?? candidates[0];
}
