import { type ColumnProfile, guess, headed, mentions, sure } from '../table/column-profile';
import { isAmount } from '../table/column-sums';
import { partOf, preferred } from './preferred-price';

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
