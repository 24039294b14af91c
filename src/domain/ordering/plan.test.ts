import {
  ADHESIVE,
  byId,
  ingredient,
  listedItem,
  recipe,
  TILE,
  tilingJob,
  workLine,
} from '@test/ordering';
import fc from 'fast-check';

import { newLine } from '../documents/line';
import { addByHand, leaveOut, NO_CHOICES, swapMaterial, undoSwap } from './choices';
import { ordersToMake } from './lists';
import { materialKey, materialOf } from './material';
import { isTooLarge, planOrder, sharesOf } from './plan';

const needsOf = (input) => planOrder(input).suppliers.flatMap(({ needs }) => needs);
const need = (input, itemId) => needsOf(input).find(({ material }) => material.itemId === itemId);
const ordered = (input) => ({
  ...input,
  listed: [
    ...input.listed,
    ...ordersToMake(planOrder(input)).flatMap(({ needs }) =>
      needs.map(({ material, toOrder }) => ({ material, quantity: toOrder, isSpare: false })),
    ),
  ],
});
const choose = (input, choice) => ({ ...input, choices: choice(input.choices) });
const withLine = (input, line) => ({ ...input, lines: [...input.lines, line] });
const oneRecipe = (item, amounts, quantity) =>
  tilingJob({
    lines: [workLine('a', 'work', quantity)],
    recipes: byId([recipe('work', [ingredient(item, 1_000, amounts)])]),
    catalogue: byId([item]),
  });

const BAG = listedItem('Bag', { unit: 'bag', unitPrice: 170_000, supplier: 'Supplier C' });
const swap = (from, to, quantity, replaces) =>
  swapMaterial({ from: materialOf(from), to: materialOf(to), quantity, replaces });

test('a material is merged across lines and rounded up to packs once', () => {
  expect(planOrder(tilingJob()).suppliers).toMatchObject([
    {
      supplier: 'Supplier A',
      amount: 473_04n,
      needs: [{ needed: 20_240, packs: 15, toOrder: 21_600, leftOver: 1_360 }],
    },
    {
      supplier: 'Supplier B',
      amount: 85_00n,
      needs: [{ needed: 99_330, packs: 5, toOrder: 100_000, leftOver: 670 }],
    },
  ]);
  expect(sharesOf(need(tilingJob(), 'Adhesive'))).toMatchObject([
    { line: { description: 'Wall tiling' }, quantity: 77_280 },
    { line: { description: 'Floor tiling' }, quantity: 22_050 },
  ]);
});

test.each([
  [18_000, 3_000, 51_00n],
  [18_001, 4_000, 68_00n],
])('where a bag covers 6 m², %i thousandths take %i', (area, toOrder, amount) => {
  expect(needsOf(oneRecipe(BAG, { covers: 6_000 }, area))).toMatchObject([{ toOrder, amount }]);
});

test("a bill's deduction lowers an order, but never below nothing", () => {
  const job = oneRecipe(BAG, { covers: 6_000 }, 30_000);
  const less = (area) => needsOf(withLine(job, workLine('less', 'work', -area)));
  expect(less(12_000)).toMatchObject([{ needed: 3_000, toOrder: 3_000, amount: 51_00n }]);
  expect(less(42_000)).toMatchObject([{ needed: 0, toOrder: 0, leftOver: 0, amount: 0n }]);
});

test('a material priced by the bag and used by the kilo is ordered and priced in bags', () => {
  const bag = { ...BAG, unitPrice: 179_900 };
  const amounts = { quantity: 3_500, contents: { quantity: 22_500, unit: 'kg' } };
  expect(needsOf(oneRecipe(bag, amounts, 45_000))).toMatchObject([
    { toOrder: 7_000, leftOver: 0, amount: 125_93n },
  ]);
});

test.each([
  [18_000, 51_00n],
  [18_001, 60_00n],
])('%i thousandths are priced by the break that the whole packs reach', (area, amount) => {
  const bag = { ...BAG, breaks: [{ from: 4_000, price: 150_000 }] };
  expect(needsOf(oneRecipe(bag, { covers: 6_000 }, area))).toMatchObject([{ amount }]);
});

test('a loose measure is ordered to the thousandth above', () => {
  const sand = listedItem('Sand', { unit: 'm3' });
  expect(needsOf(oneRecipe(sand, { covers: 3_000 }, 1_000))).toMatchObject([{ toOrder: 334 }]);
});

