import type { Unit } from '@/domain/catalogue/units';
import { type Geometry, geometryOf } from '@/domain/measuring/geometry';
import { METRES } from '@/domain/measuring/length';
import { type MeasureRow } from '@/domain/measuring/row';
import { DECIMALS, type Quantity } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply, roundTo } from '@/domain/numbers/fraction';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import { evaluateSum } from '@/domain/numbers/typed-sum';
import type { Pace } from '@/pacing/pace';

import { oneLine } from '../bill-entries';
import { numberOf } from './records';

/** A line is a type, a comment, a count, a length, a width and a height. */
const LINE_SIZE = 6;
const [SUBTOTAL, RUNNING_TOTAL, FORMULA] = ['1', '2', '3'];
const MOST_LINES = 1_000;
const LONGEST_FORMULA = 100;
/** Programs round each line and their sum to two decimals, where we keep three. */
const ROUNDING: Quantity = 5;
const [ZERO, ONE] = [fraction(0), fraction(1)];
/** The format's own value for the `p` of a formula. */
const PI = fraction(31_415_926, 10_000_000);

/**
 * The lines of a measurement as rows in the position's unit. Null unless they give the quantity,
 * since the file's chapter decides that, and a measurement may be out of date.
 */
export async function measurementsOf(lines: string, unit: Unit, quantity: Quantity, pace: Pace) {
  const values = lines.split('\\');
  if (values.length > MOST_LINES * LINE_SIZE) return null;
  const geometry = geometryOf(unit);
  const rows: MeasureRow[] = [];
  let [sum, heading, formula] = [0, '', ''];
  for (let at = 0; at < values.length; at += LINE_SIZE) {
    const [kind = '', comment = '', ...sizes] = values.slice(at, at + LINE_SIZE);
    const type = kind.trim();
    if (type === SUBTOTAL || type === RUNNING_TOTAL) continue;
    // A formula holds for the lines after it too. Some programs add an id to a comment, after a #.
    if (type === FORMULA) formula = comment;
    const label = type === FORMULA ? '' : oneLine(comment.replace(/#[\w$-]{8,}\s*$/, ''));
    const factors = sizes.map((size) => numberOf(size, ZERO));
    if (!factors.every((factor) => factor !== null)) return null;
    const given = factors.filter(({ numerator }) => numerator !== 0n);
    if (given.length === 0 && type !== FORMULA) {
      heading = [heading, label].filter(Boolean).join(', ');
      continue;
    }
    const value = formula ? evaluate(formula, factors) : given.reduce(multiply);
    if (!value) return null;
    const size = Number(roundTo(value, DECIMALS.quantity));
    if (size === 0) continue;
    const name = [heading, label].filter(Boolean).join(': ');
    const working = formula
      ? oneLine(formula)
      : sizes
          .filter((_, of) => factors[of]!.numerator !== 0n)
          .map(oneLine)
          .join(' × ');
    const row = formula ? null : measuredRow(name, factors, geometry);
    rows.push(
      row ?? plainRow(given.length > 1 ? `${name} (${working})`.trim() : name, size, geometry),
    );
    [sum, heading] = [sum + size, ''];
    if (rows.length % 50 === 0) await pace();
  }
  if (rows.length === 0 || Math.abs(quantity - sum) > ROUNDING * (rows.length + 1)) return null;
  return rows.every(({ count }) => count <= NUMBER_RULES.quantity.max) ? rows : null;
}

function evaluate(formula: string, [a = ZERO, b = ZERO, c = ZERO, d = ZERO]: Fraction[]) {
  if (formula.length > LONGEST_FORMULA) return null;
  const letters = new Map(Object.entries({ a, b, c, d, p: PI }));
  return evaluateSum(formula.toLowerCase(), (operand) => {
    const [base = '', exponent = '1', more] = operand.split('^').map((part) => part.trim());
    const value = letters.get(base) ?? (base ? numberOf(base, ZERO) : null);
    if (!value || more !== undefined || !/^[1-3]$/.test(exponent)) return null;
    return Array<Fraction>(Number(exponent)).fill(value).reduce(multiply);
  });
}

/** Null where the line has more sizes than the unit has dimensions, or finer ones than we keep. */
function measuredRow(label: string, [first, ...sizes]: Fraction[], geometry: Geometry) {
  const isGiven = ({ numerator }: Fraction) => numerator !== 0n;
  let given = sizes.filter(isGiven);
  // Some programs write 1 where others leave a size out.
  if (given.length > geometry.dimensions)
    given = given.filter((it) => it.numerator !== it.denominator);
  if (given.length > geometry.dimensions) return null;
  const count = wholeOf(first && isGiven(first) ? first : ONE, 1_000);
  const lengths = given.map((size) => wholeOf(size, geometry.side));
  if (![count, ...lengths].every((it) => Math.abs(it) <= METRES.max)) return null;
  const row = plainRow(label, count * Math.sign(lengths.reduce((a, b) => a * b, 1)), geometry);
  lengths.forEach((length, at) => (row.dimensions[at] = Math.abs(length)));
  row.upright =
    geometry.dimensions === 2 && isGiven(sizes[2] ?? ZERO) && !isGiven(sizes[1] ?? ZERO);
  return row;
}

/** NaN where it is not a whole number of those steps. */
function wholeOf({ numerator, denominator }: Fraction, steps: number): number {
  const scaled = numerator * BigInt(steps);
  return scaled % denominator === 0n ? Number(scaled / denominator) : NaN;
}

/** So many of one unit. */
function plainRow(label: string, size: Quantity, { dimensions, side }: Geometry): MeasureRow {
  return {
    label,
    deduct: size < 0,
    count: Math.abs(size),
    dimensions: Array<number>(dimensions).fill(side),
    upright: false,
    pitch: null,
  };
}
