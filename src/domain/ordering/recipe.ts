import type { Item } from '../catalogue/pricelist';
import type { Unit } from '../catalogue/units';
import type { GoodsLine } from '../documents/line';
import { decimalsOf } from '../numbers/currency';
import {
  HUNDRED_PERCENT,
  ONE_UNIT,
  type Percent,
  type Price,
  type Quantity,
} from '../numbers/decimal';
import { add, type Fraction, fraction, multiply } from '../numbers/fraction';
import { roundPrice } from '../numbers/money';
import { NUMBER_RULES } from '../numbers/number-rules';
import type { MarkupTerms } from '../pricing/markup';
import { type Catalogue, currentItem, type Material, materialOf } from './material';

/**
 * `quantity` of the material covers `covers` of the work. Both are kept as typed, since one bag to
 * 6 m² as 0.167 of a bag would make 18 m² take a fourth bag.
 */
export interface Ingredient extends Material {
  /** So that a re-import of that list finds the recipe, even when the material has gone from it. */
  pricelistId: string;
  quantity: Quantity;
  covers: Quantity;
  waste: Percent;
  /** For a material sold by the bag but used by the kilo: what one holds. `quantity` is in this. */
  contents: { quantity: Quantity; unit: string } | null;
}

/** What one unit of work takes. */
export interface Recipe {
  /** The item that it belongs to, or the line that has one of its own. */
  id: string;
  /** The unit of work that it was written for. */
  unit: Unit;
  labourCost: Price | null;
  ingredients: Ingredient[];
}

export type Recipes = ReadonlyMap<string, Recipe>;

/** The line's own recipe, else its item's. One written for another unit says nothing about it. */
export function recipeFor(line: Pick<GoodsLine, 'id' | 'unit' | 'sourceItemId'>, recipes: Recipes) {
  const own = recipes.get(line.id);
  const recipe = own?.unit === line.unit ? own : recipes.get(line.sourceItemId ?? '');
  return recipe?.unit === line.unit ? recipe : undefined;
}

/** One unit of a material takes one unit of it. */
export function recipeOfItself(item: Item): Recipe {
  const { id, unit, pricelistId } = item;
  const amounts = { quantity: ONE_UNIT, covers: ONE_UNIT, waste: 0, contents: null };
  return {
    id,
    unit,
    labourCost: null,
    ingredients: [{ ...materialOf(item), pricelistId, ...amounts }],
  };
}

/** How many of the material's unit go into one unit of work, waste included. */
export function takenPerUnit({ quantity, covers, waste, contents }: Ingredient): Fraction {
  const withWaste = multiply(fraction(quantity, covers), plusPercent(waste));
  return contents ? multiply(withWaste, fraction(ONE_UNIT, contents.quantity)) : withWaste;
}

/** What one unit costs, or null where something is unknown and any figure would be too low. */
export function recipeCost(recipe: Recipe, catalogue: Catalogue, terms: MarkupTerms) {
  if (recipe.ingredients.length === 0) return recipe.labourCost;
  if (isPurchaseTaxUnknown(terms)) return null;

  let materials = fraction(0);
  for (const ingredient of recipe.ingredients) {
    const item = currentItem(ingredient, catalogue);
    const price = item?.unitPrice ?? null;
    if (price === null) return null;
    materials = add(materials, multiply(takenPerUnit(ingredient), fraction(price)));
  }
  const taxed = multiply(materials, plusPercent(purchaseTaxRate(terms)));
  const { numerator, denominator } = add(taxed, fraction(recipe.labourCost ?? 0));
  const cost = roundPrice(numerator, denominator, decimalsOf(terms.currency));
  return cost > NUMBER_RULES.price.max ? null : cost;
}

/** The tax that is part of what materials cost, because the user gets none of it back. */
export function purchaseTaxRate(terms: MarkupTerms): Percent {
  return terms.chargesTax ? 0 : (terms.purchaseTaxRate ?? 0);
}

export function isPurchaseTaxUnknown({ chargesTax, purchaseTaxRate }: MarkupTerms): boolean {
  return !chargesTax && purchaseTaxRate === null;
}

function plusPercent(percent: Percent): Fraction {
  return fraction(HUNDRED_PERCENT + percent, HUNDRED_PERCENT);
}
