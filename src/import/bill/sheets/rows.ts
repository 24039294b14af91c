import type { BillPosition } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { FigureColumns } from '@/domain/bills/workbook-layout';
import { DECIMALS, HUNDRED_PERCENT } from '@/domain/numbers/decimal';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { filledTexts, hasLetter, NO_COLUMN } from '../../table/cell-kind';
import { headerMeaning } from '../../table/header-meaning';
import { Layout } from '../../table/layout';
import type { Table } from '../../table/table';
import { BILL_ROLES, type BillChoices, type BillRole, type SpreadsheetPreview } from './choices';
import type { Columns } from './columns';
import { Figures } from './figures';
import { lookOfUnit, roleInText, type UnitLook } from './labels';
import { type Line, type TextLine, textLine } from './lines';
import { LUMP_SUM, NOT_PRICED, plainWords, RATE_ONLY } from './words';

const LONGEST_NUMBER = 24;
const LONGEST_UNKNOWN_UNIT = 12;
/** "approx. 12" or "12 m²". */
const QUANTITY_IN_WORDS =
  /^(?:(?:ca|cca|approx|aprox|env)\.? ?|[~≈] ?)?(\d[\d.,' ]*)(\D.{0,11})?$/i;
const NO_UNIT = lookOfUnit('');

/** Reads each row by itself: one with a unit or a quantity is a position, and any other is text. */
export class RowReader {
  readonly lines: Line[] = [];
  readonly unread: SpreadsheetPreview['unread'] = [];
  readonly figures: Figures;
  private readonly layout: Layout<BillRole>;
  private readonly units = new Map<Cell | undefined, UnitLook>();
  private columns!: FigureColumns;
  private rateLetters = '';
  private lastUnit = NO_UNIT;
  private lastNumber = '';
  private lastSection = '';

  constructor(
    private readonly sheet: { name: string; index: number },
    private readonly table: Table,
    columns: Columns,
    private readonly choices: BillChoices,
  ) {
    this.layout = new Layout(table, BILL_ROLES, columns);
    const { quantity, rate, amount, materialRate, labourRate } = this.layout.at;
    const numeric = [quantity, rate, amount, materialRate, labourRate];
    this.figures = new Figures(choices.decimalMark, table.body, numeric);
    this.placeFigures();
  }

  read(source: Row): void {
    const { at } = this.layout;
    const row = source.number;
    if (source.hasOversizedCell) throw new BillRefusal('damaged');
    const cells = source.mergedColumns ? this.ownCells(source) : source.cells;
    let unit = this.unitOf(cells[at.unit]);
    let quantity = this.figures.read(cells[at.quantity], DECIMALS.quantity, row);
    if (quantity === null) {
      if (this.takeHeader(cells)) return;
      const [, figure, suffix = ''] = QUANTITY_IN_WORDS.exec(cellText(cells[at.quantity])) ?? [];
      const said = this.unitOf(figure ? suffix.trim() : cells[at.quantity]);
      if (figure && (suffix === '' || said.kind === 'usual')) {
        quantity = this.figures.read(figure, DECIMALS.quantity, row);
      }
      const standsForUnit = said.kind === 'lumpSum' || quantity !== null;
      if (said.kind === 'notPriced' || (unit.kind === 'none' && standsForUnit)) unit = said;
    }
    if (unit.kind === 'ditto' && quantity !== null) unit = this.lastUnit;
    if (at.section !== NO_COLUMN) this.noteSection(cellText(cells[at.section]), row);

    const rateCell = cells[at.rate];
    const isRateWords = typeof rateCell === 'string' && rateCell !== '' && hasLetter(rateCell);
    const mark = isRateWords && NOT_PRICED.test(plainWords(rateCell)) ? rateCell.trim() : '';
    const description = cellText(cells[at.description]);
    if (mark === '' && this.isPosition(cells, description, unit, quantity)) {
      this.lines.push(this.position(cells, row, description, unit, quantity));
      this.lastUnit = unit;
    } else {
      const line = this.text(cells, row, description, unit);
      line.notPriced = mark || (unit.kind === 'notPriced' ? unit.unit : '');
      if (line.description || line.number || line.amount) this.lines.push(line);
    }
  }

  private isPosition(
    cells: Cell[],
    text: string,
    { kind, unit }: UnitLook,
    quantity: number | null,
  ) {
    if (kind === 'usual' || kind === 'lumpSum') return text !== '' || quantity !== null;
    if (kind === 'percent' || kind === 'notPriced') return false;
    if (kind === 'unknown') {
      const isBlank = !cells[this.layout.at.quantity];
      const mayBeUnit = unit.length <= LONGEST_UNKNOWN_UNIT && !/^[A-Z]{3}$|:$/.test(unit);
      return quantity !== null || (isBlank && mayBeUnit && text !== '');
    }
    // A form may number its columns 1, 2, 3 under each header.
    return Boolean(quantity) && (text === '' || hasLetter(text));
  }

  private position(
    cells: Cell[],
    row: number,
    description: string,
    unit: UnitLook,
    quantity: number | null,
  ): BillPosition {
    const { at } = this.layout;
    const { figures, columns } = this;
    const longText = at.longText === NO_COLUMN ? '' : cellText(cells[at.longText]);
    const amount = this.amountOf(cells, row);
    const position: BillPosition = {
      kind: 'position',
      key: `${this.sheet.index}:${row}`,
      depth: 0,
      number: this.numberOf(cells[at.number]),
      description: description || longText,
      longText: description && longText !== description ? longText : '',
      parentText: '',
      code: at.code === NO_COLUMN ? '' : cellText(cells[at.code]),
      unit: unit.kind === 'none' ? '' : unit.unit,
      quantity,
      price: figures.read(cells[at.rate], DECIMALS.price, row) || null,
      role: roleInText(description),
      isLumpSum: unit.kind === 'lumpSum',
      measurements: null,
      statedAmount: amount ? BigInt(amount) : null,
      cell: {
        sheet: this.sheet.name,
        row,
        columns,
        address: this.rateLetters + row,
        labourShare: null,
      },
    };
    if (columns.parts) this.addParts(position, cells, row);
    if (at.kind !== NO_COLUMN && position.role === 'counted') {
      position.role = roleInText(cellText(cells[at.kind]));
    }
    if (quantity === null || !amount || position.price === null)
      this.fillGaps(position, cells, amount);
    if (
      (quantity ?? 0) > Number.MAX_SAFE_INTEGER ||
      (position.price ?? 0) > Number.MAX_SAFE_INTEGER
    ) {
      throw new BillRefusal('badNumber', position.number || this.rateLetters + row);
    }
    return position;
  }

  private addParts(position: BillPosition, cells: Cell[], row: number): void {
    const { materialRate, labourRate } = this.layout.at;
    const labour = this.figures.read(cells[labourRate], DECIMALS.price, row) ?? 0;
    const sum = labour + (this.figures.read(cells[materialRate], DECIMALS.price, row) ?? 0);
    position.price ??= sum || null;
    position.cell!.labourShare = sum
      ? (labour / sum) * HUNDRED_PERCENT
      : (this.choices.labourShare ?? null);
  }

  /** Reads the words that stand in place of a figure, and takes a missing one from the amount. */
  private fillGaps(position: BillPosition, cells: Cell[], amount: number | null): void {
    const { at } = this.layout;
    const { row } = position.cell!;
    for (const column of [at.quantity, at.rate, at.amount]) {
      const cell = cells[column];
      if (!cell || typeof cell === 'number') continue;
      if (column === at.quantity && position.quantity !== null) continue;
      const text = this.figures.read(cell, 0, row) === null ? cellText(cell) : '';
      if (!/\d/.test(text) && !hasLetter(text)) continue;
      const plain = plainWords(text);
      const role = RATE_ONLY.test(plain) ? 'optional' : roleInText(text);
      if (role !== 'counted') position.role = role;
      // A remark in the amount's cell leaves the row out of the file's own total.
      else if (column === at.amount) position.statedAmount = position.price === null ? null : 0n;
      else if (LUMP_SUM.test(plain)) position.isLumpSum = true;
      else this.unread.push({ sheet: this.sheet.name, address: columnLetters(column) + row, text });
    }
    if (!amount) return;
    const isOne = position.price === null ? position.isLumpSum : position.price === amount;
    if (isOne) position.quantity ??= 1_000;
    if (position.quantity) position.price ??= Math.round((amount * 1_000) / position.quantity);
  }

  private text(cells: Cell[], row: number, written: string, unit: UnitLook): TextLine {
    const { at } = this.layout;
    const first = this.numberOf(cells[at.number]);
    // A heading or a total is often merged across the table, or stands in any column.
    const isNumber =
      first.length <= LONGEST_NUMBER && (written !== '' || !/[^\d\W]{4}/.test(first));
    const others = () => cells.filter((_, column) => column !== at.amount && column !== at.section);
    const stray = () => filledTexts(others()).find((text) => text.length > 2 && hasLetter(text));
    const description = written || (stray() ?? '');
    const place = { sheet: this.sheet.name, row, columns: this.columns };
    const line = textLine(`${this.sheet.index}:${row}`, place, description);
    if (!hasLetter(description) && description.length < 4) line.description = '';
    line.number = isNumber && first !== description ? first : '';
    line.longText = written ? cellText(cells[at.longText]) : '';
    line.amount = this.amountOf(cells, row);
    line.quantity = cells[at.quantity];
    line.rate = cells[at.rate];
    line.isInPercent = unit.kind === 'percent';
    return line;
  }

  private amountOf(cells: Cell[], row: number): number | null {
    const { amount, materialAmount, labourAmount } = this.layout.at;
    if (amount !== NO_COLUMN) return this.figures.read(cells[amount], DECIMALS.price, row);
    const material = this.figures.read(cells[materialAmount], DECIMALS.price, row);
    const labour = this.figures.read(cells[labourAmount], DECIMALS.price, row);
    return material === null && labour === null ? null : (material ?? 0) + (labour ?? 0);
  }

  /** A spreadsheet stores the 2.10 that follows 2.9 as 2.1. */
  private numberOf(cell: Cell | undefined): string {
    if (typeof cell === 'string') return cell === '' ? '' : (this.lastNumber = cell.trim());
    const text = cellText(cell);
    if (text === '') return '';
    const last = this.lastNumber;
    const point = last.endsWith('9') ? last.indexOf('.') + 1 : 0;
    const next = point > 0 ? last.slice(0, point) + (Number(last.slice(point)) + 1) : '';
    return (this.lastNumber = next !== '' && Number(next) === Number(text) ? next : text);
  }

  private unitOf(cell: Cell | undefined): UnitLook {
    let look = this.units.get(cell);
    if (!look) this.units.set(cell, (look = lookOfUnit(cellText(cell))));
    return look;
  }

  private noteSection(name: string, row: number): void {
    if (name === '' || name === this.lastSection) return;
    const place = { sheet: this.sheet.name, row, columns: this.columns };
    const line = textLine(`${this.sheet.index}:${row}s`, place, (this.lastSection = name));
    this.lines.push({ ...line, isHeading: true });
  }

  private takeHeader(cells: Cell[]): boolean {
    const { at } = this.layout;
    if (!cells[at.quantity] && !cells[at.rate] && !cells[at.amount] && !cells[at.labourRate]) {
      return false;
    }
    if (this.layout.takeHeader(cells)) {
      this.placeFigures();
      return true;
    }
    const names = (role: 'unit' | 'quantity') =>
      headerMeaning(cellText(cells[at[role]])).main === role;
    return names('quantity') && names('unit');
  }

  /** A row whose figures are merged with those above it only goes on with their text. */
  private ownCells({ cells, mergedColumns = [] }: Row): Cell[] {
    const { at } = this.layout;
    const hasOwnQuantity = Boolean(cells[at.quantity]) && !mergedColumns.includes(at.quantity);
    const isShared = (column: number) => hasOwnQuantity && column !== at.amount;
    return cells.map((cell, column) =>
      mergedColumns.includes(column) && !isShared(column) ? '' : cell,
    );
  }

  private placeFigures(): void {
    const { at } = this.layout;
    const of = (role: BillRole) => (at[role] === NO_COLUMN ? null : at[role]);
    const isSplit = of('materialRate') !== null && of('labourRate') !== null;
    const hasNoPlace = !isSplit && of('rate') === null && of('amount') === null;
    // A bill with no column for prices gets them in the first free one.
    const rate = hasNoPlace ? this.table.profiles.length : of('rate');
    this.columns = {
      quantity: of('quantity'),
      bidQuantity: of('bidQuantity'),
      rate,
      amount: of('amount'),
      parts: isSplit
        ? {
            material: { rate: of('materialRate'), amount: of('materialAmount') },
            labour: { rate: of('labourRate'), amount: of('labourAmount') },
          }
        : null,
    };
    this.rateLetters = columnLetters(rate ?? (isSplit ? at.materialRate : at.amount));
  }
}
