import { installation } from '@/data/installation';
import { useStore } from '@/data/reads';
import { fileName } from '@/domain/documents/file-name';
import { calendarDateOf, type Instant } from '@/domain/numbers/calendar-date';
import type { Translate } from '@/i18n/translator';
import type { OutgoingFile } from '@/platform/outgoing';
import { makeBackup, markExported } from '@/store/backup/backup';
import { useDialogs } from '@/ui/overlays/dialogs';
import { showToast } from '@/ui/overlays/toast';
import { useLocale } from '@/ui/theme/locale';

import { useFileWork } from './use-file-work';
import { useShareFile } from './use-share-file';

export const APP_FILE_TYPE = 'application/octet-stream';

export function backupFile(bytes: Uint8Array, madeAt: Instant, t: Translate): OutgoingFile {
  const title = `${t('common.appName')} ${calendarDateOf(madeAt)}`;
  return { name: fileName(title, 'backup'), bytes, type: APP_FILE_TYPE };
}

export function useExportBackup() {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const share = useShareFile();
  const work = useFileWork('backup');

  return async () => {
    const made = await work(t('backup.making'), (pace) => makeBackup(installation, store, pace));
    if (!made) return;
    const onSaved = () => markExported(store, made.madeAt);
    const outcome = await share(backupFile(made.bytes, made.madeAt, t), onSaved);
    if (outcome === 'cancelled' || outcome === 'unavailable') return;
    // Neither a phone's share sheet nor a browser's download says whether the file was kept.
    if (await dialogs.confirm(t('backup.didYouSave', { returnObjects: true }))) {
      await onSaved();
      showToast({ message: t('backup.exported') });
    }
  };
}
