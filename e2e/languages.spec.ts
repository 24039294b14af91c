import { LANGUAGES } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';

import { expect, test } from './support/test';

for (const language of LANGUAGES) {
  test.describe(`in a browser set to ${language}`, () => {
    test.use({ locale: language });
    const { t } = createLocale(language);

    test('the first launch speaks it, and its template imports', async ({ page, user }) => {
      await page.goto('./');
      await user.see(t('home.empty'));
      await expect(page.locator('html')).toHaveAttribute('lang', language);

      await page.goto('./?/pricelists');
      const { name, bytes } = await user.tapAndReceive(t('pricelists.template.action'));
      await user.tapAndPick(t('pricelists.importShort'), { name, content: bytes });
      await user.see(t('pricelists.template.tiling'));
      await user.tap(t('pricelists.preview.confirm'));
      await user.see(t('pricelists.preview.done', { count: 2 }));
    });
  });
}

test.describe('in a browser set to a language that the app lacks', () => {
  test.use({ locale: 'nl-NL' });

  test('the app starts in English, and the page follows a change', async ({ page, user }) => {
    await page.goto('./');
    await user.tap('Settings');
    await user.tap('Language');
    await user.tap('Deutsch');
    await user.see('Währung');
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  });
});
