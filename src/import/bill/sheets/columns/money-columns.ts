// Tells apart a bill's columns of money: the amount, and the parts of a split rate.
import {
  type ColumnProfile,
  type Found,
  guess,
  headed,
  mentions,
  sure,
} from '../../../table/column-profile';
import { factorsOf, holds, valueOf } from '../../../table/column-sums';
import { BIDDERS } from '../words/words';

export const isBidders = ({ header }: ColumnProfile) => BIDDERS.isIn(header);

/** Applies each preference in turn, unless it would leave nothing. */
export function narrowed(
  columns: ColumnProfile[],
  ...preferences: ((column: ColumnProfile) => boolean)[]
) {
  return preferences.reduce(
    (left, prefers) => (left.some(prefers) ? left.filter(prefers) : left),
    columns,
  );
}

function moneyColumns(free: ColumnProfile[], description: ColumnProfile | undefined) {
  return free.filter(
    (column) =>
      column.index > (description?.index ?? 0) &&
      column.words < 0.5 &&
      !mentions(column, 'time', 'quantity', 'code'),
  );
}

/** Equipment and subcontractors, beside material and labour. Their amounts play no part. */
export function findOtherRates(free: ColumnProfile[], description: ColumnProfile | undefined) {
  const [column, ...others] = moneyColumns(free, description).filter(
    (each) => mentions(each, 'plant') && each.meaning.main !== 'amount',
  );
  return column && { column, others, guessed: false };
}

/** A rate in two parts, and perhaps an amount for each. */
export function findParts(free: ColumnProfile[], description: ColumnProfile | undefined) {
  const all = moneyColumns(free, description);
  // Austrian bills split a rate into wages and "other".
  const supply = all.some((column) => mentions(column, 'supply')) ? 'supply' : 'plant';
  const money = all.filter((column) => mentions(column, supply) !== mentions(column, 'labour'));
  const [material, labour] = ([supply, 'labour'] as const).map((part) => {
    const own = money.filter((column) => mentions(column, part));
    const rate = own.find(({ meaning }) => meaning.main !== 'amount');
    return { rate, amount: own.find((column) => column !== rate) };
  });
  if (!material?.rate || !labour?.rate) return [];
  // Under one merged "Rate", the third column is headed "Total" and adds up the two parts.
  const last = Math.max(material.rate.index, labour.rate.index);
  const next = free.find((column) => column.index > last && !mentions(column, 'plant'));
  const hasAmountLater = headed(free, 'amount').some(({ index }) => index > (next?.index ?? 0));
  const isSum = next?.meaning.main === 'amount' && !money.includes(next) && hasAmountLater;
  return [
    ['materialRate', material.rate],
    ['labourRate', labour.rate],
    ['materialAmount', material.amount],
    ['labourAmount', labour.amount],
    ['rate', isSum ? next : undefined],
  ] as const;
}

export function findAmount(free: ColumnProfile[], all: ColumnProfile[]): Found | undefined {
  const prices = headed(free, 'price', 'cost');
  const [named] = narrowed(
    headed(free, 'amount'),
    (column) => column.index > (prices[0]?.index ?? 0),
    isBidders,
    (column) => factorsAmong(all, column) !== undefined,
    (column) => !mentions(column, 'gross', 'tax'),
  );
  if (named) return sure(named);
  // "Rate" and then "Price", or "Unit cost" and then "Cost".
  const [rate, last] = prices.slice(-2);
  const isOfOne = (column: ColumnProfile) =>
    mentions(column, 'unit', 'single') || /rate|p\.? ?u/i.test(column.header);
  if (
    rate &&
    last &&
    isOfOne(rate) &&
    !isOfOne(last) &&
    !mentions(last, 'gross') &&
    !isBidders(last)
  )
    return guess(last);
  return guess(headed(free, null, 'price', 'cost').find((column) => factorsOf(column, all)));
}

/** The quantity and the rate that multiply to this column's figures, wherever they stand. */
export function factorsAmong(
  all: ColumnProfile[],
  amount: ColumnProfile,
): ColumnProfile[] | undefined {
  // The bidder's quantities mostly equal the client's, and count where they do not.
  const quantities = headed(all, 'quantity');
  for (const quantity of [...quantities.filter(isBidders), ...quantities]) {
    const rate = headed(all, 'price', 'cost').find((column) =>
      holds(amount, (at) => valueOf(quantity, at) * valueOf(column, at)),
    );
    if (rate) return [quantity, rate];
  }
  return undefined;
}

/** In a blank bill, the amounts have a header, or are the zeros that their formulas give. */
export function amountAfter(
  rate: ColumnProfile,
  figures: ColumnProfile[],
): ColumnProfile | undefined {
  return figures.find(
    ({ index, header, numbers, values }) =>
      index > rate.index && (header !== '' || numbers > 0) && !values.some(Boolean),
  );
}
