import { billOf, percentage, position, section, SMALL_BILL } from '@test/bill-entries';
import fc from 'fast-check';

import { addLines, changeHeader, changeLine, removeLine } from '../documents/edits';
import { countingIds, newLine, numbered, shownQuantity } from '../documents/line';
import { withTwinsFilled } from '../known-prices/positions';
import { priceDocument } from '../pricing/pricing';
import { bidOf } from './bid';
import { compareLines } from './comparison';
import { linesOfBill } from './lines';
import { differencesFromBill, returnGap, spreadDiscount } from './returning';
import { restoredLines, revisedLines } from './revision';
import { checkStatedTotal } from './stated-total';

const newId = (
  (next) => () =>
    `id${next()}`
)(countingIds());
const linesOf = (...entries) => linesOfBill(billOf(entries), newId);
/** Numbered in their order, as a revision renumbers them. */
const listOf = (positions) =>
  linesOf(...positions.map(([text, more], at) => position(`${at + 1}`, text, more)));
const pace = () => {};
const revise = (own, revised, earlier = billOf([])) => revisedLines(own, revised, earlier, pace);
const prices = (lines) => lines.map((line) => [line.description, line.unitPrice]);

describe('a revised bill', () => {
  test('keeps every price, however its positions are moved and renumbered', async () => {
    const all = Array.from({ length: 30 }, (_, at) => [`Pipe DN${at}`, { price: at + 1 }]);
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(all),
        fc.shuffledSubarray(all),
        async (first, second) => {
          const own = listOf(first);
          const revised = await revise(own, listOf(second.map(([text]) => [text])));
          expect(prices(revised)).toEqual(
            second.map((it) => [it[0], first.includes(it) ? it[1].price : null]),
          );
          const { added, removed, revised: changed } = await compareLines(own, revised, pace);
          expect([added.length, removed.length, changed.length]).toEqual([
            second.filter((it) => !first.includes(it)).length,
            first.filter((it) => !second.includes(it)).length,
            0,
          ]);
        },
      ),
      { seed: 15, numRuns: 60 },
    );
  });

  test('tells twins apart by their section and the text above them', async () => {
    const twins = (order, price) =>
      order.flatMap((floor, at) => [
        section(`${at}`, floor),
        ...['Trenches', 'Pits'].map((parentText, sub) =>
          position(`${at}.${sub}`, 'in rock', {
            depth: 1,
            parentText,
            price: price && floor.length * 10 + sub,
          }),
        ),
      ]);
    const revised = await revise(
      linesOf(...twins(['East', 'North'], true)),
      linesOf(...twins(['North', 'East'], null)),
    );
    expect(revised.flatMap(({ unitPrice }) => unitPrice ?? [])).toEqual([50, 51, 40, 41]);
  });

  test('keeps the price of a reworded position, but not in another unit or for other work', async () => {
    const own = listOf([
      ['Strip topsoil', { price: 1 }],
      ['Brick wall in cement mortar, 240 mm', { price: 2 }],
      ['Skirting', { price: 3 }],
      ['Oak door', { price: 4 }],
    ]);
    const revised = await revise(
      own,
      listOf([
        ['Site hut'],
        ['Strip topsoil'],
        ['Brick wall in lime mortar, 240 mm'],
        ['Steel window'],
        ['Skirting', { unit: 'ml' }],
      ]),
    );
    expect(revised.map(({ unitPrice }) => unitPrice)).toEqual([null, 1, 2, null, null]);
    const { revised: changed, renumbered, removed } = await compareLines(own, revised, pace);
    expect(changed.map((it) => it.changed)).toEqual([
      ['number', 'description'],
      ['number', 'unit', 'rate'],
    ]);
    expect([renumbered.map(({ line }) => numbered(line)), removed.map(numbered)]).toEqual([
      ['2 Strip topsoil'],
      ['4 Oak door'],
    ]);
  });

  test("follows a sum that the client's bill stated, unless the builder has changed it", async () => {
    const sums = (price) => ['Drains', 'Signs'].map((text) => position(text, text, { price }));
    const [drains, signs] = linesOf(...sums(5_000));
    const own = [drains, { ...signs, unitPrice: 6_000 }];
    const revised = await revise(own, linesOf(...sums(8_000)), billOf(sums(5_000)));
    expect(revised.map(({ unitPrice }) => unitPrice)).toEqual([8_000, 6_000]);
    expect((await compareLines(own, revised, pace)).revised).toMatchObject([{ changed: ['rate'] }]);
  });

  test('gives a new twin the price that was given', async () => {
    const own = listOf([['Skirting', { price: 7 }]]);
    const next = listOf([['Skirting'], ['Skirting'], ['Skirting', { longText: 'In oak' }]]);
    const filled = await withTwinsFilled(await revise(own, next), pace);
    expect(filled.map(({ unitPrice }) => unitPrice)).toEqual([7, 7, null]);
    expect(filled[1].priceOrigin).toMatchObject({ kind: 'twin', name: '1' });
  });

  test("keeps the builder's own quantities, rates, costs and lines", async () => {
    const bill = (key) => [
      position(key, 'Fence', { quantity: null }),
      percentage('%', 'Winter', [key]),
    ];
    const [fence, winter] = linesOf(...bill('a'));
    const own = [
      changeLine(fence.id, { quantity: 8_000, unitPrice: 100_000, cost: 7 }),
      changeLine(winter.id, { quantity: 10_000 }),
      addLines([newLine('own', { description: 'Skip' })], { belowId: fence.id }),
    ].reduce((document, edit) => edit(document), { header, lines: [fence, winter] });
    const revised = await revise(own.lines, linesOf(position('z', 'Gate'), ...bill('b')));
    expect(revised.map((line) => [line.description, shownQuantity(line)])).toEqual([
      ['Gate', 10_000],
      ['Fence', 8_000],
      ['Skip', 1_000],
      ['Winter', 10_000],
    ]);
    expect([revised[1].cost, priceDocument(revised, header).net]).toEqual([7, 88_00n]);
  });
});

