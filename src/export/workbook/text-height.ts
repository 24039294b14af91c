import type { CellStyle } from '@/spreadsheet/write/sheet';
import { DEFAULT_FONT_SIZE } from '@/spreadsheet/write/styles';

const LINE_SPACING = 1.28;
const CAPITALS = /[A-Zmw@%&\u00c0-\u00de\u0370-\u2e7f]/g;
const FULL_WIDTH = /[\u2e80-\ud7ff\uf900-\uffef]/g;
const NARROW = /[ijltfr.,:;' ]/g;
const WIDEST = 2;

/**
 * The points that wrapped text needs in a column so many digits wide. Spreadsheets do not grow a row
 * when a file opens, so this guesses from the kinds of letter, and errs on the tall side.
 */
export function textHeight(text: string, columnWidth: number, style: CellStyle = {}): number {
  const { size = DEFAULT_FONT_SIZE, bold, indent = 0 } = style;
  const room = ((columnWidth - 1 - indent) * DEFAULT_FONT_SIZE) / size / (bold ? 1.12 : 1.04);
  let lines = 0;
  for (const paragraph of text.split('\n')) lines += linesIn(paragraph, room);
  return lines * size * LINE_SPACING;
}

function linesIn(paragraph: string, room: number): number {
  if (paragraph.length * WIDEST <= room) return 1;
  const width = widthOf(paragraph);
  if (width <= room) return 1;

  const perLine = Math.max(1, Math.floor((room * paragraph.length) / width));
  let lines = 1;
  for (let start = 0; paragraph.length - start > perLine; lines++) {
    const lastSpace = paragraph.slice(start, start + perLine + 1).lastIndexOf(' ');
    start += lastSpace > 0 ? lastSpace + 1 : perLine;
  }
  return lines;
}

function widthOf(text: string): number {
  const count = (letters: RegExp) => text.match(letters)?.length ?? 0;
  return text.length + 0.45 * count(CAPITALS) + count(FULL_WIDTH) - 0.45 * count(NARROW);
}
