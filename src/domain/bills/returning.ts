import { forEachInSteps, type Pace } from '@/pacing/pace';

import type { Document } from '../documents/document';
import { changeDiscount, type Edit } from '../documents/edits';
import { countingIds, fieldsOf, isCharge, type Line, type WorkLine } from '../documents/line';
import { type Cents, DECIMALS, divideRounded, type Price } from '../numbers/decimal';
import { rescale } from '../numbers/money';
import { allowedDecimals } from '../numbers/number-rules';
import { priceDocument } from '../pricing/pricing';
import type { Bid, Bill, BillEntry } from './bill';
import { compareLines } from './comparison';
import { linesOfBillInSteps } from './lines';
import { restoredLines } from './revision';
import { priceRuleOf } from './source';
import { asAmount, sumsOfBill } from './stated-total';

/** What the builder has added to the client's bill, taken from it, or changed in it. */
export async function differencesFromBill(bill: Bill, lines: readonly Line[], pace: Pace) {
  const original = await linesOfBillInSteps(bill, countingIds(), pace);
  const theirs = (await restoredLines(lines, original, pace)).filter((line) => line.bill?.key);
  return compareLines(theirs, lines, pace);
}

/** All in which the returned file says something else than the estimate does. */
export interface ReturnGap {
  fileNet: Cents;
  ownNet: Cents;
  discount: Cents;
  /** How many lines the file lacks, leaves unpriced, or has as the client wrote them. */
  added: number;
  removed: number;
  revised: number;
  /** Optional positions that the estimate counts and the file does not. */
  takenUp: number;
  /** The file's, where the estimate is in another. */
  currency: string | null;
  /** The file's own formulas give a total that its prices do not. */
  addsUpOtherwise: boolean;
}

/** Null where the two agree. `statedNet` is the total in the file that goes back. */
export async function returnGap(
  { header, lines }: Document,
  bill: Bill,
  bid: Bid,
  statedNet: bigint | null,
  pace: Pace,
): Promise<ReturnGap | null> {
  const { net: ownNet, discount } = priceDocument(lines, header);
  const answered = await linesOfBid(bill, bid, pace);
  const bidNet = sumsOfBill(answered, header.decimals).subtotal;
  const fileNet = statedNet === null ? bidNet : asAmount(statedNet, header.decimals);
  const { added, removed, revised } = await differencesFromBill(bill, lines, pace);
  const causes = {
    discount,
    added: added.length,
    removed: removed.filter(isCharge).length,
    revised: revised.filter(({ changed }) => changed.some((key) => key !== 'section')).length,
    takenUp: lines.filter(
      (line) => line.bill?.key && !line.bill.isAlternative && fieldsOf(line).option === 'chosen',
    ).length,
    currency: bill.currency === header.currency ? null : bill.currency,
    addsUpOtherwise: fileNet !== bidNet && fileNet !== netRoundedOnce(answered, header.decimals),
  };
  const agrees = bidNet === ownNet && !Object.values(causes).some(Boolean);
  return agrees ? null : { fileNet, ownNet, ...causes };
}

async function linesOfBid({ entries }: Bill, bid: Bid, pace: Pace): Promise<Line[]> {
  const answered: BillEntry[] = [];
  await forEachInSteps(entries, pace, (entry) =>
    answered.push({ ...entry, ...bid.entries.get(entry.key) }),
  );
  return linesOfBillInSteps({ entries: answered }, countingIds(), pace);
}

/** Most workbooks round no amount. The cents by which their total then differs are nobody's mistake. */
function netRoundedOnce(lines: readonly Line[], decimals: number): Cents {
  const exact = DECIMALS.quantity + DECIMALS.price;
  const { subtotal } = sumsOfBill(lines, exact);
  // A file's total comes to us scaled like a price.
  return asAmount(rescale(subtotal, exact, DECIMALS.price), decimals);
}

/**
 * A client's file has no place for a discount, so this takes it off each of the builder's prices instead.
 * It changes nothing where those come to less than the discount.
 */
export function spreadDiscount(bill: Pick<Bill, 'entries'>): Edit {
  const clientsPrices = provisionalSums(bill);
  const isBuilders = (line: Line): line is WorkLine =>
    line.kind === 'work' &&
    !line.isAllowance &&
    clientsPrices.get(line.bill?.key) !== line.unitPrice;

  return (document) => {
    const { header } = document;
    const { subtotal, net } = priceDocument(document.lines, header);
    const unpriced = document.lines.map((it) => (isBuilders(it) ? { ...it, unitPrice: 0 } : it));
    const fixed = priceDocument(unpriced, header).subtotal;
    const [before, after] = [subtotal - fixed, net - fixed];
    if (after === before || after < 0n) return document;

    const lines = document.lines.map((line) => {
      if (!isBuilders(line) || !line.unitPrice) return line;
      const lowered = BigInt(line.unitPrice) * after;
      const decimals = allowedDecimals(
        Math.abs(Number(lowered / before)),
        priceRuleOf(header, line),
      );
      const step = BigInt(10 ** (DECIMALS.price - decimals));
      return { ...line, unitPrice: Number(divideRounded(lowered, before * step) * step) };
    });
    return changeDiscount({ discountRate: 0, discountAmount: null })({ ...document, lines });
  };
}

/** By key. In a bill that is mostly priced, the prices are only somebody's estimate. */
function provisionalSums({ entries }: Pick<Bill, 'entries'>) {
  const positions = entries.filter((entry) => entry.kind === 'position');
  const priced = positions.filter(({ price }) => price);
  const sums = priced.length > positions.length / 2 ? [] : priced;
  return new Map<string | null | undefined, Price | null>(
    sums.map(({ key, price }) => [key, price]),
  );
}
