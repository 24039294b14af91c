// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from './languages';
import type english from './locales/en.json';
import { STRINGS, type Strings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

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
