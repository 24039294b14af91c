import { anyLines, anyTerms, SEEDED } from '@test/any-document';
import { documentOfCase } from '@test/pricing-cases';
import fc from 'fast-check';

import { newLine } from '../documents/line';
import { sumOf } from '../numbers/money';
import { creditableLines, creditsFit } from './creditable';
import { creditLines } from './credits';
import { priceDocument } from './pricing';

function estimate(lines, more) {
  const worked = documentOfCase({ lines, discountPct: '0', vatPct: '20', ...more });
  return { header: worked.terms, lines: worked.lines };
}
const credit = (document, dropped, credited = []) =>
  creditLines({ accepted: [document], credited }, new Map(Object.entries(dropped)), () => 'id');
const amounts = (credits) => credits.map((line) => line.creditAmount);
const noDiscount = (header) => ({ ...header, discountRate: 0, discountAmount: null });

test('a credit mirrors its charge, half cents included', () => {
  const document = estimate([{ unit: 'm2', quantity: '1.5', unitPrice: '10.35' }], {
    discountPct: '50',
  });
  const credits = credit(document, { 'line-0': 1_500 });
  expect(amounts(credits)).toEqual([776n]);
  expect(priceDocument(credits, noDiscount(document.header)).total).toBe(
    -priceDocument(document.lines, document.header).total,
  );
});

test('dropped work takes its overheads with it, each at its own tax rate', () => {
  const document = estimate(
    [
      { unit: 'm2', quantity: '10', unitPrice: '40.00', vatPct: '10' },
      { unit: 'pct', quantity: '10' },
      { unit: 'u', quantity: '1', unitPrice: '60.00' },
    ],
    { discountAmount: '50.00' },
  );
  const credits = credit(document, { 'line-0': 5_000, 'line-2': 1_000 });
  expect(credits.map((line) => [line.creditAmount, line.vatRate])).toEqual([
    [18_000n, 10_000],
    [1_800n, 20_000],
    [5_400n, 20_000],
  ]);
  expect(credits[1]).toMatchObject({ unit: 'pct', quantity: 10_000 });
});

test("an extra's own percent line is not taken from its credits", () => {
  const document = estimate([{ unit: 'u', quantity: '1', unitPrice: '100.00' }]);
  const lines = [
    newLine('section', { kind: 'section' }),
    newLine('new', { unitPrice: 300_000 }),
    ...credit(document, { 'line-0': 1_000 }),
    newLine('overheads', { unit: 'pct', quantity: 10_000 }),
  ].map((line, index) => ({ ...line, depth: Math.min(index, 1) }));
  expect(priceDocument(lines, document.header).amounts).toEqual([-7_000n, 3_000n, -10_000n, 300n]);
});

test('parts that each round up never pass the whole', () => {
  const document = estimate([{ unit: 'm3', quantity: '1', unitPrice: '20.01' }]);
  const first = credit(document, { 'line-0': 500 });
  const second = credit(document, { 'line-0': 500 }, first);
  expect(amounts([...first, ...second])).toEqual([1_001n, 1_000n]);
  expect(creditsFit({ accepted: [document], credited: [...first, ...first] })).toBe(false);
  expect(creditsFit({ accepted: [], credited: first })).toBe(false);
});

test('however the work is dropped, the credits fit and stay within the net', () => {
  const property = fc.property(anyLines(), anyTerms, (lines, header) => {
    const accepted = [{ header, lines }];
    const credited = [];
    for (const parts of [3, 2, 1]) {
      const dropped = creditableLines({ accepted, credited }).map(({ line, remaining }) => [
        line.id,
        Math.ceil(remaining / parts),
      ]);
      credited.push(...creditLines({ accepted, credited }, new Map(dropped), () => 'id'));
      expect(creditsFit({ accepted, credited })).toBe(true);
    }
    const left = priceDocument(lines, header).net - sumOf(amounts(credited));
    expect(left).toBeGreaterThanOrEqual(0n);
    expect(left).toBeLessThanOrEqual(BigInt(4 * lines.length));
  });
  fc.assert(property, SEEDED);
});

test('crediting everything over two extras leaves nothing, though each rounds its own tax', () => {
  const document = estimate([{ unit: 'u', quantity: '2', unitPrice: '10.03' }]);
  const first = credit(document, { 'line-0': 1_000 });
  const basis = { accepted: [document], credited: first, pending: [first] };
  const second = creditLines(basis, new Map([['line-0', 1_000]]), () => 'id');
  const totals = [document.lines, first, second].map((lines) =>
    priceDocument(lines, document.header),
  );
  expect(totals.map(({ total }) => total)).toEqual([24_07n, -12_04n, -12_03n]);
  expect(totals.map(({ rounding }) => rounding)).toEqual([0n, 0n, 1n]);
});

test('however all of a job is credited, its total comes to nothing, by a few cents of rounding', () => {
  const property = fc.property(anyLines(), anyTerms, (lines, header) => {
    const [accepted, pending] = [[{ header, lines }], []];
    for (const parts of [3, 2, 1]) {
      const basis = { accepted, credited: pending.flat(), pending };
      const dropped = creditableLines(basis).map(({ line, remaining }) => [
        line.id,
        Math.floor(remaining / parts),
      ]);
      pending.push(creditLines(basis, new Map(dropped), () => 'id'));
    }
    const extras = pending.map((credits) => priceDocument(credits, noDiscount(header)));
    expect(sumOf(extras.map(({ total }) => total))).toBe(-priceDocument(lines, header).total);
    expect(Math.abs(Number(extras[2].rounding))).toBeLessThanOrEqual(8 * lines.length);
  });
  fc.assert(property, SEEDED);
});
