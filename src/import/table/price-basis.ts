import type { Cell } from '@/spreadsheet/read/cells';
import type { NumberFormat } from '@/spreadsheet/read/number-format';

import { wordsInFormat } from './cell-kind';
import { type ColumnProfile, headed, mentions } from './column-profile';
import { wordsOf } from './header-meaning';

/** "Per", "Price per" or "Price unit". Its contents tell whether it is itself the price. */
const ENDS_IN_PER = /(?:^|[^a-z])(?:per|pro|je|par|por)\W*$|^(?:price|rate|cost).?(?:unit|uom)$/i;
const PER_MANY = /(?:(?:^|\D)\/|\b(?:per|pro|je|par|por|les|x)|за) ?(1[., ]?000|100|10)(?!\d)/i;
/** Any other number is a count only where no measure follows: "per 500", but not "per 25 kg bag". */
const PER_COUNT =
  /\b(?:per|pro|je|par|por) ([1-9]\d{1,2}|[1-9]000)(?: ?(?:pcs|pieces|units|stk?|stück|uds))?\W*$/i;
const PER_THOUSAND =
  /(?:\/|\b(?:per|pro|je|par|por|le|al|el) )(?:thousand|tausend|mille|millar|milheiro)\b/i;
const PER_HUNDRED = /(?:\/|\b(?:per|pro|je) )(?:hundred|hundert)\b/i;
const ABOUT_ALL_PRICES =
  /^\W*(?:(?:all|alle|tous|todos|tutti) (?:\w{1,3} )?)?(?:prices|preise|precios|prix|prezzi|preços|prijzen) (?:are |sind )?(?:per|pro|je|par|por) /i;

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
  if (PER_THOUSAND.test(header)) return '1000';
  if (PER_HUNDRED.test(header)) return '100';
  return (PER_MANY.exec(header) ?? PER_COUNT.exec(header))?.[1]?.replace(/\D/, '') ?? '';
}

/** The 100 of a title such as "All prices are per 100", or the empty string. */
export function basisInNotes(notes: readonly string[]): string {
  return basisInHeader(notes.find((note) => ABOUT_ALL_PRICES.test(note)) ?? '');
}

/** The 100 of a chapter such as "Screws (price per 100)", or the empty string. */
export function basisInHeading(heading: string): string {
  const [said = ''] = /\b(?:pri[cxj]|pre[icçz])\S* (?:per|pro|je|par|por) .*/i.exec(heading) ?? [];
  return said && basisInHeader(said);
}

/** The end of "650.00 /1000" or "4.50 per 100". */
const BASIS_AT_END = / ?(?:\/|\b(?:per|pro|je|par|por)) ?(1[., ]?000|100)$/i;
const basisByFormat = new WeakMap<NumberFormat, string>();

/** The 1000 of a price that its own cell, or only the cell's format, shows as "650.00 /1000". */
export function basisInCell(cell: Cell | undefined): string {
  if (typeof cell === 'string') {
    return cell.endsWith('00') ? (BASIS_AT_END.exec(cell)?.[1]?.replace(/\D/, '') ?? '') : '';
  }
  if (typeof cell !== 'object') return '';
  let basis = basisByFormat.get(cell.format);
  if (basis === undefined) {
    basis = basisInHeader(` ${wordsInFormat(cell.format)}`);
    basisByFormat.set(cell.format, basis);
  }
  return basis;
}

/** The cell without the basis that `basisInCell` finds in its text. */
export function withoutBasis(cell: Cell | undefined): Cell | undefined {
  return typeof cell === 'string' && cell.endsWith('00') ? cell.replace(BASIS_AT_END, '') : cell;
}
