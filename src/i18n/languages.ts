/** Each by its own name for itself, which is how people look for theirs. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The first of the wanted languages that the app speaks, or English. */
export function supportedLanguage(...wanted: (string | null | undefined)[]): Language {
  return wanted.find((code): code is Language => !!code && code in LANGUAGE_NAMES) ?? 'en';
}

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
