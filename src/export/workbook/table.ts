import { outline } from '@/domain/documents/outline';
import {
  type ColumnKey,
  detailsOnPaper,
  type Figure,
  type Printable,
  type PrintedRow,
  rowsOnPaper,
} from '@/domain/documents/printable';
import { DECIMALS, parseDecimal, priceDecimals } from '@/domain/numbers/decimal';
import type { Cell, CellStyle } from '@/spreadsheet/write/sheet';

import { sumsOver, toAmount } from './formulas';
import { type Grid, TALLEST_ROW } from './grid';
import { percentFormat, type RowStyles } from './styles';

const LINE_HEIGHT = 18;
const PADDING = 5;
/** Shorter text is not worth measuring twice. */
const LONG_TEXT = 200;

/** With more, a formula would pass Excel's length. */
const MOST_RUNS = 40;

/** Rows of the sheet that follow each other, by their numbers. */
interface Run {
  first: number;
  last: number;
}

/** Where the counted rows are, by their numbers in the sheet. */
export interface TableRange {
  first: number;
  last: number;
  /** Each row that the total leaves out, with the last row that stood above it in the document. */
  options: { row: PrintedRow; lastAbove: number }[];
}

export function addTable(grid: Grid, printable: Printable): TableRange {
  grid.add(
    grid.columns.map(({ key, label }) => ({ text: label, style: grid.styles.header[key] })),
    PADDING,
    21,
  );
  const first = grid.nextRow;
  const rows = rowsOnPaper(printable);
  const { sections, parents } = outline(rows);
  const isItemised = grid.indexOf('unit') >= 0;
  const options: TableRange['options'] = [];
  const sectionTotals = new Map<number, Cell | undefined>();
  /** For each row, the sheet's row at which it starts, or would if it were counted. */
  const starts: number[] = [];
  const workRows = new Map<PrintedRow, number>();
  let above: PrintedRow['kind'] | undefined;

  rows.forEach((printed, index) => {
    starts.push(grid.nextRow);
    if (printed.isLeftOut) return void options.push({ row: printed, lastAbove: grid.nextRow - 1 });
    const isInSectionTotal = printed.depth > 0 && printed.kind !== 'percent';
    const row = !isItemised && isInSectionTotal ? withAmountAsText(printed) : printed;
    if (above !== 'section') grid.startBlock();
    if (row.kind === 'section') sectionTotals.set(index, addSection(grid, row));
    else {
      const isApart = parents[index] && above === 'work' && row.kind === 'percent';
      if (row.kind === 'work') workRows.set(printed, grid.nextRow);
      const base = row.baseRows
        ? runsOf(
            row.baseRows.flatMap((at) => printable.rows[at] ?? []),
            workRows,
          )
        : [{ first, last: grid.nextRow - 1 }];
      const styles = isApart ? grid.styles.apart : grid.styles.line;
      addLine(grid, row, row.baseRows === null ? null : base, styles);
    }
    above = row.kind;
  });

  // With section totals only there is nothing to add up: the totals are the figures.
  for (const { index, end } of isItemised ? sections.values() : []) {
    const cell = sectionTotals.get(index);
    const [from = grid.nextRow, to = grid.nextRow] = [starts[index + 1], starts[end]];
    if (cell) cell.formula = sumsOver(grid, from, to - 1).work();
  }
  return { first, last: grid.nextRow - 1, options };
}

/** Where a percentage's own rows stand, or null where no formula can name them all. */
function runsOf(base: PrintedRow[], workRows: ReadonlyMap<PrintedRow, number>): Run[] | null {
  const waiting = new Set(base.filter(({ isLeftOut }) => !isLeftOut));
  const runs: Run[] = [];
  let run: Run | null = null;
  for (const [row, number] of workRows) {
    if (!waiting.delete(row)) run = null;
    else if (run) run.last = number;
    else runs.push((run = { first: number, last: number }));
  }
  return waiting.size === 0 && runs.length <= MOST_RUNS ? runs : null;
}

function chargedWorkIn(grid: Grid, runs: Run[], column?: 'taxed'): string {
  const sums = runs.map(({ first, last }) => sumsOver(grid, first, last, column).chargedWork());
  return sums.length > 1 ? `(${sums.join('+')})` : (sums[0] ?? '0');
}

