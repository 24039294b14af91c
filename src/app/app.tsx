import { StatusBar } from 'expo-status-bar';
import { useDeferredValue } from 'react';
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

/** All but the first screen is set up while SQLite opens, in short turns that never hold it up. */
function LaunchedApp() {
  const { store, settings, isOpenElsewhere } = useLaunch();
  const isUnderWay = useDeferredValue(true, false);
  if (!isUnderWay) return null;
  return (
    <Providers store={store} settings={settings}>
      {isOpenElsewhere ? <OpenElsewhereScreen /> : <Navigator />}
      {store && <Safeguards />}
    </Providers>
  );
}
