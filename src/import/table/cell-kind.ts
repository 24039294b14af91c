import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { readWrittenNumber } from './number-text';

const LETTER = /[A-Za-z\u00c0-\u00d6\u00d8-\u1fff\u3040-\ud7ff]/;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

/** A cell's rough value, for telling columns apart. Null for text, dates and percentages. */
export function roughNumber(cell: Cell | undefined): number | null {
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'object') return cell.format.kind === 'number' ? cell.value : null;
  const written = readWrittenNumber(cellText(cell).replace(/ ?\/[^\d/-][^/]*$/, ''));
  return written && Number(written.digits);
}

export function hasNumber(cells: readonly Cell[]): boolean {
  return cells.some((cell) => roughNumber(cell) !== null);
}

/** The texts of the cells that hold any. */
export function filledTexts(cells: readonly Cell[]): string[] {
  return cells.map(cellText).filter(Boolean);
}
