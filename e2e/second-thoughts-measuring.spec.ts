// Measurements and rooms through restarts and changes of unit.
import { test } from './support/test';

test.beforeEach(async ({ page, user, app }) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Hall' });
  await app.editor.writeLine({
    description: 'Roof',
    unit: 'Square metre',
    quantity: '1',
    price: '10',
  });
  await user.tap(/^Roof/);
  await user.tap('Measure');
});

async function nameUnit(user, name) {
  await user.tap(/^Unit: /);
  await user.tap('Another unit…');
  await user.type('Unit', name);
}

test('rows are kept as they are typed, and follow a change of unit', async ({ page, user }) => {
  await user.type('Length', '4');
  await user.restart();
  await user.seeValue('Length', '4.00');
  await user.type('Width', '5');
  await page.goto(page.url().replace(/\/measure.*/, ''));
  await user.seeValue('Quantity', '20');

  await nameUnit(user, 'SF');
  await user.seeValue('Quantity', '215.332');
  await user.see('Converted from 20 m²');
  await nameUnit(user, 'SQ');
  await user.seeValue('Quantity', '2.153');

  await user.tap('Measure');
  await user.type('Length', '12-6+8-3');
  await user.tap(`20' 9"`);
  await user.type('Width', `10'6"+2'`);
  await user.see('2.594');
});

test('a room is kept as it is typed, converts to feet, and refuses a door in centimetres', async ({
  user,
}) => {
  await user.tap('From a room');
  await user.tap('New room');
  await user.type('Room name', 'Bathroom');
  await user.type('Length', '3.20');
  await user.restart();
  await user.seeValue('Length', '3.20');
  await user.type('Width', '2.40');
  await user.type('Height', '2.50');
  await user.tap('Add door');
  await user.type('Width', '80');
  await user.type('Height', '205');
  await user.see(/^It does not fit a wall of 3\.20 m/);
  await user.tap('Remove Door');

  await user.tap('Feet and inches');
  await user.tap(/^Convert the sizes/);
  await user.seeValue('Length', `10' 6"`);
});
