/**
 * A scaled integer that the compiler tells apart from those of other measures. Plain numbers pass
 * for any of them, so literals and arithmetic need no casts, but a price is never taken for a quantity.
 */
type Scaled<Measure extends string> = number & { readonly measure?: Measure };

/** Thousandths of a unit: 12.5 m² is 12_500. */
export type Quantity = Scaled<'quantity'>;
/** Ten-thousandths of the currency: 40.00 is 400_000, and a screw at 0.0345 is 345. */
export type Price = Scaled<'price'>;
/** Thousandths of a percent: 8.875 % is 8_875. */
export type Percent = Scaled<'percent'>;
/**
 * An amount in the currency's smallest unit: cents, yen or fils. It is a BigInt, because one line at
 * the limits already passes 2^53 before rounding.
 */
export type Cents = bigint;

export const DECIMALS = { quantity: 3, price: 4, percent: 3, cents: 2 } as const;

export const ONE_UNIT: Quantity = 1_000;
export const ONE_PRICE: Price = 10_000;
export const HUNDRED_PERCENT: Percent = 100_000;

/** A unit price has two decimals, three where its currency has, and four below 1. */
export function priceDecimals(price: number | bigint, currencyDecimals: number): number {
  const isSmall = price < ONE_PRICE && price > -ONE_PRICE;
  return isSmall ? DECIMALS.price : Math.max(DECIMALS.cents, currencyDecimals);
}

/** Half-up. A negative amount rounds as its positive twin does, so a credit mirrors its charge. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const half = divisor / 2n;
  return (dividend < 0n ? dividend - half : dividend + half) / divisor;
}

/** The next multiple of the step, and nothing for what is not above zero. */
export function roundUpToStep(value: number, step: number): number {
  return value <= 0 ? 0 : value + ((step - (value % step)) % step);
}

export function powerOfTen(exponent: number): bigint {
  return BigInt('1'.padEnd(exponent + 1, '0'));
}

/** Plain digits with an optional sign and point ("-12.5") as a scaled integer, rounded half-up. */
export function parseDecimal(text: string, decimals: number): bigint {
  const [whole = '', fraction = ''] = text.split('.');
  return divideRounded(
    BigInt(whole + fraction.padEnd(decimals, '0')),
    powerOfTen(Math.max(0, fraction.length - decimals)),
  );
}

/** A scaled integer as plain text, without trailing zeros beyond `minDecimals`. */
export function decimalText(value: number | bigint, decimals: number, minDecimals = 0): string {
  const negative = value < 0;
  const digits = String(negative ? -value : value).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  let end = digits.length;
  while (end > point + minDecimals && digits[end - 1] === '0') end--;
  const fraction = end > point ? `.${digits.slice(point, end)}` : '';
  return `${negative ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}
