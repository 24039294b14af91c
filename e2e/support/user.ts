import { expect } from '@playwright/test';

import { catchDownload, pickFile } from './files';
import { defineSettled } from './watch';

/** CI keeps every core busy. */
export const PATIENCE_MS = process.env.CI ? 60_000 : 20_000;

const CONTROLS = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem', 'option'];

/** The steps of the screen tests (test/user.ts), in a browser. */
export function browserUser(page) {
  // Screens below the front one are hidden, and dialogs and sheets are drawn last.
  const shown = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  const named = (name) =>
    CONTROLS.map((role) => page.getByRole(role, { name, exact: true })).reduce((a, b) => a.or(b));

  const user = {
    async control(name) {
      await named(name).or(shown(name)).first().waitFor();
      if (await named(name).count()) return named(name).last();
      // The same words may be on the last screen or in a toast, while the control is on its way.
      await user.settle();
      return ((await named(name).count()) ? named(name) : shown(name)).last();
    },

    tap: async (name) => (await user.control(name)).click(),

    field: (label) =>
      page
        .getByRole('textbox', { name: label, exact: true })
        .or(page.getByRole('searchbox', { name: label, exact: true }))
        .last(),

    /** Selects the field's text and types over it, key by key unless it is pasted. */
    async type(label, text, { stay = false, paste = false } = {}) {
      await user.field(label).selectText();
      await user.settle();
      if (text === '') await page.keyboard.press('Delete');
      else if (paste) await page.keyboard.insertText(text);
      else await page.keyboard.type(text);
      if (!stay) await page.evaluate(() => document.activeElement.blur());
    },

    /** Drags through points that are measured from the corner of the thing with this label. */
    async draw(label, [first, ...rest]) {
      const { x, y } = await page.getByLabel(label, { exact: true }).boundingBox();
      await page.mouse.move(x + first[0], y + first[1]);
      await page.mouse.down();
      for (const [across, down] of rest) await page.mouse.move(x + across, y + down);
      await page.mouse.up();
    },

    see: (text) => expect(shown(text).last()).toBeVisible(),

    /** Waits until the screen in front has loaded and does not show the text. */
    seeNo: (text) =>
      expect(async () => {
        await user.settle();
        expect(await shown(text).count(), `times that ${text} is shown`).toBe(0);
      }).toPass({ timeout: PATIENCE_MS }),

    /** Waits until the screen has its title and the database has answered everything. */
    settle: () => page.evaluate(`(${defineSettled})(), settled()`),

    seeLabelled: (label) =>
      expect(
        page.getByLabel(label, { exact: true }).filter({ visible: true }).last(),
      ).toBeVisible(),

    seeValue: (label, text) => expect(user.field(label)).toHaveValue(text),

    restart: () => page.reload(),

    /** Needs `serviceWorkers: 'allow'`. */
    async goOffline() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await page.context().setOffline(true);
    },

    /** A download counts as sent, so the app does not ask. */
    confirmSending: () => user.seeNo('Did you send it?'),

    /** Taps a control that opens the file picker, and picks a path or a { name, content }. */
    tapAndPick: (name, file) => pickFile(page, file, () => user.tap(name)),

    /** Taps a control that shares a file, and returns its name and bytes. */
    tapAndReceive: (name) => catchDownload(page, () => user.tap(name)),
  };
  return user;
}
