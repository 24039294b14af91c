// Changes of mind, restarts and handing the phone over, in the editor and client view.
import { expect, test } from './support/test';

test.beforeEach(async ({ page, user, app }) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Hall' });
  await app.editor.writeLine({ description: 'Survey', quantity: '2', price: '380' });
  await user.tap('Set up');
  await user.type('Business name', 'Tile works');
  await user.type('Tax rate', '20');
  await user.tap('Save');
});

async function addLine({ user, app }, line) {
  await user.tap('Add custom line');
  await app.editor.writeLine(line);
}

test('a new line lands where it was asked for, whatever the length of its name', async ({
  page,
  user,
  app,
}) => {
  for (const name of ['Tiling', 'Fitting']) {
    await user.tap('Add section');
    await user.type('Section name', name);
    await user.tap('Done');
  }
  await addLine({ user, app }, { description: 'Overheads', unit: 'Percent', quantity: '10' });
  for (const [section, description] of [
    ['Tiling', 'Wall tiles'],
    ['Fitting', 'Toilet'],
  ]) {
    await user.tap(new RegExp(`^${section}`));
    await user.tap('Add lines');
    await app.editor.writeLine({ description, quantity: '1', price: '120' });
  }
  await user.tap(/^Survey/);
  await app.editor.chooseFromMenu('Start a section here');
  await user.type('Section name', 'Before');
  await user.tap('Done');

  await app.editor.seeFigure('Total', '$1,320.00');
  const names = ['Before', 'Survey', 'Tiling', 'Wall tiles', 'Fitting', 'Toilet', 'Overheads'];
  await expect(
    page.getByText(new RegExp(`^(${names.join('|')})$`)).filter({ visible: true }),
  ).toHaveText(names);
});

test('the client ticks an option after a total was agreed, and signs for what they saw', async ({
  page,
  user,
  app,
}) => {
  await addLine({ user, app }, { description: 'Heating', quantity: '1', price: '100' });
  await user.tap(/^Heating/);
  await user.tap('Option, tax rate and code');
  await user.tap(/^Offer as an option/);
  await user.tap('Done');
  await app.editor.chooseFromMenu('Agree a total');
  await app.onSite.agree('840');

  await user.tap('Client view');
  await user.tap('Option: adds $120.00 to the total');
  await app.editor.seeFigure('Total', '$960.00');
  await user.restart();
  await app.onSite.sign('Client A');
  await app.editor.seeFigure('Total', '$960.00');
  await expect(page).toHaveURL(/\/client/);
});

test('a nameless line holds up signing, also by a link, and Discard restores a line whole', async ({
  page,
  user,
  app,
}) => {
  await user.tap(/^Survey/);
  await user.type('Unit price', '');
  await user.type('Description', '');
  await user.tap('Back');
  await user.tap('Discard');
  await app.editor.seeFigure('Total', '$912.00');

  const editor = page.url();
  page.on('dialog', (question) => question.accept());
  await user.tap('Add custom line');
  await user.type('Unit price', '500');
  await page.goto(`${editor}/client`);
  await user.see('This cannot be signed yet. Please hand it back.');
  await user.seeNo('Accept and sign');
  await page.goto(editor);
  await user.see('Unfinished: needs a description');
  await user.tap('Client view');
  await user.see('1 line is unfinished');
});

test('a discount never changes unseen', async ({ user, app }) => {
  await user.tap(/^Discount and tax/);
  await user.type('Discount', '10');
  await app.editor.chooseFromMenu('Agree a total');
  await app.onSite.agree('800');
  await user.tap(/Edit details$/);
  await user.tap(/^Discount as an amount/);
  await user.see('The agreed total of $800.00 is removed, and the total becomes $800.00.');
  await user.tap('Cancel');
  await user.tap('Close');

  await user.type('Discount', '5000');
  await user.see('Must be at most 760');
  await user.tap('Undo');
  await app.editor.chooseFromMenu('Agree a total');
  await user.tap('Remove the agreed discount');
  await user.seeValue('Discount', '10');
  await app.editor.seeFigure('Total', '$820.80');
});

test('credits are kept as they are typed, and crediting everything leaves nothing', async ({
  page,
  user,
  app,
}) => {
  await user.tap(/^Survey/);
  await user.type('Unit price', '10.03');
  await user.tap('Done');
  await user.tap('Client view');
  await app.onSite.sign('Client A');
  await user.tap('Close');
  for (const total of ['−$12.04', '−$12.03']) {
    await user.tap('Add extra work');
    await user.tap('Credit dropped work');
    await user.type('Dropped: Survey', '1');
    await user.restart();
    await user.seeValue('Dropped: Survey', '1');
    await page.goto(page.url().replace(/\/credit.*/, ''));
    await app.editor.seeFigure('Total', total);
    await user.tap('Client view');
    await app.onSite.sign('Client A');
    await user.tap('Close');
  }
  await page.goto('./');
  await user.see('$0.00');
});

test('sections nest, and the client picks one of their alternatives', async ({
  page,
  user,
  app,
}) => {
  await user.tap(/^Discount and tax/);
  await user.type('Discount', '0.5', { stay: true });
  await user.seeValue('Discount', '0.5');
  await user.type('Discount', '0');
  for (const name of ['Bathroom', 'Shower']) {
    await user.tap('Add section');
    await user.type('Section name', name);
    if (name === 'Shower') {
      await user.tap(/^Part of/);
      await user.tap('Bathroom');
    }
    await user.tap('Done');
  }
  await addLine({ user, app }, { description: 'Tray', quantity: '1', price: '220' });
  await addLine({ user, app }, { description: 'Wet room', quantity: '1', price: '640' });
  await user.control('1 Bathroom 860.00');
  await expect(page.getByText('860.00').filter({ visible: true })).toHaveCount(2);

  await user.tap(/^1\.1 Shower/);
  await user.tap(/^The client chooses one/);
  await user.tap('Done');
  await user.tap(/^Wet room/);
  await app.editor.chooseFromMenu('Add text below');
  await user.type('Text', 'Tiles by the client');
  await user.tap('Done');
  await app.editor.seeFigure('Total', '$1,176.00');

  await user.tap('Client view');
  await user.see('Tiles by the client');
  await user.tap('Alternative: adds $504.00 to the total');
  await user.see('Alternative: saves $504.00');
  await app.editor.seeFigure('Total', '$1,680.00');
});
