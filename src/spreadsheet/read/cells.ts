import type { Pace } from '@/pacing/pace';

import type { NumberFormat } from './number-format';
import { LIMITS, Refusal } from './refusal';

/** A stored number that the sheet shows in a format: 00045, 3.10, 8 % or a date. */
export interface FormattedNumber {
  value: number;
  format: NumberFormat;
}

/** An empty cell is the empty string. Errors and booleans are text, as a spreadsheet shows them. */
export type Cell = string | number | FormattedNumber;

export interface Row {
  /** From 1, as the spreadsheet counts. */
  number: number;
  cells: Cell[];
  /** A cell was longer than `LIMITS.cellCharacters`, and only its start is here. */
  hasOversizedCell?: true;
  /** The columns whose cells are merged with those above, and only repeat them. */
  mergedColumns?: number[];
}

export interface Sheet {
  /** Only rows with something in them. */
  rows: Row[];
  /** The last row looked at, when reading gave up in a long run of formatted, empty rows. */
  stoppedAtRow?: number;
  /** The columns of an .xlsx in which some formula has no stored result. */
  uncalculated?: ReadonlySet<number>;
  /** How a text file was read. */
  text?: { encoding: string; separator: string };
}

/** A column whose formulas multiply two others. */
export interface Product {
  result: number;
  factors: number[];
}

export interface Workbook {
  /** A text file has one sheet, without a name. */
  sheets: { name: string; hidden: boolean }[];
  /** `encoding` overrides the one detected in a text file. */
  readSheet(index: number, pace: Pace, encoding?: string): Promise<Sheet>;
  /** Only an .xlsx tells. It unpacks the sheet again. */
  readProducts?(index: number, pace: Pace): Promise<Product[]>;
}

const KEPT_OF_OVERSIZED = 100;

/** The text to put in a cell of `row`. One past the limit is cut short, and marks its row. */
export function clipped(text: string, row: Row): string {
  if (text.length <= LIMITS.cellCharacters) return text;
  row.hasOversizedCell = true;
  return text.slice(0, KEPT_OF_OVERSIZED);
}

export function addRow(rows: Row[], row: Row): void {
  if (rows.push(row) > LIMITS.rows) throw new Refusal('tooManyRows');
}
