import { itemsOf, preview, pricelistFile, priceText, reasonsOf } from '@test/importing';

const MATERIAL = { kind: 'material', keepUnits: true };
const pricesOf = ({ accepted }, field = 'unitPrice') =>
  accepted.map((item) => priceText(item[field]));
const kindsOf = ({ questions }) => questions.map(({ kind }) => kind);
/** A list of bricks under these further headers, one for each row of cells. */
const bricks = (headers, ...rows) =>
  [`Description;Unit;${headers}`, ...rows.map((cells, at) => `Brick ${at};each;${cells}`)].join(
    '\n',
  );

describe('a discount', () => {
  test('is taken off, and the list price is kept beside the real one', async () => {
    const result = await preview(pricelistFile('list-and-discount.csv'), MATERIAL);
    expect(pricesOf(result)).toEqual(['5.50', '0.86', '20.00']);
    expect(pricesOf(result, 'fullPrice')).toEqual(['10.00', '2.15', '-']);
    expect(pricesOf(result, 'listPrice')).toEqual(['10.00', '2.15', '-']);
  });

  test.each([
    [
      'Price;Discount',
      ['10;45', '10;45 %', '10;0.45', '10;-45%'],
      ['5.50', '5.50', '5.50', '5.50'],
    ],
    ['Preis;Rabatt %', ['10;0,5', '10;2'], ['9.95', '9.80']],
    ['Price;Discount', ['10;10', '10;0.5', '10;25'], ['9.00', '9.95', '7.50']],
    ['Price;Discount', ['10;10%', '10;0.5', '10;1'], ['9.00', '9.95', '9.90']],
    ['Price;Discount', ['10;0.1', '10;0.5', '10;0.25'], ['9.00', '5.00', '7.50']],
    ['Price;Discount', ['100;30+0.5'], ['69.65']],
    ['Precio;Dto.', ['10;30+10', '10;neto'], ['6.30', '10.00']],
    ['Listino;Sconto 1;Sconto 2', ['10;30;10', '10;50;'], ['6.30', '5.00']],
    ['List price;Multiplier', ['10;0.55', '10;'], ['5.50', '10.00']],
    ['Price;Discount amount', ['10;1.50'], ['8.50']],
    ['Price;Discount', ['10;£1.50'], ['8.50']],
    ['Price;Discount', ['2.4990;45'], ['1.37']],
    ['Price;% off', ['10;45'], ['5.50']],
    ['Price;Discount price', ['10;5.50'], ['5.50']],
    ['Prix HT;Remise', ['10;45'], ['5.50']],
    ['Prix HT;Rem. %', ['10;45'], ['5.50']],
    ['Preço;Desc. %', ['10;45'], ['5.50']],
    ['Prezzo;Sc.1;Sc.2', ['10;30;10'], ['6.30']],
    ['Listenpreis;Kundenrabatt', ['10;45'], ['5.50']],
    ['List price;Net factor', ['10;0.55'], ['5.50']],
    ['List price;Discount off list price', ['10;45%', '10;30%'], ['5.50', '7.00']],
    ['Price;Pallet discount;Discount', ['10;60;45'], ['5.50']],
    ['Price;Waste %', ['10;5'], ['10.00']],
    ['Price;Disc. Grp', ['10;12'], ['10.00']],
    ['Preis;Rabatt-Gruppe', ['10;12'], ['10.00']],
    ['Prezzo;Cod. sconto', ['10;12'], ['10.00']],
    ['Price;Category discount', ['10;45'], ['5.50']],
    ['List price;Your cost', ['10;5.50'], ['5.50']],
    ['Price ex VAT;Price inc VAT;Discount', ['10;12;10'], ['9.00']],
    ['RRP;Trade price;Discount', ['20;10;5', '30;20;10'], ['9.50', '18.00']],
    [
      'List price;Discount;Net price',
      ['10;45;5.50', '20;50;10', '8;25;'],
      ['5.50', '10.00', '6.00'],
    ],
    ['Price;Discount;Account', ['10;45;5.50', '20;50;10'], ['5.50', '10.00']],
    ['Tarif;Remise;Prix remisé', ['10;45;5,50'], ['5.50']],
    ['Bruttopreis;Rabatt;Nettopreis', ['10;45;5,50'], ['5.50']],
    ['List price;Discount;Your price', ['10;45;5', '20;45;9'], ['5.00', '9.00']],
  ])('under %s, as %j, gives %j', async (headers, rows, prices) => {
    const result = await preview(bricks(headers, ...rows), MATERIAL);
    expect(pricesOf(result)).toEqual(prices);
    expect(result.questions).toEqual([]);
  });

  test('that only one row of hundreds has is found', async () => {
    const rows = Array.from({ length: 300 }, (_, at) => (at === 101 ? '10;45' : '10;'));
    expect(pricesOf(await preview(bricks('Price;Discount', ...rows), MATERIAL))[101]).toBe('5.50');
  });

  test('of 0.5 follows the whole of its column, and not only the first rows', async () => {
    const rows = Array.from(
      { length: 300 },
      (_, at) => ({ 0: '10;0.5', 101: '10;25' })[at] ?? '10;',
    );
    expect(pricesOf(await preview(bricks('Price;Discount', ...rows), MATERIAL))[0]).toBe('9.95');
  });

  test.each([
    [['10;10', '10;25', '10;0.35'], [4]],
    [['10;10', '10;50', '10;0.5'], [4]],
    [
      ['10;0.2', '10;0.5', '10;15'],
      [2, 3],
    ],
  ])('that could be on either scale, as in %j, rejects rows %j', async (rows, doubtful) => {
    const { rejected } = await preview(bricks('Price;Discount', ...rows), MATERIAL);
    expect(reasonsOf(rejected)).toEqual(doubtful.map((row) => `${row} unclearDiscount`));
  });

  test('that cannot be read rejects its row', async () => {
    const result = await preview(
      bricks('Price;Discount', '10;45', '10;30', '10;ask', '10;145'),
      MATERIAL,
    );
    expect(reasonsOf(result.rejected)).toEqual(['4 unclearDiscount', '5 unclearDiscount']);
  });

  test.each([
    ['Net price;Discount', '10;45', 'discountTaken'],
    ['List price;Discount;Price', '20;45;10', 'discountTaken'],
    ['RRP inc VAT;Discount;Trade ex VAT', '21.80;45;10', 'discountTaken'],
    ['Price;Cut off', '10;45', 'ownDiscount'],
    ['Price;Terms', '10;45%', 'ownDiscount'],
    ['Price;Afslag %', '10;45', 'ownDiscount'],
    ['Price;Max discount', '10;45', 'ownDiscount'],
    ['Price;Discount 10+', '10;45', 'ownDiscount'],
    ['Price;Trade discount;Account discount', '10;45;50', 'ownDiscount'],
  ])('under %s is a question', async (headers, cells, asked) => {
    const file = bricks(headers, cells);
    const [{ kind, discount }] = (await preview(file, MATERIAL)).questions;
    expect(kind).toBe(asked);
    for (const [answer, price] of [
      [discount, '5.50'],
      [null, '10.00'],
    ]) {
      const result = await preview(file, { ...MATERIAL, columns: { discount: answer } });
      expect([pricesOf(result), result.questions]).toEqual([[price], []]);
    }
  });

  test('is not taken off services, and the preview says so', async () => {
    const result = await preview(pricelistFile('list-and-discount.csv'));
    expect([pricesOf(result)[0], result.ignoresDiscounts]).toEqual(['10.00', true]);
  });

  test('in letters is a discount group', async () => {
    const { accepted } = await preview(bricks('Price;Discount', '10;A', '20;B2'), MATERIAL);
    expect(accepted[1]).toMatchObject({ unitPrice: 200_000, discountGroup: 'B2' });
  });
});

