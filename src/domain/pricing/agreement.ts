import type { DocumentFields } from '../documents/document';
import { changeDiscount, changeHeader, type Edit } from '../documents/edits';
import { type Cents, divideRounded } from '../numbers/decimal';
import { type LineSums, priceDocument, type PricingTerms, type Totals, totalsOf } from './pricing';

export function undiscountedTotal(sums: LineSums, terms: PricingTerms): Cents {
  return totalsOf(sums, { ...terms, discountAmount: 0n }).total;
}

/**
 * The totals under the least discount that gives the wanted total or, where no whole-cent discount
 * does, the closest below it. Null when the wanted total is above the undiscounted one.
 */
export function totalsFor(wanted: Cents, sums: LineSums, terms: PricingTerms): Totals | null {
  const withDiscount = (discountAmount: Cents) => totalsOf(sums, { ...terms, discountAmount });
  const full = withDiscount(0n);
  if (wanted > full.total) return null;
  if (wanted === full.total) return full;

  // With several rates a cent more discount can raise the total, so halving the range would miss.
  // But each rate's rounding keeps the total within a cent or so of a straight line.
  const onTheLine = (sums.subtotal * (full.total - wanted)) / full.total;
  const reach = BigInt(2 * (sums.byRate.length + terms.taxParts.length) + 4);
  const first = onTheLine > reach ? onTheLine - reach : 0n;
  let best = withDiscount(sums.subtotal);
  for (let discount = onTheLine + reach; discount >= first; discount--) {
    const totals = withDiscount(discount);
    if (totals.total <= wanted && totals.total >= best.total) best = totals;
  }
  return best;
}

/** The discount from before stays stored beneath it, for when the agreement is removed. */
export function agreeOn({ discount, total, subtotal }: Totals): Edit {
  return (document) => {
    const { agreedTotal, discountAmount } = document.header;
    return changeHeader({
      ...(agreedTotal === null && { earlierDiscountAmount: discountAmount }),
      discountAmount: discount,
      agreedTotal: total,
      agreedSubtotal: subtotal,
    })(document);
  };
}

/** The total that the discount gives now becomes the agreed one. */
export const keepDiscount: Edit = (document) =>
  agreeOn(priceDocument(document.lines, document.header))(document);

/** A client's choice changes the total as client view said it would: an agreed discount stays as it is. */
export function withDiscountKept(choice: Edit): Edit {
  return (document) => {
    const { header, lines } = document;
    const wasAgreed =
      header.agreedTotal !== null &&
      staleAgreedTotal(header, priceDocument(lines, header)) === null;
    const chosen = choice(document);
    if (!wasAgreed) return chosen;
    const { total, subtotal } = priceDocument(chosen.lines, header);
    return changeHeader({ agreedTotal: total, agreedSubtotal: subtotal })(chosen);
  };
}

export const dropAgreement: Edit = (document) => {
  const { discountRate, earlierDiscountAmount: discountAmount } = document.header;
  return changeDiscount({ discountRate, discountAmount })(document);
};

/** A percentage as the amount that it comes to, or an amount as the nearest percentage. */
export const switchDiscount: Edit = (document) => {
  const { discount, subtotal } = priceDocument(document.lines, document.header);
  if (document.header.discountAmount === null) {
    return changeDiscount({ discountRate: 0, discountAmount: discount })(document);
  }
  const hundredths = discount > 0n ? divideRounded(discount * 10_000n, subtotal) : 0n;
  return changeDiscount({ discountRate: Number(hundredths) * 10, discountAmount: null })(document);
};

/** The total that was agreed, if the work or a tax rate has changed since. */
export function staleAgreedTotal(
  { agreedTotal, agreedSubtotal }: Pick<DocumentFields, 'agreedTotal' | 'agreedSubtotal'>,
  { total, subtotal }: Totals,
): Cents | null {
  return agreedTotal === total && agreedSubtotal === subtotal ? null : agreedTotal;
}
