import { BILL_LIMITS, BillRefusal } from '@/domain/bills/refusal';
import {
  BC3_RATE_DECIMALS,
  type Bc3Form,
  type Bc3Part,
  percentagePrefix,
} from '@/domain/bills/trade-form';
import { DECIMALS, HUNDRED_PERCENT, ONE_UNIT, powerOfTen } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply, reduced, roundTo } from '@/domain/numbers/fraction';
import type { Pace } from '@/pacing/pace';

import { BillEntries, checkedFigure, isLumpSumUnit, oneLine } from '../bill-entries';
import { Costs } from './costs';
import { measurementsOf } from './measurements';
import { type Bc3File, type Concept, quantityOf } from './records';
import { namesOf, plainText } from './texts';

const CONCEPTS_PER_STEP = 25;
const ONE = fraction(1);
const MOST_PARTS = 2 * BILL_LIMITS.entries;

export interface Measurement {
  total: string;
  /** In the pieces that its records hold. */
  lines: string[];
}

/** By chapter, which may be left empty, and then by code. */
export type Measured = Map<string, Map<string, Measurement[]>>;

interface Place {
  /** The codes of the chapters above, from the top down. */
  path: string[];
  depth: number;
  /** How many of the chapter there are: two houses, say. */
  times: Fraction;
  /** A chapter of which there are none is priced, but is not in the total. */
  isOptional: boolean;
}

/** Makes a bill's entries of a BC3 file's chapters. */
export class ChapterWalk {
  readonly entries = new BillEntries();
  readonly chapters: Bc3Form['chapters'] = new Map();
  readonly codes: Bc3Form['codes'] = new Map();
  hasQuantities = false;
  private readonly costs: Costs;
  private readonly unmarkedChapters = new Map<string, boolean>();
  private parts = 0;

  constructor(
    private readonly file: Bc3File,
    private readonly measured: Measured,
    private readonly pace: Pace,
  ) {
    this.costs = new Costs(file, 0);
  }

  statedTotal(chapter: Concept): bigint | null {
    const total = this.costs.statedPrice(chapter);
    return (total && roundTo(total, DECIMALS.price)) || null;
  }

  async addChapters(tops: readonly string[]): Promise<void> {
    for (const code of tops) {
      const [top] = await this.file.concepts([code], this.pace);
      if (!top) throw new BillRefusal('damaged');
      await this.addChapter(top, { path: [], depth: 0, times: ONE, isOptional: false });
    }
  }

  private async addChapter(chapter: Concept, above: Place): Promise<void> {
    const { file, entries, measured, pace } = this;
    if (above.path.includes(chapter.code)) throw new BillRefusal('cycle', chapter.code);
    if ((this.parts += chapter.parts.length) > MOST_PARTS)
      throw new BillRefusal('tooManyPositions');
    const parts: Bc3Part[] = [];
    this.chapters.set(chapter.code, parts);
    // Arquímedes parks the concepts that nothing uses in a chapter named @SinRef.
    if (chapter.code.startsWith('@') && chapter.code !== file.root) return;
    const isRoot = chapter.code === file.root;
    const { depth } = above;
    const place = { ...above, path: [...above.path, chapter.code], depth: depth + Number(!isRoot) };
    if (isRoot) entries.addRemark(0, '', plainText(chapter.text));
    else entries.add(chapter.code, { kind: 'section', depth, ...namesOf(chapter) });

    /** Where each part's entries begin, for a percentage to find those above it. */
    const starts: number[] = [];
    for (let at = 0; at < chapter.parts.length; at += CONCEPTS_PER_STEP) {
      const some = chapter.parts.slice(at, at + CONCEPTS_PER_STEP);
      const concepts = await file.concepts(
        some.map(({ code }) => code),
        pace,
      );
      for (let of = 0; of < some.length; of++) {
        const [{ code, factor, output }, concept] = [some[of]!, concepts[of]];
        if (!concept) throw new BillRefusal('damaged');
        // A code that stands twice in one chapter has a measurement for each time.
        const measurement = (
          measured.get(chapter.code)?.get(code) ?? measured.get('')?.get(code)
        )?.shift();
        const quantity = quantityOf({
          code,
          factor,
          output: output.trim() || (measurement?.total ?? ''),
        });
        if (!quantity) throw new BillRefusal('badNumber', code);
        parts.push({ code, quantity });
        starts.push(entries.list.length);
        if (await this.isChapter(concept)) await this.addChapter(concept, within(place, quantity));
        else if (percentagePrefix(code) === null)
          await this.addPosition(concept, quantity, place, measurement);
        else
          await this.addPercentage(concept, quantity, place, this.keysAbove(code, parts, starts));
      }
      await pace(this.codes.size / file.codes.size);
    }
  }

