// What an article costs. Prices are whole cents, and zero means that there is none.
import type { ItemFields, PriceBreak } from '@/domain/catalogue/pricelist';
import { ONE_UNIT, type Price } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply } from '@/domain/numbers/fraction';

import type { Terms } from '../catalogue/catalogue';
import { converted } from '../catalogue/prices';

const WHOLE = 1_000_000;
const CENT: Price = 100;
const NET = '2';

/** An article's figures, in the file's currency. */
export interface Quote {
  list: Price | null;
  net: Price | null;
  /** What is paid of the list price, where the article has conditions of its own. */
  share: Fraction | null;
}

/** Undefined for anything but digits: "12,50" could be euros or cents. */
export function priceOf(cents: string): Price | null | undefined {
  return /^\d{0,13}$/.test(cents) ? Number(cents) * CENT || null : undefined;
}

export function quoteOf(kind: string, price: Price | null): Quote {
  return kind === NET
    ? { list: null, net: price, share: null }
    : { list: price, net: null, share: null };
}

/** In millionths. Types: 1 a discount and 3 a surcharge, in hundredths of a percent; 2 a factor. */
export function shareOf(type: string, value: string): number | null {
  if (!/^\d{1,6}$/.test(value)) return null;
  const number = Number(value);
  if (type === '1') return number <= 10_000 ? WHOLE - number * 100 : null;
  if (type === '2') return number * 1_000 || null;
  return type === '3' ? WHOLE + number * 100 : null;
}

export function asFraction(share: number | undefined): Fraction | null {
  return share === undefined ? null : fraction(share, WHOLE);
}

/** Up to three conditions, each on what the one before leaves. Type 0 names a discount group. */
export function readConditions(conditions: readonly string[]) {
  let share: Fraction | null = null;
  let discountGroup = '';
  for (let at = 0; at < conditions.length; at += 2) {
    const type = conditions[at] ?? '';
    const value = conditions[at + 1];
    if (!value) continue;
    if (type === '0' && !/^0+$/.test(value)) discountGroup = value;
    const next = shareOf(type, value);
    if (next === null && type === '1') return null;
    if (next === null || (next === WHOLE && share)) continue;
    const own = fraction(next, WHOLE);
    share = share ? multiply(share, own) : own;
  }
  return { share, discountGroup };
}

/** Writes the prices into `item`. A net price is what is paid, whatever the list price and its discount. */
export function setPrices(item: ItemFields, { list, net, share }: Quote, terms: Terms): void {
  const figure = list ?? net;
  const full = list === null ? null : converted(list, null, terms);
  let paid = full;
  if (net !== null) paid = converted(net, null, terms);
  else if (list !== null && share) paid = converted(list, share, terms);
  item.unitPrice = paid;
  item.fullPrice = full !== null && paid !== null && full > paid ? full : null;
  item.listPrice = figure === paid ? null : figure;
  item.isNet = list === null && net !== null;
}

/** A Z record of version 5 that gives a price from a quantity on. Null for any other surcharge. */
export function readBreak(fields: string[], basis: number, share: Fraction | null, terms: Terms) {
  const isPriceByQuantity = fields[4] === '1' && fields[7] === '1' && fields[13] === '1';
  const price = priceOf(fields[11] ?? '');
  const from = /^\d{1,6}$/.test(fields[14] ?? '') ? Number(fields[14]) : NaN;
  if (!isPriceByQuantity || !price || Number.isNaN(from)) return null;
  if ((Number(fields[10]) || 1) !== basis) return null;
  return {
    from: Math.ceil((from * ONE_UNIT) / basis),
    price: converted(price, fields[9] === NET ? null : share, terms),
  } satisfies PriceBreak;
}

/** Those that are cheaper than every smaller quantity, in rising order. */
export function cheaperBreaks(breaks: PriceBreak[], unitPrice: Price | null): PriceBreak[] {
  let lowest = unitPrice ?? 0;
  return breaks
    .sort((a, b) => a.from - b.from)
    .filter(({ from, price }) => from > 0 && price < lowest && (lowest = price) >= 0);
}
