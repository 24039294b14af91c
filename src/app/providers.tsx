import { type PropsWithChildren, useMemo } from 'react';

import { SettingsContext, StoreContext } from '@/data/reads';
import type { Settings } from '@/domain/directory/settings';
import { supportedLanguage } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { showFailure } from '@/parts/common/failure';
import { deviceLocale } from '@/platform/device';
import type { Store } from '@/store/db/store';
import { FailureContext } from '@/ui/controls/use-action';
import { UiProvider } from '@/ui/theme/ui-provider';

type Props = PropsWithChildren<{ store?: Store | null; settings?: Settings | null }>;

/** Gives the screens the store, the settings and the user's language: without those, the device's. */
export function Providers({ store = null, settings = null, children }: Props) {
  const language = supportedLanguage(
    ...(settings ? [settings.language] : deviceLocale().languages),
  );
  const usesDollars = settings?.currency === 'USD';
  const locale = useMemo(
    () => createLocale(language, deviceLocale().region, usesDollars),
    [language, usesDollars],
  );
  return (
    <StoreContext value={store}>
      <SettingsContext value={settings}>
        <FailureContext value={showFailure}>
          <UiProvider locale={locale}>{children}</UiProvider>
        </FailureContext>
      </SettingsContext>
    </StoreContext>
  );
}
