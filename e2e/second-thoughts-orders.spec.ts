import { expect, test } from './support/test';

const csv = (name, ...rows) => ({
  name: `${name}.csv`,
  content: ['code,description,unit,price,pack size', ...rows].join('\n'),
});
const RATES = csv('Rates', 'S1,Wall tiling,m2,60.00,');
const MERCHANT = csv(
  'Merchant',
  'T1,White tile,m2,21.90,1.44',
  'T2,Grey tile,m2,24.00,1.2',
  'M1,Membrane,m2,5.00,10',
  'U1,Underlay,m2,2.00,15',
);

/** Ends in the review of 18.4 m² of wall, with its one order made on 6 March. */
test.beforeEach(async ({ page, user, app: { home, pricelists, ordering } }) => {
  await page.clock.setSystemTime(new Date(2027, 2, 6, 9));
  await page.goto('./');
  await pricelists.import(RATES);
  await home.openPricelists();
  await pricelists.import(MERCHANT, 'Materials');
  await user.tap('Back');
  await ordering.startTiledWall();
  await ordering.addIngredient('White tile', { quantity: '1', takes: 'm²', waste: '10' });
  await ordering.addIngredient('Membrane', { quantity: '1', takes: 'm²' });
  await user.tap('Save');
  await user.tap('Make 1 order');
  await user.see('Nothing left to order');
});

test('an unsent order follows its review, and keeps what was added by hand', async ({
  user,
  app,
}) => {
  const { editor } = app;
  await user.tap(/^Merchant.*Draft/);
  await user.tap('Add line');
  await editor.pick('Underlay');
  await editor.seeQuantity('Underlay', '15');
  await editor.setQuantity('Underlay', '16.5');
  await editor.seeQuantity('Underlay', '30');
  await user.tap('Back');
  await user.see('Added by hand');
  await user.seeNo(/No longer/);

  await user.tap('White tile');
  await user.tap('Swap for another');
  await user.tap('Grey tile');
  await user.seeNo('Choose a material');
  await user.tap('Membrane');
  await user.tap('Leave out of the order');
  await user.tap('Back');
  await user.see('Left out');
  await user.tap('Back');
  await editor.setQuantity('Wall tiling', '10');

  await editor.chooseFromMenu('Order materials');
  await user.see('Nothing left to order');
  await user.tap(/^Merchant.*Draft/);
  await editor.seeQuantity('Grey tile', '12');
  await editor.seeQuantity('Underlay', '30');
  await user.seeNo(/White tile|Membrane/);
  await editor.seeFigure('Total', '$348.00');
});

test('only the supplier’s copy sends an order, which then stays as it went', async ({
  page,
  user,
  app,
}) => {
  const { editor, ordering } = app;
  await user.tap(/^Merchant.*Draft/);
  expect((await editor.shareAsExcel()).name).toBe('Office copy Material list Merchant.xlsx');
  await user.see('A copy is kept in History');
  await user.tap('Back');
  await user.see('Open a list to send it to its supplier.');

  await page.clock.setSystemTime(new Date(2027, 2, 20, 9));
  await user.tap(/^Merchant.*Draft/);
  await user.tap('Share');
  await user.tap('Send to supplier');
  await user.tap('We will collect');
  await user.type('Needed by', '03222027');
  await user.tap('Send order');
  await user.see('Excel');
  await page.keyboard.press('Escape');
  await user.seeNo('Excel');
  await user.tap('Send order');
  expect((await user.tapAndReceive('Excel')).name).toBe('PO-E-2027-0001 Merchant.xlsx');
  await user.tap('Marked as sent');
  await editor.chooseFromMenu('History');
  await user.see('Office copy');
  await user.tap(/^Sent/);
  await user.see(/Date: Mar 20, 2027/);
  await user.tap('Back');
  await user.tap('Back');

  await user.tap('Deliveries');
  await user.type('Packs in, White tile', '5');
  await user.tap('Done');
  await editor.chooseFromMenu('Reopen as draft');
  await user.tap(/^Part of this order has arrived/);
  await user.tap('Back');
  await user.tap('White tile');
  await user.tap('Swap for another');
  await user.tap('Grey tile');
  await user.see(/^White tile: 21\.6.m² ordered, now swapped for Grey tile/);
  await user.seeNo('Nothing left to order');

  await user.tap('Back');
  await editor.chooseFromMenu('Duplicate estimate');
  await user.see('You are now in the copy.');
  await editor.chooseFromMenu('Order materials');
  await user.tap('Make 1 order');
  await user.tap('Same job: move them here');
  await ordering.seeNeed({ Needed: '18.4 m²', 'On a list': '20 m²' });
  await user.seeNo(/^Make/);

  await page.clock.setSystemTime(new Date(2027, 2, 23, 9));
  await page.goto('./');
  await user.tap('Bathroom');
  await user.see('2 lines outstanding · Was due Mar 22, 2027');
  await user.tap('Show ordered cost');
  await editor.seeFigure('Ordered cost', '$573.04');
});
