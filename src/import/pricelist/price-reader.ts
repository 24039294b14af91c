import { BLANK_ITEM, type ItemFields, type ItemPrices } from '@/domain/catalogue/pricelist';
import { builtInUnit } from '@/domain/catalogue/unit-spellings';
import { PERCENT_UNIT } from '@/domain/catalogue/units';
import type { Percent, Price } from '@/domain/numbers/decimal';
import { add, type Fraction, subtract } from '@/domain/numbers/fraction';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Row } from '@/spreadsheet/read/cells';

import { NO_COLUMN } from '../table/cell-kind';
import { type ColumnProfile, columnsOf, type Found } from '../table/column-profile';
import type { Layout } from '../table/layout';
import type { NumberColumn } from '../table/number-column';
import { readPercent, TAX_SCALE } from '../table/percent-column';
import { withoutBasis } from '../table/price-basis';
import type { ColumnRole } from './choices';
import { Conversion, type ConversionTerms, PriceFault } from './conversion';
import { createDiscountReader, type Discount, lessPercents } from './discounts';
import { quantityFrom } from './quantity-breaks';
import type { PriceTable } from './sheets';
import { percentOf } from './tax';

export type Prices = ItemPrices &
  Pick<ItemFields, 'listPrice' | 'isNet' | 'taxRate' | 'cost' | 'labour' | 'material'>;

export interface PriceTerms extends ConversionTerms {
  numbers: Record<'price' | 'cost', NumberColumn>;
}

const DERIVING: readonly ColumnRole[] = ['fullPrice', 'discount', 'taxRate', 'labour', 'material'];

/** Works out what one unit really costs: before tax, after the discount, in the business's currency. */
export class PriceReader {
  private readonly numbers: PriceTerms['numbers'];
  private readonly conversion: Conversion;
  private readonly discounts;
  private readonly noteDiscount: Discount;
  /** Whether the price column is all that the table says of a price. */
  private readonly isPlain: boolean;
  private readonly percentUnits = new Map<string, boolean>();

  constructor(
    private readonly table: PriceTable,
    private readonly layout: Layout<ColumnRole>,
    terms: PriceTerms,
  ) {
    const { columns, breaks, noteDiscount } = table;
    this.numbers = terms.numbers;
    this.conversion = new Conversion(table, layout, terms);
    this.discounts = columnsOf(columns.discount).map((column) => ({
      column,
      read: createDiscountReader(column, () => table.body.map(({ cells }) => cells[column.index])),
    }));
    this.noteDiscount = noteDiscount ? lessPercents(noteDiscount) : 'none';
    this.isPlain = breaks.length === 0 && !noteDiscount && !DERIVING.some((role) => columns[role]);
  }

  read(row: Row, unit: string): Prices | PriceFault {
    const { conversion, isPlain } = this;
    const cell = row.cells[this.layout.at.price];
    const bare = isPlain && conversion.leaves(cell) ? this.numbers.price.bare(cell) : undefined;
    if (bare !== undefined) return this.asWritten(bare, row, unit);

    // A percent item's figure is no money, so it has neither tax, discount nor currency.
    if (
      this.isPercent(unit) ||
      (isPlain && !conversion.changes(row, this.table.columns.price?.column))
    ) {
      const price = this.numbers.price.price(withoutBasis(cell), unit, row.number);
      if (typeof price === 'string') return new PriceFault(price, this.layout.at.price);
      return this.asWritten(price, row, unit);
    }
    return orFault(() => this.derive(row, unit));
  }

  private asWritten(unitPrice: Price | null, row: Row, unit: string): Prices {
    return {
      unitPrice,
      fullPrice: null,
      breaks: BLANK_ITEM.breaks,
      listPrice: null,
      isNet: false,
      taxRate: null,
      cost: this.layout.at.cost === NO_COLUMN ? null : this.cost(row, unit, null),
      labour: null,
      material: null,
    };
  }

