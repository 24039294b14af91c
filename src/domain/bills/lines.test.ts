import { billOf, percentage, position, remark, section, SMALL_BILL } from '@test/bill-entries';
import fc from 'fast-check';

import { addLines, changeLine, moveLine, removeLine } from '../documents/edits';
import { copyLines, lacksQuantity, newLine, numbered } from '../documents/line';
import { measuredQuantity } from '../measuring/row';
import { creditsFit } from '../pricing/creditable';
import { creditLines } from '../pricing/credits';
import { optionAdditions } from '../pricing/options';
import { priceDocument } from '../pricing/pricing';
import { TEXT_LIMITS } from '../text';
import { bidOf } from './bid';
import { linesOfBill } from './lines';
import { breaksLock, lockBill } from './lock';

const header = {
  ...{ kind: 'estimate', decimals: 2, discountRate: 0, discountAmount: null, depositRate: 0 },
  ...{ chargesTax: false, vatRate: 0, taxParts: [], taxesMaterialsOnly: false },
  bill: { isLocked: true },
};
let count = 0;
const newId = () => `line-${count++}`;
const estimateOf = (bill) => ({ header, lines: linesOfBill(bill, newId) });
const netOf = ({ lines }) => priceDocument(lines, header).net;
const small = estimateOf(SMALL_BILL);
const at = (key, { lines } = small) => lines.find(({ bill }) => bill.key === key);
const change = (key, fields) => changeLine(at(key).id, fields);

describe('a bill as lines', () => {
  test('optional, alternative, lump-sum and percentage positions keep their meaning', () => {
    expect(netOf(small)).toBe(1_769_45n);
    expect(small.lines.filter(lacksQuantity).map(numbered)).toEqual(['2.2 Fence']);
  });

  test('an option that is taken up joins the percentage that names it, as its caption said', () => {
    const adds = optionAdditions(small.lines, header).get(small.lines.indexOf(at('1.3')));
    expect(adds).toBe(472_50n);
    expect(netOf(change('1.3', { option: 'chosen' })(small))).toBe(1_769_45n + adds);
  });

  test('a percentage may stand above its positions, and follows them into a copy', () => {
    const { lines } = estimateOf(
      billOf([
        percentage('0', 'Rebate', ['2'], { rate: -10_000 }),
        position('1', 'Wall', { price: 100_000 }),
        position('2', 'Floor', { price: 50_000 }),
      ]),
    );
    expect(netOf({ lines })).toBe(145_00n);
    const copies = [...copyLines(lines, newId).values()];
    expect(netOf({ lines: copies })).toBe(145_00n);
    expect(copies.map(numbered)).toEqual(['Rebate', 'Wall', 'Floor']);
  });

  test('dropped work is credited with the percentages that named it, and no others', () => {
    const basis = { accepted: [small], credited: [] };
    const credit = (key) => creditLines(basis, new Map([[at(key).id, 1_000]]), newId);
    expect(credit('1.1').map(({ creditAmount }) => creditAmount)).toEqual([31_00n, 1_55n]);
    expect(credit('2.1').map(({ creditAmount }) => creditAmount)).toEqual([500_00n]);
    expect(creditsFit({ ...basis, credited: credit('1.1') })).toBe(true);
  });

  describe('10 % of 4 out of 10 m² at 10.00, and 50 % of the two together', () => {
    const wallOf = (role) =>
      estimateOf(
        billOf([
          position('1', 'Wall', { quantity: 10_000, price: 100_000, role }),
          percentage('2', 'Height', ['1'], { rate: 10_000, baseQuantities: { 1: 4_000 } }),
          percentage('3', 'Night', ['1', '2'], { rate: 50_000 }),
        ]),
      );
    const wall = wallOf('counted');

    test('come to 4.00 and 52.00, in a copy too', () => {
      const copies = [...copyLines(wall.lines, newId).values()];
      expect(priceDocument(copies, header).amounts).toEqual([100_00n, 4_00n, 52_00n]);
    });

    test('are part of what the work adds as an option', () => {
      expect(optionAdditions(wallOf('optional').lines, header).get(0)).toBe(156_00n);
    });

    test('are credited in proportion', () => {
      const half = new Map([[wall.lines[0].id, 5_000]]);
      const credits = creditLines({ accepted: [wall], credited: [] }, half, newId);
      expect(credits.map(({ creditAmount }) => creditAmount)).toEqual([50_00n, 2_00n, 26_00n]);
    });
  });

  test.each([
    [99_999_999_999, 99_999_999_990, 999_999_999_890_000_00n],
    [1_500, -103_500, -15_53n],
    [-1_500, 103_500, -15_53n],
    [0, 103_500, 0n],
  ])('%d thousandths at %d ten-thousandths are exact', (quantity, price, net) => {
    expect(netOf(estimateOf(billOf([position('1', 'Fill', { quantity, price })])))).toBe(net);
  });

  test('a blank quantity is given by any figure, 0 included', () => {
    expect(lacksQuantity(at('2.2', change('2.2', { quantity: 0 })(small)))).toBe(false);
  });

  test('headings below the fourth level keep their numbers and words', () => {
    const headings = [0, 1, 2, 3, 4, 5].map((depth) => section(`${depth}`, 'Part', { depth }));
    const deep = estimateOf(
      billOf([...headings, position('9', 'Nail', { depth: 6, price: 10_000 })]),
    );
    expect(deep.lines.slice(3).map((line) => [line.kind, line.depth, numbered(line)])).toEqual([
      ['section', 3, '3 Part'],
      ['text', 4, '4 Part'],
      ['text', 4, '5 Part'],
      ['work', 4, '9 Nail'],
    ]);
    expect(netOf(deep)).toBe(10_00n);
  });

  test('texts of any length stay whole, in lines that keep the limits', () => {
    const anyText = fc
      .tuple(fc.constantFrom('Mauer ', 'x', 'Zeile\n', '🧱'), fc.integer({ min: 1, max: 9_000 }))
      .map(([word, times]) => word.repeat(times));
    const anyKind = fc.constantFrom(section, remark, position);
    const letters = (text) => text.replace(/\s/g, '').length;
    fc.assert(
      fc.property(anyKind, anyText, anyText, (entry, short, long) => {
        const { lines } = estimateOf(billOf([entry('1', short, { longText: `!${long}` })]));
        const texts = lines.flatMap(({ description, note = '' }) => [description, note]);
        expect(letters(texts.join(''))).toBe(letters(`${short}!${long}`));
        expect(texts.every((text) => text.length <= TEXT_LIMITS.long && text.isWellFormed())).toBe(
          true,
        );
      }),
      { seed: 15, numRuns: 40 },
    );
  });

  test('measurements that miss the quantity are made up to it', () => {
    const row = {
      label: 'Wall',
      deduct: false,
      count: 1_000,
      dimensions: [3_333, 3_000],
      upright: false,
      pitch: null,
    };
    const [line] = estimateOf(billOf([position('1', 'Paint', { measurements: [row] })])).lines;
    expect(line.measurements[0]).toBe(row);
    expect([line.quantity, measuredQuantity(line.measurements, 'm2')]).toEqual([10_000, 10_000]);
  });
});

