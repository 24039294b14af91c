import { BLANK_ITEM, type Item, type ItemFields } from '../catalogue/pricelist';
import { PERCENT_UNIT } from '../catalogue/units';
import { HUNDRED_PERCENT, ONE_PRICE, ONE_UNIT } from '../numbers/decimal';
import { roundPrice } from '../numbers/money';
import { fieldsOf, type GoodsLine, type Line, type LineFields, newLine } from './line';

export function lineFromItem(id: string, item: Item, kind: GoodsLine['kind'] = 'work'): Line {
  const needsCategory = item.repeatsDescription && item.category !== '';
  return newLine(id, {
    kind,
    code: item.code,
    description: needsCategory ? `${item.category}: ${item.description}` : item.description,
    unit: item.unit,
    quantity: startingQuantity(item),
    unitPrice: item.unitPrice,
    cost: item.cost,
    packSize: item.packSize,
    ...linkToItem(item.id, item),
  });
}

/** A percent item's price is its percentage, where that can be one. */
function startingQuantity({ unit, unitPrice }: Item): number {
  if (unit !== PERCENT_UNIT || unitPrice === null) return ONE_UNIT;
  const percent = Math.round(unitPrice / (ONE_PRICE / ONE_UNIT));
  return percent > 0 && percent <= HUNDRED_PERCENT ? percent : ONE_UNIT;
}

/** What makes a line one that was picked from this item. Its own figures stay as they are. */
export function linkToItem(id: string, { unitPrice, cost }: ItemFields): Partial<LineFields> {
  return { sourceItemId: id, sourcePrice: unitPrice, sourceCost: cost };
}

/** The item that would give this line when picked. */
export function itemFromLine(line: Line): ItemFields {
  const { code, description, unit, cost, packSize, quantity, unitPrice: price } = fieldsOf(line);
  const unitPrice =
    line.kind === 'percent' ? roundPrice(BigInt(quantity * (ONE_PRICE / ONE_UNIT))) : price;
  return { ...BLANK_ITEM, code, description, unit, unitPrice, cost, packSize };
}
