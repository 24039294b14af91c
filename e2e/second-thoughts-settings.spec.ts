// Settings that change after the work has begun, and numbers that must not come round again.
import { readWorkbook } from '@test/workbook';

import { damageDatabase } from './support/files';
import { expect, test } from './support/test';

/** Ends in the editor, and gives its address. */
async function writeEstimate({ page, user, app }, project, price, quantity = '1') {
  await page.goto('./');
  await app.home.startEstimate({ client: `Client of ${project}`, project });
  await app.editor.writeLine({ description: 'Tiling', quantity, price });
  await user.see('Add custom line');
  await user.settle();
  return page.url();
}

/** Ends on Settings, or on the question that saving asks. */
async function change({ page, user }, group, fields) {
  await page.goto('./?/settings');
  await user.tap(new RegExp(`^${group}`));
  for (const [label, text] of Object.entries(fields)) await user.type(label, text);
  await user.tap('Save');
}

test('no draft is left behind, and a copy starts from the settings of today', async ({
  page,
  user,
  app,
}) => {
  const steps = { page, user, app };
  const hall = await writeEstimate(steps, 'Hall', '100');
  const porch = await writeEstimate(steps, 'Porch', '100');
  await app.editor.setRates({ 'Sales tax': '0' });
  await writeEstimate(steps, 'Attic', '100');
  await user.tap('Set up');
  await user.type('Business name', 'Tile works');
  await user.type('Tax rate', '10');
  await user.tap('Save');
  await user.see('2 drafts updated');
  await change(steps, 'Validity', { Deposit: '50', Terms: 'Net 14' });
  await user.see('3 drafts updated');
  await page.goto(porch);
  await app.editor.seeFigure('Total', '$100.00');
  await page.goto(hall);
  await app.editor.seeFigure('Total', '$110.00');
  await user.see(/Deposit 55\.00/);

  await change(steps, 'Tax', { 'Tax rate': '20' });
  await user.see('Update the 2 open drafts too?');
  await user.tap('Update');
  await user.see('2 drafts updated');
  await change(steps, 'Currency', { 'Currency code': 'EUR' });
  await user.tap('Only new ones');
  await user.see('EUR');

  await page.goto(porch);
  await app.editor.chooseFromMenu('Copy to another project');
  await user.tap(/^Attic/);
  await user.see(/Needs a price: the last one was in another currency$/);
  await user.tap('Add 1 line');
  await user.see(/^1 line added/);
  await user.tap(/^Tiling/);
  await user.type('Unit price', '100');
  await user.tap('Done');
  await app.editor.seeFigure('Total', '€120.00');
  await page.goto(porch);
  await app.editor.chooseFromMenu('Copy to another project');
  await user.tap(/^Porch/);
  await user.tap(/^Use EUR/);
  await app.editor.seeFigure('Total', '€100.00');
  await page.goto(porch);
  await app.editor.chooseFromMenu('Duplicate estimate');
  await user.tap('Keep USD');
  await user.see(/-0006 · Draft$/);
  await app.editor.seeFigure('Total', '$100.00');
});

test('a draft that was deleted while the tax was set is not shared untaxed', async ({
  page,
  user,
  app,
}) => {
  const hall = await writeEstimate({ page, user, app }, 'Hall', '100');
  await app.editor.chooseFromMenu('Delete');
  await user.tap('Delete');
  await user.seeNo('Add custom line');
  await change({ page, user }, 'Tax', { 'Tax rate': '20' });
  await user.seeNo('Tax rate');
  await page.goto('./');
  await app.home.openProjects();
  await app.editor.chooseFromMenu('Recently deleted');
  await user.tap(/^Hall Estimate/);
  await user.tap('Bring back');
  await user.see('Nothing has been deleted');

  await page.goto(hall);
  await user.tap('Share');
  await user.tap('Excel');
  const { bytes } = await user.tapAndReceive('Add 20%, as in Settings');
  expect(readWorkbook(bytes).figureOf('Total')).toBe(120);
});

test('a tax in parts is rounded part by part, and another rate takes its place openly', async ({
  page,
  user,
  app,
}) => {
  await writeEstimate({ page, user, app }, 'Hall', '86.97');
  await user.tap('Set up');
  await user.type('Business name', 'Tile works');
  await user.tap('Split the tax into parts');
  await user.type('Name of tax 1', 'GST');
  await user.type('Rate of tax 1', '5');
  await user.type('Rate of tax 2', '9.975');
  await user.tap('Save');
  await expect(user.field('Name of tax 2')).toHaveAttribute('aria-invalid', 'true');
  await user.type('Name of tax 2', 'QST');
  await user.tap('Save');
  await app.editor.seeBreakdown({ 'GST 5%': '4.35', 'QST 9.975%': '8.68' });
  await app.editor.seeFigure('Total', '$100.00');

  await user.tap(/^Discount and tax/);
  await user.type('Tax', '13');
  await user.see('Charged as one tax.');
  await app.editor.seeFigure('Total', '$98.28');
  await user.tap('Use GST + QST');
  const workbook = readWorkbook((await app.editor.shareAsExcel()).bytes);
  expect(['GST', 'QST', 'Total'].map(workbook.figureOf)).toEqual([4.35, 8.68, 100]);
});

