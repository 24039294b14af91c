import { expect, test } from './support/test';

test('Back, Forward and reload keep to the screens that were opened', async ({ page, user }) => {
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap('Sample bathroom refit');
  await user.tap(/SAMPLE/);
  await user.tap('Remove skirting');
  await user.seeValue('Quantity', '10.4');

  await page.goBack();
  await user.see('Add line');
  await page.goBack();
  await user.see('Estimates');
  await page.goForward();
  await user.see('Add line');
  await page.goForward();
  await user.seeValue('Quantity', '10.4');
  await page.reload();
  await user.seeValue('Quantity', '10.4');
  await page.goBack();
  await user.see('Add line');

  await user.tap('More actions');
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await user.see('Estimates');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a link to a deleted project, or to nothing, leads home', async ({ page, user, app }) => {
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap('Sample bathroom refit');
  await user.see('Estimates');
  const address = page.url();
  await app.editor.chooseFromMenu('Delete project');
  await user.tap('Delete');
  await user.see('Price your first job');

  await page.goto(address);
  await user.see('Not found');
  await user.tap('Go to Home');
  await user.see('Price your first job');
  await page.goto('./?/no/such/screen');
  await user.see('Price your first job');
});

test('Back and reload ask before typing is lost', async ({ page, user }) => {
  await page.goto('./');
  await user.tap('Create a client');
  await user.type('Name', 'Client A');

  await page.goBack();
  await user.tap('Keep editing');
  await user.seeValue('Name', 'Client A');
  await expect(page).toHaveURL(/client-form/);

  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asking).type()).toBe('beforeunload');
  await (await asking).dismiss();
  await user.seeValue('Name', 'Client A');

  await page.goBack();
  await user.tap('Discard');
  await user.see('Price your first job');
  await expect(page).toHaveURL(/\/$/);
});
