import { BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';

import { type BillPreview, previewBill } from '.';
import type { BillChoices, ChosenColumns, SheetPreview } from './sheets/choices';

/**
 * The corrections of a bill that still hold for its revision. A corrected column is found again by its
 * header, since it may have moved. The encoding is left out: each saving of a file has its own.
 */
export async function inheritedChoices(
  { columns, sheets, decimalMark, labourShare }: BillChoices,
  earlier: BillPreview,
  revision: Uint8Array,
  pace: Pace,
): Promise<BillChoices> {
  const kept = { sheets, decimalMark, labourShare };
  if (!columns) return kept;
  const found: NonNullable<BillChoices['columns']> = {};
  const revised = await sheetsOf(revision, kept, pace);
  for (const was of earlier.spreadsheet?.sheets ?? []) {
    const chosen = columns[was.name];
    const is =
      revised.find(({ name }) => name === was.name) ??
      revised.find((sheet) => sheet.used && headerOf(sheet) === headerOf(was));
    if (chosen && is) found[is.name] = movedColumns(chosen, was, is);
  }
  return { ...kept, columns: found };
}

/** A refusal is ignored here, since the preview reads the file again and shows it. */
async function sheetsOf(bytes: Uint8Array, choices: BillChoices, pace: Pace) {
  try {
    return (await previewBill(bytes, pace, choices)).spreadsheet?.sheets ?? [];
  } catch (error) {
    if (error instanceof BillRefusal) return [];
    throw error;
  }
}

const headerOf = ({ columns }: SheetPreview) =>
  JSON.stringify(columns.map(({ index, header }) => [index, header]));

function movedColumns(chosen: ChosenColumns, was: SheetPreview, is: SheetPreview): ChosenColumns {
  if (headerOf(was) === headerOf(is)) return chosen;
  const moved = Object.entries(chosen).flatMap(([role, index]) => {
    // "No such column" was said of the old layout. The new one may well have it.
    const header = was.columns.find((column) => column.index === index)?.header;
    const [column, rival] = is.columns.filter((each) => header && each.header === header);
    return column && !rival ? [[role, column.index]] : [];
  });
  return Object.fromEntries(moved);
}
