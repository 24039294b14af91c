import { divideRounded, powerOfTen } from './decimal';

/** An exact ratio. The denominator is always positive. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export function fraction(numerator: bigint | number, denominator: bigint | number = 1n): Fraction {
  const sign = denominator < 0 ? -1n : 1n;
  return { numerator: sign * BigInt(numerator), denominator: sign * BigInt(denominator) };
}

export function add(a: Fraction, b: Fraction): Fraction {
  // Reduced, so that a long sum's denominator does not grow with every term.
  const common = greatestCommonDivisor(a.denominator, b.denominator);
  return fraction(
    a.numerator * (b.denominator / common) + b.numerator * (a.denominator / common),
    (a.denominator / common) * b.denominator,
  );
}

export function subtract(a: Fraction, b: Fraction): Fraction {
  return add(a, fraction(-b.numerator, b.denominator));
}

export function multiply(a: Fraction, b: Fraction): Fraction {
  return fraction(a.numerator * b.numerator, a.denominator * b.denominator);
}

export function divide(a: Fraction, b: Fraction): Fraction {
  return fraction(a.numerator * b.denominator, a.denominator * b.numerator);
}

export function reduced({ numerator, denominator }: Fraction): Fraction {
  const common = greatestCommonDivisor(numerator, denominator);
  return fraction(numerator / common, denominator / common);
}

/** The nearest scaled integer with that many decimals. */
export function roundTo({ numerator, denominator }: Fraction, decimals: number): bigint {
  return divideRounded(numerator * powerOfTen(decimals), denominator);
}

function greatestCommonDivisor(a: bigint, b: bigint): bigint {
  return b === 0n ? a : greatestCommonDivisor(b, a % b);
}
