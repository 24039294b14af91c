import { preview, priceText, reasonsOf } from '@test/importing';

const MATERIAL = { kind: 'material', keepUnits: true };

const pricesOf = ({ accepted }) => accepted.map((item) => priceText(item.unitPrice));
const bricks = (headers, ...rows) =>
  [`Description;Unit;${headers}`, ...rows.map((cells, at) => `Brick ${at};each;${cells}`)].join(
    '\n',
  );

describe('a discount in a title', () => {
  const under = (title, choices, table = bricks('Price', '100')) =>
    preview(`${title}\n${table}`, { ...MATERIAL, ...choices });

  test.each([
    ['All prices less 25% trade discount', '75.00'],
    ['List prices less 25%', '75.00'],
    ['25% off all prices', '75.00'],
    ['Account: 1234;Discount:;25%;Date: May', '75.00'],
    ['Kunde: 12;Rabatt:;25\u00a0%', '75.00'],
    ['Discount %;25', '75.00'],
    ['Less 25% discount, plus 20% VAT', '75.00'],
    ['VAT 20% extra, discount 25%', '75.00'],
    ['Less 25% + 20% VAT', '75.00'],
    ['Prices do not include your 25% discount', '75.00'],
    ['Prices include delivery. Discount 25%', '75.00'],
    ['Less 25%. A further 5% discount on orders over 500', '75.00'],
    ['Alle Preise abzüglich 25 % Rabatt zzgl. 19 % MwSt., 2 % Skonto', '75.00'],
    ['Remise de 12,5 % sur tous les prix', '87.50'],
    ['Descuento del 25 %, IVA no incluido', '75.00'],
    ['VAT already included, 25% discount', '75.00'],
    ['Sconto 30+10%', '63.00'],
    ['Desconto de 25% sobre a tabela', '75.00'],
  ])('"%s" is a question, and makes 100 into %s', async (title, price) => {
    const { questions } = await under(title);
    const [{ key }] = questions.filter(({ kind }) => kind === 'noteDiscount');
    const answered = (answer) => under(title, { noteDiscounts: { [key]: answer }, taxIncluded: 0 });
    const [taken, left] = [await answered(true), await answered(false)];
    expect([pricesOf(taken), pricesOf(left), taken.questions]).toEqual([[price], ['100.00'], []]);
    expect(priceText(taken.accepted[0].fullPrice)).toBe('100.00');
  });

  test.each([
    'Prices include your 25% trade discount',
    'Prices after 25% discount',
    '25% discount already deducted',
    '25 % Rabatt bereits abgezogen',
    'Preise inkl. 25 % Rabatt',
    'Remise de 25 % déjà déduite',
    'Descuento del 25 % incluido',
    'Sconto 25% già applicato',
    'Preços já com desconto de 25%',
    'Prices plus 20% VAT',
    'Prices less 20% VAT',
    'Discounts on request. VAT 20%',
    '2 % Skonto',
  ])('is not what "%s" says', async (title) => {
    const result = await under(title, { noteDiscounts: true });
    expect([pricesOf(result), result.noteDiscounts]).toEqual([['100.00'], []]);
  });

  test.each(['Up to 40% discount', 'Bricks less 25%, timber less 10%'])(
    'such as "%s" is quoted and left',
    async (text) => {
      const result = await under(text, { noteDiscounts: true });
      expect(pricesOf(result)).toEqual(['100.00']);
      expect(result.noteDiscounts).toMatchObject([{ text, steps: null, isTakenOff: false }]);
    },
  );

  test.each([
    ['List price;Net price', '100;75'],
    ['Price;Discount', '100;25'],
  ])('is not taken off again under %s', async (headers, cells) => {
    const result = await under('Less 25%', { noteDiscounts: true }, bricks(headers, cells));
    expect(pricesOf(result)).toEqual(['75.00']);
  });

  test('is not offered as the rate of tax', async () => {
    const { taxNotice } = await under('Less 25% discount, prices include 20% VAT');
    expect(taxNotice.rate).toBe(20_000);
  });

  test('is not taken off services, and the preview says so', async () => {
    const result = await under('Less 25%', { kind: 'service', noteDiscounts: true });
    expect([pricesOf(result), result.ignoresDiscounts]).toEqual([['100.00'], true]);
  });
});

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
    ['Facing brick (per\u00a01\u202f000)', '', '1000 u'],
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
