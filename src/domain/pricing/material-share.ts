// "Tax materials only" needs to know how much of a price is material. A line keeps that as a share
// and not as a second price, so that it stays true when the price is negotiated or updated.
import { type Cents, divideRounded, type Price } from '../numbers/decimal';
import { roundPrice } from '../numbers/money';

/** In trillionths, which gives back any part of a price to its last decimal. */
export type MaterialShare = number;

export const ALL_MATERIAL: MaterialShare = 1_000_000_000_000;
const WHOLE = BigInt(ALL_MATERIAL);

/** Rounded up, so that a part that ends on half a cent still rounds up. */
export function shareOf(part: number | bigint, whole: number | bigint): MaterialShare {
  if (whole <= 0) return 0;
  return Number((BigInt(part) * WHOLE + BigInt(whole) - 1n) / BigInt(whole));
}

export function partOf(amount: Cents, share: MaterialShare): Cents {
  return divideRounded(amount * BigInt(share), WHOLE);
}

/** How much of one unit's price is material. A line without a share is all labour. */
export function materialPriceOf(
  { unitPrice, materialShare }: { unitPrice: Price | null; materialShare: MaterialShare | null },
  decimals: number,
): Price {
  const price = unitPrice ?? 0;
  if (materialShare === ALL_MATERIAL) return price;
  const size = Math.abs(price);
  const part = Math.min(
    size,
    roundPrice(BigInt(size) * BigInt(materialShare ?? 0), WHOLE, decimals),
  );
  return price < 0 ? 0 - part : part;
}
