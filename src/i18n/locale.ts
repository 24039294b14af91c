import { createFormats, type Formats } from './formats';
import type { Language } from './languages';
import { createI18n, type Translate } from './translator';

/** How to speak to one reader: the app's user, or the client that a document is for. */
export interface Locale {
  language: Language;
  /** The device's country, which decides how numbers and dates are written. */
  region: string | null;
  /**
   * Whether the business is in the United States, with its feet and sales tax. Many devices elsewhere
   * are set to American English, so its currency has to say so too.
   */
  isUS: boolean;
  /** `es-MX`. */
  tag: string;
  t: Translate;
  format: Formats;
}

/** Each is slow to make, and a locale is made again for a change of currency or a document. */
const translators: Record<string, ReturnType<typeof createI18n>> = {};

export function createLocale(
  language: Language,
  region: string | null = null,
  usesDollars = false,
): Locale {
  const isUS = region === 'US' && usesDollars;
  const tag = region ? `${language}-${region}` : language;
  const i18n = (translators[tag] ??= createI18n(language, tag));
  const t = remembering(i18n.getFixedT(tag));
  const format = createFormats(tag, t, isUS);
  // `{{count, number}}` in a string is then written like every other figure.
  i18n.services.formatter?.add('number', format.count);
  return { language, region, isUS, tag, t, format };
}

/** A screen asks for dozens of plain strings at each render, and i18next resolves each one afresh. */
function remembering(translate: Translate): Translate {
  const lookUp = translate as unknown as (key: unknown, options?: unknown) => unknown;
  const plain = new Map<unknown, unknown>();
  function t(key: unknown, options?: unknown) {
    if (options !== undefined) return lookUp(key, options);
    if (!plain.has(key)) plain.set(key, lookUp(key));
    return plain.get(key);
  }
  return t as unknown as Translate;
}
