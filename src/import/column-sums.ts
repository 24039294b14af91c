import { type ColumnProfile, headed, mentions } from './column-profile';

const MOST_OPERANDS = 6;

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

const valueOf = ({ values }: ColumnProfile, at: number) => values[at] ?? 0;

const ROWS_TRIED = 12;

/** Whether most of a column's first figures are what `expected` gives, to the cent or so. */
function holds({ values }: ColumnProfile, expected: (at: number) => number): boolean {
  let tried = 0;
  let right = 0;
  for (let at = 0; at < values.length && tried < ROWS_TRIED; at++) {
    const value = values[at];
    const wanted = value && expected(at);
    if (!value || !wanted) continue;
    tried++;
    if (Math.abs(wanted - value) <= 0.011 + value / 1000) right++;
  }
  return right >= Math.min(2, values.length) && right >= tried * 0.7;
}
