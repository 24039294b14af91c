import type { BillPosition } from '@/domain/bills/bill';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import { forEachInSteps, type Pace, stage } from '@/pacing/pace';
import type { Row, Workbook } from '@/spreadsheet/read/cells';
import { Refusal } from '@/spreadsheet/read/refusal';

import { filledTexts } from '../../table/cell-kind';
import type { Table } from '../../table/table';
import type { BillChoices } from './choices';
import { findBillTable, placeColumns, rowsAboveHeader } from './columns/bill-table';
import { type Columns, isSchedule, type Rivals } from './columns/columns';
import { SheetLayout } from './columns/sheet-layout';
import { RowReader } from './rows/rows';
import { headsRecap, nameKey, saysTotal } from './words/labels';
import { UNMEASURED_PART } from './words/words';

export interface BillSheet {
  name: string;
  index: number;
  table: Table;
  columns: Columns;
  rivals: Rivals;
  reader: RowReader;
  /** How plainly it is a bill. Only the sheets that are plainest are read unless the user says so. */
  grade: number;
}

const GRADE = { none: 0, schedule: 1, unpriced: 2, bill: 3 };

/** The visible sheets and the chosen ones, each read row by row. */
export async function readBillSheets(workbook: Workbook, choices: BillChoices, pace: Pace) {
  const { sheets } = workbook;
  const anyVisible = sheets.some(({ hidden }) => !hidden);
  const tables: { name: string; index: number; table: Table }[] = [];
  for (const [index, { name, hidden }] of sheets.entries()) {
    if (hidden && anyVisible && choices.sheets?.[name] !== true) continue;
    const own = stage(pace, (0.8 * index) / sheets.length, (0.8 * (index + 1)) / sheets.length);
    try {
      const sheet = await workbook.readSheet(index, own, choices.encoding);
      tables.push({ name, index, table: await findBillTable(sheet, stage(own, 1, 1)) });
    } catch (error) {
      if (!(error instanceof Refusal) || choices.sheets?.[name] !== false) throw error;
    }
  }
  if (tables.every(({ table }) => table.sheet.rows.length === 0)) throw new Refusal('empty');

  const headerOf = ({ header }: Table) => header.labels.join('\n');
  const chosenOn = (name: string) =>
    Object.hasOwn(choices.columns ?? {}, name) ? choices.columns?.[name] : undefined;
  const read: BillSheet[] = [];
  for (const { name, index, table: found } of tables) {
    const twin = tables.find(
      (other) => chosenOn(other.name) && headerOf(other.table) === headerOf(found),
    );
    const chosen = chosenOn(name) ?? (twin && chosenOn(twin.name)) ?? {};
    const { table, columns, rivals } = await placeColumns(workbook, index, found, chosen, pace);
    const reader = new RowReader(new SheetLayout(name, index, table, columns), table.body, choices);
    await forEachInSteps(rowsAboveHeader(table, columns).concat(table.body), pace, (row) =>
      reader.read(row),
    );
    read.push({
      name,
      index,
      table,
      columns,
      rivals,
      reader,
      grade: Math.min(
        gradeOf(table, columns, reader),
        repeatsOthers(name, reader, sheets) ? GRADE.schedule : GRADE.bill,
      ),
    });
    await pace(0.8 + (0.15 * read.length) / tables.length);
  }
  return read;
}

export function sheetsInUse(sheets: BillSheet[], choices: BillChoices): BillSheet[] {
  const isLeftOut = ({ name }: BillSheet) => choices.sheets?.[name] === false;
  const best = Math.max(
    GRADE.schedule,
    ...sheets.map((sheet) => (isLeftOut(sheet) ? 0 : sheet.grade)),
  );
  return sheets.filter(
    (sheet) =>
      choices.sheets?.[sheet.name] === true ||
      (!isLeftOut(sheet) && (sheet.grade === best || isUnmeasuredPart(sheet, sheets))),
  );
}

/** Preliminaries have no quantities, but a total of their own that a recap takes up. */
function isUnmeasuredPart(sheet: BillSheet, all: BillSheet[]): boolean {
  const { name, grade, columns, reader } = sheet;
  if (grade !== GRADE.schedule || !isSchedule(columns) || headsRecap(name)) return false;
  if (!reader.lines.some(({ description }) => saysTotal(description) === 'surely')) return false;
  const key = nameKey(name);
  const namesIt = ({ cells }: Row) => filledTexts(cells).some((text) => nameKey(text) === key);
  const isRecap = (other: BillSheet) => other.grade < GRADE.unpriced && headsRecap(other.name);
  return (
    UNMEASURED_PART.isIn(name) ||
    (key !== '' && all.some((other) => isRecap(other) && other.table.sheet.rows.some(namesIt)))
  );
}

/** A recap may give each of the other sheets a unit and a quantity of 1. */
function repeatsOthers(name: string, { lines }: RowReader, sheets: Workbook['sheets']): boolean {
  const positions = lines.filter((line) => line.kind === 'position');
  if (sheets.length < 2 || positions.some(({ quantity }) => (quantity ?? ONE_UNIT) !== ONE_UNIT))
    return false;
  const others = new Set(sheets.map((sheet) => (sheet.name === name ? '' : nameKey(sheet.name))));
  others.delete('');
  const isRepeat = ({ description }: BillPosition) => others.has(nameKey(description));
  return headsRecap(name) || positions.slice(0, sheets.length).filter(isRepeat).length > 1;
}

/** A sheet of measurements has no prices, a list of rates no quantities, and a recap neither units nor quantities. */
function gradeOf({ header }: Table, columns: Columns, { lines }: RowReader): number {
  const { description, unit, quantity, rate, amount, labourRate } = columns;
  const hasPrices = Boolean(rate ?? amount ?? labourRate);
  if (!description) return GRADE.none;
  if (isSchedule(columns)) return header.recognised && hasPrices ? GRADE.schedule : GRADE.none;
  const isSure = quantity?.guessed === false;
  const hasUnits = lines.some((line) => line.kind === 'position' && line.unit !== '');
  const hasPositions = hasUnits || (isSure && lines.some(({ kind }) => kind === 'position'));
  if (!hasPositions) return header.recognised && hasPrices ? GRADE.schedule : GRADE.none;
  const isWhole = quantity && (header.recognised ? hasPrices && (isSure || unit) : hasUnits);
  return isWhole ? GRADE.bill : GRADE.unpriced;
}
