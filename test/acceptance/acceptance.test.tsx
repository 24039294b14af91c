import * as steps from '@test/app';

import { pages } from '../../e2e/pages';
import { ACCEPTANCE_CHECKS } from './checks';

const { device, launchApp, tap } = steps;
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const user = {
  ...steps,
  async tapAndPick(name, file) {
    device.offerFile(file.name, file.content);
    await tap(name);
  },
  async tapAndReceive(name) {
    await tap(name);
    return device.takeSharedFile();
  },
  // A phone's share sheet does not say whether the file left, so the app asks.
  async confirmSending() {
    await steps.see('Did you send it?');
    await tap('Yes, sent');
  },
  goOffline() {
    for (const name of NETWORK) Object.defineProperty(globalThis, name, { value: undefined });
  },
};

test.each(Object.entries(ACCEPTANCE_CHECKS))('%s', async (_title, check) => {
  await launchApp();
  await check({ app: pages(user), user, expect });
});
