import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import type { Percent } from '@/domain/numbers/decimal';
import type { DecimalMark } from '@/domain/numbers/typed-number';

/** The columns of the import template, in its order. */
export const FIELD_ROLES = [
  'code',
  'description',
  'unit',
  'price',
  'category',
  'cost',
  'packSize',
] as const;

/**
 * Columns that say more about the price. Beside a `fullPrice`, the price is the one after the
 * discount. `priceBasis` is the 100 of "12.50 per 100".
 */
export const PRICE_ROLES = [
  'fullPrice',
  'discount',
  'discountGroup',
  'taxRate',
  'currency',
  'priceBasis',
  'minQuantity',
  'labour',
  'material',
] as const;

/** Columns that say more about the item. `moreText` continues the description. */
export const TEXT_ROLES = ['moreText', 'parentText', 'longText', 'barcode', 'makerCode'] as const;

export const COLUMN_ROLES = [...FIELD_ROLES, ...PRICE_ROLES, ...TEXT_ROLES] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** With its header, the choice follows the column when a later file has moved it. */
export interface ColumnChoice {
  index: number;
  header?: string;
}

/** What the user decided. Plain JSON, which `remember` prepares for the next import. */
export interface ImportChoices {
  kind: PricelistKind;
  /** By name. When it is left out, the sheet is found, with the others of its layout. */
  sheet?: string;
  /** Read together with it. `all` is every visible sheet that holds a table. */
  moreSheets?: readonly string[] | 'all';
  /** Of a text file; detected when left out. */
  encoding?: string;
  /** Null is "no such column". Roles left out are found. */
  columns?: Partial<Record<ColumnRole, ColumnChoice | null>>;
  /** The answer to the decimal question. It settles only what the file itself leaves open. */
  decimalMark?: DecimalMark;
  /** The rate of tax that the prices include. Zero says that they include none. */
  taxIncluded?: Percent;
  /** What one of each foreign currency is worth in the business's, as plain digits. */
  rates?: Record<string, string>;
  /** Whether a further sheet's discount is taken off, by the `key` of the question about it. */
  sheetDiscounts?: Record<string, boolean>;
  /** Whether a discount that a title names is taken off: by its `key`, or one answer for all. */
  noteDiscounts?: Record<string, boolean> | boolean;
  /** For rows without a unit. */
  defaultUnit?: Unit;
  /** Keeps every unknown unit that `units` does not mention. */
  keepUnits?: boolean;
  /** By `FileUnit.key`: the unit that a spelling stands for, or null to leave its rows out. */
  units?: Record<string, Unit | null>;
  last?: LastImport;
}

/** How the list's last file looked. Its answers hold only where the new file looks the same. */
export interface LastImport {
  /** The sheets that were read, and those with a table that were not. */
  sheets?: readonly string[];
  otherSheets?: readonly string[];
  /** Every header, and those of the columns that decide a price. */
  columns?: { headers?: readonly string[]; byRole: Partial<Record<ColumnRole, string>> };
  /** The mark in the number that was asked about, and the decimal mark that was chosen. */
  decimal?: { shown: DecimalMark; chosen: DecimalMark };
  /** What the file said of tax, and the rate that its prices included. */
  tax?: { wording: string; rate: Percent };
  /** The business's currency, which the rates lead to. */
  currency?: string;
}

/** Offered for a text file whose accents come out wrong. */
export const ENCODINGS = [
  'utf-8',
  'utf-16le',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
] as const;