test('only counted work is ordered for, less what was credited', () => {
  const lines = [
    newLine('heading', { kind: 'section' }),
    workLine('wall', 'wall', 10_000),
    workLine('open', 'wall', 50_000, { option: 'open' }),
    workLine('chosen', 'wall', 2_000, { option: 'chosen' }),
    workLine('dropped', null, 3_000),
    newLine('overheads', { unit: 'pct' }),
    workLine('credit', null, 4_000, { kind: 'credit', creditedLineId: 'wall', creditAmount: 1n }),
    workLine('whole credit', null, 3_000, {
      kind: 'credit',
      creditedLineId: 'dropped',
      creditAmount: 1n,
    }),
  ];
  expect(need(tilingJob({ lines }), 'Tile').needed).toBe(8_800);
  expect(planOrder(tilingJob({ lines })).withoutRecipe).toEqual([]);
});

test('materials sold directly and added by hand join the same order', () => {
  const sold = withLine(tilingJob(), workLine('spare', 'Tile', 1_000));
  expect(need(sold, 'Tile')).toMatchObject({ needed: 21_240, packs: 15 });
  const added = choose(sold, addByHand(materialOf(TILE), 500));
  expect(need(added, 'Tile')).toMatchObject({ needed: 21_740, packs: 16 });
});

test('units are never converted', () => {
  const job = tilingJob({ catalogue: byId([TILE, { ...ADHESIVE, unit: 'bag' }]) });
  expect(need(job, 'Adhesive')).toMatchObject({
    problem: 'unitChanged',
    material: { unit: 'kg' },
    toOrder: 99_330,
    amount: 0n,
  });
  const lines = [
    workLine('a', 'wall', 1_000, { unit: 'job' }),
    workLine('b', 'Tile', 1, { unit: 'u' }),
  ];
  expect(planOrder(tilingJob({ lines }))).toEqual({ suppliers: [], withoutRecipe: lines });
});

test('a material that has gone is flagged and still ordered', () => {
  const { suppliers } = planOrder(tilingJob({ catalogue: byId([TILE]) }));
  expect(suppliers[0]).toMatchObject({
    supplier: '',
    needs: [{ problem: 'gone', material: { description: 'Adhesive' }, toOrder: 99_330 }],
  });
});

test('two lists of one supplier make one order', () => {
  const adhesive = { ...ADHESIVE, supplier: 'SUPPLIER A', supplierEmail: 'a@example.com' };
  expect(planOrder(tilingJob({ catalogue: byId([TILE, adhesive]) })).suppliers).toMatchObject([
    { supplier: 'Supplier A', supplierEmail: 'a@example.com', amount: 558_04n },
  ]);
});

test('what is left of the packs on order counts toward new needs', () => {
  const more = withLine(ordered(tilingJob()), workLine('Niche', 'wall', 1_000));
  expect(needsOf(more)).toMatchObject([
    { needed: 21_340, listed: 21_600, toOrder: 0, leftOver: 260 },
    { needed: 103_530, listed: 100_000, packs: 1, leftOver: 16_470 },
  ]);
});

test('a material that is left out is not ordered', () => {
  const job = choose(tilingJob(), leaveOut(materialKey(materialOf(TILE)), true));
  expect(ordersToMake(planOrder(job))).toMatchObject([{ supplier: 'Supplier B' }]);
});

test('an order too large for a line is flagged', () => {
  const [huge] = needsOf(oneRecipe(TILE, { quantity: 999_999_999, covers: 1 }, 999_999_999));
  expect(isTooLarge(huge)).toBe(true);
});

describe('swaps', () => {
  const job = tilingJob({ catalogue: byId([TILE, ADHESIVE, BAG]) });
  const toBags = swap(ADHESIVE, BAG, 1_000, 25_000);

  test('the replacement covers the original on the next run, and after swapping back', () => {
    const swapped = choose(job, toBags);
    expect(need(swapped, 'Adhesive')).toBeUndefined();
    expect(need(swapped, 'Bag')).toMatchObject({ needed: 3_974, toOrder: 4_000, amount: 68_00n });
    expect(ordersToMake(planOrder(ordered(swapped)))).toEqual([]);

    const back = choose(ordered(swapped), swap(BAG, ADHESIVE, 25_000, 1_000));
    expect(need(back, 'Adhesive')).toMatchObject({ needed: 99_330, listed: 100_000, toOrder: 0 });
  });

  test('what was ordered before a swap still counts', () => {
    const more = withLine(choose(ordered(job), toBags), workLine('Hall', 'floor', 4_000));
    expect(need(more, 'Bag')).toMatchObject({ listed: 4_000, toOrder: 1_000 });
  });

  test('what a changed recipe no longer needs shows as left over, and can stand in', () => {
    const changed = {
      ...ordered(job),
      lines: [workLine('Floor', 'floor', 18_000)],
      recipes: byId([recipe('floor', [ingredient(BAG, 1_000, { covers: 6_000 })])]),
    };
    expect(need(changed, 'Adhesive')).toMatchObject({ needed: 0, leftOver: 100_000, toOrder: 0 });
    expect(need(changed, 'Bag').toOrder).toBe(3_000);
    expect(ordersToMake(planOrder(choose(changed, toBags)))).toEqual([]);
  });

  test('a swap can be undone', () => {
    const undone = choose(choose(job, toBags), undoSwap(materialKey(materialOf(BAG))));
    expect(undone.choices).toEqual(NO_CHOICES);
  });
});

