import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { OrderChoices } from '@/domain/ordering/choices';
import type { Ingredient } from '@/domain/ordering/recipe';

import { id } from './columns';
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
