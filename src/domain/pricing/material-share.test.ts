import { anyLines, anyTerms, SEEDED } from '@test/any-document';
import { listedItem } from '@test/ordering';
import fc from 'fast-check';

import { lineFromItem } from '../documents/item-lines';
import { newLine } from '../documents/line';
import { sumOf } from '../numbers/money';
import { creditLines } from './credits';
import { lineFromSupply } from './markup';
import { materialPriceOf, shareOf } from './material-share';
import { priceDocument } from './pricing';

const TERMS = {
  decimals: 2,
  discountRate: 0,
  discountAmount: null,
  chargesTax: true,
  vatRate: 8_875,
  taxParts: [],
  depositRate: 0,
  taxesMaterialsOnly: true,
};
const SELLING = { currency: 'USD', markup: 25_000, chargesTax: true, purchaseTaxRate: null };

const TILING = listedItem('Tiling', { unitPrice: 300_000, labour: 160_000, material: 80_000 });
const tiling = { ...lineFromItem('tiling', TILING), quantity: 100_000 };
const taxed = ({ rates }) => rates.map(({ rate, net }) => [rate, net]);

test("an item's labour and material give its line a cost, and a share of the price that is taxed", () => {
  expect(tiling.cost).toBe(240_000);
  const pricing = priceDocument([tiling], TERMS);
  expect(taxed(pricing)).toEqual([
    [0, 2_000_00n],
    [8_875, 1_000_00n],
  ]);
  expect(pricing.total).toBe(3_088_75n);
  expect(priceDocument([tiling], { ...TERMS, taxesMaterialsOnly: false }).vat).toBe(266_25n);
});

test('a sold material is taxed whole, plain work not at all, and overheads as what they are taken from', () => {
  const lines = [
    tiling,
    lineFromSupply('grout', listedItem('Grout', { unitPrice: 800_000 }), SELLING),
    newLine('clearing', { unitPrice: 500_000 }),
    newLine('overheads', { unit: 'pct', quantity: 10_000 }),
  ];
  const pricing = priceDocument(lines, { ...TERMS, discountRate: 5_000 });
  expect(taxed(pricing)).toEqual([
    [0, 2_142_25n],
    [8_875, 1_149_50n],
  ]);
  expect(pricing.vat).toBe(102_02n);
});

test('a credit gives back the tax on the material that it drops, and no more', () => {
  const accepted = [
    { header: TERMS, lines: [tiling, newLine('overheads', { unit: 'pct', quantity: 10_000 })] },
  ];
  const credits = creditLines(
    { accepted, credited: [] },
    new Map([['tiling', 10_000]]),
    () => 'id',
  );
  // The extra's own way of taxing has no say in it.
  const pricing = priceDocument(credits, { ...TERMS, taxesMaterialsOnly: false });
  expect(taxed(pricing)).toEqual([
    [0, -220_00n],
    [8_875, -110_00n],
  ]);
});

test('a typed material price reads back as it was typed', () => {
  const cents = fc.integer({ min: 100, max: 999_999_999 }).map((each) => each * 100);
  const property = fc.property(cents, cents, (a, b) => {
    const [material, unitPrice] = [Math.min(a, b), Math.max(a, b)];
    expect(materialPriceOf({ unitPrice, materialShare: shareOf(material, unitPrice) }, 2)).toBe(
      material,
    );
  });
  fc.assert(property, SEEDED);
});

test('taxing materials only changes no amount, and the nets still add up', () => {
  const property = fc.property(anyLines(), anyTerms, (lines, terms) => {
    const split = priceDocument(lines, { ...terms, taxesMaterialsOnly: true });
    const whole = priceDocument(lines, { ...terms, taxesMaterialsOnly: false });
    expect([split.amounts, split.net]).toEqual([whole.amounts, whole.net]);
    expect(sumOf(split.rates.map(({ net }) => net))).toBe(whole.net);
    expect(split.rates.filter(({ net }) => net < 0n)).toEqual([]);
  });
  fc.assert(property, SEEDED);
});

test("only the material in a bill's credit takes tax off", () => {
  const credit = (materialShare) => materialPriceOf({ unitPrice: -300_000, materialShare }, 2);
  expect([credit(null), credit(shareOf(1, 3))]).toEqual([0, -100_000]);
});
