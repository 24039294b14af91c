import { knownUnit, unitKey } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import {
  DECIMALS,
  parseDecimal,
  powerOfTen,
  type Price,
  type Quantity,
} from '@/domain/numbers/decimal';
import { type Fraction, fraction } from '@/domain/numbers/fraction';
import { roundPrice } from '@/domain/numbers/money';
import { NUMBER_RULES, priceRule, ruleProblem } from '@/domain/numbers/number-rules';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import { plainDigits } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { digitsWithMark, readWrittenNumber } from './number-text';

/** A number such as 1.250, which nothing in its column settles. */
export interface DecimalQuestion {
  row: number;
  text: string;
  /** Its value as plain digits ("1.25" or "1250"), by the decimal mark chosen. */
  readings: { '.': string; ',': string };
}

export type NumberFault = 'priceNotANumber' | 'priceNegative' | 'priceTooLarge' | 'ambiguousNumber';
type Reading = { digits: string } | NumberFault | null;

const ZERO = '0'.charCodeAt(0);
const DASHES = /^[-–—]*$/;
/** The end of "12.50 €/m²", "25 kg" or "8 %". */
const UNIT_SUFFIX = /^([^/]*\d[^/]*)\/([^/-]+)$|^([\d.,\s]+)([^\d.,\s].*)$/;
const LONGEST_WITH_UNIT = 60;
const HIGHEST_PRICE = priceRule(DECIMALS.cents).max;

/** Reads one column's numbers, and notes what they show about its decimal mark. */
export class NumberColumn {
  /** The first number met whose shape allows two readings. */
  question: DecimalQuestion | null = null;
  private readonly marksSeen = { '.': false, ',': false };

  /** `decimalMark` is used for such numbers alone. `decimals` are those of the currency. */
  constructor(
    private readonly decimalMark: DecimalMark | undefined,
    private readonly decimals: number,
  ) {}

  /** The marks that other numbers of the column prove. */
  get provenMarks(): DecimalMark[] {
    return (['.', ','] as const).filter((mark) => this.marksSeen[mark]);
  }

  /** Nearly every price is bare whole cents, with nothing to round, strip or doubt. */
  bare(cell: Cell | undefined): Price | undefined {
    if (typeof cell === 'string') return this.bareText(cell);
    const value = typeof cell === 'object' && cell.format.kind === 'number' ? cell.value : cell;
    if (typeof value !== 'number') return undefined;
    const cents = Math.round(value * 100);
    return cents > 0 && cents / 100 === value && cents * 100 <= HIGHEST_PRICE
      ? cents * 100
      : undefined;
  }

  /** Digit by digit, since on Hermes a regular expression takes several times as long. */
  private bareText(text: string): Price | undefined {
    let digits = 0;
    let mark = -1;
    for (let at = 0; at < text.length; at++) {
      const digit = text.charCodeAt(at) - ZERO;
      if (digit >= 0 && digit <= 9) digits = digits * 10 + digit;
      else if (mark < 0 && at > 0 && (text[at] === '.' || text[at] === ',')) mark = at;
      else return undefined;
    }
    const decimals = mark < 0 ? 0 : text.length - mark - 1;
    const price = digits * 10 ** (DECIMALS.price - decimals);
    if (decimals > DECIMALS.cents || price === 0 || price > HIGHEST_PRICE) return undefined;
    if (decimals > 0) this.marksSeen[text[mark] as DecimalMark] = true;
    return price;
  }

  price(cell: Cell | undefined, unit: string, row: number): Price | NumberFault | null {
    const bare = this.bare(cell);
    if (bare !== undefined) return bare;
    const reading = this.read(cell, unit, row);
    if (reading === null || typeof reading === 'string') return reading;
    return this.rounded(reading.digits);
  }

  /** The figure without any rounding, for a price that is still to be converted. */
  exact(cell: Cell | undefined, unit: string, row: number): Fraction | NumberFault | null {
    const reading = this.read(cell, unit, row);
    return reading === null || typeof reading === 'string' ? reading : exactly(reading.digits);
  }

  private rounded(digits: string): Price | NumberFault {
    const point = digits.indexOf('.');
    const decimals = point < 0 ? 0 : digits.length - point - 1;
    if (decimals > DECIMALS.cents) return nearestPrice(exactly(digits), this.decimals);
    return withinLimit(Number(digits.replace('.', '')) * 10 ** (DECIMALS.price - decimals));
  }

  quantity(cell: Cell | undefined, unit: string, row: number): Quantity | null {
    const reading = this.read(cell, unit, row);
    if (reading === null || typeof reading === 'string') return null;
    const quantity = Number(parseDecimal(reading.digits, DECIMALS.quantity));
    return ruleProblem(quantity, NUMBER_RULES.quantity) ? null : quantity;
  }

  private read(cell: Cell | undefined, unit: string, row: number): Reading {
    if (cell === undefined || cell === '') return null;
    if (typeof cell === 'string') return this.readText(cell.trim(), unit, row);
    if (typeof cell === 'number') return readStored(cell);
    const { kind } = cell.format;
    if (kind === 'number') return readStored(cell.value);
    const isPercentage = kind === 'percent' && knownUnit(unit, []) === PERCENT_UNIT;
    return isPercentage ? readStored(cell.value * 100) : 'priceNotANumber';
  }

  private readText(text: string, unit: string, row: number): Reading {
    const number = readWrittenNumber(text) ?? readWrittenNumber(withoutUnit(text, unit));
    if (!number) return DASHES.test(text) ? null : 'priceNotANumber';
    if (number.mark && !number.ambiguous) this.marksSeen[number.mark] = true;
    if (number.negative && Number(number.digits) > 0) return 'priceNegative';
    if (!number.ambiguous) return number;

    const reading = (mark: DecimalMark) => String(Number(digitsWithMark(number, mark)));
    this.question ??= { row, text, readings: { '.': reading('.'), ',': reading(',') } };
    return this.decimalMark
      ? { digits: digitsWithMark(number, this.decimalMark) }
      : 'ambiguousNumber';
  }
}

function readStored(value: number): Reading {
  if (value > Number.MAX_SAFE_INTEGER) return 'priceTooLarge';
  return value < 0 ? 'priceNegative' : { digits: plainDigits(value) };
}

/** Only the row's own unit may follow a number: a price per 100 is no price per piece. */
function withoutUnit(text: string, unit: string): string {
  const match = text.length > LONGEST_WITH_UNIT ? null : UNIT_SUFFIX.exec(text);
  if (!match) return '';
  const identity = (spelling: string) => knownUnit(spelling, []) ?? unitKey(spelling);
  const isOwnUnit = identity(match[2] ?? match[4] ?? '') === identity(unit);
  return isOwnUnit ? (match[1] ?? match[3] ?? '').trim() : '';
}

/** The value of plain digits with an optional point. */
export function exactly(digits: string): Fraction {
  const [whole = '', decimals = ''] = digits.split('.');
  return fraction(BigInt(whole + decimals), powerOfTen(decimals.length));
}

export function nearestPrice(value: Fraction, decimals: number): Price | 'priceTooLarge' {
  const scaled = value.numerator * powerOfTen(DECIMALS.price);
  return withinLimit(roundPrice(scaled, value.denominator, decimals));
}

function withinLimit(price: Price): Price | 'priceTooLarge' {
  return price > HIGHEST_PRICE ? 'priceTooLarge' : price;
}
