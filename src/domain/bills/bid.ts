import { type Line, shownQuantity } from '../documents/line';
import type { Bid, BidEntry, Bill } from './bill';
import { quantityOf } from './lines';

/** The lines that answer a bill's entries, by the entries' keys. */
export function linesByKey(lines: readonly Line[]): Map<string, Line> {
  const byKey = new Map<string, Line>();
  for (const line of lines) {
    const key = line.bill?.key;
    if (key && !byKey.has(key)) byKey.set(key, line);
  }
  return byKey;
}

/**
 * The estimate's prices for each position and percentage of its bill. A quantity that the client
 * fixed goes back as theirs, whatever the estimate has, and a deleted position goes back unpriced.
 */
export function bidOf(
  { entries }: Pick<Bill, 'entries'>,
  lines: readonly Line[],
  sender: Omit<Bid, 'entries'>,
): Bid {
  const byKey = linesByKey(lines);
  const answers = new Map<string, BidEntry>();
  for (const entry of entries) {
    const line = byKey.get(entry.key);
    if (entry.kind === 'percentage') {
      const rate = line?.kind === 'percent' ? shownQuantity(line) : null;
      answers.set(entry.key, { price: null, quantity: null, rate });
    } else if (entry.kind === 'position') {
      const work = line?.kind === 'work' ? line : null;
      const quantity = quantityOf(entry) ?? (work && shownQuantity(work));
      answers.set(entry.key, { price: work?.unitPrice ?? null, quantity, rate: null });
    }
  }
  return { ...sender, entries: answers };
}
