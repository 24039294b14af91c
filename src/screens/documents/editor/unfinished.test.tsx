// What becomes of an entry that is left half done.
import { launchApp, restart, screen, see, seeNo, seeValue, tap, type } from '@test/app';
import { app, openEstimate } from '@test/on-site';
import { fireEvent } from '@testing-library/react-native';

const TILING = { description: 'Tiling', quantity: '250', price: '2' };

async function expectNothingToHoldItUp() {
  await app.editor.chooseFromMenu('Mark as sent');
  await see(/· Sent$/);
}

test('a new line that is typed in, erased and left is forgotten', async () => {
  await openEstimate(TILING);
  await tap('Add custom line');
  await type('Description', 'P', { stay: true });
  await type('Description', '');
  await type('Quantity', '0');
  await tap('Back');
  await expectNothingToHoldItUp();
});

test('a description of spaces is none', async () => {
  await openEstimate(TILING);
  await tap('Add custom line');
  await type('Description', '  ');
  await tap('Done');
  await see('Fill this in');
});

test('a line with no description stays in sight after a restart, and holds up sharing and signing', async () => {
  await openEstimate(TILING);
  await tap('Add custom line');
  await type('Unit price', '500');
  await restart();
  await tap(/^Job/);
  await tap(/^Job.*E-/);
  await see('Unfinished: needs a description');
  await tap('Client view');
  await see('1 line is unfinished');
  await tap('Finish it');
  await type('Description', 'Skip hire');
  await tap('Done');
  await expectNothingToHoldItUp();
});

test('Discard brings back all that the line had', async () => {
  await openEstimate(TILING);
  await tap(/^Tiling/);
  await type('Unit price', '');
  await type('Description', '');
  await tap('Back');
  await tap('Discard');
  await see('Tiling');
  await app.editor.seeFigure('Total', '$500.00');
});

test('a change of unit keeps what was typed', async () => {
  await openEstimate(TILING);
  await tap(/^Tiling/);
  await tap('Unit: each');
  await tap(/^Percent/);
  await see('Must be at most 100');
  await tap('Unit: %');
  await tap(/^Square metre/);
  await see('$500.00');

  await type('Unit price', '1.2345');
  await tap('Unit: m²');
  await tap('Another unit…');
  await type('Unit', 'b', { stay: true });
  await type('Unit', '');
  await seeValue('Unit price', '1.2345');
  await tap('Unit: m²');
});

test('a unit that is picked keeps the quantity and the price typed just before', async () => {
  await openEstimate(TILING);
  await tap(/^Tiling/);
  await type('Quantity', '3');
  await type('Unit price', '450');
  await tap('Unit: each');
  await tap('Day');
  await see('$1,350.00');
});

test('a discount too large for a percentage does not linger as an amount', async () => {
  await openEstimate(TILING);
  await tap(/^Discount and tax/);
  await type('Discount', '150');
  await tap('Edit details');
  await tap(/^Discount as an amount/);
  await tap('Save');
  await seeValue('Discount', '');
  await expectNothingToHoldItUp();
});

test('the picker asks before it drops what was ticked', async () => {
  await launchApp();
  await tap('Try with sample data');
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await tap('Remove wall tiles');
  await tap('Close');
  await tap('Keep picking');
  await tap('Add 1 line');
  await see('$9.00');
  await seeNo('Leave without adding?');
});

test('a double tap on Delete does not answer its own question', async () => {
  await openEstimate(TILING);
  await tap('More actions');
  jest.useFakeTimers();
  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  jest.useRealTimers();
});
