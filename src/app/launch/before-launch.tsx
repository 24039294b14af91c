import { type PropsWithChildren, useState } from 'react';

import { supportedLanguage } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import { deviceLocale } from '@/platform/device';

import { LocaleProvider } from '../providers';

/** For the screens that show without a store, and so in the device's language. */
export function BeforeLaunch({ children }: PropsWithChildren) {
  const [locale] = useState(() => {
    const { languages, region } = deviceLocale();
    return createLocale(supportedLanguage(...languages), region);
  });
  return <LocaleProvider locale={locale}>{children}</LocaleProvider>;
}
