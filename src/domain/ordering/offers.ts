// What each supplier would charge for the whole need of one thing.
import { type Quantity, roundUpToStep } from '../numbers/decimal';
import { add, divide, type Fraction, fraction, multiply, reduced } from '../numbers/fraction';
import { NUMBER_RULES } from '../numbers/number-rules';
import type { Bid } from './basket';
import type { Swap } from './choices';
import { type ListedItem, materialOf, supplierKey } from './material';
import { orderStep } from './packs';
import { type Need, roundUp } from './plan';
import { type Equivalent, ONE_FOR_ONE } from './same-thing';

export interface Offer extends Bid {
  item: ListedItem;
  /** In its own unit and whole packs. */
  quantity: Quantity;
  /** What it takes to buy this one. Empty for what the review has now. */
  swaps: Swap[];
}

/** Needs that are the same thing, and the items that it is sold as. `per` is how many of one make one of the first. */
export interface Thing {
  needs: { need: Need; per: Fraction }[];
  items: Map<string, { item: ListedItem; per: Fraction }>;
}

export function thingsOf(
  needs: readonly Need[],
  equivalents: ReadonlyMap<string, readonly Equivalent[]>,
): Thing[] {
  const things: Thing[] = [];
  const byItem = new Map<string, Thing>();
  for (const need of needs) {
    if (!need.item) continue;
    const same = [
      { item: need.item, ...ONE_FOR_ONE },
      ...(equivalents.get(need.item.id) ?? []),
    ].map(({ item, quantity, replaces }) => ({ item, ratio: fraction(quantity, replaces) }));
    const met = same.find(({ item }) => byItem.has(item.id));
    const thing: Thing = byItem.get(met?.item.id ?? '') ?? { needs: [], items: new Map() };
    const known = met && thing.items.get(met.item.id);
    const per = met && known ? divide(known.per, met.ratio) : fraction(1);
    if (thing.needs.push({ need, per }) === 1) things.push(thing);
    for (const { item, ratio } of same) {
      if (byItem.has(item.id)) continue;
      byItem.set(item.id, thing);
      thing.items.set(item.id, { item, per: multiply(per, ratio) });
    }
  }
  return things;
}

/** Each supplier's lowest offer, starting with the one that the review has. `amountFor` is null without a price. */
export function offersFor(
  { needs, items }: Thing,
  amountFor: (item: ListedItem, quantity: Quantity) => number | null,
): Offer[] {
  const whole = needs.map(({ need, per }) => divide(need.short, per)).reduce(add);
  const bySupplier = new Map<string, Offer>();
  for (const { item, per } of items.values()) {
    const step = orderStep(item.unit, item.packSize);
    const quantity = roundUpToStep(roundUp(multiply(whole, per)), step);
    const swaps = needs
      .filter(({ need }) => need.item?.id !== item.id)
      .map(({ need, per: own }) => {
        const { numerator, denominator } = reduced(divide(per, own));
        const ratio = { quantity: Number(numerator), replaces: Number(denominator) };
        return { from: need.material, to: materialOf(item), ...ratio };
      });
    const figures = [quantity, ...swaps.flatMap((swap) => [swap.quantity, swap.replaces])];
    const amount =
      Math.max(...figures) > NUMBER_RULES.quantity.max ? null : amountFor(item, quantity);
    const supplier = supplierKey(item.supplier);
    if (amount !== null && amount < (bySupplier.get(supplier)?.amount ?? Infinity)) {
      bySupplier.set(supplier, { supplier, amount, item, quantity, swaps });
    }
  }
  return [...bySupplier.values()];
}
