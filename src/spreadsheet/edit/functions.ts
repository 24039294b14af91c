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

type SheetFunction = (operands: Operand[]) => Operand;

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const allValues = (operands: Operand[]) => operands.flatMap((operand) => gridOf(operand).values);

/** Text in a range is passed over, but text that is given directly must be a number. */
function numbersIn(operands: Operand[]): number[] {
  return operands.flatMap((operand) =>
    isGrid(operand)
      ? operand.values.filter((value): value is number => typeof single(value) === 'number')
      : toNumber(operand),
  );
}

const ofNumbers =
  (combine: (numbers: number[]) => number): SheetFunction =>
  (operands) => {
    const numbers = numbersIn(operands);
    return numbers.length === 0 ? 0 : combine(numbers);
  };

/** Rounds the size of a number, to a multiple of the step, and keeps its sign. */
const toStep = (round: (size: number) => number, value: number, step: number) =>
  step === 0 ? 0 : tidy(Math.sign(value) * round(tidy(Math.abs(value / step))) * Math.abs(step));

const toDigits =
  (round: (size: number) => number): SheetFunction =>
  ([value, digits]) =>
    toStep(round, toNumber(value), 10 ** -Math.trunc(toNumber(digits)));

const toMultiple =
  (round: (size: number) => number): SheetFunction =>
  ([value, step]) => {
    // Programs differ on which way a negative number goes.
    if (toNumber(value) < 0 || toNumber(step) < 0) throw new Uncalculable();
    return toStep(round, toNumber(value), toNumber(step));
  };

const testsValue =
  (holds: (value: Value) => boolean): SheetFunction =>
  (operands) => {
    const values = allValues(operands);
    if (values.length > 1) throw new Uncalculable();
    return holds(values[0] ?? null);
  };

/** A criterion such as 3, "roof*" or ">0". */
function matcher(operand: Operand | undefined): (value: Value | undefined) => boolean {
  const criterion = single(operand) ?? 0;
  const [, sign = '=', text = ''] = /^(<[>=]?|>=?|=)?([^]*)$/.exec(String(criterion)) ?? [];
  const wanted = /^-?\d+(?:\.\d+)?$/.test(text) ? Number(text) : text;
  if (typeof criterion === 'boolean' || /[?~]|.\*./.test(text)) throw new Uncalculable();
  const core = text.toLowerCase().replace(/^\*|\*$/g, '');
  const fits = (given: string) => {
    if (text.startsWith('*'))
      return text.endsWith('*') ? given.includes(core) : given.endsWith(core);
    return text.endsWith('*') ? given.startsWith(core) : given === core;
  };
  return (value = null) => {
    if (sign !== '=' && sign !== '<>') {
      return typeof value === typeof wanted && COMPARISONS[sign]!(compare(value, wanted));
    }
    const isEqual =
      typeof value === 'string'
        ? fits(value.toLowerCase())
        : value === (text === '' ? null : wanted);
    return isEqual === (sign === '=');
  };
}

/** The cells of a range for which each pair of a range and a criterion holds. */
function where(range: Operand | undefined, pairs: Operand[]): Grid {
  let { values } = gridOf(range ?? null);
  const { width } = gridOf(range ?? null);
  for (let at = 0; at < pairs.length; at += 2) {
    const [tested, matches] = [gridOf(pairs[at]!), matcher(pairs[at + 1])];
    if (tested.width !== width) throw new Uncalculable();
    values = values.map((value, index) => (matches(tested.values[index]) ? value : null));
  }
  return { width, values };
}

/** Only exact matches, since the nearest one depends on how a program searches. */
function indexOf(sought: Operand | undefined, values: Value[], mode: Operand | undefined): number {
  const wanted = single(sought);
  if (mode === undefined || toNumber(mode) !== 0 || /[*?~]/.test(String(wanted)))
    throw new Uncalculable();
  const index = values.findIndex(
    (value) => value !== null && !(value instanceof CellError) && compare(value, wanted) === 0,
  );
  if (index < 0 || wanted === null) throw new CellError('#N/A');
  return index;
}

function cellOf({ width, values }: Grid, row: number, column: number): Grid {
  const value = column < 0 || column >= width ? undefined : values[row * width + column];
  if (value === undefined) throw new Uncalculable();
  return gridOf(value);
}

