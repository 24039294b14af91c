import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OrderChoices } from '@/domain/ordering/choices';
import type { KeptRecipe, Placed } from '@/domain/ordering/orders';
import type { Ingredient } from '@/domain/ordering/recipe';

import { flag, id } from './columns';
import { documents } from './documents';

export const recipes = sqliteTable(
  'recipes',
  {
    /** An item's id or a line's. No foreign key: lines picked from an item outlive it. */
    id: id(),
    /** The estimate of a line that has a recipe of its own; null for an item's. */
    documentId: text().references(() => documents.id, { onDelete: 'cascade' }),
    unit: text().notNull(),
    labourCost: integer(),
    ingredients: text({ mode: 'json' }).$type<Ingredient[]>().notNull(),
  },
  (table) => [index('recipes_by_document').on(table.documentId)],
);

export const orderChoices = sqliteTable('order_choices', {
  /** The estimate's. */
  id: id().references(() => documents.id, { onDelete: 'cascade' }),
  choices: text({ mode: 'json' }).$type<OrderChoices>().notNull(),
});

export const orderRecords = sqliteTable('order_records', {
  /** The order's. */
  id: id().references(() => documents.id, { onDelete: 'cascade' }),
  placed: text({ mode: 'json' }).$type<Placed[]>().notNull(),
  keptRecipes: text({ mode: 'json' }).$type<KeptRecipe[]>().notNull(),
  extraIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** No foreign keys: each would be looked up for every item of a catalogue that is deleted. */
export const itemLinks = sqliteTable(
  'item_links',
  {
    /** Both items' ids, in order, so that a pair has one row. */
    id: id(),
    itemId: text().notNull(),
    unit: text().notNull(),
    otherId: text().notNull(),
    otherUnit: text().notNull(),
    isSame: flag(),
    quantity: integer().notNull(),
    replaces: integer().notNull(),
  },
  (table) => [
    index('item_links_by_item').on(table.itemId),
    index('item_links_by_other').on(table.otherId),
  ],
);
