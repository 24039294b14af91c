import { readFileSync } from 'node:fs';

import { expect, test } from './support/test';

const csv = (name, ...rows) => ({ name, content: rows.join('\n') });
const fixture = (name) => ({ name, content: readFileSync(`test/pricelists/${name}`) });

test.beforeEach(({ page }) => page.goto('./?/pricelists'));

test('tax, currency and discount are settled once, and a renamed column is asked about', async ({
  page,
  user,
}) => {
  const merchant = (year, price) =>
    csv(
      'merchant.csv',
      'All prices include 20% VAT',
      `Code;Description;Unit;Min qty;Price ${year} (CHF);Discount`,
      `A1;Copper pipe 15 mm;m;1;${price};45`,
      'A1;Copper pipe 15 mm;m;100;9.60;45',
      'A2;Cement 25 kg;bag;1;7.20;',
    );
  const confirm = page.getByRole('button', { name: 'Confirm' });

  await user.tapAndPick('Import', merchant(2026, '12.00'));
  await user.tap('Import as materials');
  await expect(confirm).toBeDisabled();
  await user.tap('They include 20%');
  await user.tap('Enter the exchange rate');
  await user.type('1 CHF is worth', '0.9');
  await user.tap('Done');
  await user.tap('Keep them');
  await user.see('4.95');
  await user.see('List 9.00');
  await user.tap('Confirm');
  await user.tap('Merchant');

  await user.tapAndPick('Re-import', merchant(2027, '13.20'));
  await expect(confirm).toBeDisabled();
  await user.tap('Use E · Price 2027 (CHF)');
  await user.see(/Price 4\.95 → 5\.45/);
});

test('of two sheets with the same items, one is chosen', async ({ user }) => {
  await user.tapAndPick('Import', fixture('sheet-per-price.xlsx'));
  await user.tap('Trade');
  await user.see('0.85');
});

test('a second tap on Confirm does not cancel the save', async ({ page, user }) => {
  const rows = Array.from({ length: 20_000 }, (_, at) => `Fitting ${at};u;${at},50`);
  await user.tapAndPick('Import', csv('long.csv', 'description;unit;price', ...rows));
  await user.see('Accepted 20,000');
  const { x, y, width, height } = await page.getByRole('button', { name: 'Confirm' }).boundingBox();
  await user.tap('Confirm');
  await user.see('Saving the list…');
  const cancel = await page.getByRole('button', { name: 'Cancel' }).boundingBox();
  expect(cancel.x + cancel.width).toBeLessThanOrEqual(x);
  await page.mouse.click(x + width / 2, y + height / 2);
  await user.see('20,000 items');
});
