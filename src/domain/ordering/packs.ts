import { unitKey } from '../catalogue/unit-spellings';
import type { Unit } from '../catalogue/units';
import { ONE_UNIT, type Quantity } from '../numbers/decimal';

const MEASURES = new Set(
  `ml, m2, m3, cm, km, kg, kgs, kilo, kilos, g, t, to, tn, ton, tons, tonne, tonnes, l, lt, ltr, litre,
  litres, liter, liters, litro, litros, lb, lbs, ft, lf, sf, sq ft, sy, sq yd, cf, cu ft, cy, cu yd, yd,
  кг, т, л`
    .split(',')
    .map(unitKey),
);

/** Whether any amount of the unit can be bought. What is not a known measure comes whole. */
export function isMeasure(unit: Unit): boolean {
  return MEASURES.has(unitKey(unit));
}

/** The least that can be bought, and what every order is a multiple of. */
export function orderStep(unit: Unit, packSize: Quantity | null): Quantity {
  return packSize ?? (isMeasure(unit) ? 1 : ONE_UNIT);
}
