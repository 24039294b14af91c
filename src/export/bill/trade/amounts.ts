// What a bid comes to under GAEB's rules: each amount is rounded to cents, and sums add those up.
import type {
  Bid,
  Bill,
  BillEntry,
  BillPercentage,
  BillPosition,
  BillSection,
} from '@/domain/bills/bill';
import { BillRefusal } from '@/domain/bills/refusal';
import {
  type Cents,
  DECIMALS,
  ONE_UNIT,
  powerOfTen,
  type Price,
  type Quantity,
} from '@/domain/numbers/decimal';
import { amountOf, percentOf } from '@/domain/numbers/money';
import { forEachInSteps, type Pace } from '@/pacing/pace';

export interface PricedPosition {
  price: Price;
  quantity: Quantity;
  amount: Cents;
}

export interface PricedPercentage {
  rate: number;
  base: Cents;
  amount: Cents;
}

/** Is given the entries in order. A position or percentage that has no price comes with null. */
export interface BidWriter {
  open(section: BillSection): void;
  close(section: BillSection, sum: Cents): void;
  position(position: BillPosition, priced: PricedPosition | null): void;
  percentage(percentage: BillPercentage, priced: PricedPercentage | null): void;
}

/** Gives the bill's total. */
export async function writeBid(
  bill: Bill,
  bid: Bid,
  writer: BidWriter,
  pace: Pace,
): Promise<Cents> {
  // A surcharge may list positions that come after it, so all of those are priced first.
  const counted = new Map<string, PricedPosition>();
  await forEachInSteps(bill.entries, pace, (entry) => {
    const priced =
      entry.kind === 'position' && entry.role === 'counted' && pricePosition(entry, bid);
    if (priced) counted.set(entry.key, priced);
  });

  const open: BillSection[] = [];
  const sums: Cents[] = [0n];
  const count = (amount: Cents) => (sums[open.length]! += amount);
  function closeDownTo(depth: number) {
    while (open.length > depth) {
      const sum = sums.pop()!;
      writer.close(open.pop()!, sum);
      count(sum);
    }
  }
  function write(entry: BillEntry) {
    closeDownTo(entry.depth);
    if (entry.kind === 'section') {
      writer.open(entry);
      open.push(entry);
      sums.push(0n);
    } else if (entry.kind === 'position') {
      const priced = counted.get(entry.key);
      writer.position(entry, priced ?? pricePosition(entry, bid));
      if (priced) count(priced.amount);
    } else if (entry.kind === 'percentage') {
      const priced = pricePercentage(entry, bid, counted);
      writer.percentage(entry, priced);
      if (priced && !entry.isOptional) count(priced.amount);
    }
  }
  for (const [at, entry] of bill.entries.entries()) {
    write(entry);
    if (at % 50 === 0 || entry.kind === 'percentage') await pace(at / bill.entries.length);
  }
  closeDownTo(0);
  return sums[0]!;
}

/** A quantity that the client fixed is theirs, whatever the bid says. */
function pricePosition(position: BillPosition, bid: Bid): PricedPosition | null {
  const { price = null, quantity: offered = null } = bid.entries.get(position.key) ?? {};
  const quantity = position.quantity ?? offered ?? (position.isLumpSum ? ONE_UNIT : null);
  if (price === null) return null;
  return { price, quantity: quantity ?? 0, amount: amountOf(quantity ?? 0, price, DECIMALS.cents) };
}

function pricePercentage(
  percentage: BillPercentage,
  bid: Bid,
  counted: ReadonlyMap<string, PricedPosition>,
): PricedPercentage | null {
  const rate = bid.entries.get(percentage.key)?.rate ?? null;
  if (rate === null) return null;
  let base = 0n;
  for (const key of percentage.baseKeys) {
    const [priced, part] = [counted.get(key), percentage.baseQuantities?.[key]];
    if (priced)
      base += part === undefined ? priced.amount : amountOf(part, priced.price, DECIMALS.cents);
  }
  return { rate, base, amount: percentOf(base, rate) };
}

/** How a field holds a figure: the decimals that the figure has here, those of the field, and all its digits. */
export type Width = readonly [scale: number, decimals: number, digits: number];

/** The figure in the field's last decimal. It is never rounded or cut to fit: the bid is refused by name. */
export function fitted(
  value: number | bigint,
  [scale, decimals, digits]: Width,
  name: string,
): bigint {
  const step = powerOfTen(scale - decimals);
  const figure = BigInt(value) / step;
  if (figure * step !== BigInt(value) || String(figure).replace('-', '').length > digits) {
    throw new BillRefusal('doesNotFit', name);
  }
  return figure;
}

export const asPrice = (amount: Cents) => amount * powerOfTen(DECIMALS.price - DECIMALS.cents);
