import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ComponentType, memo } from 'react';

import { createLinking } from '@/platform/linking';
import { useDialogs } from '@/ui/overlays/dialogs';
import { useColors, useIsDark } from '@/ui/theme/theme';
import { useReducedMotion } from '@/ui/theme/use-reduced-motion';

import { ScreenBoundary } from './launch/screen-boundary';
import { ROUTES } from './routes';
import { Stack } from './stack';

const screens = Object.entries(ROUTES).map(([name, { screen }]) => (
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

const linking = createLinking({
  initialRouteName: 'Home',
  screens: Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
});

export const Navigator = memo(function Navigator() {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().ground } };
  const animation = useReducedMotion() ? 'fade' : 'default';
  // A browser's Back can change the screen under an open sheet.
  const { dismiss } = useDialogs();
  return (
    <NavigationContainer theme={theme} linking={linking} onStateChange={dismiss}>
      <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false, animation }}>
        {screens}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
