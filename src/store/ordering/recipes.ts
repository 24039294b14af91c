import { eq } from 'drizzle-orm';

import type { Unit } from '@/domain/catalogue/units';
import { isReadOnly } from '@/domain/documents/document';
import { finishedIngredient } from '@/domain/ordering/ingredient-draft';
import { materialProblem } from '@/domain/ordering/material';
import { type Recipe, recipeFor } from '@/domain/ordering/recipe';

import { found, StoreError } from '../db/errors';
import type { Database, Transaction } from '../db/store';
import { getDocument, lineColumns } from '../documents/read';
import { saveDocument } from '../documents/save';
import { getItem } from '../pricelists/read';
import { lines, orderRecords, recipes } from '../schema';
import { getMainEstimate, getOrders } from './job-orders';
import { costPickedLines, getCatalogue, getRecipes } from './sources';

/** Whose recipe is written: a service item's, or that of a line which came from none. */
export interface RecipeSubject {
  description: string;
  /** The work's unit today. A re-import can make it differ from the recipe's. */
  unit: Unit;
  /** As stored, or blank. */
  recipe: Recipe;
  isWritten: boolean;
  /** The estimate that a line's own recipe goes with. */
  documentId: string | null;
}

export async function getItemRecipe(db: Database, itemId: string): Promise<RecipeSubject> {
  const { description, unit } = await getItem(db, itemId);
  const stored = (await getRecipes(db, [itemId])).get(itemId);
  const recipe = stored ?? blankRecipe(itemId, unit);
  return { description, unit, recipe, isWritten: !!stored, documentId: null };
}

/** The recipe that a line follows. A new one goes to its item, so that the next job has it too. */
export async function getLineRecipe(db: Database, lineId: string): Promise<RecipeSubject> {
  const columns = { ...lineColumns, documentId: lines.documentId };
  const line = found(await db.select(columns).from(lines).where(eq(lines.id, lineId)).get());
  const itemId = line.sourceItemId ?? '';
  const stored = recipeFor(line, await getRecipes(db, [lineId, itemId]));
  const item = (await getCatalogue(db, [itemId])).get(itemId);
  const owner = item?.kind === 'service' && item.unit === line.unit ? itemId : lineId;
  const recipe = stored ?? blankRecipe(owner, line.unit);
  const documentId = recipe.id === lineId ? line.documentId : null;
  const { description, unit } = line;
  return { description, unit, recipe, isWritten: !!stored, documentId };
}

function blankRecipe(id: string, unit: Unit): Recipe {
  return { id, unit, labourCost: null, ingredients: [] };
}

export async function saveRecipe(
  { db }: Transaction,
  recipe: Recipe,
  documentId: string | null = null,
) {
  if (!recipe.ingredients.every(finishedIngredient)) throw new StoreError('invalidField');
  const row = { ...recipe, documentId };
  await db.insert(recipes).values(row).onConflictDoUpdate({ target: recipes.id, set: row });
}

/** A recipe that is written from an estimate gives its lines their cost, unless that was typed. */
export async function saveRecipeFor(
  tx: Transaction,
  estimateId: string,
  recipe: Recipe,
  documentId: string | null,
) {
  await saveRecipe(tx, recipe, documentId);
  await countByTodaysRecipes(tx, estimateId, recipe.id);
  const estimate = await getDocument(tx.db, estimateId);
  if (isReadOnly(estimate.header)) return;

  const written = new Map([[recipe.id, recipe]]);
  const waiting = estimate.lines.filter(
    (line) =>
      line.kind === 'work' &&
      (line.cost === null || line.cost === line.sourceCost) &&
      recipeFor(line, written),
  );
  const costed = new Map((await costPickedLines(tx.db, waiting)).map((line) => [line.id, line]));
  const edited = estimate.lines.map((line) => costed.get(line.id) ?? line);
  if (costed.size > 0) await saveDocument(tx, estimate, { ...estimate, lines: edited });
}

/** From an estimate, it also leaves that job's orders. */
export async function deleteRecipe(tx: Transaction, id: string, estimateId?: string) {
  await tx.db.delete(recipes).where(eq(recipes.id, id));
  if (estimateId) await countByTodaysRecipes(tx, estimateId, id);
}

/** A job keeps the recipes that it was ordered by. This gives it today's: one of them, or all. */
export async function countByTodaysRecipes(
  { db }: Transaction,
  estimateId: string,
  onlyId?: string,
) {
  for (const { header, record } of await getOrders(
    db,
    (await getMainEstimate(db, estimateId)).id,
  )) {
    if (!record) continue;
    const ids = onlyId ? [onlyId] : record.keptRecipes.map(({ id }) => id);
    const [todays, items] = [await getRecipes(db, ids), await getCatalogue(db, ids)];
    const keptRecipes = record.keptRecipes.map(({ id, recipe }) => ({
      id,
      recipe: todays.get(id) ?? (items.has(id) || id === onlyId ? null : recipe),
    }));
    await db.update(orderRecords).set({ keptRecipes }).where(eq(orderRecords.id, header.id));
  }
}

/** Duplicated lines, by their originals' ids, get the recipes that those have of their own. */
export async function copyLineRecipes(
  tx: Transaction,
  copies: ReadonlyMap<string, { id: string }>,
  documentId: string,
) {
  const originals = await getRecipes(tx.db, [...copies.keys()]);
  for (const [originalId, { id }] of copies) {
    const recipe = originals.get(originalId);
    if (recipe) await saveRecipe(tx, { ...recipe, id }, documentId);
  }
}

/** Null for an item without a recipe. */
export async function getRecipeSummary(db: Database, itemId: string) {
  const recipe = (await getRecipes(db, [itemId])).get(itemId);
  if (!recipe) return null;
  const { ingredients } = recipe;
  const catalogue = await getCatalogue(db, [itemId, ...ingredients.map((each) => each.itemId)]);
  return {
    materials: ingredients.map(({ description }) => description),
    needsAttention:
      catalogue.get(itemId)?.unit !== recipe.unit ||
      ingredients.some((ingredient) => materialProblem(ingredient, catalogue)),
  };
}
