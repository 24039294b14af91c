import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { hasLetter, hasNumber, NO_COLUMN } from './cell-kind';
import { type ColumnProfile, type Found, mentions } from './column-profile';
import { headerMeaning } from './header-meaning';
import { basisInCell, basisInHeader } from './price-basis';
import type { Table } from './table';
import { isPackage } from './trade-units';

/** The roles that any priced table may have. */
export type CommonRole =
  'code' | 'description' | 'unit' | 'price' | 'category' | 'priceBasis' | 'packSize';

const NOT_MANY = /^(?:1(?:[.,]0{1,2})?$|[^1-9])/;
const LONGEST_LABEL = 100;

/** Where the cells of each role are, in the part of the sheet that is being read. */
export class Layout<Role extends string = CommonRole> {
  readonly at = {} as Record<Role | CommonRole, number>;
  /** How many cells a row of a text file should have. */
  width: number | undefined;
  /** The price's header in a further table. Empty in the first. */
  furtherHeader = '';
  /** The 100 of "Price per 100", or the empty string. */
  private basis: string;
  private readonly isPricedByPack: boolean;
  private readonly labels: Set<string>;
  private readonly notHeaders = new Set<string>();
  /** Where a further header has put the first one's columns. */
  private moved: Map<ColumnProfile, number> | undefined;

  /** `usualBasis` holds where the price's header names none. */
  constructor(
    readonly table: Table,
    private readonly roles: readonly (Role | CommonRole)[],
    private readonly columns: Partial<Record<Role | CommonRole, Found>>,
    private readonly usualBasis = '',
  ) {
    const { header, sheet } = table;
    this.placeRoles();
    this.labels = new Set(header.rows.flatMap(({ cells }) => cells.map(labelOf)).filter(Boolean));
    this.basis = basisInHeader(columns.price?.column.header ?? '');
    this.isPricedByPack = columns.price !== undefined && mentions(columns.price.column, 'packSize');
    if (sheet.text && header.rows.length > 0) this.width = header.labels.length;
  }

  indexOf(column: ColumnProfile | undefined): number {
    return column ? (this.moved?.get(column) ?? column.index) : NO_COLUMN;
  }

  /** A price for 100 pieces is never divided: its unit becomes "100 pcs". */
  pricedUnit(cells: Cell[], unit: string, ofChapter = '', ofItem = ''): string {
    const { priceBasis, packSize, price } = this.at;
    const inRow = basisInCell(cells[price]) || ofItem;
    let basis = inRow || ofChapter || this.basis || this.usualBasis;
    if (priceBasis !== NO_COLUMN) basis = cellText(cells[priceBasis]) || inRow;
    else if (this.isPricedByPack && !isPackage(unit)) basis = cellText(cells[packSize]);
    if (basis === '' || NOT_MANY.test(basis) || unit.startsWith(basis)) return unit;
    return hasLetter(basis) ? basis : `${basis} ${unit}`;
  }

  /** Whether the row repeats the header, or heads a further table. Its order then holds. */
  takeHeader(cells: Cell[]): boolean {
    const labels = cells.map(labelOf);
    const repeated = labels.filter((label) => this.labels.has(label));
    const isRepeat = repeated.length > 1 && new Set(repeated).size > 1;
    if (!isRepeat && !this.headsTable(cells, labels)) return false;
    // One row of a split header tells too little of where the columns are.
    if (isRepeat && this.table.header.rows.length > 1) return true;
    this.moved = new Map(
      this.table.profiles.map((column) => [column, this.placeAmong(labels, column)]),
    );
    this.placeRoles();
    this.basis = basisInHeader(labels[this.at.price] ?? '');
    this.furtherHeader = cellText(cells[this.at.price]);
    this.width &&= cells.length;
    return true;
  }

  private placeRoles(): void {
    for (const role of this.roles) this.at[role] = this.indexOf(this.columns[role]?.column);
  }

  private headsTable(cells: Cell[], labels: string[]): boolean {
    const abovePrices = labels[this.at.price];
    // "Price on request" may stand in thousands of rows, and a header's words are slow to look up.
    if (!abovePrices || this.notHeaders.has(abovePrices) || hasNumber(cells)) return false;
    const meanings = labels.map(headerMeaning).filter(({ complete }) => complete);
    const isHeader = ['price', 'unit'].every((role) => meanings.some(({ main }) => main === role));
    if (!isHeader) this.notHeaders.add(abovePrices);
    return isHeader;
  }

  /** By the first header's own words, else by words that mean the same. */
  private placeAmong(labels: string[], column: ColumnProfile): number {
    const { index, header, meaning } = column;
    const [label, labelThere = ''] = [labelOf(header), labels[index]];
    if (label === '' || labelThere === label) return index;
    if (labels.includes(label)) return labels.indexOf(label);
    const meansSame = (other: string) => headerMeaning(other).main === meaning.main;
    if (labelThere === '' || meansSame(labelThere)) return index;
    if (meaning.main && labels.some(meansSame)) return labels.findIndex(meansSame);
    // The description of a further table is often headed by that table's name.
    const { description, code } = this.columns;
    return column === description?.column || column === code?.column ? index : NO_COLUMN;
  }
}

function labelOf(cell: Cell | undefined): string {
  return typeof cell === 'string' && cell.length <= LONGEST_LABEL ? cell.trim().toLowerCase() : '';
}
