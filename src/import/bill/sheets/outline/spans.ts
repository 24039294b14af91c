import type { BillPercentage } from '@/domain/bills/bill';
import type { SumRow } from '@/domain/bills/workbook-layout';
import { addTo } from '@/domain/groups';
import { HUNDRED_PERCENT } from '@/domain/numbers/decimal';

import { amountOf, isAbout, isCounted, type Item } from '../lines';
import { addsOptions, nameKey, numberKey, taxKindOf } from '../words/labels';
import { plainWords } from '../words/phrases';
import {
  GOES_TO_SUMMARY,
  GRAND_TOTAL,
  OF_ITEM_ABOVE,
  ON_PRIME_COST,
  PRIME_COST,
} from '../words/words';
import type { Outline, SumLine } from './outline';
import type { Section, Span } from './sections';

export interface Sum extends SumLine {
  kind: SumRow['kind'];
  span: Span | undefined;
  /** Its own span, or that of the whole recap so far: what a percentage below it is taken of. */
  reach: Span | undefined;
  countsOptions: boolean;
}

/** So many earlier sums and sections are tried as the source of a figure. */
const MOST_TRIED = 200;

/** Finds the items that each sum adds up: by its words, its place and its figure. */
export class SpanFinder {
  readonly sums: Sum[] = [];
  /** Before each item: the sum of the counted amounts, that of all, and the number of counted positions. */
  private readonly counted = [0];
  private readonly all = [0];
  private readonly positions = [0];
  private readonly byName = new Map<string, Section[]>();
  /** The last total before tax on this sheet, and the lines of a recap since then. */
  private lastTotal: Sum | undefined;
  private recap: Sum[] = [];

  constructor(private readonly outline: Outline) {
    const { counted, all, positions } = this;
    outline.items.forEach((item, at) => {
      const amount = amountOf(item);
      const counts = isCounted(item);
      all.push(all[at]! + amount);
      counted.push(counted[at]! + (counts ? amount : 0));
      positions.push(positions[at]! + (counts && item.kind === 'position' ? 1 : 0));
    });
    for (const section of outline.sections.filter(({ from, to, name }) => to > from && name)) {
      addTo(this.byName, section.name, section);
    }
  }

  add(given: SumLine, next: SumLine | undefined): void {
    const { line, at, sheet } = given;
    const before = this.sums.at(-1);
    if (before?.sheet !== sheet) this.lastTotal = undefined;
    if (before?.sheet !== sheet || this.hasPositions(before.at, at)) this.recap = [];
    const followsTax = before?.sheet === sheet && before.at === at && before.kind === 'tax';
    const kind = line.kind === 'total' ? taxKindOf(line.description, followsTax) : 'net';
    const isOfLastTotal = kind !== 'net' && this.lastTotal?.at === at && this.recap.length === 0;
    const likely = isOfLastTotal ? this.lastTotal?.span : this.byWords(given);
    const isAllOptions = likely !== undefined && !this.hasPositions(likely.from, likely.to);
    const countsOptions = isAllOptions || addsOptions(line.description);
    let span = kind === 'net' && !countsOptions ? this.byFigure(given, likely) : likely;
    // A recap may give a section's name in one row, and its sum in the next.
    if (line.kind === 'recap' && line.amount === null && next?.sheet === sheet && next.at === at) {
      const { description } = next.line;
      if (description === '' || nameKey(description) === nameKey(line.description))
        span = undefined;
    }
    const reach = line.kind === 'recap' ? joined(this.recap.at(-1)?.reach, span) : span;
    const sum = { line, at, sheet, kind, span, reach, countsOptions };
    this.sums.push(sum);
    if (line.kind === 'recap') this.recap.push(sum);
    if (line.kind !== 'total' || kind !== 'net') return;
    this.lastTotal = sum;
    this.recap = [];
  }

  /** The sum just above it, or else its section. A stated amount may show another base. */
  baseOf(percentage: BillPercentage, at: number) {
    const { items, sections } = this.outline;
    const { description, cell, rate } = percentage;
    const before = this.sums.findLast(
      (sum) => sum.at <= at && sum.reach && sum.line.place.sheet === cell?.sheet,
    );
    // Percentages in a row share one base. With a sum between them, they compound.
    let to = at;
    while (items[to - 1]?.kind === 'percentage' && to !== before?.at) to--;
    const section = sections.findLast(({ from, to: end }) => from < to && end > at);
    const usual = before && before.at >= to ? before.reach!.from : (section?.from ?? 0);
    const isOfOne = before?.at !== to && isOfItem(description, items[to - 1]);
    const starts = [isOfOne ? to - 1 : usual, to - 1, before?.at ?? 0, 0];
    const spans = starts.flatMap((from) => [to, at].map((end) => ({ from, to: end })));
    const { statedAmount } = percentage;
    const fits = (sum: number) =>
      isAbout((sum * (rate ?? 0)) / HUNDRED_PERCENT, Number(statedAmount));
    const shown = statedAmount ? spans.find((span) => fits(this.sumOf(span))) : undefined;
    const span = shown ?? spans[0]!;
    const base = items.slice(Math.max(0, span.from), span.to).filter(isCounted);
    if (!statedAmount || shown) return { base, isContradicted: false };
    // It may leave out other percentages, or the sums that the client has set.
    const part = [
      base.filter(({ kind }) => kind === 'position'),
      base.filter((item) => !isPrimeCost(item)),
    ].find((each) => fits(each.reduce((sum, item) => sum + amountOf(item), 0)));
    return { base: part ?? base, isContradicted: !part };
  }

