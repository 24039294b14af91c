import DoorOpen from 'lucide-react-native/icons/door-open';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';

import { useNavigator } from '@/data/navigation';
import { useStore } from '@/data/reads';
import type { Project } from '@/domain/directory/project';
import { useDeleteQuestion } from '@/parts/directory/use-delete-question';
import { deleteProject } from '@/store/directory/projects';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useLocale } from '@/ui/theme/locale';

import { useSendJob } from './use-send-job';

export function useProjectMenu() {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const dialogs = useDialogs();
  const askToDelete = useDeleteQuestion();
  const sendJob = useSendJob();

  async function remove({ id, name }: Project) {
    if (!(await askToDelete('projects', id, name))) return;
    await store.write(deleteProject, id);
    navigator.goBack();
  }

  return (project: Project) =>
    dialogs.menu(project.name, [
      {
        icon: DoorOpen,
        label: t('measure.rooms'),
        onPress: () => navigator.navigate('Rooms', { projectId: project.id }),
      },
      { icon: Send, label: t('backup.job.send'), onPress: () => sendJob(project) },
      {
        icon: Trash,
        label: t('projects.delete'),
        destructive: true,
        onPress: () => remove(project),
      },
    ]);
}
