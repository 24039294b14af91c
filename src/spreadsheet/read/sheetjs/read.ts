import type { CellObject, ParsingOptions } from '@e965/xlsx';

import { type Cell, clipped, type Row } from '../cells';
import { LIMITS, Refusal } from '../refusal';

let sheetJs: typeof import('./sheetjs');

/** SheetJS is large, so it is loaded only for the files that need it. Call this before the rest. */
export async function loadSheetJs(): Promise<void> {
  sheetJs = await import('./sheetjs');
}

export function readWithSheetJs(data: Uint8Array | string, options: ParsingOptions) {
  try {
    return sheetJs.read(data, { dense: true, cellFormula: false, cellHTML: false, ...options });
  } catch (error) {
    throw new Refusal(/password|encrypt/i.test(String(error)) ? 'passwordProtected' : 'damaged');
  }
}

/** One of SheetJS's rows as ours. Numbers and dates are left to `numberCell`. */
export function toRow(
  number: number,
  source: readonly (CellObject | undefined)[],
  numberCell: (cell: CellObject) => Cell,
): Row {
  const row: Row = { number, cells: [] };
  source.slice(0, LIMITS.columns).forEach((given, column) => {
    if (given?.v === undefined || given.v === null || given.v === '') return;
    while (row.cells.length < column) row.cells.push('');
    if (given.t === 'n' || given.t === 'd') row.cells.push(numberCell(given));
    else row.cells.push(clipped(textOf(given), row));
  });
  return row;
}

function textOf(cell: CellObject): string {
  if (cell.t === 'b') return cell.v ? 'TRUE' : 'FALSE';
  if (cell.t === 'e') return sheetJs.utils.format_cell(cell);
  return String(cell.v).replace(/\r\n?/g, '\n').replaceAll('\0', '');
}
