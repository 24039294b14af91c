import { Directory, File, Paths } from 'expo-file-system';

import type { Folder } from '@/store/db/installation';

import { writeWhole } from './cache-file';

// The folder keeps the name that the first release gave it.
const folder = () => new Directory(Paths.document, 'copies');

export const snapshots: Folder = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: (name) => new File(folder(), name).bytes(),
  remove: async (name) => new File(folder(), name).delete(),

  async write(name, bytes) {
    folder().create({ idempotent: true });
    // It takes its name only once it is whole.
    const partial = new File(folder(), 'partial');
    try {
      await writeWhole(partial, bytes);
    } catch (error) {
      if (partial.exists) partial.delete();
      throw error;
    }
    partial.rename(name);
  },
};
