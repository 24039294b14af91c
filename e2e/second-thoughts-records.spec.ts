import { readWorkbook } from '../test/workbook';
import { expect, test } from './support/test';

/** From Home to the editor of a priced estimate, which has only its client's name. */
async function startFor({ page, user, app }, client) {
  await page.goto('./');
  await app.home.startEstimate({ client, project: '' });
  await app.editor.writeLine({ description: 'Tiling', quantity: '2', price: '40' });
  await user.see('$80.00');
}

async function sign({ user, app }, name) {
  await app.onSite.handOverUnset();
  await app.onSite.sign(name);
  await user.tap('Close');
  await user.see(/· Accepted$/);
}

test('a signed job keeps its figure and its client, and returns from deletion', async ({
  page,
  user,
  app,
}) => {
  await startFor({ page, user, app }, 'Ann Lee');
  const signed = page.url();
  await app.editor.chooseFromMenu('Duplicate estimate');
  await user.see(/^E-\d+-0002 · Draft$/);
  await app.editor.setQuantity('Tiling', '3');
  await app.editor.chooseFromMenu('Mark as sent');
  await user.see(/· Sent$/);
  await page.goto(signed);
  await sign({ user, app }, 'A. Lee');

  await page.goto('./');
  await user.see('$80.00');
  await user.see('Sent · $120.00');
  await user.seeNo('Waiting for an answer');

  await user.tap('Ann Lee');
  await user.tap('Edit project');
  await user.tap(/^Client: /);
  await user.tap('New client');
  await user.type('Name', 'Bo Ek');
  await user.tap('Save');
  await user.see('Edit project');
  await user.tap('Save');
  await user.see(/0001 is accepted, and stays addressed to Ann Lee/);
  await user.tap('Change client');
  await user.see(/0001 · Ann Lee · /);

  await app.editor.chooseFromMenu('Delete project');
  await user.see(/0001, with the signature of A. Lee/);
  await user.tap('Delete');
  await user.see('Price your first job');
  await user.restart();
  await app.home.openProjects();
  await app.editor.chooseFromMenu('Recently deleted');
  await user.see('30 days left');
  await user.tap('Bo Ek');
  await user.tap('Bring back');
  await user.see('Nothing has been deleted');

  await page.goto(signed);
  const { name, bytes } = await app.editor.shareAsExcel();
  expect(name).toMatch(/0001 Ann Lee.xlsx$/);
  expect(readWorkbook(bytes).texts.join(' ').replaceAll('\n', ' ')).toMatch(
    /^(?!.*Bo Ek).*Ann Lee.*A\. Lee/,
  );
  await user.tap('Client view');
  await user.see('Signed by A. Lee');
  await user.seeNo('Bo Ek');
});

test('a copy for another client does not name the first', async ({ page, user, app }) => {
  await startFor({ page, user, app }, 'Bo Ek');
  await startFor({ page, user, app }, 'Ann Lee');
  const estimate = page.url();
  await page.goto('./');
  await user.tap('Ann Lee');
  await user.tap('Edit project');
  await user.type('Name', 'Loft');
  await user.tap('Save');
  await user.see('Estimates');

  await page.goto(estimate);
  await user.see('Loft');
  await app.editor.chooseFromMenu('Copy to another project');
  await user.tap('Bo Ek');
  await user.tap('Add 1 line');
  await user.see(/0003 · Draft$/);
  expect((await app.editor.shareAsExcel()).name).toMatch(/0003 Bo Ek.xlsx$/);
});

test('a known client is not doubled, and takes a newly typed phone number', async ({
  page,
  user,
  app,
}) => {
  await page.goto('./');
  await user.tap('Create a client');
  await user.type('Name', 'Eva Müller');
  await user.type('Phone', '089 123456');
  await user.tap('Save');
  await app.home.openClients();
  await user.tap('New client');
  await user.type('Name', 'eva mueller');
  await user.type('Address', '12 High Street');
  await user.tap('Save');
  await user.see('Already your client?');
  await user.tap('Eva Müller');
  await user.see('12 High Street · 089 123456');
  await user.seeNo('eva mueller');

  await user.tap('Back');
  await user.tap('New estimate');
  await user.type('Phone', '0171 555010');
  await user.type('Client name', 'Eva');
  await user.tap('Eva Müller');
  await user.seeValue('Phone', '0171 555010');
  await user.tap('Start estimate');
  await user.field('Description').waitFor();

  for (const query of ['+49 89 123456', '12, High Street', 'mueller']) {
    await page.goto('./');
    await user.type('Name, street, phone or number', query, { paste: true });
    await user.see('12 High Street · 0171 555010 / 089 123456');
  }
});

test('Remove samples leaves a signed estimate, and says so', async ({ page, user, app }) => {
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap(/^Sample bathroom/);
  await user.tap(/SAMPLE/);
  await sign({ user, app }, 'A. Lee');
  await page.goto('./');
  await user.tap('Remove');
  await user.tap('Delete');
  await user.see(/so they stayed:[^]*Sample bathroom/);
  await user.tap('OK');
  await user.see('Accepted');
});
