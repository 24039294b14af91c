import type { BillPercentage } from '@/domain/bills/bill';
import type { SumRow } from '@/domain/bills/workbook-layout';
import { HUNDRED_PERCENT } from '@/domain/numbers/decimal';
import { forEachInSteps, type Pace } from '@/pacing/pace';

import { nameKey, numberKey, taxKindOf } from './labels';
import { amountOf, isAbout, type Item } from './lines';
import type { Outline, SumLine } from './outline';
import { percentOf } from './percentages';
import type { Section, Span } from './sections';
import { GOES_TO_SUMMARY, GRAND_TOTAL, plainWords } from './words';

interface Sum extends SumLine {
  kind: SumRow['kind'];
  span: Span | undefined;
}

/** So many earlier sums are tried as the start or the source of a figure. */
const LOOK_BACK = 100;

/** Finds what each total adds up and each percentage is taken of, and with that the stated total. */
export async function settleSums(outline: Outline, pace: Pace) {
  const finder = new SpanFinder(outline);
  await forEachInSteps(outline.sums, pace, (sum, at) => finder.add(sum, outline.sums[at + 1]));
  const { items } = outline;
  await forEachInSteps(items, pace, (item, at) => {
    if (item.kind === 'percentage') item.baseKeys = finder.baseOf(item, at);
  });
  const parts = new Set(partsOfTotal(finder.sums, items));
  const stated = [...parts].reduce((sum, { line }) => sum + (line.amount ?? 0), 0);
  const rows = finder.sums
    .filter(({ span, line }) => span || line.kind !== 'recap')
    .map((sum): SumRow => {
      const { line, kind, span } = sum;
      const [first, last] =
        span && span.to > span.from ? [items[span.from], items[span.to - 1]] : [];
      return {
        ...line.place,
        kind,
        covers: first && last ? { first: first.key, last: last.key } : null,
        taxRate: kind === 'net' ? null : percentOf({ ...line, isInPercent: true }).percent,
        isRecap: line.kind === 'recap',
        isInTotal: parts.has(sum),
      };
    });
  return { sums: rows, statedNet: stated ? BigInt(stated) : null };
}

const isCounted = (item: Item) => item.kind === 'percentage' || item.role === 'counted';

