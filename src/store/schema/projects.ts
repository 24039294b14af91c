import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PROJECT_STATUSES } from '@/domain/directory/project';

import { flag, id, optionalText, timestamps } from './columns';

export const clients = sqliteTable(
  'clients',
  {
    id: id(),
    name: text().notNull(),
    company: optionalText(),
    email: optionalText(),
    phone: optionalText(),
    address: optionalText(),
    taxNumber: optionalText(),
    language: text(),
    notes: optionalText(),
    isSample: flag(),
    /** Folded name and company, which also orders the list. */
    nameSearch: text().notNull(),
    /** Folded address and phone number. */
    contactSearch: text().notNull(),
    ...timestamps(),
  },
  (table) => [index('clients_by_name').on(table.nameSearch)],
);

export const projects = sqliteTable(
  'projects',
  {
    id: id(),
    clientId: text()
      .notNull()
      .references(() => clients.id, { onDelete: 'restrict' }),
    name: text().notNull(),
    /** A sent document keeps its title, and these tell that it was an automatic one. */
    formerNames: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    siteAddress: optionalText(),
    status: text({ enum: PROJECT_STATUSES }).notNull(),
    startDate: text(),
    notes: optionalText(),
    isSample: flag(),
    search: text().notNull(),
    ...timestamps(),
  },
  (table) => [
    index('projects_by_client').on(table.clientId, table.updatedAt),
    index('projects_by_edit').on(table.updatedAt),
    index('projects_by_sample').on(table.isSample),
    index('projects_by_status').on(table.status, table.updatedAt),
  ],
);
