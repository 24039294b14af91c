import { mixed } from 'yup';

import type { DraftRoom } from '@/domain/measuring/draft-room';
import type { DraftPitch, DraftRow, Entry } from '@/domain/measuring/draft-row';
import { LENGTH_SYSTEMS } from '@/domain/measuring/length';
import { type Pitch, PITCH_RULES } from '@/domain/measuring/pitch';
import type { Opening } from '@/domain/measuring/room';
import {
  type MeasureRow,
  ROOM_PARTS,
  type RoomSource,
  ROW_NAMES,
  TYPED_FIELDS,
} from '@/domain/measuring/row';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';

import {
  divisor,
  flag,
  length,
  listOf,
  oneOf,
  optional,
  orNull,
  percent,
  quantity,
  shapeOf,
  text,
  upTo,
} from './shapes';

const entry = mixed<NonNullable<Entry>>()
  .defined()
  .nullable()
  .test(
    (value) =>
      value === null || typeof value === 'string' || length.isValidSync(value, { strict: true }),
  );

const pitchKind = oneOf('degrees', 'rise');
const pitch = shapeOf<Pitch>({ kind: pitchKind, value: upTo(PITCH_RULES.degrees.max) });
const draftPitch = orNull(shapeOf<DraftPitch>({ kind: pitchKind, value: entry }));
const roomSource = optional(
  shapeOf<RoomSource>({
    roomId: text,
    part: oneOf(...ROOM_PARTS),
    gave: listOf(oneOf(...ROW_NAMES)),
    index: length,
    typed: listOf(oneOf(...TYPED_FIELDS)),
  }),
);
const typedScale = optional(entry.nonNullable());

/** The columns that hold a line's measurements and a room's sizes. */
export const MEASURING_SHAPES = {
  measurements: listOf(
    shapeOf<MeasureRow>({
      label: text,
      deduct: flag,
      count: upTo(NUMBER_RULES.billQuantity.max),
      dimensions: listOf(length, 3),
      upright: flag,
      pitch: orNull(pitch),
      factor: optional(divisor),
      waste: optional(percent),
      from: roomSource,
    }),
  ),
  draftRows: listOf(
    shapeOf<DraftRow>({
      label: text,
      deduct: flag,
      upright: flag,
      count: entry,
      dimensions: listOf(entry, 3),
      pitch: draftPitch,
      factor: typedScale,
      waste: typedScale,
      from: roomSource,
    }),
  ),
  draft: shapeOf<DraftRoom>({
    name: text,
    system: oneOf(...LENGTH_SYSTEMS),
    length: entry,
    width: entry,
    height: entry,
    pitch: optional(draftPitch),
    openings: listOf(
      shapeOf<DraftRoom['openings'][number]>({
        kind: oneOf('door', 'window'),
        count: entry,
        width: entry,
        height: entry,
      }),
    ),
  }),
  openings: listOf(
    shapeOf<Opening>({
      kind: oneOf('door', 'window'),
      count: quantity,
      width: length,
      height: length,
    }),
  ),
  pitch,
};
