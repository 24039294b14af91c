import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { newDevice, removeDevices } from '../test/reliability/support/device';
import { dump } from '../test/reliability/support/dump';
import { backupOf, receiveJob, restoreFrom } from '../test/reliability/support/files';
import { fullBusiness } from '../test/reliability/support/full-business';
import { pages } from './pages';
import { damageDatabase } from './support/files';
import { expect, test } from './support/test';
import { browserUser } from './support/user';

test.afterAll(removeDevices);

const asPick = ({ name, bytes }) => ({ name, content: bytes });

/** From Home to the editor, with tiling at 2 × 40.00. */
async function writeEstimate(user, project) {
  const { home, editor } = pages(user);
  await home.startEstimate({ client: `Client of ${project}`, project });
  await editor.writeLine({ description: 'Tiling', quantity: '2', price: '40' });
  await user.see('$80.00');
}

async function inFreshProfile({ browser, baseURL }, visit) {
  const context = await browser.newContext({ baseURL, locale: 'en-US', serviceWorkers: 'block' });
  const page = await context.newPage();
  await page.goto('./');
  await visit(browserUser(page), page);
  await context.close();
}

test('a business moves to a fresh profile', async ({ page, user, browser, baseURL }) => {
  await page.goto('./');
  await writeEstimate(user, 'Hall');
  await page.goto('./');
  await user.tap('Settings');
  await user.tapAndReceive(/^Export backup/);
  await user.tap('Not yet');
  await user.see('Not exported yet');
  const file = await user.tapAndReceive(/^Export backup/);
  await user.tap('Yes');
  await user.see('Last exported: today');

  await inFreshProfile({ browser, baseURL }, async (other) => {
    await other.tapAndPick('Restore a backup', asPick(file));
    await other.seeLabelled('Estimates 0 1');
    await other.tap('Restore');
    await other.see('Hall');
    await other.tap('Undo');
    await other.seeLabelled('Estimates 1 0');
    await other.tap('Cancel');
    await other.restart();
    await other.see('$80.00');
    await writeEstimate(other, 'Roof');
    await other.see(/^E-\d{4}-0002 · Draft$/);
  });
});

test("a backup of native SQLite, as a phone's is, goes through the browser and back unchanged", async ({
  page,
  user,
}) => {
  const phone = await fullBusiness(await newDevice().launch());
  await page.goto('./');
  await user.tapAndPick('Restore a backup', {
    name: 'phone.backup',
    content: await backupOf(phone),
  });
  await user.tap('Restore');
  await user.see('Recently edited');
  await user.tap('Settings');
  const { bytes } = await user.tapAndReceive(/^Export backup/);

  const newPhone = await newDevice().launch();
  await restoreFrom(newPhone, bytes);
  expect(await dump(newPhone)).toEqual(await dump(phone));
});

test("the first release's backup is upgraded in the browser as it is on a phone", async ({
  page,
  user,
}) => {
  const old = () => gunzipSync(readFileSync('test/reliability/fixtures/version-1.backup.gz'));
  await page.goto('./');
  await user.tapAndPick('Restore a backup', { name: 'old.backup', content: old() });
  await user.tap('Restore');
  await user.see('Recently edited');
  await user.tap('Settings');
  const { bytes } = await user.tapAndReceive(/^Export backup/);

  const [direct, viaBrowser] = [await newDevice().launch(), await newDevice().launch()];
  await restoreFrom(direct, old());
  await restoreFrom(viaBrowser, bytes);
  expect(await dump(viaBrowser)).toEqual(await dump(direct));
});

test('one job moves into another business', async ({ page, user, browser, baseURL }) => {
  await page.goto('./');
  await writeEstimate(user, 'Hall');
  await page.goto('./');
  await user.tap(/^Hall/);
  await user.tap('More actions');
  await user.tap('Send a job');
  const file = await user.tapAndReceive('Without my costs');

  await inFreshProfile({ browser, baseURL }, async (office, officePage) => {
    async function openJob() {
      await officePage.goto('./');
      await office.tap(/^Projects/);
      await office.tap('More actions');
      await office.tapAndPick(/^Open a job/, asPick(file));
    }
    await writeEstimate(office, 'Roof');
    await openJob();
    await office.see(/0001 is already used here/);
    await office.tap('Add the job');
    await office.tap(/0001\/2/);
    await office.see('Tiling');
    await openJob();
    await office.see('This job is already here, unchanged');
    await office.tap('Back');
    await expect(officePage.getByRole('button', { name: /^(Hall|Roof)/ })).toHaveCount(2);
  });

  const phone = await newDevice().launch();
  await receiveJob(phone, file.bytes);
  expect((await dump(phone)).lines).toMatchObject([{ description: 'Tiling' }]);
});

