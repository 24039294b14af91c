import { ONE_UNIT } from '../numbers/decimal';
import type { Pitch } from './pitch';
import type { MeasureRow } from './row';

/** What a number field holds: a scaled integer, null when empty, or the text that is not valid. */
export type Entry = number | null | string;

/** A row while it is being typed: any of its numbers may be empty or not yet valid. */
export interface DraftRow extends Pick<MeasureRow, 'label' | 'deduct' | 'upright'> {
  count: Entry;
  dimensions: Entry[];
  pitch: { kind: Pitch['kind']; value: Entry } | null;
}

export function blankRow(dimensions: number, upright = false): DraftRow {
  return {
    label: '',
    deduct: false,
    upright,
    count: dimensions > 0 ? ONE_UNIT : null,
    dimensions: Array.from({ length: dimensions }, () => null),
    pitch: null,
  };
}

/** A row that was added and never filled in is left out rather than complained about. */
export function isStarted({ label, count, dimensions }: DraftRow): boolean {
  const entries = dimensions.length > 0 ? dimensions : [count];
  return label.trim() !== '' || entries.some((entry) => entry !== null);
}

export function completeRow(row: DraftRow): MeasureRow | null {
  const entries = [row.count, ...row.dimensions, ...(row.pitch ? [row.pitch.value] : [])];
  const isComplete = entries.every((entry) => typeof entry === 'number');
  return isComplete ? { ...(row as MeasureRow), label: row.label.trim() } : null;
}
