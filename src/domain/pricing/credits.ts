import type { Document } from '../documents/document';
import type { Edit } from '../documents/edits';
import { isCredit, isPercentLine, type Line, newLine } from '../documents/line';
import { type Cents, divideRounded, ONE_UNIT, type Quantity } from '../numbers/decimal';
import { amountOf, percentOf, roundPrice } from '../numbers/money';
import { priceDocument, taxRateOf } from './pricing';

/** What one piece of extra work may take back. */
export interface CreditBasis {
  /** The estimate and its accepted extras. */
  accepted: readonly Document[];
  /** What the estimate's other extras have credited, those that were rejected aside. */
  credited: readonly Line[];
}

export interface CreditableLine {
  line: Line;
  /** How much of its quantity no other extra has credited. */
  remaining: Quantity;
}

export function creditableLines({ accepted, credited }: CreditBasis): CreditableLine[] {
  const taken = takenByLine(credited);
  return accepted
    .flatMap(({ lines }) => lines)
    .filter((line) => isCharged(line) && !isPercentLine(line) && !!line.unitPrice)
    .map((line) => ({ line, remaining: line.quantity - (taken.get(line.id)?.quantity ?? 0) }));
}

/**
 * The lines that take back these quantities of accepted work, and the share of each percent line
 * that was charged on it. Each is priced as the same charge was, then held to what is left.
 */
export function creditLines(
  { accepted, credited }: CreditBasis,
  dropped: ReadonlyMap<string, Quantity>,
  newId: () => string,
): Line[] {
  const taken = takenByLine(credited);
  return accepted.flatMap((document) => {
    const { lessDiscount, leftOnLine, leftAtRate } = allowance(document, taken);
    let droppedAbove = 0n;

    return document.lines.filter(isCharged).flatMap((line) => {
      const isPercent = isPercentLine(line);
      const quantity = dropped.get(line.id) ?? 0;
      const charge = isPercent
        ? percentOf(droppedAbove, Number(line.quantity))
        : amountOf(quantity, line.unitPrice ?? 0);
      if (!isPercent) droppedAbove += charge;
      if (charge === 0n) return [];

      const vatRate = taxRateOf(line, document.header);
      const atRate = leftAtRate.get(vatRate) ?? 0n;
      const creditAmount = least(
        lessDiscount(charge),
        least(leftOnLine.get(line.id) ?? 0n, atRate),
      );
      leftAtRate.set(vatRate, atRate - creditAmount);
      const { code, description, unit, unitPrice, cost } = line;
      const what = isPercent
        ? { quantity: ONE_UNIT, unitPrice: roundPrice(charge * 100n), cost: 0 }
        : { quantity, unit, unitPrice, cost };
      const credit = { creditedLineId: line.id, creditAmount, vatRate };
      return newLine(newId(), { code, description, ...what, ...credit });
    });
  });
}

/** Whether all of an estimate's credits together stay within what was accepted. */
export function creditsFit({ accepted, credited }: CreditBasis): boolean {
  const taken = takenByLine(credited);
  const allowances = accepted.map((document) => allowance(document, taken));
  const isAccepted = (id: string) => allowances.some(({ leftOnLine }) => leftOnLine.has(id));
  return (
    [...taken.keys()].every(isAccepted) &&
    creditableLines({ accepted, credited }).every(({ remaining }) => remaining >= 0) &&
    allowances.every(({ leftOnLine, leftAtRate }) =>
      [...leftOnLine.values(), ...leftAtRate.values()].every((left) => left >= 0n),
    )
  );
}

/** Credits are worked out together, so they are replaced together. They go at the end. */
export function replaceCredits(credits: readonly Line[]): Edit {
  return ({ header, lines }) => ({
    header,
    lines: [...lines.filter((line) => !isCredit(line)), ...credits],
  });
}

type Taken = Map<string, { quantity: Quantity; amount: Cents }>;

export function takenByLine(lines: readonly Line[]): Taken {
  const taken: Taken = new Map();
  for (const { creditedLineId, creditAmount, quantity } of lines) {
    if (creditedLineId === null) continue;
    const before = taken.get(creditedLineId);
    taken.set(creditedLineId, {
      quantity: (before?.quantity ?? 0) + quantity,
      amount: (before?.amount ?? 0n) + (creditAmount ?? 0n),
    });
  }
  return taken;
}

/** What is left to credit on each line and, since their roundings can add up to more, at each rate. */
function allowance({ header, lines }: Document, taken: Taken) {
  const { amounts, discount, subtotal, rates } = priceDocument(lines, header);
  const lessDiscount = (charge: Cents) => {
    if (discount === 0n) return charge;
    return header.discountAmount === null
      ? charge - percentOf(charge, header.discountRate)
      : charge - divideRounded(discount * charge, subtotal);
  };

  const leftOnLine = new Map<string, Cents>();
  const leftAtRate = new Map(rates.map(({ rate, net }) => [rate, net]));
  lines.forEach((line, index) => {
    if (line.isHeading || line.option === 'open') return;
    const amount = amounts[index] ?? 0n;
    const rate = taxRateOf(line, header);
    // An extra's own credits belong to the lines that they take back, not to its new work.
    const used = isCredit(line) ? amount : (taken.get(line.id)?.amount ?? 0n);
    if (!isCredit(line)) leftOnLine.set(line.id, lessDiscount(amount) - used);
    leftAtRate.set(rate, (leftAtRate.get(rate) ?? 0n) - used);
  });
  return { lessDiscount, leftOnLine, leftAtRate };
}

function isCharged(line: Line): boolean {
  return !line.isHeading && line.option !== 'open' && !isCredit(line);
}

function least(a: Cents, b: Cents): Cents {
  return a < b ? a : b;
}
