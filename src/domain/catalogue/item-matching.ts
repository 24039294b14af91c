import { forEachInSteps, type Pace } from '@/pacing/pace';

import { fold } from '../directory/search-text';
import { asInFile } from './corrections';
import type { ItemFields, ItemRecord } from './pricelist';

interface Entry {
  item: ItemFields;
  index: number;
  /** Its code, when no other item on its side has the same. */
  ownCode: string | null;
  /** Its description without case or accents, once that has been needed. */
  words: string | null;
  isTaken: boolean;
}

/** Null for an entry that takes no part in a round. */
type KeyOf = (entry: Entry) => string | null;

const wordsOf = (entry: Entry) =>
  (entry.words ??= fold(entry.item.description).replace(/\s+/g, ' '));
const byCode: KeyOf = ({ ownCode }) => ownCode;
const byOwnText: KeyOf = (entry) => `${wordsOf(entry)}\0${entry.item.unit}`;
const byName: KeyOf = (entry) => `${byOwnText(entry)}\0${entry.item.parentText}`;
const byCategory: KeyOf = (entry) => `${byName(entry)}\0${entry.item.category}`;
const byPlace: KeyOf = (entry) => `${byCategory(entry)}\0${entry.item.code}`;
const byPrice: KeyOf = (entry) => `${byPlace(entry)}\0${entry.item.unitPrice}`;
/** Each word's first letter and all figures, which a slip of the finger leaves alone. */
const byInitials: KeyOf = (entry) =>
  `${wordsOf(entry).replace(/([a-z])[a-z]+/g, '$1')}\0${entry.item.unit}\0${entry.item.parentText}`;
const withoutCode =
  (key: KeyOf): KeyOf =>
  (entry) =>
    entry.ownCode === null ? key(entry) : null;

/** Among more items than this with the same initials, a near spelling proves nothing. */
const MOST_LOOKALIKES = 20;
const SHORTEST_MISSPELT_WORD = 4;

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
  // The supplier knows an item as the last file gave it, and nothing of the codes that the user made up.
  let freeItems = await entriesOf(
    stored,
    asInFile,
    (item) => (item.isImported ? item.code : ''),
    pace,
  );
  let freeRows = await entriesOf(
    rows,
    (row) => row,
    (row) => row.code,
    pace,
  );
  freeItems.reverse();

  async function pair(
    keyOfItem: KeyOf,
    keyOfRow: KeyOf,
    choose = (waiting: Entry[], _row: Entry) => waiting.pop(),
  ) {
    if (freeItems.length === 0 || freeRows.length === 0) return;
    const waiting = new Map<string | null, Entry[]>();
    await forEachInSteps(freeItems, pace, (entry) => {
      const key = keyOfItem(entry);
      const others = waiting.get(key);
      if (others) others.push(entry);
      else if (key !== null) waiting.set(key, [entry]);
    });
    if (waiting.size === 0) return;
    await forEachInSteps(freeRows, pace, (row) => {
      const candidates = waiting.get(keyOfRow(row));
      const match = candidates && choose(candidates, row);
      if (!match) return;
      match.isTaken = row.isTaken = true;
      matches[row.index] = stored[match.index];
    });
    freeRows = freeRows.filter(({ isTaken }) => !isTaken);
    freeItems = freeItems.filter(({ isTaken }) => !isTaken);
  }

  async function pairWithoutCodes(keyOfItem: KeyOf, keyOfRow = keyOfItem) {
    await pair(withoutCode(keyOfItem), keyOfRow);
    await pair(keyOfItem, withoutCode(keyOfRow));
  }

  await pair(byCode, byCode);
  // Strictest first, so that namesakes each find their own twin before any takes another's.
  for (const key of [byPrice, byPlace, byCategory, byName]) await pairWithoutCodes(key);

  // The file may have caught up with the user's correction, or be the list's own export.
  const asCorrected =
    (key: KeyOf): KeyOf =>
    (entry) => {
      const item = stored[entry.index];
      return item?.importedFields ? key({ ...entry, item, words: null }) : null;
    };
  await pair(asCorrected(byPlace), byPlace);
  await pairWithoutCodes(asCorrected(byName), byName);
  // A sub-item may have been stored without its parent's text.
  await pairWithoutCodes((entry) => (entry.item.parentText ? null : byOwnText(entry)), byOwnText);
  await pair(withoutCode(byInitials), withoutCode(byInitials), onlyMisspelling);
  return matches;
}

function onlyMisspelling(candidates: Entry[], row: Entry): Entry | undefined {
  if (candidates.length > MOST_LOOKALIKES) return undefined;
  const near = candidates.filter((entry) => !entry.isTaken && isTypo(wordsOf(entry), wordsOf(row)));
  return near.length === 1 ? near[0] : undefined;
}

/** One letter is added, dropped, changed or swapped with the next, in a word too long to be a size or a type. */
function isTypo(a: string, b: string): boolean {
  const [long, short] = a.length < b.length ? [b, a] : [a, b];
  let at = 0;
  while (at < short.length && long[at] === short[at]) at++;
  const hasSameRest = (skipped: number, others: number) =>
    long.slice(at + skipped) === short.slice(at + others);
  const isSwap = long[at] === short[at + 1] && long[at + 1] === short[at] && hasSameRest(2, 2);
  if (!isSwap && !hasSameRest(1, 0) && !hasSameRest(1, 1)) return false;
  const isLetter = (index: number) => /[a-z]/.test(long[index] ?? '');
  let [start, end] = [at, at];
  while (isLetter(start - 1)) start--;
  while (isLetter(end)) end++;
  return end - start >= SHORTEST_MISSPELT_WORD;
}

async function entriesOf<Item extends ItemFields>(
  items: readonly Item[],
  viewOf: (item: Item) => Item,
  codeOf: (item: Item) => string,
  pace: Pace,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  const firstByCode = new Map<string, Entry>();
  await forEachInSteps(items, pace, (each, index) => {
    const item = viewOf(each);
    const code = codeOf(item);
    const first = firstByCode.get(code);
    const entry = { item, index, ownCode: (!first && code) || null, words: null, isTaken: false };
    if (first) first.ownCode = null;
    else firstByCode.set(code, entry);
    entries.push(entry);
  });
  return entries;
}
