import type { CalendarDate } from '../numbers/calendar-date';

export const DEFAULT_NUMBER_PREFIX = 'E';

/** Orders are a series of their own that carries the device's prefix: `PO-E-2027-0001`. */
export function orderPrefix(prefix: string): string {
  return prefix ? `PO-${prefix}` : 'PO';
}

/** `E-2027-0007`. */
export function documentNumber(prefix: string, date: CalendarDate, counter: number): string {
  return [prefix, date.slice(0, 4), String(counter).padStart(4, '0')].filter(Boolean).join('-');
}
