import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PRICELIST_KINDS } from '@/domain/pricelist';

import { flag, id, optionalText } from './columns';

export const pricelists = sqliteTable('pricelists', {
  id: id(),
  name: text().notNull(),
  kind: text({ enum: PRICELIST_KINDS }).notNull(),
  /** Empty for a list that was made on the phone. */
  sourceFileName: optionalText(),
  importedAt: integer().notNull(),
  /** The import preview's choices as JSON, for the next re-import. */
  importChoices: text(),
  itemCount: integer().notNull().default(0),
  supplier: optionalText(),
  supplierEmail: optionalText(),
  isSample: flag(),
});

export const items = sqliteTable(
  'items',
  {
    id: id(),
    pricelistId: text()
      .notNull()
      .references(() => pricelists.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    search: text().notNull(),
    code: optionalText(),
    description: text().notNull(),
    repeatsDescription: flag(),
    unit: text().notNull(),
    unitPrice: integer(),
    cost: integer(),
    category: optionalText(),
    packSize: integer(),
    /** False for an item added on the phone, which a re-import leaves alone. */
    isImported: flag(),
    /** The price in the file. A unit price that differs was edited on the phone. */
    importedPrice: integer(),
    lastUsedAt: integer(),
  },
  (table) => [
    index('items_by_position').on(table.pricelistId, table.position),
    index('items_by_category').on(table.pricelistId, table.category, table.position),
    index('items_by_use').on(table.lastUsedAt).where(isNotNull(table.lastUsedAt)),
  ],
);
