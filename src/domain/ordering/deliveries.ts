import type { Document } from '../documents/document';
import type { Edit } from '../documents/edits';
import { isOrderLine, type Line, type OrderLine } from '../documents/line';
import { countedLines } from '../documents/outline';
import type { CalendarDate } from '../numbers/calendar-date';
import { DECIMALS, type Quantity } from '../numbers/decimal';
import type { NumberRule } from '../numbers/number-rules';

export interface DeliveryState {
  /** How many lines have not arrived in full. */
  outstanding: number;
  isLate: boolean;
}

export function outstandingOf({ quantity, delivered }: OrderLine): Quantity {
  return Math.max(0, quantity - delivered);
}

export function orderedLines(lines: readonly Line[]): OrderLine[] {
  return countedLines(lines).filter(isOrderLine);
}

const isAwaited = (line: OrderLine) => outstandingOf(line) > 0;

export function deliveryState({ header, lines }: Document, today: CalendarDate): DeliveryState {
  const outstanding = orderedLines(lines).filter(isAwaited).length;
  const isLate = outstanding > 0 && header.neededBy !== null && header.neededBy < today;
  return { outstanding, isLate };
}

/** How a line is counted off the lorry: in its packs where those come out even, else in its unit. */
export function deliveryCount({ quantity, delivered, packSize }: OrderLine) {
  const inPacks = packSize !== null && quantity % packSize === 0 && delivered % packSize === 0;
  const step = inPacks ? packSize : 1;
  const rule: NumberRule = {
    scale: inPacks ? 0 : DECIMALS.quantity,
    min: 0,
    max: quantity / step,
    sums: true,
  };
  return { inPacks, rule, arrived: delivered / step, toQuantity: (count: number) => count * step };
}

export const deliverAll: Edit = ({ header, lines }) => ({
  header,
  lines: lines.map((line) =>
    line.kind === 'order' && isAwaited(line) ? { ...line, delivered: line.quantity } : line,
  ),
});