test('"Trade" over figures is the price, and over words the category', async () => {
  const { accepted } = await preview(pricelistFile('retail-and-trade.csv'), MATERIAL);
  expect(accepted[0]).toMatchObject({ unitPrice: 8_000, category: '', listPrice: null });
  expect((await preview(bricks('Price;Trade', '1;Masonry'))).accepted[0].category).toBe('Masonry');
});

describe('tax', () => {
  test('that the prices include is asked for and taken off', async () => {
    const file = pricelistFile('tax-included.csv');
    expect(kindsOf(await preview(file, MATERIAL))).toEqual(['taxIncluded']);
    const result = await preview(file, { ...MATERIAL, taxIncluded: 20_000 });
    expect(result.accepted[0]).toMatchObject({
      unitPrice: 65_000,
      listPrice: 78_000,
      fullPrice: null,
    });
    expect(pricesOf(await preview(file, { ...MATERIAL, taxIncluded: 0 }))[0]).toBe('7.80');
  });

  test.each([
    ['', 'Prix TTC', 'taxIncluded'],
    ['', 'Preis inkl. 19% MwSt.', 'taxIncluded'],
    ['', 'PVP con IVA', 'taxIncluded'],
    ['', 'Цена с НДС', 'taxIncluded'],
    ['', 'Prix T.T.C.', 'taxIncluded'],
    ['', 'Cena s DPH', 'taxIncluded'],
    ['', 'Price w/ tax', 'taxIncluded'],
    ['', 'Price w/o tax', undefined],
    ['', 'Preço s/ IVA', undefined],
    ['Prices include V.A.T.', 'Price', 'taxIncluded'],
    ['Delivery is 25 plus VAT\nAll prices include VAT', 'Price', 'taxIncluded'],
    ['Delivery is 30 including VAT', 'Price', undefined],
    ['VAT no. 123. All the prices in this list include VAT', 'Price', 'taxIncluded'],
    ['', 'Bruttopreis', 'gross'],
    ['All prices include VAT', 'Price', 'taxIncluded'],
    ['Precios IVA incluido', 'Precio', 'taxIncluded'],
    ['All prices include VAT', 'Price ex VAT', undefined],
    ['Prices do not include VAT', 'Price', undefined],
    ['IVA no incluido', 'Precio', undefined],
    ['Prices include delivery and exclude VAT', 'Price', undefined],
    ['VAT no. 123456789', 'Price incl. delivery', undefined],
  ])('under the title "%s" and the header "%s" asks %s', async (title, header, kind) => {
    expect(kindsOf(await preview(`${title}\n${bricks(header, '12')}`))[0]).toBe(kind);
  });

  test('is asked about for a note below the table, with the rate that it names', async () => {
    const { questions } = await preview(`${bricks('Price', '12')}\nPrices include 20% VAT;;`);
    expect(questions).toMatchObject([{ kind: 'taxIncluded', rate: 20_000 }]);
  });

  test("comes off at the item's own rate, and before its discount is rounded", async () => {
    const file = bricks('Prix TTC;Remise;TVA', '10,55;;5,5', '12;50;20', '12;;');
    const result = await preview(file, { ...MATERIAL, taxIncluded: 20_000 });
    expect(pricesOf(result)).toEqual(['10.00', '5.00', '10.00']);
    expect(pricesOf(result, 'fullPrice')).toEqual(['-', '10.00', '-']);
  });

  test.each([
    ['Price;TVA', ['32;5,5', '18;10'], [5_500, 10_000]],
    ['Price;VAT rate', ['32;0.2', '18;0'], [20_000, 0]],
    ['Price;VAT', ['32;20%', '18;'], [20_000, null]],
    ['Price;VAT', ['10;2', '25;5', '50;10'], [null, null, null]],
    ['Price;VAT;Total', ['100;20;120', '100;5;105'], [null, null]],
    ['Prijs;BTW', ['32;1', '18;2'], [null, null]],
  ])("under %s, as %j, is the items' own %j", async (headers, rows, rates) => {
    const { accepted } = await preview(bricks(headers, ...rows));
    expect(accepted.map(({ taxRate }) => taxRate)).toEqual(rates);
  });
});

