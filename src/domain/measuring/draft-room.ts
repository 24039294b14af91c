import { ONE_UNIT } from '../numbers/decimal';
import type { DraftPitch, Entry } from './draft-row';
import type { Length, LengthSystem } from './length';
import type { MeasuredRoom, Opening, RoomFields } from './room';

type Typed<Fields> = { [Key in keyof Fields]: Fields[Key] extends number ? Entry : Fields[Key] };

/** A room while it is being typed. */
export type DraftRoom = Typed<Omit<RoomFields, 'height' | 'openings' | 'pitch'>> & {
  height: Entry;
  openings: Typed<Opening>[];
  pitch?: DraftPitch | null;
};

const isNumber = (entry: Entry): entry is number => typeof entry === 'number';

/** The most that a door or a window can measure: the longest wall, and the room's height. */
export function openingLimits({
  length,
  width,
  height,
}: DraftRoom): Record<'width' | 'height', Length> {
  return {
    width: isNumber(length) && isNumber(width) ? Math.max(length, width) : Infinity,
    height: isNumber(height) ? height : Infinity,
  };
}

/** Whether the doors and windows together leave no wall. */
export function isAllOpenings({ length, width, height, openings }: DraftRoom): boolean {
  if (!isNumber(length) || !isNumber(width) || !isNumber(height)) return false;
  const areaOf = (gap: Typed<Opening>) =>
    [gap.count, gap.width, gap.height].reduce<number>(
      (area, size) => area * (isNumber(size) ? size : 0),
      1,
    );
  const gaps = openings.reduce((sum, gap) => sum + areaOf(gap) / ONE_UNIT, 0);
  return gaps >= 2 * (length + width) * height;
}

/** Null until it has a name and its sizes, and its doors and windows fit its walls. */
export function completeRoom(draft: DraftRoom): RoomFields | null {
  const { name, system, length, width, height, openings, pitch = null } = draft;
  const limits = openingLimits(draft);
  const fits = (gap: Typed<Opening>) =>
    isNumber(gap.count) &&
    (['width', 'height'] as const).every(
      (size) => isNumber(gap[size]) && gap[size] <= limits[size],
    );
  const isComplete =
    name.trim() !== '' &&
    [length, width].every(isNumber) &&
    (isNumber(height) || (height === null && pitch !== null)) &&
    (!pitch || isNumber(pitch.value)) &&
    openings.every(fits) &&
    !isAllOpenings(draft);
  return isComplete
    ? ({ name: name.trim(), system, length, width, height, openings, pitch } as RoomFields)
    : null;
}

/** The room with each of its sizes, and those of its openings, replaced. */
export function mapSizes(draft: DraftRoom, change: (size: Entry) => Entry): DraftRoom {
  return {
    ...draft,
    length: change(draft.length),
    width: change(draft.width),
    height: change(draft.height),
    openings: draft.openings.map((gap) => ({
      ...gap,
      width: change(gap.width),
      height: change(gap.height),
    })),
  };
}

/** A stored room. It is kept as it is typed, so it need not be complete. */
export interface Room extends DraftRoom {
  id: string;
  projectId: string;
}

export function measuredRoom(room: Room): MeasuredRoom | null {
  const complete = completeRoom(room);
  return complete && { ...complete, id: room.id };
}

/** A new room of a project. The rooms of one house mostly share a tape and a height. */
export function blankRoom(
  others: readonly DraftRoom[],
  usual: LengthSystem,
  wanted?: LengthSystem,
): DraftRoom {
  const last = others.at(-1);
  const system = wanted ?? last?.system ?? usual;
  const height = last?.system === system && isNumber(last.height) ? last.height : null;
  return { name: '', system, length: null, width: null, height, openings: [], pitch: null };
}

export function blankOpening(kind: Opening['kind']): Typed<Opening> {
  return { kind, count: ONE_UNIT, width: null, height: null };
}

export function isBlankOpening({ width, height }: Typed<Opening>): boolean {
  return width === null && height === null;
}

/** Whether anything has been typed into a new room. Choosing the tape alone is not typing. */
export function isRoomStarted(room: DraftRoom, blank: DraftRoom): boolean {
  const { name, length, width, height, pitch, openings } = room;
  const hasOwnHeight =
    height !== blank.height && (room.system === blank.system || blank.height === null);
  return (
    name !== '' ||
    hasOwnHeight ||
    [length, width, pitch?.value ?? null].some((size) => size !== null) ||
    !openings.every(isBlankOpening)
  );
}
