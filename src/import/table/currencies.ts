import { CURRENCY_CODES } from '@/domain/numbers/currency';
import type { Cell } from '@/spreadsheet/read/cells';
import type { NumberFormat } from '@/spreadsheet/read/number-format';

import { wordsInFormat } from './cell-kind';

/** The currencies that a sign may stand for, the most widespread first. Empty where there is no sign. */
export type Currencies = readonly string[];

const DOLLARS = `USD CAD AUD NZD SGD HKD MXN ARS CLP COP UYU DOP BRL TWD BBD BMD BND BSD BZD CUP CVE FJD
  GYD JMD KYD LRD MOP NAD NIO SBD SRD TOP TTD WST XCD`;

/** Signs and names in capitals, by the currencies that they stand for. */
const SIGNS: Record<string, string> = {
  [DOLLARS]: '$ DOLLAR DOLLARS',
  EUR: '€ EURO EUROS',
  'GBP EGP GIP FKP SHP LBP SDG SSP SYP': '£ STERLING',
  'JPY CNY': '¥ ￥',
  'SEK NOK DKK ISK': 'KR',
  'INR PKR LKR NPR MUR SCR': '₹ RS RUPEES',
  'CHF XOF XAF XPF CDF RWF BIF DJF GNF KMF': 'FR SFR',
  'XOF XAF': 'CFA FCFA',
  'MAD AED': 'DH',
  'CAD NIO': 'C$',
  'RUB BYN': '₽ РУБ',
  'RON MDL': 'LEI',
  USD: 'US$ U$S $US',
  CAD: 'CA$ $CA',
  AUD: 'A$ AU$ $AU',
  NZD: 'NZ$',
  BRL: 'R$',
  CNY: '元 RMB',
  JPY: '円',
  PLN: 'ZŁ ZL',
  CZK: 'KČ',
  TRY: '₺ TL',
  UAH: '₴ ГРН',
  BGN: 'ЛВ',
  KRW: '₩',
  NGN: '₦',
  ILS: '₪',
  VND: '₫',
  PHP: '₱',
  IDR: 'RP',
  MYR: 'RM',
  KES: 'KSH',
  KWD: 'KD',
};
const BY_SIGN = new Map<string, Currencies>([
  ...CURRENCY_CODES.map((code) => [code, [code]] as const),
  ...Object.entries(SIGNS).flatMap(([codes, signs]) =>
    signs.split(' ').map((sign) => [sign, codes.split(/\s+/)] as const),
  ),
]);

/** In a header or a title these are more likely words or units. */
const ALSO_WORDS = new Set('ALL TOP CUP MOP GEL SOS BOB FR RM DH KD RP'.split(' '));
const TOKEN = /[A-Z]{0,2}\$[A-Z]{0,2}|[A-ZÀ-ÖØ-žА-Я]+|[£¥￥元円\u20a0-\u20bf]/g;
const NONE: Currencies = [];

function signsIn(text: string): string[] {
  const tokens = text.toUpperCase().match(TOKEN) ?? [];
  return tokens.map((token) => (token.includes('$') && !BY_SIGN.has(token) ? '$' : token));
}

/** What the signs leave open: "$" is any dollar, and "$ (CAD)" is one. */
function narrowest(signs: string[]): Currencies {
  const named = signs.map((sign) => BY_SIGN.get(sign) ?? NONE).filter(({ length }) => length > 0);
  return named.reduce((one, other) => (other.length < one.length ? other : one), named[0] ?? NONE);
}

export function currenciesInWords(text: string): Currencies {
  return narrowest(signsIn(text).filter((sign) => !ALSO_WORDS.has(sign)));
}

const AROUND_FIGURES = /^((?:[a-z]\.|[^\d.,(+-])*)(.*?)([^\d)]*)$/i;

/** "$1,250.00" without its sign, if that can stand for this currency. Any other text stays as it is. */
export function withoutSignOf(currency: string, text: string): string {
  const [, before = '', figure = '', after = ''] = AROUND_FIGURES.exec(text.trim()) ?? [];
  const sign = (before + after).trim().toUpperCase().replace(/\.$/, '');
  return BY_SIGN.get(sign)?.includes(currency) ? figure : text;
}

const FIGURES = /[\d.,' -]+/g;

/** Reads the currency that cells show. Few signs and formats differ, so each is looked up once. */
export function createCurrencyReader(): (cell: Cell | undefined) => Currencies {
  const known = new Map<string | NumberFormat, Currencies>([[' ', NONE]]);
  return (cell) => {
    if (cell === undefined || cell === '' || typeof cell === 'number') return NONE;
    const key = typeof cell === 'string' ? cell.replace(FIGURES, ' ') : cell.format;
    let currencies = known.get(key);
    if (!currencies) {
      // What follows a stroke is a unit, and "/rm" is no ringgit.
      const [text = ''] = (typeof key === 'string' ? key : wordsInFormat(key)).split('/');
      known.set(key, (currencies = narrowest(signsIn(text))));
    }
    return currencies;
  };
}
