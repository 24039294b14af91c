import { type ColumnProfile, headed, mentions } from '../table/column-profile';
import { wordsOf } from '../table/header-meaning';

/** "Per", "Price per" or "Price unit". Its contents tell whether it is itself the price. */
const ENDS_IN_PER = /(?:^|[^a-z])(?:per|pro|je|par|por)\W*$|^(?:price|rate|cost).?(?:unit|uom)$/i;
const PER_MANY = /(?:(?:^|\D)\/|\b(?:per|pro|je|par|por|les|x)|за) ?(1[., ]?000|100|10)(?!\d)/i;

function saysPer(column: ColumnProfile): boolean {
  const { meaning, header } = column;
  if (meaning.main === 'priceBasis') return true;
  return (
    ENDS_IN_PER.test(header) && (wordsOf(header).length === 1 || mentions(column, 'price', 'cost'))
  );
}

/** Beside the unit that an item is sold in, a list may name the one that its price is for. */
export function namesPricedUnit(column: ColumnProfile): boolean {
  return saysPer(column) && column.filled > 0.5 && column.units > 0 && column.numbers < 0.5;
}

/** The column that says how many units each price is for. */
export function findPriceBasis(free: ColumnProfile[]): ColumnProfile | undefined {
  return free.find((column) => {
    const { meaning, values, numbers, filled } = column;
    if (!saysPer(column) || (numbers === 0 && filled > 0)) return false;
    if (!mentions(column, 'price', 'cost')) return values.every((value) => (value ?? 1) >= 1);
    const hasRival = headed(free, 'price', 'cost').some(({ meaning: other }) => other !== meaning);
    return hasRival && values.every((value) => /^10*$/.test(String(value ?? 1)));
  });
}

/** The 100 of "Price per 100", or the empty string. */
export function basisInHeader(header: string): string {
  return PER_MANY.exec(header)?.[1]?.replace(/\D/, '') ?? '';
}
