import { type Pace, stage } from '@/pacing/pace';
import type { Row, Workbook } from '@/spreadsheet/read/cells';
import { Refusal } from '@/spreadsheet/read/refusal';

import { filledTexts } from '../table/cell-kind';
import { type ColumnProfile, headed } from '../table/column-profile';
import { findTable, type Table } from '../table/table';
import { COLUMN_ROLES, type ColumnRole, type ImportChoices } from './choices';
import { type Columns, type ColumnWishes, findColumns } from './find-columns';
import type { Question, TaxNotice } from './preview-types';
import type { BreakColumn } from './quantity-breaks';
import { hasSameLayout, sheetsWithSameItems } from './sheet-likeness';
import { readTaxTerms, type TaxMarks } from './tax-marks';

/** A sheet's table, with its columns given the roles of a pricelist. */
export interface PriceTable extends Table {
  name: string;
  columns: Columns;
  breaks: BreakColumn[];
  missing: ColumnRole[];
  /** The short texts around the table, which may name a tax or a currency. */
  notes: string[];
  taxNotice: TaxNotice | null;
  /** It may say which prices include tax. `taxMarks` is set once its cells are known to do so. */
  taxColumn: ColumnProfile | undefined;
  taxMarks?: TaxMarks;
  /** The percentages of a discount in the notes, once the user has said to take it off. */
  noteDiscount?: string[];
}

export interface SheetsFound {
  /** To be read as one list. The first is the one whose columns the user sees. */
  tables: [PriceTable, ...PriceTable[]];
  otherSheets: string[];
  question: Question | null;
}

const LONGEST_NOTE = 200;
/** Notes are looked for in this many rows at the foot of a table, or at the top of a cover sheet. */
const NOTE_ROWS = { foot: 6, cover: 40 };
/** A sheet with so few prices, beside one with many, is a summary or somebody's scratch pad. */
const SCRAP = { prices: 3, timesMore: 10 };

/** The chosen sheets, else the first visible one that holds a table and the others like it. */
export async function findSheets(
  workbook: Workbook,
  choices: ImportChoices,
  currency: string | undefined,
  pace: Pace,
): Promise<SheetsFound> {
  const { kind, columns: chosen, last } = choices;
  const wishes = { kind, chosen, currency, seenHeaders: last?.columns?.headers };
  const { read, tooLong } = await readSheets(workbook, choices, pace);
  const all = read.map((table) => withRoles(table, choices, wishes));
  const priced = all.filter((table) => holdsItems(table, choices));
  const first =
    all.find(({ name }) => name === choices.sheet) ??
    priced.find(({ name }) => last?.sheets?.includes(name)) ??
    priced.find((table) => !priced.some((other) => isScrapBeside(table, other)));
  if (!first && tooLong.length > 0) throw new Refusal('tooManyRows');
  const main = first ?? nearestToTable(all);

  const others = all
    .filter((table) => table !== main && (priced.includes(table) || holdsFigures(table)))
    .map((table) => withRoles(table, choices, followingWishes(main, wishes)));
  const { moreSheets } = choices;
  const isChosen = main.name === choices.sheet || moreSheets !== undefined;
  const alike = isChosen
    ? []
    : others.filter((table) => holdsItems(table, choices) && hasSameLayout(main, table));
  const rivals = await sheetsWithSameItems([main, ...alike], pace);
  const more = isChosen
    ? others.filter(({ name }) => moreSheets === 'all' || moreSheets?.includes(name))
    : alike.filter(() => rivals.length === 0);

  const covers = all.filter(
    (table) => table !== main && !others.some(({ name }) => name === table.name),
  );
  const coverNotes = covers.flatMap(({ sheet }) =>
    notesIn(sheet.rows.slice(0, NOTE_ROWS.cover), 2),
  );
  const otherSheets = [
    ...others.filter((it) => !more.includes(it)).map(({ name }) => name),
    ...tooLong,
  ];
  const lost = lostSheet(all, choices, priced.length);
  const question: Question | null =
    rivals.length > 0 ? { kind: 'sameItems', sheets: rivals } : null;
  return {
    tables: [withNotes(main, coverNotes), ...more.map((table) => withNotes(table, coverNotes))],
    otherSheets,
    question: lost === undefined ? question : { kind: 'lostSheet', was: lost },
  };
}

type Named = Table & { name: string };

/** The visible sheets and the chosen ones. One that is too long matters only if it is wanted. */
async function readSheets(workbook: Workbook, choices: ImportChoices, pace: Pace) {
  const { sheets } = workbook;
  const anyVisible = sheets.some(({ hidden }) => !hidden);
  const read: Named[] = [];
  const tooLong: string[] = [];
  for (const [index, { name, hidden }] of sheets.entries()) {
    const isChosen = chosenSheets(choices).includes(name);
    if (hidden && anyVisible && !isChosen) continue;
    const own = stage(pace, index / sheets.length, (index + 1) / sheets.length);
    try {
      const sheet = await workbook.readSheet(index, stage(own, 0, 0.95), choices.encoding);
      read.push({ ...(await findTable(sheet, stage(own, 1, 1))), name });
    } catch (error) {
      const isTooLong = error instanceof Refusal && error.code === 'tooManyRows';
      if (!isTooLong || isChosen || choices.moreSheets === 'all') throw error;
      tooLong.push(name);
    }
  }
  return { read, tooLong };
}

