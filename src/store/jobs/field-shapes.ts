import { mixed } from 'yup';

import { BILL_FORMATS } from '@/domain/bills/bill';
import type { BillSource } from '@/domain/bills/source';
import type { PriceBreak } from '@/domain/catalogue/pricelist';
import type { TaxPart } from '@/domain/documents/document';
import type { BillMark, Choice, MaterialPrice, PriceOrigin } from '@/domain/documents/line';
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
import { addDays } from '@/domain/numbers/calendar-date';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { OrderChoices, Swap } from '@/domain/ordering/choices';
import type { Material } from '@/domain/ordering/material';
import type { KeptRecipe, Placed } from '@/domain/ordering/orders';
import type { Ingredient, Recipe } from '@/domain/ordering/recipe';
import { ALL_MATERIAL } from '@/domain/pricing/material-share';

import type { Job, JobTable } from './job';
import { decimals, depth, instant, option, printable, signature } from './printable-shape';
import { flag, listOf, oneOf, optional, orNull, type Shape, shapeOf, text, upTo } from './shapes';

type AnyRow = Job[JobTable][number];
type KeyOfAny<Row> = Row extends unknown ? keyof Row : never;
type ColumnName = Exclude<KeyOfAny<AnyRow>, 'bill'>;
type ValueOf<Name> = AnyRow extends infer Row
  ? Row extends unknown
    ? NonNullable<Row[Name & keyof Row]>
    : never
  : never;

/** A JSON column must have a shape. Any other may, where its type does not say enough. */
type FieldShapes = { [Name in ColumnName]?: Shape<ValueOf<Name>> } & {
  [Name in ColumnName as ValueOf<Name> extends object ? Name : never]: unknown;
};

const quantity = upTo(NUMBER_RULES.quantity.max);
const billQuantity = upTo(NUMBER_RULES.billQuantity.max, NUMBER_RULES.billQuantity.min);
const divisor = upTo(NUMBER_RULES.quantity.max, 1);
const price = upTo(NUMBER_RULES.price.max);
const percent = upTo(NUMBER_RULES.taxRate.max);
const length = upTo(Number.MAX_SAFE_INTEGER);
const date = text
  .test((value) => !value || (!Number.isNaN(Date.parse(value)) && addDays(value, 0) === value))
  .min(10);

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

const materialFields = { itemId: text, code: text, description: text, unit: text };
const material = shapeOf<Material>(materialFields);
const ingredients = listOf(
  shapeOf<Ingredient>({
    ...materialFields,
    pricelistId: text,
    quantity: divisor,
    covers: divisor,
    waste: percent,
    contents: orNull(
      shapeOf<NonNullable<Ingredient['contents']>>({ quantity: divisor, unit: text }),
    ),
  }),
);

/** The column `bill` holds one thing for a document, and another for a line. */
export const BILL_SHAPES: Partial<Record<JobTable, Shape<BillSource | BillMark>>> = {
  documents: shapeOf<BillSource>({
    fileId: text,
    fileName: text,
    format: oneOf(...BILL_FORMATS),
    choices: text,
    isLocked: flag,
  }),
  lines: shapeOf<BillMark>({
    key: orNull(text),
    number: text,
    parentText: text,
    isLumpSum: flag,
    isAlternative: flag,
    openQuantity: orNull(oneOf('missing', 'given')),
    baseQuantities: optional(listOf(orNull(billQuantity))),
  }),
};

/** By column name. Any other than `bill` means the same in every table. */
export const FIELD_SHAPES: FieldShapes = {
  createdAt: instant,
  updatedAt: instant,
  date,
  formerNames: listOf(text),
  startDate: date,
  validUntil: date,
  neededBy: date,
  currency: text.matches(/^[A-Z]{3}$/),
  decimals,
  discountRate: percent,
  depositRate: percent,
  vatRate: percent,
  materialShare: upTo(ALL_MATERIAL),
  taxParts: listOf(shapeOf<TaxPart>({ name: text, rate: percent })),
  depth,
  choice: shapeOf<Choice>({ recommendedId: orNull(text), pickedId: orNull(text) }),
  quantity: billQuantity,
  delivered: quantity,
  rounding: upTo(Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER),
  packSize: divisor,
  unitPrice: upTo(NUMBER_RULES.price.max, -NUMBER_RULES.price.max),
  sourcePrice: price,
  cost: price,
  sourceCost: price,
  labourCost: price,
  option,
  signature,
  printable,
  base64: text.matches(/^[\w+/=]*$/),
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
  ingredients,
  breaks: listOf(shapeOf<PriceBreak>({ from: quantity, price })),
  materialPrices: listOf(shapeOf<MaterialPrice>({ itemId: text, price: orNull(price) })),
  placed: listOf(shapeOf<Placed>({ key: text, quantity: length, agreedPrice: orNull(price) })),
  keptRecipes: listOf(
    shapeOf<KeptRecipe>({
      id: text,
      recipe: orNull(
        shapeOf<Recipe>({ id: text, unit: text, labourCost: orNull(price), ingredients }),
      ),
    }),
  ),
  baseIds: listOf(text),
  priceOrigin: shapeOf<PriceOrigin>({
    kind: oneOf('item', 'line', 'twin'),
    name: text,
    date: orNull(date),
    price,
  }),
  extraIds: listOf(text),
  choices: shapeOf<OrderChoices>({
    swaps: listOf(
      shapeOf<Swap>({ from: material, to: material, quantity: divisor, replaces: divisor }),
    ),
    added: listOf(shapeOf<OrderChoices['added'][number]>({ ...materialFields, quantity })),
    leftOut: listOf(text),
  }),
};
