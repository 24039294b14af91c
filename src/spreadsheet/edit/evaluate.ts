import type { Reference, Term } from './formula';
import { FUNCTIONS } from './functions';
import {
  CellError,
  compare,
  COMPARISONS,
  type Grid,
  gridOf,
  isGrid,
  type Operand,
  single,
  tidy,
  toNumber,
  toText,
  Uncalculable,
  type Value,
} from './values';

export interface Context {
  read(reference: Reference): Grid;
  /** In an array formula and in SUMPRODUCT, an operator works on ranges cell by cell. */
  isArray: boolean;
}

const ARITHMETIC: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => (tidy(left) === tidy(-right) ? 0 : left + right),
  '-': (left, right) => (tidy(left) === tidy(right) ? 0 : left - right),
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '^': (left, right) => left ** right,
};

/** What a cell with this formula shows. It throws `Uncalculable` rather than guess. */
export function evaluate(term: Term, context: Context): Value {
  const value = caught(() => single(operandOf(term, context)) ?? 0);
  if (typeof value === 'number' && !Number.isFinite(tidy(value))) throw new Uncalculable();
  return value;
}

function caught<Result>(work: () => Result): Result | CellError {
  try {
    return work();
  } catch (error) {
    if (error instanceof CellError) return error;
    throw error;
  }
}

function operandOf(term: Term, context: Context): Operand {
  if (term.kind === 'value') return term.value;
  if (term.kind === 'reference') return context.read(term);
  if (term.kind === 'unknown') throw new Uncalculable();
  const { name, terms } = term;
  const inner = name === 'SUMPRODUCT' ? { ...context, isArray: true } : context;
  const at = (index: number, missing: Value = null) =>
    terms[index] ? caught(() => operandOf(terms[index]!, inner)) : missing;

  if (name === 'IF') return toNumber(at(0)) !== 0 ? at(1) : at(2, false);
  if (name === 'IFERROR') {
    const value = caught(() => single(at(0)));
    return value instanceof CellError ? at(1) : value;
  }
  const operands = terms.map((_, index) => at(index));
  if (term.kind === 'operator') return operate(name, operands, context.isArray);
  const call = FUNCTIONS.get(name);
  if (!call) throw new Uncalculable();
  return call(operands);
}

function operate(sign: string, [left = null, right = null]: Operand[], isArray: boolean): Operand {
  const grids = [left, right].filter((each) => isGrid(each) && each.values.length > 1).map(gridOf);
  const [first, last] = [grids[0], grids.at(-1)];
  if (!first || !last) return operateOnValues(sign, left, right);
  if (!isArray || first.width !== last.width || first.values.length !== last.values.length) {
    throw new Uncalculable();
  }
  const pick = (each: Operand, at: number) =>
    isGrid(each) && grids.includes(each) ? each.values[at]! : each;
  const values = first.values.map((_, at) =>
    caught(() => operateOnValues(sign, pick(left, at), pick(right, at))),
  );
  return { width: first.width, values };
}

function operateOnValues(sign: string, left: Operand, right: Operand): Value {
  if (sign === '&') return toText(left) + toText(right);
  if (COMPARISONS[sign]) return COMPARISONS[sign](compare(left, right));
  if (!ARITHMETIC[sign]) throw new Uncalculable();
  const [one, other] = [toNumber(left), toNumber(right)];
  if (sign === '/' && other === 0) throw new CellError('#DIV/0!');
  return ARITHMETIC[sign](one, other);
}
