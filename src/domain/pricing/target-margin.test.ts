import fc from 'fast-check';

import { setPrices } from '../documents/arranging/selection';
import { newLine } from '../documents/line';
import { marginOf } from './margin';
import { withCost } from './markup';
import { marginFor, markupFor, priceToMargin } from './target-margin';

const header = {
  kind: 'estimate',
  decimals: 2,
  discountRate: 0,
  discountAmount: null,
  chargesTax: false,
  taxParts: [],
  depositRate: 0,
};
const documentOf = (lines) => ({ header, lines: lines.map((each, at) => newLine(`${at}`, each)) });

test('a margin of 30 % takes a markup of 42.86 %, and a markup of 30 % leaves 23.08 %', () => {
  expect([markupFor(30_000), marginFor(30_000)]).toEqual([42_860, 23_080]);
});

test('lines are priced up to the margin, but not allowances, nor those without a cost', () => {
  const document = documentOf([
    { cost: 700_000 },
    { cost: 100_100 },
    { cost: 345, option: 'open' },
    { cost: 500_000, isAllowance: true },
    { cost: null, unitPrice: 10_000 },
    { cost: 0, unitPrice: 10_000 },
  ]);
  const { prices, ...leftOut } = priceToMargin(document, null, 30_000);
  expect([...prices.values()]).toEqual([1_000_000, 143_000, 493]);
  expect(leftOut).toEqual({ withoutCost: 2, allowances: 1 });
  expect([...priceToMargin(document, new Set('1'), 30_000).prices.keys()]).toEqual(['1']);
});

test('rounding never leaves the margin below the one asked for', () => {
  const line = fc.record({
    quantity: fc.integer({ min: 100, max: 50_000 }),
    cost: fc.integer({ min: 100, max: 20_000 }).map((cents) => cents * 100),
  });
  const tenths = fc.integer({ min: 0, max: 900 });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), tenths, (lines, margin) => {
      const document = documentOf(lines);
      const { prices } = priceToMargin(document, null, margin * 100);
      expect(marginOf(setPrices(prices)(document)).rate).toBeGreaterThanOrEqual(margin * 100);
    }),
    { seed: 14, numRuns: 500 },
  );
});

test.each([
  ['no price', { unitPrice: null }, 250_000],
  ['the price that the markup gave', { cost: 100_000, unitPrice: 125_000 }, 250_000],
  ['a price of its own', { cost: 100_000, unitPrice: 130_000 }, undefined],
])('a cost of 20.00 at 25 %% markup, on a line with %s', (_, fields, unitPrice) => {
  expect(withCost(newLine('a', fields), 200_000, 25_000, 2)).toEqual({ cost: 200_000, unitPrice });
});
