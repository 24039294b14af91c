import { billFile, f, HEADER, percent, priceAndReturn, sumRow } from '@test/bill-sheets';
import { rowsXml, workbookParts, zip } from '@test/workbooks';
import { strFromU8, unzipSync } from 'fflate';

const SHEET = 'xl/worksheets/sheet1.xml';
const textsOf = (bytes) =>
  Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, part]) => [name, strFromU8(part)]),
  );
const shared = (text, ref) => ({
  f: text,
  v: 0,
  attributes: ` t="shared" si="0"${ref ? ` ref="${ref}"` : ''}`,
});
const plaster = (...rest) => ['1', 'Plaster', 'm2', 10, ...rest];

test('only the rates and the results of formulas change', async () => {
  const rows = (first, second, results) => [
    HEADER,
    plaster(first, { ...shared('D2*$E2', 'F2:F3'), v: results[0] }),
    ['2', 'Skirting', 'm', 1.5, second, { ...shared(''), v: results[1] }],
    sumRow('Total', f('SUM(F2:F3)', results[2])),
  ];
  const parts = (xml) => ({
    ...workbookParts({ sheets: [{ xml, after: '<sheetProtection sheet="1"/>' }], formats: [4] }),
    'xl/media/Logo é.png': 'picture',
  });
  const source = zip(parts(rowsXml(rows([0, 1], [7, 1], [0, 10.5, 10.5]))));
  const { bytes, net } = await priceAndReturn(source, [14, 10.35]);
  expect(textsOf(bytes)).toEqual(parts(rowsXml(rows([14, 1], [10.35, 1], [140, 15.525, 155.525]))));
  expect(net).toBe(155.53);
});

test('a new cell takes the style of its column, in any spelling of XML', async () => {
  const parts = workbookParts({
    sheets: [{ xml: rowsXml([HEADER, plaster('', f('D2*E2'))]) }],
    formats: [4],
  });
  parts[SHEET] = parts[SHEET].replace(
    '<sheetData>',
    '<cols><col min="4" max="5" style="1"/></cols>$&',
  ).replace(/<(\/?)(?=\w)/g, '<$1x:');
  const { bytes } = await priceAndReturn(zip(parts), [14]);
  expect(textsOf(bytes)[SHEET]).toContain(
    '<x:c r="E2" s="1"><x:v>14</x:v></x:c><x:c r="F2"><x:f>D2*E2</x:f><x:v>140</x:v></x:c>',
  );
});

test('a bill without formulas gets its quantities, amounts, subtotals, recap and tax', async () => {
  const returned = await priceAndReturn(
    billFile({
      Bill: [
        HEADER,
        ['1', 'WALLS'],
        ['1.1', 'Plaster', 'm2'],
        ['1.2', 'Optional: trim', 'm', 4],
        sumRow('Carried forward'),
        sumRow('Brought forward'),
        ['1.3', 'Paint', 'm2', '1,5'],
        sumRow('Total walls'),
        ['2', 'ROOF'],
        ['2.1', 'Scaffold', 'LS'],
        sumRow('Total roof'),
      ],
      "Owner's summary": [
        ['Section', 'Amount'],
        ['Walls'],
        ['Roof'],
        ['Total'],
        ['VAT 21%'],
        ['Total incl. VAT'],
      ],
    }),
    [[14, 10], 3, 10.35, 500],
  );
  expect(returned.values('D3 F3 E4 F4 F5 F6 D7 F7 F8 F10 F11')).toEqual([
    10,
    140,
    3,
    undefined,
    140,
    140,
    '1,5',
    15.53,
    155.53,
    500,
    500,
  ]);
  expect(returned.values('B2 B3 B4 B5 B6', 1)).toEqual([155.53, 500, 655.53, 137.66, 793.19]);
  expect(returned.net).toBe(655.53);
});

test('typed amounts and totals do not outlive the prices that they came from', async () => {
  const source = billFile([
    HEADER,
    plaster(5, 50),
    ['2', 'Paint', 'm2', 10, 3, 30],
    ['3', 'Beads', 'm', 10, 1, 'see item 1'],
    sumRow('Total', 80),
    sumRow('VAT', 16),
    sumRow('Total', 96),
  ]);
  const { values } = await priceAndReturn(source, [14, null, 2]);
  expect(values('F2 E3 F3 F4 F5 F6 F7')).toEqual([
    140,
    undefined,
    undefined,
    'see item 1',
    140,
    28,
    168,
  ]);
});

test("the total is the workbook's own, even where its formula misses a row", async () => {
  const source = billFile([
    HEADER,
    plaster('', f('D2*E2')),
    ['2', 'Paint', 'm2', 10, '', f('D3*E3')],
    sumRow('Total', f('SUM(F2:F2)')),
  ]);
  expect((await priceAndReturn(source, [14, 6])).net).toBe(140);
});

