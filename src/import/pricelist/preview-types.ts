import type { ItemFields } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import type { Percent } from '@/domain/numbers/decimal';
import type { DecimalMark } from '@/domain/numbers/typed-number';

import type { DecimalQuestion, NumberFault } from '../table/number-column';
import type { ColumnRole } from './choices';

export type { DecimalQuestion };

export type RejectReason =
  | NumberFault
  | 'noDescription'
  | 'noUnit'
  | 'unknownUnit'
  | 'noPrice'
  | 'noFirstPrice'
  | 'otherTerms'
  | 'unclearDiscount'
  | 'unclearTax'
  | 'noRate'
  | 'errorCell'
  | 'oversizedCell'
  | 'extraCells';

export type SkipReason =
  'title' | 'heading' | 'parentText' | 'note' | 'quantityBreak' | 'repeatedHeader' | 'total';

interface Place {
  /** From 1, as in the spreadsheet. */
  row: number;
  /** Only where several sheets are read. */
  sheet?: string;
}

export interface AcceptedRow extends ItemFields, Place {}

export interface RejectedRow extends Place {
  reason: RejectReason;
  description: string;
  /** The cell at fault; empty where the fault is that it is empty. */
  value: string;
}

export interface SkippedRow extends Place {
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
  /** The role that it is read along with, as "Discount 2" or the price from 100 pieces is. */
  joins: ColumnRole | null;
}

/** One of the file's spellings of a unit. */
export interface FileUnit {
  key: string;
  /** As first spelled. */
  spelling: string;
  /** Rows that have it and no other fault. */
  count: number;
  /** What the choices make of it; null while its rows are rejected. */
  unit: Unit | null;
}

/** What a header or a title says of tax. "Gross" may also mean before the discount. */
export interface TaxNotice {
  kind: 'taxIncluded' | 'gross';
  text: string;
  /** The rate that the text names. */
  rate: Percent | null;
}

/** Whether a column's discount is to be taken off. `sheet` is given where that is not the first. */
export type DiscountQuestion = (
  { kind: 'discountTaken'; price: string } | { kind: 'ownDiscount' }
) & {
  discount: { index: number; header: string };
  sheet?: { name: string; key: string };
};

/** A discount that a title or a note names. */
export interface NoteDiscount {
  kind: 'noteDiscount';
  text: string;
  key: string;
  /** Its percentages, as plain digits. Null where it has a condition, or is one of several. */
  steps: string[] | null;
  /** Undefined while the question about it is open. */
  isTakenOff: boolean | undefined;
}

/** Something that only the user can settle. Nothing is imported while one is open. */
export type Question =
  | { kind: 'sameItems'; sheets: string[] }
  | { kind: 'lostSheet'; was: string }
  | { kind: 'changedColumn'; role: ColumnRole; was: string }
  | DiscountQuestion
  | NoteDiscount
  | ({ kind: 'decimal' } & DecimalQuestion)
  | TaxNotice
  | { kind: 'rate'; currency: string }
  | { kind: 'currencies'; currencies: string[] };

export interface RowsRead {
  accepted: AcceptedRow[];
  rejected: RejectedRow[];
  /** Blank rows are not listed. */
  skipped: SkippedRow[];
  /** Neither built in nor already the user's own. Most used first. */
  unknownUnits: FileUnit[];
  knownUnits: FileUnit[];
  /** Stays once answered, so that the answer can be changed. */
  decimalQuestion: DecimalQuestion | null;
  /** The answer to it, given now or remembered. */
  decimalMark: DecimalMark | undefined;
  /** Those that the file has prices in, besides the business's own. */
  foreignCurrencies: string[];
}

export interface ImportPreview extends RowsRead {
  /** A text file has one, without a name. */
  sheets: { name: string; hidden: boolean }[];
  /** The sheet whose columns are shown. */
  sheet: string;
  /** Read together with it. */
  moreSheets: string[];
  /** They hold a table and are not read. */
  otherSheets: string[];
  /** Those of them that the user has not yet passed over, now or at the last import. */
  sheetsToOffer: string[];
  /** Null for a workbook. */
  encoding: string | null;
  headerRow: number | null;
  /** Those with a header or contents. */
  columns: PreviewColumn[];
  /** Needed and not found. No rows are read while there are any. */
  missing: ColumnRole[];
  /** The list is one of services, whose prices are not discounted, and the file gives discounts. */
  ignoresDiscounts: boolean;
  /** Those that are no open question. */
  noteDiscounts: NoteDiscount[];
  taxNotice: TaxNotice | null;
  /** The rate taken off the prices, given now or remembered. */
  taxIncluded: Percent | undefined;
  questions: Question[];
  /** Set when a long run of formatted, empty rows ended the reading there. Tell the user. */
  stoppedAtRow: number | null;
}
