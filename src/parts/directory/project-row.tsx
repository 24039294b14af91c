import type { ReactNode } from 'react';

import type { Amount } from '@/domain/pricing/job-total';
import type { ProjectSummary } from '@/store/directory/project-summaries';
import type { Action } from '@/ui/controls/use-action';
import { StatusBadge } from '@/ui/layout/badge';
import { Inline } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { Row } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';
import { Text } from '@/ui/theme/text';

interface Props {
  project: ProjectSummary;
  /** Home asks how the estimate stands, the other lists how the project does. */
  statusOf?: 'project' | 'work';
  /** The badge of an estimate that waits for an answer. */
  waiting?: ReactNode;
  onPress: Action;
}

/** Accepted work stands first, and a newer estimate beneath it. */
export function ProjectRow({ project, statusOf = 'project', waiting, onPress }: Props) {
  const { t, format } = useLocale();
  const { accepted, latest } = project;
  const money = (amount: Amount) => format.money(amount.total, amount);
  const isAccepted = accepted.length > 0;
  const estimateStatus = isAccepted ? 'accepted' : latest?.status;
  const status = (statusOf === 'work' && estimateStatus) || project.status;
  return (
    <Row
      title={project.name}
      detail={joinDetails(project.clientName, format.recentDay(project.updatedAt))}
      figure={isAccepted ? accepted.map(money).join(' + ') : latest ? money(latest) : undefined}
      aside={
        <>
          <Inline gap="xs" wrap>
            {!(waiting && status === 'sent') && <StatusBadge status={status} />}
            {waiting}
          </Inline>
          {isAccepted && latest && (
            <Text variant="detail" figure>
              {joinDetails(t(`statuses.${latest.status}`), money(latest))}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
