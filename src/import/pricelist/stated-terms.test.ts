import { preview, priceText, reasonsOf } from '@test/importing';

const MATERIAL = { kind: 'material', keepUnits: true };

const pricesOf = ({ accepted }) => accepted.map((item) => priceText(item.unitPrice));
const bricks = (headers, ...rows) =>
  [`Description;Unit;${headers}`, ...rows.map((cells, at) => `Brick ${at};each;${cells}`)].join(
    '\n',
  );

describe('a column that says which prices include tax', () => {
  const TAXED = { ...MATERIAL, taxIncluded: 20_000 };

  test.each([
    ['VAT included', 'Yes', 'No'],
    ['Price includes VAT?', 'Y', 'N'],
    ['Inc VAT', 'TRUE', 'FALSE'],
    ['Tax included', '1', '0'],
    ['VAT included', 'x', ''],
    ['Ex VAT', 'No', 'Yes'],
    ['VAT', 'incl.', 'excl.'],
    ['VAT', 'Yes', 'No'],
    ['Notes', 'inc VAT', 'Collection only'],
    ['IVA incluido', 'Sí', 'No'],
    ['TTC', 'Oui', 'Non'],
    ['Type', 'TTC', 'HT'],
    ['inkl. MwSt.', 'ja', 'nein'],
    ['MwSt', 'brutto', 'netto'],
    ['IVA inclusa', 'Sì', 'No'],
    ['IVA incluído', 'Sim', 'Não'],
  ])('headed "%s" asks, and takes it off "%s" but not "%s"', async (header, gross, net) => {
    const file = bricks(`Price;${header}`, `12;${gross}`, `12;${net}`);
    expect((await preview(file, MATERIAL)).questions).toMatchObject([{ kind: 'taxIncluded' }]);
    const result = await preview(file, TAXED);
    expect([pricesOf(result), result.questions]).toEqual([['10.00', '12.00'], []]);
  });

  test.each([
    ['Price;VAT included', '12;No'],
    ['Price ex VAT;VAT', '12;Yes'],
    ['Price;Taxable', '12;Yes'],
    ['Price;In stock', '12;Yes'],
  ])('is not what %s is, as %s', async (headers, cells) => {
    const result = await preview(bricks(headers, cells), MATERIAL);
    expect([pricesOf(result), result.questions]).toEqual([['12.00'], []]);
  });

  test('outweighs a title, which speaks for the rows left blank', async () => {
    const rows = bricks('Price;VAT included', '12;Yes', '12;No', '12;');
    const result = await preview(`Prices include VAT\n${rows}`, TAXED);
    expect(pricesOf(result)).toEqual(['10.00', '12.00', '10.00']);
  });

  test("uses the item's own rate, and rejects a mark that it cannot read", async () => {
    const file = bricks('Price;VAT rate;VAT included', '10.50;5;Yes', '12;20;No', '12;20;ask');
    const result = await preview(file, TAXED);
    expect(pricesOf(result)).toEqual(['10.00', '12.00']);
    expect(reasonsOf(result.rejected)).toEqual(['4 unclearTax']);
  });

  test('is found where one row of hundreds is marked', async () => {
    const rows = Array.from({ length: 300 }, (_, at) => (at === 101 ? '12;Yes' : '12;'));
    const prices = pricesOf(await preview(bricks('Price;VAT included', ...rows), TAXED));
    expect(prices.slice(100, 102)).toEqual(['12.00', '10.00']);
  });
});

describe('a price basis in a description', () => {
  test.each([
    ['Facing brick (per 1000)', '', '1000 u'],
    ['Facing brick (per 1,000) red', '', '1000 u'],
    ['Facing brick per thousand', '', '1000 u'],
    ['Screws, per 100', '', '100 u'],
    ['Screws 4 x 40 mm per 100 pcs.', '', '100 u'],
    ['Junction box per 100', '', '100 u'],
    ['Cable ties, price per 500', '', '500 u'],
    ['Schrauben 4x40 je 100 Stück', '', '100 u'],
    ['Brique pleine, le mille', '', '1000 u'],
    ['Vis 4x40 (les 100)', '', '100 u'],
    ['Ladrillo, por millar', '', '1000 u'],
    ['Mattone al mille', '', '1000 u'],
    ['Tijolo (o milheiro)', '', '1000 u'],
    ['Cable, per 100 m', '', '100 m'],
    ['Facing brick (per 1000)', 'each', '1000 each'],
    ['Kabel je 100 m', 'm', '100 m'],
    ['Facing brick (per 1000)', '1000 pcs', '1000 pcs'],
    ['Sealant Pro 100', '', 'u'],
    ['Lamp PAR 30', '', 'u'],
    ['Tappo per 100', 'pz', 'u'],
    ['Screws, per 100', 'box', 'box'],
    ['Screws, box of 100', '', 'u'],
    ['Screws, 100 per box', '', 'u'],
    ['Screws, per 100 box', '', 'u'],
    ['Screws packed per 100', '', 'u'],
    ['Vis, boîte par 100', '', 'u'],
    ['Schrauben, Karton je 100 Stück', '', 'u'],
    ['Malla 50 por 100', '', 'u'],
    ['Wool, 100 per cent', '', 'u'],
    ['Mortar, 25 kg per 100 bricks', '', 'u'],
    ['Primer 5 l per 100 m2', '', 'u'],
    ['Collare per 100 mm', '', 'u'],
    ['Reducer 110 / 100', '', 'u'],
  ])('"%s" with the unit "%s" is priced by %s', async (description, unit, priced) => {
    const file = `Code;Description;Unit;Price\nA1;Lintel;each;9\nA2;${description};${unit};650`;
    const { accepted } = await preview(file, { ...MATERIAL, defaultUnit: 'u' });
    expect([accepted[1].unit, priceText(accepted[1].unitPrice)]).toEqual([priced, '650.00']);
  });

  test('is read in a list without a column of units', async () => {
    const file = 'Description;Price\nFacing brick (per 1000);650\nLintel;9';
    const { accepted } = await preview(file, { ...MATERIAL, defaultUnit: 'u' });
    expect(accepted.map(({ unit }) => unit)).toEqual(['1000 u', 'u']);
  });
});
