import { itemsOf, preview, pricelistFile, priceText, reasonsOf, textFile } from '@test/importing';
import { rowsXml, workbook } from '@test/workbooks';

import { createPace } from '@/pacing/pace';

import { openWorkbook, previewImport } from '..';

const HEADER = ['code', 'description', 'unit', 'price'];

describe('faults of other importers', () => {
  test('a price below 1.00 keeps four decimals', async () => {
    const { accepted } = await preview(pricelistFile('small-parts.csv'));
    expect(accepted.map((item) => item.unitPrice)).toEqual([345, 1_250, 25_000]);
  });

  test('thousands and decimal commas are told apart', async () => {
    const german = await preview(
      'code;description;unit;price\nB1;Steel beam;u;1.240,75\nB2;Bolt;u;0,85',
    );
    expect(itemsOf(german)).toEqual(['B1|Steel beam|u|1240.75', 'B2|Bolt|u|0.85']);
    const english = await preview('code,description,unit,price\nB1,Steel beam,u,"1,240.75"');
    expect(itemsOf(english)).toEqual(['B1|Steel beam|u|1240.75']);
  });

  test('commas in a file of semicolons are text', async () => {
    const result = await preview('code;description;unit;price\nP1;Primer, white;m2;4,20');
    expect(itemsOf(result)).toEqual(['P1|Primer, white|m2|4.20']);
  });

  test('codes become neither numbers nor dates', async () => {
    const { accepted } = await preview(pricelistFile('codes.csv'));
    expect(accepted.map(({ code }) => code).join(' ')).toBe(
      '0045 045 45 3.10 3.1 12E3 4-12 1.2.3 MAR-10 1/2',
    );
    expect(accepted[4].description).toBe('Octagon tile 5');
  });

  test('a price that Excel made a date is rejected', async () => {
    const { rejected, accepted } = await preview(pricelistFile('french-excel.csv'));
    expect(rejected).toEqual([
      { row: 7, reason: 'priceNotANumber', description: 'Bloc-porte', value: '14.mar' },
    ]);
    expect(accepted[0]).toMatchObject({
      description: 'Faïence murale, pose collée',
      unitPrice: 385_000,
    });
  });
});

describe('rows', () => {
  test('chapters become categories, and every other row is accounted for', async () => {
    const result = await preview(pricelistFile('chapters.xlsx'), { keepUnits: true });
    expect(itemsOf(result)).toEqual([
      '00045|Rimozione intonaco|m2|12.35',
      '00047|Punto luce|u|1.01',
      '00048|Cavo|100 m|64.00',
    ]);
    expect(result.accepted.map(({ category }) => category)).toEqual([
      'Demolizioni',
      'Impianti',
      'Impianti',
    ]);
    expect(reasonsOf(result.rejected)).toEqual(['4 priceNotANumber', '9 priceNotANumber']);
    expect(reasonsOf(result.skipped)).toEqual(['2 heading', '5 repeatedHeader', '6 heading']);
  });

  test('each fault has its reason', async () => {
    const { rejected, skipped } = await preview(`Spring prices
      code,description,unit,price
      A,,u,1
      B,Bolt,,1
      C,Bolt,u,
      D,Bolt,u,(4.00)
      E,Bolt,u,10000000
      #REF!,Bolt,u,1
      G,Bolt,u,12,50
      ---,---,---,---
      ,Total,,9`);
    expect(reasonsOf(rejected)).toEqual([
      '3 noDescription',
      '4 noUnit',
      '5 noPrice',
      '6 priceNegative',
      '7 priceTooLarge',
      '8 errorCell',
      '9 extraCells',
    ]);
    expect(reasonsOf(skipped)).toEqual(['1 title', '11 total']);
  });

  test('a comma without quotes gives no wrong price, even in a row of the usual length', async () => {
    const result = await preview(
      `description,unit,stock,price,notes
      Tile,m2,3,12,50
      Tile, white,m2,3,12.50
      Trim,m,2,4,oak
      Door,u,1,80,pine`,
      { keepUnits: true },
    );
    expect(itemsOf(result)).toEqual(['|Trim|ml|4.00', '|Door|u|80.00']);
    expect(reasonsOf(result.rejected)).toEqual(['2 extraCells', '3 extraCells']);
  });

  test('an item that begins like a total is an item', async () => {
    const result = await preview('description,price\nTotal station hire,90\nTotal net,90', {
      defaultUnit: 'u',
    });
    expect(itemsOf(result)).toEqual(['|Total station hire|u|90.00']);
    expect(reasonsOf(result.skipped)).toEqual(['3 total']);
  });

  test('text stays text', async () => {
    expect(itemsOf(await preview(pricelistFile('text-stays-text.xlsx')))).toEqual([
      '=1+1|=SUM(A1:A9) lintel|u|10.00',
      'T2|<b>Trim</b> & "cap" 50%_|u|2.00',
    ]);
  });

  test('a cell merged down the rows holds for each of them', async () => {
    const xml = rowsXml([
      ['category', ...HEADER],
      ['Tiling', 'A', 'Walls', 'm2', 40],
      ['', 'B', 'Floors', '', 35],
    ]);
    const after = '<mergeCells><mergeCell ref="A2:A3"/><mergeCell ref="D2:D3"/></mergeCells>';
    const { accepted } = await preview(workbook({ sheets: [{ xml, after }] }));
    expect(accepted[1]).toMatchObject({ code: 'B', unit: 'm2', category: 'Tiling' });
  });
});

