import { utils, write } from 'xlsx';

const HEADER = ['Item', 'Description', 'Unit', 'Quantity', 'Rate', 'Amount'];

/** A client's workbook with these rows under the usual header. */
export function billWorkbook(rows) {
  const cells = [HEADER, ...rows].map((row) => row.map((cell) => (cell === '' ? null : cell)));
  const book = { SheetNames: ['Bill'], Sheets: { Bill: utils.aoa_to_sheet(cells) } };
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

export const billCsv = (rows) => [HEADER, ...rows].map((cells) => cells.join(',')).join('\n');

/** Its stated total is 100.00 short, in the row of the fence. */
export const PRICED_ROWS = [
  ['1', 'Earthwork', '', '', '', ''],
  ['1.1', 'Excavate trenches in clay', 'm3', 40, 31, 1240],
  ['1.2', 'Backfill with gravel', 'm3', 12, 20, 240],
  ['2', 'Site', '', '', '', ''],
  ['2.1', 'Timber fence', 'm', 30, 10, 200],
  ['', 'Total', '', '', '', 1680],
];

/** The same bill unpriced, with a position inserted, one gone, and a quantity changed. */
export const REVISED_ROWS = [
  ['1', 'Earthwork', '', '', '', ''],
  ['1.1', 'Strip topsoil', 'm2', 90, '', ''],
  ['1.2', 'Excavate trenches in clay', 'm3', 50, '', ''],
  ['2', 'Site', '', '', '', ''],
  ['2.1', 'Timber fence', 'm', 30, '', ''],
];
