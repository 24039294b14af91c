import { type GoodsLine, isCredit, isGoods, type Line } from '../documents/line';
import { countedLines } from '../documents/outline';
import type { Quantity } from '../numbers/decimal';

/** The lines with a quantity and a price that the total holds. */
export function countedGoods(lines: readonly Line[]): GoodsLine[] {
  return countedLines(lines).filter(isGoods);
}

/** The work that will be done: counted lines, less what the credits of extra work took back. */
export function workOf(lines: readonly Line[]): GoodsLine[] {
  const counted = countedLines(lines);
  const credited = new Map<string, Quantity>();
  for (const { creditedLineId, quantity } of counted.filter(isCredit)) {
    credited.set(creditedLineId, (credited.get(creditedLineId) ?? 0) + quantity);
  }

  const work: GoodsLine[] = [];
  for (const line of counted.filter(isGoods)) {
    const dropped = credited.get(line.id);
    if (dropped === undefined) work.push(line);
    else if (dropped < line.quantity) work.push({ ...line, quantity: line.quantity - dropped });
  }
  return work;
}
