// A seeded random user on the real screens. docs/development.md says how to run and extend it.
import { test } from './support/test';
import { INVARIANTS } from './wander/invariants';
import { walk } from './wander/walk';

/** Short walks from fresh businesses run side by side, and leave a trail that can be read. */
const STEPS_IN_A_WALK = 250;

const { WANDER_STEPS = '2000', WANDER_SEED = '1', WANDER_CHECKS } = process.env;
const [steps, firstSeed] = [Number(WANDER_STEPS), Number(WANDER_SEED)];
if (!(Number.isInteger(steps) && steps > 0 && Number.isInteger(firstSeed))) {
  throw new Error('WANDER_STEPS and WANDER_SEED must be whole numbers, with at least one step.');
}
const checks = WANDER_CHECKS?.split(',') ?? Object.keys(INVARIANTS);
if (checks.some((name) => !(name in INVARIANTS))) {
  throw new Error(`WANDER_CHECKS takes some of: ${Object.keys(INVARIANTS)}`);
}

test.use({ acceptDownloads: false, reducedMotion: 'reduce' });

for (let done = 0; done < steps; done += STEPS_IN_A_WALK) {
  const seed = firstSeed + done / STEPS_IN_A_WALK;
  const length = Math.min(STEPS_IN_A_WALK, steps - done);
  test(`wander: seed ${seed}, ${length} steps`, async ({ page, user, faults }, testInfo) => {
    test.slow();
    await walk({ page, user, faults, seed, length, checks, folder: testInfo.outputPath() });
  });
}
