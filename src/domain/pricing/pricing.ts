import { PERCENT_UNIT } from '../catalogue/units';
import { type DocumentHeader, partsInForce, type TaxPart } from '../documents/document';
import type { Line } from '../documents/line';
import { counting, outline } from '../documents/outline';
import { type Cents, divideRounded, type Percent, type Quantity } from '../numbers/decimal';
import { amountOf, percentOf, sumOf } from '../numbers/money';
import { ALL_MATERIAL, materialPriceOf, partOf } from './material-share';

export const PRICED_FIELDS = [
  ...(['id', 'kind', 'depth', 'choice', 'option', 'vatRate', 'baseIds', 'bill'] as const),
  ...(['unit', 'quantity', 'unitPrice', 'creditAmount', 'rounding', 'materialShare'] as const),
];

type PricedPart<Some> = Some extends unknown
  ? Pick<Some, keyof Some & (typeof PRICED_FIELDS)[number]>
  : never;
export type PricedLine = PricedPart<Line>;
type PricedOf<Kind> = Extract<PricedLine, { kind: Kind }>;

/** An amount, and the part of it that is taxed. */
export type Charge = readonly [amount: Cents, taxed: Cents];

export type PricingTerms = Pick<
  DocumentHeader,
  | 'decimals'
  | 'discountRate'
  | 'discountAmount'
  | 'chargesTax'
  | 'vatRate'
  | 'taxParts'
  | 'taxesMaterialsOnly'
  | 'depositRate'
>;

export interface LineSums {
  /** One for each line. A heading's is the sum of its section. */
  amounts: Cents[];
  /** For each line, whether the total holds it. */
  isCounted: boolean[];
  /** For each percent line, by its index: the sum that it is taken from. */
  percentBases: Map<number, Cents>;
  /** The part that is taxed, for each line of which only the material is. */
  taxedParts: Map<number, Cents>;
  /** For each percent line: the part of its base that is taxed. */
  taxedBases: Map<number, Cents>;
  /** The counted amounts at each tax rate, in ascending order of rate. */
  byRate: [Percent, Cents][];
  subtotal: Cents;
  rounding: Cents;
}

export interface RateTotal {
  rate: Percent;
  net: Cents;
  /** One tax with no name of its own, or the parts of the document's. */
  taxes: (TaxPart & { amount: Cents })[];
}

export interface Totals {
  subtotal: Cents;
  discount: Cents;
  net: Cents;
  rates: RateTotal[];
  vat: Cents;
  rounding: Cents;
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
  const { sections, parents } = outline(lines);
  const { inSection, inTotal: isCounted } = counting(lines);
  const amounts: Cents[] = [];
  const percentBases = new Map<number, Cents>();
  const [taxedParts, taxedBases] = [new Map<number, Cents>(), new Map<number, Cents>()];
  const rateSums = new Map<Percent, Cents>();
  // Credits stay out of this, since each brings its own share of the percent lines with it.
  let workAbove = 0n;
  let labourAbove = 0n;
  let rounding = 0n;
  let indexById: Map<string, number> | undefined;

  /** Work counts wherever it stands, and another percent line only if it stands above. */
  function chargeOfNamed(id: string, part: Quantity | null): Charge | undefined {
    indexById ??= new Map(lines.map((line, index) => [line.id, index]));
    const index = indexById.get(id) ?? -1;
    const [line, amount] = [lines[index], amounts[index]];
    if (!isCounted[index]) return undefined;
    if (line?.kind === 'work') return workCharge(line, part, terms);
    return amount === undefined ? undefined : [amount, taxedParts.get(index) ?? amount];
  }

  function addToSection(index: number) {
    const heading = parents[index]?.index;
    if (heading === undefined || !inSection[index]) return;
    amounts[heading] = (amounts[heading] ?? 0n) + (amounts[index] ?? 0n);
  }

  lines.forEach((line, index) => {
    if (line.kind === 'section' || line.kind === 'text') return void amounts.push(0n);
    let amount: Cents;
    if (line.kind === 'percent') {
      const [base, taxedBase] = line.baseIds
        ? namedBase(line, chargeOfNamed)
        : [workAbove, workAbove - labourAbove];
      amount = percentOf(base, line.quantity);
      percentBases.set(index, base);
      taxedBases.set(index, taxedBase);
    } else if (line.kind === 'credit') {
      amount = -line.creditAmount;
      rounding += BigInt(line.rounding);
    } else {
      amount = amountOf(line.quantity, line.unitPrice ?? 0, terms.decimals);
      if (isCounted[index]) workAbove += amount;
    }
    amounts.push(amount);
    const taxed = taxedPartOf(line, taxedBases.get(index), terms);
    if (taxed !== undefined) taxedParts.set(index, taxed);
    if (line.unit !== PERCENT_UNIT) addToSection(index);
    if (!isCounted[index]) return;
    if (taxed !== undefined && line.kind === 'work') labourAbove += amount - taxed;
    addAtRate(rateSums, taxRateOf(line, terms), amount, taxed);
  });
  // From the last to the first, so that each sub-section is complete before it is added.
  [...sections.keys()].reverse().forEach(addToSection);

