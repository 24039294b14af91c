import fc from 'fast-check';

import { decimalText } from './decimal';
import { NUMBER_RULES } from './number-rules';
import { readTypedNumber } from './typed-number';

const read = (text, rule, mark = '.') => readTypedNumber(text, NUMBER_RULES[rule], mark);

test.each([
  ['3,5', 'quantity', 3_500],
  ['18,40', 'price', 184_000],
  [' .5 ', 'quantity', 500],
  ['12.', 'quantity', 12_000],
  ['1.234', 'quantity', 1_234],
  ['0,125', 'quantity', 125],
  ['8,875', 'taxRate', 8_875],
  ['0.0345', 'price', 345],
  ['1,234.50', 'price', 12_345_000],
  ['1.234,50', 'price', 12_345_000],
  ['1 234,5', 'price', 12_345_000],
  ['1,23,456.00', 'price', 1_234_560_000],
  ['3,2*2,4+1', 'quantity', 8_680],
  ['2 x (3.2 + 2.4) × 2.5 − 1.64', 'quantity', 26_360],
  ['10/3', 'quantity', 3_333],
  ['1/3*3', 'quantity', 1_000],
])('%s as a %s is %i', (text, rule, value) => {
  expect(read(text, rule)).toEqual({ value });
});

test.each([
  ['', 'quantity', 'notANumber'],
  ['ten', 'quantity', 'notANumber'],
  ['1e3', 'quantity', 'notANumber'],
  ['1.2.3', 'quantity', 'notANumber'],
  ['3*', 'quantity', 'notANumber'],
  ['1/0', 'quantity', 'notANumber'],
  ['2*3', 'price', 'notANumber'],
  ['0', 'quantity', 'tooSmall'],
  ['-1', 'price', 'tooSmall'],
  ['1000000', 'quantity', 'tooLarge'],
  ['100.001', 'percentQuantity', 'tooLarge'],
  ['1.2345', 'quantity', 'tooManyDecimals'],
  ['1.234', 'price', 'tooManyDecimals'],
  ['7.125', 'share', 'tooManyDecimals'],
])('%s as a %s is refused: %s', (text, rule, kind) => {
  expect(read(text, rule).problem.kind).toBe(kind);
});

test('an entry that reads two ways gives its readings', () => {
  const both = { problem: { kind: 'ambiguous', readings: [1_234, 1_234_000] } };
  expect(read('1,234', 'quantity', '.')).toEqual(both);
  expect(read('1.234', 'quantity', ',')).toEqual(both);
  expect(read('1,234', 'price', '.').problem.readings).toEqual([12_340_000]);
});

test('any quantity reads back as it was shown', () => {
  const quantity = fc.integer({ min: 1, max: 999_999_999 });
  fc.assert(
    fc.property(quantity, fc.constantFrom('.', ','), (value, mark) => {
      expect(read(decimalText(value, 3).replace('.', mark), 'quantity', mark)).toEqual({ value });
    }),
    { seed: 2027 },
  );
});
