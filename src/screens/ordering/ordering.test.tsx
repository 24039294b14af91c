import * as user from '@test/app';
import { openPricelists, previewFile } from '@test/pricelist-steps';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { pages } from '../../../e2e/pages';

const { device, restart, see, seeNo, tap, type } = user;
const { home, editor, ordering } = pages(user);
const { addIngredient, seeNeed } = ordering;

const csv = (...rows) => ['code,description,unit,price,pack size', ...rows].join('\n');
const TILE = 'T1,White tile,m2,21.90,1.44';
const ADHESIVE = 'A1,Adhesive,kg,0.85,20';
const BAG = 'A2,Rapid set,bag,17.00,';

async function reimport(list, ...rows) {
  await restart();
  await tap(/Pricelists/);
  await tap(new RegExp(`^${list}`));
  device.offerFile('new.csv', csv(...rows));
  await tap('Re-import');
  await tap('Confirm');
}

/** A service and a supplier's list, with the service's blank recipe open. */
async function openRecipe() {
  await openPricelists();
  await previewFile('Rates.csv', csv('S1,Wall tiling,m2,60.00,'));
  await tap('Confirm');
  await previewFile('Merchant.csv', csv(TILE, ADHESIVE, BAG));
  await tap('Materials');
  await tap('Keep them');
  await see('Accepted 3');
  await tap('Confirm');
  await tap(/^Rates/);
  await tap('Wall tiling');
  await tap('Recipe: Write recipe');
}

async function openEstimate() {
  await openRecipe();
  await addIngredient('White tile', { quantity: '1', takes: 'm²', waste: '10' });
  await addIngredient('Adhesive', { quantity: '4', takes: 'kg', waste: '5' });
  await tap('Save');
  await see('White tile; Adhesive');
  await restart();
  await home.startEstimate({ client: 'Ann Lee', project: 'Bathroom' });
  await editor.pick('Wall tiling');
  await editor.setQuantity('Wall tiling', '18.4');
}

async function openReview() {
  await openEstimate();
  await editor.chooseFromMenu('Order materials');
  await seeNeed({ Needed: '77.28 kg', 'To order': '80 kg', 'Left over': '2.72 kg' });
}

test('a recipe with a missing or zero quantity is not saved', async () => {
  await openRecipe();
  await tap('Add material');
  await tap('Rapid set');
  await tap('Save');
  await see('Enter a number');
  await type('Takes (bag), Rapid set', '1');
  await type('Covers (m²), Rapid set', '0');
  await tap('Save');
  await see('Must be more than 0');

  await type('Covers (m²), Rapid set', '6');
  await editor.seeFigure('Cost per m²', '$2.83');
  await tap('Count by what it holds (kg, l)');
  await type('Takes (kg), Rapid set', '24');
  await tap('Save');
  await see('Enter a number');
  await type('Each holds, Rapid set', '20');
  await editor.seeFigure('Cost per m²', '$3.40');
  await tap('Save');
  await tap('Recipe: Rapid set');
  await editor.seeFigure('Cost per m²', '$3.40');

  await tap('Count by what it holds (kg, l)');
  await type('Takes (bag), Rapid set', '2');
  await editor.seeFigure('Cost per m²', '$5.67');
});

test('removing a material leaves the one below it as it was typed', async () => {
  await openRecipe();
  await addIngredient('White tile', { quantity: '1', takes: 'm²' });
  await tap('Add material');
  await tap('Rapid set');
  await tap('Count by what it holds (kg, l)');
  await type('Takes (kg), Rapid set', '4');
  await type('Each holds, Rapid set', '20');
  await addIngredient('Adhesive', { quantity: '2', takes: 'kg' });
  await tap('Remove White tile');
  await editor.seeFigure('Cost per m²', '$5.10');
  await tap('Remove Rapid set');
  await editor.seeFigure('Cost per m²', '$1.70');
});

test('leaving the choice of a material keeps what was typed', async () => {
  await openRecipe();
  await addIngredient('White tile', { quantity: '1', takes: 'm²' });
  await tap('Add material');
  await see('Choose a material');
  if (Platform.OS === 'android') await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await tap('Close');
  await editor.seeFigure('Cost per m²', '$21.90');
});

