import { knownUnit } from '@/domain/catalogue/unit-spellings';
import { OFFERED_UNITS, PERCENT_UNIT, type Unit, US_UNITS } from '@/domain/catalogue/units';
import { type LineFields, quantityRule } from '@/domain/documents/line';
import type { Denomination } from '@/domain/numbers/currency';
import {
  type Cents,
  DECIMALS,
  ONE_UNIT,
  type Price,
  type Quantity,
} from '@/domain/numbers/decimal';
import { roundTo } from '@/domain/numbers/fraction';
import { amountOf, rescale, roundPrice } from '@/domain/numbers/money';
import { priceRule, ruleProblem } from '@/domain/numbers/number-rules';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import { TEXT_LIMITS, withoutControlCharacters } from '@/domain/text';
import { cellText } from '@/spreadsheet/read/cell-text';
import { readCopiedCells } from '@/spreadsheet/read/csv';

import { hasLetter, NO_COLUMN } from '../table/cell-kind';
import { createCurrencyReader } from '../table/currencies';
import { type DecimalQuestion, NumberColumn } from '../table/number-column';
import { isTotalRow } from '../table/total-row';
import { type ColumnQuestion, type Columns, findColumns, isHeader } from './columns';
import { type Column, splitQuantity } from './contents';

export const PASTE_LIMITS = { rows: 2_000, characters: 1_000_000 };

export interface PasteTarget extends Denomination {
  ownUnits: readonly Unit[];
}

export interface PasteAnswers {
  columns?: Partial<Columns>;
  decimalMark?: DecimalMark;
}

/** A row that cannot be taken as it stands. It still becomes a line, without a price that is in doubt. */
export interface RowDoubt {
  description: string;
  cause: 'quantity' | 'price' | 'currency' | 'amount';
  text: string;
}

export type PasteReading =
  | { refusal: 'tooLarge' | 'tooLong' | 'noDescription'; line?: string }
  | { whichColumn: ColumnQuestion }
  | { whichNumber: DecimalQuestion }
  /** A line without a kind is work, or what an order has in its place. */
  | {
      lines: Partial<LineFields>[];
      doubts: RowDoubt[];
      percentAmounts: PercentAmount[];
      unused: Column[];
    };

/** What the sheet made of a percent row, which can be checked only once it stands among the other lines. */
export interface PercentAmount {
  /** Among the pasted lines. */
  index: number;
  amount: Cents;
  doubt: RowDoubt;
}

/** Rows copied from a spreadsheet, as lines. Where they can be read in two ways it gives a question. */
export function readPaste(
  text: string,
  target: PasteTarget,
  answers: PasteAnswers = {},
): PasteReading {
  if (text.length > PASTE_LIMITS.characters || text.split('\n').length > 10 * PASTE_LIMITS.rows) {
    return { refusal: 'tooLarge' };
  }
  const copied = readCopiedCells(withoutControlCharacters(text));
  const rows = copied
    .map(({ cells }) => cells.map(cellText))
    .filter((cells) => cells.some(Boolean));
  const header = rows.slice(0, ROWS_ABOVE_A_HEADER + 1).find(isHeader) ?? [];
  const body = rows.filter((cells) => cells.join('\t') !== header.join('\t'));
  if (body.length > PASTE_LIMITS.rows) return { refusal: 'tooLarge' };

  // A title or a heading may stand in any column, and says nothing of that column's role.
  const full = body.filter((cells) => cells.filter(Boolean).length > 1);
  const items = full.filter(
    (cells) => !isTotalRow(cells, NO_ROLES) || cells.filter(Boolean).length > 2,
  );
  const { columns, question, unused } = findColumns(
    header,
    items.length > 0 ? items : body,
    target.ownUnits,
    answers.columns ?? {},
  );
  if (columns.description === NO_COLUMN) return { refusal: 'noDescription' };
  if (question) return { whichColumn: question };

  let read = readRows(body, columns, target, answers.decimalMark);
  if (read.numbers.question && !answers.decimalMark) {
    const [mark, other] = read.numbers.provenMarks;
    if (!mark || other) return { whichNumber: read.numbers.question };
    read = readRows(body, columns, target, mark);
  }
  const oversized = copied.find((row) => row.hasOversizedCell)?.cells[columns.description];
  const tooLong = oversized ?? read.rows.find(isTooLong)?.fields.description;
  if (tooLong !== undefined) return { refusal: 'tooLong', line: cellText(tooLong) };
  const lines = withHeadings(read.rows);
  if (lines.length === 0) return { refusal: 'noDescription' };
  const percentAmounts = read.rows.flatMap(({ percent }, index) =>
    percent ? { ...percent, index } : [],
  );
  return { lines, doubts: read.rows.flatMap(({ doubt }) => doubt ?? []), percentAmounts, unused };
}

const ROWS_ABOVE_A_HEADER = 5;
const NO_ROLES = { code: NO_COLUMN, description: NO_COLUMN, unit: NO_COLUMN };

