import { LANGUAGES } from './languages';
import { createLocale } from './locale';
import { STRINGS } from './translator';

const flatten = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** Each key with the placeholders of its text. */
const shapeOf = (language) =>
  Object.fromEntries(
    flatten(STRINGS[language]()).map(([key, text]) => [
      key,
      text.trim() && [...new Set(text.match(/(?<={{)\w+/g))].sort(),
    ]),
  );

test.each(LANGUAGES)('%s has every key, with the same placeholders', (language) => {
  expect(shapeOf(language)).toEqual(shapeOf('en'));
  expect(Object.values(shapeOf(language))).not.toContain('');
});

test.each(LANGUAGES)('no count shows a raw key in %s', (language) => {
  const { t } = createLocale(language);
  const plurals = Object.keys(shapeOf(language)).filter((key) => key.endsWith('_other'));
  expect(plurals).not.toEqual([]);
  for (const key of plurals.map((plural) => plural.replace('_other', ''))) {
    for (const count of [0, 1, 2, 1_000_000]) expect(t(key, { count })).not.toContain(key);
  }
});

test.each(LANGUAGES)('a message in %s quotes a button by its label', (language) => {
  const { t } = createLocale(language);
  expect(t('backup.refusal.isBackup')).toContain(t('backup.restore'));
  expect(t('backup.refusal.isJob')).toContain(t('backup.job.open'));
});

test('figures follow the region and stay exact past 2^53', () => {
  const british = createLocale('en', 'GB').format;
  expect(british.money(123456789012345678901n, { currency: 'GBP', decimals: 2 })).toBe(
    '£1,234,567,890,123,456,789.01',
  );
  expect(british.amount(-5n, 2)).toBe('−0.05');
  expect(british.money(1240n, { currency: 'JPY', decimals: 0 })).toBe('JP¥1,240');
  expect([345, 400_000].map((price) => british.price(price, 2))).toEqual(['0.0345', '40.00']);
  expect(british.quantity(10_200, 'ml')).toBe('10.2\u00a0m');
  expect(createLocale('en', 'IN').format.amount(1234567800n, 2)).toBe('1,23,45,678.00');
  expect(createLocale('es', 'ES').format.money(1234567n, { currency: 'EUR', decimals: 2 })).toBe(
    '12.345,67\u00a0€',
  );
});

test('plurals follow the language', () => {
  const { t } = createLocale('es', 'ES');
  expect([1, 20_000].map((count) => t('common.items', { count }))).toEqual([
    '1 artículo',
    '20.000 artículos',
  ]);
});
