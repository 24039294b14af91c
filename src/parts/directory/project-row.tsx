import type { ProjectSummary } from '@/store/directory/project-summaries';
import type { Action } from '@/ui/controls/use-action';
import { StatusBadge } from '@/ui/layout/badge';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

interface Props {
  project: ProjectSummary;
  /** Home asks how the latest estimate stands, the other lists how the project does. */
  statusOf?: 'project' | 'latest';
  onPress: Action;
}

export function ProjectRow({ project, statusOf = 'project', onPress }: Props) {
  const { format } = useLocale();
  const { latest } = project;
  return (
    <Row
      title={project.name}
      detail={joinDetails(project.clientName, format.recentDay(project.updatedAt))}
      figure={latest ? format.money(latest.total, latest) : undefined}
      aside={<StatusBadge status={(statusOf === 'latest' && latest ? latest : project).status} />}
      onPress={onPress}
    />
  );
}
