// Loaded while SQLite opens, so that the first statement need not wait for it.
import '@/store/schema';

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ComponentType, memo, useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createLinking } from '@/platform/linking';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useColors, useIsDark } from '@/ui/theme/theme';

import { ScreenBoundary } from './launch/screen-boundary';
import type { Routes } from './routes';
import { Stack } from './stack';
import { useRoutes } from './use-routes';

/** Through the navigator's options, each title would draw it again. */
const SET_BY_SCREENS = { enabled: false };

export const Navigator = memo(function Navigator() {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().ground } };
  const animation = useReducedMotion() ? 'fade' : 'default';
  const ref = useNavigationContainerRef();
  const closeStaleSheet = useCloseStaleSheet(ref);
  const { routes, onUnhandledAction } = useRoutes(ref);
  const screens = useMemo(() => routes && screensOf(routes), [routes]);
  const linking = useMemo(() => (routes ? linkingOf(routes) : undefined), [routes]);
  if (!screens) return null;
  return (
    <NavigationContainer
      {...{ ref, theme, linking, onUnhandledAction }}
      documentTitle={SET_BY_SCREENS}
      onReady={closeStaleSheet}
      onStateChange={closeStaleSheet}
    >
      <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false, animation }}>
        {screens}
      </Stack.Navigator>
    </NavigationContainer>
  );
});

/**
 * A browser's Back can change the screen under an open sheet. The navigator's state also changes
 * when it learns of more screens, and that must leave a question open.
 */
function useCloseStaleSheet(navigator: Pick<NavigationContainerRef<object>, 'getRootState'>) {
  const { dismiss } = useDialogs();
  const shownKey = useRef<string>(undefined);
  return () => {
    const key = navigator.getRootState()?.routes.at(-1)?.key;
    if (shownKey.current !== undefined && key !== shownKey.current) dismiss();
    shownKey.current = key;
  };
}

function screensOf(routes: Routes) {
  return Object.entries(routes).map(([name, { screen }]) => (
    <Stack.Screen key={name} name={name}>
      {({ route }) => {
        const Screen = screen() as ComponentType<object>;
        return (
          <ScreenBoundary>
            <Screen {...route.params} />
          </ScreenBoundary>
        );
      }}
    </Stack.Screen>
  ));
}

function linkingOf(routes: Routes) {
  const paths = Object.entries(routes).map(([name, { path }]) => [name, path] as const);
  return createLinking({ initialRouteName: 'Home', screens: Object.fromEntries(paths) });
}

/** Whether the user has asked their device for less movement. */
function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isOn) => isOn && setIsReduced(true));
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => listener.remove();
  }, []);
  return isReduced;
}
