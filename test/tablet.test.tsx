import * as user from '@test/app';
import { openSampleEstimate } from '@test/samples';

import { pages } from '../e2e/pages';

const { device, launchApp, restart, see, seeLabelled, seeNo, seeValue, tap, type } = user;
const app = pages(user);

beforeEach(() => device.become('tablet'));

test('on a tablet a line is priced in the table, and outlives a restart', async () => {
  await launchApp();
  await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await app.editor.writeLine({ description: 'Wall tiling', quantity: '12.5', price: '40' });
  await type('Unit price of Wall tiling', '42.50');
  await app.editor.setQuantity('Wall tiling', '10');
  await seeLabelled('Total $425.00');

  await restart();
  await tap('Bathroom refit');
  await tap(/^E-\d+-0001/);
  await seeValue('Unit price of Wall tiling', '42.50');
  await seeLabelled('Total $425.00');
});

test('on a tablet an item is added from the pane beside the table', async () => {
  await launchApp();
  await tap('Try with sample data');
  await see('Recently edited');
  await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await type('Search items', 'wall tiling');
  await tap(/^Wall tiling, 30/);
  await app.editor.setQuantity('Wall tiling, 30 × 60', '12.5');
  await type('Unit price of Wall tiling, 30 × 60', '40');
  await seeLabelled('Total $500.00');
});

test('on a tablet an accepted estimate has no field to type in', async () => {
  await openSampleEstimate();
  expect(user.screen.getAllByLabelText(/^Unit price of /)).not.toHaveLength(0);
  await app.editor.chooseFromMenu('Mark as sent');
  await app.editor.chooseFromMenu('Mark accepted');
  await see('Accepted, so it is read-only');
  await seeNo('Add custom line');
  expect(user.screen.queryAllByLabelText(/^Unit price of /)).toHaveLength(0);
});

test('on a tablet the last row adds a supplier’s item at its marked-up price, never at its cost', async () => {
  await launchApp();
  await tap('Try with sample data');
  await see('Recently edited');
  await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await type('New line', 'white wall tile');
  await tap(/^Wall tile.*M201/);
  await type('Markup', '25');
  await tap('Save');
  await see('20.63');
  await seeNo(/16\.50/);
  await tap(/^Wall tile.*M201/);
  await seeLabelled('Total $20.63');
  await seeValue('New line', '');
});
