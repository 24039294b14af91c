import { categorySpeller } from '@/domain/catalogue/categories';
import type { Unit } from '@/domain/catalogue/units';
import type { Percent } from '@/domain/numbers/decimal';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { NO_COLUMN } from '../table/cell-kind';
import { NumberColumn } from '../table/number-column';
import type { ImportChoices } from './choices';
import { Exchange } from './exchange';
import type { AcceptedRow, RejectedRow, SkippedRow } from './preview-types';
import type { PriceTerms } from './price-reader';
import type { PriceTable } from './sheets';
import { UnitResolver } from './unit-resolver';

/** List prices, breaks, labour and material are written like the price, and are read with it. */
export const NUMBER_ROLES = ['price', 'cost', 'packSize'] as const;
export type NumberRole = (typeof NUMBER_ROLES)[number];
export type DecimalMarks = Partial<Record<NumberRole, DecimalMark>>;

export interface ReadingOptions {
  choices: ImportChoices;
  ownUnits: readonly Unit[];
  currency: string | undefined;
  taxIncluded: Percent | undefined;
}

/** One pass over the tables of a list: what they share, and what has come of their rows. */
export interface Reading {
  choices: ImportChoices;
  accepted: AcceptedRow[];
  rejected: RejectedRow[];
  skipped: SkippedRow[];
  units: UnitResolver;
  numbers: Record<NumberRole, NumberColumn>;
  exchange: Exchange;
  termsOf(table: PriceTable): PriceTerms;
  /** As the list first spelled it, so that "Tiles" and "tiles" are one. */
  categoryFor(text: string): string;
}

export function startReading(
  tables: PriceTable[],
  { choices, ownUnits, currency, taxIncluded = 0 }: ReadingOptions,
  marks: DecimalMarks,
  decimals: number,
): Reading {
  const exchange = new Exchange(currency, choices.rates ?? {});
  const numbers = {
    price: new NumberColumn(marks.price, decimals),
    cost: new NumberColumn(marks.cost, decimals),
    packSize: new NumberColumn(marks.packSize, decimals),
  };
  const asked = tables.find(({ taxNotice }) => taxNotice)?.taxNotice;
  function taxOf({ taxNotice }: PriceTable): Percent {
    // Where only some sheets say that they include tax, the others do not.
    if (!taxNotice) return asked ? 0 : taxIncluded;
    // The answer was about the first sheet's rate, and another sheet may name its own.
    const isOwn = taxIncluded > 0 && taxNotice.rate !== asked?.rate;
    return (isOwn ? taxNotice.rate : null) ?? taxIncluded;
  }

  return {
    choices,
    accepted: [],
    rejected: [],
    skipped: [],
    units: new UnitResolver(choices, ownUnits, () => unitSpellings(tables), currency),
    numbers,
    exchange,
    termsOf: (table) => ({
      numbers,
      exchange,
      decimals,
      taxIncluded: taxOf(table),
    }),
    categoryFor: categorySpeller(),
  };
}

function unitSpellings(tables: PriceTable[]): string[] {
  const cells = new Set<Cell | undefined>();
  for (const { body, columns } of tables) {
    const index = columns.unit?.column.index ?? NO_COLUMN;
    body.forEach((row) => cells.add(row.cells[index]));
  }
  return [...cells].map(cellText);
}
