// FIEBDC-3. A record begins with ~ and a letter, its fields lie between bars, and their parts between
// backslashes. Price bases and bills of quantities are the same records.
import { BC3_MARK_LENGTH, partValues, startsBc3Record } from '@/domain/bills/trade-form';
import { DECIMALS, parseDecimal, type Percent, powerOfTen } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply, roundTo } from '@/domain/numbers/fraction';
import type { Pace } from '@/pacing/pace';
import { Refusal } from '@/spreadsheet/read/refusal';
import { byteText } from '@/spreadsheet/read/text';

import { CATALOGUE_LIMITS, CatalogueRefusal, type SourceFile } from '../catalogue/catalogue';
import { detached, RecordIndex } from '../catalogue/record-index';
import { TextBlocks, type TextLayout } from '../catalogue/text-blocks';

const NUMBER = /^([+-]?)(\d{0,12}(?:\.\d{0,12})?)$/;
const ONE = fraction(1);
const LAYOUT: TextLayout = {
  boundary: { byte: 0x7e, begins: true },
  isBoundary: (bytes, at) => startsBc3Record(byteText(bytes.subarray(at, at + BC3_MARK_LENGTH))),
};

/** A chapter, a piece of work or a resource. */
export interface Concept {
  /** Without the # that marks a chapter. */
  code: string;
  unit: string;
  summary: string;
  /** As written, one for each region. */
  prices: string[];
  /** 1 is labour, 2 plant and 3 material. Many files say 0 of everything. */
  type: string;
  text: string;
  /** What one unit is made of, or what stands in a chapter. */
  parts: Part[];
}

interface Part {
  code: string;
  factor: string;
  output: string;
}

/** Under a chapter, this is the quantity in the bill. Null if it is unreadable. */
export function quantityOf(part: Part): Fraction | null {
  const [factor, output] = [numberOf(part.factor, ONE), numberOf(part.output, ONE)];
  return factor && output && multiply(factor, output);
}

/** Null for anything but a number with a decimal point. An empty field gives `blank`. */
export function numberOf(field: string, blank: Fraction): Fraction | null {
  const [, sign, digits] = NUMBER.exec(field.trim()) ?? [];
  if (digits === undefined || digits === '.') return null;
  if (digits === '') return blank;
  const decimals = digits.split('.')[1]?.length ?? 0;
  const value = parseDecimal(`0${digits}`, decimals);
  return fraction(sign === '-' ? -value : value, powerOfTen(decimals));
}

