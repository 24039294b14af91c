import { rowsXml, workbook, workbookParts, zip } from '@test/workbooks';

import { createPace } from '@/pacing/pace';

import { cellText } from './cell-text';
import { openWorkbook } from './workbook';

const readSheet = async (bytes, index = 0) =>
  (await openWorkbook(bytes)).readSheet(index, createPace());

/** Each row as its number and its cells' texts. */
const shown = async (bytes) =>
  (await readSheet(bytes)).rows.map(({ number, cells }) => [number, ...cells.map(cellText)]);

const oneSheet = (xml, rest) => workbook({ sheets: [{ xml }], ...rest });
const TILE = rowsXml([['Tile', 4.5]]);

test('strings may be shared or inline, in runs, escaped, or followed by a phonetic guide', async () => {
  const strings = `<si/><si><r><rPr><b/></rPr><t>Wall</t></r><r><t xml:space="preserve"> tile</t></r></si>
    <si><t>煉瓦</t><rPh sb="0" eb="2"><t>レンガ</t></rPh></si><si><t>a_x000D_&#10;b &amp;lt; _x005F_x0041_</t></si>`;
  const shared = [0, 1, 2, 3].map((index) => `<c t="s"><v>${index}</v></c>`).join('');
  const inline =
    '<c t="inlineStr"><v>9</v><is><r><t>1</t></r><r><t><![CDATA[ <2>]]></t></r></is></c>';
  expect(await shown(oneSheet(`<row>${shared}${inline}</row>`, { strings }))).toEqual([
    [1, '', 'Wall tile', '煉瓦', 'a\nb &lt; _x0041_', '1 <2>'],
  ]);
});

test('formulas, errors and booleans give what was last shown', async () => {
  const xml = `<row r="4"><c r="B4"><f>1+1</f><v>2</v></c><c r="C4"><f t="shared" si="0"/><v>3</v></c>
    <c r="D4" t="str"><f>"a"</f><v>007</v></c><c r="E4"><f>A1</f></c><c t="e" r="F4"><v>#N/A</v></c><c r="G4" t="b"><v>1</v></c></row>`;
  expect(await shown(oneSheet(xml))).toEqual([[4, '', '2', '3', '007', '', '#N/A', 'TRUE']]);
});

test('rows and cells without references follow one another', async () => {
  const xml =
    "<row/><row><c/><c>\n<v>1</v>\n</c></row><row r='7'><c r='C7'><v>2</v></c><c><v>3</v></c></row>";
  expect(await shown(oneSheet(xml))).toEqual([
    [2, '', '1'],
    [7, '', '', '2', '3'],
  ]);
});

test.each([
  [45, '00000', '00045'],
  [3.1, 2, '3.10'],
  [1.005, '0.00', '1.01'],
  [120034, '00\\.00\\.00', '12.00.34'],
  [7, '"A-"000;[Red]0', 'A-007'],
  [1240.5, '#,##0.00\\ [$€-407]', '1,240.50 €'],
  [4.125, 'General" €/1000"', '4.125 €/1000'],
  [0.075, 10, '7.50%'],
  [46124, 'm\\-d', '4-12'],
  [46124.5, 'dd/mm/yyyy hh:mm', '12/04/2026 12:00'],
  [46124, 14, '2026-04-12'],
  [0.5, '# ?/?', '1/2'],
  [4006381333931, 0, '4006381333931'],
  [0.30000000000000004, 49, '0.3'],
])('%p in the format %p is shown as %p', async (value, format, text) => {
  expect(await shown(oneSheet(rowsXml([[[value, 1]]]), { formats: [format] }))).toEqual([
    [1, text],
  ]);
});

test('dates may count from 1904', async () => {
  const bytes = oneSheet(rowsXml([[[1, 1]]]), { formats: [14], properties: 'date1904="1"' });
  expect(await shown(bytes)).toEqual([[1, '1904-01-02']]);
});

