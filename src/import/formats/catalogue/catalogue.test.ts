import { bc3, datanorm4, datanorm5, priceBase, WHOLESALER } from '@test/catalogues';
import { priceText, textFile } from '@test/importing';
import { workbook } from '@test/workbooks';
import fc from 'fast-check';
import { zipSync as zip } from 'fflate';

import { forEachEntry } from '@/domain/catalogue/trade-catalogue';
import { createPace } from '@/pacing/pace';
import { writeScratch } from '@/platform/scratch.web';
import { Refusal } from '@/spreadsheet/read/refusal';

import { CatalogueRefusal, fileOfBytes, isCatalogue, itemsOf, openCatalogue, overviewOf } from '.';

const BUSINESS = { currency: 'EUR', ownUnits: [] };
const filesOf = (files) =>
  Object.entries(files instanceof Uint8Array ? { 'a.001': files } : files).map(([name, bytes]) =>
    fileOfBytes(name, bytes),
  );
const open = (files) => openCatalogue(filesOf(files), createPace(), { writeScratch });

async function entriesOf(files, choices = {}, business = BUSINESS) {
  const all = [];
  await forEachEntry(
    itemsOf(await open(files), choices, business),
    createPace(),
    (entries) => void all.push(...entries),
  );
  return all;
}

const items = async (...what) => (await entriesOf(...what)).flatMap(({ item }) => item ?? []);
const lines = async (...what) =>
  (await items(...what)).map((it) =>
    [it.code, it.description, it.unit, priceText(it.unitPrice)].join('|'),
  );

