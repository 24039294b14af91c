import type { BillPercentage, BillPosition } from '@/domain/bills/bill';
import type { FigureColumns, RatePlace, SumRow } from '@/domain/bills/workbook-layout';
import type { WorkbookEditor } from '@/spreadsheet/edit/editor';

import { Field } from './cells';

export type Placed = (BillPosition | BillPercentage) & { cell: RatePlace };
export type Part = 'whole' | 'material' | 'labour';

/** Excel's limits on a function's arguments and a formula's length. */
const MOST = { ranges: 250, characters: 8_000 };

/** The columns that hold a row's amount, or one part of it. */
export function amountColumns({ amount, parts }: FigureColumns, part: Part): number[] {
  const both = [parts?.material.amount, parts?.labour.amount];
  const columns = part !== 'whole' ? [parts?.[part].amount] : amount === null ? both : [amount];
  return columns.filter((column) => typeof column === 'number');
}

/** Writes formulas that add up the amounts of some items, and no subtotal or option between them. */
export class AmountAdder {
  private readonly sumRows: Set<string>;

  constructor(
    private readonly book: WorkbookEditor,
    sums: readonly SumRow[],
  ) {
    this.sumRows = new Set(sums.map(({ sheet, row }) => `${sheet}!${row}`));
  }

  /** For a cell on the sheet `from`. Undefined where there is nothing to add, or too much for one formula. */
  formula(items: Placed[], part: Part, from: string): string | undefined {
    const runs: { first: Field; last: Field; isSubtracted?: boolean }[] = [];
    for (const side of [0, 1]) {
      for (const { cell } of items) {
        const column = amountColumns(cell.columns, part)[side];
        if (column === undefined) continue;
        const [field, run] = [new Field(this.book, cell, column), runs.at(-1)];
        const { isSubtracted } = cell;
        if (run && !run.isSubtracted && !isSubtracted && this.adjoins(run.last, field))
          run.last = field;
        else runs.push({ first: field, last: field, isSubtracted });
      }
    }
    const ranges = runs.map(({ first, last, isSubtracted }) => {
      const { name } = first.sheet;
      const sheet = name === from ? '' : `'${name.replaceAll("'", "''")}'!`;
      return `${isSubtracted ? '-' : ''}${sheet}${first.address}${last === first ? '' : `:${last.address}`}`;
    });
    const sums: string[] = [];
    while (ranges.length > 0) sums.push(`SUM(${ranges.splice(0, MOST.ranges).join(',')})`);
    const formula = sums.length > 1 ? `(${sums.join('+')})` : sums[0];
    return formula && formula.length <= MOST.characters ? formula : undefined;
  }

  private adjoins(above: Field, { sheet, column, row }: Field): boolean {
    if (above.sheet !== sheet || above.column !== column || above.row >= row) return false;
    for (let between = above.row + 1; between < row; between++) {
      const value = sheet.cell(between, column)?.value;
      const hasFigure =
        typeof value === 'number'
          ? value !== 0
          : value === undefined && sheet.cell(between, column);
      if (hasFigure || this.sumRows.has(`${sheet.name}!${between}`)) return false;
    }
    return true;
  }
}
