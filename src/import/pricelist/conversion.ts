import { HUNDRED_PERCENT, type Percent, type Price } from '@/domain/numbers/decimal';
import { type Fraction, fraction, multiply } from '@/domain/numbers/fraction';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { type ColumnProfile, columnsOf } from '../table/column-profile';
import { createCurrencyReader, type Currencies, currenciesInWords } from '../table/currencies';
import { saysNet } from '../table/header-meaning';
import type { Layout } from '../table/layout';
import { nearestPrice } from '../table/number-column';
import type { ColumnRole } from './choices';
import { currencyInNotes, type Exchange } from './exchange';
import type { RejectReason } from './preview-types';
import type { PriceTable } from './sheets';
import { taxIn } from './tax';
import type { TaxMarks } from './tax-marks';

/** Why a row's price cannot be told, and the column at fault. */
export class PriceFault {
  constructor(
    readonly reason: RejectReason,
    readonly column: number,
  ) {}
}

export interface ConversionTerms {
  exchange: Exchange;
  taxIncluded: Percent;
  /** Of the business's currency. */
  decimals: number;
}

/** Whether a further table's price differs in tax, currency or discount from the first, whose terms are used. */
export function statesOtherTerms(header: string, table: PriceTable, own: string | undefined) {
  const { price, discount, fullPrice } = table.columns;
  const first = price?.column.header ?? '';
  if (header === first) return false;
  const [tax, currencies] = [taxIn(header), currenciesInWords(header)];
  const usual = [currenciesInWords(first), currencyInNotes(table.notes), own ? [own] : currencies];
  const expected = usual.find(({ length }) => length > 0) ?? [];
  return (
    (tax !== null && (tax === 'included') !== (table.taxNotice !== null)) ||
    (currencies.length > 0 && !currencies.some((code) => expected.includes(code))) ||
    (discount !== undefined && !fullPrice && saysNet(header) !== saysNet(first))
  );
}

const FIGURES: readonly ColumnRole[] = ['price', 'fullPrice', 'cost', 'labour', 'material'];

/** Takes the tax out of a table's figures, and brings them into the business's currency. */
export class Conversion {
  /** Whether a price without a currency sign needs nothing done to it. */
  private readonly leavesBarePrices: boolean;
  private readonly currenciesOf = createCurrencyReader();
  private readonly stated = new Map<ColumnProfile | undefined, Currencies>();
  private readonly taxed = new Set<ColumnProfile | undefined>();
  private readonly marks: TaxMarks | undefined;

  constructor(
    { columns, breaks, notes, taxMarks }: PriceTable,
    private readonly layout: Layout<ColumnRole>,
    private readonly terms: ConversionTerms,
  ) {
    const price = columns.price?.column;
    this.marks = taxMarks;
    const ofPrice = currenciesInWords(price?.header ?? '');
    const ofList = ofPrice.length > 0 ? ofPrice : currencyInNotes(notes);
    const isForeign = Boolean(price?.numbers && terms.exchange.rateFor([], ofList));
    this.leavesBarePrices = !terms.taxIncluded && !columns.currency && !isForeign;

    const figures = FIGURES.flatMap((role) => columnsOf(columns[role]));
    for (const column of [...figures, ...breaks.map((each) => each.price)]) {
      const own = currenciesInWords(column.header);
      this.stated.set(column, own.length > 0 ? own : ofList);
      if (!terms.taxIncluded) continue;
      // "Price inc VAT" speaks for the other prices, but not for the user's own cost.
      const isPlainCost =
        column === columns.cost?.column && (taxMarks || taxIn(price?.header ?? '') === 'included');
      const tax = taxIn(column.header) ?? (isPlainCost ? 'excluded' : 'included');
      if (column === price || tax === 'included') this.taxed.add(column);
    }
  }

  /** Whether the cell holds the price itself, provided that it is a bare number. */
  leaves(cell: Cell | undefined): boolean {
    return (
      this.leavesBarePrices && (typeof cell !== 'object' || this.currenciesOf(cell).length === 0)
    );
  }

  /** Whether the row's figure in that column is other than the price. */
  changes(row: Row, column: ColumnProfile | undefined): boolean {
    return this.taxed.has(column) || this.rateAt(row, column) !== null;
  }

  /** Rounded once. An item's own tax rate goes before the list's. It throws a `PriceFault`. */
  convert(value: Fraction, row: Row, column: ColumnProfile | undefined, ownRate: Percent | null) {
    const rate = this.rateAt(row, column);
    if (rate === 'noRate') throw new PriceFault('noRate', this.layout.indexOf(column));
    const tax =
      this.taxed.has(column) && this.includesTax(row) ? (ownRate ?? this.terms.taxIncluded) : 0;
    const net = multiply(value, fraction(HUNDRED_PERCENT, HUNDRED_PERCENT + tax));
    return this.round(rate ? multiply(net, rate) : net);
  }

  round(value: Fraction): Price {
    const price = nearestPrice(value, this.terms.decimals);
    if (typeof price === 'string') throw new PriceFault(price, this.layout.at.price);
    return price;
  }

  private includesTax({ cells }: Row): boolean {
    if (!this.marks) return true;
    const index = this.layout.indexOf(this.marks.column);
    const mark = this.marks.read(cells[index]);
    if (mark === 'unclear') throw new PriceFault('unclearTax', index);
    return mark === 'unsaid' ? this.marks.isUsuallyIncluded : mark === 'included';
  }

  private rateAt({ cells }: Row, column: ColumnProfile | undefined) {
    const cell = cells[this.layout.indexOf(column)];
    if (cell === undefined || cell === '') return null;
    // A column of currencies outweighs a format, which is often one for all rows.
    const named = this.currenciesOf(cells[this.layout.at.currency]);
    const shown = named.length > 0 ? named : this.currenciesOf(cell);
    return this.terms.exchange.rateFor(shown, this.stated.get(column) ?? shown);
  }
}
