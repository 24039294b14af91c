import { chromium } from '@playwright/test';

import { chromiumOptions } from '../scripts/lib/chromium';
import { pages } from './pages';
import { expect, test } from './support/test';
import { browserUser } from './support/user';

const FULL = /the storage is full/;
const ROWS = Array.from({ length: 8_000 }, (_, row) => `C${row},Item ${row},u,1.50`);
const LONG_LIST = { name: 'big.csv', content: ['code,description,unit,price', ...ROWS].join('\n') };

/** A profile on disk. A private window keeps its files in memory, and runs out in other words. */
const inProfile = test.extend({
  profile: async ({ baseURL, viewport, locale }, use, testInfo) => {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...chromiumOptions(),
      ...{ baseURL, viewport, locale, serviceWorkers: 'block' },
    });
    const [page] = context.pages();
    page.on('dialog', (question) => question.accept());
    const devTools = await context.newCDPSession(page);
    const { origin } = new URL(baseURL);
    const setQuota = (quotaSize) =>
      devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
    const user = browserUser(page);
    const app = pages(user);

    await page.goto('./');
    await app.home.startEstimate({ client: 'Client A', project: 'Job' });
    await app.editor.writeLine({ description: 'Tiling', quantity: '2', price: '40' });
    await user.see('$80.00');
    // An open file has room set aside for it, which a reload gives back.
    await setQuota(1);
    await user.restart();
    await use({ page, user, app, setQuota });
    await context.close();
  },
});

inProfile('a full quota is named, and Retry stores the edit', async ({ profile }) => {
  const { user, app, setQuota } = profile;
  await app.editor.setQuantity('Tiling', '3');
  await user.see(FULL);
  await user.tap('Retry');
  await user.see(FULL);

  await setQuota(undefined);
  await user.tap('Retry');
  await user.seeNo(FULL);
  await user.restart();
  await user.see('$120.00');
});

inProfile('an edit that found no room outlives reloads until there is', async ({ profile }) => {
  const { user, app, setQuota } = profile;
  await app.editor.setQuantity('Tiling', '3');
  await user.see(FULL);
  await user.restart();
  await app.editor.seeQuantity('Tiling', '3');
  await user.see(FULL);

  await setQuota(undefined);
  await user.restart();
  await user.see('$120.00');
  await user.seeNo(FULL);
});

inProfile('a write that runs out halfway leaves nothing, and works again', async ({ profile }) => {
  const { page, user, app, setQuota } = profile;
  await setQuota(undefined);
  await page.goto('./?/pricelists');
  await user.tapAndPick('Import', LONG_LIST);
  const { usage } = await page.evaluate(() => navigator.storage.estimate());
  await setQuota(usage + 1_200_000);
  await user.tap('Confirm');
  await user.see(FULL);

  await setQuota(undefined);
  await user.tap('Retry');
  await user.see('8,000 items imported');
  await page.goto('./?/pricelists');
  await expect(page.getByText(/8,000 items/)).toHaveCount(1);
  await page.goto('./');
  await app.home.isShown();
  await user.see('$80.00');
});

async function tapTwice(page, control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('a double tap hits nothing that takes the first control’s place', async ({
  page,
  app,
  user,
}) => {
  await page.clock.install();
  await page.goto('./');
  await app.pricelists.preview(LONG_LIST);
  const confirm = await user.control('Confirm');
  await confirm.hover();
  // However busy the machine is, no time passes between the two taps.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapTwice(page, confirm);
  await page.clock.resume();
  await user.see('8,000 items imported');

  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await app.editor.pick('Item 0');
  const share = await user.control('Share');
  await share.hover();
  await page.clock.pauseAt(Date.now() + 120_000);
  await tapTwice(page, share);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.clock.resume();
  await user.see('Excel');
});

test('a tap on Home before the other screens have loaded is not lost', async ({ page, user }) => {
  const scripts = [];
  const launch = await (await page.request.get('./')).text();
  await page.route(/\/routes-\w+\.js$/, (route) => void scripts.push(route));
  expect(launch).not.toContain('routes-');
  await page.goto('./');
  await user.tap('New estimate');
  await expect.poll(() => scripts.length).toBe(1);
  await scripts[0].continue();
  await user.seeValue('Client name', '');
  await expect(page).toHaveURL(/new-estimate$/);
  await page.goBack();
  await user.see('Create a client');
});

test('a question on Home stays open while the other screens load', async ({ page, user }) => {
  const scripts = [];
  await page.route(/\/routes-\w+\.js$/, (route) => void scripts.push(route));
  await page.goto('./');
  await user.tap('Try with sample data');
  await user.tap('Remove');
  await user.see('Remove the sample data?');
  await expect.poll(() => scripts.length).toBe(1);
  await Promise.all([page.waitForEvent('requestfinished'), scripts[0].continue()]);
  await user.tap('Delete');
  await user.see('Try with sample data');
});
