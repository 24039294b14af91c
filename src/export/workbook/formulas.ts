import type { Grid } from './grid';

/**
 * Spreadsheets multiply in floating point, where 1.5 × 10.35 is 15.524999…. The true product has
 * seven decimals at most, or eight with a three-decimal currency, so
 * rounding to those first removes the noise and nothing else.
 */
export function toAmount(
  expression: string,
  { decimals }: Grid,
  exactDecimals = Math.max(7, decimals + 5),
): string {
  return `ROUND(ROUND(${expression},${exactDecimals}),${decimals})`;
}

/**
 * Sums over the table's rows, from one row number to another. They tell rows apart by what is in
 * them, so they stay short in a long estimate and right when a row is inserted: a section has no
 * unit, a percent line's is %, and a credit has no unit price.
 */
export function sumsOver(
  grid: Grid,
  first: number,
  last: number,
  column: 'amount' | 'taxed' = 'amount',
) {
  const range = (key: Parameters<Grid['letterOf']>[0]) => {
    const letter = grid.letterOf(key);
    return `${letter}${first}:${letter}${last}`;
  };
  const rounded = (sum: string) => (last < first ? '0' : `ROUND(${sum},${grid.decimals})`);
  const amounts = range(column);
  return {
    all: () => rounded(`SUM(${amounts})`),
    lines: () => rounded(`SUMIF(${range('unit')},"<>",${amounts})`),
    work: () => rounded(`SUMIFS(${amounts},${range('unit')},"<>%",${range('unit')},"<>")`),
    chargedWork: () =>
      rounded(`SUMIFS(${amounts},${range('unit')},"<>%",${range('unitPrice')},"<>")`),
    atRate: (criterion: string) => rounded(`SUMIF(${range('rate')},${criterion},${amounts})`),
  };
}
