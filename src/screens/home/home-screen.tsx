import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';

import { useNavigator } from '@/data/navigation';
import { useRead } from '@/data/reads';
import { getOverview, type Overview } from '@/store/directory/home';
import { Button } from '@/ui/controls/button';
import { SearchField } from '@/ui/forms/fields/search-field';
import { Columns } from '@/ui/layout/columns';
import { Stack } from '@/ui/layout/layout';
import { LoadingScreen } from '@/ui/layout/loading-screen';
import { Screen } from '@/ui/layout/screen';
import { useLocale } from '@/ui/theme/locale';
import { space } from '@/ui/theme/theme';
import { useIsDesk } from '@/ui/theme/use-is-desk';

import { Counts } from './counts';
import { SamplesBanner } from './sample-actions';
import { SearchResults } from './search-results';
import { Work } from './work';

export function HomeScreen(): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  const overview = useRead(getOverview);
  const openSettings = () => navigator.navigate('Settings');
  const start = () => navigator.navigate('NewEstimate');
  if (!overview) return <LoadingScreen />;

  return (
    <Screen
      title={t('common.appName')}
      exit="none"
      roomy
      actions={[{ icon: Settings, label: t('settings.title'), onPress: openSettings }]}
      footer={
        <Button variant="primary" icon={Plus} label={t('home.newEstimate')} onPress={start} />
      }
    >
      <Sections overview={overview} />
    </Screen>
  );
}

function Sections({ overview }: { overview: Overview }) {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const canSearch = overview.counts.clients > 0;
  const isSearching = canSearch && query.trim() !== '';
  // On a phone the results need the room.
  const showsCounts = useIsDesk() || !isSearching;

  return (
    <Columns
      side={
        <Stack padded style={flush}>
          {canSearch && (
            <SearchField label={t('home.search')} value={query} onChangeText={setQuery} />
          )}
          {showsCounts && <Counts counts={overview.counts} />}
          {showsCounts && overview.hasSamples && <SamplesBanner />}
        </Stack>
      }
    >
      {isSearching ? <SearchResults query={query} /> : <Work overview={overview} />}
    </Columns>
  );
}

const flush = { paddingTop: space.md, paddingBottom: 0 };
