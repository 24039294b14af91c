import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type Reader, readPartOf } from './read-picked';

/** Writes what `next` gives, until it gives null, to where it takes none of the app's memory. */
export type Scratch = (next: () => Promise<Uint8Array | null>) => Promise<Reader['readPart']>;

const folder = () => new Directory(Paths.cache, 'scratch');
let written = 0;

export const writeScratch: Scratch = async (next) => {
  const file = new File(folder(), String(++written));
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (let piece = await next(); piece; piece = await next()) await handle.writeBytes(piece);
  } finally {
    handle.close();
  }
  return (start, end) => readPartOf(file, start, end);
};

export function clearScratch(): void {
  if (folder().exists) folder().delete();
}
