import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import { listClients } from '@/store/clients';
import { Button } from '@/ui/button';
import { EmptyState, NoMatches } from '@/ui/empty-state';
import { SearchField } from '@/ui/fields/search-field';
import { Stack } from '@/ui/layout';
import { List } from '@/ui/list';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { useNavigator } from '../common/navigation';
import { usePagedRead } from '../common/store';
import { ClientRow } from './client-row';

export function ClientsScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <ClientList
      title={useLocale().t('clients.title')}
      onChoose={(id) => navigator.navigate('Client', { id })}
      onCreate={() => navigator.navigate('ClientForm')}
    />
  );
}

/** Opens over the project form, which keeps what was typed and is handed the client. */
export function ClientChooserScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <ClientList
      title={useLocale().t('clients.choose')}
      onChoose={(clientId) => navigator.popTo('ProjectForm', { clientId }, { merge: true })}
      onCreate={(name) => navigator.navigate('ClientForm', { name, returnTo: 'ProjectForm' })}
    />
  );
}

interface Props {
  title: string;
  onChoose: (id: string) => void;
  onCreate: (searched: string) => void;
}

function ClientList({ title, onChoose, onCreate }: Props) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const { rows, loadMore } = usePagedRead(listClients, query);
  const empty = query ? (
    <NoMatches />
  ) : (
    <EmptyState icon={User} title={t('clients.empty')} hint={t('clients.emptyHint')} />
  );
  const add = { icon: Plus, label: t('clients.new'), onPress: () => onCreate(query.trim()) };

  return (
    <Screen title={title} layout="fill" footer={<Button variant="primary" {...add} />}>
      <Stack padded>
        <SearchField label={t('clients.search')} value={query} onChangeText={setQuery} />
      </Stack>
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClientRow client={item} onPress={() => onChoose(item.id)} />}
        onEndReached={loadMore}
        ListEmptyComponent={rows && empty}
      />
    </Screen>
  );
}
