import { HUNDRED_PERCENT, type Percent } from '../numbers/decimal';
import { roundPrice } from '../numbers/money';
import { categoryKey } from './categories';
import type { ItemFields, ItemPrices } from './pricelist';
import { PERCENT_UNIT } from './units';

/** "My discount" on a whole list, where the name is empty, or on one of its categories or groups. */
export interface Discount {
  on: 'list' | 'category' | 'group';
  name: string;
  rate: Percent;
}

/** What decides whether a discount reaches an item, and what it then costs. */
export type Discountable = ItemPrices &
  Pick<ItemFields, 'unit' | 'category' | 'discountGroup' | 'isNet'>;

const WHOLE = BigInt(HUNDRED_PERCENT);

/**
 * Gives a function from an item to its prices after these discounts, or to null where they change
 * nothing. The narrowest discount counts: the group's, then the category's, then the list's.
 */
export function discounter(discounts: readonly Discount[], decimals: number) {
  const rateOf = (on: Discount['on']) => {
    const named = discounts.filter((discount) => discount.on === on);
    const rates = new Map(named.map(({ name, rate }) => [categoryKey(name), rate]));
    return (name: string) => (rates.size > 0 ? rates.get(categoryKey(name)) : undefined);
  };
  const [ofGroup, ofCategory, ofList] = [rateOf('group'), rateOf('category'), rateOf('list')('')];
  return (item: Discountable): ItemPrices | null => {
    const rate = ofGroup(item.discountGroup) ?? ofCategory(item.category) ?? ofList;
    return rate && !item.isNet && item.unit !== PERCENT_UNIT
      ? discounted(item, rate, decimals)
      : null;
  };
}

/** The rate comes off the full price, so it replaces a smaller discount in the file and never adds to it. */
function discounted({ unitPrice, fullPrice, breaks }: ItemPrices, rate: Percent, decimals: number) {
  if (unitPrice === null) return null;
  const full = fullPrice ?? unitPrice;
  const exact = BigInt(full) * (WHOLE - BigInt(rate));
  const price = roundPrice(exact, WHOLE, decimals);
  if (price >= unitPrice) return null;
  return {
    unitPrice: price,
    fullPrice: full,
    breaks: breaks.map((step) => ({
      from: step.from,
      price: roundPrice(BigInt(step.price) * exact, BigInt(unitPrice) * WHOLE, decimals),
    })),
  };
}
