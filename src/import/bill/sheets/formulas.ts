import type { BillPercentage } from '@/domain/bills/bill';
import type { RowPlace } from '@/domain/bills/workbook-layout';
import type { Pace } from '@/pacing/pace';
import { editWorkbook, type WorkbookEditor } from '@/spreadsheet/edit/editor';
import type { XmlCell } from '@/spreadsheet/edit/sheet-xml';
import { Refusal } from '@/spreadsheet/read/refusal';

import { isCounted, type Item } from './lines';

const MOST_CELLS_FOLLOWED = 500_000;

const rowKey = ({ sheet, row }: Pick<RowPlace, 'sheet' | 'row'>) => `${sheet}!${row}`;

/** Opens the formulas on first use. It gives nothing for a file that has none, or is too large. */
export type OpenFormulas = () => Promise<Formulas | undefined>;

/** Opening takes several times as long as reading the cells, so only a bill in doubt pays for it. */
export function formulasOf(xlsx: Uint8Array | null, pace: Pace): OpenFormulas {
  let opened: Promise<Formulas | undefined> | undefined;
  const open = async () => {
    if (!xlsx) return undefined;
    try {
      return new Formulas(await editWorkbook(xlsx, () => pace()), () => pace());
    } catch (error) {
      if (error instanceof Refusal) return undefined;
      throw error;
    }
  };
  return () => (opened ??= open());
}

/** What the formulas of an .xlsx tell where its figures do not. */
export class Formulas {
  private followed = 0;

  constructor(
    private readonly book: WorkbookEditor,
    private readonly pace: Pace,
  ) {}

  /** The file with the results that a spreadsheet would have stored, and some programs leave out. */
  withResults(): Promise<Uint8Array> {
    return this.book.save(this.pace);
  }

  textAt(place: RowPlace, column: number | null): string | undefined {
    return this.cellAt(place, column)?.formula?.text;
  }

  /** Gives each percentage the items that its formula reaches, through any sums on the way. */
  async findBases(percentages: BillPercentage[], items: Item[], sums: RowPlace[]): Promise<void> {
    const itemRows = new Set(items.map(({ cell }) => rowKey(cell!)));
    const sumRows = new Set(sums.map(rowKey));
    for (const percentage of percentages) {
      const place = percentage.cell!;
      const start = this.cellAt(place, place.columns.amount);
      const reached = start?.formula && (await this.follow(start, itemRows, sumRows));
      if (!reached) continue;
      // In (total - provisional sum) * 5%, the row that is reached twice is taken off.
      const subtracts = /[\d)] ?-/.test(start.formula!.text);
      const base = items.slice(0, items.indexOf(percentage)).filter((item) => {
        const times = reached.get(rowKey(item.cell!)) ?? 0;
        return isCounted(item) && times > 0 && !(subtracts && times === 2);
      });
      if (base.length > 0) percentage.baseKeys = base.map(({ key }) => key);
    }
  }

  /** By row, how many formulas read an item. Undefined where a sum on the way has no formula. */
  private async follow(start: XmlCell, itemRows: Set<string>, sumRows: Set<string>) {
    const keyOf = ({ sheet, row }: XmlCell) => rowKey({ sheet: sheet.name, row });
    const reached = new Map<string, number>();
    const formulas = new Set([start]);
    for (const cell of formulas) {
      const read = new Set<string>();
      for (const { sheet, area } of this.book.calculator.inputsOf(cell)) {
        const isSum = area.top === area.bottom && sumRows.has(`${sheet.name}!${area.top}`);
        if (isSum && !sheet.cell(area.top, area.left)?.formula) return undefined;
        this.followed += sheet.visit(area, (input) => {
          const key = keyOf(input);
          if (key !== keyOf(start) && itemRows.has(key)) read.add(key);
          else if (input.formula) formulas.add(input);
        });
        if (this.followed > MOST_CELLS_FOLLOWED) return undefined;
      }
      for (const key of read) reached.set(key, (reached.get(key) ?? 0) + 1);
      await this.pace();
    }
    return reached;
  }

  private cellAt({ sheet, row }: RowPlace, column: number | null): XmlCell | undefined {
    if (column === null) return undefined;
    return this.book.sheets.find(({ name }) => name === sheet)?.cell(row, column);
  }
}
