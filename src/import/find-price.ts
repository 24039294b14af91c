import type { PricelistKind } from '@/domain/pricelist';

import {
  best,
  type ColumnProfile,
  type Found,
  guess,
  headed,
  mentions,
  sure,
} from './column-profile';
import { factorsOf, isAmount, isSumOfParts, variesFromOne } from './column-sums';
import type { Meaning } from './header-words';

/** Beyond this many columns of figures, a sheet is searched by its headers alone. */
const MOST_COMPARED = 20;

/** Chooses among the `free` columns. Nothing is better than a doubtful guess: the user is asked. */
export function findPrice(
  free: ColumnProfile[],
  all: ColumnProfile[],
  kind: PricelistKind,
): Found | undefined {
  const numeric = headed(free, null, 'unit', 'price', 'cost', 'amount').filter(
    ({ numbers }) => numbers > 0,
  );
  const compared = numeric.length > MOST_COMPARED ? [] : all;
  const perUnit = numeric.filter((column) => !isAmount(column, compared));
  const [prices, costs] = [headed(perUnit, 'price'), headed(perUnit, 'cost')];

  const sum = headed(perUnit, 'price', 'amount').find(
    (column) => !mentions(column, 'gross') && isSumOfParts(column, compared),
  );
  const isOnlyPrice = prices.length === 1 && prices[0] === sum;
  if (sum && !isOnlyPrice) return guess(sum);

  const [blank] = headed(free, 'price', 'cost').filter(
    ({ units, numbers, filled, meaning }) =>
      units < 0.5 && numbers === 0 && (filled === 0 || meaning.complete),
  );
  // A catalogue may have costs and no prices; a cost is private and must not stand in for them.
  const mayUseCost = kind !== 'product' || blank?.meaning.main !== 'price';
  const named = prices.length === 0 && mayUseCost ? costs : prices;
  const column = preferred(named);
  const isCounted = headed(all, 'quantity').some(variesFromOne);
  if (column) {
    if (named.some((other) => areParts(column, other)) || holdsCents(all[column.index + 1]))
      return undefined;
    const hasRival =
      named.length > 1 || (named === costs ? blank : !column.meaning.complete && costs[0]);
    const mayBeAmount = isCounted && numeric.length === 1 && !mentions(column, 'unit', 'single');
    return hasRival || mayBeAmount ? guess(column) : sure(column);
  }
  if (blank) {
    // A header merged over a column of currency signs and one of figures stands above the first.
    const figures = perUnit.find(({ index, header }) => index === blank.index + 1 && !header);
    return figures && blank.filled > 0 ? guess(figures) : sure(blank);
  }

  const totals = isCounted ? [] : headed(perUnit, 'amount');
  const unnamed = headed(perUnit, null, 'unit').filter(
    ({ numbers, counts }) => numbers > 0.6 && !counts,
  );
  return guess(
    kind === 'product' || unnamed.length === 0
      ? only(totals)
      : guessPrice(unnamed, totals, compared),
  );
}

/** The cost of one unit, beside its price. */
export function findCost(free: ColumnProfile[], all: ColumnProfile[], price?: ColumnProfile) {
  const isCheaper = ({ values }: ColumnProfile) =>
    values.every((value, at) => (value ?? 0) <= (price?.values[at] ?? Infinity));
  const costs = headed(free, 'cost').filter(
    (column) =>
      (column.numbers > 0 || column.filled === 0) &&
      (column.meaning.complete || isCheaper(column)) &&
      partOf(column) !== 'labour' &&
      !isAmount(column, all),
  );
  if (headed(all, 'cost').length === 1) return sure(costs[0]);
  // Of several costs, such as labour and material, each is only a part. Net and gross are not.
  const column = preferred(costs);
  return column && mentions(column, 'net') ? guess(column) : undefined;
}

/** Neither the material's price nor the labour's is the item's. */
function areParts(one: ColumnProfile, other: ColumnProfile): boolean {
  const [part, otherPart] = [partOf(one), partOf(other)];
  return part !== undefined && otherPart !== undefined && part !== otherPart;
}

/** Old bills rule a column of its own for the cents. */
function holdsCents(column: ColumnProfile | undefined): boolean {
  return column?.meaning.main === 'cents' && column.values.every((value) => (value ?? 0) < 100);
}

function partOf(column: ColumnProfile) {
  return only((['supply', 'labour'] as const).filter((part) => mentions(column, part)));
}

/** What each word in a header says for a price. An estimate adds the tax, so net beats gross. */
const WEIGHTS: Partial<Record<Meaning, number>> = {
  net: 2,
  single: 1,
  unit: 1,
  detail: -0.5,
  nominal: -2,
  packSize: -2,
  gross: -4,
  former: -8,
};
/** "Price per m²" or "price without overheads" is a special case of the plain price beside it. */
const WEIGHT_OF_OTHER_WORDS = -1.25;
const WEIGHT_OF_A_PART = -3;
const WEIGHT_OF_GAPS = -7;
const WEIGHT_OF_A_YEAR = 0.1;

/** The best of several prices, or of several costs. */
function preferred(columns: ColumnProfile[]): ColumnProfile | undefined {
  const coverage = ({ filled, numbers }: ColumnProfile) => filled * numbers;
  const yearOf = ({ header }: ColumnProfile) => Number(/\b20\d\d\b/.exec(header)?.[0] ?? Infinity);
  const fullest = Math.max(...columns.map(coverage));
  const years = columns.map(yearOf).filter(Number.isFinite);
  return best(columns, (column) => {
    const words = [...new Set(column.meaning.all)].reduce(
      (sum, word) => sum + (WEIGHTS[word] ?? 0),
      0,
    );
    const age = Math.max(0, Math.max(...years) - yearOf(column));
    const special = column.meaning.complete ? 0 : WEIGHT_OF_OTHER_WORDS;
    const gaps = coverage(column) < fullest * 0.6 ? WEIGHT_OF_GAPS : 0;
    const part = partOf(column) ? WEIGHT_OF_A_PART : 0;
    return words + special + part + gaps - age * WEIGHT_OF_A_YEAR;
  });
}

function guessPrice(unnamed: ColumnProfile[], totals: ColumnProfile[], all: ColumnProfile[]) {
  // Quantity, price, amount is the order in which bills are written.
  const factors = all.slice(0, 2 * MOST_COMPARED).flatMap((column) => factorsOf(column, all) ?? []);
  const factor = unnamed.filter((column) => factors.includes(column)).pop();
  const candidates = [...unnamed, ...totals];
  return factor ?? only(candidates) ?? only(candidates.filter(({ money }) => money > 0.3));
}

function only<T>(candidates: T[]): T | undefined {
  return candidates.length === 1 ? candidates[0] : undefined;
}