test('a second tab waits, and takes over when the first closes', async ({
  page,
  user,
  context,
}) => {
  await context.addInitScript(() => {
    if (navigator.storage)
      navigator.storage.persist = async () => (window.hasAskedToPersist = true);
  });
  await page.goto('./');
  await writeEstimate(user, 'Hall');
  expect(await page.evaluate(() => window.hasAskedToPersist)).toBe(true);

  const second = await context.newPage();
  await second.goto('./');
  await browserUser(second).see('The app is open in another tab');
  await user.type('Quantity of Tiling', '3', { stay: true });
  await page.close();
  await browserUser(second).see('$120.00');
});

test('a reload is never taken for a second tab, and keeps the last keystroke', async ({
  page,
  user,
}) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('another tab')) sessionStorage.mistaken = true;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto('./');
  await writeEstimate(user, 'Hall');
  for (let quantity = 3; quantity < 9; quantity++) {
    await page.evaluate(() => {
      // In the same instant as the keystroke, which no user could better.
      document.addEventListener('input', () => location.reload());
    });
    const reloaded = page.waitForEvent('load');
    await user.field('Quantity of Tiling').fill(`${quantity}`);
    await reloaded;
    await user.seeValue('Quantity of Tiling', `${quantity}`);
  }
  expect(await page.evaluate(() => sessionStorage.mistaken)).toBeUndefined();
});

test('a reload asks before it drops a form, and a link to a deleted record says so', async ({
  page,
  user,
}) => {
  await page.goto('./');
  await user.tap('Create a client');
  await user.type('Name', 'Ann');
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await user.tap('Save');
  await user.seeNo('Save');

  await page.goto('./?/projects/gone');
  await user.see('This is no longer here. It may have been deleted.');
  await user.tap('Go to Home');
  await user.see('New estimate');
});

test("when the browser's quota runs out, an import fails whole and Retry works", async ({
  page,
  user,
  app,
  baseURL,
}) => {
  const rows = Array.from({ length: 8_000 }, (_, row) => `C${row},Item ${row},u,1.50`);
  const file = { name: 'big.csv', content: ['code,description,unit,price', ...rows].join('\n') };
  const devTools = await page.context().newCDPSession(page);
  const setQuota = (quotaSize) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin: new URL(baseURL).origin, quotaSize });
  await setQuota(2_500_000);
  await page.goto('./');
  await app.pricelists.preview(file);
  await user.tap('Confirm');
  await user.see(/the storage is full/);

  await setQuota(undefined);
  await user.tap('Retry');
  await user.see('8,000 items imported');
  await user.restart();
  await user.tap('Settings');
  const phone = await newDevice().launch();
  await restoreFrom(phone, (await user.tapAndReceive(/^Export backup/)).bytes);
  expect((await dump(phone)).pricelists).toMatchObject([{ item_count: 8_000 }]);
});

test("damaged data is exported as it is, and replaced from the day's copy", async ({
  page,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(/: damaged\b/, /status of 404/);
  await page.clock.install();
  await page.goto('./');
  await writeEstimate(user, 'Hall');
  await user.tap('Back');
  await expect(async () => {
    await page.clock.fastForward(30_000);
    await page.waitForTimeout(500);
    await page.goto('./?/backup');
    await expect(page.getByText('Daily copy', { exact: true })).toBeVisible({ timeout: 2_000 });
  }).toPass();

  await damageDatabase(page);
  await page.goto('./');
  await user.see(/The data on this device is damaged/);
  const { bytes } = await user.tapAndReceive('Export the data as it is');
  expect(bytes.includes('Client of Hall')).toBe(true);
  await user.tap(/^Daily copy/);
  await user.tap('Restore');
  await user.see('$80.00');
});

test('a first launch that was cut off while it made its files does not spoil the next', async ({
  page,
  user,
}) => {
  await page.goto('./manifest.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('only', { create: true });
  });
  await page.goto('./');
  await writeEstimate(user, 'Hall');
  await user.restart();
  await user.see('$80.00');
});
