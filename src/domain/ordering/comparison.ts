// What a job's open needs cost as the review has them, from each supplier, and at their cheapest.
import type { Pricelist } from '../catalogue/pricelist';
import { priceAt } from '../documents/order-line';
import { decimalsOf } from '../numbers/currency';
import { type Cents, ONE_UNIT, type Price, type Quantity } from '../numbers/decimal';
import { amountOf } from '../numbers/money';
import { type Bid, cheapestBasket, costOfBasket, type DeliveryTerms, subtotalsOf } from './basket';
import { type Swap, swapMaterial } from './choices';
import type { OrderInput } from './demands';
import { type ListedItem, materialKey, materialOf, supplierKey } from './material';
import { type Offer, offersFor, thingsOf } from './offers';
import { holdingsOf, type UnsentOrder } from './orders';
import { allNeeds, type Need, type OrderPlan, planOrder } from './plan';
import type { Equivalent } from './same-thing';
import { countedGoods } from './work';

export interface BasketCost {
  /** Delivery included. */
  total: Cents;
  delivery: Cents;
}

export interface Comparison {
  /** By the need's key, where more than one supplier has it. */
  offers: Record<string, Offer[]>;
  current: BasketCost;
  /** With all that a supplier has bought from them, and the rest where it is. */
  suppliers: (BasketCost & { supplier: string; sellsAll: boolean })[];
  /** Null where nothing is cheaper than what the review has. */
  cheapest: (BasketCost & { saving: Cents; swaps: Swap[] }) | null;
}

export interface Market {
  /** By item id. */
  equivalents: ReadonlyMap<string, readonly Equivalent[]>;
  lists: readonly Pricelist[];
  unsent: readonly UnsentOrder[];
}

/** `plan` is that of `input`, which leaves out what is on unsent orders. Null without a second supplier. */
export function compareSuppliers(
  input: OrderInput,
  plan: OrderPlan,
  { equivalents, lists, unsent }: Market,
): Comparison | null {
  const decimals = decimalsOf(input.terms.currency);
  const amount = (quantity: Quantity, price: Price) => Number(amountOf(quantity, price, decimals));
  const agreed = new Map(
    unsent.flatMap(({ record }) => record.placed.map((each) => [each.key, each.agreedPrice])),
  );
  function amountFor(item: ListedItem, quantity: Quantity) {
    const key = materialKey(materialOf(item));
    const price = agreed.get(key) ?? priceAt(item, quantity);
    return price === null || input.choices.leftOut.includes(key) ? null : amount(quantity, price);
  }
  const bidOf = ({ item, toOrder }: Need): Bid => ({
    supplier: supplierKey(item?.supplier ?? ''),
    amount: (item && amountFor(item, toOrder)) ?? 0,
  });
  const openNeeds = (some: OrderPlan) => allNeeds(some).filter(({ toOrder }) => toOrder > 0);

  // Without a price there is nothing to compare with.
  const priced = openNeeds(plan).filter(({ item }) => item && amountFor(item, ONE_UNIT) !== null);
  const rows = thingsOf(priced, equivalents)
    .map((thing) => ({
      needs: thing.needs.map(({ need }) => need),
      offers: offersFor(thing, amountFor),
    }))
    .filter(({ offers }) => offers.length > 1);
  if (rows.length === 0) return null;

  const compared = new Set(rows.flatMap(({ needs }) => needs));
  const byHand = unsent.flatMap((order) => addedByHand(order, amount));
  const fixed = [
    ...openNeeds(plan)
      .filter((need) => !compared.has(need))
      .map(bidOf),
    ...byHand,
  ];
  const terms = deliveryTerms(lists, unsent, (price) => amount(ONE_UNIT, price));
  function costOf(bids: readonly Bid[]): BasketCost {
    const { total, delivery } = costOfBasket(subtotalsOf(bids), terms);
    return { total: BigInt(total), delivery: BigInt(delivery) };
  }
  const costOfPlan = (some: OrderPlan) => costOf([...openNeeds(some).map(bidOf), ...byHand]);
  const current = costOfPlan(plan);

  const allOffers = rows.flatMap(({ offers }) => offers);
  const names = new Map(allOffers.map(({ supplier, item }) => [supplier, item.supplier]));
  const suppliers = [...names].map(([key, supplier]) => {
    const bids = rows.flatMap(
      ({ needs, offers }): Bid | Bid[] =>
        offers.find((o) => o.supplier === key) ?? needs.map(bidOf),
    );
    const all = [...bids, ...fixed];
    return { supplier, sellsAll: all.every((bid) => bid.supplier === key), ...costOf(all) };
  });

  const fixedRows = [...subtotalsOf(fixed)].map(([supplier, sum]) => [
    { supplier, amount: sum, swaps: [] },
  ]);
  const swaps = cheapestBasket<Bid & Pick<Offer, 'swaps'>>(
    [...rows.map(({ offers }) => offers), ...fixedRows],
    terms,
  ).flatMap((bid) => bid.swaps);
  // The saving that is promised comes from the very plan that taking the swaps will give.
  const catalogue = new Map([
    ...input.catalogue,
    ...allOffers.map(({ item }) => [item.id, item] as const),
  ]);
  const choices = swapMaterial(...swaps)(input.choices);
  const best = swaps.length > 0 ? costOfPlan(planOrder({ ...input, catalogue, choices })) : current;
  const saving = current.total - best.total;

  return {
    offers: Object.fromEntries(
      rows.flatMap(({ needs, offers }) => needs.map(({ key }) => [key, offers])),
    ),
    current,
    suppliers: suppliers.sort((a, b) => Number(a.total - b.total)),
    cheapest: saving > 0n ? { ...best, saving, swaps } : null,
  };
}

/** It stays with its supplier whatever is swapped, and counts toward their free delivery. */
function addedByHand(order: UnsentOrder, amount: (quantity: Quantity, price: Price) => number) {
  const custom = countedGoods(order.lines).filter(({ sourceItemId }) => sourceItemId === null);
  const spare = [...holdingsOf(order).values()].map(({ lines, quantity, forNeed }) => ({
    quantity: quantity - forNeed,
    unitPrice: lines[0]?.unitPrice,
  }));
  return [...custom, ...spare]
    .filter(({ quantity }) => quantity > 0)
    .map(({ quantity, unitPrice }) => ({
      supplier: supplierKey(order.header.supplier),
      amount: amount(quantity, unitPrice ?? 0),
    }));
}

/** From whichever of a supplier's lists states a charge. An order that is collected has none. */
function deliveryTerms(
  lists: readonly Pricelist[],
  unsent: readonly UnsentOrder[],
  amount: (price: Price) => number,
) {
  const terms = new Map<string, DeliveryTerms>();
  for (const { supplier, name, deliveryCharge, freeDeliveryFrom } of lists) {
    if (!deliveryCharge) continue;
    const freeFrom = freeDeliveryFrom === null ? Infinity : amount(freeDeliveryFrom);
    terms.set(supplierKey(supplier || name), { charge: amount(deliveryCharge), freeFrom });
  }
  for (const { header } of unsent)
    if (header.willCollect) terms.delete(supplierKey(header.supplier));
  return terms;
}
