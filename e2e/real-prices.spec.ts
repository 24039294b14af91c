import * as XLSX from 'xlsx';

import { expect, test } from './support/test';

const file = (name, ...rows) => ({ name: `${name}.csv`, content: rows.join('\n') });
const RATES = file('Rates', 'code,description,unit,price', 'S1,Wall tiling,m2,60.00');
const TILE_SHOP = file(
  'Tile shop',
  'code,description,unit,price,pack size,EAN',
  'T1,White tile,m2,21.90,1.44,4006381333931',
  'A1,Flexible adhesive,kg,0.85,20,',
);
// Its list prices are the higher ones, and its trade discount turns that round for the tile.
const TRADE_YARD = file(
  'Trade yard',
  'Product code,Description,Unit,List price,Discount %,Pack size,Barcode',
  '7001,Ceramic wall tile white,m2,32.00,45,1.5,4006381333931',
  '7002,Flexible adhesive 25 kg,bag,40.00,45,,',
);

test('from two merchants’ files to the cheaper order', async ({ page, user, app }) => {
  const { home, pricelists, editor, ordering } = app;
  async function importMerchant(merchant, { charge, freeFrom }) {
    await pricelists.preview(merchant);
    await user.tap('Materials');
    await user.tap('Keep them');
    await user.see('Accepted 2');
    await user.tap('Confirm');
    await user.seeNo('Import preview');
    await user.tap(merchant.name.replace('.csv', ''));
    await editor.chooseFromMenu('Kind, supplier and delivery');
    await user.type('Delivery charge', charge);
    await user.type('Free delivery from', freeFrom);
    await user.tap('Save');
    await user.seeNo('Delivery charge');
    await user.tap('Back');
  }

  await page.goto('./');
  await pricelists.import(RATES);
  await home.openPricelists();
  await importMerchant(TILE_SHOP, { charge: '25', freeFrom: '500' });
  await importMerchant(TRADE_YARD, { charge: '30', freeFrom: '450' });
  await user.tap('Back');

  await ordering.startTiledWall();
  await ordering.addIngredient('White tile', { quantity: '1', takes: 'm²', waste: '10' });
  await ordering.addIngredient('Flexible adhesive', { quantity: '4', takes: 'kg', waste: '5' });
  await user.tap('Save');

  await test.step('the barcode finds the tile, whose move alone would cost two deliveries', async () => {
    await editor.seeFigure('As it stands', '$541.04');
    // 21 m² at 17.60, the adhesive at 68.00, and 30.00 and 25.00 to bring them.
    await editor.seeFigure('From Trade yard where possible', '$492.60');
    await user.see('You can save $48.44');
    await editor.seeFigure('To order', '$541.04');
  });

  await test.step('the adhesive is linked from a suggestion, with what a bag holds', async () => {
    await user.tap('Flexible adhesive');
    await user.tap('The same as Flexible adhesive 25 kg?');
    await user.tap('The same thing');
    await user.type('This much of the new one', '1');
    await user.type('Replaces this much', '25');
    await user.tap('Save');
    await user.see('88.00');
    await user.tap('Back');
  });

  await test.step('the dearer adhesive makes delivery free, and one tap takes both', async () => {
    await editor.seeFigure('All from Trade yard', '$457.60');
    await user.tap('Take the cheapest');
    await user.see('Swapped. You save $83.44.');
    await user.tap('Undo');
    await editor.seeFigure('To order', '$541.04');
    await user.tap('Take the cheapest');
    await editor.seeFigure('As it stands, the cheapest', '$457.60');
  });

  await user.tap('Make 1 order');
  await user.tap(/^Trade yard.*Draft/);
  await editor.seeFigure('Total', '$457.60');
  await user.tap('Share');
  await user.tap('Send to supplier');
  await user.type('Delivery address', '1 Mill Lane');
  await user.tap('Show prices');
  await user.tap('Send order');
  const { Sheets, SheetNames } = XLSX.read((await user.tapAndReceive('Excel')).bytes);
  const rows = XLSX.utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1 });
  expect(rows.filter(([code]) => /^700\d$/.test(code)).map((row) => row.slice(-4))).toEqual([
    [21, 'm²', 17.6, 369.6],
    [4, 'bags', 22, 88],
  ]);
});
