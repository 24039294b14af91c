export interface NumberFormat {
  kind: 'number' | 'percent' | 'date';
  /** The section for positive numbers, split into placeholders and literal text. */
  tokens: string[];
  /** The day that a date's serial number counts from, in milliseconds since 1970. */
  epoch: number;
}

/** Formats that a workbook names by number alone. Those that follow the locale are shown as ISO. */
const BUILT_IN: Record<number, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
};
const DATE_IDS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;

const TOKEN = /"[^"]*"|\[[^\]]*\]|[\\_*].|general|e[+-]|y+|m+|d+|h+|s+|./gi;
const DATE_TOKEN = /^(?:[ymdhs]|\[[hms]+\]$)/i;
const SHOWN_AS_STORED = /^(?:general|@|e[+-])$/i;
const LONGEST_FORMAT = 255;

/** Null for a format under which a number is best shown as it is stored. */
export function numberFormat(id: number, code: string | undefined, epoch: number) {
  const isBuiltInDate = DATE_IDS.some(([first, last]) => id >= first && id <= last);
  const pattern = code ?? BUILT_IN[id] ?? (isBuiltInDate ? 'yyyy-mm-dd' : '');
  const all: string[] = pattern.slice(0, LONGEST_FORMAT).match(TOKEN) ?? [];
  const tokens = all.includes(';') ? all.slice(0, all.indexOf(';')) : all;
  const format = (kind: NumberFormat['kind']): NumberFormat => ({ kind, tokens, epoch });

  if (!tokens.some(isDigitToken)) {
    return tokens.some((token) => DATE_TOKEN.test(token)) ? format('date') : null;
  }
  if (tokens.some((token) => /^(?:ss|yy+)$/i.test(token))) return format('date');
  if (tokens.some((token) => SHOWN_AS_STORED.test(token))) return null;
  return format(tokens.includes('%') ? 'percent' : 'number');
}

export function isDigitToken(token: string): boolean {
  return token === '0' || token === '#' || token === '?';
}
