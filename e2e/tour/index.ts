import { expect } from '@playwright/test';

import { bills } from './bills';
import { directory, firstLaunch, settings } from './directory';
import { closing, editing, measuring } from './documents';
import { importing, ordering, pricelists } from './pricelists';
import { addressOf, readPaths } from './routes';
import { templates } from './templates';
import { visitorOf } from './visitor';

/**
 * A tour of the whole app, in any language. Each leg starts from a first launch, and is a list of
 * stops: [the route that it is on, its name, the steps that lead there from the stop before].
 */
export const LEGS = {
  firstLaunch,
  settings,
  directory,
  editing,
  measuring,
  closing,
  pricelists,
  importing,
  bills,
  ordering,
  templates,
};

export async function walk(page, leg, language, atStop) {
  const paths = await readPaths();
  const visitor = visitorOf(page, language);
  await page.goto('./');
  for (const [route, name, goThere] of leg) {
    await goThere(visitor);
    await expect(page, name).toHaveURL(addressOf(paths[route]));
    await expect(titleOf(page), name).not.toBeEmpty();
    await atStop({ route, name });
  }
}

export const titleOf = (page) => page.locator('[role=banner] h1').filter({ visible: true });
