import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useLocale } from '../locale';
import { useDialogs } from '../overlays/dialogs';

/** Asks before the screen is left with work that would be lost. Returns a way to let it go. */
export function useLeaveGuard(wouldLoseWork: boolean, onDiscard?: () => void): () => void {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(wouldLoseWork, async ({ data }) => {
    if (!isReleased.current) {
      const question = t('common.discard', { returnObjects: true });
      if (!(await dialogs.confirm({ ...question, destructive: true }))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    isReleased.current = true;
  };
}
