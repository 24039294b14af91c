import { anyLines, anyTerms, SEEDED } from '@test/any-document';
import cases from '@test/cases/agreed-totals.json';
import { documentOfCase } from '@test/pricing-cases';
import fc from 'fast-check';

import { changeHeader, changeLine } from '../documents/edits';
import { parseDecimal } from '../numbers/decimal';
import {
  agreeOn,
  dropAgreement,
  keepDiscount,
  staleAgreedTotal,
  totalsFor,
  undiscountedTotal,
} from './agreement';
import { priceDocument, sumLines, totalsOf } from './pricing';

const price = ({ lines, header }) => priceDocument(lines, header);

function agreed(worked) {
  const { lines, terms } = documentOfCase(worked);
  const totals = totalsFor(parseDecimal(worked.wantedTotal, 2), sumLines(lines, terms), terms);
  return agreeOn(totals)({ header: { ...terms, kind: 'estimate' }, lines });
}

test.each(cases)('$name', (worked) => {
  expect(price(agreed(worked)).total).toBe(parseDecimal(worked.expected.total, 2));
});

test('the discount is the one that trying every cent finds', () => {
  const property = fc.property(anyLines(12), anyTerms, fc.nat(), (lines, terms, pick) => {
    const sums = sumLines(lines, terms);
    const wanted = BigInt(pick) % (undiscountedTotal(sums, terms) + 1n);
    const best = Array.from({ length: Number(sums.subtotal) + 1 }, (_, cents) =>
      totalsOf(sums, { ...terms, discountAmount: BigInt(cents) }),
    )
      .filter(({ total }) => total <= wanted)
      .reduce((a, b) => (b.total > a.total ? b : a));
    expect(totalsFor(wanted, sums, terms)).toEqual(best);
  });
  fc.assert(property, { ...SEEDED, numRuns: 1_000 });
});

test('only a total above the undiscounted one is refused', () => {
  const { lines, terms } = documentOfCase({ ...cases[1], discountPct: '10' });
  const sums = sumLines(lines, terms);
  expect(totalsFor(12_001n, sums, terms)).toBeNull();
  expect(totalsFor(12_000n, sums, terms).discount).toBe(0n);
  expect(totalsFor(0n, sums, terms).discount).toBe(10_000n);
});

test.each([
  ['the work', changeLine('line-0', { quantity: 2_000 })],
  ['the tax rate', changeHeader({ vatRate: 10_000 })],
])('an agreement is stale once %s changes, until the discount is kept', (_, change) => {
  const stale = (document) => staleAgreedTotal(document.header, price(document));
  const document = agreed(cases[0]);
  const kept = keepDiscount(change(document));
  expect([stale(document), stale(change(document)), stale(kept)]).toEqual([null, 800_000n, null]);
  expect(price(kept).discount).toBe(price(document).discount);
});

test.each([
  { discountRate: 10_000, discountAmount: null },
  { discountRate: 0, discountAmount: 50_00n },
])(
  'removing an agreement, however often it was made again, brings back the discount before it',
  (earlier) => {
    const { lines, terms } = documentOfCase({
      lines: [{ unit: 'u', quantity: '1', unitPrice: '760' }],
      discountPct: '0',
      vatPct: '20',
    });
    let document = { header: { ...terms, agreedTotal: null, ...earlier }, lines };
    for (const total of [800_00n, 700_00n]) {
      document = agreeOn(totalsFor(total, priceDocument(lines, document.header), document.header))(
        document,
      );
    }
    expect(priceDocument(lines, document.header).total).toBe(700_00n);
    expect(dropAgreement(document).header).toMatchObject({ ...earlier, agreedTotal: null });
  },
);
