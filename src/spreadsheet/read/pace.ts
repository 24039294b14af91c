export interface Task {
  /** Aborting it rejects the work with an error named `AbortError`. */
  signal?: AbortSignal;
  /** From 0 to 1, never backwards. */
  onProgress?: (fraction: number) => void;
}

/** Long work awaits this between short steps, with how far it has come. */
export type Pace = (fraction: number) => Promise<void> | undefined;

const SLICE_MS = 16;

/** Hands the thread back to the screen once a slice of time is used up. */
export function createPace({ signal, onProgress }: Task = {}): Pace {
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

  return (fraction) => {
    stopIfAborted();
    progress = Math.max(progress, fraction);
    return Date.now() - sliceStart < SLICE_MS ? undefined : rest();
  };
}

/** The pace of a step that spans `from` to `to` of the whole. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (fraction) => pace(from + (to - from) * fraction);
}
