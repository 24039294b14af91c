import { divide, type Fraction, fraction, multiply, subtract } from '@/domain/numbers/fraction';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import {
  best,
  type ColumnProfile,
  columnsOf,
  type Found,
  headed,
  mentions,
} from '../table/column-profile';
import { holds, valueOf } from '../table/column-sums';
import { createCurrencyReader, currenciesInWords } from '../table/currencies';
import { saysNet, wordsOf } from '../table/header-meaning';
import { exactly } from '../table/number-column';
import { readWrittenNumber } from '../table/number-text';
import { readPercent, scaleOfColumn } from '../table/percent-column';
import { taxIn } from './tax';

const WHOLE = fraction(1);
const HUNDRED = fraction(100);
const NO_DISCOUNT = /^(?:[-–—]*|n\/?a|none|nil)$/i;
const NET = /^(?:n|net|nett|netto|neto|nto|líquido)\.?$/i;
/** A discount that not every order earns: "Max discount", "Pallet discount", "Discount 10+". */
const CONDITIONAL =
  /\b(?:m[aá]x|up to|bis |hasta|jusqu|pal+[eé]|bulk|volum|qty|quanti|cantidad|mengen|staffel|cash|settlement|prompt|pronto|early)|\d ?\+(?! ?\d)|(?:from|ab|desde|dès|>) ?\d/i;
const MOST_COMPARED = 8;
/** Wide enough for a price that is rounded, or one that has tax in it. */
const ROUGHLY = 0.25;

/** What a discount cell makes of a price. `net` is a price that the supplier allows no discount on. */
export type Discount = ((price: Fraction) => Fraction) | 'none' | 'net' | 'unclear';

const holdsGroups = ({ texts }: ColumnProfile) => {
  const filled = texts.filter((text) => !NO_DISCOUNT.test(text) && !NET.test(text));
  return filled.filter((text) => /^[a-z]/i.test(text)).length > filled.length / 2;
};

/** With "Discount 2" and so on, which are taken off one after the other. */
export function findDiscount(free: ColumnProfile[]): Found | undefined {
  // One that is empty in the rows sampled may still hold a discount further down.
  const named = headed(free, 'discount', 'multiplier').filter((column) => !holdsGroups(column));
  const column = best(named, claimOf);
  if (!column) return undefined;
  const words = ({ header }: ColumnProfile) => wordsOf(header).join();
  const others = named.filter(
    (other) =>
      other !== column &&
      words(other) === words(column) &&
      /\b[2-4]\W*$|\D[2-4]$/.test(other.header),
  );
  return { column, others, guessed: named.length > others.length + 1 };
}

function claimOf(column: ColumnProfile): number {
  const isConditional = CONDITIONAL.test(column.header);
  return 4 * Math.sign(column.filled) - 2 * Number(isConditional) - Number(statesAmounts(column));
}

/** A discount that may not be the user's: it has a condition or a rival, or is a "Cut off". */
export function isDoubtful(found: Found, all: ColumnProfile[]): boolean {
  const { column } = found;
  const isRival = (other: ColumnProfile) =>
    !columnsOf(found).includes(other) && !holdsGroups(other) && claimOf(other) === claimOf(column);
  const isOtherOff = !column.meaning.complete && /^\w+\W+off$/i.test(column.header);
  return (
    isOtherOff || CONDITIONAL.test(column.header) || headed(all, column.meaning.main).some(isRival)
  );
}

/** Percentages under a header that we don't know may be a discount, in any language. */
export function findUnknownPercentages(free: ColumnProfile[]): ColumnProfile | undefined {
  return headed(free, null).find(({ header, texts, meaning }) => {
    const filled = texts.filter((text) => /[1-9]/.test(text));
    const isMarked = header.includes('%') || filled.every((text) => text.endsWith('%'));
    const areShares = filled.every((text) => /^-?\d\d?(?:[.,]\d+)? ?%?$/.test(text));
    return header !== '' && meaning.all.length === 0 && filled.length > 0 && isMarked && areShares;
  });
}

export function findDiscountGroup(free: ColumnProfile[]): ColumnProfile | undefined {
  return headed(free, 'discountGroup')[0] ?? headed(free, 'discount').find(holdsGroups);
}

/** The column that is another one less the discount. */
export function findNetPrice(free: ColumnProfile[]): ColumnProfile | undefined {
  const prices = figuresAmong(free);
  return prices.find((net) => prices.some((list) => isDiscounted(list, net, free)));
}

