import { test as base } from '@playwright/test';

import { serve } from '../../scripts/lib/serve';
import { pages } from '../pages';
import { browserUser } from './user';
import { watch } from './watch';

export { expect } from '@playwright/test';
export { catchDownload, pickFile } from './files';

/** Each test starts with an empty browser, and fails on a logged error or a call to another origin. */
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

  /** Patterns of the errors that a test provokes on purpose. The test pushes its own. */
  expectedErrors: ({}, use) => use([]),

  faults: [
    async ({ context, baseURL, expectedErrors }, use) => {
      const faults = await watch(context, baseURL);
      await use(faults);
      const isExpected = (fault) => expectedErrors.some((pattern) => pattern.test(fault));
      base.expect(faults.filter((fault) => !isExpected(fault))).toEqual([]);
    },
    { auto: true },
  ],
});
