/** An error such as #REF!. A formula that meets one throws it. */
export class CellError extends Error {}

/** Thrown where we cannot be sure what a spreadsheet program would work out. */
export class Uncalculable extends Error {}

/** Null is an empty cell. */
export type Value = number | string | boolean | CellError | null;

/** The cells of a range, row by row. */
export interface Grid {
  width: number;
  values: Value[];
  /** By the same index: what SUBTOTAL leaves out. */
  skipped?: Map<number, 'subtotal' | 'hidden'>;
}

export type Operand = Value | Grid;

export function isGrid(operand: Operand | undefined): operand is Grid {
  return typeof operand === 'object' && operand !== null && !(operand instanceof CellError);
}

export const gridOf = (operand: Operand): Grid =>
  isGrid(operand) ? operand : { width: 1, values: [operand] };

/** The one value of an operand. An error is thrown. */
export function single(operand: Operand | undefined): Exclude<Value, CellError> {
  if (isGrid(operand) && operand.values.length > 1) throw new Uncalculable();
  const value = (isGrid(operand) ? operand.values[0] : operand) ?? null;
  if (value instanceof CellError) throw value;
  return value;
}

/** Spreadsheets keep 15 digits, which hides the error of a float such as 1.5 × 10.35. */
export const tidy = (value: number) => Number(value.toPrecision(15));

export function toNumber(operand: Operand | undefined): number {
  const value = single(operand);
  if (typeof value !== 'string' || /^\s*-?\d+\s*$/.test(value)) return Number(value);
  // What "1.250" or "3/4" comes to depends on the reader's country.
  throw /\d/.test(value) ? new Uncalculable() : new CellError('#VALUE!');
}

export function toText(operand: Operand | undefined): string {
  const value = single(operand);
  if (typeof value === 'boolean' || (typeof value === 'number' && !Number.isInteger(value))) {
    throw new Uncalculable();
  }
  return String(value ?? '');
}

const RANKS = ['number', 'string', 'boolean'];

/** Negative, zero or positive. An empty cell equals 0 and "", and any text is above any number. */
export function compare(first: Operand | undefined, second: Operand | undefined): number {
  const [one, other] = [single(first), single(second)];
  const [left, right] = [comparable(one, other), comparable(other, one)];
  if (typeof left !== typeof right) return RANKS.indexOf(typeof left) - RANKS.indexOf(typeof right);
  return left === right ? 0 : left < right ? -1 : 1;
}

function comparable(value: Exclude<Value, CellError>, beside: Value) {
  if (typeof value === 'string') return value.toLowerCase();
  if (typeof value === 'number') return tidy(value);
  if (value !== null) return value;
  if (typeof beside === 'string') return '';
  return typeof beside === 'boolean' ? false : 0;
}

export const COMPARISONS: Record<string, (order: number) => boolean> = {
  '=': (order) => order === 0,
  '<>': (order) => order !== 0,
  '<': (order) => order < 0,
  '>': (order) => order > 0,
  '<=': (order) => order <= 0,
  '>=': (order) => order >= 0,
};
