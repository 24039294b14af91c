import type { Pace } from '@/pacing/pace';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Row } from '@/spreadsheet/read/cells';

import { hasLetter, roughNumber } from './cell-kind';
import { type HeaderMeaning, headerMeaning } from './header-meaning';
import type { Meaning } from './header-words';
import { looksLikeUnit } from './trade-units';

/** What a column is called, and what a sample of its cells looks like. */
export interface ColumnProfile {
  index: number;
  header: string;
  meaning: HeaderMeaning;
  samples: string[];
  /** By sampled row. */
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
}

export const sure = (column?: ColumnProfile) => column && { column, guessed: false };
export const guess = (column?: ColumnProfile) => column && { column, guessed: true };

export const headed = (columns: ColumnProfile[], ...meanings: (Meaning | null)[]) =>
  columns.filter((column) => meanings.includes(column.meaning.main));

export const mentions = ({ meaning }: ColumnProfile, ...meanings: Meaning[]) =>
  meanings.some((each) => meaning.all.includes(each));

/** The first of those that score highest. */
export function best(columns: ColumnProfile[], score: (column: ColumnProfile) => number) {
  const scores = columns.map(score);
  return columns[scores.indexOf(Math.max(...scores))];
}

const SAMPLE = { first: 40, spread: 60, shown: 3 };
const LONGEST_UNIT = 25;
const CODE = /^(?=.*\d)[!-~\u00c0-\u04ff]{1,24}$|^[\d. ]+$|^[A-Z]{1,5}[ .-][\dA-Z.-]+$/;
const MONEY = /[.,]\d\d\D*$|[€$£]/;
const LINK = /^(?:https?:|www\.)/;

export async function profileColumns(body: Row[], labels: string[], pace: Pace) {
  const sample = sampleRows(body);
  const width = Math.max(labels.length, ...sample.map((row) => row.cells.length));
  const profiles: ColumnProfile[] = [];
  for (let index = 0; index < width; index++) {
    profiles.push(profileColumn(sample, index, labels[index] ?? ''));
    await pace(0);
  }
  return profiles;
}

/** The first rows and others from all over, without chapter headings if there is anything else. */
function sampleRows(body: Row[]): Row[] {
  const sample = body.slice(0, SAMPLE.first);
  const step = Math.max(1, (body.length - SAMPLE.first) / SAMPLE.spread);
  for (let at = SAMPLE.first; at < body.length; at += step)
    sample.push(body[Math.floor(at)] as Row);
  const items = sample.filter(({ cells }) => cells.filter((cell) => cell !== '').length > 1);
  return items.length > 0 ? items : sample;
}

function profileColumn(sample: Row[], index: number, header: string): ColumnProfile {
  const texts: string[] = [];
  const tally = { numbers: 0, money: 0, units: 0, words: 0, codes: 0, length: 0 };
  const values = sample.map(({ cells }) => {
    const text = cellText(cells[index]);
    if (text === '' || text === header) return null;
    const value = roughNumber(cells[index]);
    const isCode = text.length < 40 && CODE.test(text);
    texts.push(text);
    tally.length += text.length;
    if (value !== null) {
      tally.numbers++;
      if (value % 1 !== 0 || MONEY.test(text)) tally.money++;
    } else if (text.length <= LONGEST_UNIT && looksLikeUnit(text)) {
      tally.units++;
      return null;
    } else if (!isCode && hasLetter(text) && !LINK.test(text)) {
      tally.words++;
    }
    if (isCode) tally.codes++;
    return value;
  });

  const share = (count: number) => count / Math.max(1, texts.length);
  const distinct = [...new Set(texts)];
  return {
    index,
    header,
    meaning: headerMeaning(header),
    samples: distinct.slice(0, SAMPLE.shown),
    values,
    filled: texts.length / Math.max(1, sample.length),
    numbers: share(tally.numbers),
    money: share(tally.money),
    units: share(tally.units),
    words: share(tally.words),
    codes: share(tally.codes),
    distinct: share(distinct.length),
    meanLength: share(tally.length),
    counts: countsRows(texts.slice(0, SAMPLE.first / 2).map((text) => text.replace(/[.)]$/, ''))),
  };
}

function countsRows(texts: string[]): boolean {
  const inStep = texts.filter((text, at) => at === 0 || text === String(Number(texts[at - 1]) + 1));
  return /^[012]$/.test(texts[0] ?? '') && inStep.length >= texts.length * 0.7;
}
