import { useEffect, useState } from 'react';

type Task<Result> = (signal: AbortSignal) => Promise<Result>;

interface Outcome<Result> {
  task?: Task<Result>;
  result?: Result;
  error?: Error;
}

/**
 * Runs a memoised task, and stops it when another takes its place or the screen is left. Until the
 * new one ends, the last result stays and is marked as outdated.
 */
export function useTask<Result>(task: Task<Result>) {
  const [outcome, setOutcome] = useState<Outcome<Result>>({});
  useEffect(() => {
    const running = new AbortController();
    const end = (ending: Outcome<Result>) => {
      if (!running.signal.aborted) setOutcome({ task, ...ending });
    };
    task(running.signal).then(
      (result) => end({ result }),
      (error: Error) => end({ error }),
    );
    return () => running.abort();
  }, [task]);

  const isOutdated = outcome.task !== task;
  return { result: outcome.result, error: isOutdated ? undefined : outcome.error, isOutdated };
}
