import { preview, pricelistFile, reasonsOf } from '@test/importing';

const placesOf = ({ accepted }) =>
  accepted.map(({ category, parentText, description }) =>
    [category, parentText.replace(/\n/g, ' + '), description].join('|'),
  );
const read = (rows, choices) => preview(`Code;Description;Unit;Price\n${rows}`, choices);

test("a sub-item has its parent's text, and the next item has not", async () => {
  expect(placesOf(await preview(pricelistFile('sub-items.csv')))).toEqual([
    'EARTHWORK|Excavate trenches and cart away|in loose soil',
    'EARTHWORK|Excavate trenches and cart away|in rock',
    'EARTHWORK||Level the ground',
  ]);
});

test.each([
  [
    'parents within parents',
    `2;EARTHWORK;;
    2.1;Excavate trenches for pipes;;
    2.1.1;All kinds of soil;;
    2.1.1.1;Up to 80 mm;m;1
    2.1.2;In rock;m;2
    2.10;Fill;m3;3`,
    [
      'EARTHWORK|Excavate trenches for pipes + All kinds of soil|Up to 80 mm',
      'EARTHWORK|Excavate trenches for pipes|In rock',
      'EARTHWORK||Fill',
    ],
  ],
  [
    'lettered sub-items',
    `;Drainage;;
    7;Lay clay pipes in trenches;;
    a);100 mm;m;1
    b);150 mm;m;2
    8;Gully;u;3`,
    [
      'Drainage|Lay clay pipes in trenches|100 mm',
      'Drainage|Lay clay pipes in trenches|150 mm',
      'Drainage||Gully',
    ],
  ],
  [
    'sub-items without codes',
    `;Painting;;
    ;Paint walls with emulsion;;
    ;one coat;m2;1
    ;two coats;m2;2
    ;Paint a door;u;3
    ;Ditto, glazed;u;4`,
    [
      'Painting|Paint walls with emulsion|one coat',
      'Painting|Paint walls with emulsion|two coats',
      'Painting||Paint a door',
      'Painting|Paint a door|Ditto, glazed',
    ],
  ],
  [
    'sub-items in capitals and no chapters',
    '1;Excavate the trenches;;\n1.1;In rock;m3;1\n2;Lay the pipes;;\n2a;Clay;m;2\n3;Backfill;m3;3',
    ['|Excavate the trenches|In rock', '|Lay the pipes|Clay', '||Backfill'],
  ],
  [
    'sub-chapters',
    `1.00;Finishes;;
    1.1;Tiling;;
    1.1.1;Wall tiles;m2;1
    1.2;Skirting board;m;2
    B;Roofing;;
    0450;Slates;m2;3`,
    ['Tiling||Wall tiles', 'Finishes||Skirting board', 'Roofing||Slates'],
  ],
  [
    'a long note',
    `;Tiling;;\n;${'All work is measured net. '.repeat(6)};;\nT1;Wall tiles;m2;1`,
    ['Tiling||Wall tiles'],
  ],
  [
    'one chapter in two spellings',
    ';Tiles;;\nT1;Wall;m2;1\n;tiles;;\nT2;Floor;m2;1',
    ['Tiles||Wall', 'Tiles||Floor'],
  ],
])('a list with %s', async (_, rows, places) => {
  expect(placesOf(await read(rows))).toEqual(places);
});

test('a coded row without a price is an item that lacks one, and no category', async () => {
  const result = await read(';Basins;;\nB1;Basin 400;;\nB10;Basin 500;u;150');
  expect(placesOf(result)).toEqual(['Basins||Basin 500']);
  expect(reasonsOf(result.rejected)).toEqual(['3 noPrice']);
});

test.each(['service', 'product'])(
  'a unit for all rows leaves the headings of a %s list',
  async (kind) => {
    const file = pricelistFile('headings-and-no-units.csv');
    expect(placesOf(await preview(file, { kind, defaultUnit: 'u' }))).toEqual([
      'BASINS||Basin 400',
      'BASINS||Basin 500',
      'TAPS||Mixer',
    ]);
  },
);

test('a row with an oversized cell is rejected', async () => {
  const result = await read(`A;${'x'.repeat(40_000)};u;1\nB;Bolt;u;1`);
  expect([placesOf(result), reasonsOf(result.rejected)]).toEqual([['||Bolt'], ['2 oversizedCell']]);
});
