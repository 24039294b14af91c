import { type Quantity, roundUpToStep } from '../numbers/decimal';
import { type OrderChoices, replacementsOf } from './choices';
import { outstandingOf } from './deliveries';
import { type Material, materialKey } from './material';
import { hasGoneOut, holdingsOf, type Order } from './orders';
import { orderStep } from './packs';
import { allNeeds, type OrderPlan } from './plan';

/** A material that its supplier was asked for, and that the review now has otherwise. */
export type Difference = { orderId: string; material: Material; ordered: Quantity } & (
  | { kind: 'swapped'; replacement: Material }
  | { kind: 'more' | 'fewer'; by: Quantity }
  | { kind: 'unwanted' }
);

/**
 * Where the orders that have gone out no longer agree with the review. Too much is told only while
 * some of it is still to come, since until then a call to the supplier can change it.
 */
export function differencesOf(
  orders: readonly Order[],
  plan: OrderPlan,
  { swaps }: OrderChoices,
): Difference[] {
  const needs = new Map(allNeeds(plan).map((need) => [need.key, need]));
  const replacements = replacementsOf(swaps);
  const told = new Set<string>();
  // The latest order of a material is the one that answers for it.
  return orders
    .filter(hasGoneOut)
    .reverse()
    .flatMap((order) =>
      [...holdingsOf(order).values()].flatMap(({ material, lines, forNeed }): Difference[] => {
        const replacement = replacements.get(materialKey(material))?.material;
        const need = needs.get(materialKey(replacement ?? material));
        if (!need || forNeed === 0) return [];
        const about = { orderId: order.header.id, material, ordered: forNeed };
        const isAwaited = lines.some((line) => outstandingOf(line) > 0);
        const isWanted = !need.isLeftOut && need.demands.some(({ origin }) => origin !== 'spare');
        if (!isWanted) return isAwaited ? [{ ...about, kind: 'unwanted' }] : [];
        if (replacement) return isAwaited ? [{ ...about, kind: 'swapped', replacement }] : [];

        if (told.has(need.key)) return [];
        told.add(need.key);
        if (need.toOrder > 0) return [{ ...about, kind: 'more', by: need.toOrder }];
        const step = orderStep(material.unit, lines[0]?.packSize ?? null);
        const by = Math.min(forNeed, roundUpToStep(need.leftOver + 1, step) - step);
        return isAwaited && by > 0 ? [{ ...about, kind: 'fewer', by }] : [];
      }),
    );
}
