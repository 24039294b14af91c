import { unitKey } from '@/domain/catalogue/unit-spellings';
import type { Unit } from '@/domain/catalogue/units';
import { geometryOf } from '@/domain/measuring/geometry';

import { hasLetter, roughNumber } from '../table/cell-kind';
import { digitsWithMark, readWrittenNumber } from '../table/number-text';
import { looksLikeUnit } from '../table/trade-units';

// What pasted cells show of their column's role, where no header names it.

export interface Column {
  index: number;
  header: string;
  /** The cells that hold anything. */
  texts: string[];
}

const WITH_UNIT = /^([\d.,' ]{0,20}\d)\s?([^\d\s.,].{0,19})$/;
const CENTS = /[.,]\d\d$/;

export const hasCurrencySign = (text: string) => /[$£¥\u20a0-\u20bf]/.test(text);

/** "12.5 m²" as its figure and its unit. Any other text is all figure. */
export function splitQuantity(text: string): [figure: string, unit: string] {
  const [, figure = '', unit = ''] = WITH_UNIT.exec(text) ?? [];
  return isUnit(unit, []) ? [figure, unit] : [text, ''];
}

export const isFigure = (text: string) => roughNumber(splitQuantity(text)[0]) !== null;

export function isUnit(text: string, ownUnits: readonly Unit[]): boolean {
  const isOwn = ownUnits.some((unit) => unitKey(unit) === unitKey(text));
  const singular = text.replace(/e?s$/i, '');
  return (
    isOwn ||
    geometryOf(text).dimensions > 0 ||
    [text, singular, text.replace(/s$/i, '')].some(looksLikeUnit)
  );
}

export function mostly({ texts }: Column, holds: (text: string) => boolean): boolean {
  return texts.filter(holds).length * 2 >= texts.length;
}

export function wordiness({ texts }: Column): number {
  return texts.join('').replace(/\d/g, '').length;
}

export function looksLikeCodes(column: Column): boolean {
  const isCode = (text: string) =>
    /^0\d+$|^\d{6,}$|^\d+(\.\d+){2,}$/.test(text) || (/^\S*\d\S*$/.test(text) && !isFigure(text));
  return mostly(column, isCode);
}

export function looksLikeWords({ texts }: Column): boolean {
  return texts.every((text) => hasLetter(text) && /^\S{1,10}$/.test(text));
}

/** 1, 2, 3 or 1.1, 1.2, 2.1: the rows' own numbers. */
export function countsUp({ texts }: Column): boolean {
  const order = texts.map((text) =>
    text
      .split(/[.,]/)
      .map((part) => part.padStart(9))
      .join(),
  );
  return texts.length > 1 && order.every((key, at) => key > (order[at - 1] ?? ''));
}

/** Quantity and price are told apart only where the cells themselves show it. */
export function guessFigures(
  figures: Column[],
  rows: readonly string[][],
  unit?: number,
): Partial<Record<'quantity' | 'unitPrice' | 'amount', number>> {
  const product = productAmong(figures, rows);
  const amount = product ? { amount: product.index } : {};
  const factors = figures.filter((column) => column !== product);
  const signed = factors.filter((it) => mostly(it, hasCurrencySign));
  const measured = factors.filter((it) => mostly(it, (text) => splitQuantity(text)[1] !== ''));
  const [first, second, third] = factors;
  if (!first || third) return {};
  if (!second && signed[0]) return { unitPrice: first.index };
  if (!second) return measured[0] ? { quantity: first.index } : {};

  const hasCents = ({ texts }: Column) => texts.every((text) => CENTS.test(text));
  const inOrder = { ...amount, quantity: first.index, unitPrice: second.index };
  const reversed = { ...amount, quantity: second.index, unitPrice: first.index };
  if (signed.length === 2) return {};
  if (signed[0]) return signed[0] === second ? inOrder : reversed;
  if (measured.length === 1) return measured[0] === first ? inOrder : reversed;
  if (hasCents(first) !== hasCents(second)) return hasCents(second) ? inOrder : amount;
  return unit !== undefined && Math.abs(unit - first.index) === 1 ? inOrder : amount;
}

/** Of three columns, the one that is the other two multiplied. */
export function productAmong(figures: Column[], rows: readonly string[][]): Column | undefined {
  return figures.length === 3 ? figures.findLast((it) => isProduct(it, figures, rows)) : undefined;
}

function isProduct(column: Column, figures: Column[], rows: readonly string[][]): boolean {
  const factors = figures.filter((other) => other !== column);
  const checked = rows
    .map((cells) => [column, ...factors].map(({ index }) => readingsOf(cells[index] ?? '')))
    .filter((readings) => readings.every(({ length }) => length > 0));
  const agreeing = checked.filter(([sums = [], lefts = [], rights = []]) =>
    sums.some((sum) => lefts.some((a) => rights.some((b) => Math.abs(a * b - sum) <= sum / 100))),
  );
  return agreeing.length * 2 > checked.length;
}

/** Rough values, with either decimal mark where the shape allows both. */
function readingsOf(text: string): number[] {
  const number = readWrittenNumber(splitQuantity(text)[0]);
  if (!number) return [];
  const marks = ['.', ','] as const;
  return marks.map((mark) =>
    Number(number.ambiguous ? digitsWithMark(number, mark) : number.digits),
  );
}
