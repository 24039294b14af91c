import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DOCUMENT_KINDS } from '@/domain/documents/kinds';

import { id } from './columns';

/** Rows by the name of their table, as SQLite holds them. A table follows those that it refers to. */
export type Rows = Record<string, Record<string, string | number | null>[]>;

/** "Recently deleted". What is here has left its own tables, so no other query can meet it. */
export const deletions = sqliteTable('deletions', {
  id: id(),
  /** The id of the project, the document or the template. */
  recordId: text().notNull(),
  kind: text({ enum: ['project', 'template', ...DOCUMENT_KINDS] }).notNull(),
  name: text().notNull(),
  clientName: text().notNull(),
  /** The numbers of its documents, which no other document may take meanwhile. */
  numbers: text({ mode: 'json' }).$type<string[]>().notNull(),
  /** The lists that were made from a deleted estimate. They stay, and are linked to it again. */
  listIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  deletedAt: integer().notNull(),
  /** The version of the schema that its contents were taken from. */
  version: integer().notNull(),
  /** What it belonged to, outermost first, and last the record itself with all that it held. */
  contents: text({ mode: 'json' }).$type<Rows[]>().notNull(),
});
