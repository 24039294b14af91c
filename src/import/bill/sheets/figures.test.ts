import {
  billFile,
  f,
  HEADER,
  percent,
  positionsOf,
  priceAndReturn,
  sumRow,
} from '@test/bill-sheets';

import { linesOfBill } from '@/domain/bills/lines';
import { sumsOfBill } from '@/domain/bills/stated-total';
import { countingIds } from '@/domain/documents/line';

import { previewBill, readBill } from '..';

const read = (sheets) => readBill(billFile(sheets));
const netOf = (bill) => Number(sumsOfBill(linesOfBill(bill, countingIds()), 2).subtotal) / 100;
const figures = (bill) =>
  positionsOf(bill).map(({ quantity, unit, price }) => [quantity / 1_000, unit, price / 10_000]);
const bases = ({ entries }) =>
  entries.flatMap(({ baseKeys }) => baseKeys?.map((key) => key.slice(2)).join(' ') ?? []);
const unstored = (text) => f(text, '');

describe('a rate for many units', () => {
  test('is told by the amount, and keeps every decimal', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Facing bricks', 'nr', 12500, 640.45, 8005.63],
      ['2', 'Turfing', '100 m2', 1260.25, 3540, 44612.85],
      ['3', 'Cable', '100 m', 120, 55, 6600],
    ]);
    expect(figures(bill)).toEqual([
      [12.5, '1000 nr', 640.45],
      [1260.25, 'm2', 35.4],
      [120, '100 m', 55],
    ]);
    expect(netOf(bill)).toBe(59218.48);
  });

  test('is told by a formula or by words in a blank bill, and goes back in its figures', async () => {
    const { values, net, bill } = await priceAndReturn(
      billFile([
        [...HEADER, 'Per'],
        ['1', 'Bricks', 'nr', 12500, '', '', 1000],
        ['2', 'Brickwork', '% Cft', 1260.25],
        ['3', 'Plaster', '100 m2', 50, '', f('D4*E4/100')],
        ['4', 'Cable', '100 m', 120, '', f('D5*E5')],
        ['5', 'Sand', 'per 100 kg', ''],
        sumRow('Total'),
      ]),
      [640, 2, 900, 55, [10, 3]],
    );
    expect(figures(bill).map(([quantity]) => quantity)).toEqual([12.5, 1260.25, 0.5, 120, 0]);
    expect(values('D2 E2 F2 E3 F3 F4 F5')).toEqual([12500, 640, 8000, 200, 2520.5, 450, 6600]);
    expect(values('D6 F6')).toEqual([300, 30]);
    expect(net).toBe(17600.5);
  });
});

describe('percentages', () => {
  const walls = ['1', 'Walls', 'm2', 10, 100];

  test('compound across a subtotal, and share a base without one', async () => {
    const bill = await read([
      HEADER,
      walls,
      sumRow('Subtotal'),
      sumRow('Preliminaries 10%'),
      sumRow('Add labour cess @ 1%'),
      sumRow('Subtotal'),
      sumRow('Contingency 5%'),
      sumRow('Total'),
    ]);
    expect(bases(bill)).toEqual(['2', '2', '2 4 5']);
    expect(netOf(bill)).toBe(1165.5);
  });

  test('compound where their amounts show it', async () => {
    const bill = await read([
      HEADER,
      walls,
      sumRow('Zwischentotal', 1000),
      sumRow('Rabatt 5%', -50),
      sumRow('Skonto 2%', -19),
    ]);
    expect(netOf(bill)).toBe(931);
  });

  test('follow their formulas in a blank bill', async () => {
    const bill = await read([
      HEADER,
      ['1', 'Walls', 'm2', 10, '', f('D2*E2')],
      ['2', 'Drainage', 'sum', 1, '', f('D3*E3')],
      sumRow('Subtotal', f('SUM(F2:F3)')),
      ['', 'Overheads', '', '', percent(0.1), f('(F4-F3)*E5')],
      sumRow('Contingency 5%', f('(F4+F5)*5%')),
    ]);
    expect(bases(bill)).toEqual(['2', '2 3 5']);
  });

  test('profit is on the prime cost sum above it', async () => {
    const lift = ['2', 'Lift', 'PC sum', '', '', 9000];
    expect(bases(await read([HEADER, walls, lift, ['3', 'Add for profit', '%']]))).toEqual(['3']);
  });

  test('those of the whole bill stand outside its last section', async () => {
    const { entries } = await read([
      HEADER,
      ['', 'MASONRY'],
      walls,
      ['', 'ROOF'],
      ['2', 'Tiles', 'm2', 10, 50],
      sumRow('Total', 1500),
      sumRow('Contingency 10%', 150),
    ]);
    expect(entries.at(-1)).toMatchObject({ kind: 'percentage', depth: 0 });
  });
});

