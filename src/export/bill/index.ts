import type { Bid, Bill, ReturnedFile } from '@/domain/bills/bill';
import type { Pace } from '@/pacing/pace';

import { writeBc3 } from './trade/bc3';
import { writeD84 } from './trade/d84';
import { writeX84 } from './trade/x84';
import { returnWorkbook } from './workbook/return-workbook';

/**
 * The client's own file with the bid in it, or null for a format that cannot be written. `bill` is
 * what `readBill` made of `source`. It rejects with a `BillRefusal` where the format cannot hold the bid.
 */
export async function returnBill(
  source: Uint8Array,
  bill: Bill,
  bid: Bid,
  pace: Pace,
): Promise<ReturnedFile | null> {
  const { form } = bill;
  if (form?.format === 'gaeb-xml') return writeX84(bill, form, bid, pace);
  if (form?.format === 'gaeb-90') return writeD84(bill, form, bid, pace);
  if (form?.format === 'bc3') return writeBc3(source, form, bid, pace);
  if (bill.format !== 'xlsx') return null;
  return returnWorkbook(source, bill, bid, pace);
}
