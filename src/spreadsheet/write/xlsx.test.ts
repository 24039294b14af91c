import fc from 'fast-check';
import { read } from 'xlsx';

import { writeXlsx, writeXlsxInSlices } from './xlsx';

const readBack = (sheet) => read(writeXlsx({ name: 'Sheet', columns: [{ width: 9 }], ...sheet }));
const column = (cells) => readBack({ rows: cells.map((cell) => ({ cells: [cell] })) }).Sheets.Sheet;

test.each(['=1+1', '@SUM(A1)', '<b>&amp;"', 'a\u0001b\u001f', '🧱 é', ' 0045 ', '12E3', '_x0041_'])(
  'the text %j stays text',
  (text) => {
    expect(column([{ text }]).A1).toMatchObject({ t: 's', v: text });
  },
);

test('a formula is stored with its result', () => {
  const { A2 } = column([{ number: '2.50' }, { number: '1', formula: 'IF(A1<3,1,0)' }]);
  expect(A2).toMatchObject({ t: 'n', v: 1, f: 'IF(A1<3,1,0)' });
});

test('any name gives a legal sheet name', () => {
  const names = fc.oneof(fc.string({ maxLength: 60 }), fc.constantFrom("'", 'History', '[]:'));
  fc.assert(
    fc.property(names, (name) => {
      const [written] = readBack({ name, rows: [], headerRow: 0 }).SheetNames;
      expect(written).toMatch(/^(?!'|history$)[^\\/?*:[\]]{1,31}(?<!')$/i);
    }),
    { seed: 16 },
  );
});

describe('a long sheet', () => {
  const texts = Array.from({ length: 10_000 }, (_, row) => `Façade ${(row * 7_919) % 10_007} mm`);
  const rows = texts.map((text) => ({ cells: [{ text }] }));
  const sheet = { name: 'Sheet', columns: [{ width: 9 }], rows };

  // Every step then uses up its slice of time, however quick the machine.
  beforeEach(() => {
    let now = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  test('reports its progress up to the end, and arrives whole', async () => {
    const progress = [];
    const bytes = await writeXlsxInSlices(sheet, { onProgress: (done) => progress.push(done) });
    expect(progress[0]).toBeLessThan(0.05);
    expect(progress.at(-1)).toBeCloseTo(1);
    expect(read(bytes, { dense: true }).Sheets.Sheet.map(([cell]) => cell.v)).toEqual(texts);
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(writeXlsxInSlices(sheet, task)).rejects.toMatchObject({ name: 'AbortError' });
  });
});
