import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Printable } from '@/domain/documents/printable';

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

/** What the reader saw, each time that a document was sent or accepted. */
export const sentCopies = sqliteTable(
  'sent_copies',
  {
    id: id(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    logoId: text().references(() => logos.id, { onDelete: 'set null' }),
    event: text({ enum: ['sent', 'accepted'] }).notNull(),
    createdAt: integer().notNull(),
    // These three repeat the printable, so that a list of copies need not read it.
    edition: text().notNull(),
    total: text().notNull(),
    signer: text().notNull(),
    printable: text({ mode: 'json' }).$type<Printable>().notNull(),
  },
  (table) => [
    index('sent_copies_by_document').on(table.documentId, table.createdAt),
    index('sent_copies_by_logo').on(table.logoId),
  ],
);
