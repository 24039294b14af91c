import { zip } from '@test/workbooks';
import fc from 'fast-check';
import * as SheetJS from 'xlsx';

import { createPace } from '@/pacing/pace';

import { cellText } from '../cell-text';
import { Refusal } from '../refusal';
import { openWorkbook } from '../workbook';

async function shown(bytes, index = 0) {
  const { rows } = await (await openWorkbook(bytes)).readSheet(index, createPace());
  return rows.map(({ number, cells }) => [number, ...cells.map(cellText)]);
}

function xls(rows, { bookType = 'biff8', merges = [] } = {}) {
  const book = SheetJS.utils.book_new();
  const sheet = {
    ...SheetJS.utils.aoa_to_sheet(rows),
    '!merges': merges.map(SheetJS.utils.decode_range),
  };
  SheetJS.utils.book_append_sheet(book, sheet, 'Prices');
  return new Uint8Array(SheetJS.write(book, { bookType, type: 'buffer' }));
}

const text = (words, more = '') =>
  `<table:table-cell office:value-type="string" ${more}><text:p>${words}</text:p></table:table-cell>`;
const number = (value, as, type = 'float') =>
  `<table:table-cell office:value-type="${type}" office:value="${value}"><text:p>${as}</text:p></table:table-cell>`;
const row = (cells, more = '') => `<table:table-row ${more}>${cells}</table:table-row>`;
const table = (rows, more = 'table:name="Prices"') => `<table:table ${more}>${rows}</table:table>`;
const content = (xml) =>
  `<?xml version="1.0"?><office:document-content>${xml}</office:document-content>`;
const ods = (xml, parts) => zip({ 'content.xml': content(xml), ...parts });

describe('an .xls', () => {
  test('gives its cells as they are shown, with merged ones in each row', async () => {
    const rows = [
      [{ t: 'n', v: 45, z: '0000' }, 'Größe м²', { t: 'n', v: 4.5, z: '0.00" €"' }, 'm2'],
      [{ t: 'n', v: 46124, z: 'm\\-d' }, { t: 'e', v: 0x2a }, true],
      [],
      [null, 0.1],
    ];
    expect(await shown(xls(rows, { merges: ['D1:D2'] }))).toEqual([
      [1, '0045', 'Größe м²', '4.50 €', 'm2'],
      [2, '4-12', '#N/A', 'TRUE', 'm2'],
      [4, '', '0.1'],
    ]);
  });

  test('from Excel 95 keeps its accents', async () => {
    // The writer knows no code pages, so the ü is put in afterwards.
    const bytes = Buffer.from(xls([['T_rzarge', 2]], { bookType: 'biff5' }));
    bytes[bytes.indexOf('_rzarge')] = 0xfc;
    expect(await shown(new Uint8Array(bytes))).toEqual([[1, 'Türzarge', '2']]);
  });
});

describe('an .ods', () => {
  test.each([
    [45, '0045', '0045'],
    [3.1, '3,10', '3.10'],
    [1250, '1.250', '1250'],
    [1.25, '1.250', '1.250'],
    [1240.5, '1 240,50 €', '1240.50 €'],
    [-4.5, '-$4.50', '-$4.50'],
    [0.455, '45,5 %', '45.5%'],
    [0, '#DIV/0!', '#DIV/0!'],
  ])('shows %p, last seen as %p, as %p', async (value, seen, expected) => {
    expect(await shown(ods(table(row(number(value, seen)))))).toEqual([[1, expected]]);
  });

  test('never gives a date as a number', async () => {
    const date = `<table:table-cell office:value-type="date" office:date-value="2026-03-14"><text:p>14.03</text:p></table:table-cell>`;
    const { rows } = await (await openWorkbook(ods(table(row(date))))).readSheet(0, createPace());
    expect(rows[0].cells[0].format.kind).toBe('date');
    expect(cellText(rows[0].cells[0])).toBe('14.03');
  });

  test('counts repeated rows and cells, and fills merged ones', async () => {
    const gap = '<table:table-cell table:number-columns-repeated="16384"/>';
    const rows = [
      row(text('a &amp; м²', 'table:number-columns-repeated="2"') + gap),
      row(gap, 'table:number-rows-repeated="1000000"'),
      row(text('m', 'table:number-rows-spanned="3"') + text('b')),
      row(`<table:covered-table-cell/>${text('c')}`, 'table:number-rows-repeated="2"'),
    ];
    expect(await shown(ods(table(rows.join(''))))).toEqual([
      [1, 'a & м²', 'a & м²'],
      [1_000_002, 'm', 'b'],
      [1_000_003, 'm', 'c'],
      [1_000_004, 'm', 'c'],
    ]);
  });

  test('loses no row or sheet where its text is cut into pieces', async () => {
    const names = Array.from({ length: 2_000 }, (_, at) => `Größe ${'é'.repeat(at % 17)}${at}`);
    const rows = names.map((name) => row(text(name))).join('');
    const style = `<style:style style:name="ta2"><style:table-properties table:display="false"/></style:style>`;
    const bytes = ods(style + table(rows, 'table:name="Old" table:style-name="ta2"') + table(rows));
    expect((await openWorkbook(bytes)).sheets).toEqual([
      { name: 'Old', hidden: true },
      { name: 'Prices', hidden: false },
    ]);
    expect(await shown(bytes, 1)).toEqual(names.map((name, at) => [at + 1, name]));
  });

  test.each([
    ['tooManyRows', ods(table(row(text('a'), 'table:number-rows-repeated="1000000"')))],
    ['passwordProtected', ods('', { 'META-INF/manifest.xml': '<manifest:encryption-data/>' })],
  ])('is refused as %s', (code, bytes) => expect(shown(bytes)).rejects.toMatchObject({ code }));
});

test('a mutated .xls or .ods gives cells or a refusal', async () => {
  // SheetJS logs the records that it does not know.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const oldExcel = xls([
    ['Tile', 4.5],
    ['Grout', 2],
  ]);
  const xml = table(row(text('Tile') + number(4.5, '4,50 €')).repeat(3));
  const scraps = fc.constantFrom(
    '',
    '<',
    '>',
    '"',
    '/',
    '9e99',
    '</table:table-row>',
    '<table:table>',
  );
  const property = fc.asyncProperty(fc.nat(), fc.nat(255), scraps, async (place, byte, scrap) => {
    const at = place % xml.length;
    const files = [
      oldExcel.map((old, index) => (index === place % oldExcel.length ? byte : old)),
      ods(xml.slice(0, at) + scrap + xml.slice(at + (byte % 9))),
    ];
    for (const file of files)
      await shown(file).catch((error) => expect(error).toBeInstanceOf(Refusal));
  });
  await fc.assert(property, { seed: 3, numRuns: 150 });
});
