import type { BillPercentage } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { SumRow } from '@/domain/bills/workbook-layout';
import { forEachInSteps, type Pace } from '@/pacing/pace';

import type { OpenFormulas } from '../formulas';
import { isCounted, type Item } from '../lines';
import { percentOf } from '../rows/percentages';
import type { Outline } from './outline';
import { SpanFinder, type Sum } from './spans';

const SUMS_PER_STEP = 20;
const LONG_BILL = 1_000;
/** Each percentage lists its positions, so thousands of both would fill the memory. */
const MOST_BASES = 1_000_000;

/** Finds what each total adds up and each percentage is taken of, and with that the stated total. */
export async function settleSums(outline: Outline, openFormulas: OpenFormulas, pace: Pace) {
  const { items } = outline;
  const finder = new SpanFinder(outline);
  for (const [at, sum] of outline.sums.entries()) {
    finder.add(sum, outline.sums[at + 1]);
    if (at % SUMS_PER_STEP === 0) await pace();
  }
  let bases = 0;
  const inDoubt: BillPercentage[] = [];
  await forEachInSteps(items, pace, (item, at) => {
    if (item.kind !== 'percentage') return;
    const { base, isContradicted } = finder.baseOf(item, at);
    item.baseKeys = base.map(({ key }) => key);
    if ((bases += base.length) > MOST_BASES) throw new BillRefusal('tooManyPositions');
    // One percentage below all positions leaves little doubt, so a long bill does not wait for its formula.
    const isLone = at === items.length - 1 && items[at - 1]?.kind === 'position';
    if (isContradicted || !isLone || items.length < LONG_BILL) inDoubt.push(item);
  });
  const sumRows = outline.sums.map(({ line }) => line.place);
  if (inDoubt.length > 0) await (await openFormulas())?.findBases(inDoubt, items, sumRows);
  liftLastPercentages(outline);
  const parts = new Set(partsOfTotal(finder.sums, items));
  const stated = [...parts].reduce((sum, { line }) => sum + (line.amount ?? 0), 0);
  const sums: SumRow[] = [];
  await forEachInSteps(finder.sums, pace, (sum) => {
    const { line, kind, span, countsOptions } = sum;
    if (!span && line.kind === 'recap') return;
    sums.push({
      ...line.place,
      kind,
      covers:
        span && span.to > span.from
          ? { first: items[span.from]!.key, last: items[span.to - 1]!.key }
          : null,
      taxRate: kind === 'net' ? null : percentOf({ ...line, isInPercent: true }).percent,
      countsOptions,
      isRecap: line.kind === 'recap',
      isInTotal: parts.has(sum),
    });
  });
  return { sums, statedNet: stated ? BigInt(stated) : null };
}

/** Percentages of the whole bill stand below its last section, and not in it. */
function liftLastPercentages({ entries, items }: Outline): void {
  const first = items.find(isCounted)?.key;
  const end = entries.findLastIndex(({ kind }) => kind === 'position' || kind === 'section');
  let isLifted = false;
  for (const entry of entries.slice(end + 1)) {
    isLifted ||= entry.kind === 'percentage' && entry.baseKeys[0] === first;
    if (isLifted) entry.depth = 0;
  }
}

/** The grand total, or else the widest sums that together cover the bill. None if they leave a gap. */
function partsOfTotal(sums: Sum[], items: Item[]): Sum[] {
  const widest = new Map<number, Sum>();
  // Of two that cover the same, one with a figure is better than a blank one.
  const rank = ({ span, line }: Sum) => span!.to + (line.amount === null ? 0 : 0.5);
  for (const sum of sums) {
    const { span, kind, line, countsOptions } = sum;
    if (!span || span.to <= span.from || kind !== 'net' || line.kind === 'carried' || countsOptions)
      continue;
    const rival = widest.get(span.from);
    if (!rival || rank(sum) >= rank(rival)) widest.set(span.from, sum);
  }
  const parts: Sum[] = [];
  for (let at = 0; at < items.length;) {
    const sum = widest.get(at);
    if (!sum && isCounted(items[at]!)) return [];
    if (sum) parts.push(sum);
    at = sum ? sum.span!.to : at + 1;
  }
  return parts;
}
