import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { useCopyCurrency } from '@/parts/document/use-copy-currency';
import { copyToProject, reachesAnotherClient } from '@/store/documents/copy-to-project';
import { getHeader, getLines } from '@/store/documents/read';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { useLocale } from '@/ui/theme/locale';

import { ProjectChooser } from './project-chooser';

export function CopyToProjectScreen({ id }: { id: string }): ReactNode {
  const { t } = useLocale();
  const store = useStore();
  const navigator = useNavigator();
  const currencyFor = useCopyCurrency();
  const header = useRead(getHeader, id);
  if (!header) return <LoadingScreen />;

  /** Back from the copy leads to its own project, not to a look-alike in another. */
  const copyTo = async (projectId: string) => {
    const startsAfresh = await store.read(reachesAnotherClient, id, projectId);
    const currency = startsAfresh ? undefined : await currencyFor(header);
    if (!startsAfresh && !currency) return;
    const hasLinesToAdd = startsAfresh && (await store.read(getLines, id)).length > 0;
    const copyId = await store.write(copyToProject, id, projectId, currency);
    navigator.reset({
      routes: [
        { name: 'Home' },
        { name: 'Project', params: { id: projectId } },
        { name: 'Editor', params: { id: copyId } },
        ...(hasLinesToAdd
          ? [{ name: 'AddTemplate', params: { id: copyId, fromId: id } } as const]
          : []),
      ],
    });
  };
  return <ProjectChooser title={t('projects.copyTo')} exit="close" onChoose={copyTo} />;
}
