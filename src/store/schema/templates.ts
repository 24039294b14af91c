import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TemplateLine } from '@/domain/templates/template';

import { flag, id, timestamps } from './columns';

export const templates = sqliteTable('templates', {
  id: id(),
  name: text().notNull(),
  isSample: flag(),
  currency: text().notNull(),
  roomCount: integer().notNull(),
  /** Headings and text lines are not counted. */
  lineCount: integer().notNull(),
  ...timestamps(),
  /** Last, so that a list of templates is read without them. */
  lines: text({ mode: 'json' }).$type<TemplateLine[]>().notNull(),
});
