import fc from 'fast-check';

import { newLine } from '@/domain/documents/line';

export const SEEDED = { seed: 2027, numRuns: 300 };

/** Lines of every sort, with ids of their own and prices in whole cents up to `maxCents`. */
export const anyLines = (maxCents = 1_000_000) =>
  fc
    .array(
      fc.record({
        kind: fc.constantFrom('work', 'work', 'work', 'work', 'work', 'section', 'section', 'text'),
        depth: fc.integer({ min: 0, max: 4 }),
        choice: fc.constantFrom(null, null, { recommendedId: null, pickedId: null }),
        unit: fc.constantFrom('u', 'm2', 'kg', 'pct'),
        quantity: fc.integer({ min: 1, max: 20_000 }),
        unitPrice: fc.option(fc.integer({ min: 0, max: maxCents }).map((cents) => cents * 100)),
        vatRate: fc.option(fc.constantFrom(0, 5_500, 8_875, 21_000, 100_000)),
        materialShare: fc.option(fc.constantFrom(0, 333_333_333_334, 600_000_000_000, 1e12)),
        option: fc.constantFrom(null, null, null, 'open', 'chosen'),
      }),
    )
    .map((all) => all.map((fields, index) => newLine(`line-${index}`, fields)));

export const anyTerms = fc.record({
  decimals: fc.constantFrom(2, 2, 0, 3),
  taxParts: fc.constant([]),
  taxesMaterialsOnly: fc.constantFrom(false, false, true),
  discountRate: fc.integer({ min: 0, max: 100_000 }),
  discountAmount: fc.option(fc.bigInt({ min: 0n, max: 1_000_000n }), { freq: 2 }),
  chargesTax: fc.constantFrom(true, true, true, false),
  vatRate: fc.integer({ min: 0, max: 30_000 }),
  depositRate: fc.constant(0),
});