test("a percent item's figure has neither tax nor currency to take out", async () => {
  const file = 'Description;Unit;Price EUR inc VAT\nSite costs;%;8\nTile;m2;12';
  const result = await preview(
    file,
    { taxIncluded: 20_000, rates: { EUR: '0.5' } },
    { currency: 'GBP' },
  );
  expect(pricesOf(result)).toEqual(['8.00', '5.00']);
});

test.each([
  ['Price ex VAT', 'Price inc VAT'],
  ['Price GBP', 'Price EUR'],
  ['List price;Discount', 'Net price;Discount'],
])('under %s, a further table headed %s is rejected and not misread', async (first, second) => {
  const cells = first.includes(';') ? '10;40' : '10';
  const file = [first, second, first].map((headers) => bricks(headers, cells)).join('\n');
  const { accepted, rejected } = await preview(file, MATERIAL, { currency: 'GBP' });
  expect([accepted.length, reasonsOf(rejected)]).toEqual([2, ['4 otherTerms']]);
});

test('a row of notes under the header and a total at the foot change nothing', async () => {
  const file = 'Item;Unit;Price;VAT rate\n;;€;-\nTile;m2;12;20\nTrim;m;3;20\nTotal;;15;40';
  const { accepted, rejected } = await preview(file);
  expect([accepted.map(({ taxRate }) => taxRate), rejected]).toEqual([[20_000, 20_000], []]);
});

