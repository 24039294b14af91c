import { cellText, literalText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';
import { isDigitToken, type NumberFormat } from '@/spreadsheet/read/number-format';

import { readWrittenNumber } from './number-text';

/** Past the end of every row, so that a column that a table lacks reads as empty. */
export const NO_COLUMN = 1_000;

const LETTER = /[A-Za-z\u00c0-\u00d6\u00d8-\u1fff\u3040-\ud7ff]/;

const BARE_NUMBER = /^\d{1,15}(?:[.,]\d{1,15})?$/;
const LONGEST_NUMBER = 60;
const PER_SOMETHING = / ?\/(?:[^\d/-][^/]*| ?1000?)$/;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

/** A cell's rough value, for telling columns apart. Null for text, dates and percentages. */
export function roughNumber(cell: Cell | undefined): number | null {
  if (typeof cell === 'number') return cell;
  if (typeof cell === 'object') return cell.format.kind === 'number' ? cell.value : null;
  const text = cellText(cell);
  if (BARE_NUMBER.test(text)) return Number(text.replace(',', '.'));
  if (text.length > LONGEST_NUMBER || !/[\d０-９]/.test(text)) return null;
  const figure = text.includes('/') ? text.replace(PER_SOMETHING, '') : text;
  const written = readWrittenNumber(figure);
  return written && Number(written.digits);
}

export function hasNumber(cells: readonly Cell[]): boolean {
  return cells.some((cell) => roughNumber(cell) !== null);
}

/** The texts of the cells that hold any. */
export function filledTexts(cells: readonly Cell[]): string[] {
  return cells.map(cellText).filter(Boolean);
}

/** What a format shows beside the number, such as "£ /1000". */
export function wordsInFormat({ tokens }: NumberFormat): string {
  return tokens.map((token) => (isDigitToken(token) ? '' : literalText(token))).join('');
}
