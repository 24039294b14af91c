import currencyOfCountry from 'country-to-currency';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Environment } from '@/store/store';

export const environment: Environment = { now: () => Date.now(), newId: () => randomUUID() };

export const sha256 = (bytes: Uint8Array<ArrayBuffer>) =>
  digest(CryptoDigestAlgorithm.SHA256, bytes);

export function deviceLocale() {
  const locales = getLocales();
  const { regionCode, currencyCode } = locales[0];
  // A browser names its country but no currency.
  const currencies: Partial<Record<string, string>> = currencyOfCountry;
  return {
    languages: locales.map((locale) => locale.languageCode),
    region: regionCode,
    currency: currencyCode ?? currencies[regionCode ?? ''] ?? 'EUR',
  };
}
