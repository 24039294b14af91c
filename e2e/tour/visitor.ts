import { expect } from '@playwright/test';

import { createLocale } from '../../src/i18n/locale';
import { browserUser } from '../support/user';

/** A user who knows each control by the key of its string, and so reads any language. */
export function visitorOf(page, language) {
  const user = browserUser(page);
  const locale = createLocale(language);
  function t(key, values) {
    const text = locale.t(key, values);
    if (text === key) throw new Error(`No string has the key ${key}`);
    return text;
  }
  const sheet = page.getByRole('dialog');

  const visitor = {
    t,
    user,
    tap: (key, values) => user.tap(t(key, values)),
    type: (key, text, values) => user.type(t(key, values), text),
    see: (key, values) => user.see(t(key, values)),
    pick: (key, name, content) => user.tapAndPick(t(key), { name, content }),
    pressEnterIn: (key) => user.field(t(key)).press('Enter'),
    open: (address) => page.goto(`./?/${address}`),

    /** Taps a field that is picked, whose name goes on to say its value. */
    tapField: (key) => page.getByRole('button', { name: `${t(key)}: ` }).click(),

    async openSheet(key) {
      await visitor.tap(key);
      await sheet.waitFor();
    },

    async menu(key) {
      await visitor.openSheet('common.more');
      await visitor.answer(key);
    },

    answer: (key) => sheet.getByText(t(key), { exact: true }).last().click(),

    async dismiss() {
      await page.keyboard.press('Escape');
      await expect(sheet).toBeHidden();
    },

    /** By the top bar's first button, which also leaves a step within a screen. */
    exit: () => page.getByRole('banner').getByRole('button').first().click(),

    /** Does something that leads to another screen, and waits until it has. */
    async leave(step = visitor.exit) {
      const address = page.url();
      await step();
      await expect(page).not.toHaveURL(address);
    },

    async openSampleProject() {
      await visitor.tap('samples.try');
      await visitor.leave(() => visitor.tap('samples.job.project'));
    },

    async openSampleEstimate() {
      await visitor.openSampleProject();
      await visitor.leave(() => user.tap(new RegExp(t('samples.job.number'))));
    },
  };
  return visitor;
}

/** Steps for a stop, each either a function of the visitor or the key of a control to tap. */
export const by =
  (...steps) =>
  async (visitor) => {
    for (const step of steps) await (typeof step === 'string' ? visitor.tap(step) : step(visitor));
  };

export const back = (visitor) => visitor.leave();
export const exitStep = (visitor) => visitor.exit();
export const dismiss = (visitor) => visitor.dismiss();
export const discard = (visitor) =>
  visitor.leave(() => by(exitStep, answer('common.discard.confirm'))(visitor));
export const finish = (key, values) => (visitor) => visitor.leave(() => visitor.tap(key, values));
export const menu = (key) => (visitor) => visitor.menu(key);
export const sheet = (key) => (visitor) => visitor.openSheet(key);
export const answer = (key) => (visitor) => visitor.answer(key);
export const type = (key, text, values) => (visitor) => visitor.type(key, text, values);
export const see = (key, values) => (visitor) => visitor.see(key, values);
export const open = (address) => (visitor) => visitor.open(address);
export const field = (key) => (visitor) => visitor.tapField(key);
export const tapText = (text) => (visitor) => visitor.user.tap(text);
export const sampleProject = (visitor) => visitor.openSampleProject();
export const sampleEstimate = (visitor) => visitor.openSampleEstimate();
