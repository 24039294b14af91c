import type { CalendarDate } from './calendar-date';

export const DEFAULT_NUMBER_PREFIX = 'E';

/** `E-2027-0007`. */
export function documentNumber(prefix: string, date: CalendarDate, counter: number): string {
  return [prefix, date.slice(0, 4), String(counter).padStart(4, '0')].filter(Boolean).join('-');
}
