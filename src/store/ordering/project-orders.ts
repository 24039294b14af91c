import { and, eq, or } from 'drizzle-orm';

import { isForClient, isForSupplier } from '@/domain/documents/kinds';
import type { CalendarDate } from '@/domain/numbers/calendar-date';
import { hasGoneOut } from '@/domain/ordering/orders';
import { summariseOrders } from '@/domain/ordering/project-orders';

import type { Database } from '../db/store';
import { getSettings } from '../directory/settings';
import { headerColumns, isKindThat } from '../documents/read';
import { documents } from '../schema';
import { withLines } from './job-orders';

/** Null until an order has gone out. */
export async function getProjectOrders(db: Database, projectId: string, today: CalendarDate) {
  const headers = await db
    .select(headerColumns)
    .from(documents)
    .where(
      and(
        eq(documents.projectId, projectId),
        or(isKindThat(isForSupplier), eq(documents.status, 'accepted')),
      ),
    )
    .orderBy(documents.neededBy, documents.supplier);
  const orders = (await withLines(db, headers.filter(isForSupplier))).filter(hasGoneOut);
  if (orders.length === 0) return null;
  const accepted = await withLines(db, headers.filter(isForClient));
  return summariseOrders({ orders, accepted }, await getSettings(db), today);
}
