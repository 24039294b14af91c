import { billFile, f, HEADER, percent, positionsOf, sumRow } from '@test/bill-sheets';
import { utils, write } from 'xlsx';

import { previewBill, readBill } from '..';

const csv = (text) => new TextEncoder().encode(text);
const read = (sheets, choices) => readBill(billFile(sheets), undefined, choices);
const each = (bill, field) => positionsOf(bill).map((position) => position[field]);
const figures = (bill) =>
  positionsOf(bill).map(({ unit, quantity, price, cell }) => [
    unit,
    quantity === null ? null : quantity / 1_000,
    price === null ? null : price / 10_000,
    cell.address,
  ]);
const MARKS = { section: '#', remark: '>', position: '-', percentage: '%' };
const outline = ({ entries }) =>
  entries.map(
    ({ depth, kind, number, description }) =>
      ' '.repeat(depth) + [MARKS[kind], number, description].filter(Boolean).join(' '),
  );

describe('columns', () => {
  test.each([
    'Ref|Description of work|Unit|Quantity|Rate|Price',
    'Item|Particulars|UoM|Qty|Unit cost|Cost',
    'Nº|Descripción|Ud|Medición|Precio|Importe',
    'N°|Désignation des ouvrages|U|Qté|Prix unitaire HT|Prix total HT',
    'OZ|Kurztext|ME|Menge|EP|GP',
    'Pos.|Leistungsbeschreibung|Einheit|Menge|Einheitspreis in €|Gesamtpreis in €',
    'N.|Designazione dei lavori|U.M.|Quantità|Prezzo unitario|Importo',
    'Art.|Designação|Un.|Quant.|Preço unitário|Preço total',
    'Item|Discriminação|Unid.|Qtde|Valor unitário|Valor total',
    'R. br.|Opis stavke|J.mj.|Količina|Jed. cijena|Ukupna cijena',
    'Lp.|Opis|j.m.|Ilość|Cena jedn.|Wartość',
    'Eil.|Darbai|Mato vnt.|Kiekis|Vnt. kaina|Iš viso',
  ])('%s', async (header) => {
    const bill = await read([
      header.split('|'),
      ['1.1', 'Excavate the trenches', 'm3', 40],
      ['1.2', 'Lay the drain', 'm', 12.5],
    ]);
    expect(figures(bill)).toEqual([
      ['m3', 40, null, 'E2'],
      ['ml', 12.5, null, 'E3'],
    ]);
    expect(each(bill, 'number')).toEqual(['1.1', '1.2']);
    expect(positionsOf(bill)[0].cell.columns.amount).toBe(5);
  });

  test('a later header may change its words and its order', async () => {
    const bill = await read([
      HEADER,
      [1, 2, 3, 4, 5, 6],
      ['1', 'Plaster', 'm2', 10],
      ['No', 'Description', 'Quantity', 'Unit', 'Unit price', 'Total'],
      [1, 2, 3, 4, 5, 6],
      ['2', 'Skirting', 7, 'm'],
    ]);
    expect(figures(bill).map(([unit, quantity]) => [unit, quantity])).toEqual([
      ['m2', 10],
      ['ml', 7],
    ]);
  });

  test('a bill with no header is read by its contents', async () => {
    const bill = await read([
      ['1', 'Plaster to walls', 'm2', 10, 14, 140],
      ['2', 'Skirting boards', 'm', 7, 9.5, 66.5],
    ]);
    expect(figures(bill)[1]).toEqual(['ml', 7, 9.5, 'E2']);
  });

  test("the amounts' formulas show where the rates go", async () => {
    const row = (at) => [
      at,
      'Plaster to walls',
      'm2',
      10,
      '',
      '',
      { f: `ROUND($D${at}*F${at},2)` },
    ];
    expect(figures(await read([row(1), row(2)]))[1]).toEqual(['m2', 10, null, 'F2']);
    const { bill, spreadsheet } = await previewBill(
      billFile([[...HEADER.slice(0, 4), 'Rate A', 'Rate B', 'Amount'], row(2)]),
    );
    expect([figures(bill)[0][3], spreadsheet.questions]).toEqual(['F2', []]);
  });

  test('the header may follow pages of conditions, or the first positions', async () => {
    const conditions = Array.from({ length: 150 }, () => [
      '',
      'The contractor shall keep the site clean.',
    ]);
    const header = ['Item', 'Description', 'Unit', 'Qty', 'Remarks', 'Rate'];
    const rows = [['1', 'Plaster', 'm2', 10], header, ['2', 'Paint', 'm2', 10]];
    expect(figures(await read([...conditions, ...rows])).map((position) => position[3])).toEqual([
      'F151',
      'F153',
    ]);
  });

  test('a second table to the right keeps its own cells', async () => {
    const [header, row] = [HEADER.slice(1), (text) => [text, 'm2', 10, '', '']];
    const bill = await read([
      [...header, ...header],
      [...row('Plaster'), ...row('Paint')],
    ]);
    expect(figures(bill).map((position) => position[3])).toEqual(['D2', 'I2']);
  });

  test('a rate split under a merged header is one price', async () => {
    const bill = await read([
      ['Item', 'Description', 'Unit', 'Qty', 'Rate', '', '', 'Amount'],
      ['', '', '', '', 'Material', 'Labour', 'Total'],
      ['1', 'Plaster', 'm2', 10, 6, 9, 15, 150],
    ]);
    expect(figures(bill)).toEqual([['m2', 10, 15, 'G3']]);
    expect(positionsOf(bill)[0].cell.labourShare).toBe(60_000);
  });

  test("the bidder's column is preferred to the engineer's, and equals are a question", async () => {
    const rows = (first, second) => [
      ['Item', 'Description', 'Unit', 'Qty', first, second, 'Amount'],
      ['1', 'Plaster', 'm2', 10],
    ];
    expect(figures(await read(rows("Engineer's rate", "Bidder's rate")))[0][3]).toBe('F2');
    const file = billFile(rows('Rate A', 'Rate B'));
    expect((await previewBill(file)).spreadsheet.questions).toMatchObject([
      { kind: 'columns', role: 'rate', candidates: [{ letter: 'E' }, { letter: 'F' }] },
    ]);
    const answered = await previewBill(file, undefined, { columns: { Bill: { rate: 5 } } });
    expect(answered.spreadsheet.questions).toEqual([]);
    expect(figures(answered.bill)[0][3]).toBe('F2');
  });

  test("only a catalogue's codes are codes", async () => {
    const codes = async (...numbers) => {
      const rows = numbers.map((number, at) => [number, `Work ${at}`, 'm2', 1]);
      return each(await read([['Code', ...HEADER.slice(1)], ...rows]), 'code');
    };
    expect(await codes('E02AM010', 'E07LP023')).toEqual(['E02AM010', 'E07LP023']);
    expect(await codes('4.2.1', '4.2.2')).toEqual(['', '']);
    expect(await codes('EL.01', 'EL.02', 'EL.03')).toEqual(['', '', '']);
    expect(await codes('BS5385', 'BS5385', 'E07LP023')).toEqual(['', '', 'E07LP023']);
  });
});

