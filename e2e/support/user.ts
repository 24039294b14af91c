import { expect } from '@playwright/test';

import { catchDownload, pickFile } from './files';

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
      return ((await named(name).count()) ? named(name) : shown(name)).last();
    },

    tap: async (name) => (await user.control(name)).click(),

    field: (label) =>
      page
        .getByRole('textbox', { name: label, exact: true })
        .or(page.getByRole('searchbox', { name: label, exact: true }))
        .last(),

    async type(label, text, { stay = false } = {}) {
      await user.field(label).fill(text);
      if (!stay) await user.field(label).blur();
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

    seeNo: (text) => expect(shown(text)).toHaveCount(0),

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
