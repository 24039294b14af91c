import type { Quantity } from './decimal';

/** One row of a line's measurements: label × count × its dimensions, added or deducted. */
export interface MeasureRow {
  label: string;
  deduct: boolean;
  count: Quantity;
  /** As many as the line's unit needs, in thousandths of a metre or, for imperial units, of an inch. */
  dimensions: number[];
  /** A roof's slope in thousandths of a degree. */
  pitch: number | null;
}
