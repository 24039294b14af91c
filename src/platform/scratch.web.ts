import { readerOf } from './read-picked.web';
import type { Scratch } from './scratch';

/** A browser keeps blobs outside the page, and moves them to disk when memory is short. */
export const writeScratch: Scratch = async (next) => {
  const pieces: Blob[] = [];
  for (let piece = await next(); piece; piece = await next()) {
    pieces.push(new Blob([piece as Uint8Array<ArrayBuffer>]));
  }
  return readerOf({ file: new Blob(pieces) }).readPart;
};

/** A blob goes when nothing refers to it. */
export function clearScratch(): void {}
