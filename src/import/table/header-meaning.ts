import { fold } from '@/domain/directory/search-text';

import { HEADER_WORDS, type Meaning } from './header-words';

const LONGEST_HEADER = 100;
const LONGEST_PHRASE = 3;
/** These say which price a column holds. Alone, as under a merged "Price", they are a price. */
const QUALIFIERS: readonly Meaning[] = ['paid', 'listed', 'net', 'gross', 'single', 'former'];
/** Alone, these say nothing of what a column holds. */
const MARKS: readonly Meaning[] = [
  'former',
  'nominal',
  'about',
  'short',
  'long',
  'time',
  'plant',
  'supply',
  'labour',
];
const WORD = /[a-z\u0370-\u052f\u0620-\u064a\u0e00-\u0e7f\u1100-\u11ff\u3040-\u9fff]+|#/g;
const CURRENCY_ALONE = /[€$£₽₺]|^\W*(?:eur|euros?|usd|gbp|chf|pln)\W*$/i;
const NUMBERS_IT = /^(?:n|no|numero|code|codigo|id) | (?:no|nr|number|code|id)$/;
const IN_PERCENT = /(?:^|[^\d ]) ?%/;
const IN_CENTS = /\((?:p|ct)\)|¢/;
/** "Discount off list price" is a discount, where "discount price" is a price. */
const TAKEN_FROM = /\s(?:off|on|from|sobre|sur|auf|vom|su|sul|op)\s/i;
/** Without the percent sign, these head a description or a remark. */
const DISCOUNT_IN_SHORT = /^\W*(?:desc|rem|less)\W*\d?\W*$/i;
/** Beside the word for a discount, these head its group, which may well be a number. */
const GROUP = /^(?:gr|grp|cat|band|type|key|klasse|classe?|tipo)$/;
const MEANINGS = Object.keys(HEADER_WORDS) as Meaning[];

/** Lower-case words without accents, digits or punctuation. "UnitCost" is two. */
export function wordsOf(text: string): string[] {
  return fold(text.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2')).match(WORD) ?? [];
}

const PHRASES = new Map<string, Meaning[]>();
const COMPOUNDS: [RegExp, Meaning][] = [];
for (const meaning of MEANINGS) {
  for (const entry of HEADER_WORDS[meaning].split(',')) {
    const phrase = wordsOf(entry).join(' ');
    PHRASES.set(phrase, [...(PHRASES.get(phrase) ?? []), meaning]);
    if (entry.includes('*')) {
      COMPOUNDS.push([new RegExp(entry.endsWith('*') ? `^${phrase}` : `${phrase}$`), meaning]);
    }
  }
}

export interface HeaderMeaning {
  /** Null for a header in words that we don't know. */
  main: Meaning | null;
  all: Meaning[];
  /** Whether every word is a header's word. */
  complete: boolean;
}

const MOST_REMEMBERED = 2_000;
const remembered = new Map<string, HeaderMeaning>();

/** Each step of finding a table asks about the same few texts, so the answers are kept. */
export function headerMeaning(header: string): HeaderMeaning {
  if (remembered.size > MOST_REMEMBERED) remembered.clear();
  const meaning = remembered.get(header) ?? lookUp(header);
  if (header.length <= LONGEST_HEADER) remembered.set(header, meaning);
  return meaning;
}

function lookUp(header: string): HeaderMeaning {
  const words = header.length > LONGEST_HEADER ? [] : wordsOf(header);
  const all: Meaning[] = [];
  let complete = words.length > 0;
  for (let at = 0; at < words.length;) {
    const { meanings, length } = longestPhrase(words, at);
    all.push(...meanings);
    complete &&= meanings.length > 0;
    at += length;
  }
  const main = mainMeaning(all, header);
  const isMoney = main === 'price' || main === 'cost';
  return { main: (isMoney && complete && besidePrice(header, all)) || main, all, complete };
}

/** "Rate no." and "price index" hold no price, though "price no. 2" and "rate per year" do. */
function besidePrice(header: string, all: Meaning[]): Meaning | null {
  const isPlain =
    !/[\d/]/.test(header) && !all.some((each) => QUALIFIERS.includes(each) || each === 'unit');
  if (!isPlain) return null;
  if (all.includes('about')) return 'detail';
  return NUMBERS_IT.test(wordsOf(header).join(' ')) ? 'code' : null;
}

function longestPhrase(words: string[], at: number): { meanings: Meaning[]; length: number } {
  for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 0; length--) {
    const meanings = PHRASES.get(words.slice(at, at + length).join(' '));
    if (meanings) return { meanings, length };
  }
  const parts = COMPOUNDS.filter(([part]) => part.test(words[at] ?? ''));
  return { meanings: parts.map(([, meaning]) => meaning), length: 1 };
}

function mainMeaning(all: Meaning[], header: string): Meaning | null {
  const has = (...meanings: readonly Meaning[]) => meanings.some((each) => all.includes(each));
  const main = MEANINGS.find((meaning) => has(meaning));
  if (header.includes('%') && DISCOUNT_IN_SHORT.test(header)) return 'discount';
  if (main === undefined || main === 'filler') return CURRENCY_ALONE.test(header) ? 'price' : null;
  if (MARKS.includes(main)) return null;
  if (has('maker') && !has('price', 'cost', 'amount', 'description', 'barcode')) {
    return has('code', 'position', 'makerCode') ? 'makerCode' : 'detail';
  }
  if (/^per$/i.test(header)) return 'unit';
  if (main === 'amount' && has('quantity')) return 'quantity';
  // "Total unit cost" is a total of parts, not of several units.
  if (main === 'amount' && has('unit', 'single') && has('price', 'cost')) return 'price';
  if (main === 'price' && IN_CENTS.test(header)) return 'cents';
  if (main === 'price' && all[0] === 'discount' && TAKEN_FROM.test(header)) return 'discount';
  if (main === 'price' && IN_PERCENT.test(header) && !has(...QUALIFIERS)) return 'detail';
  if (main === 'discount' && !header.includes('%') && namesGroup(header, all))
    return 'discountGroup';
  // "Incl. VAT" heads a price, and "VAT" its rate.
  if (main === 'tax' && has('net', 'gross')) return 'price';
  if (main === 'amount' && has('discount') && !has('net', 'gross')) return 'discount';
  return QUALIFIERS.includes(main) ? 'price' : main;
}

/** "Discount category" is a group, and "Category discount" a discount. A code is never a rate. */
function namesGroup(header: string, all: Meaning[]): boolean {
  const last = wordsOf(header).pop() ?? '';
  const endsInGroup = all.at(-1) === 'category' && last !== 'trade';
  return (
    GROUP.test(last) ||
    endsInGroup ||
    all.includes('code') ||
    /^(?:fam|gr)\w*\W+(?:dto|sc|rem|desc)/i.test(header)
  );
}

/** "Net" may mean without tax or after the discount. "Ex VAT" is not in doubt, and is not this. */
export function saysNet(header: string): boolean {
  return wordsOf(header).some((word) => /^net(?:t?$|t?o)/.test(word));
}

/** "Delivery £25 plus VAT" says nothing of the list's prices. */
export function isAboutDelivery(note: string): boolean {
  const start =
    /^(?:deliver|carriage|shipping|freight|liefer(?:ung|k)|versand|fracht|livraison|portes|trasporto|frete)/;
  return (
    start.test(wordsOf(note)[0] ?? '') && /\d/.test(note) && !/\b(?:prices|preise)\b/i.test(note)
  );
}
