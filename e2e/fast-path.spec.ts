import { SERVICES, workbookRows } from '../test/acceptance/files';
import { expect, test } from './support/test';

test('a three-line estimate for a new client is shared within 9 taps of Home', async ({
  page,
  app,
  user,
}) => {
  await page.goto('./');
  await app.pricelists.import(SERVICES);
  await app.home.isShown();
  // The page does the counting, and a field without the cursor in it costs a tap too.
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  const typeIn = async (label, text, key) => {
    const field = user.field(label);
    if (!(await field.evaluate((input) => input === document.activeElement))) await field.click();
    await page.keyboard.type(text);
    if (key) await page.keyboard.press(key);
  };

  await user.tap('New estimate');
  await typeIn('Client name', 'Client A');
  await user.tap('Start estimate');
  await app.editor.pick('Wall tiling', 'Skirting', 'Door fitting');
  await typeIn('Quantity of Wall tiling', '12.5', 'Enter');
  await typeIn('Quantity of Skirting', '8', 'Enter');
  await typeIn('Quantity of Door fitting', '2');
  const { bytes } = await app.editor.shareAsExcel();
  await user.see('Sent');

  const total = workbookRows(bytes).findLast(([label]) => /^Total/.test(label));
  expect(total.at(-1)).toBe(728);
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(9);
});
