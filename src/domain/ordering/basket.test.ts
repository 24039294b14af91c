import fc from 'fast-check';

import { cheapestBasket } from './basket';

const SUPPLIERS = ['a', 'b', 'c', 'd'];

/** With none of the search's code. */
function costOf(bids, terms) {
  let total = 0;
  for (const supplier of new Set(bids.map((bid) => bid.supplier))) {
    const own = bids.filter((bid) => bid.supplier === supplier);
    const goods = own.reduce((sum, { amount }) => sum + amount, 0);
    const { charge = 0, freeFrom = 0 } = terms.get(supplier) ?? {};
    total += goods + (goods >= freeFrom ? 0 : charge);
  }
  return total;
}

const everyBasket = (rows) =>
  rows.reduce((baskets, row) => baskets.flatMap((bids) => row.map((bid) => [...bids, bid])), [[]]);

const anyRow = fc
  .tuple(
    fc.nat(9_000),
    fc.shuffledSubarray(SUPPLIERS, { minLength: 1 }),
    fc.array(fc.nat(2_000), { minLength: 4, maxLength: 4 }),
  )
  .map(([least, sellers, more]) =>
    sellers.map((supplier, at) => ({ supplier, amount: least + more[at] })),
  );
const anyTerms = fc.record({
  charge: fc.nat(4_000),
  freeFrom: fc.oneof({ arbitrary: fc.nat(30_000), weight: 4 }, fc.constant(Infinity)),
});

test('the cheapest basket is the cheapest of every combination', () => {
  const anyMarket = fc.array(anyTerms, { minLength: 2, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(anyRow, { minLength: 1, maxLength: 7 }), anyMarket, (rows, market) => {
      const terms = new Map(market.map((own, at) => [SUPPLIERS[at], own]));
      const bids = cheapestBasket(rows, terms);
      expect(bids.map((bid, at) => rows[at].includes(bid))).toEqual(rows.map(() => true));
      const costs = everyBasket(rows).map((basket) => costOf(basket, terms));
      expect(costOf(bids, terms)).toBe(Math.min(...costs));
    }),
    { seed: 2027, numRuns: 600 },
  );
});

test('a dearer item is taken where it makes delivery free', () => {
  const rows = [
    [{ supplier: 'a', amount: 480_00 }],
    [
      { supplier: 'b', amount: 20_00 },
      { supplier: 'a', amount: 24_00 },
    ],
  ];
  const terms = new Map([['a', { charge: 35_00, freeFrom: 500_00 }]]);
  expect(cheapestBasket(rows, terms).map(({ supplier }) => supplier)).toEqual(['a', 'a']);
});

test('a large basket ends, and beats both the lowest prices and any one supplier', () => {
  const names = [...'abcdefgh'];
  const rows = Array.from({ length: 400 }, (_, row) =>
    names.map((supplier, at) => ({
      supplier,
      amount: 2_000 + ((row * 7_919) % 9_000) + (((row + 3) * (at + 5) * 104_729) % 97),
    })),
  );
  const terms = new Map(names.map((name) => [name, { charge: 9_000, freeFrom: 500_000 }]));
  const plain = [
    rows.map((row) => row.reduce((a, b) => (b.amount < a.amount ? b : a))),
    ...names.map((_, at) => rows.map((row) => row[at])),
  ];
  const least = Math.min(...plain.map((bids) => costOf(bids, terms)));
  expect(costOf(cheapestBasket(rows, terms), terms)).toBeLessThan(least);
});
