import { isGoods, isSection, type Line } from '../line';
import { depthIn, outline, type Section, SECTION_LEVELS } from '../outline';

/**
 * Where lines go, told by their neighbours. An index would go stale, since each keystroke of a new
 * line adds it afresh to the document as it was before.
 */
export interface Place {
  /**
   * After the work of this section, and before any percentage that closes it. A line outside every
   * section stands for the run of such lines that it is in.
   */
  sectionId?: string;
  /** A heading that is put above a line starts a section with it. */
  aboveId?: string;
  belowId?: string;
}

/** The index of the last line of work. A percent line above it misses some of the work. */
export function lastWorkIndex(lines: readonly Line[]): number {
  return lines.findLastIndex(isGoods);
}

/** The added lines keep their own outline, from the depth of the first. */
export function withLinesAt(lines: readonly Line[], added: readonly Line[], place: Place = {}) {
  const [first] = added;
  if (!first) return lines;
  const { index, parent } = locate(lines, place, added);
  const placed = added.map((line) => atDepth(line, line.depth - first.depth + depthIn(parent)));
  const all = [...lines.slice(0, index), ...placed, ...lines.slice(index)];
  const isLoneHeading = added.length === 1 && isSection(first);
  return isLoneHeading && place.aboveId ? takingLinesBelow(all, index) : all;
}

function locate(lines: readonly Line[], place: Place, added: readonly Line[]) {
  const isHeading = added[0]?.kind === 'section';
  const { sections, parents } = outline(lines);
  const indexOf = (id: string | undefined) => lines.findIndex((line) => line.id === id);

  const section = sections.get(indexOf(place.sectionId));
  if (section) {
    if (isHeading) return { index: workEnd(lines, section), parent: section };
    // Below a sub-section, a line would look like part of it and not be in its sum.
    const firstSubSection = section.children.find((at) => sections.has(at));
    const end = isChoice(lines, section) ? undefined : firstSubSection;
    return { index: end ?? workEnd(lines, section), parent: section };
  }

  const loose = indexOf(place.sectionId);
  const nextHeading = [...sections.keys()].find((at) => at > loose);
  if (loose >= 0 && !parents[loose] && nextHeading) return { index: nextHeading, parent: null };

  const below = indexOf(place.belowId);
  if (below >= 0) return { index: sections.get(below)?.end ?? below + 1, parent: parents[below] };

  const above = indexOf(place.aboveId);
  if (above >= 0) {
    const parent = parents[above];
    return { index: above, parent: isHeading && !sections.has(above) ? parent?.parent : parent };
  }
  const index = added.every(({ kind }) => kind === 'percent') ? lines.length : closingStart(lines);
  return { index, parent: isHeading ? null : openAtEnd(lines.slice(0, index)) };
}

/** The `sectionId` that adds beside this line, though never as an alternative. None means the end. */
export function sectionToAddTo(lines: readonly Line[], line: Line): string | undefined {
  const index = lines.indexOf(line);
  const { sections } = outline(lines);
  if (![...sections.keys()].some((at) => at > index)) return undefined;
  const section = openAtEnd(lines.slice(0, index + 1));
  if (section) return lines[section.index]?.id;
  return sectionAbove(lines, index + 1) ? undefined : line.id;
}

function workEnd(lines: readonly Line[], { index, end }: Section): number {
  let at = end;
  while (at - 1 > index && /^(percent|credit)$/.test(lines[at - 1]?.kind ?? '')) at--;
  return at;
}

/** A line added at the end joins the last section, but never becomes an alternative unasked. */
function openAtEnd(lines: readonly Line[]): Section | null {
  let open = sectionAbove(lines, lines.length);
  for (let around = open; around; around = around.parent) {
    if (isChoice(lines, around)) open = around.parent;
  }
  return open;
}

/** The section that the line above this index starts or stands in. */
export function sectionAbove(lines: readonly Line[], index: number): Section | null {
  const { sections, parents } = outline(lines);
  return sections.get(index - 1) ?? parents[index - 1] ?? null;
}

export function isChoice(lines: readonly Line[], { index }: Section): boolean {
  const heading = lines[index];
  return heading?.kind === 'section' && heading.choice !== null;
}

/** Gives the heading at this index the lines below it, down to the next heading. */
function takingLinesBelow(lines: readonly Line[], index: number): Line[] {
  const next = lines.findIndex((line, at) => at > index && isSection(line));
  const depth = (lines[index]?.depth ?? 0) + 1;
  const isTaken = (at: number) => at > index && (next < 0 || at < next);
  return lines.map((line, at) => (isTaken(at) ? atDepth(line, depth) : line));
}

/** What stood in a removed section moves up a level, and its first lines join the section above. */
export function withoutLine(lines: readonly Line[], id: string): readonly Line[] {
  const index = lines.findIndex((line) => line.id === id);
  const section = outline(lines).sections.get(index);
  if (!section) return lines.filter((line) => line.id !== id);

  const inside = lines.slice(index + 1, section.end);
  const firstHeading = inside.findIndex(isSection);
  const joinedDepth = Math.max(section.depth, depthIn(openAtEnd(lines.slice(0, index))));
  const freed = inside.map((line, at) =>
    atDepth(line, firstHeading < 0 || at < firstHeading ? joinedDepth : line.depth - 1),
  );
  return [...lines.slice(0, index), ...freed, ...lines.slice(section.end)];
}

/** The sections that the one at this index can be part of, from the outermost in. */
export function possibleParents(lines: readonly Line[], index: number): Section[] {
  const inside = lines.slice(index, outline(lines).sections.get(index)?.end ?? index + 1);
  const [top, deepest] = [
    inside[0]?.depth ?? 0,
    inside.filter(isSection).map(({ depth }) => depth),
  ];
  const levels = Math.max(top, ...deepest) - top + 1;
  const parents: Section[] = [];
  for (let open = sectionAbove(lines, index); open; open = open.parent) parents.unshift(open);
  return parents.slice(0, SECTION_LEVELS - levels);
}

/**
 * Moves a section, with all that is in it, to another level. It goes below a section that it leaves, or
 * the rest of that one would become part of it.
 */
export function withSectionAtDepth(
  lines: readonly Line[],
  id: string,
  depth: number,
): readonly Line[] {
  const section = outline(lines).sections.get(lines.findIndex((line) => line.id === id));
  if (!section) return lines;
  const { index, end } = section;
  const moved = lines
    .slice(index, end)
    .map((line) => atDepth(line, line.depth - section.depth + depth));
  let left = section;
  while (left.parent && left.depth > depth) left = left.parent;
  const to = Math.max(end, Math.min(left.end, closingStart(lines)));
  return withClosingPercentFreed([
    ...lines.slice(0, index),
    ...lines.slice(end, to),
    ...moved,
    ...lines.slice(to),
  ]);
}

/** Overheads at the end belong to the whole job, and must not be dropped with an alternative above them. */
export function withClosingPercentFreed(lines: readonly Line[]): readonly Line[] {
  const start = closingStart(lines);
  const depth = depthIn(openAtEnd(lines.slice(0, start)));
  return lines.map((line, at) => (at >= start ? atDepth(line, Math.min(line.depth, depth)) : line));
}

/** The index from which there are only percent lines. */
export function closingStart(lines: readonly { kind: string }[]): number {
  return lines.findLastIndex((line) => line.kind !== 'percent') + 1;
}

export function atDepth(line: Line, depth: number): Line {
  return line.depth === depth ? line : { ...line, depth: Math.max(0, depth) };
}
