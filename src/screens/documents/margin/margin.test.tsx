import { launchApp, restart, see, seeNo, seeValue, tap, texts, type } from '@test/app';
import { app, openEstimate } from '@test/on-site';

const MATERIALS = {
  name: 'merchant.csv',
  content: 'code,description,unit,price\nM1,Wall tile,m2,21.90\nM2,Floor tile,m2,33.30\n',
};

const showsListPrices = () => texts().some((text) => /21\.90|33\.30/.test(text));

async function startWithMaterials() {
  await launchApp();
  await app.pricelists.import(MATERIALS, 'Materials');
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await see('Wall tile');
}

test('a material is never offered or added at the price of its supplier', async () => {
  await startWithMaterials();
  expect(showsListPrices()).toBe(false);
  await tap(/^Wall tile/);
  await see('Your markup');
  await tap('Close');
  await tap('Add 1 line');
  await type('Markup', '150');
  await see('A list price of 100.00 sells for 250.00');
  await tap('Save');

  await see('83.25');
  await tap('Add 1 line');
  await app.editor.seeFigure('Total', '$54.75');
  expect(showsListPrices()).toBe(false);
  await app.editor.chooseFromMenu('Show cost and margin');
  await see('32.85');
});

test('for a user who charges no tax, the cost includes the tax that they pay', async () => {
  await startWithMaterials();
  await tap('Close');
  await tap('Set up');
  await type('Business name', 'Tile works');
  await tap('I charge no tax');
  await tap('Save');
  await tap('Add line');
  await tap(/^Wall tile/);
  await type('Markup', '25');
  await tap('Save');
  await see('Enter a number');
  await type('Tax you pay suppliers', '20');
  await tap('Save');
  await tap('Add 1 line');

  await app.editor.seeFigure('Total', '$32.85');
  await app.editor.chooseFromMenu('Show cost and margin');
  await tap(/^Wall tile/);
  await seeValue('Your cost per unit', '26.28');
});

test('client view hides what suppliers charge until it is shown again, across a restart', async () => {
  await startWithMaterials();
  await tap(/^Wall tile/);
  await type('Markup', '25');
  await tap('Save');
  await tap('Add 1 line');
  await app.editor.chooseFromMenu('Show cost and margin');
  await see(/cost 21\.90/);
  await app.onSite.handOverUnset();
  await tap('Close');
  await tap(/^Wall tile/);
  await seeNo('Your cost per unit');

  await restart();
  await tap(/^Job/);
  await app.projects.addMaterialList();
  await see('Costs are hidden');
  expect(showsListPrices()).toBe(false);
  await tap('Show costs');
  await see('33.30');
});

test('a typed cost gives a margin, which warns of a loss and below the floor', async () => {
  await openEstimate({ description: 'Tiling', quantity: '2', price: '50' });
  await seeNo(/Margin|cost/);
  await app.editor.chooseFromMenu('Show cost and margin');
  await see('No line has a cost yet');
  await tap(/^Tiling/);
  await type('Your cost per unit', '45');
  await tap('Done');
  await see(/^Margin 10%$/);
  await tap(/^Discount and tax/);
  await type('Discount', '20');
  await see('Below cost');
  await type('Discount', '');

  await restart();
  await tap('Settings');
  await tap(/^Markup and margin/);
  await type('Lowest margin', '15');
  await tap('Save');
  await tap('Back');
  await tap(/^Job/);
  await tap(/^Job.*100\.00/);
  await see(/^Below your floor of 15%$/);
});
