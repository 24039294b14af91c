import { fold } from '../directory/search-text';
import { fieldsOf, type Line, type LineFields, parentTextOf } from '../documents/line';
import { outline } from '../documents/outline';

/** For each line of a revised bill, the line of the estimate that it continues. */
export type Pairs = Map<Line, Line>;

interface Entry extends LineFields {
  line: Line;
  number: string;
  /** The headings above it. */
  path: string;
  text: string;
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

export function pairRevised(own: readonly Line[], revised: readonly Line[]): Pairs {
  const pairs: Pairs = new Map();
  const taken = new Set<Line>();
  const [before, after] = [entriesOf(own).filter(({ bill }) => bill?.key), entriesOf(revised)];

  function pair(was: Entry, is: Entry) {
    pairs.set(is.line, was.line);
    taken.add(was.line);
  }

  function pairBy(traits: Trait[], fits: (was: Entry, is: Entry) => boolean) {
    const keyOf = (entry: Entry) => [entry.kind, ...traits.map((it) => entry[it])].join('\0');
    const isBlank = (entry: Entry) =>
      traits.some((it) => (it === 'code' || it === 'number') && !entry[it]);
    const waiting = new Map<string, Entry[]>();
    for (const entry of before.filter((it) => !taken.has(it.line) && !isBlank(it))) {
      const key = keyOf(entry);
      waiting
        .set(key, waiting.get(key) ?? [])
        .get(key)
        ?.push(entry);
    }
    for (const entry of after.filter(({ line }) => !pairs.has(line))) {
      const candidates = waiting.get(keyOf(entry)) ?? [];
      const at = candidates.slice(0, MOST_CANDIDATES).findIndex((was) => fits(was, entry));
      for (const was of at < 0 ? [] : candidates.splice(at, 1)) pair(was, entry);
    }
  }

  for (const traits of SAME_WORDS) pairBy(traits, () => true);
  for (const traits of REWORDED) pairBy(traits, areAlike);

  // What was both reworded and renumbered is still known by the line that it follows.
  const following = new Map(before.map((entry, at) => [before[at - 1]?.line, entry]));
  after.forEach((entry, at) => {
    const above = after[at - 1]?.line;
    if (pairs.has(entry.line) || (above && !pairs.has(above))) return;
    const was = following.get(above && pairs.get(above));
    const isFree =
      was && !taken.has(was.line) && was.kind === entry.kind && was.unit === entry.unit;
    if (isFree && areAlike(was, entry)) pair(was, entry);
  });
  return pairs;
}

function entriesOf(lines: readonly Line[]): Entry[] {
  const { parents } = outline(lines);
  const entries: Entry[] = [];
  lines.forEach((line, index) => {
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

const wordsOf = ({ text, note }: Entry) => new Set(fold(`${text} ${note}`).match(/[^\s,.;:()]+/g));
