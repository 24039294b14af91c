import { DECIMALS } from '@/domain/numbers/decimal';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter, roughNumber } from '../../table/cell-kind';
import { headed } from '../../table/column-profile';
import type { Table } from '../../table/table';
import { scaled } from './figures';
import { headsRecap, nameKey, saysTotal } from './labels';
import { type TextLine, textLine } from './lines';
import { shownPercent } from './percentages';
import type { Section } from './sections';

const MOST_ROWS = 500;

/** The lines of a sheet that only repeats the sums of the others. None for any other sheet. */
export function readRecapSheet(name: string, index: number, table: Table, sections: Section[]) {
  const { sheet, header, profiles } = table;
  if (sheet.rows.length > MOST_ROWS) return [];
  // A recap seldom has a header. Its sums are then the last figures of their rows.
  const lastFigure = (cells: Cell[]) => cells.findLastIndex((cell) => roughNumber(cell) !== null);
  const named = header.recognised ? headed(profiles, 'amount', 'price')[0]?.index : undefined;
  const amounts = headed(profiles, 'amount')[0]?.index ?? named;
  const column = amounts ?? Math.max(...sheet.rows.map(({ cells }) => lastFigure(cells)));
  if (column < 1) return [];

  const lines = sheet.rows.flatMap(({ number: row, cells }): TextLine[] => {
    const before = cells.slice(0, column);
    const texts = filledTexts(before);
    const figure = roughNumber(cells[column]);
    const description =
      texts
        .filter((text) => text.length > 2 && hasLetter(text))
        .sort((a, b) => b.length - a.length)[0] ?? '';
    if (
      (description === '' && !figure) ||
      header.rows.some(({ number }) => header.recognised && number === row)
    )
      return [];
    const at = before.findIndex(
      (cell) => cellText(cell) !== description && shownPercent(cell) !== null,
    );
    const columns = {
      quantity: null,
      bidQuantity: null,
      parts: null,
      rate: at < 0 ? null : at,
      amount: column,
    };
    const line = textLine(`${index}:${row}`, { sheet: name, row, columns }, description);
    line.number = description === '' || texts[0] === description ? '' : texts[0]!;
    line.amount = figure === null ? null : scaled(figure, DECIMALS.price);
    line.rate = before[at];
    return [line];
  });
  const names = new Set(sections.map((section) => section.name));
  const repeated = lines.filter(
    ({ description }) => nameKey(description) && names.has(nameKey(description)),
  );
  const isRecap =
    repeated.length > 1 ||
    [name, ...lines.slice(0, 10).map((line) => line.description)].some(headsRecap);
  const addsUp = lines.some(
    (line) => line.amount !== null || saysTotal(line.description) === 'surely',
  );
  return isRecap && addsUp ? lines : [];
}
