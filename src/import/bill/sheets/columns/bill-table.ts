import type { Pace } from '@/pacing/pace';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Row, Sheet, Workbook } from '@/spreadsheet/read/cells';
import { LIMITS } from '@/spreadsheet/read/refusal';

import { filledTexts, hasNumber, roughNumber } from '../../../table/cell-kind';
import { profileColumns } from '../../../table/column-profile';
import { headerMeaning } from '../../../table/header-meaning';
import { findTable, type Table } from '../../../table/table';
import { looksLikeUnit } from '../../../table/trade-units';
import type { ChosenColumns } from '../choices';
import { namedNumberIn } from '../words/labels';
import { type Columns, columnsOfProduct, findColumns, isInDoubt } from './columns';

/** A pricelist's header is in its first hundred rows. A bill's may follow pages of conditions. */
const LATER_STARTS = [90, 180, 270, 360, 450];
/** A chapter's number and name may stand in two rows above the first header. */
const HEADING_ROWS = 2;

export async function findBillTable(sheet: Sheet, pace: Pace): Promise<Table> {
  const first = await findTable(sheet, pace);
  if (first.header.recognised) return withSubHeader(first, pace);
  for (const skipped of LATER_STARTS.filter((count) => count < sheet.rows.length)) {
    const { header, ...table } = await findTable({ rows: sheet.rows.slice(skipped) }, pace);
    if (!header.recognised) continue;
    const moved = { ...header, start: header.start + skipped, end: header.end + skipped };
    return withSubHeader({ ...table, sheet, header: moved }, pace);
  }
  return first;
}

/** Takes in a second row of the header in words that we don't know, such as "MOE" and "Entreprise". */
async function withSubHeader(table: Table, pace: Pace): Promise<Table> {
  const { header } = table;
  const [main, second] = header.rows;
  const [row, ...body] = table.body;
  if (!main || second || row?.number !== main.number + 1 || hasNumber(row.cells)) return table;
  const lower = row.cells.map((cell, at) =>
    row.mergedColumns?.includes(at) ? '' : cellText(cell),
  );
  const described = header.labels.findIndex((text) => headerMeaning(text).main === 'description');
  // A merged header has its text in its first column only.
  const splitsOne = lower.some((text, at) => text && lower[at - 1] && !header.labels[at]);
  if (!splitsOne || lower.findIndex(Boolean) <= Math.max(1, described)) return table;
  let group = '';
  const labels = Array.from({ length: Math.max(lower.length, header.labels.length) }, (_, at) => {
    group = header.labels[at] || (lower[at] ? group : '');
    return `${group} ${lower[at] ?? ''}`.trim();
  });
  return {
    ...table,
    body,
    header: { ...header, rows: [main, row], labels, end: header.end + 1 },
    profiles: await profileColumns(body, labels, pace),
  };
}

/** Gives the columns their roles: as the user chose, then as the formulas show, then as they look. */
export async function placeColumns(
  workbook: Workbook,
  index: number,
  table: Table,
  chosen: ChosenColumns,
  pace: Pace,
) {
  const found = findColumns(table.profiles, chosen);
  const isChosen = ['quantity', 'rate', 'amount'].some((role) => role in chosen);
  const [product] =
    (!isChosen &&
      isInDoubt(found.columns, table.profiles) &&
      (await workbook.readProducts?.(index, () => pace()))) ||
    [];
  const width = product ? Math.max(product.result, ...product.factors) + 1 : 0;
  if (!product || width > LIMITS.columns) return { table, ...found };
  // An empty column with no header is not yet among the table's.
  const labels = Array.from({ length: width }, (_, at) => table.header.labels[at] ?? '');
  const profiles =
    width > table.profiles.length ? await profileColumns(table.body, labels, pace) : table.profiles;
  const shown = Object.entries(columnsOfProduct(product, profiles, found.columns));
  const free = shown.filter(([, column]) => !Object.values(chosen).includes(column));
  return {
    table: { ...table, profiles },
    ...findColumns(profiles, { ...Object.fromEntries(free), ...chosen }),
  };
}

/** What belongs to the table though it stands above its header: positions, or the first chapter's heading. */
export function rowsAboveHeader({ sheet, header }: Table, { unit, quantity }: Columns): Row[] {
  const above = sheet.rows.slice(0, header.start);
  const isPosition = ({ cells }: Row) =>
    roughNumber(cells[quantity?.column.index ?? -1]) !== null &&
    looksLikeUnit(cellText(cells[unit?.column.index ?? -1]));
  const firstPosition = above.findIndex(isPosition);
  if (firstPosition >= 0) return above.slice(Math.max(0, firstPosition - 1));

  const near = above.slice(-HEADING_ROWS);
  const start = near.findIndex(({ cells }) => namedNumberIn(filledTexts(cells)[0] ?? ''));
  const word = filledTexts(near[start]?.cells ?? [])[0]?.slice(0, 3);
  const isOfSameKind = ({ cells }: Row) => {
    const text = cells[0] || cells[1];
    return typeof text === 'string' && text.slice(0, 3) === word && namedNumberIn(text) !== '';
  };
  // Without a second of its kind, "Lot 1" above the table is the title and no section.
  return start >= 0 && sheet.rows.slice(header.end).some(isOfSameKind) ? near.slice(start) : [];
}
