import {
  type Cents,
  DECIMALS,
  divideRounded,
  HUNDRED_PERCENT,
  type Percent,
  type Price,
  priceDecimals,
  type Quantity,
} from './decimal';

/** Thousandths times ten-thousandths have five decimals more than cents. */
const PRODUCT_PER_CENT = 100_000;
const WHOLE = BigInt(HUNDRED_PERCENT);

export function amountOf(quantity: Quantity, unitPrice: Price): Cents {
  // Below 2^53 whole numbers are exact, and far quicker than BigInts on Hermes.
  const lifted = quantity * unitPrice + PRODUCT_PER_CENT / 2;
  if (quantity >= 0 && lifted <= Number.MAX_SAFE_INTEGER) {
    return BigInt((lifted - (lifted % PRODUCT_PER_CENT)) / PRODUCT_PER_CENT);
  }
  return divideRounded(BigInt(quantity) * BigInt(unitPrice), BigInt(PRODUCT_PER_CENT));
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
export function roundPrice(
  dividend: bigint,
  divisor = 1n,
  decimals: number = DECIMALS.cents,
): Price {
  const step = BigInt(10 ** (DECIMALS.price - priceDecimals(dividend / divisor, decimals)));
  return Number(divideRounded(dividend, divisor * step) * step);
}

export function raisePrice(
  price: Price,
  percent: Percent,
  decimals: number = DECIMALS.cents,
): Price {
  return roundPrice(BigInt(price) * (WHOLE + BigInt(percent)), WHOLE, decimals);
}
