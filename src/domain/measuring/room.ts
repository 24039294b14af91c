import type { Unit } from '../catalogue/units';
import { ONE_UNIT, type Quantity } from '../numbers/decimal';
import { geometryOf } from './geometry';
import { convertLength, type Length, type LengthSystem } from './length';
import type { Pitch } from './pitch';
import type { MeasureRow, RoomPart, RoomSource, RowName } from './row';

export interface Opening {
  kind: 'door' | 'window';
  count: Quantity;
  width: Length;
  height: Length;
}

export interface RoomFields {
  name: string;
  system: LengthSystem;
  length: Length;
  width: Length;
  /** Only a roof can do without one. */
  height: Length | null;
  openings: Opening[];
  /** Of its roof, where the room is a whole building. */
  pitch?: Pitch | null;
}

export interface MeasuredRoom extends RoomFields {
  id: string;
}

export type RowLabels = Record<RowName, string>;

const PARTS = [
  [],
  ['skirting', 'perimeter'],
  ['walls', 'floor', 'ceiling', 'roof'],
  ['volume'],
] as const;

export const isOpening = (name: RowName | undefined) => name === 'door' || name === 'window';

export const usesHeight = (part: RoomPart) => part === 'walls' || part === 'volume';

/** What a room can give a line of that unit. */
export function roomParts(unit: Unit, { pitch, height }: RoomFields): RoomPart[] {
  return [...PARTS[geometryOf(unit).dimensions]].filter((part) =>
    part === 'roof' ? pitch : height !== null || !usesHeight(part),
  );
}

/** Each row is labelled with its name and the room's, and remembers where it came from. */
export function roomRows(
  room: MeasuredRoom,
  part: RoomPart,
  unit: Unit,
  labels: RowLabels,
): (MeasureRow & { from: RoomSource })[] {
  const rows = sizesOf(room, part);
  const gave = rows.map(([name]) => name);
  return rows.map(([name, count, ...sizes], index) => ({
    label: `${labels[name]}, ${room.name}`,
    deduct: isOpening(name),
    count,
    dimensions: sizes.map((size) => convertLength(size, room.system, geometryOf(unit).system)),
    upright: part === 'walls',
    pitch: (part === 'roof' && room.pitch) || null,
    from: { roomId: room.id, part, gave, index, typed: [] },
  }));
}

export const roomNameIn = (label: string) => /, (.+)/.exec(label)?.[1];

type Sizes = [name: RowName, count: Quantity, ...sizes: Length[]];

/** Walls leave out doors and windows; skirting is the perimeter less the doors. */
function sizesOf({ length, width, height, openings }: RoomFields, part: RoomPart): Sizes[] {
  const walls = (...up: Length[]): Sizes[] => [
    ['longWalls', 2 * ONE_UNIT, Math.max(length, width), ...up],
    ['shortWalls', 2 * ONE_UNIT, Math.min(length, width), ...up],
  ];
  const doors = openings.filter(({ kind }) => kind === 'door');
  const gaps = openings.map((gap): Sizes => [gap.kind, gap.count, gap.width, gap.height]);

  switch (part) {
    case 'walls':
      return height === null ? [] : [...walls(height), ...gaps];
    case 'perimeter':
      return walls();
    case 'skirting':
      return [...walls(), ...doors.map((door): Sizes => ['door', door.count, door.width])];
    case 'volume':
      return height === null ? [] : [[part, ONE_UNIT, length, width, height]];
    default:
      return [[part, ONE_UNIT, length, width]];
  }
}