  /** Some programs mark only the top chapters with a #. The others have no unit, and lead to measured work. */
  private async isChapter({ code, unit, parts }: Concept): Promise<boolean> {
    const { file, measured, unmarkedChapters, pace } = this;
    if (file.chapters.has(code)) return true;
    if (unit !== '' || parts.length === 0) return false;
    if (measured.has(code)) return true;
    if (!unmarkedChapters.has(code)) {
      // Noted before its parts are asked, since they may lead back to it.
      unmarkedChapters.set(code, false);
      for (const part of parts) {
        const [concept] = await file.concepts([part.code], pace);
        if (concept && (await this.isChapter(concept))) unmarkedChapters.set(code, true);
        await pace();
      }
    }
    return unmarkedChapters.get(code)!;
  }

  private async addPosition(
    concept: Concept,
    each: Fraction,
    place: Place,
    measurement?: Measurement,
  ): Promise<void> {
    const { code } = concept;
    const chapter = place.path.at(-1)!;
    const unit = this.entries.unitOf(concept.unit);
    const quantity = checkedFigure(
      roundTo(multiply(each, place.times), DECIMALS.quantity),
      'quantity',
      code,
    );
    this.hasQuantities ||= quantity !== ONE_UNIT && quantity !== 0;
    const lines = measurement?.lines.join('');
    const { key } = this.entries.add(`${chapter}\\${code}`, {
      kind: 'position',
      depth: place.depth,
      ...namesOf(concept),
      parentText: '',
      // Codes such as 01.02 merely count, and mean something else in the next bill.
      code: /^[\d\s.,/_-]*$/.test(code) ? '' : oneLine(code),
      unit,
      quantity,
      price: await this.priceOf(concept),
      role: place.isOptional ? 'optional' : 'counted',
      isLumpSum: isLumpSumUnit(concept.unit),
      measurements: lines ? await measurementsOf(lines, unit, quantity, this.pace) : null,
      statedAmount: null,
      cell: null,
    });
    this.codes.set(key, { code, chapter });
  }

  private async addPercentage(concept: Concept, share: Fraction, place: Place, keys: string[]) {
    const { code } = concept;
    const chapter = place.path.at(-1)!;
    const { key } = this.entries.add(`${chapter}\\${code}`, {
      kind: 'percentage',
      depth: place.depth,
      ...namesOf(concept),
      rate: checkedFigure(roundTo(share, BC3_RATE_DECIMALS), 'percent', code),
      baseKeys: keys,
      isOptional: place.isOptional,
      statedAmount: null,
    });
    this.codes.set(key, { code, chapter });
    await this.pace();
  }

  private keysAbove(code: string, parts: Bc3Part[], starts: number[]): string[] {
    const prefix = percentagePrefix(code) ?? '';
    const keys = parts.slice(0, -1).flatMap((part, at) => {
      const entries = part.code.startsWith(prefix)
        ? this.entries.list.slice(starts[at], starts[at + 1])
        : [];
      return entries
        .filter(({ kind }) => kind === 'position' || kind === 'percentage')
        .map(({ key }) => key);
    });
    return this.entries.base(keys, this.entries.list.length - starts[0]!);
  }

  /** With the indirect costs, rounded as the file's own program does before it multiplies. */
  private async priceOf(concept: Concept) {
    const { indirectCosts, priceDecimals } = this.file;
    let price = this.costs.statedPrice(concept);
    if (price?.numerator === 0n && concept.parts.length > 0) {
      ({ price } = await this.costs.of(concept, this.pace));
      price &&= fraction(roundTo(price, priceDecimals), powerOfTen(priceDecimals));
    }
    if (price && indirectCosts > 0) {
      const raised = multiply(price, fraction(HUNDRED_PERCENT + indirectCosts, HUNDRED_PERCENT));
      price = fraction(roundTo(raised, priceDecimals), powerOfTen(priceDecimals));
    }
    return checkedFigure(price && roundTo(price, DECIMALS.price), 'price', concept.code) || null;
  }
}

function within(place: Place, quantity: Fraction): Place {
  if (quantity.numerator === 0n) return { ...place, isOptional: true };
  return { ...place, times: reduced(multiply(place.times, quantity)) };
}
