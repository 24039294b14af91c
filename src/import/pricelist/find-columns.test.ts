import { itemsOf, preview, pricelistFile } from '@test/importing';

const rolesOf = ({ columns }) =>
  columns
    .filter(({ role }) => role)
    .map(({ letter, role, guessed }) => `${letter} ${role}${guessed ? '?' : ''}`);

describe('columns', () => {
  test('are told by their contents where the header misleads', async () => {
    const result = await preview(pricelistFile('unit-means-price.csv'));
    expect(rolesOf(result)).toEqual(['B description', 'C unit', 'E price?']);
    expect(result.columns[4]).toMatchObject({
      header: 'Unit.',
      samples: ['4.35', '1.10', '140.00'],
    });
  });

  test('that are missing are named', async () => {
    const file = pricelistFile('no-price-column.csv');
    expect((await preview(file)).missing).toEqual(['price']);
    expect(itemsOf(await preview(file, { kind: 'product' }))[0]).toBe('P1|Anchor bolt|u|-');
    expect((await preview('description,price\nBolt,1')).missing).toEqual(['unit']);
  });

  test.each([
    ['an amount', 'description,unit,qty,amount\nTile,m2,3,120\nTrim,m,2,9', 'service'],
    [
      'one of two unknown figures',
      'description,unit,foo,bar\nTile,m2,3.20,12.50\nTrim,m,2.10,9.75',
      'service',
    ],
    ['its whole part', 'description,unit,rate,\n,,Rs.,Ps.\nTile,m2,12,50', 'service'],
    ['a figure in cents', 'description,unit,price_cents\nTile,m2,1250', 'service'],
    ["a catalogue's unknown figure", 'description,unit,foo\nTile,m2,1.05\nTrim,m,1.04', 'product'],
  ])('never take %s for the price', async (_, file, kind) => {
    expect(rolesOf(await preview(file, { kind }))).toEqual(['A description', 'B unit']);
  });

  test('give a cost and a pack size', async () => {
    const { accepted } = await preview(
      `Bezeichnung;Einheit;EK-Preis;VK-Preis;VPE
      Fliese;m2;15,00;21,90;1,44
      Kleber;kg;;0,85;20 kg
      Schrauben;Karton;4,00;6,00;200`,
      { keepUnits: true },
    );
    expect(accepted.map(({ unitPrice, cost, packSize }) => [unitPrice, cost, packSize])).toEqual([
      [219_000, 150_000, 1_440],
      [8_500, null, 20_000],
      [60_000, 40_000, null],
    ]);
  });

  test("never show a catalogue's costs as its prices", async () => {
    const { accepted } = await preview('item,unit,price,cost\nWall tile,m2,,9', {
      kind: 'product',
    });
    expect(accepted).toMatchObject([{ unitPrice: null, cost: 90_000 }]);
  });

  test.each([
    'Code;Désignation;Unité;Prix;Catégorie;Coût;Conditionnement',
    'Artikelnummer;Beschreibung;Einheit;Preis;Kategorie;Kosten;Packungsgröße',
    'Codice;Descrizione;Unità;Prezzo;Categoria;Costo;Confezione',
    'Código;Descrição;Unidade;Preço;Categoria;Custo;Tamanho da embalagem',
  ])('are all found in %s', async (header) => {
    const result = await preview(`${header}\n1;Tile;m2;9;;;`);
    expect(rolesOf(result).join()).toBe(
      'A code,B description,C unit,D price,E category,F cost,G packSize',
    );
  });

  test("take no line's amount for a cost, and doubt a lone one as the price", async () => {
    const both = await preview('item,unit,qty,rate,cost\nWall tiling,m2,10,45,450');
    expect(both.accepted).toMatchObject([{ unitPrice: 450_000, cost: null }]);
    expect(rolesOf(await preview('item,unit,qty,cost\nWall tiling,m2,10,450'))).toContain(
      'D price?',
    );
  });

  test('take a lone cost for the price', async () => {
    expect(rolesOf(await preview('item,unit,cost\nWall tiling,m2,40'))).toEqual([
      'A description',
      'B unit',
      'C price',
    ]);
  });

  test('once chosen are followed by their header into a later file', async () => {
    const columns = { price: { index: 3, header: 'Trade' }, code: null };
    const later = await preview('code,description,unit,price,weight,trade\nA,Tile,m2,40,9,32', {
      columns,
    });
    expect(itemsOf(later)).toEqual(['|Tile|m2|32.00']);
  });
});
