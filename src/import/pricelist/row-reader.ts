import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { NO_COLUMN } from '../table/cell-kind';
import { Layout } from '../table/layout';
import { Outline } from '../table/outline';
import { basisInHeading, basisInNotes } from '../table/price-basis';
import { hasUnitAside, isShifted } from '../table/shifted-row';
import { isDitto, isPackage } from '../table/trade-units';
import { COLUMN_ROLES, type ColumnRole } from './choices';
import { PriceFault } from './conversion';
import { basisInDescription } from './described-basis';
import type { AcceptedRow, RejectReason } from './preview-types';
import { PriceReader } from './price-reader';
import { Tiers } from './quantity-breaks';
import type { Reading } from './reading';
import { type Names, RowSkipper } from './row-skipper';
import type { PriceTable } from './sheets';

const ERROR_VALUE = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!)$/;
const LONGEST_DITTO = 9;

/** Sorts the rows of one table into accepted, rejected and skipped. */
export class RowReader {
  private readonly layout: Layout<ColumnRole>;
  private readonly prices: PriceReader;
  private readonly outline = new Outline();
  private readonly tiers: Tiers;
  private readonly skipper: RowSkipper;
  /** Of the item above, which a ditto mark or a further quantity break repeats. */
  private above: Names = { code: '', description: '', unit: '' };

  private chapter = { name: '', basis: '' };

  /** `sheet` is the table's name, where several are read as one list. */
  constructor(
    table: PriceTable,
    private readonly sheet: string | undefined,
    private readonly reading: Reading,
  ) {
    this.layout = new Layout(table, COLUMN_ROLES, table.columns, basisInNotes(table.notes));
    this.tiers = new Tiers(table.columns.minQuantity?.column);
    this.prices = new PriceReader(table, this.layout, reading.termsOf(table));
    this.skipper = new RowSkipper(table, sheet, reading, this.layout, this.outline);
  }

  read(row: Row, index: number): void {
    const { at } = this.layout;
    const { cells } = row;
    const { choices, units } = this.reading;
    const names = this.namesIn(cells);
    if (at.minQuantity !== NO_COLUMN) this.tiers.next(names, cellText(cells[at.minQuantity]));
    if (row.hasOversizedCell) return this.reject(row, 'oversizedCell');
    const { code, description } = names;
    const unitText = names.unit || (choices.defaultUnit ?? '');
    const prices = this.prices.read(row, unitText);

    const isFaulty = prices instanceof PriceFault;
    const isPriced = isFaulty || prices.unitPrice !== null;
    const isPlainItem = names.unit !== '' && description !== '' && isPriced && !isFaulty;
    if (!isPlainItem && this.skipper.skip(row, index, names, prices)) return;

    const parentText = this.outline.addItem(code, description);
    this.above = names;
    if (description === '') return this.reject(row, 'noDescription');
    if (this.layout.width !== undefined && this.isOutOfLine(cells, unitText))
      return this.reject(row, 'extraCells');
    if (this.skipper.hasOtherTerms)
      return this.reject(row, 'otherTerms', this.layout.furtherHeader);
    if (isFaulty) return this.reject(row, prices.reason, prices.column);
    if (!isPriced && choices.kind !== 'product') return this.reject(row, 'noPrice');
    if (unitText === '') return this.reject(row, 'noUnit');
    if (code[0] === '#' || description[0] === '#' || unitText[0] === '#') {
      const error = [code, description, unitText].find((text) => ERROR_VALUE.test(text));
      if (error) return this.reject(row, 'errorCell', error);
    }

    const stated = basisInDescription(description, unitText, names.unit !== '');
    const piece = stated?.unit ?? unitText;
    const spelling = this.layout.pricedUnit(cells, piece, this.chapterBasis(), stated?.count);
    const unit = units.resolve(spelling);
    if (unit === null) return this.reject(row, 'unknownUnit', spelling);

    if (at.minQuantity !== NO_COLUMN && this.tiers.lacksFirstPrice()) {
      return this.reject(row, 'noFirstPrice');
    }

    const hasPack = at.packSize !== NO_COLUMN && spelling === unitText;
    // The file counts pieces, where the item's unit may be "100 pcs".
    const isMultiple = spelling !== piece && spelling.endsWith(` ${piece}`);
    const basis = isMultiple ? Number(/^\d+(?= )/.exec(spelling) ?? 1) : 1;
    if (basis > 1)
      prices.breaks = prices.breaks.map((step) => ({
        ...step,
        from: Math.ceil(step.from / basis),
      }));
    const item = blankRow();
    item.row = row.number;
    item.sheet = this.sheet;
    item.code = code;
    item.description = description;
    item.parentText = at.parentText === NO_COLUMN ? parentText : cellText(cells[at.parentText]);
    item.unit = unit;
    item.category = this.reading.categoryFor(this.categoryIn(cells));
    if (hasPack) item.packSize = this.packSize(row, unit);
    if (at.longText !== NO_COLUMN) item.longText = otherThan(description, cells[at.longText]);
    if (at.discountGroup !== NO_COLUMN) item.discountGroup = cellText(cells[at.discountGroup]);
    if (at.barcode !== NO_COLUMN) item.barcode = barcodeIn(cells[at.barcode]);
    if (at.makerCode !== NO_COLUMN) item.makerCode = cellText(cells[at.makerCode]);
    item.unitPrice = prices.unitPrice;
    item.fullPrice = prices.fullPrice;
    item.breaks = prices.breaks;
    item.listPrice = prices.listPrice;
    item.isNet = prices.isNet;
    item.taxRate = prices.taxRate;
    item.cost = prices.cost;
    item.labour = prices.labour;
    item.material = prices.material;
    const isBreak = at.minQuantity !== NO_COLUMN && this.tiers.join(item, prices, basis);
    if (isBreak) this.skipper.note(row, 'quantityBreak');
    else this.reading.accepted.push(item);
  }