describe('DATANORM', () => {
  test('a zipped file that is put away in several pieces is read whole', async () => {
    const codes = Array.from({ length: 3_000 }, (_, at) => String(at));
    const records = codes.map(
      (code) => `A;N;${code};00;Rohr ${code};;1;0;m;612;;;;${`${code * 7919} `.repeat(100)}`,
    );
    const file = datanorm4(records.join('\n'));
    expect(file.length).toBeGreaterThan(2 * 2 ** 20);
    expect((await items({ 'a.zip': zip({ 'a.001': file }) })).map((it) => it.code)).toEqual(codes);
  });

  test('files that are picked together or zipped give discounted prices and named groups', async () => {
    for (const files of [
      WHOLESALER,
      { 'all.zip': zip({ ...WHOLESALER, 'Liesmich.txt': textFile('Hallo') }) },
    ]) {
      expect(await items(files)).toMatchObject([
        {
          description: 'Dübel 8 mm',
          unit: '100 Stk',
          unitPrice: 45_000,
          listPrice: null,
          category: 'Befestigung',
        },
        {
          unit: 'ml',
          unitPrice: 60_000,
          fullPrice: 100_000,
          listPrice: 100_000,
          category: 'Sanitär',
        },
        { unit: 'u', unitPrice: 61_200, fullPrice: null, isNet: true, discountGroup: 'R2' },
      ]);
    }
  });

  test.each([
    ['a new list price, less the group’s discount', '1;2000;;;;;;', '12.00'],
    ['a discount of its own', '1;2000;1;5500;;;;', '9.00'],
    ['no discount at all', '1;2000;1;0;;;;', '20.00'],
    ['two discounts in a row', '1;2000;1;5000;1;300;;', '9.70'],
    ['a factor', '1;2000;2;875;;;;', '17.50'],
    ['a surcharge', '1;2000;3;1000;;;;', '22.00'],
    ['a discount on the article’s price', '1;0;1;2500;;;;', '7.50'],
    ['another discount group', '1;2000;0;R9;;;;', '20.00'],
    ['a net price beside the list price', '2;880;;;;;;;1002;1;2000;1;1000;;;;', '8.80'],
  ])('a price file can give %s', async (_, entry, price) => {
    const files = { 'DATPREIS.001': datanorm4(`P;A;9;1;5;;;;;;;1002;${entry};`), ...WHOLESALER };
    expect(await lines(files)).toContain(`1002|Kupferrohr 15 mm|ml|${price}`);
  });

  test('version 4 has details and texts in records that may lie anywhere', async () => {
    const filler = Array.from({ length: 2_000 }, (_, at) => `T;N;X${at};;1;;Füllung;2;;;`).join(
      '\n',
    );
    const [entry] = await entriesOf(
      datanorm4(`T;N;K1;;1;;Erste;2;;Zweite;\n${filler}
        A;N;7;40;Kabel;;1;2;m;9900;;;K1;
        T;N;K1;;3;;Dritte;4;; ;
        D;N;7;1;F;;Eigene;2;F;;Zeile;
        B;N;7;KABEL;NYM-3;;0;150;430;4012345678901;;;0;50;;;`),
    );
    expect(entry).toMatchObject({
      hasSurcharge: true,
      item: {
        unit: '100 m',
        longText: 'Erste\nZweite\nDritte\nEigene\nZeile',
        makerCode: 'NYM-3',
        barcode: '4012345678901',
        packSize: 500,
      },
    });
  });

  test('version 5 has its own fields, units, prices, tables and quantity breaks', async () => {
    const files = {
      'DATANORM.001': datanorm5(`
        T;N;T1;1;01;Langtext;
        A;N;1;Platte;weiß;MTK;1;1;1000;R1;10;;;;;;H-1;;4012345678901;;5;;3;T1;;
        Z;N;1;01;1;ab 50;;1;+;1;1;900;;1;50;99999;
        A;N;2;Öl;;MLT;1;250;700;;10;;;
        A;N;3;Schraube;;PCE;9;1;0;;;;;
        A;N;4;Alt;;PCE;1;1;100;;;;;
        B;L;4;`),
      'DATPREIS.001': datanorm5('P;3;1;1000;2500;R1;1;1000;;;;;;'),
      'DATANORM.RAB': datanorm5('R;R1;2;500;Platten;'),
      'DATANORM.WRG': datanorm5('S;10;;Trockenbau;\nS;10;20;Platten;'),
    };
    expect(await lines(files)).toEqual([
      '1|Platte weiß|m2|5.00',
      '2|Öl|250 Milliliter|7.00',
      '3|Schraube|1000 Stk|22.50',
    ]);
    expect((await items(files))[0]).toMatchObject({
      breaks: [{ from: 50_000, price: 45_000 }],
      category: 'Trockenbau',
      longText: 'Langtext',
      makerCode: 'H-1',
      packSize: 5_000,
    });
  });

  test.each(['cp850', 'windows-1252', 'utf-8'])(
    'accents are right in %s, however far down',
    async (encoding) => {
      const plain = Array.from({ length: 1_000 }, (_, at) => `A;N;${at};00;Rohr;;1;0;m;100;;;;`);
      const file = datanorm4(
        `${plain.join('\n')}\nA;N;X;00;Größe 2 weiß;90°;1;0;m²;100;;;;`,
        encoding,
      );
      expect((await lines(file)).at(-1)).toBe('X|Größe 2 weiß 90°|m2|1.00');
    },
  );

  test('a record that cannot be trusted is rejected, and an unpriced one kept', async () => {
    const entries = await entriesOf(
      datanorm4(`
        A;N;1;00;Rohr; mit Semikolon;15 mm;1;0;m;612;;;;
        A;N;2;00;Rohr;;1;0;m;6,12;;;;
        A;N;3;00;;;1;0;m;612;;;;
        A;N;4;00;Rohr;;1;7;m;612;;;;
        A;N;5;00;Rohr;;1;0;m;9999999999;;;;
        A;N;6;00;Rohr;;1;0;m;0;;;;`),
    );
    expect(entries.map(({ reason, item }) => reason ?? item.unitPrice)).toEqual([
      'extraCells',
      'priceNotANumber',
      'noDescription',
      'extraCells',
      'priceTooLarge',
      null,
    ]);
  });

  test('the user can take some groups, correct a unit and convert the currency', async () => {
    const choices = { groups: ['02'], units: { m: 'Stange' }, rate: '0.855' };
    const taken = await items(WHOLESALER, choices, { currency: 'GBP', ownUnits: [] });
    expect(taken).toMatchObject([
      { unit: 'Stange', unitPrice: 51_300, fullPrice: 85_500, listPrice: 100_000 },
      { unitPrice: 52_300, listPrice: 61_200 },
    ]);
    const { groups } = await overviewOf(await open(WHOLESALER), choices, BUSINESS, createPace());
    expect(groups.map(({ name, count }) => `${name} ${count}`)).toEqual([
      'Befestigung 1',
      'Sanitär 2',
    ]);
  });
});

