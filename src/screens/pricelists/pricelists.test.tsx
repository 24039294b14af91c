import { device, launchApp, screen, see, seeNo, tap, type } from '@test/app';
import { openPricelists, openRates, previewFile } from '@test/pricelist-steps';

const RATES = `code,description,unit,price,category,cost
T1,Wall tiling,m2,40.00,Tiling,25.00
P1,Ceiling paint,m2,8.00,Painting,`;

test('a list is made, filled, renamed and deleted without a file', async () => {
  await openPricelists();
  await see('No pricelists yet');
  await tap('New list');
  await tap('Materials');
  await type('Name', 'Yard');
  await type('Supplier’s email', 'yard');
  await tap('Save');
  await see('Enter an address like name@example.com');
  await type('Supplier’s email', 'yard@example.com');
  await tap('Save');

  await tap('Add item');
  await type('Description', 'Screw');
  await tap('Save');
  await see('Enter a number');
  await type('Price', '0,0345');
  await tap('Save');
  await see('0.0345');

  await tap('More actions');
  await tap('Rename');
  await type('Name', 'Timber yard');
  await tap('Save');
  await see('Timber yard');

  await tap(/^Screw/);
  await type('Code', 'unsaved');
  await tap('Delete');
  await tap('Delete');
  await see('No items yet');
  await tap('More actions');
  await tap('Delete');
  await tap('Delete');
  await see('No pricelists yet');
});

test('items are searched and filtered by category', async () => {
  await openRates(RATES);
  await type('Search items', 'PAINT ceil');
  await seeNo('Wall tiling');
  await see('Ceiling paint');
  await tap('All categories');
  await tap('Tiling');
  await see('Nothing matches');
  await tap('Clear search');
  await see('Wall tiling');
  await seeNo('Ceiling paint');
});

test("one category's prices are raised, and the rise is undone", async () => {
  await openRates(RATES);
  await tap('More actions');
  await tap('Raise prices');
  await type('Raise by', '5');
  await tap(/^Category/);
  await tap('Tiling');
  await see('40.00 becomes 42.00');
  await tap('Raise 1 price');
  await see('42.00');
  await see('8.00');
  await tap('Undo');
  await see('40.00');
});

test('costs leave in an export only when asked for', async () => {
  await openRates(RATES);
  await tap('More actions');
  await tap('Share as Excel');
  await tap('Without costs');
  const { name, bytes } = await device.takeSharedFile();
  await tap('Back');
  await previewFile(name, bytes);
  await see('T1 · Tiling');
});

test('the template imports as it is', async () => {
  await openPricelists();
  await tap('Get the import template');
  const { name, bytes } = await device.takeSharedFile();
  expect(name).toBe('Pricelist template.xlsx');
  await previewFile(name, bytes);
  await see('Accepted 2');
  await see('0010 · Examples · Cost 28.00');
});

test('a custom line is saved to a pricelist, linked to it and offered by the picker', async () => {
  await launchApp();
  await tap('New estimate');
  await type('Client name', 'Client A');
  await tap('Start estimate');
  await type('Description', 'Call-out');
  await type('Unit price', '60');
  await tap('More actions');
  await tap('Save to a pricelist');
  await tap('Save');
  await see('Saved to My prices');

  await tap('More actions');
  await see('Start a section here');
  await seeNo('Save to a pricelist');
  await tap('Close');
  await tap('Done');
  await tap('Add line');
  await screen.findByRole('checkbox', { name: /^Call-out/ });
});

async function openMerchant() {
  await openRates(RATES);
  await tap('More actions');
  await tap('Kind of list');
  await tap('Materials');
  await type('Delivery charge', '25');
  await tap('Save');
  await see('Materials · 2 items');
}

test('my discount is set on a list and a category, shows the list price, and is taken away again', async () => {
  await openMerchant();
  await tap('More actions');
  await tap('My discount');
  await type('Whole list', '10');
  await tap('For a category');
  await tap('Tiling');
  await type('Tiling', '45');
  await tap('Save');
  await see('22.00');
  await see('List 40.00');
  await see('7.20');

  await tap(/^Wall tiling/);
  await see('You pay 22.00 after your discount');
  await type('Price', '50');
  await see('You pay 27.50 after your discount');
  await tap('Save');
  await see('27.50');

  await tap('More actions');
  await tap('My discount');
  await type('Tiling', '');
  await tap('Save');
  await see('45.00');
});

test("an item's details stay out of sight until asked for, and are kept", async () => {
  await openMerchant();
  await tap(/^Ceiling paint/);
  await seeNo('Barcode');
  await tap(/^More details/);
  await type('Labour', '3');
  await type('Material', '2,5');
  await see('If empty: 5.50, labour and material');
  await type('Barcode', '5012345678900');
  await type('Parent text', 'Two coats');
  await tap('Add a quantity price');
  await type('From', '100');
  await tap('Save');
  await see('Enter a number');
  await type('Price from there', '7');
  await tap('Save');

  await type('Search items', '5012345');
  await seeNo('Wall tiling');
  await see('P1 · Painting · 7.00 from 100');
  await tap(/^Two coats › Ceiling paint/);
  await see('Labour, Material, Quantity prices, Barcode, Parent text');
});
