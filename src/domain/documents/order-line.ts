// A line of an order comes in whole packs, at the price that its quantity earns.
import type { ItemFields, PriceBreak } from '../catalogue/pricelist';
import { type Price, type Quantity, roundUpToStep } from '../numbers/decimal';
import { NUMBER_RULES } from '../numbers/number-rules';
import type { OrderLine } from './line';

type Priced = Pick<ItemFields, 'unitPrice' | 'breaks'>;

/** What each unit costs in an order of this size. */
export function priceAt({ unitPrice, breaks }: Priced, quantity: Quantity): Price | null {
  return breaks.findLast(({ from }) => from <= quantity)?.price ?? unitPrice;
}

/** An item's breaks as a line keeps them: from nothing up, so that a smaller quantity finds its price too. */
export function breaksForLine({ unitPrice, breaks }: Priced): readonly PriceBreak[] {
  return unitPrice === null || breaks.length === 0
    ? breaks
    : [{ from: 0, price: unitPrice }, ...breaks];
}

export function hasTypedPrice({ unitPrice, sourcePrice }: OrderLine): boolean {
  return unitPrice !== sourcePrice;
}

function atListedPrice(line: OrderLine, price: Price | null): OrderLine {
  return price === null || hasTypedPrice(line)
    ? line
    : { ...line, unitPrice: price, sourcePrice: price };
}

/** The line with the item's packs and prices of today. A typed price stays. */
export function pricedFrom(line: OrderLine, item: ItemFields): OrderLine {
  const today = { ...line, packSize: item.packSize, breaks: breaksForLine(item) };
  return atListedPrice(today, priceAt(item, line.quantity));
}

/** Measured rows explain one quantity, so they go with it. */
export function atQuantity(line: OrderLine, quantity: Quantity): OrderLine {
  if (quantity === line.quantity) return line;
  return atEarnedPrice({ ...line, quantity, measurements: null });
}

function atEarnedPrice(line: OrderLine): OrderLine {
  return atListedPrice(line, priceAt({ unitPrice: null, breaks: line.breaks }, line.quantity));
}

function inWholePacks(quantity: Quantity, packSize: Quantity | null): Quantity {
  const whole = roundUpToStep(quantity, packSize ?? 1);
  return whole > NUMBER_RULES.quantity.max ? quantity : whole;
}

/** What else an edit of a line changes. Its packs and breaks mean nothing in another unit. */
export function afterEdit(before: OrderLine, after: OrderLine): OrderLine {
  if (after.unit !== before.unit) return { ...after, packSize: null, breaks: [] };
  if (after.quantity === before.quantity) return after;
  return atEarnedPrice({ ...after, quantity: inWholePacks(after.quantity, after.packSize) });
}
