import type { Unit } from '../catalogue/units';
import {
  DECIMALS,
  HUNDRED_PERCENT,
  ONE_UNIT,
  type Percent,
  type Quantity,
} from '../numbers/decimal';
import { fraction, multiply, roundTo } from '../numbers/fraction';
import { geometryOf } from './geometry';
import { type Length, lengthText, type WriteNumber } from './length';
import { type Pitch, pitchText, slopeFactor } from './pitch';

export const ROOM_PARTS = [
  'walls',
  'floor',
  'ceiling',
  'roof',
  'skirting',
  'perimeter',
  'volume',
] as const;
export type RoomPart = (typeof ROOM_PARTS)[number];

export const ROW_NAMES = [
  'longWalls',
  'shortWalls',
  'floor',
  'ceiling',
  'roof',
  'volume',
  'door',
  'window',
] as const;
export type RowName = (typeof ROW_NAMES)[number];

/** What the user can type over in a row. Its sizes go by their places. */
export const TYPED_FIELDS = ['label', 'count', 'pitch', 'size0', 'size1', 'size2'] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];

/** Where a row came from, so that it can follow its room or be taken from another. */
export interface RoomSource {
  roomId: string;
  part: RoomPart;
  /** All the rows that the part gave, which tells those that were removed, and this one's place in them. */
  gave: RowName[];
  index: number;
  typed: TypedField[];
}

/** One row of a line's measurements: label × count × its dimensions, added or deducted. */
export interface MeasureRow {
  label: string;
  deduct: boolean;
  count: Quantity;
  /** As many as the line's unit needs, in that unit's system. */
  dimensions: Length[];
  /** Whether an area's second dimension is a height rather than a width. */
  upright: boolean;
  pitch: Pitch | null;
  /** Coats or layers, and waste. They are typed once for a line, and each of its rows holds them. */
  factor?: Quantity;
  waste?: Percent;
  from?: RoomSource;
}

/** Rounded to three decimals, and negative when the row is deducted. */
export function rowQuantity(row: MeasureRow, unit: Unit): Quantity {
  const { side } = geometryOf(unit);
  const factors = row.dimensions.map((length) => fraction(length, side));
  if (row.pitch) factors.push(slopeFactor(row.pitch));
  if (row.factor) factors.push(fraction(row.factor, ONE_UNIT));
  if (row.waste) factors.push(fraction(HUNDRED_PERCENT + row.waste, HUNDRED_PERCENT));
  const size = factors.reduce(multiply, fraction(row.deduct ? -row.count : row.count, ONE_UNIT));
  return Number(roundTo(size, DECIMALS.quantity));
}

/** The sum of the rounded rows, so that it can be checked by adding up what is shown. */
export function measuredQuantity(rows: readonly MeasureRow[], unit: Unit): Quantity {
  return rows.reduce((sum, row) => sum + rowQuantity(row, unit), 0);
}

export function rowQuantityText(row: MeasureRow, unit: Unit, write: WriteNumber): string {
  return write(rowQuantity(row, unit), DECIMALS.quantity, row.dimensions.length > 0 ? 2 : 0);
}

/** ` × 2 + 10 %`, or nothing. */
function scalingText({ factor, waste }: MeasureRow, write: WriteNumber): string {
  return (
    (factor ? ` × ${write(factor, DECIMALS.quantity)}` : '') +
    (waste ? ` + ${write(waste, DECIMALS.percent)} %` : '')
  );
}

/** `Long walls: 2 × 3.20 × 2.50 = 16.00`, or `Door: 1 × 0.80 × 2.05 = −1.64` when deducted. */
export function describeRow(row: MeasureRow, unit: Unit, write: WriteNumber): string {
  const { system, dimensions } = geometryOf(unit);
  const factors = [
    write(row.count, DECIMALS.quantity),
    ...row.dimensions.map((length) => lengthText(length, system, write)),
  ];
  const pitch = row.pitch ? ` (${pitchText(row.pitch, write)})` : '';
  const scaling = scalingText(row, write);
  const result = rowQuantityText(row, unit, write);
  const working =
    dimensions > 0 || scaling ? `${factors.join(' × ')}${pitch}${scaling} = ${result}` : result;
  return row.label ? `${row.label}: ${working}` : working;
}
