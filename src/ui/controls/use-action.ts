import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useRef } from 'react';

export type Action = () => unknown;

/** Tells the user why an action failed. The app provides it, since it knows the causes. */
export const FailureContext = createContext<(error: unknown, retry: () => void) => void>(
  (error) => {
    throw error;
  },
);

/**
 * What every tap goes through. A second tap is ignored while the first is at work or its screen is
 * leaving, so a double tap makes one record; and a failure is always shown.
 */
export function useAction(action: Action | undefined): () => void {
  const showFailure = use(FailureContext);
  const screen = use(NavigationContext);
  const isRunning = useRef(false);
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });

  async function run() {
    if (isRunning.current || screen?.isFocused() === false) return;
    isRunning.current = true;
    try {
      await latest.current?.();
    } catch (error) {
      showFailure(error, () => void run());
    } finally {
      isRunning.current = false;
    }
  }
  return () => void run();
}
