import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';

import { Navigator } from '@/screens/navigator';
import { Providers } from '@/screens/providers';
import { BeforeLaunch } from '@/screens/start/before-launch';
import { FailedLaunchScreen } from '@/screens/start/failed-launch-screen';
import { OpenElsewhereScreen } from '@/screens/start/open-elsewhere-screen';
import { Safeguards } from '@/screens/start/safeguards';
import { useLaunch } from '@/screens/start/use-launch';

export default function App() {
  return (
    <>
      <StatusBar style="light" />
      <ErrorBoundary
        fallbackRender={(failure) => (
          <BeforeLaunch>
            <FailedLaunchScreen {...failure} />
          </BeforeLaunch>
        )}
      >
        <LaunchedApp />
      </ErrorBoundary>
    </>
  );
}

function LaunchedApp() {
  const launch = useLaunch();
  if (launch === 'opening') return null;
  if (launch === 'openElsewhere') {
    return (
      <BeforeLaunch>
        <OpenElsewhereScreen />
      </BeforeLaunch>
    );
  }
  return (
    <Providers store={launch}>
      <Safeguards />
      <Navigator />
    </Providers>
  );
}