describe('a currency', () => {
  const foreignIn = async (file, currency) =>
    (await preview(file, {}, { currency })).foreignCurrencies;

  test('that is foreign is asked about, and converted', async () => {
    const file = pricelistFile('three-currencies.csv');
    const open = await preview(file, MATERIAL, { currency: 'GBP' });
    expect(open.questions.map(({ currency }) => currency)).toEqual(['EUR', 'USD']);
    expect(pricesOf(open)).toEqual(['80.00']);
    const rates = { EUR: '0.85', USD: '0.8' };
    const result = await preview(file, { ...MATERIAL, rates }, { currency: 'GBP' });
    expect(pricesOf(result)).toEqual(['18.62', '96.00', '80.00']);
    expect(pricesOf(result, 'listPrice')).toEqual(['21.90', '120.00', '-']);
    expect(kindsOf(await preview(file, MATERIAL))).toEqual(['currencies']);
  });

  test.each([
    [bricks('Price (EUR)', '5'), 'GBP', ['EUR']],
    [bricks('Price;Currency', '5;usd', '5;GBP'), 'GBP', ['USD']],
    [`All prices in euros\n${bricks('Price', '5')}`, 'GBP', ['EUR']],
    [`ALL PRICES TOP QUALITY\n${bricks('Price', '5')}`, 'GBP', []],
    [`Delivery price £25\nAll prices in euros\n${bricks('Price', '5')}`, 'GBP', ['EUR']],
    [bricks('Price;In', '5;USD', '5;GBP'), 'GBP', ['USD']],
    [bricks('Price', '$5'), 'CAD', []],
    [bricks('Price USD', '$5'), 'CAD', ['USD']],
    [bricks('Price', 'US$ 5'), 'AUD', ['USD']],
    [bricks('Pris', '5 kr'), 'NOK', []],
    [bricks('Price EUR;Price GBP', '6;5'), 'GBP', []],
  ])('in %j is foreign to %s: %j', async (file, own, foreign) => {
    expect(await foreignIn(file, own)).toEqual(foreign);
  });

  test("is seen in a cell's format", async () => {
    expect(await foreignIn(pricelistFile('per-thousand-in-format.xlsx'), 'EUR')).toEqual(['GBP']);
  });

  test('with three decimals keeps them, and needs no question about them', async () => {
    const inDinars = async (file) => pricesOf(await preview(file, MATERIAL, { currency: 'KWD' }));
    expect(await inDinars(pricelistFile('dinars.csv'))).toEqual(['0.275', '24.125']);
    expect(await inDinars(bricks('Price', '1.250', '24.125'))).toEqual(['1.25', '24.125']);
  });
});

