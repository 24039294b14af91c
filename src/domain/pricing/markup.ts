import type { Item } from '../catalogue/pricelist';
import type { Settings } from '../directory/settings';
import { lineFromItem } from '../documents/item-lines';
import type { Line } from '../documents/line';
import { decimalsOf } from '../numbers/currency';
import type { Percent, Price } from '../numbers/decimal';
import { raisePrice } from '../numbers/money';
import { NUMBER_RULES } from '../numbers/number-rules';
import { ALL_MATERIAL } from './material-share';

export type MarkupTerms = Pick<Settings, 'currency' | 'markup' | 'chargesTax' | 'purchaseTaxRate'>;

/** Until it is known, a supplier's item cannot be given a price that a client may see. */
function isMarkupKnown({ markup, chargesTax, purchaseTaxRate }: MarkupTerms): boolean {
  return markup !== null && (chargesTax || purchaseTaxRate !== null);
}

/** Those who charge no tax get none back either, so what they pay is part of their cost. */
export function purchaseCost(price: Price, terms: MarkupTerms): Price {
  return terms.chargesTax ? price : raiseWithinLimit(price, terms.purchaseTaxRate ?? 0, terms);
}

/** Null while there is no markup: a missing price is noticed, a supplier's price is not. */
export function sellingPrice(price: Price | null, terms: MarkupTerms): Price | null {
  if (price === null || !isMarkupKnown(terms)) return null;
  return raiseWithinLimit(purchaseCost(price, terms), terms.markup ?? 0, terms);
}

/** The business's terms, and whether this estimate sells at list price. */
export type SellingTerms = MarkupTerms & { sellsAtList?: boolean };

/** An item without a discount has no margin in its list price, so it always takes the markup. */
export function supplyPrice({ unitPrice, fullPrice }: Item, terms: SellingTerms): Price | null {
  if (!terms.sellsAtList || fullPrice === null) return sellingPrice(unitPrice, terms);
  return sellingPrice(fullPrice, { ...terms, markup: 0 });
}

/** A material or a product as a line of an estimate. */
export function lineFromSupply(id: string, item: Item, terms: SellingTerms): Line {
  const line = lineFromItem(id, item);
  if (line.kind !== 'work') return line;
  const materialShare = line.materialShare ?? ALL_MATERIAL;
  if (item.unitPrice === null) return { ...line, materialShare };
  const unitPrice = supplyPrice(item, terms);
  const cost = purchaseCost(item.unitPrice, terms);
  return { ...line, materialShare, cost, sourceCost: cost, unitPrice, sourcePrice: unitPrice };
}

/** The price of what costs this much. A typed cost already holds any tax that was paid on it. */
export function markedUp(cost: Price | null, markup: Percent | null, decimals: number) {
  if (!cost || markup === null) return null;
  return Math.min(raisePrice(cost, markup, decimals), NUMBER_RULES.price.max);
}

/** A line's new cost, and its new price too if it had none or had the one that the markup gave. */
export function withCost(
  line: Line | undefined,
  cost: Price | null,
  markup: Percent | null,
  decimals: number,
) {
  const unitPrice = markedUp(cost, markup, decimals);
  const hasOwnPrice =
    line?.kind === 'work' &&
    line.unitPrice !== null &&
    line.unitPrice !== markedUp(line.cost, markup, decimals);
  return unitPrice === null || hasOwnPrice ? { cost } : { cost, unitPrice };
}

function raiseWithinLimit(price: Price, percent: Percent, { currency }: MarkupTerms): Price {
  return Math.min(raisePrice(price, percent, decimalsOf(currency)), NUMBER_RULES.price.max);
}
