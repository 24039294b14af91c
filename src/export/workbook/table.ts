import {
  detailsOnPaper,
  isOpenOption,
  type Printable,
  type PrintedRow,
  rowsOnPaper,
} from '@/domain/documents/printable';
import type { Cell } from '@/spreadsheet/write/sheet';

import { sumsOver, toCents } from './formulas';
import { type Grid, TALLEST_ROW } from './grid';
import { percentFormat, ROW_STYLES, type RowStyles } from './styles';

const LINE_HEIGHT = 18;
const PADDING = 5;
/** Shorter text is not worth measuring twice. */
const LONG_TEXT = 200;

/** Where the counted rows are, by their numbers in the sheet. */
export interface TableRange {
  first: number;
  last: number;
  /** Each open option, with the last row that stood above it in the document. */
  options: { row: PrintedRow; lastAbove: number }[];
}

export function addTable(grid: Grid, printable: Printable): TableRange {
  grid.add(
    grid.columns.map(({ key, label }) => ({ text: label, style: ROW_STYLES.header[key] })),
    PADDING,
    21,
  );
  const first = grid.nextRow;
  const options: TableRange['options'] = [];
  let sectionTotal: { cell: Cell | undefined; first: number } | undefined;
  let above: PrintedRow['kind'] | undefined;

  function closeSection() {
    // With section totals only there is nothing to add up: the totals are the figures.
    if (!sectionTotal?.cell || grid.indexOf('unit') < 0) return;
    sectionTotal.cell.formula = sumsOver(grid, sectionTotal.first, grid.nextRow - 1).work();
  }

  for (const row of rowsOnPaper(printable)) {
    if (isOpenOption(row)) {
      options.push({ row, lastAbove: grid.nextRow - 1 });
      continue;
    }
    if (above !== 'section') grid.startBlock();
    if (row.kind === 'section') {
      closeSection();
      const cell = addSection(grid, row);
      sectionTotal = { cell, first: grid.nextRow };
    } else {
      const isApart = sectionTotal && above === 'work' && row.kind === 'percent';
      addLine(
        grid,
        row,
        { first, last: grid.nextRow - 1 },
        isApart ? ROW_STYLES.apart : ROW_STYLES.line,
      );
    }
    above = row.kind;
  }
  closeSection();
  return { first, last: grid.nextRow - 1, options };
}

export function addOptions(grid: Grid, heading: string, { first, options }: TableRange): void {
  options.forEach(({ row, lastAbove }, index) => {
    grid.startBlock();
    if (index === 0) {
      grid.skip(14);
      addSection(grid, { kind: 'section', description: heading });
    }
    addLine(grid, row, { first, last: lastAbove }, ROW_STYLES.line);
  });
}

/** Returns the cell of its total. */
function addSection(grid: Grid, { description, amount }: PrintedRow): Cell | undefined {
  const { section } = ROW_STYLES;
  const total = amount && { number: amount.value, style: section.amount };
  const span = grid.columns.length - (total ? 1 : 0);
  grid.add([{ text: description, style: section.description, span }, total ?? null], PADDING, 21);
  return total;
}

function addLine(
  grid: Grid,
  row: PrintedRow,
  above: { first: number; last: number },
  styles: RowStyles,
) {
  const text = detailsOnPaper(row).join('\n');
  let cells = lineCells(grid, row, text ? ROW_STYLES.opening : styles);
  if (row.description.length > LONG_TEXT && grid.heightOf(cells) + PADDING > TALLEST_ROW) {
    cells = lineCells(grid, row, ROW_STYLES.tall);
  }
  const [price, amount] = [cells[grid.indexOf('unitPrice')], cells[grid.indexOf('amount')]];
  if (price && amount && row.quantity && !row.isCredit) {
    const product = `${grid.letterOf('quantity')}${grid.nextRow}*${grid.letterOf('unitPrice')}${grid.nextRow}`;
    amount.formula = toCents(row.kind === 'percent' ? `${product}/100` : product);
    if (row.kind === 'percent')
      price.formula = sumsOver(grid, above.first, above.last).chargedWork();
  }
  if (!text) return grid.add(cells, PADDING, LINE_HEIGHT);

  grid.add(cells, PADDING / 2);
  grid.add(
    grid.columns.map(({ key }) => ({
      text: key === 'description' ? text : '',
      style: ROW_STYLES.details[key],
    })),
    PADDING / 2 + 1,
  );
}

function lineCells(grid: Grid, row: PrintedRow, styles: RowStyles): Cell[] {
  return grid.columns.map(({ key }) => {
    const content = row[key];
    const style = styles[key];
    if (typeof content !== 'object') return { text: content, style };
    return {
      number: content.value,
      style: key === 'rate' ? { ...style, format: percentFormat(content) } : style,
    };
  });
}
