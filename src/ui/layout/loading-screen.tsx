import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { useColors } from '../theme/theme';
import { Box } from './box';
import { useInsets } from './insets';
import { Screen } from './screen';
import { TOP_BAR_HEIGHT } from './top-bar';

const SLOW_MS = 1_000;

/**
 * A read takes a few milliseconds, for which the top bar's colour is enough: a whole screen would
 * only be built to be thrown away. One that waits behind long work gets a way back.
 */
export function LoadingScreen() {
  const [isSlow, setIsSlow] = useState(false);
  const navigation = use(NavigationContext);
  const bar = {
    boxSizing: 'content-box',
    height: TOP_BAR_HEIGHT,
    paddingTop: useInsets().top,
    backgroundColor: useColors().bar,
  } as const;
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return <Box aria-busy style={bar} />;
  return <Screen title="" exit={navigation?.canGoBack() ? 'back' : 'none'} />;
}