describe('the lock', () => {
  const slips = {
    text: change('1.1', { description: 'in sand' }),
    'long text': change('1.1', { note: 'x' }),
    quantity: change('1.1', { quantity: 1 }),
    unit: change('2.2', { unit: 'm2' }),
    measuring: change('1.1', { draftRows: [] }),
    'counting an alternative': change('1.4', { option: 'chosen' }),
    'making an option': change('1.1', { option: 'open' }),
    deleting: removeLine(at('1.1').id),
    'deleting a heading': removeLine(at('2').id),
    moving: moveLine(at('1.1').id, 3),
  };
  test.each(Object.entries(slips))('holds against %s until it is opened', (_, edit) => {
    expect(breaksLock(small, edit(small))).toBe(true);
    const unlocked = lockBill(false)(small);
    expect(breaksLock(unlocked, edit(unlocked))).toBe(false);
  });

  test.each(
    Object.entries({
      'a price and a cost': change('1.1', { unitPrice: 1, cost: 1 }),
      'a blank quantity': change('2.2', { quantity: 5_000 }),
      'a percentage': change('2.3', { quantity: 7_000 }),
      'taking up an option': change('1.3', { option: 'chosen' }),
      'a line of our own': addLines([newLine('own')], { belowId: at('1.1').id }),
    }),
  )('lets %s through', (_, edit) => expect(breaksLock(small, edit(small))).toBe(false));
});

test("a bid has our prices, the client's quantities and those left to us", () => {
  const edited = [
    change('1.1', { quantity: 1, unitPrice: 5, cost: 3 }),
    change('2.2', { quantity: 8_000 }),
    removeLine(at('1.2').id),
  ].reduce((document, edit) => edit(document), small);
  expect(Object.fromEntries(bidOf(SMALL_BILL, edited.lines, {}).entries)).toMatchObject({
    1.1: { price: 5, quantity: 40_000, rate: null },
    1.2: { price: null, quantity: -1_000 },
    2.2: { price: 120_000, quantity: 8_000 },
    2.3: { rate: 5_000 },
  });
});