const header = {
  ...{ kind: 'estimate', currency: 'EUR', decimals: 2, discountRate: 0, discountAmount: null },
  ...{ chargesTax: false, vatRate: 0, taxParts: [], taxesMaterialsOnly: false, depositRate: 0 },
  bill: { format: 'gaeb-xml' },
};

describe('returning a bill', () => {
  const small = { header, lines: linesOfBill(SMALL_BILL, newId) };
  const idOf = (key) => small.lines.find(({ bill }) => bill.key === key).id;
  const gapOf = (document, statedNet = null, bill = SMALL_BILL) =>
    returnGap(document, bill, bidOf(bill, document.lines, {}), statedNet, pace);

  test('asks nothing about prices, percentages and quantities that were left open', async () => {
    const priced = [
      changeLine(idOf('1.1'), { unitPrice: 123_450 }),
      changeLine(idOf('2.2'), { quantity: 3_000 }),
      changeLine(idOf('2.3'), { quantity: 7_500 }),
    ].reduce((document, edit) => edit(document), small);
    expect(await gapOf(priced)).toBeNull();
  });

  test.each([
    [
      'a discount',
      changeHeader({ discountAmount: 69_45n }),
      { discount: 69_45n, ownNet: 1_700_00n },
    ],
    [
      'an added line',
      addLines([newLine('own', { unitPrice: 10_000 })]),
      { added: 1, ownNet: 1_770_45n },
    ],
    [
      'a changed quantity',
      changeLine(idOf('2.1'), { quantity: 2_000 }),
      { revised: 1, ownNet: 2_269_45n },
    ],
    [
      'a changed text',
      changeLine(idOf('2.1'), { note: 'No toilet' }),
      { revised: 1, ownNet: 1_769_45n },
    ],
    ['an option taken up', changeLine(idOf('1.3'), { option: 'chosen' }), { takenUp: 1 }],
    ['a deleted position', removeLine(idOf('2.1')), { removed: 1, fileNet: 1_269_45n }],
  ])('names %s', async (_, edit, gap) => {
    expect(await gapOf(edit(small))).toMatchObject({ fileNet: 1_769_45n, ...gap });
  });

  test("names a total that the client's own formulas get wrong, and another currency", async () => {
    expect(await gapOf(small, 1_769_4500n)).toBeNull();
    expect(await gapOf(small, 1_700_0000n)).toMatchObject({
      fileNet: 1_700_00n,
      addsUpOtherwise: true,
    });
    expect(await gapOf(small, null, { ...SMALL_BILL, currency: 'CHF' })).toMatchObject({
      currency: 'CHF',
    });
  });

  test('asks nothing about a file that only leaves its amounts unrounded', async () => {
    const bill = billOf(
      ['a', 'b', 'c'].map((key) => position(key, key, { quantity: 1_500, price: 10_100 })),
    );
    const document = { header, lines: linesOfBill(bill, newId) };
    expect(await gapOf(document, 4_5450n, bill)).toBeNull();
    expect(await gapOf(document, 4_5300n, bill)).toMatchObject({ fileNet: 4_53n, ownNet: 4_56n });
  });

  test('a discount can go into the prices, to the decimals of the format', async () => {
    const lowered = spreadDiscount(SMALL_BILL)(changeHeader({ discountAmount: 69_45n })(small));
    expect(lowered.lines[1].unitPrice).toBe(297_830);
    expect([priceDocument(lowered.lines, lowered.header).net, await gapOf(lowered)]).toEqual([
      1_700_00n,
      null,
    ]);
  });

  test("a discount leaves the client's provisional sum as it is", () => {
    const sum = { quantity: 1_000, price: 5_000_0000 };
    const bill = billOf([position('a', 'Wall'), position('b', 'Provisional sum', sum)]);
    const [wall, provisional] = linesOfBill(bill, newId);
    const priced = { header, lines: [{ ...wall, unitPrice: 100_0000 }, provisional] };
    const discounted = (discountAmount) => changeHeader({ discountAmount })(priced);

    const lowered = spreadDiscount(bill)(discounted(300_00n));
    expect(lowered.lines.map(({ unitPrice }) => unitPrice)).toEqual([70_0000, 5_000_0000]);
    expect(priceDocument(lowered.lines, lowered.header).net).toBe(5_700_00n);
    const tooLarge = discounted(1_000_01n);
    expect(spreadDiscount(bill)(tooLarge)).toBe(tooLarge);
  });

  test("the client's texts can be put back, with the prices kept", async () => {
    const edited = removeLine(idOf('1'))(
      changeLine(idOf('1.1'), { description: 'x', unitPrice: 5 })(small),
    );
    const restored = await restoredLines(edited.lines, linesOfBill(SMALL_BILL, newId), pace);
    expect(Object.values(await differencesFromBill(SMALL_BILL, restored, pace)).flat()).toEqual([]);
    expect(restored[1]).toMatchObject({ description: 'in rock', unitPrice: 5 });
  });
});

test("a file's total is compared with ours, and the rows that differ most come first", () => {
  const priced = (key, statedAmount, more) =>
    position(key, 'Wall', { price: 100_000, statedAmount, ...more });
  const bill = billOf(
    [
      priced('1', 100_0000n),
      priced('2', 99_0000n),
      priced('3', null),
      priced('4', null, { role: 'optional' }),
    ],
    { statedNet: 199_0000n },
  );
  const { stated, ours, differences } = checkStatedTotal(bill, linesOfBill(bill, newId), 2);
  expect([stated, ours, differences.map(({ line }) => line.bill.key)]).toEqual([
    199_00n,
    300_00n,
    ['3', '2'],
  ]);
});
