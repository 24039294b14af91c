import { number } from 'yup';

import type { Signature } from '@/domain/documents/document';
import { SECTION_LEVELS } from '@/domain/documents/outline';
import type {
  Figure,
  Passage,
  Printable,
  PrintedRow,
  PrintedTotal,
} from '@/domain/documents/printable';

import { flag, listOf, mark, oneOf, optional, orNull, shapeOf, text, upTo } from './shapes';

type Part<Value> = NonNullable<Value>;

export const instant = upTo(Date.UTC(9999, 0));
export const decimals = upTo(3);
export const depth = upTo(SECTION_LEVELS);
export const option = oneOf('open', 'chosen');

export const signature = shapeOf<Signature>({
  name: text,
  signedAt: instant,
  path: text.matches(/^[ML\d\s.,-]*$/),
  width: number().required().positive(),
  height: number().required().positive(),
});

/** It goes into a spreadsheet's cells and formulas as it is. */
const digits = text.matches(/^-?\d+(\.\d+)?$/);
const figure = shapeOf<Figure>({ value: digits, text });
const passages = listOf(shapeOf<Passage>({ label: text, lines: listOf(text) }));

const row = shapeOf<PrintedRow>({
  kind: oneOf('section', 'text', 'work', 'percent'),
  depth,
  description: text,
  code: optional(text),
  unit: optional(text),
  packs: optional(text),
  details: optional(listOf(text)),
  quantity: optional(figure),
  unitPrice: optional(figure),
  taxed: optional(figure),
  taxedPrice: optional(digits),
  rate: optional(figure),
  amount: optional(figure),
  baseRows: optional(orNull(listOf(upTo(Number.MAX_SAFE_INTEGER)))),
  isCredit: mark,
  isLeftOut: mark,
  option: optional(
    shapeOf<Part<PrintedRow['option']>>({
      lineId: text,
      state: option,
      adds: figure,
      caption: text,
      section: text,
    }),
  ),
  alternative: optional(
    shapeOf<Part<PrintedRow['alternative']>>({
      sectionId: text,
      lineId: text,
      isPicked: flag,
      caption: text,
      section: text,
    }),
  ),
});

const total = shapeOf<PrintedTotal>({
  kind: oneOf('subtotal', 'discount', 'net', 'netAtRate', 'tax', 'rounding', 'total', 'deposit'),
  label: text,
  rate: optional(figure),
  amount: figure,
  fixed: optional(digits),
  partOf: optional(digits),
});

export const printable = shapeOf<Printable>({
  version: number<2>().required().oneOf([2]),
  fingerprint: text,
  decimals,
  language: text.matches(/^[a-z]{2}$/),
  paper: oneOf('a4', 'letter'),
  heading: text,
  number: text,
  title: text,
  name: text,
  company: shapeOf<Printable['company']>({ name: text, lines: listOf(text) }),
  facts: listOf(shapeOf<Printable['facts'][number]>({ label: text, text })),
  parties: passages,
  columns: listOf(
    shapeOf<Printable['columns'][number]>({
      key: oneOf(
        'code',
        'description',
        'packs',
        'unit',
        'quantity',
        'unitPrice',
        'taxed',
        'rate',
        'amount',
      ),
      label: text,
    }),
  ),
  rows: listOf(row),
  optionsHeading: text,
  totals: listOf(total),
  notes: passages,
  signing: orNull(
    shapeOf<Part<Printable['signing']>>({
      label: text,
      caption: text,
      signature: orNull(signature),
    }),
  ),
  mail: shapeOf<Printable['mail']>({ to: text, subject: text, body: text }),
});
