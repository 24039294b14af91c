import { NO_COLUMN } from '../table/cell-kind';
import { withoutSignOf } from '../table/currencies';
import { PASTE_LIMITS, readPaste } from './pasted-lines';

const TARGET = { currency: 'USD', decimals: 2, ownUnits: ['Kg'] };

/** Rows are written with a bar for each tab, and end as Excel on Windows ends them. */
const read = (rows, answers) =>
  readPaste(rows.map((row) => `${row.replaceAll('|', '\t')}\r\n`).join(''), TARGET, answers);

const told = ({ lines }) =>
  lines.map(({ kind, code, description, quantity = 1000, unit, unitPrice }) =>
    kind === 'section'
      ? `# ${description}`
      : `${code} ${description}: ${quantity / 1000} ${unit} at ${unitPrice / 10_000 || '?'}`.trim(),
  );

const TWO_LINES = ['Wall tiling: 12.5 m2 at 40', 'Skip hire: 2 day at 1250.5'];

test.each([
  ['the usual order', ['Wall tiling|12.5|m2|40', 'Skip hire|2|days|1250.5']],
  ['the unit first', ['Wall tiling|m²|12,5|40', 'Skip hire|Tage|2|1.250,50']],
  [
    'amounts',
    ['Wall tiling|m2|12.5|40|500', 'Skip hire|day|2|1,250.50|2,501.00', 'Total||||3,001.00'],
  ],
  ['the quantity first', ['12.5|m2|Wall tiling|40.00', '2|day|Skip hire|1250.50']],
  ['the price first, with its sign', ['Wall tiling|$40.00|m2|12.5', 'Skip hire|$1,250.50|day|2']],
  ['units beside the quantities', ['Wall tiling|40|12.5 m2', 'Skip hire|1250.5|2 days']],
  [
    'lettered items',
    ['Item|Description|Qty|Unit|Rate', 'A|Wall tiling|12.5|m2|40', 'B|Skip hire|2|day|1250.5'],
  ],
  ['numbered rows', ['1|Wall tiling|12.5|m2|40', '2|Skip hire|2|day|1250.5']],
  ['a header', ['Rate|Unit|Item|Qty', '40|m2|Wall tiling|12.5', '1250.5|day|Skip hire|2']],
  [
    'a German header',
    [
      'Pos.|Bezeichnung|Menge|Einheit|EP|GP',
      '1|Wall tiling|12,500|qm|40,00|500,00',
      '2|Skip hire|2,000|Tag|1.250,50|2.501,00',
    ],
  ],
  [
    'amounts and no prices',
    ['Description|Qty|Unit|Total', 'Wall tiling|12.5|m2|500', 'Skip hire|2|day|2501'],
  ],
])('rows with %s become lines', (_, rows) => {
  const reading = read(rows);
  expect(reading).toMatchObject({ doubts: [], unused: [] });
  expect(told(reading)).toEqual(TWO_LINES);
});

test('codes, quotes, line breaks and formulas stay text', () => {
  const rows = [
    '0045|"Pipe, 1/2""\nchrome"|3|KG|2.50',
    '12E-3|"Best" =SUM(A1)|1|crate|4.00',
    'B7|"Open|1|each|5.00',
  ];
  expect(told(read(rows))).toEqual([
    '0045 Pipe, 1/2"\nchrome: 3 Kg at 2.5',
    '12E-3 "Best" =SUM(A1): 1 crate at 4',
    'B7 "Open: 1 u at 5',
  ]);
});

test('headings become sections, and sums are left out', () => {
  const reading = read([
    'Description|Qty|Unit|Price|Amount',
    'Bathroom||||80.00',
    'Tiling|2|m2|40.00|80.00',
    'Scaffold||||300.00',
    'Hall',
    'Painting|1|SF||',
    'Overheads|10|%||38.00',
    'Subtotal||||418.00',
    'VAT 20%||||83.60',
  ]);
  expect(told(reading)).toEqual([
    '# Bathroom',
    'Tiling: 2 m2 at 40',
    'Scaffold: 1 u at 300',
    '# Hall',
    'Painting: 1 SF at ?',
    'Overheads: 10 pct at ?',
  ]);
  expect(reading.lines.map(({ depth = 0 }) => depth)).toEqual([0, 1, 1, 0, 1, 1]);
  expect(reading.percentAmounts).toMatchObject([{ index: 5, amount: 3_800n }]);
});

