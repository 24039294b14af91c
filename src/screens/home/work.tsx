import { useDeferredValue } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { useToday } from '@/data/use-today';
import type { CalendarDate } from '@/domain/numbers/calendar-date';
import { ProjectRow } from '@/parts/directory/project-row';
import type { Database } from '@/store/db/store';
import { getFirstWaiting, type Overview } from '@/store/directory/home';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

import { BackupReminder } from './backup-reminder';
import { FirstSteps } from './first-steps';
import { ExpiryBadge, WaitingEstimates } from './waiting-estimates';

/** The recent jobs, and then the others that wait for an answer. */
export function Work({ overview }: { overview: Overview }) {
  const { recent } = overview;
  const { t } = useLocale();
  const navigator = useNavigator();
  // What lies further down waits for the first frame, so that a launch shows the recent work sooner.
  const isTopDrawn = useDeferredValue(true, false);
  const waiting = useRead(readWaiting, useToday(), isTopDrawn && recent.map(({ id }) => id));

  return (
    <>
      {recent.length > 0 ? (
        <SectionHeading title={t('home.recent')} />
      ) : (
        <FirstSteps {...overview} />
      )}
      {recent.map((project) => {
        const sent = waiting?.ofRecent.find(({ projectId }) => projectId === project.id);
        return (
          <ProjectRow
            key={project.id}
            project={project}
            statusOf="work"
            waiting={sent && <ExpiryBadge validUntil={sent.validUntil} />}
            onPress={() => navigator.navigate('Project', { id: project.id })}
          />
        );
      })}
      {waiting && <WaitingEstimates waiting={waiting} />}
      {isTopDrawn && <BackupReminder />}
    </>
  );
}

async function readWaiting(db: Database, today: CalendarDate, recentIds: string[] | false) {
  return recentIds ? getFirstWaiting(db, today, recentIds) : undefined;
}
