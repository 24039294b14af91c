/** A day on the wall calendar, `2027-01-31`. Never an instant, so no time zone can move it. */
export type CalendarDate = string;
/** Milliseconds since 1970. */
export type Instant = number;

const DAY_MS = 86_400_000;

/** The day that the device's clock shows at that moment. */
export function calendarDateOf(moment: Instant | Date): CalendarDate {
  const local = new Date(moment);
  return new Date(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()))
    .toISOString()
    .slice(0, 10);
}

/** For date pickers, which speak in local instants. Noon is safe from clock changes. */
export function localNoonOf(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
