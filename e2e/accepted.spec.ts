import { test } from './support/test';

test('no link leads to a screen that edits an accepted estimate', async ({ page, user, app }) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Ann Lee', project: 'Hall' });
  await user.field('Description').waitFor();
  const line = page.url();
  await app.editor.writeLine({ description: 'Tiling', quantity: '2', price: '40' });
  await app.editor.chooseFromMenu('Mark as sent');
  await user.see(/· Sent$/);
  await app.editor.chooseFromMenu('Mark accepted');
  await user.see('Add extra work');
  const editor = page.url();

  for (const link of [line, `${line}/measure`, `${editor}/details`, `${editor}/agree`]) {
    await page.goto(link);
    await user.see('This estimate is accepted. Reopen it as a draft to change it.');
  }
});
