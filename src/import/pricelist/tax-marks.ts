import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { type ColumnProfile, headed, mentions } from '../table/column-profile';
import type { TaxNotice } from './preview-types';
import { findTaxNotice, isGross, rateNamedIn, taxIn } from './tax';

const YES = /^(?:y|yes|true|s|s[iíì]|sim|o|oui|j|ja|wahr|vrai|vero|verdadei?ro|1|x|[✓✔☑])\.?$/i;
const NO = /^(?:n|no|false|non|nein|n[aã]o|falsch|faux|falso|0|[✗✘☐])\.?$/i;
const BLANK = /^(?:[-–—]*|n\/?a)$/i;
const LONGEST_MARK = 40;

/** Whether a row's price includes tax. `unsaid` leaves it to the rest of the file. */
type TaxMark = 'included' | 'excluded' | 'unsaid' | 'unclear';

/** A column that says row by row whether the price includes tax, such as "VAT included: Yes". */
export interface TaxMarks {
  column: ColumnProfile;
  read(cell: Cell | undefined): TaxMark;
  /** Whether the price's header or a note says that prices include tax. */
  isUsuallyIncluded: boolean;
}

const isAboutTax = (column: ColumnProfile) =>
  mentions(column, 'tax') || taxIn(column.header) !== null || isGross(column.header);

/** Under a header about tax, "incl." and "netto" are enough. */
function saidBy(text: string, isUnderTax: boolean) {
  if (text.length > LONGEST_MARK) return null;
  if (!isUnderTax) return taxIn(text);
  if (isGross(text)) return 'included';
  return /^net/i.test(text) ? 'excluded' : (taxIn(text) ?? taxIn(`VAT ${text}`));
}

/** Looked for before the other roles, since its header passes for a price and its "no" for a unit. */
export function findTaxMarks(free: ColumnProfile[]): ColumnProfile | undefined {
  return free.filter(isAboutTax).find((column) => {
    const filled = column.texts.filter((text) => !BLANK.test(text));
    // Under a plain "VAT", 0 and 1 are tax codes, and under "Price inc VAT" they may be prices.
    const mayBeDigits =
      taxIn(column.header) !== null &&
      filled.every((text) => /^[01]$/.test(text)) &&
      headed(free, 'price', 'cost').some(({ values }) => values.some((it) => it && it !== 1));
    const marks = filled.filter((text) =>
      /^\d+$/.test(text) ? mayBeDigits : YES.test(text) || NO.test(text) || saidBy(text, true),
    );
    return marks.length > filled.length / 2;
  });
}

/** Among the columns left over: remarks such as "inc VAT", or marks too rare to be in the sample. */
export function findTaxRemarks(free: ColumnProfile[]): ColumnProfile | undefined {
  return free.find(({ header, filled, numbers, texts }) =>
    filled === 0
      ? taxIn(header) === 'included'
      : numbers < 0.5 && [...new Set(texts)].some((text) => saidBy(text, false) === 'included'),
  );
}

/** What the column and the notes say together, and so what the preview asks. */
export function readTaxTerms(
  price: ColumnProfile,
  column: ColumnProfile | undefined,
  body: Row[],
  notes: readonly string[],
): { taxNotice: TaxNotice | null; taxMarks?: TaxMarks } {
  const usual = findTaxNotice(price.header, notes);
  if (!column || taxIn(price.header) === 'excluded') return { taxNotice: usual };
  const texts = [...new Set(body.map(({ cells }) => cellText(cells[column.index])))];
  const mayMeanTaxable = taxIn(column.header) === null && !isGross(column.header);
  const isSaidElsewhere = [price.header, ...notes].some(taxIn);
  const marks = marksOf(column, texts, mayMeanTaxable && isSaidElsewhere);

  const read = (cell: Cell | undefined) => marks.get(cellText(cell)) ?? 'unsaid';
  const taxMarks = { column, read, isUsuallyIncluded: usual !== null };
  const included = texts.find((text) => marks.get(text) === 'included');
  if (included === undefined) {
    return {
      taxNotice: usual,
      taxMarks: texts.some((it) => read(it) === 'excluded') ? taxMarks : undefined,
    };
  }
  const text = `${column.header}: ${included || '–'}`;
  const rate = rateNamedIn(text) ?? usual?.rate ?? null;
  return { taxNotice: { kind: 'taxIncluded', text, rate }, taxMarks };
}

/** A yes under a plain "VAT" may only mean that the item is taxed, which `ignoresYes` takes it for. */
function marksOf(column: ColumnProfile, texts: string[], ignoresYes: boolean) {
  const isUnderTax = isAboutTax(column);
  const [yes, no] =
    taxIn(column.header) === 'excluded'
      ? (['excluded', 'included'] as const)
      : (['included', 'excluded'] as const);
  const hasOnlyTicks = texts.some((text) => YES.test(text)) && !texts.some((text) => NO.test(text));
  const markOf = (text: string): TaxMark => {
    const said = saidBy(text, isUnderTax);
    if (said || !isUnderTax || ignoresYes) return said ?? 'unsaid';
    if (BLANK.test(text)) return hasOnlyTicks ? no : 'unsaid';
    return YES.test(text) ? yes : NO.test(text) ? no : 'unclear';
  };
  // A repeated header is no mark.
  return new Map(texts.filter((it) => it !== column.header).map((it) => [it, markOf(it)]));
}
