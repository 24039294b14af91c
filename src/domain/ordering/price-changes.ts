import type { DocumentKind } from '../documents/document';
import type { Edit } from '../documents/edits';
import type { Line } from '../documents/line';
import type { Cents, Price } from '../numbers/decimal';
import { amountOf, sumOf } from '../numbers/money';
import { type PriceSources, type SourcedLine, todaysPrices } from './todays-prices';
import { isCountedWork, isWork } from './work';

export type ComparedLine = SourcedLine &
  Pick<Line, 'isHeading' | 'creditedLineId' | 'option' | 'quantity' | 'unitPrice' | 'cost'> &
  Pick<Line, 'sourcePrice' | 'sourceCost'>;

export interface FigureChange {
  from: Price | null;
  to: Price;
  /** The user typed the line's figure, so it is theirs and not merely stale. */
  isTyped: boolean;
}

export interface PriceChange<L extends ComparedLine = Line> {
  line: L;
  price: FigureChange | null;
  cost: FigureChange | null;
  isCostUnknown: boolean;
}

/** The lines whose item or recipe no longer says what it said when they were picked. */
export function priceChanges<L extends ComparedLine>(
  lines: readonly L[],
  kind: DocumentKind,
  sources: PriceSources,
): PriceChange<L>[] {
  const todayOf = todaysPrices(sources, kind);
  return lines.filter(isWork).flatMap((line) => {
    const today = todayOf(line);
    const price = changeOf(line.unitPrice, line.sourcePrice, today.price);
    const cost = changeOf(line.cost, line.sourceCost, today.cost);
    const isCostUnknown =
      today.isCostUnknown && line.cost !== null && line.cost === line.sourceCost;
    return price || cost || isCostUnknown ? [{ line, price, cost, isCostUnknown }] : [];
  });
}

function changeOf(onLine: Price | null, picked: Price | null, today: Price | null) {
  if (today === null || today === picked || today === onLine) return null;
  return { from: onLine, to: today, isTyped: onLine !== null && onLine !== picked };
}

/** What the changed costs take from the margin while the prices stay. Negative is a gain. */
export function marginLost(changes: readonly PriceChange<ComparedLine>[]): Cents {
  return sumOf(
    changes.map(({ line, cost }) =>
      cost && cost.from !== null && !cost.isTyped && isCountedWork(line)
        ? amountOf(line.quantity, cost.to) - amountOf(line.quantity, cost.from)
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
  const updates = new Map<string, Partial<Line>>();
  for (const { line, price, cost } of changes) {
    const update = {
      ...(isApplied(price, replacesTyped) && { unitPrice: price.to, sourcePrice: price.to }),
      ...(isApplied(cost, replacesTyped) && { cost: cost.to, sourceCost: cost.to }),
    };
    if (Object.keys(update).length > 0) updates.set(line.id, update);
  }
  return (document) => {
    if (updates.size === 0) return document;
    const lines = document.lines.map((line) =>
      updates.has(line.id) ? { ...line, ...updates.get(line.id) } : line,
    );
    return { ...document, lines };
  };
}
