import { createContext } from 'react';

import type { Locale } from '@/i18n/locale';

import { useProvided } from './use-provided';

export const LocaleContext = createContext<Locale | null>(null);

/** The user's translator and formatters. */
export function useLocale(): Locale {
  return useProvided(LocaleContext);
}
