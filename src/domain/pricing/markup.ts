import type { Item } from '../catalogue/pricelist';
import type { Settings } from '../directory/settings';
import { lineFromItem } from '../documents/item-lines';
import type { Line } from '../documents/line';
import { decimalsOf } from '../numbers/currency';
import type { Percent, Price } from '../numbers/decimal';
import { raisePrice } from '../numbers/money';
import { NUMBER_RULES } from '../numbers/number-rules';

export type MarkupTerms = Pick<Settings, 'currency' | 'markup' | 'chargesTax' | 'purchaseTaxRate'>;

/** Until it is known, a supplier's item cannot be given a price that a client may see. */
export function isMarkupKnown({ markup, chargesTax, purchaseTaxRate }: MarkupTerms): boolean {
  return markup !== null && (chargesTax || purchaseTaxRate !== null);
}

/** Those who charge no tax get none back either, so what they pay is part of their cost. */
export function purchaseCost(listPrice: Price, terms: MarkupTerms): Price {
  return terms.chargesTax
    ? listPrice
    : raiseWithinLimit(listPrice, terms.purchaseTaxRate ?? 0, terms);
}

/** Null while there is no markup: a missing price is noticed, a supplier's price is not. */
export function sellingPrice(listPrice: Price | null, terms: MarkupTerms): Price | null {
  if (listPrice === null || !isMarkupKnown(terms)) return null;
  return raiseWithinLimit(purchaseCost(listPrice, terms), terms.markup ?? 0, terms);
}

/** A material or a product as a line of an estimate. */
export function lineFromSupply(id: string, item: Item, terms: MarkupTerms): Line {
  const line = lineFromItem(id, item);
  if (line.kind !== 'work' || item.unitPrice === null) return line;
  const unitPrice = sellingPrice(item.unitPrice, terms);
  const cost = purchaseCost(item.unitPrice, terms);
  return { ...line, cost, sourceCost: cost, unitPrice, sourcePrice: unitPrice };
}

function raiseWithinLimit(price: Price, percent: Percent, { currency }: MarkupTerms): Price {
  return Math.min(raisePrice(price, percent, decimalsOf(currency)), NUMBER_RULES.price.max);
}
