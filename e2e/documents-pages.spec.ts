// How a long estimate falls over its pages, at each length across a page's turn.
import { expect, test } from '@playwright/test';

import { toHtml } from '@/export/html/html';
import { buildPrintable } from '@/export/printable/build';
import { toSheet } from '@/export/workbook/workbook';
import { createLocale } from '@/i18n/locale';
import { writeXlsx } from '@/spreadsheet/write/xlsx';

import { EXAMPLE_CONTEXT, exampleEstimate } from '../scripts/lib/example-estimate';
import { pagesOf, throughLibreOffice } from './support/office';

const printables = [5, 6, 7, 8].flatMap((rooms) =>
  ['GB', 'US'].map((region) =>
    buildPrintable(exampleEstimate({}, rooms), EXAMPLE_CONTEXT, createLocale('en', region)),
  ),
);

function expectGoodPages(pages) {
  const count = (page, pattern) => page.match(pattern)?.length ?? 0;
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) => {
    expect(page).toMatch(new RegExp(`${index + 1} ?/ ?${pages.length}`));
    if (/^ *0\d{3} /m.test(page)) expect(page).toMatch(/Code +Description/);
    expect(count(page, /Includes carting/g)).toBe(count(page, /Remove bath/g));
    expect(count(page, /Subtotal/g)).toBe(count(page, /Deposit +30/g));
  });
}

test.describe.configure({ timeout: 240_000 });

test('a PDF repeats the header, and keeps each line and the totals whole', async ({ page }) => {
  for (const printable of printables) {
    await page.setContent(toHtml(printable, null));
    expectGoodPages(pagesOf(await page.pdf({ preferCSSPageSize: true })));
  }
});

test('so does a printed workbook', async () => {
  const workbooks = await Promise.all(printables.map((each) => writeXlsx(toSheet(each, null))));
  throughLibreOffice(workbooks, 'pdf').map(pagesOf).forEach(expectGoodPages);
});
