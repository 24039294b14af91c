import { forEachInSteps, type Pace } from '@/pacing/pace';

import { fold } from '../directory/search-text';
import type { ItemFields, ItemRecord } from './pricelist';

interface Entry {
  item: ItemFields;
  index: number;
  /** Its code, when no other item on its side has the same. */
  ownCode: string | null;
  /** Its description and unit, once they have been needed. */
  name: string | null;
  isTaken: boolean;
}

/** Null for an entry that takes no part in a round. */
type KeyOf = (entry: Entry) => string | null;

const byCode: KeyOf = ({ ownCode }) => ownCode;
const byName: KeyOf = (entry) =>
  (entry.name ??= `${fold(entry.item.description).replace(/\s+/g, ' ')}\0${entry.item.unit}`);
const byCategory: KeyOf = (entry) => `${byName(entry)}\0${entry.item.category}`;
const byPlace: KeyOf = (entry) => `${byCategory(entry)}\0${entry.item.code}`;
const byPrice: KeyOf = (entry) => `${byPlace(entry)}\0${entry.item.unitPrice}`;

/**
 * For each row of a file, the stored item that it is a new version of, if any. They match by code,
 * or by description and unit where a code is missing or repeated.
 */
export async function matchItems<Stored extends ItemRecord>(
  stored: readonly Stored[],
  rows: readonly ItemFields[],
  pace: Pace,
): Promise<(Stored | undefined)[]> {
  const matches = rows.map((): Stored | undefined => undefined);
  // A supplier knows nothing of the codes that the user made up, so those are no proof.
  let freeItems = await entriesOf(stored, (item) => (item.isImported ? item.code : ''), pace);
  let freeRows = await entriesOf(rows, (row) => row.code, pace);
  freeItems.reverse();

  async function pair(keyOfItem: KeyOf, keyOfRow: KeyOf) {
    if (freeItems.length === 0 || freeRows.length === 0) return;
    const waiting = new Map<string | null, Entry[]>();
    await forEachInSteps(freeItems, pace, (entry) => {
      const key = keyOfItem(entry);
      const others = waiting.get(key);
      if (others) others.push(entry);
      else if (key !== null) waiting.set(key, [entry]);
    });
    await forEachInSteps(freeRows, pace, (row) => {
      const match = waiting.get(keyOfRow(row))?.pop();
      if (!match) return;
      match.isTaken = row.isTaken = true;
      matches[row.index] = stored[match.index];
    });
    freeRows = freeRows.filter(({ isTaken }) => !isTaken);
    freeItems = freeItems.filter(({ isTaken }) => !isTaken);
  }

  await pair(byCode, byCode);
  // Strictest first, so that namesakes each find their own twin before any takes another's.
  for (const key of [byPrice, byPlace, byCategory, byName]) {
    const withoutCode: KeyOf = (entry) => (entry.ownCode === null ? key(entry) : null);
    await pair(withoutCode, key);
    await pair(key, withoutCode);
  }
  return matches;
}

async function entriesOf<Item extends ItemFields>(
  items: readonly Item[],
  codeOf: (item: Item) => string,
  pace: Pace,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  const firstByCode = new Map<string, Entry>();
  await forEachInSteps(items, pace, (item, index) => {
    const code = codeOf(item);
    const first = firstByCode.get(code);
    const entry = { item, index, ownCode: (!first && code) || null, name: null, isTaken: false };
    if (first) first.ownCode = null;
    else firstByCode.set(code, entry);
    entries.push(entry);
  });
  return entries;
}
