import type { ReactNode } from 'react';

import { useNavigator } from '@/data/navigation';
import { usePagedRead } from '@/data/reads';
import { useToday } from '@/data/use-today';
import { type CalendarDate, daysBetween } from '@/domain/numbers/calendar-date';
import { DocumentRow } from '@/parts/directory/document-row';
import type { FirstWaiting } from '@/store/directory/home';
import { type DocumentSummary, listWaitingEstimates } from '@/store/documents/summaries';
import { Button } from '@/ui/controls/button';
import { Badge, StatusBadge } from '@/ui/layout/badge';
import { Screen } from '@/ui/layout/screen';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

const DAYS_OF_WARNING = 7;

export function WaitingEstimates({ waiting }: { waiting: FirstWaiting }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const showAll = () => navigator.navigate('Waiting');
  if (waiting.estimates.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('home.waiting')}>
        {waiting.hasMore && <Button variant="quiet" label={t('home.showAll')} onPress={showAll} />}
      </SectionHeading>
      {waiting.estimates.map((estimate) => (
        <WaitingRow key={estimate.id} estimate={estimate} />
      ))}
    </>
  );
}

export function WaitingScreen(): ReactNode {
  const { rows, loadMore } = usePagedRead(listWaitingEstimates, useToday());
  return (
    <Screen title={useLocale().t('home.waiting')} layout="fill">
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <WaitingRow estimate={item} />}
        onEndReached={loadMore}
      />
    </Screen>
  );
}

function WaitingRow({ estimate }: { estimate: DocumentSummary }) {
  return (
    <DocumentRow
      document={estimate}
      detail={joinDetails(estimate.clientName, estimate.number)}
      aside={<ExpiryBadge validUntil={estimate.validUntil} />}
    />
  );
}

export function ExpiryBadge({ validUntil }: { validUntil: CalendarDate | null }) {
  const { t } = useLocale();
  const today = useToday();
  const count = validUntil === null ? Infinity : daysBetween(today, validUntil);
  if (count > DAYS_OF_WARNING) return <StatusBadge status="sent" />;
  if (count < 0) return <Badge tone="danger" label={t('home.expired')} />;
  const label = count === 0 ? t('home.lastDay') : t('home.daysLeft', { count });
  return <Badge tone="warning" label={label} />;
}
