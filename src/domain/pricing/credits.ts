import { addLines, type Edit } from '../documents/edits';
import {
  type CreditLine,
  isCredit,
  type Line,
  type PercentLine,
  type WorkLine,
} from '../documents/line';
import { type Cents, divideRounded, type Percent, type Quantity } from '../numbers/decimal';
import { amountOf, percentOf, sumOf } from '../numbers/money';
import {
  chargedLines,
  creditableLines,
  type CreditBasis,
  leftToCredit,
  takenByLine,
} from './creditable';
import { shareOf } from './material-share';
import {
  addAtRate,
  type Charge,
  namedBase,
  priceDocument,
  taxedPartOf,
  taxRateOf,
  workCharge,
} from './pricing';

/**
 * The lines that take back these quantities of accepted work, and the share of each percent line
 * that was charged on it. Each is priced as the same charge was, then held to what is left.
 */
export function creditLines(
  basis: CreditBasis,
  dropped: ReadonlyMap<string, Quantity>,
  newId: () => string,
): CreditLine[] {
  return withRounding(creditsFor(basis, dropped, newId), basis);
}

/** Each document rounds by itself, so crediting everything could leave a cent or two owing either way. */
function withRounding(credits: CreditLine[], basis: CreditBasis): CreditLine[] {
  const { accepted, credited, pending = [] } = basis;
  const [estimate, last] = [accepted[0], credits.at(-1)];
  const left = creditableLines({ accepted, credited: [...credited, ...credits] });
  if (!estimate || !last || left.some(({ remaining }) => remaining > 0)) return credits;

  const terms = { ...estimate.header, discountRate: 0, discountAmount: null };
  const totals = [
    ...accepted.map(({ header, lines }) => priceDocument(lines, header).total),
    ...[...pending, credits].map((lines) => priceDocument(lines, terms).total),
  ];
  return [...credits.slice(0, -1), { ...last, rounding: Number(-sumOf(totals)) }];
}

function creditsFor(
  { accepted, credited }: CreditBasis,
  dropped: ReadonlyMap<string, Quantity>,
  newId: () => string,
): CreditLine[] {
  const taken = takenByLine(credited);
  return accepted.flatMap((document) => {
    const { lessDiscount, leftOnLine, leftAtRate } = leftToCredit(document, taken);
    const { decimals } = document.header;
    const charged = chargedLines(document);
    const droppedWork = charged.flatMap((line, index) => {
      const quantity = dropped.get(line.id);
      if (line.kind !== 'work' || !quantity) return [];
      const charge = amountOf(quantity, line.unitPrice ?? 0, decimals);
      const taxed = taxedPartOf({ ...line, quantity }, undefined, document.header);
      return { line, quantity, index, charge, taxed };
    });
    const droppedById = new Map(droppedWork.map((work) => [work.line.id, work]));
    const percentCharges = new Map<string, Charge>();

    /** Where a percentage is on part of a quantity, that part is dropped in the same proportion. */
    function chargeOfNamed(id: string, part: Quantity | null): Charge | undefined {
      const work = droppedById.get(id);
      if (!work) return percentCharges.get(id);
      const { line, quantity } = work;
      const share = BigInt(part ?? line.quantity) * BigInt(quantity);
      return workCharge(line, Number(divideRounded(share, BigInt(line.quantity))), document.header);
    }

    /** What the dropped work was charged on this line, and the taxed part where not all of it was. */
    function chargeOn(line: WorkLine | PercentLine, at: number) {
      if (line.kind === 'work') return droppedById.get(line.id);
      const above = droppedWork.filter(({ index }) => index < at);
      const [base, taxedBase] = line.baseIds
        ? namedBase(line, chargeOfNamed)
        : [
            sumOf(above.map(({ charge }) => charge)),
            sumOf(above.map(({ charge, taxed }) => taxed ?? charge)),
          ];
      const charge = percentOf(base, line.quantity);
      const taxed = taxedPartOf(line, taxedBase, document.header);
      percentCharges.set(line.id, [charge, taxed ?? charge]);
      return charge > 0n ? { charge, taxed } : undefined;
    }

    /** As much of this amount as is left at the rate. */
    function take(rate: Percent, amount: Cents): Cents {
      const part = least(amount, leftAtRate.get(rate) ?? 0n);
      addAtRate(leftAtRate, rate, -part);
      return part;
    }

    return charged.flatMap((line, index): CreditLine[] => {
      const isPercent = line.kind === 'percent';
      const quantity = dropped.get(line.id) ?? 0;
      const found = chargeOn(line, index);
      if (!found) return [];
      const { charge, taxed: taxedCharge } = found;

      const vatRate = taxRateOf(line, document.header);
      const wanted = least(lessDiscount(charge), leftOnLine.get(line.id) ?? 0n);
      const wantedTaxed = least(lessDiscount(taxedCharge ?? charge), wanted);
      const taxed = take(vatRate, wantedTaxed);
      const creditAmount = taxed + (taxedCharge === undefined ? 0n : take(0, wanted - wantedTaxed));
      const materialShare = taxedCharge === undefined ? null : shareOf(taxed, creditAmount);
      const { id: creditedLineId, code, description, unit } = line;
      const what = isPercent
        ? { quantity: Number(line.quantity), unitPrice: null, cost: 0 }
        : { quantity, unitPrice: line.unitPrice, cost: line.cost };
      const plain = {
        id: newId(),
        depth: 0,
        note: '',
        option: null,
        bill: null,
        code,
        description,
        unit,
      };
      return [
        {
          ...plain,
          ...what,
          kind: 'credit',
          creditedLineId,
          creditAmount,
          vatRate,
          materialShare,
          rounding: 0,
        },
      ];
    });
  });
}

/** Credits are worked out together, so they are replaced together. They go at the end. */
export function replaceCredits(credits: readonly Line[]): Edit {
  return ({ header, lines }) =>
    addLines(credits)({ header, lines: lines.filter((line) => !isCredit(line)) });
}

function least(a: Cents, b: Cents): Cents {
  return a < b ? a : b;
}
