import { type CellObject, type ParsingOptions, read, set_cptable, utils } from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';

import { type Cell, clipped, type Row } from '../cells';
import { LIMITS, Refusal } from '../refusal';

// Workbooks from before Excel 97 hold their text in the code page of their country.
set_cptable(codePages);

export function readWithSheetJs(data: Uint8Array | string, options: ParsingOptions) {
  try {
    return read(data, { dense: true, cellFormula: false, cellHTML: false, ...options });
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
  if (cell.t === 'e') return utils.format_cell(cell);
  return String(cell.v).replace(/\r\n?/g, '\n').replaceAll('\0', '');
}
