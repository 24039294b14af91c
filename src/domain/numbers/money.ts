import {
  type Cents,
  DECIMALS,
  divideRounded,
  HUNDRED_PERCENT,
  type Percent,
  powerOfTen,
  type Price,
  priceDecimals,
  type Quantity,
} from './decimal';

const WHOLE = BigInt(HUNDRED_PERCENT);

/** Quantity × unit price, in a currency with that many decimals. */
export function amountOf(quantity: Quantity, unitPrice: Price, decimals: number): Cents {
  const perCent = 10 ** (DECIMALS.quantity + DECIMALS.price - decimals);
  // Below 2^53 whole numbers are exact, and far quicker than BigInts on Hermes.
  const lifted = quantity * unitPrice + perCent / 2;
  if (quantity >= 0 && unitPrice >= 0 && lifted <= Number.MAX_SAFE_INTEGER) {
    return BigInt((lifted - (lifted % perCent)) / perCent);
  }
  return divideRounded(BigInt(quantity) * BigInt(unitPrice), BigInt(perCent));
}

/** The same figure with another number of decimals. */
export function rescale(amount: Cents, from: number, to: number): Cents {
  return divideRounded(amount * powerOfTen(to), powerOfTen(from));
}

export function percentOf(amount: Cents, percent: Percent): Cents {
  return divideRounded(amount * BigInt(percent), WHOLE);
}

export function sumOf(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, amount) => sum + amount, 0n);
}

/**
 * The unit price nearest to a fraction of ten-thousandths, in a currency with that many decimals.
 * It rounds once, since rounding to four decimals first would lift 1.00495 to 1.01.
 */
export function roundPrice(dividend: bigint, divisor: bigint, decimals: number): Price {
  const step = BigInt(10 ** (DECIMALS.price - priceDecimals(dividend / divisor, decimals)));
  return Number(divideRounded(dividend, divisor * step) * step);
}

export function raisePrice(price: Price, percent: Percent, decimals: number): Price {
  return roundPrice(BigInt(price) * (WHOLE + BigInt(percent)), WHOLE, decimals);
}
