export const BUILT_IN_UNITS = ['u', 'ml', 'm2', 'm3', 'pct'] as const;
export type BuiltInUnit = (typeof BUILT_IN_UNITS)[number];

/** Offered by the line editor. They are the user's own once chosen, and shown translated. */
export const OFFERED_UNITS = ['hour', 'day', 'job'] as const;

/** Offered first in the United States, and the user's own once chosen. A square is 100 SF of roof. */
export const US_UNITS = ['LF', 'SF', 'SY', 'CY', 'SQ'] as const;

/** A built-in unit, or one of the user's own as they spelled it. Own units price like `u`. */
export type Unit = string;

export const PERCENT_UNIT = 'pct';

export function isBuiltInUnit(unit: Unit): unit is BuiltInUnit {
  return (BUILT_IN_UNITS as readonly string[]).includes(unit);
}
