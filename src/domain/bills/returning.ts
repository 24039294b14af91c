import type { Document } from '../documents/document';
import { changeDiscount, type Edit } from '../documents/edits';
import { fieldsOf, isCharge, type Line } from '../documents/line';
import { type Cents, DECIMALS, divideRounded } from '../numbers/decimal';
import { allowedDecimals } from '../numbers/number-rules';
import { priceDocument } from '../pricing/pricing';
import type { Bid, Bill } from './bill';
import { compareLines, type Comparison } from './comparison';
import { linesOfBill } from './lines';
import { restoredLines } from './revision';
import { priceRuleOf } from './source';
import { asAmount, sumsOfBill } from './stated-total';

/** What the builder has added to the client's bill, taken from it, or changed in it. */
export function differencesFromBill(bill: Bill, lines: readonly Line[]): Comparison {
  const original = restoredLines(lines, linesOfBill(bill, countingIds()));
  return compareLines(
    original.filter((line) => line.bill?.key),
    lines,
  );
}

/** Ids for lines that are compared or shown, and never stored. */
export function countingIds(): () => string {
  let count = 0;
  return () => String(count++);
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
  /** The file's own formulas or rounding give another total than its prices do here. */
  addsUpOtherwise: boolean;
}

/** Null where the two agree. `statedNet` is the total in the file that goes back. */
export function returnGap(
  { header, lines }: Document,
  bill: Bill,
  bid: Bid,
  statedNet: bigint | null,
): ReturnGap | null {
  const { net: ownNet, discount } = priceDocument(lines, header);
  const bidNet = netOfBid(bill, bid, header.decimals);
  const fileNet = statedNet === null ? bidNet : asAmount(statedNet, header.decimals);
  const { added, removed, revised } = differencesFromBill(bill, lines);
  const causes = {
    discount,
    added: added.length,
    removed: removed.filter(isCharge).length,
    revised: revised.filter(({ changed }) => changed.some((key) => key !== 'section')).length,
    takenUp: lines.filter(
      (line) => line.bill?.key && !line.bill.isAlternative && fieldsOf(line).option === 'chosen',
    ).length,
    currency: bill.currency === header.currency ? null : bill.currency,
    addsUpOtherwise: fileNet !== bidNet,
  };
  const agrees = fileNet === ownNet && !Object.values(causes).some(Boolean);
  return agrees ? null : { fileNet, ownNet, ...causes };
}

function netOfBid({ entries }: Bill, bid: Bid, decimals: number): Cents {
  const answered = entries.map((entry) => ({ ...entry, ...bid.entries.get(entry.key) }));
  return sumsOfBill(linesOfBill({ entries: answered }, countingIds()), decimals).subtotal;
}

/** A client's file has no place for a discount, so this takes it off each price instead. */
export const spreadDiscount: Edit = (document) => {
  const { subtotal, net } = priceDocument(document.lines, document.header);
  if (net === subtotal) return document;
  const lines = document.lines.map((line) => {
    if (line.kind !== 'work' || !line.unitPrice) return line;
    const rule = priceRuleOf(document.header, line);
    const lowered = BigInt(line.unitPrice) * net;
    const decimals = allowedDecimals(Math.abs(Number(lowered / subtotal)), rule);
    const step = BigInt(10 ** (DECIMALS.price - decimals));
    return { ...line, unitPrice: Number(divideRounded(lowered, subtotal * step) * step) };
  });
  return changeDiscount({ discountRate: 0, discountAmount: null })({ ...document, lines });
};
