import { costOf as costOfItem } from '../catalogue/pricelist';
import { type DocumentKind, KINDS } from '../documents/kinds';
import type { GoodsLine, Line, MaterialPrice } from '../documents/line';
import { priceAt } from '../documents/order-line';
import type { Price } from '../numbers/decimal';
import { purchaseCost, type SellingTerms, supplyPrice } from '../pricing/markup';
import { type Catalogue, type ListedItem, materialProblem } from './material';
import { type Recipe, recipeCost, recipeFor, type Recipes } from './recipe';

/** What lines are priced from. */
export interface PriceSources {
  recipes: Recipes;
  catalogue: Catalogue;
  terms: SellingTerms;
}

export type SourcedLine = Pick<GoodsLine, 'id' | 'unit' | 'sourceItemId' | 'quantity'>;

export interface TodaysPrices {
  /** Null where the pricelists do not say. */
  price: Price | null;
  cost: Price | null;
  /** Its recipe has a material that is gone or has no price. */
  isCostUnknown: boolean;
}

/** Tells what a line would get if it were picked today. Each recipe is costed once. */
export function todaysPrices({ recipes, catalogue, terms }: PriceSources, kind: DocumentKind) {
  const costs = new Map<Recipe, Price | null>();
  function costOf(recipe: Recipe) {
    if (!costs.has(recipe)) costs.set(recipe, recipeCost(recipe, catalogue, terms));
    return costs.get(recipe) ?? null;
  }

  function fromItem(item: ListedItem) {
    if (item.kind === 'service' || item.unitPrice === null) {
      return { price: item.unitPrice, cost: costOfItem(item) };
    }
    const cost = purchaseCost(item.unitPrice, terms);
    return { price: supplyPrice(item, terms), cost };
  }

  return (line: SourcedLine): TodaysPrices => {
    const source = catalogue.get(line.sourceItemId ?? '');
    const item = source?.unit === line.unit ? source : undefined;
    if (KINDS[kind].pricesAreCosts) {
      return {
        price: item ? priceAt(item, line.quantity) : null,
        cost: null,
        isCostUnknown: false,
      };
    }
    const listed = item ? fromItem(item) : { price: null, cost: null };
    const recipe = recipeFor(line, recipes);
    if (!recipe || isBlank(recipe)) return { ...listed, isCostUnknown: false };

    const cost = costOf(recipe);
    if (cost === null) {
      const isCostUnknown = recipe.ingredients.some((each) => materialProblem(each, catalogue));
      return { price: listed.price, cost: null, isCostUnknown };
    }
    // A recipe that leaves out the labour must not undercut the item's own, whole cost.
    const least = recipe.labourCost === null ? (listed.cost ?? 0) : 0;
    return { price: listed.price, cost: Math.max(cost, least), isCostUnknown: false };
  };
}

/** It says that there is nothing to order, and nothing about the cost. */
const isBlank = ({ ingredients, labourCost }: Recipe) =>
  ingredients.length === 0 && labourCost === null;

/** Gives lines of an estimate the cost of their recipes, where those have one. */
export function withRecipeCosts(lines: readonly Line[], sources: PriceSources): Line[] {
  const today = todaysPrices(sources, 'estimate');
  return lines.map((line) => {
    if (line.kind !== 'work') return line;
    const materialPrices = materialPricesOf(line, sources);
    const cost = materialPrices && today(line).cost;
    return cost === null ? line : { ...line, cost, sourceCost: cost, materialPrices };
  });
}

/** What the materials of the line's recipe cost today. Null without a recipe. */
export function materialPricesOf(
  line: SourcedLine,
  { recipes, catalogue }: PriceSources,
): MaterialPrice[] | null {
  return (
    recipeFor(line, recipes)?.ingredients.map(({ itemId }) => ({
      itemId,
      price: catalogue.get(itemId)?.unitPrice ?? null,
    })) ?? null
  );
}
