import type { Unit } from '../catalogue/units';
import { DECIMALS, ONE_UNIT, type Quantity } from '../numbers/decimal';
import { fraction, multiply, roundTo } from '../numbers/fraction';
import { geometryOf } from './geometry';
import { type Length, lengthText, type WriteNumber } from './length';
import { type Pitch, pitchText, slopeFactor } from './pitch';

/** One row of a line's measurements: label × count × its dimensions, added or deducted. */
export interface MeasureRow {
  label: string;
  deduct: boolean;
  count: Quantity;
  /** As many as the line's unit needs, in that unit's system. */
  dimensions: Length[];
  /** Whether an area's second dimension is a height rather than a width. */
  upright: boolean;
  pitch: Pitch | null;
}

/** Rounded to three decimals, and negative when the row is deducted. */
export function rowQuantity(row: MeasureRow, unit: Unit): Quantity {
  const { side } = geometryOf(unit);
  const factors = row.dimensions.map((length) => fraction(length, side));
  if (row.pitch) factors.push(slopeFactor(row.pitch));
  const size = factors.reduce(multiply, fraction(row.deduct ? -row.count : row.count, ONE_UNIT));
  return Number(roundTo(size, DECIMALS.quantity));
}

/** The sum of the rounded rows, so that it can be checked by adding up what is shown. */
export function measuredQuantity(rows: readonly MeasureRow[], unit: Unit): Quantity {
  return rows.reduce((sum, row) => sum + rowQuantity(row, unit), 0);
}

export function rowQuantityText(row: MeasureRow, unit: Unit, write: WriteNumber): string {
  return write(rowQuantity(row, unit), DECIMALS.quantity, row.dimensions.length > 0 ? 2 : 0);
}

/** `Long walls: 2 × 3.20 × 2.50 = 16.00`, or `Door: 1 × 0.80 × 2.05 = −1.64` when deducted. */
export function describeRow(row: MeasureRow, unit: Unit, write: WriteNumber): string {
  const { system, dimensions } = geometryOf(unit);
  const factors = [
    write(row.count, DECIMALS.quantity),
    ...row.dimensions.map((length) => lengthText(length, system, write)),
  ];
  const pitch = row.pitch ? ` (${pitchText(row.pitch, write)})` : '';
  const result = rowQuantityText(row, unit, write);
  const working = dimensions > 0 ? `${factors.join(' × ')}${pitch} = ${result}` : result;
  return row.label ? `${row.label}: ${working}` : working;
}