/** The price before the discount, beside the one that is paid. A shop's price is not that. */
export function findListPrice(free: ColumnProfile[], all: ColumnProfile[], price?: ColumnProfile) {
  if (!price) return undefined;
  const dearer = figuresAmong(free).filter(({ values }) =>
    values.every((value, at) => value === null || value >= valueOf(price, at)),
  );
  const isTaxedAlike = ({ header }: ColumnProfile) =>
    (taxIn(header) === 'included') === (taxIn(price.header) === 'included');
  const isPaid = mentions(price, 'paid', 'net') && !mentions(price, 'listed');
  const hasRates = (findDiscount(all)?.column.texts ?? []).some((text) => /\d/.test(text));
  return (
    dearer.find((list) => isDiscounted(list, price, all)) ??
    dearer.find((list) => mentions(list, 'listed') && isTaxedAlike(list) && (isPaid || !hasRates))
  );
}

/** Whether a price's header leaves open if the discount beside it is already taken off. */
export function mayBeDiscounted(price: ColumnProfile): boolean {
  if (mentions(price, 'listed', 'tax')) return false;
  const words = wordsOf(price.header);
  if (words.includes('trade')) return false;
  return mentions(price, 'paid') || saysNet(price.header);
}

/** Whether the discount may belong to a dearer column, although the figures do not quite add up. */
export function mayFollowOtherPrice(price: ColumnProfile, all: ColumnProfile[]): boolean {
  if (mentions(price, 'listed')) return false;
  const others = headed(figuresAmong(all), 'price').filter(
    (other) =>
      !mentions(other, 'former') &&
      (mentions(other, 'listed', 'nominal') || taxIn(other.header) !== 'included') &&
      other.values.some((value, at) => value !== null && value > valueOf(price, at)),
  );
  return others.some(
    (other) => mentions(other, 'listed') || isDiscounted(other, price, all, ROUGHLY),
  );
}

function figuresAmong(columns: ColumnProfile[]): ColumnProfile[] {
  return headed(columns, 'price', 'cost', null)
    .filter(({ numbers }) => numbers > 0.5)
    .slice(0, MOST_COMPARED);
}

function isDiscounted(
  list: ColumnProfile,
  net: ColumnProfile,
  columns: ColumnProfile[],
  tolerance?: number,
): boolean {
  const found = list !== net && findDiscount(columns);
  if (!found) return false;
  const readers = columnsOf(found).map(
    (column) => [column, createDiscountReader(column, () => column.texts)] as const,
  );
  const expected = (at: number) => {
    const full = fraction(Math.round(valueOf(list, at) * 10_000), 10_000);
    const left = readers.reduce((price, [{ texts }, read]) => {
      const discount = read(texts[at]);
      return typeof discount === 'function' ? discount(price) : price;
    }, full);
    return left === full ? 0 : Number(left.numerator) / Number(left.denominator);
  };
  return holds(net, expected, { least: 1, tolerance });
}

function statesAmounts({ header, meaning }: ColumnProfile): boolean {
  return meaning.all.includes('amount') || currenciesInWords(header).length > 0;
}

/** Reads 45, 45 %, 0.45, a chain such as 30+10, a multiplier, or an amount of money. */
export function createDiscountReader(
  column: ColumnProfile,
  allCells: () => readonly (Cell | undefined)[],
): (cell: Cell | undefined) => Discount {
  const scale = scaleOfColumn(allCells);
  const currenciesOf = createCurrencyReader();
  const isInMoney = statesAmounts(column) && !column.header.includes('%');

  return (cell) => {
    const text = cellText(cell);
    if (NO_DISCOUNT.test(text)) return 'none';
    if (NET.test(text)) return 'net';
    const isMultiplier = column.meaning.main === 'multiplier';
    if (isMultiplier || (!text.includes('%') && (isInMoney || currenciesOf(cell).length > 0))) {
      const number = readWrittenNumber(cellText(typeof cell === 'object' ? cell.value : cell));
      if (!number || (number.ambiguous && !isMultiplier)) return 'unclear';
      const figure = exactly(number.digits);
      if (figure.numerator === 0n) return 'none';
      return (price) => (isMultiplier ? multiply : subtract)(price, figure);
    }

    // The steps of a chain are always percentages: 30+0.5 is not 30 and then 50.
    return lessPercents(
      text.includes('+')
        ? text.split('+').map((step) => readPercent(step.trim(), (value) => value))
        : [readPercent(cell, scale)],
    );
  };
}

/** Takes the percentages off, one after the other. */
export function lessPercents(steps: readonly (string | null)[]): Discount {
  if (steps.some((step) => step === null || Number(step) > 100)) return 'unclear';
  if (steps.every((step) => Number(step) === 0)) return 'none';
  const shares = steps.map((step) => subtract(WHOLE, divide(exactly(step ?? '0'), HUNDRED)));
  return (price) => shares.reduce(multiply, price);
}
