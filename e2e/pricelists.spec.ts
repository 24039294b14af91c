import * as XLSX from 'xlsx';

import { expect, test } from './support/test';

const csv = (name, ...rows) => ({ name, content: rows.join('\n') });

const LONG_LIST = csv(
  'merchant.csv',
  'code;description;unit;price;category',
  ...Array.from({ length: 20_000 }, (_, n) => `C${n};Fitting no. ${n};u;${n},50;Range ${n % 400}`),
);

test.beforeEach(({ page }) => page.goto('./?/pricelists'));

test('a list is imported, edited, re-imported and exported', async ({ page, user }) => {
  const header = 'Code;Description;Unit;Price';
  await user.tapAndPick(
    'Import',
    csv('yard.csv', header, '0045;Sand;kg;0,0345', '2;Lime;u;20,00', '3;Door;u;POA'),
  );
  await user.tap('Materials');
  await user.see('Row 2 · unknown unit “kg”');
  await user.tap('Keep them');
  await user.see('Row 4 · price is not a number “POA”');
  await user.tap('Confirm');
  await user.tap('Yard');

  await user.tap('Add item');
  await user.type('Description', 'Delivery');
  await user.type('Price', '35');
  await user.tap('Save');
  await user.tapAndPick(
    'Re-import',
    csv('yard-2.csv', header, '0045;Sand;kg;0,0375', '4;Clay;u;9,00'),
  );
  await user.see('0045 · Price 0.0345 → 0.0375');
  await user.tap('Gone 1');
  await user.see('Lime');
  await user.tap('Confirm');
  await user.see('Materials · 3 items');

  await page.reload();
  await user.tap('More actions');
  const { bytes } = await user.tapAndReceive('Share as Excel');
  const [sheet] = Object.values(XLSX.read(bytes).Sheets);
  expect(XLSX.utils.sheet_to_json(sheet)).toEqual([
    { Code: '0045', Description: 'Sand', Unit: 'kg', Price: 0.0375 },
    { Description: 'Delivery', Unit: 'each', Price: 35 },
    { Code: '4', Description: 'Clay', Unit: 'each', Price: 9 },
  ]);
});

test('20,000 rows: a cancelled save leaves nothing, and a finished one is searchable', async ({
  page,
  user,
}) => {
  await user.tapAndPick('Import', LONG_LIST);
  await user.see('Accepted 20,000');
  expect(await page.getByText(/^Fitting no/).count()).toBeLessThan(60);

  // From inside the page, so that the tap cannot come after the save has finished.
  const cancelled = page.waitForFunction(() => {
    if (!document.body.innerText.includes('Saving the list')) return false;
    const buttons = [...document.querySelectorAll('button')];
    buttons.findLast(({ textContent }) => textContent === 'Cancel').click();
    return true;
  });
  await user.tap('Confirm');
  await cancelled;
  await user.see('Accepted 20,000');
  await page.reload();
  await user.tap('Close');
  await page.goto('./?/pricelists');
  await user.see('No pricelists yet');

  await user.tapAndPick('Import', LONG_LIST);
  await user.tap('Confirm');
  await user.tap('20,000 items');
  await user.type('Search items', '19999 FITT');
  await user.see('19,999.50');
  await user.tap('Clear search');

  await user.tap('All categories');
  await user.type('Search categories', '399');
  await user.tap('Range 399');
  await user.see('Fitting no. 799');
  await page.getByText('Fitting no. 799', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByText('Fitting no. 19999')).toBeVisible({ timeout: 200 });
  }).toPass();
});
