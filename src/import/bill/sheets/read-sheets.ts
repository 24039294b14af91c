import type { Bill } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { Pace } from '@/pacing/pace';
import type { Workbook } from '@/spreadsheet/read/cells';

import type { BillChoices, SpreadsheetPreview } from './choices';

export async function readSpreadsheetBill(
  workbook: Workbook,
  choices: BillChoices,
  pace: Pace,
): Promise<{ bill: Bill; spreadsheet: SpreadsheetPreview }> {
  throw new BillRefusal('noPositions');
}
