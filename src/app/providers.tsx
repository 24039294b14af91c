import { type PropsWithChildren, useMemo } from 'react';

import { SettingsContext, StoreContext, useRead } from '@/data/reads';
import { supportedLanguage } from '@/i18n/languages';
import { createLocale, type Locale } from '@/i18n/locale';
import { showFailure } from '@/parts/common/failure';
import { deviceLocale } from '@/platform/device';
import type { Store } from '@/store/db/store';
import { getSettings } from '@/store/directory/settings';
import { FailureContext } from '@/ui/controls/use-action';
import { UiProvider } from '@/ui/theme/ui-provider';

/** Gives the screens the store, the settings and the user's language. */
export function Providers({ store, children }: PropsWithChildren<{ store: Store }>) {
  return (
    <StoreContext value={store}>
      <SettingsProvider>{children}</SettingsProvider>
    </StoreContext>
  );
}

function SettingsProvider({ children }: PropsWithChildren) {
  const settings = useRead(getSettings);
  const language = supportedLanguage(settings?.language);
  const locale = useMemo(() => createLocale(language, deviceLocale().region), [language]);
  if (!settings) return null;
  return (
    <SettingsContext value={settings}>
      <LocaleProvider locale={locale}>{children}</LocaleProvider>
    </SettingsContext>
  );
}

/** All that a screen needs apart from the store. */
export function LocaleProvider({ locale, children }: PropsWithChildren<{ locale: Locale }>) {
  return (
    <FailureContext value={showFailure}>
      <UiProvider locale={locale}>{children}</UiProvider>
    </FailureContext>
  );
}
