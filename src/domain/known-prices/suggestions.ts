import { wholeText } from '../catalogue/parent-text';
import type { Item } from '../catalogue/pricelist';
import type { Unit } from '../catalogue/units';
import { fold } from '../directory/search-text';
import { lineFromItem } from '../documents/item-lines';
import type { LineFields } from '../documents/line';
import type { Price } from '../numbers/decimal';
import { type KnownPrice, plainText, type PriceSource, workKey } from './known-price';

export const MOST_SUGGESTIONS = 5;
/** Past lines leave the items this many places, where there are as many. */
const PLACES_FOR_ITEMS = 2;

/** An item or a past line that a description being typed may be meant for. */
export type Suggestion = {
  key: string;
  description: string;
  unit: Unit;
  price: Price | null;
  /** The document that last had it at this price. */
  lastUse: PriceSource | null;
} & ({ item: Item; past: null } | { item: null; past: KnownPrice });

/** The first few that hold every word, in any order. */
export function findPastLines(latest: readonly KnownPrice[], query: string): KnownPrice[] {
  const words = plainText(query).split(' ').filter(Boolean);
  const found: KnownPrice[] = [];
  if (words.length === 0) return found;
  const code = fold(query.trim());
  for (const line of latest) {
    const hasCode = line.code.length === code.length && fold(line.code) === code;
    if (hasCode || words.every((word) => line.text.includes(word))) found.push(line);
    if (found.length === MOST_SUGGESTIONS) break;
  }
  return found;
}

/**
 * Past lines lead, the latest first. One that is an item at today's price is shown once, as the item.
 * Where the two prices differ, today's stands above the last one.
 */
export function suggestionsOf(past: readonly KnownPrice[], items: readonly Item[]): Suggestion[] {
  const listed = items.map(fromItem);
  const used = past.flatMap((line): Suggestion[] => {
    const same = listed.find(
      ({ description, unit }) => workKey({ text: plainText(description), unit }) === workKey(line),
    );
    if (!same) return [fromPast(line)];
    return same.price === line.price ? [{ ...same, lastUse: line.source }] : [same, fromPast(line)];
  });
  const notAmong = (shown: Suggestion[]) =>
    listed.filter(({ key }) => !shown.some((each) => each.key === key));
  const places = MOST_SUGGESTIONS - Math.min(PLACES_FOR_ITEMS, notAmong(used).length);
  const leading = used.slice(0, places);
  return [...leading, ...notAmong(leading)].slice(0, MOST_SUGGESTIONS);
}

function fromItem(item: Item): Suggestion {
  const { id: key, unit, unitPrice: price } = item;
  const { description } = lineFromItem(key, item);
  return { key, description, unit, price, lastUse: null, item, past: null };
}

function fromPast(past: KnownPrice): Suggestion {
  const { id: key, unit, price, source: lastUse } = past;
  return { key, description: wholeText(past), unit, price, lastUse, item: null, past };
}

/** A price with what stands behind it. A quantity, a note or a tax rate belonged to the other job. */
export function priceFieldsOf(line: LineFields) {
  const { unitPrice, cost, materialShare, materialPrices } = line;
  const { sourceItemId, sourcePrice, sourceCost } = line;
  return { unitPrice, cost, materialShare, materialPrices, sourceItemId, sourcePrice, sourceCost };
}
