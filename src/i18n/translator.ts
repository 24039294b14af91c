// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from './languages';
import * as en from './locales/en';
import * as es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export const STRINGS: Record<Language, object> = { en, es };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: { ...STRINGS[language] } } },
    initAsync: false,
    // React and the exporters escape text where they place it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
