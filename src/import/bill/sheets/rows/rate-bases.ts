import type { BillPosition } from '@/domain/bills/bill';
import type { RatePlace } from '@/domain/bills/workbook-layout';
import { DECIMALS, ONE_UNIT } from '@/domain/numbers/decimal';
import { TEXT_LIMITS } from '@/domain/text';
import { forEachInSteps, type Pace } from '@/pacing/pace';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { NO_COLUMN } from '../../../table/cell-kind';
import { basisInCell, basisInHeader } from '../../../table/price-basis';
import type { SheetLayout } from '../columns/sheet-layout';
import type { OpenFormulas } from '../formulas';
import { isAbout, type Line } from '../lines';
import { lookOfUnit } from '../words/labels';
import type { Figures } from './figures';

/** How many units a rate is for, and the name of one. */
interface Basis {
  count: number;
  unit: string;
  /** "Per 100" speaks of the rate alone. Beside "100 m²", the quantity may count hundreds too. */
  isOfRate: boolean;
}

const MAY_BE_MANY = /^(?:[%‰/]|10|1[., ]0|p[eora]+ |je )/i;
/** "per 100 m" or "1000 nr". South Asian bills write "% Cft" for a hundred, and "%0" for a thousand. */
const MANY =
  /^(?:(per|pro|je|par|por|\/) ?)?(?:(1[., ]?000|100|10)(?![\d.,])|(% ?[0o]\b|‰)|%(?= ?[a-z])) ?(.*)$/i;
const USUAL_COUNTS = [100, 1_000];
const DIVIDES = /\/|%|\* ?0?\.0*1\b/;

/** Finds the rates that are for 10, 100 or 1,000 units, beside a quantity that counts single ones. */
export class RateBases {
  private readonly bases = new Map<RatePlace | null, Basis>();
  private readonly inUnits = new Map<Cell | undefined, Basis | null>();
  private readonly inHeader: number;

  constructor(
    private readonly layout: SheetLayout,
    private readonly figures: Figures,
  ) {
    this.inHeader = Number(basisInHeader(layout.rateHeader));
  }

  note(position: BillPosition, cells: Cell[]): void {
    const { at } = this.layout;
    const rate = cells[at.rate];
    const written = cells[at.unit];
    let inUnit = this.inUnits.get(written);
    if (inUnit === undefined)
      this.inUnits.set(written, (inUnit = basisIn(cellText(written)) ?? null));
    // Nearly every row ends here.
    const isPlain = !inUnit && !this.inHeader && at.priceBasis === NO_COLUMN;
    if (isPlain && (!rate || (amountShows(position, 1) && !basisInCell(rate)))) return;
    const per = cells[at.priceBasis];
    const count =
      (this.figures.read(per, DECIMALS.quantity, position.cell!.row) ?? 0) / ONE_UNIT ||
      (basisIn(cellText(per))?.count ?? (Number(basisInCell(rate)) || this.inHeader));
    const unit = inUnit?.unit ?? cellText(written);
    const basis = count > 1 ? { count, unit, isOfRate: true } : inUnit;
    const shown = USUAL_COUNTS.find((each) => amountShows(position, each));
    if (shown) this.bases.set(position.cell, { count: shown, unit, isOfRate: true });
    else if (basis && !position.isLumpSum) this.bases.set(position.cell, basis);
  }

  /** The row's amount decides, or else its formula, or else its words. */
  async settle(lines: Line[], openFormulas: OpenFormulas, pace: Pace): Promise<void> {
    if (this.bases.size === 0) return;
    const isBlank = (line: Line) =>
      line.kind === 'position' && this.bases.has(line.cell) && !line.statedAmount;
    const formulas = lines.some(isBlank) ? await openFormulas() : undefined;
    await forEachInSteps(lines, pace, (line) => {
      if (line.kind !== 'position') return;
      const basis = this.bases.get(line.cell);
      if (!basis) return;
      const { count, isOfRate } = basis;
      const formula = formulas?.textAt(line.cell!, line.cell!.columns.amount);
      const isLarge = count > 10 && (line.quantity ?? 0) >= count * ONE_UNIT;
      const byWords = formula === undefined ? isOfRate || isLarge : DIVIDES.test(formula);
      const countsOnes = amountShows(line, count) || (!amountShows(line, 1) && byWords);
      if (countsOnes) restate(line, basis);
      else if (isOfRate) line.unit = lotOf(basis);
    });
  }
}

function basisIn(text: string): Basis | undefined {
  const match = MAY_BE_MANY.test(text) && MANY.exec(text);
  if (!match) return undefined;
  const [, per, digits, perMille, unit = ''] = match;
  const count = digits ? Number(digits.replace(/\D/, '')) : perMille ? 1_000 : 100;
  return { count, unit, isOfRate: Boolean(per) || !digits };
}

/** Whether the row's amount is its quantity times its rate, divided by this count. */
function amountShows({ quantity, price, statedAmount }: BillPosition, count: number): boolean {
  if (!quantity || !price || !statedAmount) return false;
  const [amount, product] = [Number(statedAmount), (quantity * price) / ONE_UNIT];
  return isAbout(amount, product / count) && (count === 1 || !isAbout(amount, product));
}

const lotOf = ({ count, unit }: Basis) => `${count} ${unit}`.trim().slice(0, TEXT_LIMITS.unit);

/**
 * 850 m at a rate per 100 become 8.5 × "100 m", as a pricelist has them. Where the quantity would
 * lose a decimal that way, it stays, and the price is for one unit.
 */
function restate(position: BillPosition, basis: Basis): void {
  const { quantity, price } = position;
  const { count } = basis;
  if ((quantity ?? 0) % count === 0) {
    position.cell!.scale = { quantity: count, rate: 1 };
    position.quantity = quantity && quantity / count;
    position.unit = lotOf(basis);
  } else {
    position.cell!.scale = { quantity: 1, rate: count };
    position.price = price && Math.round(price / count);
    position.unit = lookOfUnit(basis.unit).unit;
  }
}
