import { File, Paths } from 'expo-file-system';

import type { OutgoingFile } from './outgoing';

/** Other apps take a file by its address, and show its name to whoever receives it. */
export async function cacheFile({ name, bytes }: OutgoingFile): Promise<string> {
  const file = new File(Paths.cache, name);
  await writeWhole(file, bytes);
  return file.uri;
}

export async function writeWhole(file: File, bytes: Uint8Array): Promise<void> {
  await file.write(bytes);
  // Android writes what fits and reports no error when the rest does not.
  if (file.size !== bytes.length) throw new Error('No space left on device');
}
