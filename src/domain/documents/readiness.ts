import { isBusinessSetUp, type Settings } from '../directory/settings';
import type { CalendarDate } from '../numbers/calendar-date';
import { staleAgreedTotal } from '../pricing/agreement';
import type { Totals } from '../pricing/pricing';
import { LEFT_OUT } from '../text';
import { hasMissedTax } from './defaults';
import { type Document, isPriceMissing, isReadOnly } from './document';
import { isForClient } from './kinds';
import { isGoods, lacksQuantity, type Line } from './line';

/** What the builder has to settle before a document leaves their hands, in the order of asking. */
export const DOUBTS = [
  'unfinishedLines',
  'notSetUp',
  'missedTax',
  'discountTooLarge',
  'staleAgreement',
  'missingQuantities',
  'missingPrices',
  'unusualPrices',
  'expired',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** The builder may decide to go ahead in spite of these. The others have to be put right. */
export const WAIVABLE_DOUBTS: readonly Doubt[] = [
  'notSetUp',
  'missedTax',
  'missingQuantities',
  'missingPrices',
  'unusualPrices',
  'expired',
];

/** Every keystroke is kept, so a line can be stored before it has a name. */
export function isUnnamed(line: Line): boolean {
  return line.description.trim() === '';
}

/** The words of a client's bill are the client's, whatever they hold. */
export function hasNameLeftOut({ bill, description }: Line): boolean {
  return !bill && description.includes(LEFT_OUT);
}

export const needsWords = (line: Line) => isUnnamed(line) || hasNameLeftOut(line);

export function isHalfMeasured(line: Line): boolean {
  return isGoods(line) && line.draftRows !== null;
}

export const isUnfinished = (line: Line) => needsWords(line) || isHalfMeasured(line);

/** A fixed discount that would give all of the work away, and more. */
export function isDiscountTooLarge({ header }: Document, { subtotal }: Totals): boolean {
  return subtotal > 0n && (header.discountAmount ?? 0n) > subtotal;
}

export function doubtsAbout(
  document: Document,
  totals: Totals,
  settings: Settings,
  today: CalendarDate,
  /** How many of a bill's prices are far from the user's usual ones, where that has been looked up. */
  unusualPrices = 0,
): Doubt[] {
  const { header, lines } = document;
  if (isReadOnly(header)) return [];
  const holds: Record<Doubt, boolean> = {
    unfinishedLines: lines.some(isUnfinished),
    notSetUp: isForClient(header) && !isBusinessSetUp(settings),
    missedTax: hasMissedTax(header, settings),
    discountTooLarge: isDiscountTooLarge(document, totals),
    staleAgreement: staleAgreedTotal(header, totals) !== null,
    missingQuantities: lines.some(lacksQuantity),
    missingPrices: lines.some((line) => isPriceMissing(line, header.kind)),
    unusualPrices: unusualPrices > 0,
    expired: header.validUntil !== null && header.validUntil < today,
  };
  return DOUBTS.filter((doubt) => holds[doubt]);
}