describe('the decimal mark', () => {
  test('comes from the other cells of the column', async () => {
    const { accepted } = await preview(pricelistFile('whole-pesos.csv'));
    expect(accepted.map((item) => priceText(item.unitPrice))).toEqual([
      '8450.00',
      '1204300.00',
      '950.00',
    ]);
  });

  test('is asked for when nothing decides', async () => {
    const file = pricelistFile('either-reading.csv');
    const open = await preview(file);
    expect(open.decimalQuestion).toEqual({
      row: 2,
      text: '1.250',
      readings: { '.': '1.25', ',': '1250' },
    });
    expect(open.accepted).toEqual([]);
    expect(itemsOf(await preview(file, { decimalMark: ',' }))[0]).toBe('A|Lintel|u|1250.00');
    expect(itemsOf(await preview(file, { decimalMark: '.' }))[1]).toBe('B|Beam|u|3.48');
  });

  test('is asked for when the column uses both', async () => {
    const result = await preview('description;unit;price\nA;u;7.5\nB;u;1 292,00\nC;u;1,250');
    expect(result.decimalQuestion).toMatchObject({ row: 4 });
  });

  test("remembered from an older file does not overrule this one's", async () => {
    const result = await preview('description;unit;price\nBolt;u;0.85\nNut;u;1.250', {
      decimalMark: ',',
    });
    expect(itemsOf(result)[1]).toBe('|Nut|u|1.25');
  });
});

describe('units', () => {
  const file = 'description,unit,price\nBar,Kg,1\nWire,kg.,2\nLabour,constructor,3\nTile,sq. m,4';

  test('that are unknown are counted, and rejected until kept', async () => {
    const result = await preview(file);
    expect(result.unknownUnits[0]).toEqual({ key: 'kg', spelling: 'Kg', count: 2, unit: null });
    expect(reasonsOf(result.rejected)).toEqual(['2 unknownUnit', '3 unknownUnit', '4 unknownUnit']);
  });

  test("are kept as first spelled, mapped, or taken from the user's own", async () => {
    const unitsOf = ({ accepted }) => accepted.map(({ unit }) => unit).join(' ');
    expect(unitsOf(await preview(file, { keepUnits: true }))).toBe('Kg Kg constructor m2');
    expect(
      unitsOf(await preview(file, { keepUnits: true, units: { kg: 'u', constructor: null } })),
    ).toBe('u u m2');
    expect(unitsOf(await preview(file, {}, { ownUnits: ['KG'] }))).toBe('KG KG m2');
  });
});

describe('sheets', () => {
  const priced = (name, price, state) => ({
    name,
    state,
    xml: rowsXml([HEADER, ['A', 'Tiling', 'm2', price]]),
  });

  test('without a table are passed over', async () => {
    const result = await preview(pricelistFile('cover-sheet-and-feet.xlsx'), { keepUnits: true });
    expect(result).toMatchObject({ sheet: 'Rates', headerRow: 3 });
    expect(itemsOf(result)).toEqual([
      '0001|Silt fence|LF|3.25',
      '0002|Sod|SF|0.85',
      '0003|Catch basin|u|1240.75',
    ]);
  });

  test('that are hidden or unpriced are read only when chosen', async () => {
    const file = workbook({
      sheets: [priced('Old', 30, 'hidden'), priced('Blank', ''), priced('New', 40)],
    });
    expect((await preview(file)).sheet).toBe('New');
    expect((await preview(file, { kind: 'product' })).sheet).toBe('Blank');
    expect(itemsOf(await preview(file, { sheet: 'Old' }))).toEqual(['A|Tiling|m2|30.00']);
  });
});

describe('a long list', () => {
  const list = (rows) =>
    textFile(`${HEADER}\n${',Chapter,,\n'.repeat(5)}${'A,Tiling,m2,40.50\n'.repeat(rows)}`);

  test('may have 20,000 rows besides its headings, and no more', async () => {
    expect((await preview(list(20_000))).accepted).toHaveLength(20_000);
    await expect(preview(list(20_001))).rejects.toMatchObject({ code: 'tooManyRows' });
  });

  test('reports progress, can be cancelled, and can then be read again', async () => {
    let now = 0;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 5));
    const opened = await openWorkbook(list(5_000));
    const controller = new AbortController();
    const seen = [];
    const onProgress = (fraction) => seen.push(fraction) && fraction > 0.9 && controller.abort();
    const reading = previewImport(
      opened,
      { kind: 'service' },
      { pace: createPace({ signal: controller.signal, onProgress }) },
    );
    await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
    clock.mockRestore();

    expect(seen.length).toBeGreaterThan(3);
    expect(seen).toEqual([...seen].sort((a, b) => a - b));
    expect((await previewImport(opened, { kind: 'service' })).accepted).toHaveLength(5_000);
  });
});
