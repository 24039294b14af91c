import { divideRounded } from '../numbers/decimal';
import { add, divide, type Fraction, fraction, multiply, roundTo } from '../numbers/fraction';
import type { NumberRule } from '../numbers/number-rules';
import {
  type DecimalMark,
  LONGEST_ENTRY,
  readTypedNumber,
  type TypedNumber,
} from '../numbers/typed-number';

export const LENGTH_SYSTEMS = ['metric', 'imperial'] as const;
export type LengthSystem = (typeof LENGTH_SYSTEMS)[number];

/** Millimetres, or ten-thousandths of an inch, which hold a sixteenth exactly. */
export type Length = number;

/** Writes a scaled integer for a reader, or for a field. */
export type WriteNumber = (value: number, scale: number, minDecimals?: number) => string;

export const METRE = 1_000;
const INCH_DECIMALS = 4;
const INCH = 10_000;
export const FOOT = 12 * INCH;
export const YARD = 3 * FOOT;
const SIXTEENTH = INCH / 16;

export const METRES: NumberRule = { scale: 3, min: 1, max: 9_999_999, minDecimals: 2, sums: true };
export const FEET: NumberRule = { scale: 3, min: 1, max: 9_999_999, sums: true };
const PART: NumberRule = { scale: INCH_DECIMALS, min: 0, max: 99_999_999 };

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const INCHES = String.raw`(?:(${NUMBER})(?![\d/]))?[ -]?(?:(\d+)/([1-9]\d*))?`;
const FEET_AND_INCHES = new RegExp(`^(${NUMBER})(?: ?' ?-? ?| ?- ?| )${INCHES} ?"?$`);
const ONLY_INCHES = new RegExp(`^()${INCHES} ?"$`);
/** `10 1/2` may be ten and a half feet, or ten feet and half an inch. */
const UNMARKED_FRACTION = /^(\d+)[ -]+(\d+\/[1-9]\d*)$/;

/** Metres; or feet and inches as builders write them: `10' 6"`, `10 6`, `10-6 1/2`, `30"`, `10.5`. */
export function readLength(text: string, system: LengthSystem, mark: DecimalMark): TypedNumber {
  if (system === 'metric') return readTypedNumber(text, METRES, mark);

  const entry = withPlainMarks(text);
  if (entry.length > LONGEST_ENTRY) return { problem: { kind: 'notANumber' } };
  if (UNMARKED_FRACTION.test(entry)) {
    const readings = ['$1+$2', `$1' $2"`]
      .map((form) => readLength(entry.replace(UNMARKED_FRACTION, form), system, mark))
      .flatMap((reading) => (reading.problem ? [] : reading.value));
    return {
      problem: readings.length > 0 ? { kind: 'ambiguous', readings } : { kind: 'tooLarge' },
    };
  }
  const parts = ONLY_INCHES.exec(entry) ?? FEET_AND_INCHES.exec(entry);
  return parts ? readFeetAndInches(parts, mark) : readFeet(entry, mark);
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

function readFeetAndInches(parts: RegExpExecArray, mark: DecimalMark): TypedNumber {
  const values: Fraction[] = [];
  for (const part of [parts[1] || '0', parts[2] ?? '0', parts[3] ?? '0', parts[4] ?? '1']) {
    const typed = readTypedNumber(part, PART, mark);
    if (typed.problem) return { problem: { kind: 'notANumber' } };
    values.push(fraction(typed.value, INCH));
  }
  const [feet, inches, above, below] = values as [Fraction, Fraction, Fraction, Fraction];
  const whole = add(multiply(feet, fraction(12)), add(inches, divide(above, below)));
  const value = Number(roundTo(whole, INCH_DECIMALS));
  if (value > (FEET.max / 10 ** FEET.scale) * FOOT) return { problem: { kind: 'tooLarge' } };
  return value > 0 ? { value } : { problem: { kind: 'tooSmall' } };
}

/** `3.20`, or `10' 6 1/2"`. It reads back as the same length. */
export function lengthText(length: Length, system: LengthSystem, write: WriteNumber): string {
  if (system === 'metric') return write(length, METRES.scale, METRES.minDecimals);
  const feet = Math.floor(length / FOOT);
  const rest = length % FOOT;
  const inches = rest > 0 ? `${inchesText(rest, write)}"` : '';
  return feet > 0 ? `${feet}' ${inches}`.trim() : inches;
}

function inchesText(length: Length, write: WriteNumber): string {
  if (length % INCH === 0 || length % SIXTEENTH !== 0) return write(length, INCH_DECIMALS);
  const sixteenths = (length % INCH) / SIXTEENTH;
  const common = [8, 4, 2].find((factor) => sixteenths % factor === 0) ?? 1;
  return `${Math.floor(length / INCH) || ''} ${sixteenths / common}/${16 / common}`.trim();
}

/** For a room that was measured with the other tape: to the millimetre, or the sixteenth. */
export function convertLength(length: Length, from: LengthSystem, to: LengthSystem): Length {
  if (from === to) return length;
  const converted =
    to === 'metric'
      ? divideRounded(BigInt(length) * 254n, BigInt(INCH) * 10n)
      : divideRounded(BigInt(length) * 160n, 254n) * BigInt(SIXTEENTH);
  return Math.max(1, Number(converted));
}

/** The same figure on the other tape, for a size typed before the tape was chosen: 4 ft is 4 m. */
export function relabelLength(length: Length, from: LengthSystem, to: LengthSystem): Length {
  const one = { metric: METRE, imperial: FOOT };
  return Math.max(1, Math.round((length * one[to]) / one[from]));
}
