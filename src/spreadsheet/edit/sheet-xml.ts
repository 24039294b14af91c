import { translateFormulaToA1, translateFormulaToR1C1 } from '@borgar/fx/xlsx';

import type { Pace } from '@/pacing/pace';

import { columnIndex, columnLetters } from '../read/column-letters';
import { Refusal } from '../read/refusal';
import { decodeXml } from '../read/xml-text';
import { escapeXml } from '../write/xml';
import { attribute, type CellContent, cellXml, FORMULA, isOn, valueOf } from './cell-xml';
import { type Area, areaOf, type Formula, LAST } from './formula';
import type { Value } from './values';

/** A formula as the cell at `row` and `column` has it. All cells that share it have the same object. */
export interface WrittenFormula {
  text: string;
  row: number;
  column: number;
  /** The cells that an array formula fills. */
  array?: Area;
  read?: Formula;
}

export interface XmlCell extends CellContent {
  sheet: SheetXml;
  row: number;
  column: number;
  /** Where it stands in the sheet's XML. A new cell has no length there. */
  start: number;
  end: number;
  formula?: WrittenFormula;
  isChanged?: boolean;
}

interface XmlRow {
  number: number;
  attributes: string;
  /** Where a first cell would go. */
  start: number;
  /** By column. */
  cells: (XmlCell | undefined)[];
}

const OPENING = /<((?:[\w.-]+:)?)(row|c|col)(\s[^<>]*|\/)?>/g;
const TAGS_PER_STEP = 200;

export const addressOf = (row: number, column: number) => columnLetters(column) + row;

/** A worksheet's XML. Only the cells that are changed are written anew, and all else stays as it is. */
export class SheetXml {
  readonly formulas: XmlCell[] = [];
  readonly changed: XmlCell[] = [];
  /** The last row with something in it. Formatting may run on far below. */
  lastRow = 0;
  lastColumn = 0;
  hasLostFormula = false;
  private readonly byNumber = new Map<number, XmlRow>();
  private readonly columnStyles: string[] = [];
  private prefix = '';

  constructor(
    readonly name: string,
    private readonly xml: string,
  ) {}

  async scan(strings: string[], pace: Pace): Promise<void> {
    const { xml } = this;
    const opening = new RegExp(OPENING);
    const shared = new Map<string, WrittenFormula>();
    const end = xml.lastIndexOf('sheetData');
    let row: XmlRow | undefined;
    let count = 0;
    for (let tag = opening.exec(xml); tag && tag.index < end; tag = opening.exec(xml)) {
      const [, prefix = '', element, attributes = ''] = tag;
      if (element === 'col') this.columnStyles.push(attributes);
      else if (element === 'row') {
        const number = Number(attribute(attributes, 'r') ?? (row?.number ?? 0) + 1);
        if (!(number > (row?.number ?? 0) && number <= LAST.row)) throw new Refusal('damaged');
        row = { number, attributes, start: opening.lastIndex, cells: [] };
        this.byNumber.set(number, row);
        this.prefix = prefix;
      } else if (row) {
        const isEmpty = attributes.endsWith('/');
        const close = isEmpty ? opening.lastIndex : xml.indexOf(`</${prefix}c>`, opening.lastIndex);
        const letters = /^[A-Za-z]+/.exec(attribute(attributes, 'r') ?? '')?.[0];
        const column = letters ? columnIndex(letters) : row.cells.length;
        if (close < 0 || column > LAST.column) throw new Refusal('damaged');
        const content = xml.slice(opening.lastIndex, close);
        opening.lastIndex = isEmpty ? close : close + prefix.length + '</c>'.length;
        const cell = this.add(
          row,
          column,
          tag.index,
          opening.lastIndex,
          attributes.replace(/\/$/, ''),
        );
        if (content !== '') this.fill(cell, content, strings, shared);
        if (cell.value !== null) this.lastRow = row.number;
      }
      if (++count % TAGS_PER_STEP === 0) await pace(opening.lastIndex / xml.length);
    }
    this.fillArrays();
  }

  cell(row: number, column: number): XmlCell | undefined {
    return this.byNumber.get(row)?.cells[column];
  }

  isHidden(row: number): boolean {
    return isOn(attribute(this.byNumber.get(row)?.attributes ?? '', 'hidden'));
  }

  /** The index of the style that a cell has, or would get from its row or its column. */
  styleOf(row: number, column: number): string | undefined {
    const cell = this.cell(row, column);
    if (cell) return attribute(cell.attributes, 's');
    const { attributes = '' } = this.byNumber.get(row) ?? {};
    if (isOn(attribute(attributes, 'customFormat'))) return attribute(attributes, 's');
    const covers = (each: string) =>
      Number(attribute(each, 'min')) <= column + 1 && column < Number(attribute(each, 'max'));
    return attribute(this.columnStyles.find(covers) ?? '', 'style');
  }

