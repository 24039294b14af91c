import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { Environment } from '@/store/store';

export const environment: Environment = { now: () => Date.now(), newId: () => randomUUID() };

export const sha256 = (bytes: Uint8Array<ArrayBuffer>) =>
  digest(CryptoDigestAlgorithm.SHA256, bytes);

export function deviceLocale() {
  const locales = getLocales();
  return {
    languages: locales.map((locale) => locale.languageCode),
    region: locales[0].regionCode,
    currency: locales[0].currencyCode ?? 'EUR',
  };
}
