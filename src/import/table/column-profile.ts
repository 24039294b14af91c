import type { Pace } from '@/pacing/pace';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { hasLetter, roughNumber } from './cell-kind';
import { type HeaderMeaning, headerMeaning } from './header-meaning';
import type { Meaning } from './header-words';
import { endsInTotal } from './total-row';
import { isDitto, looksLikeUnit } from './trade-units';

/** What a column is called, and what a sample of its cells looks like. */
export interface ColumnProfile {
  index: number;
  header: string;
  meaning: HeaderMeaning;
  samples: string[];
  /** These two are by sampled row. */
  texts: string[];
  values: (number | null)[];
  /** The share of the sampled rows that have something in it. */
  filled: number;
  /** These are shares of its filled cells. */
  numbers: number;
  money: number;
  units: number;
  words: number;
  codes: number;
  distinct: number;
  meanLength: number;
  /** 1, 2, 3…: the row's place in the list, which says nothing about its item. */
  counts: boolean;
}

export interface Found {
  column: ColumnProfile;
  guessed: boolean;
  /** Further columns that belong with it, such as "Discount 2". */
  others?: ColumnProfile[];
}

export const columnsOf = (found?: Found) => (found ? [found.column, ...(found.others ?? [])] : []);

export const sure = (column?: ColumnProfile) => column && { column, guessed: false };
export const guess = (column?: ColumnProfile) => column && { column, guessed: true };

export const headed = (columns: ColumnProfile[], ...meanings: (Meaning | null)[]) =>
  columns.filter((column) => meanings.includes(column.meaning.main));

export const mentions = ({ meaning }: ColumnProfile, ...meanings: Meaning[]) =>
  meanings.some((each) => meaning.all.includes(each));

/** The only one, if there is exactly one. */
export function only(columns: ColumnProfile[]): ColumnProfile | undefined {
  return columns.length === 1 ? columns[0] : undefined;
}

/** The first of those that score highest. */
export function best(columns: ColumnProfile[], score: (column: ColumnProfile) => number) {
  const scores = columns.map(score);
  return columns[scores.indexOf(Math.max(...scores))];
}

const SAMPLE = { first: 30, spread: 30, shown: 3 };
const COLUMNS_PER_STEP = 8;
const LONGEST_UNIT = 25;
const LONGEST_CODE = 40;
const NO_UNITS_AFTER = 12;
const CODE = /^(?=.*\d)[!-~\u00c0-\u04ff]{1,24}$|^[\d. ]+$|^[A-Z]{1,5}[ .-][\dA-Z.-]+$/;
const MONEY = /[.,]\d\d\D*$|[€$£]/;
const LINK = /^(?:https?:|www\.)/;

export async function profileColumns(body: Row[], labels: string[], pace: Pace) {
  // A total at the foot would pass for a rate or a discount far out of line.
  const sample = sampleRows(endsInTotal(body) ? body.slice(0, -1) : body);
  const width = Math.max(labels.length, ...sample.map((row) => row.cells.length));
  const profiles: ColumnProfile[] = [];
  for (let index = 0; index < width; index++) {
    profiles.push(profileColumn(sample, index, labels[index] ?? ''));
    if (index % COLUMNS_PER_STEP === 0) await pace(0);
  }
  return profiles;
}

/** The first rows and others from all over, without chapter headings if there is anything else. */
function sampleRows(body: Row[]): Row[] {
  const sample = body.slice(0, SAMPLE.first);
  const step = Math.max(1, (body.length - SAMPLE.first) / SAMPLE.spread);
  for (let at = SAMPLE.first; at < body.length; at += step)
    sample.push(body[Math.floor(at)] as Row);
  const items = sample.filter(({ cells }) => hasSeveral(cells));
  return items.length > 0 ? items : sample;
}

function hasSeveral(cells: Cell[]): boolean {
  let filled = 0;
  return cells.some((cell) => cell !== '' && ++filled > 1);
}

function profileColumn(sample: Row[], index: number, header: string): ColumnProfile {
  const tally = { filled: 0, numbers: 0, money: 0, units: 0, words: 0, codes: 0, length: 0 };
  const looks = new Map<string, Look>();
  const texts = Array<string>(sample.length).fill('');
  const values = Array<number | null>(sample.length).fill(null);
  for (let at = 0; at < sample.length; at++) {
    const cell = (sample[at] as Row).cells[index];
    const text = !cell && cell !== 0 ? '' : cellText(cell);
    if (text === '' || text === header) continue;
    let look = looks.get(text);
    // Looking up a unit is slow, and needless in a column that has shown itself to hold none.
    if (!look)
      looks.set(text, (look = lookOf(cell, text, tally.units > 0 || looks.size < NO_UNITS_AFTER)));
    texts[at] = text;
    values[at] = look.value;
    tally.filled++;
    tally.length += text.length;
    if (look.kind) tally[look.kind]++;
    if (look.isMoney) tally.money++;
    if (look.isCode) tally.codes++;
  }

  const share = (count: number) => count / Math.max(1, tally.filled);
  const profile = {
    index,
    header,
    meaning: headerMeaning(header),
    samples: [...looks.keys()].slice(0, SAMPLE.shown),
    texts,
    values,
    filled: tally.filled / Math.max(1, sample.length),
    numbers: share(tally.numbers),
    money: share(tally.money),
    units: share(tally.units),
    words: share(tally.words),
    codes: share(tally.codes),
    distinct: share(looks.size),
    meanLength: share(tally.length),
    counts: tally.filled > 0 && countsRows(texts.filter(Boolean).slice(0, SAMPLE.first)),
  };
  return holdsTradePrices(profile)
    ? { ...profile, meaning: { ...profile.meaning, main: 'price' } }
    : profile;
}

interface Look {
  kind: 'numbers' | 'units' | 'words' | null;
  value: number | null;
  isMoney: boolean;
  isCode: boolean;
}

function lookOf(cell: Cell | undefined, text: string, mayBeUnit: boolean): Look {
  const isShort = text.length < LONGEST_CODE;
  const value = isShort ? roughNumber(cell) : null;
  const isCode = isShort && CODE.test(text) && !text.endsWith('%');
  if (value !== null) {
    return { kind: 'numbers', value, isMoney: value % 1 !== 0 || MONEY.test(text), isCode };
  }
  if (mayBeUnit && text.length <= LONGEST_UNIT && (isDitto(text) || looksLikeUnit(text))) {
    return { kind: 'units', value, isMoney: false, isCode: false };
  }
  const isWords = !isCode && hasLetter(text) && !LINK.test(text);
  return { kind: isWords ? 'words' : null, value, isMoney: false, isCode };
}

/** "Trade" heads a category over words or the trades' numbers, and a price over figures. */
function holdsTradePrices(column: ColumnProfile): boolean {
  const { meaning, numbers, money, distinct, index } = column;
  if (meaning.main !== 'category' || !mentions(column, 'paid') || numbers < 0.6) return false;
  return money > 0.3 || (index > 2 && distinct > 0.5 && !column.counts);
}

function countsRows(marked: string[]): boolean {
  if (!/^[012][.)]?$/.test(marked[0] ?? '')) return false;
  const texts = marked.map((text) => text.replace(/[.)]$/, ''));
  const inStep = texts.filter((text, at) => at === 0 || text === String(Number(texts[at - 1]) + 1));
  return inStep.length >= texts.length * 0.7;
}
