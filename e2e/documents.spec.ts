import { readFileSync } from 'node:fs';

import { readWorkbook, textOfParts } from '@test/workbook';
import { unzipSync } from 'fflate';

import { pagesOf, throughLibreOffice, withoutResults } from './support/office';
import { expect, test } from './support/test';

const HOSTILE = '=1+1 <script>alert(1)</script> & 🧱';
/** The cost of 23.87 a square metre, its sum, and the margin in money and percent. */
const PRIVATE = /23\.87|238700|298\.38|201\.6[23]|cost|margin(?![-s:])/i;

test.describe.configure({ timeout: 240_000 });

test.beforeEach(async ({ page }) => {
  // Stands in for the print dialog, and keeps the page that it was opened on.
  await page.addInitScript(() => {
    window.print = () => {
      window.top.printed = `<!DOCTYPE html>${document.documentElement.outerHTML}`;
    };
  });
  await page.goto('./');
});

/** Taps PDF and prints as the dialog would. Returns the page's source and the text of its sheets. */
async function print({ page, user }) {
  await user.tap('PDF');
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  await page.evaluate(() => delete window.printed);
  const printer = await page.context().newPage();
  await printer.setContent(html);
  const pages = pagesOf(await printer.pdf({ preferCSSPageSize: true }));
  await printer.close();
  return { html, pages };
}

async function setUpBusiness(user) {
  await user.tap('Settings');
  await user.tap(/^Your business/);
  await user.type('Business name', 'Example Builders');
  await user.tapAndPick('Add a logo', 'public/icon-192.png');
  await user.see('Change logo');
  await user.tap('Save');
  await user.tap(/^Tax/);
  await user.type('Tax rate', '20');
  await user.tap('Save');
  await user.seeNo('Tax rate');
  await user.tap('Back');
}

test('a full estimate goes out as a live workbook and a PDF, without its costs', async ({
  page,
  user,
  app,
}) => {
  await setUpBusiness(user);
  await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await user.tap('Option, tax rate and code');
  await user.type('Code', '0045');
  await app.editor.writeLine({
    description: 'Wall tiling',
    unit: 'Square metre',
    quantity: '12.5',
    price: '40',
  });
  await user.tap('Add custom line');
  await user.tap('Option, tax rate and code');
  await user.type('Sales tax for this line', '10');
  await app.editor.writeLine({ description: HOSTILE, quantity: '1.5', price: '10.35' });
  await user.tap('Add custom line');
  await user.tap('Option, tax rate and code');
  await user.tap('Offer as an option');
  await app.editor.writeLine({ description: 'Heating mat', quantity: '1', price: '390' });
  await user.tap('Add custom line');
  await app.editor.writeLine({ description: 'Overheads', unit: 'Percent', quantity: '10' });
  await app.editor.setRates({ Discount: '10' });
  await app.editor.chooseFromMenu('Show cost and margin');
  await user.tap(/^Wall tiling/);
  await user.type('Your cost per unit', '23.87');
  await user.tap('Done');
  await app.editor.seeFigure('Total', '$611.05');

  const { name, bytes } = await app.editor.shareAsExcel();
  await user.see('Marked as sent');
  expect(name).toMatch(/^E-\d{4}-0001 Bathroom refit\.xlsx$/);
  expect(readWorkbook(bytes).texts).toEqual(
    expect.arrayContaining(['Example Builders', 'Client A', '0045', HOSTILE]),
  );
  expect(Buffer.from(unzipSync(bytes)['xl/media/image1.png'])).toEqual(
    readFileSync('public/icon-192.png'),
  );
  expect(textOfParts(bytes)).not.toMatch(PRIVATE);

  const doubled = (xml) => xml.replace('<v>12.5</v>', '<v>25</v>');
  const [same, changed] = throughLibreOffice([
    withoutResults(bytes),
    withoutResults(bytes, doubled),
  ]);
  const figures = (workbook) =>
    [HOSTILE, 'Overheads', 'Subtotal', 'Discount', 'Sales tax', 'Total'].flatMap(
      readWorkbook(workbook).figuresOf,
    );
  expect(figures(bytes)).toEqual([15.53, 51.55, 567.08, -56.71, 1.4, 99.28, 611.05]);
  expect(figures(same)).toEqual(figures(bytes));
  expect(figures(changed)).toEqual([15.53, 101.55, 1117.08, -111.71, 1.4, 198.28, 1205.05]);

  await user.tap('Share');
  const { html, pages } = await print({ page, user });
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('=1+1 <script>alert(1)</script> &');
  expect(pages[0]).toMatch(/Total +\$611\.05[^]*Heating mat/);
  expect(html.replace(/base64,[^"]*/, '')).not.toMatch(PRIVATE);
  await user.tap('Not yet');

  await app.editor.setQuantity('Wall tiling', '25');
  await app.editor.seeFigure('Total', '$1,205.05');
  await page.reload();
  await user.see('Edited since it was sent');
  await user.tap('History');
  await user.tap('$611.05');
  await user.tap('Share again');
  expect(textOfParts((await user.tapAndReceive('Excel')).bytes)).toBe(textOfParts(bytes));
});

test('an order goes to its supplier in both formats, with prices only on request', async ({
  page,
  user,
  app,
}) => {
  await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await app.editor.writeLine({ description: 'Wall tiling', quantity: '1', price: '40' });
  await user.tap('Back');
  await user.tap(/^Bathroom refit/);
  await app.projects.addMaterialList();
  await app.editor.writeLine({ description: 'Cement', quantity: '4', price: '12.34' });

  await user.tap('Share');
  await user.tap('Send to supplier');
  await user.type('Supplier', 'Supplier A');
  await user.type('Delivery address', '4 Mill Road');
  await user.tap('Send order');
  const { name, bytes } = await user.tapAndReceive('Excel');
  expect(name).toMatch(/^PO-E-\d{4}-0001 Supplier A\.xlsx$/);
  expect(readWorkbook(bytes).figureOf('Cement')).toBe(4);
  expect(textOfParts(bytes)).not.toMatch(/Client A|Bathroom|12\.34|49\.36/);
  await user.see(/^PO-E-\d{4}-0001 · Sent$/);

  await user.tap('Share');
  await user.tap('Send to supplier');
  await user.tap('Show prices');
  await user.tap('Send order');
  const { html, pages } = await print({ page, user });
  expect(pages[0]).toMatch(/Purchase order[^]*-0001[^]*4 Mill Road[^]*Total +\$49\.36/);
  expect(html).not.toMatch(/Client A|Bathroom/);
  await user.tap('Not yet');

  await user.seeNo('Send order');
  await user.tap('More actions');
  const office = await user.tapAndReceive('Share as Excel');
  const [recalculated] = throughLibreOffice([withoutResults(office.bytes)]).map(readWorkbook);
  expect(recalculated.texts).toEqual(expect.arrayContaining(['Client A', 'Bathroom refit']));
  expect(recalculated.figureOf('Total')).toBe(49.36);
});