describe('quantity breaks', () => {
  const BREAKS = [
    { from: 72_000, price: 18_000 },
    { from: 720_000, price: 15_500 },
  ];

  test.each([
    pricelistFile('quantity-breaks.csv'),
    'Code;Description;Unit;From qty;Price\nA;Block;each;720;1.55\nA;Block;each;72;1.80\nA;Block;each;1;2.10',
    'Code;Description;Unit;Min qty;Price\nA;Block;each;;2.10\n;;;72;1.80\n;;;720;1.55',
    'Code;Description;Unit;Qty;Price\nA;Block;each;1-71;2.10\nA;Block;each;72-719;1.80\nA;Block;each;720+;1.55',
    'Code;Description;Unit;Max qty;Price\nA;Block;each;71;2.10\nA;Block;each;719;1.80\nA;Block;each;9999;1.55',
    'Code;Description;Unit;1-71;72-719;720+\nA;Block;each;2.10;1.80;1.55\nB;Brick;each;3.10;2.80;POA',
    bricks('Price 1+;Price 72+;Price 720+', '2.10;1.80;1.55'),
    bricks('1-71;72-719;720+', '2.10;1.80;1.55'),
    bricks('Preis;ab 72 Stk;ab 720 Stk', '2,10;1,80;1,55'),
    bricks('Price;Pallet qty;Pallet price;Load qty;Load price', '2.10;72;1.80;720;1.55'),
  ])('are one item in layout %#', async (file) => {
    const { accepted, rejected } = await preview(file, MATERIAL);
    expect(accepted[0]).toMatchObject({ unitPrice: 21_000, breaks: BREAKS });
    expect(accepted.filter(({ code }) => code === accepted[0].code)).toHaveLength(1);
    expect(rejected).toEqual([]);
  });

  test('are rejected with the price for one piece, which theirs must not stand in for', async () => {
    const file = 'Code;Description;Unit;Min qty;Price\nA;Block;each;1;n/a\nA;Block;each;72;1.80';
    const { accepted, rejected } = await preview(file, MATERIAL);
    expect([accepted, reasonsOf(rejected)]).toEqual([[], ['2 priceNotANumber', '3 noFirstPrice']]);
  });

  test.each([
    'Code;Description;Unit;Price;Per;Min qty\nA;Screw;each;10;100;1\nA;Screw;each;8;100;1000',
    bricks('Price;Per;Pallet qty;Pallet price', '10;100;1000;8'),
  ])('of a price per 100 start at the same number of pieces, in layout %#', async (file) => {
    expect((await preview(file, MATERIAL)).accepted).toMatchObject([
      { unit: '100 each', breaks: [{ from: 10_000, price: 80_000 }] },
    ]);
  });

  test("take the item's discount", async () => {
    const { accepted } = await preview(bricks('Price;Price 10+;Discount', '10;8;50'), MATERIAL);
    expect(accepted).toMatchObject([
      { unitPrice: 50_000, breaks: [{ from: 10_000, price: 40_000 }] },
    ]);
  });
});

