import type { BillPosition } from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import type { Gaeb90Form } from '@/domain/bills/trade-form';

import {
  BillEntries,
  checkedFigure,
  isLumpSumUnit,
  oneLine,
  subDescription,
  SurchargeBlock,
  textsOf,
} from '../bill-entries';
import { columns, field, figure, numberParts } from './records';

const MASK = /^[1-9PI0]{9}$/;
/** Before a long text stand the number and kind of a gap that is to be filled in, or spaces. */
const TEXT_MARK = /^26(?:[ \d]{2}[ ABD]|\s*$)/;
const MOST_LINES = 20_000;

/** The record that begins something, and the texts that follow it. */
interface Described {
  record: string;
  short: string[];
  long: string[];
}

interface Draft extends Described {
  prices: string;
  reference: string;
  subDescriptions: Described[];
  lines: number;
}

interface Group {
  /** The nine columns of its number, and the parts of them that its members share. */
  number: string;
  parts: string[];
  isLot: boolean;
  isAlternative: boolean;
}

/** Gathers the records of one entry at a time, and adds it when the next begins. */
export class Body {
  readonly entries = new BillEntries();
  readonly marks: Gaeb90Form['marks'] = new Map();
  itemCount = 0;
  private mask = 'PPPPPPPPP';
  private groups: Group[] = [];
  private readonly block = new SurchargeBlock();
  private draft: Draft | null = null;

  setMask(mask: string): void {
    const padded = mask.replace(/ /g, '0').padEnd(9, '0');
    if (MASK.test(padded) && padded.includes('P')) this.mask = padded;
  }

  read(type: string, record: string): void {
    if (/^(?:T0|1[01]|2[01]|41)$/.test(type)) {
      this.finish();
      const texts = { record, short: [], long: [] };
      this.draft = { ...texts, prices: '', reference: '', subDescriptions: [], lines: 0 };
    } else if (type === '31' || type === '33') {
      this.finish();
      this.closeGroup(type, record);
    } else if (this.draft) {
      const { draft } = this;
      if (++draft.lines > MOST_LINES) throw new BillRefusal('tooLarge');
      const { short, long } = draft.subDescriptions[draft.subDescriptions.length - 1] ?? draft;
      if (type === '26') long.push(record.slice(TEXT_MARK.test(record) ? 5 : 2));
      else if (type === '25') short.push(columns(record, 3, 72));
      else if (type === '12') short.push(record.slice(2));
      else if (type === 'T1') long.push(record.slice(2));
      else if (type === '22' || type === '23') draft.prices = record;
      else if (type === '24') draft.subDescriptions.push({ record, short: [], long: [] });
      else if (type === '28') draft.reference = columns(record, 3, 57);
    }
  }

  finish(): void {
    const { draft } = this;
    this.draft = null;
    if (!draft) return;
    const type = draft.record.slice(0, 2);
    if (type === '21') this.addItem(draft);
    else if (type === '10' || type === '11') this.addGroup(draft, type === '10');
    else {
      const heading = (type === '41' && field(draft.record, 7, 61)) || draft.short.join(' ');
      this.entries.addRemark(this.groups.length, heading, draft.long.join('\n'));
    }
  }

  private closeGroup(type: string, record: string): void {
    const number = field(record, 3, 11);
    const at = this.groups.findIndex((group) => !group.isLot && group.number === number);
    if (type === '33') this.groups = [];
    else if (at >= 0) this.groups.length = at;
    this.block.clear();
  }

  /** Not every program closes its groups, so a number outside of one closes it too. */
  private enter(record: string): string[] {
    const { groups } = this;
    const [number, parts] = [field(record, 3, 11), numberParts(record, this.mask)];
    const holds = (group: Group) =>
      group.isLot ||
      (group.number !== number && group.parts.every((part, at) => part === unpadded(parts[at])));
    while (groups.length > 0 && !holds(groups[groups.length - 1]!)) {
      groups.pop();
      this.block.clear();
    }
    return parts;
  }

