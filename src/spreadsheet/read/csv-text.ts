import { detect } from 'chardet';

import type { Pace } from './pace';
import { Refusal } from './refusal';

const STEP = 65_536;
/** The detector is slow, and only bytes above 127 tell encodings apart. */
const SAMPLE = { size: 2048, lead: 128 };
const SPACE = 0x20;
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f]/g;
const MOST_CONTROL_CHARACTERS = 0.02;

export async function detectEncoding(bytes: Uint8Array, pace: Pace): Promise<string> {
  let first = -1;
  for (let at = 0; at < bytes.length && first < 0; at += STEP) {
    first = firstHighByte(bytes, at, Math.min(at + STEP, bytes.length));
    await pace(0);
  }
  return (first >= 0 && detect(sampleAround(bytes, first))) || 'utf-8';
}

/**
 * The detector wants to meet four characters beyond ASCII before it is sure of UTF-8, and a list
 * may have a single "m²". So the sample starts with three more copies of the first.
 */
function sampleAround(bytes: Uint8Array, first: number): Uint8Array {
  const start = Math.max(0, first - SAMPLE.lead);
  const around = bytes.subarray(start, start + SAMPLE.size);
  const rest = around.subarray(first - start);
  const copy = [
    ...rest.subarray(
      0,
      rest.findIndex((byte) => byte < 128),
    ),
    SPACE,
  ];
  const sample = new Uint8Array(3 * copy.length + around.length);
  sample.set([...copy, ...copy, ...copy]);
  sample.set(around, 3 * copy.length);
  return sample;
}

function firstHighByte(bytes: Uint8Array, from: number, to: number): number {
  for (let at = from; at < to; at++) if ((bytes[at] as number) > 127) return at;
  return -1;
}

/** The file's text, with every line ending as \n. */
export async function decodeText(bytes: Uint8Array, encoding: string, pace: Pace) {
  const decoder = createDecoder(encoding);
  const pieces: string[] = [];
  let endedInReturn = false;
  for (let at = 0; at < bytes.length; at += STEP) {
    const raw = decoder.decode(bytes.subarray(at, at + STEP), { stream: true });
    const piece = raw.replace(CONTROL_CHARACTERS, '');
    if (raw.length - piece.length > 2 + raw.length * MOST_CONTROL_CHARACTERS) {
      throw new Refusal('notASpreadsheet');
    }
    const start = endedInReturn && piece.startsWith('\n') ? 1 : 0;
    pieces.push(piece.slice(start).split('\r\n').join('\n').split('\r').join('\n'));
    endedInReturn = piece.endsWith('\r');
    await pace(at / bytes.length);
  }
  return { text: pieces.join('') + decoder.decode(), encoding: decoder.encoding };
}

function createDecoder(encoding: string) {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new Refusal('unknownEncoding');
  }
}
