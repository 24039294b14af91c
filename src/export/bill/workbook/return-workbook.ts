import type { Bid, Bill, ReturnedFile } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import { decimalsOf } from '@/domain/numbers/currency';
import { type Pace, stage } from '@/pacing/pace';
import { editWorkbook } from '@/spreadsheet/edit/editor';
import { Refusal } from '@/spreadsheet/read/refusal';

import { AmountAdder, type Placed } from './amounts';
import { writePercentage } from './percentages';
import { writePosition } from './positions';
import { shownNet, writeSums } from './sums';

/** The client's own .xlsx with the bid in its cells. Null for one too large to edit. */
export async function returnWorkbook(source: Uint8Array, bill: Bill, bid: Bid, pace: Pace) {
  try {
    return await writeBid(source, bill, bid, pace);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (error.code === 'unpacksTooLarge') return null;
    throw new BillRefusal('damaged');
  }
}

async function writeBid(
  source: Uint8Array,
  bill: Bill,
  bid: Bid,
  pace: Pace,
): Promise<ReturnedFile> {
  const book = await editWorkbook(source, stage(pace, 0, 0.3));
  const { sums = [] } = bill;
  const decimals = decimalsOf(bid.currency);
  const items = bill.entries.filter(
    (entry): entry is Placed => 'cell' in entry && Boolean(entry.cell),
  );
  const adder = new AmountAdder(book, sums);

  for (const item of items) {
    if (item.kind === 'position')
      writePosition(book, item, item.cell, bid.entries.get(item.key), decimals);
    await pace();
  }
  const byKey = new Map(items.map((item) => [item.key, item]));
  for (const item of items) {
    if (item.kind !== 'percentage') continue;
    const rate = bid.entries.get(item.key)?.rate ?? item.rate;
    const base = adder.formula(
      item.baseKeys.flatMap((key) => byKey.get(key) ?? []),
      'whole',
      item.cell.sheet,
    );
    if (rate !== null && base) writePercentage(book, item, rate, base, decimals);
    await pace();
  }
  await writeSums(book, sums, items, adder, decimals, pace);

  const bytes = await book.save(stage(pace, 0.4, 1));
  return {
    extension: book.hasMacros ? 'xlsm' : 'xlsx',
    bytes,
    net: shownNet(book, sums, decimals),
  };
}
