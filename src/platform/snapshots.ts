import { Directory, File, Paths } from 'expo-file-system';

import type { Folder } from '@/store/db/installation';

import { writeWhole } from './cache-file';

// The folder keeps the name that the first release gave it.
const folder = () => new Directory(Paths.document, 'copies');

let lastWrite: Promise<unknown> = Promise.resolve();

export const snapshots: Folder = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: (name) => new File(folder(), name).bytes(),
  remove: async (name) => new File(folder(), name).delete(),

  /** One after another, since each goes through the same partial file. */
  write(name, bytes) {
    const writing = lastWrite.then(() => writeThenName(name, bytes));
    lastWrite = writing.catch(() => undefined);
    return writing;
  },
};

/** A file takes its name only once it is whole. */
async function writeThenName(name: string, bytes: Uint8Array) {
  folder().create({ idempotent: true });
  const partial = new File(folder(), 'partial');
  try {
    await writeWhole(partial, bytes);
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
  partial.rename(name);
}
