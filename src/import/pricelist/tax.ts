import { DECIMALS, HUNDRED_PERCENT, parseDecimal, type Percent } from '@/domain/numbers/decimal';

import { type ColumnProfile, type Found, headed, mentions } from '../table/column-profile';
import { holds, valueOf } from '../table/column-sums';
import { headerMeaning, isAboutDelivery, saysNet, wordsOf } from '../table/header-meaning';
import { percentsIn } from './note-percents';
import type { TaxNotice } from './preview-types';

const words = (text: string) => new Set(wordsOf(text));

const TAXES =
  words(`vat tax taxes taxe gst hst iva tva mwst ust mehrwertsteuer umsatzsteuer btw ндс kdv
  impuestos impostos imposte igv moms dph mva áfa alv pdv ddv φπα пдв`);
const INCLUDING = words(`inc incl include includes included including inclusive with inkl inklusive
  enthalten einschließlich mit con incluido incluidos incluye incluyen comprise compris comprises
  incluse inclus inclusa incluso compresa comprensivi comprensivo com incluem inclusief c z с включая
  включен включает учетом dahil med vč včetně`);
const EXCLUDING =
  words(`ex exc excl exclude excludes excluded excluding exclusive without plus before
  subject zzgl exkl zuzüglich ohne sin más hors esclusa escl oltre senza sem acresce exclusief bez без hariç`);
const NEGATIONS = words('not no non nicht keine não niet nie не pas');
/** Each of these says "with tax" by itself. */
const TAXED = words('ttc tvac ivato ivati incgst incvat inclvat');
/** Spellings that would fall apart, or mean the opposite, when taken word by word. */
const SPELLINGS: [RegExp, string][] = [
  [/\b([a-z])\.([a-z])\.(?:([a-z])\b)?/gi, '$1$2$3 '],
  [/\bw\/o\b/gi, 'without '],
  [/\bw\/|\bafter(?= (?:tax|vat|gst))|\bs(?= dph)/gi, 'with '],
];
const GROSS = /^(?:gross$|brut$|bruts$|brutt?o|lord[oi]$)/;
/** How many words away from the tax's name "including" may stand. */
const REACH = 4;
/** No country's rate is higher. */
const HIGHEST_RATE = 30;

/** What a header or a title says of the tax in prices, if anything. */
export function taxIn(text: string): 'included' | 'excluded' | null {
  const all = wordsOf(SPELLINGS.reduce((plain, [from, to]) => plain.replace(from, to), text));
  if (all.some((word) => TAXED.has(word))) return 'included';
  if (all.some((word) => /^(?:ht|htva|puht|pvht|exgst|exvat)$/.test(word))) return 'excluded';
  const said = all.map((word, at) => (TAXES.has(word) ? saidAround(all, at) : null));
  return said.find(Boolean) ?? null;
}

/** By the nearest word to the tax's name that says anything. */
function saidAround(all: string[], tax: number) {
  for (let distance = 1; distance <= REACH; distance++) {
    for (const at of [tax - distance, tax + distance]) {
      if (EXCLUDING.has(all[at] ?? '')) return 'excluded';
      if (!INCLUDING.has(all[at] ?? '')) continue;
      const before = all.slice(Math.max(0, at - 2), at);
      return before.some((word) => NEGATIONS.has(word) || EXCLUDING.has(word))
        ? 'excluded'
        : 'included';
    }
  }
  return null;
}

/** Why the prices may include tax. Their own header outweighs the notes around the table. */
export function findTaxNotice(header: string, notes: readonly string[]): TaxNotice | null {
  const notice = (kind: TaxNotice['kind'], text: string) => ({
    kind,
    text,
    rate: rateNamedIn(text),
  });
  // Of notes that disagree, one may be about delivery or a single item. Asking is the safe side.
  const told = notes.filter((note) => taxIn(note) && !isAboutDelivery(note));
  const saidIn = taxIn(header)
    ? header
    : (told.find((note) => taxIn(note) === 'included') ?? told[0]);

  if (saidIn !== undefined)
    return taxIn(saidIn) === 'included' ? notice('taxIncluded', saidIn) : null;
  if (saysNet(header)) return null;
  const isBareInclusive = /^inc|^inkl/.test(wordsOf(header).pop() ?? '');
  const gross = isBareInclusive ? header : [header, ...notes].find(isGross);
  return gross === undefined ? null : notice('gross', gross);
}

export function isGross(text: string): boolean {
  return wordsOf(text).some((word) => GROSS.test(word)) && headerMeaning(text).main === 'price';
}

export function rateNamedIn(text: string): Percent | null {
  const [digits] = percentsIn(text).find(({ meaning }) => meaning === 'other')?.steps ?? [];
  return digits ? percentOf(digits) : null;
}

export function percentOf(digits: string): Percent | null {
  const percent = Number(parseDecimal(digits, DECIMALS.percent));
  return percent > HUNDRED_PERCENT ? null : percent;
}

/** A column headed only "VAT" may hold rates, amounts or the numbers of tax codes. */
export function findTaxRate(
  free: ColumnProfile[],
  all: ColumnProfile[],
  price: ColumnProfile | undefined,
): Found | undefined {
  for (const column of headed(free, 'taxRate', 'tax')) {
    const { header, texts, values } = column;
    const isStated = mentions(column, 'taxRate') || header.includes('%');
    if (!isStated && !texts.some((text) => /\d/.test(text))) continue;
    const hasSigns = texts.some((text) => text.endsWith('%'));
    const figures = values.filter((value) => value !== null);
    const areRates = figures.every((value) => value >= 0 && value <= HIGHEST_RATE);
    if (hasSigns || (isStated && areRates && !/\d/.test(header))) return { column, guessed: false };
    const areCodes = figures.every((value) => [0, 1, 2, 3].includes(value));
    const areRound = figures.every((value) => /^0\.\d{1,3}$|^\d+(?:\.\d)?$/.test(String(value)));
    if (areRates && areRound && !areCodes && !(price && holdsTaxAmounts(column, price, all))) {
      return { column, guessed: true };
    }
  }
  return undefined;
}

/** Amounts of tax rise with the price, or add up with it to another column. */
function holdsTaxAmounts(tax: ColumnProfile, price: ColumnProfile, all: ColumnProfile[]): boolean {
  if (/\d/.test(tax.header)) return true;
  const withTax = (at: number) => valueOf(price, at) + valueOf(tax, at);
  if (headed(all, 'price', 'amount').some((total) => total !== price && holds(total, withTax))) {
    return true;
  }
  const first = tax.values.findIndex((value, at) => value && valueOf(price, at));
  const share = valueOf(tax, first) / valueOf(price, first);
  const varies = new Set(tax.values.filter(Boolean)).size > 1;
  return varies && holds(tax, (at) => valueOf(price, at) * share);
}
