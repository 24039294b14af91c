// How much of the accepted work can still be credited.
import type { Document } from '../documents/document';
import { isCharge, isCredit, type Line, type PercentLine, type WorkLine } from '../documents/line';
import { countedLines } from '../documents/outline';
import { type Cents, divideRounded, type Quantity } from '../numbers/decimal';
import { percentOf } from '../numbers/money';
import { partOf } from './material-share';
import { addAtRate, priceDocument, taxRateOf } from './pricing';

/** What one piece of extra work may take back. */
export interface CreditBasis {
  /** The estimate and its accepted extras. */
  accepted: readonly Document[];
  /** What the estimate's other extras have credited, those that were rejected aside. */
  credited: readonly Line[];
  /** The credits of those that are not accepted yet, extra by extra. */
  pending?: readonly (readonly Line[])[];
}

export interface CreditableLine {
  line: WorkLine;
  /** How much of its quantity no other extra has credited. */
  remaining: Quantity;
}

export function creditableLines({ accepted, credited }: CreditBasis): CreditableLine[] {
  const taken = takenByLine(credited);
  return accepted
    .flatMap(chargedLines)
    .filter((line): line is WorkLine => line.kind === 'work')
    .filter(({ unitPrice, quantity }) => (unitPrice ?? 0) > 0 && quantity > 0)
    .map((line) => ({ line, remaining: line.quantity - (taken.get(line.id)?.quantity ?? 0) }));
}

/** Whether all of an estimate's credits together stay within what was accepted. */
export function creditsFit({ accepted, credited }: CreditBasis): boolean {
  const taken = takenByLine(credited);
  const remainders = accepted.map((document) => leftToCredit(document, taken));
  const isAccepted = (id: string) => remainders.some(({ leftOnLine }) => leftOnLine.has(id));
  return (
    [...taken.keys()].every(isAccepted) &&
    creditableLines({ accepted, credited }).every(({ remaining }) => remaining >= 0) &&
    remainders.every(({ leftOnLine, leftAtRate }) =>
      [...leftOnLine.values(), ...leftAtRate.values()].every((left) => left >= 0n),
    )
  );
}

type Taken = Map<string, { quantity: Quantity; amount: Cents; untaxed: Cents }>;

export function takenByLine(lines: readonly Line[]): Taken {
  const taken: Taken = new Map();
  for (const { creditedLineId, creditAmount, quantity, materialShare } of lines.filter(isCredit)) {
    const before = taken.get(creditedLineId);
    const untaxed =
      materialShare === null ? 0n : creditAmount - partOf(creditAmount, materialShare);
    taken.set(creditedLineId, {
      quantity: (before?.quantity ?? 0) + quantity,
      amount: (before?.amount ?? 0n) + creditAmount,
      untaxed: (before?.untaxed ?? 0n) + untaxed,
    });
  }
  return taken;
}

/** What is left to credit on each line and, since their roundings can add up to more, at each rate. */
export function leftToCredit({ header, lines }: Document, taken: Taken) {
  const { amounts, taxedParts, isCounted, discount, subtotal, rates } = priceDocument(
    lines,
    header,
  );
  const lessDiscount = (charge: Cents) => {
    if (discount === 0n) return charge;
    return header.discountAmount === null
      ? charge - percentOf(charge, header.discountRate)
      : charge - divideRounded(discount * charge, subtotal);
  };

  const leftOnLine = new Map<string, Cents>();
  const leftAtRate = new Map(rates.map(({ rate, net }) => [rate, net]));
  lines.forEach((line, index) => {
    if (!isCharge(line) || !isCounted[index]) return;
    const amount = amounts[index] ?? 0n;
    const rate = taxRateOf(line, header);
    // An extra's own credits belong to the lines that they take back, not to its new work.
    if (isCredit(line))
      return addAtRate(leftAtRate, rate, -amount, -(taxedParts.get(index) ?? amount));
    const { amount: used = 0n, untaxed = 0n } = taken.get(line.id) ?? {};
    // A bill's deduction has nothing to credit.
    if (amount >= 0n) leftOnLine.set(line.id, lessDiscount(amount) - used);
    addAtRate(leftAtRate, rate, -used, untaxed - used);
  });
  return { lessDiscount, leftOnLine, leftAtRate };
}

export function chargedLines({ lines }: Document): (WorkLine | PercentLine)[] {
  return countedLines(lines).filter((line) => line.kind === 'work' || line.kind === 'percent');
}
