import type { BillPercentage } from '@/domain/bills/bill';
import type { RatePlace } from '@/domain/bills/workbook-layout';
import { DECIMALS, decimalText, HUNDRED_PERCENT, type Percent } from '@/domain/numbers/decimal';
import type { WorkbookEditor } from '@/spreadsheet/edit/editor';

import { fieldAt } from './cells';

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
  const [own, other] = [fieldAt(book, place, rate), fieldAt(book, place, quantity)].sort((field) =>
    field?.address === place.address ? -1 : 1,
  );
  const result = fieldAt(book, place, amount);
  const percent = place.isSubtracted ? -given : given;
  const hasCell = own?.address === place.address;
  if (hasCell && result?.formula !== undefined) {
    const divides = /\/\s*100\b|%|\*\s*0\.01\b/.test(result.formula);
    // A formula that only multiplies needs a fraction, or else a hundredth of the base.
    const isFraction = own.isInPercent || (!divides && own.isBlank);
    const isStated = other?.number !== undefined && other.column === quantity;
    if (given !== asked)
      own.write(percent / (isFraction ? HUNDRED_PERCENT : HUNDRED_PERCENT / 100));
    if (
      !isStated &&
      other &&
      book.calculator
        .inputsOf(result.cell!)
        .some(({ area }) => area.top === other.row && area.left === other.column)
    ) {
      other.fill(divides || isFraction ? base : `${base}/100`);
    }
    return;
  }
  if (hasCell && given !== asked)
    own.write(percent / (own.isInPercent ? HUNDRED_PERCENT : HUNDRED_PERCENT / 100));
  const inCell = hasCell && own.number !== undefined;
  const factor = inCell
    ? own.address + (own.isInPercent ? '' : '%')
    : `${decimalText(percent, DECIMALS.percent)}%`;
  result?.fill(`ROUND(${base}*${factor},${decimals})`);
}
