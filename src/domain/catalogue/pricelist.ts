import type { Instant } from '../numbers/calendar-date';
import type { Price, Quantity } from '../numbers/decimal';
import type { Unit } from './units';

export const PRICELIST_KINDS = ['service', 'material', 'product'] as const;
export type PricelistKind = (typeof PRICELIST_KINDS)[number];

/** An item as a file or the item form gives it. Missing text is empty, a missing number null. */
export interface ItemFields {
  code: string;
  description: string;
  unit: Unit;
  unitPrice: Price | null;
  /** Private: what one unit costs the user. */
  cost: Price | null;
  category: string;
  /** How many of its unit come in one pack. */
  packSize: Quantity | null;
}

export interface Item extends ItemFields {
  id: string;
  pricelistId: string;
  /** Whether another item of its list has the same description. */
  repeatsDescription: boolean;
}

export interface PricelistFields {
  name: string;
  kind: PricelistKind;
  supplier: string;
  supplierEmail: string;
}

export interface Pricelist extends PricelistFields {
  id: string;
  /** Empty for a list that was made in the app. */
  sourceFileName: string;
  importedAt: Instant;
  itemCount: number;
  isSample: boolean;
}

export const BLANK_ITEM: ItemFields = {
  code: '',
  description: '',
  unit: 'u',
  unitPrice: null,
  cost: null,
  category: '',
  packSize: null,
};

/** Services are the user's own work; everything else is bought from someone. */
export function hasSupplier(kind: PricelistKind): boolean {
  return kind !== 'service';
}

/** An item with what a re-import needs to know of its past. */
export interface ItemRecord extends ItemFields {
  /** False for an item added in the app, which a re-import never removes. */
  isImported: boolean;
  /** The price in the file. A unit price that differs was edited in the app. */
  importedPrice: Price | null;
}

export interface StoredItem extends ItemRecord {
  id: string;
  position: number;
}

export interface ItemChange {
  before: StoredItem;
  after: ItemRecord;
}

/** All that one write does to a list. */
export interface ItemChanges {
  added: readonly ItemRecord[];
  changed: readonly ItemChange[];
  removed: readonly StoredItem[];
}

export function asImported(item: ItemFields): ItemRecord {
  return { ...item, isImported: true, importedPrice: item.unitPrice };
}

export function asTyped(item: ItemFields): ItemRecord {
  return { ...item, isImported: false, importedPrice: null };
}
