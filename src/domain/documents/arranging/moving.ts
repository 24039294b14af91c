// Moves several lines at once. A heading always takes its section with it.
import { isSection, type Line } from '../line';
import { depthIn, outline, type Section, SECTION_LEVELS } from '../outline';
import {
  atDepth,
  closingStart,
  isChoice,
  sectionAbove,
  withClosingPercentFreed,
  withLinesAt,
} from './placing';

export type LineIds = ReadonlySet<string>;

/** One line, or a heading and all that is in its section. */
type Block = readonly [Line, ...Line[]];

/** The index after a line, or after its section. Overheads at the end belong to the whole job. */
export function blockEnd(lines: readonly Line[], index: number): number {
  const section = outline(lines).sections.get(index);
  return section ? Math.min(section.end, closingStart(lines)) : index + 1;
}

/** Parts the named lines from the rest. `gaps` are the places in the rest that the blocks leave. */
export function takeOut(lines: readonly Line[], ids: LineIds) {
  const [blocks, rest, gaps]: [Block[], Line[], number[]] = [[], [], []];
  let takenUpTo = 0;
  lines.forEach((line, index) => {
    if (index < takenUpTo) return;
    if (!ids.has(line.id)) return void rest.push(line);
    takenUpTo = blockEnd(lines, index);
    blocks.push([line, ...lines.slice(index + 1, takenUpTo)]);
    gaps.push(rest.length);
  });
  return { blocks, rest, gaps };
}

/** These lines, and all that is in those of them that are headings. */
export function withContents(lines: readonly Line[], ids: Iterable<string>): LineIds {
  const { blocks } = takeOut(lines, new Set(ids));
  return new Set(blocks.flat().map(({ id }) => id));
}

/**
 * Where the blocks could go near a gap. Lines go anywhere. A section keeps its level and stops only
 * between its new neighbours, or it would take the lines below it from their own section.
 */
function stopsNear(lines: readonly Line[], blocks: readonly Block[], gap: number) {
  const depth = Math.min(...blocks.flatMap(([first]) => (isSection(first) ? first.depth : [])));
  if (depth === Infinity) {
    const stops = [gap - 1, gap, gap + 1].filter((at) => at >= 0 && at <= lines.length);
    return { stops, parent: null };
  }
  let parent = sectionAbove(lines, gap);
  while (parent && parent.depth >= depth) parent = parent.parent;
  const { sections, parents } = outline(lines);
  const neighbours =
    parent && isChoice(lines, parent)
      ? parent.children.filter((at) => lines[at]?.kind !== 'percent')
      : [...sections.keys()].filter((at) => parents[at] === parent);
  return { stops: [...neighbours, Math.min(parent?.end ?? Infinity, closingStart(lines))], parent };
}

function nearestStop(lines: readonly Line[], blocks: readonly Block[], gap: number) {
  const { stops, parent } = stopsNear(lines, blocks, gap);
  const index = stops.reduce((a, b) => (Math.abs(b - gap) < Math.abs(a - gap) ? b : a));
  return { index, parent };
}

/** Single lines join the section that they land in, so they go ahead of any sections. */
function insert(
  lines: readonly Line[],
  blocks: readonly Block[],
  { index, parent }: { index: number; parent: Section | null },
) {
  const joined = depthIn(sectionAbove(lines, index));
  const singles = blocks.flatMap(([line]) => (isSection(line) ? [] : atDepth(line, joined)));
  const sections = blocks
    .filter(([first]) => isSection(first))
    .flatMap((block) =>
      block.map((line) => atDepth(line, line.depth - block[0].depth + depthIn(parent))),
    );
  return withClosingPercentFreed([
    ...lines.slice(0, index),
    ...singles,
    ...sections,
    ...lines.slice(index),
  ]);
}

function planDrop(lines: readonly Line[], ids: LineIds, aboveIndex: number) {
  const { blocks, rest } = takeOut(lines, ids);
  const taken = new Set<Line>(blocks.flat());
  const gap = lines.slice(0, aboveIndex).filter((line) => !taken.has(line)).length;
  return { blocks, rest, place: nearestStop(rest, blocks, gap) };
}

/** Moves the lines to the gap above an index, or as near to it as a section can go. */
export function withLinesMoved(lines: readonly Line[], ids: LineIds, aboveIndex: number) {
  const { blocks, rest, place } = planDrop(lines, ids, aboveIndex);
  return insert(rest, blocks, place);
}

/** The line that the moved lines would stand above after `withLinesMoved`, if any. */
export function lineBelowDrop(lines: readonly Line[], ids: LineIds, aboveIndex: number) {
  const { rest, place } = planDrop(lines, ids, aboveIndex);
  return rest[place.index];
}

/** Gathers the lines and moves them past one neighbour. Null where there is none. */
export function withLinesStepped(lines: readonly Line[], ids: LineIds, by: 1 | -1) {
  const { blocks, rest, gaps } = takeOut(lines, ids);
  const gap = by < 0 ? gaps[0] : gaps.at(-1);
  if (gap === undefined) return null;
  const { stops, parent } = stopsNear(rest, blocks, gap);
  const index = by < 0 ? stops.findLast((at) => at < gap) : stops.find((at) => at > gap);
  return index === undefined ? null : insert(rest, blocks, { index, parent });
}

/**
 * Puts each copy in its original's section, below the last copied line of that section, so that no
 * copy becomes an alternative by accident. `copies` are keyed by the ids of their originals.
 */
export function withCopies(lines: readonly Line[], copies: ReadonlyMap<string, Line>) {
  const { parents } = outline(lines);
  const groups = new Map<string, { end: number; copied: Line[] }>();
  for (const block of takeOut(lines, new Set(copies.keys())).blocks) {
    const index = lines.indexOf(block[0]);
    // Work stays above the sub-sections, and percent lines below the work.
    const key = `${parents[index]?.index}/${isSection(block[0])}/${index < closingStart(lines)}`;
    const copied = block.flatMap(({ id }) => copies.get(id) ?? []);
    const earlier = groups.get(key)?.copied ?? [];
    groups.set(key, { end: index + block.length, copied: [...earlier, ...copied] });
  }
  const below = new Map([...groups.values()].map(({ end, copied }) => [end - 1, copied]));
  return withClosingPercentFreed(lines.flatMap((line, at) => [line, ...(below.get(at) ?? [])]));
}

/** The sections that could take these lines: not themselves, and none that would nest too deep. */
export function possibleTargets(lines: readonly Line[], ids: LineIds): Section[] {
  const levels = takeOut(lines, ids).blocks.flatMap((block) =>
    block.filter(isSection).map(({ depth }) => depth - block[0].depth + 1),
  );
  const deepest = SECTION_LEVELS - Math.max(0, ...levels);
  const moved = withContents(lines, ids);
  return [...outline(lines).sections.values()].filter(
    ({ index, depth }) => depth < deepest && !moved.has(lines[index]?.id ?? ''),
  );
}

/** Moves lines to the end of a section's work. Sections among them become its sub-sections. */
export function withLinesInSection(lines: readonly Line[], ids: LineIds, sectionId: string) {
  const { blocks, rest } = takeOut(lines, ids);
  return withClosingPercentFreed(
    blocks.reduce<readonly Line[]>((all, block) => withLinesAt(all, block, { sectionId }), rest),
  );
}
