import { useNavigator } from '@/data/navigation';
import { ProjectRow } from '@/parts/directory/project-row';
import type { ProjectSummary } from '@/store/directory/project-summaries';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

export function RecentProjects({ projects }: { projects: readonly ProjectSummary[] }) {
  const navigator = useNavigator();
  return (
    <>
      <SectionHeading title={useLocale().t('home.recent')} />
      {projects.map((project) => (
        <ProjectRow
          key={project.id}
          project={project}
          statusOf="work"
          onPress={() => navigator.navigate('Project', { id: project.id })}
        />
      ))}
    </>
  );
}
