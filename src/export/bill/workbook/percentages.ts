import type { BillPercentage } from '@/domain/bills/bill';
import type { RatePlace } from '@/domain/bills/workbook-layout';
import { DECIMALS, decimalText, HUNDRED_PERCENT, type Percent } from '@/domain/numbers/decimal';
import type { WorkbookEditor } from '@/spreadsheet/edit/editor';

import { fieldAt } from './cells';

const ONE_PERCENT = HUNDRED_PERCENT / 100;

/**
 * A row in percent has the percentage in its rate's cell or its quantity's, and in the other what
 * it is taken of. Or it has it only in its text. `base` is a formula for that sum.
 */
export function writePercentage(
  book: WorkbookEditor,
  { rate: asked, cell: place }: BillPercentage & { cell: RatePlace },
  given: Percent,
  base: string,
  decimals: number,
): void {
  const { quantity, rate, amount } = place.columns;
  const pair = [fieldAt(book, place, rate), fieldAt(book, place, quantity)];
  const own = pair.find((field) => field?.address === place.address);
  const other = pair.find((field) => field !== own);
  const result = fieldAt(book, place, amount);
  const percent = place.isSubtracted ? -given : given;

  function writeRate(asFraction: boolean) {
    if (given !== asked) own?.write(percent / (asFraction ? HUNDRED_PERCENT : ONE_PERCENT));
  }

  if (own && result?.formula !== undefined) {
    const divides = /\/\s*100\b|%|\*\s*0\.01\b/.test(result.formula);
    // A formula that only multiplies needs a fraction, or else a hundredth of the base.
    const isFraction = own.isInPercent || (!divides && own.isBlank);
    writeRate(isFraction);
    if (!other || (other.number !== undefined && other.column === quantity)) return;
    const isInput = book.calculator
      .inputsOf(result.cell!)
      .some(({ area }) => area.top === other.row && area.left === other.column);
    if (isInput) other.fill(divides || isFraction ? base : `${base}/100`);
    return;
  }
  if (own) writeRate(own.isInPercent);
  const factor =
    own?.number === undefined
      ? `${decimalText(percent, DECIMALS.percent)}%`
      : own.address + (own.isInPercent ? '' : '%');
  result?.fill(`ROUND(${base}*${factor},${decimals})`);
}