/** The grand total, or else the widest sums that together cover the bill. None if they leave a gap. */
function partsOfTotal(sums: Sum[], items: Item[]): Sum[] {
  const widest = new Map<number, Sum>();
  const rank = ({ span, line }: Sum) => span!.to + (line.amount === null ? 0 : 0.5);
  for (const sum of sums) {
    if (!sum.span || sum.kind !== 'net' || sum.line.kind === 'carried') continue;
    const rival = widest.get(sum.span.from);
    if (sum.span.to > sum.span.from && (!rival || rank(sum) >= rank(rival)))
      widest.set(sum.span.from, sum);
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

class SpanFinder {
  readonly sums: Sum[] = [];
  /** The running sums of the counted items, and of all. */
  private readonly counted = [0];
  private readonly all = [0];
  private readonly byName = new Map<string, Section[]>();

  constructor(private readonly outline: Outline) {
    let [counted, all] = [0, 0];
    for (const item of outline.items) {
      const amount = amountOf(item);
      this.counted.push((counted += isCounted(item) ? amount : 0));
      this.all.push((all += amount));
    }
    for (const section of outline.sections.filter(({ from, to, name }) => to > from && name)) {
      const same = this.byName.get(section.name);
      if (same) same.push(section);
      else this.byName.set(section.name, [section]);
    }
  }

  add(given: SumLine, next: SumLine | undefined): void {
    const { line, at, sheet } = given;
    const earlier = this.sums.slice(-LOOK_BACK).filter((sum) => sum.sheet === sheet);
    const totals = earlier.filter((sum) => sum.line.kind === 'total');
    const last = totals.at(-1);
    const followsTax = last?.at === at && last.kind === 'tax' && earlier.at(-1) === last;
    const kind = line.kind === 'total' ? taxKindOf(line.description, followsTax) : 'net';
    let span: Span | undefined;
    if (kind !== 'net') span = totals.findLast((sum) => sum.kind === 'net' && sum.at === at)?.span;
    span ??= this.byFigure(given, this.byWords(given, earlier));
    // A recap may give a section's name in one row, and its sum in the next.
    const isOnlyName = line.kind === 'recap' && line.amount === null;
    const isNamedAgain =
      next?.sheet === sheet &&
      next.at === at &&
      (next.line.description === '' ||
        nameKey(next.line.description) === nameKey(line.description));
    this.sums.push({ ...given, kind, span: isOnlyName && isNamedAgain ? undefined : span });
  }

  /** The sum just above it, or else the items since the last sum. A stated amount may show another. */
  baseOf(percentage: BillPercentage, at: number): string[] {
    const { items, sections } = this.outline;
    let to = at;
    while (items[to - 1]?.kind === 'percentage') to--;
    const before = this.sums.findLast(
      (sum) => sum.at <= at && sum.line.kind === 'total' && sum.span,
    );
    const section = sections.findLast(({ from, to: end }) => from < to && end > at);
    const isBelowSum = before !== undefined && before.at >= to;
    const usual = isBelowSum ? before.span!.from : (section?.from ?? before?.at ?? 0);
    const isOfItemAbove = /\b(?:above|preceding) item|item above|\bon item/i.test(
      percentage.description,
    );
    const starts = [isOfItemAbove ? to - 1 : usual, to - 1, before?.at ?? 0, 0];
    const share = (start: number) =>
      (this.sumOf({ from: start, to }) * (percentage.rate ?? 0)) / HUNDRED_PERCENT;
    const from = starts.find((start) => isAbout(share(start), amountOf(percentage))) ?? starts[0]!;
    const base = items.slice(Math.max(0, from), to);
    return base.filter((item) => item.kind === 'position' && isCounted(item)).map(({ key }) => key);
  }

  private byWords({ line, at, sheet, section }: SumLine, earlier: Sum[]): Span | undefined {
    if (line.kind === 'text') return section;
    const { items } = this.outline;
    const nets = earlier.filter((sum) => sum.kind === 'net' && sum.line.kind === 'total');
    const last = nets.at(-1);
    const since = last?.at ?? sheet.from;
    if (line.kind === 'carried') return { from: since, to: at };
    if (line.kind === 'recap') return this.named(line.number, line.description, at, sheet);
    // A percentage below a subtotal goes into the next total together with it.
    const hasPositions = items.slice(since, at).some(({ kind }) => kind === 'position');
    if (!hasPositions && since < at) return { from: last?.span?.from ?? 0, to: at };
    if (section) return { from: section.from, to: at };

    const whole = {
      from: sheet.to > sheet.from && items[sheet.from]?.kind === 'position' ? sheet.from : 0,
      to: at,
    };
    const plain = plainWords(line.description);
    const isGrand = at === sheet.to && GRAND_TOTAL.test(plain) && !GOES_TO_SUMMARY.test(plain);
    const isLastOfItsKind =
      at === sheet.to &&
      nameKey(line.description) === '' &&
      nets.length > 0 &&
      plainWords(last!.line.description) !== plain &&
      !/\d/.test(line.description) &&
      !/^s[uo]/.test(plain);
    if (hasPositions) return isGrand || isLastOfItsKind ? whole : { from: since, to: at };

    const named = this.named(line.number, line.description, at, sheet);
    if (named) return named;
    const recap = earlier.slice(last ? earlier.indexOf(last) + 1 : 0);
    const spans = recap.flatMap(({ span, line: { kind } }) =>
      kind === 'recap' && span ? span : [],
    );
    const isAllKnown = recap.every((sum) => sum.span || sum.line.amount === null);
    if (spans.length > 0 && isAllKnown && !(isGrand && whole.from === 0)) {
      return {
        from: Math.min(...spans.map(({ from }) => from)),
        to: Math.max(...spans.map(({ to }) => to)),
      };
    }
    if (at === sheet.to) return whole;
    if (at === sheet.from) return sheet;
    const outer = this.outline.sections.findLast(
      ({ from, to }) => to === at && from < (last?.span?.from ?? 0),
    );
    return outer ?? last?.span;
  }

  /** The section of this name, by preference the last before it on the same sheet. */
  private named(number: string, label: string, at: number, sheet: Span): Span | undefined {
    const all = this.byName.get(nameKey(label)) ?? [];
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
    const earlier = this.sums.slice(-LOOK_BACK).reverse();
    const starts = [...earlier.map((sum) => sum.at), sheet.from, 0];
    const spans = [
      ...starts.map((from) => ({ from, to: at })),
      ...earlier.flatMap(({ span }) => span ?? []),
      ...this.outline.sections.slice(0, 10 * LOOK_BACK),
    ];
    return spans.find((span) => isAbout(amount, this.sumOf(span))) ?? likely;
  }

  private sumOf({ from, to }: Span): number {
    return this.counted[to]! - this.counted[from]!;
  }
}
