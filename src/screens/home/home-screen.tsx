import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';

import { getOverview, type Overview } from '@/store/home';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { SearchField } from '@/ui/fields/search-field';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { useIsDesk } from '@/ui/use-is-desk';

import { BackupReminder } from '../backup/backup-reminder';
import { useNavigator } from '../common/navigation';
import { useRead } from '../common/store';
import { SamplesBanner } from '../samples/sample-actions';
import { Counts } from './counts';
import { FirstSteps } from './first-steps';
import { RecentProjects } from './recent-projects';
import { SearchResults } from './search-results';
import { useToday } from './use-today';
import { WaitingEstimates } from './waiting-estimates';

export function HomeScreen(): ReactNode {
  const { t } = useLocale();
  const navigator = useNavigator();
  const overview = useRead(getOverview, useToday());
  const openSettings = () => navigator.navigate('Settings');
  const start = () => navigator.navigate('NewEstimate');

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
      {overview && <Sections overview={overview} />}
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

function Work({ overview }: { overview: Overview }) {
  const { recent, waiting, hasMoreWaiting } = overview;
  return (
    <>
      {recent.length > 0 ? <RecentProjects projects={recent} /> : <FirstSteps {...overview} />}
      <WaitingEstimates estimates={waiting} hasMore={hasMoreWaiting} />
      <BackupReminder />
    </>
  );
}

const flush = { paddingTop: space.md, paddingBottom: 0 };
