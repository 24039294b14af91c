import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { filledTexts, roughNumber } from './cell-kind';
import { mentions } from './column-profile';
import type { Layout } from './layout';
import { looksLikeUnit } from './trade-units';

type Places = Pick<Layout, 'at' | 'width' | 'table'>;

/** The two halves of 12,50 or 1,200.00 or 1.200,50. */
const SPLIT_NUMBER = /^[^.,]*\d,(?:\d\d?|\d{3}(?:\.\d+)?) ?[€$£]?$|\d\.\d{3},\d\d? ?[€$£]?$/;

/** In a text file, a separator too many shifts the rest of a row, as 12,50 does between commas. */
export function isShifted(cells: Cell[], { at, width, table }: Places): boolean {
  if (width === undefined) return false;
  const { profiles, sheet } = table;
  const isWide = cells.length > width;
  if (!isWide && sheet.text?.separator !== ',') return false;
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

/** Whether the row's real unit has slipped into the column beside it, where it cannot belong. */
export function hasUnitAside(cells: Cell[], { at, width, table }: Places): boolean {
  const isUnitAt = (index: number) => looksLikeUnit(cellText(cells[index]));
  if (width === undefined) return false;
  if (roughNumber(cells[at.unit]) !== null) return cells.length < width && isUnitAt(at.unit - 1);
  const isAmongFigures = (table.profiles[at.unit + 1]?.numbers ?? 0) > 0.5;
  return isAmongFigures && isUnitAt(at.unit + 1) && !isUnitAt(at.unit);
}
