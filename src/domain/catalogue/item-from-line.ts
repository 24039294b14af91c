import { isPercentLine, type Line, lineFromItem } from '../documents/line';
import { ONE_PRICE, ONE_UNIT } from '../numbers/decimal';
import { roundPrice } from '../numbers/money';
import { BLANK_ITEM, type ItemFields } from './pricelist';

/** The item that would give this line when picked. A percent item's price is its percentage. */
export function itemFromLine(line: Line): ItemFields {
  const { code, description, unit, cost, packSize, quantity } = line;
  const unitPrice = isPercentLine(line)
    ? roundPrice(BigInt(quantity * (ONE_PRICE / ONE_UNIT)))
    : line.unitPrice;
  return { ...BLANK_ITEM, code, description, unit, unitPrice, cost, packSize };
}

/** What makes a line one that was picked from this item. Its own figures stay as they are. */
export function linkToItem(id: string, item: ItemFields): Partial<Line> {
  const picked = lineFromItem(id, { ...item, id, pricelistId: '', repeatsDescription: false });
  return { sourceItemId: id, sourcePrice: picked.sourcePrice, sourceCost: picked.sourceCost };
}
