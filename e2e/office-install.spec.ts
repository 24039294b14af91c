import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromiumOptions } from '../scripts/lib/chromium';
import { serve } from '../scripts/lib/serve';
import { writeServiceWorker } from '../scripts/web/offline';
import { expect, test as base } from './support/test';

const FOLDER = 'office/tools/estimates/';

// A host of its own for each test, with the app in a folder and nothing at its root.
const test = base.extend({
  site: async ({}, use, { outputDir }) => {
    const folder = path.join(outputDir, 'host', FOLDER);
    cpSync('dist', folder, { recursive: true });
    const host = await serve(path.join(outputDir, 'host'));
    await use({ ...host, folder });
    host.close();
  },
  baseURL: ({ site }, use) => use(site.url + FOLDER),
});

test.use({
  // Only the whole browser can judge whether the app is installable.
  launchOptions: chromiumOptions(),
  serviceWorkers: 'allow',
  viewport: { width: 1280, height: 800 },
});

test.beforeEach(async ({ page, app }) => {
  await page.goto('./');
  await app.home.startEstimate({ client: 'Client A', project: 'Bathroom refit' });
  await app.editor.writeLine({ description: 'Wall tiling', quantity: '3', price: '40' });
  await app.editor.seeFigure('Total', '$120.00');
});

/** Home shows what has been committed, which the editor may be a moment ahead of. */
async function leaveEditor({ user }) {
  await user.tap('Back');
  await user.seeLabelled('Settings');
  await user.see('$120.00');
}

test('the app is installable from a sub-path, and asks for nothing outside it', async ({
  page,
  context,
  user,
  baseURL,
}) => {
  await leaveEditor({ user });
  const responses = [];
  context.on('response', (response) => responses.push([response.url(), response.status()]));
  await page.reload();
  await user.see('Bathroom refit');

  const browser = await context.newCDPSession(page);
  const { errors, manifest } = await browser.send('Page.getAppManifest');
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ startUrl: baseURL, scope: baseURL });
  // Every test's browser is a private one, in which nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(responses).not.toEqual([]);
  expect(responses.filter(([url, status]) => !url.startsWith(baseURL) || status >= 400)).toEqual(
    [],
  );
});

test('it starts on a link with the network off and the host gone', async ({
  page,
  context,
  site,
  user,
}) => {
  const link = page.url();
  await leaveEditor({ user });
  await user.goOffline();
  site.close();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto(link);
  await expect(reopened.getByLabel('Total $120.00', { exact: true })).toBeVisible();
});

test('an update waits for the next launch, and keeps the data', async ({ page, site, user }) => {
  await leaveEditor({ user });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const index = path.join(site.folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-release="next">'));
  writeServiceWorker(site.folder);
  const nextRelease = page.locator('[data-release=next]');

  await page.reload();
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await expect(nextRelease).toHaveCount(0);

  await page.reload({ waitUntil: 'commit' });
  await expect(nextRelease).toHaveCount(1);
  await user.see('Bathroom refit');
  await user.see('$120.00');
});

test.describe('on a host with no rewrites', () => {
  test.use({ serviceWorkers: 'block' });

  test('links, reload, back and forward work', async ({ page, app, user, baseURL }) => {
    const documentLink = page.url();
    await leaveEditor({ user });
    await expect(page).toHaveURL(baseURL);
    await user.tap('Bathroom refit');
    await user.see('Estimates');
    const projectLink = page.url();

    await user.tap(/E-\d{4}-0001/);
    await expect(page).toHaveURL(documentLink);
    await page.goBack();
    await user.see('Estimates');
    await page.goForward();
    await app.editor.seeFigure('Total', '$120.00');

    await page.reload();
    await app.editor.seeFigure('Total', '$120.00');
    await page.goBack();
    await user.see('Estimates');

    await page.goto(documentLink);
    await app.editor.seeFigure('Total', '$120.00');
    await page.goto(projectLink);
    await user.see('Estimates');
    await user.tap('Back');
    await app.home.isShown();
  });

  test('a link to no screen opens Home, and one to no record says so', async ({
    page,
    app,
    user,
  }) => {
    for (const address of ['?/no-such-screen', '?/projects/%', 'index.html?from=mail']) {
      await page.goto(address);
      await app.home.isShown();
    }
    for (const address of ['?/projects/gone', '?/documents/gone']) {
      await page.goto(address);
      await user.see(/^This is no longer here/);
    }
  });

  test("the browser's back button asks before dropping what was typed", async ({
    page,
    app,
    user,
  }) => {
    await leaveEditor({ user });
    await app.home.openClients();
    await user.tap('New client');
    await user.type('Name', 'Client B');
    await page.goBack();
    await user.tap('Keep editing');
    await user.seeValue('Name', 'Client B');
    await expect(page).toHaveURL(/client-form/);
  });
});
