import type { Bid, Bill, ReturnedFile } from '@/domain/bills/bill';
import type { Pace } from '@/pacing/pace';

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
  switch (bill.format) {
    default:
      return null;
  }
}
