import { forEachInSteps, type Pace } from '@/pacing/pace';

/** One file of all the pieces, made a few at a time. */
export async function joinBytes<Piece>(
  pieces: readonly Piece[],
  bytesOf: (piece: Piece, index: number) => Uint8Array,
  pace: Pace,
): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  let size = 0;
  await forEachInSteps(pieces, pace, (piece, index) => {
    const part = bytesOf(piece, index);
    parts.push(part);
    size += part.length;
  });
  const bytes = new Uint8Array(size);
  let at = 0;
  await forEachInSteps(parts, pace, (part) => {
    bytes.set(part, at);
    at += part.length;
  });
  return bytes;
}
