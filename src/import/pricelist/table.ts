import { type Pace, stage } from '@/pacing/pace';
import type { Row, Sheet, Workbook } from '@/spreadsheet/read/cells';
import { Refusal } from '@/spreadsheet/read/refusal';

import { type ColumnProfile, profileColumns } from '../table/column-profile';
import { findHeader, type Header } from '../table/find-header';
import { stackTables } from '../table/side-by-side';
import type { ColumnRole, ImportChoices } from './choices';
import { type Columns, findColumns } from './find-columns';

/** A sheet with its header and columns found. */
export interface Table {
  name: string;
  sheet: Sheet;
  header: Header;
  body: Row[];
  profiles: ColumnProfile[];
  columns: Columns;
  missing: ColumnRole[];
}

/** The chosen sheet, else the first visible one that holds a table, else the nearest thing to it. */
export async function findTable(workbook: Workbook, choices: ImportChoices, pace: Pace) {
  const { sheets } = workbook;
  const read = async (index: number) => {
    const sheet = await workbook.readSheet(index, stage(pace, 0, 0.95), choices.encoding);
    return layOut(sheets[index]?.name ?? '', sheet, choices, stage(pace, 1, 1));
  };
  const chosen = sheets.findIndex(({ name }) => name === choices.sheet);
  if (chosen >= 0) return read(chosen);

  const anyVisible = sheets.some(({ hidden }) => !hidden);
  let nearest: Table | undefined;
  for (const [index, { hidden }] of sheets.entries()) {
    if (hidden && anyVisible) continue;
    const table = await read(index);
    if (holdsItems(table, choices)) return table;
    const isNearer = !nearest || table.missing.length < nearest.missing.length;
    if (table.sheet.rows.length > 0 && isNearer) nearest = table;
  }
  if (!nearest) throw new Refusal('empty');
  return nearest;
}

async function layOut(
  name: string,
  sheet: Sheet,
  choices: ImportChoices,
  pace: Pace,
): Promise<Table> {
  const found = await findHeader(sheet.rows, pace);
  const { labels, body } = await stackTables(found.labels, sheet.rows.slice(found.end), pace);
  const header = { ...found, labels };
  const profiles = await profileColumns(body, labels, pace);
  const columns = findColumns(profiles, choices);
  const needed: ColumnRole[] = ['description'];
  if (!choices.defaultUnit) needed.push('unit');
  if (choices.kind !== 'product') needed.push('price');

  return {
    name,
    sheet,
    header,
    body,
    profiles,
    columns,
    missing: needed.filter((role) => !columns[role]),
  };
}

/** A cover sheet's few labels and figures are no table, even where columns could be guessed. */
function holdsItems({ header, columns, missing, body }: Table, { kind }: ImportChoices): boolean {
  const isPriced = (columns.price?.column.numbers ?? 0) > 0;
  if (!columns.description || body.length === 0 || (kind !== 'product' && !isPriced)) return false;
  return header.recognised || (missing.length === 0 && columns.unit !== undefined);
}
