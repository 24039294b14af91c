import { array, boolean, number, object, type Schema, string } from 'yup';

import { PITCH_RULES } from '@/domain/measuring/pitch';
import { addDays } from '@/domain/numbers/calendar-date';
import { NUMBER_RULES } from '@/domain/numbers/number-rules';

// What a column may hold, where its type does not say enough.

const text = string().defined();
const texts = array(text).required();
const flag = boolean().required();
const oneOf = (...values: string[]) => text.oneOf(values);
const listOf = (fields: Record<string, Schema>) => array(object(fields).required()).required();
const upTo = (max: number, min = 0) => number().required().integer().min(min).max(max);

const quantity = upTo(NUMBER_RULES.quantity.max);
const divisor = upTo(NUMBER_RULES.quantity.max, 1);
const price = upTo(NUMBER_RULES.price.max);
const percent = upTo(NUMBER_RULES.taxRate.max);
const length = upTo(Number.MAX_SAFE_INTEGER);
const instant = upTo(Date.UTC(9999, 0));
const date = text
  .test((value) => !value || (!Number.isNaN(Date.parse(value)) && addDays(value, 0) === value))
  .min(10);
const option = oneOf('open', 'chosen');

const signature = object({
  name: text,
  signedAt: instant,
  path: text.matches(/^[ML\d\s.,-]*$/),
  width: number().required().positive(),
  height: number().required().positive(),
});

const figure = object({ value: text.matches(/^-?\d+(\.\d+)?$/), text });
const passages = listOf({ label: text, lines: texts });
const FIGURE_KEYS = ['quantity', 'unitPrice', 'rate', 'amount'];

const printable = object({
  edition: text,
  language: text.matches(/^[a-z]{2}$/),
  paper: oneOf('a4', 'letter'),
  heading: text,
  number: text,
  title: text,
  name: text,
  company: object({ name: text, lines: texts }).required(),
  facts: listOf({ label: text, text }),
  parties: passages,
  columns: listOf({
    key: oneOf('code', 'description', 'packs', 'unit', ...FIGURE_KEYS),
    label: text,
  }),
  rows: listOf({
    ...Object.fromEntries(FIGURE_KEYS.map((key) => [key, figure])),
    kind: oneOf('section', 'work', 'percent'),
    description: text,
    code: string(),
    unit: string(),
    packs: string(),
    details: array(text),
    option: object({ lineId: text, state: option, adds: figure.required(), caption: text }),
  }),
  optionsHeading: text,
  totals: listOf({
    kind: oneOf('subtotal', 'discount', 'net', 'netAtRate', 'tax', 'total', 'deposit'),
    label: text,
    rate: figure,
    amount: figure.required(),
  }),
  notes: passages,
  signing: object({ label: text, caption: text, signature: signature.nullable() }).nullable(),
  mail: object({ to: text, subject: text, body: text }).required(),
});

const material = { itemId: text, code: text, description: text, unit: text };

/** By column name, which means the same in every table. */
export const FIELD_SHAPES: Partial<Record<string, Schema>> = {
  createdAt: instant,
  updatedAt: instant,
  date,
  startDate: date,
  validUntil: date,
  neededBy: date,
  currency: text.matches(/^[A-Z]{3}$/),
  discountRate: percent,
  depositRate: percent,
  vatRate: percent,
  quantity,
  delivered: quantity,
  packSize: divisor,
  unitPrice: price,
  sourcePrice: price,
  cost: price,
  sourceCost: price,
  labourCost: price,
  option,
  signature,
  printable,
  base64: text.matches(/^[\w+/=]*$/),
  measurements: listOf({
    label: text,
    deduct: flag,
    count: quantity,
    dimensions: array(length).required().max(3),
    pitch: object({ kind: oneOf('degrees', 'rise'), value: upTo(PITCH_RULES.degrees.max) })
      .defined()
      .nullable(),
  }),
  openings: listOf({
    kind: oneOf('door', 'window'),
    count: quantity,
    width: length,
    height: length,
  }),
  ingredients: listOf({
    ...material,
    pricelistId: text,
    quantity: divisor,
    covers: divisor,
    waste: percent,
    contents: object({ quantity: divisor, unit: text }).defined().nullable(),
  }),
  choices: object({
    swaps: listOf({
      from: object(material).required(),
      to: object(material).required(),
      quantity: divisor,
      replaces: divisor,
    }),
    added: listOf({ ...material, quantity }),
    leftOut: texts,
  }),
};
