import { BILL_FORMATS } from '@/domain/bills/bill';
import type { BillSource } from '@/domain/bills/source';
import type { PriceBreak } from '@/domain/catalogue/pricelist';
import type { TaxPart } from '@/domain/documents/document';
import type { BillMark, Choice, MaterialPrice, PriceOrigin } from '@/domain/documents/line';
import { addDays } from '@/domain/numbers/calendar-date';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';
import type { OrderChoices, Swap } from '@/domain/ordering/choices';
import type { Material } from '@/domain/ordering/material';
import type { KeptRecipe, Placed } from '@/domain/ordering/orders';
import type { Ingredient, Recipe } from '@/domain/ordering/recipe';
import { ALL_MATERIAL } from '@/domain/pricing/material-share';

import type { Job, JobTable } from './job';
import { MEASURING_SHAPES } from './measuring-shapes';
import { decimals, depth, instant, option, printable, signature } from './printable-shape';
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
  type Shape,
  shapeOf,
  text,
  upTo,
} from './shapes';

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

const billQuantity = upTo(NUMBER_RULES.billQuantity.max, NUMBER_RULES.billQuantity.min);
const price = upTo(NUMBER_RULES.price.max);
const billPrice = upTo(NUMBER_RULES.price.max, -NUMBER_RULES.price.max);
const date = text
  .test((value) => !value || (!Number.isNaN(Date.parse(value)) && addDays(value, 0) === value))
  .min(10);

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
  unitPrice: billPrice,
  sourcePrice: price,
  cost: price,
  sourceCost: price,
  labourCost: price,
  option,
  signature,
  printable,
  base64: text.matches(/^[\w+/=]*$/),
  ...MEASURING_SHAPES,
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
    price: billPrice,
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
