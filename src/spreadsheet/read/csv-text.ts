import { detect } from 'chardet';

import type { Pace } from '@/pacing/pace';

import { Refusal } from './refusal';

const STEP = 65_536;
/** The detector is slow, and only bytes above 127 tell encodings apart. */
const SAMPLE = { size: 2048, lead: 128 };
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f]/g;
const MOST_CONTROL_CHARACTERS = 0.02;

/** Plain ASCII gives none. */
export async function detectEncoding(bytes: Uint8Array, pace: Pace): Promise<string | undefined> {
  for (let at = 0; at < bytes.length; at += STEP) {
    const first = firstHighByte(bytes, at, Math.min(at + STEP, bytes.length));
    await pace(0);
    if (first >= 0) return detect(sampleAround(bytes, first)) ?? undefined;
  }
  return undefined;
}

/**
 * The detector takes UTF-8 for Latin-1 unless it meets four characters beyond ASCII, and a list may
 * have a single "m²". So the sample shows it the first one three more times.
 */
function sampleAround(bytes: Uint8Array, first: number): Uint8Array {
  const rest = bytes.subarray(first, first + SAMPLE.size);
  const character = rest.subarray(0, rest.findIndex((byte) => byte < 128) + 1);
  const lead = bytes.subarray(Math.max(0, first - SAMPLE.lead), first);
  return Uint8Array.from([...character, ...character, ...character, ...lead, ...rest]);
}

function firstHighByte(bytes: Uint8Array, from: number, to: number): number {
  for (let at = from; at < to; at++) if (bytes[at]! > 127) return at;
  return -1;
}

/** The file's text, with every line ending as \n. */
export async function decodeText(bytes: Uint8Array, encoding: string | undefined, pace: Pace) {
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

function createDecoder(encoding: string | undefined) {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw new Refusal('unknownEncoding');
  }
}
