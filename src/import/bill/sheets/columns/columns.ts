import type { Product } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import {
  best,
  type ColumnProfile,
  columnsOf,
  type Found,
  guess,
  headed,
  mentions,
  sure,
} from '../../../table/column-profile';
import { findDescription, findLongText, findUnit } from '../../../table/find-names';
import { findPriceBasis, namesPricedUnit } from '../../../table/price-basis';
import { BILL_ROLES, type BillRole, type ChosenColumns, type SheetColumn } from '../choices';
import { KIND_HEADER } from '../words/words';
import {
  amountAfter,
  factorsAmong,
  findAmount,
  findOtherRates,
  findParts,
  isBidders,
  narrowed,
} from './money-columns';

export type Columns = Partial<Record<BillRole, Found>>;
/** The columns between which neither headers nor arithmetic decide. */
export type Rivals = Partial<Record<'quantity' | 'rate', ColumnProfile[]>>;

const LONGEST_NUMBER = 20;

/** The user's choices first; then each role takes the best of the columns still free. */
export function findColumns(all: ColumnProfile[], chosen: ChosenColumns) {
  const columns: Columns = {};
  const rivals: Rivals = {};
  let free = all.filter((column) => !isTimesSign(column));
  const of = (role: BillRole) => columns[role]?.column;
  const assign = (role: BillRole, find: () => Found | undefined) => {
    const found = columns[role] || chosen[role] === null ? undefined : find();
    if (!found) return;
    columns[role] = found;
    free = free.filter((column) => !columnsOf(found).includes(column));
  };
  const decide = (role: keyof Rivals, candidates: ColumnProfile[]) => {
    const factors = of('amount') && factorsAmong(all, of('amount')!);
    const left = narrowed(
      candidates,
      (column) => factors?.includes(column) === true,
      (column) => (role === 'rate' ? isBidders(column) : column.numbers > 0),
      (column) => !mentions(column, 'gross', 'former'),
      (column) => column.meaning.main !== 'cost',
      (column) => role === 'quantity' && /total|gesamt/i.test(column.header),
    );
    if (left.length > 1) rivals[role] = left;
    return left[0] && { column: left[0], guessed: left.length > 1 };
  };

  for (const role of BILL_ROLES)
    assign(role, () => sure(all.find(({ index }) => index === chosen[role])));
  assign('unit', () => findUnit(free));
  assign('priceBasis', () => sure(findPriceBasis(free) ?? free.find(namesPricedUnit)));
  if (headed(free, 'quantity').length > 0) assign('unit', () => guess(headed(free, 'unit')[0]));
  assign('description', () => findDescription(free) ?? guess(wordiest(free)));
  // Each position's unit may stand below its text, in the same column.
  if (!of('description') && !('unit' in chosen) && columns.unit && of('unit')!.words > 0) {
    columns.description = columns.unit;
    delete columns.unit;
  }
  assign('longText', () => sure(findLongText(free, of('description'))));
  assign('kind', () =>
    sure(free.find(({ header, codes }) => codes < 0.5 && KIND_HEADER.is(header))),
  );

  for (const [role, column] of findParts(free, of('description'))) assign(role, () => sure(column));
  if (of('labourRate')) assign('otherRate', () => findOtherRates(free, of('description')));
  assign('amount', () => findAmount(free, all));
  if (headed(free, 'quantity').length > 1) {
    const isBlank = (column: ColumnProfile) => isBidders(column) && column.numbers === 0;
    assign('bidQuantity', () => sure(headed(free, 'quantity').find(isBlank)));
  }
  assign('quantity', () => decide('quantity', headed(free, 'quantity')));
  assign('rate', () => decide('rate', headed(free, 'price', 'cost')));

  // Where the header is in unknown words, the usual order decides: quantity, rate, amount.
  const figures = () => headed(free, null).filter(({ words, units }) => words + units < 0.5);
  const after = (...roles: BillRole[]) => {
    const last = Math.max(...roles.map((role) => of(role)?.index ?? -1));
    return figures().find(({ index }) => index > last);
  };
  const hasFigures = ({ index, numbers }: ColumnProfile) =>
    index > (of('description')?.index ?? 0) && numbers > 0.5;
  // An empty column is no quantity in a list of lump sums, which has amounts and no units.
  const mayBeBlank = of('unit') ?? !of('amount');
  assign('quantity', () =>
    guess(
      ifBefore(figures().find(hasFigures), of('rate')) ??
        (mayBeBlank ? after('description') : undefined),
    ),
  );
  if (!of('labourRate')) {
    assign('rate', () => guess(ifBefore(after('description', 'unit', 'quantity'), of('amount'))));
  }
  if (of('rate')) assign('amount', () => guess(amountAfter(of('rate')!, figures())));
  // Where nothing is measured, the one column of prices holds each row's amount.
  if (isSchedule(columns) && !of('amount') && chosen.rate === undefined && columns.rate) {
    columns.amount = columns.rate;
    delete columns.rate;
  }

  assign('number', () => findNumber(free, of('description')));
  assign('code', () => sure(headed(free, 'code')[0]));
  assign('section', () => sure(headed(free, 'category').find(({ words }) => words > 0.5)));
  return { columns, rivals };
}

