import { NavigationContext } from '@react-navigation/native';
import { type ContextType, createContext, use, useCallback, useLayoutEffect, useRef } from 'react';

import type { Translate } from '@/i18n/translator';

import { useLocale } from '../theme/locale';

export type Action = () => unknown;

/** Calls back when an action that is on offer would no longer work. Returns a way to stop watching. */
export type WatchStaleness = (onStale: () => void) => () => void;

type ShowFailure = (
  error: unknown,
  retry: (() => void) | undefined,
  t: Translate,
  watch?: WatchStaleness,
) => void;

/** Tells the user why an action failed. The app provides it, since it knows the causes. */
export const FailureContext = createContext<ShowFailure>((error) => {
  throw error;
});

const offeredRetries = new Set<() => void>();

/**
 * What every tap goes through. A second tap is ignored while the first is at work or its screen is
 * leaving, so a double tap makes one record; and a failure is always shown, in the screen's language.
 */
export function useAction(action: Action | undefined): () => void {
  const showFailure = use(FailureContext);
  const screen = use(NavigationContext);
  const { t } = useLocale();
  const isRunning = useRef(false);
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });

  // The same function from one render to the next, so that a control need not be drawn again for it.
  return useCallback(() => {
    async function run() {
      if (isRunning.current || screen?.isFocused() === false) return;
      isRunning.current = true;
      offeredRetries.forEach((withdraw) => withdraw());
      try {
        await latest.current?.();
      } catch (error) {
        const retry = screen?.isFocused() === false ? undefined : () => void run();
        showFailure(error, retry, t, (onStale) => watchRetry(screen, onStale));
      } finally {
        isRunning.current = false;
      }
    }
    void run();
  }, [screen, showFailure, t]);
}

/** Retry repeats a tap, which is right only until the user taps something else or leaves. */
function watchRetry(screen: ContextType<typeof NavigationContext>, onStale: () => void) {
  offeredRetries.add(onStale);
  const stopListening = screen?.addListener('blur', onStale);
  return () => {
    offeredRetries.delete(onStale);
    stopListening?.();
  };
}
