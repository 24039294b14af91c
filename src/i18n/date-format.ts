import {
  type CalendarDate,
  calendarDateOf,
  daysBetween,
  type Instant,
  localNoonOf,
} from '@/domain/numbers/calendar-date';

import type { Translate } from './translator';

export function createDateFormats(locale: string, t: Translate) {
  /** Built on first use, since Hermes builds formatters slowly. */
  function formatter(options: Intl.DateTimeFormatOptions) {
    let built: Intl.DateTimeFormat | undefined;
    return (moment: Date | Instant) =>
      (built ??= new Intl.DateTimeFormat(locale, options)).format(moment);
  }
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const withoutYear = formatter(dayAndMonth);
  const withYear = formatter({ ...dayAndMonth, year: 'numeric' });

  return {
    date: (date: CalendarDate) => withYear(localNoonOf(date)),
    dateTime: formatter({ ...dayAndMonth, year: 'numeric', hour: 'numeric', minute: '2-digit' }),
    /** "today", "yesterday", "2 Jan" or, from another year, "19 Dec 2025". */
    recentDay(moment: Instant, now: Instant = Date.now()): string {
      const [day, today] = [calendarDateOf(moment), calendarDateOf(now)];
      const daysAgo = daysBetween(day, today);
      if (daysAgo === 0) return t('common.today');
      if (daysAgo === 1) return t('common.yesterday');
      return day.slice(0, 4) === today.slice(0, 4) ? withoutYear(moment) : withYear(moment);
    },
  };
}
