import type { CellObject } from '@e965/xlsx';

import { forEachInSteps } from '@/pacing/pace';

import { addRow, type Cell, type Row, type Workbook } from '../cells';
import { fillDown } from '../merges';
import { EPOCH_1900, EPOCH_1904, type NumberFormat, numberFormat } from '../number-format';
import { Refusal } from '../refusal';
import { loadSheetJs, readWithSheetJs, toRow } from './read';

/** Excel 5 to 2003. SheetJS reads the whole file in one step. */
export async function openXls(bytes: Uint8Array): Promise<Workbook> {
  await loadSheetJs();
  const book = readWithSheetJs(bytes, { type: 'array', cellNF: true, cellText: false });
  if (book.SheetNames.length === 0) throw new Refusal('damaged');
  const epoch = book.Workbook?.WBProps?.date1904 ? EPOCH_1904 : EPOCH_1900;
  const formats = new Map<string, NumberFormat | null>();

  function numberCell({ v, z = '' }: CellObject): Cell {
    const [value, code] = [Number(v), String(z)];
    if (!Number.isFinite(value)) return '#NUM!';
    if (!formats.has(code)) formats.set(code, numberFormat(0, code, epoch));
    const format = formats.get(code);
    return format ? { value, format } : value;
  }

  return {
    sheets: book.SheetNames.map((name, index) => ({
      name,
      hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
    })),
    async readSheet(index, pace) {
      const sheet = book.Sheets[book.SheetNames[index] ?? ''];
      if (!sheet) throw new Refusal('damaged');
      const rows: Row[] = [];
      // A chart has data too, but no rows of its own.
      const data = (sheet['!type'] === 'chart' ? [] : (sheet['!data'] ?? [])) as CellObject[][];
      await forEachInSteps(data, pace, (cells, at) => {
        const row = toRow(at + 1, cells, numberCell);
        if (row.cells.length > 0) addRow(rows, row);
      });
      for (const { s: first, e: last } of sheet['!merges'] ?? []) {
        fillDown(rows, first.c, first.r + 1, last.r + 1);
      }
      return { rows };
    },
  };
}
