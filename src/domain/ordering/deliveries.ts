import type { Document } from '../documents/document';
import type { Edit } from '../documents/edits';
import type { Line } from '../documents/line';
import type { CalendarDate } from '../numbers/calendar-date';
import { DECIMALS, type Quantity } from '../numbers/decimal';
import type { NumberRule } from '../numbers/number-rules';
import { isCountedWork } from './work';

export interface DeliveryState {
  /** How many lines have not arrived in full. */
  outstanding: number;
  isLate: boolean;
}

export function outstandingOf({ quantity, delivered }: Line): Quantity {
  return Math.max(0, quantity - delivered);
}

const isAwaited = (line: Line) => isCountedWork(line) && outstandingOf(line) > 0;

export function deliveryState({ header, lines }: Document, today: CalendarDate): DeliveryState {
  const outstanding = lines.filter(isAwaited).length;
  const isLate = outstanding > 0 && header.neededBy !== null && header.neededBy < today;
  return { outstanding, isLate };
}

/** How a line is counted off the lorry: in its packs where those come out even, else in its unit. */
export function deliveryCount({ quantity, delivered, packSize }: Line) {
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
  lines: lines.map((line) => (isAwaited(line) ? { ...line, delivered: line.quantity } : line)),
});
