import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter, NO_COLUMN } from './cell-kind';
import { headerMeaning, wordsOf } from './header-meaning';
import { TAX_WORDS, TOTAL_WORDS } from './header-words';

const TOTALS = new Set(
  `${TOTAL_WORDS}, ${TAX_WORDS}`.split(',').map((entry) => wordsOf(entry).join(' ')),
);
const LONGEST_LABEL = 80;

/** Whether a row that names no unit adds up others. */
export function isTotalRow(
  cells: Cell[],
  at: Record<'code' | 'description' | 'unit', number>,
): boolean {
  const [code, description] = [cellText(cells[at.code]), cellText(cells[at.description])];
  if (code !== '' && description !== '') return namesTotal(code) === 'surely' && !/\d/.test(code);
  const texts = filledTexts(cells);
  const verdict = namesTotal(description || (texts.find(hasLetter) ?? ''));
  if (verdict !== 'maybe') return verdict === 'surely';
  const lacksWhatItemsHave = at.code !== NO_COLUMN || at.unit !== NO_COLUMN;
  return lacksWhatItemsHave && texts.length > 1;
}

export function endsInTotal(rows: Row[]): boolean {
  const label = filledTexts(rows[rows.length - 1]?.cells ?? []).find(hasLetter);
  return rows.length > 1 && namesTotal(label ?? '') === 'surely';
}

/**
 * `surely` for "Total excl. VAT", and `maybe` for "Total masonry", which its words cannot tell
 * from a "Total station".
 */
function namesTotal(text: string): 'surely' | 'maybe' | 'no' {
  const words = text.length > LONGEST_LABEL ? [] : wordsOf(text);
  const length = [2, 1].find((count) => TOTALS.has(words.slice(0, count).join(' ')));
  if (length === undefined) return words[words.length - 1] === 'total' ? 'maybe' : 'no';
  const rest = words.slice(length).join(' ');
  return rest === '' || headerMeaning(rest).complete ? 'surely' : 'maybe';
}
