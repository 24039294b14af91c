import type { PricelistKind } from '@/domain/catalogue/pricelist';

import { type ColumnProfile, guess, headed, mentions, only, sure } from '../table/column-profile';
import { factorsOf, isAmount, isSumOfParts, variesFromOne } from '../table/column-sums';
import { partOf, preferred } from './preferred-price';

/** Beyond this many columns of figures, a sheet is searched by its headers alone. */
const MOST_COMPARED = 20;

/** Chooses among the `free` columns. Where it would be a doubtful guess, the user is asked instead. */
export function findPrice(
  free: ColumnProfile[],
  all: ColumnProfile[],
  kind: PricelistKind,
  hasParts: boolean,
) {
  const numeric = headed(free, null, 'unit', 'price', 'cost', 'amount').filter(
    ({ numbers }) => numbers > 0,
  );
  const compared = numeric.length > MOST_COMPARED ? [] : all;
  const perUnit = numeric.filter((column) => !isAmount(column, compared));
  const prices = headed(perUnit, 'price');
  const hasQuantities = headed(all, 'quantity').some(variesFromOne);

  const sum = headed(perUnit, 'price', 'amount').find(
    (column) => !mentions(column, 'gross') && isSumOfParts(column, compared),
  );
  if (sum && sum !== only(prices)) return guess(sum);

  const blank = headed(free, 'price', 'cost').find(hasNoFigures);
  // A catalogue may have costs and no prices; a cost is private and must not stand in for them.
  const mayUseCost = kind !== 'product' || blank?.meaning.main !== 'price';
  const costs = headed(perUnit, 'cost');
  // A merchant's "Your cost" beside the list price is what the builder pays.
  const paid = costs.filter(
    (cost) =>
      kind !== 'service' && !partOf(cost) && (kind === 'material' || mentions(cost, 'paid')),
  );
  const isOnlyListed = paid.length > 0 && prices.every((price) => mentions(price, 'listed'));
  const named = prices.length === 0 ? (mayUseCost ? costs : prices) : isOnlyListed ? paid : prices;
  const column = preferred(named);
  if (column) {
    if (isIncomplete(column, named, all)) return undefined;
    const mayBeAmount =
      hasQuantities && numeric.length === 1 && !mentions(column, 'unit', 'single');
    const hasRival = [...numeric, blank].some((other) => other && isRival(column, other));
    return named.length > 1 || hasRival || mayBeAmount ? guess(column) : sure(column);
  }
  // Labour and material add up to a better price than any guess.
  if (hasParts) return undefined;
  if (blank) {
    // A header merged over a column of currency signs and one of figures stands above the first.
    const figures = perUnit.find(({ index, header }) => index === blank.index + 1 && !header);
    return figures && blank.filled > 0 ? guess(figures) : sure(blank);
  }

  const totals = hasQuantities ? [] : headed(perUnit, 'amount');
  const unnamed = headed(perUnit, null, 'unit').filter(
    ({ numbers, counts }) => numbers > 0.6 && !counts,
  );
  return guess(
    kind === 'product' || unnamed.length === 0
      ? only(totals)
      : guessPrice(unnamed, totals, compared),
  );
}

/** Left to be filled in, or "on request" throughout. */
function hasNoFigures({ units, numbers, filled, meaning }: ColumnProfile): boolean {
  return units < 0.5 && numbers === 0 && (filled === 0 || meaning.complete);
}

/** The material's price beside the labour's, or whole pounds beside a column of pence. */
function isIncomplete(column: ColumnProfile, named: ColumnProfile[], all: ColumnProfile[]) {
  const next = all[column.index + 1];
  if (next?.meaning.main === 'cents') return next.values.every((value) => (value ?? 0) < 100);
  const part = partOf(column);
  return part !== null && named.some((other) => (partOf(other) ?? part) !== part);
}

function isRival(column: ColumnProfile, other: ColumnProfile): boolean {
  if (other === column) return false;
  if (other.meaning.main === 'price') return other.numbers > 0 || column.meaning.main === 'cost';
  return other.meaning.main === 'cost' && !column.meaning.complete;
}

function guessPrice(unnamed: ColumnProfile[], totals: ColumnProfile[], all: ColumnProfile[]) {
  // Quantity, price, amount is the order in which bills are written.
  const factors = all.slice(0, 2 * MOST_COMPARED).flatMap((column) => factorsOf(column, all) ?? []);
  const factor = unnamed.filter((column) => factors.includes(column)).pop();
  const candidates = [...unnamed, ...totals];
  return factor ?? only(candidates) ?? only(candidates.filter(({ money }) => money > 0.3));
}

/** The labour and the material in one unit. Plant and the like go with the labour, as no material. */
export function findParts(free: ColumnProfile[], all: ColumnProfile[]) {
  const figures = headed(free, null, 'item', 'price', 'cost').filter(
    (column) =>
      (column.numbers > 0.5 || column.filled === 0) &&
      !column.header.includes('%') &&
      !mentions(column, 'time'),
  );
  const named = figures.filter((column) => partOf(column) || mentions(column, 'plant'));
  const parts = named.length > MOST_COMPARED ? [] : named.filter((it) => !isAmount(it, all));
  const material = only(parts.filter((column) => partOf(column) === 'supply'));
  const labour = only(parts.filter((column) => partOf(column) === 'labour'));
  if (!material || !labour || material.filled + labour.filled === 0) return undefined;
  // Beside a column of hours, a labour rate is for an hour and not for the unit.
  if (all.some((column) => mentions(column, 'time')) && labour.meaning.main === 'price') {
    return undefined;
  }
  const others = parts.filter((column) => partOf(column) === null);
  return { material: sure(material), labour: { column: labour, guessed: false, others } };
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
