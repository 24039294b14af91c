import { ACCEPTANCE_CHECKS } from '../test/acceptance/checks';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

for (const [title, check] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(title, async ({ page, app, user }) => {
    await page.goto('./');
    await app.home.isShown();
    await check({ app, user, expect });
  });
}
