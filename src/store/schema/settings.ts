import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TaxPart } from '@/domain/documents/document';
import { DEFAULT_NUMBER_PREFIX } from '@/domain/documents/numbering';

import { flag, id, optionalText } from './columns';

/** A single row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  companyName: optionalText(),
  headerLines: optionalText(),
  taxNumber: optionalText(),
  language: text().notNull(),
  currency: text().notNull(),
  chargesTax: flag().default(true),
  taxName: optionalText(),
  vatRate: integer(),
  taxParts: text({ mode: 'json' }).$type<TaxPart[]>().notNull().default([]),
  noTaxNote: optionalText(),
  purchaseTaxRate: integer(),
  numberPrefix: text().notNull().default(DEFAULT_NUMBER_PREFIX),
  nextEstimateNumber: integer().notNull().default(1),
  nextOrderNumber: integer().notNull().default(1),
  restartsYearly: flag(),
  counterYear: integer(),
  validDays: integer().default(30),
  depositRate: integer().notNull().default(0),
  terms: optionalText(),
  markup: integer(),
  marginFloor: integer(),
  showMargin: flag(),
  costsHidden: flag(),
});

/** Every number that has gone out. It has no foreign key, since it must outlast its document. */
export const sentNumbers = sqliteTable('sent_numbers', {
  /** The number itself. */
  id: id(),
  documentId: text().notNull(),
});
