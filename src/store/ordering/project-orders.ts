import { and, eq, inArray } from 'drizzle-orm';

import type { CalendarDate } from '@/domain/numbers/calendar-date';
import { summariseOrders } from '@/domain/ordering/project-orders';

import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { headerColumns } from '../documents/read';
import { documents } from '../schema';
import { withLines } from './order';

/** Null until something has been ordered. */
export async function getProjectOrders(db: Database, projectId: string, today: CalendarDate) {
  const headers = await db
    .select(headerColumns)
    .from(documents)
    .where(
      and(eq(documents.projectId, projectId), inArray(documents.status, ['ordered', 'accepted'])),
    )
    .orderBy(documents.neededBy, documents.supplier);
  if (!headers.some(({ status }) => status === 'ordered')) return null;
  return summariseOrders(await withLines(db, headers), await getSettings(db), today);
}
