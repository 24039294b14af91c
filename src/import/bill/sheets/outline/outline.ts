import type { BillEntry, BillPosition } from '@/domain/bills/bill';
import { forEachInSteps, type Pace } from '@/pacing/pace';

import { isItem, type Item, joinTexts, type Line, type TextLine } from '../lines';
import { headsRecap, LONGEST_LABEL, nameKey } from '../words/labels';
import { goesOn, repeatsHeading, roleOfText, runsIntoPosition } from './headings';
import { Parents } from './parents';
import { type Section, Sections, type Span } from './sections';

/** A row that adds up others, with what the outline knows about it. */
export interface SumLine {
  line: TextLine;
  /** How many items come before it. */
  at: number;
  sheet: Span;
  /** The section that it names, or whose heading it is. */
  section?: Section;
}

/** What the sheets of a bill add to, one after another. */
export interface Outline {
  entries: BillEntry[];
  items: Item[];
  sections: Section[];
  sums: SumLine[];
}

/** Where most positions have a long text in the row below, any text there is one. */
const TEXT_BELOW = { share: 0.5, length: 50 };
const MOST_ROWS_OF_TEXT = 200;

/** Gives a sheet's lines their places: in sections, under parent texts, or as remarks. */
export class SheetOutline {
  private readonly sections: Sections;
  private readonly parents = new Parents((line) => this.addEntry('remark', line));
  private readonly span: Span;
  private readonly hasTextsBelow: boolean;
  /** The position that the last line was, or went on from. */
  private last: BillPosition | undefined;
  private lastTotalAt: number;
  /** Up to this line, texts stand between totals, as the lines of a recap do. */
  private recapEnd = -1;
  private lookedTo = 0;

  constructor(
    private readonly lines: Line[],
    private readonly outline: Outline,
    private readonly depth: number,
  ) {
    this.sections = new Sections(outline.sections, () => outline.items.length);
    this.span = { from: (this.lastTotalAt = outline.items.length), to: Infinity };
    const described = lines.filter(
      (line, at) =>
        line.kind === 'text' &&
        line.number === '' &&
        line.description.length > TEXT_BELOW.length &&
        lines[at - 1]?.kind === 'position',
    );
    const positions = described.length > 0 ? lines.filter(isItem).length : 0;
    this.hasTextsBelow = described.length > 0 && described.length >= positions * TEXT_BELOW.share;
  }

  async build(pace: Pace): Promise<Span> {
    this.findRecapEnd(0);
    await forEachInSteps(this.lines, pace, (line, at) => {
      if (line.kind === 'position') this.addPosition(line);
      else if (line.kind === 'percentage') this.addItem(line);
      else if (line.kind === 'carried') this.addSum(line);
      else if (line.kind !== 'text') this.addTotal(line, at);
      else if (at < this.recapEnd && line.description.length <= LONGEST_LABEL)
        this.addSum({ ...line, kind: 'recap' });
      else this.addText(line, at);
    });
    this.parents.closeAll();
    this.sections.keep(0);
    this.span.to = this.outline.items.length;
    return this.span;
  }

  private addPosition(position: BillPosition): void {
    const { sections } = this;
    const { number } = position;
    this.parents.place(position, this.last);
    sections.placePosition(number);
    if (position.role === 'counted') position.role = sections.role;
    this.addItem(position);
    this.last = position;
  }

  private addItem(item: Item): void {
    item.depth = this.depth + this.sections.open.length;
    this.outline.entries.push(item);
    this.outline.items.push(item);
    this.last = undefined;
  }

  private addText(line: TextLine, at: number): void {
    const { lines, last } = this;
    const next = lines[at + 1];
    const isPlain = line.number === '' && !line.isHeading && !line.notPriced;
    if (
      last &&
      !runsIntoPosition(lines, at) &&
      goesOn(line, lines[at - 1]!, next?.kind === 'total' ? undefined : next, this.hasTextsBelow)
    ) {
      last.longText = joinTexts(last.longText, joinTexts(line.description, line.longText));
      return;
    }
    this.last = undefined;
    if (next?.kind !== 'position' && headsRecap(line.description) && this.findRecapEnd(at) > at)
      return;
    if (this.sections.open.length > 0 && repeatsHeading(line)) return;
    if (isPlain && this.completesHeading(line)) return;
    const role = roleOfText(line, next, this.below(at));
    if (isPlain && this.parents.extend(line, role === 'section')) return;
    if (role === 'section') this.parents.closeAll();
    else this.parents.closeBefore(line);
    if (role === 'section') this.addSection(line);
    else if (role === 'remark') this.addEntry('remark', line);
    else {
      this.sections.placePosition(line.number);
      this.parents.add(line);
    }
  }

