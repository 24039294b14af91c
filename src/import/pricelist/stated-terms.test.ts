import { preview, priceText } from '@test/importing';

const MATERIAL = { kind: 'material', keepUnits: true };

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
