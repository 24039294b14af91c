// How a review's needs become the lines of its unsent orders, and keep them up to date.
import { lineFromItem } from '../documents/item-lines';
import { type DocumentKind, KINDS } from '../documents/kinds';
import { type Line, newLine } from '../documents/line';
import { atQuantity, hasTypedPrice, pricedFrom } from '../documents/order-line';
import { type Quantity, roundUpToStep } from '../numbers/decimal';
import { type OrderChoices, replacementsOf } from './choices';
import { supplierKey } from './material';
import { type Holding, holdingsOf, type Placed, type UnsentOrder } from './orders';
import { isTooLarge, type Need, type OrderPlan, type SupplierNeeds } from './plan';

/** The suppliers that something is still to be ordered from, with only those needs. */
export function ordersToMake({ suppliers }: OrderPlan): SupplierNeeds[] {
  return suppliers
    .map((group) => ({ ...group, needs: group.needs.filter(({ toOrder }) => toOrder > 0) }))
    .filter(({ needs }) => needs.length > 0);
}

/** A product list has no total, so it serves only where there is no price to add up. */
export function listKind(needs: readonly Need[]): DocumentKind {
  const isUnpriced = ({ item }: Need) => item?.kind === 'product' && item.unitPrice === null;
  return needs.every(isUnpriced) ? 'product' : 'material';
}

/**
 * Says which unsent order takes each need, and which suppliers have none for theirs. A material stays
 * on the order that it is on, even if that was readdressed or the item has left its pricelist.
 */
export function assignNeeds(plan: OrderPlan, orders: readonly UnsentOrder[]) {
  const holders = new Map<string, UnsentOrder>();
  for (const order of orders) {
    for (const { key, quantity } of order.record.placed) if (quantity > 0) holders.set(key, order);
  }
  const needsOf = new Map(orders.map((order) => [order, [] as Need[]]));
  const withoutOrder: SupplierNeeds[] = [];
  for (const group of ordersToMake(plan)) {
    const { supplier, needs } = group;
    const kind = listKind(needs);
    const own = orders.findLast(
      (order) =>
        (order.header.kind === kind || KINDS[order.header.kind].hasTotals) &&
        (supplierKey(order.header.supplier) === supplierKey(supplier) ||
          (supplier !== '' && needs.some(({ key }) => holders.get(key) === order))),
    );
    const rest: Need[] = [];
    for (const need of needs) {
      const order = holders.get(need.key) ?? own;
      (order ? needsOf.get(order) : rest)?.push(need);
    }
    if (rest.length > 0) withoutOrder.push({ ...group, needs: rest });
  }
  return { needsOf, withoutOrder };
}

interface Following {
  choices: OrderChoices;
  newId: () => string;
  /** Puts back what was taken off by hand, which only "Make orders" does. */
  topsUp?: boolean;
}

/**
 * The order with these needs in place of the last ones. What the user added to a material, or took
 * off it, stays as a difference. Its lines are the same array if nothing in them changes.
 */
export function withNeeds<Some extends Pick<UnsentOrder, 'lines' | 'record'>>(
  order: Some,
  needs: readonly Need[],
  how: Following,
): Some {
  const holdings = holdingsOf(order);
  const wanted = new Map(needs.map((need) => [need.key, need]));
  const before = new Map(order.record.placed.map((entry) => [entry.key, entry]));
  const refused = new Set([...how.choices.leftOut, ...replacementsOf(how.choices.swaps).keys()]);
  const changed = new Map<Line, Line | null>();
  const added: Line[] = [];
  const placed: Placed[] = [];

  for (const key of new Set([...before.keys(), ...wanted.keys()])) {
    const [need, held] = [wanted.get(key), holdings.get(key)];
    const last = before.get(key) ?? { key, quantity: 0, agreedPrice: null };
    if (need ? isTooLarge(need) : last.quantity === 0) {
      placed.push(last);
      continue;
    }
    // Leaving a material out, or swapping it, is about all of it.
    const difference = refused.has(key) ? 0 : (held?.quantity ?? 0) - last.quantity;
    const byHand = how.topsUp ? Math.max(0, difference) : difference;
    const [first] = held?.lines ?? [];
    const packSize = need?.item ? need.item.packSize : first?.packSize;
    const quantity = roundUpToStep((need?.toOrder ?? 0) + byHand, packSize ?? 1);
    const typed = first && hasTypedPrice(first) ? first.unitPrice : null;
    const entry = {
      key,
      quantity: quantity - byHand,
      agreedPrice: first ? typed : last.agreedPrice,
    };
    if (entry.quantity > 0 || entry.agreedPrice !== null) placed.push(entry);

    if (held) resize(held, quantity, need, changed);
    else if (need && quantity > 0) added.push(lineFor(need, quantity, last, how.newId()));
  }

  const kept = order.lines.flatMap((line) =>
    changed.has(line) ? (changed.get(line) ?? []) : line,
  );
  const lines = changed.size + added.length === 0 ? order.lines : [...kept, ...added];
  return { ...order, lines, record: { ...order.record, placed } };
}

/** The first line of a material takes the change. Any others go only when less is left than they hold. */
function resize(
  held: Holding,
  quantity: Quantity,
  need: Need | undefined,
  changed: Map<Line, Line | null>,
) {
  const [first, ...others] = held.lines;
  if (!first) return;
  const share = quantity - (held.quantity - first.quantity);
  if (share <= 0) for (const line of others) changed.set(line, null);
  const today = need?.item ? pricedFrom(first, need.item) : first;
  const line = quantity === 0 ? null : atQuantity(today, share > 0 ? share : quantity);
  if (JSON.stringify(line) !== JSON.stringify(first)) changed.set(first, line);
}

function lineFor({ item, material }: Need, quantity: Quantity, last: Placed, id: string): Line {
  const { itemId: sourceItemId, code, description, unit } = material;
  const line = item
    ? lineFromItem(id, item, 'order', quantity)
    : newLine(id, { kind: 'order', sourceItemId, code, description, unit, quantity });
  const isAgreed = line.kind === 'order' && last.agreedPrice !== null;
  return isAgreed ? { ...line, unitPrice: last.agreedPrice } : line;
}
