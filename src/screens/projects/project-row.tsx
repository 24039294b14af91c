import type { ProjectSummary } from '@/store/project-summaries';
import { StatusBadge } from '@/ui/badge';
import { useLocale } from '@/ui/locale';
import { Row } from '@/ui/row';
import type { Action } from '@/ui/use-action';

import { joinDetails } from '../common/details';

interface Props {
  project: ProjectSummary;
  /** Home asks how the latest estimate stands, the other lists how the project does. */
  statusOf?: 'project' | 'estimate';
  onPress: Action;
}

export function ProjectRow({ project, statusOf = 'project', onPress }: Props) {
  const { format } = useLocale();
  const { latest } = project;
  return (
    <Row
      title={project.name}
      detail={joinDetails(project.clientName, format.recentDay(project.updatedAt))}
      figure={latest ? format.money(latest.total, latest.currency) : undefined}
      aside={<StatusBadge status={(statusOf === 'estimate' && latest ? latest : project).status} />}
      onPress={onPress}
    />
  );
}
