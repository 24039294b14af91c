// What can be done to several lines at once. Each is one edit, and so one step of Undo.
import type { Percent, Price } from '../../numbers/decimal';
import { raisePrice } from '../../numbers/money';
import type { Document } from '../document';
import { changeLines, type Edit } from '../edits';
import { type GoodsLine, isCharge, isCredit, isGoods, type Line, type PercentLine } from '../line';
import { isAlternative, outline } from '../outline';
import { type LineIds, takeOut, withContents } from './moving';
import { withClosingPercentFreed } from './placing';

/** A heading is selected only together with all that is in it, so unticking a line unticks it too. */
export function withTicked(
  lines: readonly Line[],
  selected: LineIds,
  ids: readonly string[],
  isTicked: boolean,
): LineIds {
  if (isTicked) return withContents(lines, [...selected, ...ids]);
  const unticked = new Set([...withContents(lines, ids), ...headingsAround(lines, new Set(ids))]);
  return new Set([...selected].filter((id) => !unticked.has(id)));
}

/** The ids of every section that holds one of these lines. */
export function headingsAround(lines: readonly Line[], ids: LineIds): LineIds {
  const { parents } = outline(lines);
  const headings = new Set<string>();
  lines.forEach(({ id }, index) => {
    if (!ids.has(id)) return;
    for (let at = parents[index]; at; at = at.parent) headings.add(lines[at.index]?.id ?? '');
  });
  return headings;
}

/** Credits are worked out together, with their share of the overheads, so they go together too. */
export function linesToRemove(lines: readonly Line[], ids: LineIds): Line[] {
  const hasCredit = lines.some((line) => isCredit(line) && ids.has(line.id));
  return lines.filter((line) => ids.has(line.id) || (hasCredit && isCredit(line)));
}

export function removeLines(ids: LineIds): Edit {
  return ({ header, lines }) => ({
    header,
    lines: withClosingPercentFreed(takeOut(lines, ids).rest),
  });
}

/** A credit keeps the terms of the work that it takes back. */
const isAdjustable = (line: Line): line is GoodsLine | PercentLine =>
  isCharge(line) && !isCredit(line);

export function adjustableLines(lines: readonly Line[], ids: LineIds) {
  return lines.filter(isAdjustable).filter(({ id }) => ids.has(id));
}

/** An alternative cannot be an option besides. */
export function possibleOptions(lines: readonly Line[], ids: LineIds) {
  const others = lines.filter((_, index) => !isAlternative(lines, index));
  return adjustableLines(others, ids);
}

/** An option that was chosen stays chosen. */
export function makeOptional(ids: LineIds, isOptional: boolean): Edit {
  return (document) => {
    const possible = new Set<Line>(possibleOptions(document.lines, ids));
    return changeLines((line) => {
      if (!isAdjustable(line) || !possible.has(line)) return;
      return { option: isOptional ? (line.option ?? 'open') : null };
    })(document);
  };
}

/** Null gives them the document's rate again. */
export function giveTaxRate(ids: LineIds, vatRate: Percent | null): Edit {
  return changeLines((line) => (ids.has(line.id) && isAdjustable(line) ? { vatRate } : undefined));
}

/** The new price of each of these lines that has one. */
export function pricesChangedBy({ header, lines }: Document, ids: LineIds, percent: Percent) {
  const prices = new Map<string, Price>();
  for (const { id, unitPrice } of lines.filter(isGoods)) {
    if (ids.has(id) && unitPrice !== null)
      prices.set(id, raisePrice(unitPrice, percent, header.decimals));
  }
  return prices;
}

export function setPrices(prices: ReadonlyMap<string, Price>): Edit {
  return changeLines(({ id }) => (prices.has(id) ? { unitPrice: prices.get(id) } : undefined));
}
