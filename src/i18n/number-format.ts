import { decimalText } from '@/domain/numbers/decimal';

/** Formats a scaled integer with at least `minDecimals`, and more only where they are not zeros. */
export type NumberFormat = (value: number | bigint, scale: number, minDecimals?: number) => string;

/**
 * Intl formats floats, which lose digits past 2^53, and is slow on Hermes. So it only lays out a
 * number of each length, once, and the exact digits are written over that pattern.
 */
export function createNumberFormat(locale: string, style?: Intl.NumberFormatOptions): NumberFormat {
  const patterns = new Map<string, string>();

  function patternFor(wholeDigits: number, decimals: number): string {
    const key = `${wholeDigits}.${decimals}`;
    const pattern =
      patterns.get(key) ??
      new Intl.NumberFormat(`${locale}-u-nu-latn`, {
        ...style,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }).format(Number(`1e${wholeDigits - 1}`));
    patterns.set(key, pattern);
    return pattern;
  }

  return (value, scale, minDecimals = 0) => {
    const text = decimalText(value < 0 ? -value : value, scale, minDecimals);
    const [whole = '', decimals = ''] = text.split('.');
    const digits = whole + decimals;
    let next = 0;
    const pattern = patternFor(whole.length, decimals.length);
    return (value < 0 ? '−' : '') + pattern.replace(/\d/g, () => digits.charAt(next++));
  };
}
