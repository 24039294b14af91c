import type { ItemFields } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';

import type { ColumnRole } from './choices';

export type RejectReason =
  | 'noDescription'
  | 'noUnit'
  | 'unknownUnit'
  | 'noPrice'
  | 'priceNotANumber'
  | 'priceNegative'
  | 'priceTooLarge'
  | 'ambiguousNumber'
  | 'errorCell'
  | 'extraCells';

export type SkipReason = 'title' | 'heading' | 'repeatedHeader' | 'total';

/** Rows count from 1, as in the spreadsheet. */
export interface AcceptedRow extends ItemFields {
  row: number;
}

export interface RejectedRow {
  row: number;
  reason: RejectReason;
  description: string;
  /** The cell at fault; empty where the fault is that it is empty. */
  value: string;
}

export interface SkippedRow {
  row: number;
  reason: SkipReason;
  text: string;
}

export interface PreviewColumn {
  index: number;
  letter: string;
  header: string;
  samples: string[];
  role: ColumnRole | null;
  /** The role rests on the column's contents, or another column had a claim to it too. */
  guessed: boolean;
}

/** A unit in the file that is neither built in nor already the user's own. */
export interface UnknownUnit {
  key: string;
  /** As first spelled. */
  spelling: string;
  /** Rows that depend on it alone. */
  count: number;
  /** What the choices make of it; null while its rows are rejected. */
  unit: Unit | null;
}

/** A number such as 1.250, which nothing in its column settles. */
export interface DecimalQuestion {
  row: number;
  text: string;
  /** Its value as plain digits ("1.25" or "1250"), by the decimal mark chosen. */
  readings: { '.': string; ',': string };
}

export interface RowsRead {
  accepted: AcceptedRow[];
  rejected: RejectedRow[];
  /** Blank rows are not listed. */
  skipped: SkippedRow[];
  /** Most used first. */
  unknownUnits: UnknownUnit[];
  /** Stays once answered, so that the answer can be changed. Open while there is no `decimalMark`. */
  decimalQuestion: DecimalQuestion | null;
}

export interface ImportPreview extends RowsRead {
  /** A text file has one, without a name. */
  sheets: { name: string; hidden: boolean }[];
  sheet: string;
  /** Null for a workbook. */
  encoding: string | null;
  headerRow: number | null;
  /** Those with a header or contents. */
  columns: PreviewColumn[];
  /** Needed and not found. No rows are read while there are any. */
  missing: ColumnRole[];
  /** Set when a long run of formatted, empty rows ended the reading there. Tell the user. */
  stoppedAtRow: number | null;
}
