import type { ItemFields } from '@/domain/catalogue/pricelist';
import { DECIMALS, type Price } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply } from '@/domain/numbers/fraction';
import { roundPrice } from '@/domain/numbers/money';
import { priceRule } from '@/domain/numbers/number-rules';

import type { Terms } from './catalogue';

const CENT: Price = 100;
const HIGHEST = priceRule(DECIMALS.cents).max;
const ONE = fraction(1);

/** A figure of the file, times `share` where there is one, in the business's currency. */
export function converted(figure: Price, share: Fraction | null, { rate, decimals }: Terms): Price {
  // Most figures need neither, and BigInts are slow on Hermes.
  if (!share && !rate && figure % CENT === 0) return figure;
  const { numerator, denominator } = share && rate ? multiply(share, rate) : (share ?? rate ?? ONE);
  return roundPrice(BigInt(figure) * numerator, denominator, decimals);
}

export function isTooDear({ unitPrice, fullPrice, listPrice }: ItemFields): boolean {
  return Math.max(unitPrice ?? 0, fullPrice ?? 0, listPrice ?? 0) > HIGHEST;
}
