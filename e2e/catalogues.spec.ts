import * as XLSX from 'xlsx';

import { WHOLESALER } from '../test/catalogues';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow', locale: 'en-IE' });

function oldExcel(rows) {
  const book = XLSX.utils.book_new();
  XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows));
  return XLSX.write(book, { bookType: 'biff8', type: 'buffer' });
}

test('DATANORM, .xls and an old CSV file are imported offline, by code that a launch does not load', async ({
  page,
  user,
}) => {
  await page.goto('./?/pricelists');
  await user.see('No pricelists yet');
  const scripts = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  expect(await scripts()).not.toContain('sheetjs');
  // What two scripts share would be a third, which every launch loads.
  expect(await scripts()).not.toContain('__common');
  await user.goOffline();

  await user.tapAndPick(
    'Import',
    Object.entries(WHOLESALER).map(([name, content]) => ({ name, content })),
  );
  await user.see('Dübel 8 mm');
  await user.tap('Product groups');
  await user.tap('Befestigung');
  await user.tap('Done');
  await user.tap('Confirm');
  await user.see('2 items imported');

  const rows = [
    ['Code', 'Description', 'Unit', 'Price'],
    ['A1', 'Türzarge', 'u', 49.9],
  ];
  await user.tapAndPick('Import', { name: 'doors.xls', content: oldExcel(rows) });
  await user.see('Türzarge');
  await user.tap('Confirm');
  await user.see('1 item imported');
  expect(await scripts()).toContain('sheetjs');

  const csv = Buffer.from(rows.map((row) => row.join(';')).join('\n'), 'latin1');
  await user.tapAndPick('Import', { name: 'doors.csv', content: csv });
  await user.see('Türzarge');

  await page.goto('./?/pricelists');
  await user.tap('2 items');
  await user.type('Search items', 'kupfer');
  await user.see('6.00');
});
