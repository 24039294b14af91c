import type { Document } from '../documents/document';
import type { CalendarDate } from '../numbers/calendar-date';
import type { Cents } from '../numbers/decimal';
import { percentOf, sumOf } from '../numbers/money';
import type { MarkupTerms } from '../pricing/markup';
import { priceDocument } from '../pricing/pricing';
import { deliveryState } from './deliveries';
import { purchaseTaxRate } from './recipe';
import { isCountedWork } from './work';

export interface OrderedCost {
  currency: string;
  ordered: Cents;
  /** How many ordered lines have no price, and so are not in that. */
  unpriced: number;
  /** Null while no estimate is accepted. */
  acceptedNet: Cents | null;
  acceptedTotal: Cents | null;
}

/** Where a project's orders stand, from its ordered lists and its accepted estimates and extras. */
export function summariseOrders(
  documents: readonly Document[],
  terms: MarkupTerms,
  today: CalendarDate,
) {
  const orders = documents.filter(({ header }) => header.status === 'ordered');
  const accepted = documents.filter(({ header }) => header.status === 'accepted');
  const awaited = orders
    .map((order) => ({ header: order.header, ...deliveryState(order, today) }))
    .filter(({ outstanding }) => outstanding > 0)
    .sort((a, b) => Number(b.isLate) - Number(a.isLate));

  // Currencies are never converted, so each is compared by itself.
  const costs = [...new Set(orders.map(({ header }) => header.currency))].map(
    (currency): OrderedCost => {
      const inCurrency = ({ header }: Document) => header.currency === currency;
      const bought = orders.filter(inCurrency);
      const listed = sumOf(bought.map((order) => totalsOf(order).net));
      const sold = accepted.filter(inCurrency).map(totalsOf);
      const sum = (figure: 'net' | 'total'): Cents | null =>
        sold.length === 0 ? null : sumOf(sold.map((totals) => totals[figure]));
      return {
        currency,
        ordered: listed + percentOf(listed, purchaseTaxRate(terms)),
        unpriced: bought
          .flatMap(({ lines }) => lines)
          .filter((line) => isCountedWork(line) && line.unitPrice === null).length,
        acceptedNet: sum('net'),
        acceptedTotal: sum('total'),
      };
    },
  );
  return { awaited, costs };
}

const totalsOf = ({ header, lines }: Document) => priceDocument(lines, header);
