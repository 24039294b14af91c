import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';

import { BeforeLaunch } from './launch/before-launch';
import { FailedLaunchScreen } from './launch/failed-launch-screen';
import { OpenElsewhereScreen } from './launch/open-elsewhere-screen';
import { Safeguards } from './launch/safeguards';
import { useLaunch } from './launch/use-launch';
import { Navigator } from './navigator';
import { Providers } from './providers';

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
