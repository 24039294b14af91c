import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { usePagedRead } from '@/data/reads';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/directory/project';
import { ProjectRow } from '@/parts/directory/project-row';
import { listProjects } from '@/store/directory/project-summaries';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/choices';
import { SearchField } from '@/ui/forms/fields/search-field';
import { EmptyState, NoMatches } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import type { TopBarProps } from '@/ui/layout/top-bar';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';

interface Props extends TopBarProps {
  onChoose: (projectId: string) => unknown;
}

/** A whole screen of projects to search, filter and add to. A new one arrives at the top. */
export function ProjectChooser({ onChoose, ...bar }: Props) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<ProjectStatus>();
  const { rows, loadMore } = usePagedRead(listProjects, { query, status });

  const statuses = [
    { value: undefined, label: t('common.all') },
    ...PROJECT_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) })),
  ];
  const empty = query ? (
    <NoMatches />
  ) : (
    <EmptyState icon={Building} title={t('projects.empty')} hint={t('projects.emptyHint')} />
  );
  function add() {
    navigator.navigate('ProjectForm');
    setQuery('');
    setStatus(undefined);
  }

  return (
    <Screen
      {...bar}
      layout="fill"
      footer={<Button variant="primary" icon={Plus} label={t('projects.new')} onPress={add} />}
    >
      <Stack padded style={aboveChips}>
        <SearchField label={t('projects.search')} value={query} onChangeText={setQuery} />
      </Stack>
      <Chips label={t('projects.status')} options={statuses} value={status} onChange={setStatus} />
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ProjectRow project={item} onPress={() => onChoose(item.id)} />}
        onEndReached={loadMore}
        ListEmptyComponent={rows && empty}
      />
    </Screen>
  );
}

const aboveChips = { paddingBottom: space.xs };
