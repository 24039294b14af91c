import { forEachInSteps, type Pace } from '@/pacing/pace';

import { PERCENT_UNIT } from '../catalogue/units';
import { type BillMark, type Line, type LineFields, newLine } from '../documents/line';
import { SECTION_LEVELS } from '../documents/outline';
import { geometryOf } from '../measuring/geometry';
import { measuredQuantity, type MeasureRow } from '../measuring/row';
import { ONE_UNIT } from '../numbers/decimal';
import { TEXT_LIMITS, withoutControlCharacters } from '../text';
import type { Bill, BillEntry, BillPosition } from './bill';

/** Stands in for a description where the bill has no word at all, since a line needs one. */
const NO_TEXT = '–';
/** An entry takes several copies of its fields, and on a phone a native call for its id. */
const ENTRIES_PER_STEP = 50;

/** The estimate's lines for a bill. Each entry gives one, and text lines for what does not fit in it. */
export function linesOfBill({ entries }: Pick<Bill, 'entries'>, newId: () => string): Line[] {
  const ids = new Map(entries.map(({ key }) => [key, newId()]));
  return entries.flatMap((entry) => linesOfEntry(entry, ids, newId));
}

/** The same for a screen, which has to go on drawing. */
export async function linesOfBillInSteps(
  { entries }: Pick<Bill, 'entries'>,
  newId: () => string,
  pace: Pace,
): Promise<Line[]> {
  const ids = new Map<string, string>();
  const lines: Line[] = [];
  await forEachInSteps(entries, pace, ({ key }) => ids.set(key, newId()), ENTRIES_PER_STEP);
  const add = (entry: BillEntry) => lines.push(...linesOfEntry(entry, ids, newId));
  await forEachInSteps(entries, pace, add, ENTRIES_PER_STEP);
  return lines;
}

function linesOfEntry(entry: BillEntry, ids: ReadonlyMap<string, string>, newId: () => string) {
  const { fields, overflow } = fieldsFor(entry, ids);
  const line = newLine(ids.get(entry.key) ?? '', fields);
  const depth = line.depth + (line.kind === 'section' ? 1 : 0);
  const continued = overflow.map((description, at) =>
    newLine(newId(), { kind: 'text', depth, description, bill: markOf(`${entry.key}+${at + 1}`) }),
  );
  return [line, ...continued];
}

function markOf(key: string, more?: Partial<BillMark>): BillMark {
  return {
    key,
    number: '',
    parentText: '',
    isLumpSum: false,
    isAlternative: false,
    openQuantity: null,
    ...more,
  };
}

function fieldsFor(
  entry: BillEntry,
  ids: ReadonlyMap<string, string>,
): { fields: Partial<LineFields>; overflow: string[] } {
  const { key, number } = entry;
  const depth = Math.min(entry.depth, SECTION_LEVELS);
  const [short, long] = [tidy(entry.description), tidy(entry.longText)];

  if (entry.kind === 'section' || entry.kind === 'remark') {
    const bill = markOf(key, { number });
    // A heading below the deepest level keeps its number and its words, as a text.
    if (entry.kind === 'remark' || depth === SECTION_LEVELS) {
      const [description = NO_TEXT, ...overflow] = pieces([short, long].filter(Boolean).join('\n'));
      return { fields: { kind: 'text', depth, description, bill }, overflow };
    }
    const description = firstPiece(short, TEXT_LIMITS.line);
    const overflow = [...pieces(short.slice(description.length).trim()), ...pieces(long)];
    return {
      fields: { kind: 'section', depth, description: description || NO_TEXT, bill },
      overflow,
    };
  }

  const [description = NO_TEXT, ...restOfShort] = pieces(short || long);
  const [note = '', ...restOfLong] = pieces(short && long !== short ? long : '');
  const texts = { depth, description, note };
  const overflow = [...restOfShort, ...restOfLong];
  if (entry.kind === 'position') return { fields: { ...texts, ...workOf(entry) }, overflow };

  const bill = markOf(key, { number, openQuantity: entry.rate === null ? 'missing' : 'given' });
  const baseKeys = entry.baseKeys.filter((baseKey) => ids.has(baseKey));
  const baseIds = baseKeys.map((baseKey) => ids.get(baseKey) ?? '');
  const parts = entry.baseQuantities;
  if (parts) bill.baseQuantities = baseKeys.map((baseKey) => parts[baseKey] ?? null);
  const option = entry.isOptional ? 'open' : null;
  return {
    fields: { ...texts, kind: 'percent', quantity: entry.rate ?? 0, baseIds, option, bill },
    overflow,
  };
}

/** Null where the client left it to the bidder, which a lump sum's never is. */
export function quantityOf({ quantity, isLumpSum }: BillPosition) {
  return quantity ?? (isLumpSum ? ONE_UNIT : null);
}

function workOf(position: BillPosition): Partial<LineFields> {
  const { key, number, code, role, isLumpSum } = position;
  const quantity = quantityOf(position);
  return {
    code,
    // With the percent unit it would become a share of other lines, and lose its price.
    unit: position.unit === PERCENT_UNIT ? '%' : position.unit,
    quantity: quantity ?? 0,
    unitPrice: position.price,
    option: role === 'counted' ? null : 'open',
    measurements: measurementsOf(position),
    bill: markOf(key, {
      number,
      parentText: tidy(position.parentText),
      isLumpSum,
      isAlternative: role === 'alternative',
      openQuantity: quantity === null ? 'missing' : null,
    }),
  };
}

/** A file's rows can miss its quantity, by rounding or by neglect. A last row then makes up the rest. */
function measurementsOf({ measurements, quantity, unit }: BillPosition): MeasureRow[] | null {
  if (!measurements?.length || quantity === null) return null;
  const rest = quantity - measuredQuantity(measurements, unit);
  if (rest === 0) return measurements;
  const { dimensions, side } = geometryOf(unit);
  const one = { dimensions: Array<number>(dimensions).fill(side), upright: false, pitch: null };
  return [...measurements, { ...one, label: '±', deduct: rest < 0, count: Math.abs(rest) }];
}

/** As the store will keep it, so that a line equals its entry when the two are compared later. */
const tidy = (text: string) => withoutControlCharacters(text).trim();

/** A text in parts that each fit a field and a workbook's cell. */
function pieces(text: string): string[] {
  const all: string[] = [];
  for (let rest = text; rest;) {
    const piece = firstPiece(rest, TEXT_LIMITS.long);
    all.push(piece);
    rest = rest.slice(piece.length).trim();
  }
  return all;
}

/** As much as fits, up to a line's end if there is one late enough, or else a word's. */
function firstPiece(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const end = ['\n', ' '].map((gap) => text.lastIndexOf(gap, limit)).find((at) => at > limit / 2);
  return text
    .slice(0, end ?? limit)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
