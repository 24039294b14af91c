import { billFile, f, HEADER, percent, positionsOf, sumRow } from '@test/bill-sheets';
import { sized } from '@test/size';
import { rowsXml, workbookParts, zip } from '@test/workbooks';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { BillRefusal } from '@/domain/bills/refusal';
import { returnBill } from '@/export/bill';
import { readBill } from '@/import/bill';
import { openWorkbook } from '@/spreadsheet/read/workbook';

const SHEET = 'xl/worksheets/sheet1.xml';
const pace = () => undefined;
const runs = { seed: 15, numRuns: sized(150, 3_000) };
const ROWS = [
  HEADER,
  ['1', 'WALLS'],
  [
    '1.1',
    'Plaster',
    'm2',
    10,
    5,
    { f: 'D3*E3', v: 50, attributes: ' t="shared" si="0" ref="F3:F4"' },
  ],
  ['1.2', 'Paint', 'm2', 4, '', { f: '', v: 0, attributes: ' t="shared" si="0"' }],
  sumRow('Total', f('SUM(F3:F4)', 50)),
];

/** Either it is refused, or the bill is well formed and goes back with each price in its cell. */
async function readAndReturn(source, { checksPrices = false } = {}) {
  try {
    const bill = await readBill(source, pace);
    expect(new Set(bill.entries.map(({ key }) => key)).size).toBe(bill.entries.length);
    bill.entries.reduce((deepest, { kind, depth }) => {
      expect(depth).toBeLessThanOrEqual(deepest);
      return depth + Number(kind === 'section');
    }, 0);
    const positions = positionsOf(bill);
    for (const { quantity, price } of positions) {
      expect([quantity ?? 0, price ?? 0].every(Number.isSafeInteger)).toBe(true);
    }
    const entries = new Map(
      positions.map(({ key }) => [key, { price: 70_000, quantity: 1_000, rate: null }]),
    );
    const returned = await returnBill(source, bill, { currency: 'EUR', entries }, pace);
    if (!checksPrices) return;
    const { rows } = await (await openWorkbook(returned.bytes)).readSheet(0, pace);
    for (const { cell } of positions) {
      const written = rows.find(({ number }) => number === cell.row).cells[
        cell.address.charCodeAt(0) - 65
      ];
      expect(written.value ?? written).toBe(7);
    }
  } catch (error) {
    if (!(error instanceof BillRefusal)) throw error;
  }
}

test('any mix of rows is read and returned, or refused', async () => {
  const words = [
    '',
    '',
    'Total',
    'Subtotal',
    'VAT 20%',
    'Carried forward',
    'SUMMARY',
    'WALLS',
    'Walls',
    'in rock',
    'Bill No. 1',
    'Optional: trim',
    'Contingency 5%',
    'SOMMANO m2',
    'Ditto',
    'Lay the drain as follows:',
  ];
  const figure = fc.oneof(
    fc.constantFrom(
      '',
      '',
      '',
      0,
      1,
      50,
      '1.250',
      'Incl',
      '#REF!',
      percent(0.1),
      f('SUM(F2:F9)'),
      f('D3*E3'),
      f('F4+'),
    ),
    fc.constantFrom('', 1, 2, 100),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const row = fc.tuple(
    fc.constantFrom('', '', '1', '1.1', '1.1.1', 2.1, 'a)', 'A', 'II.'),
    fc.constantFrom(...words),
    fc.constantFrom('', '', 'm2', 'LS', '%', 'PM', '"'),
    figure,
    figure,
    figure,
  );
  const rows = fc.array(
    fc.oneof(
      row,
      row.map((cells) => cells.slice(0, 2)),
    ),
    { maxLength: 14, size: 'max' },
  );
  await fc.assert(
    fc.asyncProperty(rows, (body) =>
      readAndReturn(billFile([HEADER, ...body]), { checksPrices: true }),
    ),
    runs,
  );
});

test('damage anywhere in the XML is read or refused', async () => {
  const parts = workbookParts({ sheets: [{ xml: rowsXml(ROWS) }] });
  const junk = fc.constantFrom(
    '',
    '<',
    '>',
    '"',
    '9',
    '99999999999',
    'ZZZZ',
    '</c>',
    '<row>',
    '<c/>',
    '&',
    ':',
  );
  const edits = fc.array(fc.tuple(fc.nat(parts[SHEET].length), fc.nat(12), junk), {
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(edits, (all) => {
      const xml = all.reduce(
        (text, [at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut),
        parts[SHEET],
      );
      return readAndReturn(zip({ ...parts, [SHEET]: xml }));
    }),
    runs,
  );
});

test('a workbook that is cut off anywhere is refused', async () => {
  const whole = billFile(ROWS);
  for (let length = 4; length < whole.length; length += 97) {
    await expect(readBill(whole.subarray(0, length))).rejects.toMatchObject({ code: 'damaged' });
  }
});

test('entities are never expanded, in reading or in returning', async () => {
  const parts = workbookParts({ sheets: [{ xml: rowsXml(ROWS) }] });
  const declared = '<!DOCTYPE worksheet [<!ENTITY a "secret"><!ENTITY b "&a;&a;">]>';
  const source = zip({
    ...parts,
    [SHEET]: parts[SHEET].replace('?>', `?>${declared}`).replace('Plaster', '&b;'),
  });
  const bill = await readBill(source);
  expect(positionsOf(bill)[0].description).toBe('&b;');
  const { bytes } = await returnBill(source, bill, { currency: 'EUR', entries: new Map() }, pace);
  expect(strFromU8(unzipSync(bytes)[SHEET])).toContain('<t>&b;</t>');
});

test('10,000 positions are read, and one more is refused', async () => {
  const file = (count) =>
    new TextEncoder().encode(`Description,Unit,Qty\n${'Plaster,m2,10\n'.repeat(count)}`);
  expect((await readBill(file(10_000), pace)).entries).toHaveLength(10_000);
  await expect(readBill(file(10_001), pace)).rejects.toMatchObject({ code: 'tooManyPositions' });
});
