import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { filledTexts, roughNumber } from './cell-kind';
import { mentions } from './column-profile';
import type { Layout } from './layout';
import type { Table } from './table';
import { looksLikeUnit } from './trade-units';

/** The two halves of 12,50 or 1,200.00 or 1.200,50. */
const SPLIT_NUMBER = /^[^.,]*\d,(?:\d\d?|\d{3}(?:\.\d+)?) ?[€$£]?$|\d\.\d{3},\d\d? ?[€$£]?$/;

/** In a text file, a separator too many shifts the rest of a row, as 12,50 does between commas. */
export function isShifted(cells: Cell[], { at, width }: Layout, table: Table): boolean {
  if (width === undefined) return false;
  const { profiles, sheet } = table;
  const isWide = cells.length > width;
  if (isWide && filledTexts(cells.slice(width)).length > 0) {
    const mostRowsAreWider = (profiles[width]?.filled ?? 0) > 0.5;
    if (!mostRowsAreWider) return true;
  } else {
    // Then only a figure where words belong gives it away.
    const next = profiles[at.price + 1];
    if (!next) return false;
    const isCategory = next.index === at.category;
    const expectsWords = isWide
      ? isCategory || next.words > 0
      : next.words > 0.3 && (isCategory || mentions(next, 'remark'));
    if (!expectsWords) return false;
  }
  return (
    sheet.text?.separator === ',' &&
    SPLIT_NUMBER.test(`${cellText(cells[at.price])},${cellText(cells[at.price + 1])}`)
  );
}

/** Whether text that is no unit we know is there because the row's real unit has slipped aside. */
export function hasUnitAside(cells: Cell[], { at, width }: Layout, { profiles }: Table): boolean {
  if (width === undefined) return false;
  const isStray = (index: number) =>
    (profiles[index]?.units ?? 1) <= 0.5 && looksLikeUnit(cellText(cells[index]));
  const side = roughNumber(cells[at.unit]) === null ? 1 : -1;
  return isStray(at.unit + side) && !looksLikeUnit(cellText(cells[at.unit]));
}