  private derive(row: Row, unit: string): Prices {
    const { columns, breaks } = this.table;
    const taxDigits = columns.taxRate && readPercent(row.cells[this.layout.at.taxRate], TAX_SCALE);
    const taxRate = taxDigits ? percentOf(taxDigits) : null;
    const figure = (column?: ColumnProfile) => this.figure(row, unit, column);
    const real = (value: Fraction | null, column?: ColumnProfile) =>
      value && this.conversion.convert(value, row, column, taxRate);

    const [priceColumn, listColumn] = [
      (columns.price ?? columns.material)?.column,
      columns.fullPrice?.column,
    ];
    const { written, labour, material } = this.priceAndParts(figure);
    const list = orNull(() => figure(listColumn));
    // Beside a list price, the price has had its discount. Only a missing one is worked out.
    const { discounted, hasDiscount, isNet } = this.discountOf(row, Boolean(listColumn && written));
    const [base, baseColumn] =
      written || !hasDiscount ? [written, priceColumn] : [list, listColumn];
    const unitPrice = real(discounted(base), baseColumn);
    const fullPrice = list ? real(list, listColumn) : real(base, baseColumn);
    const inFile = list ?? base;
    const listPrice = inFile && this.conversion.round(inFile);

    const lowerPrices = breaks.flatMap(({ price: column, from: least }) => {
      const from =
        typeof least === 'number'
          ? least
          : quantityFrom(cellText(row.cells[this.layout.indexOf(least)]));
      // "On request" for a lorry load takes nothing from the price of one piece.
      const isWords = !/\d/.test(cellText(row.cells[this.layout.indexOf(column)]));
      const price = isWords ? null : real(discounted(figure(column)), column);
      return from && price ? { from, price } : [];
    });
    return {
      unitPrice,
      fullPrice: unitPrice !== null && (fullPrice ?? 0) > unitPrice ? fullPrice : null,
      breaks: lowerPrices.sort((one, other) => one.from - other.from),
      listPrice: unitPrice === null || listPrice === unitPrice ? null : listPrice,
      isNet,
      taxRate,
      cost: this.cost(row, unit, taxRate),
      labour: real(labour, priceColumn),
      material: real(material, priceColumn),
    };
  }

  /** Any two of the price, the labour and the material give the third. */
  private priceAndParts(figure: (column?: ColumnProfile) => Fraction | null) {
    const { columns } = this.table;
    const price = figure(columns.price?.column);
    const partIn = (found: Found | undefined) => {
      const read = () => sum(columnsOf(found).map(figure));
      // Beside a price, a part that is no number is only left empty.
      return price ? orNull(read) : read();
    };
    const [labour, material] = [partIn(columns.labour), partIn(columns.material)];
    const rest = (part: Fraction | null) => part && price && notNegative(subtract(price, part));
    return {
      written: price ?? (columns.labour && columns.material ? sum([labour, material]) : null),
      labour: columns.labour ? labour : rest(material),
      material: columns.material ? material : rest(labour),
    };
  }

  private discountOf({ cells }: Row, isTaken: boolean) {
    const all: Discount[] = this.discounts.map(({ column, read }) => {
      const index = this.layout.indexOf(column);
      const discount = read(cells[index]);
      if (isTaken && discount !== 'net') return 'none';
      if (discount === 'unclear') throw new PriceFault('unclearDiscount', index);
      return discount;
    });
    if (!all.includes('net')) all.push(this.noteDiscount);
    const steps = all.filter((discount) => typeof discount === 'function');
    const discounted = (price: Fraction | null) => {
      const left = price && notNegative(steps.reduce((value, step) => step(value), price));
      if (price && !left) throw new PriceFault('unclearDiscount', this.layout.at.discount);
      return left;
    };
    return { discounted, hasDiscount: steps.length > 0, isNet: all.includes('net') };
  }

  /** A cost that is no number is left empty. */
  private cost(row: Row, unit: string, taxRate: Percent | null): Price | null {
    const column = this.table.columns.cost?.column;
    const cell = row.cells[this.layout.at.cost];
    if (this.isPercent(unit) || !this.conversion.changes(row, column)) {
      const cost = this.numbers.cost.price(cell, unit, row.number);
      return typeof cost === 'number' ? cost : null;
    }
    const value = this.numbers.cost.exact(cell, unit, row.number);
    if (value === null || typeof value === 'string') return null;
    return orNull(() => this.conversion.convert(value, row, column, taxRate));
  }

  private figure(row: Row, unit: string, column: ColumnProfile | undefined): Fraction | null {
    const index = this.layout.indexOf(column);
    const value = this.numbers.price.exact(withoutBasis(row.cells[index]), unit, row.number);
    if (typeof value === 'string') throw new PriceFault(value, index);
    return value;
  }

  private isPercent(unit: string): boolean {
    if (!this.percentUnits.has(unit))
      this.percentUnits.set(unit, builtInUnit(unit) === PERCENT_UNIT);
    return this.percentUnits.get(unit) === true;
  }
}

function sum(values: (Fraction | null)[]): Fraction | null {
  const given = values.filter((value) => value !== null);
  return given.length > 0 ? given.reduce(add) : null;
}

const notNegative = (value: Fraction) => (value.numerator < 0n ? null : value);

function orFault<Value>(read: () => Value): Value | PriceFault {
  try {
    return read();
  } catch (fault) {
    if (fault instanceof PriceFault) return fault;
    throw fault;
  }
}

/** For a figure that an item can do without. */
function orNull<Value>(read: () => Value): Value | null {
  const value = orFault(read);
  return value instanceof PriceFault ? null : value;
}
