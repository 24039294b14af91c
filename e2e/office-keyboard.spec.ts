import { expect, test } from './support/test';
import { titleOf } from './tour';

test.use({ hasTouch: false, viewport: { width: 1280, height: 800 } });

test.beforeEach(({ page }) => page.goto('./'));

const button = (page, name) => page.getByRole('button', { name });

async function pressOn(control, key) {
  await control.focus();
  await control.press(key);
}

test('focus goes to a new screen’s title, and back to what opened it', async ({ page }) => {
  await pressOn(button(page, 'Settings'), 'Enter');
  await expect(titleOf(page)).toHaveText('Settings');
  await expect(titleOf(page)).toBeFocused();

  await pressOn(button(page, /^Currency/), 'Enter');
  await expect(page.getByRole('textbox', { name: 'Currency code' })).toBeFocused();
  await pressOn(button(page, 'Close'), 'Enter');
  await expect(button(page, /^Currency/)).toBeFocused();
  await page.goBack();
  await expect(button(page, 'Settings')).toBeFocused();
});

test('a sheet takes the focus, holds it and gives it back', async ({ page, user }) => {
  await user.tap('Try with sample data');
  await user.tap('Sample bathroom refit');
  await pressOn(button(page, 'More actions'), 'Enter');
  await expect(button(page, 'Rooms')).toBeFocused();
  for (const next of ['Send a job', 'Delete project', 'Close', 'Rooms']) {
    await page.keyboard.press('Tab');
    await expect(button(page, next)).toBeFocused();
  }

  await pressOn(button(page, 'Delete project'), 'Enter');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'More actions')).toBeFocused();
});

test('Space works a switch, a checkbox and a radio button', async ({ page, user }) => {
  await user.tap('Try with sample data');
  await user.tap('Sample bathroom refit');
  await user.tap(/SAMPLE/);
  for (const control of [
    page.getByRole('checkbox', { name: /Underfloor heating mat/ }),
    page.getByRole('radio', { name: 'Materials' }),
  ]) {
    await pressOn(control, 'Space');
    await expect(control).toBeChecked();
  }

  await page.goto('./?/settings/tax');
  const charges = page.getByRole('switch', { name: 'I charge tax' });
  await pressOn(charges, 'Space');
  await expect(charges).not.toBeChecked();
});

test('Enter submits a form, and an error is read with its field', async ({ page, user }) => {
  await user.tap('Create a client');
  await user.field('Name').press('Enter');
  await expect(user.field('Name')).toHaveAccessibleDescription(/\w/);
  await expect(user.field('Name')).toBeFocused();

  await user.type('Name', 'Client A');
  await user.field('Notes').press('Enter');
  await user.seeValue('Notes', '\n');
  await user.field('Name').press('Enter');
  await expect(user.field('Name')).toBeHidden();
  await page.goto('./?/clients');
  await user.see('Client A');
});

test('hover and focus show on the bar, on a card and on the amber button', async ({ page }) => {
  await page.keyboard.press('Tab');
  for (const name of ['Settings', /Clients/, 'New estimate']) {
    const control = button(page, name);
    const picture = async () => (await control.screenshot()).toString('base64');
    await titleOf(page).hover();
    await titleOf(page).focus();
    const plain = await picture();
    await control.focus();
    const focused = await picture();
    await titleOf(page).focus();
    await control.hover();
    expect(new Set([plain, focused, await picture()]).size).toBe(3);
  }
});

test('the browser’s text size setting enlarges the text', async ({ page, context }) => {
  const hint = page.getByText(/^Bring in your prices/);
  await expect(hint).toHaveCSS('font-size', '16px');
  const browser = await context.newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await expect(hint).toHaveCSS('font-size', '24px');
});
