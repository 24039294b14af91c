/** Awaited between the steps of long work, to let the screen draw or to end the work by throwing. */
export type Pause = () => Promise<void> | undefined;

const STEP = 250;

export async function forEachInSteps<T>(
  list: readonly T[],
  pause: Pause,
  visit: (entry: T, index: number) => void,
): Promise<void> {
  for (let start = 0; start < list.length; start += STEP) {
    list.slice(start, start + STEP).forEach((entry, at) => visit(entry, start + at));
    await pause();
  }
}