describe('figures', () => {
  test('quantities may be blank, zero, negative, text or words', async () => {
    const quantities = ['', 0, -2, '1 250,5', 'ca. 12', '8 m2', 'to be measured', 0.0005];
    const { bill, spreadsheet } = await previewBill(
      billFile([HEADER, ...quantities.map((quantity, at) => [at + 1, 'Screed', 'm2', quantity])]),
    );
    expect(each(bill, 'quantity')).toEqual([null, 0, -2_000, 1_250_500, 12_000, 8_000, null, 1]);
    expect(spreadsheet.unread).toEqual([{ sheet: 'Bill', address: 'D8', text: 'to be measured' }]);
  });

  test('1.250 is settled by the other numbers, or asked about', async () => {
    const text = 'Pos;Text;Menge;Einheit;EP;GP\n1;Putz;1.250;m2;;\n';
    expect(each(await readBill(csv(`${text}2;Leiste;3,5;m;;\n`)), 'quantity')[0]).toBe(1_250_000);
    expect((await previewBill(csv(text))).spreadsheet.questions).toMatchObject([
      { kind: 'decimalMark', row: 2, readings: { '.': '1.25', ',': '1250' } },
    ]);
    expect(each(await readBill(csv(text), undefined, { decimalMark: '.' }), 'quantity')).toEqual([
      1_250,
    ]);
  });

  test('2.10 stored as 2.1 is 2.10 again', async () => {
    const rows = [2.1, 2.9, 2.1, 2.11, 2.19, 2.2].map((number) => [number, 'Screed', 'm2', 1]);
    expect(each(await read([HEADER, ...rows]), 'number').join()).toBe(
      '2.1,2.9,2.10,2.11,2.19,2.20',
    );
  });

  test.each(['xls', 'ods'])('an .%s file reads like an .xlsx', async (bookType) => {
    const rows = [
      HEADER,
      ['1', 'WALLS'],
      ['1.1', 'Plaster', 'm2', 10, 14, 140],
      sumRow('Total', 140),
    ];
    const book = { SheetNames: ['Bill'], Sheets: { Bill: utils.aoa_to_sheet(rows) } };
    const bill = await readBill(new Uint8Array(write(book, { bookType, type: 'array' })));
    expect(bill).toEqual({ ...(await read(rows)), format: bookType });
  });
});

