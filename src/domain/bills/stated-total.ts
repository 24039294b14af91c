import type { Line } from '../documents/line';
import { type Cents, DECIMALS } from '../numbers/decimal';
import { rescale } from '../numbers/money';
import { sumLines } from '../pricing/pricing';
import type { Bill, BillPercentage, BillPosition } from './bill';
import type { RowPlace } from './workbook-layout';

export interface AmountDifference {
  line: Line;
  /** Null where the file has a remark or nothing in place of the amount. */
  stated: Cents | null;
  ours: Cents;
  /** In a workbook, whose numbers may repeat from sheet to sheet. */
  place: RowPlace | null;
}

const UNTAXED = {
  discountRate: 0,
  discountAmount: null,
  chargesTax: false,
  vatRate: 0,
  taxParts: [],
  taxesMaterialsOnly: false,
  depositRate: 0,
};

/** What the lines add up to, before any discount and tax. */
export function sumsOfBill(lines: readonly Line[], decimals: number) {
  return sumLines(lines, { ...UNTAXED, decimals });
}

/** A file's figure, which is scaled like a price, as an amount. */
export const asAmount = (stated: bigint, decimals: number) =>
  rescale(stated, DECIMALS.price, decimals);

/** The file's total beside ours, and the positions whose amount is not their quantity × price. */
export function checkStatedTotal(bill: Bill, lines: readonly Line[], decimals: number) {
  const { amounts, isCounted, subtotal } = sumsOfBill(lines, decimals);
  const priced = new Map<string | null | undefined, BillPosition | BillPercentage>();
  for (const entry of bill.entries) {
    if ('statedAmount' in entry) priced.set(entry.key, entry);
  }
  const statesAmounts = [...priced.values()].some(({ statedAmount }) => statedAmount);

  const differences = lines.flatMap((line, index): AmountDifference[] => {
    const entry = priced.get(line.bill?.key);
    if (!statesAmounts || !entry || !isCounted[index]) return [];
    const stated = entry.statedAmount === null ? null : asAmount(entry.statedAmount, decimals);
    const ours = amounts[index] ?? 0n;
    return (stated ?? 0n) === ours ? [] : [{ line, stated, ours, place: entry.cell ?? null }];
  });
  // A bill that is still to be priced often states a total of nothing.
  const stated = bill.statedNet ? asAmount(bill.statedNet, decimals) : null;
  const gap = ({ stated, ours }: AmountDifference) => Math.abs(Number((stated ?? 0n) - ours));
  return { stated, ours: subtotal, differences: differences.sort((a, b) => gap(b) - gap(a)) };
}
