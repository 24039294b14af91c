import fc from 'fast-check';
import { read } from 'xlsx';

import { writeXlsx } from './xlsx';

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
