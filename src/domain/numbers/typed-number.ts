import { powerOfTen, roundUpToStep } from './decimal';
import { type Fraction, fraction, roundTo } from './fraction';
import { allowedDecimals, type NumberProblem, type NumberRule, ruleProblem } from './number-rules';
import { evaluateSum, hasOperator, normaliseOperators } from './typed-sum';

export type DecimalMark = '.' | ',';

export type TypedNumber = { value: number; problem?: never } | { problem: NumberProblem };

export const LONGEST_ENTRY = 200;
const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
/** Thousands, or the Indian lakh, set apart by one mark; then decimals after the other. */
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads what a person typed. Comma and point are both decimal marks, since a phone's keypad offers
 * only one. Where the mark that the reader's locale uses for thousands could be either ("1,234" in
 * English), the readings come back to be chosen from.
 */
export function readTypedNumber(text: string, rule: NumberRule, mark: DecimalMark): TypedNumber {
  const entry = normaliseOperators(text.trim());
  const isSum = hasOperator(entry);
  if (entry.length > LONGEST_ENTRY || (isSum && !rule.sums)) {
    return { problem: { kind: 'notANumber' } };
  }

  const read = (preferThousands: boolean) =>
    evaluateSum(entry, (operand) => readOperand(operand, mark, preferThousands));
  const [asDecimals, asThousands] = [read(false), read(true)];
  if (!asDecimals || !asThousands) return { problem: { kind: 'notANumber' } };

  const first = check(asDecimals, rule, isSum);
  if (roundTo(asDecimals, rule.scale) === roundTo(asThousands, rule.scale)) return first;
  const readings = [first, check(asThousands, rule, isSum)].flatMap((reading) =>
    reading.problem ? [] : [reading.value],
  );
  if (readings.length === 0) return first;
  // "8,875" as a tax rate cannot be 8875 %, but a price is never made a thousand times dearer unasked.
  if (readings.length === 1 && !first.problem) return first;
  return { problem: { kind: 'ambiguous', readings } };
}

function readOperand(text: string, mark: DecimalMark, preferThousands: boolean): Fraction | null {
  const plain = PLAIN.exec(text);
  const grouped = GROUPED.exec(text);
  if (grouped && (!plain || (preferThousands && plain[2] !== mark))) {
    return fromDigits((grouped[1] ?? '').replace(/\D/g, ''), grouped[3]);
  }
  return plain && /\d/.test(text) ? fromDigits(plain[1], plain[3]) : null;
}

function fromDigits(whole = '', decimals = ''): Fraction {
  return fraction(BigInt(whole + decimals), powerOfTen(decimals.length));
}

/** A sum's result is rounded, as a measured row is; a plain number is never cut. */
function check(exact: Fraction, rule: NumberRule, isSum: boolean): TypedNumber {
  const value = Number(roundTo(exact, rule.scale));
  const fits = (exact.numerator * powerOfTen(rule.scale)) % exact.denominator === 0n;
  if (!fits && !isSum) {
    return { problem: { kind: 'tooManyDecimals', allowed: allowedDecimals(value, rule) } };
  }
  const raised = rule.step ? roundUpToStep(value, rule.step) : value;
  const problem = ruleProblem(raised, rule);
  return problem ? { problem } : { value: raised };
}
