import type { PricelistKind } from '@/domain/pricelist';

import type { ColumnProfile } from './column-profile';
import type { Meaning } from './header-words';

export interface Found {
  column: ColumnProfile;
  guessed: boolean;
}

export const headed = (columns: ColumnProfile[], ...meanings: (Meaning | null)[]) =>
  columns.filter((column) => meanings.includes(column.meaning.main));

/** The first of those that score highest. */
export function best(columns: ColumnProfile[], score: (column: ColumnProfile) => number) {
  return columns.reduce<ColumnProfile | undefined>(
    (winner, column) => (winner && score(winner) >= score(column) ? winner : column),
    undefined,
  );
}

/** Chooses among the `free` columns. Nothing is better than a doubtful guess: the user is asked. */
export function findPrice(
  free: ColumnProfile[],
  all: ColumnProfile[],
  kind: PricelistKind,
): Found | undefined {
  const numeric = free.filter((column) => column.numbers > 0);
  const perUnit = numeric.filter((column) => !isProduct(column, all));
  const hasQuantity = headed(all, 'quantity').some((column) =>
    column.values.some((value) => value && value !== 1),
  );
  const totals = hasQuantity ? [] : headed(perUnit, 'amount');

  const [prices, costs] = [headed(perUnit, 'price'), headed(perUnit, 'cost')];
  const named = prices.length > 0 ? prices : costs;
  // Labour, material and their total, with no quantity to multiply by: the total is the price.
  const sum = free.find((column) => isSum(column, named));
  if (sum) return { column: sum, guessed: true };
  const column = best(named, preference);
  if (column) return { column, guessed: named.length > 1 };

  const [empty] = headed(free, 'price', 'cost').filter(
    ({ units, numbers }) => units < 0.5 && numbers === 0,
  );
  if (empty) return { column: empty, guessed: false };

  const unnamed =
    kind === 'product'
      ? []
      : headed(perUnit, null, 'unit').filter(({ numbers, counts }) => numbers > 0.6 && !counts);
  const guess = unnamed.length === 0 ? only(totals) : guessPrice(unnamed, totals, all);
  return guess && { column: guess, guessed: true };
}

/** The estimate adds the tax itself, so a net price beats a gross one. */
export function preference({ meaning: { all }, filled, numbers }: ColumnProfile): number {
  const has = (meaning: Meaning) => Number(all.includes(meaning));
  const isSparse = Number(filled * numbers < 0.3);
  return (
    has('net') +
    Math.max(has('single'), has('unit')) / 2 -
    has('packSize') -
    2 * has('gross') -
    4 * has('former') -
    3 * isSparse
  );
}

function guessPrice(unnamed: ColumnProfile[], totals: ColumnProfile[], all: ColumnProfile[]) {
  // Quantity, price, amount is the order in which bills are written.
  const factors = all.flatMap((column) => factorsOf(column, all) ?? []);
  const factor = unnamed.filter((column) => factors.includes(column)).pop();
  const candidates = [...unnamed, ...totals];
  return factor ?? only(candidates) ?? only(candidates.filter(({ money }) => money > 0.3));
}

function only(columns: ColumnProfile[]): ColumnProfile | undefined {
  return columns.length === 1 ? columns[0] : undefined;
}

function isProduct(column: ColumnProfile, all: ColumnProfile[]): boolean {
  return factorsOf(column, all) !== undefined;
}

const MOST_FACTORS = 6;

/** The quantity and price to its left that give this column's amounts. */
function factorsOf(amount: ColumnProfile, all: ColumnProfile[]): ColumnProfile[] | undefined {
  if (amount.numbers < 0.5) return undefined;
  const left = headed(all.slice(0, amount.index), null, 'quantity', 'unit', 'price', 'cost')
    .filter(({ numbers }) => numbers > 0.5)
    .slice(-MOST_FACTORS);
  for (const quantity of headed(left, null, 'quantity', 'unit')) {
    if (quantity.values.every((value) => !value || value === 1)) continue;
    const price = left.find(
      (other) => other !== quantity && agrees(amount, quantity, other, (a, b) => a * b),
    );
    if (price) return [quantity, price];
  }
  return undefined;
}

function isSum(total: ColumnProfile, [first, second]: ColumnProfile[]): boolean {
  if (!first || !second || total.meaning.main !== 'amount') return false;
  return agrees(total, first, second, (a, b) => a + b);
}

function agrees(
  result: ColumnProfile,
  a: ColumnProfile,
  b: ColumnProfile,
  combine: (a: number, b: number) => number,
): boolean {
  let [tried, right] = [0, 0];
  result.values.forEach((value, at) => {
    const [x, y] = [a.values[at], b.values[at]];
    if (!value || !x || !y) return;
    tried++;
    if (Math.abs(combine(x, y) - value) <= 0.011 + value / 1000) right++;
  });
  return right >= 2 && right >= tried * 0.7;
}