test('a quantity with no stored result is worked out, or else listed', async () => {
  const { bill, spreadsheet } = await previewBill(
    billFile([
      HEADER,
      ['1', 'Dig the pit', 'm3', unstored('3*2*3')],
      ['2', 'Cart away', 'm3', unstored('ROUND(D2*1.25,1)')],
      ['3', 'Lining', 'm2', unstored('BESSELJ(D2,1)')],
    ]),
  );
  expect(positionsOf(bill).map(({ quantity }) => quantity)).toEqual([18_000, 22_500, null]);
  expect(spreadsheet.unread).toMatchObject([{ address: 'D4', text: '=BESSELJ(D2,1)' }]);
});

test('a rate in three parts is their sum, and none of the old parts goes back', async () => {
  const { bill, net } = await priceAndReturn(
    billFile([
      ['Item', 'Description', 'Unit', 'Qty', 'Material', 'Labor', 'Equipment', 'Total'],
      ['1', 'Place concrete', 'CY', 10, 150, 20, 30, f('D2*(E2+F2+G2)', 2000)],
      ['', 'Total', '', '', '', '', '', f('SUM(H2:H2)', 2000)],
    ]),
    [300],
  );
  expect([netOf(bill), net]).toEqual([2000, 3000]);
});

test.each([
  ['a rounded total', [sumRow('Say', 1000.5)]],
  [
    'a retention and the sum payable',
    [sumRow('VAT 20%', 200), sumRow('Less 5% retention', 60), sumRow('Amount payable', 1140)],
  ],
  [
    'an alternate',
    [
      ['', 'ADD ALTERNATE NO. 1'],
      ['A1', 'Lamps', 'ea', 8, 420],
    ],
  ],
  ['a starred alternative', [['2', '*** Alternativposition Klinker', 'm2', 10, 140]]],
])('%s adds nothing', async (_, rows) => {
  const bill = await read([HEADER, ['1', 'Walls', 'm2', 10, 100], sumRow('Total', 1000), ...rows]);
  expect([netOf(bill), bill.statedNet]).toEqual([1000, 10_000_000n]);
});

test('a sheet of preliminaries counts, and one of dimensions does not', async () => {
  const bill = await read({
    Prelims: [
      ['Item', 'Description', 'Cost £'],
      ['A', 'Scaffolding', 3400],
      ['', 'To summary', 3400],
    ],
    Dims: [
      ['Element', 'L', 'W', 'Area'],
      ['Floor', 12.5, 8, f('B2*C2', 100)],
    ],
    Works: [HEADER, ['A', 'Screed', 'm2', 100, 22]],
  });
  expect(netOf(bill)).toBe(5600);
});

test('a header’s second row may be in unknown words, and totals in a column of their own', async () => {
  const bill = await read([
    ['Art.', 'Désignation', 'U', 'Quantités', '', 'P.U.', 'Montant'],
    ['', '', '', 'MOE', 'Entreprise'],
    ['1', 'Base vie', 'u', 1, 1, 100, 100],
    ['2', 'Linteaux', 'ml', 20, 20, 10, 200],
    ['3', 'Seuils', 'ml', 4, 4, 25, 100],
    ['4', 'Agglos', 'm2', 145, 150, 10, 1500],
    ['', 'Total HT', '', '', '', '', '', 1900],
  ]);
  expect([bill.entries.length, netOf(bill), bill.statedNet]).toEqual([4, 1900, 19_000_000n]);
});

test('a chapter with the quantity 1 is no position where a total names it', async () => {
  const bill = await read([
    HEADER,
    ['01', 'TIERRAS', '', 1, 260, 260],
    ['E02AM010', 'Desbroce', 'm2', 400, 0.65, 260],
    ['', 'Total 01', '', 1, 260, 260],
  ]);
  expect(figures(bill)).toEqual([[400, 'm2', 0.65]]);
});
