import { createPace, type Pace } from '@/pacing/pace';

import type { Sheet, Workbook } from './cells';
import { openCsv } from './csv';
import { refuseByStart } from './other-formats';
import { LIMITS, MEGABYTE, Refusal } from './refusal';
import { openOds } from './sheetjs/ods';
import { openXls } from './sheetjs/xls';
import { byteText } from './text';
import { openXlsx } from './xlsx';
import { isZip, listZip } from './zip';

/** The container of .xls, .doc and encrypted .xlsx. */
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';

export type WorkbookFile = Workbook & { format: 'xlsx' | 'xls' | 'ods' | 'csv' };

/** Opens an .xlsx, .xls, .ods or text file, as its bytes decide. Each sheet is read only once. */
export async function openWorkbook(bytes: Uint8Array, pace = createPace()): Promise<WorkbookFile> {
  checkFileSize(bytes.length);
  return keepingSheets(await open(bytes, pace));
}

/** For refusing a file by its size, before it is loaded. */
export function checkFileSize(size: number): void {
  if (size === 0) throw new Refusal('empty');
  if (size > LIMITS.fileMegabytes * MEGABYTE) throw new Refusal('tooLarge');
}

async function open(bytes: Uint8Array, pace: Pace): Promise<WorkbookFile> {
  if (isZip(bytes)) {
    const zip = listZip(bytes);
    if (!zip.has('content.xml')) return { ...(await openXlsx(zip, pace)), format: 'xlsx' };
    return { ...(await openOds(zip, pace)), format: 'ods' };
  }
  const start = byteText(bytes.subarray(0, 256));
  if (!start.startsWith(COMPOUND_FILE)) {
    refuseByStart(start);
    return { ...openCsv(bytes), format: 'csv' };
  }
  if (hasStream(bytes, 'EncryptedPackage')) throw new Refusal('passwordProtected');
  const isWorkbook = hasStream(bytes, 'workbook') || hasStream(bytes, 'book');
  if (!isWorkbook && hasStream(bytes, 'WordDocument')) throw new Refusal('otherFormat', 'Word');
  return { ...(await openXls(bytes)), format: 'xls' };
}

/** A compound file names its streams in UTF-16, at multiples of 128 bytes. */
function hasStream(bytes: Uint8Array, name: string): boolean {
  const wanted = `${name.toLowerCase().split('').join('\0')}\0\0`;
  for (let at = 0; at < bytes.length; at += 128) {
    if ((bytes[at]! | 32) !== wanted.charCodeAt(0)) continue;
    if (byteText(bytes.subarray(at, at + wanted.length)).toLowerCase() === wanted) return true;
  }
  return false;
}

function keepingSheets(workbook: WorkbookFile): WorkbookFile {
  const kept = new Map<number, { encoding?: string; sheet: Sheet }>();
  return {
    ...workbook,
    async readSheet(index, pace, encoding) {
      const known = kept.get(index);
      if (known && known.encoding === encoding) return known.sheet;
      const sheet = await workbook.readSheet(index, pace, encoding);
      kept.set(index, { encoding, sheet });
      return sheet;
    },
  };
}
