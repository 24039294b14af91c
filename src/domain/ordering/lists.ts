import { lineFromItem } from '../documents/item-lines';
import type { DocumentKind } from '../documents/kinds';
import { fieldsOf, type Line, lineOf, newLine } from '../documents/line';
import type { Need, OrderPlan, SupplierNeeds } from './plan';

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

/** A list's lines with the needs added. A material gets a second line only if its packs changed. */
export function withNeeds(lines: readonly Line[], needs: readonly Need[], newId: () => string) {
  const merged = [...lines];
  const positions = new Map(lines.map((line, position) => [fieldsOf(line).sourceItemId, position]));
  for (const { material, item, toOrder: quantity } of needs) {
    const position = positions.get(material.itemId) ?? -1;
    const line = merged[position];
    if (
      line?.kind === 'order' &&
      line.unit === material.unit &&
      line.packSize === (item?.packSize ?? null)
    ) {
      merged[position] = { ...line, quantity: line.quantity + quantity, measurements: null };
    } else if (item) {
      merged.push(lineOf({ ...fieldsOf(lineFromItem(newId(), item, 'order')), quantity }));
    } else {
      const { itemId: sourceItemId, code, description, unit } = material;
      merged.push(
        newLine(newId(), { kind: 'order', sourceItemId, code, description, unit, quantity }),
      );
    }
  }
  return merged;
}
