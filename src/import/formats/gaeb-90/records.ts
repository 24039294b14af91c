// GAEB 90. A record is a line of 80 columns, with its type in the first two and a counter in the last six.
import { powerOfTen } from '@/domain/numbers/decimal';
import { type Pace, stage } from '@/pacing/pace';
import { byteText, readText } from '@/spreadsheet/read/text';

const DIGITS = /^\d+$/;
const WIDTH = 80;
/** The share of the work that is turning bytes into text. */
const DECODING = 0.2;
const PIECE = 8_192;
const RECORDS_PER_STEP = 100;
const ENOUGH_LETTERS = 200;
/**
 * The bytes of ä, ö, ü and ß in the prescribed encoding, and in the two that programs use all the
 * same. After an m, Windows' ü is the prescribed encoding's ³.
 */
const LETTERS = {
  dos: /[\x81\x84\x8e\x94\x99\x9a\xe1]/g,
  windows: /[\xb2\xb3\xc4\xd6\xdc\xdf\xe4\xf6]|[^m]\xfc/g,
  utf8: /[\xc2\xc3][\x80-\xbf]/g,
};

/** The general detector takes "Straße" for "Straáe" in a short file, but these files are all German. */
async function encodingOf(bytes: Uint8Array, pace: Pace): Promise<string> {
  let [dos, windows, utf8] = [0, 0, 0];
  for (let at = 0; at < bytes.length && dos + windows + utf8 < ENOUGH_LETTERS; at += PIECE) {
    const piece = byteText(bytes.subarray(at, at + PIECE));
    const count = (letters: RegExp) => piece.match(letters)?.length ?? 0;
    dos += count(LETTERS.dos);
    windows += count(LETTERS.windows);
    utf8 += count(LETTERS.utf8);
    await pace();
  }
  if (utf8 > 0 && utf8 >= Math.max(dos, windows)) return 'utf-8';
  return windows > dos ? 'windows-1252' : 'cp850';
}

export async function forEachRecord(
  bytes: Uint8Array,
  pace: Pace,
  visit: (record: string) => void,
) {
  const { text } = await readText(bytes, await encodingOf(bytes, pace), stage(pace, 0, DECODING));
  const reading = stage(pace, DECODING, 1);
  for (let [at, lines] = [0, 0]; at < text.length; lines++) {
    const end = text.indexOf('\n', at) + 1 || text.length + 1;
    const record = text.slice(at, Math.min(end - 1, at + WIDTH));
    if (record.trim() !== '') visit(record);
    at = end;
    if (lines % RECORDS_PER_STEP === 0) await reading(at / text.length);
  }
}

/** Columns count from 1 and include the last, as in the format's tables. */
export const columns = (record: string, first: number, last: number) =>
  record.slice(first - 1, last);

export const field = (record: string, first: number, last = first) =>
  columns(record, first, last).trim();

/**
 * The digits in those columns, with zeros added to reach our scale. The column before them holds
 * the sign. Undefined if they are blank, and null if they are not a number.
 */
export function figure(record: string, first: number, last: number, zeros = 0) {
  if (field(record, first, last) === '') return undefined;
  const digits = columns(record.padEnd(last), first, last).trimStart();
  if (!DIGITS.test(digits)) return null;
  return BigInt(digits) * powerOfTen(zeros) * (record[first - 2] === '-' ? -1n : 1n);
}

/** Cuts the nine columns of a number as the file's mask says: `1122PPPPI` is two levels, a position and an index. */
export function numberParts(record: string, mask: string): string[] {
  const number = columns(record, 3, 11);
  const parts: string[] = [];
  let at = 0;
  for (const group of mask.match(/(.)\1*/g) ?? []) {
    if (group[0] !== '0') parts.push(number.slice(at, at + group.length).trim());
    at += group.length;
  }
  return parts;
}
