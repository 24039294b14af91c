import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { type Confirmation, useDialogs } from '../overlays/dialogs';
import { useLocale } from '../theme/locale';

interface Options {
  onDiscard?: () => void;
  /** For work that was not typed. */
  question?: Confirmation;
}

/** Asks before the screen is left with work that would be lost. Returns a way to let it go. */
export function useLeaveGuard(wouldLoseWork: boolean, options: Options = {}): () => void {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  // A browser's reload or close is no navigation, so the browser itself has to ask.
  useEffect(() => {
    if (!wouldLoseWork || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [wouldLoseWork]);

  usePreventRemove(wouldLoseWork, async ({ data }) => {
    if (!isReleased.current) {
      const question = options.question ?? t('common.discard', { returnObjects: true });
      if (!(await dialogs.confirm({ ...question, destructive: true }))) return;
      options.onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