function chosenSheets({ sheet, moreSheets = [] }: ImportChoices): string[] {
  return [...(sheet === undefined ? [] : [sheet]), ...(moreSheets === 'all' ? [] : moreSheets)];
}

/** A sheet that was read last time and is gone, where another could be mistaken for it. */
function lostSheet(all: Named[], choices: ImportChoices, tables: number): string | undefined {
  const { sheet, last } = choices;
  const isGone = (name: string) => !all.some((table) => table.name === name);
  const hadChoice = Boolean(last?.otherSheets?.length);
  if (tables < 2 && !hadChoice) return undefined;
  const lastRead = sheet === undefined && last?.sheets?.every(isGone) ? last.sheets : [];
  return [...chosenSheets(choices), ...lastRead].find(isGone);
}

function withRoles(table: Named, choices: ImportChoices, wishes: ColumnWishes): PriceTable {
  const { columns, breaks, taxColumn } = findColumns(table.profiles, wishes);
  const needed: ColumnRole[] = ['description'];
  if (!choices.defaultUnit) needed.push('unit');
  if (choices.kind !== 'product' && !(columns.labour && columns.material)) needed.push('price');
  const missing = needed.filter((role) => !columns[role]);
  return { ...table, columns, breaks, taxColumn, missing, notes: [], taxNotice: null };
}

/** Columns chosen on the main sheet are followed into the others by their headers. */
function followingWishes({ profiles, columns }: PriceTable, wishes: ColumnWishes): ColumnWishes {
  const chosen = COLUMN_ROLES.map((role) => {
    const wish = wishes.chosen?.[role];
    return [role, wish ? columns[role]?.column : wish] as const;
  });
  const seenHeaders = wishes.seenHeaders ?? profiles.map(({ header }) => header);
  return { ...wishes, chosen: Object.fromEntries(chosen), seenHeaders };
}

function withNotes(table: PriceTable, coverNotes: string[]): PriceTable {
  const { name, sheet, header, body, columns, taxColumn } = table;
  const notes = [
    ...notesIn(sheet.rows.slice(0, header.start), Infinity),
    ...notesIn(body.slice(-NOTE_ROWS.foot), 1),
    name,
    ...coverNotes,
  ];
  const price = (columns.price ?? columns.material)?.column;
  const tax = price?.numbers ? readTaxTerms(price, taxColumn, body, notes) : {};
  return { ...table, notes, ...tax };
}

/** The texts of the rows that have at most that many. */
function notesIn(rows: Row[], mostCells: number): string[] {
  return rows
    .map(({ cells }) => filledTexts(cells))
    .filter(({ length }) => length <= mostCells)
    .flatMap((texts) => (texts.length === 2 ? texts.join(' ') : texts))
    .filter(({ length }) => length <= LONGEST_NOTE);
}

/** Among the rows sampled, which in a short table are all of them. */
function pricesIn({ columns }: PriceTable): number {
  const { values = [] } = (columns.price ?? columns.material)?.column ?? {};
  return values.filter((value) => value !== null).length;
}

function isScrapBeside(table: PriceTable, other: PriceTable): boolean {
  const prices = pricesIn(table);
  const isDwarfed = pricesIn(other) > Math.max(1, prices) * SCRAP.timesMore;
  return prices > 0 && prices <= SCRAP.prices && isDwarfed && !hasSameLayout(table, other);
}

/** A cover sheet's few labels and figures are no table, even where columns could be guessed. */
function holdsItems(table: PriceTable, { kind }: ImportChoices): boolean {
  const { header, columns, missing, body } = table;
  if (!columns.description || body.length === 0) return false;
  if (kind !== 'product' && pricesIn(table) === 0) return false;
  return header.recognised || (missing.length === 0 && columns.unit !== undefined);
}

/** A table whose description or price is not found is still named, so that it is not lost unseen. */
function holdsFigures({ header, profiles }: PriceTable): boolean {
  const figures = headed(profiles, 'price', 'cost', null).filter(({ counts }) => !counts);
  return header.recognised && figures.some(({ numbers }) => numbers > 0.5);
}

function nearestToTable(all: PriceTable[]): PriceTable {
  const filled = all.filter(({ sheet }) => sheet.rows.length > 0);
  const fewest = Math.min(...filled.map(({ missing }) => missing.length));
  const nearest = filled.find(({ missing }) => missing.length === fewest);
  if (!nearest) throw new Refusal('empty');
  return nearest;
}
