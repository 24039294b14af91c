import { workbookRows } from '../test/acceptance/files';
import { catchDownload, expect, test } from './support/test';

test.use({ hasTouch: false });

function keyboardOf(page) {
  async function tabTo(role, name) {
    const target = page.getByRole(role, { name, exact: true }).last();
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 200; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reaches ${name}`);
  }
  return {
    async press(name) {
      await tabTo('button', name);
      await page.keyboard.press('Enter');
    },
    async type(name, text) {
      await tabTo('textbox', name);
      await page.keyboard.press('ControlOrMeta+A');
      await page.keyboard.type(text);
    },
  };
}

for (const viewport of [
  { width: 1280, height: 800 },
  { width: 768, height: 1024 },
]) {
  test(`at ${viewport.width} px a job is priced in a table, by keyboard alone`, async ({
    page,
    user,
  }) => {
    const keys = keyboardOf(page);
    await page.setViewportSize(viewport);
    await page.goto('./');
    await keys.press('Try with sample data');
    await user.see('Recently edited');
    await keys.press('New estimate');
    await keys.type('Client name', 'Client A');
    await keys.press('Start estimate');

    const table = page.getByRole('table');
    await expect(table.getByRole('columnheader')).toHaveText([
      'Description',
      'Quantity',
      'Unit price',
      'Amount',
    ]);
    const search = page.getByRole('textbox', { name: 'Search items' });
    const [tableBox, searchBox] = [await table.boundingBox(), await search.boundingBox()];
    expect(searchBox.x).toBeGreaterThan(tableBox.x + tableBox.width);

    await keys.type('Search items', 'wall tiling');
    await keys.press(/^Wall tiling, 30/);
    await keys.type('Quantity of Wall tiling, 30 × 60', '12.5');
    await keys.type('Unit price of Wall tiling, 30 × 60', '40');
    await keys.press(/^Discount and tax/);
    await keys.type('Sales tax', '20');
    await expect(table.getByRole('row').last().getByRole('cell').last()).toHaveText('500.00');

    await keys.press('Share');
    const { bytes } = await catchDownload(page, () => keys.press(/^Excel/));
    expect(
      workbookRows(bytes)
        .findLast(([label]) => /^Total/.test(label))
        .at(-1),
    ).toBe(600);
  });
}

test('Tab follows the order on screen in a list that has been scrolled', async ({ page, user }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap(/Pricelists/);
  await user.tap(/^Sample services/);
  await page.getByRole('button', { name: /^Remove wall tiles/ }).hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('button', { name: /^Remove wall tiles/ })).toBeHidden();

  const tops = () =>
    page
      .getByRole('button', { name: /\d\.\d\d/ })
      .evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
  await expect(async () => {
    const found = await tops();
    expect(found.length).toBeGreaterThan(8);
    expect(found).toEqual(found.toSorted((a, b) => a - b));
  }).toPass();
});
