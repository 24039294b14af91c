import * as steps from '@test/app';

import { pages } from '../e2e/pages';

export const user = {
  ...steps,
  async tapAndPick(name, file) {
    steps.device.offerFile(file.name, file.content);
    await steps.tap(name);
  },
};

export const app = pages(user);

/** A new phone, in the editor of an estimate with these lines and no tax. */
export async function openEstimate(first, ...others) {
  await user.launchApp();
  await app.home.startEstimate({ client: 'Client A', project: 'Job' });
  await app.editor.writeLine(first);
  for (const line of others) {
    await user.tap('Add custom line');
    await app.editor.writeLine(line);
  }
}
