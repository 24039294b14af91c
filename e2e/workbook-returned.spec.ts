// The results that a returned workbook stores, against those that LibreOffice works out without them.
import { expect, test } from '@playwright/test';
import { billFile, HEADER, positionsOf, priceAndReturn, sumRow } from '@test/bill-sheets';
import { FORMULA_CASES, formulaWorkbook } from '@test/formula-cases';
import { forOtherPrograms } from '@test/workbooks';
import { read } from 'xlsx';

import { amountOf, sumOf } from '@/domain/numbers/money';
import { editWorkbook } from '@/spreadsheet/edit/editor';

import { billWorkbook } from '../bench/import/bill-workbook';
import { throughLibreOffice, withoutResults } from './support/office';

const POSITIONS = 1_036;

/** The results of the formulas in `written`, as another copy of it has them. */
function results(written, copy = written) {
  const [own, other] = [written, copy].map((bytes) => read(bytes, { sheetStubs: true }).Sheets);
  const shown = ({ t, v, w }) => (t === 'n' ? Number(v.toFixed(6)) : t === 'e' ? w : (v ?? ''));
  return Object.entries(own).flatMap(([name, cells]) =>
    Object.keys(cells)
      .filter((address) => cells[address].f)
      .map((address) => [name, address, shown(other[name][address])]),
  );
}

test('LibreOffice works out the results that a returned workbook stores', async () => {
  test.setTimeout(300_000);
  // Quarters of a unit at these prices make whole cents, so the client's unrounded formulas are sound.
  const prices = Array.from(
    { length: POSITIONS },
    (_, at) => (100 + ((at * 731) % 9_000) * 4) / 100,
  );
  const large = await priceAndReturn(await billWorkbook(POSITIONS), prices);
  const amounts = positionsOf(large.bill).map(({ key, quantity }) =>
    amountOf(quantity, large.bid.entries.get(key).price, 2),
  );
  expect(amounts).toHaveLength(POSITIONS);
  expect(large.net).toBe(Number(sumOf(amounts)) / 100);

  const bare = billFile({
    "Owner's walls": [HEADER, ['1', 'Plaster', 'm2', 1.5], sumRow('Total')],
    Roof: [
      HEADER,
      ['1', 'Tiles', 'm2'],
      sumRow('Subtotal'),
      sumRow('Discount 5%'),
      sumRow('Total'),
    ],
    Summary: [
      ['Section', 'Amount'],
      ["Owner's walls"],
      ['Roof'],
      ['Total'],
      ['VAT 21%'],
      ['Total'],
    ],
  });
  const filled = await priceAndReturn(forOtherPrograms(bare), [10.35, [20, 10]]);
  expect(filled.net).toBe(205.53);

  const formulas = formulaWorkbook(FORMULA_CASES.map(([formula]) => formula));
  const book = await editWorkbook(forOtherPrograms(formulas), () => undefined);
  book.sheets[0].write(1, 0, 10.35);

  const written = [large.bytes, filled.bytes, await book.save(() => undefined)];
  const recalculated = throughLibreOffice(written.map((bytes) => withoutResults(bytes)));
  written.forEach((bytes, at) => expect(results(bytes, recalculated[at])).toEqual(results(bytes)));
});
