import { cellText, plainDigits } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

const PERCENTAGE = /^[-−–]? ?(\d{1,3}(?:[.,]\d+)?|[.,]\d+) ?(%?)$/;
/** A column with whole percentages as small as this may well have a part of one percent too. */
const SMALL = 5;

interface Figure {
  value: number;
  /** How it shows that it is a percentage, if it does. */
  mark: 'format' | 'sign' | null;
}

/** The percentage that a bare figure of 1 or less stands for. Null where it could be either. */
type Scale = (value: number) => number | null;

/** A minus sign is dropped, since discounts are often written with one. */
function figureIn(cell: Cell | undefined): Figure | null {
  if (typeof cell === 'object' && cell.format.kind === 'percent') {
    return { value: Math.abs(cell.value) * 100, mark: 'format' };
  }
  const isStored = typeof cell === 'object' && cell.format.kind === 'number';
  const [, digits, sign] = PERCENTAGE.exec(cellText(isStored ? cell.value : cell)) ?? [];
  if (digits === undefined) return null;
  return { value: Number(digits.replace(',', '.')), mark: sign ? 'sign' : null };
}

/** Reads 45, 45 % or 0.45 as plain digits. Null is for anything else. */
export function readPercent(cell: Cell | undefined, scale: Scale): string | null {
  const figure = figureIn(cell);
  if (!figure) return null;
  const { value, mark } = figure;
  const percent = mark || value > 1 || value === 0 ? value : scale(value);
  return percent === null ? null : plainDigits(percent);
}

/** No usual rate of tax is below one percent. */
export const TAX_SCALE: Scale = (value) => (value < 1 ? value * 100 : value);

/** Whether 0.5 is a half or half a percent is told by the rest of its column, when first needed. */
export function scaleOfColumn(cells: () => readonly (Cell | undefined)[]): Scale {
  let scale: Scale | undefined;
  return (value) => (scale ??= scaleOf([...new Set(cells())].map(figureIn)))(value);
}

function scaleOf(figures: (Figure | null)[]): Scale {
  const [percents, fractions] = [new Set<number>(), new Set<number>()];
  // A cell formatted as a percentage holds a fraction, so it says nothing against its neighbours.
  for (const figure of figures) {
    if (!figure?.value || figure.mark === 'format') continue;
    if (figure.mark || figure.value > 1) percents.add(figure.value);
    else if (figure.value < 1) fractions.add(figure.value);
  }
  if (percents.size === 0) {
    // Among fractions, a bare 1 could be one percent or the whole.
    return (value) => (value < 1 ? value * 100 : fractions.size > 0 ? null : value);
  }
  const isMostlyPercents = percents.size >= fractions.size;
  const hasSmall = [...percents].some((percent) => percent <= SMALL);
  return (value) => {
    const asFraction = Number(plainDigits(value * 100));
    // Nobody grants 0.45 %: beside 45, it is the same discount. Quarters of a percent do occur.
    if (percents.has(asFraction)) return value % 0.25 === 0 ? null : asFraction;
    return value === 1 || (isMostlyPercents && (hasSmall || value === 0.5)) ? value : null;
  };
}
