import { test as base } from '@playwright/test';

import { serve } from '../../scripts/lib/serve';
import { browserUser } from './user';

export { expect } from '@playwright/test';
export { catchDownload, pickFile } from './files';

/** Each test starts with an empty browser, and fails on a page error or a call to another origin. */
export const test = base.extend({
  host: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
    async ({}, use) => {
      const host = await serve();
      await use(host);
      host.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ host }, use) => use(host.url),

  user: ({ page }, use) => use(browserUser(page)),

  context: async ({ context, baseURL }, use) => {
    const faults = [];
    context.on('weberror', (error) => faults.push(error.error().stack));
    context.on('request', (request) => {
      const { origin, protocol, href } = new URL(request.url());
      if (/^(http|ws)s?:$/.test(protocol) && origin !== new URL(baseURL).origin) {
        faults.push(`Request to another origin: ${href}`);
      }
    });
    await use(context);
    base.expect(faults).toEqual([]);
  },
});
