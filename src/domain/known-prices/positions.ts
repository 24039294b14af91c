import type { Pace } from '@/pacing/pace';

import { changeLine, changeLines, type Edit } from '../documents/edits';
import {
  fieldsOf,
  lacksQuantity,
  type Line,
  type LineFields,
  lineOf,
  type PercentLine,
  type PriceOrigin,
  type WorkLine,
} from '../documents/line';
import { forEachText, keyOfLine, type KnownPrice, plainText } from './known-price';
import { priceFieldsOf } from './suggestions';

/** A line of a bill that the bidder has to put a figure to. */
export type Position = WorkLine | PercentLine;

export const isPosition = (line: Line): line is Position =>
  line.kind === 'work' || line.kind === 'percent';

/** It lacks its price, or a quantity or percentage that the client left to the bidder. */
export function isOpen(line: Line): boolean {
  return lacksQuantity(line) || (line.kind === 'work' && line.unitPrice === null);
}

export function progressOf(lines: readonly Line[]) {
  const positions = lines.filter(isPosition);
  return { priced: positions.length - positions.filter(isOpen).length, count: positions.length };
}

/** Null once the user has typed another price. */
export function originOf(line: Line): PriceOrigin | null {
  return line.kind === 'work' && line.priceOrigin?.price === line.unitPrice
    ? line.priceOrigin
    : null;
}

/** What a position takes with a known price. `source` is the whole line behind that price. */
export function fieldsAt({ price, source: from }: KnownPrice, source: LineFields) {
  const priceOrigin = { kind: from.kind, name: from.name, date: from.date, price };
  const taxed = from.kind === 'item' && source.vatRate !== null && { vatRate: source.vatRate };
  return { ...priceFieldsOf(source), ...taxed, unitPrice: price, priceOrigin };
}

/** Each keystroke of a price looks for twins, and a bill has thousands of positions. */
const keys = new WeakMap<WorkLine, string>();

function cachedKey(line: WorkLine): string {
  const key = keys.get(line) ?? keyOfLine(line);
  keys.set(line, key);
  return key;
}

/** The other positions of the bill with the same texts and unit. */
export function twinsOf(line: WorkLine, lines: readonly Line[]): WorkLine[] {
  if (!line.bill) return [];
  const key = cachedKey(line);
  return lines.filter(
    (other): other is WorkLine =>
      other.kind === 'work' &&
      other.unit === line.unit &&
      other.id !== line.id &&
      other.bill !== null &&
      cachedKey(other) === key &&
      (other.note === line.note || plainText(other.note) === plainText(line.note)),
  );
}

/**
 * Changes a line's price. In a bill the price also goes to the twins that have none, and to those that
 * took theirs from it. A change to one of those is an exception, and stays its own.
 */
export function givePrice(id: string, fields: Partial<LineFields>): Edit {
  return (document) => {
    const before = document.lines.find((line) => line.id === id);
    const edited = changeLine(id, { priceOrigin: null, ...fields })(document);
    if (before?.kind !== 'work' || !before.bill || originOf(before)?.kind === 'twin') return edited;

    const followers = twinsOf(before, document.lines).filter(
      (twin) =>
        twin.unitPrice === null ||
        (originOf(twin)?.kind === 'twin' && twin.unitPrice === before.unitPrice),
    );
    if (followers.length === 0 || edited === document) return edited;
    const priceOrigin = twinOrigin(before, fields.unitPrice ?? null);
    const following = new Set<Line>(followers);
    const twinFields = { ...fields, priceOrigin };
    return changeLines((line) => (following.has(line) ? twinFields : undefined))(edited);
  };
}

/** Gives each unpriced position the price of its first twin that has one, as after a revision. */
export async function withTwinsFilled(lines: readonly Line[], pace: Pace): Promise<Line[]> {
  const keyOf = (line: WorkLine) => `${cachedKey(line)}\n${plainText(line.note)}`;
  const leaders = new Map<string, WorkLine>();
  await forEachText(lines, pace, (line) => {
    if (line.kind !== 'work' || !line.bill || line.unitPrice === null) return;
    const key = keyOf(line);
    if (!leaders.has(key)) leaders.set(key, line);
  });
  const filled = [...lines];
  await forEachText(lines, pace, (line, at) => {
    if (line.kind !== 'work' || !line.bill || line.unitPrice !== null) return;
    const leader = leaders.get(keyOf(line));
    if (!leader) return;
    const priceOrigin = twinOrigin(leader, leader.unitPrice);
    filled[at] = lineOf({ ...fieldsOf(line), ...priceFieldsOf(fieldsOf(leader)), priceOrigin });
  });
  return filled;
}

function twinOrigin({ bill }: WorkLine, price: number | null): PriceOrigin | null {
  return price === null ? null : { kind: 'twin', name: bill?.number ?? '', date: null, price };
}
