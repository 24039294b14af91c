import type { PricelistKind } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import type { DecimalMark } from '@/domain/numbers/typed-number';

/** The columns that each fill one field of an item, in the template's order. */
export const FIELD_ROLES = [
  'code',
  'description',
  'unit',
  'price',
  'category',
  'cost',
  'packSize',
] as const;
export type FieldRole = (typeof FIELD_ROLES)[number];

/** `moreText` continues the description, and `priceBasis` is the 100 of "12.50 per 100". */
export const COLUMN_ROLES = [...FIELD_ROLES, 'moreText', 'priceBasis'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** With its header, the choice follows the column when a later file has moved it. */
export interface ColumnChoice {
  index: number;
  header?: string;
}

/** What the user decided. Plain JSON, to be kept with a list and passed again on re-import. */
export interface ImportChoices {
  kind: PricelistKind;
  /** By name. The sheet is found when there is none of that name. */
  sheet?: string;
  /** Of a text file; detected when left out. */
  encoding?: string;
  /** Null is "no such column". Roles left out are found. */
  columns?: Partial<Record<ColumnRole, ColumnChoice | null>>;
  /** The answer to the decimal question. It settles only what the file itself leaves open. */
  decimalMark?: DecimalMark;
  /** For rows without a unit. */
  defaultUnit?: Unit;
  /** Keeps every unknown unit that `units` does not mention. */
  keepUnits?: boolean;
  /** By `UnknownUnit.key`: its own spelling keeps it, another unit maps it, null rejects it. */
  units?: Record<string, Unit | null>;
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
