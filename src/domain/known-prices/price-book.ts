import type { Pace } from '@/pacing/pace';

import type { Line, WorkLine } from '../documents/line';
import type { Price } from '../numbers/decimal';
import { forEachText, type KnownPrice, wordingOf, workKey } from './known-price';
import { LikenessIndex } from './likeness/likeness';
import { SameWork } from './same-work';

const LIKELIEST = 3;
/** How many prices of the same work tell what is usual: its items, and then its latest lines. */
const USUAL_FROM = 7;
/** How many times dearer or cheaper is far from the same work, and from work that is only like it. */
const FAR_FROM_SAME = 1.5;
const FAR_FROM_ALIKE = 3;
/** Work that is less alike says nothing about a price. */
const ALIKE = 0.4;

export interface UnusualPrice {
  line: WorkLine;
  price: Price;
  usual: Price;
}

/** All that the user has priced before, to suggest prices from and to hold new ones against. */
export class PriceBook {
  private readonly same = new SameWork();
  private readonly alike = new LikenessIndex();
  private readonly notedIds = new Set<string>();

  /** Items first, and then past lines from the latest back. */
  static async of(known: readonly KnownPrice[], pace: Pace): Promise<PriceBook> {
    const book = new PriceBook();
    await forEachText(known, pace, (each) => {
      book.same.add(each);
      book.alike.add(each);
    });
    return book;
  }

  /** A price of the bill in hand is suggested for its other positions, but is not yet a usual one. */
  note(known: KnownPrice): void {
    this.notedIds.add(known.id);
    this.alike.add(known);
  }

  likeliest(line: WorkLine): KnownPrice[] {
    const wording = wordingOf(line);
    const alike = this.alike.likest(wording, LIKELIEST + 1).map(({ known }) => known);
    const distinct = new Map<string, KnownPrice>();
    for (const known of [...this.same.all(wording), ...alike]) {
      const key = `${workKey(known)}\n${known.price}`;
      if (known.id !== line.id && !distinct.has(key)) distinct.set(key, known);
    }
    return [...distinct.values()].slice(0, LIKELIEST);
  }

  /** Null for a price that is usual, or that there is nothing to compare with. */
  unusual(line: Line): UnusualPrice | null {
    if (line.kind !== 'work' || line.unitPrice === null) return null;
    const price = line.unitPrice;
    const { prices, far } = this.usualPrices(line);
    const [usual] = prices;
    const isFar = (other: Price) => price > other * far || price * far < other;
    return usual !== undefined && prices.every(isFar) ? { line, price, usual } : null;
  }

  async unusualAmong(lines: readonly Line[], pace: Pace): Promise<UnusualPrice[]> {
    const found: UnusualPrice[] = [];
    for (const [at, line] of lines.entries()) {
      const unusual = this.unusual(line);
      if (unusual) found.push(unusual);
      await pace(at / lines.length);
    }
    return found;
  }

  private usualPrices(line: WorkLine) {
    const wording = wordingOf(line);
    const same = this.same.all(wording).slice(0, USUAL_FROM);
    if (same.length > 0) {
      // An item's price was set on purpose. Of past ones only the middle counts, as one may be a slip.
      const listed = same.filter(({ source }) => source.kind === 'item').map(({ price }) => price);
      const sorted = same.map(({ price }) => price).sort((a, b) => a - b);
      const middle = sorted.slice((sorted.length - 1) >> 1, (sorted.length >> 1) + 1);
      return { prices: [...listed, ...middle], far: FAR_FROM_SAME };
    }
    const alike = this.alike
      .likest(wording, LIKELIEST + 1)
      .filter(({ known, likeness }) => likeness >= ALIKE && !this.notedIds.has(known.id));
    return { prices: alike.map(({ known }) => known.price), far: FAR_FROM_ALIKE };
  }
}
