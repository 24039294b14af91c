// GAEB 90. A record is a line of 80 columns, with its type in the first two and a counter in the last six.
import { BillRefusal } from '@/domain/bills/refusal';
import { powerOfTen } from '@/domain/numbers/decimal';
import { type Pace, stage } from '@/pacing/pace';
import { detectEncoding, readText } from '@/spreadsheet/read/text';

const DIGITS = /^\d+$/;
const WIDTH = 80;
/** The share of the work that is turning bytes into text. */
const DECODING = 0.2;
const RECORDS_PER_STEP = 100;
/** The usual one, and the two that a file has after an editor or a newer program saved it. */
const ENCODINGS = ['cp850', 'windows-1252', 'utf-8', 'utf-8-sig'];

export async function forEachRecord(
  bytes: Uint8Array,
  pace: Pace,
  visit: (record: string) => void,
) {
  const encoding = await detectEncoding(bytes, ENCODINGS, pace);
  if (!encoding) throw new BillRefusal('unreadable');
  const { text } = await readText(bytes, encoding, stage(pace, 0, DECODING));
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
