import type { Unit } from '../catalogue/units';
import { DECIMALS, ONE_UNIT, type Quantity } from '../numbers/decimal';
import { divide, type Fraction, fraction, multiply, roundTo } from '../numbers/fraction';
import type { DraftRow } from './draft-row';
import { type Geometry, geometryOf } from './geometry';
import { convertLength, INCH, type Length } from './length';
import { measuredQuantity, type MeasureRow } from './row';

interface Measured {
  unit: Unit;
  quantity: Quantity;
  measurements: MeasureRow[] | null;
  draftRows: DraftRow[] | null;
}

/** The same length, area or volume in another unit. Null where the units measure different things or are one. */
export function inUnit(
  { unit: before, quantity, measurements, draftRows: typed }: Measured,
  unit: Unit,
): Measured | null {
  const [from, to] = [geometryOf(before), geometryOf(unit)];
  if (from === to || from.dimensions !== to.dimensions) return null;
  const convert = (size: Length) => convertLength(size, from.system, to.system);
  const draftRows =
    typed?.map((row) => ({
      ...row,
      dimensions: row.dimensions.map((size) => (typeof size === 'number' ? convert(size) : size)),
    })) ?? null;
  if (measurements) {
    const rows = measurements.map((row) => ({ ...row, dimensions: row.dimensions.map(convert) }));
    return { unit, quantity: measuredQuantity(rows, unit), measurements: rows, draftRows };
  }
  const ratio = divide(sideInMillimetres(from), sideInMillimetres(to));
  const size = Array.from({ length: to.dimensions }, () => ratio).reduce(
    multiply,
    fraction(quantity, ONE_UNIT),
  );
  return {
    unit,
    quantity: Number(roundTo(size, DECIMALS.quantity)),
    measurements: null,
    draftRows,
  };
}

function sideInMillimetres({ system, side }: Geometry): Fraction {
  return system === 'metric' ? fraction(side) : fraction(side * 254, INCH * 10);
}
