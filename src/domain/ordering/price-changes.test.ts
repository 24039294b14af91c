import {
  ADHESIVE,
  byId,
  listedItem,
  recipe,
  TILE,
  tilingJob,
  wallRecipe,
  workLine,
} from '@test/ordering';

import { lineFromItem } from '../documents/item-lines';
import { lineFromSupply } from '../pricing/markup';
import { marginLost, priceChanges, updatePrices } from './price-changes';
import { withRecipeCosts } from './todays-prices';

const WALL = listedItem('wall', { kind: 'service', unit: 'm2', unitPrice: 600_000 });
const sourcesWith = (items, labourCost = 180_000, changes = {}) =>
  tilingJob({
    catalogue: byId(items),
    recipes: byId([wallRecipe('wall', TILE, ADHESIVE, { labourCost })]),
    ...changes,
  });
const before = sourcesWith([WALL, TILE, ADHESIVE]);
const pick = (sources, item = WALL) => withRecipeCosts([lineFromItem('a', item)], sources)[0];
const wall = { ...pick(before), quantity: 18_400 };
const updated = (lines, sources, replacesTyped = false) =>
  updatePrices(priceChanges(lines, { kind: 'estimate' }, sources), replacesTyped)({ lines }).lines;

describe("a recipe's cost", () => {
  test('is its materials with their waste, and its labour', () => {
    expect(pick(before)).toMatchObject({ cost: 456_600, sourceCost: 456_600 });
  });

  test('includes the tax on materials for a user who charges none', () => {
    const terms = { chargesTax: false, purchaseTaxRate: 20_000 };
    expect(pick({ ...before, terms }).cost).toBe(511_900);
  });

  test('is not given until such a user has said what tax they pay', () => {
    const terms = { chargesTax: false, purchaseTaxRate: null };
    expect(pick({ ...before, terms }).cost).toBeNull();
  });

  test('is not zero for a recipe that only says there is nothing to order', () => {
    expect(pick({ ...before, recipes: byId([recipe('wall', [])]) }).cost).toBeNull();
  });

  test.each([
    ['gone', []],
    ['unpriced', [{ ...ADHESIVE, unitPrice: null }]],
    ['sold by another unit', [{ ...ADHESIVE, unit: 'bag' }]],
  ])('is not given while a material is %s', (_problem, adhesive) => {
    expect(pick(sourcesWith([WALL, TILE, ...adhesive])).cost).toBeNull();
  });

  test("does not undercut the item's own while the labour is left out", () => {
    const item = { ...WALL, cost: 500_000 };
    expect(pick(sourcesWith([item, TILE, ADHESIVE], null), item).cost).toBe(500_000);
    expect(pick(sourcesWith([item, TILE, ADHESIVE], 0), item).cost).toBe(276_600);
  });
});

describe('after prices rose', () => {
  const after = sourcesWith([
    { ...WALL, unitPrice: 640_000 },
    { ...TILE, unitPrice: 239_000 },
    ADHESIVE,
  ]);

  test('nothing is stale before', () => {
    expect(priceChanges([wall, workLine('custom', null, 1)], { kind: 'estimate' }, before)).toEqual(
      [],
    );
  });

  test('the margin lost is the rise in the cost of the counted lines', () => {
    const lines = [wall, { ...wall, id: 'b', option: 'open' }, { ...wall, id: 'c', cost: 1 }];
    expect(marginLost(priceChanges(lines, { kind: 'estimate' }, after), 2)).toBe(40_48n);
  });

  test('an update leaves nothing stale', () => {
    const lines = updated([wall], after);
    expect(lines).toMatchObject([{ unitPrice: 640_000, cost: 478_600 }]);
    expect(priceChanges(lines, { kind: 'estimate' }, after)).toEqual([]);
  });

  test('a negotiated price and a typed cost stay unless asked', () => {
    const lines = [
      { ...wall, unitPrice: 550_000 },
      { ...wall, id: 'b', cost: 400_000 },
    ];
    expect(updated(lines, after)).toMatchObject([
      { unitPrice: 550_000, cost: 478_600 },
      { unitPrice: 640_000, cost: 400_000 },
    ]);
    const asked = { unitPrice: 640_000, cost: 478_600 };
    expect(updated(lines, after, true)).toMatchObject([asked, asked]);
  });

  test("a material that is sold keeps its markup, and a list's does not get one", () => {
    const sold = lineFromSupply('a', TILE, before.terms);
    expect(priceChanges([sold], { kind: 'estimate' }, before)).toEqual([]);
    expect(updated([sold], after)).toMatchObject([{ unitPrice: 286_800, cost: 239_000 }]);
    expect(priceChanges([lineFromItem('a', TILE)], { kind: 'material' }, after)).toMatchObject([
      { price: { from: 219_000, to: 239_000 }, cost: null },
    ]);
  });

  test('a line whose unit was changed is not priced from its item', () => {
    expect(priceChanges([{ ...wall, unit: 'job' }], { kind: 'estimate' }, after)).toEqual([]);
  });

  test('a material that has gone is reported, and lowers no cost', () => {
    const gone = sourcesWith([WALL, TILE]);
    expect(priceChanges([wall], { kind: 'estimate' }, gone)).toMatchObject([
      { isCostUnknown: true },
    ]);
    expect(updated([wall], gone)).toEqual([wall]);
  });
});
