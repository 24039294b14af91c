import type { Bill } from '@/domain/bills/bill';
import { BILL_LIMITS, BillRefusal, type BillRefusalCode } from '@/domain/bills/refusal';
import { createPace, type Pace } from '@/pacing/pace';
import { MEGABYTE, Refusal, type RefusalCode } from '@/spreadsheet/read/refusal';

import { tradeFormatOf } from '../formats/file-kind';
import type { BillChoices, SpreadsheetPreview } from './sheets/choices';
import { readSpreadsheetBill } from './sheets/read-sheets';
import { readTradeBill, refuseZippedCatalogue } from './trade';

export * from './sheets/choices';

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

export interface BillPreview {
  bill: Bill;
  /** What the user can correct. Null for the trade's own formats, which leave nothing open. */
  spreadsheet: SpreadsheetPreview | null;
}

/** Reads a bill of any format, as its bytes decide. It rejects with a `BillRefusal`. */
export async function readBill(bytes: Uint8Array, pace?: Pace, choices?: BillChoices) {
  const { bill } = await previewBill(bytes, pace, choices);
  if (positionsIn(bill) === 0) throw new BillRefusal('noPositions');
  return bill;
}

/** Like `readBill`, but a spreadsheet may have no positions, since other columns can be chosen. */
export async function previewBill(
  bytes: Uint8Array,
  pace = createPace(),
  choices: BillChoices = {},
): Promise<BillPreview> {
  checkBillSize(bytes.length);
  try {
    const { bill, spreadsheet } = await readByFormat(bytes, pace, choices);
    const positions = positionsIn(bill);
    if (positions === 0 && !spreadsheet) throw new BillRefusal('noPositions');
    if (positions > BILL_LIMITS.positions || bill.entries.length > BILL_LIMITS.entries) {
      throw new BillRefusal('tooManyPositions');
    }
    return { bill, spreadsheet };
  } catch (error) {
    if (error instanceof Refusal) throw new BillRefusal(AS_BILL_REFUSAL[error.code], error.format);
    throw error;
  }
}

const positionsIn = ({ entries }: Bill) => entries.filter(({ kind }) => kind === 'position').length;

async function readByFormat(bytes: Uint8Array, pace: Pace, choices: BillChoices) {
  const format = tradeFormatOf(bytes);
  if (format) return { bill: await readTradeBill(format, bytes, pace), spreadsheet: null };
  refuseZippedCatalogue(bytes);
  return readSpreadsheetBill(bytes, choices, pace);
}
