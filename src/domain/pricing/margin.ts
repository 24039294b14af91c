import { type CreditLine, isCharge, isCredit, type Line, type WorkLine } from '../documents/line';
import { countedLines } from '../documents/outline';
import { type Cents, divideRounded, HUNDRED_PERCENT, type Percent } from '../numbers/decimal';
import { amountOf, sumOf } from '../numbers/money';
import { priceDocument, type PricingTerms, sumLines } from './pricing';

export interface Margin {
  amount: Cents;
  /** Of what those lines sell for before tax, cut to a tenth. Null when they sell for nothing. */
  rate: Percent | null;
  linesWithCost: number;
  linesWithoutCost: number;
}

const TENTH = 100n;

/**
 * What is left of the lines that have a cost, with their share of the percent lines and of the
 * discount. The others are counted and left out: taking them as free would overstate it.
 */
export function marginOf({
  header,
  lines,
}: {
  header: PricingTerms;
  lines: readonly Line[];
}): Margin {
  const { subtotal, discount } = priceDocument(lines, header);
  const counted = countedLines(lines).filter(isCharge);
  const known = counted.filter(
    (line) => line.kind === 'percent' || ('cost' in line && line.cost !== null),
  );
  const costs = known
    .filter((line) => line.kind === 'work' || line.kind === 'credit')
    .map((line) => costOf(line, header.decimals));

  // An option that is counted only as the picked child of a section is out of its section here.
  const sold = sumLines(
    known.map((line) => (line.option ? { ...line, option: null } : line)),
    header,
  ).subtotal;
  const net = discount === 0n ? sold : sold - divideRounded(discount * sold, subtotal);
  const amount = net - sumOf(costs);
  return {
    amount,
    rate: net > 0n ? shareRoundedDown(amount, net) : null,
    linesWithCost: costs.length,
    linesWithoutCost: counted.length - known.length,
  };
}

/** Without a floor, only a loss is too low. */
export function isMarginLow({ amount, rate }: Margin, floor: Percent | null): boolean {
  return rate === null ? amount < 0n : rate < (floor ?? 0);
}

/** Work that is credited is not done, so its cost is saved. */
function costOf(line: WorkLine | CreditLine, decimals: number): Cents {
  return (isCredit(line) ? -1n : 1n) * amountOf(line.quantity, line.cost ?? 0, decimals);
}

function shareRoundedDown(part: Cents, whole: Cents): Percent {
  const scaled = (part * BigInt(HUNDRED_PERCENT)) / TENTH;
  return Number((scaled / whole - (scaled % whole < 0n ? 1n : 0n)) * TENTH);
}
