import { PERCENT_UNIT } from '../catalogue/units';
import type { DocumentFields } from '../documents/document';
import type { Line } from '../documents/line';
import { type Cents, divideRounded, type Percent } from '../numbers/decimal';
import { amountOf, percentOf, sumOf } from '../numbers/money';

export type PricedLine = Pick<
  Line,
  'isHeading' | 'unit' | 'quantity' | 'unitPrice' | 'vatRate' | 'option' | 'creditAmount'
>;

export type PricingTerms = Pick<
  DocumentFields,
  'discountRate' | 'discountAmount' | 'chargesTax' | 'vatRate' | 'depositRate'
>;

export interface LineSums {
  /** One for each line. A heading's is the sum of its section. */
  amounts: Cents[];
  /** For each percent line, by its index: the sum that it is taken from. */
  percentBases: Map<number, Cents>;
  /** The counted amounts at each tax rate, in ascending order of rate. */
  byRate: [Percent, Cents][];
  subtotal: Cents;
}

export interface RateTotal {
  rate: Percent;
  net: Cents;
  vat: Cents;
}

export interface Totals {
  subtotal: Cents;
  discount: Cents;
  net: Cents;
  rates: RateTotal[];
  vat: Cents;
  total: Cents;
  deposit: Cents;
}

export type Pricing = LineSums & Totals;

/** Every figure of a document. Nothing stores a total, so nothing can disagree with this. */
export function priceDocument(lines: readonly PricedLine[], terms: PricingTerms): Pricing {
  const sums = sumLines(lines, terms);
  return { ...sums, ...totalsOf(sums, terms) };
}

export function sumLines(lines: readonly PricedLine[], terms: PricingTerms): LineSums {
  const amounts: Cents[] = [];
  const percentBases = new Map<number, Cents>();
  const rateSums = new Map<Percent, Cents>();
  let workAbove = 0n;
  // Kept apart from the work, since a credit brings its own share of the percent lines with it.
  let creditsAbove = 0n;
  let section = { index: -1, start: 0n };
  const closeSection = () => {
    if (section.index >= 0) amounts[section.index] = workAbove + creditsAbove - section.start;
  };

  lines.forEach((line, index) => {
    if (line.isHeading) {
      closeSection();
      section = { index, start: workAbove + creditsAbove };
      amounts.push(0n);
      return;
    }
    const isPercent = line.unit === PERCENT_UNIT;
    const amount = ownAmount(line, isPercent, workAbove);
    amounts.push(amount);
    if (isPercent) percentBases.set(index, workAbove);
    if (line.option === 'open') return;

    if (line.creditAmount !== null) creditsAbove += amount;
    else if (!isPercent) workAbove += amount;
    const rate = taxRateOf(line, terms);
    rateSums.set(rate, (rateSums.get(rate) ?? 0n) + amount);
  });
  closeSection();

  const byRate = [...rateSums].sort(([a], [b]) => a - b);
  return { amounts, percentBases, byRate, subtotal: sumOf([...rateSums.values()]) };
}

export function taxRateOf(line: Pick<Line, 'vatRate'>, terms: PricingTerms): Percent {
  return terms.chargesTax ? (line.vatRate ?? terms.vatRate) : 0;
}

function ownAmount(line: PricedLine, isPercent: boolean, workAbove: Cents): Cents {
  if (line.creditAmount !== null) return -line.creditAmount;
  if (isPercent) return percentOf(workAbove, Number(line.quantity));
  return amountOf(line.quantity, line.unitPrice ?? 0);
}

export function totalsOf({ byRate, subtotal }: LineSums, terms: PricingTerms): Totals {
  const discount = discountOf(subtotal, terms);
  // Sharing the discount by running sums means that the shares add up to it exactly.
  let amountSoFar = 0n;
  let discountSoFar = 0n;
  const rates = byRate.map(([rate, amount]) => {
    amountSoFar += amount;
    const discountUpToHere = discount === 0n ? 0n : divideRounded(discount * amountSoFar, subtotal);
    const net = amount - (discountUpToHere - discountSoFar);
    discountSoFar = discountUpToHere;
    return { rate, net, vat: percentOf(net, rate) };
  });

  const net = subtotal - discount;
  const vat = sumOf(rates.map((share) => share.vat));
  const total = net + vat;
  const deposit = total > 0n ? percentOf(total, terms.depositRate) : 0n;
  return { subtotal, discount, net, rates, vat, total, deposit };
}

function discountOf(subtotal: Cents, { discountAmount, discountRate }: PricingTerms): Cents {
  if (subtotal <= 0n) return 0n;
  if (discountAmount === null) return percentOf(subtotal, discountRate);
  return discountAmount < subtotal ? discountAmount : subtotal;
}
