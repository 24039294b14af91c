import { launchApp, restart } from '@test/app';

import { closeABathroom, findTheBathroom } from '../e2e/journeys/closing';
import { user } from './on-site';

test('a bathroom is measured, agreed, signed and changed, and is right after a restart', async () => {
  await launchApp();
  await closeABathroom(user);
  await restart();
  await findTheBathroom(user);
}, 240_000);