describe('texts', () => {
  test('chapters nest, and a parent reaches only its own sub-items', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Groundworks'],
      ['1.1', 'Drainage'],
      ['1.1.1', 'Excavate trenches not exceeding 1.5 m deep'],
      ['a)', 'in soil', 'm3', 40],
      ['b)', 'in rock', 'm3', 5],
      ['1.1.2', 'Lay pipes', 'm', 30],
      ['1.1.3', 'Ditto, under roads', 'm', 6],
      ['1.2', 'Clear the site', 'LS'],
      ['2', 'Roof'],
      ['', 'Note: scaffolding is by others'],
      ['2.1', 'Tiles', 'm2', 80],
    ]);
    expect(outline(bill)).toEqual([
      '# 1 Groundworks',
      ' # 1.1 Drainage',
      '  - a) in soil',
      '  - b) in rock',
      '  - 1.1.2 Lay pipes',
      '  - 1.1.3 Ditto, under roads',
      ' - 1.2 Clear the site',
      '# 2 Roof',
      ' > Note: scaffolding is by others',
      ' - 2.1 Tiles',
    ]);
    const parent = 'Excavate trenches not exceeding 1.5 m deep';
    expect(each(bill, 'parentText')).toEqual([parent, parent, '', 'Lay pipes', '', '']);
  });

  const LONG = 'Kalkzementputz, zweilagig, 15 mm, auf Mauerwerk aufbringen und abreiben.';
  const PLASTER = { number: '1.1', description: 'Innenputz', quantity: 10_000, unit: 'm2' };

  test.each([
    [
      'below it',
      [
        ['1.1', 'Innenputz', 'm2', 10],
        ['', LONG],
      ],
    ],
    ['below it, after a gap', [['1.1', 'Innenputz', 'm2', 10], [], ['', LONG], []]],
    [
      'above its figures',
      [
        ['1.1', 'Innenputz'],
        ['', LONG],
        ['', '', 'm2', 10],
      ],
    ],
    [
      'above its figures, with its unit on top',
      [
        ['1.1', 'Innenputz', 'm2'],
        ['', LONG],
        ['', '', '', 10],
      ],
    ],
    [
      'above its measurements',
      [
        ['1.1', 'Innenputz'],
        ['', LONG],
        ['', 'Nord', '', 4],
        ['', 'Süd', '', 6],
        ['', 'SOMMANO m2', '', 10],
      ],
    ],
  ])('a long text %s belongs to the position', async (_, rows) => {
    const bill = await read([HEADER, ['1', 'PUTZ'], ...rows, ['1.2', 'Eckschiene', 'm', 8]]);
    expect(outline(bill)).toEqual(['# 1 PUTZ', ' - 1.1 Innenputz', ' - 1.2 Eckschiene']);
    expect(positionsOf(bill)[0]).toMatchObject({
      ...PLASTER,
      longText: expect.stringContaining(LONG),
    });
  });

  test('sub-items take the unit of their parent, and a unit may stand under the text', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Copper pipe, fixed to walls', 'm'],
      ['a)', '15 mm', '', 20],
      ['b)', '22 mm', '', 8],
      ['2', 'Screed.'],
      ['', 'm2', '', 5],
    ]);
    expect(positionsOf(bill)).toMatchObject([
      { unit: 'ml', parentText: 'Copper pipe, fixed to walls' },
      { unit: 'ml' },
      { number: '2', description: 'Screed.', unit: 'm2' },
    ]);
  });

  test('figures merged over two rows of text are one position', async () => {
    const merges = ['A', 'C', 'D'].map((column) => `<mergeCell ref="${column}2:${column}3"/>`);
    const rows = [HEADER, ['1.1', 'Innenputz', 'm2', 10], ['', LONG]];
    const bill = await read({
      Bill: { rows, after: `<mergeCells>${merges.join('')}</mergeCells>` },
    });
    expect(bill.entries).toMatchObject([{ ...PLASTER, longText: LONG }]);
  });

  test('a sentence wrapped over rows is one description', async () => {
    const bill = await read([
      HEADER,
      ['A', 'Take down the chimney stack and'],
      ['', 'make good the roof with tiles'],
      ['', 'to match', 'nr', 2],
    ]);
    expect(outline(bill)).toEqual([
      '- A Take down the chimney stack and make good the roof with tiles to match',
    ]);
  });

  test('a column of trades makes sections, and labels name the job and the client', async () => {
    const bill = await read([
      ['Client:', 'Harbour Trust'],
      ['Project: Boat shed'],
      ['Trade', 'Description', 'Unit', 'Qty', 'Rate (GBP)'],
      ['Roof', 'Tiles', 'm2', 80],
      ['Roof', 'Ridge', 'm', 9],
      ['Walls', 'Render', 'm2', 60],
    ]);
    expect(outline(bill)).toEqual(['# Roof', ' - Tiles', ' - Ridge', '# Walls', ' - Render']);
    expect(bill).toMatchObject({ title: 'Boat shed', client: 'Harbour Trust', currency: 'GBP' });
  });
});

