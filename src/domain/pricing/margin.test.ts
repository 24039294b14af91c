import { anyLines, anyTerms, SEEDED } from '@test/any-document';
import { listedItem } from '@test/ordering';
import fc from 'fast-check';

import { newLine } from '../documents/line';
import { isMarginLow, marginOf } from './margin';
import { lineFromSupply } from './markup';
import { priceDocument } from './pricing';

const header = {
  decimals: 2,
  taxParts: [],
  discountRate: 0,
  discountAmount: null,
  chargesTax: true,
  vatRate: 20_000,
  depositRate: 0,
};
const work = (price, cost, more) =>
  newLine('id', { unitPrice: price * 10_000, cost: cost && cost * 10_000, ...more });

test('lines without a cost are counted, and add nothing to the margin', () => {
  const lines = [
    work(1_000, 600),
    work(500, null),
    work(300, 10, { option: 'open' }),
    newLine('overheads', { unit: 'pct', quantity: 10_000 }),
  ];
  expect(marginOf({ header: { ...header, discountRate: 10_000 }, lines })).toEqual({
    amount: 39_000n,
    rate: 39_300,
    linesWithCost: 1,
    linesWithoutCost: 1,
  });
});

test('a margin just under the floor is not rounded up to it', () => {
  const margin = (cost) => marginOf({ header, lines: [work(10_000, cost)] });
  expect([8_000, 8_001].map((cost) => isMarginLow(margin(cost), 20_000))).toEqual([false, true]);
  expect([10_000, 10_001].map((cost) => isMarginLow(margin(cost), null))).toEqual([false, true]);
});

test('work that costs nothing has the whole net as its margin, and no more', () => {
  const property = fc.property(anyLines(), anyTerms, (lines, terms) => {
    const free = lines.map((line) => ({ ...line, cost: 0 }));
    const some = free.map((line, index) => (index % 2 ? line : { ...line, cost: null }));
    const { net } = priceDocument(lines, terms);
    expect(marginOf({ header: terms, lines: free }).amount).toBe(net);
    expect(marginOf({ header: terms, lines: some }).amount).toBeLessThanOrEqual(net);
  });
  fc.assert(property, SEEDED);
});

test.each([
  [{ chargesTax: true, markup: 25_000, purchaseTaxRate: 20_000 }, 200_000, 250_000],
  [{ chargesTax: false, markup: 25_000, purchaseTaxRate: 20_000 }, 240_000, 300_000],
  [{ chargesTax: false, markup: 25_000, purchaseTaxRate: null }, 200_000, null],
  [{ chargesTax: true, markup: null, purchaseTaxRate: null }, 200_000, null],
])('a material at 20.00 under %o', (terms, cost, unitPrice) => {
  const item = listedItem('Tile', { unit: 'm2', unitPrice: 200_000 });
  expect(lineFromSupply('id', item, terms)).toMatchObject({ cost, unitPrice });
});
