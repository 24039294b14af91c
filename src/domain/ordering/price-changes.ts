import type { DocumentHeader } from '../documents/document';
import type { Edit } from '../documents/edits';
import {
  fieldsOf,
  type GoodsLine,
  isGoods,
  type Line,
  type LineFields,
  lineOf,
} from '../documents/line';
import { breaksForLine } from '../documents/order-line';
import { counting } from '../documents/outline';
import type { Cents, Price } from '../numbers/decimal';
import { amountOf, sumOf } from '../numbers/money';
import { materialPricesOf, type PriceSources, todaysPrices } from './todays-prices';

export interface FigureChange {
  from: Price | null;
  to: Price;
  /** The user typed the line's figure, so it is theirs and not merely stale. */
  isTyped: boolean;
}

export interface PriceChange {
  line: GoodsLine;
  isCounted: boolean;
  price: FigureChange | null;
  cost: FigureChange | null;
  isCostUnknown: boolean;
  /** What goes with the new figure: an order's breaks, or the prices that a recipe's cost came from. */
  basis: Partial<Pick<LineFields, 'breaks' | 'materialPrices'>>;
}

/** The lines whose item or recipe no longer says what it said when they were picked. */
export function priceChanges(
  lines: readonly Line[],
  { kind, sellsAtList }: Pick<DocumentHeader, 'kind' | 'sellsAtList'>,
  sources: PriceSources,
): PriceChange[] {
  const todayOf = todaysPrices({ ...sources, terms: { ...sources.terms, sellsAtList } }, kind);
  const { inTotal } = counting(lines);
  return lines.flatMap((line, index) => {
    if (!isGoods(line)) return [];
    const own = fieldsOf(line);
    const today = todayOf(line);
    const price = changeOf(line.unitPrice, line.sourcePrice, today.price);
    const cost = changeOf(own.cost, own.sourceCost, today.cost);
    const isCostUnknown = today.isCostUnknown && own.cost !== null && own.cost === own.sourceCost;
    if (!price && !cost && !isCostUnknown) return [];
    const item = sources.catalogue.get(line.sourceItemId ?? '');
    const basis =
      line.kind === 'order'
        ? { breaks: item ? breaksForLine(item) : [] }
        : { materialPrices: materialPricesOf(line, sources) };
    return [{ line, isCounted: !!inTotal[index], price, cost, isCostUnknown, basis }];
  });
}

function changeOf(onLine: Price | null, picked: Price | null, today: Price | null) {
  if (today === null || today === picked || today === onLine) return null;
  return { from: onLine, to: today, isTyped: onLine !== null && onLine !== picked };
}

/** What the changed costs take from the margin while the prices stay. Negative is a gain. */
export function marginLost(changes: readonly PriceChange[], decimals: number): Cents {
  return sumOf(
    changes.map(({ line, isCounted, cost }) =>
      cost && cost.from !== null && !cost.isTyped && isCounted
        ? amountOf(line.quantity, cost.to, decimals) - amountOf(line.quantity, cost.from, decimals)
        : 0n,
    ),
  );
}

export function isApplied(
  change: FigureChange | null,
  replacesTyped: boolean,
): change is FigureChange {
  return change !== null && (replacesTyped || !change.isTyped);
}

/** All of them as one edit, so that one undo takes them back. */
export function updatePrices(changes: readonly PriceChange[], replacesTyped: boolean): Edit {
  const updates = new Map<string, Partial<LineFields>>();
  for (const { line, price, cost, basis } of changes) {
    const update = {
      ...(isApplied(price, replacesTyped) && { unitPrice: price.to, sourcePrice: price.to }),
      ...(isApplied(cost, replacesTyped) && { cost: cost.to, sourceCost: cost.to }),
    };
    const followsBasis = isApplied(line.kind === 'order' ? price : cost, replacesTyped);
    if (Object.keys(update).length > 0)
      updates.set(line.id, { ...update, ...(followsBasis && basis) });
  }
  return (document) => {
    if (updates.size === 0) return document;
    const lines = document.lines.map((line) =>
      updates.has(line.id) ? lineOf({ ...fieldsOf(line), ...updates.get(line.id) }) : line,
    );
    return { ...document, lines };
  };
}
