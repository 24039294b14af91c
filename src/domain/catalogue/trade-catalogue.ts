// A trade catalogue can be too large to hold in memory, so its items are asked for a few at a time.
import type { Pace } from '@/pacing/pace';

import type { Price } from '../numbers/decimal';
import type { Fraction } from '../numbers/fraction';
import type { ItemFields } from './pricelist';

/** What one unit of work is made of. */
export interface Breakdown {
  /** Everything that is not bought by the unit: labour, plant and percentages on top. */
  labourCost: Price;
  materials: { item: ItemFields; quantity: Fraction }[];
}

export type TradeRejection =
  'noDescription' | 'priceNotANumber' | 'priceNegative' | 'priceTooLarge' | 'extraCells';

export interface TradeItem {
  kind: 'item';
  item: ItemFields;
  /** The key of its product group. Null where the files only change an item of the list. */
  group: string | null;
  /** The supplier adds something to this price, such as the day's price of copper. */
  hasSurcharge?: boolean;
  breakdown?: Breakdown;
}

/** What the files say of one code. */
export type TradeEntry =
  | TradeItem
  | { kind: 'rejected'; code: string; description: string; reason: TradeRejection }
  /** The supplier has deleted it, or the user leaves its product group out. */
  | { kind: 'withdrawn' }
  /** They have no article of this code, though they may have a price for it. */
  | { kind: 'absent' };

/** Every code in the files, numbered from 0 in their order. */
export interface Codes {
  readonly size: number;
  at(place: number): string;
  placeOf(code: string): number | undefined;
}

export interface TradeItems {
  codes: Codes;
  /** An entry for each code. Files that only change items start from their `lastVersions`. */
  read(
    codes: readonly string[],
    pace: Pace,
    lastVersions?: ReadonlyMap<string, ItemFields>,
  ): Promise<TradeEntry[]>;
}

const CODES_PER_STEP = 50;

/** Goes through a catalogue in order, leaving out the places that `isDone` names. */
export async function forEachEntry(
  items: TradeItems,
  pace: Pace,
  visit: (entries: TradeEntry[]) => Promise<void> | void,
  isDone: (place: number) => boolean = () => false,
): Promise<void> {
  for (let place = 0; place < items.codes.size;) {
    const codes: string[] = [];
    for (const end = Math.min(place + CODES_PER_STEP, items.codes.size); place < end; place++) {
      if (!isDone(place)) codes.push(items.codes.at(place));
    }
    await visit(await items.read(codes, () => pace()));
    await pace(place / items.codes.size);
  }
}
