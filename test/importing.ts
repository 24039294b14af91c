import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { decimalText } from '@/domain/numbers/decimal';
import { openWorkbook, previewImport } from '@/import';

import { rowsXml, workbook } from './workbooks';

/** Lines of a text file, without the indentation that they have in a test. */
export const textFile = (text) => new TextEncoder().encode(text.replace(/^\n|^ +/gm, ''));

export const pricelistFile = (name) =>
  new Uint8Array(readFileSync(join(__dirname, 'pricelists', name)));

export async function preview(file, choices = {}, options = {}) {
  const workbook = await openWorkbook(typeof file === 'string' ? textFile(file) : file);
  return previewImport(workbook, { kind: 'service', ...choices }, options);
}

export const priceText = (price) => (price === null ? '-' : decimalText(price, 4, 2));

/** Each accepted item as "code|description|unit|price". */
export const itemsOf = ({ accepted }) =>
  accepted.map((item) =>
    [item.code, item.description, item.unit, priceText(item.unitPrice)].join('|'),
  );

export const reasonsOf = (rows) => rows.map(({ row, reason }) => `${row} ${reason}`);

/** An .xlsx file, from the rows of each sheet by its name. */
export const workbookOf = (sheets) =>
  workbook({
    sheets: Object.entries(sheets).map(([name, rows]) => ({ name, xml: rowsXml(rows) })),
  });