test("a draft's currency can be changed, and brings its own decimals", async ({
  page,
  user,
  app,
}) => {
  await writeEstimate({ page, user, app }, 'Hall', '1127');
  await app.editor.setRates({ 'Sales tax': '10' });
  for (const [currency, tax, total] of [
    ['JPY', '113', '¥1,240'],
    ['KWD', '112.700', 'KWD\u00a01,239.700'],
    ['CLP', '113', 'CLP\u00a01,240'],
  ]) {
    await user.tap(/Edit details$/);
    await user.see('Prices are not converted: 100 stays 100.');
    await user.type('Currency code', currency);
    await user.tap('Save');
    await app.editor.seeBreakdown({ 'Sales tax 10%': tax });
    await app.editor.seeFigure('Total', total);
  }
  expect(readWorkbook((await app.editor.shareAsExcel()).bytes).figureOf('Total')).toBe(1240);
});

test('a sent number never returns, and the count can start again in a new year', async ({
  page,
  user,
  app,
}) => {
  const steps = { page, user, app };
  await page.clock.setFixedTime(new Date('2026-12-30T12:00:00'));
  await writeEstimate(steps, 'Hall', '100');
  await user.tap(/Edit details$/);
  await user.type('Number', 'e-2026-0002');
  await user.tap('Save');
  await app.editor.chooseFromMenu('Mark as sent');
  await user.see('e-2026-0002 · Sent');
  await user.settle();
  await app.editor.chooseFromMenu('Delete');
  await user.tap('Delete');
  await user.seeNo('e-2026-0002 · Sent');

  await page.goto('./?/settings');
  await user.tap('E-2026-0003');
  await user.type('Next estimate number', '2');
  await user.see('That number has been used, so the next is E-2026-0003.');
  await user.tap('Save');
  await user.see('E-2026-0003');

  await page.clock.setFixedTime(new Date('2027-01-04T12:00:00'));
  await user.restart();
  await user.tap('E-2027-0002');
  await user.tap('Start again at 1 each year');
  await user.see('Gives E-2027-0001.');
  await user.tap('Save');
  await user.see('E-2027-0001');
  await writeEstimate(steps, 'Porch', '100');
  await user.see('E-2027-0001 · Draft');
});

test('nor after a restore over damaged data, not even on a draft that had it first', async ({
  page,
  user,
  app,
  expectedErrors,
}) => {
  expectedErrors.push(/: damaged\b/, /status of 404/);
  const steps = { page, user, app };
  async function renumber(number) {
    await user.tap(/Edit details$/);
    await user.type('Number', number);
    await user.tap('Save');
    await user.see(`${number} · Draft`);
    await user.settle();
  }
  await page.clock.setFixedTime(new Date('2027-03-01T12:00:00'));
  const hall = await writeEstimate(steps, 'Hall', '100');
  await page.goto('./?/settings');
  const { name, bytes } = await user.tapAndReceive(/^Export backup/);
  await page.goto(hall);
  await renumber('A-1');
  for (const number of ['E-2027-0001', 'E-2027-0007']) {
    await writeEstimate(steps, number, '100');
    await renumber(number);
    await app.editor.chooseFromMenu('Mark as sent');
    await user.see(`${number} · Sent`);
    await user.settle();
  }

  await damageDatabase(page);
  await page.goto('./');
  await user.tapAndPick('Restore a backup', { name, content: bytes });
  await user.tap('Restore');
  await app.home.isShown();
  await page.goto(hall);
  await app.editor.chooseFromMenu('Mark as sent');
  await user.see('E-2027-0001 has already been sent on another document');
  await user.tap('Take the next number');
  await user.see('E-2027-0008 · Sent');
});

test('extra work that is left empty uses no number and does not hold up Reopen', async ({
  page,
  user,
  app,
}) => {
  async function acceptAndAddExtra() {
    await app.editor.chooseFromMenu('Mark as sent');
    await user.see(/-0001 · Sent$/);
    await user.settle();
    await app.editor.chooseFromMenu('Mark accepted');
    await user.tap('Add extra work');
    await user.see('Credit dropped work');
  }
  const estimate = await writeEstimate({ page, user, app }, 'Hall', '100');
  await acceptAndAddExtra();
  await page.goto(estimate);
  await user.tap('Reopen as draft');
  await user.see(/-0001 · Draft$/);

  await acceptAndAddExtra();
  await user.tap('Back');
  await user.see('Add extra work');
  await user.settle();
  await page.goto('./');
  await user.tap(/^Hall/);
  await user.see('Estimates');
  await user.seeNo(/^Extra work/);
  await page.goto(estimate);
  await user.tap('Add extra work');
  await user.tap('Add custom line');
  await app.editor.writeLine({ description: 'Rail', quantity: '1', price: '20' });
  await user.see(/-0002 · Draft$/);
});
