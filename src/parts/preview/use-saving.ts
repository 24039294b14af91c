import { useCallback, useEffect, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { createPace, type Pace } from '@/pacing/pace';

export type Save = (pace: Pace) => Promise<unknown>;

/** Saves what a preview shows in one transaction, which Cancel or a failure takes back whole. */
export function useSaving() {
  const navigator = useNavigator();
  const [running, setRunning] = useState<AbortController | null>(null);
  const [progress, showProgress] = useProgress();
  useEffect(() => () => running?.abort(), [running]);

  /** Whether the write went through with the user still here to be led on. */
  async function run(write: Save): Promise<boolean> {
    const controller = new AbortController();
    setRunning(controller);
    showProgress(0);
    try {
      const pace = createPace({ signal: controller.signal, onProgress: showProgress });
      await write((done) => {
        // The end is always shown, since Cancel can do nothing from then on.
        if (done === 1) showProgress(1);
        return pace(done);
      });
      return navigator.isFocused();
    } catch (error) {
      setRunning(null);
      if (controller.signal.aborted) return false;
      throw error;
    }
  }

  return { run, saving: running && { progress, cancel: () => running.abort() } };
}

/** Moves in tenths, since drawing each step would slow the work that it reports. */
export function useProgress() {
  const [progress, setProgress] = useState(0);
  const report = useCallback((done: number) => setProgress(Math.floor(done * 10) / 10), []);
  return [progress, report] as const;
}
