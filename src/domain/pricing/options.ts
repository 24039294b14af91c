import { isCharge } from '../documents/line';
import { alternativesIn, counting, outline } from '../documents/outline';
import type { Cents, Quantity } from '../numbers/decimal';
import { percentOf } from '../numbers/money';
import {
  addAtRate,
  type Charge,
  namedBase,
  type PricedLine,
  type PricingTerms,
  sumLines,
  taxedPartOf,
  taxRateOf,
  totalsOf,
  workCharge,
} from './pricing';

/**
 * For each option, by its index: the total with it less the total without it, while the other
 * options stay as they are.
 */
export function optionAdditions(lines: readonly PricedLine[], terms: PricingTerms) {
  const { isCounted, changeOfTotal } = repricer(lines, terms);
  const additions = new Map<number, Cents>();
  lines.forEach((line, index) => {
    if (!isCharge(line) || !line.option) return;
    additions.set(index, (isCounted[index] ? -1n : 1n) * changeOfTotal([index]));
  });
  return additions;
}

/** For each child of a "choose one" section, by its index: the total with it picked, less the total now. */
export function choiceDifferences(lines: readonly PricedLine[], terms: PricingTerms) {
  const differences = new Map<number, Cents>();
  const choices = alternativesIn(lines);
  if (choices.length === 0) return differences;
  const { isCounted, changeOfTotal } = repricer(lines, terms);
  const { sections } = outline(lines);
  const { inSection } = counting(lines);

  /** An alternative, and all in it that is counted whenever it is. */
  const countedWith = (index: number): number[] => [
    index,
    ...(sections.get(index)?.children ?? []).filter((at) => inSection[at]).flatMap(countedWith),
  ];
  for (const { section, indexes, picked } of choices) {
    const dropped = picked === undefined ? [] : countedWith(picked);
    for (const index of indexes) {
      const changesTotal = index !== picked && isCounted[section.index];
      differences.set(
        index,
        changesTotal ? changeOfTotal([...dropped, ...countedWith(index)]) : 0n,
      );
    }
  }
  return differences;
}

/** Prices only the lines that change and the percent lines, so that many options cost little. */
function repricer(lines: readonly PricedLine[], terms: PricingTerms) {
  const sums = sumLines(lines, terms);
  const { amounts, isCounted, percentBases, taxedParts, taxedBases } = sums;
  const { total } = totalsOf(sums, terms);

  /** What the total gains if those of these lines that are counted are left out, and the reverse. */
  function changeOfTotal(indexes: readonly number[]): Cents {
    const flipped = new Set(indexes);
    const byRate = new Map(sums.byRate);
    let { subtotal } = sums;
    let [workGained, taxedGained] = [0n, 0n];
    const flippedById = new Map(indexes.map((index) => [lines[index]?.id, index]));
    const percentGains = new Map<string, Charge>();
    function gainOfNamed(id: string, part: Quantity | null): Charge | undefined {
      const index = flippedById.get(id) ?? lines.length;
      const line = lines[index];
      if (line?.kind !== 'work') return percentGains.get(id);
      const [amount, taxed] = workCharge(line, part, terms);
      return isCounted[index] ? [-amount, -taxed] : [amount, taxed];
    }

    for (const index of [...new Set([...flipped, ...percentBases.keys()])].sort((a, b) => a - b)) {
      const line = lines[index];
      if (!line || !isCharge(line)) continue;
      const before = amounts[index] ?? 0n;
      const [baseGain, taxedBaseGain] =
        line.kind === 'percent' && line.baseIds
          ? namedBase(line, gainOfNamed)
          : [workGained, taxedGained];
      const after =
        line.kind === 'percent'
          ? percentOf((percentBases.get(index) ?? 0n) + baseGain, line.quantity)
          : before;
      const willCount = isCounted[index] !== flipped.has(index);
      const gain = (willCount ? after : 0n) - (isCounted[index] ? before : 0n);
      const taxedAfter =
        taxedPartOf(line, (taxedBases.get(index) ?? 0n) + taxedBaseGain, terms) ?? after;
      const taxedGain =
        (willCount ? taxedAfter : 0n) - (isCounted[index] ? (taxedParts.get(index) ?? before) : 0n);
      addAtRate(byRate, taxRateOf(line, terms), gain, taxedGain);
      subtotal += gain;
      if (line.kind === 'percent') percentGains.set(line.id, [gain, taxedGain]);
      if (line.kind === 'percent' || line.kind === 'credit') continue;
      workGained += gain;
      taxedGained += taxedGain;
    }
    return (
      totalsOf({ ...sums, subtotal, byRate: [...byRate].sort(([a], [b]) => a - b) }, terms).total -
      total
    );
  }
  return { isCounted, changeOfTotal };
}
