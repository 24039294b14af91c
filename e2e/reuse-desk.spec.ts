import { workbookRows } from '../test/acceptance/files';
import { expect, test } from './support/test';
import { typeQuickly } from './support/type-quickly';

const RATES = {
  name: 'Rates.csv',
  content: 'description,unit,price\nWall tiling,m2,40.00\nWall painting,m2,9.00\nSkirting,m,6.50',
};

const isFocused = (user, label) => expect(user.field(label)).toBeFocused();

/** Through the real clipboard. Cells are parted by a bar here, and rows end as Excel ends them. */
async function paste(page, rows) {
  const text = rows.map((row) => `${row.replaceAll('|', '\t')}\r\n`).join('');
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

test.describe('at a desk', () => {
  test.use({
    hasTouch: false,
    viewport: { width: 800, height: 600 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  test.beforeEach(async ({ page, app }) => {
    await page.goto('./');
    await app.pricelists.import(RATES);
    await app.home.startEstimate({ client: 'Client A', project: 'Hall' });
  });

  test('an estimate is typed in one go, at 15 ms a key', async ({ page, user, app }) => {
    await user.field('New line').click();
    await typeQuickly(page, 'wall til\n12.5\nSkip hire\n2\t180\nskirt\n10\n');
    await app.editor.seeFigure('Total', '$925.00');
    await isFocused(user, 'New line');
    await user.seeValue('New line', '');

    await test.step('the arrows choose among the matches', async () => {
      await page.keyboard.type('wall');
      await user.see('Enter adds “Wall tiling”');
      await expect(page.getByRole('radiogroup', { name: 'New line' })).toBeInViewport({ ratio: 1 });
      await page.keyboard.press('ArrowDown');
      await user.see('Enter adds “Wall painting”');
      await page.keyboard.type('\n30\n');
      await app.editor.seeQuantity('Wall painting', '30');
    });

    await test.step('the arrows move, and Enter goes down its column', async () => {
      await isFocused(user, 'New line');
      for (const key of ['Up', 'Up', 'Up', 'Right']) await page.keyboard.press(`Arrow${key}`);
      await isFocused(user, 'Unit price of Skip hire');
      await page.keyboard.type('200\n7\n');
      await isFocused(user, 'Unit price of Wall painting');
      await page.keyboard.press('ArrowLeft');
      await isFocused(user, 'Quantity of Wall painting');
    });

    await user.restart();
    await app.editor.seeFigure('Total', '$1,240.00');
    const lines = await page.getByRole('rowgroup').boundingBox();
    expect(lines.height).toBeGreaterThan(300);

    await test.step('the next estimate finds the typed line, and the picker adds on Enter', async () => {
      await page.goto('./');
      await app.home.startEstimate({ client: 'Client B', project: 'Porch' });
      await user.field('New line').click();
      await page.keyboard.type('skip\n3\n');
      await app.editor.seeFigure('Total', '$600.00');
      await user.field('Search items').click();
      await typeQuickly(page, 'paint\n20\nskirt\n4\n');
      await app.editor.seeFigure('Total', '$806.00');
      await isFocused(user, 'Search items');
    });
  });

  test('rows pasted from Excel become lines, in one step of Undo', async ({ page, user, app }) => {
    await user.field('New line').click();
    await paste(page, [
      'Menge|Text|Einheit|Preis',
      '12,5|"Tiling\nand grout"|qm|40,00',
      '5|Labour|Tage|1.250,50',
    ]);
    await app.editor.seeFigure('Total', '$6,752.50');
    await user.see('days');

    await paste(page, ['Doors|150|3', 'Handles|12|6']);
    await user.see('Which column holds the quantities?');
    await user.tap(/^3 · 6/);
    await app.editor.seeQuantity('Handles', '6');
    await app.editor.seeFigure('Total', '$7,274.50');
    await page.getByRole('banner').getByRole('button', { name: 'Undo' }).click();
    await app.editor.seeFigure('Total', '$6,752.50');

    await test.step('a heading becomes a section, which the keys step over once it is folded', async () => {
      await paste(page, ['Outside', 'Fence|10|LF|8.00']);
      await app.editor.seeFigure('Total', '$6,832.50');
      await user.tap('Fold Outside');
      await user.seeNo('Fence');
      await user.field('Quantity of Labour').click();
      await page.keyboard.press('Enter');
      await isFocused(user, 'New line');
      await typeQuickly(page, 'Gate\n2 SF\t50\n');
      await app.editor.seeFigure('Total', '$6,932.50');
      await user.see('SF');
    });

    await test.step('the keys undo and redo', async () => {
      await isFocused(user, 'New line');
      await page.keyboard.press('ControlOrMeta+Z');
      await app.editor.seeFigure('Total', '$6,832.50');
      await page.keyboard.press('ControlOrMeta+Y');
      await app.editor.seeFigure('Total', '$6,932.50');
    });

    await paste(page, Array(2_001).fill('Tiling|2|m2|40'));
    await user.see(/^Paste at most 2,000 rows/);
    await user.tap('OK');
    await user.restart();
    await app.editor.seeFigure('Total', '$6,932.50');
  });

  test('a pasted percentage is checked, and one cell may bring its sign', async ({
    page,
    user,
    app,
  }) => {
    const header = 'Description|Qty|Unit|Price|Amount';
    await user.field('New line').click();
    await paste(page, [header, 'Tiling|2|m2|40.00|80.00', 'Overheads|10|%||8.00']);
    await app.editor.seeFigure('Total', '$88.00');
    await paste(page, [header, 'Doors|1|u|20.00|20.00', 'Profit|5|%||1.00']);
    await user.see('Profit: its amount will differ from the sheet’s 1.00.');
    await user.tap('Cancel');
    await user.seeNo('Check before pasting');

    await user.field('Unit price of Tiling').click();
    await paste(page, ['$1,250.00']);
    await app.editor.seeFigure('Total', '$2,750.00');
  });

  test('in a narrow window, Enter in the picker adds the first match to what is ticked', async ({
    page,
    user,
    app,
  }) => {
    await page.setViewportSize({ width: 600, height: 700 });
    await user.tap('Add line');
    await user.tap(/^Skirting/);
    await user.see('Add 1 line');
    await user.field('Search items').click();
    await typeQuickly(page, 'wall pai\n');
    await app.editor.seeFigure('Total', '$15.50');
  });
});

test('in the US a roof is measured in squares, with pitch and waste', async ({
  page,
  user,
  app,
}) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Roof' });
  await user.type('Description', 'Shingles');
  await user.type('Quantity', '3');
  await user.type('Unit price', '450');
  await user.tap(/^Unit: /);
  await expect(page.getByRole('dialog')).toContainText(
    /^[^(]*\(LF\)[^(]*\(SF\)[^(]*\(SY\)[^(]*\(CY\)[^(]*\(SQ\)/,
  );
  await user.tap(/^Roofing square/);
  await user.seeNo('Another unit…');
  await user.seeValue('Quantity', '3');
  await user.seeValue('Unit price', '450.00');
  await user.tap('Measure');
  await user.type('Length', "40'");
  await user.type('Width', "30'");
  await user.tap('More for row 1');
  await user.tap('Roof pitch as x/12');
  await user.type('Roof pitch', '6');
  await user.tap('Factor or waste');
  await user.type('Waste', '10');
  await user.tap('Use this quantity');
  await user.tap('Done');
  await app.editor.setRates({ 'Sales tax': '8' });
  await app.editor.seeFigure('Total', '$7,172.39');

  const rows = workbookRows((await app.editor.shareAsExcel()).bytes);
  expect(rows.find((row) => row.includes('Shingles'))).toEqual(
    expect.arrayContaining([14.758, 'SQ']),
  );
  expect(rows.flat().join()).toMatch(/Sales tax/);
});

test('a signed job is ordered with no cost on any screen or in the file', async ({
  page,
  user,
  app,
}) => {
  // An amount has two decimals and, unlike a quantity, no unit after it.
  const showsNoCost = async () =>
    expect(await page.getByRole('main').innerText()).not.toMatch(/\d\.\d\d(?!\d|\u00a0[a-z])/i);
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap(/^Sample bathroom refit/);
  await user.tap(/^SAMPLE · /);
  await app.onSite.handOverUnset();
  await app.onSite.sign('A. Client');
  await user.tap('Close');
  await user.tap('Order materials');
  await user.see('Show costs');
  await showsNoCost();
  await user.tap(/^Wall tile, white/);
  await user.see('Needed for');
  await showsNoCost();
  await user.tap('Back');
  await user.tap(/^Make \d order/);
  await user.see('Nothing left to order');
  await showsNoCost();
  await user.tap(/^Sample.*Draft/);
  await user.see('Costs are hidden, so the order goes without prices.');
  await user.tap('Send order');
  const cells = workbookRows((await user.tapAndReceive('Excel')).bytes).flat();
  expect(cells).toContain('Quantity');
  expect(cells).not.toContain('Unit price');

  await user.tap('Show costs');
  await user.see('$880.36');
});
