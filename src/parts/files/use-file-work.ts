import type { Pace } from '@/pacing/pace';
import { FileRefusal } from '@/store/backup/refusal';
import { FILE_KINDS, type FileKind } from '@/store/backup/sealed-file';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLongWork } from '@/ui/overlays/use-long-work';
import { useLocale } from '@/ui/theme/locale';

/**
 * Long work on a backup or a job. The result is undefined if the user cancels, or if the file is
 * refused, in which case they are told why.
 */
export function useFileWork(kind: FileKind) {
  const { t } = useLocale();
  const dialogs = useDialogs();
  const longWork = useLongWork();

  return async <Result>(title: string, work: (pace: Pace) => Promise<Result>) => {
    try {
      return await longWork(title, work);
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      const limit = FILE_KINDS[kind].maxMegabytes;
      const message = t(`backup.refusal.${error.code}`, { limit });
      await dialogs.notice({ title: t('backup.refusal.title'), message });
      return undefined;
    }
  };
}
