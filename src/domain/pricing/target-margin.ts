import type { LineIds } from '../documents/arranging/moving';
import type { Document } from '../documents/document';
import type { WorkLine } from '../documents/line';
import { countedLines } from '../documents/outline';
import {
  DECIMALS,
  divideRounded,
  HUNDRED_PERCENT,
  ONE_UNIT,
  type Percent,
  type Price,
  priceDecimals,
} from '../numbers/decimal';
import { amountOf, sumOf } from '../numbers/money';

const WHOLE = BigInt(HUNDRED_PERCENT);
const HUNDREDTH = 10n;

/** The markup on cost that gives this margin, to a hundredth of a percent. */
export function markupFor(margin: Percent): Percent {
  const share = BigInt(margin);
  return Number(divideRounded(share * WHOLE, (WHOLE - share) * HUNDREDTH) * HUNDREDTH);
}

/** The margin in a price that was marked up by this much. */
export function marginFor(markup: Percent): Percent {
  const share = BigInt(markup);
  return Number(divideRounded(share * WHOLE, (WHOLE + share) * HUNDREDTH) * HUNDREDTH);
}

export interface MarginPlan {
  prices: Map<string, Price>;
  /** The lines of work that keep their price, by the reason. */
  withoutCost: number;
  allowances: number;
}

/**
 * The prices at which these lines, or all, leave a margin before any discount and percent line.
 * Options get such a price too, so that the margin holds whatever the client chooses.
 */
export function priceToMargin(
  { header: { decimals }, lines }: Document,
  ids: LineIds | null,
  margin: Percent,
): MarginPlan {
  const work = lines.filter(
    (line): line is WorkLine => line.kind === 'work' && (ids?.has(line.id) ?? true),
  );
  const firm = work.filter(({ isAllowance }) => !isAllowance);
  // No price gives a margin below 100 % on a cost of nothing.
  const costed = firm.filter(({ cost }) => !!cost);
  const costShare = WHOLE - BigInt(margin);
  const prices = new Map(
    costed.map(({ id, cost }) => [
      id,
      priceAtLeast(BigInt(cost ?? 0) * WHOLE, costShare, decimals),
    ]),
  );

  // Amounts are rounded too, which can leave the sum a cent or two short. One line makes that up.
  const counted = countedLines(lines).filter(
    (line): line is WorkLine => prices.has(line.id) && line.kind === 'work',
  );
  const sells = ({ id, quantity }: WorkLine) => amountOf(quantity, prices.get(id) ?? 0, decimals);
  const costs = sumOf(counted.map(({ quantity, cost }) => amountOf(quantity, cost ?? 0, decimals)));
  const raised = finestLine(counted);
  if (raised) {
    const others = sumOf(counted.map(sells)) - sells(raised);
    while ((others + sells(raised)) * costShare < costs * WHOLE) {
      prices.set(raised.id, priceAtLeast(BigInt(prices.get(raised.id) ?? 0) + 1n, 1n, decimals));
    }
  }
  return {
    prices,
    withoutCost: firm.length - costed.length,
    allowances: work.length - firm.length,
  };
}

/** The line whose quantity is nearest to one, where a cent on the price is a cent on the amount. */
function finestLine(lines: readonly WorkLine[]): WorkLine | undefined {
  const distance = ({ quantity }: WorkLine) => Math.max(quantity / ONE_UNIT, ONE_UNIT / quantity);
  return lines.filter(({ quantity }) => quantity > 0).sort((a, b) => distance(a) - distance(b))[0];
}

/** The lowest unit price that is not below a fraction of ten-thousandths. */
function priceAtLeast(dividend: bigint, divisor: bigint, decimals: number): Price {
  const step = BigInt(10 ** (DECIMALS.price - priceDecimals(dividend / divisor, decimals)));
  return Number(((dividend + divisor * step - 1n) / (divisor * step)) * step);
}
