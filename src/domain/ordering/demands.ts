import type { GoodsLine, Line } from '../documents/line';
import { addTo } from '../groups';
import type { Quantity } from '../numbers/decimal';
import { type Fraction, fraction, multiply } from '../numbers/fraction';
import { type OrderChoices, replacementsOf } from './choices';
import { type Catalogue, currentItem, type Material, materialKey } from './material';
import type { Listed } from './orders';
import { type Recipe, recipeFor, type Recipes, takenPerUnit } from './recipe';
import { workOf } from './work';

export interface OrderInput {
  /** The lines of an estimate and of its extra work. */
  lines: readonly Line[];
  recipes: Recipes;
  catalogue: Catalogue;
  terms: { currency: string };
  choices: OrderChoices;
  /** What is on the orders that were made for the estimate. */
  listed: readonly Listed[];
}

/** One reason to buy a material: `quantity` of something that takes `perUnit` of it. */
export interface Demand {
  /** The material as it was asked for, before any swap. */
  asked: Material;
  /** Empty for what was added by hand. */
  lines: readonly GoodsLine[];
  quantity: Quantity;
  perUnit: Fraction;
  /** A spare was added by hand on an order, and `hand` in the review. */
  origin: 'recipe' | 'sold' | 'hand' | 'spare';
}

export interface Tally {
  material: Material;
  demands: Demand[];
  /** Each quantity that is on a list, in thousandths of the material's unit. */
  listed: Fraction[];
}

const ONE = fraction(1);

/** Gathers, by the key of the material that is bought, what asks for it and what is on a list. */
export function tallyMaterials({ lines, recipes, catalogue, choices, listed }: OrderInput) {
  const replacements = replacementsOf(choices.swaps);
  const tallies = new Map<string, Tally>();
  const withoutRecipe: GoodsLine[] = [];

  /** The tally of what the material is bought as, and how many of that stand for one of it. */
  function tallyOf(asked: Material) {
    const { material, ratio } = replacements.get(materialKey(asked)) ?? { material: asked };
    return { tally: ownTally(material), ratio };
  }

  function ownTally(material: Material): Tally {
    const key = materialKey(material);
    const tally = tallies.get(key) ?? { material, demands: [], listed: [] };
    tallies.set(key, tally);
    return tally;
  }

  function ask(demand: Demand) {
    const { tally, ratio } = tallyOf(demand.asked);
    tally.demands.push(ratio ? { ...demand, perUnit: multiply(demand.perUnit, ratio) } : demand);
  }

  const knownKeys = new Set([
    ...listed.map(({ material }) => materialKey(material)),
    ...replacements.keys(),
  ]);
  /** A material that has left its list is still known to be one if it was ordered or swapped. */
  function soldMaterial({ sourceItemId: itemId, code, description, unit }: GoodsLine) {
    if (itemId === null) return undefined;
    const material = { itemId, code, description, unit };
    const item = currentItem(material, catalogue);
    const isMaterial = item ? item.kind !== 'service' : knownKeys.has(materialKey(material));
    return isMaterial ? material : undefined;
  }

  // Lines that share a recipe are added up first, which leaves one fraction for each ingredient.
  const byRecipe = new Map<Recipe, GoodsLine[]>();
  for (const line of workOf(lines)) {
    const recipe = recipeFor(line, recipes);
    if (recipe) {
      addTo(byRecipe, recipe, line);
      continue;
    }
    const asked = soldMaterial(line);
    if (asked) ask({ asked, lines: [line], quantity: line.quantity, perUnit: ONE, origin: 'sold' });
    else withoutRecipe.push(line);
  }
  for (const [{ ingredients }, sharing] of byRecipe) {
    const quantity = sharing.reduce((sum, line) => sum + line.quantity, 0);
    for (const asked of ingredients) {
      ask({ asked, lines: sharing, quantity, perUnit: takenPerUnit(asked), origin: 'recipe' });
    }
  }
  for (const asked of choices.added) {
    ask({ asked, lines: [], quantity: asked.quantity, perUnit: ONE, origin: 'hand' });
  }

  // What no line needs any more is tallied too, so that the review shows it as left over.
  for (const { material: asked, quantity, isSpare } of listed) {
    // A spare is that very material, whatever was swapped.
    const { tally, ratio = ONE } = isSpare ? { tally: ownTally(asked) } : tallyOf(asked);
    tally.listed.push(multiply(fraction(quantity), ratio));
    if (isSpare) tally.demands.push({ asked, lines: [], quantity, perUnit: ONE, origin: 'spare' });
  }
  return { tallies, withoutRecipe };
}
