import FileText from 'lucide-react-native/icons/file-text';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Rows from 'lucide-react-native/icons/rows-3';
import { type ReactElement, useMemo, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { isFoundBy } from '@/domain/directory/search-text';
import type { Origin } from '@/domain/templates/template';
import type { Locale } from '@/i18n/locale';
import { listPastWork, type PastWork } from '@/store/templates/origins';
import { listTemplates, type TemplateSummary } from '@/store/templates/templates';
import { Button } from '@/ui/controls/button';
import { SearchField } from '@/ui/forms/fields/search-field';
import { EmptyState, NoMatches } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { joinDetails } from '@/ui/lists/details';
import { List } from '@/ui/lists/list';
import { Row, SectionHeading } from '@/ui/lists/row';
import { useLocale } from '@/ui/theme/locale';

type Group = 'templates' | 'own' | 'sections' | 'estimates';
type Entry = TemplateSummary | PastWork | Group;

const NO_WORK = { own: [], sections: [], estimates: [] };

interface Props {
  /** The estimate that the lines are for, once there is one. It is offered sections too. */
  target?: { id: string; isEmpty: boolean };
  onChoose: (origin: Origin, name: string) => unknown;
  /** Rows above the list, for as long as nothing is searched for. */
  first?: ReactElement;
}

/** Templates and past work to take lines from, for a `Screen` whose layout is `fill`. */
export function OriginList({ target, onChoose, first }: Props) {
  const locale = useLocale();
  const { t, format } = locale;
  const navigation = useNavigator();
  const [query, setQuery] = useState('');
  const templates = useRead(listTemplates);
  const { id, isEmpty = true } = target ?? {};
  const work = useRead(listPastWork, id);
  const entries = useMemo(
    () => templates && entriesOf({ ...NO_WORK, ...work, templates }, query, isEmpty),
    [templates, work, query, isEmpty],
  );

  function renderEntry(entry: Entry) {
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
    if (typeof entry === 'string') return <SectionHeading title={t(`templates.past.${entry}`)} />;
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
    t('prices.lines', { count: lineCount }),
    roomCount > 0 && t('templates.measuresItself'),
    isSample && t('templates.sample'),
  );
}

/** An empty estimate is more likely to want a whole job than a section. */
function entriesOf(
  groups: Record<Group, (TemplateSummary | PastWork)[]>,
  query: string,
  isEmpty: boolean,
): Entry[] {
  const order: Group[] = isEmpty
    ? ['templates', 'estimates', 'sections']
    : ['templates', 'own', 'sections', 'estimates'];
  return order.flatMap((group) => {
    const rows = groups[group].filter((row) => !query || isFoundBy(searchTextOf(row), query));
    return rows.length > 0 ? [group, ...rows] : [];
  });
}

function searchTextOf(row: TemplateSummary | PastWork): string {
  return 'name' in row ? row.name : [row.heading, row.title, row.number, row.clientName].join(' ');
}
