import { readWorkbook } from '@test/workbook';

import { newLine } from '@/domain/documents/line';
import { totalLabel } from '@/domain/documents/printable';
import { denominationOf } from '@/domain/numbers/currency';
import { createLocale } from '@/i18n/locale';
import { writeXlsx } from '@/spreadsheet/write/xlsx';

import { EXAMPLE_CONTEXT, exampleEstimate } from '../../scripts/lib/example-estimate';
import { buildPrintable } from './printable/build';
import { toSheet } from './workbook/workbook';

const QUEBEC = {
  vatRate: 14_975,
  taxParts: [
    { name: 'GST', rate: 5_000 },
    { name: 'QST', rate: 9_975 },
  ],
};

test.each([
  ['JPY', 11_270_000, {}, ['1,127', 'VAT 10% 113', '¥1,240'], 1240],
  ['CLP', 11_275_000, {}, ['1,128', 'VAT 10% 113', 'CLP 1,241'], 1241],
  ['KWD', 123_450, {}, ['12.345', 'VAT 10% 1.235', 'KWD 13.580'], 13.58],
  ['CAD', 869_700, QUEBEC, ['86.97', 'GST 5% 4.35', 'QST 9.975% 8.68', 'CA$100.00'], 100],
])('an estimate in %s prints its own decimals', async (currency, unitPrice, tax, texts, total) => {
  const plain = { vatRate: 10_000, discountRate: 0, depositRate: 0 };
  const { header } = exampleEstimate({ ...plain, ...denominationOf(currency), ...tax });
  const lines = [newLine('work', { description: 'Work', unitPrice })];
  const printable = buildPrintable({ header, lines }, EXAMPLE_CONTEXT, createLocale('en', 'US'));

  const printed = printable.totals.map((row) =>
    row.kind === 'tax' ? `${totalLabel(row)} ${row.amount.text}` : row.amount.text,
  );
  expect(printed.map((text) => text.replace(/\s/g, ' '))).toEqual(texts);
  const cell = readWorkbook(await writeXlsx(toSheet(printable, null))).cellOf('Total');
  expect([cell.v, cell.w.replace(/[^\d.,]/g, '')]).toEqual([
    total,
    texts.at(-1).replace(/[^\d.,]/g, ''),
  ]);
});
