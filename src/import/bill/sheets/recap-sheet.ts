import { DECIMALS } from '@/domain/numbers/decimal';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter, hasNumber, roughNumber } from '../../table/cell-kind';
import { headerMeaning } from '../../table/header-meaning';
import { type TextLine, textLine } from './lines';
import type { Section } from './outline/sections';
import { scaled } from './rows/figures';
import { shownPercent } from './rows/percentages';
import { headsRecap, nameKey, saysTotal } from './words/labels';

const MOST_ROWS = 500;
const TOP_ROWS = 15;
const NO_COLUMNS = { quantity: null, bidQuantity: null, parts: null };

/** The lines of a sheet that only repeats the sums of the others. None for any other sheet. */
export function readRecapSheet(name: string, index: number, rows: Row[], sections: Section[]) {
  if (rows.length > MOST_ROWS) return [];
  const header = rows.slice(0, TOP_ROWS).find(({ cells }) => amountHeaderIn(cells) > 0);
  // Without a header, the sums are the last figures of their rows.
  const lastFigure = ({ cells }: Row) => cells.findLastIndex(mayBeSum);
  const column = header ? amountHeaderIn(header.cells) : Math.max(...rows.map(lastFigure));
  if (column < 1) return [];

  const lines = rows
    .filter((row) => row !== header)
    .map((row) => lineOf(`${index}:${row.number}`, name, row, column))
    .filter(({ description, amount }) => description !== '' || amount);
  const names = new Set(sections.map((section) => section.name));
  names.delete('');
  const texts = lines.map(({ description }) => description);
  const isRecap =
    texts.filter((text) => names.has(nameKey(text))).length > 1 ||
    [name, ...texts.slice(0, TOP_ROWS)].some(headsRecap);
  const addsUp = lines.some(
    (line) => line.amount !== null || saysTotal(line.description) === 'surely',
  );
  return isRecap && addsUp ? lines : [];
}

/** A fraction is a rate of tax. */
function mayBeSum(cell: Cell): boolean {
  const figure = roughNumber(cell);
  return figure !== null && !(figure > 0 && figure < 1);
}

function amountHeaderIn(cells: Cell[]): number {
  if (hasNumber(cells) || filledTexts(cells).length < 2) return -1;
  const meanings = cells.map((cell) => headerMeaning(cellText(cell)));
  const first = cells.findIndex(Boolean);
  const find = (wanted: string) =>
    meanings.findIndex(({ main, complete }, at) => at > first && complete && main === wanted);
  return find('amount') < 0 ? find('price') : find('amount');
}

function lineOf(key: string, sheet: string, { number: row, cells }: Row, column: number): TextLine {
  const before = cells.slice(0, column);
  const texts = filledTexts(before);
  const labels = texts.filter((text) => text.length > 2 && hasLetter(text));
  const [description = ''] = labels.sort((one, other) => other.length - one.length);
  const rate = before.findIndex(
    (cell) => cellText(cell) !== description && shownPercent(cell) !== null,
  );
  const columns = { ...NO_COLUMNS, rate: rate < 0 ? null : rate, amount: column };
  const figure = roughNumber(cells[column]);
  return {
    ...textLine(key, { sheet, row, columns }, description),
    number: description === '' || texts[0] === description ? '' : texts[0]!,
    amount: figure === null ? null : scaled(figure, DECIMALS.price),
    rate: before[rate],
  };
}
