import type { Pace } from '@/pacing/pace';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasNumber, roughNumber } from './cell-kind';
import { headerMeaning } from './header-meaning';
import type { Meaning } from './header-words';
import { looksLikeUnit } from './trade-units';

export interface Header {
  /** One row, two where the header is split, or none. */
  rows: Row[];
  /** Each column's header. */
  labels: string[];
  /** Whether it is in words that we know. */
  recognised: boolean;
  /** Indexes into the sheet's rows: of the header's first, and of the first below it. */
  start: number;
  end: number;
}

const ROWS_SEARCHED = 100;
/** The search ends once this many rows that look like items have followed a header. */
const ITEMS_TO_CONFIRM = { plain: 5, sparse: 20 };
const YEAR = /^20\d\d$/;
const NAMING: readonly Meaning[] = ['description', 'item', 'code', 'unit', 'price', 'cost'];

export async function findHeader(rows: Row[], pace: Pace): Promise<Header> {
  let best = { index: -1, score: 1 };
  let itemsBelow = 0;
  for (const [index, row] of rows.slice(0, ROWS_SEARCHED).entries()) {
    const score = mostScoreOf(row) > best.score ? headerScore(row) : 0;
    if (score > best.score) [best, itemsBelow] = [{ index, score }, 0];
    else if (
      best.index >= 0 &&
      looksLikeItem(row) &&
      ++itemsBelow >= (best.score > 2 ? ITEMS_TO_CONFIRM.plain : ITEMS_TO_CONFIRM.sparse)
    )
      break;
    await pace(0);
  }
  const header = best.index < 0 ? unrecognisedHeader(rows) : withSecondRow(rows, best.index);
  return numbersColumns(rows[header.end]) ? { ...header, end: header.end + 1 } : header;
}

/** What a row would score if each of its words named a column. This spares looking up most rows' words. */
function mostScoreOf({ cells }: Row): number {
  const isFigure = (cell: Cell) => roughNumber(cell) !== null && !YEAR.test(cellText(cell));
  return cells.reduce<number>(
    (score, cell) => score + (cell === '' ? 0 : isFigure(cell) ? -2 : 1),
    0,
  );
}

/** How many kinds of column a row names, minor ones by half. Numbers but years speak against it. */
function headerScore({ cells }: Row): number {
  const meanings = new Set<Meaning>();
  let numbers = 0;
  for (const cell of cells) {
    const text = cellText(cell);
    if (!text || YEAR.test(text)) continue;
    const isNumber = roughNumber(cell) !== null;
    const main = isNumber ? null : headerMeaning(text).main;
    if (isNumber) numbers++;
    else if (main && !/\d{3}\D*\d\d/.test(text)) meanings.add(main);
  }
  const naming = NAMING.filter((meaning) => meanings.has(meaning)).length;
  return naming === 0 ? 0 : naming + (meanings.size - naming) / 2 - 2 * numbers;
}

/** Official forms put 1, 2, 3… below their headers. */
function numbersColumns(row: Row | undefined): boolean {
  const texts = filledTexts(row?.cells ?? []);
  return (
    texts.length > 2 && texts.every((text, at) => text.replace(/[().]/g, '') === String(at + 1))
  );
}

function looksLikeItem(row: Row): boolean {
  const texts = filledTexts(row.cells);
  return texts.length > 1 && (hasNumber(row.cells) || texts.some(looksLikeUnit));
}

/** The fullest row of plain words above the first item, if there is one. */
function unrecognisedHeader(rows: Row[]): Header {
  const top = rows.slice(0, ROWS_SEARCHED);
  const width = (row: Row) => filledTexts(row.cells).length;
  const itemWidth = Math.min(3, Math.max(0, ...top.map(width)));
  const firstItem = top.findIndex(
    (row) =>
      width(row) >= itemWidth &&
      looksLikeItem(row) &&
      (hasNumber(row.cells) || headerScore(row) < 1),
  );
  const above = top.slice(0, Math.max(0, firstItem));
  const widest = Math.max(2, itemWidth, ...above.map(width));
  const start = above.map(width).lastIndexOf(widest);
  const row = rows[start];
  if (!row) return { rows: [], labels: [], recognised: false, start: 0, end: 0 };
  return { rows: [row], labels: row.cells.map(label), recognised: false, start, end: start + 1 };
}

function withSecondRow(rows: Row[], index: number): Header {
  const main = rows[index] as Row;
  const [above, below] = [rows[index - 1], rows[index + 1]];
  const header = {
    rows: [main],
    labels: main.cells.map(label),
    recognised: true,
    start: index,
    end: index + 1,
  };

  if (below && continuesHeader(below, header.labels)) {
    // A merged cell has its text in its first column only: "Price" above "net" and "gross".
    let group = '';
    const labels = mergeLabels(main, below, (upper, lower) => {
      if (lower === '-') return upper;
      group = upper || (lower && group);
      const isPlain = /^(?:description|unit|code)$/.test(headerMeaning(lower).main ?? '');
      return isPlain || lower === upper ? lower : `${group} ${lower}`;
    });
    return { ...header, rows: [main, below], labels, end: index + 2 };
  }
  if (
    above?.number === main.number - 1 &&
    !hasNumber(above.cells) &&
    headsColumns(above, header.labels)
  ) {
    const labels = mergeLabels(above, main, (upper, lower) =>
      standsAlone(lower) ? lower : `${upper} ${lower}`,
    );
    return { ...header, rows: [above, main], labels, start: index - 1 };
  }
  return header;
}

/** A row of header words or notes such as "(EUR)" — not an item, and not a chapter's name. */
function continuesHeader(row: Row, labels: string[]): boolean {
  const texts = row.cells.map(label);
  const filled = texts.filter((text) => text !== '' && text !== '-');
  if (filled.length === 0 || hasNumber(row.cells)) return false;
  const described = labels.findIndex((text) => headerMeaning(text).main === 'description');
  if (filled.length === 1 && texts.findIndex(Boolean) <= Math.max(0, described)) return false;
  return filled.every((text) => {
    const { complete, main, all } = headerMeaning(text);
    return complete || /^[([].*[)\]]$/.test(text) || (main === 'price' && all.length === 0);
  });
}

/** Whether a row above the header names a column that the header leaves open. A title does not. */
function headsColumns({ cells }: Row, labels: string[]): boolean {
  if (filledTexts(cells.slice(1)).length === 0) return false;
  return cells.some(
    (cell, index) => headerMeaning(label(cell)).complete && !standsAlone(labels[index] ?? ''),
  );
}

function standsAlone(text: string): boolean {
  const { main, all } = headerMeaning(text);
  return main !== null && all.includes(main);
}

function mergeLabels(upper: Row, lower: Row, merge: (upper: string, lower: string) => string) {
  const length = Math.max(upper.cells.length, lower.cells.length);
  return Array.from({ length }, (_, at) =>
    merge(label(upper.cells[at]), label(lower.cells[at])).trim(),
  );
}

function label(cell: Cell | undefined): string {
  return cellText(cell).replace(/\s+/g, ' ');
}
