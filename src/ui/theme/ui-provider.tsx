import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Locale } from '@/i18n/locale';

import { declareLanguage } from '../controls/access';
import { TapShield } from '../controls/tap-shield';
import { InsetsProvider } from '../layout/insets';
import { KeyboardProvider } from '../layout/keyboard';
import { DialogProvider } from '../overlays/dialogs';
import { ToastHost } from '../overlays/toast';
import { LocaleContext } from './locale';
import { TextSizeProvider } from './text-size';
import { IsDarkContext } from './theme';

export function UiProvider({ locale, children }: PropsWithChildren<{ locale: Locale }>) {
  useEffect(() => declareLanguage(locale.language), [locale]);
  return (
    <LocaleContext value={locale}>
      <IsDarkContext value={useColorScheme() === 'dark'}>
        <TextSizeProvider>
          <InsetsProvider>
            <KeyboardProvider>
              <DialogProvider>{children}</DialogProvider>
              <ToastHost />
              <TapShield />
            </KeyboardProvider>
          </InsetsProvider>
        </TextSizeProvider>
      </IsDarkContext>
    </LocaleContext>
  );
}