  /** Visits the cells that exist in an area, and returns how many places it looked at. */
  visit({ top, left, bottom, right }: Area, visitor: (cell: XmlCell) => void): number {
    const last = Math.min(bottom, this.lastRow);
    const lastColumn = Math.min(right, this.lastColumn);
    for (let number = top; number <= last; number++) {
      const cells = this.byNumber.get(number)?.cells;
      for (let column = left; cells && column <= lastColumn; column++) {
        const cell = cells[column];
        if (cell) visitor(cell);
      }
    }
    return Math.max(1, (last - top + 1) * (lastColumn - left + 1));
  }

  /** Puts a number, a formula or nothing in a cell of a row that has other cells. */
  write(number: number, column: number, content: number | string | null): void {
    const cell = this.cell(number, column) ?? this.insert(number, column);
    this.lastRow = Math.max(this.lastRow, number);
    if (cell.formula) this.dropFormula(cell);
    cell.attributes = cell.attributes.replace(/\s[cv]m\s*=\s*["']\d+["']/g, '');
    if (typeof content === 'string') {
      this.setFormula(cell, content);
      this.formulas.push(cell);
    }
    this.setValue(cell, typeof content === 'string' ? undefined : content);
  }

  setValue(cell: XmlCell, value: Value | undefined): void {
    cell.value = value;
    if (!cell.isChanged) this.changed.push(cell);
    cell.isChanged = true;
  }

  /** The new XML, in pieces. */
  *pieces(): Generator<string> {
    let at = 0;
    for (const cell of this.changed.sort(
      (one, other) => one.start - other.start || one.column - other.column,
    )) {
      yield this.xml.slice(at, cell.start) + cellXml(cell, this.prefix);
      at = cell.end;
    }
    yield this.xml.slice(at);
  }

  private add(row: XmlRow, column: number, start: number, end: number, attributes: string) {
    const cell: XmlCell = {
      sheet: this,
      row: row.number,
      column,
      start,
      end,
      attributes,
      value: null,
      formulaXml: '',
    };
    this.lastColumn = Math.max(this.lastColumn, column);
    return (row.cells[column] = cell);
  }

  private insert(number: number, column: number): XmlCell {
    const row = this.byNumber.get(number);
    if (!row || row.cells.length === 0) throw new Refusal('damaged');
    const at = row.cells.slice(0, column).findLast(Boolean)?.end ?? row.start;
    const style = this.styleOf(number, column);
    return this.add(
      row,
      column,
      at,
      at,
      ` r="${addressOf(number, column)}"${style ? ` s="${style}"` : ''}`,
    );
  }

  private fill(
    cell: XmlCell,
    content: string,
    strings: string[],
    shared: Map<string, WrittenFormula>,
  ) {
    const [formulaXml, attributes = '', text] = FORMULA.exec(content) ?? [];
    cell.value =
      valueOf(attribute(cell.attributes, 't'), content, strings) ?? (formulaXml ? undefined : null);
    if (!formulaXml) return;
    const [kind, id = ''] = [attribute(attributes, 't'), attribute(attributes, 'si')];
    const own: WrittenFormula = { text: decodeXml(text ?? ''), row: cell.row, column: cell.column };
    if (kind === 'array' || kind === 'dataTable')
      own.array = areaOf(attribute(attributes, 'ref') ?? '');
    if (kind === 'shared' && text) shared.set(id, own);
    cell.formula = (kind === 'shared' && shared.get(id)) || own;
    cell.formulaXml = formulaXml;
    this.formulas.push(cell);
  }

  /** The other cells of an array formula hold only its results. */
  private fillArrays(): void {
    for (const { formula } of [...this.formulas]) {
      if (!formula?.array) continue;
      this.visit(formula.array, (cell) => {
        if (cell.formula) return;
        cell.formula = formula;
        this.formulas.push(cell);
      });
    }
  }

  /** The cells that shared this one's formula get it spelled out. */
  private dropFormula(cell: XmlCell): void {
    const { formula } = cell;
    const isShared =
      cell.formulaXml.includes('shared') &&
      formula?.row === cell.row &&
      formula.column === cell.column;
    cell.formula = undefined;
    cell.formulaXml = '';
    this.hasLostFormula = true;
    if (!isShared) return;
    const relative = translateFormulaToR1C1(formula.text, addressOf(cell.row, cell.column));
    for (const other of this.formulas.filter((each) => each.formula === formula)) {
      this.setFormula(other, translateFormulaToA1(relative, addressOf(other.row, other.column)));
      this.setValue(other, other.value);
    }
  }

  private setFormula(cell: XmlCell, text: string): void {
    cell.formula = { text, row: cell.row, column: cell.column };
    cell.formulaXml = `<${this.prefix}f>${escapeXml(text)}</${this.prefix}f>`;
  }
}