test('a blank subtotal stays blank where the total would count it twice', async () => {
  const source = billFile([
    HEADER,
    plaster(),
    sumRow('Subtotal'),
    ['2', 'Paint', 'm2', 10],
    sumRow('Grand total', f('SUM(F2:F4)')),
  ]);
  expect((await priceAndReturn(source, [14, 6])).values('F3 F5')).toEqual([undefined, 200]);
});

test('a formula that cannot be worked out, and those after it, keep no old result', async () => {
  const source = billFile([
    HEADER,
    plaster(5, f('D2*E2*GAMMA(2)', 50)),
    sumRow('Total', f('F2', 50)),
    ['', 'Date', '', '', '', '', f('TODAY()', 46_000)],
  ]);
  const { bytes, net } = await priceAndReturn(source, [14]);
  const parts = textsOf(bytes);
  expect(parts[SHEET]).toMatch(/GAMMA\(2\)<\/f><\/c>.*<f>F2<\/f><\/c>.*TODAY\(\)<\/f><v>46000/);
  expect(parts['xl/workbook.xml']).toContain('</sheets><calcPr fullCalcOnLoad="1"/>');
  expect(net).toBeNull();
});

test('a rate replaces a formula without harm to the cells that shared it, or to the index of formulas', async () => {
  const xml = rowsXml([
    HEADER,
    plaster(shared('G2*2', 'E2:E3'), f('D2*E2')),
    ['2', 'Paint', 'm2', 10, shared('')],
  ]);
  const parts = workbookParts({ sheets: [{ xml }] });
  const RELATIONS = 'xl/_rels/workbook.xml.rels';
  const source = zip({
    ...parts,
    [RELATIONS]: parts[RELATIONS].replace(
      '</',
      '<Relationship Id="c" Type="x/calcChain" Target="calcChain.xml"/></',
    ),
    '[Content_Types].xml': '<Types><Override PartName="/xl/calcChain.xml"/></Types>',
    'xl/calcChain.xml': '<calcChain><c r="E2" i="1"/></calcChain>',
  });
  const texts = textsOf((await priceAndReturn(source, [14, null])).bytes);
  expect(texts[SHEET]).toMatch(/<c r="E2"><v>14<\/v>.*<c r="E3"><f>G3\*2<\/f>/);
  expect(JSON.stringify(texts)).not.toContain('calcChain');
});

test("a split rate keeps the file's shares, or takes the user's", async () => {
  const source = billFile([
    [
      'Item',
      'Description',
      'Unit',
      'Qty',
      'Material rate',
      'Labour rate',
      'Material amount',
      'Labour amount',
    ],
    plaster(1, 3, 10, 30),
    ['2', 'Paint', 'm2', 10],
    ['', 'Total', '', '', '', '', 10, 30],
  ]);
  const returned = await priceAndReturn(source, [20, 10.01], { choices: { labourShare: 50_000 } });
  expect(returned.values('E2 F2 E3 F3 G4 H4')).toEqual([5, 15, 5, 5.01, 100, 200.1]);
  expect(returned.net).toBe(300.1);
  expect((await priceAndReturn(source, [20, 10])).values('E3 F3')).toEqual([10, undefined]);
});

test("the bidder's own column of quantities is filled", async () => {
  const source = billFile([
    ['N°', 'Désignation', 'U', 'Qté MOE', 'Qté entreprise', 'P.U.', 'Total'],
    plaster('', '', f('E2*F2')),
  ]);
  expect((await priceAndReturn(source, [14])).values('D2 E2 F2 G2')).toEqual([10, 10, 14, 140]);
});

test.each([
  ['in its text', ['', 'Contingency 10%'], undefined],
  ['left to the bidder', ['', 'Overheads', '%'], 10],
  ['left to the bidder, with a formula', ['', 'Overheads', '%', f('F3'), '', f('D4*E4')], 10],
  ['as its quantity', ['', 'Overheads', '%', 10, '', f('D4*E4/100')], undefined],
  ['changed by the bidder', ['', 'Overheads', '', '', percent(0.05), f('F3*E4')], 10],
])('a percentage %s is in the total', async (_, row, rate) => {
  const source = billFile([HEADER, plaster(), sumRow('Subtotal'), row, sumRow('Total')]);
  const returned = await priceAndReturn(source, [14], { rates: [rate] });
  expect(returned.values('F3 F4 F5')).toEqual([140, 14, 154]);
  expect(returned.net).toBe(154);
});

test('a discount that the sheet writes without a sign is taken off', async () => {
  const source = billFile([
    HEADER,
    plaster(),
    sumRow('Summe'),
    sumRow('Nachlass 5 %'),
    sumRow('Summe netto'),
  ]);
  expect((await priceAndReturn(source, [14])).values('F4 F5')).toEqual([7, 133]);
});

test("amounts are rounded to the currency's smallest unit", async () => {
  const source = billFile([HEADER, ['1', 'Plaster', 'm2', 1.5], sumRow('Total')]);
  expect((await priceAndReturn(source, [1127], { currency: 'JPY' })).net).toBe(1691);
});
