import type { BillPercentage, BillPosition } from '@/domain/bills/bill';
import type { RowPlace } from '@/domain/bills/workbook-layout';
import type { Cell } from '@/spreadsheet/read/cells';

/** A row that is no position by itself. Its neighbours tell what it is. */
export interface TextLine {
  /** A `recap` repeats the sum of a section, and a `carried` row that of the pages before. */
  kind: 'text' | 'total' | 'recap' | 'carried';
  key: string;
  place: RowPlace;
  number: string;
  description: string;
  longText: string;
  /** Scaled like a price. */
  amount: number | null;
  /** What stands in these two columns may be a percentage, or what that is taken of. */
  quantity?: Cell;
  rate?: Cell;
  isInPercent?: boolean;
  /** It comes from a column of section names, or carries the sum of the rows below it. */
  isHeading?: boolean;
  /** The "PM" or "included" that stands in place of its figures. */
  notPriced?: string;
}

/** What has an amount of its own. */
export type Item = BillPosition | BillPercentage;
export type Line = Item | TextLine;

export function textLine(key: string, place: RowPlace, description: string): TextLine {
  return { kind: 'text', key, place, number: '', description, longText: '', amount: null };
}

export const isItem = (line: Line): line is Item =>
  line.kind === 'position' || line.kind === 'percentage';

export const isCounted = (item: Item) => item.kind === 'percentage' || item.role === 'counted';

export const rowOf = (line: Line) => (isItem(line) ? line.cell!.row : line.place.row);

/** What the file gives as its amount, or else would give. Scaled like a price. */
export function amountOf(item: Item): number {
  if (item.statedAmount !== null) return Number(item.statedAmount);
  return item.kind === 'position' ? ((item.quantity ?? 0) * (item.price ?? 0)) / 1_000 : 0;
}

/** Files round in their own ways: by a few cents, or by a little of a large sum. */
export function isAbout(one: number, other: number): boolean {
  return Math.abs(one - other) <= 200 + Math.abs(one) / 100_000;
}

export const joinTexts = (above: string, below: string) =>
  above && below ? `${above}\n${below}` : above || below;
