import type { Bill } from '@/domain/bills/bill';
import { BILL_LIMITS, BillRefusal, type BillRefusalCode } from '@/domain/bills/refusal';
import { createPace, type Pace } from '@/pacing/pace';
import { MEGABYTE, Refusal, type RefusalCode } from '@/spreadsheet/read/refusal';
import { openWorkbook } from '@/spreadsheet/read/workbook';

import { tradeFormatOf } from '../formats/file-kind';

/** The spreadsheet reader's messages speak of pricelists. */
const AS_BILL_REFUSAL: Record<RefusalCode, BillRefusalCode> = {
  empty: 'empty',
  tooLarge: 'tooLarge',
  tooManyRows: 'tooManyPositions',
  unpacksTooLarge: 'tooLarge',
  otherFormat: 'otherFormat',
  picture: 'pdfOrPicture',
  pdf: 'pdfOrPicture',
  passwordProtected: 'passwordProtected',
  damaged: 'damaged',
  cutOff: 'damaged',
  notASpreadsheet: 'unreadable',
  unknownEncoding: 'unreadable',
};

/** For refusing a file by its size, before it is loaded. */
export function checkBillSize(size: number): void {
  if (size === 0) throw new BillRefusal('empty');
  if (size > BILL_LIMITS.megabytes * MEGABYTE) throw new BillRefusal('tooLarge');
}

/** Reads a bill of any format, as its bytes decide. It rejects with a `BillRefusal`. */
export async function readBill(bytes: Uint8Array, pace = createPace()): Promise<Bill> {
  checkBillSize(bytes.length);
  try {
    const bill = await readByFormat(bytes, pace);
    const positions = bill.entries.filter(({ kind }) => kind === 'position').length;
    if (positions === 0) throw new BillRefusal('noPositions');
    if (positions > BILL_LIMITS.positions || bill.entries.length > BILL_LIMITS.entries) {
      throw new BillRefusal('tooManyPositions');
    }
    return bill;
  } catch (error) {
    if (error instanceof Refusal) throw new BillRefusal(AS_BILL_REFUSAL[error.code], error.format);
    throw error;
  }
}

async function readByFormat(bytes: Uint8Array, pace: Pace): Promise<Bill> {
  const format = tradeFormatOf(bytes);
  if (format === 'DATANORM') throw new BillRefusal('isCatalogue', format);
  if (format) throw new BillRefusal('otherFormat', format);
  await openWorkbook(bytes, pace);
  throw new BillRefusal('noPositions');
}
