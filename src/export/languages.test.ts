import { createLocale } from '@/i18n/locale';

import { EXAMPLE_CONTEXT, exampleEstimate } from '../../scripts/lib/example-estimate';
import { toHtml } from './html/html';
import { buildPrintable } from './printable/build';
import { toSheet } from './workbook/workbook';

test.each([
  ['en', 'GB', 'Estimate', 'VAT 20%', 'Total', 'General"%"'],
  ['es', 'ES', 'Presupuesto', 'IVA 20\u00a0%', 'Total', 'General" %"'],
  ['fr', 'FR', 'Devis', 'TVA 20\u00a0%', 'Total TTC', 'General" %"'],
  ['de', 'DE', 'Angebot', 'MwSt. 20\u00a0%', 'Gesamt brutto', 'General" %"'],
  ['it', 'IT', 'Preventivo', 'IVA 20%', 'Totale', 'General"%"'],
  ['pt', 'BR', 'Orçamento', 'IVA 20%', 'Total', 'General"%"'],
])('an estimate in %s-%s', (language, region, heading, tax, total, rateFormat) => {
  const reader = createLocale(language, region);
  const printable = buildPrintable(exampleEstimate(), EXAMPLE_CONTEXT, reader);

  const html = toHtml(printable, null);
  for (const text of [`lang="${language}"`, heading, tax, total]) expect(html).toContain(text);

  const cells = toSheet(printable, null).rows.flatMap((row) => row.cells);
  expect(cells.map((cell) => cell?.text)).toEqual(expect.arrayContaining([heading, total]));
  expect(cells.find((cell) => cell?.number === '20').style.format).toBe(rateFormat);
});
