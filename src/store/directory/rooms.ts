import { eq } from 'drizzle-orm';

import type { Room, RoomFields } from '@/domain/measuring/room';

import type { Database, Transaction } from '../db/store';
import { rooms } from '../schema';
import { touchProject } from './projects';

export function listRooms(db: Database, projectId: string): Promise<Room[]> {
  return db.select().from(rooms).where(eq(rooms.projectId, projectId)).orderBy(rooms.createdAt);
}

/** Lines hold copies of a room's sizes, so changing or deleting it changes no estimate. */
export async function saveRoom(
  tx: Transaction,
  projectId: string,
  fields: RoomFields,
  id?: string,
) {
  const { db, now, newId } = tx;
  if (id) await db.update(rooms).set(fields).where(eq(rooms.id, id));
  else await db.insert(rooms).values({ ...fields, id: newId(), projectId, createdAt: now });
  await touchProject(tx, projectId);
}

export async function deleteRoom(tx: Transaction, { id, projectId }: Room) {
  await tx.db.delete(rooms).where(eq(rooms.id, id));
  await touchProject(tx, projectId);
}