  /** "BILL No. 2" has its name in the next row, and a heading may be repeated under the header. */
  private completesHeading({ description }: TextLine): boolean {
    const entry = this.outline.entries.at(-1);
    const section = this.sections.open.at(-1);
    if (entry?.kind !== 'section' || !section || !this.parents.isEmpty) return false;
    if (entry.description !== '') return entry.description === description;
    entry.description = description;
    section.name = nameKey(description);
    return true;
  }

  private addSection(line: TextLine): void {
    const section = this.sections.add(line.number, line.description);
    this.addEntry('section', line, this.sections.open.length - 1);
    if (line.amount) this.addSum(line, section);
  }

  private addEntry(kind: 'section' | 'remark', line: TextLine, depth = this.sections.open.length) {
    const { key, number, longText, notPriced } = line;
    const description = notPriced ? `${line.description} (${notPriced})` : line.description;
    this.outline.entries.push({
      kind,
      key,
      depth: this.depth + depth,
      number,
      description,
      longText,
    });
  }

  private addTotal(line: TextLine, at: number): void {
    this.parents.closeAll();
    this.last = undefined;
    const label = `${line.number} ${line.description}`;
    this.addSum(
      line,
      line.kind === 'total' ? this.sections.finish(label, this.lastTotalAt) : undefined,
    );
    this.lastTotalAt = this.outline.items.length;
    if (at > this.recapEnd) this.findRecapEnd(at);
    // What follows the last sum of a sheet is about all of it.
    if (at === this.recapEnd && this.lookedTo === this.lines.length) this.sections.keep(0);
  }

  /** Notes the last total between this line and the next position. */
  private findRecapEnd(at: number): number {
    const { lines } = this;
    let next = Math.max(at, this.lookedTo);
    for (; next < lines.length && lines[next]!.kind !== 'position'; next++) {
      if (lines[next]!.kind === 'total' || lines[next]!.kind === 'recap') this.recapEnd = next;
    }
    this.lookedTo = next;
    return this.recapEnd;
  }

  private addSum(line: TextLine, section?: Section): void {
    this.outline.sums.push({ line, at: this.outline.items.length, sheet: this.span, section });
  }

  /** The first line after this one that has a number or is a position, unless a total comes first. */
  private below(at: number): Line | undefined {
    for (let next = at + 1; next < at + MOST_ROWS_OF_TEXT; next++) {
      const line = this.lines[next];
      if (!line || line.kind === 'total' || line.kind === 'recap') break;
      if (isItem(line) || line.number !== '') return line;
    }
    return undefined;
  }
}

/** A heading with nothing to price beneath it is only a remark. */
export function withoutEmptySections(entries: BillEntry[]): BillEntry[] {
  // Read from the end, this is the depth of the deepest section that the next item may be in.
  let reach = 0;
  const empty = new Set<BillEntry>();
  for (let at = entries.length - 1; at >= 0; at--) {
    const entry = entries[at]!;
    if (entry.kind === 'position' || entry.kind === 'percentage')
      reach = Math.max(reach, entry.depth);
    else if (entry.kind === 'section' && reach <= entry.depth) empty.add(entry);
    else if (entry.kind === 'section') reach = entry.depth;
  }
  if (empty.size === 0) return entries;
  let deepest = Infinity;
  return entries.map((entry) => {
    if (entry.depth <= deepest) deepest = empty.has(entry) ? entry.depth : Infinity;
    if (deepest === Infinity) return entry;
    const { key, number, description, longText } = entry;
    return { kind: 'remark', key, depth: deepest, number, description, longText };
  });
}
