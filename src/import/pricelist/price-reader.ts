import { BLANK_ITEM, type ItemFields, type PriceBreak } from '@/domain/catalogue/pricelist';
import { HUNDRED_PERCENT, type Percent, type Price } from '@/domain/numbers/decimal';
import { add, type Fraction, fraction, multiply, subtract } from '@/domain/numbers/fraction';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Row } from '@/spreadsheet/read/cells';

import type { ColumnProfile, Found } from '../table/column-profile';
import { createCurrencyReader, type Currencies, currenciesInWords } from '../table/currencies';
import { type Layout, NO_COLUMN } from '../table/layout';
import { nearestPrice, type NumberColumn } from '../table/number-column';
import { createPercentReader } from '../table/percent-column';
import { withoutBasis } from '../table/price-basis';
import type { ColumnRole } from './choices';
import { createDiscountReader } from './discounts';
import { currencyInNotes, type Exchange } from './exchange';
import type { RejectReason } from './preview-types';
import { quantityFrom } from './quantity-breaks';
import type { PriceTable } from './sheets';
import { percentOf, taxIn } from './tax';

export type Prices = Pick<
  ItemFields,
  | 'unitPrice'
  | 'fullPrice'
  | 'listPrice'
  | 'isNet'
  | 'breaks'
  | 'taxRate'
  | 'cost'
  | 'labour'
  | 'material'
>;

/** Why a row's price cannot be told, and the column at fault. */
export class PriceFault {
  constructor(
    readonly reason: RejectReason,
    readonly column: number,
  ) {}
}

export interface PriceTerms {
  numbers: Record<'price' | 'cost', NumberColumn>;
  exchange: Exchange;
  taxIncluded: Percent;
  decimals: number;
}

const FIGURES: readonly ColumnRole[] = ['price', 'fullPrice', 'cost', 'labour', 'material'];
const DERIVING: readonly ColumnRole[] = ['fullPrice', 'discount', 'taxRate', 'labour', 'material'];
const together = (found: Found | undefined) =>
  found ? [found.column, ...(found.others ?? [])] : [];

/** Works out what one unit really costs: before tax, after the discount, in the business's currency. */
export class PriceReader {
  private readonly currenciesOf = createCurrencyReader();
  private readonly stated = new Map<ColumnProfile | undefined, Currencies>();
  private readonly untaxed = new Set<ColumnProfile>();
  private readonly discounts;
  private readonly readTaxRate;
  /** Whether the figure in the price column needs nothing done to it, unless it is foreign. */
  private readonly isPlain: boolean;
  /** Whether a price without a sign is in the business's currency. */
  private readonly isBareOwn: boolean;

  constructor(
    private readonly table: PriceTable,
    private readonly layout: Layout<ColumnRole>,
    private readonly terms: PriceTerms,
  ) {
    const { columns, breaks, notes } = table;
    this.discounts = together(columns.discount).map(
      (it) => [it, createDiscountReader(it)] as const,
    );
    this.readTaxRate = columns.taxRate && createPercentReader(columns.taxRate.column);
    this.isPlain = !terms.taxIncluded && breaks.length === 0 && !DERIVING.some((it) => columns[it]);

    const priceHeader = columns.price?.column.header ?? '';
    const ofList = [currenciesInWords(priceHeader), currencyInNotes(notes)].find(
      ({ length }) => length,
    );
    this.isBareOwn =
      !columns.currency &&
      !(ofList && columns.price?.column.numbers && terms.exchange.rateFor([], ofList));
    const isTaxOfOneColumn = terms.taxIncluded > 0 && taxIn(priceHeader) === 'included';
    const figures = [
      ...FIGURES.flatMap((role) => together(columns[role])),
      ...breaks.map(({ price }) => price),
    ];
    for (const column of figures) {
      const own = currenciesInWords(column.header);
      this.stated.set(column, own.length > 0 ? own : (ofList ?? own));
      const isCost = column === columns.cost?.column;
      const tax =
        terms.taxIncluded && column !== columns.price?.column ? taxIn(column.header) : null;
      if (tax === 'excluded' || (isCost && isTaxOfOneColumn && !tax)) this.untaxed.add(column);
    }
  }

  read(row: Row, unit: string): Prices | PriceFault {
    const { at } = this.layout;
    const cell = row.cells[at.price];
    const { price } = this.terms.numbers;
    const bare = this.isPlain && this.isBareOwn && typeof cell !== 'object' ? price.bare(cell) : undefined;
    if (
      bare !== undefined ||
      (this.isPlain && !this.rateAt(row, this.table.columns.price?.column))
    ) {
      const unitPrice = bare ?? price.price(withoutBasis(cell), unit, row.number);
      if (typeof unitPrice === 'string') return new PriceFault(unitPrice, at.price);
      return {
        unitPrice,
        fullPrice: null,
        listPrice: null,
        isNet: false,
        breaks: BLANK_ITEM.breaks,
        taxRate: null,
        cost: at.cost === NO_COLUMN ? null : this.cost(row, unit, null),
        labour: null,
        material: null,
      };
    }
    try {
      return this.derive(row, unit);
    } catch (fault) {
      if (fault instanceof PriceFault) return fault;
      throw fault;
    }
  }

