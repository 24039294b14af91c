import fc from 'fast-check';

import { amountRule, NUMBER_RULES } from '@/domain/numbers/number-rules';
import { readTypedNumber } from '@/domain/numbers/typed-number';

import { createLocale } from './locale';

const localeOf = (tag) => createLocale(...tag.split('-'));
/** Releases of Intl's data differ in which space and which apostrophe they use. */
const plain = (text) => text.replace(/\s/g, ' ').replace(/’/g, "'");

const REGIONS = [
  ['en-GB', 'GBP', '£12,345.67', '5.5%', '9 Mar 2027'],
  ['en-US', 'USD', '$12,345.67', '5.5%', 'Mar 9, 2027'],
  ['es-ES', 'EUR', '12.345,67 €', '5,5 %', '9 mar 2027'],
  ['es-MX', 'MXN', '$12,345.67', '5.5%', '9 mar 2027'],
  ['fr-FR', 'EUR', '12 345,67 €', '5,5 %', '9 mars 2027'],
  ['fr-CA', 'CAD', '12 345,67 $', '5,5 %', '9 mars 2027'],
  ['fr-CH', 'CHF', '12 345.67 CHF', '5,5%', '9 mars 2027'],
  ['de-DE', 'EUR', '12.345,67 €', '5,5 %', '9. März 2027'],
  ['de-AT', 'EUR', '€ 12.345,67', '5,5 %', '9. März 2027'],
  ['de-CH', 'CHF', "CHF 12'345.67", '5.5%', '9. März 2027'],
  ['it-IT', 'EUR', '12.345,67 €', '5,5%', '9 mar 2027'],
  ['pt-PT', 'EUR', '12 345,67 €', '5,5%', '9/03/2027'],
  ['pt-BR', 'BRL', 'R$ 12.345,67', '5,5%', '9 de mar. de 2027'],
];

describe.each(REGIONS)('%s', (tag, currency, ...written) => {
  const { format } = localeOf(tag);

  test('writes money, percentages and dates its own way', () => {
    const texts = [
      format.money(1234567n, { currency, decimals: 2 }),
      format.percent(5_500),
      format.date('2027-03-09'),
    ];
    expect(texts.map(plain)).toEqual(written);
  });

  test.each(['quantity', 'price', 'amount', 'taxRate'])(
    'a %s reads back as its field shows it',
    (name) => {
      const rule = { ...NUMBER_RULES, amount: amountRule(2) }[name];
      const upTo = (max) => fc.integer({ min: rule.min, max: Math.min(max, rule.max) });
      // Prices from 1.00 up are whole cents.
      const values = fc
        .oneof(upTo(2_000_000), upTo(rule.max))
        .map((value) => (name === 'price' && value > 10_000 ? value - (value % 100) : value));
      const property = fc.property(values, (value) => {
        const shown = format.entry(value, rule);
        expect(readTypedNumber(shown, rule, format.decimalMark)).toEqual({ value });
      });
      fc.assert(property, { seed: 8 });
    },
  );

  test('a price copied with its thousands marks reads the same', () => {
    const shown = format.price(123_456_700, 2);
    expect(readTypedNumber(shown, NUMBER_RULES.price, format.decimalMark)).toEqual({
      value: 123_456_700,
    });
  });
});

test.each([
  ['fr-FR', 0, '0 article'],
  ['fr-FR', 1_000_000, '1 000 000 articles'],
  ['pt-BR', 0, '0 item'],
  ['pt-PT', 0, '0 itens'],
  ['it-IT', 2_000_000, '2.000.000 articoli'],
  ['es-419', 1, '1 artículo'],
])('%s counts %i as “%s”', (tag, count, text) => {
  expect(plain(localeOf(tag).t('common.items', { count }))).toBe(text);
});
