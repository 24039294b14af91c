import { pricelistFile } from '@test/importing';
import fc from 'fast-check';
import { encode } from 'iconv-lite/web';
import Papa from 'papaparse';

import { createPace } from '@/pacing/pace';

import { openWorkbook } from './workbook';

async function read(file, encoding) {
  const bytes = typeof file === 'string' ? new TextEncoder().encode(file) : file;
  const { rows } = await (await openWorkbook(bytes)).readSheet(0, createPace(), encoding);
  return rows.map(({ number, cells }) => [number, ...cells]);
}

test.each([
  ['commas', 'a,b\n"x, y","1,5"'],
  ['semicolons and a byte-order mark', '\ufeffa;b\r\nx, y;1,5\r\n'],
  ['tabs and old Mac line ends', 'a\tb\rx, y\t1,5\r'],
  ['bars', 'a|b\nx, y|1,5'],
  ['a space after each comma', 'a, b\n"x, y", "1,5"'],
  ['a line that names the separator', 'sep=;\na;b\nx, y;1,5'],
])('a file with %s', async (_, text) => {
  expect(await read(text)).toEqual([
    [1, 'a', 'b'],
    [2, 'x, y', '1,5'],
  ]);
});

test('rows are numbered as a spreadsheet would', async () => {
  expect(await read('a,b\n\n,\n"two\r\nlines",1\nc,2')).toEqual([
    [1, 'a', 'b'],
    [4, 'two\nlines', '1'],
    [5, 'c', '2'],
  ]);
});

test('a stray quote costs no other row', async () => {
  expect(await read('a;b\n"Best" tile;1\nPipe 2";2\n"Open;3\nlast;4')).toEqual([
    [1, 'a', 'b'],
    [2, '"Best" tile', '1'],
    [3, 'Pipe 2"', '2'],
    [4, '"Open', '3'],
    [5, 'last', '4'],
  ]);
});

test('the encoding is detected, or named', async () => {
  expect((await read(pricelistFile('unicode-text.csv')))[2][2]).toBe('Türzarge');
  expect(await read(Uint8Array.of(0x50, 0xb3, 0x79, 0x74, 0x61), 'windows-1250')).toEqual([
    [1, 'Płyta'],
  ]);
  await expect(read('a', 'klingon')).rejects.toMatchObject({ code: 'unknownEncoding' });
});

test('one sign is enough to tell UTF-8', async () => {
  expect((await read('Code;Description;Unit;Price\nA0;Wall tile;m²;1,50'))[1][3]).toBe('m²');
  const prose = 'Demolizione della muratura con trasporto e conferimento del materiale';
  expect((await read(`${prose};m³\n${prose};mq`))[0][2]).toBe('m³');
});

test.each([
  ['windows-1252', 'Plasterboard, square edge;m²;£4.20'],
  ['windows-1252', 'Türzarge weiß;Stück;49,90 €'],
  ['windows-1250', 'Płyta gipsowa, gładź szpachlowa;m2;12,50'],
  ['windows-1251', 'Штукатурка стен;м2;450'],
  ['windows-1254', 'Alçı sıva işçiliği;m²;120'],
])('a list in %s keeps its accents, however far down they start', async (encoding, row) => {
  const rows = await read(encode(`${'Wall tile;m2;1.50\n'.repeat(5_000)}${row}\n`, encoding));
  expect(rows.at(-1).slice(1).join(';')).toBe(row);
});

test.each([
  ['a quote', 'a,b,c\nA1,"Bath, steel",1\nA2,"Bath, acry'],
  ['a quoted price', 'a,b,c\nA1,Bath,"1,2'],
  ['a cell of several lines', 'a,b,c\nA1,5,"Bath,\nwith feet and ta'],
  ['a cell, just after a line of it', 'a,b,c\nA1,"Bath\n'],
  ['a character', new TextEncoder().encode('a,b\nTile m²,12 €').slice(0, -1)],
  ['a character of UTF-16', encode('a,b\nTile,12', 'utf-16').slice(0, -1)],
])('a file that is cut inside %s is refused', async (_, file) => {
  await expect(read(file)).rejects.toMatchObject({ code: 'cutOff' });
});

test.each([
  ['bare', 'x'.repeat(9_000_000)],
  ['quoted', `"${'x'.repeat(9_000_000)}"`],
  ['of many lines', `"${'a ""long"", long line\n'.repeat(400_000)}"`],
  ['just past the limit', 'x'.repeat(32_768)],
])('an oversized cell, %s, marks its row and costs no other', async (_, cell) => {
  const bytes = new TextEncoder().encode(`a,b,c\nA1,${cell},1\nA2,${'y'.repeat(32_767)},2\n`);
  const { rows } = await (await openWorkbook(bytes)).readSheet(0, createPace());
  expect(rows.map((row) => [row.cells[0], row.hasOversizedCell])).toEqual([
    ['a', undefined],
    ['A1', true],
    ['A2', undefined],
  ]);
  expect(rows[1].cells[1].length).toBeLessThanOrEqual(100);
});

test('whatever is written reads back, however the windows fall', async () => {
  const cell = fc.string({
    unit: fc.constantFrom('a', 'é', '"', ';', ',', '\n', ' '),
    maxLength: 60,
  });
  const property = fc.asyncProperty(
    fc.array(fc.tuple(cell, cell), { minLength: 1 }),
    async (some) => {
      const rows = Array.from({ length: 3_000 }, (_, at) => [`r${at}`, ...some[at % some.length]]);
      const text = `\ufeff${Papa.unparse(rows, { delimiter: ';' })}`;
      expect(JSON.stringify((await read(text)).map((row) => row.slice(1)))).toBe(
        JSON.stringify(rows),
      );
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 20 });
});
