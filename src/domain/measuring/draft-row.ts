import type { Unit } from '../catalogue/units';
import { ONE_UNIT } from '../numbers/decimal';
import { NUMBER_RULES, ruleProblem } from '../numbers/number-rules';
import type { Pitch } from './pitch';
import { measuredQuantity, type MeasureRow } from './row';

/** What a number field holds: a scaled integer, null when empty, or the text that is not valid. */
export type Entry = number | null | string;

export interface DraftPitch {
  kind: Pitch['kind'];
  value: Entry;
}

/** A line's factor and waste. Each is left out while its field is empty. */
export interface Scaling {
  factor?: number | string;
  waste?: number | string;
}

/** A row while it is being typed: any of its numbers may be empty or not yet valid. */
export interface DraftRow
  extends Scaling, Pick<MeasureRow, 'label' | 'deduct' | 'upright' | 'from'> {
  count: Entry;
  dimensions: Entry[];
  pitch: DraftPitch | null;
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
  const { count, dimensions, pitch, factor = 0, waste = 0 } = row;
  const entries = [count, ...dimensions, pitch ? pitch.value : 0, factor, waste];
  const isComplete = entries.every((entry) => typeof entry === 'number');
  return isComplete ? { ...(row as MeasureRow), label: row.label.trim() } : null;
}

export function withScaling(row: DraftRow, { factor, waste }: Scaling): DraftRow {
  const { factor: _factor, waste: _waste, ...plain } = row;
  return { ...plain, ...(factor ? { factor } : {}), ...(waste ? { waste } : {}) };
}

export function sumUp(drafts: readonly DraftRow[], unit: Unit) {
  const started = drafts.filter(isStarted);
  const rows = started.flatMap((draft) => completeRow(draft) ?? []);
  const quantity = measuredQuantity(rows, unit);
  const problem = ruleProblem(quantity, NUMBER_RULES.quantity);
  return { started, rows, quantity, problem, isComplete: rows.length === started.length };
}

/** Rows that give a quantity become the line's. Any others are kept with it as they were typed. */
export function measuredFields(drafts: readonly DraftRow[], unit: Unit) {
  const { started, rows, quantity, problem, isComplete } = sumUp(drafts, unit);
  if (started.length === 0) return { measurements: null, draftRows: null };
  const draftRows = isComplete && !problem ? null : started;
  return problem ? { draftRows } : { quantity, measurements: rows, draftRows };
}
