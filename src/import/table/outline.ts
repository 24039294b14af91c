import { hasLetter } from './cell-kind';

/** A row as the outline sees it. */
export interface OutlineRow {
  code: string;
  text: string;
}

/** The row below a heading, which tells what kind of heading it is. */
export interface NextRow extends OutlineRow {
  isItem: boolean;
}

interface Heading {
  stem: string;
  chapter: string;
  /** Of the rows beneath it. Empty under a chapter. */
  parentText: string;
  /** How the rows beneath it are told from those that only follow it. */
  reach: 'code' | 'wording' | 'untilNext';
}

/** A longer text is a specification or a note, and never a chapter's name. */
const LONGEST_CHAPTER = 120;
const LONGEST_TITLE = 60;
const LETTERED = /^\(?(?:[a-z]|[ivx]{1,4})[.)]?$|^\(?[A-Z]\)$/;
const CHAPTER_NUMBER = /^(?:\D{3,} )?(?:\d{1,2}|[A-Z]|[IVX]{1,5})\W*$/;
const SUB_ITEM_MARK = /^(?:[-–—•·]|\(?[a-z]\))/;
const PREPOSITION =
  /^(?:in|on|to|with|for|up to|(?:not )?exceeding|en|con|de|para|avec|pour|mit|für|bis|aus|per|com|em) /i;
export const DITTO_START = /^(?:ditto|idem|desgl|dito|dto)\b/i;

/** Follows a table's headings, to tell each item its chapter and the text that it continues. */
export class Outline {
  chapter = '';
  private readonly open: Heading[] = [];
  private lastWholeText = '';

  /** Takes in a heading, and says what it is. */
  addHeading(row: OutlineRow, next: NextRow | undefined): 'heading' | 'parentText' | 'note' {
    this.closeUntil(({ stem }) => isBeneath(row.code, stem));
    const above = this.open[this.open.length - 1];
    const stem = stemOf(row.code);
    const isNested = above !== undefined || /\w\W\w/.test(stem);
    if (above?.parentText || (next && isParent(row, next, isNested))) {
      const parentText = above?.parentText ? `${above.parentText}\n${row.text}` : row.text;
      this.open.push({ stem, chapter: this.chapter, parentText, reach: reachOf(stem, next) });
      return 'parentText';
    }
    if (row.text.length > LONGEST_CHAPTER) return 'note';
    this.chapter = row.text;
    if (stem) this.open.push({ stem, chapter: row.text, parentText: '', reach: 'code' });
    return 'heading';
  }

  /** Takes in an item, and gives the text above it that it continues, if any. */
  addItem(code: string, text: string): string {
    const { open } = this;
    if (open.length > 0 && !reaches(open[open.length - 1] as Heading, code, text)) {
      this.closeUntil((heading) => reaches(heading, code, text));
    }
    const parentText = open[open.length - 1]?.parentText ?? '';
    const mayRepeat = 'DdIi'.includes(text.charAt(0));
    if (mayRepeat && DITTO_START.test(text.slice(0, 6)))
      return `${parentText}\n${this.lastWholeText}`.trim();
    this.lastWholeText = text;
    return parentText;
  }

  private closeUntil(holds: (heading: Heading) => boolean): void {
    const { open } = this;
    while (open.length > 0 && !holds(open[open.length - 1] as Heading)) open.pop();
    this.chapter = open[open.length - 1]?.chapter ?? this.chapter;
  }
}

/** Whether a row with a code and no price heads others. If not, it is an item that lacks its price. */
export function headsRows({ code, text }: OutlineRow, next: NextRow | undefined): boolean {
  if (!next) return false;
  if (isBeneath(next.code, stemOf(code)) || shouts(text, next.text)) return true;
  if (next.isItem && (next.code === '' || text.endsWith(':'))) return true;
  // Chapter 100 of items 101 and 102, or chapter B of items 0450 and 0460.
  if (/^\d+00$/.test(code) && next.code.startsWith(code.slice(0, -2))) return next.isItem;
  return CHAPTER_NUMBER.test(code) && !CHAPTER_NUMBER.test(next.code);
}

