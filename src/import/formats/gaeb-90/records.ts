// GAEB 90. A record is a line of 80 columns, with its type in the first two and a counter in the last six.
import { powerOfTen } from '@/domain/numbers/decimal';

const DIGITS = /^\d+$/;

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
