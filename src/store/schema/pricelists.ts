import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Discount } from '@/domain/catalogue/discounts';
import { type ItemFields, type ItemPrices, PRICELIST_KINDS } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';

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
  /** These three sum up its items, so that no screen has to read them all. */
  itemCount: integer().notNull().default(0),
  categories: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  units: text({ mode: 'json' }).$type<Unit[]>().notNull().default([]),
  supplier: optionalText(),
  supplierEmail: optionalText(),
  deliveryCharge: integer(),
  freeDeliveryFrom: integer(),
  /** "My discount". It is already taken off the prices of the items. */
  discounts: text({ mode: 'json' }).$type<readonly Discount[]>().notNull().default([]),
  isSample: flag(),
});

export const items = sqliteTable(
  'items',
  {
    id: id(),
    pricelistId: text()
      .notNull()
      .references(() => pricelists.id, { onDelete: 'cascade' }),
    /** Never changes, since the search index refers to it. */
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
    parentText: optionalText(),
    longText: optionalText(),
    fullPrice: integer(),
    breaks: text({ mode: 'json' }).$type<ItemPrices['breaks']>().notNull().default([]),
    listPrice: integer(),
    isNet: flag(),
    discountGroup: optionalText(),
    /** Its prices before "My discount", where that has changed them. */
    quoted: text({ mode: 'json' }).$type<ItemPrices>(),
    taxRate: integer(),
    labour: integer(),
    material: integer(),
    barcode: optionalText(),
    makerCode: optionalText(),
    /** False for an item added on the phone, which a re-import leaves alone. */
    isImported: flag(),
    /** The price in the file. A unit price that differs was edited on the phone. */
    importedPrice: integer(),
    /** What the file had in the other fields that the user has corrected since. */
    importedFields: text({ mode: 'json' }).$type<Partial<ItemFields>>(),
    lastUsedAt: integer(),
  },
  (table) => [
    index('items_by_position').on(table.pricelistId, table.position),
    index('items_by_category').on(table.pricelistId, table.category, table.position),
    index('items_by_use')
      .on(table.pricelistId, table.lastUsedAt)
      .where(isNotNull(table.lastUsedAt)),
    // These two find the same thing at another supplier.
    index('items_by_barcode')
      .on(table.barcode)
      .where(sql`barcode <> ''`),
    index('items_by_maker_code')
      .on(sql`upper(maker_code)`)
      .where(sql`maker_code <> ''`),
  ],
);

/** The search index: which items of a list hold a run of up to three letters. */
export const itemGrams = sqliteTable(
  'item_grams',
  {
    id: integer().primaryKey(),
    pricelistId: text()
      .notNull()
      .references(() => pricelists.id, { onDelete: 'cascade' }),
    gram: text().notNull(),
    itemCount: integer().notNull(),
    /** From each item's position to the next, which is shorter to write than the positions. */
    gaps: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [index('item_grams_by_list').on(table.pricelistId, table.gram, table.itemCount)],
);
