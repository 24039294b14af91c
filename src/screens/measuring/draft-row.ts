import type { Pitch } from '@/domain/measuring/pitch';
import type { MeasureRow } from '@/domain/measuring/row';
import { ONE_UNIT } from '@/domain/numbers/decimal';
import type { NumberEntry } from '@/ui/forms/fields/use-number-entry';

/** A row while it is being typed: any of its numbers may be empty or not yet valid. */
export interface DraftRow extends Pick<MeasureRow, 'label' | 'deduct' | 'upright'> {
  key: string;
  count: NumberEntry;
  dimensions: NumberEntry[];
  pitch: { kind: Pitch['kind']; value: NumberEntry } | null;
}

export function blankRow(key: string, dimensions: number, upright = false): DraftRow {
  return {
    key,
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

export function completeRow({ key: _key, ...row }: DraftRow): MeasureRow | null {
  const entries = [row.count, ...row.dimensions, ...(row.pitch ? [row.pitch.value] : [])];
  const isComplete = entries.every((entry) => typeof entry === 'number');
  return isComplete ? { ...(row as MeasureRow), label: row.label.trim() } : null;
}