  /** Lots are numbered apart from their groups, whose numbers begin again in each. */
  private numberOf(parts: string[]): string {
    const lot = this.groups[0]?.isLot ? this.groups[0].number : '';
    return oneLine([lot, ...parts].filter(Boolean).join('.'));
  }

  private addGroup({ record, short, long }: Draft, isLot: boolean): void {
    if (isLot) this.groups = [];
    const parts = isLot ? [field(record, 3, 4)] : this.enter(record);
    const number = this.numberOf(parts);
    const texts = textsOf(isLot ? columns(record, 5, 44) : short.join(' '), long.join('\n'));
    const depth = this.groups.length;
    const { key } = this.entries.add(number, { kind: 'section', depth, number, ...texts });
    const own = columns(record, 3, isLot ? 4 : 11);
    this.marks.set(key, { number: own, isLot, hasFreeQuantity: false });
    const shared = parts.map(unpadded);
    while (shared[shared.length - 1] === '') shared.pop();
    const isAlternative = !isLot && field(record, 12) === 'A';
    this.groups.push({ number: own.trim(), parts: shared, isLot, isAlternative });
    this.block.clear();
  }

  private addItem(draft: Draft): void {
    const { record, prices } = draft;
    const { entries, block } = this;
    const number = this.numberOf(this.enter(record));
    const { description, longText } = itemTexts(draft);
    const depth = this.groups.length;
    const role = this.roleOf(record);
    const statedAmount = (role === 'counted' && figure(prices, 25, 36, 2)) || null;
    const hasFreeQuantity = field(record, 22) !== '';
    const read = (value: bigint | null | undefined, kind: 'quantity' | 'price' | 'percent') =>
      value === undefined ? null : checkedFigure(value, kind, number);
    let key: string;

    if (field(record, 20) === 'Z') {
      key = entries.add(number, {
        kind: 'percentage',
        depth,
        number,
        description,
        longText,
        rate: read(figure(prices, 57, 61, 1), 'percent'),
        baseKeys: entries.base(block.marked.length > 0 ? block.marked : block.all),
        isOptional: role !== 'counted',
        statedAmount,
      }).key;
      block.isUsed = true;
    } else {
      const unit = field(record, 35, 38);
      const quantity = read(figure(record, 24, 34), 'quantity');
      // A price's third decimal has a column of its own, which is mostly left blank.
      const withTenth = field(prices, 13, 22) && prices.slice(0, 22) + (field(prices, 23) || '0');
      const position = entries.add(number, {
        kind: 'position',
        depth,
        number,
        description,
        longText,
        parentText: oneLine(draft.reference),
        code: '',
        unit: entries.unitOf(unit),
        quantity: hasFreeQuantity ? quantity || null : quantity,
        price: read(figure(withTenth, 13, 23, 1), 'price') || null,
        role,
        isLumpSum: isLumpSumUnit(unit),
        measurements: null,
        statedAmount,
        cell: null,
      });
      block.note(position, field(record, 20) !== '');
      key = position.key;
    }
    this.marks.set(key, { number: columns(record, 3, 11), isLot: false, hasFreeQuantity });
    this.itemCount++;
  }

  private roleOf(record: string): BillPosition['role'] {
    const isAlternative = this.groups.some((group) => group.isAlternative);
    if (isAlternative || field(record, 12) === 'A') return 'alternative';
    return field(record, 13) === 'E' ? 'optional' : 'counted';
  }
}

/** A part of a number without the zeros that some programs pad it with. */
const unpadded = (part = '') => part.replace(/^0+/, '');

function itemTexts({ short, long, subDescriptions }: Draft) {
  const subTexts = subDescriptions.map((sub) =>
    subDescription({
      number: field(sub.record, 3, 4),
      quantity: figure(sub.record, 6, 16) ?? null,
      unit: field(sub.record, 17, 20),
      short: sub.short.join(' '),
      long: sub.long.join('\n'),
    }),
  );
  return textsOf(short.join(' '), long.join('\n') + subTexts.join(''));
}
