import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DraftRoom } from '@/domain/measuring/draft-room';
import { LENGTH_SYSTEMS } from '@/domain/measuring/length';
import type { Pitch } from '@/domain/measuring/pitch';
import type { Opening } from '@/domain/measuring/room';

import { id } from './columns';
import { projects } from './projects';

export const rooms = sqliteTable(
  'rooms',
  {
    id: id(),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    system: text({ enum: LENGTH_SYSTEMS }).notNull(),
    length: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    openings: text({ mode: 'json' }).$type<Opening[]>().notNull(),
    pitch: text({ mode: 'json' }).$type<Pitch>(),
    /** The room as it was typed, while it is not complete. Its sizes above are then 0. */
    draft: text({ mode: 'json' }).$type<DraftRoom>(),
    createdAt: integer().notNull(),
  },
  (table) => [index('rooms_by_project').on(table.projectId, table.createdAt)],
);
