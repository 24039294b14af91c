// A seeded random user on the real screens. docs/development.md says how to run and extend it.
import { sized } from '@test/size';

import { test as base } from './support/test';
import { INVARIANTS } from './wander/invariants';
import { walk } from './wander/walk';

/** Short walks from fresh businesses run side by side, and leave a trail that can be read. */
const STEPS_IN_A_WALK = 250;

const steps = Number(process.env.WANDER_STEPS ?? sized(2_000, 20_000));
const firstSeed = Number(process.env.WANDER_SEED ?? 1);
if (!(Number.isInteger(steps) && steps > 0 && Number.isInteger(firstSeed))) {
  throw new Error('WANDER_STEPS and WANDER_SEED must be whole numbers, with at least one step.');
}
const checks = process.env.WANDER_CHECKS?.split(',') ?? Object.keys(INVARIANTS);
if (checks.some((name) => !(name in INVARIANTS))) {
  throw new Error(`WANDER_CHECKS takes some of: ${Object.keys(INVARIANTS)}`);
}

// A profile on disk, since a private window's storage is slower and it keeps no compiled code.
const test = base.extend({
  context: async ({ playwright, launchOptions }, use) => {
    const context = await playwright.chromium.launchPersistentContext('', launchOptions);
    await use(context);
    await context.close();
  },
});

test.use({ acceptDownloads: false, reducedMotion: 'reduce' });

for (let done = 0; done < steps; done += STEPS_IN_A_WALK) {
  const seed = firstSeed + done / STEPS_IN_A_WALK;
  const length = Math.min(STEPS_IN_A_WALK, steps - done);
  test(`wander: seed ${seed}, ${length} steps`, async ({ page, user, faults }, testInfo) => {
    test.slow();
    await walk({ page, user, faults, seed, length, checks, folder: testInfo.outputPath() });
  });
}
