import { expect, test } from './support/test';

const ROWS = Array.from({ length: 25 }, (_, row) => `C${row},Item ${row},m2,10.00`);
const LIST = { name: 'Rates.csv', content: ['code,description,unit,price', ...ROWS].join('\n') };

test('a list that another screen covers draws no more rows', async ({ page, app, user }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await page.goto('./');
  await app.pricelists.import(LIST);
  await app.home.openPricelists();
  await user.tap('Rates');
  await user.tap('Item 0');
  await user.seeValue('Description', 'Item 0');
  await user.type('Description', 'Renamed');

  const drawn = await page.getByText(/^Item \d+$/).count();
  expect(drawn).toBeGreaterThan(0);
  expect(drawn).toBeLessThan(ROWS.length - 5);
});