  const byRate = [...rateSums].sort(([a], [b]) => a - b);
  return {
    amounts,
    isCounted,
    percentBases,
    taxedParts,
    taxedBases,
    byRate,
    subtotal: sumOf([...rateSums.values()]),
    rounding,
  };
}

/**
 * The base of a percent line that names its lines. `chargeOf` is asked for each, with the part of its
 * quantity that the percentage is limited to, if any.
 */
export function namedBase(
  { baseIds, bill }: PricedOf<'percent'>,
  chargeOf: (id: string, part: Quantity | null) => Charge | undefined,
): Charge {
  let [base, taxedBase] = [0n, 0n];
  baseIds?.forEach((id, at) => {
    const charge = chargeOf(id, bill?.baseQuantities?.[at] ?? null);
    if (!charge) return;
    base += charge[0];
    taxedBase += charge[1];
  });
  return [base, taxedBase];
}

/** What a line of work comes to, or that part of its quantity. */
export function workCharge(
  line: PricedOf<'work'>,
  part: Quantity | null,
  terms: PricingTerms,
): Charge {
  const work = part === null ? line : { ...line, quantity: part };
  const amount = amountOf(work.quantity, work.unitPrice ?? 0, terms.decimals);
  return [amount, taxedPartOf(work, undefined, terms) ?? amount];
}

/**
 * How much of a line is taxed, or undefined where all of it is. A percent line is material as far as
 * the work above it is, and a credit as far as the work that it takes back was.
 */
export function taxedPartOf(
  line: PricedLine,
  taxedAbove: Cents | undefined,
  terms: PricingTerms,
): Cents | undefined {
  if (!terms.chargesTax) return undefined;
  if (line.kind === 'credit') {
    return line.materialShare === null ? undefined : partOf(-line.creditAmount, line.materialShare);
  }
  if (!terms.taxesMaterialsOnly) return undefined;
  if (line.kind === 'percent') return percentOf(taxedAbove ?? 0n, line.quantity);
  if (line.kind !== 'work' || line.materialShare === ALL_MATERIAL) return undefined;
  return amountOf(line.quantity, materialPriceOf(line, terms.decimals), terms.decimals);
}

/** Adds an amount to the sums by rate: its taxed part at its rate, and the rest at 0 %. */
export function addAtRate(sums: Map<Percent, Cents>, rate: Percent, amount: Cents, taxed?: Cents) {
  sums.set(rate, (sums.get(rate) ?? 0n) + (taxed ?? amount));
  if (taxed !== undefined) sums.set(0, (sums.get(0) ?? 0n) + amount - taxed);
}

export function taxRateOf(line: { vatRate: Percent | null }, terms: PricingTerms): Percent {
  return terms.chargesTax ? (line.vatRate ?? terms.vatRate) : 0;
}

export function totalsOf(
  { byRate, subtotal, rounding }: Pick<LineSums, 'byRate' | 'subtotal' | 'rounding'>,
  terms: PricingTerms,
): Totals {
  const discount = discountOf(subtotal, terms);
  // Sharing the discount by running sums means that the shares add up to it exactly.
  let amountSoFar = 0n;
  let discountSoFar = 0n;
  const rates = byRate.map(([rate, amount]) => {
    amountSoFar += amount;
    const discountUpToHere = discount === 0n ? 0n : divideRounded(discount * amountSoFar, subtotal);
    const net = amount - (discountUpToHere - discountSoFar);
    discountSoFar = discountUpToHere;
    return taxedAt(rate, net, terms);
  });

  const net = subtotal - discount;
  const vat = sumOf(rates.flatMap(({ taxes }) => taxes.map(({ amount }) => amount)));
  const total = net + vat + rounding;
  const deposit = total > 0n ? percentOf(total, terms.depositRate) : 0n;
  return { subtotal, discount, net, rates, vat, rounding, total, deposit };
}

/** Each part of a tax is rounded by itself. A line with another rate has that one tax. */
function taxedAt(rate: Percent, net: Cents, terms: PricingTerms): RateTotal {
  const named = rate === terms.vatRate ? partsInForce(terms) : [];
  const parts = named.length > 0 ? named : [{ name: '', rate }];
  return {
    rate,
    net,
    taxes: parts.map((part) => ({ ...part, amount: percentOf(net, part.rate) })),
  };
}

function discountOf(subtotal: Cents, { discountAmount, discountRate }: PricingTerms): Cents {
  if (subtotal <= 0n) return 0n;
  if (discountAmount === null) return percentOf(subtotal, discountRate);
  return discountAmount < subtotal ? discountAmount : subtotal;
}
