import type { BillPosition } from '@/domain/bills/bill';

import { isBeneath, isCapitals, stemOf } from '../../../table/outline';
import { namedNumberIn, nameKey, numberKey, roleInText } from '../words/labels';

/** Items from `from` up to but not including `to`, counted through the whole bill. */
export interface Span {
  from: number;
  to: number;
}

export interface Section extends Span {
  name: string;
  number: string;
  stem: string;
  /** How its heading is written. Headings of one style are siblings. */
  style: string;
  role: BillPosition['role'];
  /** Its total has been met, so the next heading is not beneath it. */
  isFinished: boolean;
}

const isNumbered = ({ style }: Section) => style !== 'capitals' && style !== 'plain';

/** A sheet does not say how deep a heading is. Its number and the way it is written tell. */
export class Sections {
  readonly open: Section[] = [];

  /** `all` gathers the sections of every sheet. `count` gives the number of items so far. */
  constructor(
    private readonly all: Section[],
    private readonly count: () => number,
  ) {}

  /** An optional section makes its positions optional. */
  get role(): BillPosition['role'] {
    return this.open[this.open.length - 1]?.role ?? 'counted';
  }

  add(number: string, description: string): Section {
    const stem = stemOf(number);
    const style = this.styleOf(number, stem, description);
    this.keep(this.depthFor(number, style));
    const own = roleInText(description);
    const section = {
      from: this.count(),
      to: Infinity,
      name: nameKey(description),
      number: numberKey(number),
      stem,
      style,
      role: own === 'counted' ? this.role : own,
      isFinished: false,
    };
    this.open.push(section);
    this.all.push(section);
    return section;
  }

  /** Position 4.3 stands beside section 4.2, and not in it. */
  placePosition(number: string): void {
    const { open } = this;
    let inner = open.length - 1;
    while (inner >= 0 && open[inner]!.stem === '') inner--;
    if (inner < 1 || number === '' || number.startsWith(open[inner]!.stem)) return;
    if (number.length < 3 || !/\d/.test(number)) return;
    const parent = open.findLastIndex(({ stem }) => isBeneath(number, stem));
    if (parent >= 0 && parent < inner) this.keep(parent + 1);
  }

  /** Marks the section that a total ends: the one that it names, or else the one begun since `since`. */
  finish(label: string, since: number): Section | undefined {
    const [name, number] = [nameKey(label), numberKey(label)];
    const named =
      this.open.findLast((section) => name !== '' && section.name === name) ??
      this.open.findLast((section) => number !== '' && section.number === number);
    const begun = this.open.filter(({ from }) => from === since);
    const section = named ?? begun.findLast(isNumbered) ?? begun[0];
    if (section) section.isFinished = true;
    return named;
  }

  /** Closes all but that many of the open sections. */
  keep(depth: number): void {
    for (const section of this.open.splice(depth)) section.to = this.count();
  }

  private depthFor(number: string, style: string): number {
    const { open } = this;
    const parent = open.findLastIndex(({ stem }) => isBeneath(number, stem));
    const isBare = ({ from }: Section) => from === this.count();
    // An unnumbered heading right below a numbered one is beneath it, however it is written.
    const floor =
      number === '' ? open.findLastIndex((each) => isNumbered(each) && isBare(each)) : -1;
    const sibling = open.findLastIndex((section, at) => section.style === style && at > floor);
    if (parent >= 0 && parent >= sibling) return parent + 1;
    const finished = open.findIndex(({ isFinished }) => isFinished);
    let depth = Math.min(...[sibling, finished, open.length].filter((index) => index >= 0));
    if (style.startsWith('named') && sibling < 0) {
      depth = Math.min(depth, open.filter((section) => section.style.startsWith('named')).length);
    }
    if (style === 'plain' || depth === sibling) return depth;
    // Only an unnumbered heading in capitals that has nothing of its own yet can hold numbered ones.
    const holds = (section: Section) =>
      isNumbered(section) || (section.style === 'capitals' && isBare(section));
    while (depth > 0 && !holds(open[depth - 1]!)) depth--;
    return depth;
  }

  private styleOf(number: string, stem: string, description: string): string {
    if (number === '') return isCapitals(description) ? 'capitals' : 'plain';
    if (namedNumberIn(number)) return `named ${number.slice(0, 3).toLowerCase()}`;
    const letter = stem.replace(/\W/g, '');
    const before = String.fromCharCode(letter.charCodeAt(0) - 1);
    const followsLetter = letter.length === 1 && this.open.some((each) => each.stem === before);
    if (/^[IVX]+$/.test(letter) && !followsLetter) return 'roman';
    return /^[A-Z]$/.test(letter) ? 'letter' : `parts ${stem.split(/[.-]/).length}`;
  }
}
