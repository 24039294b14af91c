import type { ReactNode } from 'react';

import { useLocale } from '@/ui/locale';

import { useNavigator } from '../common/navigation';
import { ProjectChooser } from './project-chooser';

export function ProjectsScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <ProjectChooser
      title={useLocale().t('projects.title')}
      onChoose={(id) => navigator.navigate('Project', { id })}
    />
  );
}
