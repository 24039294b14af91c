import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Locale } from '@/i18n/locale';

import { declareLanguage } from '../controls/access';
import { KeyboardProvider } from '../layout/keyboard';
import { DialogProvider } from '../overlays/dialogs';
import { ToastHost } from '../overlays/toast';
import { LocaleContext } from './locale';
import { TextSizeProvider } from './text-size';
import { IsDarkContext, useColors, useIsDark } from './theme';
import { useReducedMotion } from './use-reduced-motion';

export function UiProvider({ locale, children }: PropsWithChildren<{ locale: Locale }>) {
  useEffect(() => declareLanguage(locale.language), [locale]);
  return (
    <LocaleContext value={locale}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <TextSizeProvider>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemedPaper>
                <DialogProvider>{children}</DialogProvider>
              </ThemedPaper>
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </TextSizeProvider>
      </IsDarkContext>
    </LocaleContext>
  );
}

/** Names every colour that Paper's parts use here: importing its own themes would ship all of Paper. */
function ThemedPaper({ children }: PropsWithChildren) {
  const colors = useColors();
  const dark = useIsDark();
  const isStill = useReducedMotion();
  const theme = useMemo(
    () => ({
      dark,
      animation: { scale: isStill ? 0 : 1 },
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
    [dark, colors, isStill],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
