import { preview, pricelistFile, textFile } from '@test/importing';
import { rowsXml, workbook, workbookParts, zip } from '@test/workbooks';
import fc from 'fast-check';
import * as SheetJS from 'xlsx';

import { Refusal } from '.';

const ROWS = [
  ['code', 'description', 'unit', 'price'],
  ['A1', 'Wall tiling', 'm2', 40.25],
  ['A2', 'Skirting', 'm', [7, 1]],
];
const PARTS = workbookParts({
  sheets: [{ xml: rowsXml(ROWS) }],
  formats: ['#,##0.00'],
  strings: '<si><t>a</t></si>',
});

function savedAs(bookType) {
  const book = SheetJS.utils.book_new();
  SheetJS.utils.book_append_sheet(book, SheetJS.utils.aoa_to_sheet(ROWS.slice(0, 2)));
  return new Uint8Array(SheetJS.write(book, { bookType, type: 'buffer' }));
}

function compoundFile(stream) {
  const container = SheetJS.CFB.utils.cfb_new();
  SheetJS.CFB.utils.cfb_add(container, stream, Buffer.alloc(5_000, 7));
  return new Uint8Array(SheetJS.CFB.write(container, { type: 'buffer' }));
}

function withChangedPrice() {
  const bytes = Buffer.from(zip(PARTS, { level: 0 }));
  bytes.write('9', bytes.indexOf('40.25'));
  return bytes;
}

/** Makes the archive's directory claim that the sheet has another size. */
function declaringSize(size, xml) {
  const bytes = Buffer.from(workbook({ sheets: [{ xml }] }));
  bytes.writeUInt32LE(size, bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  return bytes;
}

const longRows = () => `<row><c t="str"><v>${'a'.repeat(30_000)}</v></c></row>`.repeat(300);

test.each([
  ['no bytes', 'empty', () => new Uint8Array()],
  ['blank lines', 'empty', () => textFile('\r\n,,\r\n')],
  ['an empty workbook', 'empty', () => workbook({ sheets: [{ xml: '' }] })],
  ['more than 10 MB', 'tooLarge', () => new Uint8Array(10 * 2 ** 20 + 1)],
  ['endless rows', 'tooManyRows', () => textFile('a\n'.repeat(1_000_000))],
  ['a sheet of gigabytes', 'unpacksTooLarge', () => declaringSize(2 ** 31, longRows())],
  [
    'an endless cell',
    'unpacksTooLarge',
    () => workbook({ sheets: [{ xml: `<row><c>${'<v/>'.repeat(2 ** 19)}` }] }),
  ],
  ['a sheet that hides its size', 'damaged', () => declaringSize(1_000, longRows())],
  ['half a workbook', 'damaged', () => zip(PARTS).slice(0, 700)],
  ['one changed byte', 'damaged', withChangedPrice],
  ['half an .xls', 'damaged', () => savedAs('biff8').slice(0, 1_200)],
  ['half an .ods', 'damaged', () => savedAs('ods').slice(0, 2_000)],
  ['a picture', 'picture', () => Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')],
  [
    'noise',
    'notASpreadsheet',
    () => Uint8Array.from({ length: 3_000 }, (_, at) => (at * at + 7 * at) % 251),
  ],
  ['a PDF', 'pdf', () => textFile('%PDF-1.7\n')],
  ['a password', 'passwordProtected', () => compoundFile('EncryptedPackage')],
])('a file with %s is refused as %s', async (_, code, build) => {
  await expect(preview(build())).rejects.toMatchObject({ name: 'Refusal', code });
});

test.each([
  ['XLSB', () => savedAs('xlsb')],
  ['HTML', () => savedAs('html')],
  ['XML', () => savedAs('xlml')],
  ['RTF', () => textFile('{\\rtf1 a;b}')],
  ['JSON', () => textFile('[{"code": "A1", "price": 4}]')],
  ['Word', () => zip({ 'word/document.xml': '<a/>' })],
  ['Word', () => compoundFile('WordDocument')],
  [
    'OpenDocument',
    () => zip({ mimetype: 'application/vnd.oasis.opendocument.text', 'content.xml': '<a/>' }),
  ],
  ['ZIP', () => zip({ 'prices.csv': 'a,b' })],
  ['DATANORM', () => textFile('V;050;A;20260101;EUR;\nA;N;1;Rohr;;MTR;1;1;612;;;')],
  ['BC3', () => textFile('~V||FIEBDC-3/2016||\n~C|A|m|Tubo|1.5|')],
])('a file in %s is refused by name', async (format, build) => {
  await expect(preview(build())).rejects.toMatchObject({ code: 'otherFormat', format });
});

test.each([
  '<?xml version="1.0"?>\n<GAEB xmlns="x"></GAEB>',
  `${'00        83'.padEnd(74)}000001\r\n`,
  '#begin[GAEB]\r\n',
])('a GAEB file is refused as a bill: %j', async (text) => {
  await expect(preview(textFile(text))).rejects.toMatchObject({ code: 'isBill' });
});

describe('a mutated file gives a result or a refusal', () => {
  const SCRAPS = [
    '',
    '<',
    '>',
    '"',
    '/',
    '&#99999999;',
    '</c>',
    '<row r="9e99">',
    '<c r="ZZZZZZZZ1">',
    '<![CDATA[',
    '1e999',
    '-1',
    '\n',
    ';',
    ',',
    '\0',
    'é',
  ];
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), fc.constantFrom(...SCRAPS)), {
    minLength: 1,
    maxLength: 4,
  });
  const mutate = (text, changes) =>
    changes.reduce((now, [place, cut, scrap]) => {
      const at = place % (now.length + 1);
      return now.slice(0, at) + scrap + now.slice(at + cut);
    }, text);

  async function outcome(bytes) {
    try {
      const { accepted } = await preview(bytes, { keepUnits: true });
      expect(
        accepted.filter((item) => !item.description || !Number.isSafeInteger(item.unitPrice)),
      ).toEqual([]);
      return accepted;
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }
  const check = (...property) =>
    fc.assert(fc.asyncProperty(...property), { seed: 11, numRuns: 400 });

  test('and never other items, when bits of its archive flip', async () => {
    const original = zip(PARTS);
    const items = await outcome(original);
    await check(fc.nat(original.length - 1), fc.nat(7), async (at, bit) => {
      const bytes = original.slice();
      bytes[at] ^= 1 << bit;
      expect([null, [], items]).toContainEqual(await outcome(bytes));
    });
  });

  test('when its XML is edited', () =>
    check(fc.constantFrom(...Object.keys(PARTS)), edits, async (name, changes) => {
      await outcome(zip({ ...PARTS, [name]: mutate(PARTS[name], changes) }));
    }));

  test('when its text is edited', () =>
    check(
      fc.constantFrom('french-excel.csv', 'unicode-text.csv', 'whole-pesos.csv'),
      edits,
      async (name, changes) => {
        await outcome(
          Buffer.from(
            mutate(Buffer.from(pricelistFile(name)).toString('latin1'), changes),
            'latin1',
          ),
        );
      },
    ));
});