  private derive(row: Row, unit: string): Prices {
    const { columns } = this.table;
    const { at } = this.layout;
    const taxDigits = this.readTaxRate?.(row.cells[at.taxRate]);
    const taxRate = taxDigits ? percentOf(taxDigits) : null;
    const figure = (column?: ColumnProfile) => this.figure(row, unit, column);
    const real = (value: Fraction | null, column?: ColumnProfile) =>
      value && this.converted(value, row, column, taxRate);

    const priceColumn = (columns.price ?? columns.material)?.column;
    const own = figure(columns.price?.column);
    // Beside a price, a part that is no number is only left empty.
    const part = (found?: Found) =>
      own ? leniently(() => sum(together(found).map(figure))) : sum(together(found).map(figure));
    const [labour, material] = [part(columns.labour), part(columns.material)];
    const written = own ?? (columns.labour && columns.material ? sum([labour, material]) : null);
    const list = leniently(() => figure(columns.fullPrice?.column));

    // Beside a list price, the price has had its discount. Only a missing one is worked out.
    const isDiscounted = columns.fullPrice !== undefined && written !== null;
    const { discounted, isNet, hasDiscount } = this.discountOf(row, isDiscounted);
    const [base, baseColumn] =
      written || !hasDiscount ? [written, priceColumn] : [list, columns.fullPrice?.column];
    const unitPrice = real(base && discounted(base), baseColumn);
    const fullPrice = list ? real(list, columns.fullPrice?.column) : real(base, baseColumn);
    const inFile = list ?? base;
    const listPrice = inFile && this.rounded(inFile);
    const rest = (other: Fraction | null) => other && own && atLeastZero(subtract(own, other));
    return {
      unitPrice,
      fullPrice: unitPrice !== null && (fullPrice ?? 0) > unitPrice ? fullPrice : null,
      listPrice: unitPrice === null || listPrice === unitPrice ? null : listPrice,
      isNet,
      breaks: this.table.breaks
        .flatMap(({ price, from }): PriceBreak | [] => {
          const least = typeof from === 'number' ? from : quantityFrom(this.textAt(row, from));
          const value = figure(price);
          const each = real(value && discounted(value), price);
          return least && each ? { from: least, price: each } : [];
        })
        .sort((one, other) => one.from - other.from),
      taxRate,
      cost: this.cost(row, unit, taxRate),
      labour: real(columns.labour ? labour : rest(material), priceColumn),
      material: real(columns.material ? material : rest(labour), priceColumn),
    };
  }

  private discountOf({ cells }: Row, isTaken: boolean) {
    const all = (isTaken ? [] : this.discounts).map(([column, read]) => {
      const index = this.layout.indexOf(column);
      const discount = read(cells[index]);
      if (discount === 'unclear') throw new PriceFault('unclearDiscount', index);
      return discount;
    });
    const steps = all.filter((discount) => typeof discount === 'function');
    const discounted = (price: Fraction) => {
      const left = atLeastZero(steps.reduce((value, step) => step(value), price));
      if (!left) throw new PriceFault('unclearDiscount', this.layout.at.discount);
      return left;
    };
    return { discounted, hasDiscount: steps.length > 0, isNet: all.includes('net') };
  }

  /** A cost that is no number is left empty. */
  private cost(row: Row, unit: string, taxRate: Percent | null): Price | null {
    const column = this.table.columns.cost?.column;
    const cell = row.cells[this.layout.at.cost];
    const { cost } = this.terms.numbers;
    if (!this.terms.taxIncluded && !this.rateAt(row, column)) {
      const plain = cost.price(cell, unit, row.number);
      return typeof plain === 'number' ? plain : null;
    }
    const value = cost.exact(cell, unit, row.number);
    if (value === null || typeof value === 'string') return null;
    return leniently(() => this.converted(value, row, column, taxRate));
  }

  private figure(row: Row, unit: string, column: ColumnProfile | undefined): Fraction | null {
    const index = this.layout.indexOf(column);
    const value = this.terms.numbers.price.exact(withoutBasis(row.cells[index]), unit, row.number);
    if (typeof value === 'string') throw new PriceFault(value, index);
    return value;
  }

  /** Rounded once, after the tax and the rate of exchange. */
  private converted(
    value: Fraction,
    row: Row,
    column: ColumnProfile | undefined,
    taxRate: Percent | null,
  ) {
    const rate = this.rateAt(row, column);
    if (rate === 'noRate') throw new PriceFault('noRate', this.layout.indexOf(column));
    const { taxIncluded } = this.terms;
    const isTaxed = taxIncluded > 0 && !(column && this.untaxed.has(column));
    const tax = isTaxed ? (taxRate ?? taxIncluded) : 0;
    const net = multiply(value, fraction(HUNDRED_PERCENT, HUNDRED_PERCENT + tax));
    return this.rounded(rate ? multiply(net, rate) : net);
  }

  private rounded(value: Fraction): Price {
    const price = nearestPrice(value, this.terms.decimals);
    if (typeof price === 'string') throw new PriceFault(price, this.layout.at.price);
    return price;
  }

  private rateAt({ cells }: Row, column: ColumnProfile | undefined) {
    const cell = cells[this.layout.indexOf(column)];
    if (cell === undefined || cell === '') return null;
    // A column of currencies outweighs a format, which is often one for all rows.
    const named = this.currenciesOf(cells[this.layout.at.currency]);
    const shown = named.length > 0 ? named : this.currenciesOf(cell);
    return this.terms.exchange.rateFor(shown, this.stated.get(column) ?? shown);
  }

  private textAt({ cells }: Row, column: ColumnProfile): string {
    return cellText(cells[this.layout.indexOf(column)]);
  }
}

function sum(values: (Fraction | null)[]): Fraction | null {
  return values.reduce(
    (total, value) => (total && value ? add(total, value) : (total ?? value)),
    null,
  );
}

const atLeastZero = (value: Fraction) => (value.numerator < 0n ? null : value);

/** For a figure that an item can do without. */
function leniently<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch (fault) {
    if (fault instanceof PriceFault) return null;
    throw fault;
  }
}
