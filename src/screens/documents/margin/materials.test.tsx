import { launchApp, restart, see, seeNo, seeValue, tap, type } from '@test/app';
import { app, openEstimate } from '@test/on-site';

async function switchInDetails(name) {
  await tap(/Edit details/);
  await tap(name);
  await tap('Save');
}

test('an estimate sells a discounted material at list price, and goes back to the markup', async () => {
  await launchApp();
  await app.pricelists.import(
    { name: 'merchant.csv', content: 'code,description,unit,price\nM1,Wall tile,m2,40.00\n' },
    'Materials',
  );
  await tap(/Pricelists/);
  await tap(/^Merchant/);
  await tap('More actions');
  await tap('My discount');
  await type('Whole list', '45');
  await tap('Save');
  await see('22.00');
  await restart();
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await tap(/^Wall tile/);
  await type('Markup', '25');
  await tap('Save');
  await seeNo('List 40.00');
  await tap('Add 1 line');
  await app.editor.seeFigure('Total', '$27.50');

  await switchInDetails(/^Sell materials at list price/);
  await app.editor.seeFigure('Total', '$40.00');
  await tap('Add line');
  await tap(/^Wall tile/);
  await tap('Add 1 line');
  await app.editor.seeFigure('Total', '$80.00');
  await switchInDetails(/^Sell materials at list price/);
  await app.editor.seeFigure('Total', '$55.00');
});

test("only a line's material is taxed, and it keeps its share of a new price", async () => {
  await openEstimate({ description: 'Tiling', quantity: '10', price: '30' });
  await tap(/^Discount and tax/);
  await type('Sales tax', '20');
  await app.editor.seeFigure('Total', '$360.00');
  await switchInDetails(/^Tax materials only\. 1 line names no material/);
  await app.editor.seeFigure('Total', '$300.00');

  await tap(/^Tiling/);
  await type('Material in the unit price', '10');
  await type('Unit price', '36');
  await seeValue('Material in the unit price', '12.00');
  await tap('Done');
  await app.editor.seeFigure('Total', '$384.00');
  await tap('Client view');
  await tap('Go on anyway');
  await see('$384.00');
});
