import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/project';
import { listProjects } from '@/store/project-summaries';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { EmptyState, NoMatches } from '@/ui/empty-state';
import { SearchField } from '@/ui/fields/search-field';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/list';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import type { TopBarProps } from '@/ui/top-bar';

import { useNavigator } from '../common/navigation';
import { usePagedRead } from '../common/store';
import { ProjectRow } from './project-row';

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
