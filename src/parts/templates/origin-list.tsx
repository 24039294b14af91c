import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Rows from 'lucide-react-native/icons/rows-3';
import { type ReactElement, useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { isFoundBy } from '@/domain/directory/search-text';
import type { Origin } from '@/domain/templates/template';
import type { Locale } from '@/i18n/locale';
import { listPastEstimates, listPastSections, type PastWork } from '@/store/templates/origins';
import { listTemplates, type TemplateSummary } from '@/store/templates/templates';
import { Button } from '@/ui/controls/button';
import { SearchField } from '@/ui/forms/fields/search-field';
import { EmptyState, NoMatches } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

type Entry = TemplateSummary | PastWork | 'templates' | 'past';

interface Props {
  /** What is offered of past jobs, below the templates. */
  past: 'estimates' | 'sections';
  onChoose: (origin: Origin, name: string) => unknown;
  /** Rows above the list, for as long as nothing is searched for. */
  first?: ReactElement;
}

/** Templates and past work to take lines from, for a `Screen` whose layout is `fill`. */
export function OriginList({ past, onChoose, first }: Props) {
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useNavigator();
  const [query, setQuery] = useState('');
  const templates = useRead(listTemplates);
  const work: PastWork[] | undefined = useRead(
    past === 'estimates' ? listPastEstimates : listPastSections,
  );
  const entries = useMemo(
    () => templates && entriesOf(templates, work ?? [], query),
    [templates, work, query],
  );

  function renderEntry(entry: Entry) {
    if (entry === 'past') return <SectionHeading title={t(`templates.past.${past}`)} />;
    if (entry === 'templates') {
      return (
        <SectionHeading title={t('templates.title')}>
          <Button
            variant="quiet"
            label={t('templates.manage')}
            onPress={() => navigation.push('Templates')}
          />
        </SectionHeading>
      );
    }
    if ('name' in entry) {
      const choose = () => onChoose({ templateId: entry.id }, entry.name);
      return (
        <Row
          icon={LayoutTemplate}
          title={entry.name}
          detail={describeTemplate(entry, locale)}
          onPress={choose}
        />
      );
    }
    const { fromId, headingId, heading, title, number, clientName, date } = entry;
    const name = heading || title || t('common.kinds.estimate');
    return (
      <Row
        icon={headingId ? Rows : FileText}
        title={name}
        detail={joinDetails(
          number,
          name !== title && title,
          clientName !== title && clientName,
          format.date(date),
        )}
        onPress={() => onChoose({ fromId, ...(headingId && { headingId }) }, name)}
      />
    );
  }

  const nothing = query ? <NoMatches /> : <NoTemplates />;
  return (
    <>
      <Stack padded>
        <SearchField label={t('templates.search')} value={query} onChangeText={setQuery} />
      </Stack>
      <List
        data={entries}
        keyExtractor={(_entry, index) => `${index}`}
        getItemType={(entry) => typeof entry}
        renderItem={({ item }) => renderEntry(item)}
        ListHeaderComponent={query ? null : first}
        ListEmptyComponent={entries && work ? nothing : null}
      />
    </>
  );
}

export function NoTemplates() {
  const { t } = useLocale();
  return (
    <EmptyState
      icon={LayoutTemplate}
      title={t('templates.empty')}
      hint={t('templates.emptyHint')}
    />
  );
}

export function describeTemplate(
  { lineCount, roomCount, isSample }: TemplateSummary,
  { t }: Locale,
) {
  return joinDetails(
    t('templates.lines', { count: lineCount }),
    roomCount > 0 && t('templates.measuresItself'),
    isSample && t('templates.sample'),
  );
}

function entriesOf(allTemplates: TemplateSummary[], allWork: PastWork[], query: string): Entry[] {
  const templates = allTemplates.filter(({ name }) => isFoundBy(name, query));
  const work = allWork.filter(
    ({ heading = '', title, number, clientName }) =>
      !query || isFoundBy(`${heading} ${title} ${number ?? ''} ${clientName}`, query),
  );
  const group = (heading: Entry, rows: Entry[]) => (rows.length > 0 ? [heading, ...rows] : []);
  return [...group('templates', templates), ...group('past', work)];
}
