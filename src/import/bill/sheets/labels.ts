import type { BillPosition } from '@/domain/bills/bill';
import { builtInUnit } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT, type Unit } from '@/domain/catalogue/units';
import { TEXT_LIMITS } from '@/domain/text';

import { hasLetter } from '../../table/cell-kind';
import { headerMeaning } from '../../table/header-meaning';
import { isDitto, looksLikeUnit } from '../../table/trade-units';
import * as words from './words';

export interface UnitLook {
  kind: 'none' | 'usual' | 'unknown' | 'lumpSum' | 'percent' | 'notPriced' | 'ditto';
  unit: Unit;
}

/** Where a rate is "per one cubic metre", the unit says so. */
const ONE = /^(?:one |1 ?(?=\D)|per )/i;

export function lookOfUnit(written: string): UnitLook {
  const spelling = written.replace(/\s+/g, ' ').replace(ONE, '');
  const plain = words.plainWords(spelling);
  const builtIn = builtInUnit(spelling);
  const unit = builtIn ?? spelling.slice(0, TEXT_LIMITS.unit);
  if (builtIn === PERCENT_UNIT) return { kind: 'percent', unit };
  if (isDitto(spelling)) return { kind: 'ditto', unit: 'u' };
  if (!hasLetter(spelling)) return { kind: 'none', unit: 'u' };
  if (words.NOT_PRICED.test(plain)) return { kind: 'notPriced', unit };
  if (words.LUMP_SUM.test(plain)) return { kind: 'lumpSum', unit };
  return { kind: looksLikeUnit(spelling) ? 'usual' : 'unknown', unit };
}

/** Few texts pass this, and only they are worth splitting into words. */
const MAY_MARK =
  /^[([*]? ?(?:op[tcçz]|alt|vari|bedarf|event|wahl|pse|rate only|[ei]n [oa]|prestations? s)/i;
const LONGEST_MARK = 40;

/** "Optional: …" or "… (alternative)". */
export function roleInText(text: string): BillPosition['role'] {
  const mark = text[text.length - 1] === ')' ? text.slice(text.lastIndexOf('(')) : '';
  const marked = MAY_MARK.test(text) ? text : mark !== '' && MAY_MARK.test(mark) ? mark : '';
  if (marked === '') return 'counted';
  const plain = words.plainWords(marked.slice(0, LONGEST_MARK));
  if (words.ALTERNATIVE.test(plain)) return 'alternative';
  return words.OPTIONAL.test(plain) ? 'optional' : 'counted';
}

export const LONGEST_LABEL = 120;
const MEASURE = /\d ?(?:mm|cm|m|kg|kw|w)\b/i;

/** `maybe` for "Masonry total", which its words cannot tell from "Thickness in total". */
export function saysTotal(text: string): 'surely' | 'maybe' | 'carried' | 'no' {
  if (text.length > LONGEST_LABEL) return 'no';
  const plain = words.plainWords(text);
  const isCarried = words.CARRIED.test(plain) && !words.GOES_TO_SUMMARY.test(plain);
  // A "report" is carried only in French, where it stands alone.
  if (isCarried && (!/\breport\b/.test(plain) || plain === 'report')) return 'carried';
  if (words.GOES_TO_SUMMARY.test(plain)) return 'surely';
  if (words.STARTS_TOTAL.test(plain) && !MEASURE.test(text)) return 'surely';
  return words.HOLDS_TOTAL.test(plain) ? 'maybe' : 'no';
}

/** What a row at the foot has to do with tax. */
export function taxKindOf(label: string, followsTax: boolean): 'net' | 'tax' | 'gross' {
  const plain = words.plainWords(label);
  const { all } = headerMeaning(label);
  if (words.WITH_TAX.test(plain)) return 'gross';
  if (!words.TAX.test(plain)) return followsTax && !all.includes('net') ? 'gross' : 'net';
  if (!words.HOLDS_TOTAL.test(plain)) return 'tax';
  if (all.includes('net') || /exclu/.test(plain)) return 'net';
  return followsTax || all.includes('gross') || /inclu/.test(plain) ? 'gross' : 'tax';
}

export function headsRecap(text: string): boolean {
  return (
    text.length <= LONGEST_LABEL && words.RECAP.test(words.plainWords(text).replaceAll(' ', ''))
  );
}

const NAMED =
  /^([^\s\d.]{3,12})\.? ?(?:n[or°º]?\.? ?[°º]? ?)?(?:\d+(?:\.\d+)*|[IVX]+|[A-Z])\b[.:]?/i;
const NUMBERED =
  /^(?:\d{1,2}(?:\.\d{1,2})*\.|\d{1,2}(?:\.\d{1,2})+(?= )|[A-Z]\.(?= )|[IVX]+\.)(?= ?[A-ZÀ-ÞČĆŠŽ])/;

/** The "BILL No. 2" or "Titel 3" with which a text begins, or else the empty string. */
export function namedNumberIn(text: string): string {
  const [number = '', word = ''] = NAMED.exec(text) ?? [];
  const isApart = /[\s\d.]/.test(number.charAt(word.length));
  return isApart && words.CHAPTER_WORD.test(words.plainWords(word)) ? number : '';
}

/** A heading that has its number in the same cell, as the two apart. */
export function splitHeading(text: string): { number: string; description: string } {
  const number = text.length > LONGEST_LABEL ? '' : namedNumberIn(text) || NUMBERED.exec(text)?.[0];
  if (!number) return { number: '', description: text };
  return { number, description: text.slice(number.length).replace(/^[\s:–—-]+/, '') };
}

/** Under which a total's label and its section's heading meet. */
export function nameKey(text: string): string {
  return text.length > LONGEST_LABEL ? '' : words.plainWords(text).replace(words.AROUND_NAME, '');
}

/** "1.2" for "Titel 01.02.", and "B" for "B.". */
export function numberKey(text: string): string {
  const [number = ''] = /\d+(?:\.\d+)*|\b[IVX]+\b|\b[A-Z]\b/.exec(text) ?? [];
  return number.replace(/\b0+(?=\d)/g, '');
}
