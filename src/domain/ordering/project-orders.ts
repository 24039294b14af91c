import type { Document } from '../documents/document';
import type { CalendarDate } from '../numbers/calendar-date';
import type { Denomination } from '../numbers/currency';
import type { Cents } from '../numbers/decimal';
import { percentOf, rescale, sumOf } from '../numbers/money';
import type { MarkupTerms } from '../pricing/markup';
import { priceDocument } from '../pricing/pricing';
import { deliveryState } from './deliveries';
import { purchaseTaxRate } from './recipe';
import { countedGoods } from './work';

export interface OrderedCost extends Denomination {
  ordered: Cents;
  /** How many ordered lines have no price, and so are not in that. */
  unpriced: number;
  /** Null while no estimate is accepted. */
  acceptedNet: Cents | null;
  acceptedTotal: Cents | null;
}

/** Where a project's orders stand, from those that have gone out and its accepted estimates and extras. */
export function summariseOrders(
  { orders, accepted }: Record<'orders' | 'accepted', readonly Document[]>,
  terms: MarkupTerms,
  today: CalendarDate,
) {
  const awaited = orders
    .map((order) => ({ header: order.header, ...deliveryState(order, today) }))
    .filter(({ outstanding }) => outstanding > 0)
    .sort((a, b) => Number(b.isLate) - Number(a.isLate));

  // Currencies are never converted, so each is compared by itself.
  const costs = [...new Set(orders.map(({ header }) => header.currency))].map(
    (currency): OrderedCost => {
      const inCurrency = ({ header }: Document) => header.currency === currency;
      const bought = orders.filter(inCurrency);
      const sold = accepted.filter(inCurrency);
      // A document keeps the decimals that it was sent with, so those of one currency can differ.
      const decimals = Math.max(...[...bought, ...sold].map(({ header }) => header.decimals));
      const sum = (some: Document[], figure: 'net' | 'total') =>
        sumOf(
          some.map(({ header, lines }) =>
            rescale(priceDocument(lines, header)[figure], header.decimals, decimals),
          ),
        );
      const listed = sum(bought, 'net');
      return {
        currency,
        decimals,
        ordered: listed + percentOf(listed, purchaseTaxRate(terms)),
        unpriced: bought
          .flatMap(({ lines }) => countedGoods(lines))
          .filter((line) => line.unitPrice === null).length,
        acceptedNet: sold.length === 0 ? null : sum(sold, 'net'),
        acceptedTotal: sold.length === 0 ? null : sum(sold, 'total'),
      };
    },
  );
  return { awaited, costs };
}
