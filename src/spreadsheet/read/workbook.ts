import { strFromU8 } from 'fflate';

import { createPace } from '@/pacing/pace';

import type { Sheet, Workbook } from './cells';
import { openCsv } from './csv';
import { LIMITS, MEGABYTE, Refusal } from './refusal';
import { openXlsx } from './xlsx';

const ZIP = 'PK\x03\x04';
/** The container of both .xls and encrypted .xlsx. */
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';
const ENCRYPTED_STREAM = 'Encrypt'.split('').join('\0');

/** Opens an .xlsx or a text file, as its bytes decide. Each sheet is read once, when asked for. */
export async function openWorkbook(bytes: Uint8Array, pace = createPace()): Promise<Workbook> {
  checkFileSize(bytes.length);
  const start = strFromU8(bytes.subarray(0, 8), true);
  if (start.startsWith('%PDF')) throw new Refusal('pdf');
  if (start.startsWith(COMPOUND_FILE)) {
    throw new Refusal(isEncrypted(bytes) ? 'passwordProtected' : 'oldExcel');
  }
  return keepingSheets(start.startsWith(ZIP) ? await openXlsx(bytes, pace) : openCsv(bytes));
}

/** For refusing a file by its size, before it is loaded. */
export function checkFileSize(size: number): void {
  if (size === 0) throw new Refusal('empty');
  if (size > LIMITS.fileMegabytes * MEGABYTE) throw new Refusal('tooLarge');
}

/** A compound file names its streams in UTF-16, at multiples of 128 bytes. */
function isEncrypted(bytes: Uint8Array): boolean {
  const first = ENCRYPTED_STREAM.charCodeAt(0);
  for (let at = 0; at < bytes.length; at += 128) {
    if (bytes[at] !== first) continue;
    const name = strFromU8(bytes.subarray(at, at + ENCRYPTED_STREAM.length), true);
    if (name === ENCRYPTED_STREAM) return true;
  }
  return false;
}

/** Keeps the sheet read last, so that memory does not grow with the number of sheets. */
function keepingSheets(workbook: Workbook): Workbook {
  let last: { index: number; encoding?: string; sheet: Sheet } | undefined;
  return {
    sheets: workbook.sheets,
    async readSheet(index, pace, encoding) {
      if (last?.index !== index || last.encoding !== encoding) {
        last = { index, encoding, sheet: await workbook.readSheet(index, pace, encoding) };
      }
      return last.sheet;
    },
  };
}
