import { calendarDateOf } from '@/domain/numbers/calendar-date';

import type { Installation } from '../db/installation';
import type { Store } from '../db/store';
import { keepSnapshot, listSnapshots, pruneSnapshots } from './snapshots';
import { soundImage } from './soundness';
import { getBackupState } from './state';

const QUIET_MS = 20_000;

/**
 * Makes the day's snapshot once the user has stopped for a while, so never during launch or typing.
 * Returns a way to stop.
 */
export function scheduleDailySnapshots(
  app: Installation,
  store: Store,
  onFailure: (error: unknown) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isTaking = false;
  let failedOn: string | undefined;

  async function attempt() {
    const today = calendarDateOf(app.now());
    if (isTaking || failedOn === today) return;
    isTaking = true;
    try {
      await makeDailySnapshot(app, store);
    } catch (error) {
      failedOn = today;
      onFailure(error);
    } finally {
      isTaking = false;
    }
  }
  function wait() {
    clearTimeout(timer);
    timer = setTimeout(() => void attempt(), QUIET_MS);
  }

  const stopWatching = store.onCommit(wait);
  wait();
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}

/** Does nothing if today has its snapshot, or nothing has changed since the last one. */
export async function makeDailySnapshot(app: Installation, store: Store): Promise<void> {
  const now = app.now();
  const state = await store.read(getBackupState);
  // A snapshot from the future was made while the clock was wrong, and must not hold up the others.
  const last = (await listSnapshots(app)).find(
    ({ reason, madeAt }) => reason === 'daily' && madeAt <= now,
  );
  if (!state) return;
  if (last && state.changedAt < last.madeAt) return;
  if (last && calendarDateOf(last.madeAt) === calendarDateOf(now)) return;

  // A snapshot that would not restore must not push out one that would.
  const { image, madeAt } = await soundImage(app, store);
  await pruneSnapshots(app, await keepSnapshot(app, 'daily', image, madeAt));
}
