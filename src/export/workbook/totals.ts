import type { Printable, PrintedTotal } from '@/domain/documents/printable';
import { decimalText } from '@/domain/numbers/decimal';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { sumsOver, toAmount } from './formulas';
import type { Grid } from './grid';
import { currencyFormat, percentFormat } from './styles';
import type { TableRange } from './table';

/** A share of the discount is a quotient, which has no last decimal. */
const SHARE_DECIMALS = 9;

/** Each total is a label, its rate where it has one, and a formula. */
export function addTotals(grid: Grid, { totals }: Printable, table: TableRange): void {
  if (totals.length === 0) return;
  // They continue the last line's block, so that they never start a page alone.
  grid.skip(8);
  const formulaOf = totalFormulas(grid, totals, table);
  const last = grid.columns.length - 1;
  // The label starts far enough to the left to have room.
  const start = grid.right > 2 ? grid.left : grid.left - 1;

  for (const total of totals) {
    const { kind, label, rate, amount } = total;
    const styles = kind === 'total' ? grid.styles.total : grid.styles.sum;
    const hasSign = kind === 'total' || kind === 'deposit';
    const labelStyle = {
      ...styles.description,
      align: start < grid.left ? 'right' : 'left',
    } as const;
    grid.add(
      [
        ...Array<null>(start).fill(null),
        { text: label, style: labelStyle, span: last - 1 - start },
        {
          number: rate?.value,
          style: rate ? { ...styles.rate, format: percentFormat(rate) } : styles.rate,
        },
        {
          number: amount.value,
          formula: formulaOf(total),
          style: hasSign
            ? { ...styles.amount, format: currencyFormat(amount, grid.decimals) }
            : styles.amount,
        },
      ],
      kind === 'total' ? 11 : 5,
    );
  }
}

/** Gives the formula of the row that is about to be added. Call it in the totals' order. */
function totalFormulas(grid: Grid, totals: PrintedTotal[], { first, last }: TableRange) {
  const sums = sumsOver(grid, first, last);
  const ofLines = grid.indexOf('unit') < 0 ? sums.all() : sums.lines();
  const cells: Partial<Record<PrintedTotal['kind'], string>> = {};
  const atRate = new Map<string | undefined, string>();
  const taxes: string[] = [];
  const { decimals } = grid;
  const least = decimalText(1, decimals);
  const hasRates = totals.some(({ kind }) => kind === 'netAtRate') && grid.indexOf('unit') >= 0;

  /** The amounts at a rate, or below or up to it. What is not taxed of a line counts at 0 %. */
  function sumAt(rate: string, comparison: '' | '<' | '<=' = ''): string {
    const criterion = comparison ? `"${comparison}"&${rate}` : rate;
    if (grid.indexOf('taxed') < 0) return sums.atRate(criterion);
    const taxed = sumsOver(grid, first, last, 'taxed');
    const untaxed = `(0${comparison || '='}${rate})*(${cells.subtotal}-${taxed.all()})`;
    return `ROUND(${taxed.atRate(criterion)}+${untaxed},${decimals})`;
  }

  function netAt(rate: string): string {
    const { discount, subtotal } = cells;
    const share = (below: '<' | '<=') =>
      toAmount(`${discount}*${sumAt(rate, below)}/MAX(${subtotal},${least})`, grid, SHARE_DECIMALS);
    return discount
      ? `ROUND(${sumAt(rate)}+${share('<=')}-${share('<')},${decimals})`
      : sumAt(rate);
  }

  return ({ kind, rate: percent, fixed, partOf }: PrintedTotal): string | undefined => {
    const cell = `${grid.letterOf('amount')}${grid.nextRow}`;
    const rate = `${columnLetters(grid.columns.length - 2)}${grid.nextRow}`;
    const { subtotal, discount, net = subtotal, total } = cells;
    cells[kind] = cell;

    switch (kind) {
      case 'subtotal':
        return ofLines;
      case 'discount':
        return fixed
          ? `-MIN(${fixed},MAX(${subtotal},0))`
          : `-${toAmount(`MAX(${subtotal},0)*${rate}/100`, grid)}`;
      case 'net':
        return `ROUND(${subtotal}+${discount},${decimals})`;
      case 'netAtRate':
        atRate.set(percent?.value, cell);
        return hasRates ? netAt(rate) : undefined;
      case 'tax':
        taxes.push(cell);
        return toAmount(`${atRate.get(partOf ?? percent?.value) ?? net}*${rate}/100`, grid);
      case 'rounding':
        return undefined;
      case 'total':
        return subtotal
          ? `ROUND(${[subtotal, discount, ...taxes, cells.rounding].filter(Boolean).join('+')},${decimals})`
          : ofLines;
      case 'deposit':
        return toAmount(`MAX(${total},0)*${rate}/100`, grid);
    }
  };
}
