import type { Pace } from '@/pacing/pace';

import type { Edit } from '../documents/edits';
import { fieldsOf, lacksQuantity, type Line, type LineFields, lineOf } from '../documents/line';
import { forEachText } from '../known-prices/known-price';
import type { Price } from '../numbers/decimal';
import { linesByKey } from './bid';
import type { Bill } from './bill';
import { pairRevised, type Pairs } from './pairing';
import type { BillSource } from './source';

/**
 * The lines of a revised bill, with all that the builder had put into those that they continue. A price
 * that the `earlier` bill itself stated, such as a provisional sum, is the client's to revise.
 */
export async function revisedLines(
  own: readonly Line[],
  revised: readonly Line[],
  earlier: Pick<Bill, 'entries'>,
  pace: Pace,
): Promise<Line[]> {
  const stated = new Map<string | null | undefined, Price | null>();
  for (const entry of earlier.entries) if ('price' in entry) stated.set(entry.key, entry.price);
  const keepsPrice: KeepsPrice = ({ unitPrice, bill }, theirs) =>
    unitPrice !== null && (theirs.unitPrice === null || unitPrice !== stated.get(bill?.key));
  return merged(own, revised, await pairRevised(own, revised, pace), keepsPrice, pace);
}

/** The same for the bill that the estimate was made from, which puts the client's words back. */
export function restoredLines(own: readonly Line[], original: readonly Line[], pace: Pace) {
  const byKey = linesByKey(own);
  const pairs: Pairs = new Map();
  const lines = original.map((line) => {
    const known = byKey.get(line.bill?.key ?? '');
    // A percentage is the builder's to set, as a price is, whatever the file proposed.
    const isRated = line.kind === 'percent' && known?.kind === 'percent';
    const restored = isRated ? { ...line, quantity: known.quantity, bill: known.bill } : line;
    if (known) pairs.set(restored, known);
    return restored;
  });
  return merged(own, lines, pairs, () => true, pace);
}

/** Makes these the estimate's lines, as those of this bill, and locks them. */
export function takeBill(source: BillSource, lines: readonly Line[]): Edit {
  return ({ header }) => ({ header: { ...header, bill: { ...source, isLocked: true } }, lines });
}

type KeepsPrice = (own: LineFields, theirs: LineFields) => boolean;

async function merged(
  own: readonly Line[],
  theirs: readonly Line[],
  pairs: Pairs,
  keepsPrice: KeepsPrice,
  pace: Pace,
): Promise<Line[]> {
  const ids = new Map(theirs.map((line) => [line.id, (pairs.get(line) ?? line).id]));
  const { above, closing } = ownLinesAround(own, new Set(pairs.values()));
  const lines: Line[] = [];
  await forEachText(theirs, pace, (line) => {
    const known = pairs.get(line);
    const fields = fieldsOf(line);
    const baseIds = fields.baseIds?.map((id) => ids.get(id) ?? id) ?? null;
    const kept = known && buildersPart(fieldsOf(known), fields, keepsPrice);
    lines.push(...(above.get(known) ?? []), lineOf({ ...fields, baseIds, ...kept }));
  });
  return [...lines, ...closing];
}

/** The builder's own lines, each by the next line of the bill that stays. */
function ownLinesAround(own: readonly Line[], staying: ReadonlySet<Line>) {
  const above = new Map<Line | undefined, Line[]>();
  let waiting: Line[] = [];
  for (const line of own) {
    if (!line.bill?.key) waiting.push(line);
    else if (staying.has(line) && waiting.length > 0) {
      above.set(line, waiting);
      waiting = [];
    }
  }
  return { above, closing: waiting };
}

function buildersPart(
  own: LineFields,
  theirs: LineFields,
  keepsPrice: KeepsPrice,
): Partial<LineFields> {
  const { id, vatRate, isAllowance, quantity, measurements, draftRows } = own;
  const isTakenUp =
    own.option === 'chosen' && theirs.option !== null && !theirs.bill?.isAlternative;
  const common = { id, vatRate, isAllowance, ...(isTakenUp && { option: own.option }) };
  // A price is never converted between units.
  if (own.unit !== theirs.unit) return common;

  const { cost, sourceCost, sourcePrice, sourceItemId, materialPrices, materialShare } = own;
  const keepsQuantity = lacksQuantity(theirs) && !!own.bill?.openQuantity;
  return {
    ...common,
    ...{ cost, sourceCost, sourcePrice, sourceItemId, materialPrices, materialShare },
    ...(keepsPrice(own, theirs) && { unitPrice: own.unitPrice, priceOrigin: own.priceOrigin }),
    ...(keepsQuantity && { quantity, measurements, draftRows }),
    ...(keepsQuantity && {
      bill: theirs.bill && { ...theirs.bill, openQuantity: own.bill?.openQuantity ?? null },
    }),
  };
}
