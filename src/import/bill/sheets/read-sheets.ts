import type { Bill } from '@/domain/bills/bill';
import { BILL_LIMITS, BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';
import type { Workbook } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';
import { openWorkbook } from '@/spreadsheet/read/workbook';

import { type BillSheet, readBillSheets, sheetsInUse } from './bill-sheets';
import type { BillChoices, BillQuestion, SpreadsheetPreview } from './choices';
import { describeColumns, isSchedule } from './columns/columns';
import { formulasOf, type OpenFormulas } from './formulas';
import type { Line } from './lines';
import { type Outline, SheetOutline, withoutEmptySections } from './outline/outline';
import type { Section } from './outline/sections';
import { settleSums } from './outline/sums';
import { readRecapSheet } from './recap-sheet';
import { settleCodes } from './rows/codes';
import { settleLines } from './rows/settle';
import { findCurrency, findTitle } from './title';
import { nameKey, numberKey } from './words/labels';

const positionsOf = (lines: Line[]) => lines.filter((line) => line.kind === 'position');

export async function readSpreadsheetBill(
  bytes: Uint8Array,
  choices: BillChoices,
  pace: Pace,
): Promise<{ bill: Bill; spreadsheet: SpreadsheetPreview }> {
  const workbook = await openWorkbook(bytes, pace);
  const openFormulas = formulasOf(workbook.format === 'xlsx' ? bytes : null, pace);
  let sheets = await readBillSheets(workbook, choices, pace);
  const calculated = sheets.some(lacksResults) && (await (await openFormulas())?.withResults());
  if (calculated) {
    const waiting: Pace = () => pace();
    sheets = await readBillSheets(await openWorkbook(calculated, waiting), choices, waiting);
  }
  const used = sheetsInUse(sheets, choices);
  if (used.reduce((sum, { reader }) => sum + reader.lines.length, 0) > 2 * BILL_LIMITS.entries) {
    throw new BillRefusal('tooManyPositions');
  }
  const outline: Outline = { entries: [], items: [], sections: [], sums: [] };
  for (const sheet of used) {
    await sheet.reader.bases.settle(sheet.reader.lines, openFormulas, pace);
    await addSheet(sheet, outline, used.length > 1, pace);
    await listUncalculated(sheet, openFormulas);
  }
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
    ...(await settleSums(outline, openFormulas, pace)),
    entries: withoutEmptySections(outline.entries),
  };
  return { bill, spreadsheet: previewOf(workbook, sheets, used) };
}

/** Amounts can be done without, but a quantity or a rate cannot. */
function lacksResults({ table, columns }: BillSheet): boolean {
  const { quantity, rate, materialRate, labourRate } = columns;
  return [quantity, rate, materialRate, labourRate].some(
    (found) => found && table.sheet.uncalculated?.has(found.column.index),
  );
}

/** A quantity whose formula we cannot work out is not one that the client left to the bidder. */
async function listUncalculated(sheet: BillSheet, openFormulas: OpenFormulas): Promise<void> {
  const formulas = lacksResults(sheet) && (await openFormulas());
  if (!formulas) return;
  for (const { quantity, cell } of positionsOf(sheet.reader.lines)) {
    const column = cell!.columns.quantity;
    const text = quantity === null && formulas.textAt(cell!, column);
    if (!text) continue;
    const address = columnLetters(column!) + cell!.row;
    sheet.reader.prices.unread.push({ sheet: sheet.name, address, text: `=${text}` });
  }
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
