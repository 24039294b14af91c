import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';

import { getOverview, type Overview } from '@/store/home';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/fields/search-field';
import { Stack } from '@/ui/layout';
import { useLocale } from '@/ui/locale';
import { Screen } from '@/ui/screen';

import { BackupReminder } from '../backup/backup-reminder';
import { useNavigator } from '../common/navigation';
import { useRead } from '../common/store';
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
  const { counts, recent } = overview;
  const canSearch = counts.clients > 0;
  const isSearching = canSearch && query.trim() !== '';

  return (
    <>
      <Stack padded style={flush}>
        {canSearch && (
          <SearchField label={t('home.search')} value={query} onChangeText={setQuery} />
        )}
        {!isSearching && (
          <>
            <Counts counts={counts} />
          </>
        )}
      </Stack>
      {isSearching ? (
        <SearchResults query={query} />
      ) : (
        <>
          {recent.length > 0 ? (
            <RecentProjects projects={recent} />
          ) : (
            <FirstSteps counts={counts} />
          )}
          <WaitingEstimates estimates={overview.waiting} hasMore={overview.hasMoreWaiting} />
          <BackupReminder />
        </>
      )}
    </>
  );
}

const flush = { paddingBottom: 0 };
