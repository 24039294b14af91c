import { add, divide, type Fraction, fraction, multiply, roundTo } from '../numbers/fraction';
import type { NumberRule } from '../numbers/number-rules';
import {
  type DecimalMark,
  LONGEST_ENTRY,
  readTypedNumber,
  type TypedNumber,
} from '../numbers/typed-number';
import { evaluateSum, normaliseOperators } from '../numbers/typed-sum';
import { FEET, FOOT, INCH, INCH_DECIMALS, type LengthSystem, METRES } from './length';

const PART: NumberRule = { scale: INCH_DECIMALS, min: 0, max: 99_999_999 };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const INCHES = String.raw`(?:(${NUMBER})(?![\d/]))?[ -]?(?:(\d+)/([1-9]\d*))?`;
const FEET_AND_INCHES = new RegExp(`^(${NUMBER})(?: ?' ?-? ?| ?- ?| )${INCHES} ?"?$`);
const ONLY_INCHES = new RegExp(`^()${INCHES} ?"$`);
/** `10 1/2` may be ten and a half feet, or ten feet and half an inch. */
const UNMARKED_FRACTION = /^(\d+)[ -]+(\d+\/[1-9]\d*)$/;

const UNMARKED_DASH = /\d ?- ?\d/;
const FEET_DASH_INCHES = /^\d+ ?- ?(?:0?\d|1[01])(?:[.,]\d+|[ -]\d+\/\d+)?$/;
/** A dash or a stroke is an operator only where it cannot be part of a length. */
const OPERATOR = new RegExp(`([+*()]|-(?= ?${NUMBER} ?')|(?<=[")] ?)-|(?<=['")] ?)/)`);
const NOT_A_LENGTH = { problem: { kind: 'notANumber' } } as const;

/** Metres; or feet and inches as builders write them: `10' 6"`, `10 6`, `10-6 1/2`, `30"`, `10.5`. */
export function readLength(text: string, system: LengthSystem, mark: DecimalMark): TypedNumber {
  if (system === 'metric') return readTypedNumber(text, METRES, mark);

  const entry = normaliseOperators(withPlainMarks(text));
  if (entry.length > LONGEST_ENTRY) return NOT_A_LENGTH;
  if (UNMARKED_FRACTION.test(entry)) {
    return eitherOf(
      ['$1+$2', `$1' $2"`].map((form) => readSum(entry.replace(UNMARKED_FRACTION, form), mark)),
    );
  }
  // By itself `12-6` is twelve feet six. In a sum, or as `20-15`, its dash may as well be a minus.
  const mayBeMinus =
    UNMARKED_DASH.test(entry) && !/['"]/.test(entry) && !FEET_DASH_INCHES.test(entry);
  return mayBeMinus
    ? eitherOf([readSum(entry, mark), readFeet(entry, mark)])
    : readSum(entry, mark);
}

/** The user is asked, even if only one of the readings is a length that can be used. */
function eitherOf(attempts: TypedNumber[]): TypedNumber {
  const readings = [
    ...new Set(attempts.flatMap((reading) => (reading.problem ? [] : reading.value))),
  ];
  return readings.length > 0
    ? { problem: { kind: 'ambiguous', readings } }
    : (attempts[0] ?? NOT_A_LENGTH);
}

/** Reads each term as a length, and works the sum out in feet, so that a bare number can be a factor. */
function readSum(entry: string, mark: DecimalMark): TypedNumber {
  const pieces = entry.split(OPERATOR).map((piece) => piece.trim());
  const lengthParts = (term: string) => ONLY_INCHES.exec(term) ?? FEET_AND_INCHES.exec(term);
  if (!pieces.some(lengthParts))
    return UNMARKED_DASH.test(entry) ? NOT_A_LENGTH : readFeet(entry, mark);

  const terms: (Fraction | null)[] = [];
  const sum = pieces.map((piece, index) => {
    if (index % 2 === 1 || piece === '') return piece;
    const parts = lengthParts(piece) ?? ['', piece];
    return terms.push(feetOf(parts, mark)) - 1;
  });
  const feet = evaluateSum(sum.join(''), (index) => terms[Number(index || NaN)] ?? null);
  if (!feet) return NOT_A_LENGTH;
  const value = Number(roundTo(multiply(feet, fraction(12)), INCH_DECIMALS));
  if (value > (FEET.max / 10 ** FEET.scale) * FOOT) return { problem: { kind: 'tooLarge' } };
  return value > 0 ? { value } : { problem: { kind: 'tooSmall' } };
}

/** Phones type curly quotes. */
function withPlainMarks(text: string): string {
  return text
    .replace(/[’‘′]|feet|foot|ft\.?/gi, "'")
    .replace(/[”“″]|''|inch(?:es)?|in\.?/gi, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function readFeet(entry: string, mark: DecimalMark): TypedNumber {
  const typed = readTypedNumber(entry, FEET, mark);
  const asLength = (feet: number) => feet * (FOOT / 10 ** FEET.scale);
  if (!typed.problem) return { value: asLength(typed.value) };
  if (typed.problem.kind !== 'ambiguous') return typed;
  return { problem: { kind: 'ambiguous', readings: typed.problem.readings.map(asLength) } };
}

/** From the feet, inches, and the two halves of a fraction of an inch that a pattern found. */
function feetOf(parts: readonly (string | undefined)[], mark: DecimalMark): Fraction | null {
  const values: Fraction[] = [];
  for (const part of [parts[1] || '0', parts[2] ?? '0', parts[3] ?? '0', parts[4] ?? '1']) {
    const typed = readTypedNumber(part, PART, mark);
    if (typed.problem) return null;
    values.push(fraction(typed.value, INCH));
  }
  const [feet, inches, above, below] = values as [Fraction, Fraction, Fraction, Fraction];
  return add(feet, divide(add(inches, divide(above, below)), fraction(12)));
}
