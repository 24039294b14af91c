import currencyOfCountry from 'country-to-currency';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Environment } from '@/store/db/store';

export const environment: Environment = { now: () => Date.now(), newId: () => randomUUID() };

export const sha256 = (bytes: Uint8Array<ArrayBuffer>) =>
  digest(CryptoDigestAlgorithm.SHA256, bytes);

/** Intl throws on anything else, and some Android makers put a word of their own here. */
const REGION = /^([A-Z]{2}|\d{3})$/;
/** What a region of several countries has for a currency. */
const NO_CURRENCY = 'XXX';

export function deviceLocale() {
  const locales = getLocales();
  const { regionCode, currencyCode } = locales[0];
  const region = regionCode && REGION.test(regionCode) ? regionCode : null;
  // A browser names its country but no currency.
  const currencies: Partial<Record<string, string>> = currencyOfCountry;
  return {
    languages: locales.map((locale) => locale.languageCode),
    region,
    currency: (currencyCode !== NO_CURRENCY && currencyCode) || (currencies[region ?? ''] ?? 'EUR'),
  };
}
