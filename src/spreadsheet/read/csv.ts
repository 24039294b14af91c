import Papa, { type ParseResult } from 'papaparse';

import { stage } from '@/pacing/pace';

import { addRow, clipped, type Row, type Workbook } from './cells';
import { findSeparator } from './csv-separator';
import { refuseByStart } from './other-formats';
import { LIMITS, Refusal } from './refusal';
import { readText } from './text';

/** Excel's way to name the separator. It shows no such line and gives it no row number. */
const SEPARATOR_LINE = /^"?sep=(.)"?\n/i;
/** How exporters keep Excel from dropping the zeros of a code. Excel shows what is in the quotes. */
const AS_TEXT = /^="([^"]*)"$/;
/** A quote by itself. One inside a quoted cell is doubled. */
const CLOSING_QUOTE = /[^"](?:"")?"(?!")/g;
const WINDOW = { least: 256, most: 32_768, longestRow: 262_144 };

export function openCsv(bytes: Uint8Array): Workbook {
  return {
    sheets: [{ name: '', hidden: false }],
    async readSheet(_index, pace, named) {
      const { text, encoding } = await readText(bytes, named, stage(pace, 0, 0.3));
      const start = text.slice(0, WINDOW.least);
      refuseByStart(start);
      const [declaration = '', declared] = SEPARATOR_LINE.exec(start) ?? [];
      const separator = declared ?? findSeparator(text);
      const reader = new RowReader(text, separator, declaration.length);
      while (reader.position < text.length) {
        await pace(0.3 + (0.7 * reader.position) / text.length);
        reader.readSome();
      }
      return { rows: reader.rows, text: { encoding, separator } };
    },
  };
}

/** The rows of cells that a spreadsheet put on the clipboard. */
export function readCopiedCells(copied: string): Row[] {
  const text = copied.replace(/\r\n?/g, '\n');
  const reader = new RowReader(text, '\t', 0, true);
  while (reader.position < text.length) reader.readSome();
  return reader.rows;
}

class RowReader {
  readonly rows: Row[] = [];
  private readonly hasFormulas: boolean;
  private number = 0;
  private window = WINDOW.most;

  constructor(
    private readonly text: string,
    private readonly separator: string,
    public position: number,
    /** A file may have been cut short. What is known to be whole has only stray quotes. */
    private readonly isWhole = false,
  ) {
    this.hasFormulas = text.includes('="');
  }

  readSome(): void {
    const { data, errors, meta } = this.parse();
    const faultyRow = errors[0]?.row;
    if (faultyRow === 0) {
      const isUnclosed = errors[0]?.code === 'MissingQuotes';
      if (isUnclosed && !this.isWhole && !this.hasRowsBelow()) throw new Refusal('cutOff');
      this.readLineAsTyped();
    } else if (data.length === 0 && this.window >= WINDOW.longestRow) {
      this.readLongRow();
    } else if (faultyRow !== undefined) {
      const sound = this.parse(faultyRow);
      this.take(sound.data, sound.meta.cursor);
      this.window = WINDOW.least;
    } else {
      this.take(data, meta.cursor);
      this.window = data.length === 0 ? this.window * 2 : Math.min(this.window * 2, WINDOW.most);
    }
  }

  /** The whole rows in the window, which ends at a line's end so that no quote is cut. */
  private parse(preview?: number): ParseResult<string[]> {
    const end = this.position + this.window;
    const isLast = end >= this.text.length;
    const piece = this.text.slice(this.position, end);
    const lines = isLast ? piece : piece.slice(0, piece.lastIndexOf('\n') + 1);
    const parser = new Papa.Parser({ delimiter: this.separator, newline: '\n', preview });
    return parser.parse(lines, 0, !isLast) as ParseResult<string[]>;
  }

  /** Tells a stray quote, which has whole rows after it, from a file that ends inside a cell. */
  private hasRowsBelow(): boolean {
    const [own = '', ...below] = this.text.slice(this.position).split('\n');
    const lines = below.some(Boolean) ? below : below.map(() => own);
    const width = Math.max(2, this.rows.at(-1)?.cells.length ?? 0);
    return lines.some((line) => line.split(this.separator, width).length === width);
  }

  /** No window holds this row. It is one very long line, or has a quote that is not yet closed. */
  private readLongRow(): void {
    const { text, position } = this;
    const lineEnd = text.indexOf('\n', position);
    const isOpen = lineEnd >= 0 && lineEnd < position + WINDOW.longestRow;
    CLOSING_QUOTE.lastIndex = position + WINDOW.longestRow;
    const close = isOpen ? CLOSING_QUOTE.exec(text) : null;
    const next = close && text.charAt(CLOSING_QUOTE.lastIndex);
    if (next === null || !`${this.separator}\n`.includes(next)) return this.readLineAsTyped();
    const rowEnd = text.indexOf('\n', CLOSING_QUOTE.lastIndex);
    const firstCells = text.slice(position, lineEnd).split(this.separator, LIMITS.columns);
    const row: Row = { number: ++this.number, cells: [], hasOversizedCell: true };
    row.cells = firstCells.map((cell) => clipped(cell, row));
    addRow(this.rows, row);
    this.position = rowEnd < 0 ? text.length : rowEnd + 1;
    this.window = WINDOW.least;
  }

  /** A quote that opens a cell and does not close it would swallow the rows below. */
  private readLineAsTyped(): void {
    const lineEnd = this.text.indexOf('\n', this.position);
    const line = this.text.slice(this.position, lineEnd < 0 ? undefined : lineEnd);
    this.take([line.split(this.separator, LIMITS.columns)], line.length + 1);
    this.window = WINDOW.least;
  }

  private take(records: string[][], length: number): void {
    this.position += length;
    const mayBeOversized = length > LIMITS.cellCharacters + 1;
    records.forEach((cells) => {
      const row = { number: ++this.number, cells };
      if (cells.length > LIMITS.columns) cells.length = LIMITS.columns;
      if (mayBeOversized) cells.forEach((cell, at) => (cells[at] = clipped(cell, row)));
      if (this.hasFormulas) cells.forEach((cell, at) => (cells[at] = cell.replace(AS_TEXT, '$1')));
      if (cells[0] || cells.some(Boolean)) addRow(this.rows, row);
    });
  }
}
