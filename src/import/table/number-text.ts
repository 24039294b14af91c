import type { DecimalMark } from '@/domain/numbers/typed-number';
import { plainDigits } from '@/spreadsheet/read/cell-text';

/** A number written as text, as far as its own shape tells. */
export interface WrittenNumber {
  /** Plain digits with an optional point. Of an ambiguous number, its reading with decimals. */
  digits: string;
  negative: boolean;
  /** The decimal mark that the shape proves, or that an ambiguous number may be using. */
  mark: DecimalMark | null;
  /** Like 1.250, where the mark may set apart either decimals or thousands. */
  ambiguous: boolean;
}

const CURRENCY_NAMES = `eur euro euros usd gbp chf cad aud nzd inr zar zmw mxn cop clp ars pen uyu brl
  pln czk huf ron bgn sek nok dkk isk rub uah kzt try aed sar egp mad dzd tnd xof xaf ngn kes ghs jpy
  cny rmb sgd myr php idr thb zł zl kr kč ft lei tl fr sfr rs rp rm ksh dh da fcfa cfa s/ руб р грн лв`;
const CURRENCY = `[a-z]{0,3}[$¢-¥\u20a0-\u20bf元円]|\\$ ?(?:us|ca|au)|(?:${CURRENCY_NAMES.split(/\s+/).join('|')})\\.?`;

/** The rand, kwacha and naira stand in front. Behind a number, k is a thousand. */
const LEADING_CURRENCY = `${CURRENCY}|[rkn]\\.?`;

const DECORATED = new RegExp(
  `^([-+(]?) ?(?:${LEADING_CURRENCY})? ?([-(]?)(\\d(?:[\\d.,' ]*\\d)?|[.,]\\d+)(?:[.,]-{0,2}|[/:]-)? ?(?:${CURRENCY})? ?([-)]?)$`,
);
const PLAIN = /^(\d*)(?:([.,])(\d+))?$/;
/** Thousands, or the Indian lakh, set apart by one mark; then decimals after another. */
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:(?:\d{2}\2)*|(?:\d{3}\2)*)\d{3})(?:(?!\2)([.,])(\d+))?$/;
const SCIENTIFIC = /^\d[.,]\d+e[-+]\d\d?$/i;
const UNTIDY = /[^ -~€£]| {2}/;
const LONGEST = 40;

/** Null for words, dates and anything else that is not one number with at most a currency. */
export function readWrittenNumber(text: string): WrittenNumber | null {
  if (text === '' || text.length > LONGEST) return null;
  const plain = readPlain(text, false);
  if (plain || !/[\d０-９]/.test(text)) return plain;
  if (SCIENTIFIC.test(text)) {
    const digits = plainDigits(Number(text.replace(',', '.')));
    return { digits, negative: false, mark: null, ambiguous: false };
  }

  const [, before = '', inside = '', number = '', after = ''] = DECORATED.exec(tidy(text)) ?? [];
  if (!number) return null;
  const negative = /[-()]/.test(before + inside + after);
  return readPlain(number, negative) ?? readGrouped(number, negative);
}

/** Typographic spaces, dashes and apostrophes, and full-width digits, become plain ones. */
function tidy(text: string): string {
  if (!UNTIDY.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'");
}

function readPlain(text: string, negative: boolean): WrittenNumber | null {
  const match = PLAIN.exec(text);
  if (!match) return null;
  const whole = match[1] as string;
  const fraction = match[3];
  if (fraction === undefined) return { digits: whole, negative, mark: null, ambiguous: false };
  const ambiguous = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole);
  return { digits: `${whole}.${fraction}`, negative, mark: match[2] as DecimalMark, ambiguous };
}

function readGrouped(text: string, negative: boolean): WrittenNumber | null {
  const [, whole, group, point, fraction] = GROUPED.exec(text) ?? [];
  if (!whole) return null;
  const implied = group === '.' ? ',' : group === ',' ? '.' : null;
  const digits = whole.replace(/\D/g, '') + (fraction ? `.${fraction}` : '');
  return {
    digits,
    negative,
    mark: (point as DecimalMark | undefined) ?? implied,
    ambiguous: false,
  };
}

/** An ambiguous number's digits once the decimal mark is known. */
export function digitsWithMark({ digits, mark }: WrittenNumber, decimalMark: DecimalMark): string {
  return mark === decimalMark ? digits : digits.replace('.', '');
}
