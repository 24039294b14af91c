import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Locale } from '@/i18n/locale';

import { KeyboardProvider } from './keyboard';
import { LocaleContext } from './locale';
import { DialogProvider } from './overlays/dialogs';
import { ToastHost } from './overlays/toast';
import { IsDarkContext, useColors, useIsDark } from './theme';

export function UiProvider({ locale, children }: PropsWithChildren<{ locale: Locale }>) {
  return (
    <LocaleContext value={locale}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemedPaper>
              <DialogProvider>{children}</DialogProvider>
            </ThemedPaper>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </IsDarkContext>
    </LocaleContext>
  );
}

/** Names every colour that Paper's parts use here: importing its own themes would ship all of Paper. */
function ThemedPaper({ children }: PropsWithChildren) {
  const colors = useColors();
  const dark = useIsDark();
  const theme = useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.selected,
        onPrimary: colors.onSelected,
        background: colors.ground,
        surface: colors.surface,
        surfaceVariant: colors.divider,
        onSurface: colors.text,
        backdrop: colors.scrim,
      },
    }),
    [dark, colors],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
