import { parseDecimal } from '@/domain/numbers/decimal';
import type { DecimalMark } from '@/domain/numbers/typed-number';
import { plainDigits } from '@/spreadsheet/read/cell-text';
import type { Cell, Row } from '@/spreadsheet/read/cells';

import type { DecimalQuestion } from '../../../table/number-column';
import { digitsWithMark, readWrittenNumber } from '../../../table/number-text';

const SCALES = [1, 10, 100, 1_000, 10_000];
/** No bill has such a figure, and arithmetic on it could overflow. */
const LARGEST = 1e20;
const ENOUGH_PROOF = 200;

/** Reads a sheet's figures. Unlike a pricelist's, they may be zero or negative. */
export class Figures {
  /** The first number met whose shape allows two readings, if nothing settles it. */
  question: DecimalQuestion | null = null;
  private provenMark: DecimalMark | null | undefined;

  /** The numbers of these rows and columns may prove the decimal mark. */
  constructor(
    private readonly chosenMark: DecimalMark | undefined,
    private readonly rows: Row[],
    private readonly columns: number[],
  ) {}

  /** As an integer with that many decimals. Null for an empty cell, words, a date or a percentage. */
  read(cell: Cell | undefined, decimals: number, row: number): number | null {
    if (typeof cell === 'number') return scaled(cell, decimals);
    if (cell === undefined || cell === '') return null;
    if (typeof cell === 'object') {
      return cell.format.kind === 'number' ? scaled(cell.value, decimals) : null;
    }
    const text = cell.trim();
    const written = readWrittenNumber(text);
    if (!written) return null;
    let { digits } = written;
    if (written.ambiguous) {
      const mark = this.chosenMark ?? this.prove();
      const reading = (each: DecimalMark) => String(Number(digitsWithMark(written, each)));
      if (mark) digits = digitsWithMark(written, mark);
      else this.question ??= { row, text, readings: { '.': reading('.'), ',': reading(',') } };
    }
    return scaled(written.negative ? -Number(digits) : Number(digits), decimals);
  }

  /** The decimal mark of the sheet's other numbers, if they agree on one. */
  private prove(): DecimalMark | null {
    if (this.provenMark !== undefined) return this.provenMark;
    const marks: DecimalMark[] = [];
    for (const { cells } of this.rows) {
      for (const column of this.columns) {
        const cell = cells[column];
        const written =
          typeof cell === 'string' && /[.,]/.test(cell) && readWrittenNumber(cell.trim());
        if (written && written.mark && !written.ambiguous) marks.push(written.mark);
      }
      if (marks.length >= ENOUGH_PROOF) break;
    }
    return (this.provenMark = new Set(marks).size === 1 ? marks[0]! : null);
  }
}

export function scaled(value: number, decimals: number): number | null {
  if (!(value < LARGEST && value > -LARGEST)) return null;
  const product = value * SCALES[decimals]!;
  const nearest = Math.round(product);
  // Only near a half can the float's error decide the rounding.
  if (product - nearest < 0.49 && nearest - product < 0.49) return nearest + 0;
  return Math.sign(value) * Number(parseDecimal(plainDigits(Math.abs(value)), decimals));
}
