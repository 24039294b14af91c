import { isLongParent, parentStart } from '../catalogue/parent-text';
import { BLANK_ITEM, costOf, type Item, type ItemFields } from '../catalogue/pricelist';
import { PERCENT_UNIT } from '../catalogue/units';
import { DECIMALS, HUNDRED_PERCENT, ONE_PRICE, ONE_UNIT } from '../numbers/decimal';
import { roundPrice } from '../numbers/money';
import { shareOf } from '../pricing/material-share';
import { fieldsOf, type GoodsLine, type Line, type LineFields, newLine } from './line';
import { breaksForLine, priceAt } from './order-line';

/** On an order it starts as one pack, at the price that its quantity earns. */
export function lineFromItem(
  id: string,
  item: Item,
  kind: GoodsLine['kind'] = 'work',
  quantity = (kind === 'order' && item.packSize) || startingQuantity(item),
): Line {
  const { labour, material } = item;
  const isWork = kind === 'work';
  const unitPrice = isWork ? item.unitPrice : priceAt(item, quantity);
  return newLine(id, {
    kind,
    code: item.code,
    description: descriptionOf(item),
    note: [isLongParent(item) && item.parentText, isWork && item.longText]
      .filter(Boolean)
      .join('\n'),
    vatRate: isWork ? item.taxRate : null,
    materialShare:
      labour === null && material === null
        ? null
        : shareOf(material ?? 0, (labour ?? 0) + (material ?? 0)),
    unit: item.unit,
    quantity,
    unitPrice,
    cost: costOf(item),
    packSize: item.packSize,
    breaks: breaksForLine(item),
    ...linkToItem(item.id, item),
    sourcePrice: unitPrice,
  });
}

/** With as much around it as a client needs to know what is meant. */
function descriptionOf(item: Item): string {
  const category = item.repeatsDescription ? item.category : '';
  return [category, parentStart(item).replace(/[\s:]+$/, ''), item.description]
    .filter(Boolean)
    .join(': ');
}

/** A percent item's price is its percentage, where that can be one. */
function startingQuantity({ unit, unitPrice }: Item): number {
  if (unit !== PERCENT_UNIT || unitPrice === null) return ONE_UNIT;
  const percent = Math.round(unitPrice / (ONE_PRICE / ONE_UNIT));
  return percent > 0 && percent <= HUNDRED_PERCENT ? percent : ONE_UNIT;
}

/** What makes a line one that was picked from this item. Its own figures stay as they are. */
export function linkToItem(id: string, item: ItemFields): Partial<LineFields> {
  return { sourceItemId: id, sourcePrice: item.unitPrice, sourceCost: costOf(item) };
}

/** The item that would give this line when picked. */
export function itemFromLine(line: Line): ItemFields {
  const {
    code,
    description,
    unit,
    cost,
    packSize,
    quantity,
    unitPrice: price,
    vatRate,
  } = fieldsOf(line);
  const unitPrice =
    line.kind === 'percent'
      ? roundPrice(BigInt(quantity * (ONE_PRICE / ONE_UNIT)), 1n, DECIMALS.cents)
      : price;
  // A price on an order is what is paid, so "My discount" must not come off it again.
  const isNet = line.kind === 'order';
  return {
    ...BLANK_ITEM,
    code,
    description,
    unit,
    unitPrice,
    cost,
    packSize,
    taxRate: vatRate,
    isNet,
  };
}
