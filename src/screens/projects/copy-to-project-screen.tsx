import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead, useStore } from '@/data/reads';
import { useCopyCurrency } from '@/parts/document/use-copy-currency';
import { copyToProject } from '@/store/documents/copy-to-project';
import { getHeader } from '@/store/documents/read';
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
    const currency = await currencyFor(header);
    if (!currency) return;
    const copyId = await store.write(copyToProject, id, projectId, currency);
    navigator.reset({
      routes: [
        { name: 'Home' },
        { name: 'Project', params: { id: projectId } },
        { name: 'Editor', params: { id: copyId } },
      ],
    });
  };
  return <ProjectChooser title={t('projects.copyTo')} exit="close" onChoose={copyTo} />;
}