describe('the same cells come from a workbook', () => {
  const parts = workbookParts({ sheets: [{ xml: TILE }] });
  const rewrite = (change) => zip(Object.fromEntries(Object.entries(parts).map(change)));

  /** Moves each entry's offset into a zip64 field, and adds the zip64 end records. */
  function asZip64(bytes) {
    const source = Buffer.from(bytes);
    const start = source.readUInt32LE(source.length - 6);
    const wide = (value) => Buffer.from(new BigUint64Array([BigInt(value)]).buffer);
    const entries = [];
    for (let at = start; at < source.length - 22; at += entries.at(-1).length - 12) {
      const entry = Buffer.from(source.subarray(at, at + 46 + source.readUInt16LE(at + 28)));
      const offset = entry.readUInt32LE(42);
      entry.writeUInt32LE(0xffffffff, 42);
      entry.writeUInt16LE(12, 30);
      entries.push(Buffer.concat([entry, Buffer.from([1, 0, 8, 0]), wide(offset)]));
    }
    const body = Buffer.concat([source.subarray(0, start), ...entries]);
    const record = Buffer.concat([Buffer.from('PK\x06\x06'), Buffer.alloc(44), wide(start)]);
    const locator = Buffer.concat([
      Buffer.from('PK\x06\x07\0\0\0\0'),
      wide(body.length),
      Buffer.alloc(4),
    ]);
    return Buffer.concat([body, record, locator, Buffer.from('PK\x05\x06'), Buffer.alloc(18, 255)]);
  }

  test.each([
    [
      'with namespace prefixes',
      () => rewrite(([name, xml]) => [name, xml.replace(/<(\/?)(?=\w)/g, '<$1x:')]),
    ],
    [
      'in strict OOXML',
      () =>
        rewrite(([name, xml]) => [
          name,
          xml.replaceAll(
            'schemas.openxmlformats.org/officeDocument/2006',
            'purl.oclc.org/ooxml/officeDocument',
          ),
        ]),
    ],
    [
      'with backslashes and capitals in its names',
      () => rewrite(([name, xml]) => [name.replaceAll('/', '\\').toUpperCase(), xml]),
    ],
    [
      'with its sheet elsewhere',
      () =>
        rewrite(([name, xml]) => [
          name.replace('worksheets/sheet1', 'data'),
          xml.replace('worksheets/sheet1', '/xl/data'),
        ]),
    ],
    ['with indented XML', () => rewrite(([name, xml]) => [name, xml.replaceAll('><', '>\r\n  <')])],
    [
      'with a width for every column',
      () =>
        rewrite(([name, xml]) => [
          name,
          xml.replace(
            '<sheetData>',
            `<cols>${'<col width="9" style="1"/>'.repeat(16_384)}</cols>$&`,
          ),
        ]),
    ],
    ['that is not compressed', () => zip(parts, { level: 0 })],
    ['in zip64', () => asZip64(zip(parts))],
  ])('%s', async (_, build) => expect(await shown(build())).toEqual([[1, 'Tile', '4.5']]));
});

test('no cell is lost where the text is cut into pieces', async () => {
  const rows = Array.from({ length: 4_000 }, (_, at) => [
    `Größe ${'é'.repeat(at % 17)}${at}`,
    at / 4,
  ]);
  const sheet = await readSheet(oneSheet(rowsXml(rows)));
  expect(sheet.rows.map(({ cells }) => cells)).toEqual(rows);
});

test('a sheet formatted far below its rows is left early, and says where', async () => {
  const sheet = await readSheet(
    oneSheet(TILE + '<row s="1" customFormat="1"><c s="1"/></row>'.repeat(1_048_575)),
  );
  expect(sheet.rows).toHaveLength(1);
  expect(sheet.stoppedAtRow).toBeLessThan(100_000);
});

test('an oversized cell, shared or not, marks its row and costs no other', async () => {
  const long = 'x'.repeat(3_000_000);
  const xml = `<row><c t="s"><v>0</v></c></row>${rowsXml([[], [long, 2], ['Tile', 3]])}`;
  const { rows } = await readSheet(oneSheet(xml, { strings: `<si><t>${long}</t></si>` }));
  expect(rows.map(({ cells, hasOversizedCell }) => [cells, hasOversizedCell])).toEqual([
    [[long.slice(0, 100)], true],
    [[long.slice(0, 100), 2], true],
    [['Tile', 3], undefined],
  ]);
});

test('a cell in the last row is read, and one in the last column is not', async () => {
  const xml = `${TILE}<row r="1048576"><c r="A1048576"><v>1</v></c><c r="XFD1048576"><v>2</v></c></row>`;
  expect((await shown(oneSheet(xml)))[1]).toEqual([1_048_576, '1']);
});
