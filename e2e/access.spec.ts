import { STRINGS } from '../src/i18n/strings';
import { findFaults, loadAxe } from './access/looks';
import { expect, test } from './support/test';
import { LEGS, titleOf, walk } from './tour';
import { followAddresses } from './tour/addresses';
import { readPaths } from './tour/routes';
import { visitorOf } from './tour/visitor';

/** German has the longest words. `TOUR_LANGUAGES=fr,it` takes the tour in others. */
const LANGUAGES = (process.env.TOUR_LANGUAGES ?? 'en,de').split(',');
/** `TOUR_PICTURES=build/tour` keeps a picture of each stop in each look. */
const PICTURES = process.env.TOUR_PICTURES;

const stringsIn = (group) =>
  typeof group === 'string' ? [group] : Object.values(group).flatMap(stringsIn);

test('the tour stops at every route', async () => {
  const visited = Object.values(LEGS).flatMap((leg) => leg.map(([route]) => route));
  expect([...new Set(visited)].sort()).toEqual(Object.keys(await readPaths()).sort());
});

test('no two routes share a path', async () => {
  const paths = Object.values(await readPaths()).map((path) => path.replace(/:\w+/g, ':'));
  expect(paths.filter((path, index) => paths.indexOf(path) !== index)).toEqual([]);
});

for (const language of LANGUAGES) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: language, viewport: { width: 360, height: 640 } });
    // Sample data stands for the user's own.
    const ownStrings = stringsIn({ ...STRINGS[language](), samples: {} });
    // Roles and colours are the same in every language.
    const runsAxe = language === 'en';

    test('a second tab says so in every look', async ({ page, context }) => {
      await page.goto('./');
      await expect(titleOf(page)).toBeVisible();
      const second = await context.newPage();
      await loadAxe(second);
      await second.goto('./');
      await visitorOf(second, language).see('backup.elsewhere.title');
      expect(await findFaults(second, { ownStrings, runsAxe })).toEqual([]);
    });

    for (const [title, leg] of Object.entries(LEGS)) {
      test(`${title} can be read and reached in every look`, async ({ page }) => {
        test.slow();
        if (runsAxe) await loadAxe(page);
        const addresses = new Map();
        await walk(page, leg, language, async ({ route, name }) => {
          addresses.set(route, page.url());
          const picture = PICTURES && `${PICTURES}/${language}/${title}-${name}`;
          const faults = await findFaults(page, { ownStrings, runsAxe, picture });
          expect.soft(faults, name).toEqual([]);
        });
        await expect(page.locator('html')).toHaveAttribute('lang', new RegExp(`^${language}`));
        if (language === 'en') await followAddresses(page, addresses);
      });
    }
  });
}
