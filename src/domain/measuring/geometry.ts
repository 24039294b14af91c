import { unitKey } from '../catalogue/unit-spellings';
import type { Unit } from '../catalogue/units';
import { FOOT, type Length, type LengthSystem, METRE, YARD } from './length';

/** How a unit is measured. */
export interface Geometry {
  /** None for things that are counted, one for a length, two for an area, three for a volume. */
  dimensions: 0 | 1 | 2 | 3;
  system: LengthSystem;
  /** The side of one unit: a metre, a foot, a yard, or the ten feet of a roofing square. */
  side: Length;
}

const metric = (dimensions: Geometry['dimensions']): Geometry => ({
  dimensions,
  system: 'metric',
  side: METRE,
});
const imperial = (dimensions: Geometry['dimensions'], side: Length): Geometry => ({
  dimensions,
  system: 'imperial',
  side,
});

const COUNTED = metric(0);
const SPELLINGS: [string, Geometry][] = [
  ['ml', metric(1)],
  ['m2', metric(2)],
  ['m3', metric(3)],
  [
    `ft, foot, feet, lf, lft, lnft, lin ft, linear ft, linear foot, linear feet, lineal ft,
    lineal foot, lineal feet, rft, running ft, running foot, running feet, pie, pies, pied, pi`,
    imperial(1, FOOT),
  ],
  [
    'sf, sft, sq ft, ft2, sq foot, sq feet, square ft, square foot, square feet, pie2, pi2',
    imperial(2, FOOT),
  ],
  ['cf, cft, cu ft, ft3, cubic ft, cubic foot, cubic feet, pie3, pi3', imperial(3, FOOT)],
  ['sq, sqs, square, squares, roofing square, roofing squares', imperial(2, 10 * FOOT)],
  ['sy, syd, sq yd, sq yds, yd2, sq yard, square yard, square yards', imperial(2, YARD)],
  ['cy, cyd, cu yd, cu yds, yd3, cu yard, cubic yard, cubic yards', imperial(3, YARD)],
];

const BY_SPELLING = new Map(
  SPELLINGS.flatMap(([spellings, geometry]) =>
    spellings.split(',').map((spelling) => [unitKey(spelling), geometry] as const),
  ),
);

/** The same object for every spelling of a unit. Bags, hours and the like are counted. */
export function geometryOf(unit: Unit): Geometry {
  return BY_SPELLING.get(unitKey(unit).replace(/^(?:per|\/)/, '')) ?? COUNTED;
}
