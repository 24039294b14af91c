export interface NumberFormat {
  kind: 'number' | 'percent' | 'date';
  /** The section for positive numbers, split into placeholders and literal text. */
  tokens: string[];
  /** The day that a date's serial number counts from, in milliseconds since 1970. */
  epoch: number;
}

export const EPOCH_1900 = Date.UTC(1899, 11, 30);
export const EPOCH_1904 = Date.UTC(1904, 0, 1);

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
const SHOWN_AS_STORED = /^(?:@|e[+-])$/i;
const LONGEST_FORMAT = 255;

/** Null for a format under which a number is best shown as it is stored. */
export function numberFormat(id: number, code: string | undefined, epoch: number) {
  const isBuiltInDate = DATE_IDS.some(([first, last]) => id >= first && id <= last);
  const pattern = code ?? BUILT_IN[id] ?? (isBuiltInDate ? 'yyyy-mm-dd' : '');
  const all: string[] = pattern.slice(0, LONGEST_FORMAT).match(TOKEN) ?? [];
  const tokens = all.includes(';') ? all.slice(0, all.indexOf(';')) : all;
  const format = (kind: NumberFormat['kind']): NumberFormat => ({ kind, tokens, epoch });

  // General" €" shows the stored number, but its words still say what the number is.
  if (tokens.some(isGeneralToken)) return tokens.length > 1 ? format('number') : null;
  if (!tokens.some(isDigitToken)) {
    return tokens.some((token) => DATE_TOKEN.test(token)) ? format('date') : null;
  }
  if (tokens.some((token) => /^(?:ss|yy+)$/i.test(token))) return format('date');
  if (tokens.some((token) => SHOWN_AS_STORED.test(token))) return null;
  return format(tokens.includes('%') ? 'percent' : 'number');
}

const SHOWN_NUMBER = /^(\D*)(\d+(?:[\s.,'’]\d+)*)(.*)$/;

/** The format under which a number looks as `shown`, in whatever locale that was. */
export function formatShowing(value: number, shown: string): NumberFormat | null {
  if (shown === String(value) || /\dE[+-]?\d/i.test(shown)) return null;
  const [, before = '', number = '', after = ''] = SHOWN_NUMBER.exec(shown) ?? [];
  if (!number) return null;
  const isPercent = after.includes('%');
  const groups = number.split(/\D/);
  const digits = groups.join('');
  // The last mark is the decimal one unless the digits alone already make the value.
  const isWhole = Math.abs(Number(digits) - Math.abs(value) * (isPercent ? 100 : 1)) <= 0.5;
  const decimals = groups.length > 1 && (!isWhole || value === 0) ? groups.at(-1)!.length : 0;
  const places = digits.startsWith('0') ? digits.length - decimals : 1;
  const literal = (text: string) => (text ? `"${text.replaceAll('"', '')}"` : '');
  const pattern = '0'.repeat(places) + (decimals > 0 ? `.${'0'.repeat(decimals)}` : '');
  const code = literal(before.replace(/[-−]/, '')) + pattern + (isPercent ? '%' : literal(after));
  return numberFormat(0, code, EPOCH_1900);
}

export function isGeneralToken(token: string): boolean {
  return token.length === 7 && token.toLowerCase() === 'general';
}

export function isDigitToken(token: string): boolean {
  return token === '0' || token === '#' || token === '?';
}
