import type { Room } from '@/domain/measuring/draft-room';
import type { Store } from '@/store/db/store';
import { saveRoom } from '@/store/directory/rooms';

const pending = new WeakMap<Store, Map<string, Room>>();

/** Saves a room as it is typed. Until that is done, it is among those that a closing page rescues. */
export async function keepRoom(store: Store, room: Room): Promise<void> {
  const rooms = pending.get(store) ?? new Map<string, Room>();
  pending.set(store, rooms.set(room.id, room));
  try {
    await store.write(saveRoom, room.projectId, room, room.id);
  } finally {
    if (rooms.get(room.id) === room) rooms.delete(room.id);
  }
}

export function unsavedRooms(store: Store): Room[] {
  return [...(pending.get(store)?.values() ?? [])];
}
