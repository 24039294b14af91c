// `npm run screenshots` draws the README's pictures from the real app and its sample data.
import { test } from './support/test';

const PHONE = { width: 390, height: 800 };
const JOBS = [
  {
    client: 'Client C',
    project: 'Shop front',
    work: ['Concrete block wall, 100 mm', '46'],
    steps: { 'Mark as sent': /· Sent$/, 'Mark accepted': /· Accepted$/ },
  },
  {
    client: 'Client B',
    project: 'Loft partition',
    work: ['Plasterboard partition, both sides', '18.5'],
    steps: { 'Mark as sent': /· Sent$/ },
  },
];

test.use({ viewport: PHONE, deviceScaleFactor: 2, locale: 'en-GB', reducedMotion: 'reduce' });

test('screenshots', async ({ page, context, app, user }) => {
  const phones = [];
  async function capture(path?: string) {
    await page.mouse.move(0, 0);
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    return page.screenshot({ path, scale: path ? 'css' : 'device' });
  }

  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap(/^Sample bathroom refit/);
  await user.tap(/SAMPLE/);
  await user.tap('Set up');
  await user.type('Business name', 'Example Builders Ltd');
  await user.type('Tax rate', '20');
  await user.tap('Save');
  await user.seeNo('Business name');
  const estimate = page.url();

  for (const {
    client,
    project,
    work: [item, quantity],
    steps,
  } of JOBS) {
    await page.goto('./');
    await app.home.startEstimate({ client, project });
    await user.type('Search items', item);
    await app.editor.pick(item);
    await app.editor.setQuantity(item, quantity);
    for (const [step, status] of Object.entries(steps)) {
      await app.editor.chooseFromMenu(step);
      await user.see(status);
    }
  }

  await page.goto(estimate);
  await app.editor.setRates({ Discount: '5' });
  await page.setViewportSize({ width: 1280, height: 860 });
  await user.see('Wall tiling, 30 × 60');
  await user.see('All categories');
  await capture('docs/images/desk.png');

  await page.setViewportSize(PHONE);
  await user.see('Add line');
  await page
    .getByText('Strip out', { exact: true })
    .evaluate((heading) => heading.closest('button').scrollIntoView());
  await user.see('Underfloor heating mat');
  phones.push(await capture());
  await user.tap(/^Measurements of Wall tiling/);
  await user.see('Use this quantity');
  phones.push(await capture());
  await page.goto(estimate);
  await user.tap('Client view');
  await user.see('Accept and sign');
  phones.push(await capture());
  await page.goto('./');
  await user.see('Recently edited');
  phones.unshift(await capture());

  const sheet = await context.newPage();
  await sheet.setViewportSize({ width: 4 * PHONE.width + 100, height: PHONE.height + 40 });
  const images = phones.map(
    (png) =>
      `<img width="${PHONE.width}" style="border-radius:20px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await sheet.setContent(
    `<body style="margin:20px;display:flex;gap:20px;background:#cbd5e1">${images.join('')}`,
  );
  await sheet.screenshot({ path: 'docs/images/phone.png', scale: 'css' });
});
