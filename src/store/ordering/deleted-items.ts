import {
  and,
  eq,
  exists,
  inArray,
  isNull,
  ne,
  notExists,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { isForClient } from '@/domain/documents/kinds';
import { recipeOfItself } from '@/domain/ordering/recipe';

import { upsertRows } from '../db/bulk';
import type { Database, Transaction } from '../db/store';
import { isKindThat } from '../documents/read';
import { ITEM_COLUMNS } from '../pricelists/read';
import { documents, items, lines, pricelists, recipes } from '../schema';

/** The items of the lines in Recently deleted, which may come back. */
const AWAITED = sql`(
  SELECT atom FROM deletions, json_tree(deletions.contents)
  WHERE key = 'source_item_id' AND atom IS NOT NULL)`;

/**
 * Call it before items are deleted. Only its item says that a line sells a material, so such an
 * item leaves a recipe behind, and the line is still ordered and flagged like any that has gone.
 */
export async function keepSoldMaterials(db: Database, deleted: SQL) {
  const selling = db
    .select({ id: lines.id })
    .from(lines)
    .innerJoin(documents, eq(documents.id, lines.documentId))
    .where(and(eq(lines.sourceItemId, items.id), isKindThat(isForClient)));
  const sold = await db
    .select(ITEM_COLUMNS)
    .from(items)
    .innerJoin(pricelists, eq(pricelists.id, items.pricelistId))
    .where(
      and(deleted, ne(pricelists.kind, 'service'), or(exists(selling), inArray(items.id, AWAITED))),
    );
  await upsertRows(db, recipes, sold.map(recipeOfItself));
}

/** A deleted item's recipe is kept only for as long as a line still follows it. */
export async function deleteUnusedRecipes({ db }: Transaction) {
  const following = db
    .select({ id: lines.id })
    .from(lines)
    .where(eq(lines.sourceItemId, recipes.id));
  await db
    .delete(recipes)
    .where(
      and(
        isNull(recipes.documentId),
        notInArray(recipes.id, db.select({ id: items.id }).from(items)),
        notExists(following),
        notInArray(recipes.id, AWAITED),
      ),
    );
}