describe('BC3', () => {
  test('the items are the work in its chapters, at the prices of one region', async () => {
    expect(await open(priceBase())).toMatchObject({
      title: 'Base de precios',
      currency: 'EUR',
      regions: ['Norte', 'Sur'],
    });
    expect(await items(priceBase())).toMatchObject([
      {
        code: 'MURO',
        category: 'Albañilería',
        unitPrice: 260_100,
        longText: 'Fábrica de ladrillo\nrecibida con mortero.',
      },
      { code: 'LISA', category: 'Pintura', unitPrice: 55_000 },
    ]);
    expect(await lines(priceBase(), { region: 'Sur' })).toEqual([
      'MURO|Fábrica de ladrillo|m2|30.00',
      'LISA|Pintura lisa|m2|5.50',
    ]);
  });

  test('a breakdown is followed down to what is bought, and gives a price that is left empty', async () => {
    const [{ item, breakdown }] = await entriesOf(priceBase({ wall: '' }));
    expect(item.unitPrice).toBe(260_100);
    // 0.7 hours at 20.00, and 2 % of 25.50.
    expect(breakdown.labourCost).toBe(145_100);
    expect(
      breakdown.materials.map(({ item: { code }, quantity }) => [
        code,
        Number(quantity.numerator) / Number(quantity.denominator),
      ]),
    ).toEqual([
      ['LAD', 50],
      ['CEM', 0.0125],
    ]);
  });

  test('indirect costs are added, in a file without chapters or a named encoding', async () => {
    const file = bc3(
      String.raw`~V|||
      ~K||3\13\6|
      ~C|A|m3|Hormigón| 100|
      ~D|A|B\\.5\|
      ~C|B|h|Peón|20|`,
      'cp850',
    );
    expect(await items(file)).toMatchObject([
      { description: 'Hormigón', unitPrice: 1_030_000, listPrice: 1_000_000 },
    ]);
  });

  test('a concept that is its own part keeps its price and gets no breakdown', async () => {
    const file = bc3(
      String.raw`~V|||~C|R##||R||~D|R|A\\\R\\\|~C|A|u|Uno|5|~D|A|B\\\|~C|B|u|Dos|0|~D|B|A\\2\B\\\|`,
    );
    expect(await entriesOf(file)).toMatchObject([
      { item: { unitPrice: 50_000 }, breakdown: undefined },
    ]);
  });
});

test.each([
  [false, { 'a.csv': textFile('Code;Text;Price\nA;N;1') }],
  [false, { 'a.xlsx': workbook({ sheets: [{ xml: '' }] }) }],
  [false, { 'a.zip': zip({ 'a.csv': textFile('a,b') }) }],
  [true, { 'renamed.csv': WHOLESALER['DATANORM.001'] }],
  [true, { 'a.zip': zip({ 'base/a.bc3': priceBase() }) }],
])('whether files are a catalogue is told by their contents: %p', async (expected, files) => {
  expect(await isCatalogue(filesOf(files))).toBe(expected);
});

/** Makes the archive's directory claim that its one file has another size. */
function declaringSize(size) {
  const bytes = Buffer.from(
    zip({ 'a.001': datanorm4('A;N;1;00;Rohr;;1;0;m;612;;;;\n'.repeat(3_000)) }),
  );
  bytes.writeUInt32LE(size, bytes.lastIndexOf('a.001') - 22);
  return { 'a.zip': bytes };
}

