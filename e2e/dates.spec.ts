import { workbookRows } from '../test/acceptance/files';
import { expect, test } from './support/test';

test.describe('in Sydney on New Year’s morning, while UTC is still in the old year', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('an estimate takes the date and year on the wall', async ({ page, user }) => {
    await page.clock.setSystemTime('2027-01-01T08:00:00+11:00');
    await page.goto('./?/settings/numbering');
    await user.type('Next estimate number', '40');
    await user.tap('Save');
    await user.tap('New estimate');
    await user.type('Client name', 'Ann Lee');
    await user.tap('Start estimate');
    await user.field('Description').waitFor();

    await page.goto('./');
    await user.tap('Ann Lee · today');
    await user.see('E-2027-0040 · Jan 1, 2027');
  });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a start date stays put however often it is saved', async ({ page, user }) => {
      const startDate = page.getByLabel('Start date', { exact: true });
      await page.goto('./');
      await user.tap('Try with sample data');
      await user.tap('Sample bathroom refit');
      await user.tap('Edit project');
      await startDate.fill('2026-03-01');

      for (let saves = 0; saves < 3; saves++) {
        await user.tap('Save');
        await user.see('Mar 1, 2026');
        await user.tap('Edit project');
        await expect(startDate).toHaveValue('2026-03-01');
      }
    });

    test('so does the date of an estimate, in its export too', async ({ page, user, app }) => {
      const date = page.getByLabel('Date', { exact: true });
      await page.goto('./');
      await app.home.startEstimate({ client: 'Ann Lee', project: 'Hall' });
      await app.editor.writeLine({ description: 'Tiling', quantity: '2', price: '40' });
      await user.tap(/Edit details$/);
      await date.fill('2026-03-01');

      for (let saves = 0; saves < 3; saves++) {
        await user.tap('Save');
        await user.tap(/Edit details$/);
        await expect(date).toHaveValue('2026-03-01');
      }
      await user.tap('Save');
      const { bytes } = await app.editor.shareAsExcel();
      expect(workbookRows(bytes).flat().join()).toContain('Mar 1, 2026');
    });
  });
}