  private byWords({ line, at, sheet, section }: SumLine): Span | undefined {
    const { lastTotal, recap } = this;
    const since = lastTotal?.at ?? sheet.from;
    if (line.kind === 'text') return section;
    if (line.kind === 'carried') return { from: since, to: at };
    if (line.kind === 'recap') return this.named(line.number, line.description, at, sheet);
    const { items, sections } = this.outline;
    const recapped = recap.at(-1)?.reach;
    const isFirst =
      recap.length === 0 && items.slice(since, at).some(({ kind }) => kind === 'position');
    // A percentage below a sum goes into the next total together with it.
    if (!isFirst && since < at && items[at - 1]?.kind === 'percentage') {
      return { from: (recapped ?? lastTotal?.span)?.from ?? 0, to: at };
    }
    if (section) return { from: section.from, to: at };

    const isRecapSheet = !this.hasPositions(sheet.from, sheet.to);
    const whole = { from: isRecapSheet ? 0 : sheet.from, to: at };
    const isAtEnd = !this.hasPositions(at, sheet.to);
    const isGrand = isAtEnd && this.saysGrand(line.description, isFirst);
    if (isFirst) return isGrand && this.hasPositions(since, at) ? whole : { from: since, to: at };
    const named = this.named(line.number, line.description, at, sheet);
    if (named) return named;
    const isAllKnown = recap.every((sum) => sum.span || sum.line.amount === null);
    if (recapped && isAllKnown && !(isGrand && whole.from === 0)) return recapped;
    if (isAtEnd) return whole;
    if (at === sheet.from) return sheet;
    const inner = lastTotal?.span;
    return sections.findLast(({ from, to }) => to === at && from < (inner?.from ?? 0)) ?? inner;
  }

  /** A bare "Total" after "Subtotal"s is the grand one. After other "Total"s it is one more of them. */
  private saysGrand(label: string, followsPositions: boolean): boolean {
    if (GRAND_TOTAL.isIn(label)) return !GOES_TO_SUMMARY.isIn(label);
    const [own, before] = [label, this.lastTotal?.line.description ?? label].map(plainWords);
    return (
      followsPositions && own !== before && nameKey(label) === '' && !/\d|^s[ou][bu]/i.test(label)
    );
  }

  /** The section of this name, by preference the last before it on the same sheet. */
  private named(number: string, label: string, at: number, sheet: Span): Span | undefined {
    const all = this.byName.get(nameKey(label))?.slice(0, MOST_TRIED) ?? [];
    if (all.length < 2) return all[0];
    const key = numberKey(`${number} ${label}`);
    const own = all.filter(({ from }) => from >= sheet.from && from < at);
    const near = own.length > 0 ? own : all;
    const numbered = near.filter((section) => section.number === key);
    const outermost = (numbered.length > 0 ? numbered : near).filter(
      (section, index, list) => index === 0 || section.to > list[index - 1]!.to,
    );
    return own.length > 0 ? outermost.at(-1) : outermost[0];
  }

  /** A figure that adds up other rows than its words suggest is believed over them. */
  private byFigure({ line, at, sheet }: SumLine, likely: Span | undefined): Span | undefined {
    const { amount } = line;
    if (!amount || (likely && isAbout(amount, this.sumOf(likely)))) return likely;
    if (likely && isAbout(amount, this.all[likely.to]! - this.all[likely.from]!)) {
      // The client's own total counts what we took for optional.
      for (const item of this.outline.items.slice(likely.from, likely.to)) {
        if (item.kind === 'position' && item.statedAmount) item.role = 'counted';
      }
      return likely;
    }
    const earlier = this.sums.slice(-MOST_TRIED).reverse();
    const fits = (span: Span | undefined) =>
      span !== undefined && isAbout(amount, this.sumOf(span));
    const from = [...earlier.map((sum) => sum.at), sheet.from, 0].find((start) =>
      fits({ from: start, to: at }),
    );
    if (from !== undefined) return { from, to: at };
    return (
      earlier.find(({ span }) => fits(span))?.span ??
      this.outline.sections.slice(0, MOST_TRIED).find(fits) ??
      likely
    );
  }

  private hasPositions(from: number, to: number): boolean {
    return this.positions[to]! > this.positions[from]!;
  }

  private sumOf({ from, to }: Span): number {
    return this.counted[to]! - this.counted[from]!;
  }
}

const isPrimeCost = (item: Item) =>
  item.kind === 'position' &&
  item.isLumpSum &&
  (PRIME_COST.is(item.unit) || PRIME_COST.isIn(item.description));

/** Whether a percentage's words tie it to the item right above it. */
function isOfItem(description: string, above: Item | undefined): boolean {
  if (OF_ITEM_ABOVE.isIn(description)) return true;
  if (above?.kind !== 'position') return false;
  const isNamed = /\bitem (?:no\.? ?)?(\S*\w)/i.exec(description)?.[1] === above.number;
  return isNamed || (isPrimeCost(above) && ON_PRIME_COST.isIn(description));
}

function joined(one: Span | undefined, other: Span | undefined): Span | undefined {
  if (!one || !other) return one ?? other;
  return { from: Math.min(one.from, other.from), to: Math.max(one.to, other.to) };
}
