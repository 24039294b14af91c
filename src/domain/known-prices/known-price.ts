import { unitKey } from '../catalogue/unit-spellings';
import type { Unit } from '../catalogue/units';
import { fold } from '../directory/search-text';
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
}

/** What the user sells a piece of work for: an item of their services, or a line that they priced. */
export interface KnownPrice extends Wording {
  /** The item's or the line's. */
  id: string;
  price: Price;
  source: PriceSource;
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

export function textKey({ parentText, description }: Wording): string {
  return plainText(`${parentText} ${description}`);
}

/** On one line, as a list of suggestions shows it and a new line takes it. */
export function wholeText({ parentText, description }: Wording): string {
  return parentText ? `${parentText.replace(/[\s:]+$/, '')}: ${description}` : description;
}

/** Equal for the same text in the same unit. */
export function workKey({ text, unit }: Pick<KnownPrice, 'text' | 'unit'>): string {
  return `${unitKey(unit)}\n${text}`;
}