describe('kinds of position', () => {
  test('options and alternatives are marked in the text, the amount or the heading', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Optical fibre', 'm', 10],
      ['2', 'Bedarfsposition: Gerüst', 'm2', 10],
      ['3', 'Oak floor (alternative)', 'm2', 10],
      ['4', 'Rock', 'm3', 10, '', 'Rate only'],
      ['5', 'Sand', 'm3', 'rate only'],
      ['', 'VARIANTES'],
      ['6', 'Zinc', 'm2', 10],
    ]);
    expect(each(bill, 'role').join()).toBe(
      'counted,optional,alternative,optional,optional,alternative',
    );
  });

  test("what the file's own total counts is counted", async () => {
    const rows = (total) => [
      HEADER,
      ['1', 'Walls', 'm2', 10, 5, 50],
      ['2', 'Optional: trim', 'm', 2, 5, 10],
      sumRow('Total', total),
    ];
    expect(each(await read(rows(50)), 'role')[1]).toBe('optional');
    expect(each(await read(rows(60)), 'role')[1]).toBe('counted');
  });

  test('a total of the options, or with them, is not the total', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Walls', 'm2', 10, 5, 50],
      sumRow('Total HT', 50),
      ['', 'OPTIONS'],
      ['2', 'Trim', 'm', 2, 5, 10],
      sumRow('Total', 10),
      sumRow('Total HT avec options', 60),
    ]);
    expect(each(bill, 'role')).toEqual(['counted', 'optional']);
    expect(bill.statedNet).toBe(500_000n);
  });

  test('a percentage on a recap is of every sheet', async () => {
    const sheet = (text) => [HEADER, ['1', text, 'm2', 10], sumRow('Total')];
    const Summary = [['Section', 'Amount'], ['Walls'], ['Roof'], ['Contingency 5%'], ['Total']];
    const bill = await read({ Summary, Walls: sheet('Plaster'), Roof: sheet('Tiles') });
    expect(bill.entries.at(-1)).toMatchObject({ depth: 0, rate: 5_000, baseKeys: ['1:2', '2:2'] });
    expect(bill.sums.filter(({ isInTotal }) => isInTotal)).toMatchObject([
      { sheet: 'Summary', row: 5 },
    ]);
  });

  test('lump sums keep their amounts, and rows marked PM or included are remarks', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Site set-up', 'Item', '', '', 900],
      ['2', 'Cleaning', '', 'Sum'],
      ['3', 'Provisional sum for testing', '', '', '', 5000],
      ['4', 'Drawings', 'PM'],
      ['5', 'Skips', 'nr', 2, 'Included'],
      ['6', 'Total station hire', 'day', 2, 80, 160],
    ]);
    expect(figures(bill).map((row) => row.slice(1, 3))).toEqual([
      [1, 900],
      [null, null],
      [1, 5000],
      [2, 80],
    ]);
    expect(each(bill, 'isLumpSum')).toEqual([true, true, true, false]);
    expect(outline(bill).slice(3, 5)).toEqual(['> 4 Drawings (PM)', '> 5 Skips (Included)']);
  });

  test('percentages know their base, and tax is none', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Walls', 'm2', 10, 50, 500],
      ['2', 'Lift', 'sum', 1, 2000, 2000],
      ['3', 'Attendance', '%', 2000, percent(0.05), 100],
      sumRow('Subtotal', 2600),
      sumRow('Discount 2%', -50),
      sumRow('Total excl. VAT', 2550),
      sumRow('VAT 20%', 510),
      sumRow('Total', 3060),
    ]);
    expect(bill.entries.filter(({ kind }) => kind === 'percentage')).toMatchObject([
      { rate: 5_000, baseKeys: ['0:3'] },
      { rate: -2_000, baseKeys: ['0:2', '0:3'] },
    ]);
    expect(bill.statedNet).toBe(25_500_000n);
  });

  test('a schedule without units or quantities is one of lump sums', async () => {
    const bill = await read([
      ['Ref', 'Description', 'Amount'],
      ['1', 'Kitchen'],
      ['1.1', 'Strip out'],
      ['1.2', 'Fit units'],
      ['', 'Total'],
    ]);
    expect(outline(bill)).toEqual(['# 1 Kitchen', ' - 1.1 Strip out', ' - 1.2 Fit units']);
    expect(figures(bill)[0]).toEqual(['job', 1, null, 'C3']);
  });
});

