import { test } from './support/test';

test('after client view, no link shows what a material list costs', async ({ page, user, app }) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Hall' });
  await app.editor.writeLine({ description: 'Tiling', quantity: '2', price: '40' });
  await user.see('Add line');
  const estimate = page.url();
  await page.goto('./');
  await user.tap(/^Hall/);
  await app.projects.addMaterialList();
  await app.editor.writeLine({ description: 'Tiles', quantity: '2', price: '21.90' });
  await app.editor.shareAsExcel();
  await user.tap('A copy is kept in History');
  const links = [page.url()];
  await app.editor.chooseFromMenu('History');
  await user.see(/43\.80/);
  await user.tap(/^Office copy/);
  await user.see('Share again');
  links.push(`${links[0]}/history`, page.url());

  await page.goto(estimate);
  await app.onSite.handOverUnset();
  await user.see('Accept and sign');
  for (const link of links) {
    await page.goto(link);
    await user.see('Show costs');
    await user.seeNo(/21\.90|43\.80/);
  }
});