/** Whether a description is only a size, such as "95 x 3" or "100 mm dia". */
export function isOnlySize(text: string): boolean {
  return /^[Ø⌀]? ?\d|^DN ?\d/.test(text) && !/[^\d\s.,x×/()-]{5}/.test(text);
}

function isParent({ code, text }: OutlineRow, next: NextRow, isNested: boolean): boolean {
  const isAbove = isBeneath(next.code, stemOf(code)) || (code !== '' && next.code === '');
  const words = wordCount(text);
  if (isAbove && text.length > LONGEST_CHAPTER) return true;
  if (shouts(text, next.text)) return false;
  if (next.isItem) {
    const isSentence = words > 2 || (isNested && isAbove);
    if (isOnlySize(next.text) || (isSentence && continues(next.text))) return true;
    if (continues(next.text) && PREPOSITION.test(next.text)) return true;
    if (text.endsWith(':') && words > 3) return true;
    const isLettered = /(?:^|[^a-z])[a-z]\W?$/.test(next.code);
    if (isSentence && isAbove && (isLettered || PREPOSITION.test(next.text))) return true;
  }
  if (!isAbove) return false;
  if (!isNested) return next.isItem && text.length > LONGEST_TITLE && !isCapitals(text);
  // "Tiling" above "Wall tiles" is a sub-chapter, since its items make sense without it.
  const isTitle = words <= 2 || (words <= 4 && wordCount(next.text) > words);
  return !isTitle || /[\d:]/.test(text) || !isCapitals(next.text.charAt(0));
}

function reachOf(stem: string, next: NextRow | undefined): Heading['reach'] {
  if (!next || isBeneath(next.code, stem)) return 'code';
  return continues(next.text) || isOnlySize(next.text) ? 'wording' : 'untilNext';
}

function reaches({ stem, reach }: Heading, code: string, text: string): boolean {
  if (isBeneath(code, stem)) return true;
  if (code !== '' && stem !== '' && reach !== 'wording') return false;
  return reach === 'untilNext' || continues(text) || isOnlySize(text);
}

/** A code without the zeros and marks that pad a heading's: 2.1 for "2.1.00." */
export function stemOf(code: string): string {
  return code.replace(/\s/g, '').replace(/(?:[.,-]0+)*[.,)-]*$/, '');
}

/** 2.1.3, 2.1a and "a)" are beneath 2.1, and 0101 is beneath 01. But 2.10 is not. */
export function isBeneath(written: string, stem: string): boolean {
  if (stem === '') return false;
  if (written.startsWith(stem) && /^\.\w/.test(written.slice(stem.length))) return true;
  if (LETTERED.test(written)) return !LETTERED.test(stem);
  const code = written.includes(' ') ? written.replace(/\s/g, '') : written;
  if (!code.startsWith(stem)) return false;
  const rest = code.slice(stem.length);
  if (!/\d$/.test(stem)) return /^\W*\d/.test(rest) || /^\W+\w/.test(rest);
  return /^(?:\W+\w|[a-z]$)/.test(rest) || (!stem.includes('.') && /^\w{2}/.test(rest));
}

/** Whether a text reads as the rest of a sentence: "in rock", but not "uPVC gutter". */
export function continues(text: string): boolean {
  const [word = ''] = text.split(' ', 1);
  const isLowerCase =
    word === word.toLowerCase() && word.charAt(0) !== word.charAt(0).toUpperCase();
  return isLowerCase || SUB_ITEM_MARK.test(text);
}

const wordCount = (text: string) => text.split(/\s+/).length;
export const isCapitals = (text: string) => hasLetter(text) && text === text.toUpperCase();
const shouts = (text: string, below: string) =>
  isCapitals(text) && !isCapitals(below) && !/\d/.test(text.replace(/^[\d\W]+/, ''));