test.each([
  ['a cut price', 'cutOff', () => WHOLESALER['DATANORM.001'].slice(0, -12)],
  ['a cut discount', 'cutOff', () => datanorm4('P;A;1;1;500;1;5500;;;;;').slice(0, -13)],
  ['a cut concept', 'cutOff', () => priceBase().slice(0, -13)],
  ['no header', 'damaged', () => textFile('A;N;1;00;Rohr;;1;0;m;612;;;;\n')],
  ['an endless line', 'damaged', () => datanorm4('A;N;1;'.padEnd(2 ** 21, 'x'))],
  ['version 3', 'oldVersion', () => textFile(`${'V 010190Alt'.padEnd(123)}03\n`)],
  ['two versions', 'mixed', () => ({ ...WHOLESALER, b: datanorm5('A;N;1;Rohr;;MTR;1;1;612;;;') })],
  ['two formats', 'mixed', () => ({ ...WHOLESALER, b: priceBase() })],
  ['two spreadsheets', 'severalFiles', () => ({ a: textFile('a,b'), b: textFile('a,b') })],
  ['too many articles', 'tooManyItems', () => datanorm4('A;N;1;\n'.repeat(250_001))],
  ['an archive of gigabytes', 'tooLarge', () => declaringSize(2 ** 31)],
  ['an archive that hides its size', 'damaged', () => declaringSize(40_000)],
])('files with %s are refused as %s', async (_, code, build) => {
  await expect(open(build())).rejects.toMatchObject({ code });
});

test('files past 100 MB are refused without being read through', async () => {
  const readPart = jest.fn(async () => WHOLESALER['DATANORM.001']);
  const files = ['a', 'b'].map((name) => ({ name, size: 51 * 2 ** 20, readPart }));
  await expect(openCatalogue(files, createPace(), { writeScratch })).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readPart).toHaveBeenCalledTimes(2);
});

test('a mutated catalogue gives sound items or a refusal', async () => {
  const originals = [
    datanorm4(
      'A;N;1;40;Dübel;;1;2;Stk;450;R;1;K;\nB;N;1;;H;;0;0;0;;;;0;100;;;\nT;N;K;;1;;a;2;;b;\nD;N;1;1;T;K;;\nP;A;1;1;500;1;5500;2;900;;;\nR;;R;1;100;;\nS;;1;Eins;;;',
    ),
    datanorm5(
      'A;N;1;Rohr;;MTR;1;10;612;R;1;;\nZ;N;1;01;1;;;1;+;1;10;500;;1;50;99;\nP;1;2;100;5000;R;1;100;;;;;;\nA;A;1;;;;1;;700;;;;',
    ),
    priceBase({ wall: '' }),
  ].map((bytes) => Buffer.from(bytes).toString('latin1'));
  const scraps = fc.constantFrom(
    '',
    ';',
    '\n',
    '~',
    '|',
    '\\',
    '#',
    '%',
    '-',
    '.',
    '0',
    '9'.repeat(11),
    '1e9',
    'L',
    'A',
    '\0',
    '\xff',
    '__proto__',
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), scraps), { minLength: 1, maxLength: 4 });
  const isPrice = (price) => price === null || (Number.isSafeInteger(price) && price >= 0);

  const property = fc.asyncProperty(
    fc.constantFrom(...originals),
    edits,
    async (original, changes) => {
      const text = changes.reduce((now, [place, cut, scrap]) => {
        const at = place % now.length;
        return now.slice(0, at) + scrap + now.slice(at + cut);
      }, original);
      const entries = await entriesOf(new Uint8Array(Buffer.from(text, 'latin1'))).catch(
        (error) => {
          if (error instanceof Refusal || error instanceof CatalogueRefusal) return [];
          throw error;
        },
      );
      for (const { item, breakdown } of entries.filter(({ kind }) => kind === 'item')) {
        const prices = [
          item.unitPrice,
          item.fullPrice,
          item.listPrice,
          item.packSize,
          breakdown?.labourCost ?? 0,
        ];
        expect([...prices, ...item.breaks.map(({ price }) => price)].every(isPrice)).toBe(true);
        expect(item.code && item.description && item.unit).toBeTruthy();
      }
    },
  );
  await fc.assert(property, { seed: 13, numRuns: 1_500 });
});
