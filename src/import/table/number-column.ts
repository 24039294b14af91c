import { knownUnit, unitKey } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import {
  DECIMALS,
  parseDecimal,
  powerOfTen,
  type Price,
  type Quantity,
} from '@/domain/numbers/decimal';
import { roundPrice } from '@/domain/numbers/money';
import { NUMBER_RULES, ruleProblem } from '@/domain/numbers/number-rules';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import { plainDigits } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import type { DecimalQuestion } from '../pricelist/preview-types';
import { digitsWithMark, readWrittenNumber } from './number-text';

type NumberFault = 'priceNotANumber' | 'priceNegative' | 'priceTooLarge' | 'ambiguousNumber';
type Reading = { digits: string } | NumberFault | null;

const DASHES = /^[-–—]*$/;
/** The end of "12.50 €/m²", "25 kg" or "8 %". */
const UNIT_SUFFIX = /^([^/]*\d[^/]*)\/([^/-]+)$|^([\d.,\s]+)([^\d.,\s].*)$/;
const LONGEST_WITH_UNIT = 60;

/** Reads one column's numbers, and notes what they show about its decimal mark. */
export class NumberColumn {
  /** The first number met whose shape allows two readings. */
  question: DecimalQuestion | null = null;
  private readonly marksSeen = { '.': false, ',': false };

  /** `decimalMark` is used for such numbers alone. */
  constructor(readonly decimalMark: DecimalMark | undefined) {}

  /** The marks that other numbers of the column prove. */
  get provenMarks(): DecimalMark[] {
    return (['.', ','] as const).filter((mark) => this.marksSeen[mark]);
  }

  price(cell: Cell | undefined, unit: string, row: number): Price | NumberFault | null {
    const stored = typeof cell === 'object' && cell.format.kind === 'number' ? cell.value : cell;
    // Nearly every stored price is whole cents, and then there is nothing to round.
    if (typeof stored === 'number' && stored > 0 && Math.round(stored * 100) / 100 === stored) {
      return withinLimit(Math.round(stored * 100) * 100);
    }
    const reading = this.read(stored, unit, row);
    if (reading === null || typeof reading === 'string') return reading;
    return withinLimit(priceOf(reading.digits));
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

function priceOf(digits: string): Price {
  const point = digits.indexOf('.');
  const decimals = point < 0 ? 0 : digits.length - point - 1;
  const scaled = digits.replace('.', '');
  if (decimals <= DECIMALS.cents) return Number(scaled) * 10 ** (DECIMALS.price - decimals);
  return roundPrice(BigInt(scaled) * powerOfTen(DECIMALS.price), powerOfTen(decimals));
}

function withinLimit(price: Price): Price | NumberFault {
  return price > NUMBER_RULES.price.max ? 'priceTooLarge' : price;
}
