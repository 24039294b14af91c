import { device, screen, see, seeNo, tap, type } from '@test/app';
import { workbookOf } from '@test/importing';
import { openPricelists, openRates, previewFile } from '@test/pricelist-steps';

const expectNoConfirm = () =>
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();

async function reimport(content) {
  device.offerFile('new.csv', content);
  await tap('Re-import');
}

test('a discount comes off materials, with the list price beside the real one', async () => {
  await openPricelists();
  await previewFile('list-and-discount.csv');
  await tap('Import as materials');
  await see('5.50');
  await see('List 10.00');
});

test('a discount in a title is asked about, can be undone, and is remembered', async () => {
  const file = (price) => `Less 25% discount\ncode,description,unit,price\nA1,Cement,each,${price}`;
  await openPricelists();
  await previewFile('trade.csv', file('12.00'));
  await tap('Import as materials');
  await see(/^The file says “Less 25% discount”/);
  expectNoConfirm();
  await tap('No, leave the prices');
  await see('12.00');
  await tap('Take it off');
  await see('9.00');
  await tap('Confirm');

  await tap(/^Trade/);
  await reimport(file('24.00'));
  await see(/Price 9\.00 → 18\.00/);
});

test('included tax and a foreign currency are asked for once, and remembered', async () => {
  const file = (price) => `code,description,unit,price inc VAT\nA1,Cement,each,CHF ${price}`;
  await openPricelists();
  await previewFile('rates.csv', file('12.00'));
  await see(/^The file says “price inc VAT”/);
  await see(/^The file has prices in CHF/);
  expectNoConfirm();
  await tap('Enter the exchange rate');
  await type('1 CHF is worth', '0.9');
  await type('Tax included in the prices', '20');
  await tap('Done');
  await see('9.00');
  await see('A1 · 12.00 in the file');
  await tap('Confirm');

  await tap(/^Rates/);
  await reimport(file('24.00'));
  await see(/Price 9\.00 → 18\.00/);
  await see(/^20% tax taken off · 1.CHF = 0\.9/);
});

test('of two sheets with the same items, the user chooses one', async () => {
  await openPricelists();
  await previewFile('sheet-per-price.xlsx');
  await see(/^These sheets hold the same items: Retail, Trade/);
  expectNoConfirm();
  await tap('Trade');
  await see('0.85');
  await seeNo('Add sheets');
  await tap('Confirm');
  await see('2 items');
});

test('a sheet of another layout is named and can be added', async () => {
  const file = workbookOf({
    Tiling: [
      ['Code', 'Description', 'Unit', 'Price'],
      ['T1', 'Walls', 'm2', 40],
    ],
    Hire: [
      ['Item', 'Per', 'Rate'],
      ['Mixer', 'each', 25],
    ],
  });
  await openPricelists();
  await previewFile('rates.xlsx', file);
  await tap('Add sheets');
  await tap('Hire');
  await tap('Done');
  await see('Mixer');
  await see('Accepted 2');
});

test('a renamed price column is asked about before any change is reported', async () => {
  const file = (year, prices) =>
    `description,unit,Price A ${year},Price B ${year}\nSand,u,${prices}`;
  await openPricelists();
  await previewFile('rates.csv', file(2026, '10,8'));
  await tap('Columns');
  await tap(/^D · Price B/);
  await tap('Price');
  await tap('Done');
  await see('8.00');
  await tap('Confirm');

  await tap(/^Rates/);
  await reimport(file(2027, '11,7'));
  await see(/Last time, Price was read from “Price B 2026”/);
  await seeNo('Cheaper 1');
  expectNoConfirm();
  await tap('Use D · Price B 2027');
  await see('Price 8.00 → 7.00');
});

test('a re-import keeps a correction unless told not to, and asks before it removes most', async () => {
  const header = 'code,description,unit,price\n';
  await openRates(`${header}1,Snad,u,10\n2,Lime,u,20\n3,Clay,u,30`);
  await tap(/^Snad/);
  await type('Description', 'Sand');
  await tap('Save');

  await reimport(`${header}1,Snad,u,11`);
  await see('Your correction of 1 item will stay');
  await tap('Overwrite');
  await tap('Keep mine');
  await see('Your correction of 1 item will stay');
  await tap('Confirm');
  await see('Remove 2 of the list’s 3 items?');
  await tap('Remove them');
  await see('Services · 1 item');
  await see('Sand');
});

test('a unit that the app knows can be corrected', async () => {
  await openPricelists();
  await previewFile('rates.csv', 'description,unit,price\nHardener,ml,0.05');
  await tap('Units');
  await tap(/^ml/);
  await tap('Millilitres (mL)');
  await tap('Done');
  await see('per mL');
});

test('a discount that is new in a re-import can be declined', async () => {
  await openPricelists();
  await previewFile('rates.csv', 'code,description,unit,net price\n1,Sand,u,10');
  await tap('Materials');
  await tap('Confirm');
  await tap(/^Rates/);
  await reimport('code,description,unit,net price,discount\n1,Sand,u,11,40');
  await tap('Already taken off');
  await see(/Price 10\.00 → 11\.00/);
});
