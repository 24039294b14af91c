import type { Language } from './languages';

export interface Strings {
  [key: string]: string | Strings;
}

/** A phone reads a language from its bundle when it is first used. */
export const STRINGS: Record<Language, () => Strings> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
};

/** In a browser a language has to be fetched before it can be used. */
export async function fetchLanguage(_language: Language): Promise<void> {}
