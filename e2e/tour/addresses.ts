import { expect } from '@playwright/test';

import { titleOf } from '.';
import { readPaths } from './routes';

async function follow(page, address) {
  await page.goto(address);
  await expect(titleOf(page), address).not.toBeEmpty();
}

/** Each screen must open from its address, and lead out. `addresses` are by route, from a walk in English. */
export async function followAddresses(page, addresses) {
  page.on('dialog', (question) => question.accept());
  addresses.delete('Home');
  const paths = await readPaths();

  for (const [route, address] of addresses) {
    await follow(page, address);
    await expect(page, route).toHaveURL(address);
    await expect.soft(page.getByText('This screen could not be shown'), route).toBeHidden();
    const title = await titleOf(page).textContent();
    await expect(page, route).toHaveTitle(title);

    await page.getByRole('banner').getByRole('button').first().click();
    await expect(titleOf(page), route).toHaveText('Estimates');
    await expect(page, route).toHaveURL(/\/$/);

    if (!/:\w+(\/|$)/.test(paths[route]) || address.endsWith('unknown')) continue;
    await follow(page, `./?/${paths[route].replace(/:\w+\??/g, 'unknown')}`);
    await expect.soft(page.getByText('Not found'), route).toBeVisible({ timeout: 3000 });
  }
}