  private chapterBasis(): string {
    const name = this.outline.chapter;
    if (name !== this.chapter.name) this.chapter = { name, basis: basisInHeading(name) };
    return this.chapter.basis;
  }

  /** The row's code, description and unit, with what it leaves to the row above filled in. */
  private namesIn(cells: Cell[]): Names {
    const { at } = this.layout;
    const code = cellText(cells[at.code]);
    let description = cellText(cells[at.description]);
    let unit = cellText(cells[at.unit]);
    if (at.minQuantity !== NO_COLUMN && description === '' && cellText(cells[at.minQuantity])) {
      if (code === '' || code === this.above.code)
        return { ...this.above, unit: unit || this.above.unit };
    }
    if (description.length <= LONGEST_DITTO && isDitto(description)) ({ description } = this.above);
    if (at.moreText !== NO_COLUMN)
      description = `${description} ${cellText(cells[at.moreText])}`.trim();
    if (unit === '-') unit = '';
    else if (unit !== this.above.unit && !this.reading.units.hasMet(unit) && isDitto(unit))
      ({ unit } = this.above);
    return { code, description, unit };
  }

  private categoryIn(cells: Cell[]): string {
    const { category } = this.layout.at;
    if (category !== NO_COLUMN) return cellText(cells[category]) || (this.sheet ?? '');
    const { chapter } = this.outline;
    if (this.sheet === undefined) return chapter;
    const isSheetAlone = chapter === '' || chapter.toLowerCase() === this.sheet.toLowerCase();
    return isSheetAlone ? this.sheet : `${this.sheet} / ${chapter}`;
  }

  private isOutOfLine(cells: Cell[], unit: string): boolean {
    const { layout, reading } = this;
    return isShifted(cells, layout) || (!reading.units.hasMet(unit) && hasUnitAside(cells, layout));
  }

  /**
   * Beside the unit "box", a pack size of 100 counts what is in the box, and not boxes,
   * unless the cell's own format shows it as "100 box".
   */
  private packSize({ cells, number }: Row, unit: Unit) {
    const cell = cells[this.layout.at.packSize];
    const size = this.reading.numbers.packSize.quantity(cell, unit, number);
    if (size === null || !isPackage(unit)) return size;
    return typeof cell === 'object' && cellText(cell).endsWith(` ${unit}`) ? size : null;
  }

  /** `fault` is the column at fault, or the text to quote. */
  private reject({ cells, number }: Row, reason: RejectReason, fault: number | string = ''): void {
    const { description } = this.namesIn(cells);
    if (this.layout.at.minQuantity !== NO_COLUMN) this.tiers.reject();
    const value = typeof fault === 'string' ? fault : cellText(cells[fault]);
    this.reading.rejected.push({ row: number, sheet: this.sheet, reason, description, value });
  }
}

/** Hermes makes an object of constants in one step, and any other field by field, twice as slowly. */
function blankRow(): AcceptedRow {
  return {
    row: 0,
    code: '',
    description: '',
    parentText: '',
    longText: '',
    unit: '',
    category: '',
    packSize: null,
    unitPrice: null,
    fullPrice: null,
    listPrice: null,
    isNet: false,
    discountGroup: '',
    taxRate: null,
    cost: null,
    labour: null,
    material: null,
    barcode: '',
    makerCode: '',
    sheet: undefined,
    breaks: BLANK_ITEM.breaks,
  };
}

function otherThan(description: string, cell: Cell | undefined): string {
  const text = cellText(cell);
  return text === description ? '' : text;
}

/** One that a spreadsheet has cut down to 4.00638E+12 would match other products. */
function barcodeIn(cell: Cell | undefined): string {
  const text = cellText(typeof cell === 'object' && cell.value >= 1e12 ? cell.value : cell);
  return text.includes('E+') ? '' : text;
}
