import * as XLSX from 'xlsx';

import { expect, test } from './support/test';

const csv = (name, ...rows) => ({
  name: `${name}.csv`,
  content: ['code,description,unit,price,pack size', ...rows].join('\n'),
});
const SERVICES = csv('Rates', 'S1,Wall tiling,m2,60.00,', 'S2,Floor tiling,m2,55.00,');
const TILES = csv('Supplier A', 'T1,White tile,m2,21.90,1.44');
const adhesiveAt = (price) => csv('Supplier B', `A1,Adhesive,kg,${price},20`);

function rowsOf({ bytes }) {
  const { Sheets, SheetNames } = XLSX.read(bytes);
  return XLSX.utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1 });
}

test('from two suppliers’ lists to two orders, a part delivery and a price rise', async ({
  page,
  user,
  app,
}) => {
  test.slow();
  const { home, pricelists, editor, ordering } = app;
  const back = async (times = 1) => {
    for (let done = 0; done < times; done++) await user.tap('Back');
  };
  await page.clock.setSystemTime(new Date(2027, 2, 1, 9));
  await page.goto('./');

  await test.step('import the lists', async () => {
    await pricelists.import(SERVICES);
    await home.openPricelists();
    await user.tapAndPick('Import', TILES);
    await user.tap('Materials');
    await user.tap('Confirm');
    await user.tapAndPick('Import', adhesiveAt('0.85'));
    await user.tap('Materials');
    await user.tap('Keep them');
    await user.see('Accepted 1');
    await user.tap('Confirm');
  });

  await test.step('write a recipe on a service', async () => {
    await user.tap('Rates');
    await user.tap('Wall tiling');
    await user.tap('Recipe: Write recipe');
    await ordering.addIngredient('White tile', { quantity: '1', takes: 'm²', waste: '10' });
    await ordering.addIngredient('Adhesive', { quantity: '4', takes: 'kg', waste: '5' });
    await user.type('Labour cost per m²', '18');
    await user.seeLabelled('Cost per m² $45.66');
    await user.tap('Save');
    await user.see('White tile; Adhesive');
    await user.tap('Close');
    await back(2);
  });

  await test.step('price the job, and write the missing recipe from the review', async () => {
    await home.startEstimate({ client: 'Ann Lee', project: 'Bathroom' });
    await editor.pick('Wall tiling', 'Floor tiling');
    await editor.setQuantity('Wall tiling', '18.4');
    await editor.setQuantity('Floor tiling', '4.2');
    await editor.seeFigure('Total', '$1,335.00');
    await editor.chooseFromMenu('Order materials');
    await ordering.seeNeed({ Needed: '77.28 kg', 'To order': '80 kg' });
    await user.tap('No recipe (1)');
    await user.tap('Floor tiling');
    await ordering.addIngredient('Adhesive', { quantity: '5', takes: 'kg', waste: '5' });
    await user.type('Labour cost per m²', '15');
    await user.tap('Save');
    await user.see('For Wall tiling; Floor tiling');
    await back();
  });

  await test.step('accept it and make the orders', async () => {
    await editor.chooseFromMenu('Mark as sent');
    await user.see('E-2027-0001 · Sent');
    await editor.chooseFromMenu('Mark accepted');
    await user.see('Accepted, so it is read-only');
    await user.tap('Order materials');
    await ordering.seeNeed({ Needed: '20.24 m²', 'To order': '21.6 m²', 'Left over': '1.36 m²' });
    await ordering.seeNeed({ Needed: '99.33 kg', 'To order': '100 kg', 'Left over': '0.67 kg' });
    for (const text of ['15 packs', '473.04', '5 packs', '85.00']) await user.see(text);
    await editor.seeFigure('To order', '$558.04');
    await user.tap('Make 2 orders');
    await user.see('Nothing left to order');
  });

  for (const [supplier, total, figures] of [
    ['Supplier A', '$473.04', ['T1', 'White tile', 'm²', 21.6, 21.9, 473.04]],
    ['Supplier B', '$85.00', ['A1', 'Adhesive', 'kg', 100, 0.85, 85]],
  ]) {
    await test.step(`send the order to ${supplier}`, async () => {
      await user.tap(new RegExp(`^${supplier}.*Draft`));
      await editor.seeFigure('Total', total);
      await user.tap('Share');
      await user.tap('Send to supplier');
      await user.seeValue('Supplier', supplier);
      await user.type('Delivery address', '1 Mill Lane');
      await user.type('Needed by', '03032027');
      await user.tap('Show prices');
      await user.tap('Send order');
      const file = await user.tapAndReceive('Excel');
      const rows = rowsOf(file);
      expect(rows.find((row) => row.includes(figures[0]))).toEqual(expect.arrayContaining(figures));
      expect(JSON.stringify([file.name, rows])).not.toMatch(/Ann Lee|Bathroom/);
      await user.see(/^PO-.* · Sent$/);
      await editor.chooseFromMenu('Mark ordered');
      await user.see('1 line outstanding');
      await back();
    });
  }

  await test.step('take a part delivery', async () => {
    await user.tap(/^Supplier A.*Ordered/);
    await user.tap('Deliveries');
    await user.type('Packs in, White tile', '10');
    await user.see(/7\.2.m² to come/);
    await user.tap('Done');
    await back(2);
    await editor.chooseFromMenu('Duplicate estimate');
    await user.see('You are now in the copy.');
    await page.clock.setSystemTime(new Date(2027, 2, 4, 9));
    await page.goto('./');
    await user.tap('Bathroom');
    await user.see('1 line outstanding · Was due Mar 3, 2027');
    await user.see('Late');
    await user.tap('Show ordered cost');
    await editor.seeFigure('Ordered cost', '$558.04');
    await editor.seeFigure('Accepted total', '$1,335.00');

    await user.tap(/^Supplier B.*outstanding/);
    await user.tap('All arrived');
    await user.see('Everything has arrived');
    await user.tap('Done');
    await expect(page.getByText(/outstanding/).filter({ visible: true })).toHaveCount(1);
    await user.tap(/^Supplier A.*outstanding/);
    await user.seeValue('Packs in, White tile', '10');
    await back(2);
  });

  await test.step('re-import dearer adhesive, and update the draft', async () => {
    await home.openPricelists();
    await user.tap('Supplier B');
    await user.tapAndPick('Re-import', adhesiveAt('0.95'));
    await user.tap('Confirm');
    await user.see('E-2027-0002 · Ann Lee · 2 lines');
    await user.seeNo(/E-2027-0001/);
    await user.seeNo(/^Margin/);
    await user.tap('Show cost and margin');
    await user.tap('Margin −$9.96');

    await editor.seeFigure('Cost', '45.66 → 46.08');
    await editor.seeFigure('Cost', '19.46 → 19.99');
    await user.tap('Update prices');
    await user.see('Prices updated');
    await editor.seeFigure('Total', '$1,335.00');
    await editor.chooseFromMenu('Update prices');
    await user.see('Prices are up to date');
    await user.tap('Close');
    await user.tap('Undo');
    await editor.chooseFromMenu('Update prices');
    await user.tap('Show cost and margin');
    await editor.seeFigure('Cost', '45.66 → 46.08');
  });
});
