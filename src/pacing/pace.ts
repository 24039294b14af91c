/**
 * Long work awaits this between short steps, and says how far it has come (from 0 to 1) if it
 * knows. The pace may wait, so that the screen can draw, and it cancels the work by throwing.
 */
export type Pace = (done?: number) => Promise<void> | void;

const SLICE_MS = 16;
const ENTRIES_PER_STEP = 250;

/**
 * A pace that hands the thread back to the screen whenever a slice of time is used up. Progress
 * never goes backwards. Aborting the signal rejects the work with an error named `AbortError`.
 */
export function createPace({
  signal,
  onProgress,
}: { signal?: AbortSignal; onProgress?: (done: number) => void } = {}): Pace {
  let sliceStart = Date.now();
  let progress = 0;

  function stopIfAborted() {
    if (signal?.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
  }

  async function rest() {
    onProgress?.(progress);
    await new Promise((resume) => setTimeout(resume, 0));
    stopIfAborted();
    sliceStart = Date.now();
  }

  return (done = 0) => {
    stopIfAborted();
    progress = Math.max(progress, done);
    return Date.now() - sliceStart < SLICE_MS ? undefined : rest();
  };
}

/** The pace of a step that spans `from` to `to` of the whole. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (done = 0) => pace(from + (to - from) * done);
}

/** Visits a long list a few entries at a time. It reports no progress, since callers make several passes. */
export async function forEachInSteps<T>(
  list: readonly T[],
  pace: Pace,
  visit: (entry: T, index: number) => void,
  perStep = ENTRIES_PER_STEP,
): Promise<void> {
  for (let start = 0; start < list.length; start += perStep) {
    list.slice(start, start + perStep).forEach((entry, at) => visit(entry, start + at));
    await pace();
  }
}