export const isSchedule = ({ unit, quantity }: Columns) => !unit && !quantity;

/** Whether the sheet's formulas could tell more than its headers have. */
export function isInDoubt({ quantity, rate, amount, labourRate }: Columns, all: ColumnProfile[]) {
  if (labourRate) return false;
  const hasRival = headed(all, 'price', 'cost').length > 1;
  return hasRival || [quantity, rate, amount].some((found) => !found || found.guessed);
}

/** The columns of an amount's formula. In a blank bill nothing else may show where the rates go. */
export function columnsOfProduct(
  { result, factors }: Product,
  all: ColumnProfile[],
  { bidQuantity }: Columns,
): ChosenColumns {
  const likeness = (index: number) => {
    const main = all[index]?.meaning.main;
    return Number(main === 'quantity') - Number(main === 'price' || main === 'cost');
  };
  const [quantity = 0, rate] = [...factors].sort(
    (one, other) => likeness(other) - likeness(one) || one - other,
  );
  // Length times width makes a quantity, and a rate times an exchange rate another rate.
  const main = all[result]?.meaning.main;
  if (main === 'quantity' || likeness(quantity) < 0 || all[rate ?? 0]?.meaning.main === 'detail')
    return {};
  return quantity === bidQuantity?.column.index
    ? { rate, amount: result }
    : { quantity, rate, amount: result };
}

/** Some bills have "à" or "x" between each quantity and its rate. */
const isTimesSign = ({ samples, header }: ColumnProfile) =>
  header === '' && samples.length === 1 && /^[aàáx×@]$/.test(samples[0]!);

function wordiest(free: ColumnProfile[]): ColumnProfile | undefined {
  const wordy = free.filter(({ words }) => words > 0.5);
  return best(wordy, ({ meanLength, filled }) => meanLength * filled);
}

function ifBefore(column: ColumnProfile | undefined, other: ColumnProfile | undefined) {
  return column && column.index < (other?.index ?? Infinity) ? column : undefined;
}

function findNumber(free: ColumnProfile[], description: ColumnProfile | undefined) {
  const isLeading = ({ index }: ColumnProfile) => index < (description?.index ?? 0);
  const short = free.filter(({ meanLength, filled }) => filled > 0 && meanLength < LONGEST_NUMBER);
  const leading = short.filter(isLeading);
  return (
    sure(headed(leading, 'position', 'item')[0] ?? headed(short, 'position')[0]) ??
    guess(best(headed(leading, null, 'description', 'category').filter(isNumbering), fullness)) ??
    sure(headed(leading, 'code')[0]) ??
    // Further right, a reference that repeats is a clause of the specification.
    guess(headed(short, 'code').find(({ distinct }) => distinct === 1))
  );
}

const fullness = ({ filled }: ColumnProfile) => filled;
const isNumbering = ({ words, meanLength }: ColumnProfile) => words < 0.5 || meanLength < 3;

export function describeColumns(profiles: ColumnProfile[], columns: Columns): SheetColumn[] {
  return profiles.map((profile) => {
    const { index, header, samples } = profile;
    const role = BILL_ROLES.find((each) => columnsOf(columns[each]).includes(profile)) ?? null;
    const guessed = role !== null && columns[role]?.guessed === true;
    return { index, letter: columnLetters(index), header, samples, role, guessed };
  });
}
