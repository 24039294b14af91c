// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from './languages';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

interface Strings {
  [key: string]: string | Strings;
}

/** A language is loaded when it is first spoken. */
export const STRINGS: Record<Language, () => Strings> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
};

/** Romance languages have a plural of their own for millions, for which the usual one serves. */
function withMillions(strings: Strings): Strings {
  const all: Strings = {};
  for (const [key, value] of Object.entries(strings)) {
    all[key] = typeof value === 'string' ? value : withMillions(value);
    if (key.endsWith('_other')) all[key.replace(/other$/, 'many')] = value;
  }
  return all;
}

/** The tag's region matters to plurals: none is singular in Brazil, and plural in Portugal. */
export function createI18n(language: Language, tag: string): i18n {
  const instance = createInstance();
  const strings = STRINGS[language]();
  const hasMillions = new Intl.PluralRules(tag).select(1_000_000) === 'many';
  void instance.init({
    lng: tag,
    resources: { [tag]: { translation: hasMillions ? withMillions(strings) : strings } },
    initAsync: false,
    // React and the exporters escape text where they place it.
    interpolation: { escapeValue: false },
  });
  return instance;
}
