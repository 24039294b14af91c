import { eq } from 'drizzle-orm';

import { completeRoom, type DraftRoom, type Room } from '@/domain/measuring/draft-room';

import type { Database, Transaction } from '../db/store';
import { rooms } from '../schema';
import { touchProject } from './projects';

export async function listRooms(db: Database, projectId: string): Promise<Room[]> {
  const rows = await db
    .select()
    .from(rooms)
    .where(eq(rooms.projectId, projectId))
    .orderBy(rooms.createdAt);
  return rows.map(({ draft, createdAt: _createdAt, ...room }) => ({ ...room, ...draft }));
}

const NO_SIZES = { length: 0, width: 0, height: 0, openings: [], pitch: null };

/** Lines hold copies of a room's sizes, so saving or deleting it changes no estimate by itself. */
export async function saveRoom(
  tx: Transaction,
  projectId: string,
  typed: DraftRoom,
  id = tx.newId(),
) {
  const { name, system, length, width, height, openings, pitch } = typed;
  // The column cannot be empty, so a roof without a height is kept as it was typed.
  const checked = completeRoom(typed);
  const complete = checked?.height ? { ...checked, height: checked.height } : null;
  const draft = complete ? null : { name, system, length, width, height, openings, pitch };
  const fields = { ...(complete ?? { name, system, ...NO_SIZES }), draft };
  await tx.db
    .insert(rooms)
    .values({ ...fields, id, projectId, createdAt: tx.now })
    .onConflictDoUpdate({ target: rooms.id, set: fields });
  await touchProject(tx, projectId);
}

export async function deleteRoom(tx: Transaction, { id, projectId }: Room) {
  await tx.db.delete(rooms).where(eq(rooms.id, id));
  await touchProject(tx, projectId);
}
