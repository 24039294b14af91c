import { device, field, launchApp, restart, screen, see, seeNo, tap, texts, type } from '@test/app';

async function writeLine(description, quantity, price) {
  await type('Description', description);
  await type('Quantity', quantity);
  if (price) await type('Unit price', price);
}

/** An estimate with tiling at 2 × 40.00 and skirting at 3 × 5.00. */
async function openEstimate() {
  await launchApp();
  await tap('New estimate');
  await type('Client name', 'Client A');
  await tap('Start estimate');
  await writeLine('Tiling', '2', '40');
  await tap('Add another');
  await writeLine('Skirting', '3', '5');
  await tap('Done');
  await see('$95.00');
}

const order = (...names) => texts().filter((text) => names.includes(text));

test('a comma is a decimal mark in any language, and the last keystroke is kept', async () => {
  await openEstimate();
  await type('Quantity of Tiling', '3,5');
  await tap(/^Tiling/);
  await type('Unit price', '18,40', { stay: true });
  await see('$64.40');
  await restart();
  await see('$79.40');
});

test('an English app on a German phone takes its keypad’s comma', async () => {
  device.locale = 'en-DE';
  await launchApp();
  await tap('New estimate');
  await type('Client name', 'Client A');
  await tap('Start estimate');
  await writeLine('Tiling', '3,5', '18,40');
  await see(/64[.,]40/);
});

test('an invalid quantity names its cause and leaves the total as it was', async () => {
  await openEstimate();
  await type('Quantity of Tiling', '1.2345');
  await see('Use at most 3 decimals');
  await see('$95.00');

  await type('Quantity of Tiling', '1,250');
  await see('Which do you mean?');
  await tap('1.25');
  await see('$65.00');
  await type('Quantity of Tiling', '3,2*2,4+1');
  expect((await field('Quantity of Tiling')).props.value).toBe('8.68');
});

test('undo and redo go through edits, deletions included', async () => {
  await openEstimate();
  await tap(/^Discount and tax/);
  await type('Discount', '10');
  await tap(/^Skirting/);
  await tap('Delete line');
  await tap('Delete');
  await see('$72.00');

  await tap('Undo');
  await see('$85.50');
  await tap('Undo');
  await see('$95.00');
  await tap('Redo');
  await see('$85.50');
});

test('a line needs a description, and one left blank is not added', async () => {
  await openEstimate();
  await tap('Add custom line');
  await tap('Done');
  await tap('Add custom line');
  await type('Unit price', '12');
  await tap('Done');
  await see('Fill this in');
  await tap('Back');
  await tap('Discard');
  await see('$95.00');
  expect(screen.getAllByLabelText(/^Quantity of/)).toHaveLength(2);
});

test('a percent line that has work below it offers to move to the end', async () => {
  await openEstimate();
  await tap(/^Tiling/);
  await tap('Unit: each');
  await tap('Percent of the lines above (%)');
  await tap('Done');
  await see('of 0.00 above');
  await tap('Move to end');
  await see('of 15.00 above');
  await see('$15.30');
});

test('a new section that was left while its name was typed can be renamed', async () => {
  await openEstimate();
  await tap('Add section');
  await type('Section name', 'Hall', { stay: true });
  await tap('Done');
  await tap(/^Hall/);
  await type('Section name', 'Porch');
  await tap('Done');
  await restart();
  await tap(/^Client A/);
  await tap(/^E-\d{4}-0001/);
  await see('Porch');
});

test('sections add up their lines, which move within and between them', async () => {
  await openEstimate();
  await tap('Add section');
  await type('Section name', 'Hall');
  await tap('Add lines');
  await writeLine('Paint', '1', '7');
  await tap('Done');
  await tap('More actions');
  await tap('Select and reorder lines');
  await tap(/^Tiling/);
  await tap('Actions');
  await tap('Move to a section');
  await tap('1 Hall');
  await tap('Move up');
  await tap('Done');
  await see('87.00');

  // The list reuses its rows out of order, so the order is read from a fresh one.
  await restart();
  await tap(/^Client A/);
  await tap(/E-\d{4}-0001/);
  await see('Paint');
  expect(order('Tiling', 'Skirting', 'Hall', 'Paint')).toEqual([
    'Skirting',
    'Hall',
    'Tiling',
    'Paint',
  ]);
});

test('an option counts once it is chosen, at its own tax rate', async () => {
  await openEstimate();
  await tap(/^Discount and tax/);
  await type('Sales tax', '20');
  await tap(/^Skirting/);
  await tap(/^Option, /);
  await tap('Offer as an option');
  await type('Sales tax for this line', '10');
  await tap('Done');
  await see('$96.00');
  await tap('Choose option Skirting');
  await tap(/^Total /);
  await see('Sales tax 10% on 15.00');
  await see('$112.50');
});

test('a number that another estimate has is refused at the field', async () => {
  await openEstimate();
  const [number] = texts()
    .join()
    .match(/E-\d{4}-0001/);
  await tap('More actions');
  await tap('Duplicate estimate');
  await tap('Edit details');
  await type('Number', number);
  await tap('Save');
  await see('Another document has this number. Choose a different one.');
  await type('Number', 'Q-7');
  await tap('Save');
  await see('Q-7 · Draft');
});

test('an estimate cannot expire before its date', async () => {
  await openEstimate();
  await tap(/Edit details/);
  await tap(/^Valid until: /);
  await device.pickDate('2001-01-01');
  if (screen.queryByText('Done')) await tap('Done');
  await tap('Save');
  await see('Choose a day on or after the estimate’s date');
});

test('an accepted estimate is read-only until it is reopened', async () => {
  await openEstimate();
  for (const action of ['Mark as sent', 'Mark accepted']) {
    await tap('More actions');
    await tap(action);
  }
  await seeNo('Add line');
  expect(screen.queryByLabelText('Quantity of Tiling')).toBeNull();
  await tap('Reopen as draft');
  await type('Quantity of Tiling', '1');
  await see('$55.00');
});

test('on a full disk the edit stays on screen, and Retry saves it', async () => {
  await openEstimate();
  device.diskFull = true;
  await type('Quantity of Tiling', '10');
  await see(/the storage is full/);
  await see('$415.00');

  device.diskFull = false;
  await tap('Retry');
  await seeNo(/the storage is full/);
  await restart();
  await see('$415.00');
});
