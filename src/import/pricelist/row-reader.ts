import { BLANK_ITEM } from '@/domain/catalogue/pricelist';
import type { Unit } from '@/domain/catalogue/units';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter } from '../table/cell-kind';
import { mentions } from '../table/column-profile';
import { Layout, NO_COLUMN } from '../table/layout';
import { NumberColumn } from '../table/number-column';
import { hasUnitAside, isShifted } from '../table/shifted-row';
import { isTotalRow } from '../table/total-row';
import { isPackage } from '../table/trade-units';
import type { ImportChoices } from './choices';
import type {
  AcceptedRow,
  RejectedRow,
  RejectReason,
  SkippedRow,
  SkipReason,
} from './preview-types';
import type { Table } from './table';
import { UnitResolver } from './unit-resolver';

export const NUMBER_ROLES = ['price', 'cost', 'packSize'] as const;
export type NumberRole = (typeof NUMBER_ROLES)[number];
export type DecimalMarks = Partial<Record<NumberRole, DecimalMark>>;

const ERROR_VALUE = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|SPILL!)$/;
const RULE = /^[-–—=_*.\s]*$/;
const NOT_MANY = /^(?:1(?:[.,]0{1,2})?$|[^1-9])/;

/** Sorts the rows below a header into accepted, rejected and skipped. */
export class RowReader {
  readonly accepted: AcceptedRow[] = [];
  readonly rejected: RejectedRow[] = [];
  readonly skipped: SkippedRow[] = [];
  readonly units: UnitResolver;
  readonly numbers: Record<NumberRole, NumberColumn>;
  private readonly layout: Layout;
  private readonly isPricedByPack: boolean;
  private chapter = '';

  constructor(
    private readonly table: Table,
    private readonly choices: ImportChoices,
    ownUnits: readonly Unit[],
    marks: DecimalMarks,
  ) {
    this.layout = new Layout(table);
    const price = table.columns.price?.column;
    this.isPricedByPack = price !== undefined && mentions(price, 'packSize');
    this.units = new UnitResolver(choices, ownUnits);
    this.numbers = {
      price: new NumberColumn(marks.price),
      cost: new NumberColumn(marks.cost),
      packSize: new NumberColumn(marks.packSize),
    };
  }

  read(row: Row): void {
    const { at } = this.layout;
    const { cells, number } = row;
    const code = cellText(cells[at.code]);
    const description = this.descriptionIn(cells);
    const ownUnit = cellText(cells[at.unit]);
    const hasUnit = ownUnit !== '' && ownUnit !== '-';
    const unitText = hasUnit ? ownUnit : (this.choices.defaultUnit ?? '');
    const price = this.numbers.price.price(cells[at.price], unitText, number);

    const isPlainItem = hasUnit && description !== '' && typeof price === 'number';
    if (!isPlainItem && this.skip(row, description, hasUnit, price !== null)) return;

    if (description === '') return this.reject(row, 'noDescription');
    if (this.isOutOfLine(cells, unitText)) return this.reject(row, 'extraCells');
    if (typeof price === 'string') return this.reject(row, price, at.price);
    if (price === null && this.choices.kind !== 'product') return this.reject(row, 'noPrice');
    if (unitText === '') return this.reject(row, 'noUnit');
    if (isError(code)) return this.reject(row, 'errorCell', at.code);
    if (isError(description)) return this.reject(row, 'errorCell', at.description);
    if (isError(unitText)) return this.reject(row, 'errorCell', at.unit);

    const spelling = this.pricedUnit(cells, unitText);
    const isPerMany = spelling !== unitText;
    const unit = this.units.resolve(spelling);
    if (unit === null) {
      this.rejected.push({ row: number, reason: 'unknownUnit', description, value: spelling });
      return;
    }

    const cost =
      at.cost === NO_COLUMN ? null : this.numbers.cost.price(cells[at.cost], unitText, number);
    this.accepted.push({
      ...BLANK_ITEM,
      row: number,
      code,
      description,
      unit,
      unitPrice: price,
      cost: typeof cost === 'number' ? cost : null,
      category: at.category === NO_COLUMN ? this.chapter : cellText(cells[at.category]),
      packSize: at.packSize === NO_COLUMN || isPerMany ? null : this.packSize(row, unit),
    });
  }

  private descriptionIn(cells: Cell[]): string {
    const { description, moreText } = this.layout.at;
    const text = cellText(cells[description]);
    return moreText === NO_COLUMN ? text : `${text} ${cellText(cells[moreText])}`.trim();
  }

  private isOutOfLine(cells: Cell[], unit: string): boolean {
    const { layout, table } = this;
    return (
      isShifted(cells, layout, table) ||
      (!this.units.hasMet(unit) && hasUnitAside(cells, layout, table))
    );
  }

  /** A price for 100 pieces is never divided: its unit becomes "100 pcs". */
  private pricedUnit(cells: Cell[], unit: string): string {
    const { priceBasis, packSize } = this.layout.at;
    let { basis } = this.layout;
    if (priceBasis !== NO_COLUMN) basis = cellText(cells[priceBasis]);
    else if (this.isPricedByPack && !isPackage(unit)) basis = cellText(cells[packSize]);
    if (basis === '' || NOT_MANY.test(basis) || unit.startsWith(basis)) return unit;
    return hasLetter(basis) ? basis : `${basis} ${unit}`;
  }

  /**
   * Beside the unit "box", a pack size of 100 counts what is in the box, and not boxes,
   * unless the cell's own format shows it as "100 box".
   */
  private packSize({ cells, number }: Row, unit: Unit) {
    const cell = cells[this.layout.at.packSize];
    const size = this.numbers.packSize.quantity(cell, unit, number);
    if (size === null || !isPackage(unit)) return size;
    return typeof cell === 'object' && cellText(cell).endsWith(` ${unit}`) ? size : null;
  }

  /** Whether the row is no item at all. */
  private skip(row: Row, description: string, hasUnit: boolean, isPriced: boolean): boolean {
    const { cells } = row;
    if (RULE.test(description) && filledTexts(cells).every((text) => RULE.test(text))) return true;
    if (this.layout.takeHeader(cells)) return this.note(row, 'repeatedHeader');
    if (!hasUnit && isTotalRow(cells, this.layout)) return this.note(row, 'total');
    if (hasUnit || isPriced || this.choices.defaultUnit) return false;
    this.chapter = description || (filledTexts(cells).find(hasLetter) ?? this.chapter);
    return this.note(row, 'heading');
  }

  private note({ cells, number }: Row, reason: SkipReason): true {
    this.skipped.push({ row: number, reason, text: filledTexts(cells).join(' · ') });
    return true;
  }

  private reject({ cells, number }: Row, reason: RejectReason, column = NO_COLUMN): void {
    const description = this.descriptionIn(cells);
    this.rejected.push({ row: number, reason, description, value: cellText(cells[column]) });
  }
}

function isError(text: string): boolean {
  return text[0] === '#' && ERROR_VALUE.test(text);
}
