import type { Pace } from '@/pacing/pace';

import { addRow, type Cell, clipped, type Row, type Sheet } from './cells';
import { columnIndex } from './column-letters';
import { fillMerges } from './merges';
import type { NumberFormat } from './number-format';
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
 * A cell as Excel and most others write it, with the start of its row if it is the first. It
 * captures the row's number and the cell's column, style, type and value. On Hermes, splitting by
 * this takes a fraction of the time of an XML parser, and `(?:…|)` less than `(?:…)?`.
 */
const USUAL_CELL =
  /<(?:\/row><row r="(\d+)"[^<>]*><|)c r="([A-Z]+)\d+"(?: s="(\d+)"|)(?: t="(\w+)"|)(?:><(?:|f[^<]*<(?:\/f><|))(?:v|is><t(?: xml:space="preserve"|))>([^<]*)<\/(?:v|t><\/is)><\/c>|\/>)/;
/** The text before a match, and its five captures. */
const STRIDE = 6;
const OPENING = /<((?:[\w.-]+:)?)(row|c)(\s[^<>]*|\/)?>/g;
const REFERENCE = /\sr\s*=\s*["']([A-Za-z]*)(\d*)/;
const STYLE = /\ss\s*=\s*["'](\d+)/;
const TYPE = /\st\s*=\s*["'](\w+)/;
const VALUE = /<(?:[\w.-]+:)?v(?:\s[^<>]*)?>([^<]*)/;
const FORMULA = /<(?:[\w.-]+:)?f[\s>]/;
const SHEET_END = /<\/(?:[\w.-]+:)?sheetData>|sheetData\s*\/>/;

/** Formatting can run on for a million rows below a table. This much of it ends the reading. */
const LONGEST_EMPTY_RUN = { rows: 10_000, characters: 2 * MEGABYTE };

const { columns: MOST_COLUMNS, cellCharacters: LONGEST_CELL } = LIMITS;

export async function readXlsxSheet(entry: ZipEntry, lookups: Lookups, pace: Pace): Promise<Sheet> {
  const scanner = new SheetScanner(lookups);
  await unpackText(entry, scanner, pace);
  const { rows, uncalculated } = scanner;
  if (scanner.done) return { rows, uncalculated, stoppedAtRow: scanner.row.number - 1 };
  if (!scanner.complete) throw new Refusal('damaged');
  return { rows, uncalculated };
}

class SheetScanner implements TextConsumer {
  readonly rows: Row[] = [];
  readonly uncalculated = new Set<number>();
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

  private scan(xml: string): string {
    if (this.complete) return fillMerges(xml, this.rows);
    const parts = xml.split(USUAL_CELL);
    const last = parts.length - 1;
    const { strings } = this.lookups;
    for (let at = 0; at < last; at += STRIDE) {
      if (parts[at]) this.scanOthers(parts[at]!);
      if (parts[at + 1]) this.startRow(parts[at + 1]);
      const stored = parts[at + 5];
      const type = parts[at + 4];
      // Most cells are a shared text, and each call that they are spared counts on Hermes.
      const text = type === 's' && stored && strings[+stored];
      this.put(parts[at + 2], text || this.cell(stored, type, parts[at + 3]));
      if (parts[at + 5] === '' && (parts[at + 4] ?? 'n') === 'n')
        this.uncalculated.add(this.column);
    }
    const rest = this.scanOthers(parts[last]!);
    this.complete = SHEET_END.test(rest);
    if (this.complete) return fillMerges(rest, this.rows);
    // Before the first row there may be a megabyte of column widths, none of which need be kept.
    return this.row.number === 0 ? rest.slice(rest.lastIndexOf('>') + 1) : rest;
  }

  /** Rows and cells in any other spelling. Returns what follows the last whole one. */
  private scanOthers(xml: string): string {
    let end = (OPENING.lastIndex = 0);
    for (let tag = OPENING.exec(xml); tag; tag = OPENING.exec(xml)) {
      const start = OPENING.lastIndex;
      const attributes = tag[3] ?? '';
      const isRow = tag[2] === 'row';
      const close = isRow || attributes.endsWith('/') ? start : xml.indexOf(`</${tag[1]}c>`, start);
      if (close < 0) break;
      if (isRow) this.startRow(REFERENCE.exec(attributes)?.[2]);
      else this.putAnyCell(attributes, xml.slice(start, close));
      end = OPENING.lastIndex = close;
    }
    return xml.slice(end);
  }

  /** A row without a number follows the one before it. */
  private startRow(digits: string | undefined): void {
    const number = digits ? +digits : this.row.number + 1;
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
    if (cell === '' && content !== '' && FORMULA.test(content)) this.uncalculated.add(this.column);
  }

  private cell(
    stored: string | undefined,
    type: string | undefined,
    style: string | undefined,
  ): Cell {
    if (!stored) return '';
    if (type === 's') {
      const text = this.lookups.strings[+stored];
      if (text === undefined) throw new Refusal('damaged');
      return text;
    }
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    const value = type === undefined || type === 'n' ? +stored : NaN;
    if (!Number.isFinite(value) || (value === 0 && stored.trim() === '')) return decodeXml(stored);
    const format = this.lookups.formats[style ? +style : 0];
    return format ? { value, format } : value;
  }

  /** A cell without a reference follows the one before it. */
  private put(letters: string | undefined, cell: Cell): void {
    const column = (this.column = letters ? columnIndex(letters) : this.column + 1);
    if (cell === '' || column >= MOST_COLUMNS) return;
    const { cells } = this.row;
    if (cells.length === 0) {
      addRow(this.rows, this.row);
      this.emptyRows = 0;
    }
    while (cells.length < column) cells.push('');
    const isLong = typeof cell === 'string' && cell.length > LONGEST_CELL;
    cells[column] = isLong ? clipped(cell, this.row) : cell;
  }
}
