import type { BillPosition } from '@/domain/bills/bill';
import { builtInUnit } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT, type Unit } from '@/domain/catalogue/units';
import { TEXT_LIMITS } from '@/domain/text';

import { hasLetter } from '../../../table/cell-kind';
import { headerMeaning } from '../../../table/header-meaning';
import { isDitto, looksLikeUnit } from '../../../table/trade-units';
import { plainWords } from './phrases';
import * as words from './words';

export interface UnitLook {
  kind: 'none' | 'usual' | 'unknown' | 'lumpSum' | 'percent' | 'notPriced' | 'ditto';
  unit: Unit;
}

/** Where a rate is "per one cubic metre", the unit says so. */
const ONE = /^(?:one |1 ?(?=\D)|per )/i;

export function lookOfUnit(written: string): UnitLook {
  const spelling = written.replace(/\s+/g, ' ').replace(ONE, '');

  const builtIn = builtInUnit(spelling);
  const unit = builtIn ?? spelling.slice(0, TEXT_LIMITS.unit);
  if (builtIn === PERCENT_UNIT) return { kind: 'percent', unit };
  if (isDitto(spelling)) return { kind: 'ditto', unit: 'u' };
  if (!hasLetter(spelling)) return { kind: 'none', unit: 'u' };
  if (words.NOT_PRICED.is(spelling)) return { kind: 'notPriced', unit };
  if (words.LUMP_SUM.is(spelling)) return { kind: 'lumpSum', unit };
  return { kind: looksLikeUnit(spelling) ? 'usual' : 'unknown', unit };
}

/** Few texts pass this, and only they are worth splitting into words. */
const MAY_MARK =
  /^[([*]{0,3} ?(?:op[tcçz]|alt|(?:add|deduct|bid)\w* alt|vari|bedarf|event|wahl|pse|rate only|[ei]n [oa]|prestations? s)/i;
const LONGEST_MARK = 40;

/** "Optional: …" or "… (alternative)". */
export function roleInText(text: string): BillPosition['role'] {
  const mark = text[text.length - 1] === ')' ? text.slice(text.lastIndexOf('(')) : '';
  const marked = MAY_MARK.test(text) ? text : mark !== '' && MAY_MARK.test(mark) ? mark : '';
  if (marked === '') return 'counted';

  if (words.ALTERNATIVE.starts(marked.slice(0, LONGEST_MARK))) return 'alternative';
  return words.OPTIONAL.starts(marked.slice(0, LONGEST_MARK)) ? 'optional' : 'counted';
}

/** "Total with options", which is not the bill's total. */
export function addsOptions(label: string): boolean {
  return (
    (words.OPTIONAL.isIn(label) || words.ALTERNATIVE.isIn(label)) && !words.WITHOUT.isIn(label)
  );
}

export const LONGEST_LABEL = 120;
const MEASURE = /\d ?(?:mm|cm|m|kg|kw|w)\b/i;

/** `maybe` for "Masonry total", which its words cannot tell from "Thickness in total". */
export function saysTotal(text: string): 'surely' | 'maybe' | 'carried' | 'no' {
  if (text.length > LONGEST_LABEL) return 'no';
  const plain = plainWords(text);
  const isCarried = words.CARRIED.isIn(text) && !words.GOES_TO_SUMMARY.isIn(text);
  // A "report" is carried only in French, where it stands alone.
  if (isCarried && (!/\breport\b/.test(plain) || plain === 'report')) return 'carried';
  if (words.GOES_TO_SUMMARY.isIn(text)) return 'surely';
  if ((words.TOTAL.starts(text) || plain === 'sum') && !MEASURE.test(text)) return 'surely';
  return words.TOTAL.isIn(text) ? 'maybe' : 'no';
}

/** What a row at the foot has to do with tax. */
export function taxKindOf(label: string, followsTax: boolean): 'net' | 'tax' | 'gross' {
  const plain = plainWords(label);

  if (words.WITH_TAX.isIn(label)) return 'gross';
  const says = (meaning: 'net' | 'gross') => headerMeaning(label).all.includes(meaning);
  if (!words.TAX.isIn(label)) return followsTax && !says('net') ? 'gross' : 'net';
  if (!words.TOTAL.isIn(label)) return 'tax';
  if (says('net') || /exclu/.test(plain)) return 'net';
  return followsTax || says('gross') || /inclu/.test(plain) ? 'gross' : 'tax';
}

export function headsRecap(text: string): boolean {
  return text.length <= LONGEST_LABEL && words.RECAP.test(plainWords(text).replaceAll(' ', ''));
}

const NAMED =
  /^([^\s\d.]{3,12})\.? ?(?:n[or°º]?\.? ?[°º]? ?)?(?:\d+(?:\.\d+)*|[IVX]+|[A-Z])\b[.:]?/i;
const NUMBERED =
  /^(?:\d{1,2}(?:\.\d{1,2})*\.|\d{1,2}(?:\.\d{1,2})+(?= )|[A-Z]\.(?= )|[IVX]+\.)(?= ?[A-ZÀ-ÞČĆŠŽ])/;

/** The "BILL No. 2" or "Titel 3" with which a text begins, or else the empty string. */
export function namedNumberIn(text: string): string {
  const [number = '', word = ''] = NAMED.exec(text) ?? [];
  const isApart = /[\s\d.]/.test(number.charAt(word.length));
  return isApart && words.CHAPTER_WORD.is(word) ? number : '';
}

/** A heading that has its number in the same cell, as the two apart. */
export function splitHeading(text: string): { number: string; description: string } {
  const number = text.length > LONGEST_LABEL ? '' : namedNumberIn(text) || NUMBERED.exec(text)?.[0];
  if (!number) return { number: '', description: text };
  return { number, description: text.slice(number.length).replace(/^[\s:–—-]+/, '') };
}

/** Under which a total's label and its section's heading meet. */
export function nameKey(text: string): string {
  return text.length > LONGEST_LABEL
    ? ''
    : plainWords(text)
        .split(' ')
        .filter((word) => !words.AROUND_NAME.has(word))
        .join('');
}

/** "1.2" for "Titel 01.02.", and "B" for "B.". */
export function numberKey(text: string): string {
  const [number = ''] = /\d+(?:\.\d+)*|\b[IVX]+\b|\b[A-Z]\b/.exec(text) ?? [];
  return number.replace(/\b0+(?=\d)/g, '');
}
