import type { Pace } from '@/pacing/pace';
import type { Row, Sheet } from '@/spreadsheet/read/cells';

import { type ColumnProfile, profileColumns } from './column-profile';
import { findHeader, type Header } from './find-header';
import { stackTables } from './side-by-side';

/** A sheet with its header found and its columns described, but with no role given to any. */
export interface Table {
  sheet: Sheet;
  header: Header;
  body: Row[];
  profiles: ColumnProfile[];
}

/** No choice of the user's changes a sheet's table, so each is found once. */
const tables = new WeakMap<Sheet, Table>();

/** Whether any row at all has something in the column. Its profile knows only a sample. */
export function isInUse({ body }: Table, column: ColumnProfile | undefined): boolean {
  return column !== undefined && body.some(({ cells }) => Boolean(cells[column.index]));
}

export async function findTable(sheet: Sheet, pace: Pace): Promise<Table> {
  const known = tables.get(sheet);
  if (known) return known;
  const found = await findHeader(sheet.rows, pace);
  const { labels, body } = await stackTables(found.labels, sheet.rows.slice(found.end), pace);
  const profiles = await profileColumns(body, labels, pace);
  const table = { sheet, header: { ...found, labels }, body, profiles };
  tables.set(sheet, table);
  return table;
}
