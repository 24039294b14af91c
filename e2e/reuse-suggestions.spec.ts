import { test } from './support/test';

test('a builder with no spreadsheet has their own prices by the third quote', async ({
  page,
  app,
  user,
}) => {
  async function startQuote(client) {
    await page.goto('./');
    await app.home.startEstimate({ client, project: 'Job' });
  }

  await startQuote('Client A');
  await app.editor.writeLine({
    description: 'Skim ceiling',
    unit: 'Square metre',
    quantity: '20',
    price: '14',
  });
  await user.see('$280.00');
  await user.settle();

  await startQuote('Client B');
  await user.type('Description', 'ceil sk', { stay: true });
  await user.see(/^Last used /);
  await user.tap(/^Skim ceiling/);
  await user.seeValue('Description', 'Skim ceiling');
  await user.seeValue('Unit price', '14.00');
  await user.seeLabelled('Unit: m²');
  await user.seeNo(/^Last used /);
  await user.tap('Add another');
  await user.seeValue('Description', '');
  await app.editor.writeLine({ description: 'Hang door', quantity: '2', price: '85' });
  await user.seeNo('Save as items');

  await app.editor.shareAsExcel();
  await user.see('2 lines are not in your pricelists');
  await user.tap('Save as items');
  await user.see('Saved 2 items to My prices');
  await page.getByTestId('toast').getByText('Undo').click();
  await user.tap('Save as items');
  await user.see('Saved 2 items to My prices');
  await user.seeNo('Save as items');
  await user.seeNo(/^Edited since/);

  await startQuote('Client C');
  await app.editor.pick('Skim ceiling', 'Hang door');
  await user.see('$99.00');
  await user.tap('Add custom line');
  await app.editor.writeLine({ description: 'Fit letterbox', quantity: '1', price: '30' });
  await user.see('$129.00');
  await user.settle();

  // A line that never became an item is found by the picker's search too.
  await startQuote('Client D');
  await user.type('Search items', 'letter');
  await user.see('Lines you have priced before');
  await user.tap(/^Fit letterbox/);
  await user.see('$30.00');
});
