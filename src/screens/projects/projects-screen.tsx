import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useOpenJob } from '@/parts/files/use-open-job';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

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
      {
        icon: Trash,
        label: t('projects.deleted.title'),
        onPress: () => navigator.navigate('RecentlyDeleted'),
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
