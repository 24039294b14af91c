// What the children of a GAEB XML item or category say.
import type { BillPosition } from '@/domain/bills/bill';
import { DECIMALS, parseDecimal } from '@/domain/numbers/decimal';

import { checkedFigure, subDescription, textsOf } from '../bill-entries';
import { all, type Element, find, textAt } from './elements';

const DECIMAL = /^[+-]?(?=\.?\d)\d{0,20}(?:\.\d{0,20})?$/;

function scaled(text: string, decimals: number): bigint | null {
  return DECIMAL.test(text) ? parseDecimal(text, decimals) : null;
}

/** Null where the element is empty or missing. */
export function figureAt(
  element: Element,
  name: string,
  kind: 'quantity' | 'price' | 'percent',
  number: string,
): number | null {
  const text = textAt(element, name);
  return text === '' ? null : checkedFigure(scaled(text, DECIMALS[kind]), kind, number);
}

/** An unpriced file may state zeros, which are no amounts. */
export function amountAt(element: Element | undefined, name: string): bigint | null {
  return scaled(textAt(element, name), DECIMALS.price) || null;
}

export const isYes = (element: Element, name: string) => textAt(element, name) === 'Yes';

export const isWithdrawn = (element: Element) =>
  isYes(element, 'NotAppl') || isYes(element, 'NotApplBoQ');

/** An order says which of a base position and its alternatives was chosen. */
export function roleOf(element: Element): BillPosition['role'] {
  const accepted = textAt(element, 'Accepted');
  const isAlternative = Number(textAt(element, 'ALNSerNo')) > 0;
  if (isAlternative ? accepted !== 'AltAccept' : accepted === 'BasReject') return 'alternative';
  return textAt(element, 'Provis') === 'WithoutTotal' ? 'optional' : 'counted';
}

/** A description with only a short text has it outside `CompleteText`. */
export function shortAndLong(description: Element | undefined) {
  const complete = find(description, 'CompleteText') ?? description;
  return {
    short: textAt(complete, 'OutlineText', 'OutlTxt', 'TextOutlTxt'),
    long: textAt(complete, 'DetailTxt'),
  };
}

export function itemTexts(item: Element) {
  const { short, long } = shortAndLong(find(item, 'Description'));
  const subTexts = all(item, 'SubDescr').map((sub) => {
    const texts = shortAndLong(find(sub, 'Description'));
    const quantity = scaled(textAt(sub, 'Qty'), DECIMALS.quantity);
    const [number, unit] = [textAt(sub, 'SubDNo'), textAt(sub, 'QU')];
    return subDescription({ number, quantity, unit, ...texts });
  });
  return textsOf(short, long + subTexts.join(''));
}
