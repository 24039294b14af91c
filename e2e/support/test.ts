import { test as base } from '@playwright/test';

import { serve } from '../../scripts/lib/serve';
import { pages } from '../pages';
import { browserUser } from './user';

export { expect } from '@playwright/test';
export { catchDownload, pickFile } from './files';

/** Each test starts with an empty browser, and fails on a page error or a call to another origin. */
export const test = base.extend({
  host: [
    async ({}, use) => {
      const host = await serve();
      await use(host);
      host.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ host }, use) => use(host.url),

  user: ({ page }, use) => use(browserUser(page)),

  app: ({ user }, use) => use(pages(user)),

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
