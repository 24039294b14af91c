import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';

export interface Reader {
  read: () => Promise<Uint8Array>;
  /** For a file that is too large to hold in memory. */
  readPart: (start: number, end: number) => Promise<Uint8Array>;
}

/** Up to this size a file is simply held in memory while its parts are read. */
const SMALL_BYTES = 10 * 1024 * 1024;

export function readerOf({ uri, size = 0 }: DocumentPickerAsset, place: number): Reader {
  let whole: Promise<Uint8Array> | undefined;
  let local: Promise<File> | undefined;
  const read = () => new File(uri).bytes();
  return {
    read: () => whole ?? read(),
    async readPart(start, end) {
      if (size <= SMALL_BYTES) return (await (whole ??= read())).subarray(start, end);
      return readPartOf(await (local ??= seekable(uri, place)), start, end);
    },
  };
}

export async function readPartOf(file: File, start: number, end: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/** What another Android app provides may be readable only from its start. The next pick overwrites the copy. */
async function seekable(uri: string, place: number): Promise<File> {
  if (!uri.startsWith('content:')) return new File(uri);
  const copy = new File(Paths.cache, `picked-${place}`);
  await new File(uri).copy(copy, { overwrite: true });
  return copy;
}
