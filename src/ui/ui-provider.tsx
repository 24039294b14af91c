import { type PropsWithChildren, useMemo } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Locale } from '@/i18n/locale';

import { KeyboardProvider } from './keyboard';
import { LocaleContext } from './locale';
import { DialogProvider } from './overlays/dialogs';
import { ToastHost } from './overlays/toast';
import { useColors, useIsDark } from './theme';

export function UiProvider({ locale, children }: PropsWithChildren<{ locale: Locale }>) {
  return (
    <LocaleContext value={locale}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={usePaperTheme()}>
            <DialogProvider>{children}</DialogProvider>
          </PaperProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </LocaleContext>
  );
}

function usePaperTheme() {
  const colors = useColors();
  const base = useIsDark() ? MD3DarkTheme : MD3LightTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: colors.selected,
        onPrimary: colors.onSelected,
        background: colors.ground,
        surface: colors.surface,
        surfaceVariant: colors.divider,
        onSurface: colors.text,
        backdrop: colors.scrim,
      },
    }),
    [base, colors],
  );
}
