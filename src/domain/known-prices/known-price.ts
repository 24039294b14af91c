import { forEachInSteps, type Pace } from '@/pacing/pace';

import { unitKey } from '../catalogue/unit-spellings';
import type { Unit } from '../catalogue/units';
import { fold } from '../directory/search-text';
import type { WorkLine } from '../documents/line';
import type { CalendarDate } from '../numbers/calendar-date';
import type { Price } from '../numbers/decimal';

/** All that tells one piece of work from another. */
export interface Wording {
  code: string;
  description: string;
  /** The text above a sub-item, without which "in rock" says nothing. */
  parentText: string;
  longText: string;
  unit: Unit;
}

export interface PriceSource {
  kind: 'item' | 'line';
  /** The pricelist's or the document's. */
  id: string;
  /** The pricelist's name or the document's number. */
  name: string;
  /** The document's. An item's price is today's. */
  date: CalendarDate | null;
  isSample?: boolean;
}

/** What the user sells a piece of work for: an item of their services, or a line that they priced. */
export interface KnownPrice extends Wording {
  /** The item's or the line's. */
  id: string;
  price: Price;
  source: PriceSource;
  /** Empty unless it is all that tells an item from another of its list. */
  category: string;
  /** Its `textKey`. */
  text: string;
}

const DECIMAL_COMMA = /(\d),(?=\d)/g;
/** Signs that carry meaning stay: those inside or before a number, and such as < and %. */
const PUNCTUATION = /(?:[\s,;:!?()[\]…–—›]|[.-](?!\d))+/g;

/** Without case, accents, spacing or punctuation, none of which makes it another text. */
export function plainText(text: string): string {
  return fold(text).replace(DECIMAL_COMMA, '$1.').replace(PUNCTUATION, ' ').trim();
}

type Text = Pick<Wording, 'parentText' | 'description'>;

export function textKey({ parentText, description }: Text): string {
  return plainText(`${parentText} ${description}`);
}

/** Equal for the same text in the same unit. */
export function workKey({ text, unit }: Pick<KnownPrice, 'text' | 'unit'>): string {
  return `${unitKey(unit)}\n${text}`;
}

/** Only on a bill is the note a long text. Elsewhere it is a remark to one client. */
export function wordingOf(
  line: Pick<WorkLine, 'code' | 'description' | 'unit' | 'note' | 'bill'>,
): Wording {
  const { code, description, unit, note, bill } = line;
  return {
    code,
    description,
    unit,
    parentText: bill?.parentText ?? '',
    longText: bill ? note : '',
  };
}

export function keyOfLine(line: WorkLine): string {
  return workKey({ text: textKey(wordingOf(line)), unit: line.unit });
}

/** A schedule of rates spends a page on one item, so texts are gone through few at a time. */
const TEXTS_PER_STEP = 20;

export function forEachText<Worded>(
  list: readonly Worded[],
  pace: Pace,
  visit: (entry: Worded, index: number) => void,
) {
  return forEachInSteps(list, pace, visit, TEXTS_PER_STEP);
}
