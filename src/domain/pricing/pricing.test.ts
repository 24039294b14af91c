import outlineCases from '@test/cases/outlines.json';
import plainCases from '@test/cases/totals.json';
import extendedCases from '@test/cases/totals-extended.json';
import { documentOfCase } from '@test/pricing-cases';
import fc from 'fast-check';

import { newLine } from '../documents/line';
import { alternativesIn, outline } from '../documents/outline';
import { decimalText, parseDecimal } from '../numbers/decimal';
import { amountOf, raisePrice, roundPrice, sumOf } from '../numbers/money';
import { choiceDifferences } from './options';
import { priceDocument } from './pricing';

const money = (cents) => decimalText(cents, 2, 2);

test.each([...plainCases, ...extendedCases])('$name', (worked) => {
  const { lines, terms } = documentOfCase(worked);
  const pricing = priceDocument(lines, terms);
  const { vatByRate, ...expected } = worked.expected;

  expect({
    amounts: pricing.amounts.map((amount, i) =>
      lines[i].kind === 'section' ? null : money(amount),
    ),
    subtotal: money(pricing.subtotal),
    discount: money(pricing.discount),
    net: money(pricing.net),
    vat: money(pricing.vat),
    total: money(pricing.total),
    deposit: money(pricing.deposit),
  }).toEqual({ deposit: '0.00', ...expected });
  if (!vatByRate) return;
  expect(
    pricing.rates.map(({ rate, net, taxes }) => [rate, money(net), money(taxes[0].amount)]),
  ).toEqual(vatByRate.map(({ vatPct, net, vat }) => [Number(parseDecimal(vatPct, 3)), net, vat]));
});

test.each(outlineCases)('an outline: $name', (worked) => {
  const { lines, terms } = documentOfCase(worked);
  const pricing = priceDocument(lines, terms);
  const differences = choiceDifferences(lines, terms);
  const text = (amount) => decimalText(amount, terms.decimals, terms.decimals);

  expect({
    subtotal: text(pricing.subtotal),
    discount: text(pricing.discount),
    net: text(pricing.net),
    taxes: pricing.rates.flatMap(({ taxes }) => taxes.map(({ amount }) => text(amount))),
    total: text(pricing.total),
    sections: [...outline(lines).sections.keys()].map((index) => text(pricing.amounts[index])),
    choices: alternativesIn(lines).map(({ indexes }) =>
      indexes.map((at) => text(differences.get(at))),
    ),
  }).toEqual(worked.expected);
});

test('a heading sums the counted work down to the next heading, without percent lines', () => {
  const work = (unitPrice, more) => ({ unit: 'u', quantity: '1', unitPrice, ...more });
  const { lines, terms } = documentOfCase({
    lines: [
      work('1.00'),
      { heading: true },
      work('10.00'),
      work('20.00', { option: 'open' }),
      { unit: 'pct', quantity: '10' },
      { heading: true },
      work('40.00', { option: 'chosen' }),
    ],
    discountPct: '0',
    vatPct: '0',
  });
  const { amounts, percentBases } = priceDocument(lines, terms);
  expect([amounts[1], amounts[5], percentBases.get(4)]).toEqual([1000n, 4000n, 1100n]);
});

test('a unit price is rounded once, to two decimals or to four below 1.00', () => {
  expect(roundPrice(100_495n, 10n, 2)).toBe(10_000);
  expect(roundPrice(3_455n, 10n, 2)).toBe(346);
  expect(raisePrice(103_500, 50_000, 2)).toBe(155_300);
  expect(raisePrice(241_250, 10_000, 3)).toBe(265_380);
});

test('an amount is exact on both sides of 2^53', () => {
  const quantities = fc.integer({ min: 1, max: 999_999_999 });
  const property = fc.property(quantities, fc.integer({ min: -9, max: 9 }), (quantity, offset) => {
    const price = Math.min(Math.floor(2 ** 53 / quantity) + offset, 99_999_999_900);
    expect(amountOf(quantity, price, 2)).toBe(
      (BigInt(quantity) * BigInt(price) + 50_000n) / 100_000n,
    );
  });
  fc.assert(property, { seed: 2027, numRuns: 1_000 });
});

describe('for any document', () => {
  const percent = fc.integer({ min: 0, max: 100_000 });
  const anyLine = fc
    .record({
      unit: fc.constantFrom('u', 'm2', 'kg', 'pct'),
      quantity: fc.integer({ min: 1, max: 100_000 }),
      unitPrice: fc.option(fc.integer({ min: 0, max: 99_999_999_900 })),
      vatRate: fc.option(fc.constantFrom(0, 5_500, 8_875, 21_000)),
      option: fc.constantFrom(null, null, 'open', 'chosen'),
    })
    .map((fields) => newLine('id', fields));
  const anyTerms = fc.record({
    decimals: fc.constantFrom(0, 2, 3),
    taxParts: fc.constant([]),
    discountRate: percent,
    discountAmount: fc.option(fc.bigInt({ min: 0n, max: 10n ** 12n })),
    chargesTax: fc.boolean(),
    vatRate: percent,
    depositRate: percent,
  });
  const forAll = (check) =>
    fc.assert(fc.property(fc.array(anyLine), anyTerms, check), { seed: 2027, numRuns: 300 });

  test('the figures add up', () => {
    forAll((lines, terms) => {
      const { amounts, subtotal, discount, net, rates, vat, total } = priceDocument(lines, terms);
      expect(sumOf(amounts.filter((_, i) => lines[i].option !== 'open'))).toBe(subtotal);
      expect(sumOf(rates.map((share) => share.net))).toBe(net);
      expect(subtotal - discount + vat).toBe(total);
      expect(rates.every((share) => share.net >= 0n)).toBe(true);
    });
  });

  test('open options change no total', () => {
    forAll((lines, terms) => {
      const counted = lines.filter((line) => line.option !== 'open');
      expect(priceDocument(lines, terms).total).toBe(priceDocument(counted, terms).total);
    });
  });

  test('the order of the work does not matter', () => {
    forAll((lines, terms) => {
      const work = lines.filter((line) => line.unit !== 'pct');
      expect(priceDocument(work.toReversed(), terms).total).toBe(priceDocument(work, terms).total);
    });
  });
});
