import type { BillPosition } from '@/domain/bills/bill';
import { DECIMALS, HUNDRED_PERCENT, ONE_UNIT, type Percent } from '@/domain/numbers/decimal';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell } from '@/spreadsheet/read/cells';

import { hasLetter, NO_COLUMN } from '../../../table/cell-kind';
import { withoutBasis } from '../../../table/price-basis';
import type { SpreadsheetPreview } from '../choices';
import type { SheetLayout } from '../columns/sheet-layout';
import { roleInText } from '../words/labels';
import { LUMP_SUM, RATE_ONLY } from '../words/words';
import type { Figures } from './figures';

/** Reads a row's rate and amount, and the words that stand in place of a figure. */
export class PriceReader {
  readonly unread: SpreadsheetPreview['unread'] = [];

  constructor(
    private readonly layout: SheetLayout,
    private readonly figures: Figures,
    private readonly labourShare: Percent | null,
  ) {}

  amountOf(cells: Cell[], row: number): number | null {
    const { figures } = this;
    const { at } = this.layout;
    if (at.amount !== NO_COLUMN) return figures.read(cells[at.amount], DECIMALS.price, row);
    const material = figures.read(cells[at.materialAmount], DECIMALS.price, row);
    const labour = figures.read(cells[at.labourAmount], DECIMALS.price, row);
    return material === null && labour === null ? null : (material ?? 0) + (labour ?? 0);
  }

  /** A blank bill has zeros for its rates and amounts, so a zero is none. */
  price(position: BillPosition, cells: Cell[], row: number): void {
    const { at, columns } = this.layout;
    const rate = cells[at.rate];
    const amount = this.amountOf(cells, row);
    if (rate) position.price = this.figures.read(withoutBasis(rate), DECIMALS.price, row) || null;
    if (columns.parts) this.addParts(position, cells, row);
    if (position.quantity === null) this.readWords(position, cells, at.quantity, row);
    if (rate && position.price === null) this.readWords(position, cells, at.rate, row);
    if (amount === null) this.readWords(position, cells, at.amount, row);
    if (!amount) return;
    position.statedAmount = BigInt(amount);
    const isOne = position.price === null ? position.isLumpSum : position.price === amount;
    if (isOne) position.quantity ??= ONE_UNIT;
    if (position.quantity) position.price ??= Math.round((amount * ONE_UNIT) / position.quantity);
  }

  private addParts(position: BillPosition, cells: Cell[], row: number): void {
    const { at, otherRates } = this.layout;
    const part = (column: number) => this.figures.read(cells[column], DECIMALS.price, row) ?? 0;
    const labour = part(at.labourRate);
    let sum = labour + part(at.materialRate);
    for (const column of otherRates) sum += part(column);
    position.price ??= sum || null;
    position.cell!.labourShare = sum ? (labour / sum) * HUNDRED_PERCENT : this.labourShare;
  }

  private readWords(position: BillPosition, cells: Cell[], column: number, row: number): void {
    const { layout } = this;
    const text = this.figures.read(cells[column], 0, row) === null ? cellText(cells[column]) : '';
    if (text === '' || (!/\d/.test(text) && !hasLetter(text))) return;

    const role = RATE_ONLY.is(text) ? 'optional' : roleInText(text);
    if (role !== 'counted') position.role = role;
    // A remark in the amount's cell leaves the row out of the file's own total.
    else if (column === layout.at.amount)
      position.statedAmount = position.price === null ? null : 0n;
    else if (LUMP_SUM.is(text)) position.isLumpSum = true;
    else this.unread.push({ sheet: layout.sheet, address: layout.addressOf(column, row), text });
  }
}
