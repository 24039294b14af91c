import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { installation } from '@/data/installation';
import { useStore } from '@/data/reads';
import type { Project } from '@/domain/directory/project';
import { fileName } from '@/domain/documents/file-name';
import { APP_FILE_TYPE } from '@/parts/files/use-export-backup';
import { useFileWork } from '@/parts/files/use-file-work';
import { useShareFile } from '@/parts/files/use-share-file';
import { makeJobFile } from '@/store/jobs/job-file';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

export function useSendJob() {
  const { t } = useLocale();
  const store = useStore();
  const dialogs = useDialogs();
  const share = useShareFile();
  const work = useFileWork('job');

  return async ({ id, name }: Project) => {
    const withCosts = await dialogs.choose({
      title: t('backup.job.send'),
      message: t('backup.job.sendHint'),
      options: [
        { value: false, icon: EyeOff, label: t('backup.job.withoutCosts') },
        {
          value: true,
          icon: Eye,
          label: t('backup.job.withCosts'),
          detail: t('backup.job.withCostsHint'),
        },
      ],
    });
    if (withCosts === undefined) return;
    const bytes = await work(name, () => makeJobFile(installation, store, id, { withCosts }));
    if (bytes) await share({ name: fileName(name, 'job'), bytes, type: APP_FILE_TYPE });
  };
}