const SUM_CODES = { all: 9, visible: 109 };

/** The functions that add up and look up prices. IF and IFERROR are the evaluator's, as they are lazy. */
export const FUNCTIONS = new Map<string, SheetFunction>(
  Object.entries<SheetFunction>({
    SUM: ofNumbers(sum),
    PRODUCT: ofNumbers((numbers) => numbers.reduce((product, number) => product * number)),
    MIN: ofNumbers((numbers) => numbers.reduce((least, number) => Math.min(least, number))),
    MAX: ofNumbers((numbers) => numbers.reduce((most, number) => Math.max(most, number))),
    AVERAGE: (operands) => sum(numbersIn(operands)) / numbersIn(operands).length,
    COUNT: (operands) => allValues(operands).filter((value) => typeof value === 'number').length,
    COUNTA: (operands) => allValues(operands).filter((value) => value !== null).length,
    SUBTOTAL: ([operand, ...ranges]) => {
      const code = toNumber(operand);
      if (code !== SUM_CODES.all && code !== SUM_CODES.visible) throw new Uncalculable();
      const kept = ranges.map(gridOf).map(({ width, values, skipped }) => {
        const isLeftOut = (at: number) =>
          skipped?.get(at) === 'subtotal' || (code === SUM_CODES.visible && skipped?.has(at));
        return { width, values: values.filter((_, at) => !isLeftOut(at)) };
      });
      return sum(numbersIn(kept));
    },
    SUMPRODUCT: (operands) => {
      const grids = operands.map(gridOf);
      const { length = 0 } = grids[0]?.values ?? {};
      if (grids.some(({ values }) => values.length !== length)) throw new CellError('#VALUE!');
      const factor = (value: Value | undefined) =>
        typeof single(value) === 'number' ? Number(value) : 0;
      return sum(
        Array.from({ length }, (_, at) =>
          grids.reduce((product, { values }) => product * factor(values[at]), 1),
        ),
      );
    },
    SUMIF: ([range = null, criterion = null, summed = range]) =>
      sum(numbersIn([where(summed, [range, criterion])])),
    SUMIFS: ([summed, ...pairs]) => sum(numbersIn([where(summed, pairs)])),
    COUNTIF: ([range = null, criterion]) => {
      const matches = matcher(criterion);
      // A range is cut off at the sheet's last cell, so its empty cells cannot be counted.
      if (matches(null)) throw new Uncalculable();
      return gridOf(range).values.filter(matches).length;
    },

    ROUND: toDigits(Math.round),
    ROUNDUP: toDigits(Math.ceil),
    ROUNDDOWN: toDigits(Math.floor),
    TRUNC: toDigits(Math.floor),
    MROUND: toMultiple(Math.round),
    CEILING: toMultiple(Math.ceil),
    FLOOR: toMultiple(Math.floor),
    INT: ([value]) => Math.floor(tidy(toNumber(value))),
    ABS: ([value]) => Math.abs(toNumber(value)),
    N: ([value]) => (typeof single(value) === 'string' ? 0 : toNumber(value)),

    AND: (operands) =>
      allValues(operands)
        .filter((value) => value !== null)
        .map(toNumber)
        .every(Boolean),
    OR: (operands) => allValues(operands).map(toNumber).some(Boolean),
    NOT: ([value]) => toNumber(value) === 0,
    TRUE: () => true,
    FALSE: () => false,
    ISBLANK: testsValue((value) => value === null),
    ISNUMBER: testsValue((value) => typeof value === 'number'),
    ISTEXT: testsValue((value) => typeof value === 'string'),
    ISERROR: testsValue((value) => value instanceof CellError),
    CONCATENATE: (operands) => operands.map(toText).join(''),

    MATCH: ([sought, range = null, mode]) => indexOf(sought, gridOf(range).values, mode) + 1,
    VLOOKUP: ([sought, range = null, column, mode]) => {
      const grid = gridOf(range);
      const keys = grid.values.filter((_, at) => at % grid.width === 0);
      return cellOf(grid, indexOf(sought, keys, mode), toNumber(column) - 1);
    },
    INDEX: ([range = null, row, column = 1]) =>
      cellOf(gridOf(range), toNumber(row) - 1, toNumber(column) - 1),
  }),
);
