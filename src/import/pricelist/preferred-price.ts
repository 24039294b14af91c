import { best, type ColumnProfile, mentions } from '../table/column-profile';
import type { Meaning } from '../table/header-words';

/** What each word in a header says for a price. An estimate adds the tax, so net beats gross. */
const WEIGHTS: Partial<Record<Meaning, number>> = {
  paid: 2,
  net: 2,
  single: 1,
  unit: 1,
  detail: -0.5,
  tax: -0.5,
  nominal: -2,
  listed: -2,
  packSize: -2,
  gross: -4,
  former: -8,
};
/** "Price per m²" or "price without overheads" is a special case of the plain price beside it. */
const WEIGHT_OF_OTHER_WORDS = -1.25;
const WEIGHT_OF_A_PART = -3;
const WEIGHT_OF_GAPS = -7;
const WEIGHT_OF_A_YEAR = 0.1;

/** The best of several prices, or of several costs. */
export function preferred(columns: ColumnProfile[]): ColumnProfile | undefined {
  const coverage = ({ filled, numbers }: ColumnProfile) => filled * numbers;
  const yearOf = ({ header }: ColumnProfile) => Number(/\b20\d\d\b/.exec(header)?.[0] ?? Infinity);
  const fullest = Math.max(...columns.map(coverage));
  const years = columns.map(yearOf).filter(Number.isFinite);
  return best(columns, (column) => {
    const words = [...new Set(column.meaning.all)].reduce(
      (sum, word) => sum + (WEIGHTS[word] ?? 0),
      0,
    );
    const age = Math.max(0, Math.max(...years) - yearOf(column));
    const special = column.meaning.complete ? 0 : WEIGHT_OF_OTHER_WORDS;
    const gaps = coverage(column) < fullest * 0.6 ? WEIGHT_OF_GAPS : 0;
    const part = partOf(column) ? WEIGHT_OF_A_PART : 0;
    return words + special + part + gaps - age * WEIGHT_OF_A_YEAR;
  });
}

/** The part of a price that a header names. "Supply and install" is the whole. */
export function partOf(column: ColumnProfile): 'supply' | 'labour' | null {
  const [isSupply, isLabour] = [mentions(column, 'supply'), mentions(column, 'labour')];
  if (isSupply === isLabour) return null;
  return isSupply ? 'supply' : 'labour';
}
