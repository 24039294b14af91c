import type { Instant } from '../numbers/calendar-date';
import type { Percent, Price, Quantity } from '../numbers/decimal';
import type { Unit } from './units';

export const PRICELIST_KINDS = ['service', 'material', 'product'] as const;
export type PricelistKind = (typeof PRICELIST_KINDS)[number];

/** The price of each unit in an order of at least `from` units. */
export interface PriceBreak {
  from: Quantity;
  price: Price;
}

/** An item's prices. All are before tax and in the business's currency. */
export interface ItemPrices {
  /** What one unit really costs or sells for, after any discount. */
  unitPrice: Price | null;
  /** The price before the supplier's discount. Null where there is no discount. */
  fullPrice: Price | null;
  /** In rising quantity, and after the same discount as the unit price. */
  breaks: readonly PriceBreak[];
}

/** An item as a file or the item form gives it. Missing text is empty, a missing number null. */
export interface ItemFields extends ItemPrices {
  code: string;
  description: string;
  /** The text above a sub-item, without which "in rock" says nothing. */
  parentText: string;
  /** The full specification. */
  longText: string;
  unit: Unit;
  category: string;
  /** How many of its unit come in one pack. */
  packSize: Quantity | null;
  /** The file's figure where the unit price differs. It may hold tax or be in another currency. */
  listPrice: Price | null;
  /** Whether the supplier allows no discount on this price, so that "My discount" passes it by. */
  isNet: boolean;
  discountGroup: string;
  /** The rate that its lines are taxed at, where that is not the document's. */
  taxRate: Percent | null;
  /** Private: what one unit costs the user. */
  cost: Price | null;
  /** Private: the labour and the material in one unit, where they are known apart. */
  labour: Price | null;
  material: Price | null;
  barcode: string;
  makerCode: string;
}

/** An item as the rest of the app meets it: its prices are after "My discount". */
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
  /** What the supplier charges to deliver one order, before tax. */
  deliveryCharge: Price | null;
  /** An order of this amount or more, before tax, is delivered free. */
  freeDeliveryFrom: Price | null;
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
  parentText: '',
  longText: '',
  unit: 'u',
  category: '',
  packSize: null,
  unitPrice: null,
  fullPrice: null,
  breaks: [],
  listPrice: null,
  isNet: false,
  discountGroup: '',
  taxRate: null,
  cost: null,
  labour: null,
  material: null,
  barcode: '',
  makerCode: '',
};

export const ITEM_FIELDS = Object.keys(BLANK_ITEM) as (keyof ItemFields)[];

/** Services are the user's own work; everything else is bought from someone. */
export function hasSupplier(kind: PricelistKind): boolean {
  return kind !== 'service';
}

/** An item with what a re-import needs to know of its past. Its prices are before "My discount". */
export interface ItemRecord extends ItemFields {
  /** False for an item added in the app, which a re-import never removes. */
  isImported: boolean;
  /** The price in the file. A unit price that differs was edited in the app. */
  importedPrice: Price | null;
  /** What the file had in the other fields that the user has corrected since. */
  importedFields: Partial<ItemFields> | null;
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
  return { ...item, isImported: true, importedPrice: item.unitPrice, importedFields: null };
}

export function asTyped(item: ItemFields): ItemRecord {
  return { ...item, isImported: false, importedPrice: null, importedFields: null };
}

/** Its own cost, or else its labour and material together. */
export function costOf({
  cost,
  labour,
  material,
}: Pick<ItemFields, 'cost' | 'labour' | 'material'>): Price | null {
  return cost ?? (labour === null && material === null ? null : (labour ?? 0) + (material ?? 0));
}
