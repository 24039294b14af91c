import type { Unit } from '../catalogue/units';
import { DECIMALS, ONE_UNIT, type Quantity } from '../numbers/decimal';
import { divide, type Fraction, fraction, multiply, roundTo } from '../numbers/fraction';
import { type Geometry, geometryOf } from './geometry';
import { convertLength, INCH } from './length';
import { measuredQuantity, type MeasureRow } from './row';

interface Measured {
  unit: Unit;
  quantity: Quantity;
  measurements: MeasureRow[] | null;
}

/** The same length, area or volume in another unit. Null where the units measure different things or are one. */
export function inUnit(
  { unit: before, quantity, measurements }: Measured,
  unit: Unit,
): Measured | null {
  const [from, to] = [geometryOf(before), geometryOf(unit)];
  if (from === to || from.dimensions !== to.dimensions) return null;
  if (measurements) {
    const rows = measurements.map((row) => ({
      ...row,
      dimensions: row.dimensions.map((size) => convertLength(size, from.system, to.system)),
    }));
    return { unit, quantity: measuredQuantity(rows, unit), measurements: rows };
  }
  const ratio = divide(sideInMillimetres(from), sideInMillimetres(to));
  const size = Array.from({ length: to.dimensions }, () => ratio).reduce(
    multiply,
    fraction(quantity, ONE_UNIT),
  );
  return { unit, quantity: Number(roundTo(size, DECIMALS.quantity)), measurements: null };
}

function sideInMillimetres({ system, side }: Geometry): Fraction {
  return system === 'metric' ? fraction(side) : fraction(side * 254, INCH * 10);
}
