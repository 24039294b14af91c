import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, zlibInflate, zlibInflateInit2, ZStream } from 'pako';

import type { Pace } from '@/pacing/pace';

import { checksum } from './checksum';
import { LIMITS, MEGABYTE, Refusal } from './refusal';
import type { ZipEntry } from './zip';

export interface TextConsumer {
  write(text: string): void;
  /** Set once the rest of the text is of no use. */
  done?: boolean;
}

/** Fills the start of `piece` and answers how many bytes it holds, or null after the last. */
type Source = (piece: Uint8Array<ArrayBuffer>) => number | null;

const PIECE = 32_768;
const RAW_DEFLATE = -15;
/** Real sheets pack to a tenth or a twentieth. */
const HIGHEST_RATIO = 200;
/** A part past the limit may be ten rows and a million empty ones, so its start gets a chance. */
const OVERSIZED_ALLOWANCE = 8 * MEGABYTE;

/** Hands an entry's text to the consumer in pieces, and never holds it whole. */
export async function unpackText(entry: ZipEntry, consumer: TextConsumer, pace: Pace) {
  const next = unpacking(entry);
  const decoder = new TextDecoder();
  let unpacked = 0;
  for (let piece = next(); piece; piece = next()) {
    consumer.write(decoder.decode(piece, { stream: true }));
    if (consumer.done) return;
    await pace((unpacked += piece.length) / entry.size);
  }
}

/** Each call gives an entry's next bytes, which the call after it overwrites, or null at the end. */
export function unpacking(entry: ZipEntry): () => Uint8Array | null {
  const { data, size } = entry;
  const allowance = allowanceOf(entry);
  const fill = entry.deflated ? inflating(data) : copying(data);
  const piece = new Uint8Array(PIECE);
  let unpacked = 0;
  let sum = 0;

  return () => {
    const length = fill(piece);
    if (length === null) {
      if (sum !== entry.checksum) throw new Refusal('damaged');
      return null;
    }
    unpacked += length;
    if (unpacked > allowance) throw new Refusal(allowance < size ? 'unpacksTooLarge' : 'damaged');
    sum = checksum(piece.buffer, length, sum);
    return piece.subarray(0, length);
  };
}

/** The most that will be unpacked of an entry. */
export function allowanceOf({ data, size }: ZipEntry): number {
  const isOversized =
    size > LIMITS.unpackedMegabytes * MEGABYTE || size > data.length * HIGHEST_RATIO;
  return isOversized ? Math.min(size, OVERSIZED_ALLOWANCE) : size;
}

function inflating(data: Uint8Array): Source {
  const stream = new ZStream();
  let status = zlibInflateInit2(stream, RAW_DEFLATE);
  stream.input = data;
  return (piece) => {
    if (status === Z_STREAM_END) return null;
    stream.avail_in = Math.min(PIECE, data.length - stream.next_in);
    stream.output = piece;
    stream.next_out = 0;
    stream.avail_out = piece.length;
    status = zlibInflate(stream, Z_NO_FLUSH);
    if (status !== Z_OK && status !== Z_STREAM_END) throw new Refusal('damaged');
    return stream.next_out;
  };
}

function copying(data: Uint8Array): Source {
  let at = 0;
  return (piece) => {
    const bytes = data.subarray(at, (at += piece.length));
    piece.set(bytes);
    return bytes.length || null;
  };
}
