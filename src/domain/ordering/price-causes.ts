// A line's cost can come from several pricelists. This says which of them moved it.
import { fieldsOf, type GoodsLine } from '../documents/line';
import { type ListedItem, type Material, materialProblem } from './material';
import type { FigureChange, PriceChange } from './price-changes';
import { recipeFor } from './recipe';
import { type PriceSources, todaysPrices } from './todays-prices';

/** The part of a change that one pricelist caused, or null if it had none in it. */
export function causedBy(
  pricelistId: string,
  change: PriceChange,
  sources: PriceSources,
): PriceChange | null {
  const { line } = change;
  const { catalogue } = sources;
  const isItsItem = catalogue.get(line.sourceItemId ?? '')?.pricelistId === pricelistId;
  const ingredients = recipeFor(line, sources.recipes)?.ingredients ?? [];
  const its = ingredients.filter((ingredient) => ingredient.pricelistId === pricelistId);
  const price = isItsItem ? change.price : null;
  const isCostUnknown = change.isCostUnknown && its.some((one) => materialProblem(one, catalogue));

  // A cost that a line never had is news of a recipe, not of a price.
  const costChange = change.cost?.from === null ? null : change.cost;
  const byItem = isItsItem && costChange?.to === ownCostOf(line, sources) ? costChange : null;
  const cost = its.length > 0 && costChange ? shareOfRise(costChange, line, its, sources) : byItem;
  return price || cost || isCostUnknown ? { ...change, price, cost, isCostUnknown } : null;
}

/** The cost that the line's item gives it by itself. */
function ownCostOf(line: GoodsLine, sources: PriceSources) {
  return todaysPrices({ ...sources, recipes: new Map() }, 'estimate')(line).cost;
}

/** Today's cost against what it would be had these materials kept the prices that the line was costed at. */
function shareOfRise(
  cost: FigureChange,
  line: GoodsLine,
  materials: readonly Material[],
  sources: PriceSources,
): FigureChange | null {
  const { materialPrices } = fieldsOf(line);
  // A line from before these were kept cannot tell its lists apart.
  if (!materialPrices) return cost;
  const ids = [
    line.sourceItemId,
    ...(recipeFor(line, sources.recipes)?.ingredients ?? []).map(({ itemId }) => itemId),
  ];
  const catalogue = new Map<string, ListedItem>();
  for (const item of ids.flatMap((id) => sources.catalogue.get(id ?? '') ?? [])) {
    const isIts = materials.some(({ itemId }) => itemId === item.id);
    const then = isIts && materialPrices.find(({ itemId }) => itemId === item.id);
    catalogue.set(item.id, then ? { ...item, unitPrice: then.price } : item);
  }
  const from = todaysPrices({ ...sources, catalogue }, 'estimate')(line).cost;
  return from === null || from === cost.to ? null : { ...cost, from };
}
