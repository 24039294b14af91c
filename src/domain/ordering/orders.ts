import type { Document } from '../documents/document';
import { isOrderLine, type OrderLine } from '../documents/line';
import type { Price, Quantity } from '../numbers/decimal';
import { type Material, materialKey } from './material';
import type { Recipe } from './recipe';

/** How much of a material the review put on an order. Any other quantity there is the user's doing. */
export interface Placed {
  key: string;
  quantity: Quantity;
  /** A price typed on its line, kept so that the line has it again if it leaves and comes back. */
  agreedPrice: Price | null;
}

/** An item's recipe when an order was worked out, or that it had none. */
export interface KeptRecipe {
  id: string;
  recipe: Recipe | null;
}

/** What an order that was made from a review remembers of it. */
export interface OrderRecord {
  placed: Placed[];
  keptRecipes: KeptRecipe[];
  /** Extra work that it was made for, which counts from then on even before it is accepted. */
  extraIds: string[];
}

export interface Order extends Document {
  /** Null for one that came in a job file without costs. All that it holds counts as ordered. */
  record: OrderRecord | null;
}

export type UnsentOrder = Order & { record: OrderRecord };

export function hasDeliveries({ lines }: Pick<Document, 'lines'>): boolean {
  return lines.some((line) => isOrderLine(line) && line.delivered > 0);
}

/** Its supplier has it, so the app no longer changes it. */
export function hasGoneOut(order: Document): boolean {
  return order.header.status !== 'draft' || hasDeliveries(order);
}

export function followsReview(order: Order): order is UnsentOrder {
  return order.record !== null && !hasGoneOut(order);
}

/** One material on one order. */
export interface Holding {
  material: Material;
  lines: OrderLine[];
  quantity: Quantity;
  /** The part that is there for the job's need. The rest was added by hand. */
  forNeed: Quantity;
}

export function holdingsOf({
  lines,
  record,
}: Pick<Order, 'lines' | 'record'>): Map<string, Holding> {
  const placed = new Map(record?.placed.map(({ key, quantity }) => [key, quantity]));
  const holdings = new Map<string, Holding>();
  for (const line of lines.filter(isOrderLine)) {
    const { sourceItemId: itemId, code, description, unit } = line;
    if (itemId === null) continue;
    const material = { itemId, code, description, unit };
    const key = materialKey(material);
    const held: Holding = holdings.get(key) ?? { material, lines: [], quantity: 0, forNeed: 0 };
    held.lines.push(line);
    held.quantity += line.quantity;
    held.forNeed = record ? Math.min(held.quantity, placed.get(key) ?? 0) : held.quantity;
    holdings.set(key, held);
  }
  return holdings;
}

export interface Listed {
  material: Material;
  quantity: Quantity;
  /** Added to its order by hand, so it comes on top of the need and covers none of it. */
  isSpare: boolean;
}

/** All that the orders hold. */
export function listedOn(orders: readonly Order[]): Listed[] {
  return orders.flatMap((order) =>
    [...holdingsOf(order).values()].flatMap(({ material, quantity, forNeed }) =>
      [
        { material, quantity: forNeed, isSpare: false },
        { material, quantity: quantity - forNeed, isSpare: true },
      ].filter((part) => part.quantity > 0),
    ),
  );
}

/** What can no longer change. An unsent order's materials count as none, but stay known as materials. */
export function settledOn(orders: readonly Order[]): Listed[] {
  return orders.flatMap((order) =>
    listedOn([order])
      .filter(({ isSpare }) => !isSpare)
      .map((listed) => (followsReview(order) ? { ...listed, quantity: 0 } : listed)),
  );
}
