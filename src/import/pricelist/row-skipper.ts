import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter } from '../table/cell-kind';
import type { Layout } from '../table/layout';
import { headsRows, type NextRow, type Outline } from '../table/outline';
import { isTotalRow } from '../table/total-row';
import type { ColumnRole } from './choices';
import { PriceFault, statesOtherTerms } from './conversion';
import type { SkipReason } from './preview-types';
import type { Prices } from './price-reader';
import type { Reading } from './reading';
import type { PriceTable } from './sheets';

const RULE = /^[-–—=_*.\s]*$/;

export interface Names {
  code: string;
  description: string;
  unit: string;
}

/** Tells headings, totals and repeated headers from items, and notes what they say of the rows below. */
export class RowSkipper {
  /** A header further down names another currency or tax than the first. */
  hasOtherTerms = false;

  constructor(
    private readonly table: PriceTable,
    private readonly sheet: string | undefined,
    private readonly reading: Reading,
    private readonly layout: Layout<ColumnRole>,
    private readonly outline: Outline,
  ) {}

  /** Whether the row is no item at all. */
  skip(
    row: Row,
    index: number,
    { code, description, unit }: Names,
    prices: Prices | PriceFault,
  ): boolean {
    const { cells } = row;
    const hasFigure = !(prices instanceof PriceFault) && prices.unitPrice !== null;
    // Nearly every row of a catalogue without prices or units comes this way, and should leave early.
    const isItem =
      (hasFigure && /\d/.test(code)) || (unit !== '' && this.reading.units.hasMet(unit));
    if (isItem && description !== '') return false;
    if (RULE.test(description) && filledTexts(cells).every((text) => RULE.test(text))) return true;
    if (this.layout.takeHeader(cells)) {
      const { own } = this.reading.exchange;
      this.hasOtherTerms = statesOtherTerms(this.layout.furtherHeader, this.table, own);
      return this.note(row, 'repeatedHeader');
    }
    if (unit === '' && isTotalRow(cells, this.layout.at)) return this.note(row, 'total');
    if (unit !== '' || hasFigure || prices instanceof PriceFault) return false;

    const next = this.rowAfter(index);
    const heading =
      description === ''
        ? { code: '', text: filledTexts(cells).find(hasLetter) ?? this.outline.chapter }
        : { code, text: description };
    if (heading.code === '' ? this.isBareItem(cells, description) : !headsRows(heading, next)) {
      return false;
    }
    return this.note(row, this.outline.addHeading(heading, next));
  }

  /** In a catalogue that gives no unit, code or price, a description alone is an item. */
  private isBareItem(cells: Cell[], description: string): boolean {
    if (this.reading.choices.kind !== 'product' || description === '') return false;
    const { code, unit, price } = this.table.columns;
    const { category, barcode, cost } = this.layout.at;
    const hasItemCells = [category, barcode, cost].some((at) => cellText(cells[at]) !== '');
    return hasItemCells || [code, unit, price].every((found) => !found?.column.filled);
  }

  private rowAfter(index: number): NextRow | undefined {
    const { cells } = this.table.body[index + 1] ?? {};
    if (!cells) return undefined;
    const { code, description, unit, price, material } = this.layout.at;
    const isItem = [unit, price, material].some((at) => cellText(cells[at]) !== '');
    return { code: cellText(cells[code]), text: cellText(cells[description]), isItem };
  }

  note({ cells, number }: Row, reason: SkipReason): true {
    const text = filledTexts(cells).join(' · ');
    this.reading.skipped.push({ row: number, sheet: this.sheet, reason, text });
    return true;
  }
}
