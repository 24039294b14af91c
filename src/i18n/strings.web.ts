// Every byte of the first script delays a launch, so each language is a script of its own.
import { type Language, LANGUAGES } from './languages';
import english from './locales/en.json';
import type { Strings } from './strings';

const SCRIPTS: Record<Language, () => Promise<{ default: Strings }>> = {
  // English is always here, to say that a launch failed even if no script can be fetched.
  en: async () => ({ default: english }),
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  it: () => import('./locales/it.json'),
  pt: () => import('./locales/pt.json'),
};

const fetched = new Map<Language, Strings>();

export const STRINGS = Object.fromEntries(
  LANGUAGES.map((language) => [language, () => fetched.get(language) ?? english]),
);

export async function fetchLanguage(language: Language): Promise<void> {
  fetched.set(language, (await SCRIPTS[language]()).default);
}
