import type { Pace } from '@/pacing/pace';

import { Refusal } from './refusal';

const STEP = 65_536;
/** Plain ASCII says nothing of an encoding, so the detector reads on from just before the first accent. */
const SAMPLE = { size: 8_192, lead: 32 };
/** What spreadsheet programs save text in. Rarer encodings would only be wrong guesses on short lists. */
const DETECTED = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...[1250, 1251, 1252, 1253, 1254, 1255, 1256, 1257].map((page) => `windows-${page}`),
  ...['cp874', 'cp932', 'cp949', 'gb18030', 'big5hkscs'],
];
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f]/g;
const MOST_CONTROL_CHARACTERS = 0.02;

/** Turns bytes into text piece by piece. `end` gives what was left of an unfinished character. */
export interface Decoder {
  write(bytes: Uint8Array): string;
  end(): string | undefined;
}

/** The tables of all encodings are large, so they are loaded with the first text file. */
export async function createDecoder(encoding: string): Promise<Decoder> {
  const { encodingExists, getDecoder } = await import('iconv-lite/web');
  if (!encodingExists(encoding)) throw new Refusal('unknownEncoding');
  return getDecoder(encoding);
}

/** The detector is large, so it is loaded with the first text file. Null for bytes that are no text. */
export async function detectEncoding(bytes: Uint8Array, includeEncodings: string[], pace: Pace) {
  const start = Math.max(0, (await firstHighByte(bytes, pace)) - SAMPLE.lead);
  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes.subarray(start), {
    includeEncodings,
    maxBytes: SAMPLE.size,
  });
  return encoding && encoding.toLowerCase().replace(/-sig$/, '');
}

/** The detector's first call unpacks its tables, which takes Hermes over a second. This gets that done early. */
export async function prepareDetector(): Promise<void> {
  await detectEncoding(Uint8Array.of(0xe9), DETECTED, () => undefined);
}

/** A file's text, with every line ending as \n. */
export async function readText(bytes: Uint8Array, named: string | undefined, pace: Pace) {
  const encoding = named ?? (await detectEncoding(bytes, DETECTED, pace));
  if (!encoding) throw new Refusal('notASpreadsheet');
  const decoder = await createDecoder(encoding);
  const pieces: string[] = [];
  let endedInReturn = false;
  for (let at = 0; at < bytes.length; at += STEP) {
    const raw = decoder.write(bytes.subarray(at, at + STEP));
    const piece = raw.replace(CONTROL_CHARACTERS, '');
    if (raw.length - piece.length > 2 + raw.length * MOST_CONTROL_CHARACTERS) {
      throw new Refusal('notASpreadsheet');
    }
    const start = endedInReturn && piece.startsWith('\n') ? 1 : 0;
    pieces.push(piece.slice(start).split('\r\n').join('\n').split('\r').join('\n'));
    endedInReturn = piece.endsWith('\r');
    await pace(at / bytes.length);
  }
  if (decoder.end()) throw new Refusal('cutOff');
  return { text: pieces.join(''), encoding: encoding.toLowerCase() };
}

async function firstHighByte(bytes: Uint8Array, pace: Pace): Promise<number> {
  for (let at = 0; at < bytes.length; at += STEP) {
    const found = bytes.subarray(at, at + STEP).findIndex((byte) => byte > 127);
    if (found >= 0) return at + found;
    await pace();
  }
  return 0;
}

/** Each byte as the character of its number, for signatures and names. */
export function byteText(bytes: Uint8Array): string {
  return Reflect.apply(String.fromCharCode, null, bytes) as string;
}
