import { expect, test } from './support/test';
import { typeQuickly } from './support/type-quickly';

const ITEMS = Array.from({ length: 16 }, (_, row) => `Item ${String.fromCharCode(65 + row)}`);
const LIST = {
  name: 'Rates.csv',
  content: ['description,unit,price', ...ITEMS.map((item) => `${item},m2,10.00`)].join('\n'),
};

test('quantities typed down a table at 15 ms a key are all stored', async ({ page, app, user }) => {
  await page.goto('./');
  await app.pricelists.import(LIST);
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await app.editor.pick(...ITEMS);
  await app.editor.seeFigure('Total', '$160.00');
  // Low enough for the last rows not to be drawn yet.
  await page.setViewportSize({ width: 1280, height: 640 });
  await user.restart();

  await user.field('Quantity of Item A').click();
  await typeQuickly(page, ITEMS.map((_, row) => `${40 + row}\n`).join(''));
  await app.editor.seeFigure('Total', '$7,600.00');
  await page.setViewportSize({ width: 1280, height: 1600 });
  await user.restart();
  for (const [row, item] of ITEMS.entries()) await app.editor.seeQuantity(item, `${40 + row}`);
});

test('a form’s numbers are replaced as quickly, after Tab or a tap', async ({
  page,
  app,
  user,
}) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await user.type('Description', 'Tiling');
  await user.type('Unit price', '15');
  await user.field('Quantity').tap();
  await typeQuickly(page, '48');
  await user.seeValue('Quantity', '48');

  await user.field('Unit price').focus();
  await page.keyboard.press('Shift+Tab');
  await typeQuickly(page, '\t25');
  await user.seeValue('Unit price', '25');
});

test('a NUL in a text drops nothing after it', async ({ page, app, user }) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await user.field('Description').focus();
  await page.keyboard.insertText('Wall\0 tiles\vand grout');
  await user.seeValue('Description', 'Wall tiles and grout');
  await user.tap('Done');
  await user.restart();
  await expect(page.getByText('Wall tiles and grout')).toBeVisible();
});
