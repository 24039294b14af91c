import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type { ReactNode } from 'react';

import { useLocale } from '@/ui/locale';
import { useDialogs } from '@/ui/overlays/dialogs';

import { useOpenJob } from '../backup/use-open-job';
import { useNavigator } from '../common/navigation';
import { ProjectChooser } from './project-chooser';

export function ProjectsScreen(): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const openJob = useOpenJob();
  const openMenu = () =>
    dialogs.menu(t('projects.title'), [
      {
        icon: FolderInput,
        label: t('backup.job.open'),
        detail: t('backup.job.openHint'),
        onPress: openJob,
      },
    ]);
  return (
    <ProjectChooser
      title={t('projects.title')}
      actions={[{ icon: EllipsisVertical, label: t('common.more'), onPress: openMenu }]}
      onChoose={(id) => navigator.navigate('Project', { id })}
    />
  );
}