test('a list of descriptions is a line each', () => {
  expect(told(read(['Labour', 'Materials', 'Skip']))).toEqual([
    'Labour: 1 u at ?',
    'Materials: 1 u at ?',
    'Skip: 1 u at ?',
  ]);
});

test('two plain figures are a question, whose answer is followed', () => {
  const rows = ['Doors|150|3', 'Handles|12|6'];
  expect(read(rows).whichColumn).toMatchObject({
    role: 'quantity',
    candidates: [{ index: 1 }, { index: 2 }],
  });
  expect(told(read(rows, { columns: { quantity: 2 } }))).toEqual([
    'Doors: 3 u at 150',
    'Handles: 6 u at 12',
  ]);
});

test('one figure may be a quantity or a price, and a price with tax is asked about', () => {
  expect(read(['Doors|150']).whichColumn.role).toBe('quantity');
  expect(told(read(['Doors|150'], { columns: { quantity: NO_COLUMN, unitPrice: 1 } }))).toEqual([
    'Doors: 1 u at 150',
  ]);
  expect(read(['Description|Qty|Price inc VAT', 'Doors|3|180']).whichColumn.role).toBe('unitPrice');
});

test('1.250 is asked about, unless another cell settles it', () => {
  expect(read(['Beam|2|m|1.250']).whichNumber.readings).toEqual({ '.': '1.25', ',': '1250' });
  expect(told(read(['Beam|2|m|1.250'], { decimalMark: ',' }))).toEqual(['Beam: 2 ml at 1250']);
  expect(told(read(['Beam|2,5|m|1.250']))).toEqual(['Beam: 2.5 ml at 1250']);
});

test('whatever cannot be taken as it stands is named, and no doubtful price is set', () => {
  const reading = read([
    'Description|Qty|Price|Total|Notes',
    'A|tbc|10||ask',
    'B|0|10',
    'C|2|-5',
    'D|2|€5',
    'E|2|10|18',
  ]);
  expect(reading.doubts.map(({ cause }) => cause)).toEqual([
    'quantity',
    'quantity',
    'price',
    'currency',
    'amount',
  ]);
  expect(reading.lines.map(({ unitPrice }) => unitPrice ?? null)).toEqual([
    null,
    null,
    null,
    null,
    100_000,
  ]);
  expect(reading.unused.map(({ header }) => header)).toEqual(['Notes']);
});

test('what is past a limit, or has no words, is refused', () => {
  const rows = Array.from({ length: PASTE_LIMITS.rows }, () => 'Tiling|2|m2|40');
  expect(read(rows).lines).toHaveLength(PASTE_LIMITS.rows);
  expect(read([...rows, rows[0]])).toEqual({ refusal: 'tooLarge' });
  expect(read([`${'word '.repeat(4_000)}|2|m2|40`])).toMatchObject({ refusal: 'tooLong' });
  expect(read(['1|2', '3|4'])).toEqual({ refusal: 'noDescription' });
});

test.each([
  ['USD', ' $1,250.00 ', '1,250.00'],
  ['EUR', '1.250,00\u00a0€', '1.250,00'],
  ['CHF', 'Fr. 12.50', '12.50'],
  ['BRL', 'R$ 12,50', '12,50'],
  ['USD', '$.50', '.50'],
  ['USD', '$-5', '-5'],
  ['USD', '€12.50', '€12.50'],
  ['USD', 'CA$12.50', 'CA$12.50'],
  ['USD', '$12k', '$12k'],
  ['USD', '12,', '12,'],
])('one cell for a price in %s, “%s”, is read as “%s”', (currency, text, figure) => {
  expect(withoutSignOf(currency, text)).toBe(figure);
});
