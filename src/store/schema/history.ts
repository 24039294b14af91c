import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { type Printable, upgraded } from '@/domain/documents/printable';

import { flag, id } from './columns';
import { documents } from './documents';

/** The logo in use, and earlier ones for as long as a kept copy shows them. */
export const logos = sqliteTable('logos', {
  id: id(),
  isCurrent: flag(),
  format: text({ enum: ['png', 'jpeg'] }).notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  base64: text().notNull(),
});

/** Stored as it was made, and read in today's shape. */
const printable = customType<{ data: Printable; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (json) => upgraded(JSON.parse(json)),
});

/** What a reader saw. A document that is sent again unchanged shares the one that it has. */
export const printables = sqliteTable(
  'printables',
  {
    id: id(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    printable: printable().notNull(),
  },
  (table) => [index('printables_by_document').on(table.documentId)],
);

/** Each time that a document was sent or accepted, or an order copied for the office. */
export const sentCopies = sqliteTable(
  'sent_copies',
  {
    id: id(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    logoId: text().references(() => logos.id, { onDelete: 'set null' }),
    event: text({ enum: ['sent', 'accepted', 'office'] }).notNull(),
    createdAt: integer().notNull(),
    // These three repeat the printable, so that a list of copies need not read it.
    fingerprint: text().notNull(),
    total: text().notNull(),
    signer: text().notNull(),
    printableId: text()
      .notNull()
      .references(() => printables.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('sent_copies_by_document').on(table.documentId, table.createdAt),
    index('sent_copies_by_logo').on(table.logoId),
    index('sent_copies_by_printable').on(table.printableId),
  ],
);
