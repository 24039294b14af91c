import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { usePagedRead } from '@/data/reads';
import { ClientRow } from '@/parts/directory/client-row';
import { listClients } from '@/store/directory/clients';
import { Button } from '@/ui/controls/button';
import { SearchField } from '@/ui/forms/fields/search-field';
import { EmptyState, NoMatches } from '@/ui/layout/empty-state';
import { Stack } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/screen';
import { List } from '@/ui/lists/list';
import { useLocale } from '@/ui/theme/locale';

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
