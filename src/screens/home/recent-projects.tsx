import type { ProjectSummary } from '@/store/project-summaries';
import { useLocale } from '@/ui/locale';
import { SectionHeading } from '@/ui/row';

import { useNavigator } from '../common/navigation';
import { ProjectRow } from '../projects/project-row';

export function RecentProjects({ projects }: { projects: readonly ProjectSummary[] }) {
  const navigator = useNavigator();
  return (
    <>
      <SectionHeading title={useLocale().t('home.recent')} />
      {projects.map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          statusOf="estimate"
          onPress={() => navigator.navigate('Project', { id: project.id })}
        />
      ))}
    </>
  );
}
