import type { Pace } from '@/pacing/pace';

import { evaluate } from './evaluate';
import {
  type Area,
  type Formula,
  moved,
  type NamedTable,
  readFormula,
  type Reference,
} from './formula';
import type { SheetXml, XmlCell } from './sheet-xml';
import { CellError, type Grid, Uncalculable, type Value } from './values';

export interface Names {
  /** By `sheet!name` in lower case. The sheet is empty for a name of the whole workbook. */
  definitions: Map<string, string>;
  tables: NamedTable[];
}

/** How many cells may be looked at, in one range and in all. Formulas beyond that lose their results. */
const MOST_CELLS = { range: 300_000, all: 30_000_000 };

/** A longer range is taken for whole columns or rows. */
const LONGEST = { rows: 20_000, columns: 256 };

/** Brings the stored results of formulas up to date, which previews and mail programs show. */
export class Calculator {
  private readonly byName: Map<string, SheetXml>;
  private readonly states = new Map<XmlCell, 'waiting' | 'done'>();
  private looked = 0;

  constructor(
    private readonly sheets: SheetXml[],
    private readonly names: Names,
  ) {
    this.byName = new Map(sheets.map((sheet) => [sheet.name.toLowerCase(), sheet]));
  }

  /** Returns how many formulas have no result. A result that may be out of date is removed. */
  async run(pace: Pace): Promise<number> {
    const { states } = this;
    const formulas = this.sheets.flatMap((sheet) => sheet.formulas).filter((cell) => cell.formula);
    for (const [index, first] of formulas.entries()) {
      // A stack of our own, since a running total is a chain of thousands of formulas.
      const stack = [first];
      for (let cell = stack.at(-1); cell; cell = stack.at(-1)) {
        const state = states.get(cell);
        if (state === undefined) {
          states.set(cell, 'waiting');
          this.visitInputs(
            cell,
            (input) => input.formula && !states.has(input) && stack.push(input),
          );
        } else {
          if (state === 'waiting') this.update(cell);
          states.set(cell, 'done');
          stack.pop();
        }
        const rest = pace(index / formulas.length);
        if (rest) await rest;
      }
    }
    return formulas.filter(({ value }) => value === undefined).length;
  }

  /** The ranges that a cell's formula reads. */
  inputsOf(cell: XmlCell): { sheet: SheetXml; area: Area }[] {
    const references = cell.formula ? this.formulaOf(cell).references : [];
    return references.flatMap((reference) => this.place(reference, cell) ?? []);
  }

  private update(cell: XmlCell): void {
    const { term, isOpaque } = this.formulaOf(cell);
    let isStale = cell.value === undefined || (isOpaque && !(cell.value instanceof CellError));
    let isCircular = false;
    const isWhole = this.visitInputs(cell, (input) => {
      isStale ||= input.isChanged === true;
      isCircular ||= this.states.get(input) === 'waiting';
    });
    if (!isStale && !isCircular && isWhole) return;
    const { array } = cell.formula!;
    const fillsMany = array && (array.top < array.bottom || array.left < array.right);
    let value: Value | undefined;
    try {
      const read = (reference: Reference) => this.read(reference, cell);
      if (isWhole && !isCircular && !fillsMany)
        value = evaluate(term, { read, isArray: Boolean(array) });
    } catch (error) {
      if (!(error instanceof Uncalculable || error instanceof RangeError)) throw error;
    }
    if (value !== cell.value || value === undefined) cell.sheet.setValue(cell, value);
  }

  /** Returns false once too many cells have been looked at. */
  private visitInputs(cell: XmlCell, visitor: (input: XmlCell) => void): boolean {
    for (const { sheet, area } of this.inputsOf(cell)) {
      if (this.looked > MOST_CELLS.all) return false;
      this.looked += sheet.visit(area, visitor);
    }
    return true;
  }

  private read(reference: Reference, from: XmlCell): Grid {
    const place = this.place(reference, from);
    if (!place) throw new Uncalculable();
    const { sheet, area } = place;
    const cut = (size: number, used: number, most: number) =>
      size > most ? Math.max(1, Math.min(size, used)) : size;
    // Whole columns and rows end with the sheet's last cell.
    const height = cut(area.bottom - area.top + 1, sheet.lastRow - area.top + 1, LONGEST.rows);
    const width = cut(
      area.right - area.left + 1,
      sheet.lastColumn - area.left + 1,
      LONGEST.columns,
    );
    if (height * width > MOST_CELLS.range) throw new Uncalculable();
    const grid: Grid = { width, values: new Array<Value>(height * width).fill(null) };
    const isSubtotal = (cell: XmlCell) => /SUBTOTAL\(/i.test(cell.formula?.text ?? '');
    const skipped = isSubtotal(from) ? (grid.skipped = new Map()) : undefined;
    this.looked += height * width;
    sheet.visit(area, (cell) => {
      if (cell.value === undefined) throw new Uncalculable();
      const at = (cell.row - area.top) * width + cell.column - area.left;
      grid.values[at] = cell.value;
      if (skipped && isSubtotal(cell)) skipped.set(at, 'subtotal');
      else if (skipped && sheet.isHidden(cell.row)) skipped.set(at, 'hidden');
    });
    return grid;
  }

  private place(reference: Reference, cell: XmlCell) {
    const { row, column, array } = cell.formula!;
    const sheet =
      reference.sheet === '' ? cell.sheet : this.byName.get(reference.sheet.toLowerCase());
    const area = array ? reference.area : moved(reference, cell.row - row, cell.column - column);
    return sheet && area.top >= 1 && area.left >= 0 ? { sheet, area } : undefined;
  }

  private formulaOf({ formula, sheet }: XmlCell): Formula {
    const { text, row, column } = formula!;
    const { definitions, tables } = this.names;
    const holdsCell = ({ sheet: name, area }: NamedTable) =>
      name === sheet.name &&
      row >= area.top &&
      row <= area.bottom + 1 &&
      column >= area.left &&
      column <= area.right;
    return (formula!.read ??= readFormula(text, {
      row,
      definition: (name, owner) =>
        definitions.get(`${owner || sheet.name}!${name}`.toLowerCase()) ??
        definitions.get(`!${name.toLowerCase()}`),
      table: (name) =>
        tables.find((table) => (name ? table.name === name.toLowerCase() : holdsCell(table))),
    }));
  }
}
