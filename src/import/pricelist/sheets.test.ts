import { itemsOf, preview, pricelistFile, workbookOf } from '@test/importing';

const HEADER = ['Code', 'Description', 'Unit', 'Price'];
const categoriesOf = ({ accepted }) => accepted.map(({ category }) => category);

test('sheets of one layout are one list, with their names as categories', async () => {
  const result = await preview(pricelistFile('sheet-per-trade.xlsx'));
  expect(categoriesOf(result)).toEqual(['Tiling', 'Tiling', 'Painting']);
  expect(result).toMatchObject({ questions: [], otherSheets: [] });
  expect(result.accepted[2]).toMatchObject({ sheet: 'Painting', row: 2 });
});

test('sheets with the same items are a question', async () => {
  const file = pricelistFile('sheet-per-price.xlsx');
  expect((await preview(file)).questions).toEqual([
    { kind: 'sameItems', sheets: ['Retail', 'Trade'] },
  ]);
  const chosen = await preview(file, { sheet: 'Trade' });
  expect([itemsOf(chosen), chosen.questions]).toEqual([['A|Brick|u|0.85', 'B|Block|u|2.40'], []]);
});

test('a size that recurs on some sheets is another product on each', async () => {
  const sizes = (...names) => [HEADER.slice(1), ...names.map((name) => [name, 'm', 9])];
  const file = workbookOf({
    Copper: sizes('95 x 3'),
    Aluminium: sizes('95 x 3'),
    Flex: sizes('1 x 2'),
  });
  expect(categoriesOf(await preview(file))).toEqual(['Copper', 'Aluminium', 'Flex']);
});

test('a table of another layout is named, and can be added', async () => {
  const file = workbookOf({
    Tiling: [HEADER, ['T1', 'Walls', 'm2', 40]],
    Hire: [
      ['Item', 'Per', 'Rate'],
      ['Mixer', 'each', 25],
    ],
  });
  expect(await preview(file)).toMatchObject({ accepted: [{ code: 'T1' }], otherSheets: ['Hire'] });
  for (const moreSheets of [['Hire'], 'all']) {
    expect(itemsOf(await preview(file, { moreSheets }))).toEqual([
      'T1|Walls|m2|40.00',
      '|Mixer|u|25.00',
    ]);
  }
});

test('a chosen column is followed into a sheet where it stands elsewhere', async () => {
  const file = workbookOf({
    Tiling: [
      [...HEADER, 'Members'],
      ['T1', 'Walls', 'm2', 40, 36],
    ],
    Painting: [
      ['Note', ...HEADER, 'Members'],
      ['new', 'P1', 'Doors', 'u', 20, 18],
    ],
  });
  const result = await preview(file, { columns: { price: { index: 4 } } });
  expect(itemsOf(result)).toEqual(['T1|Walls|m2|36.00', 'P1|Doors|u|18.00']);
});

test('a scratch pad before the list is passed over, and a cover sheet is heard on tax', async () => {
  const file = workbookOf({
    Cover: [['All prices include VAT']],
    Pad: [
      ['Item', 'Per', 'Rate'],
      ['Mixer', 'each', 25],
    ],
    List: [HEADER, ...Array.from({ length: 12 }, (_, at) => [`T${at}`, 'Walls', 'm2', 40])],
  });
  expect(await preview(file)).toMatchObject({
    sheet: 'List',
    otherSheets: ['Pad'],
    questions: [{ kind: 'taxIncluded' }],
  });
});

test('a table whose prices are not found is named all the same', async () => {
  const file = workbookOf({
    Tiling: [HEADER, ['T1', 'Walls', 'm2', 40]],
    Hire: [
      ['Code', 'Description', 'Unit', 'North', 'South'],
      ['H1', 'Mixer', 'u', 25.5, 27.5],
    ],
  });
  expect((await preview(file)).sheetsToOffer).toEqual(['Hire']);
});

test('a further sheet with other headers is asked about its own discount', async () => {
  const file = workbookOf({
    Pipes: [
      ['Description', 'Unit', 'List price', 'Discount'],
      ['Pipe', 'm', 10, 40],
    ],
    Cables: [
      ['Description', 'Unit', 'Net price', 'Discount'],
      ['Cable', 'm', 5, 40],
    ],
  });
  const choices = { kind: 'material', moreSheets: 'all' };
  const [{ kind, sheet }] = (await preview(file, choices)).questions;
  expect([kind, sheet.name]).toEqual(['discountTaken', 'Cables']);
  for (const [answer, price] of [
    [false, '5.00'],
    [true, '3.00'],
  ]) {
    const result = await preview(file, { ...choices, sheetDiscounts: { [sheet.key]: answer } });
    expect([itemsOf(result), result.questions]).toEqual([
      ['|Pipe|ml|6.00', `|Cable|ml|${price}`],
      [],
    ]);
  }
});

test('each sheet loses the rate of tax that it names', async () => {
  const sheet = (rate, ...row) => [
    [`Prices include ${rate}% VAT`],
    ['Description', 'Unit', 'Price'],
    row,
  ];
  const file = workbookOf({
    Pipes: sheet(20, 'Pipe', 'm', 12),
    Wool: sheet(5, 'Wool', 'm2', 10.5),
  });
  expect(itemsOf(await preview(file, { taxIncluded: 20_000 }))).toEqual([
    '|Pipe|ml|10.00',
    '|Wool|m2|10.00',
  ]);
});
