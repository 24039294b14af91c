import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';

import { FailedLaunchScreen, OpenElsewhereScreen } from './launch/failed-launch-screen';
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
          <Providers>
            <FailedLaunchScreen {...failure} />
          </Providers>
        )}
      >
        <LaunchedApp />
      </ErrorBoundary>
    </>
  );
}

function LaunchedApp() {
  const launch = useLaunch();
  if (!launch) return null;
  const { store, settings, isOpenElsewhere } = launch;
  return (
    <Providers store={store} settings={settings}>
      {isOpenElsewhere ? <OpenElsewhereScreen /> : <Navigator />}
      {store && <Safeguards />}
    </Providers>
  );
}
