import { forEachInSteps, type Pace } from '@/pacing/pace';

import { fold } from '../directory/search-text';
import { fieldsOf, type Line, type LineFields, parentTextOf } from '../documents/line';
import { outline } from '../documents/outline';
import { addTo } from '../groups';
import { forEachText } from '../known-prices/known-price';

/** For each line of a revised bill, the line of the estimate that it continues. */
export type Pairs = Map<Line, Line>;

interface Entry extends LineFields {
  line: Line;
  number: string;
  /** The headings above it. */
  path: string;
  text: string;
  /** Found when it is first compared. */
  words?: Set<string>;
}

type Trait = 'number' | 'path' | 'text' | 'note' | 'unit' | 'quantity' | 'code';

/**
 * From the surest sign of being the same position to the weakest. A number counts for little, since a
 * revision that inserts one position renumbers all that follow.
 */
const SAME_WORDS: Trait[][] = [
  ['path', 'text', 'note', 'unit', 'quantity'],
  ['path', 'text', 'note', 'unit'],
  ['text', 'note', 'unit', 'quantity'],
  ['text', 'note', 'unit'],
];
const REWORDED: Trait[][] = [
  ['path', 'text', 'unit'],
  ['text', 'unit'],
  ['code', 'unit'],
  ['path', 'text'],
  ['path', 'number', 'unit'],
];

/** A reworded position shares at least this much of its words with what it was. */
const LEAST_SHARED = 0.6;
/** So that thousands of rows with one short text are not each compared with all the others. */
const MOST_CANDIDATES = 20;

export async function pairRevised(own: readonly Line[], revised: readonly Line[], pace: Pace) {
  const pairs: Pairs = new Map();
  const taken = new Set<Line>();
  const before = (await entriesOf(own, pace)).filter(({ bill }) => bill?.key);
  const after = await entriesOf(revised, pace);

  function pair(was: Entry, is: Entry) {
    pairs.set(is.line, was.line);
    taken.add(was.line);
  }

  async function pairBy(traits: Trait[], fits: (was: Entry, is: Entry) => boolean) {
    const keyOf = (entry: Entry) => [entry.kind, ...traits.map((it) => entry[it])].join('\0');
    const isBlank = (entry: Entry) =>
      traits.some((it) => (it === 'code' || it === 'number') && !entry[it]);
    const waiting = new Map<string, Entry[]>();
    await forEachInSteps(before, pace, (entry) => {
      if (!taken.has(entry.line) && !isBlank(entry)) addTo(waiting, keyOf(entry), entry);
    });
    const unpaired = after.filter(({ line }) => !pairs.has(line));
    await forEachText(unpaired, pace, (entry) => {
      const candidates = waiting.get(keyOf(entry)) ?? [];
      const at = candidates.slice(0, MOST_CANDIDATES).findIndex((was) => fits(was, entry));
      for (const was of at < 0 ? [] : candidates.splice(at, 1)) pair(was, entry);
    });
  }

  for (const traits of SAME_WORDS) await pairBy(traits, () => true);
  for (const traits of REWORDED) await pairBy(traits, areAlike);

  // What was both reworded and renumbered is still known by the line that it follows.
  const following = new Map(before.map((entry, at) => [before[at - 1]?.line, entry]));
  await forEachText(after, pace, (entry, at) => {
    const above = after[at - 1]?.line;
    if (pairs.has(entry.line) || (above && !pairs.has(above))) return;
    const was = following.get(above && pairs.get(above));
    const isFree =
      was && !taken.has(was.line) && was.kind === entry.kind && was.unit === entry.unit;
    if (isFree && areAlike(was, entry)) pair(was, entry);
  });
  return pairs;
}

async function entriesOf(lines: readonly Line[], pace: Pace): Promise<Entry[]> {
  const { parents } = outline(lines);
  const entries: Entry[] = [];
  await forEachText(lines, pace, (line, index) => {
    const heading = entries[parents[index]?.index ?? -1];
    entries.push({
      ...fieldsOf(line),
      // A quantity that the builder gave was blank in the bill, as it may be in the next.
      ...(line.bill?.openQuantity && { quantity: 0 }),
      line,
      number: line.bill?.number ?? '',
      path: heading ? `${heading.path}/${heading.description}` : '',
      text: `${parentTextOf(line)} ${line.description}`,
    });
  });
  return entries;
}

function areAlike(one: Entry, other: Entry): boolean {
  const [words, others] = [wordsOf(one), wordsOf(other)];
  const shared = [...words].filter((word) => others.has(word)).length;
  return 2 * shared >= LEAST_SHARED * (words.size + others.size);
}

function wordsOf(entry: Entry): Set<string> {
  return (entry.words ??= new Set(fold(`${entry.text} ${entry.note}`).match(/[^\s,.;:()]+/g)));
}
