import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { fileName } from '@/domain/file-name';
import type { Project } from '@/domain/project';
import { makeJobFile } from '@/store/jobs/job-file';
import { useLocale } from '@/ui/locale';
import { useDialogs } from '@/ui/overlays/dialogs';

import { useStore } from '../common/store';
import { useShareFile } from '../common/use-share-file';
import { installation } from '../start/installation';
import { APP_FILE_TYPE } from './use-export-backup';
import { useFileWork } from './use-file-work';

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
