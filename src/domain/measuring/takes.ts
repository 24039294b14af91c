// A "take" is the rows that one part of a room, such as its walls, gave to a line. It can be taken
// again: from the same room once that is corrected, or from another.
import type { Unit } from '../catalogue/units';
import { type DraftRow, withScaling } from './draft-row';
import {
  isOpening,
  type MeasuredRoom,
  roomParts,
  roomRows,
  type RowLabels,
  usesHeight,
} from './room';
import type { RoomSource, TypedField } from './row';

export type TakenRow = DraftRow & { from: RoomSource };

/** Without any rows that the user has removed since. */
export type Take = [TakenRow, ...TakenRow[]];

const isTaken = (row: DraftRow): row is TakenRow => row.from !== undefined;
const nameOf = ({ from }: TakenRow) => from.gave[from.index];
const sizeField = (place: number) => `size${place}` as TypedField;

/** A line's rows in order, with those of each take gathered. A row typed by hand stands alone. */
function gathered(rows: readonly DraftRow[]): (Take | DraftRow)[] {
  const groups: (Take | DraftRow)[] = [];
  for (const row of rows) {
    const take = groups.at(-1);
    if (!isTaken(row)) groups.push(row);
    else if (Array.isArray(take) && continues(take, row.from)) take.push(row);
    else groups.push([row]);
  }
  return groups;
}

function continues(take: Take, { roomId, part, index }: RoomSource): boolean {
  return take.every(
    ({ from }) => from.roomId === roomId && from.part === part && from.index < index,
  );
}

export function takesOf(rows: readonly DraftRow[]): Take[] {
  return gathered(rows).filter((group) => Array.isArray(group));
}

/** An edit of a row. What is typed over a room's figure is the user's own from then on. */
export function withTyped(row: DraftRow, fields: Partial<DraftRow>): DraftRow {
  const edited = { ...row, ...fields };
  if (!row.from) return edited;
  const typed = new Set(row.from.typed);
  for (const key of ['label', 'count', 'pitch'] as const) {
    if (edited[key] !== row[key]) typed.add(key);
  }
  edited.dimensions.forEach((size, place) => {
    if (size !== row.dimensions[place]) typed.add(sizeField(place));
  });
  return { ...edited, from: { ...row.from, typed: [...typed] } };
}

/** The rows with those of this room taken from it again. Walls stay as they are if its height is gone. */
export function followRoom(
  rows: readonly DraftRow[],
  room: MeasuredRoom,
  unit: Unit,
  labels: RowLabels,
): DraftRow[] {
  const follows = ({ roomId, part }: RoomSource) =>
    roomId === room.id && (room.height !== null || !usesHeight(part));
  return gathered(rows).flatMap((group) =>
    Array.isArray(group) && follows(group[0].from) ? retake(group, room, unit, labels) : group,
  );
}

/** The same part from a room. What was typed stays, and so does what was removed. */
export function retake(take: Take, room: MeasuredRoom, unit: Unit, labels: RowLabels): DraftRow[] {
  const [first] = take;
  const { part, gave } = first.from;
  const fresh: TakenRow[] = roomRows(room, part, unit, labels);
  const rows = fresh.flatMap((row): TakenRow[] => {
    const name = nameOf(row);
    const places = gave.flatMap((each, place) => (each === name ? place : []));
    const place = places[fresh.filter((each) => nameOf(each) === name).indexOf(row)];
    const kept = take.find(({ from }) => from.index === place);
    if (kept) return [asTyped(row, kept)];
    // A door or window that the old room lacked is wanted, unless all of its kind were removed.
    const like = take.find((each) => nameOf(each) === name);
    const isWanted = place === undefined && (like || places.length === 0);
    return isWanted ? [{ ...row, deduct: like?.deduct ?? !first.deduct }] : [];
  });
  // A kind that was removed stays removed, also by way of a room that has none of it.
  const names = fresh.map(nameOf);
  const absent = gave.filter((name) => !names.includes(name) && !take.map(nameOf).includes(name));
  return withinWalls(rows).map((row) =>
    withScaling({ ...row, from: { ...row.from, gave: [...row.from.gave, ...absent] } }, first),
  );
}

function asTyped(fresh: TakenRow, kept: TakenRow): TakenRow {
  const { typed } = kept.from;
  const from = (field: TypedField) => (typed.includes(field) ? kept : fresh);
  return {
    label: from('label').label,
    deduct: kept.deduct,
    count: from('count').count,
    dimensions: fresh.dimensions.map(
      (_, place) => from(sizeField(place)).dimensions[place] ?? null,
    ),
    upright: kept.upright,
    pitch: from('pitch').pitch,
    from: { ...fresh.from, typed },
  };
}

/** Where walls are tiled to 1.20 m, a door takes away no more than that height. */
function withinWalls(rows: TakenRow[]): TakenRow[] {
  const walls = rows.filter((row) => row.from.part === 'walls' && !isOpening(nameOf(row)));
  const top = Math.max(...walls.map(({ dimensions }) => Number(dimensions[1])));
  return rows.map((row) => {
    const [width = null, height] = row.dimensions;
    const isTooHigh = top > 0 && Number(height) > top && !row.from.typed.includes('size1');
    return isTooHigh ? { ...row, dimensions: [width, top] } : row;
  });
}

/**
 * How a take was made, without the room: the part, the walls and kinds of opening that count, and a
 * height or depth that was typed. A floor with a pitch is a roof, whose pitch is the next room's.
 */
export function withoutRoom(take: Take, roomId: string): Take {
  const isRoof = take.some(({ pitch, from }) => pitch && from.gave.length === 1);
  const part = isRoof ? 'roof' : take[0].from.part;
  const gave = isRoof ? (['roof'] as const) : [...new Set(take[0].from.gave)];
  const height = { walls: 1, volume: 2 }[part as string];
  const firstOfEach = take.filter(
    (row) => take.find((each) => nameOf(each) === nameOf(row)) === row,
  );
  const rows = firstOfEach.map((row): DraftRow => {
    const name = nameOf(row);
    const isMethod = (field: TypedField) => field === 'count' || field === `size${height}`;
    const typed = isOpening(name) ? [] : row.from.typed.filter(isMethod);
    const index = Math.max(
      0,
      gave.findIndex((each) => each === name),
    );
    const method = {
      label: '',
      deduct: row.deduct,
      upright: row.upright,
      count: typed.includes('count') ? row.count : null,
      dimensions: row.dimensions.map((size, at) => (typed.includes(sizeField(at)) ? size : null)),
      pitch: null,
      from: { roomId, part, gave: [...gave], index, typed },
    };
    return withScaling(method, row);
  });
  return rows as Take;
}

/** Rows that were copied before they remembered their room are known by their labels and figures. */
export function recognised(
  rows: readonly DraftRow[],
  rooms: readonly MeasuredRoom[],
  unit: Unit,
  labels: RowLabels,
): DraftRow[] {
  const known = [...rows];
  if (known.every(isTaken)) return known;
  const offered = rooms.flatMap((room) =>
    roomParts(unit, room).map((part) => roomRows(room, part, unit, labels)),
  );
  const isCopy = (row: DraftRow | undefined, of: DraftRow) =>
    !!row?.label &&
    !row.from &&
    of.label.startsWith(row.label) &&
    `${[row.count, row.dimensions]}` === `${[of.count, of.dimensions]}`;
  rows.forEach((_, start) => {
    const given = offered.find((part) => part.every((of, at) => isCopy(known[start + at], of)));
    given?.forEach((of, at) => (known[start + at] = { ...of, ...known[start + at] }));
  });
  return known;
}
