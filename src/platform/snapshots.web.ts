import { del, get, keys, set } from 'idb-keyval';

import type { Folder } from '@/store/db/installation';

export const snapshots: Folder = {
  list: () => keys<string>(),
  read: async (name) => (await get<Uint8Array>(name)) ?? new Uint8Array(),
  write: (name, bytes) => set(name, bytes),
  remove: (name) => del(name),
};
