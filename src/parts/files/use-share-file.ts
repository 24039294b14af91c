import type { OutgoingFile, ShareOutcome } from '@/platform/outgoing';
import { saveFile, shareFile } from '@/platform/share';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

/**
 * Hands a file to the user and says how that went. It throws if the file cannot be written.
 * Where no app can take it, a toast offers to save it to Files, and `onSaved` follows that.
 */
export function useShareFile() {
  const { t } = useLocale();

  return async (file: OutgoingFile, onSaved?: () => unknown): Promise<ShareOutcome> => {
    async function save() {
      if (!(await saveFile(file))) return;
      showToast({ message: t('sharing.saved', { name: file.name }) });
      await onSaved?.();
    }

    const outcome = await shareFile(file);
    if (outcome === 'unavailable') {
      const action = { label: t('sharing.saveToFiles'), onPress: save };
      showToast({ message: t('sharing.unavailable'), action });
    }
    return outcome;
  };
}
