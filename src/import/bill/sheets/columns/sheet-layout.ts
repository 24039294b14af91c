import { BillRefusal } from '@/domain/bills/refusal';
import type { FigureColumns, RowPlace } from '@/domain/bills/workbook-layout';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { NO_COLUMN } from '../../../table/cell-kind';
import { columnsOf, mentions } from '../../../table/column-profile';
import { headerMeaning } from '../../../table/header-meaning';
import { Layout } from '../../../table/layout';
import { tableStarts } from '../../../table/side-by-side';
import type { Table } from '../../../table/table';
import { BILL_ROLES, type BillRole } from '../choices';
import type { Columns } from './columns';

/** Where each role's cells are in the row that is being read, and where that row is in the workbook. */
export class SheetLayout {
  readonly at: Record<BillRole, number>;
  columns!: FigureColumns;
  rateLetters = '';
  readonly rateHeader: string;
  /** Where the rate has more parts than material and labour. */
  otherRates: number[] = [];
  /** A row's key is this and its number. */
  keyStart: string;
  private readonly layout: Layout<BillRole>;
  private lastRow = 0;
  /** Of tables that stand side by side, the one being read, and how far right of the first it is. */
  private side = { index: 0, shift: 0 };

  constructor(
    readonly sheet: string,
    private readonly sheetIndex: number,
    private readonly table: Table,
    private readonly found: Columns,
  ) {
    this.layout = new Layout(table, BILL_ROLES, found);
    this.rateHeader = found.rate?.column.header ?? '';
    this.at = this.layout.at;
    this.keyStart = `${sheetIndex}:`;
    this.placeFigures();
  }

  /** Moves on to a row, and gives the cells that are its own. */
  enter({ number, cells, mergedColumns, hasOversizedCell }: Row): Cell[] {
    if (hasOversizedCell) throw new BillRefusal('damaged');
    if (!(number > this.lastRow)) this.moveRight();
    this.lastRow = number;
    if (!mergedColumns) return cells;
    // A row whose quantity is merged with the one above only goes on with that row's text.
    const { quantity, amount } = this.at;
    const hasQuantity = Boolean(cells[quantity]) && !mergedColumns.includes(quantity);
    const isOwn = (column: number) =>
      !mergedColumns.includes(column) || (hasQuantity && column !== amount);
    return cells.map((cell, column) => (isOwn(column) ? cell : ''));
  }

  placeOf(row: number): RowPlace {
    return { sheet: this.sheet, row, columns: this.columns };
  }

  /** Some bills have their totals in a column of their own, right of the amounts. */
  get outerAmount(): number {
    const { amount } = this.at;
    const next = this.table.profiles[amount + 1];
    const isFree = amount !== NO_COLUMN && !Object.values(this.at).includes(amount + 1);
    const isMoney =
      !next || ([null, 'amount'].includes(next.meaning.main) && !mentions(next, 'gross', 'tax'));
    return isFree && isMoney ? amount + 1 : NO_COLUMN;
  }

  addressOf(column: number, row: number): string {
    return columnLetters(column + this.side.shift) + row;
  }

  /** Whether the row is a header. Its order of columns then holds. */
  takeHeader(cells: Cell[]): boolean {
    const { at } = this;
    const isWords = (role: BillRole) =>
      typeof cells[at[role]] === 'string' && cells[at[role]] !== '';
    if (!isWords('quantity') && !isWords('rate') && !isWords('amount') && !isWords('labourRate'))
      return false;
    if (this.layout.takeHeader(cells)) {
      this.placeFigures();
      return true;
    }
    const names = (role: BillRole) => headerMeaning(cellText(cells[at[role]])).main === role;
    return names('quantity') && names('unit');
  }

  private moveRight(): void {
    const starts = tableStarts(this.table.header.rows[0]?.cells.map(cellText) ?? []);
    const index = this.side.index + 1;
    if (starts[index] === undefined) throw new BillRefusal('damaged');
    this.side = { index, shift: starts[index] - starts[0]! };
    this.keyStart = `${this.sheetIndex}.${index}:`;
    this.placeFigures();
  }

  private placeFigures(): void {
    const { at } = this;
    const of = (role: BillRole) => (at[role] === NO_COLUMN ? null : at[role] + this.side.shift);
    const material = { rate: of('materialRate'), amount: of('materialAmount') };
    const labour = { rate: of('labourRate'), amount: of('labourAmount') };
    this.otherRates = columnsOf(this.found.otherRate)
      .map((column) => this.layout.indexOf(column))
      .filter((index) => index !== NO_COLUMN);
    const otherRates = this.otherRates.map((index) => index + this.side.shift);
    const isSplit = material.rate !== null && labour.rate !== null;
    const parts = isSplit ? { material, labour, otherRates } : null;
    const amount = of('amount');
    // A bill with no column for prices gets them in the first free one.
    const rate = of('rate') ?? (parts || amount !== null ? null : this.table.profiles.length);
    this.columns = {
      quantity: of('quantity'),
      bidQuantity: of('bidQuantity'),
      rate,
      amount,
      parts,
    };
    this.rateLetters = columnLetters(rate ?? parts?.material.rate ?? amount ?? 0);
  }
}
