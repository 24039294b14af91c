import { eq, type SQL } from 'drizzle-orm';

import { isGoods, type Line } from '@/domain/documents/line';
import type { Catalogue, ListedItem } from '@/domain/ordering/material';
import type { Recipes } from '@/domain/ordering/recipe';
import { type PriceSources, withRecipeCosts } from '@/domain/ordering/todays-prices';

import { isAmong, readRows } from '../db/bulk';
import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { ITEM_COLUMNS } from '../pricelists/read';
import { items, pricelists, recipes } from '../schema';

export async function getCatalogue(db: Database, itemIds: readonly string[]): Promise<Catalogue> {
  const listed = await getListedItems(db, isAmong(items.id, [...new Set(itemIds)]));
  return new Map(listed.map((item) => [item.id, item]));
}

export async function getListedItems(db: Database, which: SQL): Promise<ListedItem[]> {
  const { kind, name, supplier, supplierEmail } = pricelists;
  const rows = await readRows(
    db,
    db
      .select({ ...ITEM_COLUMNS, kind, listName: name, supplier, supplierEmail })
      .from(items)
      .innerJoin(pricelists, eq(pricelists.id, items.pricelistId))
      .where(which),
  );
  return rows.map(({ listName, ...item }) => ({ ...item, supplier: item.supplier || listName }));
}

export async function getRecipes(db: Database, ids: readonly string[]): Promise<Recipes> {
  const { id, unit, labourCost, ingredients } = recipes;
  const rows = await readRows(
    db,
    db
      .select({ id, unit, labourCost, ingredients })
      .from(recipes)
      .where(isAmong(id, [...new Set(ids)])),
  );
  return new Map(rows.map((recipe) => [recipe.id, recipe]));
}

/** The recipes and items that the lines come from, and any other items that are asked for. */
export async function getPriceSources(
  db: Database,
  lines: readonly Line[],
  otherItemIds: readonly string[] = [],
): Promise<PriceSources> {
  return sourcesWith(db, await getRecipesOf(db, lines), [...sourceIdsOf(lines), ...otherItemIds]);
}

const sourceIdsOf = (lines: readonly Line[]) =>
  lines.filter(isGoods).flatMap(({ sourceItemId }) => sourceItemId ?? []);

const getRecipesOf = (db: Database, lines: readonly Line[]) =>
  getRecipes(db, [...sourceIdsOf(lines), ...lines.filter(isGoods).map(({ id }) => id)]);

async function sourcesWith(db: Database, found: Recipes, otherItemIds: readonly string[]) {
  const ingredients = [...found.values()].flatMap((recipe) => recipe.ingredients);
  const itemIds = [...ingredients.map(({ itemId }) => itemId), ...otherItemIds];
  return {
    recipes: found,
    catalogue: await getCatalogue(db, itemIds),
    terms: await getSettings(db),
  };
}

/** Lines that were just picked for an estimate, with the cost that their recipes give them. */
export async function costPickedLines(db: Database, lines: readonly Line[]): Promise<Line[]> {
  const found = await getRecipesOf(db, lines);
  if (found.size === 0) return [...lines];
  return withRecipeCosts(lines, await sourcesWith(db, found, sourceIdsOf(lines)));
}