test('a swapped and an added material are ordered once', async () => {
  await openReview();
  await tap('Adhesive');
  await tap('Swap for another');
  await tap('Rapid set');
  await type('This much of the new one', '1');
  await type('Replaces this much', '25');
  await tap('Save');
  await seeNeed({ Needed: '3.092 bags', 'To order': '4 bags' });

  await tap('Add material');
  await tap('White tile');
  await type('Quantity', '2');
  await tap('Save');
  await see('For Wall tiling · Added by hand');
  await editor.seeFigure('To order', '$572.58');
  await tap('Make 1 order');
  await see('Nothing left to order');

  await tap('Back');
  await editor.setQuantity('Wall tiling', '19.5');
  await editor.chooseFromMenu('Order materials');
  await seeNeed({ Needed: '23.45 m²', 'On a list': '24.48 m²' });
  await see('Nothing left to order');
});

test('a custom line gets a recipe from the review, and stock is left out', async () => {
  await openEstimate();
  await tap('Add custom line');
  await editor.writeLine({ description: 'Niche', quantity: '2', price: '80' });
  await editor.chooseFromMenu('Order materials');
  await tap('No recipe (1)');
  await tap('Niche');
  await addIngredient('Adhesive', { quantity: '3', takes: 'kg' });
  await tap('Save');
  await seeNeed({ Needed: '83.28 kg', 'To order': '100 kg' });

  await tap('Adhesive');
  await tap('Leave out of the order');
  await tap('Back');
  await see('Left out');
  await editor.seeFigure('To order', '$473.04');
});

test('a duplicate of a custom line keeps its recipe', async () => {
  await openEstimate();
  await tap('Add custom line');
  await editor.writeLine({ description: 'Niche', quantity: '2', price: '80' });
  await tap(/^Niche/);
  await editor.chooseFromMenu('Recipe');
  await addIngredient('Adhesive', { quantity: '3', takes: 'kg' });
  await tap('Save');
  await editor.chooseFromMenu('Duplicate line');
  await type('Quantity', '1');
  await tap('Done');
  await editor.chooseFromMenu('Order materials');
  await seeNeed({ Needed: '86.28 kg' });
});

test('a delivery is ticked off in part or whole, and never past the order', async () => {
  await openReview();
  await tap('Make 1 order');
  await tap(/^Merchant.*Draft/);
  await editor.chooseFromMenu('Mark ordered');
  await tap('Deliveries');
  await type('Packs in, White tile', '16');
  await see('Must be at most 15');
  await type('Packs in, White tile', '10');
  await tap('Adhesive');
  await tap('Done');

  await restart();
  await tap(/^Bathroom/);
  await see('1 line outstanding');
  await seeNo('Ordered cost');
  await tap('Show ordered cost');
  await editor.seeFigure('Ordered cost', '$541.04');
  await tap('1 line outstanding');
  await see(/7\.2.m² to come/);
  await tap('All arrived');
  await see('Everything has arrived');
});

test('updating prices leaves a negotiated one unless asked, and can be undone', async () => {
  await openEstimate();
  await tap(/^Wall tiling/);
  await type('Unit price', '55');
  await tap('Done');
  await reimport('Rates', 'S1,Wall tiling,m2,64.00,');
  await tap('Bathroom');
  await editor.seeFigure('Negotiated price', '55.00 stays (list 64.00)');
  await editor.seeFigure('Total', '$1,012.00');

  await tap('Also replace negotiated prices and typed costs');
  await editor.seeFigure('Total', '$1,012.00 → $1,177.60');
  await tap('Update prices');
  await editor.seeFigure('Total', '$1,177.60');
  await tap('Undo');
  await editor.seeFigure('Total', '$1,012.00');
});

test('a re-import shows the margin lost only when asked, and flags a material that has gone', async () => {
  await openEstimate();
  await reimport('Merchant', TILE.replace('21.90', '23.90'), ADHESIVE, BAG);
  await see('Estimates affected');
  await seeNo(/^Margin/);
  await tap('Show cost and margin');
  await see('Margin −$40.48');

  await reimport('Merchant', TILE, BAG);
  await see(/A material has gone or has no price/);
  await restart();
  await tap(/Pricelists/);
  await tap(/^Rates/);
  await tap('Wall tiling');
  await tap('Recipe: White tile; Adhesive');
  await see('No longer in its pricelist. Choose another.');
  await editor.seeFigure('Cost per m²', 'not known');
  await tap('Replace Adhesive');
  await tap('Rapid set');
  await type('Takes (bag), Rapid set', '0.2');
  await editor.seeFigure('Cost per m²', '$27.66');
});
