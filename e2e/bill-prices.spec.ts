import { billCsv } from '../test/bill-files';
import { expect, test } from './support/test';

const RATES = `description,unit,price
"Wall tiling, ceramic",m2,40
"Floor tiling, porcelain",m2,55
Tile trim,m,9
Hang door,u,85`;

const BILL = billCsv([
  ['1', 'Finishes'],
  ['1.1', 'Hang door', 'u', 2],
  ['1.2', 'Glazed ceramic tiles fixed to walls with adhesive', 'm2', 10],
  ['1.3', 'Skim ceilings', 'm2', 20],
  ['1.4', 'Porcelain tiles laid to floors', 'm2', 4],
  ['2', 'Annexe'],
  ['2.1', 'Skim ceilings', 'm2', 5],
  ['2.2', 'Chrome trim to edges of tiles', 'm', ''],
]);

test('a bill is priced by keyboard and by thumb, and its prices are known on the next', async ({
  page,
  app,
  user,
}) => {
  async function openBill(client) {
    await page.goto('./');
    await user.tap('New estimate');
    await user.type('Client name', client);
    await user.tapAndPick('From a file', { name: 'bill.csv', content: BILL });
    await user.see('Positions 6');
    await user.tap('Confirm');
  }
  async function keyIn(label, text) {
    await expect(user.field(label)).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  const suggestions = page.getByRole('radio').filter({ visible: true });

  await page.goto('./');
  await app.pricelists.import({ name: 'Rates.csv', content: RATES });
  await openBill('Client A');
  await user.see('1 of 6 priced');
  await expect(suggestions).toHaveText([/^Wall tiling.*40\.00$/, /^Floor tiling/]);
  await user.seeValue('Unit price', '');
  await page.keyboard.press('ArrowDown');
  await expect(suggestions.first()).toBeChecked();
  await page.keyboard.press('Enter');

  await user.see('1.3 Skim ceilings');
  await keyIn('Unit price', '14');
  await user.see('4 of 6 priced');
  await user.see(/^1.4 Porcelain/);
  await keyIn('Unit price', '550');

  await user.see(/^2.2 Chrome/);
  await expect(user.field('Quantity')).toBeFocused();
  await page.keyboard.type('6');
  await user.tap(/^Tile trim/);
  await user.see('Every position is priced');
  await user.tap('Done');
  await user.see(/Price from Rates/);
  await user.see(/Price as position 1.3/);

  await user.tap('Share');
  await user.tap('PDF');
  await user.see('1 price is far from your usual one');
  await user.see(/550.00, usually 55.00/);
  await user.tap('Check prices');
  await user.see(/Usually 55.00/);
  await keyIn('Unit price', '56');
  await user.see('No more prices to check');
  await user.seeLabelled('Total $1,198.00');
  await user.settle();

  await openBill('Client B');
  await user.see('5 of 6 priced');
  await user.see(/Price from E-\d{4}-0001/);
  await keyIn('Quantity', '6');
  await keyIn('Unit price', '');
  await user.seeLabelled('Total $1,198.00');
});
