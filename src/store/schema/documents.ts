import { isNotNull, sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { BillSource } from '@/domain/bills/source';
import type { PriceBreak } from '@/domain/catalogue/pricelist';
import type { Signature, TaxPart } from '@/domain/documents/document';
import { DOCUMENT_KINDS, DOCUMENT_STATUSES } from '@/domain/documents/kinds';
import {
  type BillMark,
  type Choice,
  LINE_KINDS,
  type MaterialPrice,
  type OptionState,
  type PriceOrigin,
} from '@/domain/documents/line';
import type { DraftRow } from '@/domain/measuring/draft-row';
import type { MeasureRow } from '@/domain/measuring/row';

import { cents, flag, id, optionalText, timestamps } from './columns';
import { projects } from './projects';

export const documents = sqliteTable(
  'documents',
  {
    id: id(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    parentId: text().references((): AnySQLiteColumn => documents.id, { onDelete: 'set null' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    title: text().notNull(),
    number: text(),
    date: text().notNull(),
    currency: text().notNull(),
    decimals: integer().notNull().default(2),
    ...timestamps(),

    discountRate: integer().notNull().default(0),
    discountAmount: cents(),
    agreedTotal: cents(),
    agreedSubtotal: cents(),
    earlierDiscountAmount: cents(),
    chargesTax: flag(),
    taxName: optionalText(),
    noTaxNote: optionalText(),
    vatRate: integer().notNull().default(0),
    taxParts: text({ mode: 'json' }).$type<TaxPart[]>().notNull().default([]),
    taxesMaterialsOnly: flag(),
    sellsAtList: flag(),
    validUntil: text(),
    depositRate: integer().notNull().default(0),
    terms: optionalText(),
    hasOwnRate: flag(),
    hasOwnDeposit: flag(),
    hasOwnTerms: flag(),
    showMeasurements: flag(),
    sectionTotalsOnly: flag(),
    signature: text({ mode: 'json' }).$type<Signature>(),

    supplier: optionalText(),
    supplierEmail: optionalText(),
    neededBy: text(),
    deliveryAddress: optionalText(),
    willCollect: flag(),
    showsPricesToSupplier: flag(),

    bill: text({ mode: 'json' }).$type<BillSource>(),
  },
  (table) => [
    uniqueIndex('documents_by_number').on(table.number),
    index('documents_by_project').on(table.projectId, table.kind, table.createdAt),
    index('documents_by_parent').on(table.parentId),
    index('documents_by_status').on(table.kind, table.status, table.validUntil),
  ],
);

export const lines = sqliteTable(
  'lines',
  {
    id: id(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    /** Positions leave gaps, so that a line can be put between two without moving either. */
    position: integer().notNull(),
    kind: text({ enum: LINE_KINDS }).notNull().default('work'),
    depth: integer().notNull().default(0),
    choice: text({ mode: 'json' }).$type<Choice>(),
    isAllowance: flag(),
    code: optionalText(),
    description: text().notNull(),
    note: optionalText(),
    unit: text().notNull(),
    quantity: integer().notNull(),
    unitPrice: integer(),
    cost: integer(),
    vatRate: integer(),
    materialShare: integer(),
    option: text().$type<OptionState>(),
    measurements: text({ mode: 'json' }).$type<MeasureRow[]>(),
    draftRows: text({ mode: 'json' }).$type<DraftRow[]>(),
    // No foreign key: deleting a pricelist must not so much as touch a line.
    sourceItemId: text(),
    sourcePrice: integer(),
    sourceCost: integer(),
    materialPrices: text({ mode: 'json' }).$type<MaterialPrice[]>(),
    creditedLineId: text(),
    creditAmount: cents(),
    rounding: integer().notNull().default(0),
    packSize: integer(),
    delivered: integer().notNull().default(0),
    breaks: text({ mode: 'json' }).$type<readonly PriceBreak[]>().notNull().default([]),
    bill: text({ mode: 'json' }).$type<BillMark>(),
    baseIds: text({ mode: 'json' }).$type<string[]>(),
    priceOrigin: text({ mode: 'json' }).$type<PriceOrigin>(),
  },
  (table) => [
    index('lines_by_document').on(table.documentId, table.position),
    index('headings_by_document')
      .on(table.documentId)
      .where(sql`${table.kind} = 'section'`),
    index('lines_by_unit').on(table.unit),
    index('lines_by_item').on(table.sourceItemId).where(isNotNull(table.sourceItemId)),
  ],
);

/** The clients' own files, each under its SHA-256, so that an estimate and its copies share one. */
export const billFiles = sqliteTable('bill_files', {
  id: id(),
  base64: text().notNull(),
});
