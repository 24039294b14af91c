import type { CalendarDate } from '../calendar-date';
import type { Quantity } from '../decimal';
import type { Document } from '../document';
import type { Edit } from '../document-edits';
import type { Line } from '../line';
import { isCountedWork } from './work';

export interface DeliveryState {
  lineCount: number;
  /** How many lines have not arrived in full. */
  outstanding: number;
  isLate: boolean;
}

export function outstandingOf({ quantity, delivered }: Line): Quantity {
  return Math.max(0, quantity - delivered);
}

export function deliveryState({ header, lines }: Document, today: CalendarDate): DeliveryState {
  const goods = lines.filter(isCountedWork);
  const outstanding = goods.filter((line) => outstandingOf(line) > 0).length;
  const isLate = outstanding > 0 && header.neededBy !== null && header.neededBy < today;
  return { lineCount: goods.length, outstanding, isLate };
}

export const deliverAll: Edit = ({ header, lines }) => ({
  header,
  lines: lines.map((line) =>
    isCountedWork(line) && outstandingOf(line) > 0 ? { ...line, delivered: line.quantity } : line,
  ),
});
