import { priceText } from '@test/importing';
import fc from 'fast-check';

import { NumberColumn } from './number-column';

function read(cell, unit = 'm2') {
  const price = new NumberColumn(undefined, 2).price(cell, unit, 1);
  return typeof price === 'string' ? price : priceText(price);
}

test.each([
  ['1 240,75 €', '1240.75'],
  ['1\u202f240,75', '1240.75'],
  ['US$ 1,240.75', '1240.75'],
  ['1’240.75', '1240.75'],
  ['Rs. 1,24,075', '124075.00'],
  ['12,--', '12.00'],
  ['129:-', '129.00'],
  ['R 90.50', '90.50'],
  [',5', '0.50'],
  ['0,125', '0.125'],
  ['1234.565', '1234.57'],
  ['1.00495', '1.00'],
  ['4.050E+01', '40.50'],
  ['１２．５', '12.50'],
  ['12,50 €/qm', '12.50'],
  [' - ', '-'],
  [1.005, '1.01'],
  [0.1 + 0.2, '0.30'],
  [2.675, '2.68'],
  [1e-7, '0.00'],
  [0, '0.00'],
])('%p is the price %s', (cell, price) => expect(read(cell)).toBe(price));

test.each([
  '14.mar',
  'дек.61',
  '1.2.3',
  '12.03.2027',
  '3/4',
  '4-12',
  '12 50',
  '12€50',
  '1,2,3',
  'from 12',
  '12E3',
  '1.5k',
  '12,50/100',
  '9 €/kg',
  '8%',
  '#N/A',
  '0x10',
])('%p is no price', (cell) => expect(read(cell)).toBe('priceNotANumber'));

test.each(['-5', '−5,00', '5.00-', '($5.00)', '€ -5', -5])('%p is negative', (cell) =>
  expect(read(cell)).toBe('priceNegative'),
);

test('a percentage is the price of a percent item alone', () => {
  const cell = { value: 0.07, format: { kind: 'percent' } };
  expect([read(cell, '%'), read('7 %', '%'), read(cell)]).toEqual([
    '7.00',
    '7.00',
    'priceNotANumber',
  ]);
});

test('a price reads the same as any country writes it, and as a stored number', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'pl-PL', 'tr-TR', 'sv-SE'];
  const anyPrice = [
    fc.integer({ min: 1, max: 999_999_999 }),
    fc.constantFrom(...locales),
    fc.constantFrom('EUR', 'USD', 'CHF', 'BRL', 'PLN'),
  ];
  const property = fc.property(...anyPrice, (cents, locale, currency) => {
    const text = new Intl.NumberFormat(locale, { style: 'currency', currency }).format(cents / 100);
    expect([read(text), read(cents / 100)]).toEqual(Array(2).fill(priceText(cents * 100)));
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});
