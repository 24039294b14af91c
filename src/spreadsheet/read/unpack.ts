import { Inflate } from 'fflate';

import type { Pace } from './pace';
import { LIMITS, MEGABYTE, Refusal } from './refusal';
import type { ZipEntry } from './zip';

export interface TextConsumer {
  write(text: string): void;
  /** Set once the rest of the text is of no use. */
  done?: boolean;
}

const PACKED_STEP = 4096;
const TEXT_STEP = 32_768;
/** A part past the limit may be ten rows and a million empty ones, so its start gets a chance. */
const OVERSIZED_ALLOWANCE = 16 * MEGABYTE;

/** Hands an entry's text to the consumer in pieces, and never holds it whole. */
export async function unpackText(entry: ZipEntry, consumer: TextConsumer, pace: Pace) {
  const { data, size } = entry;
  const allowance = size > LIMITS.unpackedMegabytes * MEGABYTE ? OVERSIZED_ALLOWANCE : size;
  const unpack = entry.deflated ? createInflater() : (stored: Uint8Array) => stored;
  const decoder = new TextDecoder();
  let unpacked = 0;

  for (let at = 0; at < data.length; at += PACKED_STEP) {
    const bytes = unpack(data.subarray(at, at + PACKED_STEP), at + PACKED_STEP >= data.length);
    unpacked += bytes.length;
    if (unpacked > allowance) throw new Refusal(allowance < size ? 'unpacksTooLarge' : 'damaged');
    for (let from = 0; from < bytes.length; from += TEXT_STEP) {
      consumer.write(decoder.decode(bytes.subarray(from, from + TEXT_STEP), { stream: true }));
      if (consumer.done) return;
      await pace(at / data.length);
    }
  }
  if (unpacked !== size) throw new Refusal('damaged');
}

function createInflater() {
  let output: Uint8Array;
  const inflate = new Inflate((bytes) => (output = bytes));
  return (packed: Uint8Array, isLast: boolean) => {
    try {
      inflate.push(packed, isLast);
    } catch {
      throw new Refusal('damaged');
    }
    return output;
  };
}
