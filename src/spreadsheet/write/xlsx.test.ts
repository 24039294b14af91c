import { textOfParts } from '@test/workbook';
import fc from 'fast-check';
import { read } from 'xlsx';

import { createPace } from '@/pacing/pace';

import { writeXlsx } from './xlsx';

const write = (sheet, task) =>
  writeXlsx({ name: 'Sheet', columns: [{ width: 9 }], ...sheet }, createPace(task));
const down = (cells) => ({ rows: cells.map((cell) => ({ cells: [cell] })) });
const column = async (cells) => read(await write(down(cells))).Sheets.Sheet;

test.each([
  '=1+1',
  '@SUM(A1)',
  '<b>&amp;"',
  'a\u0001b\u001f',
  '🧱 é',
  ' 0045 ',
  '12E3',
  '_x0041_',
  '_x0041\u0001',
])('the text %j stays text', async (text) => {
  expect((await column([{ text }])).A1).toMatchObject({ t: 's', v: text });
});

test('a formula is stored with its result', async () => {
  const { A2 } = await column([{ number: '2.50' }, { number: '1', formula: 'IF(A1<3,1,0)' }]);
  expect(A2).toMatchObject({ t: 'n', v: 1, f: 'IF(A1<3,1,0)' });
});

test('any name gives a legal sheet name', async () => {
  const names = fc.oneof(fc.string({ maxLength: 60 }), fc.constantFrom("'", 'History', '[]:'));
  await fc.assert(
    fc.asyncProperty(names, async (name) => {
      const [written] = read(await write({ name, rows: [], headerRow: 0 })).SheetNames;
      expect(written).toMatch(/^(?!'|history$)[^\\/?*:[\]]{1,31}(?<!')$/i);
    }),
    { seed: 16 },
  );
});

test('number formats stay within what Excel opens', async () => {
  const units = ['u'.repeat(300), ...Array.from({ length: 300 }, (_, index) => `unit ${index}`)];
  const cells = units.map((unit) => ({ number: '1', style: { format: `0" ${unit}"` } }));
  const xml = textOfParts(await write(down(cells)));
  expect(xml).toContain('<numFmts count="200">');
  expect(xml).not.toMatch(/uuu|numFmtId="364"/);
});

test('a long sheet reports its progress, and can be stopped', async () => {
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  const sheet = down(Array.from({ length: 200 }, (_, index) => ({ text: `Row ${index}` })));
  const progress = [];
  const bytes = await write(sheet, { onProgress: (done) => progress.push(done) });
  const stop = new AbortController();
  const stopped = write(sheet, { signal: stop.signal, onProgress: () => stop.abort() });
  await expect(stopped).rejects.toThrow('Cancelled');
  clock.mockRestore();

  expect(progress.at(-1)).toBeGreaterThan(0.9);
  expect(read(bytes).Sheets.Sheet.A200.v).toBe('Row 199');
});

test('a text that no cell can hold is marked where it is cut', async () => {
  const xml = textOfParts(await write(down([{ text: 'n'.repeat(40_000) }])));
  expect(xml).toContain(`>${'n'.repeat(32_763)} […]<`);
});
