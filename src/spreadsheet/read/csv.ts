import Papa, { type ParseResult } from 'papaparse';

import { stage } from '@/pacing/pace';

import { addRow, type Row, type Workbook } from './cells';
import { findSeparator } from './csv-separator';
import { decodeText, detectEncoding } from './csv-text';
import { LIMITS, Refusal } from './refusal';

/** Excel's way to name the separator. It shows no such line and gives it no row number. */
const SEPARATOR_LINE = /^"?sep=(.)"?\n/i;
/** Web pages and XML, which some suppliers' systems save under a spreadsheet's name. */
const MARKUP = /^\s*(?:<(?:\?xml|!doctype|html|table|meta|head)|\{\\rtf)/i;
/** How exporters keep Excel from dropping the zeros of a code. Excel shows what is in the quotes. */
const AS_TEXT = /^="([^"]*)"$/;
const WINDOW = { least: 256, most: 32_768, longestRow: 262_144 };

export function openCsv(bytes: Uint8Array): Workbook {
  return {
    sheets: [{ name: '', hidden: false }],
    async readSheet(_index, pace, named) {
      const label = named ?? (await detectEncoding(bytes, pace));
      const { text, encoding } = await decodeText(bytes, label, stage(pace, 0, 0.3));
      const start = text.slice(0, WINDOW.least);
      if (MARKUP.test(start)) throw new Refusal('notASpreadsheet');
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

class RowReader {
  readonly rows: Row[] = [];
  private readonly hasFormulas: boolean;
  private number = 0;
  private window = WINDOW.most;

  constructor(
    private readonly text: string,
    private readonly separator: string,
    public position: number,
  ) {
    this.hasFormulas = text.includes('="');
  }

  readSome(): void {
    const { data, errors, meta } = this.parse();
    const faultyRow = errors[0]?.row;
    if (faultyRow === 0 || (data.length === 0 && this.window >= WINDOW.longestRow)) {
      this.readLineAsTyped();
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

  /** A quote that opens a cell and does not close it would swallow the rows below. */
  private readLineAsTyped(): void {
    const lineEnd = this.text.indexOf('\n', this.position);
    const line = this.text.slice(this.position, lineEnd < 0 ? undefined : lineEnd);
    this.take([line.split(this.separator, LIMITS.columns)], line.length + 1);
    this.window = WINDOW.least;
  }

  private take(records: string[][], length: number): void {
    this.position += length;
    records.forEach((cells) => {
      this.number++;
      if (cells.length > LIMITS.columns) cells.length = LIMITS.columns;
      if (this.hasFormulas) cells.forEach((cell, at) => (cells[at] = cell.replace(AS_TEXT, '$1')));
      if (cells[0] || cells.some(Boolean)) addRow(this.rows, { number: this.number, cells });
    });
  }
}