/** Without lines the subtotal adds up the whole column, where this amount would be counted twice. */
function withAmountAsText(row: PrintedRow): PrintedRow {
  return row.amount ? { ...row, amount: { ...row.amount, value: '' } } : row;
}

function figureCell({ value, text }: Figure, style: CellStyle): Cell {
  return value ? { number: value, style } : { text, style };
}

export function addOptions(grid: Grid, heading: string, { first, options }: TableRange): void {
  options.forEach(({ row, lastAbove }, index) => {
    grid.startBlock();
    if (index === 0) {
      grid.skip(14);
      addSection(grid, { kind: 'section', depth: 0, description: heading });
    }
    if (row.kind === 'section') addSection(grid, row);
    else
      addLine(
        grid,
        row,
        row.baseRows === undefined ? [{ first, last: lastAbove }] : null,
        grid.styles.line,
      );
  });
}

/** Returns the cell of its total. */
function addSection(grid: Grid, row: PrintedRow): Cell | undefined {
  const styles = row.depth > 0 ? grid.styles.subSection : grid.styles.section;
  const total = row.amount && figureCell(row.amount, styles.amount);
  const span = grid.columns.length - (total ? 1 : 0);
  const text = [row.description, ...detailsOnPaper(row)].join('\n');
  grid.add([{ text, style: styles.description, span }, total ?? null], PADDING, 21);
  return total;
}

function addLine(grid: Grid, row: PrintedRow, base: Run[] | null, styles: RowStyles) {
  const text = detailsOnPaper(row).join('\n');
  let cells = lineCells(grid, row, text ? grid.styles.opening : styles);
  if (row.description.length > LONG_TEXT && grid.heightOf(cells) + PADDING > TALLEST_ROW) {
    cells = lineCells(grid, row, grid.styles.tall);
  }
  const [price, amount] = [cells[grid.indexOf('unitPrice')], cells[grid.indexOf('amount')]];
  if (price && amount && row.quantity && !row.isCredit) {
    const product = `${grid.letterOf('quantity')}${grid.nextRow}*${grid.letterOf('unitPrice')}${grid.nextRow}`;
    amount.formula = toAmount(row.kind === 'percent' ? `${product}/100` : product, grid);
    if (row.kind === 'percent' && base) price.formula = chargedWorkIn(grid, base);
    const taxed = cells[grid.indexOf('taxed')];
    if (taxed && base) taxed.formula = taxedFormula(grid, row, base);
  }
  if (!text) return grid.add(cells, PADDING, LINE_HEIGHT);

  grid.add(cells, PADDING / 2);
  grid.add(
    grid.columns.map(({ key }) => ({
      text: key === 'description' ? text : '',
      style: grid.styles.details[key],
    })),
    PADDING / 2 + 1,
  );
}

/** The taxed part of the row that is about to be added. It keeps its share of a price that is changed. */
function taxedFormula(grid: Grid, row: PrintedRow, base: Run[]): string {
  const cell = (key: ColumnKey) => `${grid.letterOf(key)}${grid.nextRow}`;
  if (row.kind === 'percent') {
    return toAmount(`${cell('quantity')}*${chargedWorkIn(grid, base, 'taxed')}/100`, grid);
  }
  if (row.taxedPrice === undefined) return cell('amount');
  const price = parseDecimal(row.taxedPrice, DECIMALS.price);
  if (price === 0n) return '0';
  const share = `${cell('unitPrice')}*${row.taxedPrice}/${row.unitPrice?.value}`;
  return toAmount(
    `${cell('quantity')}*ROUND(${share},${priceDecimals(price, grid.decimals)})`,
    grid,
  );
}

function lineCells(grid: Grid, row: PrintedRow, styles: RowStyles): Cell[] {
  return grid.columns.map(({ key }) => {
    const content = row[key];
    const style = styles[key];
    if (typeof content !== 'object') return { text: content, style };
    return figureCell(
      content,
      key === 'rate' ? { ...style, format: percentFormat(content) } : style,
    );
  });
}