describe('for any job', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  const anyItem = fc.record({
    unit: fc.constantFrom('kg', 'm2', 'u', 'bag'),
    packSize: fc.option(upTo(30_000)),
  });
  const anyAmounts = fc.record({
    quantity: upTo(20_000),
    covers: fc.oneof(fc.constantFrom(1_000, 3_000, 6_000), fc.integer({ min: 100, max: 20_000 })),
    waste: fc.nat(100_000),
    contents: fc.option(fc.record({ quantity: fc.integer({ min: 500, max: 40_000 }) })),
  });
  const three = (arbitrary) => fc.array(arbitrary, { minLength: 3, maxLength: 3 });
  const anyJob = fc
    .tuple(
      three(anyItem),
      three(fc.array(fc.tuple(fc.nat(2), anyAmounts), { maxLength: 3 })),
      fc.array(fc.tuple(fc.nat(2), upTo(200_000)), { minLength: 1 }),
    )
    .map(([fields, recipes, lines]) => {
      const items = fields.map((own, index) => listedItem(`m${index}`, own));
      const ingredientsOf = (list) =>
        list.map(([at, amounts]) => ingredient(items[at], 0, amounts));
      return tilingJob({
        catalogue: byId(items),
        recipes: byId(recipes.map((list, index) => recipe(`r${index}`, ingredientsOf(list)))),
        lines: lines.map(([at, quantity], index) => workLine(`l${index}`, `r${at}`, quantity)),
      });
    });
  const check = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 300 });

  /** Line by line and cross-multiplied, with none of the planner's code. */
  function exactNeed({ lines, recipes }, itemId) {
    let [top, bottom] = [0n, 1n];
    for (const line of lines) {
      for (const part of recipes.get(line.sourceItemId).ingredients) {
        if (part.itemId !== itemId) continue;
        const a = BigInt(line.quantity) * BigInt(part.quantity) * BigInt(100_000 + part.waste);
        const b = BigInt(part.covers) * 100n * BigInt(part.contents?.quantity ?? 1_000);
        [top, bottom] = [top * b + a * bottom, bottom * b];
      }
    }
    return { top, bottom };
  }

  function expectTight(job, { material, item, listed, toOrder }) {
    const { top, bottom } = exactNeed(job, material.itemId);
    const pack = item.packSize ?? (['kg', 'm2'].includes(item.unit) ? 1 : 1_000);
    expect(toOrder % pack).toBe(0);
    expect(BigInt(listed + toOrder) * bottom >= top).toBe(true);
    expect(BigInt(listed + toOrder - pack) * bottom < top).toBe(true);
  }

  test('never less than needed, never a whole pack too many', () => {
    check(anyJob, (job) => needsOf(job).forEach((each) => expectTight(job, each)));
  });

  test('ordering in two goes buys what ordering at once does', () => {
    check(anyJob, fc.nat(5), (job, count) => {
      const { listed } = ordered({ ...job, lines: job.lines.slice(0, count) });
      needsOf({ ...job, listed }).forEach((each) => expectTight(job, each));
    });
  });

  test('nothing is ordered twice, whatever is swapped before and after', () => {
    // Each material has a size, so that the swaps' ratios agree with one another.
    const anySwaps = fc.array(fc.tuple(fc.nat(2), fc.nat(2)), { maxLength: 4 });
    check(anyJob, three(upTo(25_000)), anySwaps, anySwaps, (job, sizes, before, after) => {
      const items = [...job.catalogue.values()];
      const swapAll = (start, swaps) =>
        swaps.reduce(
          (input, [from, to]) =>
            choose(input, swap(items[from], items[to], sizes[from], sizes[to])),
          start,
        );
      expect(ordersToMake(planOrder(swapAll(ordered(swapAll(job, before)), after)))).toEqual([]);
    });
  });
});
