import { cellText, plainDigits } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import type { ColumnProfile } from './column-profile';

const PERCENTAGE = /^[-−–]? ?(\d{1,3}(?:[.,]\d+)?|[.,]\d+) ?(%?)$/;
/** A column with whole percentages as small as this may well have half a percent too. */
const SMALL = 5;

/**
 * Reads a column's percentages, written as 45, 45 % or 0.45, and gives them as plain digits. A minus
 * sign is dropped, since discounts are often written with one. Null is for anything else.
 */
export function createPercentReader({ values }: ColumnProfile) {
  const sizes = values.map((value) => Math.abs(value ?? 0));
  const hasSmall = sizes.some((size) => size > 1 && size <= SMALL);
  const hasOnlyFractions = sizes.some((size) => size % 1) && sizes.every((size) => size <= 1);

  return (cell: Cell | undefined): string | null => {
    if (typeof cell === 'object' && cell.format.kind === 'percent') {
      return plainDigits(Math.abs(cell.value) * 100);
    }
    const isStored = typeof cell === 'object' && cell.format.kind === 'number';
    const [, digits, sign] = PERCENTAGE.exec(cellText(isStored ? cell.value : cell)) ?? [];
    if (digits === undefined) return null;
    const value = Number(digits.replace(',', '.'));
    if (sign || value > 1 || hasSmall) return plainDigits(value);
    // Among fractions, a bare 1 could be one percent or the whole.
    if (value === 1) return hasOnlyFractions ? null : '1';
    return plainDigits(value * 100);
  };
}