describe('a unit', () => {
  const unitsOf = async (file, choices) =>
    (await preview(file, { ...MATERIAL, ...choices })).accepted.map(({ unit }) => unit).join();
  const listOf = (...units) => `Item;Unit;Price\n${units.map((it) => `Thing;${it};5`).join('\n')}`;

  test('is a thousand where the cell or its format says so', async () => {
    expect(await unitsOf(pricelistFile('per-thousand-in-format.xlsx'))).toBe('1000 each,u');
    expect(itemsOf(await preview(bricks('Price', '£650.00 /1000'), MATERIAL))).toEqual([
      '|Brick 0|1000 each|650.00',
    ]);
  });

  test.each([
    ['', 'Price per thousand', '1000 each'],
    ['', 'Price per 500', '500 each'],
    ['', 'Price per 25 kg bag', 'u'],
    ['All prices are per 100 pieces', 'Price', '100 each'],
  ])('under the title "%s" and the header "%s" is %s', async (title, header, unit) => {
    expect(await unitsOf(`${title}\n${bricks(header, '650')}`)).toBe(unit);
  });

  test.each([
    ['M,BAG,LF', 'M,BAG,LF'],
    ['M,M2,LF', 'ml,m2,LF'],
    ['ml,l,m', 'mL,l,ml'],
    ['ml,l,ud,m', 'ml,l,u,ml'],
    ['ml,m2,l', 'ml,m2,l'],
    ['mL,m2', 'mL,m2'],
    ['m2,do.,-do-,kg,〃,idem', 'm2,m2,m2,kg,kg,kg'],
  ])('among %s is read as %s', async (written, read) => {
    expect(await unitsOf(listOf(...written.split(',')))).toBe(read);
  });

  test('is a hundred in a chapter that says so, and only there', async () => {
    const file = 'Item;Unit;Price\nScrews (price per 100);;\nScrew;each;4\nDoors;;\nDoor;each;90';
    expect(await unitsOf(file)).toBe('100 each,u');
  });

  test('M beside EA is a thousand to an American, and a metre to others', async () => {
    const unitIn = async (currency) =>
      (await preview(listOf('M', 'EA'), MATERIAL, { currency })).accepted[0].unit;
    expect([await unitIn('USD'), await unitIn('GBP')]).toEqual(['M', 'ml']);
  });

  test('that the app knows can be corrected too', async () => {
    expect(await unitsOf(listOf('ml', 'M', 'ea'), { units: { ml: 'mL', m: 'M', ea: null } })).toBe(
      'mL,M',
    );
    expect(await unitsOf(listOf('M', 'LF'), { units: { M: 'ml' } })).toBe('ml,LF');
  });
});

test.each([
  ['Material cost;Labour cost', '12.50;30', '42.50', '30.00', '12.50'],
  ['Material;Labor;Total', '12.50;30;42.50', '42.50', '30.00', '12.50'],
  ['Material;Labor;Equipment', '12.50;30;2.50', '45.00', '32.50', '12.50'],
  ['Fourniture HT;Pose HT;Prix de vente HT', '12,50;30;55', '55.00', '30.00', '12.50'],
  ['Material price;Labour hours;Labour rate;Unit price', '12.50;0.5;40;32.50', '32.50', '-', '-'],
])(
  'under %s, %s is the price %s with labour %s and material %s',
  async (headers, cells, ...shares) => {
    const result = await preview(bricks(headers, cells));
    expect(['unitPrice', 'labour', 'material'].flatMap((it) => pricesOf(result, it))).toEqual(
      shares,
    );
  },
);

test('"in rock" continues even a short heading', async () => {
  const { accepted } = await preview(
    'No;Description;Unit;Rate\n1;Excavate trenches;;\na);in soil;m3;10\nb);in rock;m3;30\n2;Backfill;m3;5',
  );
  expect(accepted.map(({ parentText }) => parentText)).toEqual([
    'Excavate trenches',
    'Excavate trenches',
    '',
  ]);
});

test("a short and a long text stay apart, and the barcode and maker's code are kept", async () => {
  const { accepted } = await preview(
    `Art.-Nr.;Langtext;Kurztext;ME;Preis;EAN;Hersteller-Art.-Nr.;Rabattgruppe;Hersteller
    1;Waschtisch aus Keramik, weiß;Waschtisch;Stk;90;4006381333931;WT-60;SAN1;Acme
    2;Einhebelmischer, verchromt;Mischer;Stk;60;4,00638E+12;EM-1;SAN2;Acme`,
    MATERIAL,
  );
  expect(accepted).toMatchObject([
    {
      code: '1',
      description: 'Waschtisch',
      longText: 'Waschtisch aus Keramik, weiß',
      barcode: '4006381333931',
      makerCode: 'WT-60',
      discountGroup: 'SAN1',
    },
    { barcode: '' },
  ]);
});
