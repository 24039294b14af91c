import { type ColumnProfile, headed, mentions } from './column-profile';

const MOST_OPERANDS = 6;
/** From this quantity on, an amount cannot be mistaken for a price with a markup. */
const MANY = 5;
/** How far a figure may be off, as a share of it. */
const [EXACTLY, ROUGHLY] = [0.001, 0.35];

/** The quantity and the price, left of this column, that multiply to its amounts. */
export function factorsOf(
  amount: ColumnProfile,
  all: ColumnProfile[],
): ColumnProfile[] | undefined {
  const left = headed(operandsOf(amount, all), null, 'quantity', 'unit', 'price', 'cost');
  for (const quantity of headed(left, null, 'quantity', 'unit')) {
    if (!variesFromOne(quantity)) continue;
    // An unknown figure may be a markup, which makes a price of a cost and not an amount of a price.
    const isDoubtful = quantity.meaning.main === null && amount.meaning.main === 'price';
    const price = (isDoubtful ? headed(left, 'price') : left).find(
      (other) =>
        other !== quantity && holds(amount, (at) => valueOf(quantity, at) * valueOf(other, at)),
    );
    if (price) return [quantity, price];
  }
  return undefined;
}

/** Whether a column is some quantity times some price, give or take a markup or a discount. */
export function isAmount(column: ColumnProfile, all: ColumnProfile[]): boolean {
  const prices = headed(all, 'price', 'cost').filter((other) => other !== column);
  const isRoughly = (quantity: ColumnProfile, price: ColumnProfile) =>
    holds(
      column,
      (at) => (valueOf(quantity, at) < MANY ? 0 : valueOf(quantity, at) * valueOf(price, at)),
      { tolerance: ROUGHLY },
    );
  return (
    factorsOf(column, all) !== undefined ||
    headed(all, 'quantity')
      .slice(0, MOST_OPERANDS)
      .some((quantity) =>
        prices.slice(0, MOST_OPERANDS).some((price) => isRoughly(quantity, price)),
      )
  );
}

/** Whether a column adds up those before it, as a price does labour and material. Tax is no part. */
export function isSumOfParts(total: ColumnProfile, all: ColumnProfile[]): boolean {
  const left = headed(operandsOf(total, all), 'item', 'price', 'cost').filter(
    (column) => !mentions(column, 'net'),
  );
  return left.slice(0, -1).some((_, first) => {
    const parts = left.slice(first);
    return holds(total, (at) => parts.reduce((sum, part) => sum + valueOf(part, at), 0));
  });
}

export function variesFromOne({ values }: ColumnProfile): boolean {
  return values.some((value) => value && value !== 1);
}

function operandsOf(result: ColumnProfile, all: ColumnProfile[]): ColumnProfile[] {
  if (result.numbers < 0.5) return [];
  const left = all.slice(Math.max(0, result.index - 2 * MOST_OPERANDS), result.index);
  return left.filter(({ numbers }) => numbers > 0.5).slice(-MOST_OPERANDS);
}

export const valueOf = ({ values }: ColumnProfile, at: number) => values[at] ?? 0;

const ROWS_TRIED = 12;

/** Whether most of a column's first figures are what `expected` gives. */
export function holds(
  { values }: ColumnProfile,
  expected: (at: number) => number,
  { tolerance = EXACTLY, least = 2 } = {},
): boolean {
  let tried = 0;
  let right = 0;
  for (let at = 0; at < values.length && tried < ROWS_TRIED; at++) {
    const value = values[at];
    const wanted = value && expected(at);
    if (!value || !wanted) continue;
    tried++;
    if (Math.abs(wanted - value) <= 0.011 + value * tolerance) right++;
  }
  return right >= Math.min(least, values.length) && right >= tried * 0.7;
}
