import type { Cell } from '@/spreadsheet/read/cells';

import { COLUMN_ROLES, type ColumnRole } from '../pricelist/choices';
import { basisInHeader } from '../pricelist/price-basis';
import type { Table } from '../pricelist/table';
import { hasNumber } from './cell-kind';
import { headerMeaning } from './header-meaning';

/** Past the end of every row, so that a column that a list lacks reads as empty. */
export const NO_COLUMN = 1_000;

const LONGEST_LABEL = 100;

/** Where the cells of each role are, in the part of the sheet that is being read. */
export class Layout {
  readonly at: Record<ColumnRole, number>;
  private readonly labels: Set<string>;
  /** How many cells a row of a text file should have. */
  width: number | undefined;
  /** The 100 of "Price per 100", or the empty string. */
  basis: string;
  private readonly notHeaders = new Set<string>();

  constructor(private readonly table: Table) {
    const { columns, header, sheet } = table;
    const indexes = COLUMN_ROLES.map((role) => [role, columns[role]?.column.index ?? NO_COLUMN]);
    this.at = Object.fromEntries(indexes) as Record<ColumnRole, number>;
    this.labels = new Set(header.rows.flatMap(({ cells }) => cells.map(labelOf)).filter(Boolean));
    this.basis = basisInHeader(columns.price?.column.header ?? '');
    if (sheet.text && header.rows.length > 0) this.width = header.labels.length;
  }

  /** Whether the row repeats the header, or heads a further table. Its order then holds. */
  takeHeader(cells: Cell[]): boolean {
    const labels = cells.map(labelOf);
    const repeated = labels.filter((label) => this.labels.has(label));
    const isRepeat = repeated.length > 1 && new Set(repeated).size > 1;
    if (!isRepeat && !this.headsTable(cells, labels)) return false;
    // One row of a split header tells too little of where the columns are.
    if (isRepeat && this.table.header.rows.length > 1) return true;
    for (const role of COLUMN_ROLES) this.at[role] = this.placeOf(role, labels);
    this.basis = basisInHeader(labels[this.at.price] ?? '');
    this.width &&= cells.length;
    return true;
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
  private placeOf(role: ColumnRole, labels: string[]): number {
    const column = this.table.columns[role]?.column;
    if (!column) return NO_COLUMN;
    const { index, header, meaning } = column;
    const [label, labelThere = ''] = [labelOf(header), labels[index]];
    if (label === '' || labelThere === label) return index;
    if (labels.includes(label)) return labels.indexOf(label);
    const meansSame = (other: string) => headerMeaning(other).main === meaning.main;
    if (labelThere === '' || meansSame(labelThere)) return index;
    if (meaning.main && labels.some(meansSame)) return labels.findIndex(meansSame);
    // The description of a further table is often headed by that table's name.
    return role === 'description' || role === 'code' ? index : NO_COLUMN;
  }
}

function labelOf(cell: Cell | undefined): string {
  return typeof cell === 'string' && cell.length <= LONGEST_LABEL ? cell.trim().toLowerCase() : '';
}
