import type { Signature } from './document';
import type { OptionState } from './line';

/**
 * All that a client or a supplier may see of a document, already in their language. Excel, PDF,
 * the client view and the kept copies are made from it. It is plain JSON, and has no field that
 * could hold a cost or a margin.
 */
export interface Printable {
  /** The document's `editionOf` when this was made. Never printed. */
  edition: string;
  language: string;
  paper: 'a4' | 'letter';
  /** What it is: "Estimate", "Purchase order". */
  heading: string;
  number: string;
  title: string;
  /** What its files are called. */
  name: string;
  company: { name: string; lines: string[] };
  /** The date, and the like. */
  facts: { label: string; text: string }[];
  /** Client and site, or supplier and delivery. */
  parties: Passage[];
  /** Only those that have something to say. */
  columns: { key: ColumnKey; label: string }[];
  /** In the document's order. On paper the open options stand apart, under their heading. */
  rows: PrintedRow[];
  optionsHeading: string;
  totals: PrintedTotal[];
  /** The terms, and the note of those who charge no tax. */
  notes: Passage[];
  signing: { label: string; caption: string; signature: Signature | null } | null;
  mail: { to: string; subject: string; body: string };
}

export interface Passage {
  label: string;
  lines: string[];
}

export interface Figure {
  /** Plain digits, for a spreadsheet: `-1234.50`. */
  value: string;
  /** As the reader writes it. */
  text: string;
}

export type ColumnKey = FigureKey | 'code' | 'description' | 'packs' | 'unit';
export type FigureKey = 'quantity' | 'unitPrice' | 'rate' | 'amount';

/** What is not shown is absent. A percent row's unit price is the sum that it is taken from. */
export interface PrintedRow extends Partial<Record<FigureKey, Figure>> {
  kind: 'section' | 'work' | 'percent';
  description: string;
  code?: string;
  unit?: string;
  packs?: string;
  /** The note and the measurements. */
  details?: string[];
  /** A credit's amount was agreed earlier, and follows from nothing on this page. */
  isCredit?: true;
  option?: {
    lineId: string;
    state: OptionState;
    /** What it adds to the total, with percent lines, discount and tax. */
    adds: Figure;
    /** That, in a sentence. */
    caption: string;
    /** The heading that it stands under, if any. */
    section: string;
  };
}

export interface PrintedTotal {
  kind: 'subtotal' | 'discount' | 'net' | 'netAtRate' | 'tax' | 'total' | 'deposit';
  label: string;
  rate?: Figure;
  amount: Figure;
  /** A fixed discount in full. Its amount is less while the subtotal is. */
  fixed?: string;
}

export function isOpenOption(row: PrintedRow): boolean {
  return row.option?.state === 'open';
}

/** Open options move to the end on paper, so a section that holds no other work is left out. */
export function rowsOnPaper({ rows }: Printable): PrintedRow[] {
  const emptied = new Set<PrintedRow>();
  let withoutWork: PrintedRow | undefined;
  for (const row of rows) {
    if (row.kind === 'section') withoutWork = row;
    else if (withoutWork && isOpenOption(row)) emptied.add(withoutWork);
    else if (withoutWork && row.kind === 'work') {
      emptied.delete(withoutWork);
      withoutWork = undefined;
    }
  }
  return rows.filter((row) => !emptied.has(row));
}

/** Paper has nothing to tick, so an open option says in words where it belongs and what it adds. */
export function detailsOnPaper({ details = [], option }: PrintedRow): string[] {
  if (option?.state !== 'open') return details;
  return [...details, [option.section, option.caption].filter(Boolean).join(' · ')];
}

/** "VAT 20 %". */
export function totalLabel({ label, rate }: PrintedTotal): string {
  return rate ? `${label} ${rate.text}` : label;
}
