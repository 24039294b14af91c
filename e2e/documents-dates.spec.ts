import { readWorkbook } from '@test/workbook';

import { expect, test } from './support/test';

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the workbook has the date that was picked', async ({ page, user, app }) => {
      await page.goto('./');
      await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
      await app.editor.writeLine({ description: 'Tiling', quantity: '1', price: '40' });
      await user.tap(/Edit details$/);
      await page.getByLabel('Date', { exact: true }).fill('2026-03-01');
      await user.tap('Save');

      const { bytes } = await app.editor.shareAsExcel();
      expect(readWorkbook(bytes).texts.join()).toContain('Date: Mar 1, 2026');
    });
  });
}
