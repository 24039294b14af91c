import type { CalendarDate } from '../numbers/calendar-date';
import type { KindDescriptor } from './kinds';

export const DEFAULT_NUMBER_PREFIX = 'E';

export type Series = KindDescriptor['series'];

export interface Numbering {
  numberPrefix: string;
  nextEstimateNumber: number;
  nextOrderNumber: number;
  restartsYearly: boolean;
  /** The year in which the counters last moved. Null until they have. */
  counterYear: number | null;
}

export const COUNTER_OF = { estimates: 'nextEstimateNumber', orders: 'nextOrderNumber' } as const;

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Whether the counters are those of another year, and are to start again. */
export function isDueToRestart({ restartsYearly, counterYear }: Numbering, today: CalendarDate) {
  return restartsYearly && counterYear !== null && counterYear !== yearOf(today);
}

/** What comes before the count: `E-2027-`. Orders carry the device's prefix too: `PO-E-2027-`. */
export function numberStem(series: Series, prefix: string, date: CalendarDate): string {
  return [series === 'orders' && 'PO', prefix, yearOf(date)].filter(Boolean).join('-') + '-';
}

/** `E-2027-0007`. */
export function documentNumber(stem: string, count: number): string {
  return stem + String(count).padStart(4, '0');
}
