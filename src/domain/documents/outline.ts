import type { Choice, OptionState } from './line';

/** How deep sections nest. */
export const SECTION_LEVELS = 4;

export interface Section {
  /** Its heading's index, and the index after the last line beneath it. */
  index: number;
  end: number;
  /** How many sections it stands in. */
  depth: number;
  /** "2.1". */
  number: string;
  parent: Section | null;
  /** The indexes of the lines and headings directly in it. */
  children: number[];
}

export interface Outline {
  /** By their headings' indexes, in reading order. */
  sections: ReadonlyMap<number, Section>;
  /** For each line, the section that it stands directly in. */
  parents: readonly (Section | null)[];
  isNested: boolean;
}

interface Outlined {
  kind: string;
  depth: number;
}

/** Edits share their lines between many readers, who then share the one tree. */
const outlines = new WeakMap<readonly Outlined[], Outline>();

/** The tree of a document's lines, or of a printable's rows. A section holds the deeper ones after it. */
export function outline(lines: readonly Outlined[]): Outline {
  const known = outlines.get(lines);
  if (known) return known;

  const sections = new Map<number, Section>();
  const open: Section[] = [];
  const counts = [0];
  let isNested = false;
  const parents = lines.map(({ kind, depth }, index) => {
    const isSection = kind === 'section';
    const deepest = isSection ? Math.min(depth, SECTION_LEVELS - 1) : depth;
    if (open.length > deepest) for (const closed of open.splice(deepest)) closed.end = index;
    const parent = open[open.length - 1] ?? null;
    parent?.children.push(index);
    if (isSection) {
      counts.splice(open.length, Infinity, (counts[open.length] ?? 0) + 1);
      const number = counts.join('.');
      const section = {
        index,
        end: lines.length,
        depth: open.length,
        number,
        parent,
        children: [],
      };
      sections.set(index, section);
      open.push(section);
      isNested ||= parent !== null;
    }
    return parent;
  });

  const tree = { sections, parents, isNested };
  outlines.set(lines, tree);
  return tree;
}

/** The depth of what stands directly in a section, or in none. */
export function depthIn(section: Section | null | undefined): number {
  return section ? section.depth + 1 : 0;
}

export interface Countable extends Outlined {
  id: string;
  choice?: Choice | null;
  option?: OptionState | null;
}

/** A "choose one" section: the indexes of its lines of work and sub-sections, and of the one in force. */
export interface Alternatives {
  section: Section;
  indexes: number[];
  picked: number | undefined;
}

export function alternativesIn(lines: readonly Countable[]): Alternatives[] {
  const all: Alternatives[] = [];
  for (const section of outline(lines).sections.values()) {
    const choice = lines[section.index]?.choice;
    if (!choice) continue;
    const indexes = section.children.filter((at) => canBePicked(lines[at]));
    const find = (id: string | null) => indexes.find((at) => lines[at]?.id === id);
    const picked = find(choice.pickedId) ?? find(choice.recommendedId) ?? indexes[0];
    all.push({ section, indexes, picked });
  }
  return all;
}

export function isAlternative(lines: readonly Countable[], index: number): boolean {
  const heading = lines[outline(lines).parents[index]?.index ?? -1];
  return !!heading?.choice && canBePicked(lines[index]);
}

const canBePicked = (line: Countable | undefined) =>
  line?.kind === 'work' || line?.kind === 'section';

export interface Counting {
  /** For each line, whether its section counts it: it is no open option, and no unpicked alternative. */
  inSection: boolean[];
  /** Whether the total does, which takes every section around it to be counted too. */
  inTotal: boolean[];
}

export function counting(lines: readonly Countable[]): Counting {
  const inSection = lines.map(({ option }) => option !== 'open');
  for (const { indexes, picked } of alternativesIn(lines)) {
    for (const index of indexes) inSection[index] = index === picked;
  }
  const inTotal = [...inSection];
  for (const { index, end } of outline(lines).sections.values()) {
    if (!inSection[index]) inTotal.fill(false, index, end);
  }
  return { inSection, inTotal };
}

export function countedLines<Some extends Countable>(lines: readonly Some[]): Some[] {
  const { inTotal } = counting(lines);
  return lines.filter((_, index) => inTotal[index]);
}
