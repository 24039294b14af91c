import type { RowPlace } from '@/domain/bills/workbook-layout';
import type { WorkbookEditor } from '@/spreadsheet/edit/editor';
import { addressOf, type SheetXml } from '@/spreadsheet/edit/sheet-xml';
import { Refusal } from '@/spreadsheet/read/refusal';

/** Dots, dashes or a currency's sign, which only mark where a figure goes. */
const PLACEHOLDER = /^[\s\d.,'_…€$£–—-]*$/;

/** One cell of the client's workbook. */
export class Field {
  readonly sheet: SheetXml;
  readonly row: number;

  constructor(
    private readonly book: WorkbookEditor,
    place: Pick<RowPlace, 'sheet' | 'row'>,
    readonly column: number,
  ) {
    const sheet = book.sheets.find(({ name }) => name === place.sheet);
    if (!sheet) throw new Refusal('damaged');
    this.sheet = sheet;
    this.row = place.row;
  }

  get cell() {
    return this.sheet.cell(this.row, this.column);
  }

  get address(): string {
    return addressOf(this.row, this.column);
  }

  get formula(): string | undefined {
    return this.cell?.formula?.text;
  }

  get number(): number | undefined {
    const value = this.cell?.value;
    return typeof value === 'number' ? value : undefined;
  }

  get isBlank(): boolean {
    return this.isOpen && this.number === undefined && !/\d/.test(String(this.cell?.value));
  }

  /** Whether it is ours to fill: it holds neither a formula of the client's nor a remark. */
  get isOpen(): boolean {
    const value = this.cell?.value;
    return this.formula === undefined && (typeof value !== 'string' || PLACEHOLDER.test(value));
  }

  get isInPercent(): boolean {
    return this.book.isInPercent(this.sheet, this.row, this.column);
  }

  /** A number, the text of a formula, or null to empty the cell. */
  write(content: number | string | null): void {
    if (content !== null || this.cell) this.sheet.write(this.row, this.column, content);
  }

  fill(formula: string): void {
    if (this.isOpen) this.write(formula);
  }
}

export function fieldAt(book: WorkbookEditor, place: RowPlace, column: number | null) {
  return column === null ? undefined : new Field(book, place, column);
}
