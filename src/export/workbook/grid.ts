import type { ColumnKey, Printable } from '@/domain/documents/printable';
import { columnLetters } from '@/spreadsheet/read/column-letters';
import type { Cell, Row } from '@/spreadsheet/write/sheet';

import { rowStylesFor } from './styles';
import { textHeight } from './text-height';

/** In digits. A little wider than the paper, so that one page wide fills it. */
const PAGE_WIDTH = 100;
const LEAST_DESCRIPTION = 36;
/** The columns right of the description also hold the letterhead's right half. */
const LEAST_RIGHT = 38;
const WIDTHS: Record<Exclude<ColumnKey, 'description'>, [least: number, most: number]> = {
  code: [8, 18],
  packs: [12, 24],
  quantity: [10, 16],
  unit: [8, 14],
  unitPrice: [11, 30],
  taxed: [11, 30],
  rate: [8, 11],
  amount: [14, 40],
};
/** Excel allows 409 points. Taller text is merged over rows short enough to fill pages evenly. */
export const TALLEST_ROW = 400;
const SLICE_HEIGHT = 100;

/** The sheet as it is built, from top to bottom. */
export class Grid {
  readonly rows: Row[] = [];
  readonly columns: { key: ColumnKey; label: string; width: number }[];
  /** How many columns the code and the description take. */
  readonly left: number;
  readonly right: number;
  /** How many decimals amounts have. */
  readonly decimals: number;
  readonly styles: ReturnType<typeof rowStylesFor>;
  /** Where a page may start: the indexes of the rows that do not belong with the one above. */
  private readonly blockStarts: number[] = [];

  constructor(printable: Printable) {
    this.columns = sizedColumns(printable);
    this.decimals = printable.decimals;
    this.styles = rowStylesFor(printable.decimals);
    this.left = this.indexOf('description') + 1;
    this.right = this.columns.length - this.left;
  }

  /** The number that formulas give the row that is added next. */
  get nextRow(): number {
    return this.rows.length + 1;
  }

  indexOf(key: ColumnKey): number {
    return this.columns.findIndex((column) => column.key === key);
  }

  letterOf(key: ColumnKey): string {
    return columnLetters(this.indexOf(key));
  }

  startBlock(): void {
    this.blockStarts.push(this.rows.length);
  }

  skip(height: number): void {
    this.rows.push({ cells: [], height });
  }

  /** Adds a row tall enough for its text. */
  add(cells: (Cell | null)[], padding = 0, least = 0): void {
    const height = Math.ceil(Math.max(least, this.heightOf(cells) + padding));
    if (height <= TALLEST_ROW) {
      this.rows.push({ cells, height });
      return;
    }
    const rowSpan = Math.ceil(height / SLICE_HEIGHT);
    const slice = Math.ceil(height / rowSpan);
    this.rows.push({
      cells: cells.map((cell) => (cell?.text ? { ...cell, rowSpan } : cell)),
      height: slice,
    });
    for (let added = 1; added < rowSpan; added++) this.skip(slice);
  }

  heightOf(cells: (Cell | null)[]): number {
    let [tallest, column] = [0, 0];
    for (const cell of cells) {
      const first = column;
      column += cell?.span ?? 1;
      if (!cell?.text) continue;
      let width = 0;
      for (let at = first; at < column; at++) width += this.columns[at]?.width ?? 0;
      tallest = Math.max(tallest, textHeight(cell.text, width, cell.style));
    }
    return tallest;
  }

  heightBetween(start: number, end = this.rows.length): number {
    let height = 0;
    for (let at = start; at < end; at++) height += this.rows[at]?.height ?? 0;
    return height;
  }

  /** Breaks pages between blocks, so that a line keeps its note and the totals stay together. */
  pageStarts(pageHeight: number, repeatedHeight: number): number[] {
    const starts: number[] = [];
    let used = this.heightBetween(0, this.blockStarts[0]);
    this.blockStarts.forEach((start, index) => {
      const end = this.blockStarts[index + 1] ?? this.rows.length;
      const height = this.heightBetween(start, end);
      const fitsAPage = height + repeatedHeight <= pageHeight;
      for (let at = start; at < end; at++) {
        const own = this.rows[at]?.height ?? 0;
        if (used + (at === start && fitsAPage ? height : own) > pageHeight) {
          starts.push(at);
          used = repeatedHeight;
        }
        used += own;
      }
    });
    return starts;
  }
}

function sizedColumns({ columns, rows, totals }: Printable) {
  const shown = [...columns];
  const has = (key: ColumnKey) => shown.some((column) => column.key === key);
  // The totals put their rates beside their amounts, even where the lines show neither.
  if (!has('amount') && (totals.length > 0 || !has('quantity')))
    shown.push({ key: 'amount', label: '' });
  if (!has('quantity')) shown.splice(-1, 0, { key: 'rate', label: '' });

  const sized = shown.map((column) => {
    const { key } = column;
    if (key === 'description') return { ...column, width: 0 };
    let longest = column.label.length;
    for (const row of rows) {
      const content = row[key];
      longest = Math.max(
        longest,
        (typeof content === 'object' ? content.text : content)?.length ?? 0,
      );
    }
    // The total is set larger than the rest, and a figure that does not fit shows as ###.
    if (key === 'amount')
      longest = Math.max(longest, ...totals.map(({ amount }) => amount.text.length * 1.25));
    const [least, most] = WIDTHS[key];
    return { ...column, width: Math.min(most, Math.max(least, Math.ceil(longest * 1.1) + 2)) };
  });

  const widthOf = (some: typeof sized) => some.reduce((sum, { width }) => sum + width, 0);
  const description = sized.findIndex(({ key }) => key === 'description');
  const right = sized.slice(description + 1);
  const spare = Math.max(0, LEAST_RIGHT - widthOf(right)) / right.length;
  for (const column of right) column.width += Math.ceil(spare);
  const rest = Math.max(LEAST_DESCRIPTION, PAGE_WIDTH - widthOf(sized));
  return sized.map((column, index) =>
    index === description ? { ...column, width: rest } : column,
  );
}
