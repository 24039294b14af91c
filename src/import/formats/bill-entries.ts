// What the readers of bills in GAEB and BC3 have in common.
import type { BillEntry, BillPosition } from '@/domain/bills/bill';
import { BILL_LIMITS, BillRefusal } from '@/domain/bills/refusal';
import { builtInUnit } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT, type Unit } from '@/domain/catalogue/units';
import { CURRENCY_CODES } from '@/domain/numbers/currency';
import { DECIMALS, decimalText } from '@/domain/numbers/decimal';
import { MEGABYTE } from '@/spreadsheet/read/refusal';

/** The most that GAEB's fields hold, scaled like our own numbers. */
const LARGEST = { quantity: 99_999_999_999, price: 99_999_999_999_999, percent: 999_999 };
const LONGEST_DESCRIPTION = 200;
const SHORTENED_DESCRIPTION = 120;
/** What one reference from a percentage to a position counts for, in characters. */
const KEY_SIZE = 32;
const LUMP_SUM = /^(?:psch|pschl|pau|paus|pauschal|pauschale|p\.?a|partida alzada)\.?$/i;
const CONTROL_CHARACTERS = /[\0-\x08\x0b-\x1f]/g;
const LOOSE_SPACE = /\s\s+|[^\S ]/g;
/** Stands for a type without some keys, for each member of a union. */
type Without<T, Key extends string> = T extends unknown ? Omit<T, Key> : never;

/** A bill's entries as they are found. It refuses the bill as soon as a limit is passed. */
export class BillEntries {
  readonly list: BillEntry[] = [];
  private readonly uses = new Map<string, number>();
  private readonly units = new Map<string, Unit>();
  private positions = 0;
  private size = 0;

  /** The key follows the name, which is the entry's number, so it outlives a revision of the bill. */
  add<Fields extends Without<BillEntry, 'key'>>(name: string, fields: Fields) {
    const uses = (this.uses.get(name) ?? 0) + 1;
    this.uses.set(name, uses);
    const entry = Object.assign(fields, { key: `${name}|${uses}` });
    if (entry.kind === 'position') this.positions++;
    if (this.list.push(entry) > BILL_LIMITS.entries || this.positions > BILL_LIMITS.positions) {
      throw new BillRefusal('tooManyPositions');
    }
    if (entry.depth > BILL_LIMITS.depth) throw new BillRefusal('tooDeep');
    this.countSize(name.length + entry.number.length + entry.description.length);
    this.countSize(
      entry.longText.length + (entry.kind === 'position' ? entry.parentText.length : 0),
    );
    return entry;
  }

  addRemark(depth: number, shortText: string, fullText: string): void {
    const [heading, longText] = [oneLine(shortText), paragraphs(fullText)];
    if (heading === '' && longText === '') return;
    // Programs make up a heading from the start of a text that has none.
    const description = oneLine(longText.slice(0, 2 * heading.length)).startsWith(heading)
      ? ''
      : heading;
    this.add('', { kind: 'remark', depth, number: '', description, longText });
  }

  /** A copy of the keys, for a percentage. `searched` is how many entries they were found among. */
  base(keys: readonly string[], searched = keys.length): string[] {
    this.countSize(searched * KEY_SIZE);
    return keys.slice();
  }

  /** A position in "%" is still a quantity at a price, so that unit stays as it is spelled. */
  unitOf(spelling: string): Unit {
    let unit = this.units.get(spelling);
    if (unit === undefined) {
      unit = builtInUnit(spelling) ?? (oneLine(spelling) || 'u');
      if (unit === PERCENT_UNIT) unit = '%';
      this.units.set(spelling, unit);
    }
    return unit;
  }

  /** References can repeat one text thousands of times, so a small file could make a huge bill. */
  private countSize(characters: number): void {
    this.size += characters;
    if (this.size > BILL_LIMITS.megabytes * MEGABYTE) throw new BillRefusal('tooLarge');
  }
}

/**
 * The positions that a GAEB surcharge covers unless it lists them: those of its section since the
 * last surcharge. Surcharges that follow each other share them.
 */
export class SurchargeBlock {
  all: string[] = [];
  marked: string[] = [];
  isUsed = false;

  note({ key }: BillPosition, isMarked: boolean): void {
    if (this.isUsed) this.clear();
    this.all.push(key);
    if (isMarked) this.marked.push(key);
  }

  clear(): void {
    [this.all, this.marked, this.isUsed] = [[], [], false];
  }
}

export function oneLine(text: string): string {
  return text.replace(CONTROL_CHARACTERS, ' ').replace(LOOSE_SPACE, ' ').trim();
}

/** Keeps the lines, with at most one empty line between them. */
function paragraphs(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(/\t[\t ]*/g, '  ')
    .split('\n')
    .map((line) => line.trimEnd())
    .filter((line, at, lines) => line !== '' || lines[at - 1] !== '')
    .join('\n')
    .trim();
}

/** An entry without a short text is described by its long one, or by the start of it. */
export function textsOf(shortText: string, fullText: string) {
  const [description, longText] = [oneLine(shortText), paragraphs(fullText)];
  if (description !== '')
    return { description, longText: longText === description ? '' : longText };
  if (longText.length <= LONGEST_DESCRIPTION)
    return { description: oneLine(longText), longText: '' };
  const start = oneLine(longText.slice(0, SHORTENED_DESCRIPTION)).replace(/ \S*$/, '');
  return { description: `${start}…`, longText };
}

/** A part of a GAEB position that is not priced by itself, as text to follow the position's own. */
export function subDescription(sub: {
  number: string;
  quantity: bigint | null;
  unit: string;
  short: string;
  long: string;
}): string {
  const quantity = sub.quantity && decimalText(sub.quantity, DECIMALS.quantity).replace('.', ',');
  const size = quantity ? `(${`${quantity} ${sub.unit}`.trim()})` : '';
  return `\n\n${oneLine(`${sub.number} ${sub.short} ${size}`)}\n${sub.long.trimStart()}`;
}

export const isLumpSumUnit = (spelling: string) => LUMP_SUM.test(spelling);

/** Refuses the bill, naming the position, where a figure is unreadable (null) or out of all bounds. */
export function checkedFigure(
  value: bigint | null,
  kind: keyof typeof LARGEST,
  number: string,
): number {
  const figure = value === null ? NaN : Number(value);
  if (Math.abs(figure) <= LARGEST[kind]) return figure;
  throw new BillRefusal('badNumber', number);
}

export function currencyOf(spelling: string): string | null {
  const code = spelling.trim().toUpperCase();
  if (code === '€' || code === 'EURO') return 'EUR';
  return CURRENCY_CODES.includes(code) ? code : null;
}

/** A bill of quantities, an estimate, a call for bids and an order all list the work in full. */
export function checkGaebPhase(letter: 'X' | 'D', phase: string): void {
  if (!/^8[1236]/.test(phase)) throw new BillRefusal('otherPhase', letter + phase.slice(0, 3));
}