describe('totals and sheets', () => {
  const walls = [HEADER, ['1', 'Plaster', 'm2', 10, 14, 140], sumRow('Total', 140)];
  const roof = [HEADER, ['1', 'Tiles', 'm2', 2, 30, 60], sumRow('Total', 60)];

  test('carried rows and a recap are no positions', async () => {
    const bill = await read([
      HEADER,
      ['1', 'WALLS'],
      ['1.1', 'Plaster', 'm2', 10, 14, 140],
      sumRow('Carried forward', 140),
      HEADER,
      ['1', "WALLS (cont'd)"],
      sumRow('Brought forward', 140),
      ['1.2', 'Paint', 'm2', 10, 6, 60],
      sumRow('Walls total', 200),
      ['2', 'ROOF'],
      ['2.1', 'Tiles', 'm2', 2, 30, 60],
      sumRow('Roof total', 60),
      sumRow('SUMMARY'),
      ['1', 'Walls', '', '', '', 200],
      ['2', 'Roofing work', '', '', '', 60],
      sumRow('Total', 260),
    ]);
    expect(outline(bill)).toEqual([
      '# 1 WALLS',
      ' - 1.1 Plaster',
      ' - 1.2 Paint',
      '# 2 ROOF',
      ' - 2.1 Tiles',
    ]);
    expect(bill.statedNet).toBe(2_600_000n);
  });

  test('a chapter may carry its sum, with or without a quantity of 1', async () => {
    const bill = await read([
      HEADER,
      ['01', 'Demoliciones', '', 1, 140, 140],
      ['01.01', 'Picado de paredes', 'm2', 10, 14, 140],
      ['', 'Total 01', '', 1, 140, 140],
      ['', 'Cubierta', '', '', '', 90],
      ['02.01', 'Teja curva', 'm2', 2, 30, 60],
      ['02.02', 'Cumbrera', 'm', 2, 15, 30],
    ]);
    expect(each(bill, 'number')).toEqual(['01.01', '02.01', '02.02']);
    expect(bill.statedNet).toBe(2_300_000n);
  });

  test('a recap may come before the positions', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Walls', '', '', '', 140],
      ['2', 'Roof', '', '', '', 60],
      sumRow('Total', 200),
      ['1', 'Walls'],
      ['1.1', 'Plaster', 'm2', 10, 14, 140],
      ['2', 'Roof'],
      ['2.1', 'Tiles', 'm2', 2, 30, 60],
    ]);
    expect(outline(bill)).toEqual(['# 1 Walls', ' - 1.1 Plaster', '# 2 Roof', ' - 2.1 Tiles']);
    expect(bill.statedNet).toBe(2_000_000n);
  });

  test('sheets are sections, but a recap, a take-off, a list of rates and a hidden one are not', async () => {
    const file = billFile({
      Summary: [
        ['Description', 'Unit', 'Qty', 'Rate', 'Amount'],
        ['Walls', 'LS', 1, 140, 140],
        ['Roof', 'LS', 1, 60, 60],
        ['Total', '', '', '', 199],
      ],
      Walls: walls,
      Roof: roof,
      'Take-off': [
        ['Description', 'Unit', 'Length', 'Height', 'Qty'],
        ['North wall', 'm2', 4, 2.5, 10],
      ],
      Rates: [
        ['Description', 'Unit', 'Rate'],
        ['Plasterer', 'h', 30],
      ],
      Old: { rows: walls, state: 'hidden' },
    });
    const bill = await readBill(file);
    expect(outline(bill)).toEqual(['# Walls', ' - 1 Plaster', '# Roof', ' - 1 Tiles']);
    expect(bill.statedNet).toBe(1_990_000n);
    const chosen = await readBill(file, undefined, { sheets: { Walls: false, Old: true } });
    expect(outline(chosen)).toEqual(['# Roof', ' - 1 Tiles', '# Old', ' - 1 Plaster']);
  });

  test("without a grand total, the sheets' totals add up to it, if each has one", async () => {
    expect((await read({ walls, roof })).statedNet).toBe(2_000_000n);
    expect((await read({ walls, roof: roof.slice(0, 2) })).statedNet).toBeNull();
    expect(
      (await read([HEADER, ['1', 'Plaster', 'm2', 10, '', f('D2*E2')], sumRow('Total', f('F2'))]))
        .statedNet,
    ).toBeNull();
  });

  test('a choice of columns holds for the sheets with the same header', async () => {
    const bill = await read({ walls, roof }, { columns: { walls: { rate: null } } });
    expect(figures(bill).map((row) => row[3])).toEqual(['F2', 'F2']);
  });
});
