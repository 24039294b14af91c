import type { Percent } from '@/domain/numbers/decimal';
import type { DecimalMark } from '@/domain/numbers/typed-number';

import type { DecimalQuestion } from '../../table/number-column';

/** What a column of a bill can hold, in the order in which the preview lists them. */
export const BILL_ROLES = [
  'number',
  'description',
  'unit',
  'quantity',
  'rate',
  'amount',
  'longText',
  'code',
  'section',
  /** Says which positions are optional or alternatives. */
  'kind',
  /** For the bidder's own quantity, beside the client's. */
  'bidQuantity',
  /** How many units the rate is for. */
  'priceBasis',
  'materialRate',
  'labourRate',
  /** The parts of a rate besides those two, such as equipment. */
  'otherRate',
  'materialAmount',
  'labourAmount',
] as const;

export type BillRole = (typeof BILL_ROLES)[number];

/** A column's index from 0, or null for "no such column". */
export type ChosenColumns = Partial<Record<BillRole, number | null>>;

/** The user's corrections, as plain JSON. The same file and choices always give the same bill. */
export interface BillChoices {
  /** By name: whether a sheet is read. The one sheet of a CSV file has the empty name. */
  sheets?: Record<string, boolean>;
  /** By the sheet's name. They hold for other sheets with the same header too. */
  columns?: Record<string, ChosenColumns>;
  /** For numbers such as 1.250 that nothing else settles. */
  decimalMark?: DecimalMark;
  /** How much of a split rate is labour, where the file does not show it. */
  labourShare?: Percent;
  encoding?: string;
}

export interface SheetColumn {
  index: number;
  letter: string;
  header: string;
  samples: string[];
  role: BillRole | null;
  /** Its role was taken from its contents or its place, and not from its header. */
  guessed: boolean;
}

export interface SheetPreview {
  name: string;
  hidden: boolean;
  used: boolean;
  positions: number;
  /** Empty for a hidden sheet until it is chosen. */
  columns: SheetColumn[];
}

/** Each is answered by the choice of the same name. Until then the bill holds the likelier reading. */
export type BillQuestion =
  | ({ kind: 'decimalMark'; sheet: string } & DecimalQuestion)
  | { kind: 'columns'; sheet: string; role: 'quantity' | 'rate'; candidates: SheetColumn[] };

export interface SpreadsheetPreview {
  sheets: SheetPreview[];
  questions: BillQuestion[];
  /** Quantities and rates in words that are no number. They are read as blank. */
  unread: { sheet: string; address: string; text: string }[];
  /** Some rates are split into material and labour, and the file does not show in what shares. */
  needsLabourShare: boolean;
  /** Of a text file. */
  encoding: string | null;
}
