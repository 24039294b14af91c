import type { Unit } from '@/domain/catalogue/units';
import { createPace, type Pace, stage } from '@/pacing/pace';
import type { Workbook } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import type { ColumnProfile } from '../table/column-profile';
import { isInUse } from '../table/table';
import { COLUMN_ROLES, type ImportChoices } from './choices';
import { settleDiscounts } from './discount-questions';
import { findDiscount } from './discounts';
import { settleNoteDiscounts } from './note-discounts';
import type { ImportPreview, PreviewColumn, Question, RowsRead } from './preview-types';
import { readRows } from './read-rows';
import { changedColumn, sheetsToOffer, taxIncludedFor } from './remembered';
import { findSheets, type PriceTable } from './sheets';

export interface PreviewOptions {
  /** The units that the user's items and lines already use. They need no keeping. */
  ownUnits?: readonly Unit[];
  /** The business's. Without it, a file in one currency is taken to be in that one. */
  currency?: string;
  pace?: Pace;
}

/** The share of the work that is reading the sheets' cells. */
const READING = 0.85;

const NO_ROWS: RowsRead = {
  accepted: [],
  rejected: [],
  skipped: [],
  unknownUnits: [],
  knownUnits: [],
  decimalQuestion: null,
  decimalMark: undefined,
  foreignCurrencies: [],
};

/**
 * What a workbook from `openWorkbook` gives under these choices. Call it again after each change of
 * a choice: the cells are kept. It rejects with a `Refusal`, or with an `AbortError` if cancelled.
 */
export async function previewImport(
  workbook: Workbook,
  choices: ImportChoices,
  { ownUnits = [], currency, pace = createPace() }: PreviewOptions = {},
): Promise<ImportPreview> {
  const found = await findSheets(workbook, choices, currency, stage(pace, 0, READING));
  const { tables: byColumns, discountQuestion } = settleDiscounts(found.tables, choices);
  const { tables, noteDiscounts } = settleNoteDiscounts(byColumns, choices);
  const isOfServices = choices.kind === 'service';
  const [{ name, sheet, header, missing }, ...more] = tables;
  const columns = previewColumns(tables[0]);
  const taxNotice = tables.find((table) => table.taxNotice)?.taxNotice ?? null;
  const taxIncluded = taxIncludedFor(columns, taxNotice, choices);
  const options = { choices, ownUnits, currency, taxIncluded };
  const { rows, ownCurrency } =
    missing.length > 0
      ? { rows: NO_ROWS, ownCurrency: currency }
      : await readRows(tables, options, stage(pace, READING, 1));

  const { decimalQuestion, decimalMark, foreignCurrencies } = rows;
  const unrated = foreignCurrencies.filter((code) => choices.rates?.[code] === undefined);
  // The sheet and the column come first and alone, since the other questions depend on them.
  const first = found.question ?? changedColumn(columns, choices);
  const rest = [
    discountQuestion,
    ...noteDiscounts.filter(({ isTakenOff }) => isTakenOff === undefined),
    decimalQuestion && !decimalMark ? ({ kind: 'decimal', ...decimalQuestion } as const) : null,
    taxIncluded === undefined ? taxNotice : null,
    ...(currency === undefined && ownCurrency && unrated.length > 0
      ? [{ kind: 'currencies', currencies: [ownCurrency, ...unrated] } satisfies Question]
      : unrated.map((code) => ({ kind: 'rate', currency: code }) as const)),
  ];

  return {
    ...rows,
    sheets: workbook.sheets,
    sheet: name,
    moreSheets: more.map((table) => table.name),
    otherSheets: found.otherSheets,
    sheetsToOffer: sheetsToOffer(found.otherSheets, choices),
    encoding: sheet.text?.encoding ?? null,
    headerRow: header.rows[0]?.number ?? null,
    columns,
    missing,
    ignoresDiscounts:
      isOfServices &&
      (noteDiscounts.length > 0 || isInUse(tables[0], findDiscount(tables[0].profiles)?.column)),
    noteDiscounts: noteDiscounts.filter((it) => !isOfServices && it.isTakenOff !== undefined),
    taxNotice,
    taxIncluded,
    questions: first ? [first] : rest.filter((question) => question !== null),
    stoppedAtRow: tables.find((table) => table.sheet.stoppedAtRow)?.sheet.stoppedAtRow ?? null,
  };
}

function previewColumns({ profiles, columns, breaks, taxMarks }: PriceTable): PreviewColumn[] {
  const joinedRole = (profile: ColumnProfile) =>
    breaks.some(({ price, from }) => profile === price || profile === from)
      ? 'minQuantity'
      : (COLUMN_ROLES.find((role) => columns[role]?.others?.includes(profile)) ?? null);
  return profiles
    .map((profile) => {
      const { index, header, samples } = profile;
      const role = COLUMN_ROLES.find((each) => columns[each]?.column === profile) ?? null;
      const guessed = role !== null && columns[role]?.guessed === true;
      const joins = profile === taxMarks?.column ? 'price' : joinedRole(profile);
      return { index, letter: columnLetters(index), header, samples, role, guessed, joins };
    })
    .filter(({ header, samples, role }) => header || samples.length > 0 || role);
}
