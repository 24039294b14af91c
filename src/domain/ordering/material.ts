import type { Item, PricelistKind } from '../catalogue/pricelist';
import type { Unit } from '../catalogue/units';
import { fold } from '../directory/search-text';

/** An item with what its list says about it. */
export interface ListedItem extends Item {
  kind: PricelistKind;
  /** The list's supplier, or its name where it has none. */
  supplier: string;
  supplierEmail: string;
}

/** Today's items, by id. */
export type Catalogue = ReadonlyMap<string, ListedItem>;

/** A copy of an item's name, so that a material can still be named after it has left its list. */
export interface Material {
  itemId: string;
  code: string;
  description: string;
  unit: Unit;
}

export type MaterialProblem = 'gone' | 'unitChanged' | 'unpriced';

export function materialOf({ id, code, description, unit }: Item): Material {
  return { itemId: id, code, description, unit };
}

/** Units are never converted, so the same item in another unit is another material. */
export function materialKey({ itemId, unit }: Pick<Material, 'itemId' | 'unit'>): string {
  return `${itemId}:${unit}`;
}

/** Two lists that name the same supplier make one order, however the name was typed. */
export function supplierKey(supplier: string): string {
  return fold(supplier).trim();
}

/** The item that the material can be bought as today, if any. */
export function currentItem(material: Material, catalogue: Catalogue): ListedItem | undefined {
  const item = catalogue.get(material.itemId);
  return item?.unit === material.unit ? item : undefined;
}

export function materialProblem(material: Material, catalogue: Catalogue): MaterialProblem | null {
  const item = catalogue.get(material.itemId);
  if (!item) return 'gone';
  if (item.unit !== material.unit) return 'unitChanged';
  return item.unitPrice === null ? 'unpriced' : null;
}
