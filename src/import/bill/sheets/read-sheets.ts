import type { Bill } from '@/domain/bills/bill';
import { BILL_LIMITS, BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';
import type { Workbook } from '@/spreadsheet/read/cells';
import type { WorkbookFile } from '@/spreadsheet/read/workbook';

import { type BillSheet, isSchedule, readBillSheets, sheetsInUse } from './bill-sheets';
import type { BillChoices, BillQuestion, SpreadsheetPreview } from './choices';
import { settleCodes } from './codes';
import { describeColumns } from './columns';
import { nameKey, numberKey } from './labels';
import type { Line } from './lines';
import { type Outline, SheetOutline, withoutEmptySections } from './outline';
import { readRecapSheet } from './recap-sheet';
import type { Section } from './sections';
import { settleLines } from './settle';
import { settleSums } from './sums';
import { findCurrency, findTitle } from './title';

const positionsOf = (lines: Line[]) => lines.filter((line) => line.kind === 'position');

export async function readSpreadsheetBill(
  workbook: WorkbookFile,
  choices: BillChoices,
  pace: Pace,
): Promise<{ bill: Bill; spreadsheet: SpreadsheetPreview }> {
  const sheets = await readBillSheets(workbook, choices, pace);
  const used = sheetsInUse(sheets, choices);
  if (used.reduce((sum, { reader }) => sum + reader.lines.length, 0) > 2 * BILL_LIMITS.entries) {
    throw new BillRefusal('tooManyPositions');
  }
  const outline: Outline = { entries: [], items: [], sections: [], sums: [] };
  for (const sheet of used) await addSheet(sheet, outline, used.length > 1, pace);
  if (outline.items.length > 2 * BILL_LIMITS.positions) throw new BillRefusal('tooManyPositions');
  for (const { name, index, table } of sheets.filter((sheet) => !used.includes(sheet))) {
    const lines: Line[] = readRecapSheet(name, index, table.sheet.rows, outline.sections);
    await settleLines(lines, 'recap', pace);
    await addRecap(lines, outline, pace);
  }

  const [first] = used;
  const covers = sheets.filter(({ index }) => index < (first?.index ?? 0));
  const above = first?.table.sheet.rows.slice(0, first.table.header.start) ?? [];
  const bill: Bill = {
    format: workbook.format,
    ...findTitle([
      ...covers.slice(0, 1).flatMap(({ table }) => table.sheet.rows.slice(0, 20)),
      ...above,
    ]),
    currency: first ? findCurrency(first.table, first.columns) : null,
    ...(await settleSums(outline, pace)),
    entries: withoutEmptySections(outline.entries),
  };
  return { bill, spreadsheet: previewOf(workbook, sheets, used) };
}

/** Among several, each sheet is a section. */
async function addSheet(sheet: BillSheet, outline: Outline, isSection: boolean, pace: Pace) {
  const { name, index, columns, reader } = sheet;
  const hasNoPositions =
    isSchedule(columns) || !reader.lines.some(({ kind }) => kind === 'position');
  await settleLines(reader.lines, hasNoPositions ? 'schedule' : 'bill', pace);
  const isCodeColumn = !columns.code && columns.number?.column.meaning.main === 'code';
  if (columns.code || isCodeColumn) settleCodes(positionsOf(reader.lines), isCodeColumn);
  if (isSection) {
    outline.entries.push({
      kind: 'section',
      key: `${index}`,
      depth: 0,
      number: '',
      description: name,
      longText: '',
    });
  }
  const at = outline.sections.length;
  const span = await new SheetOutline(reader.lines, outline, Number(isSection)).build(pace);
  const section: Section = {
    ...span,
    name: nameKey(name),
    number: numberKey(name),
    stem: '',
    style: 'sheet',
    role: 'counted',
    isFinished: true,
  };
  outline.sections.splice(at, 0, section);
}

/** Only its sums and percentages count, and they come after all positions wherever the sheet stands. */
async function addRecap(lines: Line[], outline: Outline, pace: Pace) {
  const kept = lines.flatMap((line): Line[] =>
    line.kind === 'position' ? [] : line.kind === 'text' ? [{ ...line, kind: 'recap' }] : [line],
  );
  await new SheetOutline(kept, outline, 0).build(pace);
}

function previewOf(workbook: Workbook, sheets: BillSheet[], used: BillSheet[]): SpreadsheetPreview {
  const isUnsplit = (line: Line) =>
    line.kind === 'position' && line.cell?.columns.parts && line.cell.labourShare === null;
  return {
    sheets: workbook.sheets.map(({ name, hidden }, index) => {
      const sheet = sheets.find((each) => each.index === index);
      return {
        name,
        hidden,
        used: sheet !== undefined && used.includes(sheet),
        positions: positionsOf(sheet?.reader.lines ?? []).length,
        columns: sheet ? describeColumns(sheet.table.profiles, sheet.columns) : [],
      };
    }),
    questions: used.flatMap(questionsOf),
    unread: used.flatMap(({ reader }) => reader.prices.unread),
    needsLabourShare: used.some(
      ({ columns, reader }) => columns.labourRate && reader.lines.some(isUnsplit),
    ),
    encoding: sheets[0]?.table.sheet.text?.encoding ?? null,
  };
}

function questionsOf({ name: sheet, columns, rivals, reader }: BillSheet): BillQuestion[] {
  const questions = (['quantity', 'rate'] as const).flatMap((role): BillQuestion[] => {
    const candidates = describeColumns(rivals[role] ?? [], columns);
    return candidates.length > 0 ? [{ kind: 'columns', sheet, role, candidates }] : [];
  });
  const { question } = reader.figures;
  return question ? [...questions, { kind: 'decimalMark', sheet, ...question }] : questions;
}
