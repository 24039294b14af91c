import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';

import { getOverview, type Overview } from '@/store/home';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/fields/search-field';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';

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

  return (
    <>
      {canSearch && (
        <Stack padded style={flush}>
          <SearchField label={t('home.search')} value={query} onChangeText={setQuery} />
        </Stack>
      )}
      {canSearch && query.trim() ? <SearchResults query={query} /> : <Work overview={overview} />}
    </>
  );
}

function Work({ overview }: { overview: Overview }) {
  const { counts, recent, waiting, hasMoreWaiting, hasSamples } = overview;
  return (
    <>
      <Stack padded style={flush}>
        <Counts counts={counts} />
        {hasSamples && <SamplesBanner />}
      </Stack>
      {recent.length > 0 ? <RecentProjects projects={recent} /> : <FirstSteps {...overview} />}
      <WaitingEstimates estimates={waiting} hasMore={hasMoreWaiting} />
      <BackupReminder />
    </>
  );
}

const flush = { paddingTop: space.md, paddingBottom: 0 };
