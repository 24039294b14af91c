import type { Price, Quantity } from './decimal';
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
