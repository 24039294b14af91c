import type { Reader } from './read-picked';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export function readerOf({ file }: { file?: Blob }): Reader {
  const blob = file ?? new Blob();
  return { read: () => bytesOf(blob), readPart: (start, end) => bytesOf(blob.slice(start, end)) };
}
