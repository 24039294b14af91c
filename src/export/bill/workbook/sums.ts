import type { SumRow } from '@/domain/bills/workbook-layout';
import { DECIMALS, decimalText, HUNDRED_PERCENT, ONE_PRICE } from '@/domain/numbers/decimal';
import type { Pace } from '@/pacing/pace';
import type { WorkbookEditor } from '@/spreadsheet/edit/editor';
import { tidy } from '@/spreadsheet/edit/values';

import { type AmountAdder, amountColumns, type Part, type Placed } from './amounts';
import { Field } from './cells';

const PARTS: Part[] = ['whole', 'material', 'labour'];

const fieldsOf = (book: WorkbookEditor, sum: SumRow, part: Part) =>
  amountColumns(sum.columns, part).map((column) => new Field(book, sum, column));

/** Gives a formula to each total that is blank or a typed figure, which would else be out of date. */
export async function writeSums(
  book: WorkbookEditor,
  sums: readonly SumRow[],
  items: Placed[],
  adder: AmountAdder,
  decimals: number,
  pace: Pace,
): Promise<void> {
  const places = new Map(items.map(({ key }, at) => [key, at]));
  const isWanted = wantedFields(book, sums);
  // All are decided before any is written, since the rules look at what the client wrote.
  const formulas: [Field, string | null][] = [];
  for (const part of PARTS) {
    let [net, taxes]: [Field | undefined, Field[]] = [undefined, []];
    for (const sum of sums) {
      const [field, second] = fieldsOf(book, sum, part);
      if (!field || second || !sum.covers) continue;
      if (sum.kind === 'net') [net, taxes] = [field, []];
      const base = net?.sheet === field.sheet ? net : undefined;
      const rate = rateOf(sum, field, base);
      if (sum.kind === 'tax' && (rate !== undefined || !field.isOpen)) taxes.push(field);
      if (!isWanted(field, sum) || (part !== 'whole' && sum.kind !== 'net' && field.isBlank))
        continue;

      const covered = items.slice(
        places.get(sum.covers.first),
        (places.get(sum.covers.last) ?? -1) + 1,
      );
      const counted = covered.filter(
        (item) => sum.countsOptions || item.kind === 'percentage' || item.role === 'counted',
      );
      const before =
        sum.kind !== 'net' && base ? base.address : adder.formula(counted, part, sum.sheet);
      const tax = before && rate && `ROUND(${before}*${rate},${decimals})`;
      const added = taxes.length > 0 ? taxes.map(({ address }) => address).join(',') : tax;
      const formula = { net: before, tax, gross: before && added && `SUM(${before},${added})` }[
        sum.kind
      ];
      if (formula || !field.isBlank) formulas.push([field, formula || null]);
      await pace();
    }
  }
  for (const [field, formula] of formulas) field.write(formula);
}

/** The rate of tax as part of a formula: as the row states it, or as its typed figure shows. */
function rateOf(
  { kind, taxRate }: SumRow,
  field: Field,
  net: Field | undefined,
): string | undefined {
  const share = (field.number ?? 0) / (net?.number ?? 0) - Number(kind === 'gross');
  const rate = taxRate ?? Math.round((share * HUNDRED_PERCENT) / 10) * 10;
  const isKnown = kind !== 'net' && (taxRate !== null || (rate > 0 && rate < HUNDRED_PERCENT));
  return isKnown ? `${decimalText(rate, DECIMALS.percent)}%` : undefined;
}

/** A cell may be blank on purpose: beside a heading, or inside a sum that would then count twice. */
function wantedFields(book: WorkbookEditor, sums: readonly SumRow[]) {
  const all = sums.map((sum) => ({
    sum,
    fields: PARTS.flatMap((part) => fieldsOf(book, sum, part)),
  }));
  const filledRecaps = new Set(
    all
      .filter(
        ({ sum, fields }) =>
          sum.isRecap &&
          fields.some((field) => field.formula !== undefined || field.number !== undefined),
      )
      .map(({ sum }) => sum.sheet),
  );
  const ranges = all
    .flatMap(({ fields }) =>
      fields.flatMap(({ cell }) =>
        cell?.formula && !/SUBTOTAL|SUMIF/i.test(cell.formula.text)
          ? book.calculator.inputsOf(cell)
          : [],
      ),
    )
    .filter(({ area }) => area.top < area.bottom);
  const sumRows = new Set(sums.map(({ sheet, row }) => `${sheet}!${row}`));
  return (field: Field, { isRecap, countsOptions, sheet: name }: SumRow) => {
    if (!field.isBlank) return field.isOpen;
    if (countsOptions || (isRecap && filledRecaps.has(name))) return false;
    const { row, column } = field;
    return !ranges.some(({ sheet, area }) => {
      const isInside =
        sheet === field.sheet &&
        area.top <= row &&
        row <= area.bottom &&
        area.left <= column &&
        column <= area.right;
      let holdsAmounts = false;
      if (!isInside) return false;
      sheet.visit(area, (cell) => {
        holdsAmounts ||=
          !sumRows.has(`${name}!${cell.row}`) &&
          (cell.formula !== undefined || typeof cell.value === 'number');
      });
      return holdsAmounts;
    });
  };
}

/** What the workbook shows as its total before tax, scaled like a price. */
export function shownNet(
  book: WorkbookEditor,
  sums: readonly SumRow[],
  decimals: number,
): bigint | null {
  const fields = sums
    .filter(({ isInTotal }) => isInTotal)
    .flatMap((sum) => fieldsOf(book, sum, 'whole'));
  const total = fields.reduce((sum, { number }) => sum + (number ?? NaN), 0);
  const smallestUnits = Math.round(tidy(total * 10 ** decimals));
  if (fields.length === 0 || !Number.isFinite(smallestUnits)) return null;
  return BigInt(smallestUnits) * BigInt(ONE_PRICE / 10 ** decimals);
}
