import type { ItemFields, ItemRecord } from './pricelist';
import { fold } from './search-text';

interface Entry<Item> {
  item: Item;
  index: number;
  /** Its code, when no other item on its side has the same. */
  ownCode: string | null;
}

const byName = ({ description, unit }: ItemFields) =>
  `${fold(description).replace(/\s+/g, ' ')}\0${unit}`;
const byPlace = (item: ItemFields) => `${byName(item)}\0${item.category}\0${item.code}`;

/** Strictest first, so that namesakes each find their own twin before any takes another's. */
const KEYS = [
  (item: ItemFields) => `${byPlace(item)}\0${item.unitPrice}`,
  byPlace,
  (item: ItemFields) => `${byName(item)}\0${item.category}`,
  byName,
];

/**
 * For each row of a file, the stored item that it is a new version of, if any. They match by code,
 * or by description and unit where a code is missing or repeated.
 */
export function matchItems<Stored extends ItemRecord>(
  stored: readonly Stored[],
  rows: readonly ItemFields[],
): (Stored | undefined)[] {
  const matches = rows.map((): Stored | undefined => undefined);
  // A supplier knows nothing of the codes that the user made up, so those are no proof.
  let freeItems = entriesOf(stored, (item) => (item.isImported ? item.code : ''));
  let freeRows = entriesOf(rows, (row) => row.code);

  type KeyOf = (entry: Entry<ItemFields>) => string | null;
  function pair(keyOfItem: KeyOf, keyOfRow: KeyOf) {
    if (freeItems.length === 0 || freeRows.length === 0) return;
    const waiting = new Map<string | null, Entry<Stored>[]>();
    for (const entry of [...freeItems].reverse()) {
      const key = keyOfItem(entry);
      const others = waiting.get(key);
      if (others) others.push(entry);
      else if (key !== null) waiting.set(key, [entry]);
    }
    const taken = new Set<Entry<Stored>>();
    freeRows = freeRows.filter((row) => {
      const match = waiting.get(keyOfRow(row))?.pop();
      if (match) taken.add(match);
      matches[row.index] = match?.item;
      return !match;
    });
    freeItems = freeItems.filter((entry) => !taken.has(entry));
  }

  const byCode: KeyOf = ({ ownCode }) => ownCode;
  pair(byCode, byCode);
  for (const key of KEYS) {
    const always: KeyOf = ({ item }) => key(item);
    const withoutCode: KeyOf = ({ item, ownCode }) => (ownCode === null ? key(item) : null);
    pair(withoutCode, always);
    pair(always, withoutCode);
  }
  return matches;
}

function entriesOf<Item>(items: readonly Item[], codeOf: (item: Item) => string): Entry<Item>[] {
  const uses = new Map<string, number>();
  for (const code of items.map(codeOf)) uses.set(code, (uses.get(code) ?? 0) + 1);
  return items.map((item, index) => {
    const code = codeOf(item);
    return { item, index, ownCode: code !== '' && uses.get(code) === 1 ? code : null };
  });
}
