import type { NavigationAction } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { StoreContext } from '@/data/reads';
import { LANGUAGES } from '@/i18n/languages';
import { fetchLanguage } from '@/i18n/strings';
import { HomeScreen } from '@/screens/home/home-screen';
import type { Store } from '@/store/db/store';
import { afterNextFrame } from '@/ui/layout/after-next-frame.web';

import type { Routes } from './routes';
import type { NavigatorRef } from './use-routes';

const HOME_ALONE: Routes = { Home: { screen: () => HomeScreen, path: '' } };

/**
 * A browser parses all of a script before it runs any, so the other screens are a second script,
 * which is loaded once Home is drawn. A link to one of them, or a tap that is quicker, waits.
 */
export function useRoutes(navigator: NavigatorRef) {
  const store = use(StoreContext);
  const { showBoundary } = useErrorBoundary();
  const [startsAtHome] = useState(() => location.search === '');
  const [all, setAll] = useState<Routes | null>(null);
  const earlyTap = useRef<NavigationAction>(null);

  useEffect(() => {
    const turn = startsAtHome ? store && homeIsDrawn(store) : Promise.resolve();
    turn?.then(fetchTheRest).then(({ ROUTES }) => setAll(ROUTES), showBoundary);
  }, [startsAtHome, store, showBoundary]);

  useEffect(() => {
    if (all && earlyTap.current) navigator.current?.dispatch(earlyTap.current);
  }, [all, navigator]);

  return {
    routes: all ?? (startsAtHome ? HOME_ALONE : null),
    onUnhandledAction: all ? undefined : (action: NavigationAction) => (earlyTap.current = action),
  };
}

async function homeIsDrawn(store: Store) {
  // The store answers in order, so this comes after the reads that Home has just asked for.
  await store.read(async () => undefined);
  await new Promise<void>(afterNextFrame);
  // What lies further down on Home is drawn a frame later.
  await new Promise<void>(afterNextFrame);
}

/** Beyond Home any language may be needed at once, since a document is written in its client's. */
async function fetchTheRest() {
  const [routes] = await Promise.all([import('./routes'), ...LANGUAGES.map(fetchLanguage)]);
  return routes;
}
