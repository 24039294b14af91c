import { columnLetters } from '../read/column-letters';
import type { Cell, Row, Sheet } from './sheet';
import type { Styles } from './styles';
import { escapeXml, listXml, type LongXml, MAIN, RELATIONS, type Table } from './xml';

const PAPER_CODES = { letter: 1, a4: 9 };
/** Excel offers to repair a file that passes these. */
const MAX_CELL_CHARACTERS = 32_767;
const MAX_FOOTER_CHARACTERS = 100;
const MAX_PAGE_BREAKS = 1_023;
/** In points, the same on every side. */
export const PAGE_MARGIN = 43.2;

export function worksheetXml(sheet: Sheet, styles: Styles, strings: Table): LongXml<Row> {
  const letters = sheet.columns.map((_, index) => columnLetters(index));
  const merges: string[] = [];

  function cellXml({ text, number, formula, style }: Cell, address: string): string {
    const start = `<c r="${address}" s="${styles.indexOf(style)}"`;
    if (text) {
      return `${start} t="s"><v>${strings.indexOf(fitted(text))}</v></c>`;
    }
    if (number === undefined) return `${start}/>`;
    return `${start}>${formula ? `<f>${escapeXml(formula)}</f>` : ''}<v>${number}</v></c>`;
  }

  function rowXml({ cells, height }: Row, index: number): string {
    const row = index + 1;
    const parts = [
      height ? `<row r="${row}" ht="${height}" customHeight="1">` : `<row r="${row}">`,
    ];
    let column = 0;
    for (const cell of cells) {
      const first = column++;
      if (!cell) continue;
      parts.push(cellXml(cell, `${letters[first]}${row}`));
      const { span = 1, rowSpan = 1 } = cell;
      if (span === 1 && rowSpan === 1) continue;
      column = first + span;
      // A merge takes its look from its first cell, but its lines from each.
      if (cell.style?.lineAbove || cell.style?.lineBelow) {
        for (const letter of letters.slice(first + 1, column)) {
          parts.push(cellXml({ style: cell.style }, `${letter}${row}`));
        }
      }
      merges.push(
        `<mergeCell ref="${letters[first]}${row}:${letters[column - 1]}${index + rowSpan}"/>`,
      );
    }
    return `${parts.join('')}</row>`;
  }

  const columns = sheet.columns.map(
    ({ width, style }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${styles.indexOf(style)}" customWidth="1"/>`,
  );
  const extent = `A1:${columnLetters(letters.length - 1)}${Math.max(1, sheet.rows.length)}`;

  const start = [
    `<worksheet xmlns="${MAIN}" xmlns:r="${RELATIONS}">`,
    `<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><dimension ref="${extent}"/>`,
    viewXml(sheet),
    `<cols>${columns.join('')}</cols><sheetData>`,
  ].join('');
  const end = () =>
    [
      '</sheetData>',
      listXml('mergeCells', merges),
      pageXml(sheet),
      `<ignoredErrors><ignoredError sqref="${extent}" numberStoredAsText="1" formula="1" formulaRange="1"/></ignoredErrors>`,
      sheet.picture || sheet.sketch ? '<drawing r:id="rId1"/>' : '',
      '</worksheet>',
    ].join('');
  return { start, entries: sheet.rows, entryXml: rowXml, end };
}

function viewXml({ headerRow, leavesHeaderUnfrozen, hidesGrid }: Sheet): string {
  const pane =
    headerRow === undefined || leavesHeaderUnfrozen
      ? ''
      : `<pane ySplit="${headerRow + 1}" topLeftCell="A${headerRow + 2}" activePane="bottomLeft" state="frozen"/>`;
  return `<sheetViews><sheetView showGridLines="${hidesGrid ? 0 : 1}" workbookViewId="0">${pane}</sheetView></sheetViews>`;
}

function pageXml({ paper = 'a4', footer = '', pageStarts = [] }: Sheet): string {
  const margins = ['left', 'right', 'top', 'bottom'].map(
    (side) => `${side}="${(PAGE_MARGIN / 72).toFixed(2)}"`,
  );
  // In a footer & starts a code: &L left, &8 the size, &P the page, &N how many.
  const label = footer.slice(0, MAX_FOOTER_CHARACTERS).replace(/&/g, '&&');
  const breaks = pageStarts
    .slice(0, MAX_PAGE_BREAKS)
    .map((row) => `<brk id="${row}" max="16383" man="1"/>`);
  return [
    `<printOptions horizontalCentered="1"/><pageMargins ${margins.join(' ')} header="0.3" footer="0.3"/>`,
    `<pageSetup paperSize="${PAPER_CODES[paper]}" orientation="portrait" fitToHeight="0"/>`,
    `<headerFooter><oddFooter>${escapeXml(`&L&8 ${label}&R&8&P / &N`)}</oddFooter></headerFooter>`,
    breaks.length > 0
      ? `<rowBreaks count="${breaks.length}" manualBreakCount="${breaks.length}">${breaks.join('')}</rowBreaks>`
      : '',
  ].join('');
}

/** Fields refuse a text this long, but an older one may be. The reader is shown that it goes on. */
function fitted(text: string): string {
  const mark = ' […]';
  if (text.length <= MAX_CELL_CHARACTERS) return text;
  return text.slice(0, MAX_CELL_CHARACTERS - mark.length) + mark;
}
