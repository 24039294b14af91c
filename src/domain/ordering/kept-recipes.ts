// Recipes are shared by every job, but one that has been ordered for keeps those that it was ordered by.
import { isGoods, type Line } from '../documents/line';
import type { Catalogue } from './material';
import { hasGoneOut, type KeptRecipe, type Order } from './orders';
import type { Recipe, Recipes } from './recipe';

/** The recipes of the items that these lines came from, for an order to remember. */
export function recipesToKeep(lines: readonly Line[], recipes: Recipes): KeptRecipe[] {
  const ids = new Set(lines.filter(isGoods).flatMap(({ sourceItemId }) => sourceItemId ?? []));
  return [...ids].map((id) => ({ id, recipe: recipes.get(id) ?? null }));
}

/**
 * The recipes that a job is counted by, and whether any differs from today's. An unsent order's
 * serve only for items that this device does not have, as in a job that a colleague sent.
 */
export function recipesOfJob(todays: Recipes, catalogue: Catalogue, orders: readonly Order[]) {
  const recipes = new Map<string, Recipe>(todays);
  const settled = new Set<string>();
  let areOutdated = false;
  for (const order of orders) {
    const isOut = hasGoneOut(order);
    for (const { id, recipe } of order.record?.keptRecipes ?? []) {
      const isKnown = todays.has(id) || catalogue.has(id);
      if (settled.has(id) || (isKnown && !isOut)) continue;
      if (isOut) settled.add(id);
      areOutdated ||= isKnown && amountsOf(recipe) !== amountsOf(todays.get(id));
      if (recipe) recipes.set(id, recipe);
      else recipes.delete(id);
    }
  }
  return { recipes, areOutdated };
}

/** All of a recipe that an order depends on. */
function amountsOf(recipe: Recipe | null | undefined): string {
  return JSON.stringify(
    recipe?.ingredients.map(({ itemId, unit, quantity, covers, waste, contents }) => [
      [recipe.unit, itemId, unit],
      [quantity, covers, waste, contents?.quantity],
    ]) ?? [],
  );
}
