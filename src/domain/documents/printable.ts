import type { Signature } from './document';
import type { OptionState } from './line';
import { outline } from './outline';

/**
 * All that a client or a supplier may see of a document, already in their language. Excel, PDF,
 * the client view and the kept copies are made from it. It is plain JSON, and has no field that
 * could hold a cost or a margin.
 */
export interface Printable {
  /** Printables are stored, so a change to this shape needs a new version and a step in `upgraded`. */
  version: 2;
  /** The document's `fingerprintOf` when this was made. Never printed. */
  fingerprint: string;
  /** How many decimals its amounts have. */
  decimals: number;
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
  /** In the document's order. On paper those that are not counted stand apart, under their heading. */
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
export type FigureKey = 'quantity' | 'unitPrice' | 'taxed' | 'rate' | 'amount';

/** What is not shown is absent. A percent row's unit price is the sum that it is taken from. */
export interface PrintedRow extends Partial<Record<FigureKey, Figure>> {
  kind: 'section' | 'text' | 'work' | 'percent';
  /** How many sections it stands in. */
  depth: number;
  /** A section's starts with its number, where sections nest. */
  description: string;
  code?: string;
  unit?: string;
  packs?: string;
  /** Where only the material is taxed: its part of the unit price, in plain digits. */
  taxedPrice?: string;
  /** The note and the measurements. */
  details?: string[];
  /** For a percent row that is a share of some rows only: their indexes. Null if they are not whole rows of work. */
  baseRows?: number[] | null;
  /** A credit's amount was agreed earlier, and follows from nothing on this page. */
  isCredit?: true;
  /** The total leaves it out: an open option, or an alternative that is not picked and all in it. */
  isLeftOut?: true;
  /** It is one of the children of a "choose one" section. */
  alternative?: {
    sectionId: string;
    lineId: string;
    isPicked: boolean;
    /** That it is included, or what picking it adds or saves. */
    caption: string;
    /** The heading of the choice. */
    section: string;
  };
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
  kind: 'subtotal' | 'discount' | 'net' | 'netAtRate' | 'tax' | 'rounding' | 'total' | 'deposit';
  label: string;
  rate?: Figure;
  amount: Figure;
  /** A fixed discount in full. Its amount is less while the subtotal is. */
  fixed?: string;
  /** For one part of a tax: the whole rate, on whose net it is charged. */
  partOf?: string;
}

type Version1 = Omit<Printable, 'version' | 'fingerprint' | 'decimals' | 'rows'> & {
  edition: string;
  rows: Omit<PrintedRow, 'depth'>[];
};

/** A stored printable in today's shape, saying what it said. */
export function upgraded(stored: Printable | Version1): Printable {
  if ('version' in stored) return stored;
  const { edition: fingerprint, ...printable } = stored;
  const firstSection = stored.rows.findIndex(({ kind }) => kind === 'section');
  const rows = stored.rows.map((row, index) => ({
    ...row,
    depth: row.kind !== 'section' && firstSection >= 0 && index > firstSection ? 1 : 0,
    ...(row.option?.state === 'open' && { isLeftOut: true as const }),
  }));
  return { ...printable, version: 2, fingerprint, decimals: 2, rows };
}

/** What is left out moves to the end on paper, so a section that holds no other work is dropped. */
export function rowsOnPaper({ rows }: Printable): PrintedRow[] {
  const { sections } = outline(rows);
  return rows.filter((row, index) => {
    const section = sections.get(index);
    if (!section || row.isLeftOut) return true;
    const inside = rows.slice(index + 1, section.end);
    const hasWork = inside.some(({ kind, isLeftOut }) => kind === 'work' && !isLeftOut);
    return hasWork || !inside.some(({ isLeftOut }) => isLeftOut);
  });
}

/** Paper has nothing to tick, so what is on offer says in words where it belongs and what it adds. */
export function detailsOnPaper({ details = [], option, alternative, isLeftOut }: PrintedRow) {
  const offer = alternative ?? option;
  if (!offer || !isLeftOut) return details;
  return [...details, [offer.section, offer.caption].filter(Boolean).join(' · ')];
}

/** "VAT 20 %". */
export function totalLabel({ label, rate }: PrintedTotal): string {
  return rate ? `${label} ${rate.text}` : label;
}
