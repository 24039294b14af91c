// A template's lines, measured from the new rooms and made ready for an estimate.
import {
  closingStart,
  lastWorkIndex,
  withClosingPercentFreed,
  withLinesAt,
} from '../documents/arranging/placing';
import type { Edit } from '../documents/edits';
import { copyLines, fieldsOf, isGoods, isSection, type Line, newLine } from '../documents/line';
import { outline, SECTION_LEVELS } from '../documents/outline';
import { measuredFields } from '../measuring/draft-row';
import type { MeasuredRoom, RowLabels } from '../measuring/room';
import { retake } from '../measuring/takes';
import { LEFT_OUT } from '../text';
import { slotId, type TemplateContents, type TemplateLine } from './template';
import type { TodaysLine } from './todays-lines';

export interface Fitting {
  /** For each of the template's rooms, those that take its place. Only a single one may have several. */
  rooms: readonly (readonly MeasuredRoom[])[];
  labels: RowLabels;
  /** The estimate's lines so far, and the section that the new ones go into. */
  present: readonly Line[];
  sectionId?: string;
  newId: () => string;
}

/** A heading that is made for a room has no saved line. */
export interface FittedLine extends Partial<TodaysLine> {
  line: Line;
  /** A percentage that stood above some of the work, and now stands below all of it. */
  wasMoved?: boolean;
}

/**
 * The section that was in view takes a few plain lines. Lines with sections or a room of their own
 * go to the end instead, unless that section is empty and so was made for them.
 */
export function sectionFor(
  { lines, roomCount }: TemplateContents,
  present: readonly Line[],
  inViewId: string | undefined,
): string | undefined {
  if (roomCount === 0 && !lines.some(({ kind }) => kind === 'section')) return inViewId;
  const section = outline(present).sections.get(present.findIndex(({ id }) => id === inViewId));
  return section?.children.length === 0 ? inViewId : undefined;
}

export function fit(template: readonly TodaysLine[], fitting: Fitting): FittedLine[] {
  const { rooms, present, sectionId, newId } = fitting;
  // Overheads that the estimate has already would be charged twice.
  const all = template.filter(({ line }) => !present.some((each) => isSamePercent(each, line)));
  const [only = [], another] = rooms;
  const joinsWork = !sectionId && present.some(isGoods);
  if (another || only.length === 0 || (only.length === 1 && !joinsWork)) {
    return copied(
      measured(
        all,
        rooms.map(([room]) => room),
        fitting.labels,
      ),
      newId,
    );
  }

  // A percentage is of all the work above it, so it comes once, after the last room.
  const work = all.filter(({ line }) => line.kind !== 'percent');
  const lastWork = lastWorkIndex(all.map(({ line }) => line));
  const percents = all.flatMap((each, at) =>
    each.line.kind === 'percent' ? { ...atDepth(each, 0), wasMoved: at < lastWork } : [],
  );
  return [
    ...only.flatMap((room) =>
      copied(asSection(measured(work, [room], fitting.labels), room), newId),
    ),
    ...copied(percents, newId),
  ];
}

/** Into a section, or else above the percentages that close the estimate and then cover the new work. */
export function addFitted(fitted: readonly FittedLine[], sectionId?: string): Edit {
  return ({ header, lines }) => {
    const added = fitted.map(({ line }) => line);
    const end = closingStart(lines);
    const all = sectionId
      ? withLinesAt(lines, added, { sectionId })
      : withClosingPercentFreed([...lines.slice(0, end), ...added, ...lines.slice(end)]);
    return { header, lines: all.map(withinLevels) };
  };
}

/** A section for its room can take a template past the deepest level. */
function withinLevels(line: Line): Line {
  const deepest = isSection(line) ? SECTION_LEVELS - 1 : SECTION_LEVELS;
  return line.depth > deepest ? { ...line, depth: deepest } : line;
}

function isSamePercent(a: Line, b: Line): boolean {
  return a.kind === 'percent' && b.kind === 'percent' && a.description === b.description;
}

function measured(
  all: readonly TodaysLine[],
  rooms: (MeasuredRoom | undefined)[],
  labels: RowLabels,
): TodaysLine[] {
  const byId = new Map(rooms.map((room, slot) => [slotId(slot), room]));
  return withoutEmptyRooms(all, rooms).map((each) => {
    const { saved, line } = each;
    const description = withRoomName(saved, rooms);
    const rows = (saved.takes ?? []).flatMap((take) => {
      const room = byId.get(take[0].from.roomId);
      return room ? retake(take, room, saved.unit, labels) : [];
    });
    const waiting = saved.blankRow && { draftRows: [saved.blankRow] };
    const sizes = rows.length > 0 ? measuredFields(rows, saved.unit) : waiting;
    return { ...each, line: newLine(line.id, { ...fieldsOf(line), description, ...sizes }) };
  });
}

function withRoomName(
  { description, roomName }: TemplateLine,
  rooms: (MeasuredRoom | undefined)[],
) {
  if (!roomName) return description;
  const name = rooms[roomName.slot]?.name ?? LEFT_OUT;
  return description.slice(0, roomName.at) + name + description.slice(roomName.at);
}

/** Where a job has fewer rooms than the template, the lines and sections of the others are left out. */
function withoutEmptyRooms(all: readonly TodaysLine[], rooms: (MeasuredRoom | undefined)[]) {
  const filled = rooms.flatMap((room, slot) => (room ? slotId(slot) : []));
  if (filled.length === 0) return all;
  const isKept = all.map(
    ({ saved: { takes = [] } }) =>
      takes.length === 0 || takes.some(([{ from }]) => filled.includes(from.roomId)),
  );
  for (const { index, end } of outline(all.map(({ line }) => line)).sections.values()) {
    const slot = all[index]?.saved.roomName?.slot;
    const isEmptied = end > index + 1 && !isKept.slice(index + 1, end).includes(true);
    if (isEmptied || (slot !== undefined && !rooms[slot])) isKept.fill(false, index, end);
  }
  return all.filter(({ line }, at) => isKept[at] || line.kind === 'percent');
}

/** A template that is one section already has the room put in its heading. */
function asSection(lines: readonly TodaysLine[], { name }: MeasuredRoom): FittedLine[] {
  const [first, ...rest] = lines;
  if (first && isSection(first.line) && rest.every(({ line }) => line.depth > 0)) {
    const { description } = first.line;
    const named = first.saved.roomName ? description : `${name}: ${description}`;
    return [{ ...first, line: { ...first.line, description: named } }, ...rest];
  }
  const heading = newLine('room', { kind: 'section', description: name });
  return [{ line: heading }, ...lines.map((each) => atDepth(each, each.line.depth + 1))];
}

function atDepth(fitted: TodaysLine, depth: number): TodaysLine {
  return { ...fitted, line: { ...fitted.line, depth } };
}

function copied(fitted: readonly FittedLine[], newId: () => string): FittedLine[] {
  const copies = copyLines(
    fitted.map(({ line }) => line),
    newId,
  );
  return fitted.map((each) => ({ ...each, line: copies.get(each.line.id) ?? each.line }));
}
