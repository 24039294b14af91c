import type { Unit } from '@/domain/catalogue/units';
import { createPace, type Pace, stage } from '@/pacing/pace';
import type { Workbook } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { COLUMN_ROLES, type ImportChoices } from './choices';
import type { ImportPreview, PreviewColumn, RowsRead } from './preview-types';
import { readRows } from './read-rows';
import { findTable, type Table } from './table';

export interface PreviewOptions {
  pace?: Pace;
  /** The units that the user's items and lines already use. They need no keeping. */
  ownUnits?: readonly Unit[];
}

/** The share of the work that is reading the sheet's cells. */
const READING = 0.85;

const NO_ROWS: RowsRead = {
  accepted: [],
  rejected: [],
  skipped: [],
  unknownUnits: [],
  decimalQuestion: null,
};

/**
 * What a workbook from `openWorkbook` gives under these choices. Call it again after each change of
 * a choice: the cells are kept. It rejects with a `Refusal`, or with an `AbortError` if cancelled.
 */
export async function previewImport(
  workbook: Workbook,
  choices: ImportChoices,
  { ownUnits = [], pace = createPace() }: PreviewOptions = {},
): Promise<ImportPreview> {
  const table = await findTable(workbook, choices, stage(pace, 0, READING));
  const { sheet, header, missing } = table;
  const rows =
    missing.length > 0
      ? NO_ROWS
      : await readRows(table, choices, ownUnits, stage(pace, READING, 1));
  return {
    ...rows,
    sheets: workbook.sheets,
    sheet: table.name,
    encoding: sheet.text?.encoding ?? null,
    headerRow: header.rows[0]?.number ?? null,
    columns: previewColumns(table),
    missing,
    stoppedAtRow: sheet.stoppedAtRow ?? null,
  };
}

function previewColumns({ profiles, columns }: Table): PreviewColumn[] {
  return profiles
    .map((profile) => {
      const { index, header, samples } = profile;
      const role = COLUMN_ROLES.find((each) => columns[each]?.column === profile) ?? null;
      const guessed = role !== null && columns[role]?.guessed === true;
      return { index, letter: columnLetters(index), header, samples, role, guessed };
    })
    .filter(({ header, samples, role }) => header || samples.length > 0 || role);
}
