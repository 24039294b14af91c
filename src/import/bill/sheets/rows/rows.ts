import type { BillPosition } from '@/domain/bills/bill';
import { DECIMALS, ONE_UNIT } from '@/domain/numbers/decimal';
import { cellText } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import { filledTexts, hasLetter, NO_COLUMN } from '../../../table/cell-kind';
import type { BillChoices } from '../choices';
import type { SheetLayout } from '../columns/sheet-layout';
import { type Line, textLine } from '../lines';
import { lookOfUnit, roleInText, saysTotal, type UnitLook } from '../words/labels';
import { NOT_PRICED } from '../words/words';
import { Figures } from './figures';
import { joinMeasured } from './measured';
import { PriceReader } from './prices';
import { RateBases } from './rate-bases';

const LONGEST_NUMBER = 24;
const LONGEST_UNKNOWN_UNIT = 12;
/** "approx. 12" or "12 m²". */
const QUANTITY_IN_WORDS =
  /^(?:(?:ca|cca|approx|aprox|env)\.? ?|[~≈] ?)?(\d[\d.,' ]*)(\D.{0,11})?$/i;

/** Reads each row by itself: one with a unit or a quantity is a position, and any other is text. */
export class RowReader {
  readonly lines: Line[] = [];
  readonly figures: Figures;
  readonly prices: PriceReader;
  readonly bases: RateBases;
  private readonly units = new Map<Cell | undefined, UnitLook>();
  private lastUnit = lookOfUnit('');
  private lastNumber = '';
  private lastSection = '';

  constructor(
    private readonly layout: SheetLayout,
    rows: Row[],
    choices: BillChoices,
  ) {
    const { quantity, rate, amount, materialRate, labourRate } = layout.at;
    this.figures = new Figures(choices.decimalMark, rows, [
      quantity,
      rate,
      amount,
      materialRate,
      labourRate,
    ]);
    this.prices = new PriceReader(layout, this.figures, choices.labourShare ?? null);
    this.bases = new RateBases(layout, this.figures);
  }

  read(source: Row): void {
    const { layout } = this;
    const { at } = layout;
    const row = source.number;
    const cells = layout.enter(source);
    const inQuantity = cells[at.quantity];
    let unit = this.unitOf(cells[at.unit]);
    let quantity = this.figures.read(inQuantity, DECIMALS.quantity, row);
    if (quantity === null && layout.takeHeader(cells)) return;
    if (quantity === null && inQuantity) {
      const [, figure, suffix = ''] = QUANTITY_IN_WORDS.exec(cellText(inQuantity)) ?? [];
      const said = this.unitOf(figure ? suffix.trim() : inQuantity);
      if (figure && (suffix === '' || said.kind === 'usual')) {
        quantity = this.figures.read(figure, DECIMALS.quantity, row);
      }
      const standsForUnit = said.kind === 'lumpSum' || quantity !== null;
      if (said.kind === 'notPriced' || (unit.kind === 'none' && standsForUnit)) unit = said;
    }
    if (unit.kind === 'ditto' && quantity !== null) unit = this.lastUnit;
    if (at.section !== NO_COLUMN) this.noteSection(cellText(cells[at.section]), row);

    const rate = cells[at.rate];
    const isRateWords = typeof rate === 'string' && rate !== '' && hasLetter(rate);
    const mark = isRateWords && NOT_PRICED.is(rate) ? rate.trim() : '';
    let description = cellText(cells[at.description]);
    // Under a position's text, its unit may stand in the same column.
    if (unit.kind === 'none' && quantity !== null && description.length <= LONGEST_UNKNOWN_UNIT) {
      const said = this.unitOf(description);
      if (said.kind === 'usual' || said.kind === 'lumpSum') [unit, description] = [said, ''];
    }
    if (mark === '' && isPosition(description, unit, quantity, inQuantity)) {
      this.addPosition(cells, row, description, (this.lastUnit = unit), quantity);
    } else this.addText(cells, row, description, unit, mark);
  }

  private addPosition(
    cells: Cell[],
    row: number,
    description: string,
    unit: UnitLook,
    quantity: number | null,
  ) {
    const { at, sheet, columns, keyStart, rateLetters } = this.layout;
    const digits = `${row}`;
    const position: BillPosition = {
      kind: 'position',
      key: keyStart + digits,
      depth: 0,
      number: this.numberOf(cells[at.number]),
      description,
      longText: '',
      parentText: '',
      code: at.code === NO_COLUMN ? '' : cellText(cells[at.code]),
      // Left empty until it is known whether the row is a position at all.
      unit: unit.kind === 'none' ? '' : unit.unit,
      quantity,
      price: null,
      role: roleInText(description),
      isLumpSum: unit.kind === 'lumpSum' && (quantity === null || quantity === ONE_UNIT),
      measurements: null,
      statedAmount: null,
      cell: { sheet, row, columns, address: rateLetters + digits, labourShare: null },
    };
    if (at.longText !== NO_COLUMN) {
      const longText = cellText(cells[at.longText]);
      position.description ||= longText;
      if (longText !== position.description) position.longText = longText;
    }
    if (at.kind !== NO_COLUMN && position.role === 'counted') {
      position.role = roleInText(cellText(cells[at.kind]));
    }
    this.prices.price(position, cells, row);
    this.bases.note(position, cells);
    this.lines.push(position);
    if (position.number === '') joinMeasured(this.lines);
  }

  private addText(cells: Cell[], row: number, written: string, unit: UnitLook, mark: string): void {
    const { layout } = this;
    const { at } = layout;
    const first = this.numberOf(cells[at.number]);
    // A heading or a total is often merged across the table, or stands in any column.
    const others = () => cells.filter((_, column) => column !== at.amount && column !== at.section);
    const text =
      written || (filledTexts(others()).find((each) => each.length > 2 && hasLetter(each)) ?? '');
    // A form may number its columns 1, 2, 3 under each header.
    if (text !== '' && text.length < 4 && !hasLetter(text)) return;
    const line = textLine(layout.keyStart + row, layout.placeOf(row), text);
    if (first.length <= LONGEST_NUMBER && first !== text) line.number = first;
    else if (first !== text) line.description = `${first} ${text}`;
    line.longText = cellText(cells[at.longText]);
    if (line.longText === text) line.longText = '';
    line.amount = this.prices.amountOf(cells, row);
    if (
      line.amount === null &&
      cells.length > at.amount + 1 &&
      (text === '' || saysTotal(text) !== 'no')
    ) {
      const amount = layout.outerAmount;
      line.amount = this.figures.read(cells[amount], DECIMALS.price, row);
      if (line.amount !== null) line.place.columns = { ...layout.columns, amount };
    }
    line.quantity = cells[at.quantity];
    line.rate = cells[at.rate];
    line.isInPercent = unit.kind === 'percent';
    const remark = cells[at.amount];
    const isRemarked = typeof remark === 'string' && remark !== '' && NOT_PRICED.is(remark);
    line.notPriced = mark || (unit.kind === 'notPriced' ? unit.unit : isRemarked ? remark : '');
    if (line.description || line.number || line.amount) this.lines.push(line);
  }

  /** A spreadsheet stores the 2.10 that follows 2.9 as 2.1. */
  private numberOf(cell: Cell | undefined): string {
    if (typeof cell === 'string') return cell === '' ? '' : (this.lastNumber = cell.trim());
    const text = cellText(cell);
    if (text === '') return '';
    const last = this.lastNumber;
    const point = last.endsWith('9') ? last.indexOf('.') + 1 : 0;
    const next = point > 0 ? last.slice(0, point) + (Number(last.slice(point)) + 1) : '';
    return (this.lastNumber = next !== '' && Number(next) === Number(text) ? next : text);
  }

  private unitOf(cell: Cell | undefined): UnitLook {
    let look = this.units.get(cell);
    if (!look) this.units.set(cell, (look = lookOfUnit(cellText(cell))));
    return look;
  }

  private noteSection(name: string, row: number): void {
    if (name === '' || name === this.lastSection) return;
    const { layout } = this;
    const line = textLine(
      `${layout.keyStart}${row}s`,
      layout.placeOf(row),
      (this.lastSection = name),
    );
    this.lines.push({ ...line, isHeading: true });
  }
}

function isPosition(
  text: string,
  { kind, unit }: UnitLook,
  quantity: number | null,
  written: Cell | undefined,
) {
  if (kind === 'usual' || kind === 'lumpSum') return text !== '' || quantity !== null;
  if (kind === 'percent' || kind === 'notPriced') return false;
  if (kind !== 'unknown') return Boolean(quantity) && (text === '' || hasLetter(text));
  if (quantity !== null) return true;
  // A currency's code or a label may stand in this column too.
  return (
    !written && text !== '' && unit.length <= LONGEST_UNKNOWN_UNIT && !/^[A-Z]{3}$|:$/.test(unit)
  );
}
