import type { Logo } from '@/domain/directory/logo';
import type { Printable } from '@/domain/documents/printable';
import type { Sheet } from '@/spreadsheet/write/sheet';
import { PAGE_MARGIN } from '@/spreadsheet/write/worksheet';

import { PAPER } from '../paper';
import { Grid } from './grid';
import { addClosing, addLetterhead } from './letterhead';
import { addOptions, addTable } from './table';
import { addTotals } from './totals';

/** In points: about half of a laptop's window. */
const TALLEST_FROZEN = 280;

const POINTS_PER_DIGIT = 5.25;

export function toSheet(printable: Printable, logo: Logo | null): Sheet {
  const grid = new Grid(printable);
  const picture = addLetterhead(grid, printable, logo);
  const headerRow = grid.rows.length;
  const table = addTable(grid, printable);
  addTotals(grid, printable, table);
  addOptions(grid, printable.optionsHeading, table);
  const sketch = addClosing(grid, printable);

  return {
    name: printable.name,
    columns: grid.columns,
    rows: grid.rows,
    headerRow,
    leavesHeaderUnfrozen: grid.heightBetween(0, headerRow) > TALLEST_FROZEN,
    hidesGrid: true,
    paper: printable.paper,
    footer: `${printable.heading} ${printable.number}`,
    pageStarts: grid.pageStarts(
      pageHeight(grid, printable),
      grid.heightBetween(headerRow, headerRow + 1),
    ),
    picture,
    sketch,
  };
}

/** How much of the sheet fits a page, once it is shrunk to one page wide. */
function pageHeight({ columns }: Grid, { paper }: Printable): number {
  const { width, height } = PAPER[paper];
  const sheetWidth = columns.reduce((sum, column) => sum + column.width, 0) * POINTS_PER_DIGIT;
  return (height - 2 * PAGE_MARGIN) * Math.max(1, sheetWidth / (width - 2 * PAGE_MARGIN));
}
