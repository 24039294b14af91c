import { LANGUAGES } from './languages';
import { createLocale } from './locale';
import { STRINGS } from './strings';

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

test.each([
  ['en', 'day', '1 day, 1.5 days, 5 days'],
  ['es', 'day', '1 día, 1,5 días, 5 días'],
  ['fr', 'day', '1 jour, 1,5 jour, 5 jours'],
  ['de', 'day', '1 Tag, 1,5 Tage, 5 Tage'],
  ['it', 'day', '1 giorno, 1,5 giorni, 5 giorni'],
  ['pt', 'day', '1 dia, 1,5 dia, 5 dias'],
  ['en', 'Box', '1 Box, 1.5 Boxes, 5 Boxes'],
  ['en', 'BOX', '1 BOX, 1.5 BOX, 5 BOX'],
  ['en', 'SF', '1 SF, 1.5 SF, 5 SF'],
  ['en', 'saco', '1 saco, 1.5 saco, 5 saco'],
])('in %s, %s is counted %s', (language, unit, expected) => {
  const { format } = createLocale(language);
  const counted = [1000, 1500, 5000].map((quantity) => format.quantity(quantity, unit));
  expect(counted.join(', ').replaceAll('\u00a0', ' ')).toBe(expected);
});

test('the tax is sales tax only for a business in the United States', () => {
  const nameIn = (...where) => createLocale('en', ...where).format.taxName('');
  expect([nameIn('US', true), nameIn('US', false), nameIn('EC', true)]).toEqual([
    'Sales tax',
    'VAT',
    'VAT',
  ]);
});