/** A concept can have several codes, and references may leave out a chapter's #. */
export function codeOf(field: string): string {
  return (field.split('\\', 1)[0] ?? '').trim().replace(/##?$/, '');
}

export type Bc3File = Awaited<ReturnType<typeof openBc3>>;

/**
 * Notes where each concept's records are, since they may come in any order. `visit` sees every
 * record, with its letter and the code of its concept.
 */
export async function openBc3(
  file: SourceFile,
  pace: Pace,
  visit?: (kind: string, code: string, record: string) => void,
) {
  const blocks = new TextBlocks();
  const index = new RecordIndex(blocks);
  const chapters = new Set<string>();
  const header = {
    root: null as string | null,
    property: [] as string[],
    isPriced: false,
    isMeasured: false,
  };
  let settings: string[] = [];
  let conceptCount = 0;

  function note(record: string, block: number, at: number) {
    const kind = record[1]?.toUpperCase() ?? '';
    if (kind === 'V') header.property = record.split('|').map(detached);
    if (kind === 'K') settings = record.split('|').map(detached);
    if (kind === 'M') header.isMeasured = true;
    if (kind === 'C') header.isPriced ||= /[1-9]/.test(record.split('|', 5)[4] ?? '');
    const field = kind !== '' && 'CDYT'.includes(kind) ? (record.split('|', 2)[1] ?? '') : '';
    const code = codeOf(field);
    visit?.(kind, code, record);
    if (code === '') return;
    index.add(code, block, at, at + record.length);
    if (/#\s*(?:\\|$)/.test(field)) chapters.add(detached(code));
    if (field.includes('##')) header.root ??= detached(code);
    if (kind === 'C' && ++conceptCount > CATALOGUE_LIMITS.items) {
      throw new CatalogueRefusal('tooManyItems');
    }
  }

  await blocks.scan(file, LAYOUT, pace, (text, block, isLast) => {
    let record = '';
    for (let at = nextRecord(text, 0); at < text.length; at += record.length) {
      record = text.slice(at, nextRecord(text, at + 1));
      note(record, block, at);
    }
    // Every record ends with a bar.
    if (isLast && record !== '' && !record.trimEnd().endsWith('|')) throw new Refusal('cutOff');
  });

  const splitsTexts = /3\/95/.test(header.property[2] ?? '');
  return {
    ...header,
    ...settingsOf(settings),
    chapters,
    codes: index.keys,
    /** Undefined for a code that the file only refers to. */
    async concepts(codes: readonly string[], ownPace: Pace): Promise<(Concept | undefined)[]> {
      return (await index.read(codes, ownPace)).map((text, at) =>
        conceptOf(codes[at]!, text, splitsTexts),
      );
    },
  };
}

/** Where the next record starts, or the text's end. */
function nextRecord(text: string, from: number): number {
  let at = text.indexOf('~', from);
  while (at >= 0 && !startsBc3Record(text.slice(at, at + BC3_MARK_LENGTH)))
    at = text.indexOf('~', at + 1);
  return at < 0 ? text.length : at;
}

function settingsOf([, decimalsAndCurrency = '', percentages = '']: string[]) {
  const percent = numberOf(percentages.split('\\')[0] ?? '', fraction(0)) ?? fraction(0);
  const indirectCosts: Percent = Math.max(0, Number(roundTo(percent, DECIMALS.percent)));
  // A minus before the decimals means "at most".
  const [, decimals = '2'] =
    /^-?([0-4])$/.exec(decimalsAndCurrency.split('\\')[6]?.trim() ?? '') ?? [];
  return {
    currency: /\\\s*([A-Z]{3})\s*(?:\\|$)/.exec(decimalsAndCurrency)?.[1] ?? null,
    indirectCosts,
    priceDecimals: Number(decimals),
  };
}

function conceptOf(code: string, records: string, splitsTexts: boolean): Concept | undefined {
  const concept: Concept = {
    code,
    unit: '',
    summary: '',
    prices: [],
    type: '',
    text: '',
    parts: [],
  };
  let isDefined = false;
  let [start, rest] = ['', ''];
  for (let at = 0, end = 0; at < records.length; at = end) {
    end = nextRecord(records, at + 1);
    const fields = records.slice(at, end).split('|');
    const kind = records[at + 1]?.toUpperCase();
    if (kind === 'C') {
      // A later record changes the fields that it fills.
      const [, , unit = '', summary = '', prices = '', , type = ''] = fields.map((each) =>
        each.trim(),
      );
      concept.unit = unit || concept.unit;
      concept.summary = summary.replace(/\s+/g, ' ') || concept.summary;
      concept.type = type || concept.type;
      if (prices) concept.prices = prices.replace(/\\$/, '').split('\\');
      isDefined = true;
      start = fields[3] ?? '';
    } else if (kind === 'T') {
      rest = (fields[2] ?? '').replace(/\r\n?/g, '\n');
      concept.text = rest.trim();
    } else if (kind === 'D' || kind === 'Y') {
      if (kind === 'D') concept.parts = [];
      partsOf(fields).forEach((part) => concept.parts.push(part));
    }
  }
  // Programs of 1995 cut one text in two, in the middle of a word, to fill the summary and the text.
  if (splitsTexts && /^\s*[a-záéíóúñ,.]/.test(rest) && !rest.startsWith(start)) {
    concept.summary = (start + rest).replace(/\s+/g, ' ').trim();
    concept.text = '';
  }
  return isDefined ? concept : undefined;
}

function partsOf(fields: string[]): Part[] {
  const { size, values } = partValues(fields);
  const parts: Part[] = [];
  for (let at = 0; at < values.length; at += size) {
    const code = codeOf(values[at] ?? '');
    if (code) parts.push({ code, factor: values[at + 1] ?? '', output: values[at + 2] ?? '' });
  }
  return parts;
}
