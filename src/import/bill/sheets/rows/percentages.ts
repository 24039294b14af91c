import type { BillPercentage } from '@/domain/bills/bill';
import { DECIMALS, HUNDRED_PERCENT, type Percent } from '@/domain/numbers/decimal';
import type { Cell } from '@/spreadsheet/read/cells';
import { columnLetters } from '@/spreadsheet/read/column-letters';

import { roughNumber } from '../../../table/cell-kind';
import type { TextLine } from '../lines';
import { LONGEST_LABEL } from '../words/labels';
import { ADDS, REDUCTION, SURCHARGE } from '../words/words';
import { scaled } from './figures';

const PERCENT = /(\d{1,3}(?:[.,]\d{1,3})?) ?%/;

/** The percentage that a text or a cell's format shows. */
export function shownPercent(cell: Cell | undefined): Percent | null {
  if (typeof cell === 'object' && cell.format.kind === 'percent') {
    return scaled(cell.value * 100, DECIMALS.percent);
  }
  const digits = typeof cell === 'string' ? PERCENT.exec(cell)?.[1] : undefined;
  return digits ? scaled(Number(digits.replace(',', '.')), DECIMALS.percent) : null;
}

/** A row's percentage, and its column if it has one to itself. */
export function percentOf({ place, quantity, rate, description, isInPercent }: TextLine) {
  const { columns } = place;
  const plain = (cell: Cell | undefined) => {
    const value = scaled(roughNumber(cell) ?? 0, DECIMALS.percent);
    return isInPercent && value && Math.abs(value) <= HUNDRED_PERCENT ? value : null;
  };
  const inRate = { percent: shownPercent(rate), column: columns.rate };
  const inQuantity = { percent: shownPercent(quantity), column: columns.quantity };
  const candidates = [
    inRate,
    inQuantity,
    { ...inQuantity, percent: plain(quantity) },
    { ...inRate, percent: plain(rate) },
    { percent: shownPercent(description), column: null },
  ];
  return candidates.find(({ percent }) => percent !== null) ?? inRate;
}

/** The row as a surcharge or a reduction, if it is one. Its base is found once all sums are known. */
export function asPercentage(
  line: TextLine,
  followsSum: boolean,
  isAmongSums: boolean,
): BillPercentage | undefined {
  const { key, number, description, longText, place, amount } = line;
  if (!line.isInPercent && !line.rate && !line.quantity && !description.includes('%')) return;
  const { percent, column } = percentOf(line);
  const label = description.length > LONGEST_LABEL ? '' : description;
  const isReduction =
    REDUCTION.isIn(label) || (amount ?? 0) < 0 || (followsSum && /^less /i.test(label));
  const isNamed = isReduction || SURCHARGE.isIn(label) || (followsSum && ADDS.starts(label));
  const hasPlace = followsSum || isAmongSums || amount !== null || number !== '';
  const isInText = description.includes('%') && isNamed && hasPlace;
  const isInCell = line.isInPercent || (percent !== null && column !== null);
  if (!isInCell && !isInText && !(percent !== null && followsSum && amount !== null)) return;
  const sign = (value: number) => (isReduction ? -Math.abs(value) : value);
  const address = columnLetters(column ?? place.columns.amount ?? 0) + place.row;
  return {
    kind: 'percentage',
    key,
    depth: 0,
    number,
    description,
    longText,
    rate: percent ? sign(percent) : null,
    baseKeys: [],
    statedAmount: amount ? BigInt(sign(amount)) : null,
    cell: {
      ...place,
      address,
      labourShare: null,
      isSubtracted: isReduction && !(amount! < 0 || percent! < 0),
    },
  };
}
