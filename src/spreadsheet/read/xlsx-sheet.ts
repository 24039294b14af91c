import { addRow, type Cell, type Row, type Sheet } from './cells';
import { columnIndex } from './column-letters';
import type { NumberFormat } from './number-format';
import type { Pace } from './pace';
import { LIMITS, MEGABYTE, Refusal } from './refusal';
import { type TextConsumer, unpackText } from './unpack';
import { decodeXml, richText, scanInPieces } from './xml-text';
import type { ZipEntry } from './zip';

/** What the cells of all sheets refer to by index. */
export interface Lookups {
  strings: string[];
  formats: (NumberFormat | null)[];
}

/**
 * A whole cell as Excel and most others write it, or else the opening tag of a row or of any other
 * cell. On Hermes one pattern per cell takes half the time of an XML parser.
 */
const TOKEN =
  /<c r="([A-Z]+)\d+"(?: s="(\d+)")?(?: t="(\w+)")?(?:><v>([^<]*)<\/v><\/c>|\/>)|<((?:[\w.-]+:)?)(row|c)(\s[^<>]*|\/)?>/g;
const REFERENCE = /\sr\s*=\s*["']([A-Za-z]*)(\d*)/;
const STYLE = /\ss\s*=\s*["'](\d+)/;
const TYPE = /\st\s*=\s*["'](\w+)/;
const VALUE = /<(?:[\w.-]+:)?v(?:\s[^<>]*)?>([^<]*)/;
const SHEET_END = /<\/(?:[\w.-]+:)?sheetData>|sheetData\s*\/>/;

/** Formatting can run on for a million rows below a table. This much of it ends the reading. */
const LONGEST_EMPTY_RUN = { rows: 10_000, characters: 2 * MEGABYTE };

export async function readXlsxSheet(entry: ZipEntry, lookups: Lookups, pace: Pace): Promise<Sheet> {
  const scanner = new SheetScanner(lookups);
  await unpackText(entry, scanner, pace);
  if (scanner.done) return { rows: scanner.rows, stoppedAtRow: scanner.row.number - 1 };
  if (!scanner.complete) throw new Refusal('damaged');
  return { rows: scanner.rows };
}

class SheetScanner implements TextConsumer {
  readonly rows: Row[] = [];
  row: Row = { number: 0, cells: [] };
  done = false;
  complete = false;
  private column = -1;
  private emptyRows = 0;
  private emptyCharacters = 0;
  private readonly scanPiece = scanInPieces((xml) => this.scan(xml));

  constructor(private readonly lookups: Lookups) {}

  write(piece: string): void {
    const rowsBefore = this.rows.length;
    this.scanPiece(piece);
    this.emptyCharacters = this.rows.length > rowsBefore ? 0 : this.emptyCharacters + piece.length;
    this.done =
      !this.complete &&
      this.emptyRows > LONGEST_EMPTY_RUN.rows &&
      this.emptyCharacters > LONGEST_EMPTY_RUN.characters;
  }

  private scan(xml: string): number {
    if (this.complete) return xml.length;
    let end = (TOKEN.lastIndex = 0);
    for (let token = TOKEN.exec(xml); token; token = TOKEN.exec(xml)) {
      const letters = token[1];
      const attributes = token[7] ?? '';
      if (letters) {
        this.put(letters, this.cell(token[4], token[3], token[2]));
      } else if (token[6] === 'row') {
        this.startRow(attributes);
      } else if (attributes.endsWith('/')) {
        this.put(REFERENCE.exec(attributes)?.[1], '');
      } else {
        const close = xml.indexOf(`</${token[5]}c>`, TOKEN.lastIndex);
        if (close < 0) return end;
        this.putAnyCell(attributes, xml.slice(TOKEN.lastIndex, close));
        TOKEN.lastIndex = close;
      }
      end = TOKEN.lastIndex;
    }
    this.complete = SHEET_END.test(xml.slice(end));
    return end;
  }

  private startRow(attributes: string): void {
    const number = Number(REFERENCE.exec(attributes)?.[2]) || this.row.number + 1;
    this.row = { number, cells: [] };
    this.column = -1;
    this.emptyRows++;
  }

  private putAnyCell(attributes: string, content: string): void {
    const type = TYPE.exec(attributes)?.[1];
    const cell =
      (type === 'inlineStr' && richText(content)) ||
      this.cell(VALUE.exec(content)?.[1], type, STYLE.exec(attributes)?.[1]);
    this.put(REFERENCE.exec(attributes)?.[1], cell);
  }

  private cell(stored: string | undefined, type = 'n', style = '0'): Cell {
    if (!stored) return '';
    if (type === 's') {
      const text = this.lookups.strings[+stored];
      if (text === undefined) throw new Refusal('damaged');
      return text;
    }
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    const value = type === 'n' && stored.trim() ? +stored : NaN;
    if (!Number.isFinite(value)) return decodeXml(stored);
    const format = this.lookups.formats[+style];
    return format ? { value, format } : value;
  }

  /** A cell without a reference follows the one before it. */
  private put(letters: string | undefined, cell: Cell): void {
    const column = (this.column = letters ? columnIndex(letters) : this.column + 1);
    if (cell === '' || column >= LIMITS.columns) return;
    const { cells } = this.row;
    if (cells.length === 0) {
      addRow(this.rows, this.row);
      this.emptyRows = 0;
    }
    while (cells.length < column) cells.push('');
    cells[column] = cell;
  }
}
