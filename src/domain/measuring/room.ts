import type { Unit } from '../catalogue/units';
import { ONE_UNIT, type Quantity } from '../numbers/decimal';
import { geometryOf } from './geometry';
import { convertLength, type Length, type LengthSystem } from './length';
import type { MeasureRow } from './row';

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
  height: Length;
  openings: Opening[];
}

const PARTS = [[], ['skirting', 'perimeter'], ['walls', 'floor', 'ceiling'], ['volume']] as const;
export type RoomPart = (typeof PARTS)[number][number];

export type RowName = 'longWalls' | 'shortWalls' | 'floor' | 'ceiling' | 'volume' | Opening['kind'];

/** What a room can give a line of that unit. */
export function roomParts(unit: Unit): readonly RoomPart[] {
  return PARTS[geometryOf(unit).dimensions];
}

/** Walls leave out doors and windows; skirting is the perimeter less the doors. */
export function roomRows(
  room: RoomFields,
  part: RoomPart,
  unit: Unit,
  labelOf: (name: RowName) => string,
): MeasureRow[] {
  const { length, width, height, openings } = room;
  const row = (name: RowName, count: Quantity, ...lengths: Length[]): MeasureRow => ({
    label: labelOf(name),
    deduct: name === 'door' || name === 'window',
    count,
    dimensions: lengths.map((size) => convertLength(size, room.system, geometryOf(unit).system)),
    upright: part === 'walls',
    pitch: null,
  });
  const walls = (...up: Length[]) => [
    row('longWalls', 2 * ONE_UNIT, Math.max(length, width), ...up),
    row('shortWalls', 2 * ONE_UNIT, Math.min(length, width), ...up),
  ];

  switch (part) {
    case 'walls':
      return [
        ...walls(height),
        ...openings.map((gap) => row(gap.kind, gap.count, gap.width, gap.height)),
      ];
    case 'perimeter':
      return walls();
    case 'skirting':
      return [
        ...walls(),
        ...openings.flatMap((gap) =>
          gap.kind === 'door' ? row('door', gap.count, gap.width) : [],
        ),
      ];
    case 'volume':
      return [row(part, ONE_UNIT, length, width, height)];
    default:
      return [row(part, ONE_UNIT, length, width)];
  }
}
