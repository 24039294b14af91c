import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { filledTexts } from './cell-kind';
import { COLUMN_ROLES } from './choices';
import type { Columns } from './find-columns';
import type { Table } from './table';

/** Past the end of every row, so that a column that a list lacks reads as empty. */
export const NO_COLUMN = 1_000;

type Role = keyof Columns;
const ROLES: readonly Role[] = [...COLUMN_ROLES, 'priceBasis'];
const LONGEST_LABEL = 100;
const SPLIT_NUMBER = /\d,\d+(?:\.\d+)?\D{0,4}$/;

/** Where the cells of each role are, in the part of the sheet that is being read. */
export class Layout {
  readonly at: Record<Role, number>;
  private readonly labels: Set<string>;
  /** How many cells a row of a text file should have at most. */
  private readonly width: number;

  constructor(private readonly table: Table) {
    const { columns, header, sheet } = table;
    const indexes = ROLES.map((role) => [role, columns[role]?.column.index ?? NO_COLUMN]);
    this.at = Object.fromEntries(indexes) as Record<Role, number>;
    this.labels = new Set(header.rows.flatMap(({ cells }) => cells.map(labelOf)).filter(Boolean));
    this.width = sheet.text && header.rows.length > 0 ? header.labels.length : Infinity;
  }

  /** Whether the row repeats the header. If it has the columns in another order, that now holds. */
  takeHeader(cells: Cell[]): boolean {
    const labels = cells.map(labelOf);
    const repeated = labels.filter((label) => this.labels.has(label));
    if (repeated.length < 2 || new Set(repeated).size < 2) return false;
    for (const role of ROLES) {
      const label = labelOf(this.table.columns[role]?.column.header);
      const index = label && labels[this.at[role]] !== label ? labels.indexOf(label) : -1;
      if (index >= 0) this.at[role] = index;
    }
    return true;
  }

  /** A separator in a cell without quotes shifts the rest of the row, as in 12,50 between commas. */
  isShifted(cells: Cell[]): boolean {
    if (cells.length <= this.width) return false;
    const { price, category } = this.at;
    const { sheet, profiles } = this.table;
    const splitsPrice =
      sheet.text?.separator === ',' &&
      SPLIT_NUMBER.test(`${cellText(cells[price])},${cellText(cells[price + 1])}`);
    if (filledTexts(cells.slice(this.width)).length === 0)
      return splitsPrice && category === price + 1;
    const mostRowsAreWider = (profiles[this.width]?.filled ?? 0) > 0.5;
    return splitsPrice || !mostRowsAreWider;
  }
}

function labelOf(cell: Cell | undefined): string {
  return typeof cell === 'string' && cell.length <= LONGEST_LABEL ? cell.trim().toLowerCase() : '';
}
