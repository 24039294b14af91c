import { isPercentLine } from '../documents/line';
import type { Cents, Percent } from '../numbers/decimal';
import { percentOf } from '../numbers/money';
import { type PricedLine, type PricingTerms, sumLines, taxRateOf, totalsOf } from './pricing';

/**
 * For each option, by its index: the total with it less the total without it, while the other
 * options stay as they are. Only the percent lines below an option are priced again, not the rest.
 */
export function optionAdditions(
  lines: readonly PricedLine[],
  terms: PricingTerms,
): Map<number, Cents> {
  const sums = sumLines(lines, terms);
  const { total } = totalsOf(sums, terms);
  const additions = new Map<number, Cents>();
  const percentsBelow: { rate: Percent; percent: Percent; base: Cents; amount: Cents }[] = [];

  for (const [index, line] of [...lines.entries()].reverse()) {
    if (line.isHeading) continue;
    const amount = sums.amounts[index] ?? 0n;
    const rate = taxRateOf(line, terms);
    if (line.option) {
      const sign = line.option === 'open' ? 1n : -1n;
      const byRate = new Map(sums.byRate);
      let { subtotal } = sums;
      const shift = (at: Percent, change: Cents) => {
        byRate.set(at, (byRate.get(at) ?? 0n) + change);
        subtotal += change;
      };
      shift(rate, sign * amount);
      for (const below of isPercentLine(line) ? [] : percentsBelow) {
        shift(below.rate, percentOf(below.base + sign * amount, below.percent) - below.amount);
      }
      const toggled = { ...sums, subtotal, byRate: [...byRate].sort(([a], [b]) => a - b) };
      additions.set(index, sign * (totalsOf(toggled, terms).total - total));
    }
    const base = sums.percentBases.get(index);
    if (base !== undefined && line.option !== 'open') {
      percentsBelow.push({ rate, percent: Number(line.quantity), base, amount });
    }
  }
  return additions;
}
