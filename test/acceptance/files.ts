import { readFileSync } from 'node:fs';
import path from 'node:path';

import { read, utils } from 'xlsx';

const csv = (name, ...rows) => ({ name, content: rows.join('\n') });

/** Wall tiling (m², 40.00), Skirting (m, 7.25), Door fitting (each, 85.00) and a row in kg. */
export const SERVICES = {
  name: 'Services 2027.xlsx',
  content: readFileSync(path.join(__dirname, '../pricelists/three-and-a-kg.xlsx')),
};

export const MATERIALS = csv(
  'Merchant.csv',
  'code,description,unit,price',
  'M1,Fence post,u,12.00',
  'M2,Sharp sand,m3,80.00',
);

export const PRODUCTS = csv(
  'Catalogue.csv',
  'code,description,unit,price',
  'P-100,Basin mixer,u,',
  'P-200,Towel rail,u,',
);

/** The filled cells of each row, as SheetJS reads them. */
export function workbookRows(bytes) {
  const { Sheets, SheetNames } = read(Buffer.from(bytes));
  const rows = utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1 });
  return rows.map((row) => row.filter((cell) => cell !== ''));
}
