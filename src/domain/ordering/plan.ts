import type { GoodsLine } from '../documents/line';
import { priceAt } from '../documents/order-line';
import { addTo } from '../groups';
import { decimalsOf } from '../numbers/currency';
import { type Cents, type Quantity, roundUpToStep } from '../numbers/decimal';
import { add, type Fraction, fraction, multiply, subtract } from '../numbers/fraction';
import { amountOf, sumOf } from '../numbers/money';
import { NUMBER_RULES } from '../numbers/number-rules';
import { type Demand, type OrderInput, type Tally, tallyMaterials } from './demands';
import {
  currentItem,
  type ListedItem,
  type Material,
  materialOf,
  type MaterialProblem,
  materialProblem,
  supplierKey,
} from './material';
import { orderStep } from './packs';

export interface Need {
  key: string;
  material: Material;
  /** Undefined when it can no longer be bought as the recipe has it. */
  item: ListedItem | undefined;
  problem: MaterialProblem | null;
  demands: readonly Demand[];
  isLeftOut: boolean;
  /** Waste included. */
  needed: Quantity;
  /** Already on a list. */
  listed: Quantity;
  /** What the lists leave uncovered, exactly and in thousandths. Negative where they hold more. */
  short: Fraction;
  toOrder: Quantity;
  /** How many packs that is, where the item has a pack size. */
  packs: number | null;
  leftOver: Quantity;
  amount: Cents;
}

export interface SupplierNeeds {
  /** Empty for materials that have left their list. */
  supplier: string;
  supplierEmail: string;
  needs: Need[];
  amount: Cents;
}

export interface OrderPlan {
  suppliers: SupplierNeeds[];
  withoutRecipe: GoodsLine[];
}

/** What to order from whom. Needs are added up exactly and rounded up to whole packs once. */
export function planOrder(input: OrderInput): OrderPlan {
  const { tallies, withoutRecipe } = tallyMaterials(input);
  const leftOut = new Set(input.choices.leftOut);
  const bySupplier = new Map<string, Need[]>();
  for (const [key, tally] of tallies) {
    const supplier = input.catalogue.get(tally.material.itemId)?.supplier ?? '';
    addTo(bySupplier, supplierKey(supplier), needOf(key, tally, input, leftOut.has(key)));
  }

  const suppliers = [...bySupplier]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, needs]) => {
      const items = needs.map(({ material }) => input.catalogue.get(material.itemId));
      return {
        supplier: items[0]?.supplier ?? '',
        supplierEmail: items.find((item) => item?.supplierEmail)?.supplierEmail ?? '',
        needs,
        amount: sumOf(needs.map(({ amount }) => amount)),
      };
    });
  return { suppliers, withoutRecipe };
}

function needOf(key: string, tally: Tally, input: OrderInput, isLeftOut: boolean): Need {
  const { catalogue, terms } = input;
  const item = currentItem(tally.material, catalogue);
  const material = item ? materialOf(item) : tally.material;
  const packSize = item?.packSize ?? null;
  const demanded = total(tally.demands.map(({ quantity, perUnit }) => taken(quantity, perUnit)));
  // A bill's deductions can outweigh its work.
  const exact = demanded.numerator < 0n ? fraction(0) : demanded;
  const needed = roundUp(exact);
  const short = tally.listed.length === 0 ? exact : subtract(exact, total(tally.listed));
  const missing = short === exact ? needed : roundUp(short);
  const toOrder = isLeftOut ? 0 : roundUpToStep(missing, orderStep(material.unit, packSize));
  return {
    key,
    material,
    item,
    problem: isOnlySpare(tally) ? null : materialProblem(material, catalogue),
    demands: tally.demands,
    isLeftOut,
    needed,
    listed: needed - missing,
    short,
    toOrder,
    packs: packSize === null ? null : toOrder / packSize,
    leftOver: Math.max(0, toOrder - missing),
    amount: amountOf(toOrder, (item && priceAt(item, toOrder)) ?? 0, decimalsOf(terms.currency)),
  };
}

/** Whether a list's line can hold the order. More than that is a slip in a recipe. */
export function isTooLarge({ listed, toOrder }: Need): boolean {
  return toOrder > 0 && listed + toOrder > NUMBER_RULES.quantity.max;
}

/** It was added by hand on an order, and nothing in the review asks for it. */
export function isOnlySpare({ demands }: Pick<Need, 'demands'>): boolean {
  return demands.length > 0 && demands.every(({ origin }) => origin === 'spare');
}

export function allNeeds({ suppliers }: OrderPlan): Need[] {
  return suppliers.flatMap(({ needs }) => needs);
}

export function findNeed(plan: OrderPlan, key: string): Need | undefined {
  return allNeeds(plan).find((need) => need.key === key);
}

export function planTotal({ suppliers }: OrderPlan): Cents {
  return sumOf(suppliers.map(({ amount }) => amount));
}

/** What each line takes of a material, for showing. The order is not added up from these. */
export function sharesOf({ demands }: Need) {
  return demands.flatMap((demand) => {
    const share = (quantity: Quantity, line?: GoodsLine) => ({
      demand,
      line,
      quantity: roundUp(taken(quantity, demand.perUnit)),
    });
    if (demand.lines.length === 0) return [share(demand.quantity)];
    return demand.lines.map((line) => share(line.quantity, line));
  });
}

const taken = (quantity: Quantity, perUnit: Fraction) => multiply(fraction(quantity), perUnit);
const total = (terms: readonly Fraction[]) =>
  terms.length === 0 ? fraction(0) : terms.reduce(add);

/** Far past any order, and still exact as a number. */
const MOST = 1e15;

export function roundUp({ numerator, denominator }: Fraction): Quantity {
  const whole = (numerator > 0n ? numerator + denominator - 1n : numerator) / denominator;
  return Math.min(Number(whole), MOST);
}