interface PastedRow {
  fields: Partial<LineFields>;
  /** It has no unit, quantity or price, in a table that has columns for some of these. */
  isBare: boolean;
  amount: Price | null;
  doubt?: RowDoubt;
  percent?: Omit<PercentAmount, 'index'>;
}

function readRows(body: string[][], at: Columns, target: PasteTarget, mark?: DecimalMark) {
  const { decimals, currency } = target;
  // The cells of one sheet share a decimal mark, so any column may settle it for the others.
  const numbers = new NumberColumn(mark, decimals);
  const currenciesOf = createCurrencyReader();
  const units = [...target.ownUnits, ...OFFERED_UNITS, ...US_UNITS];
  const hasDetails = [at.quantity, at.unitPrice, at.unit].some((index) => index !== NO_COLUMN);

  function quantityOf(text: string, unit: Unit, row: number): Quantity | null {
    const exact = numbers.exact(text, unit, row);
    if (exact === null) return text === '' && unit !== PERCENT_UNIT ? ONE_UNIT : null;
    const quantity = typeof exact === 'string' ? 0 : Number(roundTo(exact, DECIMALS.quantity));
    return ruleProblem(quantity, quantityRule(unit)) ? null : quantity;
  }

  const rows = body.flatMap((cells, row): PastedRow[] => {
    const cell = (role: keyof Columns) => cells[at[role]] ?? '';
    const [figure, ownUnit] = splitQuantity(cell('quantity'));
    const spelling = cell('unit') || ownUnit;
    if (!figure && !spelling && isTotalRow(cells, at)) return [];

    const isBare = hasDetails && !figure && !spelling && !cell('unitPrice');
    const description = cell('description') || (isBare && cells.find(hasLetter)) || '';
    if (isBare && !description) return [];
    const unit = spelling ? (knownUnit(spelling, units) ?? spelling) : 'u';
    const [price, cost, sum] = (['unitPrice', 'cost', 'amount'] as const).map((role) =>
      numbers.price(cell(role), unit, row),
    );
    const amount = typeof sum === 'number' ? sum : null;
    const code = cell('code') === description ? '' : cell('code');
    const named = { description, code, unit, cost: typeof cost === 'number' ? cost : null };
    const pasted = (fields: Partial<LineFields>, doubt?: RowDoubt) => [
      { fields: { ...named, ...fields }, isBare, amount, doubt },
    ];

    const quantity = quantityOf(figure, unit, row);
    if (quantity === null) {
      const doubt = { description, cause: 'quantity', text: cell('quantity') } as const;
      return pasted({ unit: unit === PERCENT_UNIT ? 'u' : unit }, doubt);
    }
    const doubt = { description, cause: 'amount', text: cell('amount') } as const;
    const inSheet = amount === null ? null : rescale(BigInt(amount), DECIMALS.price, decimals);
    if (unit === PERCENT_UNIT) {
      const percent = inSheet === null ? undefined : { amount: inSheet, doubt };
      return pasted({ quantity }).map((each) => ({ ...each, percent }));
    }

    const written = cell('unitPrice') || cell('amount');
    const doubting = (cause: RowDoubt['cause'], text = written) =>
      pasted({ quantity }, { description, cause, text });
    const signs = currenciesOf(written);
    if (signs.length > 0 && !signs.includes(currency)) return doubting('currency');
    const unitPrice = price ?? (amount === null ? sum : priceOfOne(amount, quantity, decimals));
    if (unitPrice === null || unitPrice === undefined) return pasted({ quantity });
    if (typeof unitPrice === 'string' || ruleProblem(unitPrice, priceRule(decimals))) {
      return doubting('price');
    }
    // A discount column, or decimals that the sheet hides, would otherwise change the sum unseen.
    const differs = inSheet !== null && amountOf(quantity, unitPrice, decimals) !== inSheet;
    return pasted({ quantity, unitPrice }, differs ? doubt : undefined);
  });
  return { rows, numbers };
}

function priceOfOne(amount: Price, quantity: Quantity, decimals: number): Price {
  return roundPrice(BigInt(amount) * BigInt(ONE_UNIT), BigInt(quantity), decimals);
}

/** Words alone head the rows below them. With an amount they do so only if it is those rows' sum. */
function withHeadings(rows: PastedRow[]): Partial<LineFields>[] {
  let depth = 0;
  return rows.map(({ fields, isBare, amount, doubt }, index) => {
    const below = isBare && !doubt ? rows.slice(index + 1) : [];
    const end = below.findIndex((row) => row.isBare);
    const sum = below
      .slice(0, end < 0 ? undefined : end)
      .reduce((all, row) => all + (row.amount ?? 0), 0);
    const isHeading = below.some((row) => !row.isBare) && (!amount || amount === sum);
    if (!isHeading) return { ...fields, depth };
    depth = 1;
    return { kind: 'section', description: fields.description };
  });
}

function isTooLong({ fields: { description = '', code = '', unit = '' } }: PastedRow): boolean {
  const { long, line, unit: longestUnit } = TEXT_LIMITS;
  return description.length > long || code.length > line || unit.length > longestUnit;
}
